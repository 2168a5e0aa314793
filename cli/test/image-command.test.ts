import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { patternBounds } from '@embroidery/engine/design';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { awkwardPictures } from '../../test/awkward-pictures';
import { imageCommand } from '../image-command';
import { readDesign } from '../read-design';
import { readPicture } from '../read-picture';

const folder = mkdtempSync(join(tmpdir(), 'image-command-'));
const inFolder = (name) => join(folder, name);
const notes = vi.spyOn(console, 'error').mockImplementation(() => undefined);

beforeAll(async () => {
  for (const [name, bytes] of Object.entries(await awkwardPictures())) writeFileSync(inFolder(name), bytes);
});
afterAll(() => rmSync(folder, { recursive: true }));

async function digitize(name, ...words) {
  notes.mockClear();
  const output = inFolder(`${name.replace(/\W/g, '-')}.pes`);
  await imageCommand.parseAsync([existsSync(name) ? name : inFolder(name), '-o', output, ...words], { from: 'user' });
  const pattern = (await readDesign(output, {})).stitches;
  const { minX, minY, maxX, maxY } = patternBounds(pattern);
  return { threads: pattern.threads, widthMm: (maxX - minX) / 10, heightMm: (maxY - minY) / 10 };
}

test.each(['exif-turned.jpg', 'lossy.webp', 'twelve-megapixels.jpg'])('%s is read upright', async (name) => {
  const { width, height, rgba } = await readPicture(inFolder(name));
  expect([width <= 1024, width / height]).toEqual([true, 4 / 3]);
  const muzzle = 4 * (Math.round(0.83 * height) * width + Math.round(0.45 * width));
  expect(rgba[muzzle] - rgba[muzzle + 2]).toBeGreaterThan(100);
});

test.each(['really-png.jpg', 'screenshot.jpg'])('%s gives the subject alone at the size asked for', async (name) => {
  const { widthMm, heightMm } = await digitize(name, '--size', '40');
  expect(Math.abs(heightMm - 40)).toBeLessThanOrEqual(0.5);
  expect(widthMm / heightMm).toBeCloseTo(0.88, 1);
  expect(notes).not.toHaveBeenCalled();
});

test.each([
  ['icon.png', /very small/],
  ['strip.png', /too small to stitch/],
])('%s is stitched with a note', async (name, note) => {
  await digitize(name);
  expect(notes).toHaveBeenCalledWith(expect.stringMatching(note));
});

test.each([
  ['one-colour.png', /^Nothing to stitch/],
  ['all-clear.png', /^Nothing to stitch/],
  ['oversized.png', /130 megapixels, and the limit is 120/],
  ['phone.heic', /^HEIC pictures cannot be read here/],
  ['half.jpg', /incomplete/],
  ['half.png', /incomplete/],
  ['letter.jpg', /not a picture/],
  ['missing.png', /^Could not read .*missing\.png/],
])('%s is refused and leaves no file', async (name, message) => {
  const before = readdirSync(folder);
  await expect(digitize(name, '--mask-out', inFolder('refused.png'))).rejects.toThrow(message);
  expect(readdirSync(folder)).toEqual(before);
});

test('a plain picture with its background kept is one rectangle', async () => {
  const { threads, widthMm, heightMm } = await digitize('one-colour.png', '--keep-background', '--size', '20');
  expect([threads.length, Math.round(widthMm), Math.round(heightMm)]).toEqual([1, 20, 15]);
});

test('the model finds the cat in a photo, and the mask shows it in white', async () => {
  await digitize('samples/photo-cat-closeup.jpg', '--size', '20', '--mask-out', inFolder('cat.png'));
  const { width, height, rgba } = await readPicture(inFolder('cat.png'));
  expect([width, height]).toEqual([451, 300]);
  expect([rgba[4 * (150 * width + 200)], rgba[4 * (200 * width + 430)]]).toEqual([255, 0]);
  expect(notes).not.toHaveBeenCalled();
});

test('--size includes the edge, and must leave room for the picture', async () => {
  const { heightMm } = await digitize('really-png.jpg', '--size', '50', '--edge', 'patch');
  expect(Math.abs(heightMm - 50)).toBeLessThanOrEqual(0.6);
  await expect(digitize('really-png.jpg', '--size', '20', '--edge', 'patch')).rejects.toThrow(/at least 22/);
});
