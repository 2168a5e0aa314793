import type { Ring } from '@embroidery/engine/lib';

/** SVG path data for closed rings in millimetres, to be filled by the even-odd rule. */
export function ringsPathData(rings: Ring[]): string {
  return rings.map((ring) => `M${Array.from(ring, (mm) => Math.round(100 * mm) / 100).join(' ')}Z`).join('');
}
