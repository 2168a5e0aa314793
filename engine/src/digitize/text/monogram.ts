import { collectGraphemes } from 'unicode-segmenter/grapheme';
import type { TextRecipe } from '../../design/recipe';
import { MAX_MONOGRAM_LETTERS, type MonogramFrame } from '../../design/text-layout';
import { centreOf } from '../../lib/geometry/bounds';
import { scanRings } from '../../lib/geometry/scanlines';
import { InputError } from '../../lib/input-error';
import type { Task } from '../../lib/tasks/task';
import { monogramFrame } from './monogram-frame';
import type { Font } from './open-font';
import { boundsOfPieces, setLine, shiftPieces, type Line, type Piece } from './set-line';
import { textRuns } from './text-runs';

/** The outer letters' height, as a share of the middle one's. A diamond has less room at its sides. */
const SIDE_SHARE: Record<MonogramFrame, number> = { plain: 0.66, ring: 0.62, diamond: 0.52 };
const GAP_CAPS = 0.07;
const LEAST_GAP_MM = 1.2;
const PROFILE_ROWS = 64;
/** A letter may tuck under its neighbour's arm, but only by this share of its own width. */
const MOST_TUCK_SHARE = 0.3;

/** How far right `next` must move for its outline to keep `gapMm` from all that is placed. */
function clearingShiftMm(placed: Piece[], next: Piece[], gapMm: number): number {
  const [before, own] = [boundsOfPieces(placed), boundsOfPieces(next)];
  const firstY = Math.min(before.minY, own.minY);
  const rows = { firstY, pitch: (Math.max(before.maxY, own.maxY) - firstY) / PROFILE_ROWS, rowCount: PROFILE_ROWS };
  const [left, right] = [scanRings(placed.flat(), rows), scanRings(next.flat(), rows)];
  const hasInk = ({ rowStart }: typeof left, row: number): boolean => rowStart[row + 1] > rowStart[row];
  let shiftMm = before.maxX - own.minX - MOST_TUCK_SHARE * Math.min(own.maxX - own.minX, before.maxX - before.minX);
  for (let row = 0; row < PROFILE_ROWS; row++) {
    if (!hasInk(left, row)) continue;
    for (let other = 0; other < PROFILE_ROWS; other++) {
      const apartMm = Math.max(0, Math.abs(row - other) - 1) * rows.pitch;
      if (apartMm >= gapMm || !hasInk(right, other)) continue;
      const overlapMm = left.right[left.rowStart[row + 1] - 1] - right.left[right.rowStart[other]];
      shiftMm = Math.max(shiftMm, overlapMm + Math.sqrt(gapMm * gapMm - apartMm * apartMm));
    }
  }
  return shiftMm;
}

function monogramLetters(text: string): string[] {
  const letters = collectGraphemes(text).filter((letter) => letter.trim() !== '');
  if (letters.length > MAX_MONOGRAM_LETTERS) throw new InputError('A monogram has up to three letters.');
  return textRuns(text)[0].direction === 'rtl' ? letters.reverse() : letters;
}

/** Up to three letters on one centre line, the middle of three large, and then their frame. */
export function* setMonogram(text: string, font: Font, recipe: TextRecipe): Task<{ lines: Line[]; pieces: Piece[] }> {
  const { capHeightMm, monogram = 'plain', spacingPct = 0 } = recipe;
  const letters = monogramLetters(text);
  const gapMm = Math.max(LEAST_GAP_MM, (GAP_CAPS + spacingPct / 100) * capHeightMm);
  const lines: Line[] = [];
  const placed: Piece[] = [];
  for (const [index, letter] of letters.entries()) {
    const isSide = letters.length === MAX_MONOGRAM_LETTERS && index !== 1;
    const heightMm = capHeightMm * (isSide ? SIDE_SHARE[monogram] : 1);
    const line = yield* setLine(letter, font, { capHeightMm: heightMm, spacingMm: 0 });
    if (line.pieces.length === 0) continue;
    const level = shiftPieces(line.pieces, 0, heightMm / 2);
    placed.push(...shiftPieces(level, placed.length > 0 ? clearingShiftMm(placed, level, gapMm) : 0, 0));
    lines.push(line);
  }
  if (monogram === 'plain' || placed.length === 0) return { lines, pieces: placed };
  const { x, y } = centreOf(boundsOfPieces(placed));
  const centred = shiftPieces(placed, -x, -y);
  return { lines, pieces: [...centred, monogramFrame(centred, monogram, capHeightMm)] };
}
