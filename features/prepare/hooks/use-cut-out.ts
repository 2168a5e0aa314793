import type { CutOut } from '@embroidery/engine/cutout/cut-out';
import type { RunOptions } from '@embroidery/engine/tasks/run-task';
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
