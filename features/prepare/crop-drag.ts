import type { Bounds, Point } from '@embroidery/engine/lib';
import { clamp } from '@/utils/clamp';

const LEAST_SIDE = 0.05;

type Span = [least: number, most: number];
type Grip = 'least' | 'most' | undefined;

function gripOf([least, most]: Span, at: number, reach: number): Grip {
  const [toLeast, toMost] = [Math.abs(at - least), Math.abs(at - most)];
  if (Math.min(toLeast, toMost) > reach && at > least && at < most) return undefined;
  return toLeast < toMost ? 'least' : 'most';
}

function dragSpan([least, most]: Span, grip: Grip | 'both', by: number): Span {
  if (grip === 'least') return [clamp(least + by, 0, most - LEAST_SIDE), most];
  if (grip === 'most') return [least, clamp(most + by, least + LEAST_SIDE, 1)];
  const shift = grip === 'both' ? clamp(by, -least, 1 - most) : 0;
  return [least + shift, most + shift];
}

/** The crop after a drag, all in shares of the picture. A drag near an edge or corner moves that; inside, the whole. */
export function dragCrop(crop: Bounds, from: Point, to: Point, reach: Point): Bounds {
  const across: Span = [crop.minX, crop.maxX];
  const down: Span = [crop.minY, crop.maxY];
  const [gripX, gripY] = [gripOf(across, from.x, reach.x), gripOf(down, from.y, reach.y)];
  const isMove = !gripX && !gripY;
  const [minX, maxX] = dragSpan(across, isMove ? 'both' : gripX, to.x - from.x);
  const [minY, maxY] = dragSpan(down, isMove ? 'both' : gripY, to.y - from.y);
  return { minX, minY, maxX, maxY };
}
