import { chainPatterns, type ChainedPattern } from '../../design/chain-patterns';
import { colourBlocks, patternBounds, type Pattern } from '../../design/pattern';
import { placePattern, type PlacedPattern } from '../../design/place-pattern';
import { spoolKey } from '../../design/same-spool';
import type { Thread } from '../../design/thread';
import { boundsOverlap, type Bounds } from '../../lib/geometry/bounds';
import { mapInTurns, type Task } from '../../lib/tasks/task';
import { mapCover } from './map-cover';
import { removeHidden } from './remove-hidden';

interface Stretch {
  pattern: Pattern;
  start: number;
  end: number;
  bounds: Bounds;
}

/** One colour block of the whole, made of blocks of its Elements. */
interface JoinedBlock {
  thread: Thread;
  stretches: Stretch[];
}

/** Each block joins the first one of its spool that comes after all that must lie under it. */
function addBlocks(joined: JoinedBlock[], pattern: Pattern): void {
  let earliest = 0;
  for (const { thread, start, end } of colourBlocks(pattern)) {
    const bounds = patternBounds(pattern, start, end);
    joined.forEach(({ stretches }, index) => {
      if (stretches.some((under) => boundsOverlap(under.bounds, bounds))) earliest = Math.max(earliest, index);
    });
    const found = joined.findIndex((block, index) => index >= earliest && spoolKey(block.thread) === spoolKey(thread));
    const place = found >= 0 ? found : joined.push({ thread, stretches: [] }) - 1;
    joined[place].stretches.push({ pattern, start, end, bounds });
    // The stops inside an Element stay.
    earliest = place + 1;
  }
}

function linksOf({ thread, stretches }: JoinedBlock): ChainedPattern[] {
  return stretches.map(({ pattern: { x, y, commands }, start, end }, index) => ({
    pattern: {
      x: x.subarray(start, end),
      y: y.subarray(start, end),
      commands: commands.subarray(start, end),
      threads: [thread],
      blockThreads: [0],
    },
    stopsAfter: index === stretches.length - 1,
  }));
}

/**
 * A Design's Elements as the one Pattern that is exported, with its origin at the hoop's centre. What a later Element
 * hides is not sewn, and blocks of one spool are joined where the order allows.
 */
export function* composePattern(elements: PlacedPattern[]): Task<Pattern> {
  const placed = yield* mapInTurns(elements, ({ pattern, position }) => placePattern(pattern, position));
  if (placed.length === 1) return placed[0];
  const joined: JoinedBlock[] = [];
  for (const [index, pattern] of placed.entries()) {
    yield { step: 'Joining the parts', fraction: index / placed.length };
    const cover = yield* mapCover(placed.slice(index + 1), patternBounds(pattern));
    const seen = cover ? yield* removeHidden(pattern, cover) : pattern;
    addBlocks(joined, seen);
  }
  return chainPatterns(joined.flatMap(linksOf));
}
