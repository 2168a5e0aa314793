import { reversePoints } from '../geometry/polyline';
import { STEP_MM } from './lane-index';
import type { Lanes } from './lanes';
import type { Strokes } from './strokes';

const LONGEST_MM = 4.2;
const SHORTEST_MM = 1.1;
/** How far a stitch may cut inside a bend. More would open gaps between the lanes. */
const SAG_MM = 0.09;
/** Two ends closer than this share one hole. */
const SHARED_HOLE_MM = 0.6;

/** How much of one stitch the step from `point` uses up: more on a bend, where stitches must be short. */
function stitchShare({ x, y }: Lanes, point: number, first: number): number {
  if (point === first) return STEP_MM / LONGEST_MM;
  const bend =
    (x[point] - x[point - 1]) * (y[point + 1] - y[point]) - (y[point] - y[point - 1]) * (x[point + 1] - x[point]);
  const stitchMm = Math.sqrt((8 * SAG_MM * STEP_MM * STEP_MM * STEP_MM) / (bend < 0 ? 1e-9 - bend : 1e-9 + bend));
  return STEP_MM / (stitchMm > LONGEST_MM ? LONGEST_MM : stitchMm < SHORTEST_MM ? SHORTEST_MM : stitchMm);
}

/** The lane points between `first` and `last` that get a hole. `stagger`, 0 to 1, keeps neighbours' holes out of line. */
function innerPoints(lanes: Lanes, first: number, last: number, stagger: number): number[] {
  const used: number[] = [];
  let total = 0;
  for (let point = first; point < last; point++) used.push((total += stitchShare(lanes, point, first)));
  const points: number[] = [];
  if (total <= 1) return points;
  let next = total < 2 ? total * (0.35 + 0.3 * stagger) : 0.3 + 0.75 * stagger;
  for (let i = 0; i < used.length - 1 && next < total - 0.2; i++) {
    if (used[i] < next) continue;
    points.push(first + i + 1);
    next += 1;
  }
  return points;
}

import type { Canvas } from './canvas';

const SLANT = 0.35;
const LANE_SLACK_MM = 0.2;
/** Writes strokes one after another as one run of holes. */
export class StrokeRun {
  holes: number[] = [];
  /** The end at which the needle stands and the lane point of the hole before it; -1 after travel. */
  private lastEnd = -1;
  private lastInner = -1;
  readonly vacated: number[] = [];

  constructor(
    private readonly canvas: Canvas,
    private readonly strokes: Strokes,
  ) {}

  turnRound(): void {
    this.holes = reversePoints(this.holes);
    this.lastEnd = -1;
  }

  travel(holes: number[]): void {
    for (let i = 0; i < holes.length; i++) this.holes.push(holes[i]);
    if (holes.length > 0) this.lastEnd = -1;
  }

  add(entry: number, stagger: number): void {
    const {
      holes,
      strokes,
      canvas: { lanes },
    } = this;
    const { x, y, points } = strokes;
    const inner = innerPoints(lanes, points[entry & ~1], points[entry | 1], stagger);
    if (entry & 1) inner.reverse();
    if (!this.shareHole(entry, inner.length > 0 ? inner[0] : points[entry ^ 1])) holes.push(x[entry], y[entry]);
    for (let i = 0; i < inner.length; i++) holes.push(lanes.x[inner[i]], lanes.y[inner[i]]);
    holes.push(x[entry ^ 1], y[entry ^ 1]);
    this.lastEnd = entry ^ 1;
    this.lastInner = inner.length > 0 ? inner[inner.length - 1] : points[entry];
  }

  private shareHole(entry: number, inner: number): boolean {
    const { holes, strokes, lastEnd, lastInner } = this;
    const at = holes.length - 2;
    if (at < 0) return false;
    const dx = strokes.x[entry] - holes[at];
    const dy = strokes.y[entry] - holes[at + 1];
    const gapMm = Math.sqrt(dx * dx + dy * dy);
    const leaving = lastEnd < 0 ? 0.3 : this.playMm(lastEnd, lastInner);
    const entering = this.playMm(entry, inner);
    if (gapMm > leaving + entering && gapMm > SHARED_HOLE_MM) return false;
    const share = leaving / (leaving + entering);
    holes[at] += dx * share;
    holes[at + 1] += dy * share;
    if (lastEnd >= 0 && gapMm * share > LANE_SLACK_MM) this.vacate(lastEnd, lastInner);
    if (gapMm * (1 - share) > LANE_SLACK_MM) this.vacate(entry, inner);
    return true;
  }

  private playMm(end: number, inner: number): number {
    const { points, beyond, layer } = this.strokes;
    return beyond[end] < layer ? LANE_SLACK_MM + SLANT * STEP_MM * Math.abs(inner - points[end]) : LANE_SLACK_MM;
  }

  private vacate(end: number, inner: number): void {
    const { points, beyond, layer } = this.strokes;
    if (beyond[end] >= layer) return;
    const { layers } = this.canvas;
    const way = end & 1 ? -1 : 1;
    for (let point = points[end], left = Math.round(0.75 * Math.abs(inner - point)); left > 0; left--, point += way) {
      if (layers[point] === layer) layers[point] = beyond[end];
    }
  }
}
