import type { ShapeArtwork } from '../../design/artwork';
import type { Pattern } from '../../design/pattern';
import { InputError } from '../../lib/input-error';
import { portion, type Task } from '../../lib/tasks/task';
import { thinOut } from '../../stitches/density/thin-out';
import { Needle } from '../../stitches/needle';
import type { SewOrder } from '../sewing';
import { sewKnockDown } from './knock-down';
import { planStitches, type StitchPlan } from './plan/stitch-plan';
import { mapCover } from './route/cover-grid';
import { linkPieces } from './route/link-pieces';
import { sewBlock, type Sewing } from './route/sew-block';
import { stretchToSize } from './stretch-to-size';

const PLANNING_SHARE = 0.5;

function* sewPlan(needle: Needle, plan: StitchPlan): Task<void> {
  // A single colour has nothing later to hide under, and its underlay already holds a pile down.
  const cover = plan.blocks.length > 1 ? yield* mapCover(plan) : undefined;
  const forest = yield* linkPieces(plan, cover);
  if (cover && plan.fabric === 'towel') yield* sewKnockDown(needle, plan, cover);
  const sewing: Sewing = {
    plan,
    forest,
    needle,
    keepsOrder: plan.source === 'lettering',
    sewers: new Map(),
    sewnCount: 0,
  };
  for (const block of plan.blocks) yield* sewBlock(sewing, block);
}

/** Stitches a logo, drawing or lettering. */
export function* stitchShapes(artwork: ShapeArtwork, order: SewOrder): Task<Pattern> {
  const { size, threads } = order;
  const plan = yield* portion(0, PLANNING_SHARE, planStitches(artwork, order));
  const needle = new Needle(size);
  yield* portion(PLANNING_SHARE, 1, sewPlan(needle, plan));
  const pattern = needle.finish(threads);
  if (pattern.x.length === 0) throw new InputError('The design is too small to stitch.');
  if (artwork.source !== 'lettering') yield* stretchToSize(pattern, size);
  return yield* thinOut(pattern);
}
