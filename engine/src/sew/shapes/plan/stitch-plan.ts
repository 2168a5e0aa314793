import type { ShapeArtwork } from '../../../design/artwork';
import type { SizeMm } from '../../../design/design-box';
import type { Fabric } from '../../../design/fabric';
import { labOfHex } from '../../../lib/colour/lab';
import type { Task } from '../../../lib/tasks/task';
import type { SewOrder } from '../../sewing';
import { surveyBorders, type Border } from './borders';
import { chooseAngles } from './fill-angles';
import { joinGrounds } from './grounds';
import { cutPieces, type Piece } from './piece';
import { mapPieces, type PieceMap } from './piece-map';
import { blockRanks, orderBlocks, type Block } from './sewing-order';

/** What lies where, and in what order. `borders` and `ranks` have one entry a piece. */
interface Layout {
  pieces: Piece[];
  map: PieceMap;
  borders: Border[];
  blocks: Block[];
  /** The place of each piece's block in `blocks`. */
  ranks: Int32Array;
}

export interface StitchPlan extends Layout {
  source: ShapeArtwork['source'];
  fabric: Fabric;
  threadLightness: number[];
  /** For each piece. */
  anglesRad: number[];
}

function* layOut(pieces: Piece[], size: SizeMm, threadLightness: number[]): Task<Layout> {
  const map = yield* mapPieces(pieces, size);
  const borders = yield* surveyBorders(pieces, map);
  const blocks = yield* orderBlocks(pieces, borders, threadLightness);
  return { pieces, map, borders, blocks, ranks: blockRanks(blocks) };
}

export function* planStitches(artwork: ShapeArtwork, order: SewOrder): Task<StitchPlan> {
  const { size, fabric } = order;
  const threadLightness = order.threads.map(({ rgb }) => labOfHex(rgb)[0]);
  const draft = yield* layOut(yield* cutPieces(artwork, order), size, threadLightness);
  const joined = yield* joinGrounds(draft.pieces, draft.borders, draft.ranks);
  const layout = joined ? yield* layOut(joined, size, threadLightness) : draft;
  const anglesRad = yield* chooseAngles(layout.pieces, layout.borders, layout.map);
  return { ...layout, source: artwork.source, fabric, threadLightness, anglesRad };
}
