import fc from 'fast-check';
import { expect, it } from 'vitest';
import { distanceTransform } from '../../src/lib/raster/distance-transform';
import { finish } from '../../src/lib/tasks/task';
import { Needle } from '../../src/stitches/needle';
import { runHoles, tripled } from '../../src/stitches/run';
import { runsOf } from './sew-out';

it('keeps any holes inside the box, locked, and between 0.5 and 7 mm apart', () => {
  const coordinate = fc.double({ min: -12, max: 12, noNaN: true });
  fc.assert(
    fc.property(fc.array(fc.array(fc.tuple(coordinate, coordinate))), (runs) => {
      const needle = new Needle({ widthMm: 20, heightMm: 15 });
      needle.useThread(0);
      for (const run of runs) {
        needle.sew(run.flat());
        needle.trim();
      }
      for (const { holes } of runsOf(needle.finish([]))) {
        expect(holes[2]).toEqual(holes[0]);
        expect(holes[holes.length - 3]).toEqual(holes[holes.length - 1]);
        expect(holes.every(({ x, y }) => Math.abs(x) <= 10 && Math.abs(y) <= 7.5)).toBe(true);
        const lengths = holes.slice(1).map(({ x, y }, i) => Math.hypot(x - holes[i].x, y - holes[i].y));
        expect(lengths.every((length) => length > 0.499 && length < 7.001)).toBe(true);
      }
    }),
  );
});

it('opens no block for a thread that sews nothing', () => {
  const needle = new Needle({ widthMm: 20, heightMm: 20 });
  needle.useThread(3);
  needle.sew([0, 0, 0.1, 0]);
  needle.useThread(1);
  needle.sew([0, 0, 3, 0]);
  expect(needle.finish([]).blockThreads).toEqual([1]);
});

it('runs in even stitches with a hole at each corner, and triples them for a bean', () => {
  expect(runHoles([0, 0, 4, 0, 4, 2])).toEqual([0, 0, 2, 0, 4, 0, 4, 2]);
  expect(tripled(runHoles([0, 0, 2, 0]))).toEqual([0, 0, 2, 0, 0, 0, 2, 0]);
});

it('measures the exact distance to the outside of any mask', () => {
  const width = 9;
  const pixels = fc.array(fc.nat(5), { minLength: width * 7, maxLength: width * 7 });
  fc.assert(
    fc.property(pixels, (values) => {
      const distances = finish(distanceTransform({ width, height: 7, values: new Uint8Array(values) })).values;
      distances.forEach((distance, i) => {
        const [x, y] = [i % width, Math.floor(i / width)];
        const toZeros = values.map((value, j) =>
          value ? Infinity : Math.hypot((j % width) - x, Math.floor(j / width) - y),
        );
        expect(distance).toBeCloseTo(Math.min(x + 1, y + 1, width - x, 7 - y, ...toZeros), 4);
      });
    }),
    { numRuns: 30 },
  );
});
