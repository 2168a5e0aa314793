import type { SizeMm } from '../design/design-box';
import type { Fabric } from '../design/fabric';
import type { PartChoice } from '../design/part-edit';
import type { Thread } from '../design/thread';
import type { Point } from '../lib/geometry/point';

export interface PartOrder extends Pick<PartChoice, 'stitchType' | 'directionDeg'> {
  isSewn: boolean;
  threadIndex: number;
  /** The source's own colour. */
  rgb: string;
}

/** What a stitcher is asked for, once spools and edits are settled. */
export interface SewOrder {
  /** For each of the Artwork's Parts. */
  parts: PartOrder[];
  threads: Thread[];
  fabric: Fabric;
  /** From the Artwork's millimetres to the finished ones. */
  scale: number;
  /** The point of the Artwork that becomes the pattern's origin. */
  centreMm: Point;
  /** The box that the stitches stay within. */
  size: SizeMm;
}
