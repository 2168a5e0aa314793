import { findComponents, paintComponents } from '../../lib/raster/components';
import type { Grid, Mask } from '../../lib/raster/grid';
import { maskAbove } from '../../lib/raster/threshold';
import { inBands, type Task } from '../../lib/tasks/task';
import type { Backdrop } from './find-backdrop';
import { nestingOf } from './nesting';

/** Gaps up to these are backdrop: anywhere in a clean picture, anywhere in a compressed one, and near its edges. */
const CLEAN_GAP = 4;
const COMPRESSED_GAP = 9;
const RINGING_GAP = 40;
const SAMPLED_ROWS = 64;
const LEAST_RIPPLES_PER_EDGE = 0.25;
/** Ringing never fills a cell and its four neighbours, but a pale part of the subject does. */
const CELL_PX = 6;
const PALE_REACH_CELLS = 2;

/** A clean edge climbs straight from the backdrop to the subject. A compressed one has faint ripples before it. */
function isCompressed({ width, height, values }: Grid<Uint8Array>): boolean {
  let ripples = 0;
  let edges = 0;
  for (let y = 0; y < height; y += Math.ceil(height / SAMPLED_ROWS)) {
    for (let i = y * width + 1, end = (y + 1) * width - 1; i < end; i++) {
      const gap = values[i];
      if (gap <= values[i - 1]) continue;
      if (gap > RINGING_GAP && values[i - 1] <= RINGING_GAP) edges++;
      else if (gap > 2 && gap <= RINGING_GAP && gap > values[i + 1]) ripples++;
    }
  }
  return ripples > LEAST_RIPPLES_PER_EDGE * edges;
}

const CELL_SPOTS = [
  [0, 0],
  [CELL_PX - 1, 0],
  [CELL_PX / 2, CELL_PX / 2],
  [0, CELL_PX - 1],
  [CELL_PX - 1, CELL_PX - 1],
];

function markPaleCells({ values, width }: Grid<Uint8Array>, tolerance: number, cells: Mask, row: number): void {
  const offsets = CELL_SPOTS.map(([x, y]) => y * width + x);
  for (let column = 0; column < cells.width; column++) {
    const corner = CELL_PX * (row * width + column);
    let isPale = true;
    for (let spot = 0; isPale && spot < offsets.length; spot++) {
      const gap = values[corner + offsets[spot]];
      isPale = gap > tolerance && gap <= 1.5 * RINGING_GAP;
    }
    if (isPale) cells.values[row * cells.width + column] = 1;
  }
}

/** Marks, in `near`, the cells within reach of the heart of a pale area. */
function markNearPale({ width, values }: Mask, near: Uint8Array, row: number): void {
  for (let column = 1, at = row * width + 1; column < width - 1; column++, at++) {
    if (!(values[at] && values[at - 1] && values[at + 1] && values[at - width] && values[at + width])) continue;
    const [left, right] = [Math.max(0, column - PALE_REACH_CELLS), Math.min(width, column + PALE_REACH_CELLS + 1)];
    for (let y = Math.max(0, row - PALE_REACH_CELLS); y <= row + PALE_REACH_CELLS; y++) {
      near.fill(1, y * width + left, y * width + right);
    }
  }
}

function addPalePixels(
  { values, width }: Grid<Uint8Array>,
  tolerance: number,
  near: Mask,
  row: number,
  mask: Uint8Array,
): void {
  for (let column = 0; column < near.width; column++) {
    if (!near.values[row * near.width + column]) continue;
    for (let y = 0, start = CELL_PX * (row * width + column); y < CELL_PX; y++, start += width) {
      for (let i = start; i < start + CELL_PX; i++) if (values[i] > tolerance) mask[i] = 1;
    }
  }
}

/**
 * A pale field is cut up by the lines on it into holes that are too narrow to have a heart. Blur can tint a small hole
 * too, so those count only in a piece that has a broad one.
 */
function* addPaleHoles({ values }: Grid<Uint8Array>, tolerance: number, mask: Mask): Task<void> {
  const found = yield* findComponents(mask);
  const { components, runs } = found;
  const [palePx, broadPx] = [0, 1].map(() => new Int32Array(components.length));
  runs.owners.forEach((owner, run) => {
    const lengthPx = runs.starts[run + 1] - runs.starts[run];
    if (values[runs.starts[run] + (lengthPx >> 1)] <= tolerance) return;
    palePx[owner] += lengthPx;
    if (lengthPx >= 2 * CELL_PX) broadPx[owner] += lengthPx;
  });
  yield;
  const { around } = nestingOf(found);
  const isMostly = (areasPx: Int32Array, id: number): boolean =>
    !components[id].value && around[id] >= 0 && areasPx[id] > components[id].areaPx / 2;
  const fielded = new Set(around.filter((_, id) => isMostly(broadPx, id)));
  const isSubject: number[] = [];
  components.forEach(({ value }, id) => {
    if (value && isSubject[around[id]]) fielded.add(id);
    isSubject.push(value || Number(isMostly(palePx, id) && fielded.has(around[id])));
  });
  yield* paintComponents(found, isSubject, mask.values);
}

/** The pixels whose colour is not the backdrop's. In a noisy picture a faint colour counts only where it is widespread. */
export function* subjectMask(gaps: Grid<Uint8Array>, { noise }: Backdrop): Task<Mask> {
  if (2 * noise <= CLEAN_GAP && !isCompressed(gaps)) return yield* maskAbove(gaps, CLEAN_GAP);
  const tolerance = Math.max(COMPRESSED_GAP, 2 * noise);
  const mask = yield* maskAbove(gaps, Math.max(tolerance, RINGING_GAP));
  const size = { width: Math.floor(gaps.width / CELL_PX), height: Math.floor(gaps.height / CELL_PX) };
  const [pale, near] = [0, 1].map((): Mask => ({ ...size, values: new Uint8Array(size.width * size.height) }));
  const eachRow = (work: (row: number) => void): Task<void> =>
    inBands(2 * gaps.width, size.height, (top, bottom) => {
      for (let row = top; row < bottom; row++) work(row);
    });
  yield* eachRow((row) => markPaleCells(gaps, tolerance, pale, row));
  yield* eachRow((row) => markNearPale(pale, near.values, row));
  if (near.values.includes(1)) yield* addPaleHoles(gaps, tolerance, mask);
  yield* eachRow((row) => addPalePixels(gaps, tolerance, near, row, mask.values));
  return mask;
}
