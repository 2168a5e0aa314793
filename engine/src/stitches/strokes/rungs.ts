import type { Point } from '../../lib/geometry/point';
import type { EdgePoint, Rung } from './stroke-network';

export function rungLength({ left, right }: Rung): number {
  return Math.hypot(right.x - left.x, right.y - left.y);
}

export function rungMiddle({ left, right }: Rung): Point {
  return { x: (left.x + right.x) / 2, y: (left.y + right.y) / 2 };
}

/** The unit vector along the stroke. For a side of an outline, from `left` to `right`, it points inside. */
export function rungHeading({ left, right }: Rung): Point {
  const length = Math.hypot(right.x - left.x, right.y - left.y) || 1;
  return { x: (right.y - left.y) / length, y: (left.x - right.x) / length };
}

/** The same rungs, met from the other end. */
export function reverseRungs(rungs: Rung[]): Rung[] {
  return rungs.map(({ left, right }) => ({ left: right, right: left })).reverse();
}

export function pointBetween(from: EdgePoint, to: EdgePoint, share: number): EdgePoint {
  return {
    x: from.x + (to.x - from.x) * share,
    y: from.y + (to.y - from.y) * share,
    pullMm: from.pullMm + (to.pullMm - from.pullMm) * share,
  };
}

export function rungBetween(from: Rung, to: Rung, share: number): Rung {
  return { left: pointBetween(from.left, to.left, share), right: pointBetween(from.right, to.right, share) };
}

export function shifted(point: EdgePoint, direction: Point, byMm: number): EdgePoint {
  return { x: point.x + direction.x * byMm, y: point.y + direction.y * byMm, pullMm: point.pullMm };
}

/** How far `point` lies beyond `origin` in a direction. */
export function depthAlong(direction: Point, origin: Point, point: Point): number {
  return (point.x - origin.x) * direction.x + (point.y - origin.y) * direction.y;
}

/** How far `point` lies to the right of the line through `origin` in a direction. */
export function offsetFrom(direction: Point, origin: Point, point: Point): number {
  return (point.y - origin.y) * direction.x - (point.x - origin.x) * direction.y;
}

/** The unit vector from one point to another. */
export function directionTo(from: Point, to: Point): Point {
  const length = Math.hypot(to.x - from.x, to.y - from.y) || 1;
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

export function squaredDistanceToRung({ left, right }: Rung, point: Point): number {
  const dx = right.x - left.x;
  const dy = right.y - left.y;
  const along = ((point.x - left.x) * dx + (point.y - left.y) * dy) / (dx * dx + dy * dy || 1);
  const share = along < 0 ? 0 : along > 1 ? 1 : along;
  const offX = point.x - left.x - share * dx;
  const offY = point.y - left.y - share * dy;
  return offX * offX + offY * offY;
}
