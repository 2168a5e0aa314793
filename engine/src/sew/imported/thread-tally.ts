import { Command, UNITS_PER_MM, type Pattern } from '../../design/pattern';
import type { Point } from '../../lib/geometry/point';
import { inChunks, type Task } from '../../lib/tasks/task';
import type { RunAreas } from './run-areas';

/** A little under a thread's width. */
const CELL_MM = 0.2;
const MOST_CELLS_A_SIDE = 4000;
const MARGIN_CELLS = 8;
const CELLS_PER_SAMPLE = 2.5;
const HOLES_PER_CHUNK = 1024;
/** With this much thread owed, a change of any merit is taken. More is not remembered, so that it is paid nearby. */
const MOST_OWED_MM = 200;
/** When nothing is owed. */
const MERIT_NEEDED = 0.75;

/** At the new size: how many threads cross each speck of cloth, and how much thread is still to be added or left out. */
export class ThreadTally {
  private readonly counts: Uint8ClampedArray;
  private readonly width: number;
  private readonly cellsPerMm: number;
  private readonly middle: Point;
  private owedMm = 0;

  constructor(
    reach: Point,
    private readonly scale: number,
  ) {
    this.cellsPerMm = Math.min(1 / CELL_MM, (MOST_CELLS_A_SIDE * UNITS_PER_MM) / (2 * Math.max(reach.x, reach.y)));
    const half = (units: number): number => Math.ceil((units / UNITS_PER_MM) * this.cellsPerMm) + MARGIN_CELLS;
    // The quarter keeps the file's grid off the cells' edges.
    this.middle = { x: half(reach.x) + 0.25, y: half(reach.y) + 0.25 };
    this.width = 2 * half(reach.x);
    this.counts = new Uint8ClampedArray(this.width * 2 * half(reach.y));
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
    const { counts, width, cellsPerMm, middle } = this;
    const most = worth.length - 1;
    let sum = 0;
    let samples = 0;
    for (let i = 1; i < line.length; i++) {
      const dx = (line[i].x - line[i - 1].x) * cellsPerMm;
      const dy = (line[i].y - line[i - 1].y) * cellsPerMm;
      const x = line[i - 1].x * cellsPerMm + middle.x;
      const y = line[i - 1].y * cellsPerMm + middle.y;
      const step = CELLS_PER_SAMPLE / Math.sqrt(dx * dx + dy * dy);
      for (let share = step / 2; share < 1; share += step, samples++) {
        const threads = counts[((y + dy * share) | 0) * width + ((x + dx * share) | 0)];
        sum += worth[threads < most ? threads : most];
      }
    }
    return sum / (samples || 1);
  }

  private countStitch(from: Point, to: Point, change: number): void {
    const { counts, width, cellsPerMm, middle } = this;
    const dx = (to.x - from.x) * cellsPerMm;
    const dy = (to.y - from.y) * cellsPerMm;
    let left = Math.ceil(Math.max(Math.abs(dx), Math.abs(dy)));
    let x = from.x * cellsPerMm + middle.x;
    let y = from.y * cellsPerMm + middle.y;
    for (const stepX = dx / left, stepY = dy / left; left > 0; left--, x += stepX, y += stepY) {
      counts[(y | 0) * width + (x | 0)] += change;
    }
  }
}
