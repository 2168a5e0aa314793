import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { missingNotes } from '../../../src/digitize/trace/missing-notes';
import { rgbOfHex } from '../../../src/lib/colour/lab';
import { finish } from '../../../src/lib/tasks/task';
import { areaOf, BLACK, BLUE, GREEN, mix, paint, RED, sewnParts, trace, WHITE, YELLOW } from '../../support/pictures';
import { sew } from '../../support/sew';

/** A row of letters that are an o and an i in turn, `size` tall. */
function word(left: number, top: number, size: number, stroke: number, count = 8) {
  return (x: number, y: number) => {
    const pitch = 1.2 * size;
    const index = Math.floor((x - left) / pitch);
    if (index < 0 || index >= count || Math.abs(y - top) > 2 * size) return false;
    const [u, v] = [x - left - (index + 0.5) * pitch, y - top - size / 2];
    if (index % 2 === 0) return Math.abs(Math.hypot(u, v) - (size - stroke) / 2) < stroke / 2;
    return (
      (Math.abs(u) < stroke / 2 && Math.abs(v) < size / 2) || Math.hypot(u, v + size / 2 + 2 * stroke) < 0.75 * stroke
    );
  };
}

const isLight = ({ rgb }) => Math.min(...rgbOfHex(rgb)) > 225;
const holeCounts = (parts) => parts.map(({ rings }) => rings.length - 1).sort();
const [DOTS_AND_STEMS, RINGS] = [Array(8).fill(0), Array(4).fill(1)];

describe('a small word', () => {
  test('keeps every letter, dot and counter, in one colour, wherever it lies on the pixels', () => {
    const shift = fc.double({ min: 0, max: 1, noNaN: true });
    const property = fc.property(shift, shift, fc.constantFrom(300, 450, 700), (dx, dy, sidePx) => {
      const mm = sidePx / 100;
      const isLetter = word(20 * mm + dx, 70 * mm + dy, 3.5 * mm, 0.5 * mm);
      const picture = paint(
        sidePx,
        (x, y) => (y < 40 * mm && y > 2 && x > 2 && x < sidePx - 2 ? RED : isLetter(x, y) ? GREEN : WHITE),
        3,
      );
      const letters = sewnParts(trace(picture, { removeBackground: true })).slice(1);
      expect(holeCounts(letters)).toEqual([...DOTS_AND_STEMS, ...RINGS]);
      expect(new Set(letters.map(({ rgb }) => rgb)).size).toBe(1);
    });
    fc.assert(property, { numRuns: 5, seed: 1 });
  });

  test('is white on a badge that has a pale blue centre, and is sewn last', () => {
    const isLetter = word(100, 40, 18, 2.5);
    const centre = rgbOfHex('#a8deeb');
    const artwork = trace(
      paint(450, (x, y) => (isLetter(x, y) ? WHITE : Math.hypot(x - 225, y - 260) < 130 ? centre : BLUE)),
    );
    expect(holeCounts(artwork.parts.filter(isLight))).toEqual([...DOTS_AND_STEMS, ...RINGS]);
    const { threads, blockThreads } = sew(artwork).pattern;
    expect(threads[blockThreads.at(-1)].name).toBe('White');
  });

  test('stays whole where it shades from gold to brown', () => {
    const isLetter = word(40, 100, 36, 7);
    const ink = (y: number) => mix([225, 180, 90], [90, 55, 20], Math.max(0, Math.min(1, (y - 90) / 45)));
    const { parts } = trace(paint(450, (x, y) => (isLetter(x, y) ? ink(y) : WHITE)));
    expect(holeCounts(parts.filter((part) => !isLight(part)))).toEqual([...DOTS_AND_STEMS, ...RINGS]);
  });

  test.each([
    [3, 0.4, 'outline'],
    [5, 0.5, 'satin'],
  ])('%d mm tall with %d mm strokes is all sewn as %s', (sizeMm, strokeMm, stitchType) => {
    const isLetter = word(100, 300, 7 * sizeMm, 7 * strokeMm);
    const letters = trace(paint(700, (x, y) => (isLetter(x, y) ? BLACK : YELLOW))).parts.filter(
      (part) => part.rgb < '#30' && areaOf(part) > 0.6,
    );
    expect(letters.map((letter) => letter.stitchType)).toEqual(Array(8).fill(stitchType));
  });

  test('that thread cannot show is ringed, with the size at which it reads', () => {
    const isLetter = word(100, 560, 14, 2.4);
    const picture = paint(700, (x, y) => (isLetter(x, y) ? BLACK : YELLOW));
    const [note, ...others] = trace(picture).notes;
    const sizeMm = Number(/would read at a size of (\d+) mm/.exec(note.message)[1]);
    expect([others, sizeMm >= 180 && sizeMm <= 220]).toEqual([[], true]);
    expect(Object.values(note.around).map((share) => Math.round(share * 20) / 20)).toEqual([0.15, 0.8, 0.3, 0.8]);
    expect(trace(picture, { sizeMm }).notes).toEqual([]);
  });
});

describe('what is left out', () => {
  const radius = (x: number, y: number) => Math.hypot(x - 250, y - 250);
  const isSpeck = (x: number, y: number) => Math.hypot(x - 50, y - 50) < 2;
  const picture = paint(500, (x, y) => ((radius(x, y) > 150 && radius(x, y) < 240) || isSpeck(x, y) ? RED : WHITE));
  const artwork = trace(picture, { removeBackground: true });

  test('stays as Parts with their reasons', () => {
    expect(artwork.parts.map(({ rgb, leftOut }) => [rgb, leftOut])).toEqual([
      ['#ed171f', undefined],
      ['#ffffff', 'ground'],
      ['#ffffff', 'ground'],
      ['#ed171f', 'speck'],
    ]);
    expect(artwork.notes).toEqual([]);
  });

  test('is sewn after a tap', () => {
    const edits = [{ target: { place: { x: 0.5, y: 0.5 }, rgb: '#ffffff', reach: 'part' }, choice: { isSewn: true } }];
    const { pattern, rows } = sew(artwork, { edits });
    expect(rows.map(({ thread }) => thread.name).sort()).toEqual(['Red', 'White']);
    expect(pattern.x.some((x, i) => Math.hypot(x, pattern.y[i]) < 50)).toBe(true);
  });

  test('is bounded in number', () => {
    const dust = paint(600, (x, y) => (y < 100 || Math.hypot((x % 30) - 15, (y % 30) - 15) < 1.2 ? BLACK : YELLOW));
    expect(trace(dust).parts.filter(({ leftOut }) => leftOut)).toHaveLength(40);
  });

  test('is ringed when it is sizeable', () => {
    const spotted = paint(400, (x, y) => (Math.hypot(x - 300, y - 100) < 20 ? BLACK : x < 200 ? YELLOW : WHITE));
    expect(trace(spotted).notes).toEqual([]);
    const unspotted = trace(paint(400, (x) => (x < 200 ? YELLOW : WHITE)));
    const [{ message, around }, ...others] = finish(missingNotes(spotted, unspotted));
    expect([message, others]).toEqual([expect.stringContaining('missing'), []]);
    expect(
      [(around.minX + around.maxX) / 2, (around.minY + around.maxY) / 2].map((share) => Math.round(share * 20)),
    ).toEqual([15, 5]);
  });
});

test('a line of letters in a second blue keeps it', () => {
  const [name, tagline] = [word(30, 40, 36, 7), word(60, 110, 28, 6)];
  const picture = paint(420, (x, y) => (name(x, y) ? [14, 80, 150] : tagline(x, y) ? [14, 35, 124] : WHITE));
  const parts = sewnParts(trace(picture, { removeBackground: true }));
  const rings = parts.filter((part) => part.rings.length > 1);
  expect(rings.map(({ rgb }) => rgbOfHex(rgb)[1] < 55)).toEqual([...Array(4).fill(false), ...Array(4).fill(true)]);
});

test('a row of plain ticks is not taken for lettering', () => {
  const picture = paint(800, (x, y) => (y > 300 || (y > 100 && y < 119 && x % 20 < 6) ? BLACK : false));
  expect(new Set(sewnParts(trace(picture)).map(({ stitchType }) => stitchType))).toEqual(new Set([undefined]));
});

test('a bold name right above a thin tagline is sewn solid, and the tagline keeps its slightest letters', () => {
  const [name, tagline] = [word(100, 100, 44, 12, 3), word(100, 175, 24, 3, 22)];
  const picture = paint(800, (x, y) => (y > 600 || name(x, y) || tagline(x, y) ? BLACK : false));
  const types = sewnParts(trace(picture)).map(({ stitchType }) => stitchType);
  expect(types.slice(1, 4)).toEqual([undefined, undefined, undefined]);
  expect(types.filter((type) => type === 'outline')).toHaveLength(22);
});
