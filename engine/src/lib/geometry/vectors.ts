import type { Point } from './point';

export function pointBetween(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

export function scaledPoint({ x, y }: Point, scale: number): Point {
  return { x: x * scale, y: y * scale };
}

/** The unit vector from one point to another; zero where they coincide. */
export function heading(from: Point, to: Point): Point {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const length = Math.sqrt(dx * dx + dy * dy) || 1;
  return { x: dx / length, y: dy / length };
}

/** How far `to` lies beyond `from` along a heading. */
export function along(way: Point, from: Point, to: Point): number {
  return (to.x - from.x) * way.x + (to.y - from.y) * way.y;
}

/** How far `to` lies to the right of the line through `from` along a heading. */
export function across(way: Point, from: Point, to: Point): number {
  return (to.y - from.y) * way.x - (to.x - from.x) * way.y;
}

/** The distance to the line through `holes[start]` … `holes[end]`. */
export function distanceToPath({ x, y }: Point, holes: Point[], start: number, end: number): number {
  let least = Infinity;
  for (let i = start; i < end; i++) {
    const from = holes[i];
    const dx = holes[i + 1].x - from.x;
    const dy = holes[i + 1].y - from.y;
    const reach = ((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy || 1);
    const share = reach < 0 ? 0 : reach > 1 ? 1 : reach;
    const offX = x - from.x - share * dx;
    const offY = y - from.y - share * dy;
    if (offX * offX + offY * offY < least) least = offX * offX + offY * offY;
  }
  return Math.sqrt(least);
}
