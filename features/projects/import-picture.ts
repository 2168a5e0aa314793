import { format } from 'date-fns/format';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { createProject } from './repository';
import type { Project } from './types';

/** Makes a draft of a picked picture. It is named by the time, because a gallery's file names say little. */
export function importPicture(png: Uint8Array): Promise<Project> {
  const { fabric, chartId } = useSewingDefaults.getState();
  return createProject(
    {
      name: `Picture ${format(new Date(), 'd MMM HH:mm')}`,
      sourceType: 'image',
      recipe: { kind: 'picture', removeBackground: true, style: 'auto', fabric, chartId, droppedSpools: [], swaps: {} },
    },
    { source: png },
  );
}
