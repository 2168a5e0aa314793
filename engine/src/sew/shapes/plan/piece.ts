import type { ShapeArtwork } from '../../../design/artwork';
import { orientRings } from '../../../lib/geometry/offset-ring';
import { divideRing } from '../../../lib/geometry/polyline';
import { signedRingArea, transformRing, type Ring } from '../../../lib/geometry/rings';
import { rememberEach } from '../../../lib/tasks/remember';
import type { Task } from '../../../lib/tasks/task';
import { easeBetweenLetters } from '../../../stitches/strokes/ease-between-letters';
import type { StrokeNetwork, StrokeStyle } from '../../../stitches/strokes/stroke-network';
import type { SewOrder } from '../../sewing';
import { shapesToSew, type Shape } from './shapes-to-sew';
import { splitShape } from './split-shape';

/** Short enough that one look across an edge tells what lies beside all of it. */
const LONGEST_EDGE_MM = 0.8;

/** What is sewn in one go: an area of tatami, or a network of strokes. */
export interface Piece extends Omit<Shape, 'rings'> {
  /** Its place in the list of pieces. */
  index: number;
  shapeIndex: number;
  /** At the final size, and oriented. */
  outline: Ring[];
  /** The outline divided into short edges. */
  rings: Ring[];
  areaMm2: number;
  network?: StrokeNetwork;
}

export type Cut = Pick<Piece, 'outline' | 'rings' | 'areaMm2' | 'network'>;

export function cutOf(area: Ring[], network?: StrokeNetwork): Cut {
  const outline = orientRings(area);
  const rings = outline.map((ring) => divideRing(ring, LONGEST_EDGE_MM)).filter((ring) => ring.length > 0);
  return { outline, rings, network, areaMm2: outline.reduce((sum, ring) => sum + signedRingArea(ring), 0) };
}

function* cutShape(shape: Shape, style: StrokeStyle): Task<Cut[]> {
  const { wide, networks } = yield* splitShape(shape, style);
  yield;
  const cuts = [...wide.map((area) => cutOf(area)), ...networks.map((network) => cutOf(network.rings, network))];
  return cuts.filter(({ rings }) => rings.length > 0);
}

const lastCuts = rememberEach<Cut[]>();

/** The kept shapes at their final size and centred, cut into pieces by their local width. */
export function* cutPieces(artwork: ShapeArtwork, order: SewOrder): Task<Piece[]> {
  const { source, capHeightMm } = artwork;
  const { scale, fabric, centreMm } = order;
  const shapes = yield* shapesToSew(artwork, order);
  const place = (ring: Ring): Ring => transformRing(ring, scale, -scale * centreMm.x, -scale * centreMm.y);
  const style = { fabric, source, letterHeightMm: capHeightMm && capHeightMm * scale, isLogo: source === 'logo' };
  const pieces: Piece[] = [];
  for (const [shapeIndex, { rings, ...labels }] of shapes.entries()) {
    yield { step: 'Choosing stitches', fraction: shapeIndex / shapes.length };
    const cut = (): Task<Cut[]> => cutShape({ ...labels, rings: rings.map(place) }, style);
    const { stitchType, directionDeg, isGround, fadeThreads } = labels;
    const inputs = [scale, centreMm, style, stitchType, directionDeg !== undefined, isGround || !!fadeThreads];
    // Letters are eased against each other afterwards, so they cannot be used again.
    const cuts = yield* source === 'lettering' ? cut() : lastCuts(rings, inputs, cut);
    for (const each of cuts) pieces.push({ ...labels, ...each, index: pieces.length, shapeIndex });
  }
  if (source === 'lettering') yield* easeBetweenLetters(pieces);
  return pieces;
}
