import { describe, expect, it } from 'vitest';
import { FABRICS } from '../../src/design/fabric';
import { patternBounds } from '../../src/design/pattern';
import type { Ring } from '../../src/lib/geometry/rings';
import { finish } from '../../src/lib/tasks/task';
import { planStitches } from '../../src/sew/shapes/plan/stitch-plan';
import { arc, artworkOf, box, disc, orderOf, ring } from './outlines';
import { expectSound, sewOut } from './sew-out';

const mainAngle = (shares: number[]) => 15 * shares.indexOf(Math.max(...shares));
/** A row's first stitch slants a little, so the angles on either side count too. */
const alongRowsShare = (shares: number[]) =>
  [11, 0, 1].reduce((sum, step) => sum + shares[(mainAngle(shares) / 15 + step) % 12], 0);

describe('shapes that break digitizers', () => {
  it('sews two squares that touch at a corner with one thread', () => {
    const sewn = sewOut(
      artworkOf([
        [0, box(0, 0, 20)],
        [0, box(20, 20, 20)],
      ]),
    );
    expectSound(sewn);
    expect(sewn.trims).toBe(0);
  });

  it('sews them as well when they are one outline', () => {
    const sewn = sewOut(artworkOf([[0, ring(0, 0, 20, 0, 20, 20, 40, 20, 40, 40, 20, 40, 20, 20, 0, 20)]]));
    expectSound(sewn);
    expect(sewn.trims).toBe(0);
  });

  it('sews a ring whose hole touches its edge', () => {
    const sewn = sewOut(artworkOf([[0, disc(0, 0, 22), disc(10, 0, 12)]]));
    expectSound(sewn);
    expect(sewn.trims).toBe(0);
  });

  it('sews a 30 x 30 checkerboard of three colours with two colour changes', () => {
    const sewn = sewOut(
      artworkOf(
        Array.from({ length: 900 }, (_, i) => [
          ((i % 30) + Math.floor(i / 30)) % 3,
          box(3 * (i % 30), 3 * Math.floor(i / 30), 3),
        ]),
      ),
    );
    expectSound(sewn, { coverPct: 97 });
    expect(sewn.colourChanges).toBe(2);
    expect(sewn.trims).toBeLessThanOrEqual(40);
  });

  it.each([
    ['Y', ring(0, 0, 18, 0, 32, 22, 46, 0, 64, 0, 40, 38, 40, 64, 24, 64, 24, 38)],
    [
      'crescent',
      ring(...arc(0, 0, 30, Math.PI / 3, (5 * Math.PI) / 3), ...arc(15, 0, 25.98, -Math.PI / 2, (-3 * Math.PI) / 2)),
    ],
  ])('fills a %s with no gap and nothing outside', (_, outline) => {
    const sewn = sewOut(artworkOf([[0, outline]]));
    expectSound(sewn, { strayMm: 0.55, coverPct: 99 });
    expect(sewn.trims).toBe(0);
  });

  it('laps two butted squares on knit, and turns their rows apart', () => {
    const sewn = sewOut(
      artworkOf([
        [0, box(0, 0, 25)],
        [1, box(25, 0, 25)],
      ]),
      { fabric: 'knit' },
    );
    expectSound(sewn, { gapMm: 0.2 });
    const reachOf = (threadIndex: number) =>
      Math.max(
        ...sewn.stitches
          .filter((stitch) => stitch.threadIndex === threadIndex)
          .map(({ to }) => (threadIndex ? -to.x : to.x)),
      );
    const [earlier, later] = sewn.pattern.blockThreads;
    expect(reachOf(earlier)).toBeGreaterThan(0.9);
    expect(reachOf(later)).toBeLessThan(0.5);
    const apart = Math.abs(mainAngle(sewn.angleShares(0)) - mainAngle(sewn.angleShares(1)));
    expect(Math.min(apart, 180 - apart)).toBeGreaterThanOrEqual(30);
  });

  it('leaves no travel on top of a disc with two holes', () => {
    const sewn = sewOut(artworkOf([[0, disc(0, 0, 36), disc(-13, -5, 5), disc(13, 4, 5)]]));
    expectSound(sewn);
    expect(sewn.trims).toBe(0);
    expect(alongRowsShare(sewn.angleShares(0))).toBeGreaterThan(0.997);
  });

  it('sews a 3 mm line bent at 30°', () => {
    const [cos, sin] = [Math.cos(Math.PI / 12), Math.sin(Math.PI / 12)];
    const side = (way: number, offset: number) => [35 * cos - offset * sin, way * (35 * sin + offset * cos)];
    const outline = ring(
      -1.5 / sin,
      0,
      ...side(1, 1.5),
      ...side(1, -1.5),
      1.5 / sin,
      0,
      ...side(-1, -1.5),
      ...side(-1, 1.5),
    );
    const sewn = sewOut(artworkOf([[0, outline]]));
    expectSound(sewn);
    expect(sewn.trims).toBe(0);
  });

  it.each([4, 14])('does not pile up five concentric discs %d mm apart', (stepMm) => {
    const rings = [5, 4, 3, 2, 1].map((count) => disc(0, 0, count * stepMm));
    const sewn = sewOut(artworkOf(rings.map((_, i) => [i, ...rings.slice(i, i + 2)])));
    expectSound(sewn);
    expect(sewn.threadPerMm2).toBeLessThan(9);
    expect(sewn.peakThreadPerMm2).toBeLessThan(18);
    expect(sewn).toMatchObject({ trims: 0, colourChanges: 4 });
  });

  it('sews a 5 x 5 grid of hairlines with no trim', () => {
    const cells = Array.from({ length: 25 }, (_, i) => box(0.3 + 10 * (i % 5), 0.3 + 10 * Math.floor(i / 5), 9.7));
    const sewn = sewOut(artworkOf([[0, box(0, 0, 50.3), ...cells]], 'drawing'));
    expectSound(sewn);
    expect(sewn.trims).toBe(0);
    expect(sewn.threadPerMm2).toBeGreaterThan(3);
    const { minX, minY, maxX, maxY } = patternBounds(sewn.pattern);
    expect(Math.max(maxX - minX, maxY - minY) / 10).toBeGreaterThanOrEqual(50.4);
  });
});

describe('the plan', () => {
  const outlinedPanes = artworkOf([
    [0, box(0, 0, 56, 29), box(2, 2, 25), box(29, 2, 25)],
    [1, box(2, 2, 25)],
    [1, box(29, 2, 25)],
  ]);

  it('sews an outline after its fills, and travels between them under it', () => {
    const sewn = sewOut(outlinedPanes);
    expectSound(sewn);
    expect(sewn.pattern.blockThreads).toEqual([1, 0]);
    expect(sewn.trims).toBe(0);
  });

  it('leaves no travel or lap behind when the outline is dropped', () => {
    const sewn = sewOut(outlinedPanes, { droppedThreads: [0] });
    expectSound(sewn, { strayMm: 0.4 });
    expect(sewn.pattern.blockThreads).toEqual([1]);
    expect(sewn.trims).toBe(1);
  });

  it('sews straight under a small detail, but not under a large one', () => {
    const sewn = sewOut(
      artworkOf([
        [0, box(-30, -30, 60), disc(-15, -15, 1.8), disc(10, 10, 8)],
        [1, disc(-15, -15, 1.8)],
        [1, disc(10, 10, 8)],
      ]),
    );
    const passesNear = (x: number, y: number, withinMm: number) =>
      sewn.stitches.some(({ threadIndex, to }) => threadIndex === 0 && Math.hypot(to.x - x, to.y - y) < withinMm);
    expectSound(sewn);
    expect(passesNear(-15, -15, 0.7)).toBe(true);
    expect(passesNear(10, 10, 6.5)).toBe(false);
  });

  it('keeps a background one fill where it narrows between later details', () => {
    const bars = [box(15, 8, 2.5, 24), box(20, 8, 2.5, 24)];
    const sewn = sewOut(
      artworkOf([
        [0, box(0, 0, 40), ...bars],
        [1, bars[0]],
        [1, bars[1]],
      ]),
    );
    expectSound(sewn);
    expect(alongRowsShare(sewn.angleShares(0))).toBeGreaterThan(0.99);
  });

  it('fills the disc behind a monogram, and sews the monogram on top', () => {
    const letter = ring(-7, -7, -5, -7, -5, -1, 5, -1, 5, -7, 7, -7, 7, 7, 5, 7, 5, 1, -5, 1, -5, 7, -7, 7);
    const sewn = sewOut(
      artworkOf([
        [4, disc(0, 0, 13), letter],
        [1, letter],
      ]),
    );
    expectSound(sewn);
    expect(sewn.pattern.blockThreads).toEqual([4, 1]);
    expect(alongRowsShare(sewn.angleShares(4))).toBeGreaterThan(0.98);
  });

  it('sews a thread twice where it is both a background and an outline', () => {
    const panel = (left: number, ground: number, line: number) =>
      [
        [ground, box(left, 0, 70), box(left + 15, 15, 40)],
        [line, box(left + 15, 15, 40), box(left + 17, 17, 36)],
        [ground, box(left + 17, 17, 36)],
      ] as Parameters<typeof artworkOf>[0];
    const sewn = sewOut(artworkOf([...panel(0, 0, 1), ...panel(75, 1, 0)]));
    expectSound(sewn);
    expect(sewn.colourChanges).toBe(2);
  });

  it('lays more underlay on knit and towel than on woven and denim', () => {
    const [woven, knit, towel, denim] = FABRICS.map(
      (fabric) => sewOut(artworkOf([[0, box(0, 0, 30)]]), { fabric }).threadPerMm2,
    );
    expect([denim, woven, knit, towel]).toEqual([denim, woven, knit, towel].sort((a, b) => a - b));
    expect(denim).toBeGreaterThan(5.4);
  });

  it('pins a towel under the whole design first, where it stays hidden', () => {
    const sewn = sewOut(
      artworkOf([
        [1, box(0, 0, 30)],
        [2, box(30, 0, 20, 30)],
      ]),
      { fabric: 'towel' },
    );
    expectSound(sewn);
    expect(sewn.pattern.blockThreads).toEqual([2, 1, 2]);
  });

  it('keeps the spacing at any scale', () => {
    const [half, double] = [50, 200].map(
      (scalePct) => sewOut(artworkOf([[0, box(0, 0, 40)]]), { scalePct }).threadPerMm2,
    );
    expect(half / double).toBeCloseTo(1, 0.6);
  });
});

it('sews the gaps and counters of small light letters before the letters, though a rim of their thread comes last', () => {
  const lefts = Array.from({ length: 10 }, (_, i) => -18 + 3.6 * i);
  const [letters, counters] = [lefts.map((x) => box(x, -2, 3, 4)), lefts.map((x) => box(x + 1, -1, 1, 2))];
  const artwork = artworkOf([
    [1, disc(0, 0, 28), ...letters],
    [2, disc(0, 0, 30), disc(0, 0, 28)],
    [1, disc(0, 0, 31.5), disc(0, 0, 30)],
    ...letters.map((letter, i): [number, ...Ring[]] => [4, letter, counters[i]]),
    ...counters.map((counter): [number, Ring] => [1, counter]),
  ]);
  const { pieces, ranks } = finish(planStitches(artwork, orderOf(artwork)));
  const inner = pieces.filter(({ rings }) => Math.hypot(rings[0][0], rings[0][1]) < 29);
  const ranksOf = (thread: number) =>
    inner.filter(({ threadIndex }) => threadIndex === thread).map(({ index }) => ranks[index]);
  expect(Math.max(...ranksOf(1))).toBeLessThan(Math.min(...ranksOf(4)));
});

it.each([
  [0.5, false],
  [0.7, true],
])('sews a drawn line %f mm wide in satin: %s', (widthMm, isSatin) => {
  const artwork = artworkOf([[0, disc(0, 0, 20), disc(0, 0, 20 - widthMm)]], 'drawing');
  const { pieces } = finish(planStitches(artwork, orderOf(artwork)));
  const kinds = pieces[0].network!.strokes.flatMap(({ stations }) => stations.map(({ kind }) => kind));
  expect([...new Set(kinds)]).toEqual([isSatin ? 'satin' : 'bean']);
});
