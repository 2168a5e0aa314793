import { inBands, type Task } from '../tasks/task';
import type { Grid, Mask } from './grid';

function sweepDown({ width, values }: Mask, distances: Float32Array, top: number, bottom: number): void {
  for (let i = top * width, end = bottom * width; i < end; i++) {
    if (values[i] !== 0) distances[i] = (i < width ? 0 : distances[i - width]) + 1;
  }
}

function sweepUp(width: number, distances: Float32Array, top: number, bottom: number): void {
  const lastRow = distances.length - width;
  for (let i = bottom * width - 1, end = top * width; i >= end; i--) {
    const viaBelow = (i >= lastRow ? 0 : distances[i + width]) + 1;
    if (viaBelow < distances[i]) distances[i] = viaBelow;
  }
}

/** The lower envelope of one parabola a pixel: each one's x, its height plus x squared, and where it takes over. */
interface Envelope {
  apex: Int32Array;
  lifted: Float64Array;
  from: Float64Array;
}

/** Turns the column distances of the inside pixels `start` up to `end` of a row into true ones. */
function solveStretch(row: Float32Array, start: number, end: number, envelope: Envelope): void {
  const { apex, lifted, from } = envelope;
  let last = -1;
  for (let x = start - 1; x <= end; x++) {
    const rise = x < 0 || x >= row.length ? 0 : row[x];
    const value = rise * rise + x * x;
    let takeover = -Infinity;
    for (; last >= 0; last--) {
      takeover = (value - lifted[last]) / (2 * (x - apex[last]));
      if (takeover > from[last]) break;
    }
    apex[++last] = x;
    lifted[last] = value;
    from[last] = takeover;
  }
  for (let x = start, k = 0; x < end; x++) {
    while (k < last && from[k + 1] < x) k++;
    row[x] = Math.sqrt(lifted[k] + x * (x - 2 * apex[k]));
  }
}

function solveRow(row: Float32Array, envelope: Envelope): void {
  for (let x = 0, width = row.length; x < width; x++) {
    if (row[x] === 0) continue;
    const start = x;
    while (x < width && row[x] !== 0) x++;
    solveStretch(row, start, x, envelope);
  }
}

/**
 * The exact distance in pixels from each inside pixel's centre to the nearest outside pixel's; zero outside.
 * Everything beyond the grid is outside.
 */
export function* distanceTransform(mask: Mask): Task<Grid<Float32Array>> {
  const { width, height } = mask;
  const values = new Float32Array(width * height);
  const size = width + 2;
  const envelope = { apex: new Int32Array(size), lifted: new Float64Array(size), from: new Float64Array(size) };
  yield* inBands(width, height, (top, bottom) => sweepDown(mask, values, top, bottom));
  yield* inBands(width, height, (top, bottom) => sweepUp(width, values, height - bottom, height - top));
  yield* inBands(width, height, (top, bottom) => {
    for (let y = top; y < bottom; y++) solveRow(values.subarray(y * width, (y + 1) * width), envelope);
  });
  return { width, height, values };
}
