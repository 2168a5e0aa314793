import { describe, expect, it } from 'vitest';
import { artworkSchema } from '../../../src/design/artwork';
import { chroma, colourDifference } from '../../../src/lib/colour/difference';
import { labOfHex, labOfRgb } from '../../../src/lib/colour/lab';
import { runsOf } from '../../stitch/sew-out';
import { EYE, lookAt, ownSpools, paint, petAt, photoOf, stitch, stitchesOf, TRUE_COLOURS } from './photos';

/** Half of a painting's side at 50 mm. */
const HALF_MM = 24.8;
const eyesAt = (side) => [-EYE.x, EYE.x].map((x) => ({ x: ((x + 1) * side) / 2, y: ((EYE.y + 1) * side) / 2 }));

function withIris(iris) {
  return photoOf((x, y) => {
    const fromEye = Math.hypot(Math.abs(x) - EYE.x, y - EYE.y);
    return fromEye > 0.05 && fromEye < EYE.radius ? iris : petAt(x, y);
  });
}

describe('eyes', () => {
  it.each([
    ['found by their look', {}],
    ['tapped', { marks: { faces: [], eyes: eyesAt(240) } }],
  ])('get a thread for a small green iris when they are %s', (_, options) => {
    const painted = stitch(paint(withIris([90, 140, 60]), { sizeMm: 60, ...options }), { threadCount: 6 });
    for (const side of [-1, 1])
      expect(lookAt(painted, side * 29.8 * (EYE.x + 0.075), 29.8 * EYE.y, 1).lab[1]).toBeLessThan(-10);
  });

  const tapped = { marks: { faces: [], eyes: eyesAt(240) } };
  /** A pet whose eyes are rings of colour, each given with its outer radius. */
  const withRings = (...rings) =>
    photoOf(
      (x, y) => rings.find(([radius]) => Math.hypot(Math.abs(x) - EYE.x, y - EYE.y) < radius)?.[1] ?? petAt(x, y),
    );

  it('have a dark pupil in an unbroken iris, though they are only 3 mm across', () => {
    const photo = withRings([0.045, [10, 10, 10]], [EYE.radius, [215, 200, 80]], [0.13, [20, 15, 10]]);
    const painted = stitch(paint(photo, { sizeMm: 30, ...tapped }));
    for (const [x, y] of [-1, 1].map((side) => [side * EYE.x * 14.8, EYE.y * 14.8])) {
      expect(lookAt(painted, x, y, 0.7).lab[0]).toBeLessThan(38);
      for (const angleRad of [0, 1, 2, 3].map((quarter) => (quarter * Math.PI) / 2))
        expect(
          lookAt(painted, x + 1.1 * Math.cos(angleRad), y + 1.1 * Math.sin(angleRad), 0.45).lab[0],
        ).toBeGreaterThan(62);
    }
  });

  it('have a faint pupil sewn darker than the photo has it', () => {
    const pupil = [95, 85, 50];
    const painted = stitch(paint(withRings([0.035, pupil], [EYE.radius, [175, 160, 90]]), tapped), TRUE_COLOURS);
    for (const side of [-1, 1])
      expect(lookAt(painted, side * EYE.x * HALF_MM, EYE.y * HALF_MM, 1).lab[0]).toBeLessThan(
        labOfRgb(...pupil)[0] - 2,
      );
  });

  it('keep their glints, and a plain coat gets none', () => {
    const glinting = (x, y) => (Math.hypot(Math.abs(x) - EYE.x, y - EYE.y) < 0.022 ? [245, 245, 245] : petAt(x, y));
    const painted = stitch(paint(photoOf(glinting)), TRUE_COLOURS);
    for (const side of [-1, 1]) {
      expect(lookAt(painted, side * EYE.x * HALF_MM, EYE.y * HALF_MM, 0.5).lab[0]).toBeGreaterThan(75);
      expect(lookAt(painted, side * EYE.x * HALF_MM, EYE.y * HALF_MM + 1.6, 0.8).lab[0]).toBeLessThan(20);
    }
    expect(lookAt(painted, 0, 12, 14).threads).not.toContain(0);
  });
});

it('leaves next to no bare cloth in black fur that curls', () => {
  const curls = (x, y) => [14, 14, 14].map((value) => value + 12 * Math.sin(30 * Math.hypot(x, y)));
  expect(lookAt(stitch(paint(photoOf(curls), { sizeMm: 30 })), 0, 0, 12).coverPct).toBeGreaterThan(99);
});

it('keeps a thread for a small red patch where no face was found', () => {
  const coat = (x, y) => [190, 150, 110].map((value) => value * (0.75 + 0.4 * x) + 14 * Math.sin(4 * y));
  const patched = (x, y) =>
    coat(x, y).map((value, i) => value + (Math.hypot(x, y - 0.5) < 0.055 ? [30, -22, -22][i] : 0));
  const { threads } = stitch(paint(photoOf(patched)), { ...TRUE_COLOURS, threadCount: 5 });
  expect(Math.max(...threads.map(({ rgb }) => labOfHex(rgb)[1]))).toBeGreaterThan(25);
});

it('keeps a white thread for the teeth of a black dog', () => {
  const coat = (x, y) => [70, 45, 30].map((value, i) => value * (0.9 + 0.8 * x) + 12 * Math.sin(5 * y + i));
  const grinning = (x, y) => (Math.abs(x) < 0.12 && Math.abs(y - 0.5) < 0.025 ? [235, 232, 225] : coat(x, y));
  const painted = stitch(paint(photoOf(grinning)), { ...TRUE_COLOURS, threadCount: 5 });
  expect(lookAt(painted, 0, 0.5 * HALF_MM, 0.8).lab[0]).toBeGreaterThan(80);
});

it('finishes a thin line that runs across strong fur', () => {
  const striped = (x, y) =>
    Math.abs(y) < 0.011 && Math.abs(x) < 0.4
      ? [20, 20, 20]
      : [190, 150, 110].map((value) => value + 45 * Math.sin(50 * x));
  const painted = stitch(paint(photoOf(striped, 300)), TRUE_COLOURS);
  const along = [-8, -5, -2, 1, 4, 7].map((x) => lookAt(painted, x, 0, 0.3).lab[0]);
  expect(Math.max(...along)).toBeLessThan(45);
});

it('sews a pet from five spools of a drawer, each part in the nearest', () => {
  const drawer = ownSpools([250, 250, 250], [205, 150, 90], [110, 70, 35], [10, 10, 10], [30, 60, 200]);
  const painted = stitch(paint(photoOf(petAt)), drawer);
  expect(painted.blockThreads.map((thread) => painted.threads[thread].rgb)).not.toContain('#1e3cc8');
  for (const x of [-0.5, 0, 0.5])
    expect(
      colourDifference(
        lookAt(painted, x * HALF_MM, 0.4 * HALF_MM, 5).lab,
        labOfRgb(...[190, 135, 80].map((value) => Math.round(value * (0.85 - 0.3 * x)))),
      ),
    ).toBeLessThan(6);
});

describe.each([
  ['light', [236, 188, 160]],
  ['dark', [120, 76, 54]],
])('%s skin', (_, skin) => {
  const SIDE = 240;
  const at = (x, y) => ({ x: ((x + 1) * SIDE) / 2, y: ((y + 1) * SIDE) / 2 });
  const ring = (x, y, wide, high) =>
    Array.from({ length: 16 }, (_, i) =>
      at(x + wide * Math.sin((i * Math.PI) / 8), y - high * Math.cos((i * Math.PI) / 8)),
    );
  const pair = (y, high) => [ring(-0.28, y, 0.11, high), ring(0.28, y, 0.11, high)];
  const lines = {
    oval: ring(0, -0.2, 0.65, 0.8),
    eyes: pair(-0.35, 0.05),
    brows: pair(-0.52, 0.02),
    nose: ring(0, -0.03, 0.1, 0.04),
    lips: ring(0, 0.22, 0.2, 0.06),
    betweenLips: ring(0, 0.22, 0.18, 0.01),
  };
  const [corner, farCorner] = [at(-0.65, -1), at(0.65, 0.6)];
  const box = { minX: corner.x, minY: corner.y, maxX: farCorner.x, maxY: farCorner.y };
  const face = { box, eyes: [at(-0.28, -0.35), at(0.28, -0.35)], nose: at(0, -0.05), mouth: at(0, 0.22), lines };
  const portrait = photoOf((x, y) => {
    if (y > 0.62) return Math.abs(x) < 0.15 ? [210, 20, 30] : [120, 122, 126];
    if (Math.hypot(x / 0.7, (y + 0.2) / 0.85) > 1) return undefined;
    if (Math.hypot((Math.abs(x) - 0.28) / 0.1, (y + 0.35) / 0.05) < 1) return [25, 20, 20];
    return skin.map((value) => value * (0.97 + 0.1 * x + 0.02 * Math.sin(25 * Math.hypot(x, y))));
  }, SIDE);
  const painted = stitch(paint(portrait, { marks: { faces: [face], eyes: face.eyes } }));
  const FOREHEAD = [0, -0.75 * HALF_MM, 8];

  it("takes neither the tie's red nor the eyes' black", () => {
    for (const place of [FOREHEAD, [-10, 0, 7], [10, 0, 7]]) {
      const labs = [...lookAt(painted, ...place).threads].map((thread) => labOfHex(painted.threads[thread].rgb));
      expect(labs.filter(([lightness, a]) => a > 55 || lightness < 5)).toEqual([]);
    }
  });

  it('keeps its complexion in a chart that has no skin tones', () => {
    for (const x of [-10, 10]) {
      const wanted = labOfRgb(...skin.map((value) => Math.round(value * (0.97 + (0.1 * x) / HALF_MM))));
      expect(colourDifference(lookAt(painted, x, 0, 6).lab, wanted)).toBeLessThan(8);
    }
  });

  it('is sewn in one calm direction, whatever its faint shading', () => {
    const onForehead = stitchesOf(painted)
      .slice(runsOf(painted)[0].holes.length)
      .filter(({ to }) => Math.hypot(to.x, to.y - FOREHEAD[1]) < 4);
    const sum = (part) =>
      onForehead.reduce(
        (total, { from, to, lengthMm }) => total + lengthMm * part(2 * Math.atan2(to.y - from.y, to.x - from.x)),
        0,
      );
    expect(Math.hypot(sum(Math.cos), sum(Math.sin)) / sum(() => 1)).toBeGreaterThan(0.75);
  });
});

describe('flattering', () => {
  const coatOf = (colour) =>
    photoOf((x, y) => petAt(x, y) && colour.map((value) => value * (0.95 + 0.15 * Math.sin(4 * x))));
  const look = (photo, flatters, x = 0) =>
    lookAt(stitch(paint(photo, { sizeMm: 25 }, { flatters }), TRUE_COLOURS), x, 0, 4).lab;

  it('sews a white coat under a dim lamp in whites', () => {
    const indoors = coatOf([190, 176, 150]);
    expect(look(indoors, false)[0]).toBeLessThan(73);
    const flattered = look(indoors, true);
    expect(flattered[0]).toBeGreaterThan(82);
    expect(chroma(flattered)).toBeLessThan(5);
  });

  it('opens the shadows of a black coat', () => {
    const black = coatOf([28, 28, 30]);
    const contrast = (flatters) => look(black, flatters, 5)[0] - look(black, flatters, -5)[0];
    expect(contrast(true)).toBeGreaterThan(1.5 * contrast(false));
  });

  it('brings back a ginger coat that was underexposed', () => {
    const ginger = [190, 124, 62];
    const dim = coatOf(ginger.map((value) => 0.6 * value));
    expect(colourDifference(look(dim, false), look(coatOf(ginger), false))).toBeGreaterThan(15);
    expect(colourDifference(look(dim, true), look(coatOf(ginger), false))).toBeLessThan(6);
  });

  it('does not lighten a brown coat that stands before a bright wall', () => {
    const brown = coatOf([130, 85, 45]);
    for (let at = 0; at < brown.rgba.length; at += 4) if (brown.rgba[at + 3] === 0) brown.rgba.fill(230, at, at + 3);
    expect(colourDifference(look(brown, true), look(brown, false))).toBeLessThan(1);
  });

  it('leaves a ginger coat ginger', () => {
    const ginger = coatOf([215, 140, 70]);
    expect(colourDifference(look(ginger, true), look(ginger, false))).toBeLessThan(3);
  });
});

describe('tones', () => {
  it.each(['sepia', 'grey'])('keep the order of light and dark in %s, whatever the colours', (toneFamily) => {
    const bands = [
      [20, 20, 110],
      [200, 30, 30],
      [60, 190, 60],
      [250, 250, 150],
    ];
    const artwork = paint(
      photoOf((x) => bands[Math.floor(2 * (x + 1))]),
      { sizeMm: 30 },
      { style: 'tones', toneFamily },
    );
    const painted = stitch(artworkSchema.parse(artwork));
    const seen = [-11, -4, 4, 11].map((x) => lookAt(painted, x, 0, 4).lab[0]);
    expect(painted.threads.length).toBeLessThanOrEqual(5);
    for (const band of [1, 2, 3]) expect(seen[band] - seen[band - 1]).toBeGreaterThan(8);
  });
});
