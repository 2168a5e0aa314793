import type { Element, PictureRecipe, Recipe, Sewing, TextRecipe } from '@embroidery/engine/design';
import type { RunOptions } from '@embroidery/engine/lib';
import { useCallback, useEffect, useState } from 'react';
import { showError } from '@/components/ui/toast';
import { sewingOf, updateDraft } from '@/features/projects/drafts';
import { refreshThumbnail } from '@/features/projects/thumbnails';
import { useJob, type JobState } from '@/hooks/use-job';
import { isSameData } from '@/utils/same-data';
import type { Preparation } from '../preparation';
import type { Choices, Preview } from '../types';

export type RecipeChange = Partial<Omit<PictureRecipe, 'kind'> & Omit<TextRecipe, 'kind'>>;

export interface Choosing extends Choices {
  change: (change: { sewing?: Partial<Sewing>; element?: Element }) => void;
  changeRecipe: (part: RecipeChange) => void;
  previewing: JobState<Preview>;
  /** For an Element that is being added or made anew: there is something that only "Continue" brings into the design. */
  hasUnkept: boolean;
}

/** The draft's choices, each saved as it is made, and the preview of them. While `isPaused`, that stays as it is. */
export function useChoices({ project, draft, preview }: Preparation, isPaused: boolean): Choosing {
  const [choices, setChoices] = useState<Choices>({ element: draft.element, sewing: draft.sewing });
  const [previewed, setPreviewed] = useState(choices);
  if (!isPaused && previewed !== choices) setPreviewed(choices);
  const previewing = useJob(useCallback((options: RunOptions) => preview(previewed, options), [preview, previewed]));

  const isNewProject = project.design.elements.length === 0;
  const { result } = previewing;
  useEffect(() => {
    if (result && isNewProject) refreshThumbnail(project.id, result.sewn.pattern, result.choices.sewing);
  }, [result, isNewProject, project.id]);

  const change: Choosing['change'] = ({ sewing, element = choices.element }) => {
    const changed = { element, sewing: { ...choices.sewing, ...sewing } };
    if (isSameData(changed, choices)) return;
    setChoices(changed);
    updateDraft(project.id, () => changed).catch(showError);
  };

  function changeRecipe(part: RecipeChange): void {
    const { recipe, pose } = choices.element;
    // A size that is typed here is the size as sewn, whatever the editor had scaled it to.
    const scalePct = 'sizeMm' in part || 'capHeightMm' in part ? 100 : pose.scalePct;
    change({ element: { ...choices.element, recipe: { ...recipe, ...part } as Recipe, pose: { ...pose, scalePct } } });
  }

  const replaced = project.design.elements.find(({ id }) => id === draft.replaces);
  const kept = replaced && { element: { ...replaced, id: draft.element.id }, sewing: sewingOf(project) };
  return { ...choices, change, changeRecipe, previewing, hasUnkept: !isNewProject && !isSameData(choices, kept) };
}
