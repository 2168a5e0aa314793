import { distanceBetween } from '../../geometry/point';
import { armsOf, type Joint } from './joints';
import { findNotches, landingOf } from './notches';
import { depthAlong, directionTo, rungHeading } from './rungs';

/** A lobe is a stroke of its own when it stands out this far, and by this share of its width. */
const LEAST_LOBE_MM = 0.7;
const LEAST_LOBE_WIDTHS = 0.22;
const THINNEST_LOBE_MM = 0.5;
const SHORTEST_CHORD_MM = 0.1;

function sidesBetween(joint: Joint, start: number, end: number): Joint {
  return start < end ? joint.slice(start, end) : [...joint.slice(start), ...joint.slice(0, end)];
}

/** Two joints, joined by a core of one rung along a chord. The first has the sides from `start` up to `end`. */
function splitAlong(joint: Joint, start: number, end: number): [Joint, Joint] {
  const [inward, outward] = armsOf([{ left: joint[end].from, right: joint[start].from }], 1);
  return [
    [...sidesBetween(joint, start, end), { from: joint[end].from, isCorner: joint[end].isCorner, arm: inward }],
    [...sidesBetween(joint, end, start), { from: joint[start].from, isCorner: joint[start].isCorner, arm: outward }],
  ];
}

/** How far the sides from `start` up to `end` stand out, or 0 if they make no lobe. */
function lobeDepthMm(joint: Joint, start: number, end: number): number {
  const sides = sidesBetween(joint, start, end);
  if (sides.some(({ arm, lapMm }) => arm || lapMm) || sides.length > joint.length - 2) return 0;
  const chord = { left: joint[end].from, right: joint[start].from };
  const heading = rungHeading(chord);
  const widthMm = distanceBetween(chord.left, chord.right);
  const depthMm = Math.max(...sides.map(({ from }) => depthAlong(heading, chord.left, from)));
  return widthMm > THINNEST_LOBE_MM && depthMm > Math.max(LEAST_LOBE_MM, LEAST_LOBE_WIDTHS * widthMm) ? depthMm : 0;
}

/** The narrowest lobe that starts at a notch: a serif, the stub of a bar, a star's point. */
function splitOffLobe(joint: Joint): [Joint, Joint] | undefined {
  const notches = findNotches(joint);
  let best: { start: number; end: number } | undefined;
  let bestMm = Infinity;
  for (const { index, before, after } of notches) {
    for (const wall of [before, after]) {
      const landing = landingOf(joint, index, { x: wall.y, y: -wall.x }, notches);
      if (!landing || landing.entersArm || landing.index === index) continue;
      const [start, end] = wall === after ? [index, landing.index] : [landing.index, index];
      const widthMm = distanceBetween(joint[start].from, joint[end].from);
      if (widthMm >= bestMm || lobeDepthMm(joint, start, end) === 0) continue;
      best = { start, end };
      bestMm = widthMm;
    }
  }
  return best && splitAlong(joint, best.start, best.end);
}

/** Gives an arm to each part of a joint that sticks out but is too short to have a core. */
export function splitOffLobes(joint: Joint): Joint[] {
  const parts: Joint[] = [];
  let rest = joint;
  for (let split = splitOffLobe(rest); split; split = splitOffLobe(rest)) {
    parts.push(split[0]);
    rest = split[1];
  }
  return [...parts, rest];
}

/** Halves a joint that no single sweep covers, at its sharpest notch. */
export function splitAtNotch(joint: Joint): [Joint, Joint] | undefined {
  const notches = findNotches(joint);
  for (const { index, before, after } of notches) {
    const inward = directionTo(after, before);
    const across = landingOf(joint, index, inward, notches)?.index;
    if (across === undefined || distanceBetween(joint[index].from, joint[across].from) < SHORTEST_CHORD_MM) continue;
    const sideCount = (across - index + joint.length) % joint.length;
    if (sideCount >= 2 && sideCount <= joint.length - 2) return splitAlong(joint, index, across);
  }
  return undefined;
}
