import { growRings, subtractRings } from '../../../lib/geometry/merge-rings';
import { orientRings } from '../../../lib/geometry/offset-ring';
import type { Ring } from '../../../lib/geometry/rings';
import type { Task } from '../../../lib/tasks/task';
import { splitByWidth, type WidthSplit } from '../../../stitches/strokes/split-by-width';
import type { StrokeStyle } from '../../../stitches/strokes/stroke-network';
import type { Shape } from './shapes-to-sew';

/** The band inside a shape's edge whose middle an outline follows. */
const OUTLINE_BAND_MM = 0.5;
/** Two outlines with less cloth than this between them would run together, so there is one, along the middle. */
const LEAST_OPENING_MM = 0.6;
/** Rows across a thinner line would be shorter than a stitch. */
const THINNEST_TURNED_MM = 1;

function* splitOutline(rings: Ring[], style: StrokeStyle): Task<WidthSplit> {
  const area = orientRings(rings);
  const cores = growRings(area, -OUTLINE_BAND_MM - LEAST_OPENING_MM / 2).flat();
  yield;
  const bands = cores.length > 0 ? subtractRings(area, growRings(cores, LEAST_OPENING_MM / 2).flat()) : [rings];
  const split: WidthSplit = { wide: [], networks: [] };
  for (const band of bands) split.networks.push(...(yield* splitByWidth(band, { ...style, source: 'logo' })).networks);
  for (const { stations } of split.networks.flatMap(({ strokes }) => strokes)) {
    for (const station of stations) station.kind = 'bean';
  }
  return split;
}

/**
 * Cuts a shape into areas sewn in straight rows and networks of strokes: as its stitch type asks, or else by its local
 * width. Satin turns with the shape, as a letter's does, unless it is given a direction.
 */
export function* splitShape({ rings, stitchType, directionDeg }: Shape, style: StrokeStyle): Task<WidthSplit> {
  const inRows: WidthSplit = { wide: [rings], networks: [] };
  const isTurned = directionDeg !== undefined;
  if (stitchType === 'outline') return yield* splitOutline(rings, style);
  if (stitchType === 'fill' || (stitchType === 'satin' && isTurned)) return inRows;
  const split = yield* splitByWidth(rings, stitchType === 'satin' ? { ...style, source: 'lettering' } : style);
  const isLine = split.networks.every(({ widthMm }) => widthMm < THINNEST_TURNED_MM);
  return isTurned && split.wide.length === 0 && !isLine ? inRows : split;
}
