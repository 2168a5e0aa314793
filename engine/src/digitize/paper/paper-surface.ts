import { boxBlur } from '../../lib/raster/blur';
import { quantile } from '../../lib/raster/quantile';
import { inChunks, type Task } from '../../lib/tasks/task';
import type { Paper } from './find-paper';
import { interpolateCells } from './interpolate-cells';
import { tintGap } from './paper-tint';

/** The tint of open paper changes by less than this from cell to cell. A marked cell counts as this much change. */
const RESTLESS = { most: 0.014, ofMark: 0.028 };
const CALM_RADIUS_CELLS = 2;
/** A page with less open paper than this share is coloured from edge to edge. */
const LEAST_OPEN_SHARE = 0.04;
/** A scrap of paper among marks is within this tint and this share of the light of the open paper around them. */
const SCRAP = { tintGap: 0.03, leastLight: 0.92 };
/** Blank cells with less than this share of the light are in a shadow, whose tint is restless too. */
const DEEP_SHADE = 0.62;
const WHITEST_SHARE = 0.97;
const CELLS_PER_CHUNK = 2048;

/**
 * Pale crayon passes for paper here and there, and dividing by that would erase it.
 * So only open paper is believed, and other blank cells as far as they agree with it.
 */
export function* withTrueSurface(paper: Paper): Task<Paper> {
  const { width, height, rgb, isBlank } = paper;
  const weights = yield* openCells(paper);
  let openCount = 0;
  for (let cell = 0; cell < weights.length; cell++) openCount += weights[cell];
  if (openCount < LEAST_OPEN_SHARE * weights.length) return yield* paperUnderColouring(paper);
  const expected = yield* interpolateCells({ width, height, rgb, weights });
  yield* inChunks(weights.length, CELLS_PER_CHUNK, (start, end) => {
    for (let cell = start, at = 3 * start; cell < end; cell++, at += 3) {
      if (weights[cell] || !isBlank[cell]) continue;
      const isAsLight = rgb[at + 1] >= SCRAP.leastLight * expected[at + 1];
      const isInShade = rgb[at + 1] < DEEP_SHADE * paper.litRgb[1];
      if (isInShade || (isAsLight && tintGap(rgb, at, expected, at) < SCRAP.tintGap)) weights[cell] = 1;
    }
  });
  return { ...paper, isBlank: weights, rgb: yield* interpolateCells({ width, height, rgb, weights }) };
}

/** The blank cells in and beside broad stretches of one tint. */
function* openCells({ width, height, rgb, isBlank }: Paper): Task<Uint8Array> {
  const values = new Float32Array(isBlank.length).fill(RESTLESS.ofMark);
  yield* inChunks(values.length, CELLS_PER_CHUNK, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      if (!isBlank[cell]) continue;
      // Across and down by turns.
      const other = cell + (cell & 1 ? width : 1);
      values[cell] = isBlank[other] ? tintGap(rgb, 3 * cell, rgb, 3 * other) : 0;
    }
  });
  const restless = (yield* boxBlur({ width, height, values }, CALM_RADIUS_CELLS)).values;
  for (let cell = 0; cell < values.length; cell++) values[cell] = restless[cell] < RESTLESS.most ? 1 : 0;
  const calmShare = (yield* boxBlur({ width, height, values }, CALM_RADIUS_CELLS)).values;
  return isBlank.map((blank, cell) => (calmShare[cell] > 0.2 ? blank : 0));
}

/** Crayon only takes light away, so each channel's highest levels are the paper's, and the best of them shows the light. */
function* paperUnderColouring(paper: Paper): Task<Paper> {
  const { width, height, rgb, isBlank } = paper;
  const blank = [...isBlank.keys()].filter((cell) => isBlank[cell]);
  if (blank.length === 0) return paper;
  const levelsOf = (channel: number): number[] => blank.map((cell) => rgb[3 * cell + channel]);
  const white = [0, 1, 2].map((channel) => quantile(levelsOf(channel), WHITEST_SHARE));
  yield;
  const lit = new Float32Array(rgb.length);
  for (const cell of blank) {
    const light = Math.max(rgb[3 * cell] / white[0], rgb[3 * cell + 1] / white[1], rgb[3 * cell + 2] / white[2]);
    for (let channel = 0; channel < 3; channel++) lit[3 * cell + channel] = light * white[channel];
  }
  const isBare = new Uint8Array(isBlank.length);
  return { ...paper, isBlank: isBare, rgb: yield* interpolateCells({ width, height, rgb: lit, weights: isBlank }) };
}
