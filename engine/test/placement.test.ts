import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitToHoop, sizeKeepingFit, smallestHoopFor } from '../src/design/arrange';
import { designSizeMm } from '../src/design/design-box';
import { FABRIC_TRAITS, FABRICS } from '../src/design/fabric';
import { CENTRED, fitsHoop, hoopReach, startingSizeMm } from '../src/design/fit';
import { PatternBuilder } from '../src/design/pattern-builder';
import { placePattern } from '../src/design/place-pattern';
import { normalAngleDeg } from '../src/design/turn';

const field = (shape, stitchWMm, stitchHMm) => ({ shape, stitchWMm, stitchHMm });
const SQUARE = field('rect', 100, 100);
const TALL = field('rect', 130, 180);
const HOOPS = [SQUARE, TALL, field('rect', 72, 50), field('oval', 145, 255), field('round', 90, 90)];
const box = (widthMm, heightMm) => ({ widthMm, heightMm, marginMm: 0 });

const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((value) => value / 10);
const angles = fc.oneof(tenths(-180, 180), fc.constantFrom(0, 90, 180, -90, 45));
const extents = fc.record({
  widthMm: tenths(5, 300),
  heightMm: tenths(5, 300),
  marginMm: fc.constantFrom(0, ...FABRICS.map((fabric) => FABRIC_TRAITS[fabric].pullMm)),
});

/** The worst case for rounding: holes on and beside each corner of the box. */
function cornerPattern({ widthMm, heightMm }) {
  const builder = new PatternBuilder();
  for (const inset of [0, 1, 2]) {
    for (const [signX, signY] of [
      [1, 1],
      [1, -1],
      [-1, -1],
      [-1, 1],
    ]) {
      builder.hole(signX * (Math.round(widthMm * 5) - inset), signY * (Math.round(heightMm * 5) - inset));
    }
  }
  return builder.build([{ rgb: '#000000', name: 'Black', code: '', brand: '' }]);
}

const alone = (extent, pose = {}) => [{ extent, pose: { ...CENTRED, ...pose } }];

test('the identity changes no stitch, and shifts and right angles are exact', () => {
  const pattern = cornerPattern(box(33.3, 20));
  expect(placePattern(pattern, CENTRED)).toEqual(pattern);
  const placed = placePattern(pattern, { xMm: 1.2, yMm: -3, angleDeg: 90 });
  expect(placed.x).toEqual(pattern.y.map((y) => 12 - y));
  expect(placed.y).toEqual(pattern.x.map((x) => x - 30));
});

test('the fitted box fits, 1% more does not, and every placed hole is inside', () => {
  fc.assert(
    fc.property(extents, angles, fc.constantFrom(...HOOPS), (extent, angleDeg, hoop) => {
      const [{ pose }] = fitToHoop(alone(extent, { angleDeg }), hoop);
      expect(pose.scalePct === 200 || !fitsHoop(extent, { ...pose, scalePct: pose.scalePct + 1 }, hoop)).toBe(true);
      if (!fitsHoop(extent, pose, hoop)) return void expect(pose.scalePct).toBe(50);
      const { x, y } = placePattern(cornerPattern(designSizeMm(extent, pose.scalePct)), pose);
      x.forEach((holeX, i) => expect(hoopReach(holeX / 10, y[i] / 10, hoop)).toBeLessThanOrEqual(1 + 1e-8));
    }),
    { numRuns: 3000 },
  );
});

test('a design as large as the hoop fits, and a tenth of a millimetre aside does not', () => {
  expect(fitsHoop(box(100, 100), { ...CENTRED, angleDeg: 90 }, SQUARE)).toBe(true);
  expect(fitsHoop(box(100, 100), { ...CENTRED, xMm: 0.1 }, SQUARE)).toBe(false);
  expect(fitToHoop(alone(box(130, 60)), SQUARE)[0].pose.scalePct).toBe(76);
  expect(fitToHoop(alone(box(90, 90)), field('round', 90, 90))[0].pose.scalePct).toBe(70);
});

test('centring or a quarter turn is offered only where it keeps the size', () => {
  expect(sizeKeepingFit(alone(box(120, 60), { xMm: 30 }), TALL)).toEqual({ way: 'centre', boxes: alone(box(120, 60)) });
  expect(sizeKeepingFit(alone(box(170, 60)), TALL)).toEqual({
    way: 'turn',
    boxes: alone(box(170, 60), { angleDeg: 90 }),
  });
  expect(sizeKeepingFit(alone(box(190, 60)), TALL)).toBeUndefined();
  expect(smallestHoopFor(alone(box(170, 60)), HOOPS)).toBe(TALL);
  expect(smallestHoopFor(alone(box(500, 60)), HOOPS)).toBeUndefined();
});

test('a new picture starts at 90% of the largest size, at most 130 mm', () => {
  expect(startingSizeMm(1, SQUARE)).toBe(90);
  expect(startingSizeMm(2, TALL)).toBe(117);
  expect(startingSizeMm(0.5, TALL)).toBe(130);
  expect(startingSizeMm(1, field('round', 90, 90))).toBe(57);
});

test('angles are kept from above -180 up to 180', () => {
  expect([270, -180, 180, 725, -90].map(normalAngleDeg)).toEqual([-90, 180, 180, 5, -90]);
});
