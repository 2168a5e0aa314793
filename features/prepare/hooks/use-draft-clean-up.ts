import { InputError } from '@embroidery/engine/lib';
import { useEffect, useEffectEvent } from 'react';
import { discardDraft } from '@/features/projects/drafts';
import { deleteProject } from '@/features/projects/repository';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { JobState } from '@/hooks/use-job';
import type { Preparation } from '../preparation';

/**
 * Going back to the editor discards the draft, and a picture that never had anything to stitch leaves no project.
 * Returns whether Text entry lies behind, which still holds the draft.
 */
export function useDraftCleanUp({ project }: Preparation, { result, error }: JobState<unknown>): boolean {
  const navigation = useAppNavigation();
  const isBackToText = navigation.getState().routes.some(({ name }) => name === 'TextEntry');
  const leave = useEffectEvent((actionType: string): Promise<unknown> | undefined => {
    if (isBackToText || (actionType !== 'GO_BACK' && actionType !== 'POP')) return undefined;
    if (project.design.elements.length > 0) return discardDraft(project.id);
    return !result && !project.thumbnail && error instanceof InputError ? deleteProject(project.id) : undefined;
  });
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        // The guard that asks first hears the same event, so its answer is known a moment later.
        void Promise.resolve().then(
          () => event.defaultPrevented || leave(event.data.action.type)?.catch(() => undefined),
        );
      }),
    [navigation],
  );
  return isBackToText;
}
