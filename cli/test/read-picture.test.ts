import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import { afterAll, describe, expect, test } from 'vitest';
import { readPicture } from '../read-picture';

const folder = mkdtempSync(join(tmpdir(), 'read-picture-'));
afterAll(() => rmSync(folder, { recursive: true }));

function read(content) {
  writeFileSync(join(folder, 'picture'), content);
  return readPicture(join(folder, 'picture'));
}

function colourAt({ width, height, rgba }, x, y) {
  const at = 4 * (Math.floor(y * height) * width + Math.floor(x * width));
  return [...rgba.subarray(at, at + 4)];
}

const [RED, BLUE, CLEAR] = [
  [255, 0, 0, 255],
  [0, 0, 255, 255],
  [0, 0, 0, 0],
];

describe('an SVG', () => {
  const disc = '<circle cx="20" cy="20" r="16" fill="red"/>';

  test.each(['width="80" height="40"', 'viewBox="0 0 80 40" width="100%"', 'width="60pt" height="30pt"'])(
    'with %s is drawn at the working size, on nothing',
    async (size) => {
      const picture = await read(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${disc}</svg>`);
      expect([picture.width, picture.height]).toEqual([1024, 512]);
      expect([colourAt(picture, 0.25, 0.5), colourAt(picture, 0.75, 0.5)]).toEqual([RED, CLEAR]);
    },
  );

  test("keeps the colours of a drawing program's style sheet", async () => {
    const picture = await read(`<?xml version="1.0"?><!-- <svg> -->
      <!DOCTYPE svg [<!ENTITY ns_svg "http://www.w3.org/2000/svg">]>
      <svg xmlns="&ns_svg;" viewBox="0 0 30 10"><style><![CDATA[
        #last { fill: #00f } .st0, .st1 { fill: #f00; } rect { fill: #0f0 } ::nonsense { fill: #000 }
        @media (prefers-color-scheme: dark) { .st0 { fill: #fff } }
      ]]></style><switch><g>
        <rect class="st0" width="10" height="10"/><rect class="st1" style="fill:#00f" x="10" width="10" height="10"/>
        <defs><rect id="last" class="st0" width="10" height="10"/></defs><use href="#last" x="20"/>
      </g></switch></svg>`);
    expect([0.15, 0.5, 0.85].map((x) => colourAt(picture, x, 0.5))).toEqual([RED, BLUE, BLUE]);
  });

  test('draws no picture from outside itself', async () => {
    const canvas = createCanvas(4, 4);
    canvas.getContext('2d').fillRect(0, 0, 4, 4);
    writeFileSync(join(folder, 'other.png'), canvas.toBuffer('image/png'));
    const image = `<image href="${join(folder, 'other.png')}" width="40" height="40"/>`;
    const picture = await read(`<svg viewBox="0 0 80 40">${image}${disc}</svg>`);
    expect([colourAt(picture, 0.01, 0.01), colourAt(picture, 0.25, 0.5)]).toEqual([CLEAR, RED]);
  });

  test('without a size is refused', async () => {
    await expect(read(`<svg xmlns="http://www.w3.org/2000/svg">${disc}</svg>`)).rejects.toThrow(/how large/);
  });
});

describe('a file that is cut short', () => {
  const canvas = createCanvas(64, 64);
  const context = canvas.getContext('2d');
  for (let i = 0; i < 200; i++) {
    context.fillStyle = `hsl(${i * 37}, 80%, 50%)`;
    context.fillRect((i * 13) % 64, (i * 29) % 61, 5, 5);
  }
  const bmp = Buffer.alloc(54 + 3 * 64 * 64, 0).fill(90, 54);
  bmp.write('BM');
  for (const [at, value] of [
    [10, 54],
    [14, 40],
    [18, 64],
    [22, 64],
    [26, 1 | (24 << 16)],
  ])
    bmp.writeUInt32LE(value, at);

  test.each([
    ...['png', 'jpeg', 'webp', 'gif'].map((type) => [type, canvas.toBuffer(`image/${type}`)]),
    ['bmp', bmp],
    ['svg', Buffer.from(`<svg viewBox="0 0 9 9">${'<rect width="5" height="5"/>'.repeat(9)}</svg>`)],
  ])('is refused as %s, and read when whole', async (_, bytes) => {
    expect((await read(bytes)).width).toBeGreaterThanOrEqual(64);
    for (const share of [0.6, 0.95])
      await expect(read(bytes.subarray(0, share * bytes.length))).rejects.toThrow('This picture is incomplete');
  });

  test('is refused as AVIF, which is named when whole', async () => {
    const bytes = canvas.toBuffer('image/avif');
    await expect(read(bytes)).rejects.toThrow('AVIF pictures cannot be read here');
    await expect(read(bytes.subarray(0, -20))).rejects.toThrow('This picture is incomplete');
  });
});

test.each([
  ['PDF', '%PDF-1.7\n'],
  ['EPS', '%!PS-Adobe-3.0 EPSF-3.0\n'],
])('a %s file is named', async (name, content) => {
  await expect(read(content)).rejects.toThrow(`${name} files cannot be read here`);
});
