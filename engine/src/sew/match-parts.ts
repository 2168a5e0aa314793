import type { Artwork } from '../design/artwork';
import { findPieces } from '../design/file-pieces';
import { layerParts, pieceParts, shapeParts, type Part } from '../design/parts';
import type { SewSettings } from '../design/sewn-element';
import type { Thread } from '../design/thread';
import { rememberEach } from '../lib/tasks/remember';
import type { Task } from '../lib/tasks/task';
import { chooseThreads } from '../spools/blends/choose-threads';
import { chooseTones } from '../spools/blends/tone-ladder';
import { matchBlocks } from '../spools/match-blocks';
import { matchShapes } from '../spools/match-shapes';
import { DEFAULT_THREAD_SET, matchableSpools } from '../spools/thread-set';

const PAINTING_THREAD_COUNT = 12;

export interface MatchedParts {
  parts: Part[];
  /** The engine's choice for each Part. Edits have no say in it, so a drop never changes the other threads. */
  spools: Thread[];
}

function* matchAnew(artwork: Artwork, { threadSet, threadCount }: SewSettings): Task<MatchedParts> {
  yield { step: 'Choosing threads', fraction: 0 };
  const offered = matchableSpools(threadSet ?? DEFAULT_THREAD_SET);
  switch (artwork.kind) {
    case 'shapes':
      return {
        parts: shapeParts(artwork),
        spools: yield* matchShapes(artwork.parts, offered, threadCount !== undefined),
      };
    case 'painting': {
      const { keyColours, toneFamily } = artwork;
      const spools = yield* toneFamily
        ? chooseTones(keyColours, toneFamily, offered, threadCount)
        : chooseThreads(keyColours, offered, threadCount ?? PAINTING_THREAD_COUNT);
      return {
        parts: layerParts(
          artwork,
          spools.map(({ rgb }) => rgb),
        ),
        spools,
      };
    }
    case 'imported': {
      const ofBlocks = yield* matchBlocks(artwork.stitches, threadSet && offered);
      yield* findPieces(artwork.stitches);
      const parts = pieceParts(artwork);
      return { parts, spools: parts.map(({ block }) => ofBlocks[block!]) };
    }
  }
}

const lastMatch = rememberEach<MatchedParts>();

export function matchParts(artwork: Artwork, settings: SewSettings): Task<MatchedParts> {
  return lastMatch(artwork, [settings.threadSet, settings.threadCount], () => matchAnew(artwork, settings));
}
