import { distanceBetween, type Point } from '../../lib/geometry/point';
import { armsOf, type Joint } from './joints';
import { findNotches, landingOf } from './notches';
import { depthAlong, directionTo, rungHeading } from './rungs';

/** A lobe is a stroke of its own when it stands out this far, and by this share of its width. */
const LEAST_LOBE_MM = 0.7;
const LEAST_LOBE_WIDTHS = 0.22;
const THINNEST_LOBE_MM = 0.5;
const SHORTEST_CHORD_MM = 0.1;

function inwardOf(wall: Point): Point {
  return { x: wall.y, y: -wall.x };
}

function sidesBetween(joint: Joint, start: number, end: number): Joint {
  return start < end ? joint.slice(start, end) : [...joint.slice(start), ...joint.slice(0, end)];
}

/** Two joints, joined by a core of one rung along a chord. The first has the sides from `start` up to `end`. */
function splitAlong(joint: Joint, start: number, end: number): [Joint, Joint] {
  const [inward, outward] = armsOf([{ left: joint[end].from, right: joint[start].from }], 1);
  return [
    [...sidesBetween(joint, start, end), { from: joint[end].from, corner: joint[end].corner, arm: inward }],
    [...sidesBetween(joint, end, start), { from: joint[start].from, corner: joint[start].corner, arm: outward }],
  ];
}

function isLobe(joint: Joint, start: number, end: number): boolean {
  const sides = sidesBetween(joint, start, end);
  if (sides.some(({ arm, lapMm }) => arm || lapMm) || sides.length > joint.length - 2) return false;
  const chord = { left: joint[end].from, right: joint[start].from };
  const heading = rungHeading(chord);
  const widthMm = distanceBetween(chord.left, chord.right);
  const depthMm = Math.max(...sides.map(({ from }) => depthAlong(heading, chord.left, from)));
  return widthMm > THINNEST_LOBE_MM && depthMm > Math.max(LEAST_LOBE_MM, LEAST_LOBE_WIDTHS * widthMm);
}

/** How long the chord is that closes the wall on one side of a notch, found by following that wall alone. */
function chordAlongWallMm(joint: Joint, index: number, wall: Point, step: 1 | -1): number {
  const origin = joint[index].from;
  const count = joint.length;
  let depthMm = 0;
  for (let n = 1, at = index; n < count; n++) {
    const next = (at + step + count) % count;
    if (joint[step > 0 ? at : next].arm) break;
    at = next;
    const point = joint[at].from;
    const aheadMm = step * ((point.x - origin.x) * wall.x + (point.y - origin.y) * wall.y);
    if (aheadMm > depthMm) depthMm = aheadMm;
    if (aheadMm < 0 && n > 1) break;
    if (depthMm > LEAST_LOBE_MM / 2 && aheadMm < depthMm / 2) return distanceBetween(origin, point);
  }
  return Infinity;
}

/** Slides a chord's foot up the lobe while that shortens it. A chord from the side of a round lobe lands too low. */
function squarestFoot(joint: Joint, index: number, foot: number, step: 1 | -1): number {
  const chordMm = (at: number): number => distanceBetween(joint[index].from, joint[at].from);
  for (let at = foot; ;) {
    const next = (at + step + joint.length) % joint.length;
    if (joint[at].corner || chordMm(next) >= chordMm(at)) return at;
    if (next === index) return foot;
    at = next;
  }
}

/** Splits off the narrowest part that sticks out from a notch but has no core: a serif, a bar's stub, a star's point. */
export function splitOffLobe(joint: Joint): [Joint, Joint] | undefined {
  const notches = findNotches(joint);
  const candidates = notches
    .flatMap(({ index, before, after }) => [
      { index, wall: before, isAfter: false, chordMm: chordAlongWallMm(joint, index, before, -1) },
      { index, wall: after, isAfter: true, chordMm: chordAlongWallMm(joint, index, after, 1) },
    ])
    .filter(({ chordMm }) => chordMm < Infinity)
    .sort((a, b) => a.chordMm - b.chordMm);
  for (const { index, wall, isAfter } of candidates) {
    const landing = landingOf(joint, index, inwardOf(wall), notches);
    if (!landing || landing.entersArm || landing.index === index) continue;
    const across = squarestFoot(joint, index, landing.index, isAfter ? -1 : 1);
    const [start, end] = isAfter ? [index, across] : [across, index];
    if (isLobe(joint, start, end)) return splitAlong(joint, start, end);
  }
  return undefined;
}

/** Halves a joint that no single sweep covers, by the shortest chord from its sharpest notch. */
export function splitAtNotch(joint: Joint): [Joint, Joint] | undefined {
  const notches = findNotches(joint);
  for (const { index, before, after } of notches) {
    const chordMm = (across: number): number => distanceBetween(joint[index].from, joint[across].from);
    const [across] = [directionTo(after, before), inwardOf(before), inwardOf(after)]
      .flatMap((direction) => landingOf(joint, index, direction, notches)?.index ?? [])
      .filter((landing) => {
        const sideCount = (landing - index + joint.length) % joint.length;
        return sideCount >= 2 && sideCount <= joint.length - 2 && chordMm(landing) > SHORTEST_CHORD_MM;
      })
      .sort((a, b) => chordMm(a) - chordMm(b));
    if (across !== undefined) return splitAlong(joint, index, across);
  }
  return undefined;
}
