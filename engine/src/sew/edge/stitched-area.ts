import { Command, UNITS_PER_MM, type Pattern } from '../../design/pattern';
import { longestSide, ovalIn } from '../../lib/geometry/bounds';
import { convexHull } from '../../lib/geometry/convex-hull';
import type { Point } from '../../lib/geometry/point';
import { ringBounds, signedRingArea, type Ring } from '../../lib/geometry/rings';
import { paintRings, type Frame, type FramedGrid } from '../../lib/raster/rasterize';
import { inBands, inChunks, type Task } from '../../lib/tasks/task';

const HOLES_PER_CHUNK = 2048;
/** A round design reaches no farther than this many times the oval in its box. */
const ROUND_REACH = 1.07;
/** A diamond fills 64% of that oval. */
const OVAL_SHARE = 0.8;
const OVAL_POINTS = 120;

/** One where the cloth is bare and zero under thread, which is how a distance transform wants it. */
export type BareCloth = FramedGrid<Uint8Array>;

function drawStitches({ x, y, commands }: Pattern, bare: BareCloth, start: number, end: number): void {
  const { width, values, originX, originY, pixelSize } = bare;
  const scale = 1 / (UNITS_PER_MM * pixelSize);
  for (let i = start; i < end; i++) {
    const from = commands[i] === Command.Stitch ? i - 1 : i;
    const toX = x[i] * scale - originX / pixelSize;
    const toY = y[i] * scale - originY / pixelSize;
    const dx = (x[from] - x[i]) * scale;
    const dy = (y[from] - y[i]) * scale;
    const steps = Math.ceil(Math.max(Math.abs(dx), Math.abs(dy))) || 1;
    for (let step = 0; step < steps; step++) {
      values[((toY + (dy * step) / steps) | 0) * width + ((toX + (dx * step) / steps) | 0)] = 0;
    }
  }
}

/** The frame is in millimetres, and holds the whole pattern. */
export function* mapBareCloth(pattern: Pattern, frame: Frame): Task<BareCloth> {
  const bare = { ...frame, values: new Uint8Array(frame.width * frame.height).fill(1) };
  yield* inChunks(pattern.x.length, HOLES_PER_CHUNK, (start, end) => drawStitches(pattern, bare, start, end));
  return bare;
}

/** A pixel between two rows of an open fill counts too. */
export function* stitchedAreaMm2({ width, height, values, pixelSize }: BareCloth): Task<number> {
  let count = 0;
  yield* inBands(width, height, (top, bottom) => {
    for (let i = top * width, end = bottom * width; i < end; i++) {
      const isBetween = values[i - 1] + values[i + 1] === 0 || values[i - width] + values[i + width] === 0;
      if (values[i] === 0 || isBetween) count++;
    }
  });
  return count * pixelSize * pixelSize;
}

function rowEnds({ width, height, values }: BareCloth): Point[] {
  const ends: Point[] = [];
  for (let row = 0; row < height; row++) {
    const pixels = values.subarray(row * width, (row + 1) * width);
    const [first, last] = [pixels.indexOf(0), pixels.lastIndexOf(0)];
    if (first >= 0) for (const y of [row, row + 1]) ends.push({ x: first, y }, { x: last + 1, y });
  }
  return ends;
}

/** The stitches' hull, made an oval where they about fill one. Nothing, if they reach into the corners of their box. */
function roundShape(ends: Point[], hull: Ring, slackPx: number): Ring | undefined {
  const box = ringBounds(hull);
  const { minX, minY, maxX, maxY } = box;
  const fromMiddle = (value: number, min: number, max: number): number => (2 * value - min - max) / (max - min);
  const reachOf = ({ x, y }: Point): number => Math.hypot(fromMiddle(x, minX, maxX), fromMiddle(y, minY, maxY));
  const reach = ends.reduce((most, end) => Math.max(most, reachOf(end)), 0);
  if (reach > ROUND_REACH) return undefined;
  const isWithinSlack = ((reach - 1) * longestSide(box)) / 2 < slackPx;
  const oval = convexHull([...ovalIn(box, OVAL_POINTS), ...(isWithinSlack ? [] : ends)]);
  return signedRingArea(hull) > OVAL_SHARE * signedRingArea(oval) ? oval : hull;
}

/**
 * Replaces the stitches by the oval or diamond that they make, or failing that, if asked, by their box.
 * A corner may stand `slackMm` outside an oval, which then stays a true one.
 */
export function coverPlainShape(bare: BareCloth, { slackMm, orBox }: { slackMm: number; orBox?: boolean }): void {
  const ends = rowEnds(bare);
  const hull = convexHull(ends);
  const { minX, minY, maxX, maxY } = ringBounds(hull);
  const box = [minX, minY, maxX, minY, maxX, maxY, minX, maxY];
  const shape = roundShape(ends, hull, slackMm / bare.pixelSize) ?? (orBox ? box : undefined);
  if (!shape) return;
  bare.values.fill(1);
  paintRings({ ...bare, originX: 0, originY: 0, pixelSize: 1 }, [shape], 0);
}
