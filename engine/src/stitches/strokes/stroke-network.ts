import type { ShapeArtwork } from '../../design/artwork';
import type { Fabric } from '../../design/fabric';
import type { Point } from '../../lib/geometry/point';
import type { Ring } from '../../lib/geometry/rings';

export interface StrokeStyle {
  fabric: Fabric;
  source: ShapeArtwork['source'];
  /** The finished height of a capital. */
  letterHeightMm?: number;
  /** They are a logo's strokes, even where they are sewn as lettering. */
  isLogo?: boolean;
}

/** A point on a stroke's edge. */
export interface EdgePoint extends Point {
  /** How far past the edge a stitch that ends here is lengthened. */
  pullMm: number;
}

/** A line across a stroke, the way that its stitches lie. */
export interface Rung {
  left: EdgePoint;
  right: EdgePoint;
}

/** Where one satin stitch crosses a stroke. Its x and y are on the centre line. */
export interface Station extends Point {
  /** The unit vector from the left edge to the right. */
  acrossX: number;
  acrossY: number;
  widthMm: number;
  leftPullMm: number;
  rightPullMm: number;
  /** The share of its compensation and widening that a satin takes here: under 1 as it tapers into a line. */
  fullness: number;
  kind: 'run' | 'bean' | 'satin';
}

/** A place where the thread can pass to another stroke without leaving the shape. */
export interface Link {
  station: number;
  other: Stroke;
  otherStation: number;
  /** The other stroke ends under this one, so it looks best sewn first. */
  liesOverOther: boolean;
}

export interface Stroke {
  stations: Station[];
  links: Link[];
}

/** Strokes that touch, so that one unbroken thread sews them all. */
export interface StrokeNetwork {
  /** The area that it stands for, by the even-odd rule. */
  rings: Ring[];
  /** x0, y0, x1, y1, … on the centre lines, about a millimetre apart. */
  spine: Float32Array;
  /** The mean width. */
  widthMm: number;
  strokes: Stroke[];
  style: StrokeStyle;
}
