import type { Mask } from '../../lib/raster/grid';
import type { Picture } from '../../lib/raster/picture';
import { inChunks, type Task } from '../../lib/tasks/task';
import { fillUnknown } from '../paper/cells';
import { findPaper, type Paper } from '../paper/find-paper';

/** How well a picture reads as marks on a sheet. Each runs from 0 to 1; rare things are given as square roots. */
export interface InkEvidence {
  /** Of the picture: beyond the sheet's edges. */
  offSheet: number;
  /** Of the sheet: bare paper, and lighter than the paper, which no ink can be. */
  bare: number;
  glare: number;
  /** Of the marks: lines, clear colour that lets light through, hues that no fur or skin has, and full black. */
  thin: number;
  translucent: number;
  cool: number;
  black: number;
  /** Of the changes from pixel to pixel: those as sudden as print. */
  sudden: number;
  /** Of the middle of the picture: paper seen between marks. */
  paperBetween: number;
  /** Of the edges of broad marks: as dark as the inside, as an outline or a pen's edge is. A thing's edge is blurred. */
  outlined: number;
}

export interface InkReading {
  evidence: InkEvidence;
  /** For each pixel: PAPER, MARK or 0 for neither. */
  kinds: Mask;
}

export const [PAPER, MARK] = [1, 2];

const CELLS_PER_SIDE = 54;
const LINE_REACH_PX = 3;
/** Shares of the paper's light. */
const BARE_LOSS = 0.04;
const MARK_LOSS = 0.15;
const GLARE = 1.08;
const COLOURED_SPREAD = 0.12;
const TRANSLUCENT_LIGHT = 0.8;
const BLACK_LIGHT = 0.25;
const SUDDEN_LOSS = 0.2;
const INSIDE_PX = 5;

type Counts = Omit<InkEvidence, 'paperBetween' | 'outlined'> & { marks: number; changes: number };

export function* readAsInk(thumbnail: Picture): Task<InkReading> {
  const { width, height } = thumbnail;
  const found = yield* findPaper(thumbnail, CELLS_PER_SIDE);
  const paper = { ...found, rgb: yield* fillUnknown(found, found.isBlank) };
  const kinds = { width, height, values: new Uint8Array(width * height) };
  const losses = new Float32Array(width * height);
  const ofMarks = { marks: 0, thin: 0, translucent: 0, cool: 0, black: 0 };
  const counts = { ...ofMarks, offSheet: 0, bare: 0, glare: 0, changes: 0, sudden: 0 };
  yield* inChunks(height, 32, (top, bottom) => {
    for (let y = top; y < bottom; y++) divideRow(thumbnail, paper, y, { losses, kinds: kinds.values, counts });
  });
  yield* inChunks(height - 2 * LINE_REACH_PX, 32, (top, bottom) => {
    for (let y = top; y < bottom; y++) countShapes(losses, width, y + LINE_REACH_PX, counts);
  });
  const sheet = Math.max(1, width * height - counts.offSheet);
  const amongMarks = (count: number): number => Math.sqrt(count / Math.max(1, counts.marks));
  const evidence = {
    offSheet: counts.offSheet / (width * height),
    bare: counts.bare / sheet,
    glare: Math.sqrt(counts.glare / sheet),
    thin: amongMarks(counts.thin),
    translucent: amongMarks(counts.translucent),
    cool: amongMarks(counts.cool),
    black: amongMarks(counts.black),
    sudden: counts.sudden / Math.max(1, counts.changes),
    paperBetween: paperBetweenMarks(kinds),
    outlined: outlinedShare(thumbnail, kinds),
  };
  return { evidence, kinds };
}

/** Off the sheet a loss is NaN, which fails every comparison. */
function divideRow(
  { width, rgba }: Picture,
  { rgb, sidePx, isOnSheet, width: cellsAcross }: Paper,
  y: number,
  { losses, kinds, counts }: { losses: Float32Array; kinds: Uint8Array; counts: Counts },
): void {
  for (let x = 0, at = y * width, firstCell = Math.floor(y / sidePx) * cellsAcross; x < width; x++, at++) {
    const cell = firstCell + ((x / sidePx) | 0);
    if (!isOnSheet[cell]) {
      losses[at] = NaN;
      counts.offSheet++;
      continue;
    }
    const red = rgba[4 * at] / rgb[3 * cell];
    const green = rgba[4 * at + 1] / rgb[3 * cell + 1];
    const blue = rgba[4 * at + 2] / rgb[3 * cell + 2];
    const loss = (losses[at] = 1 - Math.min(red, green, blue));
    if (red + green + blue > 3 * GLARE) counts.glare++;
    if (loss < BARE_LOSS && loss > -BARE_LOSS) counts.bare++;
    if (loss < 2 * BARE_LOSS) kinds[at] = PAPER;
    if (loss <= MARK_LOSS) continue;
    kinds[at] = MARK;
    counts.marks++;
    const most = Math.max(red, green, blue);
    if (most < BLACK_LIGHT) counts.black++;
    if (most - 1 + loss <= COLOURED_SPREAD) continue;
    if (most > TRANSLUCENT_LIGHT) counts.translucent++;
    if (red - green <= COLOURED_SPREAD / 3 || green < blue) counts.cool++;
  }
}

function countShapes(losses: Float32Array, width: number, y: number, counts: Counts): void {
  const down = LINE_REACH_PX * width;
  for (let at = y * width + LINE_REACH_PX, end = (y + 1) * width - LINE_REACH_PX; at < end; at++) {
    const change = Math.max(
      Math.abs(losses[at + 1] - losses[at - 1]),
      Math.abs(losses[at + width] - losses[at - width]),
    );
    if (change > BARE_LOSS) counts.changes++;
    if (change > SUDDEN_LOSS) counts.sudden++;
    if (!(losses[at] > MARK_LOSS)) continue;
    const half = losses[at] / 2;
    const isThinAcross = losses[at - LINE_REACH_PX] < half && losses[at + LINE_REACH_PX] < half;
    if (isThinAcross || (losses[at - down] < half && losses[at + down] < half)) counts.thin++;
  }
}

/** A thing in front of a wall hides it, while paper shows between the first and the last mark of a row. */
function paperBetweenMarks({ width, height, values }: Mask): number {
  const [left, top] = [Math.floor(width / 10), Math.floor(height / 10)];
  let between = 1;
  let paper = 0;
  for (let y = top; y < height - top; y += 2) {
    const row = values.subarray(y * width + left, (y + 1) * width - left);
    for (let x = row.indexOf(MARK), last = row.lastIndexOf(MARK); x < last; x++, between++)
      if (row[x] === PAPER) paper++;
  }
  return Math.sqrt(paper / between);
}

function outlinedShare({ rgba }: Picture, { width, height, values }: Mask): number {
  const light = (at: number): number => rgba[4 * at] + rgba[4 * at + 1] + rgba[4 * at + 2];
  // With no broad marks at all, the answer is that of a drawing.
  const counts = { edges: 4, outlined: 3 };
  const look = (at: number, step: number): void => {
    if (values[at + INSIDE_PX * step] !== MARK || (values[at + step] !== MARK && values[at + 2 * step] !== MARK))
      return;
    counts.edges++;
    const darkest = Math.min(light(at + step), light(at + 2 * step), light(at + 3 * step));
    if (darkest < light(at + INSIDE_PX * step) + 10) counts.outlined++;
  };
  for (let y = INSIDE_PX; y < height - INSIDE_PX; y++) {
    for (let at = y * width + INSIDE_PX, end = (y + 1) * width - INSIDE_PX; at < end; at++) {
      if (values[at] !== PAPER) continue;
      if (values[at + 1] !== PAPER) look(at, 1);
      if (values[at - 1] !== PAPER) look(at, -1);
      if (values[at + width] !== PAPER) look(at, width);
      if (values[at - width] !== PAPER) look(at, -width);
    }
  }
  return counts.outlined / counts.edges;
}
