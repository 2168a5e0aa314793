import type { Rgb } from '../../lib/colour/lab';
import { findComponents, paintComponents, rootOf } from '../../lib/raster/components';
import type { Picture } from '../../lib/raster/picture';
import { quantile } from '../../lib/raster/quantile';
import { inChunks, type Task } from '../../lib/tasks/task';
import { fillUnknown, lightCells, type Cells } from './cells';
import { findSheet } from './find-sheet';
import { litPaperColour, TINT_TOLERANCE, tintGap } from './paper-tint';

/** The paper in each cell. Its colour is known only in the blank ones, until `withTrueSurface` fills in the rest. */
export interface Paper extends Cells {
  /** Its colour where it is well lit. */
  litRgb: Rgb;
  /** For each cell, whether it shows bare paper, and whether it lies on the sheet and not on the table around it. */
  isBlank: Uint8Array;
  isOnSheet: Uint8Array;
}

/** Light falls off by no more than this share from one cell to the next, where a hundred span the picture. */
const MOST_LIGHT_STEP = 0.035;
const MOST_TINT_STEP = 0.03;
/** Paper is up to this much rougher than its usual self. */
const ROUGHNESS = { factor: 3.2, extra: 0.015 };
/** Darker than this share of the lit paper, it is ink or a table, not a shadow. */
const DEEPEST_SHADOW = 0.25;
/** Shadows are lit by other light, so the tint strays this much further in full darkness. */
const SHADOW_TINT_GAP = 0.3;
/** A shadow falls from outside, so it lies along at least this share of the sheet's edge. */
const LEAST_SHADOW_EDGE_SHARE = 0.02;
/** Paper inside an outline is as light as this share of the paper outside it. */
const LEAST_ENCLOSED_LIGHT = 0.93;
const ENCLOSED_TINT_GAP = 0.055;
/** A shadow inside an outline matches the paper just outside it along this share of its border. */
const LEAST_CARRYING_SHARE = 0.3;
const ACROSS_LINE_CELLS = 3;
const LEAST_SHADOW_CELLS = 50;
/** A shadow's rim falls off by up to this share a cell, while a pen's edge is steeper still. */
const MOST_RIM_STEP = 0.16;
const MOST_RIM_TINT_STEP = 0.06;
const RIM_TINT_GAP = 0.04;
/** A second lamp changes the tint by this much in all, in steps far gentler than a crayon's. */
const OTHER_LAMP = { tintGap: 0.2, tintStep: 0.018 };
const LIGHTEST_SHADOW = 0.85;
const RIM = 2;

/** Cells that run into each other with no step between them, as the light on a sheet does. */
interface Patches {
  /** For each cell its patch, or -1 where it cannot be paper. */
  patchOf: Int32Array;
  sizes: Int32Array;
  /** The most roughness that lit paper shows. */
  roughest: number;
}

const lightOf = (rgb: ArrayLike<number>, cell: number): number => rgb[3 * cell] + rgb[3 * cell + 1] + rgb[3 * cell + 2];

export function* findPaper(picture: Picture, cellsPerSide: number): Task<Paper> {
  const cells = yield* lightCells(picture, cellsPerSide);
  const litRgb = litPaperColour(cells);
  yield;
  const patches = yield* smoothPatches(cells, litRgb);
  function* paperWithin(isOnSheet: Uint8Array): Task<Uint8Array> {
    const isAtEdge = edgeCellsOf(cells, isOnSheet);
    const isBlank = openPaper(cells, patches, litRgb, isAtEdge);
    yield* addShadows(cells, { ...patches, isAtEdge }, isBlank, litRgb);
    return isBlank;
  }
  let isBlank = yield* paperWithin(new Uint8Array(patches.patchOf.length).fill(1));
  // A shadow may hide much of the sheet's edge, so whatever could be paper counts in finding it.
  const mayBePaper = isBlank.map(
    (blank, cell) => blank || Number(patches.sizes[patches.patchOf[cell]] > LEAST_SHADOW_CELLS),
  );
  const isOnSheet = yield* findSheet(cells, { isBlank, mayBePaper }, litRgb);
  if (isOnSheet.includes(0)) isBlank = yield* paperWithin(isOnSheet);
  for (let cell = 0; cell < isBlank.length; cell++) isBlank[cell] &= isOnSheet[cell];
  yield* addEnclosedPaper(cells, patches, { isBlank, isOnSheet });
  const rgb = isBlank.includes(1) ? cells.rgb : cells.rgb.map((_, at) => litRgb[at % 3]);
  return { ...cells, rgb, litRgb, isBlank, isOnSheet };
}

/** The sheet's outermost cells, where a shadow comes onto it. */
function edgeCellsOf({ width, height }: Cells, isOnSheet: Uint8Array): Uint8Array {
  const isAtEdge = new Uint8Array(isOnSheet.length);
  for (let y = 0, cell = 0; y < height; y++) {
    for (let x = 0; x < width; x++, cell++) {
      const isInner = x > 0 && x < width - 1 && isOnSheet[cell - 1] && isOnSheet[cell + 1];
      if (isOnSheet[cell] && !(isInner && isOnSheet[cell - width] && isOnSheet[cell + width])) isAtEdge[cell] = 1;
    }
  }
  return isAtEdge;
}

function* smoothPatches({ width, height, rgb, roughness }: Cells, litRgb: Rgb): Task<Patches> {
  const patchOf = new Int32Array(width * height).fill(-1);
  const lit = lightOf(litRgb, 0);
  const usual: number[] = [];
  for (let cell = 0; cell < patchOf.length; cell += 7)
    if (tintGap(rgb, 3 * cell, litRgb, 0) < TINT_TOLERANCE) usual.push(roughness[cell]);
  const grain = quantile(usual, 0.15);
  const roughest = ROUGHNESS.factor * grain + ROUGHNESS.extra;
  const coarseness = Math.sqrt(100 / Math.max(width, height));
  const join = (cell: number, other: number): void => {
    if (patchOf[other] < 0) return;
    const ratio = lightOf(rgb, cell) / lightOf(rgb, other);
    if (Math.abs(ratio - 1) > MOST_LIGHT_STEP * coarseness + grain) return;
    if (tintGap(rgb, 3 * cell, rgb, 3 * other) > MOST_TINT_STEP * coarseness) return;
    patchOf[rootOf(patchOf, cell)] = rootOf(patchOf, other);
  };
  yield* inChunks(patchOf.length, 1024, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      const shade = Math.min(1, lightOf(rgb, cell) / lit);
      if (shade < DEEPEST_SHADOW || roughness[cell] * shade > roughest) continue;
      if (tintGap(rgb, 3 * cell, litRgb, 0) > TINT_TOLERANCE + SHADOW_TINT_GAP * (1 - shade)) continue;
      patchOf[cell] = cell;
      if (cell % width > 0) join(cell, cell - 1);
      if (cell >= width) join(cell, cell - width);
    }
  });
  const sizes = new Int32Array(patchOf.length);
  for (let cell = 0; cell < patchOf.length; cell++)
    if (patchOf[cell] >= 0) sizes[(patchOf[cell] = rootOf(patchOf, cell))]++;
  return { patchOf, sizes, roughest };
}

/** The patches that are paper whatever lies around them: the largest, the fully lit, and shadows from outside. */
function openPaper(
  { width, height, rgb }: Cells,
  { patchOf, sizes }: Patches,
  litRgb: Rgb,
  isAtEdge: Uint8Array,
): Uint8Array {
  const edgeCells = new Int32Array(sizes.length);
  const litCells = new Int32Array(sizes.length);
  const leastLit = LEAST_ENCLOSED_LIGHT * lightOf(litRgb, 0);
  let largest = 0;
  for (let cell = 0; cell < sizes.length; cell++) {
    const patch = patchOf[cell];
    if (patch < 0) continue;
    if (sizes[patch] > sizes[largest]) largest = patch;
    edgeCells[patch] += isAtEdge[cell];
    if (lightOf(rgb, cell) >= leastLit && tintGap(rgb, 3 * cell, litRgb, 0) < ENCLOSED_TINT_GAP) litCells[patch]++;
  }
  const leastEdge = LEAST_SHADOW_EDGE_SHARE * 2 * (width + height);
  const isBlank = new Uint8Array(sizes.length);
  for (let cell = 0; cell < sizes.length; cell++) {
    const patch = patchOf[cell];
    if (patch < 0) continue;
    if (patch === largest || edgeCells[patch] >= leastEdge || 3 * litCells[patch] > sizes[patch]) isBlank[cell] = 1;
  }
  return isBlank;
}

/** Follows the paper down the rims of shadows and creases, which are too steep to join it as patches. */
function* addShadows(
  cells: Cells,
  { roughest, isAtEdge }: Patches & { isAtEdge: Uint8Array },
  isBlank: Uint8Array,
  litRgb: Rgb,
): Task<void> {
  const { width, height, rgb, roughness } = cells;
  const lit = lightOf(litRgb, 0);
  const queue: number[] = [];
  for (let cell = 0; cell < isBlank.length; cell++) if (isBlank[cell]) queue.push(cell);
  const follow = (from: number, cell: number): void => {
    const shade = Math.min(1, lightOf(rgb, cell) / lit);
    const step = Math.abs(lightOf(rgb, cell) / lightOf(rgb, from) - 1);
    if (shade < DEEPEST_SHADOW || step > MOST_RIM_STEP || roughness[cell] * shade > roughest + step / 4) return;
    const tintStep = tintGap(rgb, 3 * cell, rgb, 3 * from);
    if (tintStep > MOST_RIM_TINT_STEP) return;
    const mostGap = tintStep * shade < OTHER_LAMP.tintStep ? OTHER_LAMP.tintGap : RIM_TINT_GAP;
    if (tintGap(rgb, 3 * cell, litRgb, 0) > mostGap + SHADOW_TINT_GAP * (1 - shade)) return;
    isBlank[cell] = RIM;
    queue.push(cell);
  };
  // A shadow goes on unchanged beyond a line that is drawn across it.
  const lines: number[] = [];
  const reach = (from: number, step: number): void => {
    follow(from, from + step);
    const beyond = from + 2 * step;
    if (isBlank[from + step] || isBlank[beyond] !== 0 || lightOf(rgb, from) > LIGHTEST_SHADOW * lit) return;
    if (step === 1 ? beyond % width === 0 : step === -1 && from % width < 2) return;
    if (Math.abs(lightOf(rgb, beyond) / lightOf(rgb, from) - 1) > 2 * MOST_LIGHT_STEP) return;
    follow(from, beyond);
    if (isBlank[beyond]) lines.push(from + step);
  };
  for (let head = 0; head < queue.length; yield) {
    for (const end = head + 4096; head < Math.min(end, queue.length); head++) {
      const cell = queue[head];
      if (cell % width > 0 && isBlank[cell - 1] === 0) reach(cell, -1);
      if (cell % width < width - 1 && isBlank[cell + 1] === 0) reach(cell, 1);
      if (isBlank[cell - width] === 0) reach(cell, -width);
      if (isBlank[cell + width] === 0) reach(cell, width);
    }
  }
  const crossed = lines.filter((cell) => !isBlank[cell]);
  for (const cell of crossed) isBlank[cell] = RIM;
  // Grey pencil shading has such rims too, but it does not come from outside.
  const found = yield* findComponents({ width, height, values: isBlank });
  const isPaper = found.components.map(({ value }) => Number(value === 1));
  const { starts, owners } = found.runs;
  owners.forEach((id, run) => {
    if (isBlank[starts[run]] === RIM && isAtEdge.subarray(starts[run], starts[run + 1]).includes(1)) isPaper[id] = 1;
  });
  yield* paintComponents(found, isPaper, isBlank);
  for (const cell of crossed) isBlank[cell] = 0;
}

/** Adds the patches that look like the paper nearest to them, and then those that carry it on beyond a line. */
function* addEnclosedPaper(
  cells: Cells,
  { patchOf }: Patches,
  { isBlank, isOnSheet }: Pick<Paper, 'isBlank' | 'isOnSheet'>,
): Task<void> {
  const { width, rgb } = cells;
  const enclosed = new Map<number, number[]>();
  for (let cell = 0; cell < patchOf.length; cell++) {
    if (patchOf[cell] < 0 || isBlank[cell] || !isOnSheet[cell]) continue;
    if (!enclosed.get(patchOf[cell])?.push(cell)) enclosed.set(patchOf[cell], [cell]);
  }
  const isLike = (cell: number, paper: ArrayLike<number>, other: number): boolean =>
    lightOf(rgb, cell) >= LEAST_ENCLOSED_LIGHT * lightOf(paper, other) &&
    tintGap(rgb, 3 * cell, paper, 3 * other) < ENCLOSED_TINT_GAP;
  const steps = [1, -1, width, -width].map((step) => ACROSS_LINE_CELLS * step);
  const carriesOn = (patch: number[]): boolean => {
    let facing = 0;
    let carrying = 0;
    for (let i = 0; i < 4 * patch.length; i++) {
      const beyond = patch[i >> 2] + steps[i & 3];
      if (!isBlank[beyond]) continue;
      facing++;
      if (isLike(patch[i >> 2], rgb, beyond)) carrying++;
    }
    return carrying > LEAST_CARRYING_SHARE * facing + 2;
  };
  function* addWhere(isPaper: (patch: number[]) => boolean): Task<boolean> {
    const before = enclosed.size;
    let seen = 0;
    for (const [id, patch] of enclosed) {
      if (isPaper(patch) && enclosed.delete(id)) for (const cell of patch) isBlank[cell] = 1;
      if (++seen % 64 === 0) yield;
    }
    return enclosed.size < before;
  }
  const expected = yield* fillUnknown(cells, isBlank);
  yield* addWhere((patch) => 2 * patch.filter((cell) => isLike(cell, expected, cell)).length > patch.length);
  // Ruling cuts a shadow into strips, each of which carries on the last.
  while (yield* addWhere(carriesOn));
}
