import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { artworkSchema, Command, mapFace, patternBounds, pointOfPlace } from '../../../src/design';
import { digitizePicture } from '../../../src/digitize/digitize-picture';
import { findSubject } from '../../../src/digitize/subject/subject';
import { areaOfRings, distanceToRings } from '../../../src/lib/geometry/ring-queries';
import { InputError } from '../../../src/lib/input-error';
import { finish } from '../../../src/lib/tasks/task';
import { faceAt } from '../../support/faces';
import { BLACK, box, disc, scene } from '../../support/scenes';
import { sew } from '../../support/sew';

const SIDE = 300;
const [TAN, BROWN, SKIN, AMBER] = [
  [205, 160, 110],
  [110, 70, 40],
  [225, 170, 140],
  [230, 190, 40],
];
const head = disc(150, 150, 130);

/** A picture that is clear outside `shape`. */
function cutOutOf(shape, ground, layers = []) {
  const picture = scene(ground, layers, { width: SIDE, height: SIDE });
  for (let i = 0; i < SIDE * SIDE; i++) if (!shape(i % SIDE, i / SIDE)) picture.rgba[4 * i + 3] = 0;
  return picture;
}

const placeOf = ({ x, y }) => ({ x: x / SIDE, y: y / SIDE });

function outline(picture, changes = {}, faces = []) {
  const recipe = { kind: 'picture', style: 'outline', removeBackground: true, sizeMm: 100, ...changes };
  const cutOut = {
    ...finish(findSubject({ picture, recipe })).cutOut,
    faces: faces.map((face) => mapFace(face, placeOf)),
  };
  return finish(digitizePicture({ picture, recipe, cutOut })).artwork;
}

/** From a pixel of the picture to the nearest Part, or to the nearest of one stitch. */
function gapMm({ parts, frameMm }, x, y, stitch = undefined) {
  const point = pointOfPlace(placeOf({ x, y }), frameMm);
  return Math.min(
    ...parts
      .filter(({ stitchType }) => !stitch || stitchType === stitch)
      .map(({ rings }) => distanceToRings(rings, point)),
  );
}

const inkMm2 = ({ parts }) => parts.reduce((sum, { rings }) => sum + areaOfRings(rings), 0);
const trimsOf = ({ commands }) => commands.subarray(1).filter((command) => command !== Command.Stitch).length;
const minutesOf = (pattern) => pattern.x.length / 600 + trimsOf(pattern) / 10;

test('the silhouette is a satin, an inner edge is one line that joins it, and all is sewn in one run', () => {
  const artwork = outline(cutOutOf(head, TAN, [[box(0, 170, SIDE, SIDE), BROWN]]));
  expect(artworkSchema.parse(artwork)).toEqual(artwork);
  expect(gapMm(artwork, 20, 150, 'satin')).toBeLessThan(0.3);
  for (const x of [30, 100, 200, 270]) expect(gapMm(artwork, x, 170, 'outline')).toBeLessThan(0.6);
  expect(artwork.parts).toHaveLength(2);

  const { pattern } = sew(artwork);
  const { minX, maxX } = patternBounds(pattern);
  expect([pattern.threads.length, trimsOf(pattern)]).toEqual([1, 0]);
  expect(Math.abs(maxX - minX - 1000)).toBeLessThanOrEqual(5);
});

test('a thin dark line is drawn once, along its middle', () => {
  const artwork = outline(cutOutOf(head, TAN, [[box(0, 149, SIDE, 152), BLACK]]));
  expect(artwork.parts).toHaveLength(2);
  expect(gapMm(artwork, 150, 150.5)).toBeLessThan(0.2);
});

test('soft shading and the grain of fur draw nothing', () => {
  const fur = (x, y) => TAN.map((value) => value - x / 4 + ((Math.floor(x) * 7 + Math.floor(y) ** 2 * 3) % 23));
  expect(outline(cutOutOf(head, fur)).parts).toHaveLength(1);
});

test('more detail draws more, and the busiest picture still sews in under ten minutes', () => {
  const patches = (x, y) => (Math.sin(x / 4 + 3 * Math.sin(y / 17)) + Math.sin(y / 9) > 0 ? TAN : BROWN);
  const artworks = [0, 50, 100].map((detailPct) => outline(cutOutOf(head, patches), { detailPct, eyes: [] }));
  const [least, usual, most] = artworks.map(inkMm2);
  expect(usual).toBeGreaterThan(1.3 * least);
  expect(most).toBeGreaterThan(usual);
  expect(minutesOf(sew(artworks[2]).pattern)).toBeLessThan(10);
});

describe('a pet', () => {
  const EYES = [
    { x: 108, y: 115 },
    { x: 192, y: 115 },
  ];
  const eyesOf = (...rings) =>
    EYES.flatMap(({ x, y }) => rings.map(([radius, rgb, shift = 0]) => [disc(x + shift, y + shift, radius), rgb]));
  const dog = cutOutOf(head, TAN, [...eyesOf([13, BLACK], [3, [240, 240, 240], -3]), [disc(150, 175, 20), BLACK]]);

  test("that faces the camera gets a dog's solid eyes and nose without a tap", () => {
    const artwork = outline(dog);
    for (const [x, y] of [
      [114, 119],
      [198, 119],
      [150, 175],
    ])
      expect(gapMm(artwork, x, y, 'satin')).toBe(0);
    expect(artwork.notes).toEqual([]);
  });

  test('with yellow eyes gets open ones, round a pupil', () => {
    const cat = cutOutOf(head, BROWN, [...eyesOf([14, AMBER], [4, BLACK]), [disc(150, 170, 10), BLACK]]);
    const artwork = outline(cat, { eyes: EYES.map(placeOf) });
    expect(gapMm(artwork, 108, 115)).toBe(0);
    expect(gapMm(artwork, 117, 115)).toBeGreaterThan(0);
  });

  test('whose eyes do not show gets them where they are marked, and a note until then', () => {
    const black = cutOutOf(head, BLACK);
    expect(outline(black).notes).toEqual([{ message: expect.stringContaining('mark its eyes') }]);
    const marked = outline(black, { eyes: EYES.map(placeOf) });
    for (const { x, y } of EYES) expect(gapMm(marked, x + 4, y + 4, 'satin')).toBe(0);
    expect(marked.notes).toEqual([]);
  });

  test('gets no face once the user has taken the markers away', () => {
    expect(gapMm(outline(dog, { eyes: [] }), 150, 175, 'satin')).toBeGreaterThan(10);
  });
});

describe('a person', () => {
  const face = faceAt(150, 140, 170);

  test('is drawn from the mesh, with no line for a shadow on the cheek', () => {
    const shadow = [[box(95, 150, 120, 175), SKIN.map((value) => 0.85 * value)]];
    const artwork = outline(cutOutOf(head, SKIN, shadow), {}, [face]);
    for (const { x, y } of face.eyes) expect(gapMm(artwork, x, y, 'satin')).toBe(0);
    for (const { x, y } of [face.mouth, face.lines.oval[18]]) expect(gapMm(artwork, x, y)).toBeLessThan(0.4);
    expect(gapMm(artwork, 107, 150)).toBeGreaterThan(3);
    expect(artwork.notes).toEqual([]);
  });

  test('gets a beard for grey hair on the chin, and none for a shadow there', () => {
    const chinInk = (colourAt) =>
      inkMm2(
        outline(
          cutOutOf(head, (x, y) => (y > 198 ? colourAt(x, y) : SKIN)),
          {},
          [face],
        ),
      );
    const rough = (rgb) => (x) => rgb.map((value) => value * (Math.floor(x / 3) % 2 ? 1.3 : 0.7));
    const shaded = chinInk(() => SKIN.map((value) => 0.85 * value));
    expect(chinInk(rough([70, 68, 66]))).toBeGreaterThan(shaded + 25);
  });

  test('under 25 mm is warned of, with the place', () => {
    const [note] = outline(cutOutOf(head, SKIN), {}, [faceAt(150, 100, 52)]).notes;
    expect(note.message).toMatch(/only (19|20) mm tall/);
    expect(note.around.minY).toBeCloseTo(74 / SIDE);
  });
});

test('any picture, size, detail and markers give a design within its size, or a clear refusal', () => {
  const share = fc.integer({ min: 0, max: 100 }).map((pct) => pct / 100);
  const inputs = fc.record({
    width: fc.integer({ min: 1, max: 60 }),
    height: fc.integer({ min: 1, max: 60 }),
    bytes: fc.uint8Array({ minLength: 1, maxLength: 90 }),
    sizeMm: fc.integer({ min: 10, max: 70 }),
    detailPct: fc.integer({ min: 0, max: 100 }),
    eyes: fc.option(fc.array(fc.record({ x: share, y: share }), { maxLength: 5 }), { nil: undefined }),
  });
  const property = fc.property(inputs, ({ width, height, bytes, ...changes }) => {
    const rgba = Uint8Array.from({ length: 4 * width * height }, (_, at) =>
      at % 4 === 3 ? 255 : bytes[at % bytes.length],
    );
    let artwork;
    try {
      artwork = outline({ width, height, rgba }, { ...changes, removeBackground: false });
    } catch (error) {
      return void expect(error).toBeInstanceOf(InputError);
    }
    const { minX, minY, maxX, maxY } = patternBounds(sew(artwork).pattern);
    expect(Math.abs(Math.max(maxX - minX, maxY - minY) / 10 - changes.sizeMm)).toBeLessThanOrEqual(1);
  });
  fc.assert(property, { numRuns: 20 });
});
