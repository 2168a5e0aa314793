import { depthMmAt } from '../../design/painting-outline';
import type { Task } from '../../lib/tasks/task';
import { lineCost } from '../../spools/blends/blend-table';
import type { Canvas } from './canvas';
import { STEP_MM } from './lane-index';
import type { TravelMap } from './travel-map';

/** A stroke carries on under later threads for up to this many steps, rather than stop and start again. */
const LONGEST_BRIDGE = 6;
/** A stroke reaches this far under the later thread that follows it, so that no cloth opens between them. */
const UNDERLAP_MM = 0.3;
/** And every end reaches this much further, to make up for the holes' rounding. */
const OVERLAP_MM = 0.05;
/** Even a stroke that only tints its neighbours is worth this much a step. */
const LEAST_WORTH = 10;
/** A stroke of fewer steps than this is left out where the thread already lies thick: it would be buried. */
const SHORT_STROKE = 6;
const POINTS_PER_CHUNK = 8192;

/** One layer's stretches of lane. Stroke `i` has the ends `2 * i` and `2 * i + 1`. */
export interface Strokes {
  layer: number;
  /** For each end: its lane point, and where its hole goes. */
  points: number[];
  /** For each end, the layer next along its lane; its own where the lane ends. */
  beyond: number[];
  x: number[];
  y: number[];
  /** For each stroke, how much worse the picture would be without it. */
  worth: number[];
  /** Every lane point that shows this layer. */
  shown: number[];
}

/** The earlier layer that would best stand in at a point. */
function understudy({ table, shades }: Canvas, point: number, layer: number): number {
  let best = 0;
  for (let other = 1, least = lineCost(table, shades[point], 0); other < layer; other++) {
    const cost = lineCost(table, shades[point], other);
    if (cost >= least) continue;
    least = cost;
    best = other;
  }
  return best;
}

function worthOf(canvas: Canvas, first: number, last: number): number {
  const { table, shades, layers } = canvas;
  const layer = layers[first];
  if (layer === 0) return Infinity;
  const other = understudy(canvas, (first + last) >> 1, layer);
  let worth = 0;
  for (let point = first; point <= last; point++) {
    if (layers[point] !== layer) continue;
    const gain = lineCost(table, shades[point], other) - lineCost(table, shades[point], layer);
    worth += gain > LEAST_WORTH ? gain : LEAST_WORTH;
  }
  return worth;
}

/** How far past its last point a lane may go: to the silhouette, or on into the crowd that ended it. */
function reachPastLaneMm(canvas: Canvas, x: number, y: number, stepX: number, stepY: number): number {
  const here = depthMmAt(canvas, x, y);
  const beyond = depthMmAt(canvas, x + stepX, y + stepY);
  return beyond < 0 && here > beyond ? (STEP_MM * Math.max(0, here)) / (here - beyond) : STEP_MM;
}

/** Adds the end at `point`, which faces up (`way` 1) or down (-1) its lane, whose last point that way is `laneEnd`. */
function addEnd(strokes: Strokes, canvas: Canvas, point: number, way: number, laneEnd: number): void {
  const { x, y } = canvas.lanes;
  const from = point === laneEnd ? point - way : point;
  const stepX = x[from + way] - x[from];
  const stepY = y[from + way] - y[from];
  const reachMm =
    point === laneEnd
      ? reachPastLaneMm(canvas, x[point], y[point], stepX, stepY)
      : STEP_MM / 2 + (canvas.layers[point + way] > strokes.layer ? UNDERLAP_MM : 0);
  const steps = (reachMm + OVERLAP_MM) / STEP_MM;
  strokes.points.push(point);
  strokes.beyond.push(point === laneEnd ? strokes.layer : canvas.layers[point + way]);
  strokes.x.push(x[point] + steps * stepX);
  strokes.y.push(y[point] + steps * stepY);
}

function addLane(strokes: Strokes, canvas: Canvas, lane: number, map: TravelMap): void {
  const { layers } = canvas;
  const { layer } = strokes;
  const start = canvas.lanes.starts[lane];
  const end = canvas.lanes.starts[lane + 1];
  for (let first = start; first < end; first++) {
    if (layers[first] !== layer) continue;
    let last = first;
    for (let next = first; next < end && layers[next] >= layer && next - last <= LONGEST_BRIDGE + 1; next++) {
      if (layers[next] === layer) strokes.shown.push((last = next));
    }

    if (last - first >= SHORT_STROKE || !map.isCrowded((first + last) >> 1)) {
      addEnd(strokes, canvas, first, -1, start);
      addEnd(strokes, canvas, last, 1, end - 1);
      strokes.worth.push(worthOf(canvas, first, last));
    }
    first = last;
  }
}

export function* findStrokes(canvas: Canvas, map: TravelMap, layer: number): Task<Strokes> {
  const strokes: Strokes = { layer, points: [], beyond: [], x: [], y: [], worth: [], shown: [] };
  const { starts } = canvas.lanes;
  for (let lane = 0, pauseAt = POINTS_PER_CHUNK; lane < starts.length - 1; lane++) {
    addLane(strokes, canvas, lane, map);
    if (starts[lane] < pauseAt) continue;
    pauseAt = starts[lane] + POINTS_PER_CHUNK;
    yield;
  }
  return strokes;
}

/** Hands a stroke that will not be sewn to an earlier layer. */
export function giveUpStroke(canvas: Canvas, { layer, points }: Strokes, stroke: number): void {
  const [first, last] = [points[2 * stroke], points[2 * stroke + 1]];
  const other = understudy(canvas, (first + last) >> 1, layer);
  for (let point = first; point <= last; point++) if (canvas.layers[point] === layer) canvas.layers[point] = other;
}
