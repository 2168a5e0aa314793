import type { TextRecipe } from '../../design/recipe';
import { DEFAULT_LINE_SPACING_PCT, type Alignment } from '../../design/text-layout';
import { shiftPieces, type Line, type Piece } from './set-line';

const LINE_PITCH_CAPS = 1.55;
/** Tall scripts push lines further apart, so that tails and accents never meet. */
const LEAST_LINE_GAP_CAPS = 0.15;

/** Of the room that a short line has to spare, the share that lies to its left. */
const ROOM_BEFORE: Record<Alignment, number> = { left: 0, centre: 0.5, right: 1 };

export interface StackedLine extends Line {
  baselineMm: number;
  widthMm: number;
}

/** Gives each line its baseline, and leaves out the empty ones. */
export function stackLines(lines: Line[], recipe: TextRecipe): StackedLine[] {
  const { capHeightMm, lineSpacingPct = DEFAULT_LINE_SPACING_PCT } = recipe;
  const stretch = lineSpacingPct / 100;
  const stacked: StackedLine[] = [];
  let baselineMm = 0;
  let inkBottomMm = -Infinity;
  for (const line of lines) {
    const { minX, minY, maxX, maxY } = line.bounds;
    const clearMm = inkBottomMm + LEAST_LINE_GAP_CAPS * capHeightMm - minY - baselineMm;
    baselineMm += Math.max(clearMm, stretch * Math.max(clearMm, LINE_PITCH_CAPS * capHeightMm));
    if (line.pieces.length === 0) continue;
    inkBottomMm = baselineMm + maxY;
    stacked.push({ ...line, baselineMm, widthMm: maxX - minX });
  }
  return stacked;
}

/** Where something `length` long starts, in a space of `room` that is centred on zero. */
export function alignedStart(length: number, room: number, align: Alignment = 'centre'): number {
  return ROOM_BEFORE[align] * (room - length) - room / 2;
}

export function placeStraight(lines: StackedLine[], { align }: TextRecipe): Piece[] {
  const widestMm = Math.max(...lines.map(({ widthMm }) => widthMm));
  return lines.flatMap(({ pieces, bounds, widthMm, baselineMm }) =>
    shiftPieces(pieces, alignedStart(widthMm, widestMm, align) - bounds.minX, baselineMm),
  );
}
