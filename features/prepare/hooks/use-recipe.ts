import type { RunOptions } from '@embroidery/engine/lib';
import { useCallback, useMemo, useState } from 'react';
import { showError } from '@/components/ui/toast';
import { updateProject } from '@/features/projects/repository';
import type { PictureRecipe, Recipe, TextRecipe } from '@/features/projects/types';
import { useJob, type JobState } from '@/hooks/use-job';
import type { Preparation } from '../preparation';
import type { Preview } from '../types';

export type RecipeChange = Partial<Omit<PictureRecipe, 'kind'> & Omit<TextRecipe, 'kind'>>;

interface RecipeEditing {
  recipe: Recipe;
  change: (part: RecipeChange) => void;
  previewing: JobState<Preview>;
  /** True for a finished design with changes, which count only from "Continue". A draft saves as it goes. */
  hasUnsaved: boolean;
}

export function useRecipe(preparation: Preparation): RecipeEditing {
  const { project, preview } = preparation;
  const [recipe, setRecipe] = useState(preparation.recipe);
  // A swap moves no stitch, so it leaves the preview's inputs as they are.
  const [stitchedRecipe, setStitchedRecipe] = useState(recipe);
  const previewing = useJob(
    useCallback((options: RunOptions) => preview(stitchedRecipe, options), [preview, stitchedRecipe]),
  );

  function change(part: RecipeChange): void {
    const changed = { ...recipe, ...part };
    if (JSON.stringify(changed) === JSON.stringify(recipe)) return;
    setRecipe(changed);
    if (!part.swaps) setStitchedRecipe(changed);
    if (!project.design) updateProject(project.id, () => ({ recipe: changed })).catch(showError);
  }

  const isChanged = useMemo(() => JSON.stringify(recipe) !== JSON.stringify(preparation.recipe), [recipe, preparation]);
  return { recipe, change, previewing, hasUnsaved: isChanged && project.design !== undefined };
}
