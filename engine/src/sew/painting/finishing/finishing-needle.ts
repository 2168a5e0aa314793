import { GRAIN_CELL_PX } from '../../../design/painting-outline';
import type { Point } from '../../../lib/geometry/point';
import type { Canvas } from '../canvas';
import { DOT_MM, MARGIN_DOTS, type Pass, type SewnView } from './sewn-view';

const DIRECTIONS = 24;
/** With the pull allowed for, even the shortest stays clear of the length that the needle merges. */
const SHORTEST_DOTS = 5;
export const LONGEST_DOTS = 26;
/** Short stitches to and fro spread wider than those of a fill. */
const WIDTH_MM = 0.42;
/** In the view's units, which are squared colour error over one dot: what a hole costs, and each dot of thread. */
const HOLE_COST = 500;
const THREAD_COST = 12;
/** Added for each dot of thread that lies straight across the grain. */
const CROSSING_COST = 25;
/** Added for each of its own holes already in the same half millimetre, since crowded holes cut the cloth. */
const CROWDING_COST = 500;
/** A stitch is given up once it has lost this much, for each unit of emphasis, since its best length. */
const HOPELESS_LOSS = 1500;
const UNKNOWN = 0;

/** The dots that a stitch covers in one direction, as offsets. Those of step `i` end at `stops[i]`. */
interface Ray {
  cos: number;
  sin: number;
  offsets: Int32Array;
  stops: Int32Array;
}

export interface Move extends Point {
  gain: number;
}

function rayAt(angleRad: number, rowDots: number): Ray {
  const [cos, sin] = [Math.cos(angleRad), Math.sin(angleRad)];
  const steps: number[][] = Array.from({ length: LONGEST_DOTS + 1 }, () => []);
  const [endX, endY] = [Math.round(LONGEST_DOTS * cos), Math.round(LONGEST_DOTS * sin)];
  for (let y = Math.min(0, endY) - 2; y <= Math.max(0, endY) + 2; y++) {
    for (let x = Math.min(0, endX) - 2; x <= Math.max(0, endX) + 2; x++) {
      if (Math.abs(x * sin - y * cos) <= WIDTH_MM / DOT_MM / 2)
        steps[Math.round(x * cos + y * sin)]?.push(y * rowDots + x);
    }
  }
  let count = 0;
  return {
    cos,
    sin,
    offsets: Int32Array.from(steps.flat()),
    stops: Int32Array.from(steps, (dots) => (count += dots.length)),
  };
}

/** What one dot of thread costs in a direction. `grain` is the cosine and sine of twice the grain's angle. */
function costOfStep(grain: number[], cos: number, sin: number): number {
  return THREAD_COST + (CROSSING_COST * (1 - grain[0] * (cos * cos - sin * sin) - grain[1] * 2 * cos * sin)) / 2;
}

/** Tries stitches of one thread against the view, lays them, and can take them out again. Places are whole dots. */
export class FinishingNeedle {
  private pass: Pass = { layer: 0, isLast: false, widthMm: WIDTH_MM };
  private readonly rays: Ray[];
  /** What this thread gains at each dot, where that has been worked out since the view last changed there. */
  private readonly gains: Float32Array;
  private readonly holeCounts = new Map<number, number>();
  /** Pairs of a dot and what it showed before, for every stitch that can still be taken out. */
  private readonly covered: number[] = [];

  constructor(
    private readonly view: SewnView,
    private readonly canvas: Canvas,
  ) {
    this.rays = Array.from({ length: DIRECTIONS }, (_, i) => rayAt((2 * Math.PI * i) / DIRECTIONS, view.width));
    this.gains = new Float32Array(view.top.length);
  }

  /** Hand this to `unpick` to come back to the present state. */
  get mark(): number {
    return this.covered.length;
  }

  /** Changes to a layer's thread, sewn last of all or in the layer's own block. */
  thread(layer: number, isLast: boolean): void {
    this.pass = { layer, isLast, widthMm: WIDTH_MM };
    this.gains.fill(UNKNOWN);
    this.covered.length = 0;
  }

  gainAt(dot: number): number {
    const { gains, view, pass } = this;
    if (gains[dot] !== UNKNOWN) return gains[dot];
    const { width } = view;
    const corner = view.cornerOf(dot);
    view.lookAt(corner);
    for (let quarter = 0; quarter < 4; quarter++) {
      const each = corner + (quarter >> 1) * width + (quarter & 1);
      gains[each] = view.gainAt(each, pass.layer, pass.isLast) || 1e-6;
    }
    return gains[dot];
  }

  /** The best stitch from a hole. Its gain is below zero if none helps. */
  bestMove(from: Point): Move {
    const { gains, rays } = this;
    const start = from.y * this.view.width + from.x;
    const grain = this.grainAt(from);
    const emphasis = this.view.emphasisAt(start) || 1;
    const hopeless = HOPELESS_LOSS * emphasis;
    const best = { x: from.x, y: from.y, gain: -Infinity };
    for (let way = 0; way < rays.length; way++) {
      const { cos, sin, offsets, stops } = rays[way];
      const stepCost = costOfStep(grain, cos, sin);
      for (let step = 0, i = 0, total = -HOLE_COST, peak = total; step < stops.length; step++) {
        for (const stop = stops[step]; i < stop; i++)
          total += gains[start + offsets[i]] || this.gainAt(start + offsets[i]);
        total -= stepCost;
        if (total > peak) peak = total;
        else if (total < peak - hopeless) break;
        if (total <= best.gain || step < SHORTEST_DOTS) continue;
        const x = (from.x + step * cos + 0.5) | 0;
        const y = (from.y + step * sin + 0.5) | 0;
        const gain = total - CROWDING_COST * (this.holeCounts.get(this.holeKey(x, y)) ?? 0);
        if (gain <= best.gain) continue;
        best.x = x;
        best.y = y;
        best.gain = gain;
      }
    }
    return best;
  }

  /** What a straight way between two places would gain, in as many stitches as it needs. */
  gainBetween(from: Point, to: Point): number {
    const { gains } = this;
    const { width } = this.view;
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const length = Math.sqrt(dx * dx + dy * dy);
    if (length < SHORTEST_DOTS) return -Infinity;
    const cos = dx / length;
    const sin = dy / length;
    let total = -HOLE_COST * Math.ceil(length / LONGEST_DOTS) - length * costOfStep(this.grainAt(from), cos, sin);
    for (let along = 0.5; along < length; along++) {
      const x = from.x + 0.5 + along * cos;
      const y = from.y + 0.5 + along * sin;
      for (let across = -1; across <= 1; across++) {
        const dot = ((y + across * cos) | 0) * width + ((x - across * sin) | 0);
        total += gains[dot] || this.gainAt(dot);
      }
    }
    return total;
  }

  stitch(from: Point, to: Point): void {
    const { covered, holeCounts } = this;
    const first = covered.length;
    this.view.lay(from.x + 0.5, from.y + 0.5, to.x + 0.5, to.y + 0.5, this.pass, covered);
    for (let i = first; i < covered.length; i += 2) this.forget(covered[i]);
    const key = this.holeKey(to.x, to.y);
    holeCounts.set(key, (holeCounts.get(key) ?? 0) + 1);
  }

  /** Takes out every stitch since `mark`. Their holes still count as crowding, which keeps a second try off them. */
  unpick(mark: number): void {
    const { covered, view } = this;
    for (let i = covered.length - 2; i >= mark; i -= 2) {
      view.top[covered[i]] = covered[i + 1];
      view.plies[covered[i]]--;
      this.forget(covered[i]);
    }
    covered.length = mark;
  }

  private forget(dot: number): void {
    const { gains, view } = this;
    if (!view.touch(dot)) return;
    const { width } = view;
    const corner = view.cornerOf(dot);
    for (let row = corner - 2 * width - 2, end = row + 6 * width; row < end; row += width) {
      for (let each = row; each < row + 6; each++) gains[each] = UNKNOWN;
    }
  }

  private holeKey(x: number, y: number): number {
    return (y >> 2) * this.view.width + (x >> 2);
  }

  private grainAt({ x, y }: Point): number[] {
    const { grain, pixelMm } = this.canvas;
    const cellsPerDot = DOT_MM / pixelMm / GRAIN_CELL_PX;
    const at = 2 * ((((y - MARGIN_DOTS) * cellsPerDot) | 0) * grain.width + (((x - MARGIN_DOTS) * cellsPerDot) | 0));
    return [(grain.values[at] ?? 0) / 127, (grain.values[at + 1] ?? 0) / 127];
  }
}
