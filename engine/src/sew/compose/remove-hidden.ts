import { colourBlocks, Command, UNITS_PER_MM, type Pattern } from '../../design/pattern';
import { PatternBuilder } from '../../design/pattern-builder';
import { mapInTurns, type Task } from '../../lib/tasks/task';
import { lockHoles, SHORTEST_STITCH_MM } from '../../stitches/needle';
import { cutFragments, type Fragment } from './cut-fragments';
import { depthMmAt, type Cover } from './map-cover';
import { orderFragments } from './order-fragments';

const TRAVEL_STITCH_UNITS = 3 * UNITS_PER_MM;
const PROBE_UNITS = 0.5 * UNITS_PER_MM;
/** Travel this far under solid stitching cannot show. */
const LEAST_TRAVEL_DEPTH_MM = 0.7;

/** The points that divide the way from one fragment to the next into steps of at most `stepUnits`. */
function stepsBetween({ holes: from }: Fragment, { holes: to }: Fragment, stepUnits: number): number[][] {
  const [x, y] = from.slice(-2);
  const count = Math.ceil(Math.hypot(to[0] - x, to[1] - y) / stepUnits);
  return Array.from({ length: count }, (_, step) => [
    x + Math.round(((to[0] - x) * (step + 1)) / count),
    y + Math.round(((to[1] - y) * (step + 1)) / count),
  ]);
}

function addHoles(out: PatternBuilder, holes: number[], first = 0): void {
  for (let i = first; i < holes.length; i += 2) out.hole(holes[i], holes[i + 1]);
}

function lockEnd(out: PatternBuilder, { holes, isLocked }: Fragment): void {
  const [otherX, otherY, x, y] = holes.slice(-4);
  if (!isLocked) addHoles(out, lockHoles(x, y, otherX, otherY));
}

function sewAfter(out: PatternBuilder, previous: Fragment | undefined, fragment: Fragment, cover: Cover): void {
  const { holes, opening } = fragment;
  const isHidden = ([x, y]: number[]): boolean => depthMmAt(cover, x, y) >= LEAST_TRAVEL_DEPTH_MM;
  if (previous && opening === undefined && stepsBetween(previous, fragment, PROBE_UNITS).every(isHidden)) {
    const isBeside = stepsBetween(previous, fragment, SHORTEST_STITCH_MM * UNITS_PER_MM).length <= 1;
    if (!isBeside) addHoles(out, stepsBetween(previous, fragment, TRAVEL_STITCH_UNITS).flat());
    return addHoles(out, holes, 2);
  }
  if (previous) lockEnd(out, previous);
  if (opening === Command.Jump) out.jump();
  else out.trim();
  if (opening === undefined) addHoles(out, lockHoles(holes[0], holes[1], holes[2], holes[3]));
  addHoles(out, holes);
}

/** A pattern without the stitches that lie deep under later ones. What is left is joined out of sight where it can be. */
export function* removeHidden(pattern: Pattern, cover: Cover): Task<Pattern> {
  const out = new PatternBuilder();
  for (const block of colourBlocks(pattern)) {
    const fragments = yield* cutFragments(pattern, block, cover);
    const isWhole = fragments.every(({ opening, isLocked }) => opening !== undefined && isLocked);
    const ordered = isWhole ? fragments : yield* orderFragments(fragments);
    out.startBlock(block.threadIndex);
    yield* mapInTurns([...ordered.keys()], (index) => sewAfter(out, ordered[index - 1], ordered[index], cover));
    if (ordered.length > 0) lockEnd(out, ordered[ordered.length - 1]);
  }
  return out.build(pattern.threads);
}
