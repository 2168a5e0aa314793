import type { Artwork, Pattern } from '@embroidery/engine/design';
import type { Progress } from '@embroidery/engine/lib';
import { createStore, type StoreApi } from 'zustand';
import {
  hasMatchingStitches,
  keepStitches,
  stitchingKey,
  type DigitizedProject,
  type StitchedProject,
} from '@/features/projects/design';
import { updateProject } from '@/features/projects/repository';
import { errorMessage } from '@/utils/error-message';
import { createTurns } from '@/utils/in-turn';
import { editOf, realChanges, withEdit } from '../edit';
import type { Edit, Stitched } from '../types';
import { redone, startHistory, undone, withStep, type History } from './history';
import { createStitchMaker } from './stitch-maker';

/** Digits typed into one field within this time are one step of undo. */
const TYPING_PAUSE_MS = 2000;

export interface EditorState {
  project: DigitizedProject;
  artwork: Artwork;
  history: History<Edit>;
  stitched: Stitched;
  /** Set while the stitches are being made again. */
  progress?: Progress;
  stitchError?: string;
  saveError?: string;
  change: (change: Partial<Edit>, typedField?: string) => void;
  undo: () => void;
  redo: () => void;
  /** Takes over what another screen has saved in the meantime. */
  adopt: (project: DigitizedProject) => void;
  retry: () => void;
  /**
   * Waits until what is shown is saved, with stitches that match it, and rejects if that fails.
   * False if the user changed something in the meantime.
   */
  settle: () => Promise<boolean>;
}

export type EditorSession = StoreApi<EditorState>;

/** The edits of one design. Each saves itself and, where it must, has the stitches made again in the background. */
export function createEditorSession(opened: StitchedProject, artwork: Artwork): EditorSession {
  const makeStitches = createStitchMaker(opened, artwork);
  const inTurn = createTurns();
  let stitching = new AbortController();
  let work: Promise<unknown> = Promise.resolve();
  let lastTyping: { field?: string; atMs: number } = { atMs: 0 };

  const session = createStore<EditorState>()((set, get) => ({
    project: opened.project,
    artwork,
    history: startHistory(editOf(opened.project)),
    stitched: { pattern: opened.pattern, scalePct: opened.project.design.stitchedWith.scalePct },
    change(change, field) {
      const { history } = get();
      const changes = realChanges(history.present, change);
      if (Object.keys(changes).length === 0) return;
      const present = { ...history.present, ...changes };
      const isStillTyping = field && field === lastTyping.field && Date.now() - lastTyping.atMs < TYPING_PAUSE_MS;
      moveTo(isStillTyping ? { ...history, present } : withStep(history, present));
      lastTyping = { field, atMs: Date.now() };
    },
    undo: () => moveTo(undone(get().history)),
    redo: () => moveTo(redone(get().history)),
    adopt(project) {
      set({ project });
      if (!get().saveError) get().change(editOf(project));
    },
    retry: () => track(save(), restitch()),
    async settle() {
      const asked = get().history.present;
      for (let awaited; awaited !== work;) await (awaited = work);
      const failure = get().saveError ?? get().stitchError;
      if (failure) throw new Error(failure);
      return get().history.present === asked;
    },
  }));
  const { getState, setState } = session;

  function track(...jobs: Promise<unknown>[]): void {
    work = Promise.all([work, ...jobs]);
  }

  function moveTo(history: History<Edit>): void {
    const before = getState().history.present;
    const after = history.present;
    if (after === before) return;
    lastTyping = { atMs: 0 };
    setState({ history });
    track(save());
    const { project, progress, stitchError } = getState();
    const needsStitches = stitchingKey(project, before) !== stitchingKey(project, after);
    const looksDifferent = (['threads', 'fabric', 'clothRgb'] as const).some((name) => before[name] !== after[name]);
    if (needsStitches || (looksDifferent && !progress && !stitchError)) track(restitch());
  }

  async function save(): Promise<void> {
    const { project, history } = getState();
    try {
      await updateProject(project.id, (latest) => withEdit(latest, history.present));
      setState({ saveError: undefined });
    } catch (error) {
      setState({ saveError: errorMessage(error) });
    }
  }

  async function restitch(): Promise<void> {
    stitching.abort();
    const { signal } = (stitching = new AbortController());
    const onProgress = (progress: Progress): void => setState({ progress });
    setState({ progress: { step: 'Stitching', fraction: 0 }, stitchError: undefined });
    try {
      const pattern = await makeStitches(getState().history.present, { signal, onProgress });
      if (!signal.aborted) await showAndKeep(pattern, signal);
    } catch (error) {
      if (!signal.aborted) setState({ progress: undefined, stitchError: errorMessage(error) });
    }
  }

  function showAndKeep(made: Pattern, signal: AbortSignal): Promise<void> {
    const { project, history, stitched: shown } = getState();
    const { threads, scalePct } = history.present;
    const isShown = shown.pattern.x === made.x && shown.pattern.threads === threads;
    const stitched = isShown ? shown : { pattern: { ...made, threads }, scalePct };
    setState({ stitched, progress: undefined });
    return inTurn(async () => {
      if (!signal.aborted)
        await keepStitches({ project: withEdit(project, history.present), pattern: stitched.pattern });
    });
  }

  if (!hasMatchingStitches(opened.project) || !opened.project.files.thumbnail) track(restitch());
  return session;
}
