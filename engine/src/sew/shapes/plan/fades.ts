import type { Border } from './borders';
import type { Piece } from './piece';
import { NO_PIECE, pieceAt, type PieceMap } from './piece-map';

/** A later fill's rows run on into the next band of a gradient by up to this, and this share of the band. */
const DEEPEST_BLEND_MM = 9;
const BLEND_SHARE = 0.7;
const SOUNDING_MM = 0.4;
/** Steps of this share spread the rows' lengths evenly, with no two alike side by side. */
const GOLDEN = 0.618034;

export function fadesInto(piece: Piece, other?: Piece): boolean {
  return !!other && !piece.network && !other.network && !!piece.fadeThreads?.includes(other.threadIndex);
}

/** The fills of each gradient, with the angle that crosses its bands. Rows at one angle blend where they overlap. */
export function findGradients(pieces: Piece[], borders: Border[]): { fills: Set<number>; angleRad: number }[] {
  const gradients: { fills: Set<number>; angleRad: number }[] = [];
  for (const first of pieces) {
    if (!first.fadeThreads || gradients.some(({ fills }) => fills.has(first.index))) continue;
    const fills = new Set([first.index]);
    let [cos, sin] = [0, 0];
    for (const index of fills) {
      for (const { neighbour, outX, outY, lengthMm } of borders[index].edges.flat()) {
        if (!fadesInto(pieces[index], pieces[neighbour])) continue;
        fills.add(neighbour);
        // Doubled angles, so that opposite ways add up.
        cos += lengthMm * (outX * outX - outY * outY);
        sin += lengthMm * 2 * outX * outY;
      }
    }
    if (fills.size > 1) gradients.push({ fills, angleRad: Math.atan2(sin, cos) / 2 });
  }
  return gradients;
}

/**
 * How far a row that ends at (x, y), heading along (wayX, wayY), runs on over the earlier bands of its gradient. Ever
 * fewer rows reach in, so the thread's spacing opens from full to none.
 */
export function overrunOf(piece: Piece, pieces: Piece[], map: PieceMap, ranks: Int32Array) {
  return (x: number, y: number, wayX: number, wayY: number, row: number): number => {
    const band = pieceAt(map, x + wayX * SOUNDING_MM, y + wayY * SOUNDING_MM);
    if (band === NO_PIECE || ranks[band] >= ranks[piece.index] || !fadesInto(piece, pieces[band])) return 0;
    const isInBand = (mm: number): boolean => {
      const over = pieceAt(map, x + wayX * mm, y + wayY * mm);
      return (
        over !== NO_PIECE && (ranks[over] > ranks[piece.index] || pieces[over].threadIndex === pieces[band].threadIndex)
      );
    };
    let roomMm = SOUNDING_MM;
    while (BLEND_SHARE * roomMm < DEEPEST_BLEND_MM && isInBand(roomMm + SOUNDING_MM)) roomMm += SOUNDING_MM;
    // Later stitching hides a row, but gives it no reason to run on.
    while (ranks[pieceAt(map, x + wayX * roomMm, y + wayY * roomMm)] > ranks[piece.index] && roomMm > SOUNDING_MM)
      roomMm -= SOUNDING_MM;
    return BLEND_SHARE * roomMm * (((row >> 1) * GOLDEN) % 1);
  };
}
