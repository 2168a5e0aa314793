import type { PictureStyle } from '../../design/choices';
import type { CutOut } from '../../design/cut-out';
import type { Rgb } from '../../lib/colour/lab';
import type { Point } from '../../lib/geometry/point';
import { findComponents, type Components } from '../../lib/raster/components';
import type { Mask } from '../../lib/raster/grid';
import type { Picture } from '../../lib/raster/picture';
import { SUBJECT_ALPHA } from '../../lib/raster/subject-bounds';
import { inBands, type Task } from '../../lib/tasks/task';
import { isMark } from '../paper/mark-codes';
import { medianColour, rgbAt } from '../picture/pixels';
import { componentAt, touchesBorder } from './nesting';

/** A cut-out with the picture that it gives, framed like the source. */
export type CutPicture = Pick<CutOut, 'style' | 'method'> & { picture: Picture };

/** Pixel indices, from the first up to just past the last, within one row. */
export type Stretch = [from: number, to: number];

const COLOUR_TOLERANCE: Record<PictureStyle, number> = { logo: 28, drawing: 70, photo: 38 };
/** In a photo a like colour runs on into the subject, so a tap reaches only this share of the longest side. */
const PHOTO_REACH = 0.16;
/** A separate piece of a photo that is this small is taken whole. */
const STRAY_PIECE_SHARE = 0.08;
/** The area grows over the mixed pixels at its edge, which also closes specks of noise. */
const GROWTH_PX: Record<PictureStyle, number> = { logo: 2, drawing: 2, photo: 3 };
/** A finger is wider than a line, so the tap moves to the nearest pixel that it can change. */
const SNAP_SHARE = 0.012;

function nearestChangeable({ width, height, values }: Mask, point: Point): number | undefined {
  const [tapX, tapY] = [Math.floor(point.x * width), Math.floor(point.y * height)];
  const reach = Math.ceil(SNAP_SHARE * Math.max(width, height));
  let [nearest, least]: [number | undefined, number] = [undefined, Infinity];
  for (let y = Math.max(0, tapY - reach); y <= Math.min(height - 1, tapY + reach); y++) {
    for (let x = Math.max(0, tapX - reach); x <= Math.min(width - 1, tapX + reach); x++) {
      const distance = Math.hypot(x - tapX, y - tapY);
      if (values[y * width + x] && distance < least) [nearest, least] = [y * width + x, distance];
    }
  }
  return nearest;
}

function markChangeable(rgba: Uint8Array, keep: boolean, out: Uint8Array, start: number, end: number): void {
  for (let i = start; i < end; i++) if (rgba[4 * i + 3] < SUBJECT_ALPHA === keep) out[i] = 1;
}

function unmarkPaper(lifted: Uint8Array, out: Uint8Array, start: number, end: number): void {
  for (let i = start; i < end; i++) if (!isMark(lifted[4 * i + 3])) out[i] = 0;
}

function markAlike(
  rgba: Uint8Array,
  [red, green, blue]: Rgb,
  tolerance: number,
  out: Uint8Array,
  [from, to]: Stretch,
): void {
  for (let i = from; i < to; i++) {
    const r = rgba[4 * i] - red;
    const g = rgba[4 * i + 1] - green;
    const b = rgba[4 * i + 2] - blue;
    out[i] = r * r + g * g + b * b <= 2 * tolerance * tolerance ? 1 : 0;
  }
}

function stretchesOf({ runs: { starts, owners } }: Components, id: number): Stretch[] {
  const stretches: Stretch[] = [];
  owners.forEach((owner, run) => owner === id && stretches.push([starts[run], starts[run + 1]]));
  return stretches;
}

function withinReach(stretches: Stretch[], seed: number, width: number, reachPx: number): Stretch[] {
  return stretches.flatMap(([from, to]): Stretch[] => {
    const rows = Math.floor(from / width) - Math.floor(seed / width);
    const half = Math.floor(Math.sqrt(reachPx ** 2 - rows ** 2));
    const [left, right] = [Math.max(from, seed + rows * width - half), Math.min(to, seed + rows * width + half)];
    return left < right ? [[left, right]] : [];
  });
}

function* grown(stretches: Stretch[], { width, height }: Picture, growthPx: number): Task<Stretch[]> {
  const values = new Uint8Array(width * height);
  for (let rows = -growthPx; rows <= growthPx; rows++) {
    const half = Math.round(Math.sqrt(growthPx ** 2 - rows ** 2));
    for (const [from, to] of stretches) {
      const rowStart = from - (from % width);
      const [left, right] = [Math.max(rowStart, from - half), Math.min(rowStart + width, to + half)];
      if (rowStart + rows * width >= 0) values.fill(1, left + rows * width, right + rows * width);
    }
    yield;
  }
  const found = yield* findComponents({ width, height, values }, { diagonals: true });
  return stretchesOf(found, componentAt(found, stretches[0][0]));
}

/** The part of `stretches` that has the seed's colour and is joined to it. */
function* alikeArea(source: Picture, stretches: Stretch[], seed: number, style: PictureStyle): Task<Stretch[]> {
  const { width, height } = source;
  const values = new Uint8Array(width * height);
  const around = [0, -1, 1, -width, width].map((offset) => seed + offset).filter((at) => at >= 0 && at < values.length);
  const colour = medianColour(around.map((pixel) => rgbAt(source, pixel)));
  for (const [index, stretch] of stretches.entries()) {
    markAlike(source.rgba, colour, COLOUR_TOLERANCE[style], values, stretch);
    if (index % 16 === 0) yield;
  }
  values[seed] = 1;
  const found = yield* findComponents({ width, height, values }, { diagonals: true });
  return stretchesOf(found, componentAt(found, seed));
}

/**
 * What a tap means: a whole hole, stray piece or left-out mark, or else the patch of one colour under the finger.
 * For a drawing, `source` is the lifted one.
 */
export function* tappedArea(
  source: Picture,
  cutOut: CutPicture,
  tap: { keep: boolean; point: Point },
): Task<Stretch[]> {
  const { width, height, rgba } = cutOut.picture;
  const { keep, point } = tap;
  const changeable = { width, height, values: new Uint8Array(width * height) };
  const keepsInk = keep && cutOut.method === 'ink';
  yield* inBands(width, height, (top, bottom) => {
    markChangeable(rgba, keep, changeable.values, top * width, bottom * width);
    if (keepsInk) unmarkPaper(source.rgba, changeable.values, top * width, bottom * width);
  });
  const seed = nearestChangeable(changeable, point);
  if (seed === undefined) return [];

  const found = yield* findComponents(changeable, { diagonals: keepsInk });
  const id = componentAt(found, seed);
  if (keepsInk) return stretchesOf(found, id);
  const isPhoto = cutOut.style === 'photo';
  const isWhole = keep
    ? !touchesBorder(found.components[id], found)
    : isPhoto && found.components[id].areaPx < STRAY_PIECE_SHARE * width * height;
  let area = stretchesOf(found, id);
  if (!isWhole && isPhoto) area = withinReach(area, seed, width, Math.max(2, PHOTO_REACH * Math.max(width, height)));
  if (!isWhole) area = yield* alikeArea(source, area, seed, cutOut.style);
  return yield* grown(area, source, GROWTH_PX[cutOut.style]);
}
