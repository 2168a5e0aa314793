import type { RunOptions } from '@embroidery/engine/lib';
import { useCallback, type ReactElement } from 'react';
import { WaitingScreen } from '@/components/layout/waiting-screen';
import type { ScreenProps } from '@/constants/routes';
import { ExportForm } from '@/features/export/components/export-form';
import { openStitched } from '@/features/projects/design';
import { useJob } from '@/hooks/use-job';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const { projectId } = route.params;
  const opening = useJob(useCallback((options: RunOptions) => openStitched(projectId, options), [projectId]));
  return opening.result ? <ExportForm {...opening.result} /> : <WaitingScreen title="Export" job={opening} />;
}
