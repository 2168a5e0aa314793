import simplify from 'simplify-js';
import { distanceBetween, type Point } from '../../geometry/point';
import type { Arm, Joint } from './joints';
import { depthAlong, pointBetween, rungBetween, rungHeading, rungLength, shifted } from './rungs';
import type { EdgePoint, Rung } from './stroke-network';

const SWEEP_STEP_MM = 0.25;
/** Satin spreads past its last stitch, so an open end stops short. */
const PUSH_MM = 0.12;
/** Stitches swing parallel to a flat end that is slanted by up to about 42°. */
const LEAST_SWING_COSINE = 0.74;
const FLAT_END_WIDTHS = 0.6;
const FLATNESS_WIDTHS = 0.04;
/** A dot that is less than this much longer one way is sewn level. */
const ROUND_DOT_RATIO = 1.15;
const DOT_ANGLES = 12;

/** The joint's outline, with the sides that border other stitches moved under them. */
function lappedOutline(joint: Joint): { outline: EdgePoint[]; laps: Set<Point> } {
  const outline: EdgePoint[] = [];
  const laps = new Set<Point>();
  joint.forEach(({ from, lapMm }, i) => {
    outline.push(from);
    if (!lapMm) return;
    const to = joint[(i + 1) % joint.length].from;
    const inward = rungHeading({ left: from, right: to });
    const moved = [from, to].map((point) => ({ ...shifted(point, inward, -lapMm), pullMm: 0 }));
    outline.push(...moved);
    for (const point of moved) laps.add(point);
  });
  return { outline, laps };
}

/** The rung on a line that spans the whole outline. */
function spanOn(line: Rung, outline: EdgePoint[]): Rung | undefined {
  const { x, y } = line.left;
  const dx = line.right.x - x;
  const dy = line.right.y - y;
  let left: EdgePoint | undefined;
  let right: EdgePoint | undefined;
  let least = Infinity;
  let most = -Infinity;
  let from = outline[outline.length - 1];
  let fromSide = (from.x - x) * dy - (from.y - y) * dx;
  for (let i = 0; i < outline.length; i++) {
    const to = outline[i];
    const toSide = (to.x - x) * dy - (to.y - y) * dx;
    if (fromSide < 0 !== toSide < 0) {
      const crossing = pointBetween(from, to, fromSide / (fromSide - toSide));
      const along = (crossing.x - x) * dx + (crossing.y - y) * dy;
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
  return left && right && most > least ? { left, right } : undefined;
}

/** Rungs across an outline on lines that move from `from` to `to`, without the first. */
function sweep(outline: EdgePoint[], from: Rung, to: Rung, { withLast }: { withLast: boolean }): Rung[] {
  const travelMm = Math.max(distanceBetween(from.left, to.left), distanceBetween(from.right, to.right));
  const steps = Math.ceil(travelMm / SWEEP_STEP_MM);
  const rungs: Rung[] = [];
  for (let step = 1; step < steps + Number(withLast); step++) {
    const rung = spanOn(rungBetween(from, to, step / steps), outline);
    if (rung) rungs.push(rung);
  }
  return rungs;
}

function deepest(outline: Point[], heading: Point, origin: Point): number {
  let depthMm = -Infinity;
  for (const point of outline) depthMm = Math.max(depthMm, depthAlong(heading, origin, point));
  return depthMm;
}

/** The way that a flat end faces, if the outline has one that the stitches can swing to. */
function flatEndHeading(outline: EdgePoint[], laps: Set<Point>, { heading, widthMm }: Arm): Point | undefined {
  const toleranceMm = FLATNESS_WIDTHS * widthMm + 0.02;
  const corners = simplify([...outline.slice(1), outline[0]], toleranceMm, true) as EdgePoint[];
  let best: Point | undefined;
  let bestMm = FLAT_END_WIDTHS * widthMm;
  for (let i = 1; i < corners.length; i++) {
    const end = { left: corners[i], right: corners[i - 1] };
    const facing = rungHeading(end);
    if (rungLength(end) < bestMm || (laps.has(end.left) && laps.has(end.right))) continue;
    if (facing.x * heading.x + facing.y * heading.y < LEAST_SWING_COSINE) continue;
    if (deepest(outline, facing, end.left) > 2 * toleranceMm) continue;
    best = facing;
    bestMm = rungLength(end);
  }
  return best;
}

/** Carries an arm to the end of a joint whose first side is its mouth. */
export function sweepEnd(joint: Joint, arm: Arm): Rung[] {
  const { outline, laps } = lappedOutline(joint);
  const { mouth, heading } = arm;
  const facing = flatEndHeading(outline, laps, arm) ?? heading;
  const cosine = facing.x * heading.x + facing.y * heading.y;
  const [leftMm, rightMm] = [mouth.left, mouth.right].map(
    (point) => (deepest(outline, facing, point) - PUSH_MM) / cosine,
  );
  if (leftMm <= 0 && rightMm <= 0) return [];
  const last = { left: shifted(mouth.left, heading, leftMm), right: shifted(mouth.right, heading, rightMm) };
  return sweep(outline, mouth, last, { withLast: true });
}

/** Carries an arm across a joint to another arm's mouth. */
export function sweepThrough(joint: Joint, from: Arm, to: Arm): Rung[] {
  const farMouth = { left: to.mouth.right, right: to.mouth.left };
  return sweep(lappedOutline(joint).outline, from.mouth, farMouth, { withLast: false });
}

/** One short column over a joint with no arms, its stitches lying the narrow way. */
export function sweepDot(joint: Joint): Rung[] {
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
  return [...(opening ? [opening] : []), ...sweep(outline, first, last, { withLast: true })];
}
