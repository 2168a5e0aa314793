import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findSubject, trimSubject } from '../../../src/digitize/subject/subject';
import { subjectNotes } from '../../../src/digitize/subject/subject-notes';
import { applyTouchUps } from '../../../src/digitize/subject/touch-ups';
import { finish } from '../../../src/lib/tasks/task';
import { BIRD, box, cut, disc, grass, isSubject, overlap, RED, ring, scene, WHITE } from '../../support/scenes';

const at = (x, y) => ({ x: x / 240, y: y / 200 });
const tap = (keep, x, y) => ({ kind: 'tap', keep, point: at(x, y) });
const subjectOf = (picture, changes) => {
  const recipe = { kind: 'picture', style: 'logo', removeBackground: true, ...changes };
  return finish(trimSubject(finish(findSubject({ picture, recipe })), recipe)).subject;
};
const bird = scene(WHITE, BIRD);
const birdCut = cut(bird);
const touched = (...touchUps) => finish(applyTouchUps(bird, birdCut, touchUps));

test('a tap removes the patch of one colour under it', () => {
  const picture = touched(tap(false, 30, 100));
  expect([isSubject(picture, 21, 91), isSubject(picture, 65, 115), isSubject(picture, 80, 105)]).toEqual([
    false,
    false,
    true,
  ]);
});

test('a tap keeps a hole, right up to its edge', () => {
  const letter = scene(WHITE, [[ring(120, 100, 30, 70), RED]]);
  const picture = finish(applyTouchUps(letter, cut(letter), [tap(true, 120, 100)]));
  expect(overlap(picture, disc(120, 100, 70))).toBeGreaterThan(0.99);
  expect(picture.rgba.subarray(4 * (100 * 240 + 120)).slice(0, 4)).toEqual(Uint8Array.of(255, 255, 255, 255));
});

test('a tap on a photo stays near the finger', () => {
  const photo = scene(grass, []);
  const picture = finish(
    applyTouchUps(photo, { style: 'photo', method: 'model', picture: photo }, [tap(false, 60, 100)]),
  );
  expect([isSubject(picture, 70, 105), isSubject(picture, 140, 100)]).toEqual([false, true]);
});

test('a tap with nothing to change changes nothing', () => {
  expect(Buffer.compare(touched(tap(false, 225, 15), tap(true, 140, 120)).rgba, birdCut.picture.rgba)).toBe(0);
});

test('a brush paints an unbroken stroke, and a later one wins', () => {
  const stroke = { kind: 'brush', keep: false, points: [at(0, 140), at(240, 140)], radius: 5 / 240 };
  const picture = touched(stroke, { kind: 'brush', keep: true, points: [at(120, 140)], radius: 8 / 240 });
  const kept = [
    [90, 140],
    [150, 143],
    [150, 147],
    [120, 140],
  ].map(([x, y]) => isSubject(picture, x, y));
  expect(kept).toEqual([false, false, true, true]);
});

test('touch-ups anywhere, also off the picture, leave the cut-out itself as it was, so undo is exact', () => {
  const share = fc.double({ min: -0.2, max: 1.2, noNaN: true });
  const point = fc.record({ x: share, y: share });
  const touchUp = fc.oneof(
    fc.record({ kind: fc.constant('tap'), keep: fc.boolean(), point }),
    fc.record({
      kind: fc.constant('brush'),
      keep: fc.boolean(),
      points: fc.array(point, { maxLength: 4 }),
      radius: fc.constantFrom(0, 0.05),
    }),
  );
  const before = Buffer.from(birdCut.picture.rgba);
  const property = fc.property(fc.array(touchUp, { maxLength: 4 }), (touchUps) => {
    touched(...touchUps);
    return before.equals(birdCut.picture.rgba);
  });
  fc.assert(property, { numRuns: 40 });
});

test('the subject is trimmed to what the crop leaves', () => {
  const sizeOf = (changes) => Object.values(subjectOf(bird, changes)).slice(0, 2);
  expect(sizeOf({})).toEqual([170, 140]);
  expect(sizeOf({ crop: { minX: 0.5, minY: -1, maxX: 2, maxY: 0.5 } })).toEqual([70, 70]);
});

test('there is nothing to stitch in a plain picture or an empty crop, unless the background is kept', () => {
  const red = scene(RED, []);
  expect(() => subjectOf(red, { style: 'auto' })).toThrow(/^Nothing to stitch.*Keep the background/);
  expect(overlap(subjectOf(red, { removeBackground: false }), box(0, 0, 240, 200))).toBe(1);
  for (const maxX of [0, 0.05]) {
    const crop = { minX: 0, minY: 0, maxX, maxY: 1 };
    expect(() => subjectOf(bird, { crop })).toThrow(/^Nothing to stitch: the crop/);
  }
});

test('notes warn of a very small picture and of detail too small to stitch', () => {
  const messages = (width, height) => subjectNotes({ width, height }, birdCut, 100).map(({ message }) => message);
  expect(messages(600, 400)).toEqual([]);
  expect(messages(30, 30)).toEqual([expect.stringContaining('very small')]);
  expect(messages(1024, 10)).toEqual([expect.stringContaining('about 1 mm tall')]);
});
