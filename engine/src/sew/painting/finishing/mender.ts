import { distanceBetween, type Point } from '../../../lib/geometry/point';
import type { Task } from '../../../lib/tasks/task';
import { LONGEST_DOTS, type FinishingNeedle } from './finishing-needle';
import type { Flaw } from './flaws';
import { DOT_MM } from './dots';

/** With nothing to gain at hand, the needle goes on to a flaw this near, and gives up after this many vain tries. */
const HOP_DOTS = 6 / DOT_MM;
const HOP_TRIALS = 8;
const MOST_VAIN_HOPS = 2;
/** A flaw is taken to hold this many dots like its own. */
const FLAW_DOTS = 10;

/** One thread's work: its needle, and the flaws that it has not been to. */
export class Mender {
  private readonly open: Set<Flaw>;

  constructor(
    private readonly needle: FinishingNeedle,
    private readonly flaws: Flaw[],
  ) {
    this.open = new Set(flaws);
  }

  promiseOf(flaw: Flaw): number {
    return this.open.has(flaw) ? Math.max(0, FLAW_DOTS * this.needle.gainAt(flaw.dot)) : 0;
  }

  /** A run that grows both ways from a flaw, or nothing if it gains less than `leastGain`. It is not left in the view. */
  *runFrom(flaw: Flaw, leastGain: number): Task<Point[] | undefined> {
    const holes: Point[] = [flaw];
    const gain = (yield* this.walkOn(holes)) + (yield* this.walkOn(holes.reverse()));
    this.needle.unpick(0);
    return gain >= leastGain ? holes : undefined;
  }

  /** Adds holes while they help, then goes back to where the gain was greatest, and returns that. */
  private *walkOn(holes: Point[]): Task<number> {
    const { needle } = this;
    let best = { gain: 0, count: holes.length, mark: needle.mark };
    for (let gain = 0, vainHops = 0; vainHops <= MOST_VAIN_HOPS;) {
      const from = holes[holes.length - 1];
      const stitch = needle.bestMove(from);
      const move = stitch.gain > 0 ? stitch : this.bestHop(from);
      if (!move) break;
      const parts = Math.ceil(distanceBetween(from, move) / (LONGEST_DOTS + 1));
      for (let part = 1; part <= parts; part++) {
        const [x, y] = [from.x + ((move.x - from.x) * part) / parts, from.y + ((move.y - from.y) * part) / parts];
        holes.push({ x: Math.round(x), y: Math.round(y) });
        needle.stitch(holes[holes.length - 2], holes[holes.length - 1]);
      }
      gain += move.gain;
      if (move !== stitch) vainHops++;
      if (gain > best.gain) [best, vainHops] = [{ gain, count: holes.length, mark: needle.mark }, 0];
      yield;
    }
    holes.length = best.count;
    needle.unpick(best.mark);
    return best.gain;
  }

  private bestHop(from: Point): (Point & { gain: number }) | undefined {
    const near = flawsNear(this.flaws, from)
      .map((flaw) => ({ flaw, promise: this.promiseOf(flaw), distance: distanceBetween(flaw, from) }))
      .filter(({ promise }) => promise > 0)
      .sort((one, other) => other.promise / (other.distance + 8) - one.promise / (one.distance + 8))
      .slice(0, HOP_TRIALS);
    let best: { flaw: Flaw; gain: number } | undefined;
    let most = 0;
    for (const { flaw, promise } of near) {
      const gain = this.needle.gainBetween(from, flaw);
      if (gain + promise > most) [best, most] = [{ flaw, gain }, gain + promise];
    }
    if (!best) return undefined;
    this.open.delete(best.flaw);
    return { x: best.flaw.x, y: best.flaw.y, gain: best.gain };
  }
}

/** `flaws` are in order from the top down. */
function flawsNear(flaws: Flaw[], { x, y }: Point): Flaw[] {
  let first = 0;
  for (let end = flaws.length; first < end;) {
    const middle = (first + end) >> 1;
    if (flaws[middle].y < y - HOP_DOTS) first = middle + 1;
    else end = middle;
  }
  const near: Flaw[] = [];
  for (let i = first; i < flaws.length && flaws[i].y <= y + HOP_DOTS; i++)
    if (flaws[i].x >= x - HOP_DOTS && flaws[i].x <= x + HOP_DOTS) near.push(flaws[i]);
  return near;
}
