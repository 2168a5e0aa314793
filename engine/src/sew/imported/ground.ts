import { Command, UNITS_PER_MM, type Pattern } from '../../design/pattern';
import type { Bounds } from '../../lib/geometry/bounds';
import type { Point } from '../../lib/geometry/point';
import { inChunks, type Task } from '../../lib/tasks/task';

/** A hole of the opened file, in millimetres from the design's centre. */
export interface Hole extends Point {
  /** Its place in the sewing order. */
  order: number;
}

/** About one spacing, so that satin and fill touch every cell beneath them. */
const CELL_MM = 0.42;
const MOST_CELLS_A_SIDE = 1200;
const HOLES_PER_CHUNK = 2048;

/** For each patch of cloth, the last stitch of the opened file that passes over it. */
export class Ground {
  readonly latest: Int32Array;
  readonly width: number;
  readonly height: number;
  private readonly cellMm: number;
  /** The cell coordinates of the design's centre. */
  private readonly middle: Point;
  /** In the pattern's units. */
  readonly centre: Point;

  constructor(
    readonly pattern: Pattern,
    { minX, minY, maxX, maxY }: Bounds,
  ) {
    this.centre = { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
    this.cellMm = Math.max(CELL_MM, Math.max(maxX - minX, maxY - minY) / UNITS_PER_MM / MOST_CELLS_A_SIDE);
    const [width, height] = [maxX - minX, maxY - minY].map(
      (units) => Math.ceil(units / UNITS_PER_MM / this.cellMm) + 2,
    );
    this.width = width;
    this.height = height;
    this.middle = { x: width / 2, y: height / 2 };
    this.latest = new Int32Array(width * height);
  }

  survey(): Task<void> {
    return inChunks(this.pattern.x.length, HOLES_PER_CHUNK, (start, end) => this.mark(start, end));
  }

  /** The index of the cell under a place given in millimetres from the centre. */
  cellAt(x: number, y: number): number {
    return ((y / this.cellMm + this.middle.y) | 0) * this.width + ((x / this.cellMm + this.middle.x) | 0);
  }

  /** How much of a line, given at `scale`, is not under any stitch after the hole `order`: in all, and at most in one piece. */
  bareParts(line: Point[], scale: number, order: number): { share: number; longestMm: number } {
    const { latest, width, middle, cellMm } = this;
    const toCells = 1 / (scale * cellMm);
    let samples = 0;
    let bare = 0;
    let streak = 0;
    let longest = 0;
    for (let i = 1; i < line.length; i++) {
      const x = line[i - 1].x * toCells + middle.x;
      const y = line[i - 1].y * toCells + middle.y;
      const dx = (line[i].x - line[i - 1].x) * toCells;
      const dy = (line[i].y - line[i - 1].y) * toCells;
      const steps = Math.ceil(Math.sqrt(dx * dx + dy * dy));
      samples += steps;
      for (let step = 1; step <= steps; step++) {
        if (latest[((y + (dy * step) / steps) | 0) * width + ((x + (dx * step) / steps) | 0)] > order) streak = 0;
        else {
          bare++;
          if (++streak > longest) longest = streak;
        }
      }
    }
    return { share: bare / (samples || 1), longestMm: longest * cellMm };
  }

  private mark(start: number, end: number): void {
    const { latest, width, middle, centre } = this;
    const { x, y, commands } = this.pattern;
    const toCells = 1 / (UNITS_PER_MM * this.cellMm);
    for (let i = start; i < end; i++) {
      if (commands[i] !== Command.Stitch) continue;
      let cellX = (x[i] - centre.x) * toCells + middle.x;
      let cellY = (y[i] - centre.y) * toCells + middle.y;
      const dx = (x[i - 1] - x[i]) * toCells;
      const dy = (y[i - 1] - y[i]) * toCells;
      const steps = Math.ceil(Math.sqrt(dx * dx + dy * dy));
      for (let left = steps, stepX = dx / steps, stepY = dy / steps; left > 0; left--, cellX += stepX, cellY += stepY) {
        latest[(cellY | 0) * width + (cellX | 0)] = i;
      }
    }
  }
}
