import { expect } from 'vitest';
import { cursor, move, repeat, walk, type Checked, type Move } from './walk';

const FIELD_BY_HOOP_CODE = { 0: [1260, 1100], 1: [500, 500], 2: [1400, 2000], 3: [1260, 1100], 4: [2300, 2000] };

function readMoves(records: Buffer): Move[] {
  const moves: Move[] = [];
  for (let at = 0; at < records.length; at += 2) {
    const kind = records[at] === 0x80 ? ({ 1: 'colour', 2: 'jump' } as const)[records[(at += 2) - 1]] : 'stitch';
    if (!kind) throw new Error(`Not a JEF record at ${at}`);
    moves.push(move(kind, records.readInt8(at), -records.readInt8(at + 1)));
  }
  return moves;
}

export function checkJef(file: Buffer): Checked & { hoopCode: number } {
  const read = cursor(file, 0);
  const start = read.i32();
  expect(file.subarray(-2).toString('hex')).toBe('8010');
  const moves = readMoves(file.subarray(start, -2));
  expect(moves[0].kind).toBe('jump');
  const isCut = (jumps: Move[]) => jumps.length >= 3 || jumps.some(({ dx, dy }) => dx === 0 && dy === 0);
  const { holes, blockCount, minX, minY, maxX, maxY } = walk(moves, isCut);

  expect([start, read.i32()]).toEqual([116 + 8 * blockCount, 20]);
  expect(read.text(16)).toMatch(/^20\d{12}\0\0$/);
  expect(repeat(2, read.i32)).toEqual([blockCount, (file.length - start) / 2]);
  const hoopCode = read.i32();
  const reach = [-minX, -minY, maxX, maxY].map((units) => Math.max(0, units));
  const marginsIn = ([width, height]: number[]) => reach.map((units, side) => (side % 2 ? height : width) / 2 - units);
  expect(repeat(4, read.i32)).toEqual(reach);
  for (const field of [
    [1100, 1100],
    [500, 500],
    [1400, 2000],
    [1400, 2000],
  ]) {
    expect(repeat(4, read.i32)).toEqual(Math.min(...marginsIn(field)) < 0 ? [-1, -1, -1, -1] : marginsIn(field));
  }
  if (hoopCode === -1) expect(Math.max(...reach)).toBeGreaterThan(1000);
  else expect(Math.min(...marginsIn(FIELD_BY_HOOP_CODE[hoopCode as 0]))).toBeGreaterThanOrEqual(0);

  const colours = repeat(blockCount, read.i32);
  expect(colours.every((index, block) => index >= 1 && index <= 78 && index !== colours[block - 1])).toBe(true);
  expect(repeat(blockCount, read.i32)).toEqual(repeat(blockCount, () => 13));
  return { holes, colours, hoopCode };
}
