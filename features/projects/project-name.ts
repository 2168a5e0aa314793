import { graphemeSegments } from 'unicode-segmenter/grapheme';

const MAX_NAME_CHARACTERS = 60;

/** One line of at most 60 characters as people count them. */
export function tidyProjectName(text: string): string {
  const characters = [...graphemeSegments(text.replace(/\s+/g, ' ').trim())].slice(0, MAX_NAME_CHARACTERS);
  return characters.map(({ segment }) => segment).join('') || 'Untitled';
}

export function projectNameOfFile(fileName: string): string {
  return tidyProjectName(fileName.replace(/\.\w{2,4}$/, ''));
}
