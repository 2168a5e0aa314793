import { expect, it } from 'vitest';
import { FABRICS } from '../../../src/design/fabric';
import { Command } from '../../../src/design/pattern';
import { mergeRings } from '../../../src/lib/geometry/merge-rings';
import { artworkOf } from '../../stitch/outlines';
import { expectSound, sewOut } from '../../stitch/sew-out';
import { measureStrokes } from '../../strokes/measure-strokes';
import { penLine } from '../../strokes/pen-line';
import { sew } from '../../support/sew';
import { BUILT_IN, lettering } from './fonts';

const PRINTABLE_ASCII = Array.from({ length: 94 }, (_, i) => String.fromCharCode(33 + i));

it.each(BUILT_IN.flatMap((name) => [6, 15, 50].map((mm) => [name, mm] as const)))(
  'sews every ASCII glyph of %s at %d mm as satin, whole and with no pile-up',
  (name, letterHeightMm) => {
    const faulty = PRINTABLE_ASCII.filter((character) =>
      lettering(character, name, letterHeightMm).parts.some(({ rings }) => {
        const sewn = measureStrokes(rings, { fabric: 'woven', source: 'lettering', letterHeightMm });
        // A big dot is rightly a fill.
        const isFilled = sewn.wide.length > 0 && !'.:;'.includes(character);
        const isCrowded = sewn.peakThreadPerMm2 > 18 || sewn.peakHolesPerMm2 > 13;
        return isFilled || sewn.gapMm > 0.65 || sewn.strayMm > 0.85 || isCrowded;
      }),
    );
    expect(faulty).toEqual([]);
  },
);

it.each(BUILT_IN)('does not pile up in the points of VAW in %s', (name) => {
  const sewn = sewOut(lettering('VAW', name));
  expect(sewn.peakThreadPerMm2).toBeLessThan(15);
  expect(sewn.peakHolesPerMm2).toBeLessThan(9);
  expect(sewn.gapMm).toBeLessThan(0.4);
});

it.each(FABRICS)('sews Rag&8 on %s with at most one run a letter', (fabric) => {
  const sewn = sewOut(lettering('Rag&8'), { fabric });
  expectSound(sewn, { strayMm: 0.8 });
  expect(sewn.trims).toBeLessThanOrEqual(4);
});

it('sews 永', () => {
  const strokes = [
    [7, 0, 12, 2.5],
    [4, 5, 10, 5, 10, 18, 9, 19.3, 6.5, 19],
    [1, 9.5, 7, 9.5, 5, 14, 0.5, 18],
    [18, 6, 12.5, 10.5],
    [10.3, 6, 12.5, 11.5, 15.5, 15.5, 19.5, 18],
  ].flatMap((line) => penLine(line, 1.8));
  const pieces = mergeRings(strokes);
  const sewn = sewOut(
    artworkOf(
      pieces.map((rings) => [0, ...rings]),
      'lettering',
    ),
  );
  expectSound(sewn);
  expect(pieces).toHaveLength(3);
  expect(sewn.trims).toBeLessThanOrEqual(2);
});

it('widens a hairline script l to satin', () => {
  const artwork = lettering('l', 'hairlineScript', 10);
  const sewn = sewOut(artwork);
  const satin = sewn.stitches.filter(
    ({ from, to }) => Math.abs(Math.hypot(to.x - from.x, to.y - from.y) - 1.25) < 0.35,
  );
  expect(
    measureStrokes(artwork.parts[0].rings, { fabric: 'woven', source: 'lettering' }).networks[0].widthMm,
  ).toBeLessThan(0.8);
  expect(satin.length / sewn.stitches.length).toBeGreaterThan(0.75);
  expect(sewn.trims).toBe(0);
  expectSound(sewn);
});

it.each(['oswald', 'zillaSlab', 'lora'] as const)('leaves no thread between small letters of %s', (name) => {
  const artwork = lettering('Isabelle', name, 7);
  const trims = sew(artwork).pattern.commands.filter((command) => command === Command.Trim);
  expect(trims).toHaveLength(artwork.parts.length - 1);
});

it('eases the compensation between close letters, and in counters', () => {
  const bareMm = (text, name) => {
    const { x, y } = sew(lettering(text, name, 8), { fabric: 'towel' }).pattern;
    const level = [...x.filter((_, i) => Math.abs(y[i]) < 10)];
    return (Math.min(...level.filter((at) => at > 0)) - Math.max(...level.filter((at) => at <= 0))) / 10;
  };
  // Oswald leaves about 1 mm in both places, of which full compensation would take 0.8.
  expect(bareMm('ll', 'oswald')).toBeGreaterThanOrEqual(0.7);
  expect(bareMm('o', 'oswald')).toBeGreaterThanOrEqual(0.7);
});

it.each([
  ['montserrat', { arcDeg: 360 }],
  ['pacifico', { arcDeg: -200 }],
  ['lora', { monogram: 'ring' }],
  ['zillaSlab', { monogram: 'diamond' }],
] as const)('sews %s soundly with %j', (name, layout) => {
  const artwork = lettering('monogram' in layout ? 'KAT' : 'Rag&8 Kwix ♥', name, 15, layout);
  const sewn = sewOut(artwork);
  expectSound(sewn, { strayMm: 0.8, gapMm: 0.6 });
  expect(sewn.trims).toBeLessThan(artwork.parts.length);
});

it('sews a connected word with no trim', () => {
  expect(sewOut(lettering('hello', 'pacifico')).trims).toBe(0);
});

it('lays stitches across each stroke of an L', () => {
  const [{ rings }] = lettering('L').parts;
  const shares = sewOut(artworkOf([[0, ...rings]], 'lettering')).angleShares(0);
  expect(shares[0]).toBeGreaterThan(0.5);
  expect(shares[6]).toBeGreaterThan(0.2);
  expect(shares[0] + shares[6]).toBeGreaterThan(0.9);
});

it('fills a letter that is too wide for split satin', () => {
  const { wide, networks } = measureStrokes(lettering('E', 'montserrat', 100).parts[0].rings, {
    fabric: 'woven',
    source: 'lettering',
  });
  expect([wide.length, networks.length]).toEqual([1, 0]);
});
