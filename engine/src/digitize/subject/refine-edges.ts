import { blur, boxBlur } from '../../lib/raster/blur';
import type { Grid, Mask } from '../../lib/raster/grid';
import type { Picture } from '../../lib/raster/picture';
import { resampleGrid, resamplePicture, sizeWithin } from '../../lib/raster/resample';
import { maskAbove } from '../../lib/raster/threshold';
import { inBands, type Task } from '../../lib/tasks/task';

/** Finer than a thread at any hoop size would show. */
const REFINED_SIDE_PX = 512;
/** How far, in the coarse mask's pixels, its edge may be wrong. */
const DOUBT_SIGMA_PX = 1.5;
/** The colours on either side of an edge are averaged in cells of this many coarse pixels, over this many cells. */
const CELL_PX = 4;
const REACH_CELLS = 1.5;
/** Colours this close together say little about which side a pixel is on. */
const VAGUE_COLOUR_GAP = 30;
const COLOUR_WEIGHT = 0.4;
const SURE = 0.02;
const OUTLINE_SIGMA_PX = 0.8;
const EDGE_STEEPNESS = 4;

/** The mean colour near each cell on one side of the edge: sums of red, green, blue and their weight. */
type SideColours = Grid<Float32Array>[];

function* sideColours(square: Picture, inside: Grid<Float32Array>, side: 0 | 1): Task<SideColours> {
  const { rgba, width, height } = square;
  const size = { width: Math.ceil(width / CELL_PX), height: Math.ceil(height / CELL_PX) };
  const sums = [0, 1, 2, 3].map(() => new Float32Array(size.width * size.height));
  yield* inBands(width, height, (top, bottom) => {
    const [red, green, blue, weights] = sums;
    for (let y = top, i = top * width; y < bottom; y++) {
      for (let x = 0, row = Math.floor(y / CELL_PX) * size.width; x < width; x++, i++) {
        const weight = side ? inside.values[i] - 0.8 : 0.2 - inside.values[i];
        if (weight <= 0) continue;
        const cell = row + ((x / CELL_PX) | 0);
        red[cell] += weight * rgba[4 * i];
        green[cell] += weight * rgba[4 * i + 1];
        blue[cell] += weight * rgba[4 * i + 2];
        weights[cell] += weight;
      }
    }
  });
  const spread: SideColours = [];
  for (const values of sums) spread.push(yield* boxBlur({ ...size, values }, REACH_CELLS));
  return spread;
}

/** From -0.5 for the background's colour to 0.5 for the subject's, and nearer zero the more alike those are. */
function colourVote(rgba: Uint8Array, pixel: number, cell: number, outer: SideColours, inner: SideColours): number {
  const outerWeight = outer[3].values[cell];
  const innerWeight = inner[3].values[cell];
  if (outerWeight < 1e-3 || innerWeight < 1e-3) return 0;
  let along = 0;
  let gapSquared = 0;
  for (let channel = 0; channel < 3; channel++) {
    const from = outer[channel].values[cell] / outerWeight;
    const gap = inner[channel].values[cell] / innerWeight - from;
    along += gap * (rgba[4 * pixel + channel] - from - gap / 2);
    gapSquared += gap * gap;
  }
  return Math.max(-0.5, Math.min(0.5, (1.5 * along) / (gapSquared + VAGUE_COLOUR_GAP ** 2)));
}

function voteRow({ rgba, width, height }: Picture, y: number, inside: Float32Array, sides: SideColours[]): void {
  const [outer, inner] = sides;
  const cells = outer[0];
  const row = Math.floor((y * cells.height) / height) * cells.width;
  for (let x = 0, i = y * width; x < width; x++, i++) {
    if (inside[i] < SURE || inside[i] > 1 - SURE) continue;
    inside[i] += COLOUR_WEIGHT * colourVote(rgba, i, row + Math.floor((x * cells.width) / width), outer, inner);
  }
}

function writeAlpha(inside: Float32Array, rgba: Uint8Array, start: number, end: number): void {
  for (let i = start; i < end; i++) {
    const alpha = 0.5 + EDGE_STEEPNESS * (inside[i] - 0.5);
    if (alpha < 1) rgba[4 * i + 3] = alpha > 0 ? 255 * alpha : 0;
  }
}

/** Moves a coarse mask's edge to where the photo's own colours change. `square` is the photo at the mask's size. */
export function* refineEdges(photo: Picture, square: Picture, coarse: Mask): Task<Mask> {
  const doubtful = yield* blur(coarse, DOUBT_SIGMA_PX);
  const sides = [yield* sideColours(square, doubtful, 0), yield* sideColours(square, doubtful, 1)];
  const guide = yield* resamplePicture(photo, sizeWithin(photo, REFINED_SIDE_PX));
  const voted = yield* resampleGrid(doubtful, guide);
  yield* inBands(2 * guide.width, guide.height, (top, bottom) => {
    for (let y = top; y < bottom; y++) voteRow(guide, y, voted.values, sides);
  });
  return yield* maskAbove(yield* blur(voted, OUTLINE_SIGMA_PX), 0.5);
}

/** The photo with a mask of any size as its alpha, smoothly enlarged. */
export function* cutAlong(photo: Picture, mask: Mask): Task<Picture> {
  const { values, width, height } = yield* resampleGrid(yield* blur(mask, OUTLINE_SIGMA_PX), photo);
  const rgba = new Uint8Array(photo.rgba);
  yield* inBands(width, height, (top, bottom) => writeAlpha(values, rgba, top * width, bottom * width));
  return { width, height, rgba };
}
