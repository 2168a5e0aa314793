import { expect, test } from 'vitest';
import { hiddenRow } from '../../src/spools/on-cloth';
import { trueColourThread } from '../../src/spools/true-colour';
import { withBlocks } from '../formats/designs';

const row = (rgb, more = {}) => ({ thread: trueColourThread(rgb), isSewn: true, targets: [], ...more });
const hiddenOf = (rows, clothRgb, edge?) => {
  const threads = rows.map(({ thread }) => thread);
  return hiddenRow({ rows, pattern: withBlocks(rows.length, threads) }, clothRgb, edge);
};
const BLACK_POLO = '#1d1d20';

test('black thread is hidden on a black polo, and red is not', () => {
  const rows = [row('#ed171f'), row('#000000')];
  expect(hiddenOf(rows, BLACK_POLO)).toBe(rows[1]);
  expect(hiddenOf(rows, '#f6f5f1')).toBeUndefined();
});

test('a dropped thread, a knockdown and a patch raise no warning', () => {
  expect(hiddenOf([row('#000000', { isSewn: false })], BLACK_POLO)).toBeUndefined();
  expect(hiddenOf([row('#000000', { isEdge: true })], BLACK_POLO, { kind: 'knockdown' })).toBeUndefined();
  expect(hiddenOf([row('#000000')], BLACK_POLO, { kind: 'patch' })).toBeUndefined();
});

test("a painting's thread raises a warning only where there is much of it", () => {
  const layers = (count) =>
    Array.from({ length: count }, (_, i) => row(i ? `#ff${i}000` : '#000000', { isBlended: true }));
  expect(hiddenOf(layers(3), BLACK_POLO).thread.name).toBe('Black');
  expect(hiddenOf(layers(8), BLACK_POLO)).toBeUndefined();
});
