import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { patternBounds } from '@embroidery/engine/design';
import { afterAll, expect, test } from 'vitest';
import { readDesign } from '../read-design';
import { textCommand } from '../text-command';

const folder = mkdtempSync(join(tmpdir(), 'text-command-'));
afterAll(() => rmSync(folder, { recursive: true }));

const stitch = (text, output, ...words) => textCommand.parseAsync([text, '-o', output, ...words], { from: 'user' });

test.each([
  [[], 15],
  [['--size', '22,5'], 22.5],
])('writes black capitals with %j', async (words, heightMm) => {
  const output = join(folder, 'name.pes');
  await stitch('HE', output, ...words);
  const pattern = (await readDesign(output, {})).stitches;
  const { minY, maxY } = patternBounds(pattern);
  expect(Math.abs((maxY - minY) / 10 - heightMm)).toBeLessThanOrEqual(0.5);
  expect(pattern.threads.map(({ rgb }) => rgb)).toEqual(['#000000']);
});

test.each([
  ['永', [], /Montserrat has no “永”/],
  [' ', [], /at least one/],
  ['A', ['--font', 'package.json'], /not a TrueType/],
  ['A', ['--font', 'no-such.ttf'], /Could not read no-such.ttf/],
])('refuses %j with %j and leaves no file', async (text, words, reason) => {
  const output = join(folder, 'refused.pes');
  await expect(stitch(text, output, ...words)).rejects.toThrow(reason);
  expect(existsSync(output)).toBe(false);
});

async function sizeMm(text, ...words) {
  const output = join(folder, 'sized.dst');
  await stitch(text, output, ...words);
  const { minX, minY, maxX, maxY } = patternBounds((await readDesign(output, {})).stitches);
  return { width: (maxX - minX) / 10, height: (maxY - minY) / 10 };
}

test('bends, spaces and frames text, and gives it an edge', async () => {
  const plain = await sizeMm('HEH');
  expect((await sizeMm('HEH', '--arc', '-120')).height).toBeGreaterThan(plain.height + 4);
  expect((await sizeMm('HEH', '--spacing', '20', '--align', 'left')).width).toBeCloseTo(plain.width + 6, 0);
  expect((await sizeMm('HEH', '--monogram')).width).toBeLessThan(0.85 * plain.width);
  const ring = await sizeMm('HEH', '--frame', 'ring');
  expect(ring.height).toBeCloseTo(ring.width, 0);
  expect((await sizeMm('HEH', '--edge', 'patch')).width).toBeCloseTo(plain.width + 12, 0);
});
