/// <reference path="./unicode-properties.d.ts" />
import { getCategory } from 'unicode-properties';
import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';
import { InputError } from '../../lib/input-error';
import { readingFont, type Font } from './open-font';

export const MAX_CHARACTERS = 60;
/** Room for the longest emoji in every place. Anything longer is refused without being segmented. */
const MAX_CODE_UNITS = MAX_CHARACTERS * 16;
const MISSING_CHARACTERS_NAMED = 8;
const FIRST_SHAPED_CODE_POINT = 0x590;
const VARIATION_SELECTOR = /[\ufe00-\ufe0f]/;

/** NFC with plain line breaks and no space around the whole: what is set, and what a design's hash covers. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ')
    .trim();
}

/** Counts as people do: an accented letter or a flag is one. */
export function countCharacters(text: string): number {
  return countGraphemes(normalizeText(text));
}

function needsGlyph(character: string): boolean {
  const isFormatting = getCategory(character.codePointAt(0)!) === 'Cf' || VARIATION_SELECTOR.test(character);
  return !isFormatting && character.trim() !== '';
}

/** Trial fonts leave glyphs blank. In a shaped script a blank one may be rightly swapped for another. */
function canDraw({ face }: Font, codePoint: number): boolean {
  if (!face.hasGlyphForCodePoint(codePoint)) return false;
  const isPlain = codePoint < FIRST_SHAPED_CODE_POINT && !getCategory(codePoint).startsWith('M');
  return !isPlain || face.glyphForCodePoint(codePoint).path.commands.length > 0;
}

/** Each character of the text that the font cannot draw, once. */
export function missingCharacters(text: string, font: Font): string[] {
  const isMissing = (part: string): boolean => needsGlyph(part) && !canDraw(font, part.codePointAt(0)!);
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
