import { withEdgeBox, type Box } from '@embroidery/engine/design';
import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { boxOf } from '../element-space';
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

/** Every component gets the very same objects, so that one list can be searched for a member of another. */
const lastStitched = new WeakMap<Edit['elements'], { sewn: EditorState['sewn']; all: Stitched[] }>();

function stitchedOf({ history, sewn }: EditorState): Stitched[] {
  const { elements } = history.present;
  if (lastStitched.get(elements)?.sewn !== sewn)
    lastStitched.set(elements, { sewn, all: elements.map((element) => ({ element, sewn: sewn[element.id] })) });
  return lastStitched.get(elements)!.all;
}

/** Every Element, in sewing order. */
export function useStitched(): Stitched[] {
  return useEditor(stitchedOf);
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

/** The boxes of these Elements and, if they are the whole design, that of the edge round it. */
export function useBoxes(members: Stitched[]): Box[] {
  const { edge, elements } = useEdit();
  const around = members.length === elements.length ? edge : undefined;
  return useMemo(() => withEdgeBox(members.map(boxOf), around), [members, around]);
}
