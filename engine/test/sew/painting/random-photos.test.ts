import fc from 'fast-check';
import { expect, it } from 'vitest';
import { designSizeMm } from '../../../src/design/design-box';
import { FABRICS } from '../../../src/design/fabric';
import { patternBounds } from '../../../src/design/pattern';
import { seededRandom } from '../../../src/lib/geometry/random';
import { InputError } from '../../../src/lib/input-error';
import { finish } from '../../../src/lib/tasks/task';
import { matchParts } from '../../../src/sew/match-parts';
import { dropColour, sew } from '../../support/sew';
import { lookAt, paint, photoOf, stitch, stitchesOf } from './photos';

/** Waves of colour and noise, inside a lobed outline. */
function randomPhoto(seed: number, noise: number, side: number) {
  const random = seededRandom(seed);
  const waves = [0, 1, 2].map(() => [30 * random() - 15, 30 * random() - 15, 6 * random()]);
  const lobes = 2 + Math.floor(6 * random());
  return photoOf((x, y) => {
    if (Math.hypot(x, y) > 0.8 + 0.19 * Math.cos(lobes * Math.atan2(y, x))) return undefined;
    return waves.map(
      ([across, down, phase]) => 128 + 110 * Math.sin(across * x + down * y + phase) + noise * (random() - 0.5),
    );
  }, side);
}

it('makes a safe, solid painting of any photo, at any setting', () => {
  const cases = fc.record({
    seed: fc.nat(),
    noise: fc.integer({ min: 0, max: 200 }),
    side: fc.integer({ min: 16, max: 200 }),
    sizeMm: fc.integer({ min: 10, max: 40 }),
    threadCount: fc.integer({ min: 1, max: 16 }),
    scalePct: fc.integer({ min: 50, max: 200 }),
    fabric: fc.constantFrom(...FABRICS),
    dropped: fc.uniqueArray(fc.nat(15)),
    threadSet: fc.constantFrom({ kind: 'chart', chartId: 'brother' }, { kind: 'true' }),
    recipe: fc.constantFrom({}, { flatters: true }, { style: 'tones' }),
  });
  const property = fc.property(cases, ({ seed, noise, side, sizeMm, dropped, recipe, ...settings }) => {
    const artwork = paint(randomPhoto(seed, noise, side), { sizeMm }, recipe);
    const { spools } = finish(matchParts(artwork, { edits: [], ...settings }));
    const gone = spools.filter((_, index) => dropped.includes(index) && index !== seed % spools.length);
    const { pattern, extent } = sew(artwork, { ...settings, edits: gone.map(({ rgb }) => dropColour(rgb)) });
    const { widthMm, heightMm } = designSizeMm(extent, settings.scalePct);
    const { minX, minY, maxX, maxY } = patternBounds(pattern);
    const lengths = stitchesOf(pattern).map(({ lengthMm }) => lengthMm);
    expect(widthMm - (maxX - minX) / 10).toSatisfy((shortMm: number) => shortMm > -0.01 && shortMm < 0.5);
    expect(heightMm - (maxY - minY) / 10).toSatisfy((shortMm: number) => shortMm > -0.01 && shortMm < 0.5);
    expect(Math.min(...lengths)).toBeGreaterThan(0.49);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(7.2);
    expect(pattern.blockThreads.filter((thread) => gone.includes(pattern.threads[thread]))).toEqual([]);
    expect(pattern.blockThreads.length).toBeLessThanOrEqual(Math.min(16, settings.threadCount + 4));
    expect(lookAt(pattern, 0, 0, 0.35 * widthMm).coverPct).toBeGreaterThan(93);
  });
  fc.assert(property, { numRuns: 12, seed: 15 });
});

it('stitches or plainly refuses a subject of any proportions', () => {
  const property = fc.property(fc.integer({ min: 1, max: 600 }), fc.integer({ min: 1, max: 6 }), (width, height) => {
    const strip = { width, height, rgba: new Uint8Array(4 * width * height).fill(200) };
    try {
      expect(stitch(paint(strip, { sizeMm: 20 }), { scalePct: 50 }).x.length).toBeGreaterThan(6);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      expect(width / height).toBeGreaterThan(25);
    }
  });
  fc.assert(property, { numRuns: 15, seed: 15 });
});
