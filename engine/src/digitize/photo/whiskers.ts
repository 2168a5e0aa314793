import { CLEAR_LEVEL, deepestNeighbour, EDGE_LEVEL } from '../../design/painting-outline';
import { labOfRgb, type Lab } from '../../lib/colour/lab';
import { blur } from '../../lib/raster/blur';
import type { Grid } from '../../lib/raster/grid';
import type { Picture } from '../../lib/raster/picture';
import { inBands, inChunks, type Task } from '../../lib/tasks/task';

const SHORTEST_MM = 4;
const MOST_WHISKERS = 8;
/** A hair's alpha, blurred enough to bridge its gaps, stands this far above that of its wider neighbourhood. */
const FINE_BLUR_PX = 1.4;
const WIDE_BLUR_PX = 4;
const LEAST_RIDGE = 0.8;
const LEAST_RIDGE_RATIO = 1.2;
/** Two whiskers nearer than this are sewn as one. */
const APART_PX = 5;
/** A whisker is rooted this far inside the silhouette. */
const ROOT_PX = 3;

/** The thin lines that a flood from the silhouette reaches, nearest first, and where it came to each from. */
interface Flood {
  order: number[];
  cameFrom: Int32Array;
}

function touchesSilhouette(outline: Grid<Uint8Array>, at: number): boolean {
  const { values } = outline;
  return values[at] > CLEAR_LEVEL && values[deepestNeighbour(outline, deepestNeighbour(outline, at))] >= EDGE_LEVEL;
}

function* ridgesOutside({ rgba }: Picture, outline: Grid<Uint8Array>): Task<Uint8Array | undefined> {
  const { width, height, values: levels } = outline;
  const values = new Uint8Array(width * height);
  let loosePixels = 0;
  yield* inBands(width, height, (top, bottom) => {
    for (let i = top * width, end = bottom * width; i < end; i++) {
      if (levels[i] >= EDGE_LEVEL || rgba[4 * i + 3] === 0) continue;
      values[i] = rgba[4 * i + 3];
      if (!touchesSilhouette(outline, i)) loosePixels++;
    }
  });
  if (loosePixels < 2 * APART_PX) return undefined;
  const fine = (yield* blur({ width, height, values }, FINE_BLUR_PX)).values;
  const wide = (yield* blur({ width, height, values }, WIDE_BLUR_PX)).values;
  yield* inBands(width, height, (top, bottom) => {
    for (let i = top * width, end = bottom * width; i < end; i++) {
      values[i] = levels[i] < EDGE_LEVEL && fine[i] > LEAST_RIDGE + LEAST_RIDGE_RATIO * wide[i] ? 1 : 0;
    }
  });
  return values;
}

function* floodRidges(ridges: Uint8Array, outline: Grid<Uint8Array>): Task<Flood> {
  const { width, height } = outline;
  const order: number[] = [];
  const cameFrom = new Int32Array(ridges.length);
  const reach = (at: number, from: number): void => {
    if (ridges[at] !== 1) return;
    ridges[at] = 0;
    cameFrom[at] = from;
    order.push(at);
  };
  yield* inBands(width, height, (top, bottom) => {
    for (let i = top * width, end = bottom * width; i < end; i++)
      if (ridges[i] === 1 && touchesSilhouette(outline, i)) reach(i, -1);
  });
  const steps = [1, -1, width, -width, width + 1, width - 1, 1 - width, -1 - width];
  for (let next = 0; next < order.length; next++) {
    for (let way = 0; way < steps.length; way++) reach(order[next] + steps[way], order[next]);
    if (next % 2048 === 0) yield;
  }
  return { order, cameFrom };
}

/** A moving average that keeps both ends. */
function smoothLine(pixels: number[], width: number): number[] {
  return pixels.flatMap((_, i) => {
    const reach = Math.min(APART_PX, i, pixels.length - 1 - i);
    const near = pixels.slice(i - reach, i + reach + 1);
    const mean = (of: (pixel: number) => number): number =>
      near.reduce((sum, pixel) => sum + of(pixel), 0) / near.length + 0.5;
    return [mean((pixel) => pixel % width), mean((pixel) => Math.floor(pixel / width))];
  });
}

/** Hairs too thin to fill that stand out from the silhouette. Each is x0, y0, x1, y1, … in pixels, root first. */
export function* findWhiskers(picture: Picture, outline: Grid<Uint8Array>, pixelMm: number): Task<Float32Array[]> {
  const ridges = yield* ridgesOutside(picture, outline);
  if (!ridges) return [];
  const { width } = outline;
  const { order, cameFrom } = yield* floodRidges(ridges, outline);
  const isClaimed = new Uint8Array(ridges.length);
  const whiskers: Float32Array[] = [];
  yield* inChunks(order.length, 64, (start, end) => {
    for (let rank = start; rank < end && whiskers.length < MOST_WHISKERS; rank++) {
      const tip = order[order.length - 1 - rank];
      if (isClaimed[tip]) continue;
      const pixels: number[] = [];
      for (let at = tip; at >= 0; at = cameFrom[at]) pixels.push(at);
      if (pixels.filter((at) => !isClaimed[at]).length * pixelMm < SHORTEST_MM) continue;
      for (const at of pixels) {
        for (let row = -APART_PX; row <= APART_PX; row++)
          isClaimed.fill(1, Math.max(0, at + row * width - APART_PX), Math.max(0, at + row * width + APART_PX + 1));
      }
      for (let step = 0; step < ROOT_PX; step++) pixels.push(deepestNeighbour(outline, pixels[pixels.length - 1]));
      whiskers.push(Float32Array.from(smoothLine(pixels.reverse(), width)));
    }
  });
  return whiskers;
}

/** The mean colour of a picture along a line, weighted by alpha. */
export function colourAlong(line: Float32Array, { width, rgba }: Picture): Lab {
  const sums = [0, 0, 0];
  let weight = 1;
  for (let i = 0; i < line.length; i += 2) {
    const at = 4 * (Math.floor(line[i + 1]) * width + Math.floor(line[i]));
    for (let channel = 0; channel < 3; channel++) sums[channel] += rgba[at + channel] * rgba[at + 3];
    weight += rgba[at + 3];
  }
  const [red, green, blue] = sums.map((sum) => Math.round(sum / weight));
  return labOfRgb(red, green, blue);
}
