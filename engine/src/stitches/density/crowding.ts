import { UNITS_PER_MM, type Pattern } from '../../design/pattern';
import type { Bounds } from '../../lib/geometry/bounds';

/** Past these, over a 2 x 2 mm patch, needles bend and thread frays. Three full layers are 15 mm of thread. */
const MOST_THREAD_PER_MM2 = 18.5;
const MOST_HOLES_PER_MM2 = 13;

const CELL_UNITS = 5;
const PATCH_CELLS = 4;
const PATCH_MM2 = ((PATCH_CELLS * CELL_UNITS) / UNITS_PER_MM) ** 2;
const MOST_PATCH_UNITS = MOST_THREAD_PER_MM2 * PATCH_MM2 * UNITS_PER_MM;
const MOST_PATCH_HOLES = MOST_HOLES_PER_MM2 * PATCH_MM2;

/** How much thread and how many holes lie in each small cell of a pattern. A patch is named by its top left cell. */
export class Crowding {
  readonly cellCount: number;
  private readonly pattern: Pattern;
  private readonly width: number;
  private readonly left: number;
  private readonly top: number;
  private readonly thread: Float32Array;
  private readonly holes: Int16Array;
  /** For each cell, the most crowded patch over it when last marked; zero where none was over the limit. */
  private readonly worstPatch: Int32Array;

  constructor(pattern: Pattern, { minX, minY, maxX, maxY }: Bounds) {
    this.pattern = pattern;
    this.left = minX - PATCH_CELLS * CELL_UNITS;
    this.top = minY - PATCH_CELLS * CELL_UNITS;
    this.width = Math.ceil((maxX - this.left) / CELL_UNITS) + PATCH_CELLS + 1;
    this.cellCount = this.width * (Math.ceil((maxY - this.top) / CELL_UNITS) + PATCH_CELLS + 1);
    this.thread = new Float32Array(this.cellCount);
    this.holes = new Int16Array(this.cellCount);
    this.worstPatch = new Int32Array(this.cellCount);
  }

  /** Adds, or with a sign of -1 takes away, the stitch between two of the pattern's holes and the hole where it ends. */
  count(from: number, to: number, sign: number): void {
    const { pattern, thread, width } = this;
    const dx = (pattern.x[to] - pattern.x[from]) / CELL_UNITS;
    const dy = (pattern.y[to] - pattern.y[from]) / CELL_UNITS;
    const cells = Math.sqrt(dx * dx + dy * dy);
    const parts = (cells | 0) + 1;
    const amount = (sign * cells * CELL_UNITS) / parts;
    const stepX = dx / parts;
    const stepY = dy / parts;
    let x = (pattern.x[from] - this.left) / CELL_UNITS + stepX / 2;
    let y = (pattern.y[from] - this.top) / CELL_UNITS + stepY / 2;
    for (let part = 0; part < parts; part++, x += stepX, y += stepY) thread[(y | 0) * width + (x | 0)] += amount;
    this.holes[this.cellAt(pattern.x[to], pattern.y[to])] += sign;
  }

  /** Finds the patches over the limit that hold any of these cells, and says whether there were any. */
  mark(start: number, end: number): boolean {
    const { thread, holes, width } = this;
    // A crowded patch has at least one crowded cell.
    const mostUnits = MOST_PATCH_UNITS / PATCH_CELLS ** 2;
    const mostHoles = MOST_PATCH_HOLES / PATCH_CELLS ** 2;
    let hasFound = false;
    for (let cell = start; cell < end; cell++) {
      if (thread[cell] <= mostUnits && holes[cell] <= mostHoles) continue;
      for (let shift = 0; shift < PATCH_CELLS ** 2; shift++) {
        const patch = cell - Math.floor(shift / PATCH_CELLS) * width - (shift % PATCH_CELLS);
        if (this.markPatch(patch)) hasFound = true;
      }
    }
    return hasFound;
  }

  /** Whether a point lies in a marked patch that is still over the limit. */
  isCrowded(x: number, y: number): boolean {
    const patch = this.worstPatch[this.cellAt(x, y)];
    return patch !== 0 && this.load(patch) > 1;
  }

  private cellAt(x: number, y: number): number {
    return (((y - this.top) / CELL_UNITS) | 0) * this.width + (((x - this.left) / CELL_UNITS) | 0);
  }

  /** One at the limit of thread or of holes. */
  private load(patch: number): number {
    const { thread, holes, width } = this;
    let units = 0;
    let holeCount = 0;
    for (let row = patch, end = patch + PATCH_CELLS * width; row < end; row += width) {
      for (let cell = row; cell < row + PATCH_CELLS; cell++) {
        units += thread[cell];
        holeCount += holes[cell];
      }
    }
    return Math.max(units / MOST_PATCH_UNITS, holeCount / MOST_PATCH_HOLES);
  }

  private markPatch(patch: number): boolean {
    const { worstPatch, width } = this;
    const load = this.load(patch);
    if (load <= 1) return false;
    for (let row = patch, end = patch + PATCH_CELLS * width; row < end; row += width) {
      for (let cell = row; cell < row + PATCH_CELLS; cell++) {
        if (worstPatch[cell] !== patch && this.load(worstPatch[cell]) < load) worstPatch[cell] = patch;
      }
    }
    return true;
  }
}
