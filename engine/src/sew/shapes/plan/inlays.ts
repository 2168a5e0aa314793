import type { Border } from './borders';
import type { Piece } from './piece';
import { NO_PIECE } from './piece-map';

const WIDEST_INLAY_MM = 3;
/** A shape with this much of its area in fills is a field, though it narrows to strokes between letters. */
const FIELD_FILL_SHARE = 0.6;
/** An inlay has this much of its border on fields. The rest, such as a letter's counter, is mostly their thread too. */
const ON_FIELD_SHARE = 0.5;
const IN_THREAD_SHARE = 0.85;

function fieldShapes(pieces: Piece[]): Set<number> {
  const surplusMm2 = new Map<number, number>();
  for (const { shapeIndex, areaMm2, network } of pieces) {
    surplusMm2.set(shapeIndex, (surplusMm2.get(shapeIndex) ?? 0) + areaMm2 * (Number(!network) - FIELD_FILL_SHARE));
  }
  return new Set([...surplusMm2].flatMap(([shapeIndex, surplus]) => (surplus > 0 ? [shapeIndex] : [])));
}

/** For each piece that is a thin stroke set in a field of one thread, as small lettering is, that thread. */
export function findInlays(pieces: Piece[], borders: Border[]): (number | undefined)[] {
  const fields = fieldShapes(pieces);
  return pieces.map(({ network, index }) => {
    if (!network || network.widthMm > WIDEST_INLAY_MM) return undefined;
    const sides = [...borders[index].sharedMm];
    const lengthBeside = (isCounted: (other: Piece) => boolean): number =>
      sides.reduce(
        (sum, [other, lengthMm]) => sum + (other !== NO_PIECE && isCounted(pieces[other]) ? lengthMm : 0),
        0,
      );
    const borderMm = sides.reduce((sum, [, lengthMm]) => sum + lengthMm, 0);
    if (lengthBeside(({ shapeIndex }) => fields.has(shapeIndex)) < ON_FIELD_SHARE * borderMm) return undefined;
    const threads = new Set(sides.flatMap(([other]) => (other === NO_PIECE ? [] : [pieces[other].threadIndex])));
    return [...threads].find(
      (thread) => lengthBeside(({ threadIndex }) => threadIndex === thread) >= IN_THREAD_SHARE * borderMm,
    );
  });
}
