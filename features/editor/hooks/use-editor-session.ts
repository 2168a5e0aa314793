import type { RunOptions } from '@embroidery/engine/lib';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { showError } from '@/components/ui/toast';
import { openFinished } from '@/features/projects/design';
import { updateProject } from '@/features/projects/repository';
import type { Project } from '@/features/projects/types';
import { useJob, type JobState } from '@/hooks/use-job';
import { createEditorSession, editOf, type EditorSession } from '../stores/editor-session';
import { createStitcher } from '../stores/stitcher';

/** Undo starts anew, so the files of deleted and remade Elements can go. A failure leaves them for next time. */
function clearUnused({ id, design, holdings }: Project): void {
  if (Object.keys(holdings).length === design.elements.length) return;
  updateProject(id, (latest) => ({
    holdings: Object.fromEntries(latest.design.elements.map((element) => [element.id, latest.holdings[element.id]])),
  })).catch(() => undefined);
}

export async function openEditorSession(projectId: string, options?: RunOptions): Promise<EditorSession> {
  const project = await openFinished(projectId);
  const stitcher = createStitcher(projectId);
  const sewn = await stitcher.open(editOf(project), options);
  clearUnused(project);
  return createEditorSession(project, stitcher, sewn);
}

/** Opens a project for editing, and catches up with it whenever the user comes back from another screen. */
export function useEditorSession(projectId: string): JobState<EditorSession> {
  const job = useJob(useCallback((options: RunOptions) => openEditorSession(projectId, options), [projectId]));
  const { result: session } = job;
  const leftSession = useRef<EditorSession>(undefined);

  useFocusEffect(
    useCallback(() => {
      if (session && leftSession.current === session)
        openFinished(projectId).then(session.getState().adopt).catch(showError);
      return () => {
        leftSession.current = session;
      };
    }, [projectId, session]),
  );
  return job;
}
