import { designSizeMm, placeOfPoint, turnOf, type Box } from '@embroidery/engine/design';
import { clamp } from '@/utils/clamp';
import type { Point, Stitched } from './types';

export function boxOf({ element, sewn }: Stitched): Box {
  return { extent: sewn.extent, pose: element.pose };
}

function stretchOf({ element, sewn }: Stitched): number {
  return element.pose.scalePct / sewn.settings.scalePct;
}

/** A point of the hoop, in the millimetres of an Element's stitches. */
export function pointInElement({ x, y }: Point, stitched: Stitched): Point {
  const { xMm, yMm, angleDeg } = stitched.element.pose;
  const { cos, sin } = turnOf(angleDeg);
  const stretch = stretchOf(stitched);
  return { x: ((x - xMm) * cos + (y - yMm) * sin) / stretch, y: ((y - yMm) * cos - (x - xMm) * sin) / stretch };
}

export function pointInHoop({ x, y }: Point, stitched: Stitched): Point {
  const { xMm, yMm, angleDeg } = stitched.element.pose;
  const { cos, sin } = turnOf(angleDeg);
  const stretch = stretchOf(stitched);
  return { x: xMm + stretch * (x * cos - y * sin), y: yMm + stretch * (x * sin + y * cos) };
}

/** The place in an Element's source that is nearest to a point of the hoop and `insetMm` inside the Element's box. */
export function placeWithin(pointMm: Point, stitched: Stitched, insetMm: number): Point {
  const { extent, settings, frameMm } = stitched.sewn;
  const { widthMm, heightMm } = designSizeMm(extent, settings.scalePct);
  const { x, y } = pointInElement(pointMm, stitched);
  const within = (mm: number, sideMm: number): number => clamp(mm, insetMm - sideMm / 2, sideMm / 2 - insetMm);
  return placeOfPoint({ x: within(x, widthMm), y: within(y, heightMm) }, frameMm);
}

/** The Elements whose boxes a finger touches, smallest first, since a large one has room to be tapped elsewhere. */
export function elementsAt(pointMm: Point, reachMm: number, all: Stitched[]): Stitched[] {
  const sizeOf = ({ sewn }: Stitched) => designSizeMm(sewn.extent, sewn.settings.scalePct);
  const areaOf = (stitched: Stitched): number => sizeOf(stitched).widthMm * sizeOf(stitched).heightMm;
  return [...all]
    .reverse()
    .filter((stitched) => {
      const { x, y } = pointInElement(pointMm, stitched);
      return (
        Math.abs(x) <= sizeOf(stitched).widthMm / 2 + reachMm && Math.abs(y) <= sizeOf(stitched).heightMm / 2 + reachMm
      );
    })
    .sort((one, other) => areaOf(one) - areaOf(other));
}

/** A direction in an Element's source, as it lies in the hoop. */
export function directionInHoop(directionDeg: number, { element }: Stitched): number {
  return element.pose.angleDeg + (element.isMirrored ? -directionDeg : directionDeg);
}

/** From 0 up to 180, in whole degrees, since a stitch runs the same way in both directions. */
export function directionInSource(angleDeg: number, { element }: Stitched): number {
  const turnedDeg = Math.round((angleDeg - element.pose.angleDeg) * (element.isMirrored ? -1 : 1));
  return ((turnedDeg % 180) + 180) % 180;
}
