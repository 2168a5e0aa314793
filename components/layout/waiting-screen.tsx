import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ProgressCard } from '@/components/ui/progress-card';
import type { JobState } from '@/hooks/use-job';
import { usePalette } from '@/hooks/use-palette';
import { errorMessage } from '@/utils/error-message';
import { Screen } from './screen';

interface Props {
  title: string;
  job: JobState<unknown>;
  /** Other ways out of a failure. */
  children?: ReactNode;
}

/** Stands in for a screen while its project loads, or says why it did not. */
export function WaitingScreen({ title, job, children }: Props): ReactElement {
  const palette = usePalette();
  const hasReported = useStore(job.progress, ({ step }) => step !== undefined);
  return (
    <Screen title={title}>
      {job.status === 'failed' ? (
        <EmptyState icon={FileX} title="This could not be opened" message={errorMessage(job.error)}>
          {children}
          <Button variant="soft" label="Try again" onPress={job.restart} />
        </EmptyState>
      ) : hasReported ? (
        <ProgressCard progress={job.progress} />
      ) : (
        <ActivityIndicator aria-label="Opening" color={palette.muted} className="py-20" />
      )}
    </Screen>
  );
}
