import { colourBlocks, Command, type Pattern } from './pattern';

const STITCHES_PER_MINUTE = 600;
const THREAD_BREAK_MINUTES = 0.1;
const COLOUR_CHANGE_MINUTES = 0.75;

export interface PatternFacts {
  stitchCount: number;
  /** Different threads in use; one thread may be sewn in several blocks. */
  colourCount: number;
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
  return {
    stitchCount: commands.length,
    colourCount: new Set(blockThreads).size,
    sewingMinutes:
      commands.length / STITCHES_PER_MINUTE +
      threadBreaks * THREAD_BREAK_MINUTES +
      Math.max(0, blockThreads.length - 1) * COLOUR_CHANGE_MINUTES,
    threadSharesPct,
  };
}
