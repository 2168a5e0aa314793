import type { PictureStyle } from '../../design/choices';
import type { FaceMarks } from '../../design/face-marks';

export interface DigitizeOptions {
  style: PictureStyle;
  /** The longest side of the finished stitches. */
  sizeMm: number;
  /** The most threads to use. Without it, the picture decides. */
  threadCount?: number;
  /** The colour that the subject was cut from, if it was cut by colour. */
  groundRgb?: string;
  /** The faces and eyes on a photo's subject, in its pixels. */
  marks?: FaceMarks;
}
