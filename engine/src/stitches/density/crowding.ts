import { UNITS_PER_MM, type Pattern } from '../../design/pattern';
import type { Bounds } from '../../lib/geometry/bounds';
import { StitchGrid } from './stitch-grid';

/** Per square millimetre, over a 2 x 2 mm patch. */
export interface CrowdingLimits {
  threadMm: number;
  holes: number;
}

/** Past these needles bend and thread frays. Three full layers are 15 mm of thread. */
const OWN_LIMITS: CrowdingLimits = { threadMm: 18.5, holes: 13 };

const CELL_UNITS = 5;
const PATCH_CELLS = 4;
const PATCH_MM2 = ((PATCH_CELLS * CELL_UNITS) / UNITS_PER_MM) ** 2;

/** How much thread and how many holes lie in each small cell of a pattern. A patch is named by its top left cell. */
export class Crowding {
  readonly cellCount: number;
  private readonly pattern: Pattern;
  private readonly grid: StitchGrid;
  private readonly width: number;
  private readonly mostPatchUnits: number;
  private readonly mostPatchHoles: number;
  private readonly thread: Float32Array;
  private readonly holes: Int16Array;
  /** For each cell, the most crowded patch over it when last marked; zero where none was over the limit. */
  private readonly worstPatch: Int32Array;
  /** For each patch, whether this round of marking has seen it. */
  private readonly isWeighed: Uint8Array;

  constructor(pattern: Pattern, bounds: Bounds, limits = OWN_LIMITS) {
    this.mostPatchUnits = limits.threadMm * PATCH_MM2 * UNITS_PER_MM;
    this.mostPatchHoles = limits.holes * PATCH_MM2;
    this.pattern = pattern;
    this.grid = new StitchGrid(bounds, CELL_UNITS, PATCH_CELLS);
    this.width = this.grid.width;
    this.cellCount = this.grid.cellCount;
    this.thread = new Float32Array(this.cellCount);
    this.holes = new Int16Array(this.cellCount);
    this.worstPatch = new Int32Array(this.cellCount);
    this.isWeighed = new Uint8Array(this.cellCount);
  }

  /** Adds, or with a sign of -1 takes away, the stitch between two of the pattern's holes and the hole where it ends. */
  count(from: number, to: number, sign: number): void {
    const { grid, thread } = this;
    const { x, y } = this.pattern;
    const dx = x[to] - x[from];
    const dy = y[to] - y[from];
    const units = Math.sqrt(dx * dx + dy * dy);
    const parts = ((units / CELL_UNITS) | 0) + 1;
    const amount = (sign * units) / parts;
    grid.trace(x[from], y[from], x[to], y[to], parts);
    for (let part = 0, { traced } = grid; part < parts; part++) thread[traced[part]] += amount;
    this.holes[grid.cellAt(x[to], y[to])] += sign;
  }

  /** Finds the patches over the limit that hold any of these cells, and says whether there were any. A round starts at 0. */
  mark(start: number, end: number): boolean {
    const { thread, holes, width, isWeighed } = this;
    // A crowded patch has at least one crowded cell.
    const mostUnits = this.mostPatchUnits / PATCH_CELLS ** 2;
    const mostHoles = this.mostPatchHoles / PATCH_CELLS ** 2;
    if (start === 0) isWeighed.fill(0);
    let hasFound = false;
    for (let cell = start; cell < end; cell++) {
      if (thread[cell] <= mostUnits && holes[cell] <= mostHoles) continue;
      for (let shift = 0; shift < PATCH_CELLS ** 2; shift++) {
        const patch = cell - Math.floor(shift / PATCH_CELLS) * width - (shift % PATCH_CELLS);
        if (!isWeighed[patch] && this.markPatch(patch)) hasFound = true;
        isWeighed[patch] = 1;
      }
    }
    return hasFound;
  }

  /** Whether a point lies in a marked patch that is still over the limit. */
  isCrowded(x: number, y: number): boolean {
    const patch = this.worstPatch[this.grid.cellAt(x, y)];
    return patch !== 0 && this.load(patch) > 1;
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
    return Math.max(units / this.mostPatchUnits, holeCount / this.mostPatchHoles);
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
