/** Older machines list only names that DOS would have accepted. */
const LONGEST_NAME = 8;
const UNNAMED = 'design';

// Letters that Unicode does not split into a plain letter and an accent.
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };
// Windows will not open or copy a file with one of these names.
const DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

function plainLetter(letter: string): string {
  const lower = letter.toLowerCase();
  const plain = PLAIN_LETTERS[lower] ?? '';
  return letter === lower ? plain : plain.toUpperCase();
}

/** Keeps what printable ASCII can hold: accents come off their letters, and other characters go. */
export function printableAscii(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[^ -~]/g, plainLetter)
    .trim();
}

/**
 * A base name that every machine lists: up to 8 characters from `A-Z a-z 0-9 _ -`. It ends in a number where that is
 * needed to differ from `takenFileNames`, whatever their case or extension, so companion files are safe too.
 */
export function machineSafeName(name: string, takenFileNames: string[] = []): string {
  const words = printableAscii(name).match(/[A-Za-z0-9_-]+/g) ?? [];
  const stem =
    words
      .join('_')
      .replace(/^[_-]+/, '')
      .slice(0, LONGEST_NAME)
      .replace(/[_-]+$/, '') || UNNAMED;
  const taken = new Set(takenFileNames.map((fileName) => fileName.replace(/\.[^.]*$/, '').toLowerCase()));
  let candidate = stem;
  for (let copy = 2; taken.has(candidate.toLowerCase()) || DEVICE_NAME.test(candidate); copy++) {
    candidate = `${stem.slice(0, LONGEST_NAME - `-${copy}`.length)}-${copy}`;
  }
  return candidate;
}
