import FlatQueue from 'flatqueue';
import { seededRandom } from '../../../lib/geometry/random';
import { inChunks, type Task } from '../../../lib/tasks/task';
import type { Canvas } from '../canvas';
import { DETAIL_EMPHASIS } from './flaws';
import type { SewnRuns } from './sewn-runs';
import type { SewnView } from './sewn-view';
import { Trial } from './trial';

/** Twice as many gain the eyes little, and would take Hermes another half second. */
const MOST_TURNS = 2400;
const TURNS_PER_CHUNK = 12;
/** A hole's turn comes by the error round it, times its emphasis again. Under a later thread it counts this much. */
const HIDDEN_SHARE = 0.4;
/** The share of its urgency that a hole keeps after a turn that failed, and that a new hole inherits. */
const AFTER_FAILURE = 0.7;
const AFTER_SUCCESS = 0.85;
/** The shares of turns in which a hole is skipped, a stitch is bent, and a hole leaps. In the rest it is nudged. */
const SHARES = { skip: 0.2, bend: 0.15, leap: 0.16 };
/** How far each of those may go, each way. */
const REACH_DOTS = { bend: 5, leap: 7.5, nudge: 2.5 };

/** Gives the holes turns at small changes, the most urgent first. */
class Polisher {
  private readonly trial: Trial;
  /** The queue gives its lowest value first, so urgencies are below zero. */
  private readonly queue = new FlatQueue<number>();
  private readonly random = seededRandom(1);
  private urgency = 0;

  constructor(
    private readonly view: SewnView,
    private readonly runs: SewnRuns,
    canvas: Canvas,
  ) {
    this.trial = new Trial(view, runs, canvas);
  }

  offer(hole: number): void {
    const { next, previous } = this.runs;
    const error =
      this.errorBeside(hole, hole) + this.errorBeside(hole, previous[hole]) + this.errorBeside(hole, next[hole]);
    if (error > 0) this.queue.push(hole, -error);
  }

  takeTurn(): void {
    const { queue, runs } = this;
    while (queue.length > 0 && !runs.isSewn(queue.peek()!)) queue.pop();
    if (queue.length === 0) return;
    this.urgency = queue.peekValue()!;
    const hole = queue.pop()!;
    const draw = this.random();
    if (draw < SHARES.skip) this.skip(hole);
    else if (draw < SHARES.skip + SHARES.bend) this.bend(this.random() < 0.5 ? hole : runs.previous[hole]);
    else this.move(hole, draw > 1 - SHARES.leap ? REACH_DOTS.leap : REACH_DOTS.nudge);
    if (runs.isSewn(hole)) queue.push(hole, AFTER_FAILURE * this.urgency);
  }

  /** The weighted error a third of the way from a hole to another. Plain surfaces are left as they are. */
  private errorBeside(hole: number, other: number): number {
    const { view, runs } = this;
    const { x, y } = runs;
    if (runs.isStop(other)) return 0;
    const dot = (((2 * y[hole] + y[other]) / 3) | 0) * view.width + (((2 * x[hole] + x[other]) / 3) | 0);
    const emphasis = view.emphasisAt(dot);
    if (emphasis < DETAIL_EMPHASIS) return 0;
    const share = view.stacks.top[dot] > runs.blocks[hole] + 1 ? HIDDEN_SHARE : 1;
    return share * emphasis * view.errorAt(dot);
  }

  /** Leaves out a hole, or it and the next, which takes out a stitch and its way back. A run keeps at least one stitch. */
  private skip(hole: number): void {
    const { runs } = this;
    const { next, previous } = runs;
    const from = previous[hole];
    const to = runs.isStop(next[hole]) || this.random() < 0.5 ? next[hole] : next[next[hole]];
    const kept = [previous[from], from, to, next[to]].filter((each) => each >= 0 && !runs.isStop(each));
    if (kept.length >= 2) this.trial.reroute(from, to, []);
  }

  private bend(from: number): void {
    const { x, y, next } = this.runs;
    const to = next[from];
    if (this.runs.isStop(from) || this.runs.isStop(to)) return;
    const share = this.random();
    const bendX = x[from] + share * (x[to] - x[from]) + this.scatter(REACH_DOTS.bend);
    this.tryThrough(from, to, bendX, y[from] + share * (y[to] - y[from]) + this.scatter(REACH_DOTS.bend));
  }

  /** Where one way does harm the opposite often helps, so that is tried next. */
  private move(hole: number, reachDots: number): void {
    const { x, y, next, previous } = this.runs;
    const [dx, dy] = [this.scatter(reachDots), this.scatter(reachDots)];
    if (!this.tryThrough(previous[hole], next[hole], x[hole] + dx, y[hole] + dy))
      this.tryThrough(previous[hole], next[hole], x[hole] - dx, y[hole] - dy);
  }

  private tryThrough(from: number, to: number, x: number, y: number): boolean {
    const hole = this.runs.addHole(x, y, this.runs.blocks[from]);
    const isKept = this.trial.reroute(from, to, [hole]);
    if (isKept) this.queue.push(hole, AFTER_SUCCESS * this.urgency);
    return isKept;
  }

  private scatter(reachDots: number): number {
    return (this.random() + this.random() - 1) * reachDots;
  }
}

/**
 * Moves, adds and takes out single holes of the `chosen` runs among the eyes and other details, as a digitizer does
 * last. That rounds a pupil, shrinks a glint and draws a link out of an eye, and costs no trim and no change of thread.
 */
export function* polish(view: SewnView, runs: SewnRuns, canvas: Canvas, chosen: number[]): Task<void> {
  const polisher = new Polisher(view, runs, canvas);
  for (const run of chosen) {
    const holes = runs.holesOf(run);
    yield* inChunks(holes.length, 512, (start, end) => {
      for (let i = start; i < end; i++) polisher.offer(holes[i]);
    });
  }
  yield* inChunks(MOST_TURNS, TURNS_PER_CHUNK, (start, end) => {
    for (let turn = start; turn < end; turn++) polisher.takeTurn();
  });
}
