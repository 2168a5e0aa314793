import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { BRICK, iccChunk, iccProfile, pngOf } from '../../test/display-p3';
import { readPicture } from '../read-picture';
import { loadSkia } from '../skia';

const folder = mkdtempSync(join(tmpdir(), 'display-p3-'));
afterAll(() => rmSync(folder, { recursive: true }));

const PIXELS = Array(32)
  .fill([...BRICK.p3, 255])
  .flat();

async function p3Jpeg() {
  const skia = await loadSkia();
  const plain = skia.MakeImageFromEncoded(pngOf(PIXELS)).encodeToBytes(skia.ImageFormat.JPEG, 100);
  const segment = Buffer.concat([Buffer.from('\xff\xe2..ICC_PROFILE\0\x01\x01', 'latin1'), iccProfile('p3')]);
  segment.writeUInt16BE(segment.length - 2, 2);
  const firstTable = Buffer.from(plain).indexOf(Buffer.of(0xff, 0xdb));
  return Buffer.concat([plain.subarray(0, 2), segment, plain.subarray(firstTable)]);
}

test.each([
  ['png', async () => pngOf(PIXELS, iccChunk('p3'))],
  ['jpg', p3Jpeg],
])('a Display P3 %s is read as sRGB', async (extension, make) => {
  const path = join(folder, `brick.${extension}`);
  writeFileSync(path, await make());
  const { rgba } = await readPicture(path);
  BRICK.srgb.forEach((level, channel) => expect(Math.abs(rgba[channel] - level)).toBeLessThanOrEqual(3));
});
