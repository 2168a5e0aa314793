import type { ShapeArtwork } from '../../../design/artwork';
import { orientRings } from '../../../lib/geometry/offset-ring';
import { divideRing } from '../../../lib/geometry/polyline';
import { signedRingArea, transformRing, type Ring } from '../../../lib/geometry/rings';
import type { Task } from '../../../lib/tasks/task';
import { easeBetweenLetters } from '../../../stitches/strokes/ease-between-letters';
import type { StrokeNetwork } from '../../../stitches/strokes/stroke-network';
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

export function pieceOf(area: Ring[], labels: Omit<Piece, 'outline' | 'rings' | 'areaMm2'>): Piece {
  const outline = orientRings(area);
  const rings = outline.map((ring) => divideRing(ring, LONGEST_EDGE_MM)).filter((ring) => ring.length > 0);
  return { ...labels, outline, rings, areaMm2: outline.reduce((sum, ring) => sum + signedRingArea(ring), 0) };
}

/** The kept shapes at their final size and centred, cut into pieces by their local width. */
export function* cutPieces(artwork: ShapeArtwork, order: SewOrder): Task<Piece[]> {
  const { source, capHeightMm } = artwork;
  const { scale, fabric, centreMm } = order;
  const shapes = yield* shapesToSew(artwork, order);
  const place = (ring: Ring): Ring => transformRing(ring, scale, -scale * centreMm.x, -scale * centreMm.y);
  const style = { fabric, source, letterHeightMm: capHeightMm && capHeightMm * scale };
  const pieces: Piece[] = [];
  for (const [shapeIndex, { rings, ...labels }] of shapes.entries()) {
    yield { step: 'Choosing stitches', fraction: shapeIndex / shapes.length };
    const { wide, networks } = yield* splitShape({ ...labels, rings: rings.map(place) }, style);
    yield;
    const add = (area: Ring[], network?: StrokeNetwork): void => {
      const piece = pieceOf(area, { ...labels, index: pieces.length, shapeIndex, network });
      if (piece.rings.length > 0) pieces.push(piece);
    };
    for (const area of wide) add(area);
    for (const network of networks) add(network.rings, network);
  }
  if (source === 'lettering') yield* easeBetweenLetters(pieces);
  return pieces;
}
