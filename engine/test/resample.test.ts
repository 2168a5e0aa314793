import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blur } from '../src/lib/raster/blur';
import { resampleGrid, resamplePicture, sizeWithin } from '../src/lib/raster/resample';
import { finish } from '../src/lib/tasks/task';

const side = fc.integer({ min: 1, max: 40 });
const size = fc.record({ width: side, height: side });
const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

test('a flat grid stays flat at any size', () => {
  fc.assert(
    fc.property(size, size, (from, to) => {
      const { values } = finish(
        resampleGrid({ ...from, values: new Uint8Array(from.width * from.height).fill(9) }, to),
      );
      expect(values.every((value) => Math.abs(value - 9) < 1e-3)).toBe(true);
    }),
  );
});

test('scaling down keeps the mean', () => {
  const values = Float32Array.from({ length: 1600 }, (_, i) => (i * i) % 17);
  fc.assert(
    fc.property(size, (to) => {
      expect(mean(finish(resampleGrid({ width: 40, height: 40, values }, to)).values)).toBeCloseTo(mean(values), 3);
    }),
  );
});

test('scaling up interpolates', () => {
  const { values } = finish(resampleGrid({ width: 2, height: 1, values: [0, 8] }, { width: 4, height: 1 }));
  expect([...values]).toEqual([0, 2, 6, 8]);
});

test('the colour under a transparent pixel never shows', () => {
  const picture = { width: 2, height: 1, rgba: Uint8Array.of(255, 0, 255, 0, 10, 200, 30, 255) };
  expect([...finish(resamplePicture(picture, { width: 1, height: 1 })).rgba]).toEqual([10, 200, 30, 128]);
});

test('a size within a limit keeps its proportions and is never enlarged', () => {
  expect(sizeWithin({ width: 6000, height: 2 }, 1024)).toEqual({ width: 1024, height: 1 });
  expect(sizeWithin({ width: 32, height: 20 }, 1024)).toEqual({ width: 32, height: 20 });
});

test('a blur spreads a point by its sigma', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 6, noNaN: true }), (sigma) => {
      const point = new Float32Array(51 * 41);
      point[20 * 51 + 25] = 1;
      const { values } = finish(blur({ width: 51, height: 41, values: point }, sigma));
      expect(values.reduce((sum, value, i) => sum + value * ((i % 51) - 25) ** 2, 0)).toBeCloseTo(sigma ** 2, 2);
    }),
  );
});
