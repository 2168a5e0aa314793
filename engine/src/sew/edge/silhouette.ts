import { transformRing, type Ring } from '../../lib/geometry/rings';
import { blur } from '../../lib/raster/blur';
import { findComponents, paintComponents } from '../../lib/raster/components';
import { distanceTransform } from '../../lib/raster/distance-transform';
import type { Grid, Mask } from '../../lib/raster/grid';
import type { FramedGrid } from '../../lib/raster/rasterize';
import { traceContours } from '../../lib/raster/trace-contours';
import { inBands, type Task } from '../../lib/tasks/task';
import type { BareCloth } from './stitched-area';

/** Takes the pixels' steps out of the outlines. */
const SMOOTHING_PX = 1.5;

/** The design with its narrow bays bridged, as the depth of each pixel in the stitches grown by `growthMm`. */
export interface Silhouette extends FramedGrid<Float32Array> {
  growthMm: number;
}

/** The grid's own rim counts as thread to a distance transform, so the result leaves out a border of `growthPx`. */
function* grown({ width, height, values }: Grid<Float32Array>, growthPx: number, borderPx: number): Task<Mask> {
  const size = { width: width - 2 * borderPx, height: height - 2 * borderPx };
  const near = new Uint8Array(size.width * size.height);
  yield* inBands(size.width, size.height, (top, bottom) => {
    for (let y = top; y < bottom; y++) {
      const from = (y + borderPx) * width + borderPx;
      for (let x = 0, to = y * size.width; x < size.width; x++) if (values[from + x] <= growthPx) near[to + x] = 1;
    }
  });
  return { ...size, values: near };
}

function* fillHoles(mask: Mask): Task<void> {
  const found = yield* findComponents(mask);
  // The first area met holds the grid's corner, and so the cloth all round.
  const isInside = found.components.map((_, index) => Number(index > 0));
  yield* paintComponents(found, isInside, mask.values);
}

/** How many pixels a frame needs round the stitches, for a silhouette grown by `growthMm`. */
export function silhouetteMarginPx(growthMm: number, pixelMm: number): number {
  return 2 * Math.ceil(growthMm / pixelMm) + 4;
}

export function* findSilhouette(bare: BareCloth, growthMm: number, { keepsHoles = false } = {}): Task<Silhouette> {
  const { pixelSize } = bare;
  const borderPx = silhouetteMarginPx(growthMm, pixelSize) / 2 - 1;
  const mask = yield* grown(yield* distanceTransform(bare), growthMm / pixelSize, borderPx);
  if (!keepsHoles) yield* fillHoles(mask);
  const depths = yield* blur(yield* distanceTransform(mask), SMOOTHING_PX);
  const [originX, originY] = [bare.originX + borderPx * pixelSize, bare.originY + borderPx * pixelSize];
  return { ...depths, originX, originY, pixelSize, growthMm };
}

/** The depth in pixels at `offsetMm` outside the stitches. Measuring between pixel centres adds a little. */
export function depthAt({ growthMm, pixelSize }: Silhouette, offsetMm: number): number {
  return (growthMm - offsetMm) / pixelSize + 0.25;
}

function* piecesAbove(field: FramedGrid<Float32Array>, level: number): Task<Ring[][]> {
  const inMm = (ring: Ring): Ring => transformRing(ring, field.pixelSize, field.originX, field.originY);
  return (yield* traceContours(field, level)).map((rings) => rings.map(inMm));
}

/** The pieces of everything within `offsetMm` of the silhouette, each as its outer ring and then its holes. */
export function areaWithin(silhouette: Silhouette, offsetMm: number): Task<Ring[][]> {
  return piecesAbove(silhouette, depthAt(silhouette, offsetMm));
}

/** The pieces of the band that lies from `innerMm` to `outerMm` outside the silhouette. */
export function* bandBetween(silhouette: Silhouette, innerMm: number, outerMm: number): Task<Ring[][]> {
  const { width, height, values: depths } = silhouette;
  const [deepest, shallowest] = [depthAt(silhouette, innerMm), depthAt(silhouette, outerMm)];
  const values = new Float32Array(depths.length);
  yield* inBands(width, height, (top, bottom) => {
    for (let i = top * width, end = bottom * width; i < end; i++) {
      values[i] = Math.min(deepest - depths[i], depths[i] - shallowest);
    }
  });
  return yield* piecesAbove({ ...silhouette, values }, 0);
}
