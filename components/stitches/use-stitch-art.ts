import type { Pattern } from '@embroidery/engine/design';
import { CancelledError, runTask, type Task } from '@embroidery/engine/lib';
import { useEffect, useRef, useState } from 'react';
import { Dimensions } from 'react-native';
import type { StitchArt } from './draw-stitches';
import { OFFSCREEN_SIDE_PX } from './offscreen';
import { makeStitchArt, type StitchLook } from './stitch-art';

export interface Drawn<Source> {
  sources: Source[];
  look: StitchLook;
  /** For each source. */
  arts: StitchArt[];
}

/** Finer than this, a snapshot only takes longer to draw and to read back. A low density gets its smoothing from it. */
function snapshotSidePx(): number {
  const { width, height, scale } = Dimensions.get('window');
  return Math.min(OFFSCREEN_SIDE_PX, Math.min(width, height) * Math.max(2, scale));
}

function* drawAll<Source extends { pattern: Pattern }>(
  sources: Source[],
  look: StitchLook,
  last?: Drawn<Source>,
): Task<Drawn<Source>> {
  const arts: StitchArt[] = [];
  for (const { pattern } of sources) {
    const kept = last?.look === look && last.arts[last.sources.findIndex((other) => other.pattern === pattern)];
    arts.push(kept || (yield* makeStitchArt(pattern, look, snapshotSidePx())));
  }
  return { sources, look, arts };
}

/** Readies the patterns of memoized sources for drawing, in the background. Until that is done, the last ones stay. */
export function useStitchArt<Source extends { pattern: Pattern }>(
  sources: Source[],
  look: StitchLook,
): { drawn?: Drawn<Source>; hasFailed: boolean } {
  const [result, setResult] = useState<{ drawn?: Drawn<Source>; hasFailed: boolean }>({ hasFailed: false });
  const last = useRef<Drawn<Source>>(undefined);
  useEffect(() => {
    const controller = new AbortController();
    runTask(drawAll(sources, look, last.current), { signal: controller.signal }).then(
      (drawn) => setResult({ drawn: (last.current = drawn), hasFailed: false }),
      (error) => {
        if (!(error instanceof CancelledError)) setResult({ hasFailed: true });
      },
    );
    return () => controller.abort();
  }, [sources, look]);
  return result;
}
