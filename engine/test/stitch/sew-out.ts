import { expect } from 'vitest';
import type { ShapeArtwork } from '../../src/design/artwork';
import { FABRIC_TRAITS } from '../../src/design/fabric';
import { colourBlocks, Command, patternBounds, type Pattern } from '../../src/design/pattern';
import { divideRing } from '../../src/lib/geometry/polyline';
import { transformRing } from '../../src/lib/geometry/rings';
import { distanceTransform } from '../../src/lib/raster/distance-transform';
import { frameAround, paintRings, type Frame } from '../../src/lib/raster/rasterize';
import { finish } from '../../src/lib/tasks/task';
import { stitchShapes } from '../../src/sew/shapes/stitch-shapes';
import { orderOf } from './outlines';

const PIXEL_MM = 0.125;
const THREAD_MM = 0.42;
/** Faults that add up to less than half a millimetre of thread are not seen. */
const SPECK_PIXELS = 12;
const PATCH_MM = 2;

interface Hole {
  x: number;
  y: number;
}

export function runsOf(pattern: Pattern) {
  const runs: { threadIndex: number; holes: Hole[] }[] = [];
  for (const { threadIndex, start, end } of colourBlocks(pattern)) {
    for (let i = start; i < end; i++) {
      if (pattern.commands[i] !== Command.Stitch) runs.push({ threadIndex, holes: [] });
      runs[runs.length - 1].holes.push({ x: pattern.x[i] / 10, y: pattern.y[i] / 10 });
    }
  }
  return runs;
}

const gap = (a: Hole, b: Hole) => Math.hypot(a.x - b.x, a.y - b.y);
const isLock = ([a, b, c]: Hole[]) => gap(a, c) === 0 && gap(a, b) <= 1.5;

/** Tension draws a hole towards its neighbours: fully at a turn, and not at all on a straight. */
function pulled(holes: Hole[], pullMm: number) {
  return holes.map((hole, i) => {
    const moved = { ...hole };
    for (const other of [holes[i - 1] ?? hole, holes[i + 1] ?? hole]) {
      const share = pullMm / 2 / Math.max(1, gap(hole, other));
      moved.x += (other.x - hole.x) * share;
      moved.y += (other.y - hole.y) * share;
    }
    return moved;
  });
}

const pixelAt = ({ width, originX, originY }: Frame, x: number, y: number) =>
  Math.floor((y - originY) / PIXEL_MM) * width + Math.floor((x - originX) / PIXEL_MM);

function forPixelsUnder(frame: Frame, from: Hole, to: Hole, visit: (pixel: number) => void) {
  const length = gap(from, to) || 1;
  const [alongX, alongY] = [(to.x - from.x) / length, (to.y - from.y) / length];
  for (let along = 0; along <= length; along += PIXEL_MM / 1.5) {
    for (let across = -1.5; across <= 1.5; across++) {
      const offset = (across / 3) * (THREAD_MM - PIXEL_MM);
      visit(pixelAt(frame, from.x + alongX * along - alongY * offset, from.y + alongY * along + alongX * offset));
    }
  }
}

/** The most that any 2 mm patch holds, for each square millimetre. */
function peak(items: (Hole & { amount: number })[]) {
  const patches = new Map<number, number>();
  for (const { x, y, amount } of items) {
    for (let shift = 0; shift < 4; shift++) {
      const key =
        (Math.floor((y + (shift >> 1)) / PATCH_MM) * 1000 + Math.floor((x + (shift & 1)) / PATCH_MM)) * 4 + shift;
      patches.set(key, (patches.get(key) ?? 0) + amount / PATCH_MM ** 2);
    }
  }
  return [...patches.values()].reduce((most, amount) => Math.max(most, amount));
}

function threadBits(stitches: { from: Hole; to: Hole }[]) {
  return stitches.flatMap(({ from, to }) => {
    const count = Math.ceil(gap(from, to) / 0.5);
    return Array.from({ length: count }, (_, i) => ({
      x: from.x + ((to.x - from.x) * (i + 0.5)) / count,
      y: from.y + ((to.y - from.y) * (i + 0.5)) / count,
      amount: gap(from, to) / count,
    }));
  });
}

function wantedThreads(artwork: ShapeArtwork, { parts, scale, centreMm }, frame: Frame) {
  const wanted = { ...frame, values: new Uint8Array(frame.width * frame.height) };
  for (const [index, { threadIndex, isSewn }] of parts.entries()) {
    if (!isSewn) continue;
    const placed = artwork.parts[index].rings.map((ring) =>
      transformRing(ring, scale, -scale * centreMm.x, -scale * centreMm.y),
    );
    paintRings(wanted, placed, threadIndex + 1);
    // A sliver may fall between the pixels, and still belongs to its shape.
    for (const outline of placed.map((ring) => divideRing(ring, 0.5))) {
      for (let i = 0; i < outline.length; i += 2)
        wanted.values[pixelAt(frame, outline[i], outline[i + 1])] = threadIndex + 1;
    }
  }
  return wanted.values;
}

/** Stitches an artwork, lays the thread on simulated cloth, and measures the result. */
export function sewOut(artwork: ShapeArtwork, changes = {}) {
  const settings = orderOf(artwork, changes);
  const { size } = settings;
  const pattern = finish(stitchShapes(artwork, settings));
  const [maxX, maxY] = [size.widthMm / 2, size.heightMm / 2];
  const frame = frameAround({ minX: -maxX, minY: -maxY, maxX, maxY }, PIXEL_MM, 16);
  const wanted = wantedThreads(artwork, settings, frame);
  const runs = runsOf(pattern);
  const stitchesOf = (pullMm: number) =>
    runs.flatMap(({ threadIndex, holes }) =>
      pulled(holes, pullMm).flatMap((to, i, laid) => (i > 0 ? [{ threadIndex, from: laid[i - 1], to }] : [])),
    );
  const stitches = stitchesOf(0);
  const top = new Int32Array(wanted.length).fill(-1);
  stitchesOf(FABRIC_TRAITS[settings.fabric].pullMm).forEach(({ from, to }, index) =>
    forPixelsUnder(frame, from, to, (pixel) => (top[pixel] = index)),
  );
  const depthIn = (isInside: (pixel: number) => boolean) =>
    finish(distanceTransform({ ...frame, values: wanted.map((_, pixel) => Number(isInside(pixel))) })).values;
  const insideDepth = depthIn((pixel) => wanted[pixel] > 0);
  const bareDepth = depthIn((pixel) => top[pixel] < 0);
  const pixelsWhere = (test: (pixel: number) => boolean) => top.reduce((sum, _, pixel) => sum + Number(test(pixel)), 0);
  const deepestMm = (depths: Float32Array, test: (pixel: number) => boolean) => {
    const found = depths.filter((depth, pixel) => depth > 0 && test(pixel)).sort();
    return PIXEL_MM * (found[found.length - 1 - SPECK_PIXELS] ?? 0);
  };
  const isCore = (pixel: number) => insideDepth[pixel] * PIXEL_MM > 0.3;
  const lengths = stitches.map(({ from, to }) => gap(from, to)).sort((a, b) => a - b);
  const reach = patternBounds(pattern);
  return {
    pattern,
    stitches,
    colourChanges: pattern.blockThreads.length - 1,
    trims: runs.length - pattern.blockThreads.length,
    coverPct: 100 - (100 * pixelsWhere((pixel) => isCore(pixel) && top[pixel] < 0)) / (pixelsWhere(isCore) || 1),
    /** How far the barest point inside the design is from any thread. */
    gapMm: deepestMm(bareDepth, isCore),
    /** How far any thread shows beyond the shapes of its colour: on bare cloth, or on top of another colour. */
    strayMm: Math.max(
      ...[...new Set(pattern.blockThreads)].map((thread) =>
        deepestMm(
          depthIn((pixel) => wanted[pixel] !== thread + 1),
          (pixel) => top[pixel] >= 0 && stitches[top[pixel]].threadIndex === thread,
        ),
      ),
    ),
    /** The share of the visible thread that lies at each of twelve angles, 15° apart. */
    angleShares(threadIndex: number) {
      const counts = new Array<number>(12).fill(0);
      for (const index of top) {
        if (index < 0 || stitches[index].threadIndex !== threadIndex) continue;
        const { from, to } = stitches[index];
        counts[Math.round(Math.atan2(to.y - from.y, to.x - from.x) / (Math.PI / 12) + 24) % 12]++;
      }
      return counts.map((count) => count / counts.reduce((sum, each) => sum + each));
    },
    threadPerMm2:
      lengths.reduce((sum, length) => sum + length) / (pixelsWhere((pixel) => wanted[pixel] > 0) * PIXEL_MM ** 2),
    peakThreadPerMm2: peak(threadBits(stitches)),
    peakHolesPerMm2: peak(runs.flatMap(({ holes }) => holes.map((hole) => ({ ...hole, amount: 1 })))),
    shortestMm: lengths[0],
    longestMm: lengths[lengths.length - 1],
    isLocked: runs.every(({ holes }) => isLock(holes) && isLock(holes.slice(-3))),
    isInBox:
      Math.max(-reach.minX, reach.maxX) <= maxX * 10 + 0.01 && Math.max(-reach.minY, reach.maxY) <= maxY * 10 + 0.01,
  };
}

/** What every design must meet. */
export function expectSound(sewn: ReturnType<typeof sewOut>, { strayMm = 0.65, gapMm = 0.4, coverPct = 98 } = {}) {
  expect(sewn.coverPct).toBeGreaterThanOrEqual(coverPct);
  expect(sewn.gapMm).toBeLessThanOrEqual(gapMm);
  expect(sewn.strayMm).toBeLessThanOrEqual(strayMm);
  expect(sewn.isLocked).toBe(true);
  expect(sewn.isInBox).toBe(true);
  expect(sewn.shortestMm).toBeGreaterThanOrEqual(0.49);
  expect(sewn.longestMm).toBeLessThanOrEqual(7.2);
  expect(sewn.peakThreadPerMm2).toBeLessThanOrEqual(22);
  expect(sewn.peakHolesPerMm2).toBeLessThanOrEqual(16);
}
