import { CENTRED, type Element, type Sewing } from '@embroidery/engine/design';
import { newId } from '@/services/crypto';
import { createProject, updateProject, type Change } from './repository';
import type { Draft, Project } from './types';

export interface NewDraft extends Pick<Element, 'recipe' | 'edits'> {
  /** The picture as a PNG, or the font. */
  source: Uint8Array;
  /** In place of the design's own. */
  sewing?: Partial<Sewing>;
}

export function sewingOf({ design: { fabric, clothRgb, threadSet } }: Project): Sewing {
  return { fabric, clothRgb, threadSet };
}

/** Puts a picture or text in Prepare: to be added to a project, or without one as the start of a new project. */
export function startDraft(
  into: { projectId: string } | { name: string },
  { source, sewing, ...made }: NewDraft,
): Promise<Project> {
  const fill: Change = (project, names) => ({
    draft: {
      element: { ...made, id: newId(), pose: CENTRED },
      holding: { source: names.source! },
      sewing: { ...sewingOf(project), ...sewing },
    },
  });
  if ('projectId' in into) return updateProject(into.projectId, fill, { source });
  return createProject({ ...into, sourceType: made.recipe.kind === 'text' ? 'text' : 'image' }, fill, { source });
}

/** Puts a finished Element back in Prepare. It stays in the design as it is until "Continue". */
export function reopenElement(projectId: string, elementId: string): Promise<Project> {
  return updateProject(projectId, (project) => {
    const element = { ...project.design.elements.find(({ id }) => id === elementId)!, id: newId() };
    return { draft: { element, holding: project.holdings[elementId], sewing: sewingOf(project), replaces: elementId } };
  });
}

/** Changes the draft, if it has not been kept or discarded in the meantime. */
export function updateDraft(
  projectId: string,
  change: (draft: Draft, names: Parameters<Change>[1]) => Partial<Draft>,
  attachments?: Parameters<typeof updateProject>[2],
): Promise<Project> {
  return updateProject(
    projectId,
    ({ draft }, names) => ({ draft: draft && { ...draft, ...change(draft, names) } }),
    attachments,
  );
}

export function discardDraft(projectId: string): Promise<Project> {
  return updateProject(projectId, () => ({ draft: undefined }));
}
