import { distanceBetween, type Point } from '../../lib/geometry/point';
import { along, heading, pointBetween } from '../../lib/geometry/vectors';
import type { RunAreas } from './run-areas';
import type { ThreadTally } from './thread-tally';

const PASS_OFFSETS_MM = [0.22, 0.4];
const STROKE_MM = { least: 1.5, most: 6 };
/** The cosine of the sharpest bend within a stroke. */
const SHARPEST_BEND = 0.7;
const WORTH_BY_THREADS = [1, 0.05];

/** The stroke that leaves the hole `first`: as far as the thread goes on smoothly inside the areas. */
function strokeFrom(holes: Point[], first: number, areas: RunAreas): { last: number; lengthMm: number } {
  let last = first;
  let lengthMm = 0;
  for (; last + 1 < holes.length && lengthMm < STROKE_MM.most; last++) {
    const from = holes[last];
    const to = holes[last + 1];
    const stitchMm = distanceBetween(from, to);
    if (last > first && along(heading(holes[last - 1], from), from, to) < SHARPEST_BEND * stitchMm) break;
    if (!areas.has((from.x + to.x) / 2, (from.y + to.y) / 2)) break;
    lengthMm += stitchMm;
  }
  return { last, lengthMm };
}

/** From end to end on the right of a stroke, with holes halfway between the stroke's own. */
function passBeside(stroke: Point[], offsetMm: number): Point[] {
  const pass = [stroke[0]];
  for (let i = 1; i < stroke.length; i++) {
    const way = heading(stroke[i - 1], stroke[i]);
    const { x, y } = pointBetween(stroke[i - 1], stroke[i], 0.5);
    pass.push({ x: x - way.y * offsetMm, y: y + way.x * offsetMm });
  }
  pass.push(stroke[stroke.length - 1]);
  return pass;
}

function barestPass(stroke: Point[], tally: ThreadTally): { pass: Point[]; merit: number } {
  return PASS_OFFSETS_MM.map((offsetMm) => {
    const pass = passBeside(stroke, offsetMm);
    return { pass, merit: tally.meanOf(WORTH_BY_THREADS, pass) };
  }).reduce((best, each) => (each.merit > best.merit ? each : best));
}

/**
 * The holes after the first of an enlarged run. Some of its strokes are followed by a pass back on one side and a pass
 * on again on the other, and those with bare cloth beside them are chosen first.
 */
export function addPasses(holes: Point[], areas: RunAreas, tally: ThreadTally): Point[] {
  const out: Point[] = [];
  for (let first = 0; first + 1 < holes.length;) {
    const { last, lengthMm } = strokeFrom(holes, first, areas);
    const end = Math.max(last, first + 1);
    for (let i = first + 1; i <= end; i++) out.push(holes[i]);
    tally.owe(lengthMm);
    if (tally.isOwed && lengthMm >= STROKE_MM.least && areas.followsGrain(holes, first, last)) {
      const stroke = holes.slice(first, last + 1);
      const onward = barestPass(stroke, tally);
      const back = barestPass(stroke.reverse(), tally);
      if (tally.accepts((onward.merit + back.merit) / 2, 2 * lengthMm)) {
        const passes = back.pass.concat(onward.pass.slice(1));
        tally.count(passes, 1);
        out.push(...passes.slice(1));
      }
    }
    first = end;
  }
  return out;
}
