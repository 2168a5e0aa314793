import { CLEAR_LEVEL, EDGE_LEVEL } from '../../design/painting-outline';
import type { Grid } from '../../lib/raster/grid';
import { inBands, type Task } from '../../lib/tasks/task';
import { DARK_COAT_LIGHTNESS } from './dark-spots';
import { Focus } from './features';
import type { Tones } from './tones';

const LIGHTNESS_STEP = 2.5;
const COLOUR_STEP = 5;
/** Each colour axis runs from -115 to 115. */
const COLOUR_BINS = 47;
const BIN_COUNT = 3 * (100 / LIGHTNESS_STEP + 1) * COLOUR_BINS ** 2;

/** Thread blurs fine detail, so a pixel gains this share of its contrast; more in a feature. */
const SHARPENING = 0.3;
const FEATURE_SHARPENING = 1.2;
/** Contrast well under this is noise or smooth skin, and is left alone. */
const FAINT_CONTRAST = 11;
/** The shadows between stitches dull a colour, so its chroma is raised by up to this share. */
const VIVIDNESS = 0.14;
/** How many times more an error counts in the eyes, nose and mouth. */
const EMPHASIS_OF_FOCUS = [1, 1.75, 3];
/** And how many times more a pixel counts there when threads are chosen. */
const FEATURE_WEIGHT = 2.5;
/** The dark heart of a spot counts for far more, or a bright bird would get no black for its eye. */
const PUPIL_WEIGHT = 8;
const PUPIL_LIGHTNESS = 18;

/** A picture as a few thousand distinct colours, so that work for each colour is done once. */
export interface Shades {
  shades: Grid<Uint16Array>;
  /** Four numbers a shade: CIELAB, and how many times an error counts there. */
  shadeTable: Float32Array;
  /** How much each shade matters to the choice of threads. */
  weights: Float32Array;
}

/** Factors by chroma. A faint cast is toned down, so that a white or black coat stays neutral. */
const CHROMA_GAIN = Float32Array.from({ length: 160 }, (_, chroma) => {
  const share = chroma < 20 ? (chroma - 8) / 12 : Math.max(0, (60 - chroma) / 40);
  return 1 + VIVIDNESS * share;
});

interface Tally {
  levels: Uint8Array;
  focus: Uint8Array;
  shadeOfBin: Uint16Array;
  /** For each shade: the sums of L, a and b, its emphasis, its pixel count and its weight. */
  sums: number[];
  values: Uint16Array;
}

function sharpened(lightness: number, contrast: number, isFeature: boolean): number {
  const isDark = lightness < 50;
  // The same step is felt more on a dark coat.
  const felt = isDark
    ? (contrast * (50 + DARK_COAT_LIGHTNESS)) / (lightness - contrast + DARK_COAT_LIGHTNESS)
    : contrast;
  const share = isFeature && (isDark || contrast < 0) ? FEATURE_SHARPENING : SHARPENING;
  const result = lightness + (share * contrast * felt * felt) / (felt * felt + FAINT_CONTRAST * FAINT_CONTRAST);
  return result < 0 ? 0 : result > 100 ? 100 : result;
}

function tallyPixels({ lab, contrast }: Tones, tally: Tally, start: number, end: number): void {
  const { levels, focus, shadeOfBin, sums, values } = tally;
  const { sqrt } = Math;
  for (let i = start; i < end; i++) {
    if (levels[i] <= CLEAR_LEVEL) continue;
    const isFeature = focus[i] !== Focus.None;
    const lightness = sharpened(lab[3 * i], contrast[i], isFeature);
    let a = lab[3 * i + 1];
    let b = lab[3 * i + 2];
    const gain = CHROMA_GAIN[sqrt(a * a + b * b) | 0];
    a *= gain;
    b *= gain;
    const column = ((lightness / LIGHTNESS_STEP) | 0) * COLOUR_BINS + ((a / COLOUR_STEP + COLOUR_BINS / 2) | 0);
    const bin = 3 * (column * COLOUR_BINS + ((b / COLOUR_STEP + COLOUR_BINS / 2) | 0)) + focus[i];
    const emphasis = EMPHASIS_OF_FOCUS[focus[i]];
    if (shadeOfBin[bin] === 0) shadeOfBin[bin] = sums.push(0, 0, 0, emphasis, 0, 0) / 6;
    const at = 6 * (values[i] = shadeOfBin[bin] - 1);
    sums[at] += lightness;
    sums[at + 1] += a;
    sums[at + 2] += b;
    sums[at + 4]++;
    if (levels[i] < EDGE_LEVEL) continue;
    const isPupil = focus[i] === Focus.Spot && lightness < PUPIL_LIGHTNESS;
    sums[at + 5] += isPupil ? PUPIL_WEIGHT : isFeature ? FEATURE_WEIGHT : 1;
  }
}

/** Retouches each pixel for thread, and sorts it into a shade. */
export function* findShades(tones: Tones, outline: Grid<Uint8Array>, focus: Grid<Uint8Array>): Task<Shades> {
  const { width, height, values: levels } = outline;
  const values = new Uint16Array(width * height);
  const sums: number[] = [];
  const tally: Tally = { levels, focus: focus.values, shadeOfBin: new Uint16Array(BIN_COUNT), sums, values };
  yield* inBands(3 * width, height, (top, bottom) => tallyPixels(tones, tally, top * width, bottom * width));
  const weights = new Float32Array(sums.length / 6);
  const shadeTable = new Float32Array(4 * weights.length);
  for (let shade = 0, at = 0; shade < weights.length; shade++, at += 6) {
    for (let axis = 0; axis < 3; axis++) shadeTable[4 * shade + axis] = sums[at + axis] / sums[at + 4];
    shadeTable[4 * shade + 3] = sums[at + 3];
    weights[shade] = sums[at + 5];
  }
  return { shades: { width, height, values }, shadeTable, weights };
}
