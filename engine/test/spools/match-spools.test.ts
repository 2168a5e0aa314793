import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CHART_IDS } from '../../src/design/choices';
import { chroma, colourDifference } from '../../src/lib/colour/difference';
import { labOfHex } from '../../src/lib/colour/lab';
import { finish } from '../../src/lib/tasks/task';
import { chooseThreads } from '../../src/spools/blends/choose-threads';
import { THREAD_CHARTS } from '../../src/spools/charts';
import listedRobisonAnton from '../../src/spools/charts/robison-anton-rayon.json';
import { matchSpools } from '../../src/spools/match-spools';
import { trueColourThread } from '../../src/spools/true-colour';
import { colourEdit, sew } from '../support/sew';
import { bars } from './bars';

const match = (rgbs, spools, borderShare?) =>
  finish(
    matchSpools(
      rgbs.map((rgb) => ({ rgb, share: 1 / rgbs.length })),
      spools,
      borderShare,
    ),
  );

describe.each(CHART_IDS)('the %s chart', (chartId) => {
  const { matchable } = THREAD_CHARTS[chartId];
  const labsOf = (...rgbs) => match(rgbs, matchable).map(({ rgb }) => labOfHex(rgb));

  test.each([
    ['#00b0ff', '#40d8ff'],
    ['#c00000', '#ff1010'],
    ['#855c52', '#d27856'],
  ])('tells %s from %s', (one, other) => {
    expect(colourDifference(...labsOf(one, other))).toBeGreaterThan(3);
  });

  test.each([
    ['#e44d26', '#f16529'],
    ['#dfdfdf', '#ffffff'],
    ['#b5160b', '#fe0002'],
  ])('does not sew %s lighter than %s', (darker, lighter) => {
    const labs = labsOf(darker, lighter);
    expect(labs[0][0]).toBeLessThanOrEqual(labs[1][0]);
  });

  test('shares spools among many greys sooner than tint one', () => {
    const greys = ['20', '38', '50', '68', '80', '98', 'b0', 'c8', 'e0'].map((level) => `#${level.repeat(3)}`);
    expect(Math.max(...labsOf(...greys).map(chroma))).toBeLessThanOrEqual(10);
  });

  test('gives colours that are its spools those spools, however alike they are', () => {
    const property = fc.property(fc.shuffledSubarray(matchable, { maxLength: 8 }), (spools) => {
      const rgbs = spools.map(({ rgb }) => rgb);
      expect(match(rgbs, matchable).map(({ rgb }) => rgb)).toEqual(rgbs);
    });
    fc.assert(property, { numRuns: 30 });
  });
});

test('many reds that meet share the reds of a small chart, and none turns fuchsia or purple', () => {
  const names = match(['#7a0c14', '#a01020', '#c4161c', '#e0202a', '#f03a3a'], THREAD_CHARTS.brother.matchable);
  for (const { name } of names) expect(name).toMatch(/Red$|Vermilion|Carmine/);
});

test('with one blue in the drawer, navy letters on pale blue turn black, unless the two lie apart', () => {
  const drawer = ['#000000', '#ffffff', '#3070d0', '#e02020'].map(trueColourThread);
  const rgbsOf = (borderShare) => match(['#70b0f0', '#182c70'], drawer, () => borderShare).map(({ rgb }) => rgb);
  expect(rgbsOf(1)).toEqual(['#3070d0', '#000000']);
  expect(rgbsOf(0)).toEqual(['#3070d0', '#3070d0']);
});

test('a thin pale line on a dark ground stays pale', () => {
  const colours = [
    { rgb: '#a01050', share: 0.9 },
    { rgb: '#48a8d8', share: 0.1, isNarrow: true },
  ];
  const [ground, line] = finish(matchSpools(colours, THREAD_CHARTS.brother.matchable)).map(({ rgb }) => labOfHex(rgb));
  expect(line[0] - ground[0]).toBeGreaterThan(18);
});

test("a logo is sewn in its true colours, or from the user's five spools", () => {
  const logo = bars(['#123456', '#d02030', '#f4f4f0']);
  const spools = ['#000000', '#ffffff', '#102a6a', '#e02020', '#f0d020'].map(trueColourThread);
  const rgbsIn = (threadSet) => sew(logo, { threadSet }).rows.map(({ thread }) => thread.rgb);
  expect(rgbsIn({ kind: 'true' })).toEqual(['#123456', '#d02030', '#f4f4f0']);
  expect(rgbsIn({ kind: 'own', spools })).toEqual(['#102a6a', '#e02020', '#ffffff']);
});

test('rows keep their places through a drop and a swap', () => {
  const logo = bars(['#0a55a3', '#ed171f', '#ffff00']);
  const [blue] = sew(logo).rows;
  const edits = [colourEdit('#0a55a3', { isSewn: false }), colourEdit('#ed171f', { spool: blue.thread })];
  expect(sew(logo, { edits }).rows.map(({ thread, isSewn }) => [thread.name, isSewn])).toEqual([
    ['Blue', false],
    ['Blue', true],
    ['Yellow', true],
  ]);
});

describe('corrected charts', () => {
  const { threads, matchable } = THREAD_CHARTS['robison-anton'];
  const spoolOf = (code) => threads.find((thread) => thread.code === code);

  test("Robison-Anton's black is black and its white white, and its strong colours stay as listed", () => {
    expect([spoolOf('2296').rgb, spoolOf('2297').rgb]).toEqual(['#000000', '#fafafa']);
    expect(match(['#050505', '#ffffff'], matchable).map(({ name }) => name)).toEqual(['Black', 'Snow White']);
    const strong = listedRobisonAnton.filter(({ rgb }) => chroma(labOfHex(rgb)) > 40);
    expect(strong.map(({ code }) => spoolOf(code).rgb)).toEqual(strong.map(({ rgb }) => rgb));
  });

  test('a colour as the first release listed it still matches its spool', () => {
    const listed = listedRobisonAnton.filter(({ doubtful }) => !doubtful);
    const firstWith = (rgb) => listed.find((row) => row.rgb === rgb).code;
    expect(listed.map(({ rgb }) => match([rgb], matchable)[0].code)).toEqual(listed.map(({ rgb }) => firstWith(rgb)));
    expect(match(['#134a76'], THREAD_CHARTS.brother.matchable)[0].code).toBe('415');
  });

  test('an old painting keeps its spools', () => {
    const listed = ['2403', '2340', '2565', '2487', '2296'].map((code) =>
      listedRobisonAnton.find((row) => row.code === code),
    );
    const keys = {
      shadeTable: Float32Array.from(listed.flatMap(({ rgb }) => [...labOfHex(rgb), 1])),
      weights: Float32Array.from(listed, () => 1 / listed.length),
    };
    const firstAlike = listed.map(({ rgb }) => listedRobisonAnton.find((row) => row.rgb === rgb).code);
    expect(
      finish(chooseThreads(keys, matchable, 12))
        .map(({ code }) => code)
        .sort(),
    ).toEqual(firstAlike.sort());
  });

  test('an old design keeps its spools, and an old swap to one of them makes no second spool', () => {
    const edits = [colourEdit('#777772', { spool: { ...spoolOf('2296'), rgb: '#1c2630' } })];
    const threadSet = { kind: 'chart', chartId: 'robison-anton' };
    const { pattern } = sew(bars(['#1c2630', '#f5edde', '#353842', '#777772']), { threadSet, edits });
    expect(pattern.threads.map(({ code }) => code)).toEqual(['2296', '2342', '2487']);
  });
});
