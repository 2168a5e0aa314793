import { expect } from 'vitest';
import { cursor, extentsOf, move, repeat, walk, type Checked, type Move, type SewnHole } from './walk';

const THUMBNAIL_BYTES = 228;

function readMoves(stream: Buffer): Move[] {
  const read = cursor(stream, 0);
  const value = () => {
    const first = read.u8();
    if (first < 0x80) return { flags: 0, units: first > 63 ? first - 128 : first };
    const bits = ((first & 0x0f) << 8) | read.u8();
    return { flags: (first >> 4) & 7, units: bits > 2047 ? bits - 4096 : bits };
  };
  const moves: Move[] = [];
  for (let changes = 0; read.at < stream.length;) {
    if (stream[read.at] === 0xfe) {
      expect(read.hex(3)).toBe(changes++ % 2 ? 'feb001' : 'feb002');
      moves.push(move('colour'));
      continue;
    }
    const [x, y] = [value(), value()];
    if (x.flags !== y.flags || x.flags > 2) throw new Error(`Not a PEC record at ${read.at}`);
    moves.push(move((['stitch', 'jump', 'trim'] as const)[x.flags], x.units, y.units));
  }
  return moves;
}

function framePixels(row: number): number[] {
  const fromEnd = Math.min(row, 37 - row);
  return [[], repeat(40, (i) => i + 4), [3, 44], [2, 45]][fromEnd] ?? [1, 46];
}

/** Each picture's ink without its frame, as `x,y`. */
function checkThumbnails(pictures: Buffer): string[][] {
  return repeat(pictures.length / THUMBNAIL_BYTES, (picture) => {
    const isSet = (x: number, y: number) => (pictures[THUMBNAIL_BYTES * picture + 6 * y + (x >> 3)] >> (x & 7)) & 1;
    const rows = repeat(38, (y) => repeat(48, (x) => x).filter((x) => isSet(x, y)));
    const isInside = (x: number, y: number) => x >= 4 && x <= 43 && y >= 4 && y <= 33;
    expect(rows.map((xs, y) => xs.filter((x) => !isInside(x, y)))).toEqual(repeat(38, framePixels));
    return rows.flatMap((xs, y) => xs.filter((x) => isInside(x, y)).map((x) => `${x},${y}`));
  });
}

/** The editor's half must describe the same stitches, measured from their centre. */
function checkEditorSection(file: Buffer, pecAt: number, holes: SewnHole[], indices: number[]): void {
  const read = cursor(file, 104);
  const segments = repeat(file.readUInt16LE(89), (i) => {
    if (i > 0) expect(read.hex(2)).toBe('0380');
    return {
      kind: read.u16(),
      index: read.u16(),
      points: repeat(read.u16(), () => ({ x: read.i16(), y: read.i16() })),
    };
  });
  const sewn = segments.flatMap(({ kind, points }) => (kind === 0 ? points : []));
  const { minX, minY, maxX, maxY } = extentsOf(sewn);
  expect(Math.max(Math.abs(minX + maxX), Math.abs(minY + maxY))).toBeLessThanOrEqual(1);
  expect(sewn.map(({ x, y }) => `${x - minX},${y - minY}`).join(' ')).toBe(
    holes.map(({ x, y }) => `${x},${y}`).join(' '),
  );
  segments.forEach(({ kind, points }, i) => {
    if (kind === 1)
      expect(points).toEqual([
        i === 0 ? { x: 0, y: 0 } : segments[i - 1].points.slice(-1)[0],
        segments[i + 1].points[0],
      ]);
  });
  const entries = repeat(read.u16(), () => ({ first: read.u16(), index: read.u16() }));
  expect(entries.map(({ index }) => index)).toEqual(indices);
  const blockOf = (segment: number) => entries.filter(({ first }) => first <= segment).length - 1;
  expect(segments.map(({ index }) => index)).toEqual(segments.map((_, i) => indices[blockOf(i)]));
  expect(segments.flatMap(({ kind, points }, i) => (kind === 0 ? points.map(() => blockOf(i)) : [])).join()).toBe(
    holes.map(({ block }) => block).join(),
  );
  expect([read.i32(), read.at]).toEqual([0, pecAt]);

  const head = cursor(file, 12);
  const onPage = [minX, minY, maxX, maxY].map((units) => units + 1000);
  const [width, height] = [maxX - minX, maxY - minY];
  expect([...repeat(3, head.u16), head.text(13)]).toEqual([
    width > 1000 || height > 1000 ? 1 : 0,
    1,
    1,
    '\xff\xff\0\0\x07\0CEmbOne',
  ]);
  expect([...repeat(8, head.i16), ...repeat(6, () => head.take(4).readFloatLE())]).toEqual([
    ...onPage,
    ...onPage,
    1,
    0,
    0,
    1,
    1000,
    1000,
  ]);
  expect([...repeat(10, head.i16), head.text(13)]).toEqual([
    1,
    minX,
    maxY,
    width,
    height,
    0,
    0,
    0,
    0,
    segments.length,
    '\xff\xff\0\0\x07\0CSewSeg',
  ]);
}

export function checkPes(file: Buffer): Checked & { thumbnails: string[][] } {
  expect(file.toString('latin1', 0, 8)).toBe('#PES0001');
  const pecAt = file.readUInt32LE(8);
  const read = cursor(file, pecAt);
  expect(read.text(32)).toMatch(/^LA:[ -~]{8} {8}\r {12}$/);
  expect(read.hex(16)).toBe('ff000626202020206420002000202020');
  const colours = repeat(read.u8() + 1, read.u8);
  expect(colours.every((index) => index >= 1 && index <= 64)).toBe(true);
  expect([read.text(463 - colours.length).trim(), read.hex(2)]).toEqual(['', '0000']);
  const thumbnailsAt = pecAt + 512 + read.take(3).readUIntLE(0, 3);
  const sizeFields = [read.hex(3), read.u16(), read.u16(), read.hex(4)];

  expect([file[read.at] >> 4, file[read.at + 2] >> 4, file[thumbnailsAt - 1]]).toEqual([9, 9, 0xff]);
  const { holes, blockCount, minX, minY, maxX, maxY } = walk(readMoves(file.subarray(read.at, thumbnailsAt - 1)));
  expect([minX, minY, blockCount, ...sizeFields]).toEqual([0, 0, colours.length, '31fff0', maxX, maxY, 'e001b001']);

  expect(file.length).toBe(thumbnailsAt + THUMBNAIL_BYTES * (blockCount + 1));
  const thumbnails = checkThumbnails(file.subarray(thumbnailsAt));
  expect(thumbnails.every((ink) => ink.length > 0)).toBe(true);
  expect([...new Set(thumbnails.slice(1).flat())].sort()).toEqual([...thumbnails[0]].sort());
  checkEditorSection(file, pecAt, holes, colours);
  return { holes, colours, thumbnails };
}
