import type { Pattern } from '@embroidery/engine/design';
import { CancelledError, runTask, type Task } from '@embroidery/engine/lib';
import { useEffect, useRef, useState } from 'react';
import { Dimensions } from 'react-native';
import { MOST_LIVE_HOLES, type StitchArt } from './draw-stitches';
import { OFFSCREEN_SIDE_PX } from './offscreen';
import { makeLiveStitches, makeStitchArt, type StitchLook } from './stitch-art';

/** Reading a snapshot back holds up the screen's thread, so it waits until the change has been seen. */
const SNAPSHOT_PAUSE_MS = 700;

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
  takesSnapshots: boolean,
  last?: Drawn<Source>,
): Task<Drawn<Source>> {
  const arts: StitchArt[] = [];
  for (const { pattern } of sources) {
    const kept =
      last?.look === look ? last.arts[last.sources.findIndex((other) => other.pattern === pattern)] : undefined;
    if (kept?.snapshot) arts.push(kept);
    else
      arts.push(
        yield* takesSnapshots ? makeStitchArt(pattern, look, snapshotSidePx()) : makeLiveStitches(pattern, look),
      );
  }
  return { sources, look, arts };
}

/**
 * Readies the patterns of memoized sources for drawing, in the background. Until that is done, the last ones stay.
 * A plan that can be drawn live is shown at once, and its snapshots follow in a pause.
 */
export function useStitchArt<Source extends { pattern: Pattern }>(
  sources: Source[],
  look: StitchLook,
): { drawn?: Drawn<Source>; hasFailed: boolean } {
  const [result, setResult] = useState<{ drawn?: Drawn<Source>; hasFailed: boolean }>({ hasFailed: false });
  const last = useRef<Drawn<Source>>(undefined);
  useEffect(() => {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const draw = (takesSnapshots: boolean): void =>
      void runTask(drawAll(sources, look, takesSnapshots, last.current), { signal: controller.signal }).then(
        (drawn) => {
          setResult({ drawn: (last.current = drawn), hasFailed: false });
          if (drawn.arts.some(({ snapshot }) => !snapshot)) timer = setTimeout(() => draw(true), SNAPSHOT_PAUSE_MS);
        },
        (error) => {
          if (!(error instanceof CancelledError)) setResult({ hasFailed: true });
        },
      );
    draw(look === 'thread' || sources.reduce((sum, { pattern }) => sum + pattern.x.length, 0) > MOST_LIVE_HOLES);
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [sources, look]);
  return result;
}
