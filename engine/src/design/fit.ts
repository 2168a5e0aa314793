import type { HoopField, Pose } from './design';
import { designSizeMm, type SizeMm } from './design-box';
import { UNITS_PER_MM } from './pattern';
import type { DesignExtent } from './sewn-element';
import { turnOf } from './turn';

export const CENTRED: Pose = { xMm: 0, yMm: 0, angleDeg: 0, scalePct: 100 };

const STARTING_SHARE = 0.9;
const MAX_STARTING_MM = 130;
/** Forgives only floating-point noise, so that a 100 mm design fits a 100 mm hoop. */
const NOISE = 1e-4;

/** How far out a point lies: 0 at the hoop's centre, 1 on the edge of the stitchable area. */
export function hoopReach(xMm: number, yMm: number, hoop: HoopField): number {
  'worklet';
  const across = Math.abs((2 * xMm) / hoop.stitchWMm);
  const down = Math.abs((2 * yMm) / hoop.stitchHMm);
  return hoop.shape === 'rect' ? Math.max(across, down) : Math.hypot(across, down);
}

/** Holes lie on whole tenths of a millimetre, so half of a side reaches to the next one. */
function halfSideMm(sideMm: number): number {
  'worklet';
  return Math.ceil((sideMm * UNITS_PER_MM) / 2 - NOISE) / UNITS_PER_MM;
}

/** The fit rule: all four corners of the design's own box, turned with it, lie in the stitchable area. */
export function fitsHoop(extent: DesignExtent, pose: Pose, hoop: HoopField): boolean {
  'worklet';
  const size = designSizeMm(extent, pose.scalePct);
  const { cos, sin } = turnOf(pose.angleDeg);
  const centreX = Math.round(pose.xMm * UNITS_PER_MM) / UNITS_PER_MM;
  const centreY = Math.round(pose.yMm * UNITS_PER_MM) / UNITS_PER_MM;
  for (let corner = 0; corner < 4; corner++) {
    const x = halfSideMm(size.widthMm) * (corner & 1 ? 1 : -1);
    const y = halfSideMm(size.heightMm) * (corner & 2 ? 1 : -1);
    if (hoopReach(centreX + x * cos - y * sin, centreY + x * sin + y * cos, hoop) > 1 + NOISE * NOISE) return false;
  }
  return true;
}

/** The largest upright box of this width-to-height ratio that the hoop holds. */
function largestSizeMm(aspect: number, hoop: HoopField): SizeMm {
  const heightMm = 1 / hoopReach(aspect / 2, 1 / 2, hoop);
  return { widthMm: heightMm * aspect, heightMm };
}

/** The longest side, in whole millimetres, at which a new picture of this width-to-height ratio starts. */
export function startingSizeMm(aspect: number, hoop: HoopField): number {
  const { widthMm, heightMm } = largestSizeMm(aspect, hoop);
  return Math.min(MAX_STARTING_MM, Math.floor(STARTING_SHARE * Math.max(widthMm, heightMm) + NOISE));
}
