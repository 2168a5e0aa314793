import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CHART_IDS } from '../../src/design/choices';
import { designSizeMm, recipeSizeMm } from '../../src/design/design-box';
import { rowsAhead, withChoice, withoutStitchChoices } from '../../src/design/edit-design';
import { importedArtwork } from '../../src/design/parts';
import { colourBlocks, patternBounds } from '../../src/design/pattern';
import { PatternBuilder } from '../../src/design/pattern-builder';
import { JOBS } from '../../src/jobs';
import { finish } from '../../src/lib/tasks/task';
import { DEFAULT_THREAD_SET } from '../../src/spools/thread-set';

const GOLD = { rgb: '#c9a227', name: 'Own gold', code: '7', brand: 'Drawer' };
const [RED, BLUE, GREEN] = [
  [220, 30, 40],
  [20, 70, 170],
  [30, 150, 60],
];

/** A blue frame round a red and a green square, and a second green square. */
function badge() {
  const rgba = new Uint8Array(4 * 300 * 200);
  for (let i = 0; i < 300 * 200; i++) {
    const [x, y] = [i % 300, Math.floor(i / 300)];
    const isInRow = y >= 60 && y < 140;
    const square =
      isInRow &&
      [
        [40, RED],
        [120, GREEN],
        [200, GREEN],
      ].find(([left]) => x >= left && x < left + 60);
    const isFrame = x >= 10 && x < 290 && y >= 10 && y < 190 && (x < 25 || x >= 275 || y < 25 || y >= 175);
    if (square || isFrame) rgba.set([...(square ? square[1] : BLUE), 255], 4 * i);
  }
  return { width: 300, height: 200, rgba };
}

const picture = badge();
const digitize = (changes = {}) =>
  finish(
    JOBS.digitize({
      picture,
      recipe: { kind: 'picture', removeBackground: true, style: 'logo', sizeMm: 40, ...changes },
    }),
  ).artwork;
const sew = (artwork, changes = {}) =>
  finish(
    JOBS.sew({
      artwork,
      settings: { scalePct: 100, edits: [], fabric: 'woven', threadSet: DEFAULT_THREAD_SET, ...changes },
    }),
  );
const hueOf = ({ rgb }) =>
  ['red', 'green', 'blue'][
    [1, 3, 5]
      .map((at) => parseInt(rgb.slice(at, at + 2), 16))
      .reduce((best, value, i, all) => (value > all[best] ? i : best), 0)
  ];
const threadsOf = ({ pattern }) =>
  [
    ...new Set(colourBlocks(pattern).map(({ thread }) => (thread.brand === GOLD.brand ? 'gold' : hueOf(thread)))),
  ].sort();
const rowOf = ({ rows }, hue) => rows.find(({ thread }) => hueOf(thread) === hue);
const pickAt = (artwork, sewn, x, y = 0) => finish(JOBS.pick({ artwork, sewn, pointMm: { x, y }, reachMm: 1 }));

const artwork = digitize();
const first = sew(artwork);
const edits = withChoice(withChoice([], rowOf(first, 'blue').targets, { isSewn: false }), rowOf(first, 'red').targets, {
  spool: GOLD,
});

test('a drop and a swap hold through any size, chart, thread count, fabric and crop', () => {
  const changes = fc.record({
    sizeMm: fc.integer({ min: 25, max: 70 }),
    threadCount: fc.option(fc.integer({ min: 3, max: 8 }), { nil: undefined }),
    chartId: fc.constantFrom(...CHART_IDS),
    fabric: fc.constantFrom('woven', 'towel'),
    crop: fc.constantFrom(undefined, { minX: 0, minY: 0, maxX: 0.65, maxY: 0.8 }),
  });
  fc.assert(
    fc.property(changes, ({ chartId, fabric, ...recipe }) => {
      const sewn = sew(digitize(recipe), {
        edits,
        fabric,
        threadSet: { kind: 'chart', chartId },
        threadCount: recipe.threadCount,
      });
      expect([threadsOf(sewn), sewn.unapplied]).toEqual([['gold', 'green'], []]);
    }),
    { numRuns: 8 },
  );
});

test('a choice whose colour is gone is reported, and so is a drop that would leave nothing', () => {
  const greens = sew(digitize({ crop: { minX: 0.38, minY: 0.2, maxX: 0.9, maxY: 0.8 } }), { edits });
  expect([threadsOf(greens), greens.unapplied]).toEqual([['green'], edits]);
  const frame = sew(digitize({ crop: { minX: 0, minY: 0, maxX: 0.12, maxY: 1 } }), { edits });
  expect([threadsOf(frame), frame.unapplied]).toEqual([['blue'], edits]);
});

test('rows keep their places, and show a tap before the stitches do', () => {
  const after = sew(artwork, { edits });
  const states = (rows) => rows.map(({ thread, isSewn }) => [thread.name, isSewn]);
  expect(after.rows.map(({ targets }) => targets)).toEqual(first.rows.map(({ targets }) => targets));
  expect(states(rowsAhead(first, edits))).toEqual(states(after.rows));
});

test('two threads swapped to one spool are one block', () => {
  const swapped = sew(artwork, {
    edits: first.rows.reduce((all, { targets }) => withChoice(all, targets, { spool: GOLD }), []),
  });
  expect(colourBlocks(swapped.pattern).map(({ thread }) => thread)).toEqual([GOLD]);
});

test.each(['woven', 'towel'])('on %s, a typed longest side is that of what is kept after a drop', (fabric) => {
  const sizeMm = recipeSizeMm(60, sew(artwork, { edits, fabric }).extent, 40, fabric);
  const { extent, pattern } = sew(digitize({ sizeMm }), { edits, fabric });
  expect(designSizeMm(extent, 100).widthMm).toBeCloseTo(60, 0);
  expect((patternBounds(pattern).maxX - patternBounds(pattern).minX) / 10).toBeCloseTo(60, 0);
});

describe('a tapped Part', () => {
  test('takes a spool alone or with its colour, and keeps it at another size', () => {
    const target = pickAt(artwork, first, 0);
    expect(threadsOf(sew(digitize({ sizeMm: 55 }), { edits: withChoice([], [target], { spool: GOLD }) }))).toEqual([
      'blue',
      'gold',
      'green',
      'red',
    ]);
    expect(
      threadsOf(sew(artwork, { edits: withChoice([], [{ ...target, reach: 'colour' }], { spool: GOLD }) })),
    ).toEqual(['blue', 'gold', 'red']);
    expect(pickAt(artwork, first, 0, 8.5)).toBeUndefined();
  });

  test('is found in a mirrored Element, and can be tapped again once it is left out', () => {
    const target = pickAt(artwork, sew(artwork, { isMirrored: true }), 11);
    const sewn = sew(artwork, { isMirrored: true, edits: withChoice([], [target], { isSewn: false }) });
    expect(threadsOf(sewn)).toEqual(['blue', 'green']);
    const [shown] = finish(JOBS.unsewn({ artwork, sewn })).filter(({ leftOut }) => !leftOut);
    expect(shown.heartMm.x).toBeGreaterThan(8);
    expect(pickAt(artwork, sewn, 11)).toEqual(target);
  });

  test('gives its stitch back to the engine, and keeps its spool', () => {
    const target = pickAt(artwork, first, 0);
    const chosen = [{ spool: GOLD }, { stitchType: 'satin' }, { directionDeg: 0 }].reduce(
      (all, choice) => withChoice(all, [target], choice),
      [],
    );
    expect(finish(JOBS.describe({ artwork, sewn: sew(artwork, { edits: chosen }), target })).choice).toEqual({
      isSewn: true,
      spool: GOLD,
      stitchType: 'satin',
      directionDeg: 0,
    });
    expect(withoutStitchChoices(chosen, target)).toEqual([{ target, choice: { spool: GOLD } }]);
  });
});

test('a pen’s dot and line are sewn last, where they were drawn', () => {
  const marks = [
    [{ x: 0.5, y: 0.2 }],
    [
      { x: 0.2, y: 0.8 },
      { x: 0.8, y: 0.8 },
    ],
  ].map((places) => ({ places, widthMm: 1.2, spool: GOLD }));
  const { pattern, frameMm } = sew(artwork, { marks });
  const last = colourBlocks(pattern).pop();
  const { minX, minY, maxX, maxY } = patternBounds(pattern, last.start, last.end);
  expect(last.thread).toEqual(GOLD);
  const [reachX, reachY] = [0.6 * frameMm.maxX + 0.6, 0.6 * frameMm.maxY + 0.6];
  [-minX - 10 * reachX, maxX - 10 * reachX, -minY - 10 * reachY, maxY - 10 * reachY].forEach((miss) =>
    expect(Math.abs(miss)).toBeLessThan(5),
  );
});

describe('in an opened file', () => {
  const threads = [
    { rgb: '#dc1e28', name: 'Red', code: '', brand: '' },
    { rgb: '#1446aa', name: 'Blue', code: '', brand: '' },
  ];
  const builder = new PatternBuilder();
  // Three red bars in one block, a blue one, and a red one in a block of its own.
  [0, 0, 0, 1, 0].forEach((thread, bar) => {
    if (bar === 0 || bar > 2) builder.startBlock(thread);
    builder.trim();
    for (let step = 0; step <= 20; step++) builder.hole(100 * bar - 220 + 2 * step, step % 2 ? 20 : -20);
  });
  const file = importedArtwork(builder.build(threads));
  const open = (changes = {}) => sew(file, { fabric: undefined, threadSet: undefined, ...changes });
  const barsOf = ({ pattern }) =>
    colourBlocks(pattern).map(({ thread, start, end }) => `${(end - start) / 21} ${thread.name}`);
  const target = pickAt(file, open(), -10);

  test.each([
    ['piece', { spool: GOLD }, ['2 Red', '1 Own gold', '1 Blue', '1 Red']],
    ['piece', { isSewn: false }, ['2 Red', '1 Blue', '1 Red']],
    ['part', { spool: GOLD }, ['3 Own gold', '1 Blue', '1 Red']],
    ['colour', { isSewn: false }, ['1 Blue']],
  ])('a tap reaches a %s with %j', (reach, choice, bars) => {
    expect(barsOf(open({ edits: withChoice([], [{ ...target, reach }], choice) }))).toEqual(bars);
  });
});
