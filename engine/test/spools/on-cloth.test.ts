import { expect, test } from 'vitest';
import { hiddenRow } from '../../src/spools/on-cloth';
import { trueColourThread } from '../../src/spools/true-colour';

const row = (rgb, more = {}) => ({ thread: trueColourThread(rgb), isSewn: true, targets: [], ...more });
const BLACK_POLO = '#1d1d20';

test('black thread is hidden on a black polo, and red is not', () => {
  const rows = [row('#ed171f'), row('#000000')];
  expect(hiddenRow(rows, BLACK_POLO)).toBe(rows[1]);
  expect(hiddenRow(rows, '#f6f5f1')).toBeUndefined();
});

test('a dropped thread, a knockdown and a patch raise no warning', () => {
  expect(hiddenRow([row('#000000', { isSewn: false })], BLACK_POLO)).toBeUndefined();
  expect(hiddenRow([row('#000000', { isEdge: true })], BLACK_POLO, { kind: 'knockdown' })).toBeUndefined();
  expect(hiddenRow([row('#000000')], BLACK_POLO, { kind: 'patch' })).toBeUndefined();
});
