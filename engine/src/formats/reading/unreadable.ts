import { InputError } from '../../lib/input-error';

export function unreadable(cause: string): InputError {
  return new InputError(`This file could not be read: ${cause}.`);
}

export const cutShort = (): InputError => unreadable('it is cut short, so copy or download it again');
export const tooManyStitches = (): InputError => unreadable('it has more than 2 million stitches');
export const damaged = (): InputError => unreadable('it is damaged, so copy or download it again');
export const blanked = (): InputError =>
  unreadable('it is damaged, with a pile of stitches in one place, so copy or download it again');
export const scrambled = (): InputError =>
  unreadable('it is damaged, with some of its stitches scrambled, so copy or download it again');
export const unknownFormat = (): InputError => unreadable('it is not a PES, JEF, EXP, VP3, XXX, ZHS or DST design');
