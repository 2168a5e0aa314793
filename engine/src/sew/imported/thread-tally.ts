import { Command, UNITS_PER_MM, type Pattern } from '../../design/pattern';
import { distanceBetween, type Point } from '../../lib/geometry/point';
import { inChunks, type Task } from '../../lib/tasks/task';
import { StitchGrid } from '../../stitches/density/stitch-grid';
import type { RunAreas } from './run-areas';

/** A little under a thread's width. */
const CELL_MM = 0.2;
const MOST_CELLS_A_SIDE = 4000;
/** The quarter keeps the file's grid off the cells' edges. */
const MARGIN_CELLS = 8.25;
const CELLS_PER_SAMPLE = 2.5;
const HOLES_PER_CHUNK = 1024;
/** With this much thread owed, a change of any merit is taken. More is not remembered, so that it is paid nearby. */
const MOST_OWED_MM = 200;
/** When nothing is owed. */
const MERIT_NEEDED = 0.75;

/** At the new size: how many threads cross each speck of cloth, and how much thread is still to be added or left out. */
export class ThreadTally {
  private readonly counts: Uint8ClampedArray;
  private readonly grid: StitchGrid;
  private owedMm = 0;

  constructor(
    reach: Point,
    private readonly scale: number,
  ) {
    const [maxX, maxY] = [reach.x / UNITS_PER_MM, reach.y / UNITS_PER_MM];
    const cellMm = Math.max(CELL_MM, (2 * Math.max(maxX, maxY)) / MOST_CELLS_A_SIDE);
    this.grid = new StitchGrid({ minX: -maxX, minY: -maxY, maxX, maxY }, cellMm, MARGIN_CELLS);
    this.counts = new Uint8ClampedArray(this.grid.cellCount);
  }

  survey({ x, y, commands }: Pattern, areas: RunAreas): Task<void> {
    const holeAt = (i: number): Point => ({ x: x[i] / UNITS_PER_MM, y: y[i] / UNITS_PER_MM });
    return inChunks(x.length, HOLES_PER_CHUNK, (start, end) => {
      for (let i = start, wasInside = true; i < end; i++) {
        const isInside = areas.has(x[i] / UNITS_PER_MM, y[i] / UNITS_PER_MM);
        if (commands[i] === Command.Stitch && (isInside || wasInside)) this.countStitch(holeAt(i - 1), holeAt(i), 1);
        wasInside = isInside;
      }
    });
  }

  /** Notes a length of scaled run that the area's density depends on. */
  owe(lengthMm: number): void {
    this.owedMm = Math.min(MOST_OWED_MM, this.owedMm + lengthMm * Math.abs(this.scale - 1));
  }

  get isOwed(): boolean {
    return this.owedMm > 0;
  }

  /** Whether to take a change of the given merit, which is 1 at best. The more is owed, the less merit it needs. */
  accepts(merit: number, lengthMm: number): boolean {
    if (merit <= MERIT_NEEDED * (1 - this.owedMm / MOST_OWED_MM) || !this.isOwed) return false;
    this.owedMm -= lengthMm;
    return true;
  }

  count(line: Point[], change: 1 | -1): void {
    for (let i = 1; i < line.length; i++) this.countStitch(line[i - 1], line[i], change);
  }

  /** The mean along a line of `worth`, which is indexed by the number of threads there. Its last entry is for any more. */
  meanOf(worth: number[], line: Point[]): number {
    const { counts, grid } = this;
    const most = worth.length - 1;
    let sum = 0;
    let samples = 0;
    for (let i = 1, { traced } = grid; i < line.length; i++) {
      const count = Math.round(distanceBetween(line[i - 1], line[i]) / grid.cellSide / CELLS_PER_SAMPLE);
      grid.trace(line[i - 1].x, line[i - 1].y, line[i].x, line[i].y, count);
      for (let k = 0; k < count; k++) sum += worth[counts[traced[k]] < most ? counts[traced[k]] : most];
      samples += count;
    }
    return sum / (samples || 1);
  }

  private countStitch(from: Point, to: Point, change: number): void {
    const { counts, grid } = this;
    // One part for each row or column that it crosses, so that no cell counts it twice.
    const count = Math.ceil(Math.max(Math.abs(to.x - from.x), Math.abs(to.y - from.y)) / grid.cellSide);
    grid.trace(from.x, from.y, to.x, to.y, count);
    for (let k = 0, { traced } = grid; k < count; k++) counts[traced[k]] += change;
  }
}
