/// <reference path="./unicode-properties.d.ts" />
import type { BBOX, Glyph } from 'fontkit';
import { getCategory } from 'unicode-properties';
import { InputError } from '../../lib/input-error';
import type { Font } from './open-font';

const FIRST_SHAPED_CODE_POINT = 0x590;
/** The widest real glyphs are whole Arabic phrases. A plain letter is far smaller, even with a swash. */
const LARGEST_GLYPH_EM = 16;
const LARGEST_PLAIN_GLYPH_EM = 6;
/** Fonts are careless with the box that they declare for a glyph, but not by this much. */
const BOX_SLACK_EM = 0.5;

/** A character that stands on its own, outside the scripts whose glyphs are swapped and stacked. */
export function isPlain(codePoint: number): boolean {
  return codePoint < FIRST_SHAPED_CODE_POINT && !getCategory(codePoint).startsWith('M');
}

function liesWithin(inner: BBOX, outer: Pick<BBOX, 'minX' | 'minY' | 'maxX' | 'maxY'>, slack: number): boolean {
  return (
    inner.minX >= outer.minX - slack &&
    inner.minY >= outer.minY - slack &&
    inner.maxX <= outer.maxX + slack &&
    inner.maxY <= outer.maxY + slack
  );
}

/** Damaged tables often decode without an error, into outlines and widths that no font would have. */
export function checkGlyph({ face }: Font, glyph: Glyph, codePoint?: number): void {
  const { path, advanceWidth } = glyph;
  if (path.commands.length === 0) return;
  const isPlainLetter = codePoint !== undefined && isPlain(codePoint) && /^L[lu]/.test(getCategory(codePoint));
  const most = face.unitsPerEm * (isPlainLetter ? LARGEST_PLAIN_GLYPH_EM : LARGEST_GLYPH_EM);
  const isInReach = liesWithin(path.cbox, { minX: 0, minY: 0, maxX: 0, maxY: 0 }, most);
  if (!isInReach || !liesWithin(path.cbox, glyph.cbox, BOX_SLACK_EM * face.unitsPerEm)) {
    throw new InputError("This font's outlines are damaged. Download or copy it again.");
  }
  if (!(advanceWidth <= most) || (isPlainLetter && advanceWidth <= 0)) {
    throw new InputError("This font's letter widths are damaged. Download or copy it again.");
  }
}
