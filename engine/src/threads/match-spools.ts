import { chroma, colourDifference, hueGapDeg } from '../colour/difference';
import { labOfHex, type Lab } from '../colour/lab';
import type { Thread } from '../model/thread';
import type { Task } from '../tasks/task';
import type { ThreadChart } from './charts';
import type { PictureColour } from './picture-colour';

type Colour = Pick<PictureColour, 'lab' | 'share' | 'isFlat'>;

interface Choice {
  thread: Thread;
  lab: Lab;
  cost: number;
}

const NEUTRAL_CHROMA = 7;
const BLACK_LIGHTNESS = 15;
const FAMILY_HUE_DEG = 18;
const CHOICES_PER_COLOUR = 6;
/** Flat colours this far apart, and any colours twice as far, never share a spool. */
const DISTINCT_FLAT = 6.5;
const FORBIDDEN = 1000;

/** How badly a spool stands for a colour: their difference, and more when the spool belongs to another family. */
export function spoolCost(colour: Lab, spool: Lab): number {
  const [colourChroma, spoolChroma] = [chroma(colour), chroma(spool)];
  let cost = colourDifference(colour, spool);
  if (colourChroma < NEUTRAL_CHROMA) {
    cost += 0.5 * Math.max(0, spoolChroma - NEUTRAL_CHROMA);
    if (colour[0] < BLACK_LIGHTNESS) cost += 0.6 * spool[0];
  } else if (spoolChroma < NEUTRAL_CHROMA) {
    cost += 0.6 * Math.min(20, colourChroma - NEUTRAL_CHROMA);
  } else {
    cost += 0.2 * Math.min(1, colourChroma / 20) * Math.max(0, hueGapDeg(colour, spool) - FAMILY_HUE_DEG);
  }
  return cost;
}

/** A spool for each colour. Colours that plainly differ get different spools; close bands may share one. */
export function* matchSpools(colours: Colour[], chart: ThreadChart, { allDistinct = false } = {}): Task<Thread[]> {
  const spools = chart.matchable.map((thread) => ({ thread, lab: labOfHex(thread.rgb) }));
  const choices: Choice[][] = [];
  for (const { lab, share } of colours) {
    const costed = spools.map((spool) => ({ ...spool, cost: Math.sqrt(share) * spoolCost(lab, spool.lab) }));
    choices.push(costed.sort((one, other) => one.cost - other.cost));
    yield;
  }
  const gaps = colours.map((one) => colours.map((other) => colourDifference(one.lab, other.lab)));
  const clash = (i: number, mine: Choice, j: number, theirs: Choice): number => {
    const [one, other] = [colours[i], colours[j]];
    if (mine.thread === theirs.thread) {
      const distinct = one.isFlat && other.isFlat ? DISTINCT_FLAT : 2 * DISTINCT_FLAT;
      return allDistinct || gaps[i][j] >= distinct ? FORBIDDEN : 0;
    }
    // A shadow must not come out lighter than the colour it falls on.
    const isReversed = (one.lab[0] - other.lab[0]) * (mine.lab[0] - theirs.lab[0]) < -8;
    return isReversed && gaps[i][j] < 20 ? 3 * Math.sqrt(Math.min(one.share, other.share)) : 0;
  };
  return (yield* cheapestChoices(choices, clash)).map(({ thread }) => thread);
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
