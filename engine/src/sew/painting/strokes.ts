import { depthMmAt } from '../../design/painting-outline';
import type { Task } from '../../lib/tasks/task';
import { swapCost } from '../../spools/blends/blend-table';
import type { Canvas } from './canvas';
import { STEP_MM } from './lane-index';
import type { TravelMap } from './travel-map';

/** A stroke carries on under later threads for up to this many steps, rather than stop and start again. */
const LONGEST_BRIDGE = 13;
/** A stroke reaches this far under the later thread that follows it, so that no cloth opens between them. */
const UNDERLAP_MM = 0.2;
/** A stroke of fewer steps than this is left out where the thread already lies thick: it would be buried. */
const SHORT_STROKE = 6;
const STROKES_PER_CHUNK = 256;

/** One layer's stretches of lane. Stroke `i` has the ends `2 * i` and `2 * i + 1`. */
export interface Strokes {
  layer: number;
  /** For each end: its lane point, and where its hole goes. */
  points: number[];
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
  for (let other = 0, least = Infinity; other < layer; other++) {
    const cost = swapCost(table, shades[point], layer, other);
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
  for (let point = first; point <= last; point++)
    if (layers[point] === layer) worth += swapCost(table, shades[point], layer, other);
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
  const steps = reachMm / STEP_MM;
  strokes.points.push(point);
  strokes.x.push(x[point] + steps * stepX);
  strokes.y.push(y[point] + steps * stepY);
}

/** Adds the stroke that starts at `first`. Returns its last point. */
function addStroke(strokes: Strokes, canvas: Canvas, map: TravelMap, first: number, lane: number): number {
  const { layers, lanes } = canvas;
  const { layer, shown } = strokes;
  const end = lanes.starts[lane + 1];
  let last = first;
  for (let next = first; next < end && layers[next] >= layer && next - last <= LONGEST_BRIDGE + 1; next++) {
    if (layers[next] === layer) shown.push((last = next));
  }
  if (last - first >= SHORT_STROKE || !map.isCrowded((first + last) >> 1)) {
    addEnd(strokes, canvas, first, -1, lanes.starts[lane]);
    addEnd(strokes, canvas, last, 1, end - 1);
    strokes.worth.push(worthOf(canvas, first, last));
  }
  return last;
}

export function* findStrokes(canvas: Canvas, map: TravelMap, layer: number): Task<Strokes> {
  const strokes: Strokes = { layer, points: [], x: [], y: [], worth: [], shown: [] };
  const { layers, lanes } = canvas;
  for (let first = layers.indexOf(layer), lane = 0, count = 1; first >= 0; count++) {
    while (lanes.starts[lane + 1] <= first) lane++;
    first = layers.indexOf(layer, addStroke(strokes, canvas, map, first, lane) + 1);
    if (count % STROKES_PER_CHUNK === 0) yield;
  }
  return strokes;
}

/** Hands a stroke that will not be sewn to an earlier layer. */
export function giveUpStroke(canvas: Canvas, { layer, points }: Strokes, stroke: number): void {
  const [first, last] = [points[2 * stroke], points[2 * stroke + 1]];
  const other = understudy(canvas, (first + last) >> 1, layer);
  for (let point = first; point <= last; point++) if (canvas.layers[point] === layer) canvas.layers[point] = other;
}
