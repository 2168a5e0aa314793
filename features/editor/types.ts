import type { Pattern, Position, StitchSettings, Thread } from '@embroidery/engine/design';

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
