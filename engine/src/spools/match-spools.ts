import type { Thread } from '../design/thread';
import { quickDifferenceSquared } from '../lib/colour/difference';
import { describeColour, designGap } from '../lib/colour/family';
import { labOfHex } from '../lib/colour/lab';
import { mapInTurns, type Task } from '../lib/tasks/task';
import { rankSpools, type RankedSpool, type WantedColour } from './rank-spools';

export interface DesignColour extends WantedColour {
  /** Its share of the design. */
  share: number;
  /** A band of a gradient or texture, as against a flat colour. */
  isShading?: boolean;
  /** It lies mostly in lines and outlines. */
  isNarrow?: boolean;
  /** The share of the design that lies along its borders, where its contrast with its neighbours is seen. */
  edgeShare?: number;
}

/** The share of one colour's border that it has with another, by their indices. */
type BorderShare = (one: number, other: number) => number;

const CHOICES_PER_COLOUR = 6;
const LAST_RESORTS = 12;
/** Choosing in pairs takes cubic time, and an opened file may have hundreds of colours. */
const MOST_PAIRED_COLOURS = 16;
/** Differences from which flat colours, and bands, are meant to be told apart. */
const DISTINCT_FLAT = 6;
const DISTINCT_BANDS = 24;
/** Bands closer than this share a spool at no cost. */
const SAME_BAND = 10;
const CLOSE_COLOURS = 14;
const ALIKE_SPOOLS = 6;
/** For each unit of difference that is lost where two colours meet, and where they lie apart or are bands. */
const MERGING_COST = { meeting: 2.5, apart: 0.5 };
/** Colours with this much of a border in common lose a shape when they share a spool. */
const MEETING_SHARE = 0.5;
/** Close colours that differ mostly in lightness are shades of one. Swapping those is worse than joining them. */
const MOST_SHADING_GAP = 17;
const SHADING_PART = 0.5;
const REVERSED_SHADING_COST = 45;
const REVERSED_HUES_COST = 1.5;
/** A line this much lighter or darker than its ground, in CIELAB, should keep this share of the contrast. */
const LEAST_LINE_CONTRAST = 20;
const KEPT_CONTRAST_SHARE = 0.6;
/** Shapes are read by the step in lightness at their borders. This is for losing or doubling all of those steps. */
const LOST_CONTRAST_COST = 40;
/** In CIELAB. A smaller step hardly shows in thread. */
const FAINTEST_CONTRAST = 8;
/** Even black thread is this light. */
const SHEEN_LIGHTNESS = 10;
const NEARLY_BLACK = 15;

/**
 * A spool for each colour, commonest first. Each keeps its hue family, and within that, colours that meet and differ
 * get different spools. Only a difference that would be glaring to lose takes a colour out of its family.
 */
export function* matchSpools(
  colours: DesignColour[],
  offered: Thread[],
  borderShare: BorderShare = () => 1,
): Task<Thread[]> {
  const choices = yield* mapInTurns(colours, (colour) => {
    const ranked = rankSpools(colour, offered);
    const shortlist = ranked.slice(0, ranked[0].isExact ? 1 : CHOICES_PER_COLOUR + LAST_RESORTS);
    return shortlist.map((choice) => ({
      ...choice,
      cost: weightOf(colour) * choice.cost + toneCost(colour, inFamily(choice, ranked)),
    }));
  });
  const looks = colours.map(({ rgb }) => describeColour(labOfHex(rgb)));
  const gaps = yield* mapInTurns(looks, (one) => looks.map((other) => designGap(one, other)));
  const meetings = colours.map((_, i) =>
    colours.map((__, j) => Math.min(1, Math.max(borderShare(i, j), borderShare(j, i)) / MEETING_SHARE)),
  );
  const edgeShares = colours.map(({ edgeShare: own = 0 }, i) =>
    colours.map(({ edgeShare: other = 0 }, j) => (own * borderShare(i, j) + other * borderShare(j, i)) / 2),
  );
  // Close colours are left to the rules below: two threads for the shades of a texture would make blotches.
  const lostContrast: Clash = (i, mine, j, theirs) =>
    gaps[i][j] < CLOSE_COLOURS
      ? 0
      : edgeShares[i][j] * mismatch(looks[i].lab[0] - looks[j].lab[0], mine.lab[0] - theirs.lab[0]);
  const confusion: Clash = (i, mine, j, theirs) => {
    const gap = gaps[i][j];
    const minor = colours[i].share < colours[j].share ? colours[i] : colours[j];
    const areFlat = !colours[i].isShading && !colours[j].isShading;
    const meeting = meetings[i][j];
    const spoolGap = Math.sqrt(quickDifferenceSquared(mine.lab, theirs.lab));
    // Two spools that look alike hide a difference as well as one does.
    if (spoolGap < Math.min(ALIKE_SPOOLS, gap / 3)) {
      // An outline draws a shape, however little it differs.
      const isMeant = areFlat ? gap >= DISTINCT_FLAT || minor.isNarrow : gap >= DISTINCT_BANDS;
      if (!isMeant) return weightOf(minor) * MERGING_COST.apart * Math.max(0, gap - SAME_BAND);
      const costPerGap = MERGING_COST.apart + meeting * (MERGING_COST.meeting - MERGING_COST.apart);
      return weightOf(minor) * costPerGap * Math.max(DISTINCT_FLAT, gap);
    }
    const lighter = looks[i].lab[0] - looks[j].lab[0];
    if (gap > DISTINCT_BANDS) {
      // Thin lines are read by their lightness, whatever their hue.
      if (!minor.isNarrow || Math.abs(lighter) < LEAST_LINE_CONTRAST) return 0;
      const lost = KEPT_CONTRAST_SHARE * Math.abs(lighter) - Math.sign(lighter) * (mine.lab[0] - theirs.lab[0]);
      return weightOf(minor) * meeting * MERGING_COST.meeting * Math.max(0, lost);
    }
    // A shadow should not come out lighter than what it falls on, nor a soft gradient as a hard step.
    const isReversed = lighter * (mine.lab[0] - theirs.lab[0]) < -8;
    const isShading = gap <= MOST_SHADING_GAP && Math.abs(lighter) >= SHADING_PART * gap;
    const reversal = isShading ? REVERSED_SHADING_COST : REVERSED_HUES_COST;
    const excess = areFlat ? 0 : spoolGap - 2 * gap;
    return weightOf(minor) * ((isReversed ? reversal : 0) + 0.5 * Math.max(0, excess));
  };
  const clash: Clash = (i, mine, j, theirs) =>
    confusion(i, mine, j, theirs) +
    LOST_CONTRAST_COST * lostContrast(i, inFamily(mine, choices[i]), j, inFamily(theirs, choices[j]));
  return (yield* cheapestChoices(choices, clash)).map(({ thread }) => thread);
}

/** Lightness is no reason to leave a family, so a spool outside it is credited with that of the best within. */
function inFamily(choice: RankedSpool, [best]: RankedSpool[]): RankedSpool {
  return choice.drift > best.drift ? best : choice;
}

/** Where a chart has a gap, a broad area is better a little too light than nearly black. */
function toneCost({ rgb, share, edgeShare }: DesignColour, { lab }: RankedSpool): number {
  const [lightness] = labOfHex(rgb);
  if (edgeShare === undefined || lightness < NEARLY_BLACK) return 0;
  return LOST_CONTRAST_COST * share * mismatch(lightness + SHEEN_LIGHTNESS, lab[0] + SHEEN_LIGHTNESS);
}

/** From 0 where two steps in lightness are equal, through 1 where one is nothing, to 2 where they are opposed. */
function mismatch(wanted: number, got: number): number {
  const error = wanted - got;
  return (error * error) / (wanted * wanted + got * got + FAINTEST_CONTRAST * FAINTEST_CONTRAST);
}

/** The eye gives small areas more than their share. */
function weightOf({ share }: DesignColour): number {
  return share ** 0.7;
}

type Clash = (i: number, mine: RankedSpool, j: number, theirs: RankedSpool) => number;

/** Chooses greedily, then chooses again for every pair of the commonest colours. */
function* cheapestChoices(choices: RankedSpool[][], clash: Clash): Task<RankedSpool[]> {
  const chosen: RankedSpool[] = [];
  const costBeside = (i: number, choice: RankedSpool, leftOut: number): number =>
    chosen.reduce((sum, other, j) => (j === i || j === leftOut ? sum : sum + clash(i, choice, j, other)), choice.cost);
  for (const [i, list] of choices.entries()) {
    const costs = list.map((choice) => costBeside(i, choice, -1));
    chosen.push(list[costs.indexOf(Math.min(...costs))]);
    yield;
  }
  for (let i = 1; i < Math.min(choices.length, MOST_PAIRED_COLOURS); i++) {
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
      yield;
    }
  }
  return chosen;
}
