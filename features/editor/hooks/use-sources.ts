import type { Pattern } from '@embroidery/engine/design';
import { useMemo } from 'react';
import { useEditor, useStitched } from '../stores/session-context';

/** Stitches that were made at `scalePct`, and are drawn wherever an Element is. */
interface Source {
  elementId: string;
  pattern: Pattern;
  scalePct: number;
}

/** All that the canvas draws, in sewing order. An edge round everything moves with the first Element. */
export function useSources(): Source[] {
  const all = useStitched();
  const edged = useEditor(({ composed }) => composed?.edge && composed);
  return useMemo(() => {
    const own = all.map(({ element, sewn }) => ({
      elementId: element.id,
      pattern: sewn.pattern,
      scalePct: sewn.settings.scalePct,
    }));
    if (!edged?.edge) return own;
    const [{ id, pose }] = edged.edit.elements;
    const sourceOf = (pattern: Pattern): Source => ({ elementId: id, pattern, scalePct: pose.scalePct });
    return [...edged.edge.under.map(sourceOf), ...own, ...edged.edge.over.map(sourceOf)];
  }, [all, edged]);
}
