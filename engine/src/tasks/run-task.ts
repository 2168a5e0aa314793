import { createPause } from './pause';
import type { Progress, Task } from './task';

const SLICE_MS = 16;

export class CancelledError extends Error {
  override name = 'CancelledError';
}

export interface RunOptions {
  onProgress?: (progress: Progress) => void;
  signal?: { readonly aborted: boolean };
}

/** Runs a task in slices of about one frame, so that the screen stays alive. Rejects with CancelledError on abort. */
export async function runTask<Result>(task: Task<Result>, { onProgress, signal }: RunOptions = {}): Promise<Result> {
  const pause = createPause();
  for (;;) {
    await pause();
    if (signal?.aborted) throw new CancelledError('Cancelled');
    const deadline = Date.now() + SLICE_MS;
    let latest: Progress | undefined;
    do {
      const next = task.next();
      if (next.done) return next.value;
      if (next.value) latest = next.value;
    } while (Date.now() < deadline);
    if (latest) onProgress?.(latest);
  }
}
