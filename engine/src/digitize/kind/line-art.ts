import { longestSide } from '../../lib/geometry/bounds';
import { findComponents } from '../../lib/raster/components';
import type { Picture } from '../../lib/raster/picture';
import { SUBJECT_ALPHA } from '../../lib/raster/subject-bounds';
import { inBands, type Task } from '../../lib/tasks/task';

const SAMPLES = 3000;
const INK_LEVEL = 140;
/** A line is no wider than this share of the picture's longest side. */
const WIDEST_LINE_SHARE = 0.025;
const LEAST_THIN_SHARE = 0.75;
const COLOURED_LEVELS = 40;
const MOST_COLOURED_SHARE = 0.03;
/** A mark that spans this share of the picture is no letter, and this share of the ink must be in such marks. */
const LONG_MARK_SHARE = 0.2;
const LEAST_LONG_SHARE = 0.78;

/** Whether clean art is a colouring page: long black lines and nothing else, so no lettering, colour or paint. */
export function* isLineArt(picture: Picture): Task<boolean> {
  if (!isThinAndBlack(picture)) return false;
  const { width, height, rgba } = picture;
  const values = new Uint8Array(width * height);
  yield* inBands(width, height, (top, bottom) => markInk(rgba, values, top * width, bottom * width));
  const { components } = yield* findComponents({ width, height, values }, { diagonals: true });
  const marks = components.filter(({ value }) => value);
  const longPx = LONG_MARK_SHARE * Math.max(width, height);
  const areaOver = (leastPx: number): number =>
    marks.reduce((sum, { areaPx, bounds }) => sum + (longestSide(bounds) >= leastPx ? areaPx : 0), 0);
  return areaOver(longPx) >= LEAST_LONG_SHARE * areaOver(0);
}

function markInk(rgba: Uint8Array, out: Uint8Array, start: number, end: number): void {
  for (let i = start; i < end; i++) if (rgba[4 * i + 1] < INK_LEVEL && rgba[4 * i + 3] >= SUBJECT_ALPHA) out[i] = 1;
}

function isThinAndBlack({ width, height, rgba }: Picture): boolean {
  const widestPx = Math.ceil(WIDEST_LINE_SHARE * Math.max(width, height));
  const isInk = (at: number): boolean => rgba[at + 3] >= SUBJECT_ALPHA && rgba[at + 1] < INK_LEVEL;
  const isThin = (at: number, step: number): boolean => {
    let lengthPx = 1;
    for (let next = at + step; lengthPx <= widestPx && isInk(next); next += step) lengthPx++;
    for (let next = at - step; lengthPx <= widestPx && isInk(next); next -= step) lengthPx++;
    return lengthPx <= widestPx;
  };
  const counts = { clear: 0, pale: 0, coloured: 0, ink: 0, thin: 0 };
  for (let i = 0; i < SAMPLES; i++) {
    // Steps of the golden ratio spread evenly and line up with no grid.
    const at = 4 * (Math.floor((i / SAMPLES) * height) * width + Math.floor(((i * 0.6180339887) % 1) * width));
    const spread = Math.abs(rgba[at] - rgba[at + 1]) + Math.abs(rgba[at + 2] - rgba[at + 1]);
    if (rgba[at + 3] < SUBJECT_ALPHA) counts.clear++;
    else if (spread > COLOURED_LEVELS) counts.coloured++;
    else if (!isInk(at)) counts.pale++;
    else {
      counts.ink++;
      if (isThin(at, 4) || isThin(at, 4 * width)) counts.thin++;
    }
  }
  // White in a transparent picture is paint, and would be lost with the paper.
  if (counts.clear > 0.02 * SAMPLES && counts.pale > 0.2 * counts.ink) return false;
  const isBlack = counts.coloured <= MOST_COLOURED_SHARE * counts.ink;
  return isBlack && counts.ink < SAMPLES / 2 && counts.thin > LEAST_THIN_SHARE * counts.ink;
}
