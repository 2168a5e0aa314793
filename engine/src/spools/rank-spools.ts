import type { Thread } from '../design/thread';
import { plainColourName } from '../lib/colour/colour-name';
import { colourDifference, quickDifferenceSquared } from '../lib/colour/difference';
import { describeColour, hueGapDeg, NEUTRAL_CHROMA, type NamedColour } from '../lib/colour/family';
import { labOfHex, type Lab } from '../lib/colour/lab';
import { formerRgb } from './charts';
import { Drift, driftFrom, TINTED_CHROMA, type NamedSpool } from './hue-rule';

/** A colour to match. One that names its spool matches that spool, whatever screen colour it was given. */
export type WantedColour = Pick<Thread, 'rgb'> & Partial<Thread>;

export interface RankedSpool {
  thread: Thread;
  /** Its place in the list that was ranked. */
  index: number;
  lab: Lab;
  drift: Drift;
  /** The colour is this very spool. */
  isExact: boolean;
  /** About CIEDE2000, and more for leaving the colour's family. */
  cost: number;
}

/** The cost of leaving a family that the set has: black, grey and white misname a colour less than another hue does. */
const LEAVING_COST = { toNeutral: 20, toOtherHue: 100 };

/** Scarlet and crimson are meant to be the spool called Red, though an orange or dusty red may measure nearer. */
const PLAIN_RED_BONUS = 4;

const FULL_CHROMA = 20;
const SAME_HUE_DEG = 3;
const COST_PER_HUE_DEG = 0.2;
/** A spool may be this much duller or louder than the colour at no further cost. */
const CHROMA_RATIOS = { least: 0.8, most: 1.5 };
const QUIET_CHROMA = 50;
const COST_PER_CHROMA = 0.15;
const COST_PER_LOST_CHROMA = 0.6;

/** What CIEDE2000 underrates in an even area of thread: a cast on a grey, a faded colour and a shifted hue. */
function shadeCost(colour: NamedColour, spool: NamedColour): number {
  if (colour.chroma < NEUTRAL_CHROMA) return Math.max(0, spool.chroma - NEUTRAL_CHROMA);
  if (spool.chroma < NEUTRAL_CHROMA)
    return COST_PER_LOST_CHROMA * Math.min(FULL_CHROMA, colour.chroma - NEUTRAL_CHROMA);
  const tooDull = CHROMA_RATIOS.least * colour.chroma - spool.chroma;
  const tooLoud = spool.chroma - Math.max(QUIET_CHROMA, CHROMA_RATIOS.most * colour.chroma);
  const hueShiftDeg = Math.max(0, hueGapDeg(colour, spool) - SAME_HUE_DEG);
  return (
    COST_PER_CHROMA * Math.max(0, tooDull, tooLoud) +
    COST_PER_HUE_DEG * Math.min(1, colour.chroma / FULL_CHROMA) * hueShiftDeg
  );
}

const described = new WeakMap<Thread, NamedSpool>();

function describeSpool(thread: Thread): NamedSpool {
  if (!described.has(thread)) described.set(thread, { ...describeColour(labOfHex(thread.rgb)), name: thread.name });
  return described.get(thread)!;
}

function indexOfExact({ rgb, code, brand }: WantedColour, spools: Thread[]): number {
  const named = code && brand ? spools.findIndex((spool) => spool.code === code && spool.brand === brand) : -1;
  if (named >= 0) return named;
  const alike = spools.findIndex((spool) => spool.rgb === rgb);
  return alike >= 0 ? alike : spools.findIndex((spool) => formerRgb(spool) === rgb);
}

/** Every spool, the best for a colour first: the very spool, then its hue family, then the nearest shade. */
export function rankSpools(wanted: WantedColour, spools: Thread[]): RankedSpool[] {
  const colour = describeColour(labOfHex(wanted.rgb));
  const isRed = ['Red', 'Dark red'].includes(plainColourName(colour.lab));
  const exact = indexOfExact(wanted, spools);
  const looks = spools.map(describeSpool);
  const drifts = looks.map(driftFrom(colour));
  if (exact >= 0) drifts[exact] = Drift.None;
  const leastDrift = Math.min(...drifts);
  const ranked = looks.map((look, index): RankedSpool => {
    const { lab } = look;
    const drift = drifts[index];
    // CIEDE2000 is dear, and only the order within the best family needs it.
    const difference =
      drift === leastDrift ? colourDifference(colour.lab, lab) : Math.sqrt(quickDifferenceSquared(colour.lab, lab));
    const bonus = isRed && look.name === 'Red' ? PLAIN_RED_BONUS : 0;
    const cost = index === exact ? -1 : Math.max(0, difference + shadeCost(colour, look) - bonus);
    return { thread: spools[index], index, lab, drift, isExact: index === exact, cost };
  });
  const leastCost = ranked.reduce(
    (least, { drift, cost }) => (drift === leastDrift ? Math.min(least, cost) : least),
    Infinity,
  );
  for (const spool of ranked) {
    if (spool.drift === leastDrift) continue;
    const isNeutral = spool.drift === Drift.Near && looks[spool.index].chroma <= TINTED_CHROMA;
    const leavingCost = isNeutral ? LEAVING_COST.toNeutral : LEAVING_COST.toOtherHue * (spool.drift - leastDrift);
    spool.cost = Math.max(spool.cost, leastCost) + leavingCost;
  }
  return ranked.sort((one, other) => one.cost - other.cost || one.index - other.index);
}

export function nearestSpool(wanted: WantedColour, spools: Thread[]): Thread {
  return rankSpools(wanted, spools)[0].thread;
}
