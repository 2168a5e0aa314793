import fc from 'fast-check';
import { expect, test } from 'vitest';
import { signedRingArea } from '../src/lib/geometry/rings';
import { componentIds, findComponents } from '../src/lib/raster/components';
import { traceContours } from '../src/lib/raster/trace-contours';
import { finish } from '../src/lib/tasks/task';

function gridOf(...rows: string[]) {
  return { width: rows[0].length, height: rows.length, values: Uint8Array.from(rows.join(''), Number) };
}

const masks = fc
  .array(fc.constantFrom(0, 1), { minLength: 63, maxLength: 63 })
  .map((values) => ({ width: 9, height: 7, values: Uint8Array.from(values) }));

test('pixels that touch at a corner join only when asked', () => {
  const grid = gridOf('110', '001');
  const areas = (diagonals: boolean) =>
    finish(findComponents(grid, { diagonals })).components.flatMap(({ value, areaPx }) => (value ? [areaPx] : []));
  expect(areas(false)).toEqual([2, 1]);
  expect(areas(true)).toEqual([3]);
});

test('equal neighbours share a component', () => {
  fc.assert(
    fc.property(masks, (mask) => {
      const ids = finish(componentIds(finish(findComponents(mask))));
      mask.values.forEach((value, at) => {
        if (at % 9) expect(ids[at] === ids[at - 1]).toBe(value === mask.values[at - 1]);
        if (at >= 9) expect(ids[at] === ids[at - 9]).toBe(value === mask.values[at - 9]);
      });
    }),
  );
});

test('a ring of coverage is traced to a fraction of a pixel, with its hole', () => {
  const values = Float32Array.from({ length: 1600 }, (_, at) => {
    const radius = Math.hypot((at % 40) - 19.5, Math.floor(at / 40) - 19.5);
    return Math.min(15.3 - radius, radius - 6.7);
  });
  const pieces = finish(traceContours({ width: 40, height: 40, values }, 0));
  const radii = pieces.map((rings) => rings.map((ring) => Math.sqrt(Math.abs(signedRingArea(ring)) / Math.PI)));
  expect(radii).toEqual([[expect.closeTo(15.3, 1), expect.closeTo(6.7, 1)]]);
});

test('each component becomes one piece, its holes wound against it', () => {
  fc.assert(
    fc.property(masks, (mask) => {
      const pieces = finish(traceContours(mask, 0.5));
      const components = finish(findComponents(mask)).components.filter(({ value }) => value);
      expect(pieces).toHaveLength(components.length);
      pieces.forEach(([outer, ...holes], index) => {
        expect(holes.filter((hole) => signedRingArea(hole) >= 0)).toEqual([]);
        const area = holes.reduce((sum, hole) => sum + signedRingArea(hole), signedRingArea(outer));
        expect(area).toBeCloseTo(components[index].areaPx - 0.5 * (1 - holes.length));
      });
    }),
  );
});
