import type { StitchSettings } from '../../model/artwork';
import type { SizeMm } from '../../model/design-box';
import type { Fabric } from '../../model/fabric';
import type { ShapeArtwork } from '../../model/shape-artwork';
import type { Task } from '../../tasks/task';
import { surveyBorders, type Border } from './borders';
import { chooseAngles } from './fill-angles';
import { cutPieces, type Piece } from './piece';
import { mapPieces, type PieceMap } from './piece-map';
import { blockRanks, orderBlocks, type Block } from './sewing-order';

/** What is sewn where and when. The lists other than `blocks` have one entry a piece. */
export interface StitchPlan {
  fabric: Fabric;
  pieces: Piece[];
  map: PieceMap;
  borders: Border[];
  blocks: Block[];
  /** The place of each piece's block in `blocks`. */
  ranks: Int32Array;
  anglesRad: number[];
}

export function* planStitches(artwork: ShapeArtwork, settings: StitchSettings, size: SizeMm): Task<StitchPlan> {
  const pieces = yield* cutPieces(artwork, settings);
  const map = yield* mapPieces(pieces, size);
  const borders = yield* surveyBorders(pieces, map);
  const blocks = yield* orderBlocks(pieces, borders, artwork.threads);
  const anglesRad = yield* chooseAngles(pieces, borders, map);
  return { fabric: settings.fabric, pieces, map, borders, blocks, ranks: blockRanks(blocks), anglesRad };
}
