import type { ThreadChart } from '../threads/charts';
import type { Fabric } from './fabric';
import type { PictureStyle } from './picture';

export interface DigitizeOptions {
  style: PictureStyle;
  /** The longest side of the finished stitches. */
  sizeMm: number;
  fabric: Fabric;
  chart: ThreadChart;
  /** The most threads to use. Without it, the picture decides. */
  threadCount?: number;
}
