import { useCallback, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { openProject } from '@/features/projects/repository';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useJob } from '@/hooks/use-job';

/** For a design that cannot be opened: if its picture or text is still whole, Prepare makes it again for free. */
export function MakeAgainButton({ projectId }: { projectId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const { result } = useJob(useCallback(() => openProject(projectId, 'source'), [projectId]));
  if (!result || result.project.sourceType === 'file') return null;
  return <Button label="Make it again" onPress={() => navigation.replace('Prepare', { projectId })} />;
}
