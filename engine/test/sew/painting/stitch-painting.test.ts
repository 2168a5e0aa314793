import { describe, expect, it } from 'vitest';
import { colourBlocks, patternBounds } from '../../../src/design/pattern';
import { patternFacts } from '../../../src/design/pattern-facts';
import { colourDifference } from '../../../src/lib/colour/difference';
import { labOfRgb, type Rgb } from '../../../src/lib/colour/lab';
import { InputError } from '../../../src/lib/input-error';
import { sewElement } from '../../../src/sew/sew-element';
import { runsOf } from '../../stitch/sew-out';
import { colourEdit, dropColour, sew } from '../../support/sew';
import { EYE, lookAt, ownSpools, paint, petAt, photoOf, stitch, stitchesOf, threadMm } from './photos';

const pet = photoOf(petAt);
const artwork = paint(pet);
const pattern = stitch(artwork);
const RADIUS_MM = 24.8;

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
    const blended = stitch(paint(ramp), ownSpools(grey(-1), grey(1)));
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

  it('sews the eyes dark, with no dark thread between them', () => {
    const [eyeX, eyeY] = [EYE.x * RADIUS_MM, EYE.y * RADIUS_MM];
    const darkest = pattern.threads.length - 1;
    expect(lookAt(pattern, -eyeX, eyeY + 1.5, 1).lab[0]).toBeLessThan(20);
    expect(lookAt(pattern, 0, eyeY, 8).threads).not.toContain(darkest);
    expect(runsOf(pattern).length - pattern.blockThreads.length).toBeLessThan(20);
  });

  it('leaves out a far speck', () => {
    const specked = photoOf((x, y) => (Math.hypot(x + 0.97, y + 0.5) < 0.01 ? [0, 0, 0] : petAt(2 * x, 2 * y)), 600);
    const painted = paint(specked);
    expect(painted.widthMm / painted.heightMm).toBeCloseTo(1, 1);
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
    const without = stitch(artwork, { edits: [dropColour(pattern.threads[dropped].rgb)] });
    expect(without.blockThreads).not.toContain(dropped);
    expect(lookAt(without, 0, 0, 34).coverPct).toBeGreaterThan(97);
  });

  it('puts a swapped spool exactly where the old one was, without planning again', () => {
    const spool = { ...pattern.threads[1], rgb: '#0000ff' };
    const { settings } = sew(artwork);
    const task = sewElement(artwork, { ...settings, edits: [colourEdit(pattern.threads[1].rgb, { spool })] });
    let [pauses, next] = [0, task.next()];
    for (; !next.done; next = task.next()) pauses++;
    const threads = pattern.threads.map((thread, index) => (index === 1 ? spool : thread));
    expect(next.value.pattern).toEqual({ ...pattern, threads });
    expect(pauses).toBeLessThan(10);
  });

  it('sews neighbouring layers that were given one spool as one block', () => {
    const spool = pattern.threads[0];
    const plain = stitch(artwork, { edits: pattern.threads.map(({ rgb }) => colourEdit(rgb, { spool })) });
    expect(colourBlocks(plain)).toMatchObject([{ start: 0, end: pattern.x.length }]);
    expect(runsOf(plain)).toHaveLength(runsOf(pattern).length);
  });
});
