import { CENTRED, fitsHoop, sizeKeepingFit, type SizeMm } from '@embroidery/engine/design';
import { formatSizeMm } from '@/utils/format';
import type { Hoop } from './types';

/** A finished size, held against a hoop. */
export function describeFit({ widthMm, heightMm }: SizeMm, hoop: Hoop): { isInside: boolean; words: string } {
  const extent = { widthMm, heightMm, marginMm: 0 };
  const isInside = fitsHoop(extent, CENTRED, hoop);
  const fitsTurned = sizeKeepingFit([{ extent, pose: CENTRED }], hoop) !== undefined;
  const yourHoop = `your ${formatSizeMm(hoop.stitchWMm, hoop.stitchHMm)} hoop`;
  const verdict = isInside
    ? `fits ${yourHoop}`
    : fitsTurned
      ? `fits ${yourHoop} only when turned`
      : `too large for ${yourHoop}`;
  return { isInside, words: `${formatSizeMm(widthMm, heightMm)}: ${verdict}` };
}
