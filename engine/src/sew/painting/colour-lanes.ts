import { inChunks, type Task } from '../../lib/tasks/task';
import type { BlendTable } from '../../spools/blends/blend-table';
import type { Lanes } from './lanes';

/** How much the eye mixes a lane with each of the next few on either side: partly close up, partly at arm's length. */
const MIXING = Float32Array.of(0.66, 0.3, 0.17, 0.08);
/** The share of a lone lane's squared error that is seen, as one in this many. */
const MIXING_TOTAL = 3;
/** What it costs to change thread along a lane, in squared colour error over one step. It keeps strokes long. */
const CHANGE_COST = 75;
/** It falls in step with a shade's emphasis, and to this share in black, where a faint step is all that shows. */
const BLACK_SHARE = 0.25;
/** It is this many times as high on skin, where broken strokes read as blemishes. */
const SKIN_FACTOR = 3;
/** Each end of a stroke needs a link to the next, which shows about as much as this many steps of its thread. */
const LINK_STEPS = 2.5;
/** A stroke may start in any of this many plainest threads of its shade, if it streaks at most this much more than the best. */
const CANDIDATES = 7;
const HOPELESS_STREAK = 200;
const PASSES = 2;
const POINTS_PER_CHUNK = 800;
const UNPAINTED = 255;

/** For each byte, its lowest set bit. */
const LOWEST_BIT = Uint8Array.from({ length: 256 }, (_, bits) => 31 - Math.clz32(bits & -bits));

/** A bit for each thread in which a stroke may start on a shade. */
function candidatesFor({ values, threadCount, leastStreaks }: BlendTable, shade: number): number {
  let bits = 0;
  for (let rank = 0; rank < CANDIDATES; rank++) {
    let least = leastStreaks[shade] + HOPELESS_STREAK;
    let next = 0;
    for (let bit = 1, at = 4 * shade * threadCount + 3; bit < 1 << threadCount; bit <<= 1, at += 4) {
      if (values[at] > least || (bits & bit) !== 0) continue;
      least = values[at];
      next = bit;
    }
    bits |= next;
  }
  return bits;
}

/** Chooses the threads along one lane at a time, to make up for the errors of the lanes on either side. */
class LanePainter {
  readonly layers: Uint8Array;
  /** For each point of the lane, three numbers: the error that the eye mixes in from its neighbours. */
  private readonly around: number[] = [];
  /** For each point of the lane: the cheapest layer to end on, and a bit for each layer that is best carried on. */
  private readonly cheapest: number[] = [];
  private readonly carriedOn: number[] = [];
  private readonly costs: Float64Array;

  constructor(
    private readonly lanes: Lanes,
    private readonly shades: Uint16Array,
    private readonly table: BlendTable,
    private readonly candidates: Uint16Array,
    private readonly changeCosts: Float32Array,
  ) {
    this.layers = new Uint8Array(shades.length).fill(UNPAINTED);
    this.costs = new Float64Array(table.threadCount);
  }

  paint(lane: number): void {
    const { cheapest, carriedOn, layers } = this;
    const first = this.lanes.starts[lane];
    const count = this.lanes.starts[lane + 1] - first;
    this.sumNeighbours(first, count);
    this.priceChoices(first, count);
    for (let step = count - 1, layer = cheapest[step]; step >= 0; step--) {
      layers[first + step] = layer;
      if (step > 0 && (carriedOn[step] & (1 << layer)) === 0) layer = cheapest[step - 1];
    }
  }

  private sumNeighbours(first: number, count: number): void {
    const { layers, shades, around } = this;
    const { sides, overhangs } = this.lanes;
    const { values, threadCount } = this.table;
    const mixing = MIXING;
    const reach = mixing.length;
    const unpainted = UNPAINTED;
    for (let step = 0; step < count; step++) {
      let x = 0;
      let y = 0;
      let z = 0;
      for (let side = 0; side < 2; side++) {
        let point = sides[2 * (first + step) + side];
        let layer = point < 0 ? unpainted : layers[point];
        for (let rank = 0, width = 1; rank < reach && layer !== unpainted; rank++) {
          const next = sides[2 * point + side];
          const outer = next < 0 ? unpainted : layers[next];
          const over = overhangs[2 * point + side];
          const gained = outer === layer || outer === unpainted ? 0 : layer > outer ? over : -over;
          const from = 4 * (shades[point] * threadCount + layer);
          const weight = mixing[rank] * (width + gained);
          x += weight * values[from];
          y += weight * values[from + 1];
          z += weight * values[from + 2];
          width = 1 - gained;
          point = next;
          layer = outer;
        }
      }
      around[3 * step] = 2 * x;
      around[3 * step + 1] = 2 * y;
      around[3 * step + 2] = 2 * z;
    }
  }

  /** Viterbi's method: for each layer, the cost of the cheapest way to paint the lane so far that ends in it. */
  private priceChoices(first: number, count: number): void {
    const { layers, shades, around, costs, cheapest, carriedOn, candidates, changeCosts } = this;
    const { sides, overhangs } = this.lanes;
    const { values, threadCount } = this.table;
    const linkSteps = LINK_STEPS;
    const mixingTotal = MIXING_TOTAL;
    const unpainted = UNPAINTED;
    const lowestBit = LOWEST_BIT;
    for (let step = 0, point = first, costOfChange = 0, alive = 0; step < count; step++, point++) {
      const row = 4 * shades[point] * threadCount;
      const left = sides[2 * point] < 0 ? unpainted : layers[sides[2 * point]];
      const right = sides[2 * point + 1] < 0 ? unpainted : layers[sides[2 * point + 1]];
      const aroundX = around[3 * step];
      const aroundY = around[3 * step + 1];
      const aroundZ = around[3 * step + 2];
      const hangLeft = overhangs[2 * point];
      const hangRight = overhangs[2 * point + 1];
      let least = Infinity;
      // A second pass only tries the threads that the first left here and on either side.
      const own = layers[point];
      const starts = own === unpainted ? candidates[shades[point]] : (1 << own) | (1 << left) | (1 << right);
      const priced = alive;
      let carried = 0;
      alive = 0;
      for (let bits = (priced | starts) & 0xffff; bits !== 0; bits &= bits - 1) {
        const layer = (bits & 255) !== 0 ? lowestBit[bits & 255] : 8 + lowestBit[bits >> 8];
        const bit = 1 << layer;
        const from = row + 4 * layer;
        let streak = values[from + 3];
        const link = linkSteps * streak;
        let cost = costs[layer];
        if ((priced & bit) !== 0 && cost <= costOfChange + link) carried |= bit;
        else if ((starts & bit) !== 0) cost = costOfChange + link;
        else continue;
        alive |= bit;
        let x = values[from];
        let y = values[from + 1];
        let z = values[from + 2];
        // The strip that it shares with a neighbour shows whichever of the two is sewn later.
        const overLeft = left === layer || left === unpainted ? 0 : layer > left ? hangLeft : -hangLeft;
        const overRight = right === layer || right === unpainted ? 0 : layer > right ? hangRight : -hangRight;
        if (overLeft !== 0 || overRight !== 0) {
          const width = 1 + overLeft + overRight;
          const atLeft = overLeft === 0 ? from : row + 4 * left;
          const atRight = overRight === 0 ? from : row + 4 * right;
          x = width * x - overLeft * values[atLeft] - overRight * values[atRight];
          y = width * y - overLeft * values[atLeft + 1] - overRight * values[atRight + 1];
          z = width * z - overLeft * values[atLeft + 2] - overRight * values[atRight + 2];
          streak = width * streak - overLeft * values[atLeft + 3] - overRight * values[atRight + 3];
        }
        cost += (x * (x + aroundX) + y * (y + aroundY) + z * (z + aroundZ)) / mixingTotal + streak;
        costs[layer] = cost;
        if (cost + link >= least) continue;
        least = cost + link;
        cheapest[step] = layer;
      }
      carriedOn[step] = carried;
      costOfChange = least + changeCosts[shades[point]];
    }
  }
}

/** For each point of the lanes, the layer that shows there. `shades` is the colour wanted at each point. */
export function* colourLanes(
  lanes: Lanes,
  shades: Uint16Array,
  table: BlendTable,
  shadeTable: Float32Array,
): Task<Uint8Array> {
  const candidates = new Uint16Array(table.emphases.length);
  const changeCosts = new Float32Array(candidates.length);
  yield* inChunks(candidates.length, 1024, (start, end) => {
    for (let shade = start; shade < end; shade++) {
      candidates[shade] = candidatesFor(table, shade);
      const share =
        Math.min(1, BLACK_SHARE + shadeTable[4 * shade] / 50) * (table.isSkin[shade] !== 0 ? SKIN_FACTOR : 1);
      changeCosts[shade] = (share * CHANGE_COST) / table.emphases[shade];
    }
  });
  const painter = new LanePainter(lanes, shades, table, candidates, changeCosts);
  const { starts } = lanes;
  for (let pass = 0; pass < PASSES; pass++) {
    for (let lane = 0, pauseAt = 0; lane < starts.length - 1; lane++) {
      painter.paint(lane);
      if (starts[lane] < pauseAt) continue;
      pauseAt = starts[lane] + POINTS_PER_CHUNK;
      yield { step: 'Blending the threads', fraction: (pass + starts[lane] / shades.length) / PASSES };
    }
  }
  return painter.layers;
}
