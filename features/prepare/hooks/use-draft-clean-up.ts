import { InputError } from '@embroidery/engine/lib';
import { discardDraft } from '@/features/projects/drafts';
import { deleteProject } from '@/features/projects/repository';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useGoingBack } from '@/hooks/use-going-back';
import type { JobState } from '@/hooks/use-job';
import type { Preparation } from '../preparation';

/**
 * Going back to the editor discards the draft, and a picture that never had anything to stitch leaves no project.
 * Returns whether Text entry lies behind, which still holds the draft.
 */
export function useDraftCleanUp({ project, draft }: Preparation, { result, error }: JobState<unknown>): boolean {
  const isBackToText = useAppNavigation()
    .getState()
    .routes.some(({ name }) => name === 'TextEntry');
  useGoingBack(() => {
    if (isBackToText) return undefined;
    if (project.design.elements.length > 0) return discardDraft(project.id);
    const { recipe } = draft.element;
    const isUntouched = recipe.kind === 'picture' && !recipe.crop && !recipe.touchUps && !recipe.sizeMm;
    return isUntouched && !result && error instanceof InputError ? deleteProject(project.id) : undefined;
  });
  return isBackToText;
}
