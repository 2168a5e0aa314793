import { expect } from 'vitest';
import { cursor, repeat } from './walk';

/** Returns each pixel as `#rrggbb`, by row from the top. */
export function checkBitmap(file: Buffer, width: number, height: number, bits: number): string[][] {
  const rowBytes = 4 * Math.ceil((width * bits) / 32);
  const read = cursor(file, 0);
  expect(file.length).toBe(54 + rowBytes * height);
  expect([read.text(2), ...repeat(6, read.i32), read.u16(), read.u16(), ...repeat(6, read.i32)]).toEqual([
    ...['BM', file.length, 0, 54, 40, width, height, 1, bits],
    ...[0, 0, 3780, 3780, 0, 0],
  ]);
  return repeat(height, (row) =>
    repeat(width, (column) => {
      const pixel = file.readUIntLE(54 + rowBytes * (height - 1 - row) + (column * bits) / 8, bits / 8);
      return `#${pixel.toString(16).padStart(6, '0')}`;
    }),
  );
}
