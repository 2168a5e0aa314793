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
  /** Its area by the label that each part first had. */
  inkAreasPx: number[];
  seams: Map<Patch, Seam>;
  /** The patch that it became part of. */
  host?: Patch;
}

export interface Patchwork {
  /** One for each component. The first is the margin, which stays. */
  patches: Patch[];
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
  const stepBetween = (one: number, other: number): number =>
    Math.sqrt(wordGapSquared(words[one + near[one]], words[other + near[other]]));
  const first = firstOfRow[y];
  let above = firstOfRow[y - 1];
  for (let run = first, end = firstOfRow[y + 1]; run < end; run++) {
    const patch = patches[owners[run]];
    const start = starts[run];
    const length = starts[run + 1] - start;
    const middle = start + (length >> 1);
    const word = words[middle + near[middle]];
    const { colours } = patch;
    colours[0] += length * (word & 255);
    colours[1] += length * ((word >> 8) & 255);
    colours[2] += length * ((word >> 16) & 255);
    if (run > first) addSeam(patch, patches[owners[run - 1]], 1, stepBetween(start, start - 1));
    for (let at = start - width, last = at + length; at < last;) {
      const aboveEnd = starts[above + 1];
      const to = aboveEnd < last ? aboveEnd : last;
      if (owners[above] !== owners[run]) {
        const sample = (at + to) >> 1;
        addSeam(patch, patches[owners[above]], to - at, (to - at) * stepBetween(sample, sample + width));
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
  const patches = found.components.map(({ value, areaPx, bounds }): Patch => {
    const inkAreasPx: number[] = [];
    inkAreasPx[value] = areaPx;
    return { label: value, areaPx, bounds, colours: [0, 0, 0], inkAreasPx, seams: new Map() };
  });
  const patchwork = { patches, found, pxPerMm };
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
export function standing({ patches }: Patchwork): Patch[] {
  return patches.filter(({ host }, index) => index > 0 && !host).sort((one, other) => one.areaPx - other.areaPx);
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
  host.bounds = joinBounds([host.bounds, patch.bounds]);
  for (let channel = 0; channel < 3; channel++) host.colours[channel] += patch.colours[channel];
  patch.inkAreasPx.forEach((areaPx, label) => (host.inkAreasPx[label] = (host.inkAreasPx[label] ?? 0) + areaPx));
  patch.seams.forEach(({ lengthPx, steps }, other) => {
    other.seams.delete(patch);
    if (other !== host) addSeam(host, other, lengthPx, steps);
  });
  patch.seams.clear();
}

/** Gives a patch another label, and makes it one with the neighbours that have that label. Returns the whole. */
export function relabel({ patches: [margin] }: Patchwork, patch: Patch, label: number): Patch {
  patch.label = label;
  const alike = [patch];
  patch.seams.forEach((_, other) => other.label === label && alike.push(other));
  const weightOf = (one: Patch): number => (one === margin ? Infinity : one.seams.size + 1 - 1 / one.areaPx);
  const host = alike.reduce((one, other) => (weightOf(other) > weightOf(one) ? other : one));
  for (const other of alike) if (other !== host) pourInto(other, host);
  return host;
}

export function paintPatches({ patches, found }: Patchwork, { values }: LabelMap, bareLabel: number): Task<void> {
  return paintComponents(
    found,
    patches.map((patch) => hostOf(patch).label || bareLabel),
    values,
  );
}
