import type { ImportedArtwork } from '../../design/artwork';
import { centrePattern, measureBounds } from '../../design/centre-pattern';
import type { Pattern } from '../../design/pattern';
import { portion, type Task } from '../../lib/tasks/task';
import { thinOut } from '../../stitches/density/thin-out';
import type { SewOrder } from '../sewing';
import { addPasses } from './add-passes';
import { dropLoops } from './drop-loops';
import { Ground } from './ground';
import { keptBlocks } from './kept-blocks';
import { withLongSatinSewn } from './long-satin';
import { resizeThread } from './resize-thread';
import { holesInMm, Rewrite } from './rewrite';
import { findRunAreas, type RunAreas } from './run-areas';
import { ThreadTally } from './thread-tally';

const RECOGNIZING_SHARE = 0.7;
const HOLES_PER_STRETCH = 300;
/** As dense as the worst spots of professional designs, and no denser. */
const SHRUNK_LIMITS = { threadMm: 24, holes: 14 };

/** Sews the runs of a resized draft again, with as much thread added or left out as keeps `areas` at their density. */
function* evenOutRuns(draft: Rewrite, areas: RunAreas, scale: number): Task<Pattern> {
  const pattern = draft.build();
  const isRun = draft.runFlags();
  const tally = new ThreadTally(draft.reach, scale);
  yield* tally.survey(pattern, areas);
  const evenOut = scale > 1 ? addPasses : dropLoops;
  const out = new Rewrite(pattern, draft.reach);
  yield* out.eachThread(function* (start, end) {
    const holes = yield* holesInMm(pattern, start, end);
    out.sew([holes[0]]);
    for (let from = 1, to = 1; from < holes.length; from = to) {
      while (to < holes.length && to < from + HOLES_PER_STRETCH && isRun[start + to] === isRun[start + from]) to++;
      out.sew(isRun[start + from] ? evenOut(holes.slice(from - 1, to), areas, tally) : holes.slice(from, to));
      yield;
    }
  });
  return out.build();
}

/**
 * An opened file at a new size, centred. Satin, fill and areas of running stitch keep their thread per area, and every
 * jump, trim and stop stays as it was. At 100% no stitch changes.
 */
export function* resizeImport(artwork: ImportedArtwork, order: SewOrder): Task<Pattern> {
  const { scale } = order;
  const kept = keptBlocks(artwork.stitches, order);
  const bounds = yield* measureBounds(kept);
  if (scale === 1) return yield* centrePattern(kept, bounds);
  const source = { ...kept, commands: withLongSatinSewn(kept) };
  const ground = new Ground(source, bounds);
  yield* ground.survey();
  const { centre } = ground;
  const reach = { x: Math.floor((bounds.maxX - centre.x) * scale), y: Math.floor((bounds.maxY - centre.y) * scale) };
  const draft = new Rewrite(source, reach);
  const resizing = { scale, ground, recognized: new Uint8Array(source.x.length), sew: draft.sew };
  const resizeThreads = draft.eachThread(function* (start, end) {
    yield* resizeThread(yield* holesInMm(source, start, end, centre), resizing);
  });
  yield* portion(0, RECOGNIZING_SHARE, resizeThreads);
  const areas = yield* findRunAreas(resizing);
  const resized = areas ? yield* portion(RECOGNIZING_SHARE, 1, evenOutRuns(draft, areas, scale)) : draft.build();
  return scale < 1 ? yield* thinOut(resized, SHRUNK_LIMITS) : resized;
}
