import { inChunks, type Task } from '../../lib/tasks/task';
import { LISTED_PER_CHUNK } from '../trace/label-map';
import { cellOf, type Areas } from './area-cells';
import { joinPatches, type CellLosses } from './crayon-patches';
import { nearestPen, swatchOf, type Swatch } from './find-pens';
import type { InkField } from './ink-field';
import { crayonColour, hueLevels } from './pen-colour';
import { emptyList, listed } from './pixel-list';

/** The areas in patches of one crayon each, without the paper's grain or the lines over it. */
export interface Colouring {
  cells: Int32Array;
  /** For each of those cells, by its number. */
  patchOf: Int32Array;
  swatches: Map<number, Swatch>;
  /** The broad patches that proved to be paper. A small one has no swatch, and goes with the colouring that it touches. */
  blanks: number[];
}

/** The colouring's pixels, and where the lines over it lie. */
export interface ColouredPixels {
  coloured: Int32Array;
  /** 1 for the pixels on a line and in its blur. */
  nearLines: Uint8Array;
  /** 1 for the cells that a line's middle passes through. */
  walls: Uint8Array;
}

/** A cell at a patch's border may be a mix of two crayons, and has this share of a say in finding the pens. */
const BORDER_WEIGHT = 0.3;
/** A patch this pale and this grey is paper in the blur of the marks around it. */
const PAPER = { mostLoss: 55, hueLevels: 6, hueShare: 0.3 };
const LEAST_BLANK_MM2 = 6;
export const UNCOLOURED = 254;
const DARKNESS_SAY = 0.6;
const BLURRED_SAY = 0.03;
/** A cell with this many of its eight neighbours in one other pen goes over to it. */
const OUTVOTED = 5;

export function* measureColouring(field: InkField, areas: Areas, pixels: ColouredPixels): Task<Colouring> {
  const measured = yield* cellLosses(field, areas, pixels);
  const { width, cells, sizes, losses, weights } = measured;
  const own = losses.slice();
  const sums = new Float32Array(4 * sizes.length);
  const patchOf = yield* joinPatches(measured);
  const inner = new Int32Array(sizes.length);
  const swatches = new Map<number, Swatch>();
  const blanks: number[] = [];
  const cellMm2 = (areas.cellPx / field.pxPerMm) ** 2;
  yield* inChunks(cells.length, 2 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const cell = cells[i];
      const patch = patchOf[cell];
      for (let channel = 0; channel < 3; channel++)
        sums[4 * patch + channel] += weights[cell] * own[3 * cell + channel];
      sums[4 * patch + 3] += weights[cell];
      if (patchOf[cell - 1] !== patch || patchOf[cell + 1] !== patch) continue;
      if (patchOf[cell - width] === patch && patchOf[cell + width] === patch) inner[patch]++;
    }
  });
  yield* inChunks(cells.length, LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const patch = cells[i];
      if (patchOf[patch] !== patch) continue;
      const seen = [0, 1, 2].map((channel) => 255 - losses[3 * patch + channel]);
      const pressed = [0, 1, 2].map((channel) => 255 - sums[4 * patch + channel] / sums[4 * patch + 3]);
      if (isPaper(seen)) {
        if (inner[patch] * cellMm2 > LEAST_BLANK_MM2) blanks.push(patch);
        continue;
      }
      const say = inner[patch] + BORDER_WEIGHT * (sizes[patch] - inner[patch]);
      const doubt = Math.max(0, 1 - (2.5 * inner[patch]) / sizes[patch]);
      swatches.set(patch, swatchOf(crayonColour(pressed, seen), say * cellMm2, doubt));
    }
  });
  return { cells, patchOf, swatches, blanks };
}

function isPaper(seen: number[]): boolean {
  const loss = 255 - Math.min(...seen);
  return loss < PAPER.mostLoss && hueLevels(seen) < PAPER.hueLevels + PAPER.hueShare * loss;
}

function* cellLosses(
  field: InkField,
  areas: Areas,
  { coloured, nearLines, walls }: ColouredPixels,
): Task<CellLosses & { weights: Float32Array }> {
  const losses = new Float32Array(3 * walls.length);
  const totals = new Float32Array(walls.length);
  const cells = emptyList(walls.length);
  yield* inChunks(coloured.length, 4 * LISTED_PER_CHUNK, (start, end) => {
    const { rgba, width } = field;
    // Every other pixel is enough.
    for (let i = start; i < end; i += 2) {
      const at = coloured[i];
      const cell = cellOf(areas, at, width);
      if (walls[cell] || rgba[4 * at + 3] === 0) continue;
      const red = 255 - rgba[4 * at];
      const green = 255 - rgba[4 * at + 1];
      const blue = 255 - rgba[4 * at + 2];
      // A crayon shows its true colour where it was pressed hard, and not where a dark line's blur dulls it.
      const spread = (red > green ? red - green : green - red) + (blue > green ? blue - green : green - blue);
      const strength = 1 + spread + DARKNESS_SAY * green;
      const weight = strength * strength * (nearLines[at] ? BLURRED_SAY : 1);
      if (totals[cell] === 0) cells.items[cells.count++] = cell;
      totals[cell] += weight;
      losses[3 * cell] += weight * red;
      losses[3 * cell + 1] += weight * green;
      losses[3 * cell + 2] += weight * blue;
    }
  });
  const sizes = new Int32Array(walls.length);
  yield* inChunks(cells.count, 2 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const cell = cells.items[i];
      for (let at = 3 * cell; at < 3 * cell + 3; at++) losses[at] /= totals[cell];
      sizes[cell] = 1;
    }
  });
  return { width: areas.width, cells: listed(cells), sizes, losses, weights: totals };
}

/** For each cell, its pen's number from 1 up, UNCOLOURED, or zero where it has no colour of its own. */
export function* labelAreas(
  { cells, patchOf, swatches, blanks }: Colouring,
  { width }: Areas,
  pens: Swatch[],
): Task<Uint8Array> {
  const labels = new Uint8Array(patchOf.length);
  for (const [patch, { tone }] of swatches) labels[patch] = 1 + nearestPen(pens, tone);
  for (const patch of blanks) labels[patch] = UNCOLOURED;
  yield;
  for (let i = 0; i < cells.length; i++) labels[cells[i]] = labels[patchOf[cells[i]]];
  const steps = [-width, 1, width, -1, -width - 1, 1 - width, width - 1, width + 1];
  yield* inChunks(cells.length, LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const cell = cells[i];
      const own = labels[cell];
      for (let side = 0; side < 4; side++) {
        const rival = labels[cell + steps[side]];
        if (rival === own || !rival) continue;
        let votes = 0;
        for (let other = 0; other < 8; other++) if (labels[cell + steps[other]] === rival) votes++;
        if (votes >= OUTVOTED) labels[cell] = rival;
        break;
      }
    }
  });
  return labels;
}
