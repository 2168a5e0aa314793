import type { Thread } from '../design/thread';
import { quickDifferenceSquared } from '../lib/colour/difference';
import { describeColour, designGap, standInCost } from '../lib/colour/family';
import { labOfHex, type Lab } from '../lib/colour/lab';
import { isNarrow, type PictureColour } from '../lib/colour/picture-colour';
import type { Task } from '../lib/tasks/task';

type Colour = Pick<PictureColour, 'lab' | 'share' | 'evenShare' | 'isFlat'>;

interface Choice {
  thread: Thread;
  lab: Lab;
  cost: number;
}

interface Matching {
  allDistinct?: boolean;
  /** The share of one colour's border that it has with another, by their indices. Without it, all colours meet. */
  borderShare?: (one: number, other: number) => number;
}

const CHOICES_PER_COLOUR = 6;
/** Differences from which flat colours are worth a worse match to keep apart, are always kept apart, and so are bands. */
const DISTINCT_FLAT = 6;
const DISTINCT = 10;
const DISTINCT_BANDS = 24;
const ALIKE_SPOOLS = 6;
const FORBIDDEN = 1000;
/** Close colours that differ mostly in lightness are shades of one. Swapping those is worse than joining them. */
const MOST_SHADING_GAP = 17;
const SHADING_PART = 0.5;
const REVERSED_SHADING_COST = 25;
const REVERSED_HUES_COST = 1.5;
/** Shades that mostly lie apart lose little by sharing a spool, which is the last resort before a wrong hue. */
const MEETING_SHARE = 0.5;
const APART_SHARING_COST = 20;

/** A spool for each colour. Colours that plainly differ get different spools; close bands may share one. */
export function* matchSpools(colours: Colour[], offered: Thread[], matching: Matching = {}): Task<Thread[]> {
  const { allDistinct = false, borderShare = () => 1 } = matching;
  const spools = offered.map((thread) => ({ thread, ...describeColour(labOfHex(thread.rgb)) }));
  const choices: Choice[][] = [];
  const wanted = colours.map(({ lab }) => describeColour(lab));
  for (const [index, colour] of colours.entries()) {
    const costed = spools.map((spool) => ({ ...spool, cost: weightOf(colour) * standInCost(wanted[index], spool) }));
    choices.push(costed.sort((one, other) => one.cost - other.cost));
    yield;
  }
  const gaps = wanted.map((one) => wanted.map((other) => designGap(one, other)));
  const clash: Clash = (i, mine, j, theirs) => {
    const [one, other] = [colours[i], colours[j]];
    const gap = gaps[i][j];
    const minor = one.share < other.share ? one : other;
    const weight = weightOf(minor);
    const areFlat = one.isFlat && other.isFlat;
    if (mine.thread === theirs.thread && allDistinct) return FORBIDDEN;
    const spoolGap = Math.sqrt(quickDifferenceSquared(mine.lab, theirs.lab));
    // Two spools that look alike hide a difference as well as one does.
    if (spoolGap < Math.min(ALIKE_SPOOLS, gap / 3)) {
      const areApart = gap <= MOST_SHADING_GAP && Math.max(borderShare(i, j), borderShare(j, i)) < MEETING_SHARE;
      if (gap >= (areFlat ? DISTINCT : DISTINCT_BANDS)) return areApart ? weight * APART_SHARING_COST : FORBIDDEN;
      // An outline draws a shape, however little it differs.
      const isMeant = areFlat && (gap >= DISTINCT_FLAT || isNarrow(minor));
      return weight * (isMeant ? 2.5 * Math.max(DISTINCT_FLAT, gap) : 0.5 * Math.max(0, gap - DISTINCT));
    }
    if (gap > DISTINCT_BANDS) return 0;
    // A shadow should not come out lighter than what it falls on, nor a soft gradient as a hard step.
    const lighter = one.lab[0] - other.lab[0];
    const isReversed = lighter * (mine.lab[0] - theirs.lab[0]) < -8;
    const isShading = gap <= MOST_SHADING_GAP && Math.abs(lighter) >= SHADING_PART * gap;
    const reversal = isShading ? REVERSED_SHADING_COST : REVERSED_HUES_COST;
    const excess = areFlat ? 0 : spoolGap - 2 * gap;
    return weight * ((isReversed ? reversal : 0) + 0.5 * Math.max(0, excess));
  };
  return (yield* cheapestChoices(choices, clash)).map(({ thread }) => thread);
}

/** The eye gives small areas more than their share. */
function weightOf({ share }: Colour): number {
  return share ** 0.7;
}

type Clash = (i: number, mine: Choice, j: number, theirs: Choice) => number;

/** Chooses greedily, then chooses again for every pair of colours. */
function* cheapestChoices(choices: Choice[][], clash: Clash): Task<Choice[]> {
  const chosen: Choice[] = [];
  const costBeside = (i: number, choice: Choice, leftOut: number): number =>
    chosen.reduce((sum, other, j) => (j === i || j === leftOut ? sum : sum + clash(i, choice, j, other)), choice.cost);
  choices.forEach((list, i) => {
    const costs = list.slice(0, choices.length + CHOICES_PER_COLOUR).map((choice) => costBeside(i, choice, -1));
    chosen.push(list[costs.indexOf(Math.min(...costs))]);
  });
  for (let i = 1; i < choices.length; i++) {
    for (let j = 0; j < i; j++) {
      const shortlist = (own: number, partner: number) =>
        [chosen[own], ...choices[own].slice(0, CHOICES_PER_COLOUR)].map((choice) => ({
          choice,
          cost: costBeside(own, choice, partner),
        }));
      const others = shortlist(j, i);
      let least = Infinity;
      for (const mine of shortlist(i, j)) {
        for (const theirs of others) {
          const cost = mine.cost + theirs.cost + clash(i, mine.choice, j, theirs.choice);
          if (cost >= least) continue;
          least = cost;
          chosen[i] = mine.choice;
          chosen[j] = theirs.choice;
        }
      }
    }
    yield;
  }
  return chosen;
}
