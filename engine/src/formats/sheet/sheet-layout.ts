import type { SizeMm } from '../../design/design-box';
import type { Point } from '../../lib/geometry/point';

// All in millimetres, from the page's top left corner.
export const MARGIN_MM = 12;
export const TITLE_MM = 10;
export const FACT_ROW_MM = 4.6;
export const SPOOL_ROW_MM = 7.4;
const SCALE_ROW_MM = 9;
const NARROWEST_SPOOL_COLUMN_MM = 45;
/** Around the design, where the centre cross shows. */
export const CROSS_OVERHANG_MM = 3;

const PAPERS = [
  { name: 'A4', widthMm: 210, heightMm: 297 },
  { name: 'A4', widthMm: 297, heightMm: 210 },
  { name: 'A3', widthMm: 297, heightMm: 420 },
  { name: 'A3', widthMm: 420, heightMm: 297 },
];

export interface SheetLayout extends SizeMm {
  /** Absent for a page larger than A3. */
  paper?: string;
  designCentre: Point;
  scaleTopMm: number;
  spoolsTopMm: number;
  spoolColumnMm: number;
  spoolRows: number;
}

/** The smallest paper that holds everything at true size. Past A3, the page is as large as it must be. */
export function layOutSheet(design: SizeMm, factCount: number, spoolCount: number): SheetLayout {
  const designTopMm = MARGIN_MM + TITLE_MM + factCount * FACT_ROW_MM + CROSS_OVERHANG_MM;
  const scaleTopMm = designTopMm + design.heightMm + 2 * CROSS_OVERHANG_MM;
  const spoolsTopMm = scaleTopMm + SCALE_ROW_MM;
  const leastWidthMm = design.widthMm + 2 * MARGIN_MM;
  const rowsAt = (widthMm: number): number =>
    Math.ceil(spoolCount / Math.floor((widthMm - 2 * MARGIN_MM) / NARROWEST_SPOOL_COLUMN_MM));
  const leastHeightMm = (widthMm: number): number => spoolsTopMm + rowsAt(widthMm) * SPOOL_ROW_MM + MARGIN_MM;
  const paper = PAPERS.find(({ widthMm, heightMm }) => widthMm >= leastWidthMm && heightMm >= leastHeightMm(widthMm));
  const widthMm = paper?.widthMm ?? Math.max(leastWidthMm, PAPERS[1].widthMm);
  const heightMm = paper?.heightMm ?? leastHeightMm(widthMm);
  // As few columns as there is room for, since wide ones hold long names.
  const mostRows = Math.max(rowsAt(widthMm), Math.floor((heightMm - MARGIN_MM - spoolsTopMm) / SPOOL_ROW_MM));
  const columns = Math.ceil(spoolCount / mostRows);
  return {
    widthMm,
    heightMm,
    paper: paper?.name,
    designCentre: { x: widthMm / 2, y: designTopMm + CROSS_OVERHANG_MM / 2 + design.heightMm / 2 },
    scaleTopMm,
    spoolsTopMm,
    spoolColumnMm: (widthMm - 2 * MARGIN_MM) / columns,
    spoolRows: Math.ceil(spoolCount / columns),
  };
}
