import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { designSizeMm } from '../../../src/design/design-box';
import { importedArtwork } from '../../../src/design/parts';
import { Command, patternBounds, type Pattern } from '../../../src/design/pattern';
import { sewElement } from '../../../src/sew/sew-element';
import { repeat } from '../../formats/checkers/walk';
import { anyDesign, blockColours, design, holesOf, patch, pathOf, SAMPLE } from '../../formats/designs';
import { dropColour } from '../../support/sew';
import {
  densityRatio,
  disc,
  fill,
  holesMm,
  onGrid,
  rectangle,
  resized,
  run,
  satin,
  satinRing,
  sewFile,
  stitchLengths,
  thread,
  turned,
  type Hole,
} from './sections';

const SCALES = [50, 75, 120, 200];
const breaksOf = ({ commands }: Pattern) => [...commands].filter((command) => command !== Command.Stitch);

it('changes no stitch at 100%', () => {
  fc.assert(
    fc.property(anyDesign, (pattern) => {
      const same = resized(pattern, 100);
      expect([pathOf(holesOf(same)), same.commands]).toEqual([pathOf(holesOf(pattern)), pattern.commands]);
    }),
    { numRuns: 30 },
  );
});

describe.each(SCALES)('at %i per cent', (scalePct) => {
  const star = repeat(7 * 9, (i) => turned([[2 + 0.25 * Math.floor(i / 7), 0]], (6 * Math.PI * i) / 7)[0]);

  it.each([
    ['satin', satin(40, 4)],
    ['open satin', satin(40, 5, 1.5)],
    ['satin that has to be split', satin(30, 6.8)],
    ['a satin ring', satinRing(10, 13)],
    ['fill', fill(20, rectangle(30))],
    ['fill with square turns', fill(20, disc(10), { pitch: 0.3, isSquare: true })],
    ['slanted fill', turned(fill(30, disc(15)), 0.6)],
    ['curved fill', fill(12, rectangle(30)).map(([x, y]): Hole => [x, y + 2 * Math.sin(x / 6)])],
    ['shading', fill(30, rectangle(30), { pitch: 0.8 })],
    [
      'fill with underlay',
      [
        ...turned(
          fill(26, () => [-27, -1], { pitch: 2 }),
          -Math.PI / 2,
        ).map(([x, y]): Hole => [x + 1, y]),
        ...fill(28, rectangle(28)),
      ],
    ],
    [
      'satin over a wide zigzag',
      [
        ...satin(40, 1.6, 2.5)
          .map(([x, y]): Hole => [x, y + 0.4])
          .reverse(),
        ...satin(40, 2.4),
      ],
    ],
    ['a star of growing laps', star],
  ])('%s keeps its own thread per area', (_, holes) => {
    expect(Math.abs(densityRatio(thread(holes), scalePct) - 1)).toBeLessThan(0.12);
  });

  it('fill keeps even rows, its stitch length and its outline', () => {
    const pattern = resized(thread(fill(30, disc(15))), scalePct);
    const holes = holesMm(pattern);
    const radius = 0.15 * scalePct;
    expect(Math.max(...holes.map(([x, y]) => Math.hypot(x, y)))).toBeLessThan(radius + 0.3);
    const rows = [...new Set(holes.filter(([x]) => Math.abs(x) < radius / 2).map(([, y]) => y))].sort((a, b) => a - b);
    expect(Math.max(...rows.slice(1).map((y, i) => y - rows[i]))).toBeLessThan(0.35);
    const lengths = stitchLengths(pattern).sort((a, b) => a - b);
    expect(lengths[lengths.length >> 1]).toBeCloseTo(4, 0);
    expect(Math.max(...lengths)).toBeLessThan(5.7);
  });

  it('satin keeps both edges, and no stitch passes 7 mm', () => {
    const pattern = resized(thread(satin(30, 6)), scalePct);
    const onEdge = (side: number) => holesMm(pattern).filter(([, y]) => Math.abs(y - side * 0.03 * scalePct) < 0.11);
    for (const side of [-1, 1]) expect(Math.abs(onEdge(side).length - (0.3 * scalePct) / 0.4)).toBeLessThan(2);
    expect(Math.max(...stitchLengths(pattern))).toBeLessThanOrEqual(7.1);
  });

  it('a bend with shortened stitches keeps a clean inner edge without crowding it', () => {
    const radii = holesMm(resized(thread(satinRing(3, 7, 4.2)), scalePct)).map(([x, y]) => Math.hypot(x, y));
    const inner = 0.03 * scalePct;
    const gapMm = (2 * Math.PI * inner) / radii.filter((radius) => Math.abs(radius - inner) < 0.15).length;
    expect(gapMm).toBeGreaterThan(0.25);
    expect(gapMm).toBeLessThan(0.5);
  });

  it.each([
    [
      'a bean line',
      run([
        [0, 0],
        [20, 0],
        [20, 20],
      ]).flatMap((hole, i, line) => (i ? [hole, line[i - 1], hole] : [hole])),
    ],
    [
      'the letter M in running stitch',
      run([
        [0, 20],
        [3, 0],
        [6, 20],
        [9, 0],
        [12, 20],
        [15, 0],
      ]),
    ],
    ['spokes', repeat(25, (i): Hole => (i % 2 ? turned([[6, 0]], i / 4)[0] : [0, 0]))],
    ['a zigzag border', satin(40, 3, 5)],
    [
      'cross stitch',
      [
        ...repeat(12, (i): Hole[] => [
          [3 * i, 0],
          [3 * i + 3, 3],
        ]).flat(),
        ...repeat(12, (i): Hole[] => [
          [36 - 3 * i, 0],
          [33 - 3 * i, 3],
        ]).flat(),
      ],
    ],
  ])('%s is only scaled', (_, holes) => {
    expect((densityRatio(thread(holes), scalePct) * scalePct) / 100).toBeCloseTo(1, 1);
  });

  it('a link between two columns stays one thread', () => {
    const holes = holesMm(resized(thread(satin(10, 3), satin(10, 3, 0.4, 14)), scalePct));
    const crossings = holes.filter(([x], i) => i > 0 && x > 0 !== holes[i - 1][0] > 0);
    expect(crossings).toHaveLength(1);
    expect(holes.filter(([x]) => Math.abs(x) < 0.018 * scalePct).length).toBeLessThanOrEqual(2);
  });

  it('locks still hold, and a closed outline stays closed', () => {
    const lock: Hole[] = [
      [0, 0],
      [0.8, 0],
      [0, 0],
      [0.8, 0],
    ];
    const outline = run([
      [0, 0],
      [20, 0],
      [20, 20],
      [0, 20],
      [0, 0],
    ]);
    const pattern = resized(
      thread(lock, outline.slice(1), [
        [0, 0.8],
        [0, 0],
      ]),
      scalePct,
    );
    const lengths = stitchLengths(pattern);
    for (const length of [...lengths.slice(0, 2), ...lengths.slice(-2)])
      expect(Math.abs(length - 0.75)).toBeLessThan(0.06);
    const holes = holesMm(pattern);
    expect([holes[2], holes[holes.length - 1]]).toEqual([holes[0], holes[0]]);
  });
});

it('leaves no seam where one section of a fill runs on as travel and another lies beside it', () => {
  const options = { pitch: 0.3, isSquare: true };
  const slanted =
    (from: number) =>
    (y: number): Hole => [-(from + y) / 4, 20 + (from + y) / 4];
  const upper = fill(6, slanted(0), options);
  const lower = fill(6, slanted(6.3), options).map(([x, y]): Hole => [x, y + 6.3]);
  const travel = run([upper[upper.length - 1], lower[lower.length - 1]]).slice(1, -1);
  const holes = holesMm(resized(thread(upper, travel, lower.reverse()), 200));
  const rows = [...new Set(holes.filter(([x]) => Math.abs(x) < 10).map(([, y]) => y))].sort((a, b) => a - b);
  expect(Math.max(...rows.slice(1).map((y, i) => y - rows[i]))).toBeLessThan(0.45);
});

it('leaves no seam wherever in a long thread a fill begins', () => {
  for (let lead = 660; lead < 800; lead += 7) {
    const travel = repeat(lead, (i): Hole => [i - lead, -1]);
    const holes = holesMm(resized(thread(travel, fill(6, rectangle(30))), 200));
    const rows = [...new Set(holes.filter(([x]) => x > lead - 10 && x < lead + 10).map(([, y]) => y))].sort(
      (a, b) => a - b,
    );
    expect(rows.length).toBeGreaterThan(55);
    expect(Math.max(...rows.slice(1).map((y, i) => y - rows[i]))).toBeLessThan(0.35);
  }
});

it('keeps a lock that ends just beside its first hole', () => {
  const lock: Hole[] = [
    [0, 0],
    [0.5, -1.1],
    [-0.1, 0],
  ];
  const holes = holesMm(
    resized(
      thread(
        lock,
        run([
          [2, -2],
          [20, -14],
        ]),
      ),
      200,
    ),
  );
  expect(onGrid(holes.slice(0, 3).map(([x, y]) => [x - holes[0][0], y - holes[0][1]]))).toEqual(onGrid(lock));
});

it('keeps every stitch of a stem within 0.3 mm of its scaled shape, however its thread opens and closes', () => {
  const mm = (least: number, most: number) =>
    fc.integer({ min: 10 * least, max: 10 * most }).map((units) => units / 10);
  const walk = fc.array(fc.tuple(mm(0, 1.2), mm(0, 3.2)), { maxLength: 3 });
  fc.assert(
    fc.property(walk, walk, fc.integer({ min: 50, max: 200 }), (opening, closing, scalePct) => {
      const thereAndBack = (holes: Hole[]): Hole[] => holes.concat(holes.slice(0, -1).reverse());
      const stem: Hole[] = [
        ...thereAndBack([[0, 0], ...opening.map(([y, x]): Hole => [x, y])]),
        ...satin(4.4, 1.2),
        ...thereAndBack([[4.4, 0], ...closing.map(([y, x]): Hole => [4.4 - x, y])]),
      ];
      // The frame keeps the design's own box from holding the stem in.
      const frame = onGrid(
        run([
          [-7.8, -9.4],
          [12.2, -9.4],
          [12.2, 10.6],
        ]),
      );
      const result = resized(design([...onGrid(stem), { thread: 1 }, ...frame]), scalePct);
      for (const [x, y] of holesMm(result).slice(0, result.commands.lastIndexOf(Command.ColourChange))) {
        expect(Math.max(Math.abs(x) - 0.022 * scalePct, Math.abs(y) - 0.006 * scalePct)).toBeLessThanOrEqual(0.3);
      }
    }),
    {
      numRuns: 200,
      examples: [
        [
          [
            [0, 1.6],
            [0, 3.2],
          ],
          [],
          50,
        ],
      ],
    },
  );
});

it('leaves no more than 18 holes in a square millimetre where shrinking brings small details together', () => {
  const strokes = repeat(4, (i) => [...onGrid(turned(satin(8, 1.2, 0.3, -4), i)), 'trim' as const]);
  const peak = (pattern: Pattern) => {
    const holes = holesMm(pattern);
    const around = ([x, y]: Hole) => holes.filter(([u, v]) => u >= x - 1 && u < x + 1 && v >= y - 1 && v < y + 1);
    return Math.max(...holes.map((hole) => around(hole).length)) / 4;
  };
  const row = design(
    repeat(4, (k) => strokes.flat().map((step) => (step === 'trim' ? step : [step[0] + 22 * k, step[1]]))).flat(),
  );
  expect(peak(row)).toBeGreaterThan(18);
  expect(peak(resized(row, 50))).toBeLessThanOrEqual(18);
});

it('pauses often in a long design', () => {
  const artwork = importedArtwork(thread(satin(4000, 2)));
  expect([...sewElement(artwork, { scalePct: 120, edits: [] })].length).toBeGreaterThan(30);
});

it('does not shrink satin or running stitches until they cut the cloth', () => {
  expect(Math.min(...stitchLengths(resized(thread(turned(satin(20, 1), 0.5)), 50)).slice(1, -1))).toBeGreaterThan(0.6);
  expect(
    Math.min(
      ...stitchLengths(
        resized(
          thread(
            run(
              [
                [0, 0],
                [20, 0],
                [20, 20],
              ],
              0.6,
            ),
          ),
          50,
        ),
      ),
    ),
  ).toBeGreaterThanOrEqual(0.5);
});

it('sews satin that a file holds as jumps again as split satin', () => {
  const asJumps = design(onGrid(satin(20, 14)).flatMap((hole, i) => (i > 1 && i < 100 ? ['jump', hole] : [hole])));
  expect(resized(asJumps, 150)).toEqual(resized(thread(satin(20, 14)), 150));
  expect(Math.max(...stitchLengths(resized(asJumps, 150)))).toBeLessThanOrEqual(7.1);
});

it('keeps every block, trim and jump, and stays inside the box that the editor tests', () => {
  const section = fc.constantFrom(
    satin(8, 2),
    satinRing(1, 4),
    fill(6, disc(3)),
    fill(8, rectangle(12), { pitch: 1 }),
    [[0, 0]] as Hole[],
  );
  const realistic = fc
    .array(
      fc.tuple(
        section,
        fc.double({ min: 0, max: 6, noNaN: true }),
        fc.constantFrom([], ['jump'] as const, ['trim'] as const),
      ),
      { minLength: 1, maxLength: 5 },
    )
    .map((parts) =>
      design([...patch(0, 0), ...parts.flatMap(([holes, rad, travel]) => [...travel, ...onGrid(turned(holes, rad))])]),
    );
  const scribble = fc
    .array(fc.tuple(fc.nat(12), fc.nat(30)), { minLength: 1, maxLength: 900, size: 'max' })
    .map((holes) => design(holes));
  fc.assert(
    fc.property(
      fc.oneof(anyDesign, realistic, scribble),
      fc.integer({ min: 50, max: 200 }).filter((pct) => pct !== 100),
      (pattern, scalePct) => {
        const { pattern: result, extent } = sewFile(pattern, scalePct);
        expect([breaksOf(result), blockColours(result)]).toEqual([breaksOf(pattern), blockColours(pattern)]);
        const box = designSizeMm(extent, scalePct);
        const { minX, minY, maxX, maxY } = patternBounds(result);
        expect(Math.max(-minX, maxX) / 5).toBeLessThanOrEqual(box.widthMm + 1e-9);
        expect(Math.max(-minY, maxY) / 5).toBeLessThanOrEqual(box.heightMm + 1e-9);
        expect(Math.max(0, ...stitchLengths(result))).toBeLessThan(12.3 * Math.SQRT2);
      },
    ),
    { numRuns: 100 },
  );
});

it.each([100, 150])('leaves out a dropped thread at %i per cent, and centres what is left', (scalePct) => {
  const result = resized(SAMPLE, scalePct, [dropColour(SAMPLE.threads[0].rgb)]);
  expect([result.blockThreads, breaksOf(result), result.threads]).toEqual([
    [1],
    [Command.ColourChange],
    SAMPLE.threads.slice(0, 2),
  ]);
  const { minX, minY, maxX, maxY } = patternBounds(result);
  expect([minX + maxX, minY + maxY]).toEqual([0, 0]);
  expect(Math.abs(maxY - minY - 1.18 * scalePct)).toBeLessThanOrEqual(1);
});
