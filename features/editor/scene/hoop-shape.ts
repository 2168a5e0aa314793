import type { SkRRect } from '@shopify/react-native-skia';
import type { Hoop } from '@/features/machines/types';

/** The room for the presser foot between the stitchable area and the frame, where the maker gives no outer size. */
const CLEARANCE_MM = 6;
const LEAST_CLEARANCE_MM = 2;
export const FRAME_WIDTH_MM = 5;
export const SCREW_HEIGHT_MM = 6;
const GRID_MM = 10;

/** The outlines of a hoop, in millimetres about its centre. */
export interface HoopShape {
  field: SkRRect;
  opening: SkRRect;
  /** The line between the inner ring and the outer one. */
  seam: SkRRect;
  outside: SkRRect;
  /** The line along the top of each ring. */
  crowns: SkRRect[];
}

function outline(hoop: Hoop, marginXMm: number, marginYMm: number, cornerMm: number): SkRRect {
  const width = hoop.stitchWMm + 2 * marginXMm;
  const height = hoop.stitchHMm + 2 * marginYMm;
  const rect = { x: -width / 2, y: -height / 2, width, height };
  return hoop.shape === 'rect' ? { rect, rx: cornerMm, ry: cornerMm } : { rect, rx: width / 2, ry: height / 2 };
}

function clearanceMm(stitchMm: number, outerMm?: number): number {
  return outerMm ? Math.max(LEAST_CLEARANCE_MM, (outerMm - stitchMm) / 2 - FRAME_WIDTH_MM) : CLEARANCE_MM;
}

export function hoopShape(hoop: Hoop): HoopShape {
  const x = clearanceMm(hoop.stitchWMm, hoop.outerWMm);
  const y = clearanceMm(hoop.stitchHMm, hoop.outerHMm);
  const frameAt = (outMm: number): SkRRect => outline(hoop, x + outMm, y + outMm, 2 * Math.min(x, y) + outMm);
  return {
    field: outline(hoop, 0, 0, 0),
    opening: frameAt(0),
    seam: frameAt(FRAME_WIDTH_MM / 2),
    crowns: [frameAt(FRAME_WIDTH_MM * 0.25), frameAt(FRAME_WIDTH_MM * 0.75)],
    outside: frameAt(FRAME_WIDTH_MM),
  };
}

/** SVG path data for the lines, 1 cm apart from the centre, that cross the stitchable area. */
export function gridLines({ shape, stitchWMm, stitchHMm }: Hoop): string {
  const lines = (halfAcross: number, halfAlong: number, draw: (at: number, half: number) => string): string => {
    const count = Math.ceil(halfAcross / GRID_MM) - 1;
    return Array.from({ length: 2 * count + 1 }, (_, i) => {
      const at = (i - count) * GRID_MM;
      return draw(at, shape === 'rect' ? halfAlong : halfAlong * Math.sqrt(1 - (at / halfAcross) ** 2));
    }).join('');
  };
  return (
    lines(stitchWMm / 2, stitchHMm / 2, (x, half) => `M${x} ${-half}V${half}`) +
    lines(stitchHMm / 2, stitchWMm / 2, (y, half) => `M${-half} ${y}H${half}`)
  );
}

/** SVG path data for the cross at the centre and the four marks that lead from the frame towards it. */
export function centreMarks({ field, opening }: HoopShape): string {
  const marks = [-1, 1].map(
    (side) => `M${side * field.rect.x} 0H${side * opening.rect.x}M0 ${side * field.rect.y}V${side * opening.rect.y}`,
  );
  return `M-3 0H3M0 -3V3${marks.join('')}`;
}
