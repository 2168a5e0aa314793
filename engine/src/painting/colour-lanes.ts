import type { Task } from '../tasks/task';
import type { BlendTable } from './blend-table';
import type { Lanes } from './lanes';

/** How much the eye mixes a lane with each of the next few on either side. */
const MIXING = Float32Array.from([0.9, 0.68, 0.42, 0.2]);
const MIXING_TOTAL = 1 + 2 * MIXING.reduce((sum, weight) => sum + weight);
/** Thread is wider than a lane, so it hides this share of a neighbour that was sewn before it. */
const OVERHANG = 0.3;
/** What it costs to change thread along a lane, in squared colour error over one step. It keeps strokes long. */
const CHANGE_COST = 100;
const LINK_STEPS = 3;
const PASSES = 2;
const POINTS_PER_CHUNK = 1000;
const UNPAINTED = 255;

/** Chooses the threads along one lane at a time, to make up for the errors of the lanes on either side. */
class LanePainter {
  readonly threads: Uint8Array;
  private readonly costs: Float64Array;
  private costOfEnding = 0;
  /** For each point of the lane: the cheapest thread so far, and a bit for each thread that is best carried on. */
  private readonly cheapest: number[] = [];
  private readonly carriedOn: number[] = [];

  constructor(
    private readonly lanes: Lanes,
    private readonly shades: Uint16Array,
    private readonly table: BlendTable,
  ) {
    this.threads = new Uint8Array(shades.length).fill(UNPAINTED);
    this.costs = new Float64Array(table.threadCount);
  }

  /** The cheapest sequence of threads, by dynamic programming. */
  paint(lane: number): void {
    const { cheapest, carriedOn, threads } = this;
    const first = this.lanes.starts[lane];
    const count = this.lanes.starts[lane + 1] - first;
    this.costs.fill(Infinity);
    for (let step = 0; step < count; step++) {
      this.advance(first + step, step, step > 0 ? this.costOfEnding + CHANGE_COST : 0);
    }
    for (let step = count - 1, thread = cheapest[step]; step >= 0; step--) {
      threads[first + step] = thread;
      if (step > 0 && (carriedOn[step] & (1 << thread)) === 0) thread = cheapest[step - 1];
    }
  }

  private advance(point: number, step: number, costOfChange: number): void {
    const { threads, shades, costs } = this;
    const { sides } = this.lanes;
    const { values, threadCount } = this.table;
    const mixing = MIXING;
    let aroundX = 0;
    let aroundY = 0;
    let aroundZ = 0;
    for (let side = 0; side < 2; side++) {
      let at = sides[2 * point + side];
      for (let rank = 0, inner = UNPAINTED; rank < mixing.length && at >= 0; rank++) {
        const thread = threads[at];
        if (thread === UNPAINTED) break;
        const next = sides[2 * at + side];
        const outer = next < 0 ? UNPAINTED : threads[next];
        let width = 1;
        if (inner !== UNPAINTED && inner !== thread) width += thread > inner ? OVERHANG : -OVERHANG;
        if (outer !== UNPAINTED && outer !== thread) width += thread > outer ? OVERHANG : -OVERHANG;
        const from = 4 * (shades[at] * threadCount + thread);
        const weight = mixing[rank] * width;
        aroundX += weight * values[from];
        aroundY += weight * values[from + 1];
        aroundZ += weight * values[from + 2];
        inner = thread;
        at = next;
      }
    }
    const row = 4 * shades[point] * threadCount;
    const left = sides[2 * point] < 0 ? UNPAINTED : threads[sides[2 * point]];
    const right = sides[2 * point + 1] < 0 ? UNPAINTED : threads[sides[2 * point + 1]];
    let cheapest = 0;
    let least = Infinity;
    let carriedOn = 0;
    for (let thread = 0, from = row; thread < threadCount; thread++, from += 4) {
      let x = values[from];
      let y = values[from + 1];
      let z = values[from + 2];
      const ownX = x,
        ownY = y,
        ownZ = z;
      if (left !== UNPAINTED && left !== thread) {
        const share = thread > left ? OVERHANG : -OVERHANG;
        x += share * (ownX - values[row + 4 * left]);
        y += share * (ownY - values[row + 4 * left + 1]);
        z += share * (ownZ - values[row + 4 * left + 2]);
      }
      if (right !== UNPAINTED && right !== thread) {
        const share = thread > right ? OVERHANG : -OVERHANG;
        x += share * (ownX - values[row + 4 * right]);
        y += share * (ownY - values[row + 4 * right + 1]);
        z += share * (ownZ - values[row + 4 * right + 2]);
      }
      const streak = values[from + 3];
      const link = LINK_STEPS * streak;
      let cost = costs[thread];
      if (cost <= costOfChange + link) carriedOn |= 1 << thread;
      else cost = costOfChange + link;
      cost += (x * (x + 2 * aroundX) + y * (y + 2 * aroundY) + z * (z + 2 * aroundZ)) / MIXING_TOTAL + streak;
      costs[thread] = cost;
      if (cost + link >= least) continue;
      least = cost + link;
      cheapest = thread;
    }
    this.costOfEnding = least;
    this.cheapest[step] = cheapest;
    this.carriedOn[step] = carriedOn;
  }
}

/** For each point of the lanes, the thread that shows there. `shades` is the colour wanted at each point. */
export function* colourLanes(lanes: Lanes, shades: Uint16Array, table: BlendTable): Task<Uint8Array> {
  const painter = new LanePainter(lanes, shades, table);
  const { starts } = lanes;
  for (let pass = 0; pass < PASSES; pass++) {
    for (let lane = 0, pauseAt = 0; lane < starts.length - 1; lane++) {
      painter.paint(lane);
      if (starts[lane] < pauseAt) continue;
      pauseAt = starts[lane] + POINTS_PER_CHUNK;
      yield { step: 'Blending the threads', fraction: (pass + starts[lane] / shades.length) / PASSES };
    }
  }
  return painter.threads;
}
