import type { Point } from '../../geometry/point';
import { cutsBesideLeader, cutsBesidePair, mitreCuts, type Cut } from './cut-joint';
import type { Arm, Joint } from './joints';
import { bestPair, leadersInOrder } from './pair-arms';
import { rungMiddle } from './rungs';
import { splitAtNotch } from './split-joint';
import type { Rung } from './stroke-network';
import { sweepDot, sweepEnd, sweepThrough, type Sweep } from './sweep';

/** How far a stroke reaches under the one that it meets, and at most what share of that one's width. */
const LAP_MM = 0.55;
const LAP_WIDTHS = 0.45;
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
  /** The rungs of an area that is a single dot. */
  dot?: Rung[];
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
  return { joint, over, partner, cuts, remainder, ...sweep };
}

/** The first plan that covers its part of the joint, or else the least faulty. */
function bestPlan(joint: Joint): Plan {
  const pair = bestPair(joint);
  let best = pair && planFor(joint, ...pair);
  for (const leader of leadersInOrder(joint).slice(0, LEADERS_TRIED)) {
    if (best && best.faultMm <= TOLERATED_FAULT_MM) break;
    const plan = planFor(joint, leader);
    if (!best || plan.faultMm < best.faultMm) best = plan;
  }
  return best!;
}

/** Commits to a plan, and returns the parts that it cuts off. */
function follow({ joint, over, partner, cuts, remainder, rungs }: Plan, { arms, meetings }: Resolution): Joint[] {
  over.extension = rungs;
  arms.push(over);
  if (partner) {
    over.partner = partner;
    partner.partner = over;
  }
  remainder.forEach(({ from, under }, i) => {
    const right = remainder[(i + 1) % remainder.length].from;
    if (under) meetings.push({ over: under, under: over, at: rungMiddle({ left: from, right }) });
  });
  const lapMm = Math.min(LAP_MM, LAP_WIDTHS * over.widthMm);
  return cuts.map(({ start, end }) => [
    ...joint.slice(start, end),
    { from: joint[end % joint.length].from, lapMm, under: over },
  ]);
}

/**
 * Gives part of a joint to a stroke: the best pair of arms runs through, or one arm runs on to the far side.
 * Returns the joints that are left. A joint that no stroke would cover is split instead, so nothing is lost.
 */
export function resolveJoint(joint: Joint, resolution: Resolution): Joint[] {
  const plan = joint.some(({ arm }) => arm) ? bestPlan(joint) : undefined;
  const { rungs, faultMm } = plan ?? sweepDot(joint);
  const halves = faultMm > TOLERATED_FAULT_MM ? splitAtNotch(joint) : undefined;
  if (halves) return halves;
  if (plan) return follow(plan, resolution);
  resolution.dot = rungs;
  return [];
}
