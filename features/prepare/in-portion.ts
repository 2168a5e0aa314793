import type { RunOptions } from '@embroidery/engine/lib';

/** Options under which a run reports as the share `from` to `to` of a longer one. */
export function inPortion(from: number, to: number, { signal, onProgress }: RunOptions): RunOptions {
  return {
    signal,
    onProgress: ({ step, fraction }) => onProgress?.({ step, fraction: from + (to - from) * fraction }),
  };
}
