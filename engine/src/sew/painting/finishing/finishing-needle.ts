import type { Point } from '../../../lib/geometry/point';
import type { Canvas } from '../canvas';
import { DOT_MM } from './dots';
import { SPREAD_MM } from './sewn-runs';
import type { SewnView } from './sewn-view';
import { costOfStep, grainIndexAt, HOLE_COST } from './stitch-cost';

const DIRECTIONS = 24;
/** With the pull allowed for, even the shortest stays clear of the length that the needle merges. */
const SHORTEST_DOTS = 5;
export const LONGEST_DOTS = 26;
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
      if (Math.abs(x * sin - y * cos) <= SPREAD_MM / DOT_MM / 2)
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

/** Tries stitches of one thread against the view, lays them, and can take them out again. Places are whole dots. */
export class FinishingNeedle {
  private layer = 0;
  private block = 0;
  private readonly rays: Ray[];
  /** What this thread gains at each dot, where that has been worked out since the view last changed there. */
  private readonly gains: Float32Array;
  private readonly holeCounts = new Map<number, number>();
  /** The ends of every stitch that can still be taken out. */
  private readonly basted: [Point, Point][] = [];

  constructor(
    private readonly view: SewnView,
    private readonly canvas: Canvas,
  ) {
    this.rays = Array.from({ length: DIRECTIONS }, (_, i) => rayAt((2 * Math.PI * i) / DIRECTIONS, view.width));
    this.gains = new Float32Array(view.width * view.height);
  }

  /** Hand this to `unpick` to come back to the present state. */
  get mark(): number {
    return this.basted.length;
  }

  /** Changes to a layer's thread, sewn in one of the view's blocks. */
  thread(layer: number, block: number): void {
    this.layer = layer;
    this.block = block;
    this.gains.fill(UNKNOWN);
  }

  gainAt(dot: number): number {
    const { gains, view, layer, block } = this;
    if (gains[dot] !== UNKNOWN) return gains[dot];
    const { width } = view;
    const corner = view.cornerOf(dot);
    view.lookAt(corner);
    for (let quarter = 0; quarter < 4; quarter++) {
      const each = corner + (quarter >> 1) * width + (quarter & 1);
      gains[each] = view.gainAt(each, layer, block) || 1e-6;
    }
    return gains[dot];
  }

  /** The best stitch from a hole. Its gain is below zero if none helps. */
  bestMove(from: Point): Move {
    const { gains, rays } = this;
    const start = from.y * this.view.width + from.x;
    const grain = grainIndexAt(this.canvas, from.x, from.y);
    const emphasis = this.view.emphasisAt(start) || 1;
    const hopeless = HOPELESS_LOSS * emphasis;
    const best = { x: from.x, y: from.y, gain: -Infinity };
    for (let way = 0; way < rays.length; way++) {
      const { cos, sin, offsets, stops } = rays[way];
      const stepCost = costOfStep(this.canvas, grain, cos, sin);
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
    const stepCost = costOfStep(this.canvas, grainIndexAt(this.canvas, from.x, from.y), cos, sin);
    let total = -HOLE_COST * Math.ceil(length / LONGEST_DOTS) - length * stepCost;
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

  /** Lays a stitch for a trial. */
  stitch(from: Point, to: Point): void {
    this.basted.push([from, to]);
    this.lay(from, to, 1);
    const key = this.holeKey(to.x, to.y);
    this.holeCounts.set(key, (this.holeCounts.get(key) ?? 0) + 1);
  }

  /** Takes out every stitch since `mark`. Their holes still count as crowding, which keeps a second try off them. */
  unpick(mark: number): void {
    for (const [from, to] of this.basted.splice(mark)) this.lay(from, to, -1);
  }

  /** Call whenever the view's stacks have changed. */
  lookAgain(): void {
    const { gains, view } = this;
    const { width, stacks } = view;
    view.mixIn(1);
    for (let i = 0, last = -1; i < stacks.changesLength; i += 3) {
      const corner = view.cornerOf(stacks.changes[i]);
      if (corner === last) continue;
      last = corner;
      // A cell's gains are worked out together, so its corner speaks for all four.
      for (let row = corner - 2 * width - 2, end = row + 6 * width; row < end; row += 2 * width) {
        for (let each = row; each < row + 6; each += 2) {
          if (gains[each] !== UNKNOWN)
            gains[each] = gains[each + 1] = gains[each + width] = gains[each + width + 1] = UNKNOWN;
        }
      }
    }
    stacks.forgetChanges();
  }

  private lay(from: Point, to: Point, way: 1 | -1): void {
    this.view.stacks.lay(from.x + 0.5, from.y + 0.5, to.x + 0.5, to.y + 0.5, SPREAD_MM, this.block, way);
    this.lookAgain();
  }

  private holeKey(x: number, y: number): number {
    return (y >> 2) * this.view.width + (x >> 2);
  }
}
