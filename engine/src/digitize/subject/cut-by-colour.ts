import { findComponents, paintComponents, type Components } from '../../lib/raster/components';
import type { Picture } from '../../lib/raster/picture';
import type { Task } from '../../lib/tasks/task';
import { isNeutral } from '../picture/pixels';
import { backdropGaps } from './backdrop-gaps';
import { addPlainPatches, patchRims } from './checker-patches';
import { cleanRim } from './clean-rim';
import type { Backdrop } from './find-backdrop';
import { paintedHoles } from './painted-holes';
import { subjectMask } from './subject-mask';

/** A piece smaller than this share of the picture is noise, unless its colour stands well clear of the backdrop's. */
const SPECK_SHARE = 0.0004;
const SPECK_GAP = 56;
const SPECK_NOISES = 4;

/** For each component, whether it is a true piece of the subject. */
function solidPieces(
  { components, runs: { starts, owners } }: Components,
  gaps: Uint8Array,
  { noise }: Backdrop,
): boolean[] {
  const leastGap = Math.max(SPECK_GAP, SPECK_NOISES * noise);
  const isSolid = components.map(({ value, areaPx }) => value === 1 && areaPx >= SPECK_SHARE * gaps.length);
  for (let run = 0; run < owners.length; run++) {
    if (gaps[(starts[run] + starts[run + 1]) >> 1] > leastGap) isSolid[owners[run]] = true;
  }
  return isSolid;
}

function withoutBackdrop(
  { rgba }: Picture,
  { runs: { starts, owners } }: Components,
  isSubject: boolean[],
): Uint8Array {
  const kept = new Uint8Array(rgba);
  for (let run = 0; run < owners.length; run++) {
    if (!isSubject[owners[run]]) kept.fill(0, 4 * starts[run], 4 * starts[run + 1]);
  }
  return kept;
}

/** Artists paint with white and black, but hardly ever with the very colour of a tinted background. */
function mayBePaint({ light, squarePx }: Backdrop): boolean {
  return squarePx === undefined && isNeutral(light) && (light[1] > 242 || light[1] < 24);
}

/** Clears a flat or checkered backdrop, also where it shows through holes. */
export function* cutByColour(picture: Picture, backdrop: Backdrop): Task<Picture> {
  const gaps = yield* backdropGaps(picture, backdrop);
  const mask = yield* subjectMask(gaps, backdrop);
  if (backdrop.squarePx) yield* addPlainPatches(picture, backdrop, backdrop.squarePx, mask);
  const found = yield* findComponents(mask);
  const isSubject = solidPieces(found, gaps.values, backdrop);
  if (backdrop.squarePx) for (const rim of patchRims(found, gaps.values, backdrop, mask)) isSubject[rim] = true;
  if (mayBePaint(backdrop)) for (const hole of yield* paintedHoles(picture, found)) isSubject[hole] = true;
  const rgba = withoutBackdrop(picture, found, isSubject);
  yield* paintComponents(found, isSubject.map(Number), mask.values);
  yield* cleanRim(
    { source: picture, gaps: gaps.values, unseen: mask.values, rgba, recolours: !!backdrop.squarePx },
    found,
    isSubject,
  );
  return { ...picture, rgba };
}
