import { expect } from 'vitest';
import { move, walk, type Checked, type Move } from './walk';

function decode([a, b, c]: Buffer): Move {
  const bit = (byte: number, plus: number, minus: number) => ((byte >> plus) & 1) - ((byte >> minus) & 1);
  const dx = bit(a, 0, 1) + 3 * bit(b, 0, 1) + 9 * bit(a, 2, 3) + 27 * bit(b, 2, 3) + 81 * bit(c, 2, 3);
  const dy = bit(a, 7, 6) + 3 * bit(b, 7, 6) + 9 * bit(a, 5, 4) + 27 * bit(b, 5, 4) + 81 * bit(c, 5, 4);
  const kind = ({ 0x03: 'stitch', 0x83: 'jump', 0xc3: 'colour' } as const)[c & 0xc3];
  if (!kind) throw new Error(`Not a DST record: ${c}`);
  return move(kind, dx, -dy);
}

export function checkDst(file: Buffer): Checked {
  expect(file.subarray(-4).toString('hex')).toBe('0000f31a');
  expect((file.length - 513) % 3).toBe(0);
  const moves: Move[] = [];
  for (let at = 512; at < file.length - 4; at += 3) moves.push(decode(file.subarray(at, at + 3)));
  expect(moves[0].kind).toBe('jump');
  const { holes, end, blockCount, minX, minY, maxX, maxY } = walk(moves, (jumps) => jumps.length >= 3);
  expect(end).toEqual({ x: 0, y: 0 });

  const header = file.toString('latin1', 0, 512);
  const field = (value: number, width: number) => `${Math.max(0, value)}`.padStart(width);
  expect(header.slice(0, 20)).toMatch(/^LA:[ -~]{16}\r$/);
  expect(header.slice(20)).toBe(
    `ST:${field(moves.length + 1, 7)}\rCO:${field(blockCount - 1, 3)}\r` +
      `+X:${field(maxX, 5)}\r-X:${field(-minX, 5)}\r+Y:${field(-minY, 5)}\r-Y:${field(maxY, 5)}\r` +
      `AX:+    0\rAY:+    0\rMX:+    0\rMY:+    0\rPD:******\r\x1a${' '.repeat(387)}`,
  );
  return { holes };
}
