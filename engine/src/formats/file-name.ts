import { printableAscii } from './printable-ascii';

/** Older machines list only names that DOS would have accepted. */
export const LONGEST_SAFE_NAME = 8;
export const LONGEST_FILE_NAME = 32;
const MOST_WORDS = 4;
const UNNAMED = 'design';

// Windows will not open or copy a file with one of these names.
const DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

const isNumber = (word: string): boolean => /^\d/.test(word);

/** Some of each word, as "ChriTree": names in a set share their beginning. Numbers are cut last, and keep their end. */
function abbreviated(text: string): string {
  const all = text.match(/[A-Z]+(?![a-z])|[A-Z]?[a-z]+|\d+/g) ?? [];
  const words = all.length > MOST_WORDS ? [...all.slice(0, MOST_WORDS / 2), ...all.slice(-MOST_WORDS / 2)] : all;
  const lengths = words.map(({ length }) => length);
  const spare = (at: number): number => lengths[at] - (isNumber(words[at]) ? 2 : 0);
  for (let total = words.join('').length; total > LONGEST_SAFE_NAME; total--) {
    lengths[lengths.reduce((longest, _, at) => (spare(at) > spare(longest) ? at : longest), 0)]--;
  }
  return words
    .map((word, at) => (isNumber(word) ? word.slice(-lengths[at]) : word[0].toUpperCase() + word.slice(1, lengths[at])))
    .join('');
}

/** `baseName`, ending in a number where needed to differ from `takenFileNames` in any case and with any extension. */
export function unusedName(baseName: string, takenFileNames: string[]): string {
  const taken = new Set(takenFileNames.map((fileName) => fileName.replace(/\.[^.]*$/, '').toLowerCase()));
  const longest = baseName.length > LONGEST_SAFE_NAME ? LONGEST_FILE_NAME : LONGEST_SAFE_NAME;
  let candidate = baseName;
  for (let copy = 2; taken.has(candidate.toLowerCase()) || DEVICE_NAME.test(candidate); copy++) {
    candidate = `${baseName.slice(0, longest - `-${copy}`.length)}-${copy}`;
  }
  return candidate;
}

/** A base name that every machine lists: up to 8 characters from `A-Z a-z 0-9 _ -`, and none of `takenFileNames`. */
export function machineSafeName(name: string, takenFileNames: string[] = []): string {
  const words = printableAscii(name)
    .replace(/'/g, '')
    .match(/[A-Za-z0-9]+(-[A-Za-z0-9]+)*/g) ?? [UNNAMED];
  const whole = words.join('_');
  return unusedName(whole.length > LONGEST_SAFE_NAME ? abbreviated(whole) : whole, takenFileNames);
}

/** Why a base name that the user typed cannot be used, if it cannot. */
export function fileNameFault(baseName: string): string | undefined {
  if (baseName === '') return 'Type a name.';
  if (!/^[\w-]+$/.test(baseName)) return 'Machines read only the letters A to Z, digits, - and _.';
  if (baseName.length > LONGEST_FILE_NAME) return `Use at most ${LONGEST_FILE_NAME} characters.`;
  return DEVICE_NAME.test(baseName) ? 'Computers cannot open a file of this name.' : undefined;
}
