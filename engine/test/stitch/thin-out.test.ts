import { expect, it } from 'vitest';
import { finish } from '../../src/lib/tasks/task';
import { thinOut } from '../../src/stitches/density/thin-out';
import { Needle } from '../../src/stitches/needle';
import { runsOf } from './sew-out';

/** Satin columns 20 mm long and 3 mm wide, each in its own thread, all crossing at the origin. */
function crossingColumns(count: number) {
  const needle = new Needle({ widthMm: 30, heightMm: 30 });
  for (let column = 0; column < count; column++) {
    const [cos, sin] = [Math.cos((Math.PI * column) / count), Math.sin((Math.PI * column) / count)];
    needle.useThread(column);
    for (let step = -50; step <= 50; step++) {
      const across = step % 2 ? 1.5 : -1.5;
      needle.stitchTo(0.2 * step * cos - across * sin, 0.2 * step * sin + across * cos);
    }
  }
  return needle.finish([]);
}

it('leaves three layers as they are', () => {
  expect(finish(thinOut(crossingColumns(3)))).toEqual(crossingColumns(3));
});

it('thins five layers where they cross, the buried ones first', () => {
  const runs = runsOf(finish(thinOut(crossingColumns(5))));
  const countWithin = (from: number, to: number) =>
    runs.map(({ holes }) => holes.filter(({ x, y }) => Math.hypot(x, y) >= from && Math.hypot(x, y) < to).length);
  const middle = countWithin(0, 1.85);
  expect(middle.reduce((sum, count) => sum + count)).toBeLessThanOrEqual(41);
  expect(middle[0]).toBeLessThan(middle[4]);
  expect(Math.min(...countWithin(5, 20))).toBeGreaterThanOrEqual(58);
});
