import type { KeyColours } from '../../design/artwork';
import type { Thread } from '../../design/thread';
import { quickDifferenceSquared } from '../../lib/colour/difference';
import { hexOfRgb, labOfHex, labOfRgb, rgbOfLab, type Lab } from '../../lib/colour/lab';
import type { Task } from '../../lib/tasks/task';
import { formerRgb } from '../charts';
import { trueColourThread } from '../true-colour';
import { blendProblem, blendsOf, errorWith, type BlendProblem } from './blend-error';
import { shadeLab } from './blend-table';

/** Only spools that are among the best few for some key colour are tried. */
const NEAREST_SPOOLS = 6;
const MOST_CANDIDATES = 44;
/** A thread must lower the picture's mean error by this much to be worth a change of spool. */
const LEAST_GAIN = 0.04;
/** Free colours start from key colours, and are then moved by these steps along each axis of CIELAB. */
const NUDGES = [4, 2];
/** A key colour this near a spool, squared, is that spool. */
const SAME_COLOUR = 1e-6;

function leastOf(items: number[], costOf: (item: number) => number): number {
  const costs = items.map(costOf);
  return items[costs.indexOf(Math.min(...costs))];
}

/** The candidate that helps `chosen` most. */
function bestAddition(problem: BlendProblem, chosen: number[], candidates: number[]): number {
  const blends = chosen.length > 0 ? blendsOf(problem, chosen).blends : undefined;
  return leastOf(
    candidates.filter((thread) => !chosen.includes(thread)),
    (thread) => (blends ? errorWith(problem, blends, thread) : blendsOf(problem, [thread]).error),
  );
}

function* shortlist({ table, weights }: BlendProblem): Task<number[]> {
  const { values, threadCount } = table;
  const votes = new Float32Array(threadCount);
  const streaks = new Float32Array(threadCount);
  for (let key = 0; key < weights.length; key++) {
    for (let thread = 0; thread < threadCount; thread++) streaks[thread] = values[4 * (key * threadCount + thread) + 3];
    for (let rank = 1; rank <= Math.min(NEAREST_SPOOLS, threadCount); rank++) {
      let nearest = 0;
      for (let thread = 1; thread < threadCount; thread++) if (streaks[thread] < streaks[nearest]) nearest = thread;
      votes[nearest] += Math.sqrt(weights[key]) / rank;
      streaks[nearest] = Infinity;
    }
    yield;
  }
  const voted = Array.from(votes.keys()).filter((thread) => votes[thread] > 0);
  return voted.sort((one, other) => votes[other] - votes[one] || one - other).slice(0, MOST_CANDIDATES);
}

/** Lets each thread in turn give way to the best of its rivals, itself among them. */
function* improveBySwaps(
  problem: BlendProblem,
  first: number[],
  rivalsOf: (thread: number) => number[],
): Task<number[]> {
  let chosen = first;
  let { error } = blendsOf(problem, chosen);
  for (const leaving of first) {
    const rest = chosen.filter((thread) => thread !== leaving);
    const swapped = [...rest, bestAddition(problem, rest, rivalsOf(leaving))];
    yield;
    const swappedError = swapped.includes(leaving) ? error : blendsOf(problem, swapped).error;
    if (swappedError < error) [chosen, error] = [swapped, swappedError];
  }
  return chosen;
}

function* withoutIdle(problem: BlendProblem, all: number[]): Task<number[]> {
  let chosen = all;
  let { error } = blendsOf(problem, chosen);
  for (const thread of all) {
    const rest = chosen.filter((other) => other !== thread);
    const restError = rest.length > 0 ? blendsOf(problem, rest).error : Infinity;
    if (restError - error < LEAST_GAIN) [chosen, error] = [rest, restError];
    yield;
  }
  return chosen;
}

function* chooseAmong(problem: BlendProblem, candidates: number[], mostThreads: number): Task<number[]> {
  const greedy: number[] = [];
  while (greedy.length < Math.min(mostThreads, candidates.length)) {
    greedy.push(bestAddition(problem, greedy, candidates));
    yield;
  }
  return yield* withoutIdle(problem, yield* improveBySwaps(problem, greedy, () => candidates));
}

function keyLabs(keys: KeyColours): Lab[] {
  return Array.from(keys.weights, (_, key) => shadeLab(keys, key));
}

/** The spools that the key colours are, if they are few enough and each is one. */
function exactSpools(keys: KeyColours, spools: Thread[], mostThreads: number): Thread[] | undefined {
  if (keys.weights.length > mostThreads) return undefined;
  const found = keyLabs(keys).map((key) => {
    const isKey = (rgb?: string): boolean => !!rgb && quickDifferenceSquared(key, labOfHex(rgb)) < SAME_COLOUR;
    return spools.find(({ rgb }) => isKey(rgb)) ?? spools.find((spool) => isKey(formerRgb(spool)));
  });
  return found.every((spool) => spool !== undefined) ? [...new Set(found)] : undefined;
}

/** Key colours that are both common and far from each other. */
function spreadKeys(keys: KeyColours): Lab[] {
  const labs = keyLabs(keys);
  const gaps = new Float32Array(labs.length).fill(1e4);
  const spread: Lab[] = [];
  while (spread.length < Math.min(MOST_CANDIDATES, labs.length)) {
    let next = 0;
    for (let key = 1; key < labs.length; key++)
      if (gaps[key] * keys.weights[key] > gaps[next] * keys.weights[next]) next = key;
    spread.push(labs[next]);
    for (let key = 0; key < labs.length; key++)
      gaps[key] = Math.min(gaps[key], quickDifferenceSquared(labs[key], labs[next]));
  }
  return spread;
}

/** The colour itself, then six around it that a screen can show. */
function nudged(lab: Lab, step: number): Lab[] {
  const around = [0, 1, 2].flatMap((axis) =>
    [-step, step].map((by) => lab.map((value, i) => (i === axis ? value + by : value)) as Lab),
  );
  return [lab, ...around.map((colour) => labOfRgb(...rgbOfLab(colour)))];
}

function* freeColours(keys: KeyColours, mostThreads: number): Task<Thread[]> {
  const spread = spreadKeys(keys);
  const first = yield* chooseAmong(yield* blendProblem(keys, spread), Array.from(spread.keys()), mostThreads);
  let labs = first.map((index) => spread[index]);
  for (const step of NUDGES) {
    const families = labs.map((lab) => nudged(lab, step));
    const all = families.flat();
    const heads = families.map((family, index) => index * family.length);
    const rivalsOf = (head: number): number[] => families[0].map((_, index) => head + index);
    labs = (yield* improveBySwaps(yield* blendProblem(keys, all), heads, rivalsOf)).map((index) => all[index]);
  }
  return [...new Set(labs.map((lab) => hexOfRgb(...rgbOfLab(lab))))].map(trueColourThread);
}

function* realSpools(keys: KeyColours, spools: Thread[], mostThreads: number): Task<Thread[]> {
  const exact = exactSpools(keys, spools, mostThreads);
  if (exact) return exact;
  const labs = spools.map(({ rgb }) => labOfHex(rgb));
  const problem = yield* blendProblem(keys, labs);
  return (yield* chooseAmong(problem, yield* shortlist(problem), mostThreads)).map((index) => spools[index]);
}

/**
 * Up to `mostThreads` of the spools, or free colours if none are given, chosen together for how well their blends give
 * the key colours. Lightest first.
 */
export function* chooseThreads(keys: KeyColours, spools: Thread[] | undefined, mostThreads: number): Task<Thread[]> {
  const chosen = yield* spools ? realSpools(keys, spools, mostThreads) : freeColours(keys, mostThreads);
  return chosen.sort((one, other) => labOfHex(other.rgb)[0] - labOfHex(one.rgb)[0]);
}
