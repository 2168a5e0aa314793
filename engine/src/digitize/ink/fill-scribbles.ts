import { chroma } from '../../lib/colour/difference';
import { labOfRgb, type Rgb } from '../../lib/colour/lab';
import { blur } from '../../lib/raster/blur';
import type { Grid } from '../../lib/raster/grid';
import { inChunks, type Task } from '../../lib/tasks/task';
import { BARE, LISTED_PER_CHUNK, MARGIN_PX, type LabelMap } from '../trace/label-map';
import type { Strokes } from './select-strokes';

/** The streaks of a scribble lie about this share of the drawing's length apart. */
const STREAK_SHARE = 0.013;
/** Where a pen is this solid, the whole was meant to be. Dark pens write, so they need more. */
const SOLID_COVER = { crayon: 0.46, dark: 1.1 };
const NEAR_SIGMA_CELLS = 0.8;
const WIDE_SIGMA_CELLS = 2.6;
const COLOURED_IN_COVER = 0.6;
const MOST_RAISE = 1.5;
const CRAYON_CHROMA = 25;
/** A pen this much darker than a coloured area is a line on it, and stays. */
const LINE_LIGHTNESS = 12;

interface Colouring {
  labels: LabelMap;
  cellPx: number;
  /** For each pen, how solidly it covers the paper around each cell. */
  covers: Grid<Float32Array>[];
  lightness: number[];
  solidCovers: number[];
}

/**
 * Turns each scribbled area into a solid one of its main pen, and leaves the darker lines that cross it.
 * Returns the labels of the crayons that were used for colouring in.
 */
export function* fillScribbles(strokes: Strokes, pens: Rgb[], drawingSidePx: number): Task<Set<number>> {
  const cellPx = Math.max(2, Math.round(0.9 * STREAK_SHARE * drawingSidePx));
  const covers: Grid<Float32Array>[] = [];
  for (const counts of yield* coverByCell(strokes, pens.length, cellPx)) covers.push(yield* solidity(counts));
  const labs = pens.map((rgb) => labOfRgb(...rgb));
  const colouring = {
    labels: strokes.labels,
    cellPx,
    covers,
    lightness: labs.map(([lightness]) => lightness),
    solidCovers: labs.map((lab) => SOLID_COVER[chroma(lab) > CRAYON_CHROMA ? 'crayon' : 'dark']),
  };
  const { width, height } = covers[0];
  yield* inChunks(width * (height - 1) - 1, Math.ceil(LISTED_PER_CHUNK / cellPx ** 2), (start, end) => {
    for (let cell = start; cell < end; cell++) colourBetweenCells(colouring, cell);
  });
  const hasColouredIn = (pen: number): boolean =>
    colouring.solidCovers[pen] === SOLID_COVER.crayon && covers[pen].values.some((cover) => cover > COLOURED_IN_COVER);
  return new Set(pens.flatMap((_, pen) => (hasColouredIn(pen) ? [pen + 1] : [])));
}

/** A pen's cover nearby, raised where it also covers the wider surroundings and lowered where it does not, as in writing. */
function* solidity(counts: Grid<Float32Array>): Task<Grid<Float32Array>> {
  const near = yield* blur(counts, NEAR_SIGMA_CELLS);
  const wide = (yield* blur(counts, WIDE_SIGMA_CELLS)).values;
  return { ...near, values: near.values.map((cover, cell) => cover * Math.min(MOST_RAISE, 0.35 + 1.6 * wide[cell])) };
}

function* coverByCell({ labels, pixels }: Strokes, penCount: number, cellPx: number): Task<Grid<Float32Array>[]> {
  const width = Math.ceil(labels.width / cellPx) + 1;
  const height = Math.ceil(labels.height / cellPx) + 1;
  const counts = Array.from({ length: penCount }, () => new Float32Array(width * height));
  yield* inChunks(pixels.length, 2 * LISTED_PER_CHUNK, (start, end) => {
    const { values, width: rowPx } = labels;
    for (let i = start, share = 1 / cellPx ** 2; i < end; i++) {
      const at = pixels[i];
      if (values[at] === BARE) continue;
      // Cells are centred on multiples of their side, so that the squares between centres start on whole pixels.
      const column = (((at % rowPx) + 0.5) / cellPx + 0.5) | 0;
      const row = ((((at / rowPx) | 0) + 0.5) / cellPx + 0.5) | 0;
      counts[values[at] - 1][row * width + column] += share;
    }
  });
  return counts.map((values) => ({ width, height, values }));
}

/** Colours the square whose corners are the centres of `cell` and its neighbours to the right and below. */
function colourBetweenCells({ labels, cellPx, covers, lightness, solidCovers }: Colouring, cell: number): void {
  const { width } = covers[0];
  const present: number[] = [];
  let most = 0;
  for (let pen = 0; pen < covers.length; pen++) {
    const { values } = covers[pen];
    const cover = Math.max(values[cell], values[cell + 1], values[cell + width], values[cell + width + 1]);
    most += cover;
    if (cover > 0.1) present.push(pen);
  }
  if (most < SOLID_COVER.crayon) return;
  const left = (cell % width) * cellPx;
  const top = Math.floor(cell / width) * cellPx;
  const right = Math.min(left + cellPx, labels.width - MARGIN_PX);
  const bottom = Math.min(top + cellPx, labels.height - MARGIN_PX);
  for (let y = Math.max(MARGIN_PX, top); y < bottom; y++) {
    const down = (y - top + 0.5) / cellPx;
    for (let x = Math.max(MARGIN_PX, left); x < right; x++) {
      const across = (x - left + 0.5) / cellPx;
      let total = 0;
      let main = 0;
      let mainCover = 0;
      for (let i = 0; i < present.length; i++) {
        const { values } = covers[present[i]];
        const above = values[cell] + (values[cell + 1] - values[cell]) * across;
        const below = values[cell + width] + (values[cell + width + 1] - values[cell + width]) * across;
        const cover = above + (below - above) * down;
        total += cover;
        if (cover <= mainCover) continue;
        mainCover = cover;
        main = present[i];
      }
      const at = y * labels.width + x;
      const own = labels.values[at];
      if (total < solidCovers[main] || (own !== BARE && lightness[own - 1] < lightness[main] - LINE_LIGHTNESS))
        continue;
      labels.values[at] = main + 1;
    }
  }
}
