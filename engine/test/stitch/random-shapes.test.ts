import fc from 'fast-check';
import { expect, it } from 'vitest';
import { FABRICS } from '../../src/design/fabric';
import { transformRing } from '../../src/lib/geometry/rings';
import { traceContours } from '../../src/lib/raster/trace-contours';
import { finish } from '../../src/lib/tasks/task';
import { artworkOf, ring } from './outlines';
import { expectSound, sewOut } from './sew-out';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 15);
const settings = fc.record({ fabric: fc.constantFrom(...FABRICS), scalePct: fc.integer({ min: 50, max: 200 }) });
const between = (min: number, max: number) => fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);

const star = (radii: number[], scale = 1) =>
  ring(
    ...radii.flatMap((radius, i) =>
      [Math.cos, Math.sin].map((part) => scale * radius * part((2 * Math.PI * i) / radii.length)),
    ),
  );

it('sews any star, hollow or not, with one thread', () => {
  fc.assert(
    fc.property(
      fc.array(between(5, 22), { minLength: 3, maxLength: 14 }),
      fc.option(between(0.2, 0.7)),
      settings,
      (radii, hole, changes) => {
        const sewn = sewOut(artworkOf([hole ? [0, star(radii), star(radii, hole)] : [0, star(radii)]]), changes);
        expectSound(sewn, { strayMm: 0.95, gapMm: 0.55, coverPct: 96 });
        expect(sewn.trims).toBe(0);
      },
    ),
    { numRuns: RUNS, endOnFailure: true },
  );
});

const SIDE_PX = 120;
const PIXEL_MM = 0.33;

/** Blobs stacked in order, cut into what shows of each. */
function stackedBlobs(blobs: { x: number; y: number; width: number; height: number; thread: number }[]) {
  const depthIn = ({ x, y, width, height }: (typeof blobs)[number], pixel: number) =>
    Math.min(width, height) *
    (1 - Math.hypot(((pixel % SIDE_PX) * PIXEL_MM - x) / width, (Math.floor(pixel / SIDE_PX) * PIXEL_MM - y) / height));
  const shapes = [0, 1, 2].flatMap((thread) => {
    const values = Float32Array.from({ length: SIDE_PX ** 2 }, (_, pixel) =>
      blobs.reduce(
        (depth, blob) =>
          blob.thread === thread ? Math.max(depth, depthIn(blob, pixel)) : Math.min(depth, -depthIn(blob, pixel)),
        -1,
      ),
    );
    const outlines = finish(traceContours({ width: SIDE_PX, height: SIDE_PX, values }, 0));
    return outlines.map((rings) => [thread, ...rings.map((each) => transformRing(each, PIXEL_MM, 0, 0))]);
  });
  return artworkOf(shapes as Parameters<typeof artworkOf>[0]);
}

it('sews any overlapping blobs, with or without a dropped thread', () => {
  const blob = fc.record({
    x: between(12, 28),
    y: between(12, 28),
    width: between(2, 11),
    height: between(2, 11),
    thread: fc.nat(2),
  });
  fc.assert(
    fc.property(
      fc.array(blob, { minLength: 2, maxLength: 7 }),
      fc.option(fc.nat(2), { freq: 2 }),
      settings,
      (blobs, dropped, changes) => {
        const droppedThreads = dropped === null || dropped === blobs[blobs.length - 1].thread ? [] : [dropped];
        const sewn = sewOut(stackedBlobs(blobs), { ...changes, droppedThreads });
        expectSound(sewn, { strayMm: 0.95, gapMm: 0.55, coverPct: 96 });
      },
    ),
    { numRuns: RUNS, endOnFailure: true },
  );
});
