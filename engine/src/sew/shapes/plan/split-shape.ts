import { growRings, subtractRings } from '../../../lib/geometry/merge-rings';
import { orientRings } from '../../../lib/geometry/offset-ring';
import { areaOfRings } from '../../../lib/geometry/ring-queries';
import { transformRing, type Ring } from '../../../lib/geometry/rings';
import type { Task } from '../../../lib/tasks/task';
import { splitByWidth, type WidthSplit } from '../../../stitches/strokes/split-by-width';
import type { StrokeNetwork, StrokeStyle } from '../../../stitches/strokes/stroke-network';
import { joinAreas } from './join-areas';
import type { Shape } from './shapes-to-sew';

/** The band inside a shape's edge whose middle an outline follows. */
const OUTLINE_BAND_MM = 0.5;
/** Two outlines with less cloth than this between them would run together, so there is one, along the middle. */
const LEAST_OPENING_MM = 0.6;
const SMALLEST_OUTLINED_MM2 = 8;
const SMALL_ENLARGEMENT = 2;
/** Rows across a thinner line would be shorter than a stitch. */
const THINNEST_TURNED_MM = 1;
/** From this width a ground or a band of a gradient is filled: satin would split under lettering, and cannot blend. */
const NARROWEST_FIELD_MM = 2.8;

/** Strokes are found at a fixed fineness, at which a small letter would lose its short bars. So it is enlarged meanwhile. */
function* centreLines(rings: Ring[], style: StrokeStyle): Task<StrokeNetwork[]> {
  const enlarged = rings.map((ring) => transformRing(ring, SMALL_ENLARGEMENT, 0, 0));
  const { networks } = yield* splitByWidth(enlarged, { ...style, source: 'lettering' });
  const reduced = (ring: Ring): Ring => transformRing(ring, 1 / SMALL_ENLARGEMENT, 0, 0);
  for (const station of networks.flatMap(({ strokes }) => strokes.flatMap(({ stations }) => stations))) {
    station.x /= SMALL_ENLARGEMENT;
    station.y /= SMALL_ENLARGEMENT;
    station.widthMm /= SMALL_ENLARGEMENT;
  }
  return networks.map((network) => ({
    ...network,
    rings: network.rings.map(reduced),
    spine: reduced(network.spine),
    widthMm: network.widthMm / SMALL_ENLARGEMENT,
  }));
}

function* edgeLines(area: Ring[], style: StrokeStyle): Task<StrokeNetwork[]> {
  const cores = growRings(area, -OUTLINE_BAND_MM - LEAST_OPENING_MM / 2).flat();
  yield;
  const bands = cores.length > 0 ? subtractRings(area, growRings(cores, LEAST_OPENING_MM / 2).flat()) : [area];
  const networks: StrokeNetwork[] = [];
  for (const band of bands) networks.push(...(yield* splitByWidth(band, { ...style, source: 'logo' })).networks);
  return networks;
}

function* splitOutline(rings: Ring[], style: StrokeStyle): Task<WidthSplit> {
  const networks = yield* (areaOfRings(rings) < SMALLEST_OUTLINED_MM2 ? centreLines : edgeLines)(
    orientRings(rings),
    style,
  );
  for (const { stations } of networks.flatMap(({ strokes }) => strokes))
    for (const station of stations) station.kind = 'bean';
  return { wide: [], networks };
}

function* fillBroadStrokes({ wide, networks }: WidthSplit, whole: Ring[]): Task<WidthSplit> {
  const thin = networks.filter(({ widthMm }) => widthMm < NARROWEST_FIELD_MM);
  if (thin.length === networks.length) return { wide, networks };
  if (thin.length === 0) return { wide: [whole], networks: [] };
  const broad = networks.filter((network) => !thin.includes(network)).map(({ rings }) => rings);
  return { wide: yield* joinAreas([...wide, ...broad].map(orientRings)), networks: thin };
}

/**
 * Cuts a shape into areas sewn in straight rows and networks of strokes: as its stitch type asks, or else by its local
 * width. Satin turns with the shape, as a letter's does, unless it is given a direction.
 */
export function* splitShape(shape: Shape, style: StrokeStyle): Task<WidthSplit> {
  const { rings, stitchType, directionDeg, isGround, fadeThreads } = shape;
  const inRows: WidthSplit = { wide: [rings], networks: [] };
  const isTurned = directionDeg !== undefined;
  if (stitchType === 'outline') return yield* splitOutline(rings, style);
  if (stitchType === 'fill' || (stitchType === 'satin' && isTurned)) return inRows;
  const split = yield* splitByWidth(rings, stitchType === 'satin' ? { ...style, source: 'lettering' } : style);
  const isLine = split.networks.every(({ widthMm }) => widthMm < THINNEST_TURNED_MM);
  if (isTurned && split.wide.length === 0 && !isLine) return inRows;
  return !stitchType && (isGround || fadeThreads) ? yield* fillBroadStrokes(split, rings) : split;
}
