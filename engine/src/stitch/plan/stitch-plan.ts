import { labOfHex } from '../../colour/lab';
import type { StitchSettings } from '../../model/artwork';
import type { SizeMm } from '../../model/design-box';
import type { Fabric } from '../../model/fabric';
import type { ShapeArtwork } from '../../model/shape-artwork';
import type { Task } from '../../tasks/task';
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

export function* planStitches(artwork: ShapeArtwork, settings: StitchSettings, size: SizeMm): Task<StitchPlan> {
  const threadLightness = artwork.threads.map(({ rgb }) => labOfHex(rgb)[0]);
  const draft = yield* layOut(yield* cutPieces(artwork, settings), size, threadLightness);
  const joined = yield* joinGrounds(draft.pieces, draft.borders, draft.ranks);
  const layout = joined ? yield* layOut(joined, size, threadLightness) : draft;
  const anglesRad = yield* chooseAngles(layout.pieces, layout.borders, layout.map);
  return { ...layout, source: artwork.source, fabric: settings.fabric, threadLightness, anglesRad };
}
