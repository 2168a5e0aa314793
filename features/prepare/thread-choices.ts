import type { Thread } from '@embroidery/engine/design';
import type { Recipe } from '@/features/projects/types';

type ThreadChoices = Pick<Recipe, 'droppedSpools' | 'swaps'>;

export function spoolKey({ brand, code }: Thread): string {
  return `${brand} ${code}`;
}

/** The dropped threads among those that the engine chose. None, if that would leave nothing. */
export function droppedIndices(threads: Thread[], { droppedSpools }: ThreadChoices): number[] {
  const dropped = threads.flatMap((thread, index) => (droppedSpools.includes(spoolKey(thread)) ? [index] : []));
  return dropped.length < threads.length ? dropped : [];
}

export function swappedThreads(threads: Thread[], { swaps }: Pick<ThreadChoices, 'swaps'>): Thread[] {
  return threads.map((thread) => swaps[spoolKey(thread)] ?? thread);
}

/** The choices that turn the engine's threads into those of a design that has since been changed in the editor. */
export function threadChoicesOf(chosen: Thread[], inUse: Thread[], droppedThreads: number[]): ThreadChoices {
  return {
    droppedSpools: droppedThreads.map((index) => spoolKey(chosen[index])),
    swaps: Object.fromEntries(chosen.map((thread, index) => [spoolKey(thread), inUse[index]])),
  };
}
