import { DEFAULT_SIZE_MM } from '../../design/digitize-limits';
import { labOfRgb, type Rgb } from '../../lib/colour/lab';
import { longestSide } from '../../lib/geometry/bounds';
import type { Picture } from '../../lib/raster/picture';
import { pictureWithin } from '../../lib/raster/subject-bounds';
import { inChunks, type Task } from '../../lib/tasks/task';
import { labelColours } from '../trace/detail';
import { labelledOf, MARGIN_PX, type LabelMap } from '../trace/label-map';
import { removeSpecks } from '../trace/remove-specks';
import { closeGaps } from './close-gaps';
import { dropStrayMarks } from './drop-stray-marks';
import { eraseRuling } from './erase-ruling';
import { fillScribbles } from './fill-scribbles';
import { fillSlits } from './fill-slits';
import { findPaper } from './find-paper';
import { findPens } from './find-pens';
import { measureInk } from './measure-ink';
import { penColour } from './pen-colour';
import { redrawLines } from './redraw-lines';
import { selectStrokes, type Strokes } from './select-strokes';

const GRAIN_GAP_PX = 1;
/** A small patch of one pen in another's is more often the camera's slip than a detail. */
const FLECK_STRICTNESS = 3;
/** Anything smaller on real paper is dirt. */
const LEAST_DOT_MM2 = 0.4;

/** Takes a drawing off its paper. The result is framed alike, clear where there was paper and one flat colour a pen. */
export function* liftInk(picture: Picture): Task<Picture> {
  yield { step: 'Removing the paper', fraction: 0 };
  const paper = yield* findPaper(picture);
  const ink = yield* measureInk(picture, paper);
  const { labels, pixels } = yield* selectStrokes(ink, paper.isPerfect);
  if (!paper.isPerfect) yield* eraseRuling(labels, paper);
  const body = yield* dropStrayMarks(labels, paper);
  if (!body) return { ...picture, rgba: new Uint8Array(picture.rgba.length) };

  yield { step: 'Telling the pens apart', fraction: 0.6 };
  const strokes = { labels, pixels: yield* labelledOf(labels, pixels) };
  const colours = (yield* findPens(ink, strokes)).map((pen) => penColour(pen, paper));
  const isCleanLineArt = paper.isPerfect && colours.every((rgb) => Math.max(...rgb) === Math.min(...rgb));
  if (!isCleanLineArt) yield* tidy(strokes, colours, longestSide(body));
  const painted = yield* paintPens(labels, colours);
  return pictureWithin(painted, {
    minX: MARGIN_PX,
    minY: MARGIN_PX,
    maxX: MARGIN_PX + picture.width,
    maxY: MARGIN_PX + picture.height,
  });
}

/** Makes what the hand meant of what the camera saw: solid areas and even, unbroken lines. */
function* tidy(strokes: Strokes, colours: Rgb[], sidePx: number): Task<void> {
  const { labels } = strokes;
  const crayons = yield* fillScribbles(strokes, colours, sidePx);
  yield* closeGaps(labels, GRAIN_GAP_PX);
  yield* fillSlits(labels, crayons, sidePx);
  const labs = colours.map((rgb) => labOfRgb(...rgb));
  const detail = {
    ...labelColours(labs),
    pxPerMm: sidePx / DEFAULT_SIZE_MM,
    sourcePixelPx: 1,
    isDrawing: true,
    leastIslandMm2: LEAST_DOT_MM2,
  };
  yield* removeSpecks(labels, detail, FLECK_STRICTNESS);
  yield* redrawLines(strokes, crayons, sidePx);
  yield* closeGaps(labels, GRAIN_GAP_PX);
}

function* paintPens({ width, height, values }: LabelMap, colours: Rgb[]): Task<Picture> {
  const palette = new Int32Array(Uint8Array.from([0, 0, 0, 0, ...colours.flatMap((rgb) => [...rgb, 255])]).buffer);
  const pixels = new Int32Array(values.length);
  const words = new Int32Array(values.buffer);
  yield* inChunks(words.length, 16_384, (start, end) => {
    for (let word = start; word < end; word++) {
      if (words[word] !== 0) for (let at = 4 * word; at < 4 * word + 4; at++) pixels[at] = palette[values[at]];
    }
  });
  return { width, height, rgba: new Uint8Array(pixels.buffer) };
}
