import { withChoice } from '@embroidery/engine/design';
import type { ShownPart } from '@embroidery/engine/jobs';
import type { RunOptions } from '@embroidery/engine/lib';
import { useCallback, useState } from 'react';
import { useJob } from '@/hooks/use-job';
import { runJob } from '@/services/engine';
import type { Preview } from '../types';
import type { Choosing } from './use-choices';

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

interface BringingBack {
  bringBack: (parts: ShownPart[]) => void;
  /** Takes back the last tap, however many Parts it brought. Undefined while none has been brought back. */
  undoBringBack?: () => void;
}

export function useBringingBack({ element, change }: Pick<Choosing, 'element' | 'change'>): BringingBack {
  const [tapCounts, setTapCounts] = useState<number[]>([]);
  const { edits } = element;
  const brought = edits.filter(({ target, choice }) => target.reach === 'part' && choice.isSewn);

  function bringBack(parts: ShownPart[]): void {
    const targets = parts.map(({ target }) => target);
    setTapCounts([...tapCounts, parts.length]);
    change({ element: { ...element, edits: withChoice(edits, targets, { isSewn: true }) } });
  }

  function undoBringBack(): void {
    const undone = brought.slice(-(tapCounts[tapCounts.length - 1] ?? 1));
    setTapCounts(tapCounts.slice(0, -1));
    change({ element: { ...element, edits: edits.filter((edit) => !undone.includes(edit)) } });
  }

  return { bringBack, undoBringBack: brought.length > 0 ? undoBringBack : undefined };
}
