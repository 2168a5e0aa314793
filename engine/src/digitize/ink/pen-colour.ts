import type { Rgb } from '../../lib/colour/lab';
import type { Paper } from './find-paper';
import type { Pen } from './find-pens';

/** A thin or waxy stroke lets paper through, which thread does not. Pens are deepened towards this loss. */
const FULL_LOSS = 235;
const MOST_DEEPENING = 1.45;
/** A pen whose channels differ less than this share is pencil or black ink. */
const NEUTRAL_SPREAD = 0.2;
/** Lamps and daylight trade blue against red in about this proportion. */
const BLUE_PER_RED = 1.4;

/** The colour in which to sew a pen. */
export function penColour(pen: Pen, paper: Paper): Rgb {
  const most = Math.max(...pen);
  const isNeutral = most - Math.min(...pen) < NEUTRAL_SPREAD * most;
  const deepening = paper.isPerfect && !isNeutral ? 1 : Math.max(1, Math.min(MOST_DEEPENING, FULL_LOSS / most));
  if (isNeutral) return pen.map(() => Math.round(255 - deepening * most)) as Rgb;
  const tint = ownTint(paper.litRgb);
  return pen.map((loss, channel) => Math.round(Math.max(0, 255 - deepening * loss) * tint[channel])) as Rgb;
}

/** The paper's colour without a warm or cool cast from the light. Green ink on a yellow pad would be blue on white. */
function ownTint([red, green, blue]: Rgb): number[] {
  const byRed = Math.log(red / green);
  const byBlue = Math.log(green / blue) / BLUE_PER_RED;
  const warmth = byRed * byBlue > 0 ? Math.sign(byRed) * Math.min(Math.abs(byRed), Math.abs(byBlue)) : 0;
  const tint = [red / Math.exp(warmth), green, blue * Math.exp(BLUE_PER_RED * warmth)];
  return tint.map((value) => value / Math.max(...tint));
}
