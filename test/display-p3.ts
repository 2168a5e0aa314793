import { crc32, deflateSync } from 'node:zlib';

const PRIMARIES = {
  p3: [
    [0.5151, 0.2412, -0.001],
    [0.292, 0.6922, 0.0419],
    [0.1571, 0.0666, 0.7841],
  ],
  srgb: [
    [0.4361, 0.2225, 0.0139],
    [0.3851, 0.7169, 0.0971],
    [0.1431, 0.0606, 0.7141],
  ],
};

/** One colour, as Display P3 and as sRGB write it. The pair comes from culori. */
export const BRICK = { p3: [200, 60, 40], srgb: [217, 42, 23] };

const words = (...values) => Buffer.concat(values.map((value) => Buffer.from(Int32Array.of(value).buffer).reverse()));
const fixed = (values) => words(...values.map((value) => Math.round(value * 65536)));
const typed = (type, body) => Buffer.concat([Buffer.from(type), words(0), body]);

/** A matrix profile with sRGB's curve, as a phone's camera writes it. */
export function iccProfile(space) {
  const curve = typed(
    'para',
    Buffer.concat([words(3 << 16), fixed([2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045])]),
  );
  const tags = [...'rgb'].flatMap((channel, index) => [
    [`${channel}XYZ`, typed('XYZ ', fixed(PRIMARIES[space][index]))],
    [`${channel}TRC`, curve],
  ]);
  let end = 132 + 12 * tags.length;
  const table = tags.map(([name, body]) =>
    Buffer.concat([Buffer.from(name), words((end += body.length) - body.length, body.length)]),
  );
  const header = Buffer.alloc(128);
  words(end, 0, 4 << 24).copy(header);
  header.write('mntrRGB XYZ ', 12);
  header.write('acsp', 36);
  fixed([0.9642, 1, 0.8249]).copy(header, 68);
  return Buffer.concat([header, words(tags.length), ...table, ...tags.map(([, body]) => body)]);
}

function chunk(type, body) {
  const content = Buffer.concat([Buffer.from(type), body]);
  return Buffer.concat([words(body.length), content, words(crc32(content))]);
}

export const iccChunk = (space) =>
  chunk('iCCP', Buffer.concat([Buffer.from('Profile\0\0'), deflateSync(iccProfile(space))]));
export const P3_CODE_CHUNK = chunk('cICP', Buffer.of(12, 13, 0, 1));

/** One row of RGBA pixels. */
export function pngOf(rgba, ...chunks) {
  return new Uint8Array(
    Buffer.concat([
      Buffer.from('89504e470d0a1a0a', 'hex'),
      chunk('IHDR', Buffer.concat([words(rgba.length / 4, 1), Buffer.of(8, 6, 0, 0, 0)])),
      ...chunks,
      chunk('IDAT', deflateSync(Buffer.of(0, ...rgba))),
      chunk('IEND', Buffer.alloc(0)),
    ]),
  );
}
