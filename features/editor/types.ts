import type { Design, Element, Pose, SewnElement } from '@embroidery/engine/design';

/** Everything that undo brings back. */
export type Edit = Omit<Design, 'hoop'>;

/** An Element with its latest stitches. While new ones are on their way, these are drawn stretched to its scale. */
export interface Stitched {
  element: Element;
  sewn: SewnElement;
}

/** By Element id. */
export type Poses = Record<string, Pose>;

export type ViewMode = '2D' | '3D';

/** What a finger on the design does. */
export type Tool = 'place' | 'correct' | 'pen';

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

/** A line through a Part, in the hoop's millimetres, whose ends are dragged to turn its stitches. */
export interface Handle extends Point {
  angleDeg: number;
}
