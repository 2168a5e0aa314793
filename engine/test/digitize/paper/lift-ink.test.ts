import { describe, expect, test } from 'vitest';
import { liftInk } from '../../../src/digitize/paper/lift-ink';
import { findSubject } from '../../../src/digitize/subject/subject';
import { subjectBounds } from '../../../src/lib/raster/subject-bounds';
import { finish } from '../../../src/lib/tasks/task';
import { circle, draw, isSewnAt, multiply, partsAt, PENCIL, ruling, stroke } from '../../support/drawings';
import { areaOf, BLUE, mix, paint, photograph, RECIPE, sewnParts, WHITE, withNoise } from '../../support/pictures';
import { isSubject } from '../../support/scenes';
import { sew } from '../../support/sew';

const ruled = photograph(multiply(circle, ruling));
const reasonsAt = (artwork, x, y) => partsAt(artwork, x, y).map(({ leftOut }) => leftOut);

test('a circle on ruled paper loses the paper, the shadow, the table, the ruling and the margin', () => {
  const near = (px) => expect.closeTo(px, -1);
  const bounds = finish(subjectBounds(finish(liftInk(ruled))));
  expect(bounds).toEqual({ minX: near(179), minY: near(139), maxX: near(501), maxY: near(461) });
  const parts = sewnParts(draw(ruled));
  expect(parts.map(({ rings }) => rings.length)).toEqual([2]);
  expect(areaOf(parts[0]) / (Math.PI * 99)).toBeCloseTo((3 * 99) / 323, 1);
});

test('ruling as dark as the pen goes too', () => {
  const picture = photograph(multiply(circle, (x, y) => (y + x / 25) % 70 < 1.5 && PENCIL));
  expect(sewnParts(draw(picture)).map(({ rings }) => rings.length)).toEqual([2]);
});

test('a ceiling and a ground line from edge to edge are drawn, not ruled', () => {
  const artwork = draw(
    photograph(multiply(circle, stroke([0, 80, 600, 86], PENCIL), stroke([0, 520, 600, 520], PENCIL))),
  );
  expect([isSewnAt(artwork, 300, 83), isSewnAt(artwork, 300, 520)]).toEqual([true, true]);
});

test('a ground line that follows a ruled line stays', () => {
  const artwork = draw(photograph(multiply(circle, ruling, stroke([120, 506.7, 540, 492.7], BLUE))));
  expect([isSewnAt(artwork, 300, 500.7), isSewnAt(artwork, 580, 491.4)]).toEqual([true, false]);
});

test('a shadow that comes onto the sheet from the table is no colouring', () => {
  const picture = paint(
    400,
    (x, y) => {
      const light = 1 - 0.4 * Math.max(0, Math.min(1, (150 - Math.hypot(x - 200, y - 380)) / 15));
      const isTable = Math.min(x, y, 400 - x, 400 - y) < 30;
      const ink = (isTable && [130, 85, 50]) ||
        (Math.abs(Math.hypot(x - 200, y - 180) - 100) < 2 && BLUE) || [225, 225, 225];
      return ink.map((level) => light * level);
    },
    1,
  );
  expect(sewnParts(draw(withNoise(picture, 3))).map(({ rings }) => rings.length)).toEqual([2]);
});

test('a page coloured from edge to edge keeps its palest crayon', () => {
  const picture = paint(
    400,
    (x, y) => {
      const pressure = 0.3 + 0.2 * Math.sin(x / 2.3 + Math.sin(y / 9)) * Math.sin(y / 2.9);
      return mix(WHITE, x > 160 && x < 240 ? [90, 180, 240] : [240, 215, 60], pressure).map((level) => 0.8 * level);
    },
    1,
  );
  const lifted = finish(liftInk(withNoise(picture, 2)));
  const markedShare = (x) =>
    Array.from({ length: 400 }, (_, y) => y).filter((y) => isSubject(lifted, x, y)).length / 400;
  expect(Math.min(markedShare(80), markedShare(200), markedShare(320))).toBeGreaterThan(0.6);
});

test('a crayon sky that runs off the top of the picture is no table', () => {
  const sky = (x, y) => y < 70 + 9 * Math.sin(x / 13) && [90, 170, 235];
  expect(isSewnAt(draw(photograph(multiply(circle, sky))), 300, 30)).toBe(true);
});

test.each([
  ['blank paper', () => photograph(() => undefined)],
  ['ruled paper', () => photograph(ruling)],
  ['one white pixel', () => paint(1, () => WHITE)],
])('%s holds nothing to stitch', (_, picture) => {
  expect(() => draw(picture())).toThrow('Nothing to stitch');
});

describe('what is left out', () => {
  const dirty = photograph(
    multiply(circle, stroke([340, 260, 340, 260], PENCIL, 4), stroke([90, 50, 90, 50], PENCIL, 5)),
  );
  const touched = (picture, ...touchUps) =>
    finish(findSubject({ picture, recipe: { ...RECIPE, style: 'drawing', removeBackground: true, touchUps } })).picture;
  const at = (x, y) => ({ x: x / 600, y: y / 600 });

  test('stays as Parts with its reason', () => {
    const artwork = draw(ruled);
    expect(reasonsAt(artwork, 340, 245)).toEqual(['paper']);
    expect(reasonsAt(draw(dirty), 300, 440)).toEqual(['shadow']);
    expect(reasonsAt(artwork, 120, 116.7)).toEqual(['ruling']);
  });

  test('is a speck far outside a face, and not an eye of the same size inside it', () => {
    const artwork = draw(dirty);
    expect([isSewnAt(artwork, 340, 260), reasonsAt(artwork, 90, 50)]).toEqual([true, ['speck']]);
  });

  test('is sewn after a tap', () => {
    const artwork = draw(dirty);
    const edit = { target: { place: at(340, 200), rgb: '#ffffff', reach: 'part' }, choice: { isSewn: true } };
    expect(sew(artwork, { edits: [edit] }).pattern.x.length).toBeGreaterThan(5 * sew(artwork).pattern.x.length);
  });

  test('comes back under a Keep brush if it is ink, and never if it is paper, shadow or table', () => {
    const points = [at(10, 50), at(90, 50), at(340, 550)];
    const picture = touched(dirty, { kind: 'brush', keep: true, points, radius: 0.04 });
    const places = [
      [90, 50],
      [15, 50],
      [115, 100],
      [335, 540],
    ];
    expect(places.map(([x, y]) => isSubject(picture, x, y))).toEqual([true, false, false, false]);
  });

  test('comes back at a Keep tap beside it, without the paper around it', () => {
    const picture = touched(dirty, { kind: 'tap', keep: true, point: at(95, 52) });
    expect([isSubject(picture, 90, 50), isSubject(picture, 97, 52)]).toEqual([true, false]);
  });

  test('comes back after it was erased', () => {
    const dab = (keep) => ({ kind: 'brush', keep, points: [at(340, 140)], radius: 0.03 });
    expect(isSubject(touched(dirty, dab(false)), 340, 140)).toBe(false);
    expect(isSubject(touched(dirty, dab(false), dab(true)), 340, 140)).toBe(true);
  });
});
