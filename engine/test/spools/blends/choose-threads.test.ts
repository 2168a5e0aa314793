import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CHART_IDS } from '../../../src/design/choices';
import { chroma, colourDifference } from '../../../src/lib/colour/difference';
import { labOfHex, labOfRgb } from '../../../src/lib/colour/lab';
import { finish } from '../../../src/lib/tasks/task';
import { paintingError } from '../../../src/spools/blends/blend-error';
import { chooseThreads } from '../../../src/spools/blends/choose-threads';
import { chooseTones } from '../../../src/spools/blends/tone-ladder';
import { THREAD_CHARTS } from '../../../src/spools/charts';
import { ownSpools, paint, petAt, photoOf } from '../../sew/painting/photos';

const pet = photoOf(petAt);
const { keyColours } = paint(pet);
const brother = THREAD_CHARTS.brother.matchable;
const choose = (keys, spools, most = 12) => finish(chooseThreads(keys, spools, most));
const labsOf = (threads) => threads.map(({ rgb }) => labOfHex(rgb));

describe('choosing threads', () => {
  it.each(CHART_IDS)('takes real, distinct spools from the %s chart, light to dark, and none green', (id) => {
    const threads = choose(keyColours, THREAD_CHARTS[id].matchable);
    const labs = labsOf(threads);
    expect(threads.length).toBeLessThanOrEqual(12);
    expect(new Set(threads).size).toBe(threads.length);
    expect(THREAD_CHARTS[id].matchable).toEqual(expect.arrayContaining(threads));
    expect(labs.map(([lightness]) => lightness)).toEqual(labs.map(([lightness]) => lightness).sort((a, b) => b - a));
    expect(labs.filter(([lightness, a]) => lightness < 75 && a < -4)).toEqual([]);
  });

  it.each([1, 3])('keeps to a limit of %i', (most) => {
    expect(choose(keyColours, brother, most)).toHaveLength(most);
    expect(choose(keyColours, undefined, most)).toHaveLength(most);
  });

  it('needs one thread for one colour', () => {
    expect(choose(paint(photoOf(() => [135, 135, 135])).keyColours, brother).map(({ name }) => name)).toEqual(['Gray']);
  });

  it('gives a colour that no chart has as it is, in true colours', () => {
    const [thread, ...others] = choose(paint(photoOf(() => [121, 77, 101])).keyColours, undefined);
    expect(colourDifference(labOfHex(thread.rgb), labOfRgb(121, 77, 101))).toBeLessThan(1);
    expect([thread.code, thread.brand, others]).toEqual(['', '', []]);
  });

  it('takes the same spools again for a painting that was saved with only their colours', () => {
    const saved = fc.constantFrom(...CHART_IDS).chain((id) => {
      const { matchable } = THREAD_CHARTS[id];
      const spools = fc.uniqueArray(fc.constantFrom(...matchable), {
        minLength: 1,
        maxLength: 16,
        selector: ({ rgb }) => rgb,
      });
      return fc.tuple(fc.constant(matchable), spools);
    });
    const property = fc.property(saved, ([chart, spools]) => {
      const shadeTable = Float32Array.from(labsOf(spools).flatMap((lab) => [...lab, 1]));
      const keys = { shadeTable, weights: new Float32Array(spools.length).fill(1 / spools.length) };
      const rgbsOf = (threads) => threads.map(({ rgb }) => rgb).sort();
      expect(rgbsOf(choose(keys, chart, 16))).toEqual(rgbsOf(spools));
    });
    fc.assert(property, { numRuns: 60, seed: 15 });
  });

  it('expects less error of free colours than of a chart, and less of a chart than of the wrong spools', () => {
    const wrong = ownSpools([255, 255, 255], [0, 0, 200], [0, 0, 0]).threadSet.spools;
    const [free, chart, poor] = [undefined, brother, wrong].map((spools) =>
      finish(paintingError(keyColours, choose(keyColours, spools))),
    );
    expect(free).toBeLessThan(3);
    expect(chart).toBeGreaterThan(free + 1);
    expect(poor).toBeGreaterThan(chart + 5);
  });
});

describe('choosing tones', () => {
  const tonesOf = (toneFamily, spools) =>
    finish(chooseTones(paint(pet, {}, { style: 'tones', toneFamily }).keyColours, toneFamily, spools));

  it.each([...CHART_IDS, 'true'])('takes three to five of one family from %s', (id) => {
    const [greys, sepias] = ['grey', 'sepia'].map((family) => labsOf(tonesOf(family, THREAD_CHARTS[id]?.matchable)));
    for (const labs of [greys, sepias]) expect([3, 4, 5]).toContain(labs.length);
    expect(Math.max(...greys.map(chroma))).toBeLessThan(10);
    expect(sepias.filter(([lightness, a, b]) => lightness > 20 && lightness < 85 && (b < 6 || a < -2))).toEqual([]);
  });

  it('leaves the bright spools of a starter kit alone', () => {
    const greys = [0, 128, 255].map((value) => [value, value, value]);
    const { spools } = ownSpools([220, 20, 20], [20, 20, 220], ...greys).threadSet;
    expect(tonesOf('grey', spools).map(({ rgb }) => rgb)).toEqual(['#ffffff', '#808080', '#000000']);
  });
});
