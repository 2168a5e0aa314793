import type { Artwork, ShapeArtwork } from '../design/artwork';
import type { Pattern } from '../design/pattern';
import { spoolIndices } from '../design/same-spool';
import type { SewSettings } from '../design/sewn-element';
import type { Thread, ThreadSet } from '../design/thread';
import { colourDifference } from '../lib/colour/difference';
import { labOfHex } from '../lib/colour/lab';
import { areaOfRings } from '../lib/geometry/ring-queries';
import { sumOf } from '../lib/sum';
import { mapInTurns, type Task } from '../lib/tasks/task';
import { paintingError } from '../spools/blends/blend-error';
import { helpfulSpools, type ErrorOf } from '../spools/helpful-spools';
import { nearestSpool } from '../spools/rank-spools';
import { matchableSpools } from '../spools/thread-set';
import { matchParts } from './match-parts';
import { sewElement } from './sew-element';

/** In CIEDE2000: how much true colours must gain to be worth a word. Blends hide more than flat areas do. */
const CLEAR_GAIN = { painting: 2.5, shapes: 9 };
/** A thumbnail needs no more, and it takes a quarter of the stitches. */
const PREVIEW_SCALE_PCT = 50;
const TRUE_COLOURS: ThreadSet = { kind: 'true' };

export interface AdviceRequest {
  artwork: Artwork;
  threadSet: ThreadSet;
  threadCount?: number;
}

export interface ThreadAdvice {
  /** The real spools that would help most, the best first. */
  helpers: Thread[];
  /** The user's set, that set with the helpers if there are any, and true colours. */
  options: { kind: 'own' | 'helped' | 'true'; threadSet: ThreadSet; pattern: Pattern }[];
}

/** The mean difference between each colour and its best spool. The eye gives small areas more than their share. */
function shapesError({ parts }: ShapeArtwork): ErrorOf {
  const areasMm2 = new Map<string, number>();
  for (const { rgb, rings, leftOut } of parts) {
    if (!leftOut) areasMm2.set(rgb, (areasMm2.get(rgb) ?? 0) + areaOfRings(rings));
  }
  const colours = [...areasMm2].map(([rgb, areaMm2]) => ({ rgb, weight: Math.sqrt(areaMm2) }));
  return function* (spools) {
    const errors = yield* mapInTurns(
      colours,
      ({ rgb, weight }) => weight * colourDifference(labOfHex(rgb), labOfHex(nearestSpool({ rgb }, spools).rgb)),
    );
    return sumOf(errors) / sumOf(colours.map(({ weight }) => weight));
  };
}

/** What other threads would do for a picture, if the user's set is clearly worse than true colours. */
export function* adviseThreads({ artwork, threadSet, threadCount }: AdviceRequest): Task<ThreadAdvice | undefined> {
  const offered = matchableSpools(threadSet);
  if (!offered || artwork.kind === 'imported' || (artwork.kind === 'painting' && artwork.toneFamily)) return undefined;
  const settingsFor = (set: ThreadSet): SewSettings => ({
    scalePct: PREVIEW_SCALE_PCT,
    edits: [],
    threadSet: set,
    threadCount,
  });
  // The engine remembers its last work on each Artwork, and the user's next edit needs that.
  const copy = { ...artwork };
  const inUse = spoolIndices((yield* matchParts(artwork, settingsFor(threadSet))).spools).threads;
  const { parts, spools } = yield* matchParts(copy, settingsFor(TRUE_COLOURS));
  const ideal = spoolIndices(spools.filter((_, index) => !parts[index].leftOut)).threads;
  const errorOf: ErrorOf =
    artwork.kind === 'painting' ? (threads) => paintingError(artwork.keyColours, threads) : shapesError(artwork);
  if ((yield* errorOf(inUse)) - (yield* errorOf(ideal)) < CLEAR_GAIN[artwork.kind]) return undefined;

  const helpers = yield* helpfulSpools(inUse, ideal, errorOf, offered);
  const sets: [ThreadAdvice['options'][number]['kind'], ThreadSet][] = [
    ['true', TRUE_COLOURS],
    ['own', threadSet],
  ];
  if (helpers.length > 0) sets.splice(1, 0, ['helped', { kind: 'own', spools: [...offered, ...helpers] }]);
  const options: ThreadAdvice['options'] = [];
  for (const [kind, set] of sets) {
    options.unshift({ kind, threadSet: set, pattern: (yield* sewElement(copy, settingsFor(set))).pattern });
  }
  return { helpers, options };
}
