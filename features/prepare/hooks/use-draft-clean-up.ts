import { InputError } from '@embroidery/engine/lib';
import { discardDraft } from '@/features/projects/drafts';
import { deleteProject } from '@/features/projects/repository';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { JobState } from '@/hooks/use-job';
import type { Preparation } from '../preparation';

interface DraftCleanUp {
  /** Text entry lies behind, and still holds the draft. */
  isBackToText: boolean;
  cleanUp: () => Promise<unknown> | undefined;
}

/** Going back to the editor discards the draft, and a picture that never had anything to stitch leaves no project. */
export function useDraftCleanUp({ project, draft }: Preparation, { result, error }: JobState<unknown>): DraftCleanUp {
  const isBackToText = useAppNavigation()
    .getState()
    .routes.some(({ name }) => name === 'TextEntry');
  function cleanUp(): Promise<unknown> | undefined {
    if (isBackToText) return undefined;
    if (project.design.elements.length > 0) return discardDraft(project.id);
    const { recipe } = draft.element;
    const isUntouched = recipe.kind === 'picture' && !recipe.crop && !recipe.touchUps && !recipe.sizeMm;
    return isUntouched && !result && error instanceof InputError ? deleteProject(project.id) : undefined;
  }
  return { isBackToText, cleanUp };
}
