import type { Thread } from './thread';

/** Equal for two threads that come off one spool. */
export function spoolKey({ brand, code, name, rgb, appliqueStep }: Thread): string {
  return JSON.stringify([brand, code, name, rgb, appliqueStep]);
}

/** The different spools of a list in the order met, and each entry's place among them. */
export function spoolIndices(list: Thread[]): { threads: Thread[]; indices: number[] } {
  const threads: Thread[] = [];
  const places = new Map<string, number>();
  const indices = list.map((thread) => {
    const key = spoolKey(thread);
    if (!places.has(key)) places.set(key, threads.push(thread) - 1);
    return places.get(key)!;
  });
  return { threads, indices };
}
