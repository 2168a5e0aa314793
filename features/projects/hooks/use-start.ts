import { isSvgFile, type ZippedDesign } from '@embroidery/engine/formats';
import { useEffect, useRef, useState } from 'react';
import { warmCloth } from '@/components/stitches/cloth';
import { showNotice } from '@/components/ui/toast';
import type { SourceType } from '@/constants/routes';
import { useIsSignedIn } from '@/features/account/hooks/use-account';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { warmModels } from '@/services/cutout-model';
import { pickDocuments } from '@/services/documents';
import { warmEngine } from '@/services/engine';
import { incomingDocument } from '@/services/incoming-files';
import { pickPicture, svgWorkingCopy } from '@/services/pictures';
import { errorMessage } from '@/utils/error-message';
import type { ZipQuestion } from '../components/zip-picker';
import { chooseMachineFile, importMachineFile } from '../import-file';
import { importPicture } from '../import-picture';

const NOTES_MS = 10_000;

type StartProblem = { kind: 'photos-refused' } | { kind: 'failed'; message: string };

interface Start {
  /** `incomingUrl` is opened in place of a picked file. */
  start: (sourceType: SourceType, incomingUrl?: string) => Promise<void>;
  starting?: SourceType;
  problem?: StartProblem;
  zipQuestion?: ZipQuestion;
}

/** Begins a design or adds to the project `addTo`, after asking a guest to sign in and a new user for their machine. Opening a file needs no account. */
export function useStart(addTo?: string): Start {
  const navigation = useAppNavigation();
  const isSignedIn = useIsSignedIn();
  const [starting, setStarting] = useState<SourceType>();
  const [problem, setProblem] = useState<StartProblem>();
  const [zipQuestion, setZipQuestion] = useState<ZipQuestion>();
  const inProgress = useRef<SourceType>(undefined);

  useEffect(warmEngine, []);

  async function prepare(png: Uint8Array, fileName?: string): Promise<void> {
    const { id } = await importPicture(png, fileName, addTo);
    if (navigation.isFocused()) navigation.replace('Prepare', { projectId: id });
  }

  async function fromPicture(): Promise<void> {
    warmModels();
    warmCloth(useSewingDefaults.getState().fabric);
    const picked = await pickPicture();
    if (picked.status === 'refused') setProblem({ kind: 'photos-refused' });
    if (picked.status !== 'picked') return;
    await prepare(picked.png, picked.fileName);
  }

  async function askWhich(choices: ZippedDesign[]): Promise<string | undefined> {
    const path = await new Promise<string | undefined>((answer) => setZipQuestion({ choices, answer }));
    setZipQuestion(undefined);
    return path;
  }

  async function fromFile(incomingUrl?: string): Promise<void> {
    const documents = incomingUrl ? [incomingDocument(incomingUrl)] : await pickDocuments({ multiple: true });
    const file = documents.length > 0 ? await chooseMachineFile(documents, askWhich) : undefined;
    if (!file) return;
    // A phone's gallery lists no SVG, so one arrives as a file. It is still a new design.
    if (isSvgFile(file.bytes)) {
      if (!isSignedIn) return navigation.navigate('SignIn', { resume: 'file' });
      return prepare(await svgWorkingCopy(file.bytes), file.fileName);
    }
    const { project, notes } = await importMachineFile(file, addTo);
    if (notes.length > 0) showNotice(notes.map(({ message }) => message).join('\n'), NOTES_MS);
    if (!navigation.isFocused()) return;
    if (addTo) navigation.goBack();
    else navigation.replace('Editor', { projectId: project.id });
  }

  async function start(sourceType: SourceType, incomingUrl?: string): Promise<void> {
    if (inProgress.current) return;
    if (sourceType !== 'file' && !isSignedIn) return navigation.navigate('SignIn', { resume: sourceType });
    if (!addTo && !useSewingDefaults.getState().isMachineChosen)
      return navigation.navigate('Machine', { resume: sourceType });
    if (sourceType === 'text') return navigation.replace('TextEntry', { addTo });
    setProblem(undefined);
    setStarting((inProgress.current = sourceType));
    await (sourceType === 'image' ? fromPicture() : fromFile(incomingUrl)).catch((error: unknown) =>
      setProblem({ kind: 'failed', message: errorMessage(error) }),
    );
    setStarting((inProgress.current = undefined));
  }

  return { start, starting, problem, zipQuestion };
}
