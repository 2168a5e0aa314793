import type { Task } from '../../lib/tasks/task';

/** Colours, three values a cell, and how well each is known from 0 to 1. */
interface Level {
  width: number;
  height: number;
  rgb: Float32Array;
  weights: ArrayLike<number>;
}

/** Runs smoothly between the known colours: a cell that is not known takes its colour from a copy of half the size. */
export function* interpolateCells(level: Level): Task<Float32Array> {
  if (level.width * level.height === 1) return level.rgb;
  const half = halved(level);
  yield;
  half.rgb = yield* interpolateCells(half);
  yield;
  return filledFrom(half, level);
}

function halved({ width, height, rgb, weights }: Level): Level {
  const [across, down] = [(width + 1) >> 1, (height + 1) >> 1];
  const sums = new Float32Array(3 * across * down);
  const totals = new Float32Array(across * down);
  for (let y = 0, cell = 0; y < height; y++) {
    for (let x = 0; x < width; x++, cell++) {
      const weight = weights[cell];
      if (weight === 0) continue;
      const to = (y >> 1) * across + (x >> 1);
      totals[to] += weight;
      sums[3 * to] += weight * rgb[3 * cell];
      sums[3 * to + 1] += weight * rgb[3 * cell + 1];
      sums[3 * to + 2] += weight * rgb[3 * cell + 2];
    }
  }
  for (let cell = 0; cell < totals.length; cell++) {
    for (let at = 3 * cell; at < 3 * cell + 3; at++) sums[at] /= totals[cell] || 1;
    if (totals[cell] > 1) totals[cell] = 1;
  }
  return { width: across, height: down, rgb: sums, weights: totals };
}

function filledFrom({ width: across, height: down, rgb: coarse }: Level, level: Level): Float32Array {
  const { width, height, weights } = level;
  const rgb = level.rgb.slice();
  const besides = (place: number, count: number): number =>
    Math.max(0, Math.min(count - 1, (place >> 1) + (place & 1 ? 1 : -1))) - (place >> 1);
  for (let y = 0, cell = 0; y < height; y++) {
    const toRow = 3 * across * besides(y, down);
    for (let x = 0; x < width; x++, cell++) {
      if (weights[cell] === 1) continue;
      const toColumn = 3 * besides(x, across);
      for (let at = 3 * cell, from = 3 * ((y >> 1) * across + (x >> 1)); at < 3 * cell + 3; at++, from++) {
        const sides = coarse[from + toRow] + coarse[from + toColumn];
        const smooth = (9 * coarse[from] + 3 * sides + coarse[from + toRow + toColumn]) / 16;
        rgb[at] += (1 - weights[cell]) * (smooth - rgb[at]);
      }
    }
  }
  return rgb;
}
