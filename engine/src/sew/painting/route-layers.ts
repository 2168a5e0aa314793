import { seededRandom } from '../../lib/geometry/random';
import { inChunks, type Task } from '../../lib/tasks/task';
import { runHoles } from '../../stitches/run';
import type { Canvas } from './canvas';
import { chainStrokes, entriesFrom, type Chains } from './chains';
import { StrokePath } from './stroke-path';
import { findStrokes, giveUpStroke, type Strokes } from './strokes';
import { TravelMap } from './travel-map';
import { WayFinder } from './way-finder';

/** In the units of `lineCost`: a link that would show more than this is cut instead. */
const TRIM_COST = 5000;
/** A chain is reached only by travel that costs at most this many times its worth. */
const COST_PER_WORTH = 4;
/** A run of thread must be worth this much to earn its trim. */
const LEAST_RUN_WORTH = 7000;
/** That price has doubled once a layer has this many runs for each millimetre of the painting's side. */
const RUNS_PER_MM = 0.11;
const TRAVEL = { stitchMm: 3.5, toleranceMm: 0.6 };
const STROKES_PER_CHUNK = 200;

/** One unbroken thread. */
interface Run {
  path: StrokePath;
  /** The end at which each of its strokes is entered. */
  entries: number[];
  worth: number;
}

interface Ground {
  canvas: Canvas;
  map: TravelMap;
  finder: WayFinder;
}

/** Takes one layer's chains in an order that needs little visible travel. */
class LayerRouter {
  /** The chains' ends that are not taken yet, by cell of the map. `marks` counts them, which is quicker to ask. */
  private readonly openEnds = new Map<number, number[]>();
  private readonly marks: Uint8Array;
  private readonly isTaken: Uint8Array;
  /** Every chain's two ends, with the worthiest open one last. */
  private readonly byWorth: number[] = [];
  private readonly random = seededRandom(1);

  constructor(
    private readonly ground: Ground,
    private readonly strokes: Strokes,
    private readonly chains: Chains,
  ) {
    this.marks = new Uint8Array(ground.map.alongCosts.length);
    this.isTaken = new Uint8Array(chains.partners.length);
  }

  *route(): Task<Run[]> {
    const { partners, worth } = this.chains;
    yield* inChunks(partners.length, 4096, (start, stop) => {
      for (let end = start; end < stop; end++) if (partners[end] < 0) this.open(end);
    });
    this.byWorth.sort((one, other) => worth[one] - worth[other] || one - other);
    const runs: Run[] = [];
    while (this.byWorth.length > 0) runs.push(yield* this.runFrom(this.byWorth[this.byWorth.length - 1]));
    return runs;
  }

  /** Goes through as many chains as it can reach, growing from both ends of the first. */
  private *runFrom(start: number): Task<Run> {
    const run: Run = { path: new StrokePath(this.ground.canvas, this.strokes), entries: [], worth: 0 };
    yield* this.sewOn(run, start);
    run.path.turnRound();
    yield* this.sewOn(run, yield* this.travelOn(run, start));
    return run;
  }

  private *sewOn(run: Run, first: number): Task<void> {
    const { chains } = this;
    for (let end = first; end >= 0; end = yield* this.travelOn(run, chains.farEnds[end])) {
      run.worth += chains.worth[end];
      this.take(end);
      this.take(chains.farEnds[end]);
      for (const entry of entriesFrom(chains, end)) {
        run.path.addStroke(entry, this.random());
        if (run.entries.push(entry) % STROKES_PER_CHUNK === 0) yield;
      }
    }
  }

  /** Adds the travel to the nearest chain that is worth it, and returns that chain's end, or -1. */
  private *travelOn(run: Run, from: number): Task<number> {
    const { strokes, openEnds, isTaken, marks, byWorth } = this;
    const { finder } = this.ground;
    const { worth } = this.chains;
    if (byWorth.length === 0) return -1;
    let reached = -1;
    const accept = (cell: number, cost: number): boolean => {
      reached = openEnds.get(cell)!.find((end) => !isTaken[end] && cost <= COST_PER_WORTH * worth[end]) ?? -1;
      return reached >= 0;
    };
    const budget = Math.min(TRIM_COST, run.worth, COST_PER_WORTH * worth[byWorth[byWorth.length - 1]]);
    const cell = yield* finder.search(this.cellOf(from), { marks, accept, budget });
    if (cell < 0) return -1;
    const way = run.path.holes.slice(-2).concat(finder.takeWayTo(cell), strokes.x[reached], strokes.y[reached]);
    run.path.addTravel(runHoles(way, TRAVEL).slice(2, -2));
    return reached;
  }

  private open(end: number): void {
    const cell = this.cellOf(end);
    this.marks[cell]++;
    this.openEnds.set(cell, (this.openEnds.get(cell) ?? []).concat(end));
    this.byWorth.push(end);
  }

  private take(end: number): void {
    const { byWorth, isTaken } = this;
    isTaken[end] = 1;
    this.marks[this.cellOf(end)]--;
    while (isTaken[byWorth[byWorth.length - 1]] === 1) byWorth.pop();
  }

  private cellOf(end: number): number {
    return this.ground.map.cellOfPoint(this.strokes.points[end]);
  }
}

/** Keeps the runs that earn their trims, and hands the strokes of the others to earlier layers. */
function* keepWorthwhile(runs: Run[], strokes: Strokes, canvas: Canvas): Task<number[][]> {
  const usualRuns = RUNS_PER_MM * Math.sqrt(canvas.lanes.areaMm2);
  const kept: number[][] = [];
  for (const { path, entries, worth } of runs.sort((one, other) => other.worth - one.worth)) {
    if (worth >= LEAST_RUN_WORTH * (1 + (kept.length / usualRuns) ** 2)) kept.push(path.holes);
    else entries.forEach((entry) => giveUpStroke(canvas, strokes, entry >> 1));
    yield;
  }
  return kept;
}

/**
 * For each layer, its runs of holes as x0, y0, x1, y1, … in mm. Layers are routed last first: each then knows what
 * will cover it, and can hand the strokes that are not worth reaching down to an earlier one.
 */
export function* routeLayers(canvas: Canvas): Task<number[][][]> {
  const { threadCount } = canvas.table;
  const map = new TravelMap(canvas);
  const ground = { canvas, map, finder: new WayFinder(map) };
  yield* map.survey();
  const layers: number[][][] = [];
  for (let layer = threadCount - 1; layer >= 0; layer--) {
    yield { step: 'Joining the stitches', fraction: layers.length / threadCount };
    const strokes = yield* findStrokes(canvas, map, layer);
    yield* map.openLayer(layer, strokes.shown);
    const chains = yield* chainStrokes(strokes, map);
    const runs = yield* new LayerRouter(ground, strokes, chains).route();
    layers.unshift(yield* keepWorthwhile(runs, strokes, canvas));
    yield* map.closeLayer(layer, strokes.shown, layers[0]);
  }
  return layers;
}
