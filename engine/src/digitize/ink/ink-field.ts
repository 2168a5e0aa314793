import type { Picture } from '../../lib/raster/picture';
import { SUBJECT_ALPHA } from '../../lib/raster/subject-bounds';
import { inChunks, type Task } from '../../lib/tasks/task';
import { LISTED_PER_CHUNK, MARGIN_PX } from '../trace/label-map';
import { workingPicture } from '../trace/working-picture';
import { emptyList, listed, type PixelList } from './pixel-list';

/** A drawing at the resolution that it is traced at, framed as a label map is. */
export interface InkField extends Picture {
  pxPerMm: number;
  /** How many of these pixels one of the source's spans. */
  sourcePixelPx: number;
  /** How much light each pixel has lost: mostly by lightness, which stays sharp where compression smears hue. */
  density: Uint8Array;
  /** The pixels within a mark, and those on the blurred flank of a darker one. */
  marked: Int32Array;
  flanks: Int32Array;
  isMarked: Uint8Array;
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
  const inked = emptyList(density.length);
  yield* inChunks(density.length, 8 * LISTED_PER_CHUNK, (start, end) =>
    measureDensity(picture.rgba, density, inked, start, end),
  );
  const sourcePixelPx = Math.max(1, sidePx / sourceSidePx);
  const isMarked = new Uint8Array(density.length);
  const shades = { ...picture, density };
  const thirdPx = Math.min(MARGIN_PX / 4, Math.round((BLUR_PX * sourcePixelPx) / 3));
  const [marked, flanks] = [emptyList(inked.count), emptyList(inked.count)];
  yield* inChunks(inked.count, LISTED_PER_CHUNK, (start, end) => {
    for (let i = start, { items } = inked, boldDensity = 255 * EDGE_SHARE; i < end; i++) {
      const at = items[i];
      if (density[at] >= boldDensity || isWithinMark(shades, at, thirdPx))
        isMarked[(marked.items[marked.count++] = at)] = 1;
      else flanks.items[flanks.count++] = at;
    }
  });
  const pxPerMm = sidePx / sizeMm;
  return { ...shades, pxPerMm, sourcePixelPx, isMarked, marked: listed(marked), flanks: listed(flanks) };
}

function measureDensity(rgba: Uint8Array, density: Uint8Array, inked: PixelList, start: number, end: number): void {
  const { items } = inked;
  let { count } = inked;
  for (let at = 4 * start + 3, last = 4 * end, leastAlpha = SUBJECT_ALPHA; at < last; at += 4) {
    if (rgba[at] < leastAlpha) continue;
    const red = rgba[at - 3];
    const green = rgba[at - 2];
    const blue = rgba[at - 1];
    const least = red < green ? (red < blue ? red : blue) : green < blue ? green : blue;
    density[(items[count++] = at >> 2)] = 255.9 - (0.25 * red + 0.49 * green + 0.09 * blue + 0.17 * least);
  }
  inked.count = count;
}

function isWithinMark(
  { width, density, rgba }: Picture & Pick<InkField, 'density'>,
  at: number,
  across: number,
): boolean {
  const own = density[at];
  const most = own / EDGE_SHARE;
  const down = across * width;
  const sides = density[at - 2 * across] - density[at + 2 * across];
  const ends = density[at - 2 * down] - density[at + 2 * down];
  const around = density[at - 2 * across] + density[at - 2 * down];
  // Most of a coloured area is level, and so neither flank nor halo.
  const isLevel = around < 2.6 * own && 12 * (sides * sides + ends * ends) < own * own;
  const isCrest = isLevel || isCrestAcross(density, at, across) || isCrestAcross(density, at, down);
  if (!isCrest && (isFlank(density, at, across, most) || isFlank(density, at, down, most))) return false;
  if (!isCrest && (isHalo(density, at, across) || isHalo(density, at, down))) return false;
  if (own >= SMUDGE_DENSITY || !isSmudge(rgba[4 * at], rgba[4 * at + 1], rgba[4 * at + 2])) return true;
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
  const isAhead = density[at + step] > most || density[at + 2 * step] > most || density[at + 3 * step] > most;
  const isBehind = density[at - step] > most || density[at - 2 * step] > most || density[at - 3 * step] > most;
  if (isAhead === isBehind) return isAhead;
  const lighter = isAhead ? at - 2 * step : at + 2 * step;
  return density[lighter] < STILL_FALLING * density[at];
}
