import { seededRandom } from '../geometry/random';
import { runHoles } from '../stitch/run';
import type { Task } from '../tasks/task';
import type { Canvas } from './canvas';
import { chainStrokes, entriesFrom, type Chains } from './chains';
import { StrokeRun } from './stroke-holes';
import { findStrokes, giveUpStroke, type Strokes } from './strokes';
import { TravelMap } from './travel-map';
import { WayFinder } from './way-finder';

/** In the units of `lineCost`: a link that would show more than this is cut instead. */
const TRIM_COST = 2800;
/** A run of thread must be worth this much to earn its trim. */
const LEAST_RUN_WORTH = 2000;
const WORTH_PER_COST = 0.5;
const TRAVEL = { stitchMm: 3.5, toleranceMm: 0.35 };
const STROKES_PER_CHUNK = 200;

const RUNS_PER_MM = 0.07;

interface Run {
  path: StrokeRun;
  /** The end at which each of its strokes is entered. */
  entries: number[];
  worth: number;
}

/** Takes one layer's chains in an order that needs little visible travel. */
class LayerRouter {
  private readonly openEnds = new Map<number, number[]>();
  private readonly isTaken: Uint8Array;
  /** For each cell, how many of its open ends are not taken. */
  private readonly marks: Uint8Array;
  private readonly freeRuns: number;
  private readonly random = seededRandom(1);

  constructor(
    private readonly canvas: Canvas,
    private readonly map: TravelMap,
    private readonly finder: WayFinder,
    private readonly strokes: Strokes,
    private readonly chains: Chains,
  ) {
    this.freeRuns = RUNS_PER_MM * Math.sqrt(canvas.layers.length / 13);
    this.isTaken = new Uint8Array(chains.partners.length);
    this.marks = new Uint8Array(map.alongCosts.length);
    chains.partners.forEach((partner, end) => {
      if (partner >= 0) return;
      const cell = this.cellOf(end);
      this.marks[cell]++;
      this.openEnds.set(cell, [...(this.openEnds.get(cell) ?? []), end]);
    });
  }

  *route(): Task<number[][]> {
    const { worth } = this.chains;
    const ends = [...this.openEnds.values()].flat().sort((one, other) => worth[other] - worth[one] || one - other);
    const runs: Run[] = [];
    for (const end of ends) if (!this.isTaken[end]) runs.push(yield* this.runFrom(end));
    const kept: number[][] = [];
    for (const run of runs.sort((one, other) => other.worth - one.worth)) {
      if (run.worth >= LEAST_RUN_WORTH * (1 + (kept.length / this.freeRuns) ** 2)) kept.push(run.path.holes);
      else this.giveUp(run.entries);
    }
    return kept;
  }

  /** One unbroken thread through as many chains as it can reach, growing from both ends of the first. */
  private *runFrom(start: number): Task<Run> {
    const run: Run = { path: new StrokeRun(this.canvas, this.strokes), entries: [], worth: 0 };
    yield* this.sewOn(run, start);
    run.path.turnRound();
    yield* this.sewOn(run, yield* this.travelOn(run, start));
    return run;
  }

  /** Sews chain after chain from the end `first`.  */
  private *sewOn(run: Run, first: number): Task<void> {
    const { chains } = this;
    for (let end = first; end >= 0; end = yield* this.travelOn(run, chains.farEnds[end])) {
      run.worth += chains.worth[end];
      for (const entry of this.take(end)) {
        run.path.add(entry, this.random());
        if (run.entries.push(entry) % STROKES_PER_CHUNK === 0) yield;
      }
    }
  }

  /** Adds the travel to the nearest chain that is worth it, and returns that chain's end, or -1. */
  private *travelOn({ path, worth }: Run, from: number): Task<number> {
    const { finder, strokes, chains, openEnds, isTaken, marks } = this;
    let reached = -1;
    const accept = (cell: number, cost: number): boolean => {
      reached = openEnds.get(cell)!.find((end) => !isTaken[end] && chains.worth[end] >= cost * WORTH_PER_COST) ?? -1;
      return reached >= 0;
    };
    const cell = yield* finder.search(this.cellOf(from), { marks, accept, budget: Math.min(TRIM_COST, worth) });
    if (cell < 0) return -1;
    const way = [...path.holes.slice(-2), ...finder.takeWayTo(cell), strokes.x[reached], strokes.y[reached]];
    path.travel(runHoles(way, TRAVEL).slice(2, -2));
    return reached;
  }

  private take(end: number): number[] {
    for (const open of [end, this.chains.farEnds[end]]) {
      this.isTaken[open] = 1;
      this.marks[this.cellOf(open)]--;
    }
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
 * For each layer, its runs of holes as x0, y0, x1, y1, … in mm. Layers are routed last first: each then knows what
 * will cover it, and can hand the strokes that are not worth reaching down to an earlier one.
 */
export function* routeLayers(canvas: Canvas, pullMm: number): Task<number[][][]> {
  const { threadCount } = canvas.table;
  const map = new TravelMap(canvas);
  const finder = new WayFinder(map);
  yield* map.survey();
  const layers: number[][][] = [];
  for (let layer = threadCount - 1; layer >= 0; layer--) {
    yield { step: 'Joining the stitches', fraction: layers.length / threadCount };
    const strokes = yield* findStrokes(canvas, map, layer, pullMm);
    yield* map.openLayer(layer, strokes.shown);
    const chains = yield* chainStrokes(strokes, map, canvas.lanes);
    layers.unshift(yield* new LayerRouter(canvas, map, finder, strokes, chains).route());
    yield* map.closeLayer(layer, strokes.shown, layers[0]);
  }
  return layers;
}
