import type { Arm, Joint } from './joints';
import { offsetFrom, rungMiddle } from './rungs';

const DEGREES = Math.PI / 180;
/** At a junction, two arms are one stroke when they cost less than this. */
const JUNCTION_LIMIT_RAD = 62 * DEGREES;
/** At a corner a stroke turns up to this far. Beyond it, one column laps the other. */
const CORNER_LIMIT_RAD = 58 * DEGREES;
/** A thin line has no room for a lap. */
const THIN_CORNER_LIMIT_RAD = 100 * DEGREES;
const THIN_MM = 1.1;
/** A turn counts this much along a wall with no corner, as round a bowl. */
const SMOOTH_TURN_SHARE = 0.55;
/** What an arm's sidestep of one width, and a doubling of the width, count for. */
const SIDESTEP_RAD = 35 * DEGREES;
const DOUBLING_RAD = 22 * DEGREES;
/** Among pairs that continue well, the widest runs through. */
const WIDEST_BONUS_RAD = 45 * DEGREES;
/** Of two like arms the upright one runs through, as a letter's stem does. */
const UPRIGHT_BONUS = 0.25;

function turnRad(a: Arm, b: Arm): number {
  return Math.acos(Math.max(-1, Math.min(1, -(a.heading.x * b.heading.x + a.heading.y * b.heading.y))));
}

/** How far, in widths, `b` lies off the smooth arc that leaves `a` with their turn. */
function sidestepWidths(a: Arm, b: Arm): number {
  const x = a.heading.x - b.heading.x;
  const y = a.heading.y - b.heading.y;
  const length = Math.hypot(x, y) || 1;
  const offsetMm = offsetFrom({ x: x / length, y: y / length }, rungMiddle(a.mouth), rungMiddle(b.mouth));
  return Math.abs(offsetMm) / Math.max(a.widthMm, b.widthMm);
}

/** For each arm, the next one round the joint if only a smooth wall lies between them. */
function smoothNeighbours(joint: Joint): Map<Arm, Arm> {
  const neighbours = new Map<Arm, Arm>();
  joint.forEach(({ arm }, mouth) => {
    if (!arm) return;
    for (let i = mouth + 1; ; i++) {
      const side = joint[i % joint.length];
      if (side.corner || side.lapMm) return;
      if (side.arm) return void neighbours.set(arm, side.arm);
    }
  });
  return neighbours;
}

function armsAround(joint: Joint): Arm[] {
  return joint.flatMap(({ arm }) => (arm ? [arm] : []));
}

/** The two arms that best continue each other, if any do. */
export function bestPair(joint: Joint): [Arm, Arm] | undefined {
  const arms = armsAround(joint);
  const smooth = smoothNeighbours(joint);
  const bendRad = (a: Arm, b: Arm): number =>
    turnRad(a, b) * (smooth.get(a) === b || smooth.get(b) === a ? SMOOTH_TURN_SHARE : 1);
  const widestMm = Math.max(...arms.map(({ widthMm }) => widthMm));
  if (arms.length === 2) {
    const [a, b] = arms;
    const turns = bendRad(a, b) < CORNER_LIMIT_RAD || (widestMm < THIN_MM && turnRad(a, b) < THIN_CORNER_LIMIT_RAD);
    return turns && sidestepWidths(a, b) < 1 ? [a, b] : undefined;
  }
  let best: [Arm, Arm] | undefined;
  let bestRad = Infinity;
  arms.forEach((a, i) => {
    for (const b of arms.slice(i + 1)) {
      const costRad =
        bendRad(a, b) + SIDESTEP_RAD * sidestepWidths(a, b) + DOUBLING_RAD * Math.abs(Math.log2(a.widthMm / b.widthMm));
      const rankRad = costRad - (WIDEST_BONUS_RAD * Math.min(a.widthMm, b.widthMm)) / widestMm;
      if (costRad > JUNCTION_LIMIT_RAD || rankRad >= bestRad) continue;
      best = [a, b];
      bestRad = rankRad;
    }
  });
  return best;
}

/** The arms by their claim to take the whole joint where none continues another. */
export function leadersInOrder(joint: Joint): Arm[] {
  const weight = ({ widthMm, heading }: Arm): number => widthMm * (1 + UPRIGHT_BONUS * Math.abs(heading.y));
  return armsAround(joint).sort((a, b) => weight(b) - weight(a));
}
