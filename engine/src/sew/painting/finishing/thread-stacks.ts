import { DOT_MM } from './dots';

/** A dot's stack counts each block's threads in two bits, so sixteen blocks fill a word. Any more go in a map. */
const MOST_COUNTED = 3;
export const MOST_BLOCKS = 16;
/** Each thread on a dot beyond this many costs more than the last: about six would break a needle. */
const EASY_PLIES = 4;
const PLY_COST = 20;

/** What it costs to lay one more thread on a dot that has this many. */
export function costOfPly(plies: number): number {
  return plies > EASY_PLIES ? PLY_COST * (plies - EASY_PLIES) * (plies - EASY_PLIES) : 0;
}

/** Which threads lie on each dot. Stitches can be laid and lifted in any order: a later block is always on top. */
export class ThreadStacks {
  /** For each dot, one more than the block on top, or zero where the cloth is bare. */
  readonly top: Uint8Array;
  /** For each dot, how many threads lie on it. */
  readonly plies: Uint8Array;
  /** Since `forgetChanges`: each dot whose top or bulk has changed, with its top before and after. */
  readonly changes: number[] = [];
  changesLength = 0;
  /** And what the bulk that was added costs. */
  bulkCost = 0;
  private isWatched = false;
  private readonly stacks: Int32Array;
  private readonly uncounted = new Map<number, number>();

  constructor(
    private readonly width: number,
    height: number,
  ) {
    this.top = new Uint8Array(width * height);
    this.plies = new Uint8Array(width * height);
    this.stacks = new Int32Array(width * height);
  }

  /** Changes are noted from the first call on. */
  forgetChanges(): void {
    this.isWatched = true;
    this.changesLength = 0;
    this.bulkCost = 0;
  }

  /** Lays a stitch between two places in dots, or with a `way` of -1 lifts one that was laid just so. */
  lay(x0: number, y0: number, x1: number, y1: number, widthMm: number, block: number, way: 1 | -1): void {
    // It is filled in lines along its longer axis, which are few and long.
    const isLevel = (x1 - x0) * (x1 - x0) > (y1 - y0) * (y1 - y0);
    const isForwards = isLevel ? x1 > x0 : y1 > y0;
    const first = isLevel ? (isForwards ? x0 : x1) : isForwards ? y0 : y1;
    const beside = isLevel ? (isForwards ? y0 : y1) : isForwards ? x0 : x1;
    const run = (isLevel ? x0 + x1 : y0 + y1) - 2 * first;
    if (run < 1e-6) return;
    const rise = (isLevel ? y0 + y1 : x0 + x1) - 2 * beside || 1e-6;
    const slope = rise / run;
    const secant = Math.sqrt(1 + slope * slope);
    const halfDots = widthMm / DOT_MM / 2;
    const reach = (halfDots * secant) / (slope < 0 ? -slope : slope);
    const alongStep = isLevel ? 1 : this.width;
    const lineStep = isLevel ? this.width : 1;
    const endLine = (beside + (rise > 0 ? rise : 0) + halfDots / secant + 0.5) | 0;
    for (let line = (beside + (rise < 0 ? rise : 0) - halfDots / secant + 0.5) | 0; line < endLine; line++) {
      const off = line + 0.5 - beside;
      const middle = off / slope;
      const start = -off * slope;
      const end = start + run + rise * slope;
      const from = (first + 0.5 + (start > middle - reach ? start : middle - reach)) | 0;
      const to = (first + 0.5 + (end < middle + reach ? end : middle + reach)) | 0;
      if (to <= from) continue;
      if (way > 0) this.cover(line * lineStep + from * alongStep, to - from, alongStep, block);
      else this.uncover(line * lineStep + from * alongStep, to - from, alongStep, block);
    }
  }

  private cover(dot: number, count: number, step: number, block: number): void {
    const { top, plies, stacks, isWatched } = this;
    const one = 1 << (2 * block);
    const full = MOST_COUNTED << (2 * block);
    const easyPlies = EASY_PLIES;
    for (const end = dot + count * step; dot < end; dot += step) {
      const stack = stacks[dot];
      if ((stack & full) !== full) stacks[dot] = stack + one;
      else this.countBeyond(dot, block, 1);
      const shown = top[dot];
      const under = plies[dot]++;
      if (shown <= block) top[dot] = block + 1;
      if (isWatched && (shown <= block || under > easyPlies)) this.note(dot, shown, costOfPly(under));
    }
  }

  private uncover(dot: number, count: number, step: number, block: number): void {
    const { top, plies, stacks } = this;
    const one = 1 << (2 * block);
    const full = MOST_COUNTED << (2 * block);
    const easyPlies = EASY_PLIES;
    for (const end = dot + count * step; dot < end; dot += step) {
      const own = stacks[dot] & full;
      if (own !== full || !this.countBeyond(dot, block, -1)) stacks[dot] -= one;
      const shown = top[dot];
      const under = --plies[dot];
      const isGone = own === one && shown === block + 1;
      if (isGone) top[dot] = (33 - Math.clz32(stacks[dot])) >> 1;
      if (isGone || under > easyPlies) this.note(dot, shown, -costOfPly(under));
    }
  }

  /** False if there was none to take away. */
  private countBeyond(dot: number, block: number, way: number): boolean {
    const key = dot * MOST_BLOCKS + block;
    const count = (this.uncounted.get(key) ?? 0) + way;
    if (count >= 0) this.uncounted.set(key, count);
    return count >= 0;
  }

  private note(dot: number, shown: number, bulkCost: number): void {
    const { changes, changesLength } = this;
    changes[changesLength] = dot;
    changes[changesLength + 1] = shown;
    changes[changesLength + 2] = this.top[dot];
    this.changesLength += 3;
    this.bulkCost += bulkCost;
  }
}
