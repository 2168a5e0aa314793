import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findPetEyes } from '../../../src/digitize/eyes/find-pet-eyes';
import { finish } from '../../../src/lib/tasks/task';
import { photoOf } from '../../sew/painting/photos';

const SIDE_PX = 240;
const EYE = { x: 0.22, y: -0.35 };

/** A head with a pale muzzle and a black nose, on a body, turned about the picture's middle. */
function petOf(coat, eyeAt, turnRad = 0) {
  const [cos, sin] = [Math.cos(turnRad), Math.sin(turnRad)];
  const photo = photoOf((u, v) => {
    const [x, y] = [u * cos + v * sin, v * cos - u * sin];
    if (Math.hypot(x / 0.56, (y + 0.28) / 0.56) > 1 && Math.hypot(x / 0.45, (y - 0.45) / 0.5) > 1) return undefined;
    if (Math.hypot(x, y + 0.05) < 0.09) return [10, 10, 10];
    if (Math.hypot(x, y) < 0.22) return coat.map((value) => value + 60);
    return eyeAt(Math.hypot(Math.abs(x) - EYE.x, y - EYE.y)) ?? coat;
  }, SIDE_PX);
  const eyes = [-EYE.x, EYE.x].map((x) => [x * cos - EYE.y * sin, x * sin + EYE.y * cos]);
  return { photo, eyes: eyes.map((eye) => eye.map((value) => ((value + 1) * SIDE_PX) / 2)) };
}

function worstMissPx({ photo, eyes }) {
  const found = finish(findPetEyes(photo)).eyes;
  return Math.max(...eyes.map(([x, y], side) => Math.hypot(found[side].x - x, found[side].y - y)));
}

it('finds dark eyes in any coat from cream to brown, in a head that is tilted', () => {
  const property = fc.property(fc.integer({ min: 110, max: 190 }), fc.integer({ min: -20, max: 20 }), (red, deg) => {
    const dark = (distance) => (distance < 0.07 ? [20, 15, 10] : undefined);
    expect(worstMissPx(petOf([red, 0.8 * red, 0.6 * red], dark, (deg * Math.PI) / 180))).toBeLessThan(5);
  });
  fc.assert(property, { seed: 1, numRuns: 10 });
});

it('finds black eyes in a black coat by their glints', () => {
  const glint = (distance) => (distance < 0.016 ? [230, 230, 230] : undefined);
  expect(worstMissPx(petOf([25, 22, 20], glint))).toBeLessThan(5);
});

it('is sure of a brown head’s eyes, and not of the same spots on any paint that no fur has', () => {
  const dark = (distance) => (distance < 0.07 ? [15, 12, 10] : undefined);
  expect(finish(findPetEyes(petOf([170, 136, 102], dark).photo)).isSure).toBe(true);
  for (const paint of [
    [190, 90, 95],
    [150, 170, 100],
    [130, 150, 195],
  ])
    expect(finish(findPetEyes(petOf(paint, dark).photo)).isSure).toBe(false);
});

it('is sure of no eyes on a blue thing with two round windows, and finds none on a plain one', () => {
  const windows = (distance) => (distance < 0.07 ? [10, 10, 30] : undefined);
  expect(finish(findPetEyes(petOf([30, 70, 190], windows).photo)).isSure).toBe(false);
  expect(finish(findPetEyes(photoOf(() => [150, 120, 90]))).eyes).toEqual([]);
});
