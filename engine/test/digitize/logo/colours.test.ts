import { expect, test } from 'vitest';
import { rgbOfHex } from '../../../src/lib/colour/lab';
import {
  BLACK,
  BLUE,
  GREEN,
  mix,
  paint,
  RED,
  threadNames,
  trace,
  WHITE,
  withNoise,
  YELLOW,
} from '../../support/pictures';
import { sew } from '../../support/sew';

const stripes = (colours: number[][]) =>
  paint(420, (x, y) => colours[Math.floor(((x + y / 7) / 480) * colours.length)]);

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
  expect(threadNames(trace(stripes(['#e44d26', '#f16529'].map(rgbOfHex))))).toHaveLength(2);
});

test('a gradient becomes a few whole bands that fade into each other', () => {
  const { parts } = trace(paint(420, (x) => mix([10, 40, 130], [170, 225, 240], x / 420), 1));
  expect(parts.length).toBeGreaterThanOrEqual(3);
  expect(parts.length).toBeLessThanOrEqual(8);
  expect(new Set(parts.map(({ rgb }) => rgb)).size).toBe(parts.length);
  expect(parts.flatMap(({ fadesInto }) => fadesInto)).toHaveLength(2 * (parts.length - 1));
});

test('flat colours that meet at an edge do not fade', () => {
  expect(trace(stripes(['#0a55a3', '#2b85c0'].map(rgbOfHex))).parts.map(({ fadesInto }) => fadesInto)).toEqual([
    undefined,
    undefined,
  ]);
});

test.each([1, 2, 4, 6])('asking for %i threads gives that many', (threadCount) => {
  expect(
    threadNames(trace(stripes([BLACK, WHITE, RED, YELLOW, BLUE, GREEN]), { threadCount }), { threadCount }),
  ).toHaveLength(threadCount);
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
  expect(threadNames(trace(picture))).toHaveLength(2);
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
  const artwork = trace(paint(420, (x, y) => (x < 30 ? dark : isVein(x, y) ? middle : wing(x)), 1));
  const { rows } = sew(artwork);
  expect(rows.map(({ thread }) => thread.name)).toEqual(['Light Blue', 'Sky Blue']);
  expect(rows[1].targets.map(({ reach }) => reach)).toContain('part');
});

test('a wall of small stones in two greys becomes one plain area, and keeps its dark window', () => {
  const isStone = (x: number, y: number) => y % 12 < 7 && (x + 12 * Math.floor(y / 12)) % 25 < 20;
  const wall = (x: number, y: number) => rgbOfHex(isStone(x, y) ? '#b4b4b4' : '#808080');
  const { parts: shapes } = trace(paint(420, (x, y) => (Math.hypot(x - 210, y - 210) < 15 ? BLACK : wall(x, y)), 1));
  expect(shapes).toHaveLength(2);
});

test('gold lettering on cream takes the spool that keeps it readable', () => {
  const picture = paint(420, (x, y) => rgbOfHex(y > 120 && y < 300 && x % 20 < 7 ? '#bd945b' : '#e5dcd3'), 1);
  expect(threadNames(trace(picture))).toContain('Light Brown');
});

test('the black that a lossy file tinted beside orange shares the thread of the rest', () => {
  const picture = paint(420, (x) => rgbOfHex(x < 100 ? '#ed8b37' : x < 130 ? '#0b1a13' : '#222122'), 1);
  expect(threadNames(trace(picture))).toEqual(['Black', 'Tangerine']);
});
