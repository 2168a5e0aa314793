import { signedRingArea, type Ring } from '../../lib/geometry/rings';
import type { Task } from '../../lib/tasks/task';
import type { Detail } from './detail';
import { findCrossings } from './find-crossings';
import { fitBorder, type Fit } from './fit-border';
import { followBorders, type Border, type BorderUse } from './follow-borders';
import { BARE, type LabelMap } from './label-map';

export interface OutlinedRegion {
  label: number;
  /** In pixels: the outer ring, then the holes. */
  rings: Ring[];
  areaPx: number;
}

const SMOOTHING_MM = 0.4;
/** A border between close shades is where a gradient or noise happened to tip, so it is smoothed far more. */
const FAINT_SMOOTHING_MM = 0.9;
const FAINT_CONTRAST = 16;
const CORNER_REACH_MM = 0.6;
/** The edge of a stroke drawn by hand is this much rougher. */
const DRAWING_ROUGHNESS = 1.7;
/** A shorter border, such as a small letter's, is smoothed less, down to this share. */
const SMALL_BORDER_MM = 60;
const LEAST_ROUGHNESS = 0.5;
const TOLERANCE_MM = 0.045;
/** A border that crosses another is fitted again with less of everything. Plain pixel steps never cross. */
const RETREATS = [1, 0.5, 0.25, 0];

/** Smooth outlines that share their borders exactly and never cross. */
export function* outlineRegions(labels: LabelMap, detail: Detail): Task<OutlinedRegion[]> {
  const { borders, outlines } = yield* followBorders(labels);
  const retreats = borders.map(() => 0);
  const lines: number[][] = [];

  for (let pending = borders.map((_, index) => index); pending.length > 0;) {
    for (const index of pending) {
      const border = borders[index];
      lines[index] = yield* fitBorder(border, labels.width, fitFor(border, detail, RETREATS[retreats[index]]));
    }
    const faulty = yield* findCrossings(lines);
    lines.forEach((line, index) => isCollapsed(line) && faulty.add(index));
    pending = [...faulty].filter((index) => ++retreats[index] < RETREATS.length);
  }
  yield;
  return outlines.map((outline) => {
    const rings = outline.rings.map((uses) => joinLines(uses, lines));
    return { label: outline.label, rings, areaPx: rings.reduce((sum, ring) => sum + signedRingArea(ring), 0) };
  });
}

function fitFor({ labels, corners }: Border, detail: Detail, share: number): Fit {
  const { pxPerMm, sourcePixelPx, contrasts, isDrawing } = detail;
  const isCrayon = isDrawing && !labels.includes(BARE);
  const roughness = isDrawing
    ? DRAWING_ROUGHNESS
    : Math.max(LEAST_ROUGHNESS, Math.min(1, corners.length / pxPerMm / SMALL_BORDER_MM));
  const pixelPx = Math.min(1, roughness) * sourcePixelPx;
  const smoothingMm =
    isCrayon || contrasts[labels[0]][labels[1]] < FAINT_CONTRAST ? FAINT_SMOOTHING_MM : roughness * SMOOTHING_MM;
  return {
    smoothingPx: share * Math.max(isDrawing ? 3 : 2, 1.5 * pixelPx, smoothingMm * pxPerMm),
    cornerReachPx: Math.round(Math.max(5, 3 * pixelPx, roughness * CORNER_REACH_MM * pxPerMm)),
    tolerancePx: share * Math.max(0.25, TOLERANCE_MM * pxPerMm),
  };
}

/** A closed line needs three different points to enclose anything. */
function isCollapsed(line: number[]): boolean {
  return line.length < 8 && line[0] === line[line.length - 2] && line[1] === line[line.length - 1];
}

function joinLines(uses: BorderUse[], lines: number[][]): Ring {
  const points: number[] = [];
  for (const { border, isReversed } of uses) {
    const line = lines[border];
    for (let i = 0; i < line.length - 2; i += 2) {
      const at = isReversed ? line.length - 2 - i : i;
      points.push(line[at], line[at + 1]);
    }
  }
  return new Float32Array(points);
}
