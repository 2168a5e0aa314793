import { inBands, type Task } from '../tasks/task';
import type { Grid } from './grid';
import type { Picture } from './picture';

export interface SizePx {
  width: number;
  height: number;
}

/** The same proportions with the given longest side. */
export function sizeWithLongestSide({ width, height }: SizePx, longestPx: number): SizePx {
  const scale = longestPx / Math.max(width, height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Like `sizeWithLongestSide`, but never larger than before. */
export function sizeWithin(size: SizePx, longestPx: number): SizePx {
  return sizeWithLongestSide(size, Math.min(longestPx, Math.max(size.width, size.height)));
}

/** Output cell `i` mixes the inputs from `first[i]` on, by `weights` from `offsets[i]` up to `offsets[i + 1]`. */
interface Taps {
  first: Int32Array;
  offsets: Int32Array;
  weights: Float32Array;
}

/** Each output averages a box of inputs. A box at least one input wide makes enlarging a linear interpolation. */
function tapsBetween(inputs: number, outputs: number): Taps {
  const step = inputs / outputs;
  const reach = Math.max(step, 1) / 2;
  const first = new Int32Array(outputs);
  const offsets = new Int32Array(outputs + 1);
  const weights: number[] = [];
  for (let i = 0; i < outputs; i++) {
    const from = Math.max(0, (i + 0.5) * step - reach);
    const to = Math.min(inputs, (i + 0.5) * step + reach);
    first[i] = Math.floor(from + 1e-6);
    for (let at = first[i]; at < to - 1e-6; at++) {
      weights.push((Math.min(to, at + 1) - Math.max(from, at)) / (to - from));
    }
    offsets[i + 1] = weights.length;
  }
  return { first, offsets, weights: Float32Array.from(weights) };
}

function mixValues(values: ArrayLike<number>, rowStart: number, taps: Taps, out: Float32Array): void {
  const { first, offsets, weights } = taps;
  for (let x = 0, count = first.length, tap = 0; x < count; x++) {
    let sum = 0;
    for (let at = rowStart + first[x], end = offsets[x + 1]; tap < end; tap++) sum += weights[tap] * values[at++];
    out[x] = sum;
  }
}

/** Colours are weighted by alpha, so that what a transparent pixel hides never shows. */
function mixPixels(rgba: Uint8Array, rowStart: number, taps: Taps, out: Float32Array): void {
  const { first, offsets, weights } = taps;
  for (let x = 0, count = first.length, tap = 0, to = 0; x < count; x++, to += 4) {
    let red = 0;
    let green = 0;
    let blue = 0;
    let alpha = 0;
    for (let at = 4 * (rowStart + first[x]), end = offsets[x + 1]; tap < end; tap++, at += 4) {
      const weight = weights[tap] * rgba[at + 3];
      if (weight === 0) continue;
      red += weight * rgba[at];
      green += weight * rgba[at + 1];
      blue += weight * rgba[at + 2];
      alpha += weight;
    }
    out[to] = red;
    out[to + 1] = green;
    out[to + 2] = blue;
    out[to + 3] = alpha;
  }
}

function addScaled(sums: Float32Array, row: Float32Array, weight: number): void {
  for (let i = 0, count = row.length; i < count; i++) sums[i] += weight * row[i];
}

interface RowAccess {
  channels: number;
  mixRow: (rowStart: number, taps: Taps, out: Float32Array) => void;
  writeRow: (y: number, sums: Float32Array) => void;
}

/** Streams rows, keeping only the last two: neighbouring output rows never share more. */
function resampleRows(from: SizePx, to: SizePx, { channels, mixRow, writeRow }: RowAccess): Task<void> {
  const across = tapsBetween(from.width, to.width);
  const { first, offsets, weights } = tapsBetween(from.height, to.height);
  const [sums, ...mixed] = [0, 1, 2].map(() => new Float32Array(to.width * channels));
  const held = [-1, -1];
  const workPerRow = Math.max(from.width, to.width) * Math.max(1, from.height / to.height);
  return inBands(workPerRow, to.height, (top, bottom) => {
    for (let y = top; y < bottom; y++) {
      sums.fill(0);
      for (let tap = offsets[y], row = first[y]; tap < offsets[y + 1]; tap++, row++) {
        if (held[row & 1] !== row) mixRow(row * from.width, across, mixed[row & 1]);
        held[row & 1] = row;
        addScaled(sums, mixed[row & 1], weights[tap]);
      }
      writeRow(y, sums);
    }
  });
}

/** Averages areas going down and interpolates going up. */
export function* resampleGrid(grid: Grid<ArrayLike<number>>, { width, height }: SizePx): Task<Grid<Float32Array>> {
  const values = new Float32Array(width * height);
  const resampled = { width, height, values };
  yield* resampleRows(grid, resampled, {
    channels: 1,
    mixRow: (rowStart, taps, out) => mixValues(grid.values, rowStart, taps, out),
    writeRow: (y, sums) => values.set(sums, y * width),
  });
  return resampled;
}

function writePixels(sums: Float32Array, rgba: Uint8Array, start: number): void {
  for (let i = 0, count = sums.length, to = start; i < count; i += 4, to += 4) {
    const alpha = sums[i + 3];
    if (alpha < 0.5) continue;
    rgba[to] = sums[i] / alpha + 0.5;
    rgba[to + 1] = sums[i + 1] / alpha + 0.5;
    rgba[to + 2] = sums[i + 2] / alpha + 0.5;
    rgba[to + 3] = alpha + 0.5;
  }
}

/** Averages areas going down and interpolates going up. At the same size it returns the picture itself. */
export function* resamplePicture(picture: Picture, { width, height }: SizePx): Task<Picture> {
  if (width === picture.width && height === picture.height) return picture;
  const resampled = { width, height, rgba: new Uint8Array(4 * width * height) };
  yield* resampleRows(picture, resampled, {
    channels: 4,
    mixRow: (rowStart, taps, out) => mixPixels(picture.rgba, rowStart, taps, out),
    writeRow: (y, sums) => writePixels(sums, resampled.rgba, 4 * y * width),
  });
  return resampled;
}
