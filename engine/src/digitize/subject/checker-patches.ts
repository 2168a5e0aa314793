import { findComponents, paintComponents, type Components } from '../../lib/raster/components';
import type { Mask } from '../../lib/raster/grid';
import type { Picture } from '../../lib/raster/picture';
import { inBands, type Task } from '../../lib/tasks/task';
import type { Backdrop } from './find-backdrop';

const SUBJECT = 1;
const [DARK, LIGHT] = [2, 3];
/** No stretch of one tone in the checkerboard itself is longer than this many squares. */
const LONGEST_STRETCH = 1.6;

function sortTones({ rgba }: Picture, { dark, light }: Backdrop, tones: Uint8Array, start: number, end: number): void {
  const margin = (light[1] - dark[1]) / 4;
  const [darkUpTo, lightFrom] = [dark[1] + margin, light[1] - margin];
  for (let i = start; i < end; i++) {
    if (tones[i] === SUBJECT) continue;
    const green = rgba[4 * i + 1];
    tones[i] = green >= lightFrom ? LIGHT : green <= darkUpTo ? DARK : 0;
  }
}

/** Adds to the subject what has a checkerboard's colour but not its pattern, such as the white of an eye. */
export function* addPlainPatches(picture: Picture, backdrop: Backdrop, squarePx: number, subject: Mask): Task<void> {
  const { width, height } = picture;
  const tones = subject.values;
  yield* inBands(width, height, (top, bottom) => sortTones(picture, backdrop, tones, top * width, bottom * width));
  const found = yield* findComponents(subject);
  const { starts, owners } = found.runs;
  const plainPx = new Float32Array(found.components.length);
  for (let run = 0; run < owners.length; run++) {
    const lengthPx = starts[run + 1] - starts[run];
    if (lengthPx > LONGEST_STRETCH * squarePx) plainPx[owners[run]] += lengthPx;
  }
  yield;
  const isSubject = found.components.map(
    ({ value, areaPx }, id) => value === SUBJECT || (value !== 0 && plainPx[id] > Math.max(squarePx ** 2, areaPx / 5)),
  );
  yield* paintComponents(found, isSubject.map(Number), subject.values);
}

/** Where a plain patch blends into its outline, it passes through the checkerboard's greys. These slivers are no holes. */
export function patchRims(
  found: Components,
  gaps: Uint8Array,
  { noise, squarePx = 0 }: Backdrop,
  subject: Mask,
): number[] {
  const { components, width, runs } = found;
  const isPatch = (pixel: number): boolean => subject.values[pixel] === SUBJECT && gaps[pixel] <= noise;
  const rims: number[] = [];
  runs.owners.forEach((id, run) => {
    if (components[id].value || components[id].areaPx > (2 * squarePx) ** 2) return;
    const [from, to] = [runs.starts[run], runs.starts[run + 1]];
    if ([from - 1, to, from - width, from + width].some(isPatch)) rims.push(id);
  });
  return rims;
}
