import { inChunks, type Task } from '../../../lib/tasks/task';
import { dotsOfMm, mmOfDots } from './dots';
import type { ThreadStacks } from './thread-stacks';

/** Narrower than thread lies, so that the view shows the slits that rounding and the cloth's pull may open. */
const THREAD_MM = 0.23;
/** A stitch that turns back at both ends, as satin does, floats and spreads to this width. */
export const SPREAD_MM = 0.45;
/** The cosine of the least turn that counts as turning back. */
const TURNING_BACK = -0.7;

/**
 * The runs of thread that lie in some stacks, as linked holes that can be rerouted. Places are in dots.
 * A run begins and ends with a stop, which is a hole with no place, and is named by its first stop.
 */
export class SewnRuns {
  readonly x: number[] = [];
  readonly y: number[] = [];
  readonly next: number[] = [];
  readonly previous: number[] = [];
  readonly blocks: number[] = [];
  /** For each hole, the width at which the stitch from it was laid, or zero if there is none. */
  private readonly widthsMm: number[] = [];

  constructor(private readonly stacks: ThreadStacks) {}

  /** Lays a run given as x0, y0, x1, y1, … in mm. */
  *add(block: number, holesMm: number[]): Task<number> {
    const run = this.addHole(NaN, NaN, block);
    yield* inChunks(holesMm.length, 8192, (start, end) => {
      for (let i = start; i < end; i += 2) this.append(dotsOfMm(holesMm[i]), dotsOfMm(holesMm[i + 1]), block);
    });
    this.append(NaN, NaN, block);
    yield* inChunks(holesMm.length / 2, 512, (start, end) => {
      for (let hole = run + 1 + start; hole <= run + end; hole++) this.refit(hole);
    });
    return run;
  }

  /** A hole that is in no run yet. */
  addHole(x: number, y: number, block: number): number {
    this.x.push(x);
    this.y.push(y);
    this.next.push(-1);
    this.previous.push(-1);
    this.widthsMm.push(0);
    return this.blocks.push(block) - 1;
  }

  isStop(hole: number): boolean {
    return this.x[hole] !== this.x[hole];
  }

  isSewn(hole: number): boolean {
    return this.next[hole] >= 0;
  }

  holesOf(run: number): number[] {
    const holes: number[] = [];
    for (let hole = this.next[run]; this.next[hole] >= 0; hole = this.next[hole]) holes.push(hole);
    return holes;
  }

  /** A run as x0, y0, x1, y1, … in mm. */
  millimetresOf(run: number): number[] {
    const holesMm: number[] = [];
    for (const hole of this.holesOf(run)) holesMm.push(mmOfDots(this.x[hole]), mmOfDots(this.y[hole]));
    return holesMm;
  }

  /** Sews from one hole to a later one by way of `via`, which are in no run. Returns the holes that were between. */
  reroute(from: number, to: number, via: number[]): number[] {
    const { next, previous, widthsMm } = this;
    const firstWidthMm = widthsMm[from];
    const between: number[] = [];
    for (let hole = next[from]; hole !== to; hole = next[hole]) between.push(hole);
    let last = from;
    for (let i = 0; i <= via.length; i++) {
      const hole = i < via.length ? via[i] : to;
      previous[hole] = last;
      next[last] = hole;
      last = hole;
    }
    // The new stitches go down before the old come up, so that what both cover never changes.
    widthsMm[from] = 0;
    if (previous[from] >= 0) this.refit(previous[from]);
    for (let hole = from; hole !== next[to]; hole = next[hole]) this.refit(hole);
    this.lay(from, between[0] ?? to, firstWidthMm, -1);
    for (let i = 0; i < between.length; i++) {
      const hole = between[i];
      this.lay(hole, between[i + 1] ?? to, widthsMm[hole], -1);
      widthsMm[hole] = 0;
      next[hole] = previous[hole] = -1;
    }
    return between;
  }

  private append(x: number, y: number, block: number): void {
    const hole = this.addHole(x, y, block);
    this.previous[hole] = hole - 1;
    this.next[hole - 1] = hole;
  }

  /** Lays the stitch from a hole as wide as its turns now make it. */
  private refit(from: number): void {
    const to = this.next[from];
    if (to < 0 || this.isStop(from) || this.isStop(to)) return;
    const widthMm = this.turnsBackAt(from) && this.turnsBackAt(to) ? SPREAD_MM : THREAD_MM;
    const oldMm = this.widthsMm[from];
    if (widthMm === oldMm) return;
    this.widthsMm[from] = widthMm;
    this.lay(from, to, widthMm, 1);
    this.lay(from, to, oldMm, -1);
  }

  /** It does at a run's ends too, where the lock goes to and fro. */
  private turnsBackAt(hole: number): boolean {
    const { x, y } = this;
    const inX = x[hole] - x[this.previous[hole]];
    const inY = y[hole] - y[this.previous[hole]];
    const outX = x[this.next[hole]] - x[hole];
    const outY = y[this.next[hole]] - y[hole];
    const along = inX * outX + inY * outY;
    if (along >= 0) return false;
    return !(along * along < TURNING_BACK * TURNING_BACK * (inX * inX + inY * inY) * (outX * outX + outY * outY));
  }

  private lay(from: number, to: number, widthMm: number, way: 1 | -1): void {
    if (widthMm > 0)
      this.stacks.lay(this.x[from], this.y[from], this.x[to], this.y[to], widthMm, this.blocks[from], way);
  }
}
