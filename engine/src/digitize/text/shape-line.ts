import { joinBounds } from '../../lib/geometry/bounds';
import { ringBounds, transformRing, type Ring } from '../../lib/geometry/rings';
import type { Task } from '../../lib/tasks/task';
import { canDraw } from './check-text';
import { flattenPath } from './flatten-path';
import { readingFont, type Font } from './open-font';
import { checkGlyph } from './sound-glyph';
import { drawSymbol, hasSymbol, SYMBOL_SIZE } from './symbols';
import { textRuns, type TextRun } from './text-runs';

/** Their letters join by rule, so only their spaces are widened. */
const JOINED_SCRIPTS = ['Arabic', 'Syriac', 'Nko', 'Mongolian', 'Devanagari', 'Bengali', 'Gurmukhi'];
const NO_LIGATURES = { liga: false, clig: false };
const SYMBOL_BEARING_CAPS = 0.1;

export interface LineStyle {
  capHeightMm: number;
  /** Added between letters. */
  spacingMm: number;
}

/** A glyph's contours by the non-zero rule, in millimetres with y down from the baseline. */
export type GlyphOutline = Ring[];

interface Pen extends LineStyle {
  font: Font;
  xMm: number;
  glyphs: GlyphOutline[];
}

function addSymbol(pen: Pen, character: string): void {
  const { capHeightMm } = pen;
  const rings = drawSymbol(character);
  const scale = capHeightMm / SYMBOL_SIZE;
  const { minX, maxX } = joinBounds(rings.map(ringBounds));
  const bearingMm = SYMBOL_BEARING_CAPS * capHeightMm;
  pen.glyphs.push(
    rings.map((ring) => transformRing(ring, scale, pen.xMm + bearingMm - minX * scale, -capHeightMm / 2)),
  );
  pen.xMm += (maxX - minX) * scale + 2 * bearingMm + pen.spacingMm;
}

function* addGlyphs(pen: Pen, { text, direction, script = '' }: TextRun): Task<void> {
  const { font, spacingMm } = pen;
  const { face } = font;
  const scale = pen.capHeightMm / font.capHeight;
  const isJoined = JOINED_SCRIPTS.includes(script);
  const knownSpace = (space: string): string => (face.hasGlyphForCodePoint(space.charCodeAt(0)) ? space : ' ');
  const features = spacingMm > 0 && !isJoined ? { ...NO_LIGATURES } : [];
  const { glyphs, positions } = readingFont(() =>
    face.layout(text.replace(/\s/g, knownSpace), features, null, null, direction),
  );
  for (const [i, glyph] of glyphs.entries()) {
    yield;
    const { xOffset, yOffset, xAdvance } = positions[i];
    const path = readingFont(() => glyph.path);
    const isDrawn = glyph.id !== 0 && path.commands.length > 1;
    if (isDrawn) {
      readingFont(() => checkGlyph(font, glyph, glyph.codePoints[0]));
      pen.glyphs.push(flattenPath(path.transform(scale, 0, 0, -scale, pen.xMm + xOffset * scale, -yOffset * scale)));
    }
    // A mark has no width. It follows its letter, or from the right goes before it.
    const endsLetter = direction === 'rtl' ? xAdvance > 0 : positions[i + 1]?.xAdvance !== 0;
    const isSpaced = isJoined ? !isDrawn && xAdvance > 0 : endsLetter;
    pen.xMm += xAdvance * scale + (isSpaced ? spacingMm : 0);
  }
}

/** A run's stretches from left to right: each is one symbol that the font lacks, or text without any. */
function splitAtSymbols({ text, direction }: TextRun, font: Font): { text: string; isSymbol: boolean }[] {
  const stretches: { text: string; isSymbol: boolean }[] = [];
  // The selectors only choose between a symbol's plain and coloured forms.
  for (const character of text.replace(/[\ufe0e\ufe0f]/g, '')) {
    const isSymbol = hasSymbol(character) && !readingFont(() => canDraw(font, character.codePointAt(0)!));
    const last = stretches[stretches.length - 1];
    if (last && !last.isSymbol && !isSymbol) last.text += character;
    else stretches.push({ text: character, isSymbol });
  }
  return direction === 'rtl' ? stretches.reverse() : stretches;
}

/** One line's glyphs from left to right, kerned and joined as the font asks. */
export function* shapeLine(line: string, font: Font, style: LineStyle): Task<GlyphOutline[]> {
  const pen: Pen = { ...style, font, xMm: 0, glyphs: [] };
  for (const run of textRuns(line.trim())) {
    for (const { text, isSymbol } of splitAtSymbols(run, font)) {
      yield;
      if (isSymbol) addSymbol(pen, text);
      else yield* addGlyphs(pen, { ...run, text });
    }
  }
  return pen.glyphs.filter((rings) => rings.length > 0);
}
