import { expect, it } from 'vitest';
import { finish } from '../../src/lib/tasks/task';
import { planStitches } from '../../src/sew/shapes/plan/stitch-plan';
import { stitchShapes } from '../../src/sew/shapes/stitch-shapes';
import { artworkOf, box, disc, orderOf, ring } from './outlines';
import { expectSound, sewOut } from './sew-out';

const lefts = [3, 9, 15, 21, 27, 33];
const [letters, counters] = [lefts.map((x) => box(x, 1.5, 4)), lefts.map((x) => box(x + 1, 2.5, 2))];
const letteredBand = () =>
  artworkOf([
    [1, box(0, 0, 40, 7), ...letters],
    ...letters.map((letter, i) => [4, letter, counters[i]]),
    ...counters.map((counter) => [1, counter]),
  ]);

it('fills a band whole, counters included, and sews its lettering on top', () => {
  const artwork = letteredBand();
  const { pieces } = finish(planStitches(artwork, orderOf(artwork)));
  const ground = pieces.filter(({ threadIndex }) => threadIndex === 1);
  expect(ground.map(({ rings, network }) => [rings.length, network])).toEqual([[1, undefined]]);
  const sewn = sewOut(artwork);
  expectSound(sewn);
  expect(sewn.pattern.blockThreads).toEqual([1, 4]);
});

it('leaves the letters bare when their thread is dropped', () => {
  const artwork = letteredBand();
  const { pieces } = finish(planStitches(artwork, orderOf(artwork, { droppedThreads: [4] })));
  expect(pieces.reduce((sum, { areaMm2 }) => sum + areaMm2, 0)).toBeCloseTo(40 * 7 - 6 * 12, -1);
});

it('fills the disc round an emblem evenly', () => {
  const tree = ring(0, -8, 6.5, 5, -6.5, 5);
  const artwork = artworkOf([
    [2, disc(0, 0, 10), tree],
    [3, tree],
  ]);
  const { pieces } = finish(planStitches(artwork, orderOf(artwork)));
  expect(pieces.filter(({ threadIndex }) => threadIndex === 2).map(({ network }) => network)).toEqual([undefined]);
});

it('blends the bands of a gradient: the later thread thins out over the earlier, at the same angle', () => {
  const artwork = artworkOf([
    [0, box(0, 0, 21, 30)],
    [2, box(21, 0, 19, 30)],
  ]);
  artwork.parts.forEach((part, index) => (part.fadesInto = [artwork.parts[1 - index].rgb]));
  const sewn = sewOut(artwork);
  expectSound(sewn, { strayMm: 9.5 });
  expect(sewn.pattern.blockThreads).toEqual([0, 2]);
  const rowsAt = (x: number) =>
    sewn.stitches.filter(({ threadIndex, from, to }) => threadIndex === 2 && from.x < x !== to.x < x).length;
  const shares = [-1, -3.5, -6, -9].map((x) => rowsAt(x) / rowsAt(10));
  [0.75, 0.45, 0.2, 0].forEach((share, i) => expect(Math.abs(shares[i] - share)).toBeLessThan(0.12));
  const [first, second] = [0, 2]
    .map((thread) => sewn.angleShares(thread))
    .map((each) => each.indexOf(Math.max(...each)));
  expect(second).toBe(first);
});

it('gives the same stitches after other edits as it does afresh', () => {
  const edited = letteredBand();
  const stitch = (artwork, changes) => finish(stitchShapes(artwork, orderOf(artwork, changes)));
  for (const changes of [{}, { droppedThreads: [4] }, { fabric: 'knit' }, { scalePct: 150 }, {}])
    expect(stitch(edited, changes)).toEqual(stitch(letteredBand(), changes));
});
