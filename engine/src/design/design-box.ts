import { DEFAULT_FABRIC, FABRIC_TRAITS, type Fabric } from './fabric';
import type { DesignExtent } from './sewn-element';

export interface SizeMm {
  widthMm: number;
  heightMm: number;
}

/** The box that the stitches stay within, centred on the pattern's origin. It is known without stitching. */
export function designSizeMm({ widthMm, heightMm, marginMm }: DesignExtent, scalePct: number): SizeMm {
  'worklet';
  return { widthMm: (widthMm * scalePct) / 100 + 2 * marginMm, heightMm: (heightMm * scalePct) / 100 + 2 * marginMm };
}

/** How long an outline may be for its finished stitches to measure `finishedMm`. Pictures are digitized for woven cloth. */
export function outlineSizeMm(finishedMm: number, fabric: Fabric = DEFAULT_FABRIC): number {
  return finishedMm - 2 * FABRIC_TRAITS[fabric].pullMm;
}

/** The recipe's size at which what is kept of a picture, now sewn to `extent` at `sizeMm`, measures `wantedMm`. */
export function recipeSizeMm(wantedMm: number, extent: DesignExtent, sizeMm: number, fabric: Fabric): number {
  const keptShare = Math.max(extent.widthMm, extent.heightMm) / outlineSizeMm(sizeMm, fabric);
  const outlineMm = (wantedMm - 2 * extent.marginMm) / keptShare;
  return Math.round(100 * (outlineMm + 2 * FABRIC_TRAITS[fabric].pullMm)) / 100;
}
