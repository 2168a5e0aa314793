import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sewnParts, trace, withNoise } from '../../support/pictures';
import {
  anyOf,
  BIRD,
  BLACK,
  box,
  checkerboard,
  cut,
  disc,
  GREEN,
  isSubject,
  ORANGE,
  overlap,
  RED,
  ring,
  scene,
  WHITE,
} from '../../support/scenes';

const cutScene = (...parts) => cut(scene(...parts)).picture;

describe('by colour', () => {
  test('any flat background goes and leaves no fringe', () => {
    const byte = fc.integer({ min: 0, max: 255 });
    const ground = fc.tuple(byte, fc.integer({ min: 90, max: 255 }), byte);
    const property = fc.property(ground, fc.integer({ min: 12, max: 95 }), (rgb, radius) => {
      const picture = cutScene(rgb, [[disc(120, 100, radius), RED]]);
      expect(overlap(picture, disc(120, 100, radius))).toBeGreaterThan(0.96);
      expect(sewnParts(trace(scene(rgb, [[disc(120, 100, radius), RED]]), { removeBackground: true }))).toHaveLength(1);
    });
    fc.assert(property, { numRuns: 8, seed: 1 });
  });

  test.each([
    ['the white of an eye', BIRD, [100, 70]],
    ['the glint in a pupil', [...BIRD, [disc(116, 72, 3), WHITE]], [116, 72]],
    ['a faint speck on a white part', [...BIRD, [box(99, 69, 102, 72), [240, 240, 240]]], [100, 70]],
    [
      'a face within an outline',
      [
        [ring(120, 100, 70, 90), BLACK],
        [disc(95, 80, 10), BLACK],
        [disc(120, 115, 22), ORANGE],
      ],
      [145, 80],
    ],
    [
      'an emblem on a badge',
      [
        [disc(120, 100, 90), RED],
        [box(70, 94, 170, 106), WHITE],
        [box(114, 50, 126, 150), WHITE],
      ],
      [120, 100],
    ],
    [
      'a pale part beside the background',
      [
        [disc(120, 100, 60), [246, 244, 240]],
        [disc(120, 100, 20), RED],
      ],
      [120, 50],
    ],
  ])('keeps %s', (_, layers, [x, y]) => {
    const picture = cutScene(WHITE, layers);
    expect([isSubject(picture, x, y), isSubject(picture, 5, 5)]).toEqual([true, false]);
  });

  test.each([
    ['a letter O', WHITE, [[ring(120, 100, 30, 70), RED]], [120, 100]],
    [
      'a spoked wheel',
      WHITE,
      [
        [box(45, 97, 195, 103), ORANGE],
        [box(117, 25, 123, 175), ORANGE],
        [ring(120, 100, 72, 85), BLACK],
      ],
      [150, 70],
    ],
    [
      'an outlined letter',
      WHITE,
      [
        [ring(120, 100, 25, 80), BLACK],
        [ring(120, 100, 32, 73), ORANGE],
        [box(10, 30, 48, 170), BLACK],
        [box(17, 37, 41, 163), ORANGE],
        [box(192, 30, 235, 170), BLACK],
        [box(199, 37, 228, 163), ORANGE],
      ],
      [120, 100],
    ],
    [
      "a monogram's ring",
      WHITE,
      [
        [ring(120, 100, 84, 92), RED],
        [box(85, 60, 105, 140), GREEN],
        [box(130, 60, 150, 140), GREEN],
      ],
      [118, 100],
    ],
    [
      "a QR code's eye",
      WHITE,
      [10, 90, 170].map((x) => [
        (u, v) =>
          box(x, 70, x + 63, 133)(u, v) && (!box(x + 9, 79, x + 54, 124)(u, v) || box(x + 18, 88, x + 45, 115)(u, v)),
        BLACK,
      ]),
      [23, 100],
    ],
    ['any hole in a tinted background', [191, 227, 192], [...BIRD, [disc(140, 130, 15), [191, 227, 192]]], [140, 130]],
  ])('clears the inside of %s', (_, ground, layers, [x, y]) => {
    expect(isSubject(cutScene(ground, layers), x, y)).toBe(false);
  });

  test('a badge that fills the picture loses only its corners', () => {
    const badge = disc(120, 100, 145);
    expect(overlap(cutScene(WHITE, [[badge, GREEN]]), badge)).toBeGreaterThan(0.99);
  });

  test('ripples around an edge, as compression leaves them, are not subject', () => {
    const rippled = (x, y) =>
      disc(120, 100, 72)(x, y) && (Math.floor(x / 2) + Math.floor(y / 3)) % 2 ? [255, 232, 238] : WHITE;
    expect(overlap(cutScene(rippled, [[disc(120, 100, 60), RED]]), disc(120, 100, 60))).toBeGreaterThan(0.98);
  });

  test.each([5, 8, 12.5])('a checkerboard of %d px squares goes, and the white of an eye stays', (squarePx) => {
    expect(overlap(cutScene(checkerboard(squarePx), BIRD), anyOf(BIRD))).toBeGreaterThan(0.98);
  });

  test("a screenshot's bars go, with what is written on them", () => {
    const bars = [
      [box(0, 0, 240, 22), BLACK],
      [box(0, 180, 240, 200), BLACK],
      [box(10, 6, 40, 14), WHITE],
    ];
    expect(overlap(cutScene(checkerboard(8), [...bars, ...BIRD]), anyOf(BIRD))).toBeGreaterThan(0.98);
  });

  test('the lettered bands of a label stay, and so does its field', () => {
    const words = [80, 100, 120, 140].flatMap((x) => [
      [box(x, 10, x + 9, 30), WHITE],
      [box(x, 170, x + 9, 190), WHITE],
    ]);
    const label = cutScene(WHITE, [
      [box(0, 0, 240, 40), BLACK],
      [box(0, 160, 240, 200), BLACK],
      ...words,
      [disc(120, 100, 40), ORANGE],
    ]);
    expect(overlap(label, () => true)).toBe(1);
  });

  test.each([
    [
      'a cross',
      [
        [box(70, 0, 100, 200), WHITE],
        [box(0, 85, 240, 115), WHITE],
      ],
    ],
    [
      'three stripes',
      [
        [box(0, 0, 80, 200), GREEN],
        [box(80, 0, 160, 200), WHITE],
      ],
    ],
    ['a band', [[box(0, 66, 240, 133), WHITE]]],
  ])('a flag of %s keeps its field', (_, layers) => {
    expect(overlap(cutScene(RED, layers), () => true)).toBe(1);
  });

  test('a white flag keeps its field round a cross, and a white ground goes round a single band', () => {
    const band = [box(0, 85, 240, 115), RED];
    expect(overlap(cutScene(WHITE, [band, [box(70, 0, 100, 200), RED]]), () => true)).toBe(1);
    expect(overlap(cutScene(WHITE, [band]), band[0])).toBeGreaterThan(0.98);
  });

  test('a white field on a pale, noisy ground is kept between the lines on it too', () => {
    const lines = [20, 32, 44].map((radius) => [ring(120, 100, radius, radius + 5), RED]);
    const badge = scene([225, 225, 225], [[disc(120, 100, 95), RED], [disc(120, 100, 90), WHITE], ...lines]);
    const { picture } = cut(withNoise(badge, 4));
    expect([28, 40].map((radius) => isSubject(picture, 120 + radius, 100))).toEqual([true, true]);
    expect(overlap(picture, disc(120, 100, 95))).toBeGreaterThan(0.98);
  });

  test('a disc that touches the edges does not make a flag of its ground', () => {
    const shape = disc(100, 100, 100);
    expect(overlap(cut(scene(RED, [[shape, WHITE]], { width: 200 })).picture, shape)).toBeGreaterThan(0.98);
  });

  test.each([
    ['a gradient', (x) => [250, 220 - x / 2, 120], 0],
    ['a vignette', (x, y) => [1, 1, 1].map(() => 245 - Math.hypot(x - 120, y - 100) ** 2 / 300), 0],
    ['grain', [200, 170, 120], 22],
    ['the streaks of wood', (x, y) => [150, 100, 60].map((level) => level * (1 + 0.1 * Math.sin(1.3 * y + x / 50))), 4],
  ])('%s is cut away by colour, holes included', (_, ground, noise) => {
    const mark = [
      [ring(80, 100, 22, 45), [20, 40, 140]],
      [box(140, 55, 150, 145), BLACK],
    ];
    const { picture, method } = cut(withNoise(scene(ground, mark), noise));
    expect(method).toBe('colour');
    expect(overlap(picture, anyOf(mark))).toBeGreaterThan(0.95);
  });

  test('a black background is not taken for bars', () => {
    const banner = [[box(4, 60, 236, 140), RED]];
    expect(overlap(cutScene(BLACK, banner), anyOf(banner))).toBeGreaterThan(0.99);
  });
});

test('real transparency is used as it is, and so is a picture whose background is kept', () => {
  const opaque = scene(WHITE, BIRD);
  const clear = { ...opaque, rgba: opaque.rgba.map((value, at) => (at % 4 === 3 && at < 40_000 ? 0 : value)) };
  expect(Buffer.compare(cut(clear).picture.rgba, clear.rgba)).toBe(0);
  expect(cut(opaque, { removeBackground: false }).picture.rgba).toEqual(opaque.rgba);
});

test('a picture of any shape and content comes back in its own frame', () => {
  const side = fc.integer({ min: 1, max: 40 });
  const pictures = fc.record({ width: side, height: side, bytes: fc.uint8Array({ minLength: 1, maxLength: 60 }) });
  const styles = fc.constantFrom('auto', 'logo', 'drawing', 'photo');
  const property = fc.property(pictures, styles, ({ width, height, bytes }, style) => {
    const rgba = Uint8Array.from({ length: 4 * width * height }, (_, at) =>
      at % 4 === 3 ? 255 : bytes[(at >> 2) % bytes.length],
    );
    const { picture } = cut({ width, height, rgba }, { style });
    expect([picture.width, picture.height, picture.rgba.length]).toEqual([width, height, rgba.length]);
  });
  fc.assert(property, { numRuns: 40, seed: 1 });
});
