import type { Box } from '@embroidery/engine/design';
import { useMemo } from 'react';
import { machineOf } from '@/features/projects/design';
import { withBoxes } from '../element-edits';
import { boxOf } from '../element-space';
import { fitAdvice, type FitAdvice } from '../fit-advice';
import { useEdit, useEditor, useStitched } from '../stores/session-context';

export interface Fitting {
  advice?: FitAdvice;
  apply: (boxes: Box[]) => void;
}

export function useFitAdvice(): Fitting {
  const edit = useEdit();
  const all = useStitched();
  const project = useEditor((state) => state.project);
  const placed = useEditor(({ composed }) => (composed?.edit === edit ? composed.pattern : undefined));
  const change = useEditor((state) => state.change);
  return {
    advice: useMemo(() => fitAdvice(all.map(boxOf), machineOf(project), placed), [all, project, placed]),
    apply: (boxes) => change({ elements: withBoxes(edit, all, boxes) }),
  };
}
