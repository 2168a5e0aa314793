import type { Rgb } from '../../lib/colour/lab';
import { joinBounds, type Bounds } from '../../lib/geometry/bounds';
import { findComponents, paintComponents, type Components } from '../../lib/raster/components';
import { inChunks, type Task } from '../../lib/tasks/task';
import type { LabelMap } from '../trace/label-map';
import { wordGapSquared, type GroundedPicture } from './on-ground';
import type { Slopes } from './slopes';

/** The border of two patches. Both hold the same object. */
export interface Seam {
  lengthPx: number;
  /** The step in RGB between the pure colours on its two sides, summed along it. */
  steps: number;
}

/** A connected area of one ink. */
export interface Patch {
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

function measureRow({ patches, found }: Patchwork, words: Int32Array, near: Int16Array, y: number): void {
  const { width } = found;
  const { starts, firstOfRow, owners } = found.runs;
  const first = firstOfRow[y];
  let above = firstOfRow[y - 1];
  for (let run = first, end = firstOfRow[y + 1]; run < end; run++) {
    const owner = owners[run];
    const patch = patches[owner];
    const start = starts[run];
    const length = starts[run + 1] - start;
    const middle = start + (length >> 1);
    const word = words[middle + near[middle]];
    const { colours } = patch;
    colours[0] += length * (word & 255);
    colours[1] += length * ((word >> 8) & 255);
    colours[2] += length * ((word >> 16) & 255);
    if (run > first)
      addSeam(
        patch,
        patches[owners[run - 1]],
        1,
        Math.sqrt(wordGapSquared(words[start + near[start]], words[start - 1 + near[start - 1]])),
      );
    for (let at = start - width, last = at + length; at < last;) {
      const aboveEnd = starts[above + 1];
      const to = aboveEnd < last ? aboveEnd : last;
      if (owners[above] !== owner) {
        const sample = (at + to) >> 1;
        const gap = wordGapSquared(words[sample + near[sample]], words[sample + width + near[sample + width]]);
        addSeam(patch, patches[owners[above]], to - at, (to - at) * Math.sqrt(gap));
      }
      if (to === aboveEnd) above++;
      at = to;
    }
  }
}

export function* findPatches(
  labels: LabelMap,
  { words }: GroundedPicture,
  { near }: Slopes,
  pxPerMm: number,
): Task<Patchwork> {
  const found = yield* findComponents(labels);
  const patches = found.components.map(({ value, areaPx, bounds }): Patch => ({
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
    for (let y = top; y < bottom; y++) measureRow(patchwork, words, near, y + 1);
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
