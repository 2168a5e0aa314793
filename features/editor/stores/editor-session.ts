import { allFit, withEdgeBox, withElement, type Artwork, type Element } from '@embroidery/engine/design';
import type { JobResult } from '@embroidery/engine/jobs';
import type { Progress } from '@embroidery/engine/lib';
import { createStore, type StoreApi } from 'zustand';
import { updateProject } from '@/features/projects/repository';
import { refreshThumbnail } from '@/features/projects/thumbnails';
import type { Project } from '@/features/projects/types';
import { newId } from '@/services/crypto';
import { errorMessage } from '@/utils/error-message';
import { isSameData } from '@/utils/same-data';
import { withCopy } from '../element-edits';
import { boxOf } from '../element-space';
import type { Edit } from '../types';
import { redone, startHistory, undone, withStep, type History } from './history';
import type { SewnElements, Stitcher } from './stitcher';

/** Digits typed into one field within this time are one step of undo. */
const TYPING_PAUSE_MS = 2000;

export interface EditorState {
  project: Project;
  history: History<Edit>;
  /** It has every Element that the history has. */
  sewn: SewnElements;
  /** The whole as Export will write it. It is of `edit`, which may be a step behind. */
  composed?: JobResult<'compose'> & { edit: Edit };
  /** Without one, the whole design is selected. */
  selectedId?: string;
  /** Set while stitches are being made again. */
  progress?: Progress;
  /** Until the last change is both stitched and saved. */
  isBusy: boolean;
  stitchError?: string;
  saveError?: string;
  change: (change: Partial<Edit>, typedField?: string) => void;
  changeElement: (element: Element) => void;
  duplicate: (element: Element) => void;
  select: (elementId?: string) => void;
  undo: () => void;
  redo: () => void;
  openArtwork: (elementId: string) => Promise<Artwork>;
  /** Takes over what another screen has saved in the meantime, as a step that can be undone. */
  adopt: (project: Project) => Promise<void>;
  retry: () => void;
  fitsNow: () => boolean;
  /**
   * Waits until what is shown is saved, with stitches that match it, and rejects if that fails.
   * False if the user changed something in the meantime.
   */
  settle: () => Promise<boolean>;
}

export type EditorSession = StoreApi<EditorState>;

export function editOf({ design: { hoop, ...edit } }: Project): Edit {
  return edit;
}

/** The edits of one design. Each saves itself and, where it must, has stitches made again in the background. */
export function createEditorSession(opened: Project, stitcher: Stitcher, openedSewn: SewnElements): EditorSession {
  /** The Element that each copy was made from, in the order made. */
  const originals = new Map<string, string>();
  let stitching = new AbortController();
  let work: Promise<unknown> = Promise.resolve();
  let lastTyping: { field?: string; atMs: number } = { atMs: 0 };
  let needsThumbnail = !opened.thumbnail;

  const session = createStore<EditorState>()((set, get) => ({
    project: opened,
    history: startHistory(editOf(opened)),
    sewn: openedSewn,
    isBusy: false,
    change(change, field) {
      const { history } = get();
      const present = { ...history.present, ...change };
      if (isSameData(present, history.present)) return;
      const isStillTyping = field && field === lastTyping.field && Date.now() - lastTyping.atMs < TYPING_PAUSE_MS;
      moveTo(isStillTyping ? { ...history, present } : withStep(history, present));
      lastTyping = { field, atMs: Date.now() };
    },
    changeElement: (element) => get().change(withElement(get().history.present, element)),
    duplicate(element) {
      const id = newId();
      originals.set(id, element.id);
      stitcher.share(element.id, id);
      set(({ sewn }) => ({ sewn: { ...sewn, [id]: sewn[element.id] }, selectedId: id }));
      get().change({ elements: withCopy(get().history.present, element, id) });
    },
    select: (selectedId) => set({ selectedId }),
    undo: () => moveTo(undone(get().history)),
    redo: () => moveTo(redone(get().history)),
    openArtwork: (elementId) => stitcher.makerOf(elementId).artwork(),
    async adopt(project) {
      const edit = editOf(project);
      const added = edit.elements.filter(({ id }) => !get().sewn[id]);
      const theirs = await stitcher.open({ ...edit, elements: added });
      set(({ sewn, selectedId }) => ({
        project,
        sewn: { ...sewn, ...theirs },
        selectedId: added[0]?.id ?? selectedId,
      }));
      // Only Prepare changes what undo covers, and it always brings a new Element.
      if (added.length > 0) get().change(edit);
    },
    retry: () => catchUp(save()),
    fitsNow() {
      const { history, sewn, project } = get();
      const { elements, edge } = history.present;
      const boxes = elements.map((element) => boxOf({ element, sewn: sewn[element.id] }));
      return allFit(withEdgeBox(boxes, edge), project.design.hoop);
    },
    async settle() {
      const asked = get().history.present;
      for (let awaited; awaited !== work;) await (awaited = work);
      const failure = get().saveError ?? get().stitchError;
      if (failure) throw new Error(failure);
      return get().history.present === asked;
    },
  }));
  const { getState, setState } = session;

  function catchUp(saving?: Promise<void>): void {
    work = Promise.all([work, saving, restitch(saving)]);
  }

  function moveTo(history: History<Edit>): void {
    if (history.present === getState().history.present) return;
    lastTyping = { atMs: 0 };
    needsThumbnail = true;
    setState({ history });
    catchUp(save());
  }

  async function save(): Promise<void> {
    const { project, history } = getState();
    try {
      await updateProject(project.id, ({ design, holdings: saved }) => {
        const holdings = { ...saved };
        originals.forEach((original, copy) => (holdings[copy] ??= holdings[original]));
        return { design: { ...history.present, hoop: design.hoop }, holdings };
      });
      setState({ saveError: undefined });
    } catch (error) {
      setState({ saveError: errorMessage(error) });
    }
  }

  async function restitch(saving?: Promise<void>): Promise<void> {
    stitching.abort();
    const { signal } = (stitching = new AbortController());
    const {
      project,
      history: { present: edit },
    } = getState();
    setState({ isBusy: true, stitchError: undefined });
    try {
      const sewn = await stitcher.sew(edit, {
        signal,
        onProgress: (progress) => signal.aborted || setState({ progress }),
      });
      if (signal.aborted) return;
      setState((state) => ({ sewn: { ...state.sewn, ...sewn }, progress: undefined }));
      const composed = await stitcher.compose(edit, sewn, { signal });
      if (signal.aborted) return;
      setState({ composed: { ...composed, edit } });
      await saving;
      if (signal.aborted) return;
      setState({ isBusy: false });
      if (needsThumbnail) refreshThumbnail(project.id, composed.pattern, edit);
      await stitcher.keep(sewn);
    } catch (error) {
      if (!signal.aborted) setState({ progress: undefined, isBusy: false, stitchError: errorMessage(error) });
    }
  }

  catchUp();
  return session;
}
