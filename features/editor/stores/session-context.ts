import { designExtent, type DesignExtent } from '@embroidery/engine/design';
import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Edit } from '../types';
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

/** Finding it walks every outline or stitch, so the screen does that once and hands it down. */
export function useDesignExtent(): DesignExtent {
  const artwork = useEditor((state) => state.artwork);
  const { fabric, droppedThreads } = useEdit();
  return useMemo(() => designExtent(artwork, { fabric, droppedThreads }), [artwork, fabric, droppedThreads]);
}
