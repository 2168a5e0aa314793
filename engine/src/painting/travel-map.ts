import FlatQueue from 'flatqueue';
import { inChunks, type Task } from '../tasks/task';
import { lineCost } from './blend-table';
import type { Canvas } from './canvas';
import { STEP_MM } from './lane-index';
import { EDGE_LEVEL, levelAt, LEVELS_PER_PX } from './outline';

const CELL_MM = 0.7;
/** Costs are per millimetre of travel, in the units of `lineCost`. Even hidden thread takes time and adds bulk. */
const HIDDEN_COST = 6;
/** A visible link lies across the grain, whatever its colour. */
const CROSSING_COST = 20;
/** A little of any thread shows between the stitches over it. */
const PEEPING_SHARE = 0.02;
/** Near the silhouette a link could stick out. */
const EDGE_MM = 0.45;
const EDGE_COST = 60;
/** Added for each earlier link through a cell, so that travel spreads out rather than pile up. */
const WEAR_COST = 6;
const OFF_SUBJECT_COST = 1e5;
const CELLS_PER_CHUNK = 1500;
const DIAGONAL_MM = CELL_MM * Math.SQRT2;
const WAY_COLUMNS = Int8Array.of(1, -1, 0, 0, 1, 1, -1, -1);
const WAY_ROWS = Int8Array.of(0, 0, 1, -1, 1, -1, 1, -1);

/** Where the needle can move between strokes without being seen, for one layer at a time, last layer first. */
export class TravelMap {
  private readonly columns: number;
  /** For each cell: its shade, how many lane points it has, and how many of those are not of an earlier layer. */
  private readonly shades: Uint16Array;
  private readonly points: Uint8Array;
  private readonly hiding: Uint8Array;
  private readonly groundCosts: Float32Array;
  private readonly costs: Float32Array;
  private readonly queue = new FlatQueue<number>();
  private readonly spent: Float32Array;
  private readonly cameFrom: Int32Array;
  private readonly searchedIn: Int32Array;
  private searchCount = 0;

  constructor(private readonly canvas: Canvas) {
    const { outline, pixelMm } = canvas;
    this.columns = Math.ceil((outline.width * pixelMm) / CELL_MM) + 4;
    const cells = this.columns * (Math.ceil((outline.height * pixelMm) / CELL_MM) + 4);
    this.shades = new Uint16Array(cells);
    this.points = new Uint8Array(cells);
    this.hiding = new Uint8Array(cells);
    this.groundCosts = new Float32Array(cells);
    this.costs = new Float32Array(cells).fill(OFF_SUBJECT_COST);
    this.spent = new Float32Array(cells);
    this.cameFrom = new Int32Array(cells);
    this.searchedIn = new Int32Array(cells);
  }

  *survey(): Task<void> {
    const { lanes, shades, outline, pixelMm } = this.canvas;
    yield* inChunks(shades.length, 8192, (start, end) => {
      for (let point = start; point < end; point++) {
        const cell = this.cellAt(lanes.x[point], lanes.y[point]);
        this.points[cell]++;
        this.shades[cell] = shades[point];
      }
    });
    const safeLevel = EDGE_LEVEL + (LEVELS_PER_PX * EDGE_MM) / pixelMm;
    yield* inChunks(this.points.length, 4096, (start, end) => {
      for (let cell = start; cell < end; cell++) {
        if (this.points[cell] === 0) continue;
        const level = levelAt(outline, this.xOf(cell) / pixelMm, this.yOf(cell) / pixelMm);
        this.groundCosts[cell] = HIDDEN_COST + (level < EDGE_LEVEL ? 4 * EDGE_COST : level < safeLevel ? EDGE_COST : 0);
      }
    });
  }

  /** Prices travel for `layer`, which is hidden by its own strokes and by those of every later layer. */
  *openLayer(layer: number): Task<void> {
    const { lanes, layers, table } = this.canvas;
    const { points, hiding, costs, groundCosts, shades } = this;
    hiding.fill(0);
    const columns = this.columns;
    const { x, y } = lanes;
    yield* inChunks(layers.length, 32_768, (start, end) => {
      for (let i = start; i < end; i++)
        if (layers[i] >= layer) hiding[((y[i] / CELL_MM + 2) | 0) * columns + ((x[i] / CELL_MM + 2) | 0)]++;
    });
    yield* inChunks(points.length, 8192, (start, end) => {
      for (let cell = start; cell < end; cell++) {
        if (points[cell] === 0) continue;
        const shown = 1 - hiding[cell] / points[cell];
        const seenCost = lineCost(table, shades[cell], layer) / STEP_MM + CROSSING_COST;
        costs[cell] = groundCosts[cell] + (shown + PEEPING_SHARE) * seenCost;
      }
    });
  }

  cellAt(x: number, y: number): number {
    return ((y / CELL_MM + 2) | 0) * this.columns + ((x / CELL_MM + 2) | 0);
  }

  /** The cost of a millimetre of travel at a place. */
  costAt(x: number, y: number): number {
    return this.costs[this.cellAt(x, y)];
  }

  /** Searches outwards from a cell, cheapest first, until `accept` takes one. Returns it, or -1 past `budget`. */
  *search(from: number, budget: number, accept: (cell: number, cost: number) => boolean): Task<number> {
    this.searchedIn[from] = ++this.searchCount;
    this.spent[from] = 0;
    this.cameFrom[from] = -1;
    this.queue.clear();
    this.queue.push(from, 0);
    for (;;) {
      const found = this.searchOn(budget, accept);
      if (found >= 0 || this.queue.length === 0) return found;
      yield;
    }
  }

  /** The cell centres strictly between the last search's start and `to`, as x0, y0, x1, y1, …. */
  takeWayTo(to: number): number[] {
    const way: number[] = [];
    for (let cell = this.cameFrom[to]; cell >= 0 && this.cameFrom[cell] >= 0; cell = this.cameFrom[cell]) {
      way.push(this.yOf(cell), this.xOf(cell));
      this.costs[cell] += WEAR_COST;
      this.groundCosts[cell] += WEAR_COST;
    }
    return way.reverse();
  }

  private searchOn(budget: number, accept: (cell: number, cost: number) => boolean): number {
    const { queue, spent, cameFrom, searchedIn, searchCount, costs, columns } = this;
    for (let count = 0; count < CELLS_PER_CHUNK && queue.length > 0; count++) {
      const cell = queue.pop()!;
      const cost = spent[cell];
      if (accept(cell, cost)) return cell;
      // A cell's cost is the same from every side, so the first way to reach it is as good as the best.
      for (let way = 0; way < 8; way++) {
        const next = cell + WAY_ROWS[way] * columns + WAY_COLUMNS[way];
        if (searchedIn[next] === searchCount) continue;
        const total = cost + costs[next] * (way < 4 ? CELL_MM : DIAGONAL_MM);
        if (!(total <= budget)) continue;
        searchedIn[next] = searchCount;
        spent[next] = total;
        cameFrom[next] = cell;
        queue.push(next, total);
      }
    }
    return -1;
  }

  private xOf(cell: number): number {
    return ((cell % this.columns) - 1.5) * CELL_MM;
  }

  private yOf(cell: number): number {
    return (Math.floor(cell / this.columns) - 1.5) * CELL_MM;
  }
}
