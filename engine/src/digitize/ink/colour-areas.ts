import { boxBlur } from '../../lib/raster/blur';
import { inChunks, type Task } from '../../lib/tasks/task';
import { LISTED_PER_CHUNK } from '../trace/label-map';
import { cellOf, type Areas } from './find-areas';
import { nearestPen, swatchOf, type Swatch } from './find-pens';
import type { InkField } from './ink-field';
import { crayonColour, toneGapSquared } from './pen-colour';

/** The crayon in each cell of the areas, without the paper's grain or the lines over it. */
export type Colouring = (Swatch | undefined)[];

/** A cell whose tone is this far from a neighbour's lies on a border, and may be a mix of two crayons. */
const BORDER_GAP = 9;
const BORDER_WEIGHT = 0.18;
const DARKNESS_SAY = 0.6;
const MOST_SWATCHES = 2500;
/** In squared tone: what it costs a cell to differ from each of its eight neighbours. */
const DISAGREEMENT = 32;
const SETTLING_ROUNDS = 3;

export function* measureColouring(field: InkField, areas: Areas, coloured: number[]): Task<Colouring> {
  const { width, height, isArea, cellPx } = areas;
  const sums = [0, 1, 2, 3].map(() => new Float32Array(width * height));
  yield* inChunks(coloured.length, 2 * LISTED_PER_CHUNK, (start, end) => {
    const { rgba, density } = field;
    const [red, green, blue, total] = sums;
    for (let i = start; i < end; i++) {
      const at = coloured[i];
      const cell = cellOf(areas, at, field.width);
      // A crayon shows its true colour where it was pressed hard, and not where a dark line's blur dulls it.
      const spread = Math.abs(rgba[4 * at] - rgba[4 * at + 1]) + Math.abs(rgba[4 * at + 1] - rgba[4 * at + 2]);
      const strength = spread + DARKNESS_SAY * density[at];
      const weight = strength * strength;
      red[cell] += weight * rgba[4 * at];
      green[cell] += weight * rgba[4 * at + 1];
      blue[cell] += weight * rgba[4 * at + 2];
      total[cell] += weight;
    }
  });
  const colouring: Colouring = new Array(width * height);
  if (coloured.length === 0) return colouring;
  for (const sum of sums) sum.set((yield* boxBlur({ width, height, values: sum }, 0.8)).values);
  const cellMm2 = (cellPx / field.pxPerMm) ** 2;
  yield* inChunks(colouring.length, 1024, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      const total = sums[3][cell];
      if (!isArea[cell] || total < 10) continue;
      const seen = [sums[0][cell] / total, sums[1][cell] / total, sums[2][cell] / total];
      colouring[cell] = swatchOf(crayonColour(seen), cellMm2);
    }
  });
  return colouring;
}

/** A sample of the colouring, for finding the pens. */
export function areaSwatches(colouring: Colouring, { width }: Areas): Swatch[] {
  const cells: number[] = [];
  colouring.forEach((_, cell) => cells.push(cell));
  const stride = Math.max(1, cells.length / MOST_SWATCHES);
  return Array.from({ length: cells.length / stride }, (_, i) => {
    const cell = cells[Math.floor(i * stride)];
    const swatch = colouring[cell]!;
    const isOnBorder = [-2, 2, -2 * width, 2 * width].some((step) => {
      const other = colouring[cell + step];
      return !other || toneGapSquared(other.tone, swatch.tone) > BORDER_GAP ** 2;
    });
    return { ...swatch, areaMm2: swatch.areaMm2 * stride * (isOnBorder ? BORDER_WEIGHT : 1) };
  });
}

/** For each cell, its pen's number from 1 up. A cell between two pens goes with its neighbours. */
export function* labelAreas(colouring: Colouring, { width }: Areas, pens: Swatch[]): Task<Uint8Array> {
  const labels = new Uint8Array(colouring.length);
  yield* inChunks(labels.length, 2048, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      const swatch = colouring[cell];
      if (swatch) labels[cell] = 1 + nearestPen(pens, swatch.tone);
    }
  });
  const steps = [-width - 1, -width, 1 - width, -1, 1, width - 1, width, width + 1];
  const settle = (cell: number): void => {
    const own = labels[cell];
    let isEven = true;
    for (let side = 0; side < 8 && isEven; side++) isEven = labels[cell + steps[side]] === own;
    if (isEven) return;
    let least = Infinity;
    for (let side = -1; side < 8; side++) {
      const label = side < 0 ? own : labels[cell + steps[side]];
      if (!label || (side >= 0 && label === own)) continue;
      let cost = toneGapSquared(pens[label - 1].tone, colouring[cell]!.tone);
      for (let other = 0; other < 8; other++) if (labels[cell + steps[other]] !== label) cost += DISAGREEMENT;
      if (cost >= least) continue;
      least = cost;
      labels[cell] = label;
    }
  };
  for (let round = 0; round < SETTLING_ROUNDS && pens.length > 1; round++) {
    yield* inChunks(labels.length, 2048, (start, end) => {
      for (let cell = start; cell < end; cell++) if (labels[cell]) settle(cell);
    });
  }
  return labels;
}
