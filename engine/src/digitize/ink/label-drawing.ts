import { labOfRgb, type Rgb } from '../../lib/colour/lab';
import { inChunks, type Task } from '../../lib/tasks/task';
import { labelColours, type Detail } from '../trace/detail';
import { BARE, LISTED_PER_CHUNK, type LabelMap } from '../trace/label-map';
import { DISSOLVED, refill } from '../trace/refill';
import { removeSpecks } from '../trace/remove-specks';
import { flagThinPixels } from '../trace/thin-pixels';
import { cellOf, type Areas } from './area-cells';
import { chooseStrokes } from './choose-strokes';
import { labelAreas, measureColouring, UNCOLOURED, type ColouredPixels } from './colour-areas';
import { drawStrokes } from './draw-strokes';
import { fillGaps } from './fill-gaps';
import { findAreas } from './find-areas';
import { findPens } from './find-pens';
import type { InkField } from './ink-field';
import { dab } from './nib';
import { findPenStrokes, type PenStroke } from './pen-strokes';
import { listed } from './pixel-list';
import { splitLayers, type Layers } from './split-layers';
import { trimFringe } from './trim-fringe';

/** Which pen sews each pixel of an InkField. */
export interface LabelledDrawing {
  labels: LabelMap;
  /** By label, less one. */
  colours: Rgb[];
  /** Marks a pale scribble behind the drawing, which is left out. */
  backgroundLabel?: number;
  specks: PenStroke[];
  /** It has coloured areas, whose edges are rougher than a redrawn line's. */
  isColouredIn: boolean;
}

/** A small patch of one crayon in another's is more often the camera's slip than a detail. */
const FLECK_STRICTNESS = 3;
const LEAST_AREA_MM2 = 2;
const LEAST_COLOURING = 0.2;
/** Colouring thinner than this is only the blur beside a line. */
const SLIVER_MM = 0.7;
const SEAM = { leastWidthMm: 0.9, reachMm: 2 };

export function detailOf({ pxPerMm, sourcePixelPx }: InkField, colours: Rgb[], leastIslandMm2: number): Detail {
  const labs = colours.map((rgb) => labOfRgb(...rgb));
  return { ...labelColours(labs), pxPerMm, sourcePixelPx, isDrawing: true, leastIslandMm2 };
}

/** Makes what the hand meant of what the camera saw: solid areas, and even, unbroken lines over them. */
export function* labelDrawing(field: InkField, threadCount?: number): Task<LabelledDrawing> {
  const areas = yield* findAreas(field);
  const layers = yield* splitLayers(field, areas);
  const isColouredIn = layers.coloured.count > LEAST_COLOURING * field.marked.length;
  yield { step: 'Following the lines', fraction: 0.25 };
  const { sewn, specks } = yield* chooseStrokes(yield* findPenStrokes(field, areas, layers), field, isColouredIn);
  yield { step: 'Telling the pens apart', fraction: 0.45 };
  const pixels = yield* areaPixels(layers, areas, sewn);
  const colouring = yield* measureColouring(field, areas, pixels);
  const swatches = [...colouring.swatches.values(), ...sewn.flatMap(({ stretches }) => stretches)];
  const pens = yield* findPens(swatches, threadCount);
  const colours = pens.map(({ rgb }) => rgb);
  const labels = { ...layers.map, values: new Uint8Array(layers.map.values.length) };
  if (pixels.coloured.length > 0 && pens.length > 0) {
    yield* paintAreas(labels, areas, yield* labelAreas(colouring, areas, pens), pixels);
    yield* trimFringe(labels, pens, pixels.nearLines, field);
    const slivers = yield* flagThinPixels(labels, SLIVER_MM * field.pxPerMm);
    for (const at of slivers) labels.values[at] = DISSOLVED;
    yield* refill(labels, slivers, { mayBeBare: true });
    yield* removeSpecks(labels, detailOf(field, colours, LEAST_AREA_MM2), FLECK_STRICTNESS);
  }
  const underneath = { ...labels, values: labels.values.slice() };
  yield* drawStrokes(labels, underneath, sewn, pens, field);
  if (pixels.coloured.length > 0) yield* closeSeams(labels, layers, areas, field);
  if (isColouredIn) yield* fillGaps(labels, underneath, colours, field);
  const palest = colours.reduce((one, other) => (Math.min(...other) > Math.min(...one) ? other : one), [0, 0, 0]);
  return { labels, colours: [...colours, palest], backgroundLabel: colours.length + 1, specks, isColouredIn };
}

interface AreaPixels extends ColouredPixels {
  /** Hidden by a line that is drawn again. */
  underLines: number[];
}

/** What looked like a line and proved to be a streak of crayon goes back to the colouring. */
function* areaPixels({ map, coloured, lines }: Layers, areas: Areas, strokes: PenStroke[]): Task<AreaPixels> {
  const covered = { ...map, values: new Uint8Array(map.values.length) };
  const underLines: number[] = [];
  const walls = new Uint8Array(areas.isArea.length);
  const found = (): AreaPixels => ({ coloured: listed(coloured), underLines, nearLines: covered.values, walls });
  if (!areas.isArea.includes(1)) return found();
  for (const { xs, ys, widthsPx, pixels: centres, stretches } of strokes) {
    for (const { start, end } of stretches) {
      for (let i = start; i < end; i++) {
        const cell = cellOf(areas, centres[i], map.width);
        walls[cell] = 1;
        if (i % 2 === 0 && areas.isArea[cell]) dab(covered, xs[i], ys[i], widthsPx[i] / 2 + 1.5, 1);
      }
    }
    yield;
  }
  yield* inChunks(lines.count, 4 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const at = lines.items[i];
      if (!areas.isArea[cellOf(areas, at, map.width)]) continue;
      if (covered.values[at]) underLines.push(at);
      else coloured.items[coloured.count++] = at;
    }
  });
  return found();
}

/** The colouring goes on to the middle of each line over it, so that no cloth shows beside the line. */
function* paintAreas(labels: LabelMap, areas: Areas, cellLabels: Uint8Array, pixels: AreaPixels): Task<void> {
  const { width, values } = labels;
  const { coloured, underLines } = pixels;
  const unknown: number[] = [];
  yield* inChunks(coloured.length, 4 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const at = coloured[i];
      const label = cellLabels[cellOf(areas, at, width)];
      if (label !== UNCOLOURED) values[at] = label || DISSOLVED;
      if (label === 0) unknown.push(at);
    }
  });
  yield* refill(labels, unknown);
  for (const at of underLines) values[at] = DISSOLVED;
  yield* refill(labels, underLines, { mayBeBare: true });
}

/** A broad line is drawn again with a round end, which leaves a gap where it swells into an area. */
function* closeSeams(labels: LabelMap, { lines }: Layers, areas: Areas, { pxPerMm, isMarked }: InkField): Task<void> {
  const { width, values } = labels;
  const across = Math.round((SEAM.leastWidthMm / 2) * pxPerMm);
  const cells = Math.round((SEAM.reachMm * pxPerMm) / areas.cellPx);
  const steps = [1, areas.width, areas.width + 1, areas.width - 1].flatMap((step) => [cells * step, -cells * step]);
  const seams: number[] = [];
  yield* inChunks(lines.count, 4 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const at = lines.items[i];
      if (values[at] !== BARE || !isMarked[at - across] || !isMarked[at + across]) continue;
      if (!isMarked[at - across * width] || !isMarked[at + across * width]) continue;
      const cell = cellOf(areas, at, width);
      if (steps.some((step) => areas.isArea[cell + step])) seams.push(at);
    }
  });
  for (const at of seams) values[at] = DISSOLVED;
  yield* refill(labels, seams);
}
