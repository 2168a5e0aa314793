import { expect, test } from 'vitest';
import { readPicture } from '../../../cli/read-picture';
import { liftInk } from '../../src/digitize/ink/lift-ink';
import { detectStyle } from '../../src/digitize/kind/detect-style';
import { longestSide } from '../../src/lib/geometry/bounds';
import { ringBounds } from '../../src/lib/geometry/rings';
import type { Picture } from '../../src/lib/raster/picture';
import { subjectBounds } from '../../src/lib/raster/subject-bounds';
import { finish } from '../../src/lib/tasks/task';
import {
  areaOf,
  BLACK,
  BLUE,
  GREEN,
  GREY,
  mix,
  paint,
  photograph,
  RED,
  threadNames,
  trace,
  WHITE,
  withNoise,
  YELLOW,
  type Painter,
} from '../support/pictures';

const PENCIL = [85, 85, 90];
const radius = (x: number, y: number) => Math.hypot(x - 340, y - 300);
const circle: Painter = (x, y) => Math.abs(radius(x, y) - 160) < 1.5 && PENCIL;
const ruling: Painter = (x, y) =>
  ((y + x / 30) % 30 < 1.4 && [165, 195, 240]) || (Math.abs(x - y / 30 - 210) < 0.8 && [240, 130, 140]);
const multiply =
  (one: Painter, other: Painter): Painter =>
  (x, y) => {
    const under = other(x, y) || WHITE;
    return (one(x, y) || WHITE).map((value, channel) => (value * under[channel]) / 255);
  };
const scribble: Painter = (x, y) =>
  radius(x, y) < 160 && (x + y + 4 * Math.sin(x / 9)) % 11 < 7.5 && mix(WHITE, RED, 0.75 + 0.2 * Math.sin(y / 5));

const sew = (picture: Picture) => trace(finish(liftInk(picture)), { style: 'drawing' });
const ringCounts = (picture: Picture) => sew(picture).shapes.map(({ rings }) => rings.length);

test('a circle on ruled paper loses the paper, the shadow, the table, the ruling and the margin', () => {
  const picture = photograph(multiply(circle, ruling));
  const near = (px: number) => expect.closeTo(px, -1);
  expect(finish(subjectBounds(finish(liftInk(picture))))).toEqual({
    minX: near(179),
    minY: near(139),
    maxX: near(501),
    maxY: near(461),
  });
  const artwork = sew(picture);
  expect(artwork.threads).toHaveLength(1);
  expect(artwork.shapes.map(({ rings }) => rings.length)).toEqual([2]);
  expect(areaOf(artwork.shapes[0]) / (Math.PI * 99)).toBeLessThan(0.95);
});

test('ruling as dark as the pen goes too', () => {
  const picture = photograph(multiply(circle, (x, y) => (y + x / 25) % 70 < 1.5 && PENCIL));
  expect(ringCounts(picture)).toEqual([2]);
});

test('a line that fades stays connected', () => {
  expect(ringCounts(photograph((x, y) => circle(x, y) && mix(WHITE, PENCIL, 0.6 + 0.4 * Math.sin(x / 20))))).toEqual([
    2,
  ]);
});

test('each pen keeps its colour, also on yellow paper', () => {
  const pens: Painter = (x, y) =>
    Math.abs((radius(x, y) % 60) - 50) < 2 && [RED, GREEN, BLACK][Math.floor(radius(x, y) / 60)];
  expect(threadNames(sew(photograph(pens, [236, 234, 180])))).toEqual(['Black', 'Moss Green', 'Red']);
});

test('a scribble becomes a solid area inside its outline', () => {
  const artwork = sew(photograph(multiply(circle, scribble)));
  expect(artwork.threads).toHaveLength(2);
  expect(artwork.shapes[0].rings).toHaveLength(1);
  expect(areaOf(artwork.shapes[0]) / (Math.PI * 49 ** 2)).toBeGreaterThan(0.95);
});

test('black lines drawn in transparency are lifted, whatever the clear pixels hide', () => {
  expect(ringCounts(paint(600, (x, y) => circle(x, y) && BLACK))).toEqual([2]);
});

test.each([
  ['blank paper', () => photograph(() => undefined)],
  ['ruled paper', () => photograph(ruling)],
  ['one white pixel', () => paint(1, () => WHITE)],
])('%s holds nothing to stitch', (_, picture) => {
  expect(() => sew(picture())).toThrow('Nothing to stitch');
});

const badge =
  (ground: Painter, inks = [RED, YELLOW]): Painter =>
  (x, y) =>
    radius(x, y) < 200 ? inks[Math.floor(radius(x, y) / 100)] : ground(x, y);
const cat = () => readPicture('samples/photo-cat-closeup.jpg');

async function cutOutCat() {
  const picture = await cat();
  const { width, height, rgba } = picture;
  for (let at = 0; at < width * height; at++) {
    if (Math.hypot((at % width) - width / 2, at / width - height / 2) > 0.45 * height) rgba[4 * at + 3] = 0;
  }
  return picture;
}

test.each([
  ['logo', 'a transparent logo', () => readPicture('samples/logo-monkey.png')],
  ['logo', 'a gradient logo', () => paint(600, (x, y) => (radius(x, y) < 200 ? mix(BLUE, YELLOW, x / 600) : WHITE))],
  [
    'logo',
    'a noisy grey logo',
    () =>
      withNoise(
        paint(
          600,
          badge(() => WHITE, [BLACK, GREY]),
        ),
        2,
      ),
  ],
  [
    'logo',
    'a black logo',
    () =>
      paint(
        600,
        badge(() => WHITE, [WHITE, BLACK]),
      ),
  ],
  [
    'logo',
    'a logo on a checkerboard',
    () =>
      paint(
        600,
        badge((x, y) => (((x >> 4) + (y >> 4)) % 2 ? WHITE : [204, 204, 204])),
      ),
  ],
  [
    'logo',
    'an outlined white shape on nothing',
    () => paint(600, (x, y) => (circle(x, y) && BLACK) || (radius(x, y) < 160 && WHITE)),
  ],
  ['drawing', 'line art', () => readPicture('samples/drawing-lineart-dragon.png')],
  ['drawing', 'pencil on ruled paper', () => photograph(multiply(circle, ruling))],
  ['drawing', 'crayon', () => photograph(scribble)],
  ['photo', 'a photo', cat],
  ['photo', 'a cut-out photo', cutOutCat],
])('%s is the style of %s', async (style, _, picture) => {
  expect(finish(detectStyle(await picture()))).toBe(style);
});

test.each([
  [2, 2],
  [30, 0],
])('of %i lone dashes among long lines, %i are sewn', (count, sewn) => {
  const isDash = (x: number, y: number) =>
    Math.abs((x % 50) - 25) < 5 && Math.abs((y % 50) - 25) < 2 && 12 * Math.floor(y / 50) + Math.floor(x / 50) < count;
  const picture = paint(603, (x, y) => (y % 50 < 3 || isDash(x, y)) && BLACK, 1);
  expect(trace(picture, { style: 'drawing' }).shapes).toHaveLength(13 + sewn);
});

test('a tiny eye is enlarged to a dot that holds, and a like speck outside the face goes', () => {
  const isSpot = (x: number, y: number) => Math.hypot(x - 340, y - 260) < 1.2 || Math.hypot(x - 110, y - 70) < 1.2;
  const picture = paint(600, (x, y) => (Math.abs(radius(x, y) - 250) < 2 || isSpot(x, y)) && BLACK);
  const { shapes } = trace(picture, { style: 'drawing' });
  expect(shapes).toHaveLength(2);
  expect(longestSide(ringBounds(shapes[1].rings[0]))).toBeCloseTo(1.3, 1);
  expect(areaOf(shapes[1])).toBeGreaterThan(1);
});

test('a fleck just past the outermost line stays, so that the drawing keeps its proportions', () => {
  const picture = paint(
    600,
    (x, y) => (Math.abs(radius(x, y) - 240) < 2 || Math.hypot(x - 590, y - 300) < 1.6) && BLACK,
  );
  const { minY, maxY } = ringBounds(trace(picture, { style: 'drawing' }).shapes[0].rings[0]);
  expect(maxY - minY).toBeLessThan(98.3);
});

test('one pen keeps one weight of line, though it pressed harder in places', () => {
  const halfWidthPx = (y: number) => (y < 200 ? 1.5 : 2.1);
  const isLine = (x: number, y: number) =>
    x > 90 && x < 570 && y > 100 && y < 500 && Math.abs(((y + x / 40) % 90) - 45) < halfWidthPx(y);
  const { shapes } = trace(finish(liftInk(photograph((x, y) => isLine(x, y) && BLUE))), { style: 'drawing' });
  expect(shapes.length).toBeGreaterThanOrEqual(4);
  for (const shape of shapes) expect(areaOf(shape) / longestSide(ringBounds(shape.rings[0]))).toBeGreaterThan(0.65);
});
