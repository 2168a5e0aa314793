import type { CutOut } from '@embroidery/engine/jobs';
import type { RunOptions } from '@embroidery/engine/lib';
import { useCallback } from 'react';
import { useJob, type JobState } from '@/hooks/use-job';
import type { CutChoices, PictureSteps } from '../picture-steps';

export function useCutOut(picture: PictureSteps, { style, removeBackground, touchUps }: CutChoices): JobState<CutOut> {
  return useJob(
    useCallback(
      (options: RunOptions) => picture.cut({ style, removeBackground, touchUps }, options),
      [picture, style, removeBackground, touchUps],
    ),
  );
}
