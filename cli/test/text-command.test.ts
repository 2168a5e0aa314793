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
  const pattern = (await readDesign(output)).stitches;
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
