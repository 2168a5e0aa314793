import type { Ring } from '../../lib/geometry/rings';
import type { Piece } from './set-line';

const CLEARANCE_CAPS = 0.1;
const LEAST_CLEARANCE_MM = 1.5;
/** A frame's satin follows the letters' size, within what sews well. */
const WIDTH_CAPS = 0.08;
const THINNEST_MM = 1.5;
const WIDEST_MM = 4.5;
const RING_POINTS = 180;
/** A diamond's width over its height. The one that holds the letters in the least area is taken. */
const DIAMOND_SHAPES = [0.8, 0.9, 1, 1.15, 1.3];

function greatest(pieces: Piece[], measure: (x: number, y: number) => number): number {
  let most = 0;
  for (const [outer] of pieces) {
    for (let i = 0; i < outer.length; i += 2) most = Math.max(most, measure(outer[i], outer[i + 1]));
  }
  return most;
}

/** Each of these gives the outline that clears the letters by `offsetMm`. */
function ringRound(pieces: Piece[]): (offsetMm: number) => Ring {
  const radiusMm = greatest(pieces, Math.hypot);
  return (offsetMm) =>
    Float32Array.from({ length: 2 * RING_POINTS }, (_, i) => {
      const angleRad = (2 * Math.PI * (i >> 1)) / RING_POINTS;
      return (radiusMm + offsetMm) * (i % 2 === 0 ? Math.cos(angleRad) : Math.sin(angleRad));
    });
}

function diamondRound(pieces: Piece[]): (offsetMm: number) => Ring {
  const [{ shape, tipMm }] = DIAMOND_SHAPES.map((shape) => ({
    shape,
    tipMm: greatest(pieces, (x, y) => Math.abs(x) / shape + Math.abs(y)),
  })).sort((a, b) => a.shape * a.tipMm ** 2 - b.shape * b.tipMm ** 2);
  return (offsetMm) => {
    const y = tipMm + offsetMm * Math.hypot(1, 1 / shape);
    return Float32Array.of(0, -y, shape * y, 0, 0, y, -shape * y, 0);
  };
}

/** A band round letters that are centred on the origin. */
export function monogramFrame(pieces: Piece[], frame: 'ring' | 'diamond', capHeightMm: number): Piece {
  const outlineAt = frame === 'ring' ? ringRound(pieces) : diamondRound(pieces);
  const clearanceMm = Math.max(LEAST_CLEARANCE_MM, CLEARANCE_CAPS * capHeightMm);
  const widthMm = Math.min(WIDEST_MM, Math.max(THINNEST_MM, WIDTH_CAPS * capHeightMm));
  return [outlineAt(clearanceMm + widthMm), outlineAt(clearanceMm)];
}
