import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  allFit,
  boxAround,
  fitToHoop,
  groupBox,
  groupScaleRange,
  movedGroup,
  poseUnder,
} from '../../src/design/arrange';

const side = fc.integer({ min: 5, max: 90 });
const offset = fc.integer({ min: -40, max: 40 });
const box = fc.record({
  extent: fc.record({ widthMm: side, heightMm: side, marginMm: fc.constantFrom(0, 0.2, 3.2) }),
  pose: fc.record({
    xMm: offset,
    yMm: offset,
    angleDeg: fc.integer({ min: -179, max: 180 }),
    scalePct: fc.integer({ min: 50, max: 200 }),
  }),
});
const groups = fc.array(box, { minLength: 2, maxLength: 5 });
const gapMm = ({ pose: one }, { pose: other }) => Math.hypot(one.xMm - other.xMm, one.yMm - other.yMm);

test('a group moves and turns as one', () => {
  fc.assert(
    fc.property(groups, offset, fc.integer({ min: -179, max: 180 }), (boxes, xMm, angleDeg) => {
      const moved = movedGroup(boxes, { xMm, angleDeg });
      expect(Math.abs(groupBox(moved).pose.xMm - xMm)).toBeLessThan(0.15);
      expect(Math.abs(gapMm(moved[0], moved[1]) - gapMm(boxes[0], boxes[1]))).toBeLessThan(0.15);
      expect(
        Math.abs(moved[1].pose.angleDeg - moved[0].pose.angleDeg - boxes[1].pose.angleDeg + boxes[0].pose.angleDeg) %
          360,
      ).toBe(0);
    }),
  );
});

test('a fitted group fits or is as small as it can be, and no member leaves its scale limits', () => {
  const hoop = { shape: 'oval', stitchWMm: 200, stitchHMm: 300 };
  fc.assert(
    fc.property(groups, (boxes) => {
      const fitted = fitToHoop(boxes, hoop);
      expect(allFit(fitted, hoop) || fitted[0].pose.scalePct === groupScaleRange(boxes).leastPct).toBe(true);
      expect(fitted.filter(({ pose }) => pose.scalePct < 50 || pose.scalePct > 200)).toEqual([]);
    }),
  );
});

test('added text starts upright, centred under the design and clear of it', () => {
  fc.assert(
    fc.property(groups, box, (boxes, { extent }) => {
      const above = boxAround(boxes, 0, 100);
      const under = boxAround([{ extent, pose: poseUnder(boxes, extent) }], 0, 100);
      expect(Math.abs(under.pose.xMm - above.pose.xMm)).toBeLessThan(0.06);
      expect(under.pose.yMm - under.extent.heightMm / 2 - above.pose.yMm - above.extent.heightMm / 2).toBeCloseTo(4, 0);
    }),
  );
});
