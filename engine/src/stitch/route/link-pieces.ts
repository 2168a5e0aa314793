import type { Task } from '../../tasks/task';
import type { StitchPlan } from '../plan/stitch-plan';
import type { CoverGrid } from './cover-grid';
import { addHiddenLinks } from './hidden-links';
import { LinkForest } from './link-forest';
import { nearPairs, type NearPair } from './near-pairs';

/** Outlines this close touch, given how far apart their points are. */
const TOUCHING_MM = 0.45;
/** The longest link that may lie in plain sight: compensation covers some of it, and the rest is not seen. */
const LONGEST_HOP_MM = 1.2;

function joinPairs(forest: LinkForest, pairs: NearPair[], mostGapMm: number): void {
  for (const { from, to, holes, gapMm } of pairs) {
    if (gapMm <= mostGapMm && !forest.areJoined(from, to)) forest.join(from, to, holes);
  }
}

/** Joins the pieces of each block: where they touch, then under later stitching, then by hops too short to see. */
export function* linkPieces(plan: StitchPlan, cover?: CoverGrid): Task<LinkForest> {
  const { pieces, blocks } = plan;
  const forest = new LinkForest(pieces.length);
  for (const [rank, block] of blocks.entries()) {
    const wantedSize = forest.size + block.length - 1;
    const pairs = yield* nearPairs(block, LONGEST_HOP_MM);
    joinPairs(forest, pairs, TOUCHING_MM);
    const canHide = cover && rank < blocks.length - 1;
    if (canHide && forest.size < wantedSize) yield* addHiddenLinks(forest, plan, cover, { rank, wantedSize });
    joinPairs(forest, pairs, LONGEST_HOP_MM);
  }
  return forest;
}
