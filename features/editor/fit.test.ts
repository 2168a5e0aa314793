import {
  CENTRED,
  FABRIC_TRAITS,
  FABRICS,
  fitsHoop,
  fitToHoop,
  hoopReach,
  outlineSizeMm,
  patternBounds,
  startingSizeMm,
} from '@embroidery/engine/design';
import { MACHINE_FORMATS } from '@embroidery/engine/formats';
import { JOBS } from '@embroidery/engine/jobs';
import { finish } from '@embroidery/engine/lib';
import fc from 'fast-check';
import { MACHINES, usualChoice } from '@/features/machines/catalogue';
import { cornerArtwork } from '@/test/designs';
import { sewn } from '@/test/projects';
import { fitAdvice } from './fit-advice';

const HOOPS = MACHINES.flatMap(({ hoops }) => hoops);
const angles = fc.integer({ min: -1799, max: 1800 }).map((tenths) => tenths / 10);
const fabrics = fc.constantFrom(...FABRICS);
const sides = fc.double({ min: 12, max: 300, noNaN: true });
const extentOf = ({ frameMm }, fabric) => ({
  widthMm: 2 * frameMm.maxX,
  heightMm: 2 * frameMm.maxY,
  marginMm: FABRIC_TRAITS[fabric].pullMm,
});
const fitted = (extent, angleDeg, hoop) => fitToHoop([{ extent, pose: { ...CENTRED, angleDeg } }], hoop)[0].pose;

test('in every bundled hoop and on every fabric, a new picture of any shape starts inside', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.1, max: 10, noNaN: true }), (aspect) => {
      for (const hoop of HOOPS) {
        for (const fabric of FABRICS) {
          const longestMm = outlineSizeMm(startingSizeMm(aspect, hoop), fabric);
          const artwork = cornerArtwork(longestMm * Math.min(1, aspect), longestMm / Math.max(1, aspect));
          if (!fitsHoop(extentOf(artwork, fabric), CENTRED, hoop)) throw new Error(`${hoop.id} on ${fabric}`);
        }
      }
    }),
  );
});

test('in every bundled hoop the fitted box fits, and 1% more does not', () => {
  fc.assert(
    fc.property(sides, sides, angles, fabrics, (widthMm, heightMm, angleDeg, fabric) => {
      const extent = extentOf(cornerArtwork(widthMm, heightMm), fabric);
      for (const hoop of HOOPS) {
        const pose = fitted(extent, angleDeg, hoop);
        const fits = fitsHoop(extent, pose, hoop) || pose.scalePct === 50;
        const isLargest = pose.scalePct === 200 || !fitsHoop(extent, { ...pose, scalePct: pose.scalePct + 1 }, hoop);
        if (!fits || !isLargest) throw new Error(`${hoop.id} at ${pose.scalePct}%`);
      }
    }),
  );
});

/** Slides a design along a direction for as long as it fits, so that it ends against the edge. */
function pushedToEdge(extent, pose, hoop, wayDeg) {
  const at = (tenths) => ({
    ...pose,
    xMm: Math.round(tenths * Math.cos((wayDeg * Math.PI) / 180)) / 10,
    yMm: Math.round(tenths * Math.sin((wayDeg * Math.PI) / 180)) / 10,
  });
  let tenths = 0;
  while (fitsHoop(extent, at(tenths + 1), hoop)) tenths++;
  return at(tenths);
}

test('in every bundled hoop the exported file, moved by the offset shown, is the drawn stitches, all inside', () => {
  const choices = fc.record({
    angleDeg: angles,
    wayDeg: angles,
    fabric: fabrics,
    format: fc.constantFrom(...MACHINE_FORMATS),
  });
  fc.sample(choices, HOOPS.length).forEach(({ angleDeg, wayDeg, fabric, format }, index) => {
    const hoop = HOOPS[index];
    const artwork = cornerArtwork(hoop.stitchWMm * 0.6, hoop.stitchHMm * 0.45);
    const extent = extentOf(artwork, fabric);
    const pose = pushedToEdge(extent, fitted(extent, angleDeg, hoop), hoop, wayDeg);
    const elements = [{ pattern: sewn(artwork, { scalePct: pose.scalePct, fabric }).pattern, position: pose }];
    const drawn = finish(JOBS.compose({ elements })).pattern;
    const { files, offsetMm } = finish(JOBS.write({ pattern: drawn, format, name: 'Test', hoop }));
    const read = finish(JOBS.read({ bytes: files[0].bytes, fileName: `test.${files[0].extension}` })).artwork.stitches;

    // What a machine that centres the file shows, once the user has moved it by the offset.
    const { minX, minY, maxX, maxY } = patternBounds(read);
    const missX = offsetMm.x * 10 - (minX + maxX) / 2 - (drawn.x[0] - read.x[0]);
    const missY = offsetMm.y * 10 - (minY + maxY) / 2 - (drawn.y[0] - read.y[0]);
    expect(Math.max(Math.abs(missX), Math.abs(missY))).toBeLessThan(0.51);
    expect(read.x.map((x) => x - read.x[0] + drawn.x[0])).toEqual(drawn.x);
    expect(read.y.map((y) => y - read.y[0] + drawn.y[0])).toEqual(drawn.y);
    const reach = drawn.x.reduce((most, x, i) => Math.max(most, hoopReach(x / 10, drawn.y[i] / 10, hoop)), 0);
    expect(reach).toBeLessThanOrEqual(1 + 1e-8);
  });
});

describe('the banner', () => {
  const brother = usualChoice(MACHINES.find(({ id }) => id === 'brother'));
  const box = (widthMm, heightMm, pose) => [
    { extent: { widthMm, heightMm, marginMm: 0 }, pose: { ...CENTRED, ...pose } },
  ];
  const labels = (advice) => advice.remedies.map(({ label }) => label);

  test('is absent while the design fits, and offers centring where that keeps the size', () => {
    expect(fitAdvice(box(90, 40), brother)).toBeUndefined();
    expect(labels(fitAdvice(box(90, 40, { xMm: 9 }), brother))).toEqual(['Fit to hoop', 'Centre it']);
    expect(labels(fitAdvice(box(130, 40), brother))).toEqual(['Fit to hoop']);
  });

  test('names the smallest hoop that holds the design at its present size when even 50% is too large', () => {
    const advice = fitAdvice(box(190, 290), brother);
    expect(advice.message).toMatch(/even at 50%.*at 100% is .*200 x 300/);
    expect(advice.remedies[0].boxes).toEqual(box(190, 290, { scalePct: 50 }));
    expect(fitAdvice(advice.remedies[0].boxes, brother)).toMatchObject({
      remedies: [],
      message: expect.stringMatching(/at 50% is .*150/),
    });
    expect(fitAdvice(box(900, 900), brother).message).toMatch(/No Brother hoop holds it/);
  });

  test('does not speak of the needle when only the empty corners of the box are outside', () => {
    const round = { ...brother, hoop: { ...brother.hoop, shape: 'round' } };
    const holes = (reach) => ({ x: Int32Array.of(-400, 0, 400, reach), y: Int32Array.of(0, -400, 0, 400) });
    const words = (reach) => Object.values(fitAdvice(box(80, 80), round, holes(reach))).join();
    expect(words(0)).toMatch(/empty corners/);
    expect(words(0)).not.toMatch(/needle/);
    expect(words(400)).toMatch(/needle may strike/);
  });
});
