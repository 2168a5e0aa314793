import type { ShownPart } from '@embroidery/engine/jobs';
import type { RunOptions } from '@embroidery/engine/lib';
import { useCallback } from 'react';
import { useJob } from '@/hooks/use-job';
import { runJob } from '@/services/engine';
import type { Preview } from '../types';

const NONE: ShownPart[] = [];

export function hasLeftOut({ artwork }: Preview): boolean {
  return artwork.kind === 'shapes' && artwork.parts.some(({ leftOut }) => leftOut);
}

/** The Parts that the engine left out of a preview and that the user has not brought back. */
export function useLeftOut(preview?: Preview): ShownPart[] {
  const find = useCallback(
    async (options: RunOptions) => {
      if (!preview) return NONE;
      const unsewn = await runJob('unsewn', { artwork: preview.artwork, sewn: preview.sewn }, options);
      return unsewn.filter(({ leftOut }) => leftOut);
    },
    [preview],
  );
  const { result } = useJob(find);
  return (preview && result) ?? NONE;
}
