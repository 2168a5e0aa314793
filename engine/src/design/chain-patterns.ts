import { copyHoles } from './copy-holes';
import { Command, type Pattern } from './pattern';
import { spoolIndices } from './same-spool';

export interface ChainedPattern {
  pattern: Pattern;
  /** The machine stops after it even if the same spool comes next. */
  stopsAfter?: boolean;
}

/** Patterns sewn one after another. Where one ends in the spool that the next starts with, the two blocks are one. */
export function chainPatterns(chain: ChainedPattern[]): Pattern {
  const count = chain.reduce((sum, { pattern }) => sum + pattern.x.length, 0);
  const holes = { x: new Int32Array(count), y: new Int32Array(count), commands: new Uint8Array(count) };
  const { threads, indices } = spoolIndices(
    chain.flatMap(({ pattern }) => pattern.blockThreads.map((index) => pattern.threads[index])),
  );
  const blockThreads: number[] = [];
  let at = 0;
  chain.forEach(({ pattern }, place) => {
    const own = indices.splice(0, pattern.blockThreads.length);
    copyHoles(pattern, { start: 0, end: pattern.x.length }, holes, at);
    const continues = place > 0 && !chain[place - 1].stopsAfter && own[0] === blockThreads[blockThreads.length - 1];
    if (continues) holes.commands[at] = Command.Trim;
    blockThreads.push(...own.slice(continues ? 1 : 0));
    at += pattern.x.length;
  });
  return { ...holes, threads, blockThreads };
}
