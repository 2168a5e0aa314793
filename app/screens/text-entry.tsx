import { useCallback, type ReactElement } from 'react';
import { WaitingScreen } from '@/components/layout/waiting-screen';
import type { ScreenProps } from '@/constants/routes';
import { TextForm } from '@/features/lettering/components/text-form';
import { openTextEntry } from '@/features/lettering/text-project';
import { useJob } from '@/hooks/use-job';

export function TextEntryScreen({ route: { params } }: ScreenProps<'TextEntry'>): ReactElement {
  const opening = useJob(useCallback(() => openTextEntry(params), [params]));
  if (opening.status !== 'done' || !opening.result) return <WaitingScreen title="Text" job={opening} />;
  return <TextForm opened={opening.result} />;
}
