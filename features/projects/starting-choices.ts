import type { Sewing } from '@embroidery/engine/design';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';

/** The fabric and the threads that a new design starts with. */
export function startingSewing(): Sewing {
  const { fabric, chartId } = useSewingDefaults.getState();
  return { fabric, threadSet: { kind: 'chart', chartId } };
}
