import fc from 'fast-check';
import { expect, it } from 'vitest';
import { scanRings } from '../../src/lib/geometry/scanlines';
import { finish } from '../../src/lib/tasks/task';
import { sewFill } from '../../src/stitches/fill/sew-fill';
import { box, disc } from './outlines';

const place = fc.record({ x: fc.integer({ min: 0, max: 40 }), y: fc.integer({ min: 0, max: 30 }) });
const hole = fc.option(fc.record({ isRound: fc.boolean(), sizeMm: fc.integer({ min: 2, max: 7 }), dropMm: fc.nat(5) }));

it('sews every row round any holes, in one run from the entry to the exit', () => {
  fc.assert(
    fc.property(fc.array(hole, { minLength: 8, maxLength: 8 }), place, place, (holes, entry, exit) => {
      const holeRings = holes.flatMap((each, i) => {
        if (!each) return [];
        const [x, y] = [2 + 9.5 * (i % 4), 2.03 + 14 * (i >> 2) + each.dropMm];
        return each.isRound ? disc(x + 3.5, y + each.sizeMm / 2, each.sizeMm / 2) : box(x, y, each.sizeMm);
      });
      const rings = [box(0, 0, 40, 30), ...holeRings];
      const ends = { entry: { ...entry, x: 0 }, exit: { ...exit, x: 40 } };
      const [run, ...others] = finish(sewFill(rings, { angleRad: 0, pullMm: 0, ...ends }));
      expect(others).toEqual([]);
      expect(Math.hypot(run[0], run[1] - entry.y)).toBeLessThan(0.2);
      expect(Math.hypot(run[run.length - 2] - 40, run[run.length - 1] - exit.y)).toBeLessThan(0.2);

      const sewnMm = Array.from({ length: 150 }, () => new Set<number>());
      for (let i = 2; i < run.length; i += 2) {
        const row = sewnMm[Math.floor(run[i + 1] / 0.2)];
        const isAlongRow = Math.abs(run[i + 1] - run[i - 1]) < 0.25;
        for (let x = Math.ceil(Math.min(run[i - 2], run[i])); isAlongRow && x <= Math.max(run[i - 2], run[i]); x++)
          row.add(x);
      }
      const { rowStart, left, right } = scanRings(rings, { firstY: 0.1, pitch: 0.2, rowCount: 150 });
      const missed = sewnMm.flatMap((sewn, row) =>
        left
          .slice(rowStart[row], rowStart[row + 1])
          .flatMap((from, i) =>
            Array.from({ length: 41 }, (_, x) => x).filter(
              (x) => x > from + 1.2 && x < right[rowStart[row] + i] - 1.2 && !sewn.has(x),
            ),
          ),
      );
      expect(missed).toEqual([]);
    }),
    { numRuns: 40 },
  );
});
