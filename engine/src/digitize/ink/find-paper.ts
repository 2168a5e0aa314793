import type { Rgb } from '../../lib/colour/lab';
import type { Picture } from '../../lib/raster/picture';
import { quantile } from '../../lib/raster/quantile';
import { inChunks, type Task } from '../../lib/tasks/task';
import { extremeNear, fillUnknown, lightCells, type Cells } from './cells';
import { findSheet } from './find-sheet';

/** What the paper would look like in each cell if nothing were drawn on it. */
export interface Paper extends Cells {
  /** Its colour where it is well lit. */
  litRgb: Rgb;
  /** For each cell, whether it shows paper and whether it lies on the sheet, not on the table around it. */
  isBlank: Uint8Array;
  isOnSheet: Uint8Array;
  /** For each cell, how many times lighter than `rgb` the paper may be: well over one at the edge of a shadow. */
  headroom: Float32Array;
  /** One exact colour: the picture was drawn on a computer, or cleaned up. */
  isPerfect: boolean;
}

const CELLS_PER_SIDE = 96;
/** Darker than this share of the lit paper, it is ink or a table, not a shadow. */
const DEEPEST_SHADOW = 0.3;
/** A dark patch up to this share of the picture across is drawn; a wider one is a shadow. */
const WIDEST_GREY_INK = 0.1;
const LEAST_OF_SURROUNDINGS = 0.88;
/** How far paper's tint strays, in ratios of channels. Shadows are lit by other light, so they stray more. */
const TINT_TOLERANCE = 0.075;
const SHADOW_TINT_TOLERANCE = 0.25;
/** Each round lets the tint drift a step further across the sheet. */
const TINT_ROUNDS = 2;
const PERFECT_SHARE = 0.6;

export function* findPaper(picture: Picture, cellsPerSide = CELLS_PER_SIDE): Task<Paper> {
  const cells = yield* lightCells(picture, cellsPerSide);
  const light = new Float32Array(cells.width * cells.height).map((_, cell) => cells.rgb[3 * cell + 1]);
  const litRgb = litPaperColour(cells, light);
  yield;
  const reach = Math.ceil((WIDEST_GREY_INK * Math.max(cells.width, cells.height)) / 2);
  const surroundings = yield* extremeNear(cells, yield* extremeNear(cells, light, reach, 1), reach, -1);

  const isBlank = new Uint8Array(light.length);
  let rgb: Float32Array = cells.rgb.map((_, at) => litRgb[at % 3]);
  for (let round = 0; round < TINT_ROUNDS; round++) {
    const expected = rgb;
    yield* inChunks(light.length, 2048, (start, end) => {
      for (let cell = start; cell < end; cell++) {
        const shade = Math.min(1, light[cell] / litRgb[1]);
        const tolerance = TINT_TOLERANCE + (round ? 0 : SHADOW_TINT_TOLERANCE * (1 - shade));
        const isLight = shade > DEEPEST_SHADOW && light[cell] > LEAST_OF_SURROUNDINGS * surroundings[cell];
        if (isLight && tintGap(cells.rgb, 3 * cell, expected, 3 * cell) < tolerance) isBlank[cell] = 1;
      }
    });
    rgb = yield* fillUnknown(cells, isBlank);
  }

  const perfectCount = light.filter((value, cell) => isBlank[cell] && Math.abs(value - litRgb[1]) < 0.1).length;
  const isPerfect = perfectCount > PERFECT_SHARE * isBlank.reduce((sum, blank) => sum + blank, 0);
  if (isPerfect) {
    const isOnSheet = new Uint8Array(light.length).fill(1);
    return {
      ...cells,
      rgb: rgb.map((_, at) => litRgb[at % 3]),
      litRgb,
      isBlank,
      isOnSheet,
      headroom: light.fill(1),
      isPerfect,
    };
  }
  const isOnSheet = yield* findSheet({ ...cells, values: isBlank });
  const darkest = yield* darkestNear({ ...cells, rgb });
  const lightest = yield* extremeNear(
    cells,
    light.map((_, cell) => rgb[3 * cell + 1]),
    1,
    1,
  );
  const headroom = lightest.map((green, cell) => green / darkest[3 * cell + 1]);
  return { ...cells, rgb: darkest, litRgb, isBlank, isOnSheet, headroom, isPerfect };
}

/** How unlike two colours are once their brightness is taken out. */
function tintGap(one: ArrayLike<number>, i: number, other: ArrayLike<number>, j: number): number {
  const red = one[i] / other[j];
  const green = one[i + 1] / other[j + 1];
  const blue = one[i + 2] / other[j + 2];
  return 1 - Math.min(red, green, blue) / Math.max(red, green, blue);
}

const CANDIDATES = 24;
const SAMPLED_CELLS = 400;
const WHITE = [255, 255, 255];

/** The commonest tint among the lighter cells, favouring white over a large area of crayon. */
function litPaperColour({ rgb }: Cells, light: Float32Array): Rgb {
  const stride = light.length / Math.min(light.length, SAMPLED_CELLS);
  const sampled = Array.from({ length: Math.round(light.length / stride) }, (_, i) => Math.floor(i * stride));
  const least =
    0.7 *
    quantile(
      sampled.map((cell) => light[cell]),
      0.9,
    );
  const lit = sampled.filter((cell) => light[cell] >= least);
  let best = { score: 0, cells: lit };
  for (let i = 0; i < CANDIDATES; i++) {
    const candidate = 3 * lit[Math.floor((i * lit.length) / CANDIDATES)];
    const cells = lit.filter((cell) => tintGap(rgb, 3 * cell, rgb, candidate) < TINT_TOLERANCE);
    const score = cells.length * (1 - tintGap(rgb, candidate, WHITE, 0)) ** 2;
    if (score > best.score) best = { score, cells };
  }
  return [0, 1, 2].map((channel) =>
    quantile(
      best.cells.map((cell) => rgb[3 * cell + channel]),
      0.7,
    ),
  ) as Rgb;
}

/** Beside the edge of a shadow the paper must be guessed too dark, or the shadow's rim would pass for a line. */
function* darkestNear(cells: Cells): Task<Float32Array> {
  const darkest = new Float32Array(cells.rgb.length);
  for (let channel = 0; channel < 3; channel++) {
    const plane = new Float32Array(cells.width * cells.height).map((_, cell) => cells.rgb[3 * cell + channel]);
    (yield* extremeNear(cells, plane, 1, -1)).forEach((value, cell) => (darkest[3 * cell + channel] = value));
  }
  return darkest;
}
