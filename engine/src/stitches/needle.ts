import type { SizeMm } from '../design/design-box';
import { UNITS_PER_MM, type Pattern } from '../design/pattern';
import { PatternBuilder } from '../design/pattern-builder';
import type { Thread } from '../design/thread';
import type { Point } from '../lib/geometry/point';
import { addPointsTowards } from '../lib/geometry/polyline';
import { inChunks, type Task } from '../lib/tasks/task';

/** Shorter stitches cut the cloth and break the thread. */
export const SHORTEST_STITCH_MM = 0.5;
/** Longer stitches snag. */
export const LONGEST_STITCH_MM = 7;
const LOCK_STITCH_MM = 0.8;
const HOLES_PER_CHUNK = 4096;

const SHORTEST_SQUARED = (SHORTEST_STITCH_MM * UNITS_PER_MM) ** 2;
const LONGEST_UNITS = LONGEST_STITCH_MM * UNITS_PER_MM;
const LOCK_UNITS = LOCK_STITCH_MM * UNITS_PER_MM;

/** The farthest that a hole may lie from the middle of a side this long. */
export function reachUnits(sideMm: number): number {
  return Math.floor((sideMm / 2) * UNITS_PER_MM + 1e-3);
}

/** Goes to and fro between a hole and a point on the stitch beside it, where that stitch hides the lock. In units. */
export function lockHoles(x: number, y: number, otherX: number, otherY: number): number[] {
  const share = Math.min(1, LOCK_UNITS / Math.hypot(otherX - x, otherY - y));
  const lockX = x + Math.round((otherX - x) * share);
  const lockY = y + Math.round((otherY - y) * share);
  return [lockX, lockY, x, y, lockX, lockY];
}

/**
 * Writes holes given in millimetres as a Pattern that is safe to sew: on the file's grid, inside a box centred on
 * the origin, with no stitch too short or too long, and with a lock at both ends of every run of thread.
 */
export class Needle {
  private readonly builder = new PatternBuilder();
  private readonly reachX: number;
  private readonly reachY: number;
  /** The holes of the present run: how many, the last, and the one before it. */
  private runLength = 0;
  private x = 0;
  private y = 0;
  private previousX = 0;
  private previousY = 0;
  private threadIndex = -1;

  constructor({ widthMm, heightMm }: SizeMm) {
    this.reachX = reachUnits(widthMm);
    this.reachY = reachUnits(heightMm);
  }

  /** The last hole, or nothing while the thread is cut. */
  get position(): Point | undefined {
    return this.runLength === 0 ? undefined : { x: this.x / UNITS_PER_MM, y: this.y / UNITS_PER_MM };
  }

  /** Starts a colour block, unless this thread is already in the needle. */
  useThread(threadIndex: number): void {
    if (threadIndex === this.threadIndex) return;
    this.trim();
    this.threadIndex = threadIndex;
    this.builder.startBlock(threadIndex);
  }

  stitchTo(xMm: number, yMm: number): void {
    const { reachX, reachY } = this;
    let x = Math.round(xMm * UNITS_PER_MM);
    let y = Math.round(yMm * UNITS_PER_MM);
    x = x > reachX ? reachX : x < -reachX ? -reachX : x;
    y = y > reachY ? reachY : y < -reachY ? -reachY : y;
    if (this.runLength > 0) {
      const dx = x - this.x;
      const dy = y - this.y;
      const squared = dx * dx + dy * dy;
      if (squared < SHORTEST_SQUARED) return;
      if (squared > LONGEST_UNITS * LONGEST_UNITS) this.splitStitch(dx, dy);
    }
    this.addHole(x, y);
  }

  /** Stitches to each of x0, y0, x1, y1, … in turn. */
  sew(holesMm: ArrayLike<number>): void {
    for (let i = 0; i < holesMm.length; i += 2) this.stitchTo(holesMm[i], holesMm[i + 1]);
  }

  /** As `sew`, for more holes than fit between two pauses. */
  sewInChunks(holesMm: number[]): Task<void> {
    return inChunks(holesMm.length, 2 * HOLES_PER_CHUNK, (from, to) => this.sew(holesMm.slice(from, to)));
  }

  /** Locks and cuts the thread. A run of a single hole holds nothing and is left out. */
  trim(): void {
    if (this.runLength > 1) {
      this.lockTowards(this.previousX, this.previousY);
      this.builder.trim();
    }
    this.runLength = 0;
  }

  finish(threads: Thread[]): Pattern {
    this.trim();
    return this.builder.build(threads);
  }

  private addHole(x: number, y: number): void {
    // A run's first hole waits for the second, which gives its lock a direction.
    if (this.runLength === 1) {
      this.lockTowards(x, y);
      this.builder.hole(this.x, this.y);
    }
    if (this.runLength++ > 0) this.builder.hole(x, y);
    this.previousX = this.x;
    this.previousY = this.y;
    this.x = x;
    this.y = y;
  }

  private splitStitch(dx: number, dy: number): void {
    const line = [this.x, this.y];
    // Rounding can lengthen a part by up to two units.
    addPointsTowards(line, this.x + dx, this.y + dy, Math.ceil(Math.hypot(dx, dy) / (LONGEST_UNITS - 2)));
    for (let i = 2; i < line.length; i += 2) this.addHole(Math.round(line[i]), Math.round(line[i + 1]));
  }

  private lockTowards(otherX: number, otherY: number): void {
    const holes = lockHoles(this.x, this.y, otherX, otherY);
    for (let i = 0; i < holes.length; i += 2) this.builder.hole(holes[i], holes[i + 1]);
  }
}
