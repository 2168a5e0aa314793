import fc from 'fast-check';
import { expect, test } from 'vitest';
import { colourBlocks, Command } from '../../src/design/pattern';
import { PatternBuilder } from '../../src/design/pattern-builder';
import { finish } from '../../src/lib/tasks/task';
import { composePattern } from '../../src/sew/compose/compose-pattern';
import { stitchShapes } from '../../src/sew/shapes/stitch-shapes';
import { artworkOf, box, disc, orderOf } from '../stitch/outlines';

const stitched = (...shapes) => finish(stitchShapes(artworkOf(shapes), orderOf(artworkOf(shapes))));
const at = (pattern, xMm = 0, yMm = 0, angleDeg = 0) => ({ pattern, position: { xMm, yMm, angleDeg } });
const compose = (...elements) => finish(composePattern(elements));
const coloursOf = (pattern) => colourBlocks(pattern).map(({ thread }) => thread.rgb);

/** Millimetres of the first block's thread for each square millimetre of a disc. */
function threadIn({ x, y, commands, ...rest }, xMm, yMm, radiusMm) {
  const [{ end }] = colourBlocks({ x, y, commands, ...rest });
  let lengthMm = 0;
  for (let i = 1; i < end; i++) {
    if (commands[i] !== Command.Stitch) continue;
    for (let step = 0.5; step < 40; step++) {
      const [atX, atY] = [x[i - 1] + ((x[i] - x[i - 1]) * step) / 40, y[i - 1] + ((y[i] - y[i - 1]) * step) / 40];
      if (Math.hypot(atX / 10 - xMm, atY / 10 - yMm) < radiusMm)
        lengthMm += Math.hypot(x[i] - x[i - 1], y[i] - y[i - 1]) / 400;
    }
  }
  return lengthMm / (Math.PI * radiusMm ** 2);
}

const square = stitched([0, box(0, 0, 40)]);
const spot = stitched([1, disc(0, 0, 10)]);

test('what a later Element hides is not sewn, and what shows keeps its thread up to and under the rim', () => {
  const offset = fc.integer({ min: -8, max: 8 });
  fc.assert(
    fc.property(offset, offset, fc.integer({ min: 0, max: 3 }), (xMm, yMm, quarters) => {
      const [before, after] = [
        compose(at(square, 0, 0, 90 * quarters)),
        compose(at(square, 0, 0, 90 * quarters), at(spot, xMm, yMm)),
      ];
      expect(threadIn(after, xMm, yMm, 7)).toBeLessThan(0.12 * threadIn(before, xMm, yMm, 7));
      // A cut is rounded to the file's grid, which can move a row in or out of so small a disc.
      for (const [x, y] of [
        [xMm + 10, yMm],
        [xMm - 10, yMm],
        [xMm, yMm + 10],
        [xMm, yMm - 10],
        [-18.5, 18.5],
      ]) {
        expect(threadIn(after, x, y, 0.7) / threadIn(before, x, y, 0.7), `${x}, ${y}`).toBeGreaterThan(0.85);
      }
      const cuts = ({ commands }) => commands.filter((command) => command === Command.Trim).length;
      expect(cuts(after) - cuts(before)).toBeLessThanOrEqual(3);
      const lengths = [...after.x.keys()]
        .filter((i) => after.commands[i] === Command.Stitch)
        .map((i) => Math.hypot(after.x[i] - after.x[i - 1], after.y[i] - after.y[i - 1]));
      expect(Math.max(...lengths)).toBeLessThanOrEqual(72);
      expect(lengths.filter((length) => length < 3).length).toBeLessThan(0.005 * lengths.length);
    }),
    { numRuns: 6 },
  );
});

test('an Element that is wholly hidden goes, and a thin line hides nothing', () => {
  expect(coloursOf(compose(at(spot), at(square)))).toEqual(coloursOf(square));
  const line = stitched([1, box(0, 0, 30, 1.5)]);
  expect(compose(at(square), at(line)).x.subarray(0, square.x.length)).toEqual(square.x);
});

test('blocks of one spool are joined across Elements, but never over what must lie between them', () => {
  const pair = stitched([0, box(0, 0, 8)], [1, box(12, 0, 7)]);
  expect(coloursOf(compose(at(pair), at(pair, 0, 20), at(pair, 0, 40)))).toEqual(coloursOf(pair));
  const [red, blue] = coloursOf(pair);
  expect(coloursOf(compose(at(pair), at(stitched([0, disc(0, 0, 1)]), 6, 0)))).toEqual([red, blue, red]);
});

test('a stop inside an Element stays', () => {
  const builder = new PatternBuilder();
  for (const block of [0, 1]) {
    builder.startBlock(0);
    for (let step = 0; step < 5; step++) builder.hole(20 * step, 10 * block);
  }
  const stopped = builder.build([square.threads[0]]);
  expect(compose(at(square), at(stopped, 40)).blockThreads).toEqual([0, 0]);
});
