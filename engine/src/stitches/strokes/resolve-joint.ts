import type { Point } from '../../lib/geometry/point';
import { cutsBesideLeader, cutsBesidePair, mitreCuts, overshootMm, type Cut } from './cut-joint';
import { armsOf, type Arm, type Joint } from './joints';
import { bestPair, leadersInOrder } from './pair-arms';
import { rungMiddle } from './rungs';
import { splitAtNotch } from './split-joint';
import type { Rung } from './stroke-network';
import { sweepDot, sweepEnd, sweepThrough, type Sweep } from './sweep';

/** How far a stroke reaches under the one that it meets, and at most what share of that one's width. */
const LAP_MM = 0.55;
const LAP_WIDTHS = 0.45;
const PATCH_LAP_MM = 0.3;
/** A sweep may miss, or stray from, the outline by this much: thread is wider than its line. */
const TOLERATED_FAULT_MM = 0.35;
const LEADERS_TRIED = 3;

/** A place where one stroke ends under another. */
export interface Meeting {
  over: Arm;
  under: Arm;
  at: Point;
}

/** What the joints of one area come to. */
export interface Resolution {
  arms: Arm[];
  meetings: Meeting[];
}

/** One way to run a stroke through or into a joint. The joint starts at the mouth of `over`. */
interface Plan extends Sweep {
  joint: Joint;
  over: Arm;
  partner?: Arm;
  cuts: Cut[];
  remainder: Joint;
}

function remainderOf(joint: Joint, cuts: Cut[]): Joint {
  return joint.flatMap((side, i) => {
    const cut = cuts.find(({ start, end }) => i >= start && i < end);
    if (!cut) return [side];
    return i === cut.start ? [{ from: side.from }] : [];
  });
}

function planFor(anyWayRound: Joint, over: Arm, partner?: Arm): Plan {
  const mouth = anyWayRound.findIndex(({ arm }) => arm === over);
  const joint = [...anyWayRound.slice(mouth), ...anyWayRound.slice(0, mouth)];
  const cuts = partner
    ? cutsBesidePair(
        joint,
        joint.findIndex(({ arm }) => arm === partner),
      )
    : (mitreCuts(joint, over) ?? cutsBesideLeader(joint, over));
  const remainder = remainderOf(joint, cuts);
  const sweep = partner ? sweepThrough(remainder, over, partner) : sweepEnd(remainder, over);
  const faultMm = Math.max(sweep.faultMm, ...cuts.map((cut) => overshootMm(joint, cut)));
  return { joint, over, partner, cuts, remainder, rungs: sweep.rungs, faultMm };
}

/** The first plan that covers its part of the joint, or else the least faulty. */
function bestPlan(joint: Joint): Plan | undefined {
  const pair = bestPair(joint);
  let best = pair && planFor(joint, ...pair);
  for (const leader of leadersInOrder(joint).slice(0, LEADERS_TRIED)) {
    if (best && best.faultMm <= TOLERATED_FAULT_MM) break;
    const plan = planFor(joint, leader);
    if (!best || plan.faultMm < best.faultMm) best = plan;
  }
  return best;
}

/** Records the strokes that the area of an arm borders: those that it lies under, and those whose mouths it closes. */
function meetNeighbours(area: Joint, own: Arm[], { arms, meetings }: Resolution): void {
  area.forEach(({ from, under, arm }, i) => {
    const neighbour = arm && !own.includes(arm) ? arm : undefined;
    if (!under && !neighbour) return;
    const at = rungMiddle({ left: from, right: area[(i + 1) % area.length].from });
    meetings.push(under ? { over: under, under: own[0], at } : { over: own[0], under: neighbour!, at });
    if (neighbour) arms.push(neighbour);
  });
}

/** Commits to a plan, and returns the parts that it cuts off. */
function follow({ joint, over, partner, cuts, remainder, rungs }: Plan, resolution: Resolution): Joint[] {
  over.extension = rungs;
  resolution.arms.push(over);
  if (partner) {
    over.partner = partner;
    partner.partner = over;
  }
  meetNeighbours(remainder, partner ? [over, partner] : [over], resolution);
  const lapMm = Math.min(LAP_MM, LAP_WIDTHS * over.widthMm);
  return cuts.map(({ start, end }) => [
    ...joint.slice(start, end),
    { from: joint[end % joint.length].from, lapMm, under: over },
  ]);
}

/** Makes the joint a short stroke of its own, on which its arms end. */
function addPatch(joint: Joint, rungs: Rung[], resolution: Resolution): void {
  const [patch] = armsOf(rungs, 1);
  resolution.arms.push(patch);
  meetNeighbours(joint, [patch], resolution);
}

/**
 * Gives part of a joint to a stroke: the best pair of arms runs through, or one arm runs on to the far side.
 * Returns the joints that are left. A joint that no stroke would cover is split or patched instead, so nothing is lost.
 */
export function resolveJoint(joint: Joint, resolution: Resolution): Joint[] {
  const plan = bestPlan(joint);
  if (plan && plan.faultMm <= TOLERATED_FAULT_MM) return follow(plan, resolution);
  const patch = sweepDot(joint.map((side) => (side.arm ? { ...side, lapMm: PATCH_LAP_MM } : side)));
  const halves = plan || patch.faultMm > TOLERATED_FAULT_MM ? splitAtNotch(joint) : undefined;
  if (halves) return halves;
  if (plan && (plan.faultMm < patch.faultMm + TOLERATED_FAULT_MM || patch.rungs.length === 0))
    return follow(plan, resolution);
  if (patch.rungs.length > 0) addPatch(joint, patch.rungs, resolution);
  return [];
}
