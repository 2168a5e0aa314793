import { boxBlur } from '../../lib/raster/blur';
import { findComponents, paintComponents } from '../../lib/raster/components';
import { distanceTransform } from '../../lib/raster/distance-transform';
import type { Grid } from '../../lib/raster/grid';
import { maskAbove } from '../../lib/raster/threshold';
import { inChunks, type Task } from '../../lib/tasks/task';
import { LISTED_PER_CHUNK } from '../trace/label-map';
import type { InkField } from './ink-field';

/** The parts of a drawing that were coloured in, on a coarse grid. */
export interface Areas {
  width: number;
  height: number;
  cellPx: number;
  /** 1 for the cells of an area and of the rim around it. */
  isArea: Uint8Array;
  /** Above 1, the gaps in a cell are the crayon's grain and were meant to be coloured. */
  solidity: Float32Array;
  /** 1 for the cells that are all colour. */
  isFull: Uint8Array;
  /** Each cell's mean colour, paper included, as three values. */
  rgb: Float32Array;
}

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
const FULL_COVER = 0.85;
/** A pale pixel beside a darker one counts for this much cover. */
const FLANK_COVER = 0.3;
/** Ink is dark from this loss in its lightest channel up. */
const DARK_LOSS = 110;

export function cellOf({ width, cellPx }: Areas, at: number, rowPx: number): number {
  return ((at / rowPx / cellPx) | 0) * width + (((at % rowPx) / cellPx) | 0);
}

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
      addCover(field, areas, pixels.slice(start, end), { weight, cover: cover.values, dark: dark.values }),
    );
  }
  const boxRadius = (sigmaMm: number): number => Math.max(0.5, Math.sqrt(3) * sigmaMm * cellsPerMm - 0.5);
  const near = (yield* boxBlur(cover, boxRadius(NEAR.sigmaMm))).values;
  const widePx = boxRadius(WIDE.sigmaMm);
  const wide = (yield* boxBlur({ width, height, values: near }, widePx)).values;
  // Most line drawings end here.
  if (!wide.some((share) => share > LEAST_WIDE_COVER)) return areas;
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
  areas.isArea = yield* wideParts(solid, cellsPerMm);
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
  { width, rgba }: InkField,
  areas: Areas,
  pixels: number[],
  { weight, cover, dark }: { weight: number; cover: Float32Array; dark: Float32Array },
): void {
  const { rgb, cellPx, width: cellsAcross } = areas;
  const share = 1 / cellPx ** 2;
  for (let i = 0; i < pixels.length; i++) {
    const at = 4 * pixels[i];
    const cell = ((pixels[i] / width / cellPx) | 0) * cellsAcross + (((pixels[i] % width) / cellPx) | 0);
    cover[cell] += weight * share;
    if (255 - Math.max(rgba[at], rgba[at + 1], rgba[at + 2]) > DARK_LOSS) dark[cell] += weight * share;
    rgb[3 * cell] -= (255 - rgba[at]) * share;
    rgb[3 * cell + 1] -= (255 - rgba[at + 1]) * share;
    rgb[3 * cell + 2] -= (255 - rgba[at + 2]) * share;
  }
}

/** Where a disc as wide as the narrowest area fits, and a rim around that. */
function* wideParts(solid: Grid<Uint8Array>, cellsPerMm: number): Task<Uint8Array> {
  const { width, height } = solid;
  const radius = (NARROWEST_AREA_MM / 2) * cellsPerMm;
  const depths = yield* distanceTransform(solid);
  const { values: cores } = yield* maskAbove(depths, radius);
  const found = yield* findComponents({ width, height, values: cores }, { diagonals: true });
  const isBroad = new Uint8Array(found.components.length);
  const { starts, owners } = found.runs;
  for (let run = 0; run < owners.length; run++) {
    for (let cell = starts[run]; cores[cell] && cell < starts[run + 1] && !isBroad[owners[run]]; cell++)
      if (depths.values[cell] > (LEAST_BREADTH_MM / 2) * cellsPerMm) isBroad[owners[run]] = 1;
  }
  yield* paintComponents(found, isBroad, cores);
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
