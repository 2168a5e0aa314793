import { expect } from 'vitest';
import { checkBitmap } from './bitmap';
import { cursor, minus, move, repeat, walk, type Checked } from './walk';

const sumOf = (bytes: Buffer) => bytes.reduce((sum, byte) => sum + byte, 0) % 65536;
const signed = (byte: number) => (byte > 127 ? byte - 256 : byte);

/** Every record but the checksums, with its place among all records. */
function checkedRecords(data: Buffer) {
  const records = [];
  for (let group = 0; group < data.length; group += 255) {
    const summed = data.subarray(group, Math.min(group + 252, data.length - 3));
    const checksumAt = group + summed.length;
    expect([data[checksumAt], data.readUInt16LE(checksumAt + 1), summed.length > 0]).toEqual([
      0x10,
      sumOf(summed),
      true,
    ]);
    for (let at = group; at < checksumAt; at += 3) {
      const [kind, a, b] = data.subarray(at, at + 3);
      records.push({
        kind,
        dx: signed((a & 0x55) | (b & 0xaa)),
        dy: signed((b & 0x55) | (a & 0xaa)),
        place: at / 3 + 1,
      });
    }
  }
  return records;
}

export function checkZhs(file: Buffer): Checked & { hoop: [name: string, height: number, width: number] } {
  const read = cursor(file, 0);
  expect(read.text(7)).toBe('HSING11');
  const [recordCount, stitchCount, recordsAt, paletteAt, pictureAt] = repeat(5, read.i32);
  const records = checkedRecords(file.subarray(recordsAt));
  expect(records.length).toBe(recordCount);
  expect(records.pop()).toMatchObject({ kind: 0x80, dx: 0, dy: 0 });
  const { holes, end, blockCount, minX, minY, maxX, maxY } = walk(
    records.map(({ kind, dx, dy }) => (kind === 4 ? move('colour') : move(kind === 2 ? 'stitch' : 'jump', dx, -dy))),
  );
  expect(records.every(({ kind }) => [1, 2, 4].includes(kind))).toBe(true);
  expect([stitchCount, paletteAt, end]).toEqual([holes.length, 0x72 + 20 * blockCount, { x: 0, y: 0 }]);
  expect([read.u8(), ...repeat(6, read.i16)]).toEqual([0, maxX, minX, 0, minus(minY), minus(maxY), 0]);
  const [name, height, width] = [read.text(4), read.u16(), read.u16()];
  expect([2 * Math.max(-minX, maxX) <= width, 2 * Math.max(-minY, maxY) <= height]).toEqual([true, true]);
  expect([read.hex(53), read.u16()]).toEqual(['00'.repeat(53), blockCount]);

  const palette = cursor(file, paletteAt);
  const rgbs = repeat(palette.u8(), () => `#${palette.hex(3)}`);
  const textAt = palette.at + 2;
  expect([palette.text(palette.u16()), palette.at]).toEqual(['&$&#&#&%'.repeat(rgbs.length), pictureAt]);
  expect([palette.u8(), palette.i32()]).toEqual([0, recordsAt - palette.at]);
  checkBitmap(file.subarray(palette.at, recordsAt), 75, 55, 24);

  const stitches = records.filter(({ kind }) => kind === 2);
  const changes = records.filter(({ kind }) => kind === 4);
  const colours = repeat(blockCount, (block) => {
    const index = read.u8();
    const first = holes.findIndex((hole) => hole.block === block);
    expect([read.i32(), read.i16(), read.i16(), read.i32(), read.i32(), read.hex(3)]).toEqual([
      holes.filter((hole) => hole.block === block).length,
      ...[holes[first].x, minus(holes[first].y), stitches[first].place, textAt + 8 * index, '000000'],
    ]);
    if (block > 0) expect(changes[block - 1]).toMatchObject({ dx: index, dy: 0 });
    return rgbs[index];
  });
  expect([read.i32(), read.i32()]).toEqual([0, (file.length - recordsAt) / 3 - 2]);
  expect([sumOf(file.subarray(0, read.at)), 0]).toEqual([read.u16(), read.u8()]);
  return { holes, colours, hoop: [name, height, width] };
}
