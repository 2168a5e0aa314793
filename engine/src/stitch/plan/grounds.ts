import type { Task } from '../../tasks/task';
import type { Border } from './borders';
import { joinAreas } from './join-areas';
import { pieceOf, type Piece } from './piece';
import { BARE } from './piece-map';

/** An arm with this much of its sides under later colours is background showing between details, not a stroke. */
const GROUND_SHARE = 0.65;

function isGround(piece: Piece, pieces: Piece[], { sharedMm }: Border, ranks: Int32Array): boolean {
  let [mouthMm, sidesMm, coveredMm] = [0, 0, 0];
  for (const [neighbour, lengthMm] of sharedMm) {
    if (neighbour !== BARE && pieces[neighbour].shapeIndex === piece.shapeIndex) mouthMm += lengthMm;
    else sidesMm += lengthMm;
    if (neighbour !== BARE && ranks[neighbour] > ranks[piece.index]) coveredMm += lengthMm;
  }
  return mouthMm > 0 && coveredMm >= GROUND_SHARE * sidesMm;
}

/**
 * Gives back to a fill its narrow parts that lie between later details, such as a cheek between a nose and an outline,
 * so that it reads as one surface. Returns nothing if there are none.
 */
export function* joinGrounds(pieces: Piece[], borders: Border[], ranks: Int32Array): Task<Piece[] | undefined> {
  const grounds = new Set(
    pieces.filter((piece) => piece.network && isGround(piece, pieces, borders[piece.index], ranks)),
  );
  if (grounds.size === 0) return undefined;
  const partsByShape = new Map([...grounds].map(({ shapeIndex }) => [shapeIndex, [] as Piece[]]));
  const kept: Piece[] = [];
  for (const piece of pieces) {
    const parts = !piece.network || grounds.has(piece) ? partsByShape.get(piece.shapeIndex) : undefined;
    (parts ?? kept).push(piece);
  }
  const joined = kept.map((piece, index) => ({ ...piece, index }));
  for (const parts of partsByShape.values()) {
    const { threadIndex, shapeIndex } = parts[0];
    for (const area of yield* joinAreas(parts.map(({ outline }) => outline))) {
      joined.push(pieceOf(area, { index: joined.length, threadIndex, shapeIndex }));
    }
  }
  return joined;
}
