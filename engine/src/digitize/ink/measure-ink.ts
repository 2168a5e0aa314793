import type { Rgb } from '../../lib/colour/lab';
import type { Picture } from '../../lib/raster/picture';
import { quantile } from '../../lib/raster/quantile';
import { inChunks, type Task } from '../../lib/tasks/task';
import { MARGIN_PX, paddedSize } from '../trace/label-map';
import type { Paper } from './find-paper';

/** How much of the paper's light each pixel has lost, from 0 to 255, on a grid framed as a label map is. */
export interface Ink {
  width: number;
  height: number;
  /** Red, green and blue; zero where there is only paper. */
  losses: Uint8Array;
  /** The greatest of the three. */
  density: Uint8Array;
  /** The pixels that have lost more than grain and ruling explain. */
  marked: number[];
  /** What grain and ruling take from each channel. */
  clutter: Rgb;
}

const TILES_PER_SIDE = 6;
const LINES_PER_TILE = 4;
/** The share of the sheet that is trusted to have nothing drawn on it. */
const EMPTY_TILE_SHARE = 0.2;
/** Ruling is faint. If every tile holds something darker than this, the sheet is full of drawing. */
const MOST_CLUTTER = 0.42;
const SHADOW_EDGE_HEADROOM = 1.1;
const BESIDE_PX = 4;
const BESIDE_TRUST = 0.96;
const PLAIN_CLUTTER = 0.06;
const CLUTTER_MARGIN = { factor: 1.2, extra: 0.025 };

export function* measureInk(picture: Picture, paper: Paper): Task<Ink> {
  const { width, height } = paddedSize(picture);
  const clutter = paper.isPerfect ? ([0.1, 0.1, 0.1] as Rgb) : yield* measureClutter(picture, paper);
  const ink = {
    width,
    height,
    losses: new Uint8Array(3 * width * height),
    density: new Uint8Array(width * height),
    marked: [],
    clutter: clutter.map((loss) => 255 * loss) as Rgb,
  };
  yield* inChunks(paper.isOnSheet.length, Math.ceil(12_000 / paper.sidePx ** 2), (start, end) => {
    for (let cell = start; cell < end; cell++) if (paper.isOnSheet[cell]) measureCell(picture, paper, cell, ink);
  });
  return ink;
}

/** Grain, dots and ruling of any angle turn up all over a sheet, and a drawing does not. */
function* measureClutter(picture: Picture, paper: Paper): Task<Rgb> {
  const tiles: Rgb[] = [];
  for (let tile = 0; tile < TILES_PER_SIDE ** 2; tile++) {
    const losses = sampleTile(picture, paper, tile % TILES_PER_SIDE, Math.floor(tile / TILES_PER_SIDE));
    if (losses) tiles.push(losses);
    yield;
  }
  const losses = [0, 1, 2].map((channel) =>
    quantile(
      tiles.map((tile) => tile[channel]),
      EMPTY_TILE_SHARE,
    ),
  );
  const isFull = Math.max(...losses) > MOST_CLUTTER;
  return losses.map((loss) => CLUTTER_MARGIN.factor * (isFull ? PLAIN_CLUTTER : loss) + CLUTTER_MARGIN.extra) as Rgb;
}

/** The typical worst loss along a few rows or a few columns of a tile, whichever is greater. Nothing off the sheet. */
function sampleTile({ width, height, rgba }: Picture, paper: Paper, column: number, row: number): Rgb | undefined {
  const [tileWidth, tileHeight] = [width / TILES_PER_SIDE, height / TILES_PER_SIDE];
  const cellAt = (x: number, y: number): number => ((y / paper.sidePx) | 0) * paper.width + ((x / paper.sidePx) | 0);
  if (!paper.isOnSheet[cellAt((column + 0.5) * tileWidth, (row + 0.5) * tileHeight)]) return undefined;
  const worstAlong = (isRow: boolean, line: number): number[] => {
    const worst = [0, 0, 0];
    const offset = (line + 0.5) / LINES_PER_TILE;
    let x = Math.floor((column + (isRow ? 0 : offset)) * tileWidth);
    let y = Math.floor((row + (isRow ? offset : 0)) * tileHeight);
    for (let left = Math.floor(isRow ? tileWidth : tileHeight); left > 0; left--, isRow ? x++ : y++) {
      const cell = cellAt(x, y);
      const at = 4 * (y * width + x);
      if (!paper.isOnSheet[cell] || rgba[at + 3] < 255) continue;
      for (let channel = 0; channel < 3; channel++) {
        const loss = 1 - rgba[at + channel] / paper.rgb[3 * cell + channel];
        if (loss > worst[channel]) worst[channel] = loss;
      }
    }
    return worst;
  };
  const directions = [true, false].map((isRow) =>
    Array.from({ length: LINES_PER_TILE }, (_, line) => worstAlong(isRow, line)),
  );
  return [0, 1, 2].map((channel) =>
    Math.max(
      ...directions.map((lines) =>
        quantile(
          lines.map((worst) => worst[channel]),
          0.5,
        ),
      ),
    ),
  ) as Rgb;
}

function measureCell({ width, height, rgba }: Picture, paper: Paper, cell: number, ink: Ink): void {
  const { losses, density, marked, clutter } = ink;
  const paperGreen = paper.rgb[3 * cell + 1];
  const perRed = 255 / paper.rgb[3 * cell];
  const perGreen = 255 / paperGreen;
  const perBlue = 255 / paper.rgb[3 * cell + 2];
  const headroom = paper.headroom[cell] > SHADOW_EDGE_HEADROOM ? paper.headroom[cell] : 1;
  const leastRed = Math.floor((headroom * (255 - clutter[0])) / perRed);
  const leastGreen = Math.floor((headroom * (255 - clutter[1])) / perGreen);
  const leastBlue = Math.floor((headroom * (255 - clutter[2])) / perBlue);
  const left = (cell % paper.width) * paper.sidePx;
  const top = Math.floor(cell / paper.width) * paper.sidePx;
  const count = Math.min(paper.sidePx, width - left);
  for (let y = top, bottom = Math.min(height, top + paper.sidePx); y < bottom; y++) {
    const shift = (y + MARGIN_PX) * ink.width + MARGIN_PX - y * width;
    for (let at = 4 * (y * width + left), end = at + 4 * count; at < end; at += 4) {
      if (rgba[at] >= leastRed && rgba[at + 1] >= leastGreen && rgba[at + 2] >= leastBlue) continue;
      const opacity = rgba[at + 3] / 255;
      if (opacity === 0) continue;
      const light = headroom > 1 ? Math.min(headroom, Math.max(1, greenBeside(rgba, width, at) / paperGreen)) : 1;
      const red = Math.max(0, opacity * (255 - (rgba[at] * perRed) / light));
      const green = Math.max(0, opacity * (255 - (rgba[at + 1] * perGreen) / light));
      const blue = Math.max(0, opacity * (255 - (rgba[at + 2] * perBlue) / light));
      if (red <= clutter[0] && green <= clutter[1] && blue <= clutter[2]) continue;
      const to = at / 4 + shift;
      losses[3 * to] = red;
      losses[3 * to + 1] = green;
      losses[3 * to + 2] = blue;
      density[to] = red > green ? (red > blue ? red : blue) : green > blue ? green : blue;
      marked.push(to);
    }
  }
}

/** The level of the paper on both sides of a line, or zero off one. It finds lines at the edge of a shadow. */
function greenBeside(rgba: Uint8Array, width: number, at: number): number {
  const across = 4 * BESIDE_PX;
  const down = across * width;
  const level = Math.min(rgba[at + 1 - across], rgba[at + 1 + across]) || 0;
  const beside = BESIDE_TRUST * Math.max(level, Math.min(rgba[at + 1 - down], rgba[at + 1 + down]) || 0);
  return rgba[at + 1] < BESIDE_TRUST * beside ? beside : 0;
}

/** The loss that all three channels share: what makes ink dark, as against colourful. */
export function greyLoss(losses: Uint8Array, at: number): number {
  return Math.min(losses[3 * at], losses[3 * at + 1], losses[3 * at + 2]);
}
