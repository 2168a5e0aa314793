import type { Picture } from '../../lib/raster/picture';
import { SUBJECT_ALPHA } from '../../lib/raster/subject-bounds';
import { inChunks, type Task } from '../../lib/tasks/task';

/** A picture in coarse squares, each with the colour of its lighter pixels, so that thin lines do not show. */
export interface Cells {
  width: number;
  height: number;
  sidePx: number;
  /** Three values a cell, from 1 to 255. */
  rgb: Float32Array;
  /** The share by which a cell's mean is darker than its lighter pixels: little on paper, more on shading. */
  roughness: Float32Array;
}

const SAMPLES_PER_SIDE = 3;
const CELLS_PER_CHUNK = 512;

export function* lightCells(picture: Picture, cellsPerSide: number): Task<Cells> {
  const sidePx = Math.max(SAMPLES_PER_SIDE, Math.ceil(Math.max(picture.width, picture.height) / cellsPerSide));
  const width = Math.ceil(picture.width / sidePx);
  const height = Math.ceil(picture.height / sidePx);
  const count = width * height;
  const cells = { width, height, sidePx, rgb: new Float32Array(3 * count), roughness: new Float32Array(count) };
  const samples = new Int32Array(SAMPLES_PER_SIDE ** 2);
  yield* inChunks(count, CELLS_PER_CHUNK, (start, end) => {
    for (let cell = start; cell < end; cell++) measureCell(picture, cells, cell, samples);
  });
  return cells;
}

function measureCell({ width, height, rgba }: Picture, cells: Cells, cell: number, samples: Int32Array): void {
  const { sidePx, rgb } = cells;
  const step = sidePx / SAMPLES_PER_SIDE;
  const left = (cell % cells.width) * sidePx + step / 2;
  const top = Math.floor(cell / cells.width) * sidePx + step / 2;
  let count = 0;
  let total = 0;
  for (let y = top; y < top + sidePx - step / 2; y += step) {
    const row = (y < height ? y | 0 : height - 1) * width;
    for (let x = left; x < left + sidePx - step / 2; x += step) {
      const at = 4 * (row + (x < width ? x | 0 : width - 1));
      if (rgba[at + 3] < SUBJECT_ALPHA) continue;
      samples[count++] = at;
      total += rgba[at] + rgba[at + 1] + rgba[at + 2];
    }
  }
  // Clear pixels are white paper.
  if (2 * count < samples.length) return void rgb.fill(255, 3 * cell, 3 * cell + 3);
  let red = 0;
  let green = 0;
  let blue = 0;
  let used = 0;
  for (let i = 0; i < count; i++) {
    const at = samples[i];
    if ((rgba[at] + rgba[at + 1] + rgba[at + 2]) * count < total) continue;
    red += rgba[at];
    green += rgba[at + 1];
    blue += rgba[at + 2];
    used++;
  }
  rgb[3 * cell] = red / used || 1;
  rgb[3 * cell + 1] = green / used || 1;
  rgb[3 * cell + 2] = blue / used || 1;
  cells.roughness[cell] = 1 - (total / count + 1) / ((red + green + blue) / used + 1);
}

/** Replaces the colours of the cells that are not `known` with those of the nearest that are. */
export function* fillUnknown({ width, height, rgb }: Cells, known: Uint8Array): Task<Float32Array> {
  const filled = rgb.slice();
  const reached = known.slice();
  const queue: number[] = [];
  for (let cell = 0; cell < known.length; cell++) if (known[cell]) queue.push(cell);
  const reach = (from: number, cell: number): void => {
    if (reached[cell]) return;
    reached[cell] = 1;
    for (let channel = 0; channel < 3; channel++) filled[3 * cell + channel] = filled[3 * from + channel];
    queue.push(cell);
  };
  yield* inChunks(queue.length && known.length, 8 * CELLS_PER_CHUNK, (start, end) => {
    for (let head = start; head < end; head++) {
      const cell = queue[head];
      if (cell % width > 0) reach(cell, cell - 1);
      if (cell % width < width - 1) reach(cell, cell + 1);
      if (cell >= width) reach(cell, cell - width);
      if (cell < (height - 1) * width) reach(cell, cell + width);
    }
  });
  return filled;
}
