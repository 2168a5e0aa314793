import { expect } from 'vitest';
import { checkBitmap } from './bitmap';
import { cursor, move, repeat, walk, type Checked, type Move } from './walk';

function checkInf(inf: Buffer, blockCount: number): string[] {
  const read = cursor(inf, 0, 'BE');
  expect(repeat(4, read.i32)).toEqual([1, 8, inf.length - 8, blockCount]);
  const colours = repeat(blockCount, (block) => {
    const [size, position, rgb, needle] = [read.u16(), read.u16(), read.hex(3), read.u16()];
    expect([position, needle]).toEqual([block + 1, block + 1]);
    expect(read.text(size - 9)).toMatch(/^[ -~]+\0(?!Cut \d)[ -~]+\0$/);
    return `#${rgb}`;
  });
  expect(read.at).toBe(inf.length);
  return colours;
}

export function checkExp(file: Buffer, inf: Buffer, bmp: Buffer): Checked {
  const moves: Move[] = [];
  for (let at = 0; at < file.length; at += 2) {
    const record = file.toString('hex', at, at + 4);
    if (file[at] === 0x80) at += 2;
    if (record === '80800700') moves.push(move('trim'));
    else if (record === '80010000') moves.push(move('colour'));
    else if (record.startsWith('80') && !record.startsWith('8004')) throw new Error(`Not an EXP record: ${record}`);
    else moves.push(move(record.startsWith('80') ? 'jump' : 'stitch', file.readInt8(at), -file.readInt8(at + 1)));
  }
  expect(moves[0].kind).toBe('jump');
  const { holes, end, blockCount } = walk(moves, (jumps) => jumps.length >= 3);
  expect(end).toEqual({ x: 0, y: 0 });
  const colours = checkInf(inf, blockCount);
  expect(checkBitmap(bmp, 100, 100, 32).flat()).toContain(colours[blockCount - 1]);
  return { holes, colours };
}
