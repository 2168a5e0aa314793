import type { Picture } from '../../lib/raster/picture';
import { quantile } from '../../lib/raster/quantile';
import { inChunks, type Task } from '../../lib/tasks/task';
import { Mark } from '../paper/mark-codes';
import { bridgeCorners } from '../trace/bridge-corners';
import { LISTED_PER_CHUNK } from '../trace/label-map';
import type { InkField } from './ink-field';
import type { LabelledDrawing } from './label-drawing';
import { isGrey } from './pen-colour';

const SAMPLES = 4000;
const WHITE_LEVEL = 253;
const LEAST_WHITE_SHARE = 0.6;
const LEAST_GREY_SHARE = 0.98;
const BLACK_DENSITY = 215;
const FAINTEST_LINE_DENSITY = 70;

/** Whether a lifted drawing is black lines on exact white. They are as their maker meant them, and need no redrawing. */
export function isCleanLineArt({ rgba }: Picture): boolean {
  const counts = { paper: 0, white: 0, grey: 0 };
  const densities: number[] = [];
  for (let i = 0; i < SAMPLES; i++) {
    const at = 4 * Math.floor((((i * 0.6180339887) % 1) * rgba.length) / 4);
    if (rgba[at + 3] === Mark.Paper) {
      counts.paper++;
      if (rgba[at + 1] >= WHITE_LEVEL) counts.white++;
    } else if (rgba[at + 3] >= Mark.Kept) {
      densities.push(255 - rgba[at + 1]);
      if (isGrey(rgba.subarray(at, at + 3))) counts.grey++;
    }
  }
  const isBlack = counts.grey >= LEAST_GREY_SHARE * densities.length && quantile(densities, 0.8) >= BLACK_DENSITY;
  return isBlack && counts.white >= LEAST_WHITE_SHARE * counts.paper;
}

export function* labelCleanLines(field: InkField): Task<LabelledDrawing> {
  const { width, height, density, marked } = field;
  const labels = { width, height, values: new Uint8Array(width * height) };
  yield* inChunks(marked.length, 8 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) if (density[marked[i]] >= FAINTEST_LINE_DENSITY) labels.values[marked[i]] = 1;
  });
  const { values } = labels;
  yield* inChunks(marked.length, 2 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const at = marked[i];
      if (values[at] && !values[at + width]) bridgeCorners(labels, at);
    }
  });
  return { labels, colours: [[0, 0, 0]], specks: [], isColouredIn: false };
}
