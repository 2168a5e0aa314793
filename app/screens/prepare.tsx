import { useCallback, type ReactElement } from 'react';
import { WaitingScreen } from '@/components/layout/waiting-screen';
import type { ScreenProps } from '@/constants/routes';
import { PrepareView } from '@/features/prepare/components/prepare-view';
import { openPreparation } from '@/features/prepare/preparation';
import { useJob } from '@/hooks/use-job';

export function PrepareScreen({ route }: ScreenProps<'Prepare'>): ReactElement {
  const { projectId } = route.params;
  const opening = useJob(useCallback(() => openPreparation(projectId), [projectId]));
  return opening.result ? (
    <PrepareView preparation={opening.result} />
  ) : (
    <WaitingScreen title="Prepare" job={opening} />
  );
}
