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
const FAINTEST_DENSITY = 20;
const GRAINS_TO_INK = 3.5;
const BLURRED_FROM_GRAIN = 5;
const GRAIN_SAMPLES = 3000;

export function* measureInk(picture: Picture, paper: Paper): Task<Ink> {
  const { width, height } = picture;
  const density = { width, height, values: new Uint8Array(width * height) };
  const onWhite = { width, height, rgba: new Uint8Array(4 * width * height) };
  yield* inChunks(paper.isOnSheet.length, Math.ceil(12_000 / paper.sidePx ** 2), (start, end) => {
    for (let cell = start; cell < end; cell++)
      if (paper.isOnSheet[cell]) divideCell(picture, paper, cell, onWhite.rgba, density.values);
  });
  let bare = bareDensity(density, paper);
  if (bare.grain > BLURRED_FROM_GRAIN) {
    density.values.set((yield* boxBlur(density, 0.8)).values);
    bare = bareDensity(density, paper);
    yield* calmMarks(onWhite, density.values, bare.usual + 2 * bare.grain);
  }
  const faintest = Math.max(FAINTEST_DENSITY, bare.usual + GRAINS_TO_INK * bare.grain);
  return { density, onWhite, grain: bare.grain, faintest };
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

function bareDensity({ width, height, values }: Grid<Uint8Array>, paper: Paper): { usual: number; grain: number } {
  const samples: number[] = [];
  for (let i = 0; i < GRAIN_SAMPLES; i++) {
    const [x, y] = [Math.floor(((i * 0.6180339887) % 1) * width), Math.floor((i / GRAIN_SAMPLES) * height)];
    if (paper.isBlank[Math.floor(y / paper.sidePx) * paper.width + Math.floor(x / paper.sidePx)])
      samples.push(values[y * width + x]);
  }
  // The middle of the spread, which lines and ruling do not reach.
  return { usual: quantile(samples, 0.5), grain: 1.25 * (quantile(samples, 0.75) - quantile(samples, 0.45)) };
}

/**
 * The paper's colour around a cell. At a shadow's edge it is the darkest, or the rim would pass for a line, and
 * `headroom` says how many times lighter the paper may be.
 */
function paperAround({ width, height, rgb }: Paper, cell: number): { colour: number[]; headroom: number } {
  const [column, row] = [cell % width, Math.floor(cell / width)];
  const mean = [0, 0, 0];
  let darkest = 3 * cell;
  let lightest = 0;
  for (let y = row - 1; y <= row + 1; y++) {
    for (let x = column - 1; x <= column + 1; x++) {
      const at = x < 0 || y < 0 || x >= width || y >= height ? 3 * cell : 3 * (y * width + x);
      mean[0] += rgb[at] / 9;
      mean[1] += rgb[at + 1] / 9;
      mean[2] += rgb[at + 2] / 9;
      if (rgb[at + 1] < rgb[darkest + 1]) darkest = at;
      if (rgb[at + 1] > lightest) lightest = rgb[at + 1];
    }
  }
  const headroom = lightest / rgb[darkest + 1];
  if (headroom < SHADOW_EDGE_RATIO) return { colour: mean, headroom: 1 };
  return { colour: [rgb[darkest], rgb[darkest + 1], rgb[darkest + 2]], headroom };
}

function divideCell(picture: Picture, paper: Paper, cell: number, out: Uint8Array, density: Uint8Array): void {
  const { width, height, rgba } = picture;
  const { colour, headroom } = paperAround(paper, cell);
  const perRed = 255 / colour[0];
  const perGreen = 255 / colour[1];
  const perBlue = 255 / colour[2];
  const code = colour[1] < SHADOW_LIGHT * paper.litRgb[1] ? Mark.Shadow : Mark.Paper;
  const besidePx = Math.ceil(BESIDE_CELLS * paper.sidePx);
  const left = (cell % paper.width) * paper.sidePx;
  const top = Math.floor(cell / paper.width) * paper.sidePx;
  const count = Math.min(paper.sidePx, width - left);
  for (let y = top, bottom = Math.min(height, top + paper.sidePx); y < bottom; y++) {
    for (let pixel = y * width + left, at = 4 * pixel, end = pixel + count; pixel < end; pixel++, at += 4) {
      let red = rgba[at] * perRed;
      let green = rgba[at + 1] * perGreen;
      let blue = rgba[at + 2] * perBlue;
      if (headroom > 1) {
        const light = Math.min(headroom, Math.max(1, greenBeside(picture, at, besidePx) / colour[1]));
        red /= light;
        green /= light;
        blue /= light;
      }
      if (rgba[at + 3] < 255) {
        const opacity = rgba[at + 3] / 255;
        red = 255 - opacity * (255 - red);
        green = 255 - opacity * (255 - green);
        blue = 255 - opacity * (255 - blue);
      }
      const least = red < green ? (red < blue ? red : blue) : green < blue ? green : blue;
      if (least < 255) density[pixel] = 255 - least;
      out[at] = red < 255 ? red : 255;
      out[at + 1] = green < 255 ? green : 255;
      out[at + 2] = blue < 255 ? blue : 255;
      out[at + 3] = code;
    }
  }
}

/** The level of the paper on both sides of a line, or zero off one. */
function greenBeside({ width, rgba }: Picture, at: number, besidePx: number): number {
  const across = 4 * besidePx;
  const down = across * width;
  const level = Math.min(rgba[at + 1 - across], rgba[at + 1 + across]) || 0;
  const beside = BESIDE_TRUST * Math.max(level, Math.min(rgba[at + 1 - down], rgba[at + 1 + down]) || 0);
  return rgba[at + 1] < BESIDE_TRUST * beside ? beside : 0;
}
