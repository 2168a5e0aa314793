import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FABRICS } from '../../src/design/fabric';
import { mergeRings } from '../../src/lib/geometry/merge-rings';
import { distanceBetween } from '../../src/lib/geometry/point';
import type { Ring } from '../../src/lib/geometry/rings';
import { distanceToPath } from '../../src/lib/geometry/vectors';
import { finish } from '../../src/lib/tasks/task';
import { crossNetwork } from '../../src/stitches/strokes/cross-network';
import { sewNetwork } from '../../src/stitches/strokes/sew-network';
import { splitByWidth } from '../../src/stitches/strokes/split-by-width';
import type { StrokeStyle } from '../../src/stitches/strokes/stroke-network';
import { nearestPlace } from '../../src/stitches/strokes/stroke-tree';
import { arc, box, disc, ring } from '../stitch/outlines';
import { measureStrokes } from './measure-strokes';
import { penLine } from './pen-line';

const LOGO: StrokeStyle = { fabric: 'woven', source: 'logo' };
const DRAWING: StrokeStyle = { fabric: 'woven', source: 'drawing' };
const ORIGIN = { x: 0, y: 0 };

const drawn = (widthMm: number, ...lines: number[][]) => mergeRings(lines.flatMap((line) => penLine(line, widthMm)))[0];
const networkOf = (rings: Ring[], style = LOGO) => finish(splitByWidth(rings, style)).networks[0];
const kindsOf = (rings: Ring[], style = LOGO) => [
  ...new Set(networkOf(rings, style).strokes.flatMap(({ stations }) => stations.map(({ kind }) => kind))),
];

function holesOf(rings: Ring[], style = LOGO, entry = ORIGIN) {
  const holes = finish(sewNetwork(networkOf(rings, style), entry));
  return holes.flatMap((x, i) => (i % 2 ? [] : [{ x, y: holes[i + 1] }]));
}

function threadMm(rings: Ring[], style: StrokeStyle) {
  const holes = holesOf(rings, style);
  return holes.slice(1).reduce((sum, { x, y }, i) => sum + Math.hypot(x - holes[i].x, y - holes[i].y), 0);
}

function expectClean(rings: Ring[], style = LOGO, { gapMm = 0.6, strayMm = 0.7, threadPerMm2 = 16 } = {}) {
  const sewn = measureStrokes(rings, style);
  expect(sewn.gapMm).toBeLessThanOrEqual(gapMm);
  expect(sewn.strayMm).toBeLessThanOrEqual(strayMm);
  expect(sewn.peakThreadPerMm2).toBeLessThanOrEqual(threadPerMm2);
  expect(sewn.peakHolesPerMm2).toBeLessThanOrEqual(16);
  return sewn;
}

/** A 3 mm line with a sharp point, whose two legs are `degrees` apart. */
function bentLine(degrees: number) {
  const [sin, cos] = [Math.sin, Math.cos].map((of) => of((degrees * Math.PI) / 360));
  const [x, y] = [30 * sin, 30 * cos];
  return [ring(0, 0, x, y, x - 3 * cos, y + 3 * sin, 0, 3 / sin, 3 * cos - x, y + 3 * sin, -x, y)];
}

describe('choosing by width', () => {
  it.each([
    [0.25, 'run'],
    [0.6, 'bean'],
    [1.2, 'satin'],
  ])('sews a drawn line %d mm wide as %s', (widthMm, kind) => {
    expect(kindsOf([box(0, 0, 30, widthMm)], DRAWING)).toEqual([kind]);
  });

  it('keeps one stitch along a line whose width wavers round a limit', () => {
    const edge = (sign: number) => Array.from({ length: 61 }, (_, x) => [x, sign * (0.42 + 0.1 * Math.sin(x / 2))]);
    expect(kindsOf([ring(...edge(1).flat(), ...edge(-1).reverse().flat())], DRAWING)).toHaveLength(1);
  });

  it('tapers the satin of a swelling into its hairline', () => {
    const xs = Array.from({ length: 161 }, (_, i) => i / 2 - 40);
    const halfMm = (x: number) => 0.17 + 0.75 * Math.exp(-((x / 6) ** 2));
    const swelling = [ring(...xs.flatMap((x) => [x, -halfMm(x)]), ...xs.flatMap((x) => [-x, halfMm(x)]))];
    const satin = holesOf(swelling, DRAWING).filter(({ y }) => Math.abs(y) > 0.2);
    const outermost = satin.reduce((one, other) => (other.x > one.x ? other : one));
    expect(halfMm(outermost.x)).toBeLessThan(0.26);
    expect(Math.abs(outermost.y)).toBeLessThan(0.4);
    expect(kindsOf(swelling, DRAWING).sort()).toEqual(['bean', 'satin']);
  });

  it('fills the head of a lollipop and laps a satin stick onto it', () => {
    const { wide, networks } = expectClean(mergeRings([disc(0, 0, 10), box(0, -1, 35, 2)])[0]);
    expect([wide.length, networks.length]).toEqual([1, 1]);
    expect(Math.min(...networks[0].strokes[0].stations.map(({ x }) => x))).toBeLessThan(9.6);
  });

  it('leaves the points of a wide star to its fill', () => {
    const points = Array.from({ length: 10 }, (_, i) => arc(0, 0, i % 2 ? 10 : 25, (i * Math.PI) / 5, 0, 1));
    const rings = [ring(...points.flat())];
    expect(finish(splitByWidth(rings, LOGO))).toEqual({ wide: [rings], networks: [] });
  });

  it('splits the stitches of a 10 mm band at staggered places', () => {
    const holes = holesOf([box(0, 0, 60, 10)]);
    const longest = Math.max(...holes.slice(-300).map(({ y }, i, top) => Math.abs(y - (top[i - 1]?.y ?? y))));
    const splits = holes.slice(-300).filter(({ y }) => y > 1 && y < 9);
    expect(longest).toBeLessThanOrEqual(7);
    expect(new Set(splits.map(({ y }) => Math.round(y * 2))).size).toBeGreaterThanOrEqual(5);
  });
});

describe('satin', () => {
  it('spaces holes 0.4 mm apart on each edge, beyond it by the pull of the fabric', () => {
    const onEdge = holesOf([box(0, 0, 40, 3)], { ...LOGO, fabric: 'knit' }).filter(
      ({ y }) => Math.abs(y + 0.35) < 0.02,
    );
    expect(40 / onEdge.length).toBeCloseTo(0.4, 1);
  });

  it('holds the compensation back in a narrow counter', () => {
    const holes = holesOf([disc(0, 0, 3.2), disc(0, 0, 0.5)], { ...LOGO, fabric: 'towel' });
    expect(Math.min(...holes.map(({ x, y }) => Math.hypot(x, y)))).toBeGreaterThan(0.28);
  });

  it('adds underlay with width, letter height and stretch', () => {
    const perMm2 = (widthMm: number, changes: Partial<StrokeStyle> = {}) =>
      threadMm([box(0, 0, 40, widthMm)], { ...LOGO, ...changes }) / 40 / (widthMm + (changes.fabric ? 0.7 : 0.4));
    expect(perMm2(3)).toBeGreaterThan(perMm2(2) + 0.2);
    expect(perMm2(3)).toBeGreaterThan(perMm2(3, { letterHeightMm: 8 }) + 0.4);
    expect(perMm2(3, { fabric: 'knit' })).toBeGreaterThan(perMm2(3) + 0.4);
  });

  it.each([15, 30, 42, 60, 90, 130])('sews a 3 mm line bent at %d°', (degrees) => {
    expect(expectClean(bentLine(degrees)).wide).toEqual([]);
  });

  it('sews a filled Y as a stem with one arm lapped under it', () => {
    const { networks } = expectClean(drawn(5, [0, 0, 0, 20], [0, 0, -12, -18], [0, 0, 12, -18]));
    expect(networks[0].strokes).toHaveLength(2);
  });

  it('sews a crescent as one column', () => {
    const crescent = ring(...arc(0, 0, 15, -Math.PI / 2, Math.PI / 2), ...arc(-8, 0, 17, 1.081, -1.081));
    expect(expectClean([crescent], LOGO, { gapMm: 0.7 }).networks[0].strokes).toHaveLength(1);
  });

  it('shortens stitches inside a tight ring', () => {
    expectClean([disc(0, 0, 5), disc(0, 0, 0.6)], LOGO, { threadPerMm2: 16 });
  });

  it('sews the stem of a T before its bar, even when entered by the stem', () => {
    const holes = holesOf(mergeRings([box(-10, -3, 20, 3), box(-1.5, -1, 3, 20)])[0], LOGO, { x: 0, y: 19 });
    const lastIndex = (test: (y: number) => boolean) => holes.map(({ y }) => test(y)).lastIndexOf(true);
    expect(lastIndex((y) => y > 1)).toBeLessThan(lastIndex((y) => y < -3));
  });
});

describe('walking a network', () => {
  const lines = [0, 5, 10, 15, 20].flatMap((at) => [
    [at, 0, at, 20],
    [0, at, 20, at],
  ]);
  const offGridMm = (holes: number[]) =>
    Math.max(
      ...holes.map((x, i) =>
        i % 2 ? 0 : Math.min(...[x, holes[i + 1]].map((mm) => Math.abs(mm - 5 * Math.round(mm / 5)))),
      ),
    );

  it('sews a 5 x 5 grid of hairlines in one go, on its lines, and ends at the exit', () => {
    const { networks } = expectClean(drawn(0.25, ...lines), DRAWING);
    const holes = finish(sewNetwork(networks[0], ORIGIN, { x: 12, y: 15 }));
    expect(networks).toHaveLength(1);
    expect(offGridMm(holes)).toBeLessThan(0.35);
    expect(Math.hypot(holes[holes.length - 2] - 12, holes[holes.length - 1] - 15)).toBeLessThan(0.3);
  });

  it('lets every line of a hairline grid reach the lines that it crosses', () => {
    const places = [0, 10, 20, 30];
    const holes = holesOf(
      drawn(
        0.45,
        ...places.flatMap((at) => [
          [at, 0, at, 30],
          [0, at, 30, at],
        ]),
      ),
      DRAWING,
    );
    for (const x of [10, 20]) {
      for (const y of [10, 20]) {
        for (const [dx, dy] of [
          [1, 0],
          [-1, 0],
          [0, 1],
          [0, -1],
        ])
          expect(distanceToPath({ x: x + 0.25 * dx, y: y + 0.25 * dy }, holes, 0, holes.length - 1)).toBeLessThan(0.13);
      }
    }
  });

  it('finds the nearest place of a large network as a search of every station would', () => {
    const places = Array.from({ length: 13 }, (_, i) => 5 * i);
    const network = networkOf(
      drawn(
        0.45,
        ...places.flatMap((at) => [
          [at, 0, at, 60],
          [0, at, 60, at],
        ]),
      ),
      DRAWING,
    );
    const stations = network.strokes.flatMap((stroke) => stroke.stations);
    const along = fc.double({ min: -20, max: 80, noNaN: true });
    const property = fc.property(fc.record({ x: along, y: along }), (point) => {
      const { stroke, station } = nearestPlace(network, point);
      const leastMm = Math.min(...stations.map((other) => distanceBetween(other, point)));
      expect(distanceBetween(stroke.stations[station], point)).toBeLessThan(leastMm + 0.3);
    });
    fc.assert(property, { numRuns: 60, seed: 5 });
  });

  it('crosses a network along its centre lines', () => {
    const holes = crossNetwork(networkOf(drawn(2, ...lines)), { x: 0, y: 2.5 }, { x: 17.5, y: 20 });
    expect(offGridMm(holes)).toBeLessThan(0.5);
    expect(Math.hypot(holes[holes.length - 2] - 17.5, holes[holes.length - 1] - 20)).toBeLessThan(0.3);
  });
});

describe('awkward outlines', () => {
  it.each([
    ['crosses itself', [ring(0, 0, 20, 4, 20, 0, 0, 4)]],
    ['has a hole touching its edge', [box(0, 0, 10), ring(0, 5, 5, 2, 8, 5, 5, 8)]],
    ['has a hole that pokes out', [box(0, 0, 12, 6), box(4, 2, 10, 2)]],
    ['has pinholes', [box(0, 0, 20, 4), disc(5, 2, 0.1), disc(9, 1, 0.15)]],
    ['repeats points', [ring(0, 0, 0, 0, 20, 0, 20, 2, 20, 2, 0, 2, 0, 0)]],
    ['is a speck', [disc(0, 0, 0.2)]],
  ])('covers a shape that %s', (_, rings) => {
    expectClean(rings);
  });

  it('makes no stroke of a shape with no area', () => {
    expect(finish(splitByWidth([ring(0, 0, 5, 0, 10, 0)], LOGO)).networks).toEqual([]);
  });

  it('covers any scribble, stays inside it and does not pile up', () => {
    const line = fc.array(fc.integer({ min: 0, max: 300 }), { minLength: 8, maxLength: 8 });
    const pen = fc.record({ line, tenths: fc.integer({ min: 3, max: 50 }) });
    const style = fc.record({
      fabric: fc.constantFrom(...FABRICS),
      source: fc.constantFrom('logo' as const, 'drawing' as const, 'lettering' as const),
    });
    fc.assert(
      fc.property(fc.array(pen, { minLength: 1, maxLength: 3 }), style, (pens, chosen) => {
        const inked = pens.flatMap((one) =>
          penLine(
            one.line.map((tenths) => tenths / 10),
            one.tenths / 10,
          ),
        );
        for (const rings of mergeRings(inked))
          expectClean(rings, chosen, { gapMm: 0.9, strayMm: 1.1, threadPerMm2: 22 });
      }),
      { numRuns: 80 },
    );
  });
});

it('finds strokes in a web whose cells touch at their corners', () => {
  const cell = (x: number, tipY: number, baseY: number) => Float32Array.of(x, tipY, x + 2, baseY, x - 2, baseY);
  const cells = [4, 9, 14, 19, 24].flatMap((x) => [cell(x, 4, 1), cell(x, 4, 7)]);
  const { wide, networks } = finish(splitByWidth([Float32Array.of(1, 0, 27, 0, 27, 8, 1, 8), ...cells], LOGO));
  expect([wide.length, networks.length]).toEqual([0, 1]);
});

it("widens a logo's thinnest satin to 1 mm and no more", () => {
  const holes = holesOf(drawn(0.35, [0, 0, 20, 0]), { ...LOGO, source: 'lettering', isLogo: true });
  const heights = holes.filter(({ x }) => x > 2 && x < 18).map(({ y }) => Math.abs(y));
  expect(2 * Math.max(...heights)).toBeCloseTo(1, 1);
});

it("sews a hairline serif as a line in a logo's letter, and as satin in a typed one", () => {
  const [letter] = mergeRings([...penLine([0, 0, 0, 6], 0.9), ...penLine([-2, 6.3, 2, 6.3], 0.25)]);
  expect(kindsOf(letter, { ...LOGO, source: 'lettering', isLogo: true }).sort()).toEqual(['bean', 'satin']);
  expect(kindsOf(letter, { ...LOGO, source: 'lettering' })).toEqual(['satin']);
});
