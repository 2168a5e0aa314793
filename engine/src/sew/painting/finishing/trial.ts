import type { Canvas } from '../canvas';
import { DOT_MM } from './dots';
import type { SewnRuns } from './sewn-runs';
import type { SewnView } from './sewn-view';
import { costOfStep, grainIndexAt, HOLE_COST } from './stitch-cost';

/** With the pull allowed for, these stay clear of the lengths at which the needle merges and splits. */
const SHORTEST_MM = 0.55;
const LONGEST_MM = 6.5;
const DOTS_PER_CELL = 4;

/** Tries another way for a stretch of thread in the view, and keeps it only if the painting then looks better. */
export class Trial {
  /** For each cell: its error, where that has been worked out, and the last trial in which it was listed. */
  private readonly errors: Float32Array;
  private readonly listedIn: Uint16Array;
  private count = 0;
  /** The cells that the eye sees changed in this trial, their corner dots, and their errors after it. */
  private readonly cells: number[] = [];
  private readonly corners: number[] = [];
  private readonly newErrors: number[] = [];

  constructor(
    private readonly view: SewnView,
    private readonly runs: SewnRuns,
    private readonly canvas: Canvas,
  ) {
    this.errors = new Float32Array((view.width * view.height) / DOTS_PER_CELL);
    this.listedIn = new Uint16Array(this.errors.length);
  }

  /** Sews from one hole to another by way of `via` if that gains anything, and says whether it did. */
  reroute(from: number, to: number, via: number[]): boolean {
    const { view, runs, errors, cells, corners, newErrors } = this;
    const newCost = this.costOfWay(from, to, via, true);
    if (newCost === Infinity) return false;
    view.stacks.forgetChanges();
    const old = runs.reroute(from, to, via);
    let gain = this.costOfWay(from, to, old, false) - newCost - view.costOfChanges();
    const listed = this.listChangedCells();
    for (let i = 0; i < listed; i++) gain += DOTS_PER_CELL * (errors[cells[i]] ||= view.errorAt(corners[i]));
    view.mixIn(1);
    for (let i = 0; i < listed && gain > 0; i++) gain -= DOTS_PER_CELL * (newErrors[i] = view.errorAt(corners[i]));
    if (gain > 0) {
      for (let i = 0; i < listed; i++) errors[cells[i]] = newErrors[i];
    } else {
      view.mixIn(-1);
      runs.reroute(from, to, old);
    }
    return gain > 0;
  }

  /** What its holes and thread cost. A new way must keep to the subject, in stitches that can be sewn. */
  private costOfWay(from: number, to: number, via: number[], isNew: boolean): number {
    const { runs, canvas, view } = this;
    const { x, y } = runs;
    let cost = HOLE_COST * via.length;
    for (let i = 0, start = from; i <= via.length; start = via[i++]) {
      const end = via[i] ?? to;
      if (isNew && end !== to && view.emphasisAt((y[end] | 0) * view.width + (x[end] | 0)) === 0) return Infinity;
      if (runs.isStop(start) || runs.isStop(end)) continue;
      const dx = x[end] - x[start];
      const dy = y[end] - y[start];
      const length = Math.sqrt(dx * dx + dy * dy) + 1e-6;
      if (isNew && (length * DOT_MM < SHORTEST_MM || length * DOT_MM > LONGEST_MM)) return Infinity;
      const grain = grainIndexAt(canvas, x[start] + dx / 2, y[start] + dy / 2);
      cost += length * costOfStep(canvas, grain, dx / length, dy / length);
    }
    return cost;
  }

  private listChangedCells(): number {
    const { listedIn, cells, corners } = this;
    const { width, stacks } = this.view;
    const { changes, changesLength } = stacks;
    const columns = width >> 1;
    const trial = ++this.count;
    let listed = 0;
    for (let i = 0, last = -1; i < changesLength; i += 3) {
      if (changes[i + 1] === changes[i + 2]) continue;
      const y = (changes[i] / width) | 0;
      const column = (changes[i] - y * width) >> 1;
      const centre = (y >> 1) * columns + column;
      if (centre === last) continue;
      last = centre;
      for (let row = (y >> 1) - 1, endRow = row + 3; row < endRow; row++) {
        for (let cell = row * columns + column - 1, end = cell + 3; cell < end; cell++) {
          if (listedIn[cell] === trial) continue;
          listedIn[cell] = trial;
          cells[listed] = cell;
          corners[listed++] = 2 * cell + row * width;
        }
      }
    }
    return listed;
  }
}
