import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createTurns } from '@/utils/in-turn';

interface Options<State> {
  schema: z.ZodType<State>;
  empty: State;
  read(): Promise<string | null>;
  write(json: string): Promise<void>;
}

interface DurableStore<State> {
  use: UseBoundStore<StoreApi<State>>;
  load(): Promise<void>;
  /** Takes effect only once it is on disk, and rejects if it cannot be written. */
  commit(change: (state: State) => State): Promise<void>;
  /** For what the server can tell us again: takes effect even when the disk is full. */
  cache(change: (state: State) => State): Promise<void>;
}

/** Unlike zustand's `persist`, it writes before it changes, and one change at a time. */
export function createDurableStore<State>({ schema, empty, read, write }: Options<State>): DurableStore<State> {
  const use = create<State>(() => empty);
  const inTurn = createTurns();

  async function readSaved(): Promise<State> {
    try {
      return schema.parse(JSON.parse((await read()) ?? ''));
    } catch {
      return empty;
    }
  }

  function update(change: (state: State) => State, save: Options<State>['write']): Promise<void> {
    return inTurn(async () => {
      const next = change(use.getState());
      await save(JSON.stringify(next));
      use.setState(next, true);
    });
  }

  return {
    use,
    load: () => inTurn(async () => use.setState(await readSaved(), true)),
    commit: (change) => update(change, write),
    cache: (change) => update(change, (json) => write(json).catch(() => {})),
  };
}
