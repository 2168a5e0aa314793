import type { Arm } from './joints';
import { offsetFrom, rungMiddle } from './rungs';

const DEGREES = Math.PI / 180;
/** At a junction, two arms are one stroke when they cost less than this. */
const JUNCTION_LIMIT_RAD = 62 * DEGREES;
/** At a corner a stroke turns up to this far. Beyond it, one column laps the other. */
const CORNER_LIMIT_RAD = 58 * DEGREES;
/** A thin line has no room for a lap. */
const THIN_CORNER_LIMIT_RAD = 100 * DEGREES;
const THIN_MM = 1.1;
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

function junctionCostRad(a: Arm, b: Arm): number {
  return (
    turnRad(a, b) + SIDESTEP_RAD * sidestepWidths(a, b) + DOUBLING_RAD * Math.abs(Math.log2(a.widthMm / b.widthMm))
  );
}

/** The two arms that best continue each other, if any do. */
export function bestPair(arms: Arm[]): [Arm, Arm] | undefined {
  const widestMm = Math.max(...arms.map(({ widthMm }) => widthMm));
  if (arms.length === 2) {
    const [a, b] = arms;
    const limitRad = widestMm < THIN_MM ? THIN_CORNER_LIMIT_RAD : CORNER_LIMIT_RAD;
    return turnRad(a, b) < limitRad && sidestepWidths(a, b) < 1 ? [a, b] : undefined;
  }
  let best: [Arm, Arm] | undefined;
  let bestRad = Infinity;
  arms.forEach((a, i) => {
    for (const b of arms.slice(i + 1)) {
      const costRad = junctionCostRad(a, b);
      const rankRad = costRad - (WIDEST_BONUS_RAD * Math.min(a.widthMm, b.widthMm)) / widestMm;
      if (costRad > JUNCTION_LIMIT_RAD || rankRad >= bestRad) continue;
      best = [a, b];
      bestRad = rankRad;
    }
  });
  return best;
}

/** The arm that takes a joint where none continues another. */
export function leadingArm(arms: Arm[]): Arm {
  const weight = ({ widthMm, heading }: Arm): number => widthMm * (1 + UPRIGHT_BONUS * Math.abs(heading.y));
  return arms.reduce((best, arm) => (weight(arm) > weight(best) ? arm : best));
}
