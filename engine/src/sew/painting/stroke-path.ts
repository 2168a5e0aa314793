import { appendPoints, reversePoints } from '../../lib/geometry/polyline';
import type { Canvas } from './canvas';
import { STEP_MM } from './lane-index';
import type { Lanes } from './lanes';
import type { Strokes } from './strokes';

const LONGEST_MM = 6;
const SHORTEST_MM = 1.35;
/** How far a stitch may cut inside a bend. More would open gaps between the lanes. */
const SAG_MM = 0.056;
/** Two ends closer than this share one hole. */
const SHARED_HOLE_MM = 0.5;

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

  constructor(
    private readonly canvas: Canvas,
    private readonly strokes: Strokes,
  ) {}

  /** Goes on from the path's start instead of its end. */
  turnRound(): void {
    this.holes = reversePoints(this.holes);
  }

  addTravel(holes: number[]): void {
    appendPoints(this.holes, holes);
  }

  addStroke(entry: number, stagger: number): void {
    const { holes } = this;
    const { lanes } = this.canvas;
    const { x, y, points } = this.strokes;
    const exit = entry ^ 1;
    const inner = innerPoints(lanes, points[entry & ~1], points[entry | 1], stagger);
    if (entry > exit) inner.reverse();
    const at = holes.length - 2;
    const dx = x[entry] - holes[at];
    const dy = y[entry] - holes[at + 1];
    if (dx * dx + dy * dy <= SHARED_HOLE_MM * SHARED_HOLE_MM) {
      holes[at] += dx / 2;
      holes[at + 1] += dy / 2;
    } else holes.push(x[entry], y[entry]);
    for (let i = 0; i < inner.length; i++) holes.push(lanes.x[inner[i]], lanes.y[inner[i]]);
    holes.push(x[exit], y[exit]);
  }
}
