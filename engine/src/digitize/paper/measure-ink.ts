import { boxBlur } from '../../lib/raster/blur';
import type { Grid } from '../../lib/raster/grid';
import type { Picture } from '../../lib/raster/picture';
import { quantile } from '../../lib/raster/quantile';
import { inBands, inChunks, type Task } from '../../lib/tasks/task';
import type { Paper } from './find-paper';
import { Mark } from './mark-codes';

export interface Ink {
  /** The most light that each pixel has lost in any channel, from 0 to 255. */
  density: Grid<Uint8Array>;
  /** The picture divided by its paper. Alpha is Mark.Paper, Mark.Shadow or Mark.Nothing. */
  onWhite: Picture;
  /** How far bare paper's density strays: 0 for a picture made on a computer. */
  grain: number;
  /** The density below which nothing can be told from paper. */
  faintest: number;
}

/** Paper whose light changes by more than this from cell to cell has a shadow's edge or a crease on it. */
const SHADOW_EDGE_RATIO = 1.1;
const SHADOW_LIGHT = 0.72;
/** A line at a shadow's edge is measured against the paper this share of a cell to each side. */
const BESIDE_CELLS = 0.6;
const BESIDE_TRUST = 0.97;
/** Paper whose blue and red differ by this share tints the lines on it that are within this many pixels of their edges. */
const LEAST_CAST = 0.08;
const FINE_PX = 3;
const MOST_CAST_SHARE = 1.15;
/** A darker line in the paper's hue is more often brown ink. */
const DARKEST_PENCIL_LEVEL = 120;
const FAINTEST_DENSITY = 20;
const IGNORED_DENSITY = 5;
const GRAINS_TO_INK = 3.5;
const BLURRED_FROM_GRAIN = 5;
/** Taken for a page that shows no bare paper. */
const UNSEEN_GRAIN = 3;
const GRAIN_SAMPLES = 2000;

/** For the codes up to Mark.Shadow, a white pixel as four bytes at once. */
const WHITE_WORDS = new Int32Array(Uint8Array.from([0, 1, 2].flatMap((code) => [255, 255, 255, code])).buffer);

export function* measureInk(picture: Picture, paper: Paper): Task<Ink> {
  const { width, height } = picture;
  const density = { width, height, values: new Uint8Array(width * height) };
  const onWhite = { width, height, rgba: new Uint8Array(4 * width * height) };
  const out = {
    rgba: onWhite.rgba,
    words: new Int32Array(onWhite.rgba.buffer),
    density: density.values,
    colour: new Float32Array(3),
  };
  out.words.fill(WHITE_WORDS[Mark.Paper]);
  let bare = bareDensity(paper, picture, (pixel, cell) => roughDensity(picture.rgba, 4 * pixel, paper.rgb, 3 * cell));
  const isGrainy = bare.grain > BLURRED_FROM_GRAIN;
  // Most pixels are plainly paper, and need no dividing.
  const ignored = isGrainy ? 0 : Math.max(IGNORED_DENSITY, bare.usual + bare.grain);
  yield* inChunks(paper.isOnSheet.length, Math.ceil(12_000 / paper.sidePx ** 2), (start, end) => {
    for (let cell = start; cell < end; cell++) divideCell(picture, paper, cell, ignored, out);
  });
  if (isGrainy) {
    density.values.set((yield* boxBlur(density, 0.8)).values);
    bare = bareDensity(paper, picture, (pixel) => density.values[pixel]);
    yield* calmMarks(onWhite, density.values, bare.usual + 2 * bare.grain);
  }
  const faintest = Math.max(FAINTEST_DENSITY, bare.usual + GRAINS_TO_INK * bare.grain);
  return { density, onWhite, grain: bare.grain, faintest };
}

function roughDensity(rgba: Uint8Array, at: number, paperRgb: Float32Array, cell: number): number {
  const passed = Math.min(
    rgba[at] / paperRgb[cell],
    rgba[at + 1] / paperRgb[cell + 1],
    rgba[at + 2] / paperRgb[cell + 2],
  );
  return Math.round(rgba[at + 3] * Math.max(0, 1 - passed));
}

/** Averages each marked pixel with its four neighbours, in place. */
function* calmMarks({ width, height, rgba }: Picture, density: Uint8Array, faintest: number): Task<void> {
  const down = 4 * width;
  yield* inBands(width, height - 2, (top, bottom) => {
    for (let pixel = (top + 1) * width, end = (bottom + 1) * width; pixel < end; pixel++) {
      if (density[pixel] <= faintest) continue;
      const alpha = 4 * pixel + 3;
      if (!(rgba[alpha - 4] && rgba[alpha + 4] && rgba[alpha - down] && rgba[alpha + down])) continue;
      for (let at = 4 * pixel; at < alpha; at++)
        rgba[at] = (3 * rgba[at] + rgba[at - 4] + rgba[at + 4] + rgba[at - down] + rgba[at + down] + 3) / 7;
    }
  });
}

function bareDensity(
  paper: Paper,
  { width, height }: Picture,
  densityAt: (pixel: number, cell: number) => number,
): { usual: number; grain: number } {
  const samples: number[] = [];
  for (let i = 0; i < GRAIN_SAMPLES; i++) {
    const [x, y] = [Math.floor(((i * 0.6180339887) % 1) * width), Math.floor((i / GRAIN_SAMPLES) * height)];
    const cell = Math.floor(y / paper.sidePx) * paper.width + Math.floor(x / paper.sidePx);
    if (paper.isBlank[cell]) samples.push(densityAt(y * width + x, cell));
  }
  if (samples.length === 0) return { usual: 0, grain: UNSEEN_GRAIN };
  // The middle of the spread, which lines and ruling do not reach.
  return { usual: quantile(samples, 0.5), grain: 1.25 * (quantile(samples, 0.75) - quantile(samples, 0.45)) };
}

/**
 * Sets `colour` to the paper's around a cell. At a shadow's edge it is the darkest, or the rim would pass for a line.
 * Returns how many times lighter the paper may be.
 */
function paperAround({ width, height, rgb }: Paper, cell: number, colour: Float32Array): number {
  const column = cell % width;
  const left = column > 0 ? -3 : 0;
  const right = column < width - 1 ? 3 : 0;
  const above = cell >= width ? -3 * width : 0;
  const below = cell < (height - 1) * width ? 3 * width : 0;
  let red = 0;
  let green = 0;
  let blue = 0;
  let darkest = 3 * cell;
  let lightest = rgb[darkest + 1];
  for (let corner = 0; corner < 4; corner++) {
    const at = 3 * cell + (corner & 1 ? left : right) + (corner & 2 ? above : below);
    red += rgb[at];
    green += rgb[at + 1];
    blue += rgb[at + 2];
    if (rgb[at + 1] < rgb[darkest + 1]) darkest = at;
    if (rgb[at + 1] > lightest) lightest = rgb[at + 1];
  }
  const headroom = lightest / rgb[darkest + 1];
  const isEven = headroom < SHADOW_EDGE_RATIO;
  colour[0] = isEven ? (red + rgb[3 * cell]) / 5 : rgb[darkest];
  colour[1] = isEven ? (green + rgb[3 * cell + 1]) / 5 : rgb[darkest + 1];
  colour[2] = isEven ? (blue + rgb[3 * cell + 2]) / 5 : rgb[darkest + 2];
  return isEven ? 1 : headroom;
}

interface Output {
  rgba: Uint8Array;
  words: Int32Array;
  density: Uint8Array;
  /** Room for one cell's paper. */
  colour: Float32Array;
}

function divideCell(
  picture: Picture,
  paper: Paper,
  cell: number,
  ignored: number,
  { rgba: out, words, density, colour }: Output,
): void {
  const { width, height, rgba } = picture;
  const headroom = paperAround(paper, cell, colour);
  const perRed = 255 / colour[0];
  const perGreen = 255 / colour[1];
  const perBlue = 255 / colour[2];
  const warmth = (perBlue - perRed) / perGreen;
  const cast = warmth > LEAST_CAST || warmth < -LEAST_CAST ? -warmth : 0;
  const isInShadow = colour[1] < SHADOW_LIGHT * paper.litRgb[1];
  const code = !paper.isOnSheet[cell] ? Mark.Nothing : isInShadow ? Mark.Shadow : Mark.Paper;
  const besidePx = Math.ceil(BESIDE_CELLS * paper.sidePx);
  const left = (cell % paper.width) * paper.sidePx;
  const top = Math.floor(cell / paper.width) * paper.sidePx;
  const count = Math.min(paper.sidePx, width - left);
  const bottom = Math.min(height, top + paper.sidePx);
  if (code !== Mark.Paper) {
    for (let y = top, word = WHITE_WORDS[code]; y < bottom; y++)
      words.fill(word, y * width + left, y * width + left + count);
    if (code === Mark.Nothing) return;
  }
  const leastRed = (headroom * (255 - ignored)) / perRed;
  const leastGreen = (headroom * (255 - ignored)) / perGreen;
  const leastBlue = (headroom * (255 - ignored)) / perBlue;
  for (let y = top; y < bottom; y++) {
    for (let at = 4 * (y * width + left), end = at + 4 * count; at < end; at += 4) {
      if (rgba[at + 1] >= leastGreen && rgba[at] >= leastRed && rgba[at + 2] >= leastBlue) continue;
      if (rgba[at + 3] === 0) continue;
      let red = rgba[at] * perRed;
      let green = rgba[at + 1] * perGreen;
      let blue = rgba[at + 2] * perBlue;
      if (headroom > 1) {
        const light = Math.min(headroom, Math.max(1, greenBeside(picture, at, besidePx) / colour[1]));
        red /= light;
        green /= light;
        blue /= light;
      }
      if (
        cast !== 0 &&
        isCastOnly(blue - red, (255 - green) * cast, green, red + blue) &&
        greenBeside(picture, at, FINE_PX)
      )
        red = blue = green;
      if (rgba[at + 3] < 255) {
        const opacity = rgba[at + 3] / 255;
        red = 255 - opacity * (255 - red);
        green = 255 - opacity * (255 - green);
        blue = 255 - opacity * (255 - blue);
      }
      const least = red < green ? (red < blue ? red : blue) : green < blue ? green : blue;
      if (least < 255) density[at >> 2] = 255 - least;
      out[at] = red < 255 ? red : 255;
      out[at + 1] = green < 255 ? green : 255;
      out[at + 2] = blue < 255 ? blue : 255;
    }
  }
}

/**
 * Compression keeps the paper's own hue across a fine grey line, so dividing tints the line, by up to `mostTint`
 * between blue and red. Says whether that is all the colour there is.
 */
function isCastOnly(tint: number, mostTint: number, green: number, redAndBlue: number): boolean {
  const share = tint / mostTint;
  const offGreen = (redAndBlue / 2 - green) / (255 - green);
  return green > DARKEST_PENCIL_LEVEL && share > 0 && share < MOST_CAST_SHARE && offGreen < 0.1 && offGreen > -0.15;
}

/** The level of the paper on both sides of a line, or zero off one. */
function greenBeside({ width, rgba }: Picture, at: number, besidePx: number): number {
  const across = 4 * besidePx;
  const down = across * width;
  const level = Math.min(rgba[at + 1 - across], rgba[at + 1 + across]) || 0;
  const beside = BESIDE_TRUST * Math.max(level, Math.min(rgba[at + 1 - down], rgba[at + 1 + down]) || 0);
  return rgba[at + 1] < BESIDE_TRUST * beside ? beside : 0;
}
