import fc from 'fast-check';
import { expect, test } from 'vitest';
import { threadSetSchema } from '../../src/design/thread';
import { InputError } from '../../src/lib/input-error';
import { MAX_OWN_SPOOLS, readPalette } from '../../src/spools/read-palette';

const palette = (...lines) => ['GIMP Palette', ...lines].join('\n');

test('reads the brand, names and numbers of a thread chart, whatever its line ends', () => {
  const text = '\ufeffGIMP Palette\r\nName: Ink/Stitch: Acme Poly\r\nColumns: 4\r\n# RGB Name Number\r\n\r\n';
  expect(readPalette(`${text}  0   0   0\tJet Black\t 1800\r\n200 16 46 1147 Crème Rouge\r\n`, 'file')).toEqual([
    { rgb: '#000000', name: 'Jet Black', code: '1800', brand: 'Acme Poly' },
    { rgb: '#c8102e', name: 'Crème Rouge', code: '1147', brand: 'Acme Poly' },
  ]);
});

test('names what the palette leaves unnamed, and lists a repeated spool once', () => {
  expect(readPalette(palette('255 0 0', '255 0 0 Untitled', '0 0 128 0015'), 'drawer')).toEqual([
    { rgb: '#ff0000', name: 'Red', code: '', brand: 'drawer' },
    { rgb: '#000080', name: 'Navy', code: '0015', brand: 'drawer' },
  ]);
});

test.each([
  ['JASC-PAL\n0100', 'line 1'],
  ['', 'line 1'],
  [palette('0 0 0 Black', '12 300 4 Green'), 'Line 3'],
  [palette('# note', '', '12 Green'), 'Line 4'],
  [palette('-1 0 0 Red'), 'Line 2'],
  [palette('Name: Empty'), 'no colours'],
  [palette(...Array(MAX_OWN_SPOOLS + 1).fill('1 2 3')), `over ${MAX_OWN_SPOOLS}`],
  [palette(' '.repeat(1_000_001)), 'too large'],
])('refuses bad palette %# and says where', (text, words) => {
  expect(() => readPalette(text, '')).toThrow(words);
});

test('any text gives a set that can be saved, or a plain refusal', () => {
  const line = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.tuple(fc.nat(300), fc.nat(255), fc.nat(255), fc.string()).map((words) => words.join(' ')),
  );
  const outcomeOf = (lines) => {
    try {
      return threadSetSchema.safeParse({ kind: 'own', spools: readPalette(palette(...lines), '') }).success;
    } catch (error) {
      return error instanceof InputError;
    }
  };
  fc.assert(fc.property(fc.array(line, { maxLength: 3 }), (lines) => void expect(outcomeOf(lines)).toBe(true)));
});
