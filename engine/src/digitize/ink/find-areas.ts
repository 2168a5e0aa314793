import { boxBlur } from '../../lib/raster/blur';
import { findComponents, paintComponents } from '../../lib/raster/components';
import { distanceTransform } from '../../lib/raster/distance-transform';
import type { Grid } from '../../lib/raster/grid';
import { maskAbove } from '../../lib/raster/threshold';
import { inChunks, type Task } from '../../lib/tasks/task';
import { LISTED_PER_CHUNK } from '../trace/label-map';
import type { Areas } from './area-cells';
import type { InkField } from './ink-field';
import { keepWhites } from './keep-whites';
import { addPaleWash } from './pale-wash';

const CELL_MM = 0.5;
/** Anything narrower is a line. */
const NARROWEST_AREA_MM = 2.6;
/** An area is this wide somewhere, or a thick line would break into areas wherever it swells a little. */
const LEAST_BREADTH_MM = 3.8;
const RIM_MM = 0.6;
/** A scribble covers this much of the paper close by, and this much further round, which writing never does. */
const NEAR = { sigmaMm: 0.7, crayonCover: 0.6, darkCover: 0.76 };
const WIDE = { sigmaMm: 1.8, crayonCover: 0.52, darkCover: 0.7, pittedCover: 0.68 };
/** The least that the smallest area covers of its surroundings. */
const LEAST_WIDE_COVER = 0.3;
/** With less than this share of plain marks in its core, a tint may be only the light, or the blur inside a loop. */
const LEAST_MARKED = { share: 0.12, smallShare: 0.6, largeMm2: 12 };
const FULL_COVER = 0.85;
/** A pale pixel beside a darker one counts for this much cover. */
const FLANK_COVER = 0.3;
const DARK_DENSITY = 140;

export function* findAreas(field: InkField): Task<Areas> {
  const cellPx = Math.max(2, Math.round(CELL_MM * field.pxPerMm));
  const [width, height] = [Math.ceil(field.width / cellPx), Math.ceil(field.height / cellPx)];
  const count = width * height;
  const cellsPerMm = field.pxPerMm / cellPx;
  const rgb = new Float32Array(3 * count).fill(255);
  const [isArea, isFull] = [new Uint8Array(count), new Uint8Array(count)];
  const areas: Areas = { width, height, cellPx, rgb, isArea, isFull, solidity: new Float32Array(count) };
  const cover = { width, height, values: new Float32Array(count) };
  const dark = { width, height, values: new Float32Array(count) };
  for (const [pixels, weight] of [
    [field.marked, 1],
    [field.flanks, FLANK_COVER],
  ] as const) {
    yield* inChunks(pixels.length, 2 * LISTED_PER_CHUNK, (start, end) =>
      addCover(field, areas, pixels.subarray(start, end), { weight, cover: cover.values, dark: dark.values }),
    );
  }
  const marked = cover.values.slice();
  yield* addPaleWash(field, areas, cover.values);
  const boxRadius = (sigmaMm: number): number => Math.max(0.5, Math.sqrt(3) * sigmaMm * cellsPerMm - 0.5);
  const near = (yield* boxBlur(cover, boxRadius(NEAR.sigmaMm))).values;
  const widePx = boxRadius(WIDE.sigmaMm);
  const wide = (yield* boxBlur({ width, height, values: near }, widePx)).values;
  // Most line drawings end here.
  if (!(yield* maskAbove({ width, height, values: wide }, LEAST_WIDE_COVER)).values.includes(1)) return areas;
  const wideDark = (yield* boxBlur(dark, widePx)).values;
  const solid = { width, height, values: new Uint8Array(count) };
  yield* inChunks(count, 2 * LISTED_PER_CHUNK, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      if (near[cell] < 0.1) continue;
      areas.solidity[cell] = solidityOf(near[cell], wide[cell], wideDark[cell] / wide[cell]);
      if (areas.solidity[cell] > 1 || cover.values[cell] > FULL_COVER) solid.values[cell] = 1;
      if (cover.values[cell] > FULL_COVER) isFull[cell] = 1;
    }
  });
  areas.isArea = yield* wideParts(solid, marked, cellsPerMm);
  yield* keepWhites(areas, cellsPerMm);
  return areas;
}

/** White left among dark ink was meant, as in a number on a shirt. Among crayon it is grain. */
function solidityOf(near: number, wide: number, darkShare: number): number {
  const nearNeeded = NEAR.crayonCover + darkShare * (NEAR.darkCover - NEAR.crayonCover);
  const wideNeeded = WIDE.crayonCover + darkShare * (WIDE.darkCover - WIDE.crayonCover);
  const asPit = Math.min(wide / WIDE.pittedCover, near / (0.45 + darkShare / 2));
  return Math.max(asPit, Math.min(near / nearNeeded, (wide + near / 4) / (wideNeeded + 0.1)));
}

function addCover(
  { width, rgba, density }: InkField,
  areas: Areas,
  pixels: Int32Array,
  { weight, cover, dark }: { weight: number; cover: Float32Array; dark: Float32Array },
): void {
  const { rgb, cellPx, width: cellsAcross } = areas;
  const share = 1 / cellPx ** 2;
  const darkDensity = DARK_DENSITY;
  // Neighbours in the list mostly share a cell, and are summed first.
  for (let i = 0, count = pixels.length; i < count;) {
    const first = pixels[i];
    const x = first % width;
    const cell = ((first / width / cellPx) | 0) * cellsAcross + ((x / cellPx) | 0);
    let red = 0;
    let green = 0;
    let blue = 0;
    let darkCount = 0;
    const from = i;
    for (const end = first + cellPx - (x % cellPx); i < count && pixels[i] < end; i++) {
      const at = 4 * pixels[i];
      red += 255 - rgba[at];
      green += 255 - rgba[at + 1];
      blue += 255 - rgba[at + 2];
      if (density[at >> 2] > darkDensity) darkCount++;
    }
    cover[cell] += (i - from) * weight * share;
    dark[cell] += darkCount * weight * share;
    rgb[3 * cell] -= red * share;
    rgb[3 * cell + 1] -= green * share;
    rgb[3 * cell + 2] -= blue * share;
  }
}

/** Where a disc as wide as the narrowest area fits, and a rim around that. */
function* wideParts(solid: Grid<Uint8Array>, marked: Float32Array, cellsPerMm: number): Task<Uint8Array> {
  const { width, height } = solid;
  const radius = (NARROWEST_AREA_MM / 2) * cellsPerMm;
  const depths = yield* distanceTransform(solid);
  const { values: cores } = yield* maskAbove(depths, radius);
  const found = yield* findComponents({ width, height, values: cores }, { diagonals: true });
  const isBroad = new Uint8Array(found.components.length);
  const markedCells = new Float32Array(isBroad.length);
  const { starts, owners } = found.runs;
  for (let run = 0; run < owners.length; run++) {
    for (let cell = starts[run]; cores[cell] && cell < starts[run + 1]; cell++) {
      if (depths.values[cell] > (LEAST_BREADTH_MM / 2) * cellsPerMm) isBroad[owners[run]] = 1;
      markedCells[owners[run]] += marked[cell];
    }
  }
  const isDrawn = found.components.map(({ areaPx }, id) => {
    const isLarge = areaPx > LEAST_MARKED.largeMm2 * cellsPerMm ** 2;
    return markedCells[id] > LEAST_MARKED[isLarge ? 'share' : 'smallShare'] * areaPx ? isBroad[id] : 0;
  });
  yield* paintComponents(found, isDrawn, cores);
  const reach = radius + RIM_MM * cellsPerMm;
  const isWide = cores.slice();
  const stamp = (cell: number): void => {
    const [x, y] = [cell % width, Math.floor(cell / width)];
    for (let row = Math.max(0, Math.ceil(y - reach)); row <= Math.min(height - 1, y + reach); row++) {
      const half = Math.floor(Math.sqrt(reach ** 2 - (row - y) ** 2));
      isWide.fill(1, row * width + Math.max(0, x - half), row * width + Math.min(width, x + half + 1));
    }
  };
  yield* inChunks(cores.length, LISTED_PER_CHUNK, (start, end) => {
    for (let cell = start; cell < end; cell++)
      if (cores[cell] && !(cores[cell - 1] && cores[cell + 1] && cores[cell - width] && cores[cell + width]))
        stamp(cell);
  });
  return isWide;
}
