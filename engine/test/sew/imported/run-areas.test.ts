import { describe, expect, it } from 'vitest';
import { Command, type Pattern } from '../../../src/design/pattern';
import { repeat } from '../../formats/checkers/walk';
import { design } from '../../formats/designs';
import { densityRatio, fill, holesMm, onGrid, rectangle, resized, run, thread, turned, type Hole } from './sections';

/** Strokes of uneven length, each sewn out and back from a spine, which no zigzag or lap describes. */
const painting = repeat(5, (band) =>
  repeat(100, (lane): Hole[] => {
    const y = 0.3 * (band % 2 ? 99 - lane : lane);
    const stitchMm = 3 + ((lane * lane) % 11) / 5;
    return [0, 1, 2, 1].map((step) => [6 * band + step * stitchMm, y]);
  }).flat(),
).flat();

/** A contour fill: one spiral of 2 mm stitches, its laps `pitch` apart. */
function spiral(pitch: number): Hole[] {
  const holes: Hole[] = [];
  for (let rad = 0, radius = 14; radius < 22; rad += 2 / radius, radius = 14 + (pitch * rad) / (2 * Math.PI))
    holes.push(...turned([[radius, 0]], rad));
  return holes;
}

function lastBlock(pattern: Pattern): Pattern {
  const start = pattern.commands.lastIndexOf(Command.ColourChange);
  return { ...pattern, x: pattern.x.slice(start), y: pattern.y.slice(start), commands: pattern.commands.slice(start) };
}

describe.each([50, 75, 120, 200])('at %i per cent', (scalePct) => {
  it.each([
    ['thread painting', painting],
    ['a contour fill', spiral(0.15)],
  ])('%s keeps its thread per area, unbroken', (_, holes) => {
    // Shrinking leaves a little thread too much rather than bare cloth.
    expect(Math.abs(densityRatio(thread(holes), scalePct) - 1)).toBeLessThan(scalePct < 100 ? 0.22 : 0.12);
    expect(resized(thread(holes), scalePct).commands.filter((command) => command !== Command.Stitch)).toHaveLength(1);
  });

  it('close redwork is only scaled', () => {
    expect((densityRatio(thread(spiral(1)), scalePct) * scalePct) / 100).toBeCloseTo(1, 1);
  });

  it.each([
    ['along a fill', fill(30, rectangle(30)), [28, 2.1]],
    ['across a painting', painting, [2, 28]],
  ])('a line %s stays single', (_, below, end) => {
    const line = onGrid(run([[2, 2], end as Hole]));
    const holes = holesMm(lastBlock(resized(design([...onGrid(below), { thread: 1 }, ...line]), scalePct)));
    const reached = holes.map(([x, y]) => x + y);
    expect(reached).toEqual([...new Set(reached)].sort((a, b) => a - b));
  });
});

it('adds no pass outside the area', () => {
  const radii = holesMm(resized(thread(spiral(0.2)), 200)).map(([x, y]) => Math.hypot(x, y));
  expect(Math.min(...radii)).toBeGreaterThan(27.2);
  expect(Math.max(...radii)).toBeLessThan(44.8);
});
