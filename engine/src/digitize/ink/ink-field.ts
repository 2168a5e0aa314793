import type { Picture } from '../../lib/raster/picture';
import { SUBJECT_ALPHA } from '../../lib/raster/subject-bounds';
import { inChunks, type Task } from '../../lib/tasks/task';
import { LISTED_PER_CHUNK, MARGIN_PX } from '../trace/label-map';
import { workingPicture } from '../trace/working-picture';

/** A drawing at the resolution that it is traced at, framed as a label map is. */
export interface InkField extends Picture {
  pxPerMm: number;
  /** How many of these pixels one of the source's spans. */
  sourcePixelPx: number;
  /** How much light each pixel has lost: mostly by lightness, which stays sharp where compression smears hue. */
  density: Uint8Array;
  /** The pixels within a mark, and those on the blurred flank of a darker one. */
  marked: number[];
  flanks: number[];
}

/** A picture is traced as it is while it has this many pixels a millimetre. Outside them it is resampled. */
const PX_PER_MM = { least: 5.2, enlarged: 6.5, most: 13, reduced: 10 };
const MOST_SIDE_PX = 1200;
/** A mark ends where it has fallen to this share of its darkest. */
const EDGE_SHARE = 0.52;
const HALO_SHARE = 0.33;
const STILL_FALLING = 0.85;
/** A lens blurs an edge over this many of the source's pixels. */
const BLUR_PX = 3;
/** Grey fainter than this is a smudge or a shadow unless it is a line, with lighter paper on both sides. */
const SMUDGE_DENSITY = 62;
const SMUDGE_SIDE_SHARE = 0.6;

export function* inkFieldOf(subject: Picture, sizeMm: number): Task<InkField> {
  const sourceSidePx = Math.max(subject.width, subject.height);
  const own = sourceSidePx / sizeMm;
  const wanted = own < PX_PER_MM.least ? PX_PER_MM.enlarged : own > PX_PER_MM.most ? PX_PER_MM.reduced : own;
  const sidePx = Math.min(MOST_SIDE_PX, Math.round(wanted * sizeMm));
  const picture = yield* workingPicture(subject, sidePx);
  const density = new Uint8Array(picture.width * picture.height);
  const inked: number[] = [];
  yield* inChunks(density.length, 8 * LISTED_PER_CHUNK, (start, end) =>
    measureDensity(picture.rgba, density, inked, start, end),
  );
  const sourcePixelPx = Math.max(1, sidePx / sourceSidePx);
  const field: InkField = { ...picture, pxPerMm: sidePx / sizeMm, sourcePixelPx, density, marked: [], flanks: [] };
  const thirdPx = Math.min(MARGIN_PX / 4, Math.round((BLUR_PX * sourcePixelPx) / 3));
  yield* inChunks(inked.length, LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++)
      (isWithinMark(field, inked[i], thirdPx) ? field.marked : field.flanks).push(inked[i]);
  });
  return field;
}

function measureDensity(rgba: Uint8Array, density: Uint8Array, inked: number[], start: number, end: number): void {
  for (let pixel = start, at = 4 * start; pixel < end; pixel++, at += 4) {
    if (rgba[at + 3] < SUBJECT_ALPHA) continue;
    const red = rgba[at];
    const green = rgba[at + 1];
    const blue = rgba[at + 2];
    density[pixel] = 255.9 - (0.25 * red + 0.49 * green + 0.09 * blue + 0.17 * Math.min(red, green, blue));
    inked.push(pixel);
  }
}

function isWithinMark({ width, density, rgba }: InkField, at: number, across: number): boolean {
  const own = density[at];
  const most = own / EDGE_SHARE;
  if (most >= 255) return true;
  const down = across * width;
  const isCrest = isCrestAcross(density, at, across) || isCrestAcross(density, at, down);
  if (!isCrest && (isFlank(density, at, across, most) || isFlank(density, at, down, most))) return false;
  if (!isCrest && (isHalo(density, at, across) || isHalo(density, at, down))) return false;
  if (!isSmudge(rgba[4 * at], rgba[4 * at + 1], rgba[4 * at + 2])) return true;
  const paper = SMUDGE_SIDE_SHARE * own;
  return (
    (density[at + 4 * across] < paper && density[at - 4 * across] < paper) ||
    (density[at + 4 * down] < paper && density[at - 4 * down] < paper)
  );
}

/** Faint, and either grey or only as much warmer or cooler as light in a shadow is. */
function isSmudge(red: number, green: number, blue: number): boolean {
  const mostLoss = 255 - Math.min(red, green, blue);
  if (mostLoss >= SMUDGE_DENSITY) return false;
  const isCast = Math.abs(red - green) < 0.45 * Math.abs(green - blue) + 3;
  return (isCast ? 4.5 : 2) * (255 - Math.max(red, green, blue)) >= mostLoss;
}

/** The middle of a faint line belongs to it even where it meets a bold one. */
function isCrestAcross(density: Uint8Array, at: number, step: number): boolean {
  const own = density[at];
  const foot = 0.7 * own;
  return (
    own >= density[at - step] &&
    own >= density[at + step] &&
    density[at - 2 * step] < foot &&
    density[at + 2 * step] < foot
  );
}

/** Whether the pixel is in the last trace of a blur, with bare paper on one side and a bold mark on the other. */
function isHalo(density: Uint8Array, at: number, step: number): boolean {
  const bold = density[at] / HALO_SHARE;
  return (
    (density[at + 2 * step] === 0 && density[at - 5 * step] > bold) ||
    (density[at - 2 * step] === 0 && density[at + 5 * step] > bold)
  );
}

/** Whether the ink falls away past this pixel from something darker than `most`. Pale crayon beside a line does not. */
function isFlank(density: Uint8Array, at: number, step: number, most: number): boolean {
  const ahead = Math.max(density[at + step], density[at + 2 * step], density[at + 3 * step]);
  const behind = Math.max(density[at - step], density[at - 2 * step], density[at - 3 * step]);
  if (ahead > most && behind > most) return true;
  const lighter = ahead > most ? at - 2 * step : at + 2 * step;
  return (ahead > most || behind > most) && density[lighter] < STILL_FALLING * density[at];
}
