import type { Point } from '../../geometry/point';
import { cutsBesideLeader, cutsBesidePair, type Cut } from './cut-joint';
import type { Arm, Joint } from './joints';
import { bestPair, leadingArm } from './pair-arms';
import { rungMiddle } from './rungs';
import { sweepEnd, sweepThrough } from './sweep';

/** How far a stroke reaches under the one that it meets, and at most what share of that one's width. */
const LAP_MM = 0.55;
const LAP_WIDTHS = 0.45;

/** A place where one stroke ends under another. */
export interface Meeting {
  over: Arm;
  under: Arm;
  at: Point;
}

function startingAt(joint: Joint, arm: Arm): Joint {
  const mouth = joint.findIndex((side) => side.arm === arm);
  return [...joint.slice(mouth), ...joint.slice(0, mouth)];
}

function remainderOf(joint: Joint, cuts: Cut[]): Joint {
  return joint.flatMap((side, i) => {
    const cut = cuts.find(({ start, end }) => i >= start && i < end);
    if (!cut) return [side];
    return i === cut.start ? [{ from: side.from }] : [];
  });
}

/**
 * Shares a joint's area among its arms. The best pair runs through, or else one arm runs on to the far side; what
 * lies beside that stroke is cut off and shared in the same way. Returns the arm that lies on top.
 */
export function resolveJoint(anyWayRound: Joint, meetings: Meeting[]): Arm {
  const arms = anyWayRound.flatMap(({ arm }) => (arm ? [arm] : []));
  const [over, partner] = (arms.length > 1 && bestPair(arms)) || [leadingArm(arms)];
  const joint = startingAt(anyWayRound, over);
  const cuts = partner
    ? cutsBesidePair(
        joint,
        joint.findIndex((side) => side.arm === partner),
      )
    : cutsBesideLeader(joint, over);
  const remainder = remainderOf(joint, cuts);
  if (partner) {
    over.partner = partner;
    partner.partner = over;
  }
  over.extension = partner ? sweepThrough(remainder, over, partner) : sweepEnd(remainder, over);
  const lapMm = Math.min(LAP_MM, LAP_WIDTHS * over.widthMm);
  for (const { start, end } of cuts) {
    const cut = { left: joint[start].from, right: joint[end % joint.length].from };
    const under = resolveJoint([...joint.slice(start, end), { from: cut.right, lapMm }], meetings);
    meetings.push({ over, under, at: rungMiddle(cut) });
  }
  return over;
}
