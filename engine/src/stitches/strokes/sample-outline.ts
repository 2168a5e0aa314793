import { signedRingArea, type Ring } from '../../lib/geometry/rings';
import { sumOf } from '../../lib/sum';
import type { EdgePoint } from './stroke-network';

const CORNER_TURN_RAD = 0.6;
const SAME_POINT_MM = 0.02;
const LEAST_STEPS_ROUND_A_RING = 8;
/** Parts points that coincide where rings touch, and breaks the ties of a perfectly regular outline. */
const NUDGE_MM = 0.002;

export interface Vertex extends EdgePoint {
  /** The next vertex round the ring. */
  next: number;
  corner?: 'inner' | 'outer';
  /** The outline's direction as it leaves this vertex. */
  tangentX: number;
  tangentY: number;
}

/** A ring's distinct points, wound the same way as the triangles inside the shape. */
function woundPoints(ring: Ring, isHole: boolean): number[] {
  const isBackwards = signedRingArea(ring) > 0 !== isHole;
  const points: number[] = [];
  for (let step = 0; step < ring.length; step += 2) {
    const i = isBackwards ? ring.length - 2 - step : step;
    const last = points.length - 2;
    if (last >= 0 && Math.abs(ring[i] - points[last]) + Math.abs(ring[i + 1] - points[last + 1]) < SAME_POINT_MM)
      continue;
    points.push(ring[i], ring[i + 1]);
  }
  const last = points.length - 2;
  if (Math.abs(points[0] - points[last]) + Math.abs(points[1] - points[last + 1]) < SAME_POINT_MM) points.length = last;
  return points;
}

/** The length of the side that leaves each point, and the turn before it: positive at an inner corner. */
function measureSides(points: number[]): { lengths: number[]; turns: number[] } {
  const lengths: number[] = [];
  const turns: number[] = [];
  let inX = points[0] - points[points.length - 2];
  let inY = points[1] - points[points.length - 1];
  for (let i = 0; i < points.length; i += 2) {
    const next = (i + 2) % points.length;
    const outX = points[next] - points[i];
    const outY = points[next + 1] - points[i + 1];
    lengths.push(Math.sqrt(outX * outX + outY * outY));
    turns.push(Math.atan2(inX * outY - inY * outX, inX * outX + inY * outY));
    inX = outX;
    inY = outY;
  }
  return { lengths, turns };
}

function cornerOf(turnRad: number): Vertex['corner'] {
  if (Math.abs(turnRad) <= CORNER_TURN_RAD) return undefined;
  return turnRad > 0 ? 'inner' : 'outer';
}

export interface Sampling {
  stepMm: number;
  /** Every point of the ring stays, so that no side can cut across a wall that lies close to it. */
  keepsPoints?: boolean;
}

function sampleRing(points: number[], sampling: Sampling, vertices: Vertex[]): void {
  const { lengths, turns } = measureSides(points);
  const count = lengths.length;
  const stepMm = Math.min(sampling.stepMm, sumOf(lengths) / LEAST_STEPS_ROUND_A_RING);
  const stops: number[] = [];
  for (let i = 0; i < count; i++) if (sampling.keepsPoints || cornerOf(turns[i])) stops.push(i);
  if (stops.length === 0) stops.push(0);
  const first = vertices.length;
  stops.forEach((stop, n) => {
    const end = n + 1 < stops.length ? stops[n + 1] : stops[0] + count;
    let stretchMm = 0;
    for (let i = stop; i < end; i++) stretchMm += lengths[i % count];
    const steps = Math.max(1, Math.round(stretchMm / stepMm));
    for (let step = 0, side = stop, alongMm = 0; step < steps; step++, alongMm += stretchMm / steps) {
      while (alongMm > lengths[side % count]) alongMm -= lengths[side++ % count];
      const from = 2 * (side % count);
      const to = 2 * ((side + 1) % count);
      const dx = (points[to] - points[from]) / lengths[from / 2];
      const dy = (points[to + 1] - points[from + 1]) / lengths[from / 2];
      const nudgeMm = NUDGE_MM * (0.5 + ((vertices.length * vertices.length * Math.SQRT2) % 1));
      // A bend's point moves into the bend, away from whatever touches its tip.
      const onMm = alongMm + (step === 0 ? nudgeMm * Math.sin(Math.abs(turns[stop]) / 2) : 0);
      const asideMm = step === 0 ? nudgeMm * Math.cos(turns[stop] / 2) * (turns[stop] > 0 ? -1 : 1) : nudgeMm;
      vertices.push({
        x: points[from] + dx * onMm + dy * asideMm,
        y: points[from + 1] + dy * onMm - dx * asideMm,
        pullMm: 0,
        next: vertices.length + 1,
        corner: step === 0 ? cornerOf(turns[stop]) : undefined,
        tangentX: dx,
        tangentY: dy,
      });
    }
  });
  if (vertices.length - first < 3) vertices.length = first;
  else vertices[vertices.length - 1].next = first;
}

/** Adds evenly spaced points round one of a shape's rings, with one on every corner. */
export function sampleOutline(ring: Ring, isHole: boolean, sampling: Sampling, vertices: Vertex[]): void {
  const points = woundPoints(ring, isHole);
  if (points.length >= 6) sampleRing(points, sampling, vertices);
}

/** A vertex halfway along the side from one to the next. */
export function midwayVertex(from: Vertex, to: Vertex): Vertex {
  return { ...from, x: (from.x + to.x) / 2, y: (from.y + to.y) / 2, corner: undefined };
}
