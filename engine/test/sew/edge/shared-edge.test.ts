import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withEdgeBox } from '../../../src/design/arrange';
import { EDGE_KINDS } from '../../../src/design/choices';
import { designSizeMm } from '../../../src/design/design-box';
import { colourBlocks, patternBounds } from '../../../src/design/pattern';
import { placePattern } from '../../../src/design/place-pattern';
import { finish } from '../../../src/lib/tasks/task';
import { composeDesign } from '../../../src/sew/compose/compose-design';
import { stitchShapes } from '../../../src/sew/shapes/stitch-shapes';
import { DEFAULT_THREAD_SET } from '../../../src/spools/thread-set';
import { artworkOf, disc, orderOf } from '../../stitch/outlines';

const PINK = { rgb: '#f993bc', name: 'Pink', code: '085', brand: 'Brother' };
const artwork = artworkOf([[0, disc(0, 0, 8)]]);
const spot = finish(stitchShapes(artwork, orderOf(artwork)));
const extent = { widthMm: 16, heightMm: 16, marginMm: 0.3 };

function composed(kind, poses) {
  const edge = { kind, spool: PINK, fabric: 'woven', threadSet: DEFAULT_THREAD_SET, isLettering: false };
  return finish(composeDesign({ elements: poses.map((position) => ({ pattern: spot, position })), edge }));
}

test('one patch holds two Elements, and its lines are sewn before both', () => {
  const { pattern } = composed(
    'patch',
    [-15, 15].map((yMm) => ({ xMm: 5, yMm, angleDeg: 0 })),
  );
  const blocks = colourBlocks(pattern);
  expect(blocks.map(({ thread }) => thread.name === 'Pink')).toEqual([true, true, false, true]);
  const { minX, minY, maxX, maxY } = patternBounds(pattern, blocks[3].start, blocks[3].end);
  [minX, minY, maxX, maxY].forEach((units, i) => expect(Math.abs(units / 10 - [-9, -29, 19, 29][i])).toBeLessThan(1));
});

test('an edge round everything stays in the box that the fit rule tests', () => {
  const mm = fc.integer({ min: -25, max: 25 });
  const pose = fc.record({
    xMm: mm,
    yMm: mm,
    angleDeg: fc.integer({ min: -180, max: 180 }),
    scalePct: fc.constant(100),
  });
  fc.assert(
    fc.property(fc.constantFrom(...EDGE_KINDS), fc.tuple(pose, pose), (kind, poses) => {
      const box = withEdgeBox(
        poses.map((each) => ({ extent, pose: each })),
        { kind },
      ).at(-1);
      const shifted = placePattern(composed(kind, poses).pattern, {
        xMm: -box.pose.xMm,
        yMm: -box.pose.yMm,
        angleDeg: 0,
      });
      const { minX, minY, maxX, maxY } = patternBounds(
        placePattern(shifted, { xMm: 0, yMm: 0, angleDeg: -box.pose.angleDeg }),
      );
      const { widthMm, heightMm } = designSizeMm(box.extent, 100);
      // Each turn rounds to the file's grid.
      expect(Math.max(-minX, maxX) / 10).toBeLessThan(widthMm / 2 + 0.2);
      expect(Math.max(-minY, maxY) / 10).toBeLessThan(heightMm / 2 + 0.2);
    }),
    { numRuns: 8 },
  );
});
