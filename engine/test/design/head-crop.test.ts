import fc from 'fast-check';
import { expect, test } from 'vitest';
import { faceMarks, faceSchema, headCrop, mapFace } from '../../src/design';
import { distanceToBounds } from '../../src/lib/geometry/bounds';
import { faceAt } from '../support/faces';

const SOURCE = { width: 1000, height: 500 };
const inPlaces = (face) => mapFace(face, ({ x, y }) => ({ x: x / SOURCE.width, y: y / SOURCE.height }));
const [ANN, BOB] = [faceAt(300, 150, 100), faceAt(600, 170, 100)].map(inPlaces);

test('a face is saved whole', () => {
  expect(faceSchema.parse(ANN)).toEqual(ANN);
});

test('without markers the faces give the eyes', () => {
  expect(faceMarks([ANN, BOB]).eyes).toEqual([...ANN.eyes, ...BOB.eyes]);
});

test('a moved marker takes its lids along, and a face without a marker is dropped', () => {
  const moved = { x: ANN.eyes[0].x - 0.004, y: ANN.eyes[0].y + 0.01 };
  const { faces } = faceMarks([ANN, BOB], [ANN.eyes[1], moved]);
  expect(faces.map(({ eyes }) => eyes)).toEqual([[moved, ANN.eyes[1]]]);
  expect(faces[0].lines.eyes[0][0].y - ANN.lines.eyes[0][0].y).toBeCloseTo(0.01);
  expect(faceMarks([ANN], [])).toEqual({ faces: [], eyes: [] });
});

test('the crop takes in every head with its hair, and little else', () => {
  const { minX, minY, maxX, maxY } = headCrop(faceMarks([ANN, BOB]), SOURCE);
  expect([minX * 1000, minY * 500, maxX * 1000, maxY * 500].map(Math.round)).toEqual([218, 50, 682, 265]);
  expect(headCrop(faceMarks([]), SOURCE)).toBeUndefined();
});

test("two pets' eyes are paired by nearness, in whatever order they were tapped", () => {
  const eyes = [0.2, 0.74, 0.24, 0.7].map((x) => ({ x, y: 0.5 }));
  const { minY, maxY } = headCrop(faceMarks([], eyes), SOURCE);
  expect((maxY - minY) * SOURCE.height).toBeCloseTo(4.6 * 40);
});

test('any markers give a crop within the source that holds them', () => {
  const share = fc.integer({ min: 0, max: 100 }).map((pct) => pct / 100);
  const markers = fc.array(fc.record({ x: share, y: share }), { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(markers, (eyes) => {
      const crop = headCrop(faceMarks([ANN], eyes), SOURCE);
      expect(Object.values(crop).every((edge) => edge >= 0 && edge <= 1)).toBe(true);
      expect(eyes.map((eye) => distanceToBounds(crop, eye))).toEqual(eyes.map(() => 0));
    }),
  );
});
