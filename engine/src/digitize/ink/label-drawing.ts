import { labOfRgb, type Rgb } from '../../lib/colour/lab';
import { inChunks, type Task } from '../../lib/tasks/task';
import { labelColours, type Detail } from '../trace/detail';
import { LISTED_PER_CHUNK, type LabelMap } from '../trace/label-map';
import { DISSOLVED, refill } from '../trace/refill';
import { removeSpecks } from '../trace/remove-specks';
import { flagThinPixels } from '../trace/thin-pixels';
import { chooseStrokes } from './choose-strokes';
import { areaSwatches, labelAreas, measureColouring } from './colour-areas';
import { dab, drawStrokes } from './draw-strokes';
import { fillGaps } from './fill-gaps';
import { cellOf, findAreas, type Areas } from './find-areas';
import { findPens } from './find-pens';
import type { InkField } from './ink-field';
import { findPenStrokes, type PenStroke } from './pen-strokes';
import { splitLayers, type Layers } from './split-layers';

/** Which pen sews each pixel of an InkField. */
export interface LabelledDrawing {
  labels: LabelMap;
  /** By label, less one. */
  colours: Rgb[];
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

export function detailOf({ pxPerMm, sourcePixelPx }: InkField, colours: Rgb[], leastIslandMm2: number): Detail {
  const labs = colours.map((rgb) => labOfRgb(...rgb));
  return { ...labelColours(labs), pxPerMm, sourcePixelPx, isDrawing: true, leastIslandMm2 };
}

/** Makes what the hand meant of what the camera saw: solid areas, and even, unbroken lines over them. */
export function* labelDrawing(field: InkField, threadCount?: number): Task<LabelledDrawing> {
  const areas = yield* findAreas(field);
  const layers = yield* splitLayers(field, areas);
  const isColouredIn = layers.coloured.length > LEAST_COLOURING * field.marked.length;
  yield { step: 'Following the lines', fraction: 0.25 };
  const { sewn, specks } = yield* chooseStrokes(yield* findPenStrokes(field, areas, layers), field, isColouredIn);
  yield { step: 'Telling the pens apart', fraction: 0.45 };
  const pixels = yield* areaPixels(layers, areas, sewn);
  const colouring = yield* measureColouring(field, areas, pixels.coloured);
  const swatches = [...areaSwatches(colouring, areas), ...sewn.flatMap(({ stretches }) => stretches)];
  const pens = yield* findPens(swatches, threadCount);
  const colours = pens.map(({ rgb }) => rgb);
  const labels = { ...layers.map, values: new Uint8Array(layers.map.values.length) };
  if (pixels.coloured.length > 0 && pens.length > 0) {
    yield* paintAreas(labels, areas, yield* labelAreas(colouring, areas, pens), pixels);
    const slivers = yield* flagThinPixels(labels, SLIVER_MM * field.pxPerMm);
    for (const at of slivers) labels.values[at] = DISSOLVED;
    yield* refill(labels, slivers, { mayBeBare: true });
    yield* removeSpecks(labels, detailOf(field, colours, LEAST_AREA_MM2), FLECK_STRICTNESS);
  }
  yield* drawStrokes(labels, sewn, pens, field.pxPerMm);
  if (isColouredIn) yield* fillGaps(labels, colours, field.pxPerMm);
  return { labels, colours, specks, isColouredIn };
}

interface AreaPixels {
  coloured: number[];
  /** Hidden by a line that is drawn again. */
  underLines: number[];
}

/** What looked like a line and proved to be a streak of crayon goes back to the colouring. */
function* areaPixels({ map, coloured, lines }: Layers, areas: Areas, strokes: PenStroke[]): Task<AreaPixels> {
  const pixels: AreaPixels = { coloured: coloured.slice(), underLines: [] };
  if (!areas.isArea.includes(1)) return pixels;
  const covered = { ...map, values: new Uint8Array(map.values.length) };
  for (const { xs, ys, widthsPx, pixels: centres } of strokes) {
    for (let i = 0; i < xs.length; i += 2)
      if (areas.isArea[cellOf(areas, centres[i], map.width)]) dab(covered, xs[i], ys[i], widthsPx[i] / 2 + 1.5, 1);
    yield;
  }
  yield* inChunks(lines.length, 4 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const at = lines[i];
      if (areas.isArea[cellOf(areas, at, map.width)])
        (covered.values[at] ? pixels.underLines : pixels.coloured).push(at);
    }
  });
  return pixels;
}

/** The colouring goes on to the middle of each line over it, so that no cloth shows beside the line. */
function* paintAreas(labels: LabelMap, areas: Areas, cellLabels: Uint8Array, pixels: AreaPixels): Task<void> {
  const { width, values } = labels;
  const { coloured, underLines } = pixels;
  const unknown: number[] = [];
  yield* inChunks(coloured.length, 4 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const at = coloured[i];
      values[at] = cellLabels[cellOf(areas, at, width)] || DISSOLVED;
      if (values[at] === DISSOLVED) unknown.push(at);
    }
  });
  yield* refill(labels, unknown);
  for (const at of underLines) values[at] = DISSOLVED;
  yield* refill(labels, underLines, { mayBeBare: true });
}
