import { appendPoints, reversePoints } from '../../lib/geometry/polyline';
import type { Canvas } from './canvas';
import { STEP_MM } from './lane-index';
import type { Lanes } from './lanes';
import type { Strokes } from './strokes';

const LONGEST_MM = 5;
const SHORTEST_MM = 1.1;
/** How far a stitch may cut inside a bend. More would open gaps between the lanes. */
const SAG_MM = 0.08;
/** Two ends closer than this always share one hole. */
const SHARED_HOLE_MM = 0.6;
/** A hole may move this far and still cover its lane. */
const LANE_SLACK_MM = 0.2;
/** Where an earlier thread can fill in beneath, an end stitch may lean this far for each millimetre of its length. */
const SLANT = 0.15;
/** The share of a leaning stitch's lane that it no longer covers. */
const VACATED_SHARE = 0.75;

/** How much of one stitch the step from `point` uses up: more on a bend, where stitches must be short. */
function stitchShare({ x, y }: Lanes, point: number): number {
  const bend =
    (x[point] - x[point - 1]) * (y[point + 1] - y[point]) - (y[point] - y[point - 1]) * (x[point + 1] - x[point]);
  const radiusMm = (STEP_MM * STEP_MM * STEP_MM) / (bend < 0 ? 1e-9 - bend : 1e-9 + bend);
  const stitchMm = Math.sqrt(8 * SAG_MM * radiusMm);
  return STEP_MM / (stitchMm > LONGEST_MM ? LONGEST_MM : stitchMm < SHORTEST_MM ? SHORTEST_MM : stitchMm);
}

/** The lane points between `first` and `last` that get a hole. `stagger`, 0 to 1, keeps neighbours' holes out of line. */
function innerPoints(lanes: Lanes, first: number, last: number, stagger: number): number[] {
  let total = STEP_MM / LONGEST_MM;
  const used = [total];
  for (let point = first + 1; point < last; point++) used.push((total += stitchShare(lanes, point)));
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

/** Strokes sewn one after another. Near ends meet in one hole, so that the turn reads as fur and not as a rung. */
export class StrokePath {
  /** As x0, y0, x1, y1, … in mm. */
  holes: number[] = [];
  /** The end at which the needle stands, or -1 after travel; and the lane point of the hole before it. */
  private lastEnd = -1;
  private lastInner = -1;

  constructor(
    private readonly canvas: Canvas,
    private readonly strokes: Strokes,
  ) {}

  /** Goes on from the path's start instead of its end. */
  turnRound(): void {
    this.holes = reversePoints(this.holes);
    this.lastEnd = -1;
  }

  addTravel(holes: number[]): void {
    appendPoints(this.holes, holes);
    if (holes.length > 0) this.lastEnd = -1;
  }

  addStroke(entry: number, stagger: number): void {
    const { holes } = this;
    const { lanes } = this.canvas;
    const { x, y, points } = this.strokes;
    const exit = entry ^ 1;
    const inner = innerPoints(lanes, points[entry & ~1], points[entry | 1], stagger);
    if (entry > exit) inner.reverse();
    if (!this.shareHole(entry, inner.length > 0 ? inner[0] : points[exit])) holes.push(x[entry], y[entry]);
    for (let i = 0; i < inner.length; i++) holes.push(lanes.x[inner[i]], lanes.y[inner[i]]);
    holes.push(x[exit], y[exit]);
    this.lastEnd = exit;
    this.lastInner = inner.length > 0 ? inner[inner.length - 1] : points[entry];
  }

  /** Moves the last hole to serve as `entry`'s too, if both stitches can lean that far. */
  private shareHole(entry: number, inner: number): boolean {
    const { holes, strokes, lastEnd, lastInner } = this;
    const at = holes.length - 2;
    if (at < 0) return false;
    const dx = strokes.x[entry] - holes[at];
    const dy = strokes.y[entry] - holes[at + 1];
    const gapMm = Math.sqrt(dx * dx + dy * dy);
    const leavingMm = lastEnd < 0 ? LANE_SLACK_MM : this.playMm(lastEnd, lastInner);
    const playMm = leavingMm + this.playMm(entry, inner);
    if (gapMm > playMm && gapMm > SHARED_HOLE_MM) return false;
    const share = leavingMm / playMm;
    holes[at] += dx * share;
    holes[at + 1] += dy * share;
    if (lastEnd >= 0 && gapMm * share > LANE_SLACK_MM) this.vacate(lastEnd, lastInner);
    if (gapMm * (1 - share) > LANE_SLACK_MM) this.vacate(entry, inner);
    return true;
  }

  /** How far the hole at `end` may move, when its stitch comes from the lane point `inner`. */
  private playMm(end: number, inner: number): number {
    const { points, beyond, layer } = this.strokes;
    return LANE_SLACK_MM + (beyond[end] < layer ? SLANT * STEP_MM * Math.abs(inner - points[end]) : 0);
  }

  /** Lets the earlier thread next along the lane run on under a stitch that has leant out of it. */
  private vacate(end: number, inner: number): void {
    const { points, beyond, layer } = this.strokes;
    if (beyond[end] >= layer) return;
    const { layers } = this.canvas;
    const inwards = end & 1 ? -1 : 1;
    const steps = Math.round(VACATED_SHARE * Math.abs(inner - points[end]));
    for (let step = 0, point = points[end]; step < steps; step++, point += inwards) {
      if (layers[point] === layer) layers[point] = beyond[end];
    }
  }
}
