import { spoolIndices, spoolKey, threadSchema, type Thread } from '@embroidery/engine/design';
import { InputError } from '@embroidery/engine/lib';
import { MAX_OWN_SPOOLS } from '@embroidery/engine/spools';
import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs, savedList } from '@/services/saved-state';

const savedSchema = z.object({ spools: savedList(threadSchema) });

interface MySpools extends z.infer<typeof savedSchema> {
  /** Spools that are listed already are skipped. Throws, and adds none, if the list would grow too long. */
  add: (spools: Thread[]) => void;
  remove: (spool: Thread) => void;
  clear: () => void;
}

/** The spools that the user owns. A design takes its own copy. */
export const useMySpools = create<MySpools>()(
  persist(
    (set, get) => ({
      spools: [],
      add(added) {
        const spools = spoolIndices([...get().spools, ...added]).threads;
        if (spools.length > MAX_OWN_SPOOLS) {
          throw new InputError(`My spools holds ${MAX_OWN_SPOOLS} at most. Remove some first.`);
        }
        set({ spools });
      },
      remove: (spool) => set({ spools: get().spools.filter((other) => spoolKey(other) !== spoolKey(spool)) }),
      clear: () => set({ spools: [] }),
    }),
    savedAs('my-spools', savedSchema),
  ),
);
