import type { Ring } from '../geometry/rings';
import type { Thread } from './thread';

/** One connected area of one thread, as it should look when finished: shapes share borders and never overlap. */
export interface Shape {
  threadIndex: number;
  /** The outer ring first, then its holes. */
  rings: Ring[];
}

/** A logo, drawing or lettering, in millimetres. A line is a thin shape: the stitcher finds its centre and width. */
export interface ShapeArtwork {
  kind: 'shapes';
  /** Decides how thin parts are sewn: letters widen to satin, pen lines stay runs. */
  source: 'logo' | 'drawing' | 'lettering';
  /** For lettering, the height of a capital. */
  capHeightMm?: number;
  threads: Thread[];
  /** Back to front for pictures, reading order for lettering. */
  shapes: Shape[];
}
