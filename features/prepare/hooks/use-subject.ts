import type { PictureRecipe } from '@embroidery/engine/design';
import type { RunOptions } from '@embroidery/engine/lib';
import { useCallback } from 'react';
import { useJob, type JobState } from '@/hooks/use-job';
import type { PictureSteps } from '../picture-steps';

type Subject = Awaited<ReturnType<PictureSteps['subject']>>;

export function useSubject(
  picture: PictureSteps,
  { style, removeBackground, crop, touchUps }: PictureRecipe,
): JobState<Subject> {
  return useJob(
    useCallback(
      (options: RunOptions) => picture.subject({ kind: 'picture', style, removeBackground, crop, touchUps }, options),
      [picture, style, removeBackground, crop, touchUps],
    ),
  );
}
