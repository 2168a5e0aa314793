import type { Grid } from '../raster/grid';
import { inBands, type Task } from '../tasks/task';
import type { FramedSubject } from './frame-subject';
import { EDGE_LEVEL } from './outline';
import type { Tones } from './tones';

const LIGHTNESS_STEP = 2.5;
const COLOUR_STEP = 5;
/** Lightness times two colour axes, each from -115 to 115. */
const COLOUR_BINS = 47;
const BIN_COUNT = (100 / LIGHTNESS_STEP + 1) * COLOUR_BINS ** 2;

/** A pixel this much lighter or darker than its surroundings counts double: eyes, nostrils, markings. */
const TELLING_CONTRAST = 8;

/** A picture as a few thousand distinct colours, so that work for each colour is done once. */
export interface Shades {
  shades: Grid<Uint16Array>;
  shadeLabs: Float32Array;
  /** How much each shade matters to the likeness. */
  weights: Float32Array;
}

interface Tally {
  shadeOfBin: Uint16Array;
  /** For each shade: the sums of L, a and b, the pixel count and the weight. */
  sums: number[];
  values: Uint16Array;
}

function tallyPixels({ lab, contrast }: Tones, levels: Uint8Array, tally: Tally, start: number, end: number): void {
  const { shadeOfBin, sums, values } = tally;
  for (let i = start; i < end; i++) {
    if (levels[i] <= 2) continue;
    const lightness = lab[3 * i];
    const a = lab[3 * i + 1];
    const b = lab[3 * i + 2];
    const column = ((lightness / LIGHTNESS_STEP) | 0) * COLOUR_BINS + ((a / COLOUR_STEP + COLOUR_BINS / 2) | 0);
    const bin = column * COLOUR_BINS + ((b / COLOUR_STEP + COLOUR_BINS / 2) | 0);
    if (shadeOfBin[bin] === 0) shadeOfBin[bin] = sums.push(0, 0, 0, 0, 0) / 5;
    const at = 5 * (values[i] = shadeOfBin[bin] - 1);
    sums[at] += lightness;
    sums[at + 1] += a;
    sums[at + 2] += b;
    sums[at + 3]++;
    if (levels[i] >= EDGE_LEVEL) sums[at + 4] += 1 + (contrast[i] < 0 ? -contrast[i] : contrast[i]) / TELLING_CONTRAST;
  }
}

export function* findShades({ outline }: FramedSubject, tones: Tones): Task<Shades> {
  const { width, height } = outline;
  const tally: Tally = { shadeOfBin: new Uint16Array(BIN_COUNT), sums: [], values: new Uint16Array(width * height) };
  yield* inBands(2 * width, height, (top, bottom) => {
    tallyPixels(tones, outline.values, tally, top * width, bottom * width);
  });
  const { sums, values } = tally;
  const weights = new Float32Array(sums.length / 5);
  const shadeLabs = new Float32Array(3 * weights.length);
  for (let shade = 0; shade < weights.length; shade++) {
    for (let axis = 0; axis < 3; axis++) shadeLabs[3 * shade + axis] = sums[5 * shade + axis] / sums[5 * shade + 3];
    weights[shade] = sums[5 * shade + 4];
  }
  return { shades: { width, height, values }, shadeLabs, weights };
}
