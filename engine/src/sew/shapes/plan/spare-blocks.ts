/** On most home machines each block is a change of thread by hand. */
const MOST_BLOCKS = 11;

/** How many times a design with this many threads may go back to one of them. */
export function spareBlocks(threadCount: number): number {
  return Math.max(1, MOST_BLOCKS - threadCount);
}
