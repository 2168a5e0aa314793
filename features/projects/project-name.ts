import { graphemeSegments } from 'unicode-segmenter/grapheme';

export const MAX_NAME_CHARACTERS = 60;

/** As people count them, on one line. */
export function nameCharacters(text: string): string[] {
  return Array.from(graphemeSegments(text.replace(/\s+/g, ' ').trim()), ({ segment }) => segment);
}

export function tidyProjectName(text: string): string {
  return nameCharacters(text).slice(0, MAX_NAME_CHARACTERS).join('') || 'Untitled';
}

export function projectNameOfFile(fileName: string): string {
  return tidyProjectName(fileName.replace(/\.\w{2,4}$/, ''));
}

const folded = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Whether a name holds every word of a search, whatever their case and accents. */
export function matchesSearch(name: string, search: string): boolean {
  return folded(search)
    .split(/\s+/)
    .every((word) => folded(name).includes(word));
}
