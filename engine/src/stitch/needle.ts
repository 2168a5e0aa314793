import type { Point } from '../geometry/point';
import type { SizeMm } from '../model/design-box';
import { UNITS_PER_MM, type Pattern } from '../model/pattern';
import { PatternBuilder } from '../model/pattern-builder';
import type { Thread } from '../model/thread';

/** Shorter stitches cut the cloth and break the thread. */
export const SHORTEST_STITCH_MM = 0.5;
/** Longer stitches snag. */
export const LONGEST_STITCH_MM = 7;
const LOCK_STITCH_MM = 0.8;

const SHORTEST_SQUARED = (SHORTEST_STITCH_MM * UNITS_PER_MM) ** 2;
const LONGEST_UNITS = LONGEST_STITCH_MM * UNITS_PER_MM;
const LOCK_UNITS = LOCK_STITCH_MM * UNITS_PER_MM;

/**
 * Writes holes given in millimetres as a Pattern that is safe to sew: on the file's grid, inside a box centred on
 * the origin, with no stitch too short or too long, and with a lock at both ends of every run of thread.
 */
export class Needle {
  private readonly builder = new PatternBuilder();
  private readonly reachX: number;
  private readonly reachY: number;
  private runX: number[] = [];
  private runY: number[] = [];
  private threadIndex = -1;

  constructor({ widthMm, heightMm }: SizeMm) {
    this.reachX = Math.floor((widthMm / 2) * UNITS_PER_MM + 1e-3);
    this.reachY = Math.floor((heightMm / 2) * UNITS_PER_MM + 1e-3);
  }

  /** The last hole, or nothing while the thread is cut. */
  get position(): Point | undefined {
    const last = this.runX.length - 1;
    return last < 0 ? undefined : { x: this.runX[last] / UNITS_PER_MM, y: this.runY[last] / UNITS_PER_MM };
  }

  /** Starts a colour block, unless this thread is already in the needle. */
  useThread(threadIndex: number): void {
    if (threadIndex === this.threadIndex) return;
    this.trim();
    this.threadIndex = threadIndex;
    this.builder.startBlock(threadIndex);
  }

  stitchTo(xMm: number, yMm: number): void {
    const { runX, runY, reachX, reachY } = this;
    let x = Math.round(xMm * UNITS_PER_MM);
    let y = Math.round(yMm * UNITS_PER_MM);
    x = x > reachX ? reachX : x < -reachX ? -reachX : x;
    y = y > reachY ? reachY : y < -reachY ? -reachY : y;
    const last = runX.length - 1;
    if (last >= 0) {
      const dx = x - runX[last];
      const dy = y - runY[last];
      const squared = dx * dx + dy * dy;
      if (squared < SHORTEST_SQUARED) return;
      if (squared > LONGEST_UNITS * LONGEST_UNITS) this.splitStitch(dx, dy);
    }
    runX.push(x);
    runY.push(y);
  }

  /** Stitches to each of x0, y0, x1, y1, … in turn. */
  sew(holesMm: ArrayLike<number>): void {
    for (let i = 0; i < holesMm.length; i += 2) this.stitchTo(holesMm[i], holesMm[i + 1]);
  }

  /** Locks and cuts the thread. A run of a single hole holds nothing and is left out. */
  trim(): void {
    const { runX, runY, builder } = this;
    const last = runX.length - 1;
    if (last > 0) {
      const tieIn = this.lockHole(0, 1);
      const tieOff = this.lockHole(last, last - 1);
      builder.hole(tieIn.x, tieIn.y);
      builder.hole(runX[0], runY[0]);
      builder.hole(tieIn.x, tieIn.y);
      for (let i = 0; i <= last; i++) builder.hole(runX[i], runY[i]);
      builder.hole(tieOff.x, tieOff.y);
      builder.hole(runX[last], runY[last]);
      builder.hole(tieOff.x, tieOff.y);
      builder.trim();
    }
    this.runX = [];
    this.runY = [];
  }

  finish(threads: Thread[]): Pattern {
    this.trim();
    return this.builder.build(threads);
  }

  private splitStitch(dx: number, dy: number): void {
    const { runX, runY } = this;
    const fromX = runX[runX.length - 1];
    const fromY = runY[runY.length - 1];
    // Rounding can lengthen a part by up to two units.
    const parts = Math.ceil(Math.hypot(dx, dy) / (LONGEST_UNITS - 2));
    for (let part = 1; part < parts; part++) {
      runX.push(fromX + Math.round((dx * part) / parts));
      runY.push(fromY + Math.round((dy * part) / parts));
    }
  }

  /** A hole a short way along the stitch at the end of a run, where that stitch hides it. */
  private lockHole(end: number, neighbour: number): Point {
    const { runX, runY } = this;
    const dx = runX[neighbour] - runX[end];
    const dy = runY[neighbour] - runY[end];
    const share = Math.min(1, LOCK_UNITS / Math.hypot(dx, dy));
    return { x: runX[end] + Math.round(dx * share), y: runY[end] + Math.round(dy * share) };
  }
}
