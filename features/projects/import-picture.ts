import { format } from 'date-fns/format';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { projectNameOfFile } from './project-name';
import { createProject } from './repository';
import type { Project } from './types';

/** Makes a draft of a picked picture. Where the gallery hides its name, the time tells it from others, in a file name too. */
export function importPicture(png: Uint8Array, fileName?: string): Promise<Project> {
  const { fabric, chartId } = useSewingDefaults.getState();
  return createProject(
    {
      name: fileName ? projectNameOfFile(fileName) : `Pic ${format(new Date(), 'HHmm')}`,
      sourceType: 'image',
      recipe: { kind: 'picture', removeBackground: true, style: 'auto', fabric, chartId, droppedSpools: [], swaps: {} },
    },
    { source: png },
  );
}
