import simplify from 'simplify-js';
import { distanceBetween, type Point } from '../../lib/geometry/point';
import type { Arm, Joint } from './joints';
import {
  depthAlong,
  directionTo,
  pointBetween,
  rungBetween,
  rungHeading,
  rungLength,
  shifted,
  squaredDistanceToRung,
} from './rungs';
import type { EdgePoint, Rung } from './stroke-network';

const SWEEP_STEP_MM = 0.25;
/** Satin spreads past its last stitch, so an open end stops short. */
export const PUSH_MM = 0.12;
/** Stitches swing parallel to a flat end that is slanted by up to about 48°. */
const LEAST_SWING_COSINE = 0.67;
const FLAT_END_WIDTHS = 0.6;
const END_CORNER_COSINE = 0.85;
const FLATNESS_WIDTHS = 0.04;
/** A dot that is less than this much longer one way is sewn level. */
const ROUND_DOT_RATIO = 1.15;
const DOT_ANGLES = 12;
const LAP_TAPER = 1;
/** Stitches may bridge a bay of the outline: it counts as a fault of this share of its width. */
const BRIDGE_FAULT_SHARE = 0.4;
const BACKTRACK_FAULT_SHARE = 0.6;
/** Stitches much longer than both arms are wide lie along the stroke. That covers, so it is only a slight fault. */
const THROUGH_WIDTHS = 1.8;
const THIN_ARM_MM = 1.5;
const BULGE_FAULT_MM = 0.4;

export interface Sweep {
  rungs: Rung[];
  /** How far the rungs fall short of the outline, or stray over bare cloth, at worst. */
  faultMm: number;
}

interface LappedOutline {
  outline: EdgePoint[];
  /** The points that were moved. */
  laps: Set<Point>;
}

interface Span extends Rung {
  /** How much of it lies outside the outline. */
  bridgedMm: number;
}

/** The joint's outline, with the sides that border other stitches moved under them. */
function lappedOutline(joint: Joint): LappedOutline {
  const outline: EdgePoint[] = [];
  const laps = new Set<Point>();
  joint.forEach(({ from, lapMm }, i) => {
    outline.push(from);
    if (!lapMm) return;
    const to = joint[(i + 1) % joint.length].from;
    const inward = rungHeading({ left: from, right: to });
    const along = directionTo(from, to);
    // The lap narrows, so that its corners stay hidden where the cut meets the outline at a slant.
    const taperMm = Math.min(LAP_TAPER * lapMm, distanceBetween(from, to) / 3);
    const moved = [shifted(from, along, taperMm), shifted(to, along, -taperMm)].map((point) =>
      shifted(point, inward, -lapMm),
    );
    outline.push(...moved);
    for (const point of moved) laps.add(point);
  });
  return { outline, laps };
}

/** The rung on a line that spans the whole outline. */
function spanOn(line: Rung, outline: EdgePoint[]): Span | undefined {
  const { x, y } = line.left;
  const dx = line.right.x - x;
  const dy = line.right.y - y;
  let left: EdgePoint | undefined;
  let right: EdgePoint | undefined;
  let least = Infinity;
  let most = -Infinity;
  let inside = 0;
  let from = outline[outline.length - 1];
  let fromSide = (from.x - x) * dy - (from.y - y) * dx;
  for (let i = 0; i < outline.length; i++) {
    const to = outline[i];
    const toSide = (to.x - x) * dy - (to.y - y) * dx;
    if (fromSide < 0 !== toSide < 0) {
      const crossing = pointBetween(from, to, fromSide / (fromSide - toSide));
      const along = (crossing.x - x) * dx + (crossing.y - y) * dy;
      inside += fromSide < 0 ? along : -along;
      if (along < least) {
        least = along;
        left = crossing;
      }
      if (along > most) {
        most = along;
        right = crossing;
      }
    }
    from = to;
    fromSide = toSide;
  }
  if (!left || !right || most <= least) return undefined;
  return { left, right, bridgedMm: (most - least - Math.abs(inside)) / Math.hypot(dx, dy) };
}

/** Rungs across an outline on lines that move from `from` to `to`, without the first. */
function spansBetween(outline: EdgePoint[], from: Rung, to: Rung, { withLast }: { withLast: boolean }): Span[] {
  const travelMm = Math.max(distanceBetween(from.left, to.left), distanceBetween(from.right, to.right));
  const steps = Math.ceil(travelMm / SWEEP_STEP_MM);
  const spans: Span[] = [];
  for (let step = 1; step < steps + Number(withLast); step++) {
    const span = spanOn(rungBetween(from, to, step / steps), outline);
    if (span) spans.push(span);
  }
  return spans;
}

/** How far the joint's farthest point lies from every rung. */
function missedMm(joint: Joint, rungs: Rung[]): number {
  let worstSquared = SWEEP_STEP_MM * SWEEP_STEP_MM;
  let start = 0;
  for (const { from: point } of joint) {
    let nearestSquared = Infinity;
    // Neighbouring points lie near neighbouring rungs, so the search mostly ends at once.
    const first = Math.max(0, start - 2);
    for (let n = 0; n < rungs.length && nearestSquared > worstSquared; n++) {
      start = (first + n) % rungs.length;
      nearestSquared = Math.min(nearestSquared, squaredDistanceToRung(rungs[start], point));
    }
    worstSquared = Math.max(worstSquared, nearestSquared);
  }
  return Math.sqrt(worstSquared);
}

/** How far the rungs' feet move backwards, which makes stitches cross. */
function backtrackMm(rungs: Rung[]): number {
  let totalMm = 0;
  for (let i = 1; i < rungs.length; i++) {
    const heading = rungHeading(rungs[i]);
    const leftMm = depthAlong(heading, rungs[i - 1].left, rungs[i].left);
    totalMm -= Math.min(0, leftMm, depthAlong(heading, rungs[i - 1].right, rungs[i].right));
  }
  return totalMm;
}

function judged(joint: Joint, spans: Span[], mouths: Rung[]): Sweep {
  const bridgedMm = spans.reduce((most, span) => Math.max(most, span.bridgedMm), 0);
  const faultsMm = [
    missedMm(joint, [...mouths, ...spans]),
    BRIDGE_FAULT_SHARE * bridgedMm,
    BACKTRACK_FAULT_SHARE * backtrackMm(spans),
  ];
  return { rungs: spans, faultMm: Math.max(...faultsMm) };
}

function deepest(outline: Point[], heading: Point, origin: Point): number {
  let depthMm = -Infinity;
  for (const point of outline) depthMm = Math.max(depthMm, depthAlong(heading, origin, point));
  return depthMm;
}

/** The way that a flat end faces, if the outline has one that the stitches can swing to. */
function flatEndHeading(joint: Joint, { outline, laps }: LappedOutline, { heading, widthMm }: Arm): Point | undefined {
  const toleranceMm = FLATNESS_WIDTHS * widthMm + 0.02;
  const corners = simplify([...outline.slice(1), outline[0]], toleranceMm, true) as EdgePoint[];
  // A wall that only curves round is no end.
  const turnsAt = (i: number): boolean => {
    if (i === 0 || i === corners.length - 1) return joint[i === 0 ? 1 : 0].corner !== undefined;
    const before = directionTo(corners[i - 1], corners[i]);
    const after = directionTo(corners[i], corners[i + 1]);
    return before.x * after.x + before.y * after.y < END_CORNER_COSINE;
  };
  let best: Point | undefined;
  let bestMm = FLAT_END_WIDTHS * widthMm;
  for (let i = 1; i < corners.length; i++) {
    const end = { left: corners[i], right: corners[i - 1] };
    const facing = rungHeading(end);
    if (rungLength(end) < bestMm || (laps.has(end.left) && laps.has(end.right))) continue;
    if (facing.x * heading.x + facing.y * heading.y < LEAST_SWING_COSINE) continue;
    if (deepest(outline, facing, end.left) > 2 * toleranceMm || !turnsAt(i - 1) || !turnsAt(i)) continue;
    best = facing;
    bestMm = rungLength(end);
  }
  return best;
}

/** Carries an arm to the end of a joint whose first side is its mouth. */
export function sweepEnd(joint: Joint, arm: Arm): Sweep {
  const lapped = lappedOutline(joint);
  const { outline } = lapped;
  const { mouth, heading } = arm;
  const facing = flatEndHeading(joint, lapped, arm) ?? heading;
  const cosine = facing.x * heading.x + facing.y * heading.y;
  const [leftMm, rightMm] = [mouth.left, mouth.right].map(
    (point) => (deepest(outline, facing, point) - PUSH_MM) / cosine,
  );
  if (leftMm <= 0 && rightMm <= 0) return judged(joint, [], [mouth]);
  const last = { left: shifted(mouth.left, heading, leftMm), right: shifted(mouth.right, heading, rightMm) };
  return judged(joint, spansBetween(outline, mouth, last, { withLast: true }), [mouth]);
}

/** Carries an arm across a joint to another arm's mouth. */
export function sweepThrough(joint: Joint, from: Arm, to: Arm): Sweep {
  const farMouth = { left: to.mouth.right, right: to.mouth.left };
  const spans = spansBetween(lappedOutline(joint).outline, from.mouth, farMouth, { withLast: false });
  const { faultMm } = judged(joint, spans, [from.mouth, farMouth]);
  const longestMm = THROUGH_WIDTHS * Math.max(from.widthMm, to.widthMm, THIN_ARM_MM);
  const bulges = spans.some((span) => rungLength(span) > longestMm);
  return { rungs: spans, faultMm: Math.max(faultMm, bulges ? BULGE_FAULT_MM : 0) };
}

/** One short column over a joint with no arms, its stitches lying the narrow way. */
export function sweepDot(joint: Joint): Sweep {
  const { outline } = lappedOutline(joint);
  const origin = outline[0];
  let heading = { x: 0, y: 1 };
  let narrowestMm = Infinity;
  for (let turn = 0; turn < DOT_ANGLES; turn++) {
    const across = { x: Math.cos((turn * Math.PI) / DOT_ANGLES), y: Math.sin((turn * Math.PI) / DOT_ANGLES) };
    const widthMm = deepest(outline, across, origin) + deepest(outline, { x: -across.x, y: -across.y }, origin);
    if (widthMm >= narrowestMm) continue;
    narrowestMm = turn === 0 ? widthMm / ROUND_DOT_RATIO : widthMm;
    heading = { x: across.y, y: -across.x };
  }
  const firstMm = -deepest(outline, { x: -heading.x, y: -heading.y }, origin);
  const lastMm = deepest(outline, heading, origin);
  const pushMm = Math.min(PUSH_MM, (lastMm - firstMm) / 4);
  const [first, last] = [firstMm + pushMm, lastMm - pushMm].map((depthMm) => {
    const left = shifted(origin, heading, depthMm);
    return { left, right: shifted(left, { x: -heading.y, y: heading.x }, 1) };
  });
  const opening = spanOn(first, outline);
  return judged(joint, [...(opening ? [opening] : []), ...spansBetween(outline, first, last, { withLast: true })], []);
}
