import { Command, UNITS_PER_MM, type Pattern } from '../../design/pattern';
import { longestSide, type Bounds } from '../../lib/geometry/bounds';
import { inChunks, type Task } from '../../lib/tasks/task';
import { MAX_DESIGN_MM } from '../limits';
import { longestStay, MOST_IN_A_ROW_ON_ONE_SPOT } from '../piles';
import type { Evidence } from './format-reader';
import { blanked, scrambled, unreadable } from './unreadable';

// Real headers are often wrong, and real designs are sometimes strange. So a file is refused only for what no design
// does, or where its stitches look like damage and the rest of the file does not vouch for them.

type Holes = Pick<Pattern, 'x' | 'y' | 'commands'>;

/** Erased memory reads as one tiny move again and again. So many are no design; a few confirm other signs. */
const MOST_CREEPING_STITCHES = { anywhere: 100, inDoubt: 5 };
const SIZE_SLACK_MM = 1;
const CLEARLY_LARGER_MM = 3;
/** No home hoop is larger, so a design past this and far past its header's size has run away. */
const RUNAWAY = { sideMm: 360, timesPromised: 1.5 };
/** Of stitches made from random bytes, three in five are erratic. In real designs it is at most one in five. */
const ERRATIC = { window: 64, most: 27 };
const LEAST_ERRATIC_SQUARED = (4.5 * UNITS_PER_MM) ** 2;
const LIKE_LENGTH_MM = 0.6;
/** The cosine past which a stitch turns back, as in satin of any width. */
const TURNS_BACK = -0.9;
const HOLES_PER_CHUNK = 8192;

/** Runs of one move of at most a tenth of a millimetre each way: the longest, and the one that ends the design. */
interface Creep {
  longest: number;
  last: number;
}

function followCreep({ x, y }: Holes, start: number, end: number, creep: Creep): void {
  let run = creep.last;
  for (let i = start, fromX = x[start - 1]; i < end; i++) {
    const dx = x[i] - fromX;
    fromX += dx;
    const dy = dx * dx > 1 ? Infinity : y[i] - y[i - 1];
    run = dy * dy <= 1 && dx === x[i - 1] - x[i - 2] && dy === y[i - 1] - y[i - 2] ? run + 1 : 0;
    if (run !== 0 && run > creep.longest) creep.longest = run;
  }
  creep.last = run;
}

/** Long, unlike the two before it in length, and not a turn back. */
function isErratic({ x, y, commands }: Holes, i: number): boolean {
  const dx = x[i] - x[i - 1];
  const dy = y[i] - y[i - 1];
  if (dx * dx + dy * dy < LEAST_ERRATIC_SQUARED || commands[i] !== Command.Stitch) return false;
  const lastX = x[i - 1] - x[i - 2];
  const lastY = y[i - 1] - y[i - 2];
  const length = Math.hypot(dx, dy);
  const last = Math.hypot(lastX, lastY);
  const earlier = Math.hypot(x[i - 2] - x[i - 3], y[i - 2] - y[i - 3]);
  return (
    Math.min(Math.abs(length - last), Math.abs(length - earlier)) > LIKE_LENGTH_MM * UNITS_PER_MM &&
    dx * lastX + dy * lastY > TURNS_BACK * length * last
  );
}

function* hasErraticStretch(holes: Holes): Task<boolean> {
  const erratic: number[] = [];
  yield* inChunks(holes.x.length, HOLES_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) if (isErratic(holes, i)) erratic.push(i);
  });
  return erratic.some((hole, k) => hole - erratic[k - ERRATIC.most] < ERRATIC.window);
}

/** By how much the design's long and short sides exceed the header's. Some programs turn one and not the other. */
function excessMm({ minX, minY, maxX, maxY }: Bounds, promised: number[]): number[] {
  return [Math.max, Math.min].map((side) => (side(maxX - minX, maxY - minY) - side(...promised)) / UNITS_PER_MM);
}

/** Throws unless the holes that were read can be what the file's maker saved. */
export function* checkStitches(holes: Holes, bounds: Bounds, evidence: Evidence): Task<void> {
  const sideMm = longestSide(bounds) / UNITS_PER_MM;
  const creep = { longest: 0, last: 0 };
  yield* inChunks(holes.x.length - 1, 2 * HOLES_PER_CHUNK, (start, end) =>
    followCreep(holes, start + 1, end + 1, creep),
  );
  const creepInDoubt = evidence.isWhole === false ? creep.longest : evidence.isWhole ? 0 : creep.last;
  if (
    (yield* longestStay(holes)) > MOST_IN_A_ROW_ON_ONE_SPOT ||
    creep.longest > MOST_CREEPING_STITCHES.anywhere ||
    creepInDoubt > MOST_CREEPING_STITCHES.inDoubt
  ) {
    throw blanked();
  }
  if (sideMm <= 0) throw unreadable('it holds no stitches');
  if (sideMm > MAX_DESIGN_MM) throw unreadable('it is damaged, or is not an embroidery design');
  const { sizeUnits, isWhole, hasOddRecords } = evidence;
  const excess = sizeUnits ? excessMm(bounds, sizeUnits) : [0, 0];
  if (isWhole && excess.every((mm) => Math.abs(mm) <= SIZE_SLACK_MM)) return;
  // Some programs leave the size at zero.
  const promisedMm = sideMm - excess[0];
  const hasGrown = promisedMm > 0 && isWhole === false && excess.some((mm) => mm > CLEARLY_LARGER_MM);
  const hasRunAway = promisedMm > 0 && sideMm > Math.max(RUNAWAY.sideMm, RUNAWAY.timesPromised * promisedMm);
  if (hasGrown || hasRunAway || hasOddRecords || (yield* hasErraticStretch(holes))) throw scrambled();
}
