import type { Rgb } from '../../lib/colour/lab';
import { joinBounds, type Bounds } from '../../lib/geometry/bounds';
import { findComponents, paintComponents, type Components } from '../../lib/raster/components';
import { inChunks, type Task } from '../../lib/tasks/task';
import { wordGapSquared } from '../picture/pixels';
import type { LabelMap } from './label-map';

/** The border of two patches. Both hold the same object. */
export interface Seam {
  lengthPx: number;
  /** The step in RGB between the pure colours on its two sides, summed along it. */
  steps: number;
}

/** A connected area of one ink. */
export interface Patch {
  /** Its place among the components. */
  index: number;
  label: number;
  areaPx: number;
  bounds: Bounds;
  /** Its pure colours as the picture shows them, summed over its area. */
  colours: Rgb;
  firstLabel: number;
  /** Once others have joined it, its area by the label that each part first had. */
  inkAreasPx?: Map<number, number>;
  seams: Map<Patch, Seam>;
  /** The patch that it became part of. */
  host?: Patch;
}

export interface Patchwork {
  /** One for each component. The first is the margin, which stays. */
  patches: Patch[];
  /** What `standing` last found. */
  lastStanding: Patch[];
  found: Components;
  pxPerMm: number;
}

/** A picture's pixels as words, and for each the offset to the one that shows its colour unmixed. */
export interface PureColours {
  words: Int32Array;
  near: Int16Array;
}

const ROWS_PER_CHUNK = 8;
/** A slanting line's staircase of pixel sides is longer than the line. */
const STAIRCASE = 1.2;

function addSeam(one: Patch, other: Patch, lengthPx: number, steps: number): void {
  const seam = one.seams.get(other);
  if (seam) {
    seam.lengthPx += lengthPx;
    seam.steps += steps;
    return;
  }
  const added = { lengthPx, steps };
  one.seams.set(other, added);
  other.seams.set(one, added);
}

function stepBetween({ words, near }: PureColours, one: number, other: number): number {
  return Math.sqrt(wordGapSquared(words[one + near[one]], words[other + near[other]]));
}

function addColour({ colours }: Patch, { words, near }: PureColours, pixel: number, areaPx: number): void {
  const word = words[pixel + near[pixel]];
  colours[0] += areaPx * (word & 255);
  colours[1] += areaPx * ((word >> 8) & 255);
  colours[2] += areaPx * ((word >> 16) & 255);
}

function measureRow({ patches, found }: Patchwork, y: number, pure?: PureColours): void {
  const { width } = found;
  const { starts, firstOfRow, owners } = found.runs;
  const first = firstOfRow[y];
  let above = firstOfRow[y - 1];
  for (let run = first, end = firstOfRow[y + 1]; run < end; run++) {
    const owner = owners[run];
    const patch = patches[owner];
    const start = starts[run];
    const length = starts[run + 1] - start;
    if (pure) addColour(patch, pure, start + (length >> 1), length);
    if (run > first) addSeam(patch, patches[owners[run - 1]], 1, pure ? stepBetween(pure, start, start - 1) : 0);
    for (let at = start - width, last = at + length; at < last;) {
      const aboveEnd = starts[above + 1];
      const to = aboveEnd < last ? aboveEnd : last;
      if (owners[above] !== owner) {
        const sample = (at + to) >> 1;
        const step = pure ? stepBetween(pure, sample, sample + width) : 0;
        addSeam(patch, patches[owners[above]], to - at, (to - at) * step);
      }
      if (to === aboveEnd) above++;
      at = to;
    }
  }
}

/** The connected areas of one label, and which ones touch. Colours and steps are measured only if `pure` is given. */
export function* findPatches(labels: LabelMap, pxPerMm: number, pure?: PureColours): Task<Patchwork> {
  const found = yield* findComponents(labels);
  const patches = found.components.map(({ value, areaPx, bounds }, index): Patch => ({
    index,
    label: value,
    firstLabel: value,
    areaPx,
    bounds,
    colours: [0, 0, 0],
    seams: new Map(),
    inkAreasPx: undefined,
    host: undefined,
  }));
  const patchwork = { patches, lastStanding: patches.slice(1), found, pxPerMm };
  yield* inChunks(labels.height - 1, ROWS_PER_CHUNK, (top, bottom) => {
    for (let y = top; y < bottom; y++) measureRow(patchwork, y + 1, pure);
  });
  return patchwork;
}

export function hostOf(patch: Patch): Patch {
  let host = patch;
  while (host.host) host = host.host;
  if (patch.host) patch.host = host;
  return host;
}

/** The patches that are not part of another, smallest first, without the margin. */
export function standing(patchwork: Patchwork): Patch[] {
  const left = patchwork.lastStanding.filter(({ host }) => !host);
  const count = left.length;
  // Sorting plain numbers needs no call for each comparison.
  const keys = new Float64Array(count);
  for (let i = 0; i < count; i++) keys[i] = left[i].areaPx * count + i;
  keys.sort();
  const sorted = left.slice();
  for (let i = 0; i < count; i++) sorted[i] = left[keys[i] % count];
  return (patchwork.lastStanding = sorted);
}

export function borderPx({ seams }: Patch): number {
  let lengthPx = 0;
  seams.forEach((seam) => (lengthPx += seam.lengthPx));
  return lengthPx;
}

/** The neighbour that scores highest. */
export function bestNeighbour(patch: Patch, scoreOf: (seam: Seam, other: Patch) => number): Patch {
  let best = patch;
  let bestScore = -Infinity;
  patch.seams.forEach((seam, other) => {
    const score = scoreOf(seam, other);
    if (score <= bestScore) return;
    best = other;
    bestScore = score;
  });
  return best;
}

export function meanWidthPx(patch: Patch): number {
  return (2 * STAIRCASE * patch.areaPx) / borderPx(patch);
}

export function meanColour({ colours, areaPx }: Patch): Rgb {
  return [colours[0] / areaPx, colours[1] / areaPx, colours[2] / areaPx];
}

function pourInto(patch: Patch, host: Patch): void {
  patch.host = host;
  host.areaPx += patch.areaPx;
  const { minX, minY, maxX, maxY } = patch.bounds;
  const { bounds } = host;
  if (minX < bounds.minX || minY < bounds.minY || maxX > bounds.maxX || maxY > bounds.maxY)
    host.bounds = joinBounds([bounds, patch.bounds]);
  for (let channel = 0; channel < 3; channel++) host.colours[channel] += patch.colours[channel];
  const areasPx = (host.inkAreasPx ??= new Map([[host.firstLabel, host.areaPx - patch.areaPx]]));
  const addArea = (areaPx: number, label: number): unknown => areasPx.set(label, (areasPx.get(label) ?? 0) + areaPx);
  if (patch.inkAreasPx) patch.inkAreasPx.forEach(addArea);
  else addArea(patch.areaPx, patch.firstLabel);
  patch.seams.forEach(({ lengthPx, steps }, other) => {
    other.seams.delete(patch);
    if (other !== host) addSeam(host, other, lengthPx, steps);
  });
  patch.seams.clear();
}

/** Gives a patch another label, and makes it one with the neighbours that have that label. Returns the whole. */
export function relabel({ patches }: Patchwork, patch: Patch, label: number): Patch {
  const margin = patches[0];
  patch.label = label;
  let host = patch;
  const alike = [patch];
  patch.seams.forEach((_, other) => {
    if (other.label !== label) return;
    alike.push(other);
    if (host === margin) return;
    const moreSeams = other.seams.size - host.seams.size;
    if (other === margin || (moreSeams || other.areaPx - host.areaPx) > 0) host = other;
  });
  alike.forEach((other) => other !== host && pourInto(other, host));
  return host;
}

export function paintPatches({ patches, found }: Patchwork, { values }: LabelMap, bareLabel: number): Task<void> {
  return paintComponents(
    found,
    patches.map((patch) => hostOf(patch).label || bareLabel),
    values,
  );
}
