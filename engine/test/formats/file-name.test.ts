import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fileNameFault, machineSafeName, unusedName } from '../../src/formats/file-name';
import { formatOfFileName } from '../../src/formats/machine-format';

it.each([
  ['Zoë & Max', 'Zoe_Max'],
  ['Große Blume', 'GrosBlum'],
  ['Christmas tree', 'ChriTree'],
  ['ChristmasStar', 'ChriStar'],
  ['Butterfly 12', 'Butter12'],
  ['Ёлка', 'Elka'],
  ['Роза', 'Roza'],
  ['玫瑰', 'MeiGui'],
  ['../../etc/passwd', 'EtcPassw'],
  ['🌸', 'design'],
  ['-rf', 'rf'],
  ['Nul', 'Nul-2'],
])('names %s as %s', (name, safe) => expect(machineSafeName(name)).toBe(safe));

it('keeps clear of taken names in any case and format', () => {
  expect(machineSafeName('butterfly', ['BUTTERFL.INF', 'butter-2.pes'])).toBe('Butter-3');
});

it('always gives a safe name, and a new one each time', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => {
      const taken: string[] = [];
      for (let copy = 0; copy < 12; copy++) taken.push(`${machineSafeName(name, taken)}.pes`);
      expect(new Set(taken).size).toBe(12);
      for (const fileName of taken) expect(fileName).toMatch(/^[A-Za-z0-9][\w-]{0,7}\.pes$/);
    }),
  );
});

it('keeps a typed name whole, and says why one cannot be used', () => {
  expect(unusedName('Christmas_tree', ['christmas_tree.pes'])).toBe('Christmas_tree-2');
  expect(['Rose_4x4', '', '../a', 'Ёлка', 'a'.repeat(33), 'CON'].map((name) => !!fileNameFault(name))).toEqual([
    false,
    ...Array(5).fill(true),
  ]);
});

it('finds the format from an extension in any case', () => {
  expect(['a.b.Pes', 'A.VP3', 'dst', 'a.dst.txt'].map(formatOfFileName)).toEqual(['PES', 'VP3', undefined, undefined]);
});
