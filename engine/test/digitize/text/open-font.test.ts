import fc from 'fast-check';
import { expect, it } from 'vitest';
import { missingCharacters } from '../../../src/digitize/text/check-text';
import { checkFont, describeFont } from '../../../src/digitize/text/describe-font';
import { MAX_FONT_BYTES } from '../../../src/digitize/text/font-file';
import { openFont } from '../../../src/digitize/text/open-font';
import { digitizeText, setText } from '../../../src/digitize/text/set-text';
import { areaOfRings } from '../../../src/lib/geometry/ring-queries';
import { InputError } from '../../../src/lib/input-error';
import { finish } from '../../../src/lib/tasks/task';
import { font, fontBytes, recipeOf } from './fonts';

/** The offset of a table's record in the font's directory. */
const recordOf = (bytes: Uint8Array, tag: string) => Buffer.from(bytes).indexOf(tag, 12);

it.each([
  ['montserrat', 'Montserrat'],
  ['zillaSlab', 'Zilla Slab'],
  ['cff', 'Source Sans 3'],
] as const)('names the family of %s', (name, family) => {
  expect(font(name).family).toBe(family);
});

it.each([
  ['an empty file', new Uint8Array()],
  ['a picture', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, ...new Uint8Array(100))],
])('rejects %s', (_, bytes) => {
  expect(() => openFont(bytes)).toThrow(/not a TrueType/);
});

it.each([
  ['wOFF', /a WOFF web font/],
  ['wOF2', /a WOFF2 web font/],
  ['ttcf', /a font collection \(.ttc\)/],
])('names the format that starts with %s', (tag, reason) => {
  expect(() => openFont(new TextEncoder().encode(tag.padEnd(100)))).toThrow(reason);
});

it.each(['oswald', 'greatVibes', 'arabic', 'devanagari', 'cff', 'variable', 'variableCff'] as const)(
  'lets %s be added',
  (name) => {
    expect(finish(checkFont({ font: fontBytes(name) })).family).toBe(font(name).family);
  },
);

it.each([
  ['glyf', 0x7f, /damaged/],
  ['loca', 0x11, /damaged/],
  ['hmtx', 0xff, /widths are damaged/],
  ['hmtx', 0, /widths are damaged/],
])('refuses to add a font whose %s table is partly overwritten with %d', (tag, value, reason) => {
  const bytes = fontBytes('oswald');
  const record = new DataView(bytes.buffer, recordOf(bytes, tag));
  const [start, length] = [record.getUint32(8), record.getUint32(12)];
  bytes.fill(value, start + 0.3 * length, start + 0.4 * length);
  expect(openFont(bytes).family).toBe('Oswald');
  expect(() => finish(checkFont({ font: bytes }))).toThrow(reason);
});

it("names a font's style, and a variable font's weights", () => {
  expect(finish(describeFont({ font: fontBytes('oswald') }))).toMatchObject({ style: 'SemiBold', weights: [] });
  const facts = finish(describeFont({ font: fontBytes('variable') }));
  expect(facts).toMatchObject({ style: 'Variable', bestWeight: 'Semibold' });
  expect(facts.weights).toEqual(expect.arrayContaining(['Light', 'Regular', 'Black']));
});

it.each(['variable', 'variableCff'] as const)('sets the named weights of %s', (name) => {
  const inkMm2 = (fontWeight) =>
    areaOfRings(finish(digitizeText({ font: fontBytes(name), recipe: recipeOf('H', { fontWeight }) })).parts[0].rings);
  expect(inkMm2('black')).toBeGreaterThan(1.5 * inkMm2('Regular'));
  expect(inkMm2('Regular')).toBeGreaterThan(1.5 * inkMm2(undefined));
  expect(() => inkMm2('Chunky')).toThrow(/has no weight “Chunky”. It has .*Bold/);
});

it('tells apart two fonts of one length', () => {
  const bytes = fontBytes('oswald');
  finish(describeFont({ font: bytes }));
  const other = bytes.slice();
  other.set(new TextEncoder().encode('CBDT'), recordOf(other, 'glyf'));
  expect(() => finish(describeFont({ font: other }))).toThrow(/no letter outlines/);
});

it.each([8, 40, 5000, -10])('rejects a font cut off at byte %d', (end) => {
  expect(() => openFont(fontBytes('oswald').subarray(0, end))).toThrow(/cut short/);
});

it('rejects a font with no outline table, or only empty glyphs', () => {
  const renamed = fontBytes('oswald');
  renamed.set(new TextEncoder().encode('CBDT'), recordOf(renamed, 'glyf'));
  expect(() => openFont(renamed)).toThrow(/no letter outlines/);

  const emptied = fontBytes('oswald');
  const record = new DataView(emptied.buffer, recordOf(emptied, 'loca'));
  emptied.fill(0, record.getUint32(8), record.getUint32(8) + record.getUint32(12));
  expect(() => openFont(emptied)).toThrow(/no letter outlines/);
});

it('counts a blank letter as missing', () => {
  const bytes = fontBytes('oswald');
  const view = new DataView(bytes.buffer);
  const tableOf = (tag: string) => view.getUint32(recordOf(bytes, tag) + 8);
  const entryBytes = view.getUint16(tableOf('head') + 50) ? 4 : 2;
  const entry = tableOf('loca') + entryBytes * font('oswald').face.glyphForCodePoint(0x5a).id;
  bytes.copyWithin(entry, entry + entryBytes, entry + 2 * entryBytes);
  expect(missingCharacters('AZ', openFont(bytes))).toEqual(['Z']);
});

it('rejects a font over 32 MB', () => {
  const padded = new Uint8Array(MAX_FONT_BYTES + 1);
  padded.set(fontBytes('oswald'));
  expect(() => openFont(padded)).toThrow(/larger than 32 MB/);
  expect(openFont(padded.subarray(0, MAX_FONT_BYTES)).family).toBe('Oswald');
});

it('either sets text in a damaged font or says why not', () => {
  const original = fontBytes('fredoka');
  const damage = fc.record({ at: fc.integer({ min: 4, max: original.length - 64 }), value: fc.nat(255) });
  fc.assert(
    fc.property(fc.array(damage, { minLength: 4, maxLength: 12 }), (spots) => {
      const bytes = original.slice();
      for (const { at, value } of spots) bytes.fill(value, at, at + 48);
      try {
        const { parts } = finish(setText(openFont(bytes), recipeOf('Rag&8')));
        expect(parts.every(({ rings }) => rings.every((ring) => ring.every((mm) => Math.abs(mm) < 2000)))).toBe(true);
      } catch (error) {
        expect(error).toBeInstanceOf(InputError);
      }
    }),
    { numRuns: 60, seed: 17 },
  );
});
