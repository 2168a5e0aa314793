import { convertHsvToRgb } from 'culori/fn';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { JEF_PALETTE } from '../../src/formats/jef/jef-layout';
import { PEC_THREADS } from '../../src/formats/pes/pes-layout';
import { describeColour } from '../../src/lib/colour/family';
import { hexOfRgb, labOfHex } from '../../src/lib/colour/lab';
import { THREAD_CHARTS } from '../../src/spools/charts';
import { nearestSpool, rankSpools } from '../../src/spools/rank-spools';
import { trueColourThread } from '../../src/spools/true-colour';

const SETS = {
  ...Object.fromEntries(Object.entries(THREAD_CHARTS).map(([id, { matchable }]) => [id, matchable])),
  'the PES palette': PEC_THREADS,
  'the JEF palette': JEF_PALETTE,
};

const look = (rgb) => describeColour(labOfHex(rgb));
const signedHueDeg = (rgb) => ((look(rgb).wheelHueDeg + 180) % 360) - 180;
const between = ([min, max]) => fc.integer({ min, max });
const anyColour = fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255)).map((rgb) => hexOfRgb(...rgb));

/** Colours by hue in degrees, and by saturation and value in percent. */
const coloursIn = (hue, saturation, value) =>
  fc.tuple(between(hue), between(saturation), between(value)).map(([h, s, v]) => {
    const { r, g, b } = convertHsvToRgb({ h, s: s / 100, v: v / 100 });
    return hexOfRgb(Math.round(255 * r), Math.round(255 * g), Math.round(255 * b));
  });

describe.each(Object.entries(SETS))('%s', (_, spools) => {
  const forAll = (colours, check, numRuns = 150) =>
    fc.assert(
      fc.property(colours, (rgb) => void check(nearestSpool({ rgb }, spools), rgb)),
      { numRuns },
    );

  test('keeps every plain colour coloured, and within 35 degrees of its hue where it has that hue', () => {
    const hueGapDeg = (one, other) => {
      const [[, a, b], [, c, d]] = [one, other].map(labOfHex);
      return (Math.abs(Math.atan2(a * d - b * c, a * c + b * d)) * 180) / Math.PI;
    };
    const plain = anyColour.filter((rgb) => look(rgb).chroma > 25);
    const check = (spool, rgb) => {
      expect(look(spool.rgb).chroma).toBeGreaterThan(10);
      expect(hueGapDeg(rgb, spool.rgb)).toBeLessThanOrEqual(35);
    };
    forAll(plain, check, 1500);
  });

  test('keeps white white', () =>
    forAll(coloursIn([0, 359], [0, 2], [95, 100]), ({ rgb, name }) => {
      expect(look(rgb).lab[0]).toBeGreaterThan(93);
      expect(name).not.toMatch(/gr[ae]y|silver/i);
    }));

  test('keeps black black', () =>
    forAll(coloursIn([0, 359], [0, 15], [0, 13]), ({ rgb }) => expect(look(rgb).lab[0]).toBeLessThan(14)));

  test('never turns grey pink or purple', () =>
    forAll(coloursIn([0, 359], [0, 5], [0, 100]), ({ rgb, name }) => {
      expect(look(rgb).chroma).toBeLessThanOrEqual(10);
      expect(name).not.toMatch(/pink|purple|violet|lilac|mauve/i);
    }));

  test.each([
    ['red', coloursIn([-12, 5], [75, 100], [50, 100]), [-21, 12], /fuchsia|orange|pink|purple/i],
    ['brown', coloursIn([16, 36], [50, 85], [30, 55]), [0, 48], /fuchsia|purple/i],
    ['yellow', coloursIn([50, 60], [60, 100], [92, 100]), [40, 66], /green/i],
    ['green', coloursIn([85, 150], [50, 100], [30, 90]), [64, 178], /brown|purple/i],
    ['blue', coloursIn([205, 242], [50, 100], [40, 100]), [-175, -114], /purple|violet|lilac|lavender/i],
    ['purple', coloursIn([268, 298], [50, 100], [40, 80]), [-116, -32], /green|brown/i],
  ])('keeps %s in its family', (_name, colours, [leastDeg, mostDeg], wrongName) =>
    forAll(colours, ({ rgb, name }) => {
      expect(signedHueDeg(rgb)).toBeGreaterThanOrEqual(leastDeg);
      expect(signedHueDeg(rgb)).toBeLessThanOrEqual(mostDeg);
      expect(name).not.toMatch(wrongName);
    }),
  );

  test('matches each of its own colours to itself', () => {
    expect(spools.map(({ rgb }) => nearestSpool({ rgb }, spools).rgb)).toEqual(spools.map(({ rgb }) => rgb));
    expect(spools.map((spool) => nearestSpool(spool, spools))).toEqual(spools);
  });
});

test.each([
  ['#0000ff', 'Prussian Blue'],
  ['#0033cc', 'Ultramarine'],
  ['#b10525', 'Red'],
  ['#a9242a', 'Red'],
  ['#ad162a', 'Red'],
  ['#800000', 'Amber Red'],
  ['#7b3f00', 'Light Brown'],
  ['#865b51', 'Light Brown'],
  ['#66757f', 'Gray'],
])("gives %s Brother's %s", (rgb, name) => {
  expect(nearestSpool({ rgb }, THREAD_CHARTS.brother.matchable).name).toBe(name);
  expect(nearestSpool({ rgb }, PEC_THREADS).name).toBe(name);
});

test.each([
  ['red', '#d01020', ['#ffffff', '#000000', '#f07010'], '#f07010'],
  ['green', '#106020', ['#ffffff', '#000000', '#1030c0'], '#000000'],
  ['navy', '#101c50', ['#000000', '#b0dcf8'], '#000000'],
  ['grey', '#808080', ['#000000', '#ffffff', '#c07890'], '#ffffff'],
])('a drawer without %s gives the least misleading spool', (_, rgb, drawer, expected) => {
  expect(nearestSpool({ rgb }, drawer.map(trueColourThread)).rgb).toBe(expected);
});

test('any drawer ranks each of its spools once, with none of another family before the best of its own', () => {
  const property = fc.property(anyColour, fc.array(anyColour, { minLength: 1 }), (rgb, drawer) => {
    const ranked = rankSpools({ rgb }, drawer.map(trueColourThread));
    expect(ranked.map(({ index }) => index).sort()).toEqual([...drawer.keys()].sort());
    expect(ranked[0].drift).toBe(Math.min(...ranked.map(({ drift }) => drift)));
  });
  fc.assert(property);
});

test.each([
  ['#000000', 'Black'],
  ['#fafafa', 'White'],
  ['#808080', 'Grey'],
  ['#800000', 'Dark red'],
  ['#ff0000', 'Red'],
  ['#5d4037', 'Brown'],
  ['#d2b48c', 'Tan'],
  ['#ffff00', 'Yellow'],
  ['#228b22', 'Green'],
  ['#000080', 'Navy'],
  ['#ff69b4', 'Pink'],
])('calls %s %s, with no brand or number', (rgb, name) => {
  expect(trueColourThread(rgb)).toEqual({ rgb, name, code: '', brand: '' });
});
