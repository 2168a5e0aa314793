import type { Pattern } from '@embroidery/engine/design';
import { CancelledError, runTask } from '@embroidery/engine/lib';
import { useEffect, useState } from 'react';
import type { StitchArt } from './draw-stitches';
import { makeStitchArt, type StitchLook } from './stitch-art';

export interface Drawn<Source> {
  source: Source;
  look: StitchLook;
  art: StitchArt;
}

/** Readies `source.pattern` for drawing in the background. Until it is done, the last one stays, with its source. */
export function useStitchArt<Source extends { pattern: Pattern }>(
  source: Source,
  look: StitchLook,
): { drawn?: Drawn<Source>; hasFailed: boolean } {
  const [result, setResult] = useState<{ drawn?: Drawn<Source>; hasFailed: boolean }>({ hasFailed: false });
  useEffect(() => {
    const controller = new AbortController();
    runTask(makeStitchArt(source.pattern, look), { signal: controller.signal }).then(
      (art) => setResult({ drawn: { source, look, art }, hasFailed: false }),
      (error) => {
        if (!(error instanceof CancelledError)) setResult({ hasFailed: true });
      },
    );
    return () => controller.abort();
  }, [source, look]);
  return result;
}
