import { inBands, type Task } from '../tasks/task';
import type { Grid } from './grid';

/** Blurs rows and writes them as columns, so that a second pass does the other direction. */
function blurAndTranspose(grid: Grid<ArrayLike<number>>, radiusPx: number, out: Float32Array): Task<void> {
  const { width, height, values } = grid;
  const whole = Math.floor(radiusPx);
  const rim = radiusPx - whole;
  const scale = 1 / (2 * radiusPx + 1);
  const margin = whole + 1;
  const row = new Float32Array(width + 2 * margin);

  function blurRow(y: number): void {
    const [padded, start, count, stride, target] = [row, y * width, width, height, out];
    const [span, rimWeight, norm, pad] = [2 * margin, rim, scale, margin];
    const source = values;
    for (let x = 0; x < count; x++) padded[pad + x] = source[start + x];
    padded.fill(source[start], 0, pad).fill(source[start + count - 1], pad + count);
    let sum = 0;
    for (let x = 1; x < span; x++) sum += padded[x];
    for (let x = 0, to = y; x < count; x++, to += stride) {
      const entering = padded[x + span];
      target[to] = (sum + rimWeight * (padded[x] + entering)) * norm;
      sum += entering - padded[x + 1];
    }
  }

  return inBands(width, height, (top, bottom) => {
    for (let y = top; y < bottom; y++) blurRow(y);
  });
}

/** The mean over a square of side `2 * radiusPx + 1`, with the edges repeated. The radius may be fractional. */
export function* boxBlur(grid: Grid<ArrayLike<number>>, radiusPx: number): Task<Grid<Float32Array>> {
  const { width, height } = grid;
  const transposed = new Float32Array(width * height);
  const values = new Float32Array(width * height);
  yield* blurAndTranspose(grid, radiusPx, transposed);
  yield* blurAndTranspose({ width: height, height: width, values: transposed }, radiusPx, values);
  return { width, height, values };
}

/** The radius of the box that has this variance. */
function boxRadiusPx(variance: number): number {
  const whole = Math.floor((Math.sqrt(12 * variance + 1) - 1) / 2);
  const rim = ((2 * whole + 1) * (variance - (whole * (whole + 1)) / 3)) / (2 * ((whole + 1) ** 2 - variance));
  return whole + rim;
}

/** Up to here one box is three pixels wide, and as round as two would be. */
const SINGLE_BOX_SIGMA_PX = 0.8;

/** A near-Gaussian blur from two boxes. Its cost does not grow with `sigmaPx`. */
export function* blur(grid: Grid<ArrayLike<number>>, sigmaPx: number): Task<Grid<Float32Array>> {
  if (sigmaPx <= SINGLE_BOX_SIGMA_PX) return yield* boxBlur(grid, boxRadiusPx(sigmaPx ** 2));
  const radiusPx = boxRadiusPx(sigmaPx ** 2 / 2);
  return yield* boxBlur(yield* boxBlur(grid, radiusPx), radiusPx);
}
