import { signedRingArea } from '../../../lib/geometry/rings';
import { quantile } from '../../../lib/raster/quantile';
import { sumOf } from '../../../lib/sum';
import { rememberEach } from '../../../lib/tasks/remember';
import type { Task } from '../../../lib/tasks/task';
import type { StrokeNetwork } from '../../../stitches/strokes/stroke-network';
import type { Border, Edge } from './borders';
import { joinAreas } from './join-areas';
import { cutOf, type Cut, type Piece } from './piece';
import { NO_PIECE } from './piece-map';

/** An arm with this much of its sides under later colours is background showing between details, not a stroke. */
const GROUND_SHARE = 0.65;
/** A broad band is a backdrop when this much of its outline goes round much thinner strokes inside it. */
const BACKDROP_SHARE = 0.3;
const NARROWEST_BACKDROP_MM = 3.5;
const DETAIL_WIDTH_SHARE = 0.6;
const NARROWEST_SETTING_MM = 2.6;
const UNEVEN_WIDTHS = 1.9;
const MOST_SETTING_HOLES = 3;
/** Area over the rim's length squared: a disc has 0.08, and a square 0.0625. */
const LEAST_PLUMPNESS = 0.055;

const lastJoined = rememberEach<Cut[]>();

function isBackdrop(widthMm: number, pieces: Piece[], { edges }: Border): boolean {
  if (widthMm < NARROWEST_BACKDROP_MM) return false;
  const lengthOf = (some: Edge[]): number => some.reduce((sum, { lengthMm }) => sum + lengthMm, 0);
  const isByDetail = ({ neighbour }: Edge): boolean =>
    neighbour !== NO_PIECE && (pieces[neighbour].network?.widthMm ?? Infinity) < DETAIL_WIDTH_SHARE * widthMm;
  return lengthOf(edges.slice(1).flat().filter(isByDetail)) >= BACKDROP_SHARE * lengthOf(edges.flat());
}

/** The disc round an emblem swells and narrows, where an outline keeps its width. */
function isSetting({ widthMm, strokes, rings }: StrokeNetwork, { edges }: Border): boolean {
  const holes = edges.slice(1).flat();
  if (
    widthMm < NARROWEST_SETTING_MM ||
    2 * holes.filter(({ neighbour }) => neighbour !== NO_PIECE).length <= holes.length
  )
    return false;
  const rimMm = sumOf(edges[0].map(({ lengthMm }) => lengthMm));
  if (edges.length > MOST_SETTING_HOLES + 1 || Math.abs(signedRingArea(rings[0])) < LEAST_PLUMPNESS * rimMm ** 2)
    return false;
  const widthsMm = strokes.flatMap(({ stations }) => stations.map((station) => station.widthMm));
  return quantile(widthsMm, 0.9) > UNEVEN_WIDTHS * quantile(widthsMm, 0.1);
}

function isCoveredArm(piece: Piece, pieces: Piece[], { sharedMm }: Border, ranks: Int32Array): boolean {
  let [mouthMm, sidesMm, coveredMm] = [0, 0, 0];
  for (const [neighbour, lengthMm] of sharedMm) {
    if (neighbour !== NO_PIECE && pieces[neighbour].shapeIndex === piece.shapeIndex) mouthMm += lengthMm;
    else sidesMm += lengthMm;
    if (neighbour !== NO_PIECE && ranks[neighbour] > ranks[piece.index]) coveredMm += lengthMm;
  }
  return mouthMm > 0 && coveredMm >= GROUND_SHARE * sidesMm;
}

/**
 * Turns into fill the strokes that are really background, such as a cheek between a nose and an outline or the disc
 * behind a monogram, so that each reads as one surface. Returns nothing if there are none.
 */
export function* joinGrounds(pieces: Piece[], borders: Border[], ranks: Int32Array): Task<Piece[] | undefined> {
  const isGround = (piece: Piece): boolean => {
    const { network, index, stitchType } = piece;
    return (
      !!network &&
      !stitchType &&
      (isCoveredArm(piece, pieces, borders[index], ranks) ||
        isBackdrop(network.widthMm, pieces, borders[index]) ||
        isSetting(network, borders[index]))
    );
  };
  const grounds = new Set(pieces.filter(isGround));
  if (grounds.size === 0) return undefined;
  const partsByShape = new Map([...grounds].map(({ shapeIndex }) => [shapeIndex, [] as Piece[]]));
  const kept: Piece[] = [];
  for (const piece of pieces) {
    const parts = !piece.network || grounds.has(piece) ? partsByShape.get(piece.shapeIndex) : undefined;
    (parts ?? kept).push(piece);
  }
  const joined = kept.map((piece, index) => ({ ...piece, index }));
  for (const parts of partsByShape.values()) {
    const outlines = parts.map(({ outline }) => outline);
    const cuts = yield* lastJoined(
      outlines[0],
      parts.map(({ areaMm2 }) => areaMm2),
      function* () {
        return (yield* joinAreas(outlines)).map((area) => cutOf(area));
      },
    );
    for (const cut of cuts) joined.push({ ...parts[0], ...cut, index: joined.length });
  }
  return joined;
}
