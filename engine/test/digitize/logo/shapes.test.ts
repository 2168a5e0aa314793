import fc from 'fast-check';
import { expect, test } from 'vitest';
import { outlineSizeMm } from '../../../src/design/design-box';
import { digitizePicture } from '../../../src/digitize/digitize-picture';
import { joinBounds, longestSide } from '../../../src/lib/geometry/bounds';
import { seededRandom } from '../../../src/lib/geometry/random';
import { ringBounds, signedRingArea } from '../../../src/lib/geometry/rings';
import { InputError } from '../../../src/lib/input-error';
import { CancelledError, runTask } from '../../../src/lib/tasks/run-task';
import {
  areaOf,
  BLACK,
  BLUE,
  GREY,
  mix,
  paint,
  pointsOf,
  RECIPE,
  RED,
  sewnParts,
  threadNames,
  trace,
  WHITE,
  YELLOW,
} from '../../support/pictures';

const OUTLINE_MM = 99.6;

function radiusErrorMm(ring: Float32Array) {
  return Math.max(...pointsOf(ring).map(([x, y]) => Math.abs(Math.hypot(x, y) - OUTLINE_MM / 2)));
}

test('a disc among 50 stray pixels is one round disc of few points, at the full size', () => {
  const picture = paint(600, (x, y) => Math.hypot(x - 300, y - 300) < 150 && RED);
  const random = seededRandom(1);
  for (let i = 0; i < 50; i++) picture.rgba.set([0, 0, 0, 255], 4 * Math.floor(random() * 600 * 600));
  const shapes = sewnParts(trace(picture));
  expect([shapes.length, shapes[0].rings.length]).toEqual([1, 1]);
  expect(radiusErrorMm(shapes[0].rings[0])).toBeLessThan(0.25);
  expect(shapes[0].rings[0].length / 2).toBeLessThan(140);
});

test('a 32 px icon comes out smooth, not as a staircase', () => {
  const { parts: shapes } = trace(paint(32, (x, y) => Math.hypot(x - 16, y - 16) < 15 && BLUE, 4));
  expect(radiusErrorMm(shapes[0].rings[0])).toBeLessThan(0.8);
});

test('a tilted square keeps its corners and has straight sides', () => {
  const inside = (x: number, y: number) => Math.max(Math.abs(0.96 * x + 0.28 * y), Math.abs(0.28 * x - 0.96 * y)) < 250;
  const [square] = trace(paint(700, (x, y) => inside(x - 350, y - 350) && BLUE)).parts;
  expect(square.rings[0].length / 2).toBeLessThanOrEqual(16);
  expect(areaOf(square) / (OUTLINE_MM / 1.24) ** 2).toBeCloseTo(1, 1);
});

test('two squares that touch at a corner stay two squares', () => {
  const { parts: shapes } = trace(paint(500, (x, y) => x < 250 === y < 250 && RED, 1));
  expect(shapes.map(({ rings }) => rings.map((ring) => ring.length / 2))).toEqual([[4], [4]]);
});

test('a hole that touches the edge of its ring makes two simple rings', () => {
  const isHole = (x: number, y: number) => x > 150 && y > 150 && x < 350 && y < 350;
  const { parts: shapes } = trace(paint(500, (x, y) => !isHole(x, y) && !(x < 150 && y < 150) && RED, 1));
  expect(shapes.map(({ rings }) => rings.map((ring) => ring.length / 2))).toEqual([[6, 4]]);
});

test('a round hole that grazes the edge leaves one sound shape', () => {
  const { parts: shapes } = trace(
    paint(500, (x, y) => Math.hypot(x - 250, y - 250) < 240 && Math.hypot(x - 370, y - 250) > 120 && RED),
  );
  expect(shapes.filter(({ leftOut }) => !leftOut)).toHaveLength(1);
  expect(areaOf(shapes[0]) / (0.75 * Math.PI * (OUTLINE_MM / 2) ** 2)).toBeCloseTo(1, 1);
});

test('a 30 x 30 checkerboard keeps 900 squares in three threads', () => {
  const artwork = trace(paint(600, (x, y) => [RED, BLUE, YELLOW][(Math.floor(x / 20) + Math.floor(y / 20)) % 3], 1));
  expect(threadNames(artwork)).toEqual(['Blue', 'Red', 'Yellow']);
  expect(artwork.parts).toHaveLength(900);
  expect(artwork.parts.filter(({ rings }) => rings[0].length !== 8)).toEqual([]);
});

test('a soft edge between black and white leaves no sliver of the grey that is elsewhere in the picture', () => {
  const edge = (x: number, y: number) => Math.min(1, Math.max(0, (Math.hypot(x - 300, y - 250) - 150) / 3));
  expect(trace(paint(600, (x, y) => (y > 500 ? GREY : mix(BLACK, WHITE, edge(x, y))))).parts).toHaveLength(3);
});

test('the pale halo of a poor cut-out is not sewn', () => {
  const radius = (x: number, y: number) => Math.hypot(x - 400, y - 400);
  const badge = (x: number, y: number) => (radius(x, y) < 100 || radius(x, y) > 388.5 ? WHITE : BLUE);
  expect(trace(paint(800, (x, y) => radius(x, y) < 390 && badge(x, y))).parts).toHaveLength(2);
});

test('a pupil stays and a faint speck of the same size goes', () => {
  const dot = (x: number, y: number, at: number) => Math.hypot(x - at, y - 200) < 5;
  const pale = [255, 215, 60];
  const artwork = trace(paint(600, (x, y) => (dot(x, y, 200) ? BLACK : dot(x, y, 400) || y > 500 ? pale : YELLOW)));
  expect(sewnParts(artwork).map(({ rgb }) => rgb)).toEqual(['#ffff00', '#ffd73c', '#000000']);
});

test.each([
  ['on a colour', YELLOW, 4],
  ['on nothing', undefined, 4],
  ['without anti-aliasing', YELLOW, 1],
])('a hairline circle %s stays one closed line', (_, ground, samples) => {
  const isLine = (x: number, y: number) => Math.abs(Math.hypot(x - 250, y - 250) - 200) < 0.5;
  const isBar = (x: number, y: number) => x > 200 && x < 300 && y > 230 && y < 270;
  const artwork = trace(paint(500, (x, y) => (isLine(x, y) || isBar(x, y) ? BLACK : ground), samples));
  const black = artwork.parts.filter(({ rgb, leftOut }) => !leftOut && rgb < '#30');
  expect(black.map(({ rings }) => rings.length).sort()).toEqual([1, 2]);
});

test('a clear picture is refused', () => {
  expect(() => trace(paint(20, () => undefined))).toThrow(new InputError('Nothing to stitch: the picture is empty.'));
});

test('1024 x 1024 noise finishes with few shapes, and can be cancelled', { timeout: 60_000 }, async () => {
  const random = seededRandom(2);
  const pixels = new Int32Array(1024 * 1024).map(() => (random() * 2 ** 24) | 0xff000000);
  const noise = { width: 1024, height: 1024, rgba: new Uint8Array(pixels.buffer) };
  expect(trace(noise).parts.length).toBeLessThan(1000);
  const signal = { aborted: false };
  const onProgress = () => (signal.aborted = true);
  await expect(runTask(digitizePicture({ picture: noise, recipe: RECIPE }), { signal, onProgress })).rejects.toThrow(
    CancelledError,
  );
});

type Segment = number[];

function cross([ax, ay, bx, by]: Segment, [cx, cy, dx, dy]: Segment) {
  const sides = (px: number, py: number, qx: number, qy: number, rx: number, ry: number) =>
    (qx - px) * (ry - py) - (qy - py) * (rx - px);
  return (
    sides(ax, ay, bx, by, cx, cy) * sides(ax, ay, bx, by, dx, dy) < 0 &&
    sides(cx, cy, dx, dy, ax, ay) * sides(cx, cy, dx, dy, bx, by) < 0
  );
}

const place = fc.integer({ min: 0, max: 440 });
const bands = fc.record({
  x: place,
  y: place,
  radius: fc.integer({ min: 2, max: 200 }),
  width: fc.constantFrom(1, 2, 4, 12, 200),
  colour: fc.constantFrom(BLACK, RED, BLUE, YELLOW, GREY),
});

test(
  'any picture becomes a partition of the wanted size, whose borders are shared and never cross',
  { timeout: 60_000 },
  () => {
    const sizes = fc.integer({ min: 10, max: 400 });
    fc.assert(
      fc.property(fc.array(bands, { maxLength: 12, size: 'max' }), sizes, (marks, sizeMm) => {
        const markAt = (x: number, y: number) =>
          marks.find((mark) => Math.abs(Math.hypot(x - mark.x, y - mark.y) - mark.radius) < mark.width / 2);
        const artwork = trace(
          paint(440, (x, y) => markAt(x, y)?.colour ?? WHITE, 1),
          { sizeMm },
        );
        const shapes = sewnParts(artwork);
        const rings = shapes.flatMap((shape) => shape.rings);
        const widthMm = longestSide(joinBounds(rings.map(ringBounds)));
        expect(widthMm).toBeCloseTo(outlineSizeMm(sizeMm), 3);
        for (const shape of shapes) {
          expect(shape.rings.map((ring) => Math.sign(signedRingArea(ring)))).toEqual(
            shape.rings.map((_, i) => (i ? -1 : 1)),
          );
        }
        const segments = rings.flatMap((ring) =>
          pointsOf(ring).map((from, i, all) => [...from, ...all[(i + 1) % all.length]]),
        );
        const known = new Set(segments.map(String));
        const isOnRim = ([x, y]: Segment) => Math.max(Math.abs(x), Math.abs(y)) > 0.49 * widthMm;
        const unshared = segments.filter(([ax, ay, bx, by]) => !known.has(String([bx, by, ax, ay])));
        expect(unshared.filter((segment) => !isOnRim(segment))).toEqual([]);
        expect(segments.filter((one, i) => segments.some((other, j) => j < i && cross(one, other)))).toEqual([]);
      }),
      { numRuns: 10, seed: 1 },
    );
  },
);
