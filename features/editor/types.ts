import type { StitchSettings } from '@embroidery/engine/model/artwork';
import type { Position } from '@embroidery/engine/model/hoop';
import type { Pattern } from '@embroidery/engine/model/pattern';
import type { Thread } from '@embroidery/engine/model/thread';

/** Everything that undo brings back. */
export interface Edit extends Position, StitchSettings {
  threads: Thread[];
  clothRgb?: string;
}

export interface Stitched {
  pattern: Pattern;
  /** The scale that the pattern was made at. While new stitches are on their way, it is drawn stretched. */
  scalePct: number;
}

export type ViewMode = '2D' | '3D';

export interface Point {
  x: number;
  y: number;
}

/** The point of the hoop that shows at `screenX`, `screenY`, and how large. Screen units are points. */
export interface Camera {
  xMm: number;
  yMm: number;
  screenX: number;
  screenY: number;
  pointsPerMm: number;
}

/** How far the hoop leans, in degrees: `x` sends its right side away, `y` its bottom. */
export type Tilt = Point;
