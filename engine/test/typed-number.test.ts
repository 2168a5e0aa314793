import { expect, test } from 'vitest';
import { parseTypedNumber } from '../src/lib/typed-number';

test.each([
  ['12,5', 12.5],
  [' 12.5 mm ', 12.5],
  ['−3', -3],
  ['- 3,', -3],
  [',5', 0.5],
  ['120%', 120],
  ['１５', 15],
])('reads %j as %d', (text, value) => expect(parseTypedNumber(text)).toBe(value));

test.each(['', '-', '1,2,3', '1 2', '1e3', '4 in', 'Infinity'])('refuses %j', (text) =>
  expect(parseTypedNumber(text)).toBeUndefined(),
);
