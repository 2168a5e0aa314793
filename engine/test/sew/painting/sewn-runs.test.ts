import fc from 'fast-check';
import { expect, it } from 'vitest';
import { finish } from '../../../src/lib/tasks/task';
import { DOT_MM, dotsOfMm } from '../../../src/sew/painting/finishing/dots';
import { SewnRuns } from '../../../src/sew/painting/finishing/sewn-runs';
import { MOST_BLOCKS, ThreadStacks } from '../../../src/sew/painting/finishing/thread-stacks';

const SIDE_DOTS = 96;
const emptyStacks = () => new ThreadStacks(SIDE_DOTS, SIDE_DOTS);
const looksOf = ({ top, plies }) => [top.join(), plies.join()];

/** Few places and few blocks, the last among them, so that threads pile up. Each is a whole number of dots. */
const placeMm = fc.tuple(fc.nat(6), fc.nat(6)).map((place) => place.map((step) => 3 * step * DOT_MM));
const block = fc.constantFrom(0, 1, 7, MOST_BLOCKS - 1);

it('covers a stitch’s own area in any direction', () => {
  const property = fc.property(fc.double({ min: 0, max: 7, noNaN: true }), (angleRad) => {
    const stacks = emptyStacks();
    stacks.lay(48.2, 48.3, 48.2 + 40 * Math.cos(angleRad), 48.3 + 40 * Math.sin(angleRad), 4 * DOT_MM, 2, 1);
    expect(stacks.top.filter((shown) => shown === 3).length).toSatisfy((dots) => dots >= 140 && dots <= 180);
  });
  fc.assert(property, { seed: 15 });
});

it('shows the latest block on top, and lifts stitches in any order without a trace', () => {
  const stitch = fc.record({ from: placeMm, to: placeMm, block, isLifted: fc.boolean() });
  const property = fc.property(fc.array(stitch, { maxLength: 120, size: 'max' }), (stitches) => {
    const lay = (stacks, { from, to, block }, way) => stacks.lay(...[...from, ...to].map(dotsOfMm), 0.45, block, way);
    const [edited, fresh] = [emptyStacks(), emptyStacks()];
    for (const each of stitches) lay(edited, each, 1);
    for (const each of stitches.filter(({ isLifted }) => isLifted)) lay(edited, each, -1);
    for (const each of stitches.filter(({ isLifted }) => !isLifted).sort((a, b) => a.block - b.block))
      lay(fresh, each, 1);
    expect(looksOf(edited)).toEqual(looksOf(fresh));
  });
  fc.assert(property, { numRuns: 40, seed: 15 });
});

it('looks after any reroutes as if the new runs had been sewn in the first place', () => {
  const runs = fc.array(fc.record({ block, holes: fc.array(placeMm, { minLength: 2 }) }), { minLength: 1 });
  const edit = fc.record({ run: fc.nat(), at: fc.nat(), skipped: fc.nat(2), via: fc.array(placeMm, { maxLength: 2 }) });
  const property = fc.property(runs, fc.array(edit, { maxLength: 30, size: 'max' }), (given, edits) => {
    const [edited, fresh] = [emptyStacks(), emptyStacks()];
    const sewn = new SewnRuns(edited);
    const names = given.map(({ block, holes }) => finish(sewn.add(block, holes.flat())));
    const expected = given.map(({ holes }) => [...holes]);
    for (const { run, at, skipped, via } of edits) {
      const index = run % names.length;
      const holes = [names[index], ...sewn.holesOf(names[index])];
      const first = at % holes.length;
      const last = Math.min(holes.length - 1, first + skipped);
      const added = via.map(([x, y]) => sewn.addHole(dotsOfMm(x), dotsOfMm(y), given[index].block));
      sewn.reroute(holes[first], sewn.next[holes[last]], added);
      expected[index].splice(first, last - first, ...via);
    }
    expect(names.map((name) => sewn.millimetresOf(name))).toEqual(expected.map((holes) => holes.flat()));
    const again = new SewnRuns(fresh);
    expected.forEach((holes, index) => finish(again.add(given[index].block, holes.flat())));
    expect(looksOf(edited)).toEqual(looksOf(fresh));
  });
  fc.assert(property, { numRuns: 60, seed: 15 });
});
