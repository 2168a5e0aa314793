import type { ReactElement } from 'react';
import { WaitingScreen } from '@/components/layout/waiting-screen';
import type { ScreenProps } from '@/constants/routes';
import { MakeAgainButton } from '@/features/editor/components/make-again-button';
import { Workbench } from '@/features/editor/components/workbench';
import { useEditorSession } from '@/features/editor/hooks/use-editor-session';
import { SessionContext } from '@/features/editor/stores/session-context';

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactElement {
  const { projectId } = route.params;
  const session = useEditorSession(projectId);
  if (session.status !== 'done') {
    return (
      <WaitingScreen title="Hoop editor" job={session}>
        <MakeAgainButton projectId={projectId} />
      </WaitingScreen>
    );
  }
  return (
    <SessionContext value={session.result}>
      <Workbench />
    </SessionContext>
  );
}
