import { describe, expect, test } from 'vitest';
import { chroma, colourDifference } from '../../src/lib/colour/difference';
import { describeColour } from '../../src/lib/colour/family';
import { labOfHex, rgbOfHex } from '../../src/lib/colour/lab';
import { finish } from '../../src/lib/tasks/task';
import { CHART_IDS, THREAD_CHARTS } from '../../src/spools/charts';
import { matchSpools } from '../../src/spools/match-spools';
import { BLACK, BLUE, GREEN, mix, paint, RED, threadNames, trace, WHITE, withNoise, YELLOW } from './pictures';

const stripes = (colours: number[][]) =>
  paint(420, (x, y) => colours[Math.floor(((x + y / 7) / 480) * colours.length)]);

describe.each(CHART_IDS)('the %s chart', (chartId) => {
  const match = (...hexes: string[]) => {
    const colours = hexes.map((hex) => ({
      lab: labOfHex(hex),
      share: 1 / hexes.length,
      evenShare: 1 / hexes.length,
      isFlat: true,
    }));
    return finish(matchSpools(colours, THREAD_CHARTS[chartId])).map(({ rgb }) => describeColour(labOfHex(rgb)));
  };

  test.each(['#000000', '#231f20', '#101418'])('keeps %s black', (hex) => {
    expect(match(hex)[0].lab[0]).toBeLessThan(15);
  });

  test.each(['#444444', '#808080', '#b0b0b0', '#ffffff'])('keeps %s neutral', (hex) => {
    expect(chroma(match(hex)[0].lab)).toBeLessThan(10);
  });

  test.each([
    ['#855c52', 8, 46],
    ['#5d4037', 8, 46],
    ['#8b4513', 8, 46],
    ['#1b5e20', 70, 170],
    ['#0000ff', 200, 250],
  ])('keeps %s in its family', (hex, leastHueDeg, mostHueDeg) => {
    const [spool] = match(hex);
    expect(spool.chroma).toBeGreaterThan(7);
    expect(spool.wheelHueDeg).toBeGreaterThanOrEqual(leastHueDeg);
    expect(spool.wheelHueDeg).toBeLessThanOrEqual(mostHueDeg);
  });

  test.each([
    ['#00b0ff', '#40d8ff'],
    ['#c00000', '#ff1010'],
    ['#855c52', '#d27856'],
  ])('tells %s from %s', (one, other) => {
    const spools = match(one, other);
    expect(colourDifference(spools[0].lab, spools[1].lab)).toBeGreaterThan(3);
  });

  test.each([
    ['#e44d26', '#f16529'],
    ['#dfdfdf', '#ffffff'],
    ['#b5160b', '#fe0002'],
  ])('does not sew %s lighter than %s', (darker, lighter) => {
    const spools = match(darker, lighter);
    expect(spools[0].lab[0]).toBeLessThanOrEqual(spools[1].lab[0]);
  });
});

test('anti-aliasing and noise add no thread', () => {
  expect(threadNames(trace(withNoise(stripes([BLACK, WHITE, RED, YELLOW, BLUE]), 6)))).toEqual([
    'Black',
    'Blue',
    'Red',
    'White',
    'Yellow',
  ]);
});

test('two close flat colours keep a thread each', () => {
  expect(trace(stripes(['#e44d26', '#f16529'].map(rgbOfHex))).threads).toHaveLength(2);
});

test('a gradient becomes a few whole bands', () => {
  const { threads, shapes } = trace(paint(420, (x) => mix([10, 40, 130], [170, 225, 240], x / 420), 1));
  expect(threads.length).toBeGreaterThanOrEqual(3);
  expect(threads.length).toBeLessThanOrEqual(6);
  expect(shapes).toHaveLength(threads.length);
});

test.each([1, 2, 4, 6])('asking for %i threads gives that many', (threadCount) => {
  expect(trace(stripes([BLACK, WHITE, RED, YELLOW, BLUE, GREEN]), { threadCount }).threads).toHaveLength(threadCount);
});

test('asking for more threads than there are colours invents none', () => {
  expect(threadNames(trace(stripes([BLACK, WHITE]), { threadCount: 8 }))).toEqual(['Black', 'White']);
});

test('a little dark red is sewn red, and not orange, where it lies apart from the bright red', () => {
  const picture = paint(420, (x) => (x < 20 ? rgbOfHex('#b5160b') : x < 200 ? BLACK : rgbOfHex('#fe0002')), 1);
  expect(threadNames(trace(picture))).toEqual(['Black', 'Red']);
});

test('a dark red figure on bright red keeps a thread of its own', () => {
  const picture = paint(420, (x, y) => rgbOfHex(Math.hypot(x - 210, y - 210) < 50 ? '#b5160b' : '#fe0002'), 1);
  expect(trace(picture).threads).toHaveLength(2);
});

test('an outline a little darker than its fill keeps a thread when a lossy file has smeared its hue', () => {
  const outline = (x: number) => mix([8, 93, 55], [26, 90, 62], (x % 40) / 40).map((value, i) => value - (i ? 0 : 8));
  const picture = paint(420, (x, y) => (y % 105 > 98 ? outline(x + y) : [0, 113, 61]), 1);
  expect(threadNames(trace(picture))).toEqual(['Deep Green', 'Emerald Green']);
});

test('a vein whose colour shares the spool of its wing takes the next darker spool', () => {
  const [light, middle, dark] = ['#40d8ff', '#00b7ff', '#0a80d0'].map(rgbOfHex);
  const isVein = (x: number, y: number) => Math.abs(x - 250 - y / 5) < 3 && y > 100 && y < 300;
  const wing = (x: number) =>
    mix(middle, light, Math.min(1, Math.max(0, (x - 60) / 150)) + (x > 210 ? (210 - x) / 700 : 0));
  const { threads, shapes } = trace(paint(420, (x, y) => (x < 30 ? dark : isVein(x, y) ? middle : wing(x)), 1));
  expect(threads).toHaveLength(2);
  expect(shapes.map(({ threadIndex }) => threads[threadIndex].name)).toEqual(['Light Blue', 'Sky Blue', 'Sky Blue']);
});

test('a wall of small stones in two greys becomes one plain area, and keeps its dark window', () => {
  const isStone = (x: number, y: number) => y % 12 < 7 && (x + 12 * Math.floor(y / 12)) % 25 < 20;
  const wall = (x: number, y: number) => rgbOfHex(isStone(x, y) ? '#b4b4b4' : '#808080');
  const { shapes } = trace(paint(420, (x, y) => (Math.hypot(x - 210, y - 210) < 15 ? BLACK : wall(x, y)), 1));
  expect(shapes).toHaveLength(2);
});
