import { format } from 'date-fns/format';
import { startDraft } from './drafts';
import { projectNameOfFile } from './project-name';
import type { Project } from './types';

/**
 * Makes a draft of a picked picture, in a new project unless one is given. Where the gallery hides its name, the time
 * tells it from others, in a file name too.
 */
export function importPicture(png: Uint8Array, fileName?: string, projectId?: string): Promise<Project> {
  const name = fileName ? projectNameOfFile(fileName) : `Pic ${format(new Date(), 'HHmm')}`;
  const recipe = { kind: 'picture', removeBackground: true, style: 'auto' } as const;
  return startDraft(projectId ? { projectId } : { name }, { recipe, edits: [], source: png });
}
