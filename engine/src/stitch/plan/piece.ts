import { orientRings } from '../../geometry/offset-ring';
import { divideRing } from '../../geometry/polyline';
import { signedRingArea, transformRing, type Ring } from '../../geometry/rings';
import type { StitchSettings } from '../../model/artwork';
import { keptBoundsMm } from '../../model/design-box';
import type { ShapeArtwork } from '../../model/shape-artwork';
import type { Task } from '../../tasks/task';
import { splitByWidth } from '../strokes/split-by-width';
import type { StrokeNetwork } from '../strokes/stroke-network';

/** Short enough that one look across an edge tells what lies beside all of it. */
const LONGEST_EDGE_MM = 0.8;

/** What is sewn in one go: an area of tatami, or a network of strokes. */
export interface Piece {
  /** Its place in the list of pieces. */
  index: number;
  threadIndex: number;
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
export function* cutPieces(artwork: ShapeArtwork, { scalePct, fabric, droppedThreads }: StitchSettings): Task<Piece[]> {
  const { shapes, source, capHeightMm } = artwork;
  const scale = scalePct / 100;
  const { minX, minY, maxX, maxY } = keptBoundsMm(artwork, droppedThreads);
  const place = (ring: Ring): Ring =>
    transformRing(ring, scale, (-scale * (minX + maxX)) / 2, (-scale * (minY + maxY)) / 2);
  const style = { fabric, source, letterHeightMm: capHeightMm && capHeightMm * scale };
  const pieces: Piece[] = [];
  for (const [shapeIndex, { threadIndex, rings }] of shapes.entries()) {
    if (droppedThreads.includes(threadIndex)) continue;
    yield { step: 'Choosing stitches', fraction: shapeIndex / shapes.length };
    const { wide, networks } = yield* splitByWidth(rings.map(place), style);
    yield;
    const add = (area: Ring[], network?: StrokeNetwork): void => {
      const piece = pieceOf(area, { index: pieces.length, threadIndex, shapeIndex, network });
      if (piece.rings.length > 0) pieces.push(piece);
    };
    for (const area of wide) add(area);
    for (const network of networks) add(network.rings, network);
  }
  return pieces;
}
