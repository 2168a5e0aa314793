import { useEffect, useRef, useState } from 'react';
import type { SourceType } from '@/constants/routes';
import { useIsSignedIn } from '@/features/account/hooks/use-account';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { warmModels } from '@/services/cutout-model';
import { pickDocuments } from '@/services/documents';
import { warmEngine } from '@/services/engine';
import { pickPicture } from '@/services/pictures';
import { errorMessage } from '@/utils/error-message';
import { importMachineFile } from '../import-file';
import { importPicture } from '../import-picture';

type StartProblem = { kind: 'photos-refused' } | { kind: 'failed'; message: string };

interface Start {
  start: (sourceType: SourceType) => Promise<void>;
  starting?: SourceType;
  problem?: StartProblem;
}

/** Begins a design or adds to the project `addTo`, after asking a guest to sign in and a new user for their machine. Opening a file needs no account. */
export function useStart(addTo?: string): Start {
  const navigation = useAppNavigation();
  const isSignedIn = useIsSignedIn();
  const [starting, setStarting] = useState<SourceType>();
  const [problem, setProblem] = useState<StartProblem>();
  const inProgress = useRef<SourceType>(undefined);

  useEffect(warmEngine, []);

  async function fromPicture(): Promise<void> {
    warmModels();
    const picked = await pickPicture();
    if (picked.status === 'refused') setProblem({ kind: 'photos-refused' });
    if (picked.status !== 'picked') return;
    const { id } = await importPicture(picked.png, picked.fileName, addTo);
    if (navigation.isFocused()) navigation.replace('Prepare', { projectId: id });
  }

  async function fromFile(): Promise<void> {
    const documents = await pickDocuments({ multiple: true });
    if (documents.length === 0) return;
    const { id } = await importMachineFile(documents, addTo);
    if (!navigation.isFocused()) return;
    if (addTo) navigation.goBack();
    else navigation.replace('Editor', { projectId: id });
  }

  async function start(sourceType: SourceType): Promise<void> {
    if (inProgress.current) return;
    if (sourceType !== 'file' && !isSignedIn) return navigation.navigate('SignIn', { resume: sourceType });
    if (!addTo && !useSewingDefaults.getState().isMachineChosen)
      return navigation.navigate('Machine', { resume: sourceType });
    if (sourceType === 'text') return navigation.replace('TextEntry', { addTo });
    setProblem(undefined);
    setStarting((inProgress.current = sourceType));
    await (sourceType === 'image' ? fromPicture() : fromFile()).catch((error: unknown) =>
      setProblem({ kind: 'failed', message: errorMessage(error) }),
    );
    setStarting((inProgress.current = undefined));
  }

  return { start, starting, problem };
}
