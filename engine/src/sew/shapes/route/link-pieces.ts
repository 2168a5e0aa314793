import type { Task } from '../../../lib/tasks/task';
import { NO_PIECE, pieceAt } from '../plan/piece-map';
import type { StitchPlan } from '../plan/stitch-plan';
import type { CoverGrid } from './cover-grid';
import { addHiddenLinks } from './hidden-links';
import { LinkForest } from './link-forest';
import { nearPairs, type NearPair } from './near-pairs';

/** Outlines this close touch, given how far apart their points are. */
const TOUCHING_MM = 0.45;
/** The longest link that may lie in plain sight. Compensation covers its ends. */
const PLAIN_HOP_MM: Record<StitchPlan['source'], number> = { logo: 0.8, drawing: 1.2, writing: 0.6, lettering: 0.8 };
/** A thread between two separate letters shows unless their satins meet. */
const LETTERS_MEET_MM = 0.25;
const DOT_MM2 = 0.8;
/** A link may be longer over a later colour, or an earlier one of about its own lightness. */
const FAINT_HOP_MM = 2;
const FAINT_LIGHTNESS_GAP = 15;
const HOP_SAMPLES = [0.25, 0.5, 0.75];

function isFaint(
  { map, pieces, ranks, threadLightness }: StitchPlan,
  { from, holes: [x, y, toX, toY] }: NearPair,
): boolean {
  const lightnessOf = (piece: number): number => threadLightness[pieces[piece].threadIndex];
  return HOP_SAMPLES.every((share) => {
    const under = pieceAt(map, x + (toX - x) * share, y + (toY - y) * share);
    if (under === NO_PIECE) return false;
    return ranks[under] > ranks[from] || Math.abs(lightnessOf(under) - lightnessOf(from)) < FAINT_LIGHTNESS_GAP;
  });
}

/** Between a logo's single-line letters a thread reads as one more stroke, and from a dot it makes an l of an i. */
function bridgesLetters(plan: StitchPlan, pair: NearPair): boolean {
  const ends = [plan.pieces[pair.from], plan.pieces[pair.to]];
  if (ends[0].shapeIndex === ends[1].shapeIndex || pair.gapMm <= LETTERS_MEET_MM) return false;
  const isFine = ends.some(({ stitchType, areaMm2 }) => stitchType === 'outline' || areaMm2 < DOT_MM2);
  return plan.source === 'lettering' || (plan.source === 'logo' && isFine && !isFaint(plan, pair));
}

function joinPairs(forest: LinkForest, pairs: NearPair[], canJoin: (pair: NearPair) => boolean): void {
  for (const pair of pairs) {
    if (!forest.areJoined(pair.from, pair.to) && canJoin(pair)) forest.join(pair.from, pair.to, pair.holes);
  }
}

/** Joins the pieces of each block: where they touch, then under later stitching, then by hops too short to see. */
export function* linkPieces(plan: StitchPlan, cover?: CoverGrid): Task<LinkForest> {
  const { pieces, blocks } = plan;
  const plainHopMm = PLAIN_HOP_MM[plan.source];
  const forest = new LinkForest(pieces.length);
  for (const [rank, block] of blocks.entries()) {
    const wantedSize = forest.size + block.length - 1;
    const near = yield* nearPairs(block, blocks.length > 1 ? FAINT_HOP_MM : plainHopMm);
    const pairs = near.filter((pair) => !bridgesLetters(plan, pair));
    joinPairs(forest, pairs, ({ gapMm }) => gapMm <= TOUCHING_MM);
    const canHide = cover && rank < blocks.length - 1;
    if (canHide && forest.size < wantedSize) yield* addHiddenLinks(forest, plan, cover, { rank, wantedSize });
    joinPairs(forest, pairs, (pair) => pair.gapMm <= plainHopMm || isFaint(plan, pair));
  }
  return forest;
}
