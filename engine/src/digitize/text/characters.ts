import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_CHARACTERS = 60;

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
