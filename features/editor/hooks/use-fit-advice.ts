import type { Box } from '@embroidery/engine/design';
import { useMemo } from 'react';
import { machineOf } from '@/features/projects/design';
import { withBoxes } from '../element-edits';
import { fitAdvice, type FitAdvice } from '../fit-advice';
import { useBoxes, useEdit, useEditor, useStitched } from '../stores/session-context';

export interface Fitting {
  advice?: FitAdvice;
  apply: (boxes: Box[]) => void;
}

export function useFitAdvice(): Fitting {
  const edit = useEdit();
  const all = useStitched();
  const boxes = useBoxes(all);
  const project = useEditor((state) => state.project);
  const placed = useEditor(({ composed }) => (composed?.edit === edit ? composed.pattern : undefined));
  const change = useEditor((state) => state.change);
  return {
    advice: useMemo(() => fitAdvice(boxes, machineOf(project), placed), [boxes, project, placed]),
    apply: (moved) => change({ elements: withBoxes(edit, all, moved) }),
  };
}
