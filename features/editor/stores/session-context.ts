import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Edit, Stitched } from '../types';
import type { EditorSession, EditorState } from './editor-session';

export const SessionContext = createContext<EditorSession | undefined>(undefined);

export function useEditor<Part>(select: (state: EditorState) => Part): Part {
  const session = useContext(SessionContext);
  if (!session) throw new Error('The editor’s parts need a session above them');
  return useStore(session, select);
}

export function useEdit(): Edit {
  return useEditor((state) => state.history.present);
}

/** Every Element, in sewing order. */
export function useStitched(): Stitched[] {
  const { elements } = useEdit();
  const sewn = useEditor((state) => state.sewn);
  return useMemo(() => elements.map((element) => ({ element, sewn: sewn[element.id] })), [elements, sewn]);
}

/** The Element that is selected, or else all of them. */
export function useSelection(): Stitched[] {
  const all = useStitched();
  const selectedId = useEditor((state) => state.selectedId);
  return useMemo(() => {
    const selected = all.filter(({ element }) => element.id === selectedId);
    return selected.length > 0 ? selected : all;
  }, [all, selectedId]);
}
