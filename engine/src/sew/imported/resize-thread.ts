import type { Point } from '../../lib/geometry/point';
import { scaledPoint } from '../../lib/geometry/vectors';
import type { Task } from '../../lib/tasks/task';
import { findTurns } from './find-turns';
import { findZigzags, type Zigzag } from './find-zigzags';
import type { Hole } from './ground';
import { resizeLapsAndRuns } from './laps';
import { lockLength, MOST_LOCK_HOLES, resizeLock } from './locks';
import { resizeZigzag, type Resizing } from './resize-zigzag';
import { mergeTinyStitches } from './tiny-stitches';
import { findWideZigzags } from './wide-zigzags';

const FEWEST_LOCK_STITCHES = 3;
/** The stitches that a lock may lie under. */
const HOLES_PAST_LOCK = 4;
const HOLES_PER_STRETCH = 700;
const TURN_SEARCH_HOLES = 120;

/** Each part is sewn where and when it was, so underlay and travel stay hidden. `sewGap` takes what lies between zigzags. */
function sewInOrder(
  holes: Hole[],
  zigzags: Zigzag[],
  sewZigzag: (zigzag: Zigzag) => void,
  sewGap: (gap: Hole[]) => void,
): void {
  let done = 0;
  for (const zigzag of zigzags) {
    sewGap(holes.slice(done, zigzag.turns[0] + 1));
    sewZigzag(zigzag);
    done = zigzag.turns[zigzag.turns.length - 1];
  }
  sewGap(holes.slice(done));
}

function resizeStretch(stretch: Hole[], resizing: Resizing): void {
  const sewZigzagOf = (holes: Hole[]) => (zigzag: Zigzag) => resizeZigzag(holes, zigzag, resizing);
  const sewRuns = (run: Hole[]): void => resizeLapsAndRuns(run, resizing);
  const sewGap = (gap: Hole[]): void =>
    sewInOrder(gap, findWideZigzags(gap, resizing.ground), sewZigzagOf(gap), sewRuns);
  const holes = mergeTinyStitches(stretch);
  sewInOrder(holes, findZigzags(holes), sewZigzagOf(holes), sewGap);
}

/**
 * Long work is done in stretches. One that ends on a turn joins the next without a seam, if that is where a
 * zigzag begins or well inside it: a row or two cut off from the rest would not be recognized.
 */
function stretchEnd(holes: Point[], start: number, end: number): number {
  const earliest = start + HOLES_PER_STRETCH;
  if (earliest + 2 * TURN_SEARCH_HOLES > end) return end;
  const searched = holes.slice(earliest, earliest + TURN_SEARCH_HOLES);
  const [longest] = findZigzags(searched).sort((one, other) => other.turns.length - one.turns.length);
  if (!longest) return earliest + (findTurns(searched)[0] ?? 0);
  const { turns } = longest;
  const beginsHere = turns[0] > turns[2] - turns[1];
  return earliest + turns[beginsHere ? 0 : turns.length >> 1];
}

/** Resizes one unbroken thread about the origin. */
export function* resizeThread(holes: Hole[], resizing: Resizing): Task<void> {
  const { scale, sew } = resizing;
  // A short thread shares its holes between both locks.
  const first = Math.min(lockLength(holes), Math.max(FEWEST_LOCK_STITCHES, (holes.length - 1) >> 1));
  const last = holes.length - 1 - lockLength(holes.slice(Math.max(first, holes.length - MOST_LOCK_HOLES)).reverse());
  const opening = resizeLock(holes.slice(0, first + HOLES_PAST_LOCK), first, scale);
  const closing = resizeLock(
    holes.slice(Math.max(0, last + 1 - HOLES_PAST_LOCK)).reverse(),
    holes.length - 1 - last,
    scale,
  );
  Object.assign(holes[first], scaledPoint(opening.joint, 1 / scale));
  Object.assign(holes[last], scaledPoint(closing.joint, 1 / scale));
  sew([...opening.holes, opening.joint]);
  for (let start = first, end; start < last; start = end) {
    end = stretchEnd(holes, start, last);
    resizeStretch(holes.slice(start, end + 1), resizing);
    yield;
  }
  sew(closing.holes.reverse());
}
