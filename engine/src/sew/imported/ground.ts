import { Command, UNITS_PER_MM, type Pattern } from '../../design/pattern';
import { centreOf, longestSide, transformBounds, type Bounds } from '../../lib/geometry/bounds';
import type { Point } from '../../lib/geometry/point';
import { inChunks, type Task } from '../../lib/tasks/task';
import { StitchGrid } from '../../stitches/density/stitch-grid';

/** A hole of the opened file, in millimetres from the design's centre. */
export interface Hole extends Point {
  /** Its place in the sewing order. */
  order: number;
}

/** About one spacing, so that satin and fill touch every cell beneath them. */
const CELL_MM = 0.42;
const MOST_CELLS_A_SIDE = 1200;
const HOLES_PER_CHUNK = 2048;
/** Places that new rows reach may lie a little outside the old ones. */
const MARGIN_CELLS = 4;

/** For each patch of cloth, the last stitch of the opened file that passes over it. */
export class Ground {
  /** In millimetres from the design's centre. */
  readonly grid: StitchGrid;
  readonly latest: Int32Array;
  /** In the pattern's units. */
  readonly centre: Point;

  constructor(
    readonly pattern: Pattern,
    bounds: Bounds,
  ) {
    this.centre = centreOf(bounds);
    const boundsMm = transformBounds(bounds, this.centre, 1 / UNITS_PER_MM);
    this.grid = new StitchGrid(boundsMm, Math.max(CELL_MM, longestSide(boundsMm) / MOST_CELLS_A_SIDE), MARGIN_CELLS);
    this.latest = new Int32Array(this.grid.cellCount);
  }

  survey(): Task<void> {
    return inChunks(this.pattern.x.length, HOLES_PER_CHUNK, (start, end) => this.mark(start, end));
  }

  /** How much of a line, given at `scale`, is not under any stitch after the hole `order`: in all, and at most in one piece. */
  bareParts(line: Point[], scale: number, order: number): { share: number; longestMm: number } {
    const { latest, grid } = this;
    let samples = 0;
    let bare = 0;
    let streak = 0;
    let longest = 0;
    for (let i = 1, { traced } = grid; i < line.length; i++) {
      const count = this.trace(line[i - 1].x / scale, line[i - 1].y / scale, line[i].x / scale, line[i].y / scale);
      samples += count;
      for (let k = 0; k < count; k++) {
        if (latest[traced[k]] > order) streak = 0;
        else {
          bare++;
          if (++streak > longest) longest = streak;
        }
      }
    }
    return { share: bare / (samples || 1), longestMm: longest * grid.cellSide };
  }

  private trace(fromX: number, fromY: number, toX: number, toY: number): number {
    const { grid } = this;
    const count = Math.ceil(Math.sqrt((toX - fromX) * (toX - fromX) + (toY - fromY) * (toY - fromY)) / grid.cellSide);
    grid.trace(fromX, fromY, toX, toY, count);
    return count;
  }

  private mark(start: number, end: number): void {
    const { latest, centre, grid } = this;
    const { x, y, commands } = this.pattern;
    let fromX = (x[start - 1] - centre.x) / UNITS_PER_MM;
    let fromY = (y[start - 1] - centre.y) / UNITS_PER_MM;
    for (let i = start, { traced } = grid; i < end; i++) {
      const toX = (x[i] - centre.x) / UNITS_PER_MM;
      const toY = (y[i] - centre.y) / UNITS_PER_MM;
      const count = commands[i] === Command.Stitch ? this.trace(fromX, fromY, toX, toY) : 0;
      for (let k = 0; k < count; k++) latest[traced[k]] = i;
      fromX = toX;
      fromY = toY;
    }
  }
}
