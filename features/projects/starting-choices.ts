import type { Sewing } from '@embroidery/engine/design';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { threadSetOf } from '@/features/threads/set-choices';
import { useMySpools } from '@/features/threads/stores/my-spools';

/** The fabric and the threads that a new design starts with. */
export function startingSewing(): Sewing {
  const { fabric, threads } = useSewingDefaults.getState();
  return { fabric, threadSet: threadSetOf(threads, useMySpools.getState().spools) };
}
