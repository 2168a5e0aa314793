import { rgbOfLab, type Rgb } from '../../lib/colour/lab';
import type { PictureColour } from '../../lib/colour/picture-colour';
import { rgbGap } from '../picture/pixels';
import { BARE } from '../trace/label-map';
import { meanColour, meanWidthPx, relabel, standing, type Patch, type Patchwork } from '../trace/patchwork';

/** In RGB. A patch that stays this far from the ground's colour was too thin for the cut-out to see. */
const UNSEEN_GAP = 45;
/** A slit in a field of this size would close if it were left bare. */
const LEAST_FIELD_MM2 = 120;
const LEAST_FIELD_WIDTH_MM = 2;
/** An uneven strip this near to the ground's colour, and open to it, is a shadow, a glow or ringing. */
const SHADOW_GAP = 70;
const WIDEST_SHADOW_MM = 2.5;

/**
 * Settles the thin patches that have the ground's colour. In a field they are lines or letters, and are sewn. Anywhere
 * else they are the gaps and counters of small letters, and stay bare.
 */
export function settleGround(patchwork: Patchwork, groundLabel: number, inks: PictureColour[], ground: Rgb): void {
  const { pxPerMm } = patchwork;
  const isShadow = [false, ...inks.map(({ lab, isFlat }) => !isFlat && rgbGap(rgbOfLab(lab), ground) < SHADOW_GAP)];
  const isField = (patch: Patch): boolean =>
    patch.areaPx >= LEAST_FIELD_MM2 * pxPerMm ** 2 && meanWidthPx(patch) >= LEAST_FIELD_WIDTH_MM * pxPerMm;
  for (const patch of standing(patchwork)) {
    if (patch.host || (patch.label !== groundLabel && !isShadow[patch.label])) continue;
    const neighbours = [...patch.seams.keys()];
    const isUnseen = patch.label === groundLabel && rgbGap(meanColour(patch), ground) > UNSEEN_GAP;
    const isOpen = neighbours.some(({ label, areaPx }) => label === BARE && areaPx > patch.areaPx);
    const isGap = isOpen
      ? isUnseen || meanWidthPx(patch) < WIDEST_SHADOW_MM * pxPerMm
      : isUnseen &&
        !neighbours.some(isField) &&
        neighbours.some(({ seams }) => [...seams.keys()].some(({ label }) => label === BARE));
    if (isGap) relabel(patchwork, patch, BARE);
  }
}
