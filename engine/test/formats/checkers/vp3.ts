import { expect } from 'vitest';
import { cursor, minus, move, repeat, walk, type Checked, type Move } from './walk';

const PRODUCER = 'Produced by     Software Ltd';
const inMicrons = (...units: number[]) => units.map((value) => value * 100 + 0);

function readMoves(list: Buffer): Move[] {
  const moves: Move[] = [];
  for (const read = cursor(list, 0, 'BE'); read.at < list.length;) {
    const pair = read.take(2);
    if (pair[0] !== 0x80) moves.push(move('stitch', pair.readInt8(0), pair.readInt8(1)));
    else if (pair[1] === 3) moves.push(move('trim'));
    else {
      moves.push(move('jump', read.i16(), read.i16()), move('stitch'));
      expect([pair[1], read.hex(2)]).toEqual([1, '8002']);
    }
  }
  return moves;
}

export function checkVp3(file: Buffer): Checked {
  const read = cursor(file, 0, 'BE');
  const wide = () => Buffer.from(read.take(read.u16())).swap16().toString('utf16le');
  const sectionEnd = (tag: string) => {
    expect(read.hex(3)).toBe(tag);
    return read.i32() + read.at;
  };
  expect([read.text(6), wide(), sectionEnd('000200'), wide()]).toEqual(['%vsm%\0', PRODUCER, file.length, '']);
  const fileFields = [...repeat(5, read.i32), read.u16(), read.u8(), read.u16()];
  expect(sectionEnd('000300')).toBe(file.length);
  const [centreX, centreY] = [read.i32() / 100, minus(read.i32()) / 100];
  expect(read.hex(3)).toBe('000000');
  const designFields = repeat(6, read.i32);
  expect([wide(), read.hex(2), ...repeat(4, read.i32), read.text(6), wide()]).toEqual([
    '',
    '6464',
    4096,
    0,
    0,
    4096,
    'xxPP\x01\0',
    PRODUCER,
  ]);

  const moves = [move('jump', centreX, centreY)];
  let from = { x: 0, y: 0 };
  const colours = repeat(read.u16(), (block) => {
    const blockEnd = sectionEnd('000500');
    expect([read.i32(), read.i32(), read.hex(2)]).toEqual([...inMicrons(from.x, -from.y), '0100']);
    const rgb = `#${read.hex(3)}`;
    expect(read.hex(5)).toBe('0000000528');
    expect(repeat(3, () => read.text(read.u16())).join('\n')).toMatch(/^[ -~]*\n[ -~]+\n[ -~]*$/);
    const sum = repeat(2, read.i32);
    expect([sectionEnd('000100'), read.hex(3)]).toEqual([blockEnd - 1, '0af600']);
    const own = readMoves(read.take(blockEnd - 1 - read.at));
    const { end } = walk(own);
    expect([own[0].kind, sum, read.u8()]).toEqual(['jump', inMicrons(end.x, -end.y), 0]);
    from = { x: from.x + end.x, y: from.y + end.y };
    if (block > 0) moves.push(move('colour'));
    own.forEach((each) => moves.push(each));
    return rgb;
  });
  expect([read.at, moves[moves.length - 1].kind]).toEqual([file.length, 'trim']);

  const { holes, minX, minY, maxX, maxY } = walk(moves);
  expect(fileFields).toEqual([...inMicrons(maxX, -minY, minX, -maxY), holes.length, colours.length, 0x0c, 1]);
  expect(designFields).toEqual(
    inMicrons(minX - centreX, maxX - centreX, centreY - maxY, centreY - minY, maxX - minX, maxY - minY),
  );
  expect(Math.max(Math.abs(centreX - (minX + maxX) / 2), Math.abs(centreY - (minY + maxY) / 2))).toBeLessThan(1);
  return { holes, colours };
}
