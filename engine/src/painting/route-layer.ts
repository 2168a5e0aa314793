import { appendPoints } from '../geometry/polyline';
import { seededRandom } from '../geometry/random';
import { runHoles } from '../stitch/run';
import type { Task } from '../tasks/task';
import type { Canvas } from './canvas';
import { chainStrokes, entriesFrom, type Chains } from './chains';
import { addStrokeHoles } from './stroke-holes';
import { findStrokes, giveUpStroke, type Strokes } from './strokes';
import type { TravelMap } from './travel-map';

/** In the units of `lineCost`: a link that would show more than this is cut instead. */
const TRIM_COST = 2000;
/** A run of thread must be worth this much to earn its trim. */
const LEAST_RUN_WORTH = 1500;
const WORTH_PER_COST = 0.5;
const TRAVEL = { stitchMm: 3.5, toleranceMm: 0.35 };
const STROKES_PER_CHUNK = 200;

/** Takes one layer's chains in an order that needs little visible travel. */
class LayerRouter {
  private readonly openEnds = new Map<number, number[]>();
  private readonly isTaken: Uint8Array;
  private readonly random = seededRandom(1);

  constructor(
    private readonly canvas: Canvas,
    private readonly map: TravelMap,
    private readonly strokes: Strokes,
    private readonly chains: Chains,
  ) {
    this.isTaken = new Uint8Array(chains.partners.length);
    chains.partners.forEach((partner, end) => {
      if (partner >= 0) return;
      const cell = this.cellOf(end);
      this.openEnds.set(cell, [...(this.openEnds.get(cell) ?? []), end]);
    });
  }

  *route(): Task<number[][]> {
    const { partners, worth } = this.chains;
    const runs: number[][] = [];
    const ends = [...this.openEnds.values()].flat().sort((one, other) => worth[other] - worth[one] || one - other);
    for (const end of ends) {
      if (partners[end] >= 0 || this.isTaken[end]) continue;
      const holes = yield* this.runFrom(end);
      if (holes) runs.push(holes);
    }
    return runs;
  }

  /** One unbroken thread through as many chains as it can reach, or nothing if they are not worth a trim. */
  private *runFrom(start: number): Task<number[] | undefined> {
    const { chains, strokes, canvas } = this;
    const holes: number[] = [];
    const sewn: number[] = [];
    let worth = 0;
    for (let end = start; end >= 0; end = yield* this.travelOn(holes, chains.farEnds[end])) {
      worth += chains.worth[end];
      for (const entry of this.take(end)) {
        addStrokeHoles(holes, canvas.lanes, strokes, entry, this.random());
        if (sewn.push(entry) % STROKES_PER_CHUNK === 0) yield;
      }
    }
    if (worth >= LEAST_RUN_WORTH) return holes;
    this.giveUp(sewn);
    return undefined;
  }

  /** Adds the travel to the nearest chain that is worth it, and returns that chain's end, or -1. */
  private *travelOn(holes: number[], from: number): Task<number> {
    const { map, strokes, openEnds, isTaken } = this;
    let reached = -1;
    const cell = yield* map.search(this.cellOf(from), TRIM_COST, (at, cost) => {
      const ends = openEnds.get(at);
      for (let i = 0; ends !== undefined && i < ends.length && reached < 0; i++) {
        if (isTaken[ends[i]]) continue;
        if (this.chains.worth[ends[i]] >= cost * WORTH_PER_COST) reached = ends[i];
      }
      return reached >= 0;
    });
    if (cell < 0) return -1;
    const way = [...holes.slice(-2), ...map.takeWayTo(cell), strokes.x[reached], strokes.y[reached]];
    appendPoints(holes, runHoles(way, TRAVEL).slice(2, -2));
    return reached;
  }

  private take(end: number): number[] {
    this.isTaken[end] = this.isTaken[this.chains.farEnds[end]] = 1;
    return entriesFrom(this.chains, end);
  }

  private giveUp(entries: number[]): void {
    for (const entry of entries) giveUpStroke(this.canvas, this.strokes, entry >> 1);
  }

  private cellOf(end: number): number {
    const point = this.strokes.points[end];
    return this.map.cellAt(this.canvas.lanes.x[point], this.canvas.lanes.y[point]);
  }
}

/**
 * A layer's runs of holes, as x0, y0, x1, y1, … in mm. Layers are routed last first: each then knows what will cover
 * it, and can hand the strokes that are not worth reaching down to an earlier one.
 */
export function* routeLayer(canvas: Canvas, map: TravelMap, layer: number, pullMm: number): Task<number[][]> {
  const strokes = yield* findStrokes(canvas, layer, pullMm);
  yield* map.openLayer(layer);
  const chains = yield* chainStrokes(strokes, map, canvas.lanes);
  return yield* new LayerRouter(canvas, map, strokes, chains).route();
}
