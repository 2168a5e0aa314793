import { colourBlocks, Command, type Pattern } from './pattern';
import { spoolKey } from './same-spool';

const STITCHES_PER_MINUTE = 600;
const THREAD_BREAK_MINUTES = 0.1;
const COLOUR_CHANGE_MINUTES = 0.75;

export interface PatternFacts {
  stitchCount: number;
  /** Different spools in use; one may be sewn in several blocks. */
  colourCount: number;
  /** How often the machine stops between blocks. */
  colourChangeCount: number;
  sewingMinutes: number;
  /** For each of the pattern's threads, its share of the stitches. */
  threadSharesPct: number[];
}

export function patternFacts(pattern: Pattern): PatternFacts {
  const { commands, threads, blockThreads } = pattern;
  const threadSharesPct = threads.map(() => 0);
  for (const { threadIndex, start, end } of colourBlocks(pattern)) {
    threadSharesPct[threadIndex] += (100 * (end - start)) / commands.length;
  }
  let threadBreaks = 0;
  for (let i = 0; i < commands.length; i++) {
    if (commands[i] === Command.Jump || commands[i] === Command.Trim) threadBreaks++;
  }
  const colourChangeCount = Math.max(0, blockThreads.length - 1);
  return {
    stitchCount: commands.length,
    colourCount: new Set(blockThreads.map((index) => spoolKey(threads[index]))).size,
    colourChangeCount,
    sewingMinutes:
      commands.length / STITCHES_PER_MINUTE +
      threadBreaks * THREAD_BREAK_MINUTES +
      colourChangeCount * COLOUR_CHANGE_MINUTES,
    threadSharesPct,
  };
}
