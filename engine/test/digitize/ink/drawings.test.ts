import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { artworkSchema } from '../../../src/design/artwork';
import { labOfHex, labOfRgb } from '../../../src/lib/colour/lab';
import { longestSide } from '../../../src/lib/geometry/bounds';
import { ringBounds } from '../../../src/lib/geometry/rings';
import { circle, draw, isSewnAt, multiply, partsAt, PENCIL, radius, scribble, stroke } from '../../support/drawings';
import {
  areaOf,
  BLACK,
  BLUE,
  GREEN,
  mix,
  paint,
  photograph,
  RED,
  sewnParts,
  WHITE,
  withNoise,
  YELLOW,
} from '../../support/pictures';
import { sew } from '../../support/sew';

const ringCounts = (artwork) => sewnParts(artwork).map(({ rings }) => rings.length);
const coloursOf = (artwork) => [...new Set(sewnParts(artwork).map(({ rgb }) => rgb))];
const sewnAt = (artwork, x, y) => partsAt(artwork, x, y).findLast(({ leftOut }) => !leftOut);
const hueOf = ([, a, b]) => (Math.atan2(b, a) * 180) / Math.PI;
const hueGap = (hex, rgb) => Math.abs(((hueOf(labOfHex(hex)) - hueOf(labOfRgb(...rgb)) + 540) % 360) - 180);

describe('pens', () => {
  test('each keeps its hue, also on yellow paper', () => {
    const pens = (x, y) => Math.abs((radius(x, y) % 60) - 50) < 2 && [RED, GREEN, BLACK][Math.floor(radius(x, y) / 60)];
    const artwork = draw(photograph(pens, [236, 234, 180]));
    const [red, green, black] = [390, 450, 510].map((x) => sewnAt(artwork, x, 300).rgb);
    expect(coloursOf(artwork)).toHaveLength(3);
    expect(hueGap(red, RED)).toBeLessThan(10);
    expect(hueGap(green, GREEN)).toBeLessThan(10);
    expect(labOfHex(black)[0]).toBeLessThan(20);
  });

  test('one that fades stays one connected line in one thread', () => {
    for (const pen of [PENCIL, BLUE]) {
      const fading = (x, y) => circle(x, y) && mix(WHITE, pen, 0.6 + 0.4 * Math.sin(x / 20));
      expect(ringCounts(draw(photograph(fading)))).toEqual([2]);
    }
  });

  test('a stretch too faint to be a mark is followed, and a clean gap is left', () => {
    const withGap = (strength) => (x, y) =>
      circle(x, y) &&
      mix(WHITE, PENCIL, y < 300 ? Math.max(strength, Math.min(0.4, (Math.abs(x - 453) - 15) / 60)) : 0.4);
    expect(ringCounts(draw(photograph(withGap(0.07))))).toEqual([2]);
    expect(ringCounts(draw(photograph(withGap(0))))).toEqual([1]);
  });

  test('one keeps one weight of line, though it pressed harder in places', () => {
    const lines = [130, 220, 310, 400, 490].map((y) => stroke([90, y, 570, y - 12], BLUE, y < 200 ? 3.6 : 4.8));
    const widthsMm = sewnParts(draw(photograph(multiply(...lines)))).map(
      (part) => areaOf(part) / longestSide(ringBounds(part.rings[0])),
    );
    expect(widthsMm).toHaveLength(5);
    expect(Math.min(...widthsMm)).toBeGreaterThan(0.65);
  });

  test('no more are used than the user allows', () => {
    const lines = [RED, GREEN, BLUE, YELLOW].map((pen, i) => stroke([120, 150 + 90 * i, 520, 150 + 90 * i], pen, 8));
    const picture = photograph(multiply(...lines));
    expect(coloursOf(draw(picture))).toHaveLength(4);
    expect(coloursOf(draw(picture, { threadCount: 2 }))).toHaveLength(2);
  });

  test('a swelling stroke is followed from thin to thick', () => {
    const swelling = (x, y) =>
      x > 100 && x < 560 && Math.abs(y - 250) < 1.2 + 5 * Math.sin((x - 100) / 146.5) ** 2 && BLUE;
    const artwork = draw(photograph(swelling));
    expect([isSewnAt(artwork, 330, 256), isSewnAt(artwork, 120, 250), isSewnAt(artwork, 120, 256)]).toEqual([
      true,
      true,
      false,
    ]);
  });
});

describe('colouring', () => {
  test.each([0, 30, 100, 135])('a scribble at %i° is solid inside its outline, and runs the same way', (degrees) => {
    const artwork = draw(photograph(multiply(circle, scribble(degrees))));
    const [area] = sewnParts(artwork);
    expect(coloursOf(artwork)).toHaveLength(2);
    expect(areaOf(area) / areaOf({ rings: [area.rings[0]] })).toBeGreaterThan(0.999);
    expect(areaOf(area) / (Math.PI * 49 ** 2)).toBeGreaterThan(0.95);
    expect(Math.abs(((area.directionDeg - degrees + 270) % 180) - 90)).toBeLessThan(10);
  });

  test.each([
    ['orange', [245, 165, 40]],
    ['olive', [175, 170, 60]],
  ])('yellow beside %s stays two crayons', (_, other) => {
    const artwork = draw(photograph((x, y) => radius(x, y) < 160 && (y < 300 ? [250, 215, 40] : other)));
    expect(coloursOf(artwork)).toHaveLength(2);
    expect(sewnAt(artwork, 340, 220).rgb).not.toBe(sewnAt(artwork, 340, 380).rgb);
  });

  test('orange rays round a yellow sun stay orange', () => {
    const isRay = (x, y) =>
      radius(x, y) > 170 && radius(x, y) < 240 && Math.min(Math.abs(x - 300), Math.abs(y - 300)) < 5;
    const artwork = draw(photograph((x, y) => (radius(x, y) < 110 ? [255, 212, 36] : isRay(x, y) && [253, 170, 32])));
    expect(coloursOf(artwork)).toHaveLength(2);
  });

  test('a crayon that is pressed ever more lightly fills its whole outline in one thread', () => {
    const fading = (x, y) =>
      radius(x, y) < 160 && mix(WHITE, RED, (0.09 + (460 - y) / 1200) * (1 + 0.3 * Math.sin(x + y / 3)));
    const artwork = draw(withNoise(paint(600, multiply(circle, fading), 1), 3));
    expect(coloursOf(artwork)).toHaveLength(2);
    expect(areaOf(sewnParts(artwork)[0]) / (Math.PI * 49 ** 2)).toBeGreaterThan(0.95);
  });

  test('a number left white on a dark shirt stays bare, and so does an eye around its pupil', () => {
    const isWhite = (x, y) => (Math.abs(x - 280) < 2.5 && Math.abs(y - 300) < 20) || Math.hypot(x - 400, y - 300) < 8;
    const shirt = (x, y) =>
      (Math.hypot(x - 400, y - 300) < 3 && BLACK) || (radius(x, y) < 160 && !isWhite(x, y) && [30, 45, 150]);
    const { parts } = draw(photograph(shirt));
    const [area, pupil] = sewnParts({ parts });
    expect(area.rings).toHaveLength(3);
    expect(areaOf(pupil)).toBeLessThan(6);
  });

  test('a pale, patchy scribble behind everything is left out as ground', () => {
    const isScribbled = (x, y) => x > 70 && x < 570 && y > 50 && y < 330 && y % 60 < 24 && radius(x, y) > 162;
    const behind = (x, y) => isScribbled(x, y) && mix(WHITE, YELLOW, 0.22 + 0.06 * Math.sin(y + x / 9));
    const artwork = draw(photograph(multiply(circle, behind)));
    expect(ringCounts(artwork)).toEqual([2]);
    expect(artwork.parts.some(({ leftOut }) => leftOut === 'ground')).toBe(true);
  });

  test('a pencil smile on yellow stays a dark line on yellow', () => {
    const face = (x, y) => radius(x, y) < 160 && YELLOW;
    const artwork = draw(photograph(multiply(face, stroke([280, 240, 400, 240], [120, 120, 120]))));
    expect(labOfHex(sewnAt(artwork, 340, 240).rgb)[0]).toBeLessThan(50);
    expect(hueGap(sewnAt(artwork, 340, 200).rgb, YELLOW)).toBeLessThan(10);
    expect(coloursOf(artwork)).toHaveLength(2);
  });
});

describe('writing', () => {
  const LEFTS = Array.from({ length: 12 }, (_, i) => 90 + 40 * i);
  /** Twelve times "oi", with a loop of this radius. */
  const writing = (loopPx) => (x, y) => {
    const dx = ((x - 70) % 40) - 20;
    if (x < 70 || x > 550 || Math.abs(y - 200) > 30) return false;
    const isLoop = Math.abs(Math.hypot(dx, y - 200) - loopPx) < 1.8;
    const isStem = Math.abs(dx - 16) < 1.8 && Math.abs(y - 200) < loopPx + 2;
    return (isLoop || isStem || Math.hypot(dx - 16, y - 190 + loopPx) < 2.2) && BLUE;
  };

  test('loops stay open and every i keeps its dot', () => {
    const artwork = draw(photograph(writing(6)));
    for (const x of LEFTS) {
      expect([isSewnAt(artwork, x, 200), isSewnAt(artwork, x - 6, 200)]).toEqual([false, true]);
      expect(longestSide(ringBounds(sewnAt(artwork, x + 16, 184).rings[0]))).toBeLessThan(2);
    }
    expect(ringCounts(artwork)).toHaveLength(3 * LEFTS.length);
    expect(artwork.source).toBe('writing');
  });

  test('what is too small to read is ringed, with the size that it needs', () => {
    const loops = (x, y) =>
      x > 80 && x < 560 && Math.abs(Math.hypot(1.5 * ((x % 12) - 6), Math.abs(y - 200) - 20) - 4.5) < 1.1 && BLUE;
    const picture = photograph(loops);
    const note = { message: expect.stringMatching(/would read at/), around: expect.anything() };
    expect(draw(picture).notes).toEqual([note, note]);
    expect(draw(picture, { sizeMm: 200 }).notes).toEqual([]);
  });
});

describe('line art', () => {
  test('black lines drawn in transparency are lifted, whatever the clear pixels hide', () => {
    expect(ringCounts(draw(paint(600, (x, y) => circle(x, y) && BLACK)))).toEqual([2]);
  });

  test.each([2, 30])('all of %i lone dashes among long lines are sewn', (count) => {
    const isDash = (x, y) =>
      Math.abs((x % 50) - 25) < 5 &&
      Math.abs((y % 50) - 25) < 2 &&
      12 * Math.floor(y / 50) + Math.floor(x / 50) < count;
    const picture = paint(603, (x, y) => (y % 50 < 3 || isDash(x, y)) && BLACK, 1);
    expect(sewnParts(draw(picture))).toHaveLength(13 + count);
  });

  test('a mesh is sewn whole, and said to be too fine at a small size', () => {
    const mesh = paint(402, (x, y) => (x % 20 < 2 || y % 20 < 2 ? BLACK : WHITE), 1);
    const roomy = draw(mesh);
    expect([ringCounts(roomy), roomy.notes]).toEqual([[401], []]);
    expect(draw(mesh, { sizeMm: 24 }).notes).toEqual([{ message: expect.stringMatching(/too fine.*about \d+ mm/) }]);
  });
});

test('any few strokes are all sewn in their hue, as Parts that can be saved and stitched', () => {
  const place = fc.integer({ min: 90, max: 530 });
  const line = fc.record({
    ends: fc.tuple(place, place, place, place).filter(([x0, y0, x1, y1]) => Math.hypot(x1 - x0, y1 - y0) > 150),
    widthPx: fc.integer({ min: 3, max: 14 }),
  });
  const property = fc.property(
    fc.array(line, { minLength: 1, maxLength: 4 }),
    fc.constantFrom(RED, BLUE, GREEN),
    (lines, pen) => {
      const strokes = lines.map(({ ends, widthPx }) => stroke(ends, pen, widthPx));
      const artwork = draw(photograph((x, y) => strokes.some((painter) => painter(x, y)) && pen));
      for (const {
        ends: [x0, y0, x1, y1],
      } of lines)
        expect(hueGap(sewnAt(artwork, (x0 + x1) / 2, (y0 + y1) / 2).rgb, pen)).toBeLessThan(15);
      expect(artworkSchema.parse(artwork)).toEqual(artwork);
      expect(sew(artwork).pattern.x.length).toBeGreaterThan(20);
    },
  );
  fc.assert(property, { numRuns: 6, seed: 13 });
}, 60_000);
