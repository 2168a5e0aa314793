import { expect } from 'vitest';
import { cursor, move, repeat, walk, type Checked, type Move } from './walk';

export function checkXxx(file: Buffer): Checked {
  const moves: Move[] = [];
  const longMoves: Move[] = [];
  let at = 256;
  for (; file.toString('hex', at, at + 2) !== '7f7f'; at += 2) {
    if (file[at] === 0x7d) {
      longMoves.push(move('stitch', file.readInt16LE(at + 1), -file.readInt16LE(at + 3)));
      moves.push(...longMoves.slice(-1));
      at += 3;
      continue;
    }
    const kind = file[at] === 0x7f ? ({ 1: 'jump', 3: 'trim', 8: 'colour' } as const)[file[(at += 2) - 1]] : 'stitch';
    if (!kind) throw new Error(`Not an XXX record at ${at}`);
    moves.push(move(kind, file.readInt8(at), -file.readInt8(at + 1)));
  }
  expect(moves[0].kind).toBe('jump');
  expect(moves.filter(({ dx, dy }) => Math.abs(dx) > 120 || Math.abs(dy) > 120)).toEqual(longMoves);
  const { holes, end, blockCount, minX, minY, maxX, maxY } = walk(moves);

  const header = Buffer.alloc(256);
  header.writeUInt32LE(moves.length, 0x17);
  header.writeUInt32LE(blockCount, 0x27);
  [maxX - minX, maxY - minY, end.x, -end.y, -minX, maxY].forEach((value, i) =>
    header.writeInt16LE(value, 0x2d + 2 * i),
  );
  header[0xf2] = 0x20;
  header.writeUInt32LE(at, 0xfc);
  expect(file.toString('hex', 0, 256)).toBe(header.toString('hex'));

  const read = cursor(file, at);
  expect(read.hex(6)).toBe('7f7f02140000');
  const colours = repeat(blockCount, () => read.hex(4).replace(/^00/, '#'));
  expect(file.toString('hex', read.at)).toBe(`${'00000000'.repeat(Math.max(0, 21 - blockCount))}00ffffff0001`);
  return { holes, colours };
}
