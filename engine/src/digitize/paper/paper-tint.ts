import type { Rgb } from '../../lib/colour/lab';
import { quantile } from '../../lib/raster/quantile';
import type { Cells } from './cells';

/** How far evenly lit paper's tint strays, as `tintGap` measures it. */
export const TINT_TOLERANCE = 0.075;

const CANDIDATES = 24;
const SAMPLED_CELLS = 400;
const WHITE = [255, 255, 255];

/** How unlike two colours are once their brightness is taken out: 0 for one tint, up to 1. */
export function tintGap(one: ArrayLike<number>, i: number, other: ArrayLike<number>, j: number): number {
  const red = one[i] / other[j];
  const green = one[i + 1] / other[j + 1];
  const blue = one[i + 2] / other[j + 2];
  const least = red < green ? (red < blue ? red : blue) : green < blue ? green : blue;
  const most = red > green ? (red > blue ? red : blue) : green > blue ? green : blue;
  return 1 - least / (most || 1);
}

/** The commonest tint among the lighter cells, favouring white over a large area of crayon. */
export function litPaperColour({ width, height, rgb }: Cells): Rgb {
  const count = Math.min(width * height, SAMPLED_CELLS);
  // Steps of the golden ratio spread evenly and line up with no column.
  const sampled = Array.from({ length: count }, (_, i) => 3 * Math.floor(((i * 0.6180339887) % 1) * width * height));
  const level = (cells: number[], channel: number, share: number): number =>
    quantile(
      cells.map((at) => rgb[at + channel]),
      share,
    );
  const least = 0.7 * level(sampled, 1, 0.9);
  const lit = sampled.filter((at) => rgb[at + 1] >= least);
  let best = { score: 0, cells: lit };
  for (let i = 0; i < CANDIDATES; i++) {
    const candidate = lit[Math.floor((i * lit.length) / CANDIDATES)];
    const cells = lit.filter((at) => tintGap(rgb, at, rgb, candidate) < TINT_TOLERANCE);
    const score = cells.length * (1 - tintGap(rgb, candidate, WHITE, 0)) ** 2;
    if (score > best.score) best = { score, cells };
  }
  return [level(best.cells, 0, 0.7), level(best.cells, 1, 0.7), level(best.cells, 2, 0.7)];
}
