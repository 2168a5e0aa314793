import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MODEL_SIDE_PX } from '../../src/lib/saliency-model';
import {
  anyOf,
  BIRD,
  BLACK,
  box,
  checkerboard,
  cut,
  disc,
  grass,
  GREEN,
  isSubject,
  ORANGE,
  overlap,
  RED,
  ring,
  scene,
  WHITE,
} from './scenes';

const cutScene = async (...parts) => (await cut(scene(...parts))).picture;

describe('by colour', () => {
  test('any flat background goes and leaves no fringe', async () => {
    const byte = fc.integer({ min: 0, max: 255 });
    const ground = fc.tuple(byte, fc.integer({ min: 90, max: 255 }), byte);
    const property = fc.asyncProperty(ground, fc.integer({ min: 12, max: 95 }), async (rgb, radius) => {
      const picture = await cutScene(rgb, [[disc(120, 100, radius), RED]]);
      expect(overlap(picture, disc(120, 100, radius))).toBeGreaterThan(0.96);
      const hasFringe = picture.rgba.some(
        (alpha, at) => at % 4 === 3 && alpha > 0 && Math.abs(picture.rgba[at - 2] - RED[1]) > 20,
      );
      expect(hasFringe).toBe(false);
    });
    await fc.assert(property, { numRuns: 12 });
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
  ])('keeps %s', async (_, layers, [x, y]) => {
    const picture = await cutScene(WHITE, layers);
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
    ['any hole in a tinted background', [191, 227, 192], [...BIRD, [disc(140, 130, 15), [191, 227, 192]]], [140, 130]],
  ])('clears the inside of %s', async (_, ground, layers, [x, y]) => {
    expect(isSubject(await cutScene(ground, layers), x, y)).toBe(false);
  });

  test('a badge that fills the picture loses only its corners', async () => {
    const badge = disc(120, 100, 145);
    expect(overlap(await cutScene(WHITE, [[badge, GREEN]]), badge)).toBeGreaterThan(0.99);
  });

  test('ripples around an edge, as compression leaves them, are not subject', async () => {
    const rippled = (x, y) =>
      disc(120, 100, 72)(x, y) && (Math.floor(x / 2) + Math.floor(y / 3)) % 2 ? [255, 232, 238] : WHITE;
    expect(overlap(await cutScene(rippled, [[disc(120, 100, 60), RED]]), disc(120, 100, 60))).toBeGreaterThan(0.98);
  });

  test.each([5, 8, 12.5])('a checkerboard of %d px squares goes, and the white of an eye stays', async (squarePx) => {
    expect(overlap(await cutScene(checkerboard(squarePx), BIRD), anyOf(BIRD))).toBeGreaterThan(0.98);
  });

  test("a screenshot's bars go, with what is written on them", async () => {
    const bars = [
      [box(0, 0, 240, 22), BLACK],
      [box(0, 180, 240, 200), BLACK],
      [box(10, 6, 40, 14), WHITE],
    ];
    expect(overlap(await cutScene(checkerboard(8), [...bars, ...BIRD]), anyOf(BIRD))).toBeGreaterThan(0.98);
  });

  test('a black background is not taken for bars', async () => {
    const banner = [[box(4, 60, 236, 140), RED]];
    expect(overlap(await cutScene(BLACK, banner), anyOf(banner))).toBeGreaterThan(0.99);
  });
});

describe('photos', () => {
  const ball = disc(130, 100, 55);
  const photo = scene(grass, [[ball, RED]]);
  const modelSeeing = (shape) => async () =>
    Uint8Array.from({ length: MODEL_SIDE_PX ** 2 }, (_, i) =>
      shape(((i % MODEL_SIDE_PX) * 240) / MODEL_SIDE_PX, (i * 200) / MODEL_SIDE_PX ** 2) ? 255 : 0,
    );

  test("the model's loose edge is drawn in to the picture's, and its specks are dropped", async () => {
    const model = modelSeeing((x, y) => disc(130, 100, 59)(x, y) || disc(20, 20, 6)(x, y));
    const { picture, method } = await cut(photo, { style: 'photo', model });
    expect(method).toBe('model');
    expect(overlap(picture, ball)).toBeGreaterThan(0.97);
  });

  test('the plain cut-out takes over when the model fails', async () => {
    const { picture, method } = await cut(photo, { style: 'photo' });
    expect(method).toBe('plain');
    expect(overlap(picture, ball)).toBeGreaterThan(0.93);
  });

  test('a scene in which nothing stands out is kept whole', async () => {
    const { picture } = await cut(photo, { style: 'photo', model: modelSeeing(() => false) });
    expect(overlap(picture, () => true)).toBe(1);
  });
});

test('real transparency is used as it is, and so is a picture whose background is kept', async () => {
  const opaque = scene(WHITE, BIRD);
  const clear = { ...opaque, rgba: opaque.rgba.map((value, at) => (at % 4 === 3 && at < 40_000 ? 0 : value)) };
  expect(Buffer.compare((await cut(clear)).picture.rgba, clear.rgba)).toBe(0);
  expect((await cut(opaque, { removeBackground: false })).picture).toBe(opaque);
});

test('a picture of any shape and content comes back in its own frame', async () => {
  const side = fc.integer({ min: 1, max: 40 });
  const pictures = fc.record({ width: side, height: side, bytes: fc.uint8Array({ minLength: 1, maxLength: 60 }) });
  const styles = fc.constantFrom('auto', 'logo', 'drawing', 'photo');
  const property = fc.asyncProperty(pictures, styles, async ({ width, height, bytes }, style) => {
    const rgba = Uint8Array.from({ length: 4 * width * height }, (_, at) =>
      at % 4 === 3 ? 255 : bytes[(at >> 2) % bytes.length],
    );
    const { picture } = await cut({ width, height, rgba }, { style });
    expect([picture.width, picture.height, picture.rgba.length]).toEqual([width, height, rgba.length]);
  });
  await fc.assert(property, { numRuns: 40 });
});
