import { describe, expect, it } from 'vitest';
import { patternBounds } from '../../src/design/pattern';
import { patternFacts } from '../../src/design/pattern-facts';
import { colourDifference } from '../../src/lib/colour/difference';
import { labOfHex, labOfRgb, type Rgb } from '../../src/lib/colour/lab';
import { InputError } from '../../src/lib/input-error';
import { CHART_IDS, THREAD_CHARTS } from '../../src/spools/charts';
import { runsOf } from '../stitch/sew-out';
import { chartOf, EYE, lookAt, paint, petAt, photoOf, stitch, stitchesOf, threadMm } from './photos';

const pet = photoOf(petAt);
const artwork = paint(pet);
const pattern = stitch(artwork);
const RADIUS_MM = 24.8;

describe('choosing threads', () => {
  it.each(CHART_IDS)('takes real, distinct spools from the %s chart, light to dark, and none green', (id) => {
    const { threads } = paint(pet, { chart: THREAD_CHARTS[id] });
    const labs = threads.map(({ rgb }) => labOfHex(rgb));
    expect(threads.length).toBeLessThanOrEqual(12);
    expect(new Set(threads).size).toBe(threads.length);
    expect(THREAD_CHARTS[id].matchable).toEqual(expect.arrayContaining(threads));
    expect(labs.map(([lightness]) => lightness)).toEqual(labs.map(([lightness]) => lightness).sort((a, b) => b - a));
    expect(labs.filter(([lightness, a]) => lightness < 75 && a < -4)).toEqual([]);
  });

  it.each([1, 3])('keeps to a limit of %i', (threadCount) => {
    expect(paint(pet, { threadCount }).threads).toHaveLength(threadCount);
  });

  it('needs one thread for one colour', () => {
    expect(paint(photoOf(() => [135, 135, 135])).threads.map(({ name }) => name)).toEqual(['Gray']);
  });

  it('gives a small green iris a thread of its own', () => {
    const cat = photoOf((x, y) => {
      const fromEye = Math.hypot(Math.abs(x) - EYE.x, y - EYE.y);
      return fromEye > 0.05 && fromEye < EYE.radius ? [90, 140, 60] : petAt(x, y);
    });
    const painted = stitch(paint(cat, { sizeMm: 80, threadCount: 6 }));
    expect(lookAt(painted, 39.8 * (EYE.x + 0.075), 39.8 * EYE.y, 1.2).lab[1]).toBeLessThan(-10);
  });
});

describe('the painting', () => {
  it('has the size that was asked for, hides the cloth and stays inside its silhouette', () => {
    const { minX, maxX } = patternBounds(pattern);
    expect((maxX - minX) / 10).toBeCloseTo(50, 0);
    expect(lookAt(pattern, 0, 0, 34).coverPct).toBeGreaterThan(97);
    expect(Math.max(...stitchesOf(pattern).map(({ to }) => Math.hypot(to.x, to.y)))).toBeLessThan(RADIUS_MM + 0.8);
  });

  it('keeps its underlay inside a straight edge', () => {
    const wide = stitch(
      paint(photoOf((x, y) => (Math.abs(y) < 0.4 ? [120 + 60 * Math.sin(40 * x), 90, 60] : undefined))),
    );
    const { minY, maxY } = patternBounds(wide);
    expect(Math.max(...runsOf(wide)[0].holes.map(({ y }) => Math.abs(y)))).toBeLessThan((maxY - minY) / 20 - 0.3);
  });

  it('blends two threads into the shades between them', () => {
    const grey = (x: number): Rgb => [130 + 40 * x, 130 + 40 * x, 130 + 40 * x].map(Math.round) as Rgb;
    const ramp = photoOf((x, y) => grey(x).map((value) => value + 4 * Math.sin(60 * y)));
    const blended = stitch(paint(ramp, { chart: chartOf(grey(-1), grey(1)) }));
    for (const x of [-0.2, 0, 0.2]) {
      const seen = lookAt(blended, RADIUS_MM * x, 0, 5);
      expect(seen.threads.size).toBe(2);
      expect(colourDifference(seen.lab, labOfRgb(...grey(x)))).toBeLessThan(5);
    }
  });

  it('lays its stitches along the fur', () => {
    const onCoat = stitchesOf(pattern)
      .slice(runsOf(pattern)[0].holes.length)
      .filter(({ to }) => to.y > 5 && Math.hypot(to.x, to.y) < 20);
    const radialMm = onCoat.map(({ from, to }) => Math.abs(Math.hypot(to.x, to.y) - Math.hypot(from.x, from.y)));
    const sum = (values: number[]) => values.reduce((total, value) => total + value);
    expect(sum(radialMm) / sum(onCoat.map(({ lengthMm }) => lengthMm))).toBeGreaterThan(0.8);
  });

  it('sews the eyes dark, with no dark thread between them, and their glints last', () => {
    const [eyeX, eyeY] = [EYE.x * RADIUS_MM, EYE.y * RADIUS_MM];
    const darkest = pattern.threads.length - 1;
    expect(lookAt(pattern, -eyeX, eyeY + 1.5, 1).lab[0]).toBeLessThan(20);
    expect(lookAt(pattern, 0, eyeY, 8).threads).not.toContain(darkest);
    for (const { threadIndex, holes } of runsOf(pattern).slice(-2)) {
      expect(threadIndex).toBe(0);
      expect(Math.hypot(Math.abs(holes[0].x) - eyeX, holes[0].y - eyeY)).toBeLessThan(1.2);
    }
    expect(runsOf(pattern).length - pattern.blockThreads.length).toBeLessThan(20);
  });

  it('sews a whisker as a line, and leaves out a far speck', () => {
    const whiskered = photoOf((x, y) => {
      const isWhisker = x > 0 && x < 0.9 && Math.abs(y) < 0.002;
      return isWhisker ? [240, 240, 240] : Math.hypot(x + 0.97, y + 0.97) < 0.01 ? [0, 0, 0] : petAt(2 * x, 2 * y);
    }, 600);
    const painted = paint(whiskered);
    expect(painted.whiskers).toHaveLength(1);
    expect(painted.widthMm / painted.heightMm).toBeCloseTo(1.4, 1);
    expect(lookAt(stitch(painted), 20, 0, 4).coverPct).toBeGreaterThan(3);
  });

  it('comes out the same every time', () => {
    expect(stitch(paint(pet))).toEqual(pattern);
  });

  it('refuses a picture with no subject', () => {
    expect(() => paint(photoOf(() => undefined))).toThrow(InputError);
  });
});

describe('stitching it again', () => {
  it.each([50, 200])('keeps its density at %i percent', (scalePct) => {
    const scaled = stitch(artwork, { scalePct });
    const densityRatio = threadMm(scaled) / threadMm(pattern) / (scalePct / 100) ** 2;
    expect(Math.abs(densityRatio - 1)).toBeLessThan(0.2);
    expect(lookAt(scaled, 0, 0, 16).coverPct).toBeGreaterThan(96.5);
  });

  it('gives knit more underlay and more compensation than woven', () => {
    const knit = stitch(artwork, { fabric: 'knit' });
    expect(runsOf(knit)[0].holes.length).toBeGreaterThan(1.5 * runsOf(pattern)[0].holes.length);
    expect(patternBounds(knit).maxX).toBeGreaterThan(patternBounds(pattern).maxX);
  });

  it('lets the neighbours take over from the most used thread', () => {
    const shares = patternFacts(pattern).threadSharesPct;
    const dropped = shares.indexOf(Math.max(...shares));
    const without = stitch(artwork, { droppedThreads: [dropped] });
    expect(without.blockThreads).not.toContain(dropped);
    expect(lookAt(without, 0, 0, 34).coverPct).toBeGreaterThan(97);
  });

  it('puts a swapped spool exactly where the old one was', () => {
    const threads = artwork.threads.map((thread, index) => (index === 1 ? { ...thread, rgb: '#0000ff' } : thread));
    expect(stitch({ ...artwork, threads })).toEqual({ ...pattern, threads });
  });
});
