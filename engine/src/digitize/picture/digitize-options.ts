import type { PictureStyle } from '../../design/choices';

export interface DigitizeOptions {
  style: PictureStyle;
  /** The longest side of the finished stitches. */
  sizeMm: number;
  /** The most threads to use. Without it, the picture decides. */
  threadCount?: number;
}
