import { digitized, type DigitizedProject } from '@/features/projects/design';
import type { Project } from '@/features/projects/types';
import type { Edit } from './types';

export function editOf({ placement, design, clothRgb }: DigitizedProject): Edit {
  const { xMm, yMm, angleDeg, scalePct, fabric, droppedThreads } = placement;
  return { xMm, yMm, angleDeg, scalePct, fabric, droppedThreads, threads: design.threads, clothRgb };
}

export function withEdit(project: Project, { threads, clothRgb, ...placement }: Edit): DigitizedProject {
  const { design } = digitized(project);
  return { ...project, clothRgb, design: { ...design, threads }, placement: { ...project.placement, ...placement } };
}

/** The fields of `change` that differ from `edit`. The rest keep their identity, so nothing is drawn again for them. */
export function realChanges(edit: Edit, change: Partial<Edit>): Partial<Edit> {
  const differs = ([name, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(edit[name as keyof Edit]);
  return Object.fromEntries(Object.entries(change).filter(differs));
}
