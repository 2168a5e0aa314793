import { useCallback, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { reopenElement } from '@/features/projects/drafts';
import { openAttachment, openProject } from '@/features/projects/repository';
import { useAction } from '@/hooks/use-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useJob } from '@/hooks/use-job';

/** The first picture or text whose Parts are damaged and whose source is whole. */
async function mendableId(projectId: string): Promise<string | undefined> {
  const { design, holdings } = await openProject(projectId);
  for (const { id, recipe } of design.elements) {
    const isWhole = (kind: 'artwork' | 'source'): Promise<boolean> =>
      openAttachment(projectId, kind, () => holdings[id]).then(Boolean, () => false);
    if (recipe.kind !== 'file' && !(await isWhole('artwork')) && (await isWhole('source'))) return id;
  }
  return undefined;
}

/** For a design that cannot be opened: Prepare makes a picture or text again for free. */
export function MakeAgainButton({ projectId }: { projectId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const { result: elementId } = useJob(useCallback(() => mendableId(projectId), [projectId]));
  const reopen = useAction(() =>
    reopenElement(projectId, elementId!).then(() => navigation.replace('Prepare', { projectId })),
  );
  return elementId ? <Button label="Make it again" onPress={reopen.run} /> : null;
}
