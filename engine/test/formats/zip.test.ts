import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { openZip } from '../../src/formats/zip/open-zip';
import { isZip, MAX_ZIP_ENTRIES } from '../../src/formats/zip/zip-limits';
import { finish } from '../../src/lib/tasks/task';
import { encode, SAMPLE } from './designs';

const [pes] = encode(SAMPLE, 'PES').map((file) => new Uint8Array(file));
const [exp, inf] = encode(SAMPLE, 'EXP').map((file) => new Uint8Array(file));
const LITTER = {
  '__MACOSX/rose/._rose.pes': strToU8('x'),
  'rose/._rose.pes': strToU8('x'),
  'chart.pdf': strToU8('%PDF-'),
};

const open = (bytes, options = {}) => finish(openZip({ bytes, ...options }));
const directoryOf = (zip) => zip.readUInt32LE(zip.length - 6);

it.each([0, 6] as const)('opens the one design among the litter, packed at level %i', (level) => {
  const zip = zipSync({ ...LITTER, 'rose/Роза.PES': pes }, { level });
  expect([isZip(zip), isZip(pes)]).toEqual([true, false]);
  expect(open(zip)).toEqual({ fileName: 'Роза.PES', bytes: pes });
});

it("lists several with the user's format first and sizes in order, also from ZIPs inside, and unpacks one with its INF", () => {
  const inner = zipSync({ 'rose.exp': exp, 'ROSE.INF': inf, 'other.inf': pes });
  const zip = zipSync({ ...LITTER, '10in/rose.pes': pes, '4in/rose.pes': pes, 'a.dst': pes, 'bernina.zip': inner });
  expect(open(zip, { preferredFormat: 'PES' }).choices).toEqual([
    { path: '4in/rose.pes', format: 'PES' },
    { path: '10in/rose.pes', format: 'PES' },
    { path: 'a.dst', format: 'DST' },
    { path: 'bernina.zip/rose.exp', format: 'EXP' },
  ]);
  expect(open(zip, { path: 'bernina.zip/rose.exp' })).toEqual({ fileName: 'rose.exp', bytes: exp, inf });
  expect(() => open(zip, { path: 'tulip.pes' })).toThrow('no file named tulip.pes');
});

it.each([
  ['no design', LITTER, 'holds no PES'],
  ['nothing', {}, 'holds no PES'],
  ['only a format that is not read', { 'rose.hus': pes }, 'HUS format'],
])('refuses a ZIP that holds %s', (_, files, words) => expect(() => open(zipSync(files))).toThrow(words));

it.each([
  ['a password', 'a.pes', (zip) => zip.writeUInt16LE(1, directoryOf(zip) + 8), 'needs a password'],
  ['an unusual packing', 'a.pes', (zip) => zip.writeUInt16LE(12, directoryOf(zip) + 10), 'unusual way'],
  ['a huge design', 'a.pes', (zip) => zip.writeUInt32LE(2 ** 30, directoryOf(zip) + 24), 'larger than 32 MB'],
  ['a huge ZIP inside', 'a.zip', (zip) => zip.writeUInt32LE(2 ** 30, directoryOf(zip) + 24), 'more than 64 MB'],
  ['a size that is understated', 'a.pes', (zip) => zip.writeUInt32LE(100, directoryOf(zip) + 24), 'damaged'],
  [
    'too many files',
    'a.pes',
    (zip) => zip.writeUInt16LE(MAX_ZIP_ENTRIES + 1, zip.length - 12),
    'more than 20,000 files',
  ],
])('refuses %s', (_, name, change, words) => {
  const zip = Buffer.from(zipSync({ [name]: pes }));
  change(zip);
  expect(() => open(zip)).toThrow(words);
});

it('gives the very bytes that were packed, or refuses, whatever the damage', () => {
  const zip = zipSync({ 'rose.pes': pes });
  fc.assert(
    fc.property(fc.nat(zip.length - 1), fc.nat(255), fc.boolean(), (place, value, isCut) => {
      const damaged = isCut ? zip.subarray(0, place) : zip.map((byte, at) => (at === place ? value : byte));
      let opened;
      try {
        opened = open(damaged);
      } catch (error) {
        expect(error.message).toMatch(/^This file could not be read/);
        return;
      }
      expect(Buffer.compare(opened.bytes, pes)).toBe(0);
    }),
    { numRuns: 400 },
  );
});
