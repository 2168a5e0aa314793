import type { RunOptions } from '@embroidery/engine/lib';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { showError } from '@/components/ui/toast';
import { digitized, openArtwork, openSavedStitches, openStitched } from '@/features/projects/design';
import { openProject } from '@/features/projects/repository';
import { useJob, type JobState } from '@/hooks/use-job';
import { withEdit } from '../edit';
import { createEditorSession, type EditorSession } from '../stores/editor-session';

export async function openEditorSession(projectId: string, options?: RunOptions): Promise<EditorSession> {
  // Stitches that are out of date will do to start with: the editor is where the user can change what they are for.
  const stitched = (await openSavedStitches(projectId)) ?? (await openStitched(projectId, options));
  return createEditorSession(stitched, (await openArtwork(projectId)).artwork);
}

/** Opens a project for editing, and catches up with it whenever the user comes back from another screen. */
export function useEditorSession(projectId: string): JobState<EditorSession> {
  const job = useJob(useCallback((options: RunOptions) => openEditorSession(projectId, options), [projectId]));
  const { result: session, restart } = job;
  const leftSession = useRef<EditorSession>(undefined);

  useFocusEffect(
    useCallback(() => {
      if (session && leftSession.current === session) {
        const { history } = session.getState();
        openProject(projectId)
          .then(({ project }) => {
            const { project: known, history: latest, adopt } = session.getState();
            if (project.files.artwork !== known.files.artwork) return restart();
            // An edit made while the project was being read is the newer of the two.
            adopt(latest === history ? digitized(project) : withEdit(project, latest.present));
          })
          .catch(showError);
      }
      return () => {
        leftSession.current = session;
      };
    }, [projectId, session, restart]),
  );
  return job;
}
