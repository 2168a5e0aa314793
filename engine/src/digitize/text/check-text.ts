/// <reference path="./unicode-properties.d.ts" />
import { getCategory } from 'unicode-properties';
import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';
import { InputError } from '../../lib/input-error';
import { MAX_CHARACTERS, normalizeText } from './characters';
import { readingFont, type Font } from './open-font';
import { isPlain } from './sound-glyph';
import { hasSymbol } from './symbols';

/** Room for the longest emoji in every place. Anything longer is refused without being segmented. */
const MAX_CODE_UNITS = MAX_CHARACTERS * 16;
const MISSING_CHARACTERS_NAMED = 8;
const VARIATION_SELECTOR = /[\ufe00-\ufe0f]/;

function needsGlyph(character: string): boolean {
  const isFormatting = getCategory(character.codePointAt(0)!) === 'Cf' || VARIATION_SELECTOR.test(character);
  return !isFormatting && character.trim() !== '';
}

/** Trial fonts leave glyphs blank. In a shaped script a blank one may be rightly swapped for another. */
export function canDraw({ face }: Font, codePoint: number): boolean {
  if (!face.hasGlyphForCodePoint(codePoint)) return false;
  return !isPlain(codePoint) || face.glyphForCodePoint(codePoint).path.commands.length > 0;
}

/** Each character of the text that neither the font nor a built-in symbol can draw, once. */
export function missingCharacters(text: string, font: Font): string[] {
  const isMissing = (part: string): boolean =>
    needsGlyph(part) && !hasSymbol(part) && !canDraw(font, part.codePointAt(0)!);
  const characters = [...new Set(collectGraphemes(normalizeText(text)))];
  return readingFont(() => characters.filter((character) => [...character].some(isMissing)));
}

function nameCharacter(character: string): string {
  const codePoint = character.codePointAt(0)!;
  const isUnprintable = ['Cc', 'Cs'].includes(getCategory(codePoint));
  return isUnprintable ? `U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}` : `“${character}”`;
}

/** Returns the normalized text, or says why it cannot be sewn in this font. */
export function checkText(text: string, font: Font): string {
  const normalized = normalizeText(text);
  if (normalized.length > MAX_CODE_UNITS || countGraphemes(normalized) > MAX_CHARACTERS) {
    throw new InputError(`Use at most ${MAX_CHARACTERS} characters.`);
  }
  if (![...normalized].some(needsGlyph)) throw new InputError('Type at least one letter, number or symbol.');
  const missing = missingCharacters(normalized, font);
  if (missing.length > 0) {
    const named = missing.slice(0, MISSING_CHARACTERS_NAMED).map(nameCharacter).join(', ');
    const more =
      missing.length > MISSING_CHARACTERS_NAMED ? ` and ${missing.length - MISSING_CHARACTERS_NAMED} more` : '';
    throw new InputError(`${font.family} has no ${named}${more}. Change the text or choose another font.`);
  }
  return normalized;
}
