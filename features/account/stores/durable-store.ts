import { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { migrate, versionAfter, type Migration } from '@/services/saved-state';
import { createTurns } from '@/utils/in-turn';

interface Options<State> {
  schema: z.ZodType<State>;
  migrations?: Migration[];
  empty: State;
  read(): Promise<string | null>;
  write(json: string): Promise<void>;
}

interface DurableStore<State> {
  use: UseBoundStore<StoreApi<State>>;
  /** Never rejects. If the disk cannot be read now, the next change reads it again. */
  load(): Promise<void>;
  /** Takes effect only once it is on disk, and rejects if it cannot be written. */
  commit(change: (state: State) => State): Promise<void>;
  /** For what the server can tell us again: takes effect even when the disk is full. */
  cache(change: (state: State) => State): Promise<void>;
}

/** The first release wrote the state alone, with no version. */
const saveSchema = z.union([
  z.strictObject({ version: z.int().positive(), state: z.unknown() }),
  z.unknown().transform((state) => ({ version: 1, state })),
]);

/** Unlike zustand's `persist`, it writes before it changes, and one change at a time. */
export function createDurableStore<State>(options: Options<State>): DurableStore<State> {
  const { schema, migrations = [], empty, read, write } = options;
  const use = create<State>(() => empty);
  const inTurn = createTurns();
  let isRead = false;

  function parse(json: string | null): State {
    try {
      const { version, state } = saveSchema.parse(JSON.parse(json ?? ''));
      return schema.parse(migrate(state, version, migrations));
    } catch {
      return empty;
    }
  }

  async function readSaved(): Promise<void> {
    use.setState(parse(await read()), true);
    isRead = true;
  }

  function update(change: (state: State) => State, save: Options<State>['write']): Promise<void> {
    return inTurn(async () => {
      // A save that could not be read, as from a locked keychain, must not be written over.
      if (!isRead) await readSaved();
      const state = change(use.getState());
      await save(JSON.stringify({ version: versionAfter(migrations), state }));
      use.setState(state, true);
    });
  }

  return {
    use,
    load: () => inTurn(readSaved).catch(() => {}),
    commit: (change) => update(change, write),
    cache: (change) => update(change, (json) => write(json).catch(() => {})),
  };
}
