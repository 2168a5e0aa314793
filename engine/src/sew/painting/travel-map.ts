import { depthMmAt } from '../../design/painting-outline';
import type { Point } from '../../lib/geometry/point';
import { inChunks, type Task } from '../../lib/tasks/task';
import { lineCost } from '../../spools/blends/blend-table';
import type { Canvas } from './canvas';
import { STEP_MM } from './lane-index';

export const TRAVEL_CELL_MM = 1;
/** Costs are per millimetre of travel, in the units of `lineCost`. Even hidden thread takes time and adds bulk. */
export const HIDDEN_COST = 25;
/** Thread across the grain is seen whatever its colour, and a wrong colour is seen this many times more. */
const CROSSING_COST = 100;
const CROSSING_FACTOR = 1.6;
/** On skin and among the features even a near colour draws a line that the photo does not have. */
const FACE_COST = 350;
/** Hidden or not, travel keeps out of the features, which need room for their finishing. For each unit of emphasis. */
const FEATURE_COST = 20;
/** A little of any thread shows between the stitches over it. */
const PEEPING_SHARE = 0.02;
/** Near the silhouette a link could stick out. */
const EDGE_MM = 0.45;
const EDGE_COST = 60;
const PAST_EDGE_COST = 300;
const OFF_SUBJECT_COST = 1e6;
/** Added for each earlier link through a cell, so that travel spreads out rather than pile up. */
const WEAR_COST = 14;
/** A hole crowds the cloth as much as this length of thread. */
const HOLE_LOAD_MM = 0.6;
/** A cell's load at about two full layers, and the cost of travel through it then. */
const CROWDED_LOAD = 14 * TRAVEL_CELL_MM ** 2;
const CROWDED_COST = 80;
const BORDER_CELLS = 3;

/** How much it would show if the needle moved through each place, for one layer at a time, last layer first. */
export class TravelMap {
  readonly columns: number;
  /** For each cell: the cost along the grain, the extra cost straight across it, and the grain's direction. */
  readonly alongCosts: Float32Array;
  readonly acrossCosts: Float32Array;
  readonly grainX: Float32Array;
  readonly grainY: Float32Array;
  private readonly groundCosts: Float32Array;
  /** Millimetres of thread that the later layers put in each cell, with an allowance for their holes. */
  private readonly loads: Float32Array;
  /** For a cell on the silhouette, a lane point in it; else zero. */
  private readonly anchors: Int32Array;
  private readonly shades: Uint16Array;
  /** For each cell: how many lane points it has, how many are the open layer's, and how many a later layer's. */
  private readonly points: Uint8Array;
  private readonly own: Uint8Array;
  private readonly later: Uint8Array;

  constructor(private readonly canvas: Canvas) {
    const { outline, pixelMm } = canvas;
    const cellsOver = (px: number): number => Math.ceil((px * pixelMm) / TRAVEL_CELL_MM) + 2 * BORDER_CELLS;
    this.columns = cellsOver(outline.width);
    const cells = this.columns * cellsOver(outline.height);
    this.alongCosts = new Float32Array(cells).fill(OFF_SUBJECT_COST);
    this.acrossCosts = new Float32Array(cells);
    this.grainX = new Float32Array(cells);
    this.grainY = new Float32Array(cells);
    this.groundCosts = new Float32Array(cells);
    this.loads = new Float32Array(cells);
    this.anchors = new Int32Array(cells);
    this.shades = new Uint16Array(cells);
    this.points = new Uint8Array(cells);
    this.own = new Uint8Array(cells);
    this.later = new Uint8Array(cells);
  }

  /** Call once, before the first layer is opened. */
  *survey(): Task<void> {
    const { starts } = this.canvas.lanes;
    yield* inChunks(starts.length - 1, 128, (first, end) => {
      for (let lane = first; lane < end; lane++) this.surveyLane(starts[lane], starts[lane + 1]);
    });
  }

  /** Prices travel for `layer`, whose own points are the `ownPoints`. */
  *openLayer(layer: number, ownPoints: number[]): Task<void> {
    this.own.fill(0);
    yield* this.tally(this.own, layer, ownPoints);
    yield* inChunks(this.points.length, 8192, (start, end) => this.price(layer, start, end));
  }

  /** Notes that what is left of a layer, once routed, will cover all earlier ones. */
  *closeLayer(layer: number, ownPoints: number[], runs: number[][]): Task<void> {
    yield* this.tally(this.later, layer, ownPoints);
    for (const holes of runs) yield* inChunks(holes.length - 2, 4096, (start, end) => this.addLoad(holes, start, end));
  }

  /** Whether the later layers alone lie so thick around a lane point that more thread would make it stiff. */
  isCrowded(point: number): boolean {
    const { loads, columns } = this;
    const cell = this.cellOfPoint(point);
    const load = loads[cell] + loads[cell - 1] + loads[cell + 1] + loads[cell - columns] + loads[cell + columns];
    return load > 5 * CROWDED_LOAD;
  }

  cellAt(x: number, y: number): number {
    return ((y / TRAVEL_CELL_MM + BORDER_CELLS) | 0) * this.columns + ((x / TRAVEL_CELL_MM + BORDER_CELLS) | 0);
  }

  /** The cell of a point of the lanes. */
  cellOfPoint(point: number): number {
    const { x, y } = this.canvas.lanes;
    return this.cellAt(x[point], y[point]);
  }

  /** Where travel passes through a cell: its centre, or a point of a lane if the centre is too near the edge. */
  waypoint(cell: number): Point {
    const { x, y } = this.canvas.lanes;
    const anchor = this.anchors[cell];
    return anchor > 0 ? { x: x[anchor], y: y[anchor] } : this.centreOf(cell);
  }

  /** The cost of a move by (dx, dy), which is `lengthMm` long, if all of it were like this cell. */
  moveCost(cell: number, dx: number, dy: number, lengthMm: number): number {
    const across = dx * this.grainY[cell] - dy * this.grainX[cell];
    return this.alongCosts[cell] * lengthMm + (this.acrossCosts[cell] * across * across) / lengthMm;
  }

  wear(cell: number): void {
    this.alongCosts[cell] += WEAR_COST;
    this.groundCosts[cell] += WEAR_COST;
  }

  private centreOf(cell: number): Point {
    const [column, row] = [cell % this.columns, Math.floor(cell / this.columns)];
    return { x: (column + 0.5 - BORDER_CELLS) * TRAVEL_CELL_MM, y: (row + 0.5 - BORDER_CELLS) * TRAVEL_CELL_MM };
  }

  private surveyLane(start: number, end: number): void {
    const { lanes, shades } = this.canvas;
    const { x, y } = lanes;
    const { points } = this;
    for (let point = start; point < end; point++) {
      const cell = this.cellAt(x[point], y[point]);
      if (points[cell]++ > 0) continue;
      const from = point > start ? point - 1 : point;
      this.grainX[cell] = (x[from + 1] - x[from]) / STEP_MM;
      this.grainY[cell] = (y[from + 1] - y[from]) / STEP_MM;
      this.shades[cell] = shades[point];
      const centre = this.centreOf(cell);
      const depthMm = depthMmAt(this.canvas, centre.x, centre.y);
      if (depthMm < EDGE_MM / 2) this.anchors[cell] = point;
      this.groundCosts[cell] = HIDDEN_COST + (depthMm < 0 ? PAST_EDGE_COST : depthMm < EDGE_MM ? EDGE_COST : 0);
    }
  }

  private addLoad(holes: number[], start: number, end: number): void {
    const { loads } = this;
    for (let i = start; i < end; i += 2) {
      const dx = holes[i + 2] - holes[i];
      const dy = holes[i + 3] - holes[i + 1];
      const lengthMm = Math.sqrt(dx * dx + dy * dy);
      const parts = ((lengthMm / TRAVEL_CELL_MM) | 0) + 1;
      loads[this.cellAt(holes[i], holes[i + 1])] += HOLE_LOAD_MM;
      for (let part = 0.5; part < parts; part++) {
        loads[this.cellAt(holes[i] + (dx * part) / parts, holes[i + 1] + (dy * part) / parts)] += lengthMm / parts;
      }
    }
  }

  private tally(counts: Uint8Array, layer: number, points: number[]): Task<void> {
    const { layers } = this.canvas;
    return inChunks(points.length, 8192, (start, end) => {
      for (let i = start; i < end; i++) {
        if (layers[points[i]] === layer) counts[this.cellOfPoint(points[i])]++;
      }
    });
  }

  private price(layer: number, start: number, end: number): void {
    const { points, own, later, alongCosts, acrossCosts, groundCosts, shades, loads } = this;
    const { table } = this.canvas;
    for (let cell = start; cell < end; cell++) {
      if (points[cell] === 0) continue;
      const uncovered = 1 - later[cell] / points[cell];
      const overOthers = uncovered - own[cell] / points[cell];
      const colourCost = (table.emphases[shades[cell]] * lineCost(table, shades[cell], layer)) / STEP_MM;
      const isFace = table.emphases[shades[cell]] > 1 || table.isSkin[shades[cell]] !== 0;
      const faceCost = isFace ? overOthers * FACE_COST : 0;
      const featureCost = FEATURE_COST * (table.emphases[shades[cell]] - 1);
      const crowding = loads[cell] / CROWDED_LOAD;
      alongCosts[cell] =
        groundCosts[cell] +
        CROWDED_COST * crowding * crowding * crowding * crowding +
        faceCost +
        featureCost +
        (overOthers + PEEPING_SHARE) * colourCost;
      acrossCosts[cell] = uncovered * CROSSING_COST + faceCost + overOthers * (CROSSING_FACTOR - 1) * colourCost;
    }
  }
}
