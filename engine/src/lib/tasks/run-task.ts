import type { AskModel, ModelQuestion } from './model-question';
import { createPause } from './pause';
import { isProgress, type Progress, type Task } from './task';

const SLICE_MS = 16;

export class CancelledError extends Error {
  override name = 'CancelledError';
}

export interface RunOptions {
  onProgress?: (progress: Progress) => void;
  signal?: { readonly aborted: boolean };
}

/** What differs between the places where tasks run. */
export interface TaskHost {
  askModel?: AskModel;
  /** Gives way between slices. */
  pause?: () => Promise<void>;
}

async function answer(question: ModelQuestion, askModel: AskModel): Promise<void> {
  question.reply = await askModel(question.model, question.input).then(
    (bytes) => ({ answer: bytes }),
    (error: unknown) => ({ failure: error instanceof Error ? error.message : String(error) }),
  );
}

/** Runs a task in slices of about one frame, so that the screen stays alive. Rejects with CancelledError on abort. */
export async function runTask<Result>(task: Task<Result>, options: RunOptions & TaskHost = {}): Promise<Result> {
  const { onProgress, signal, askModel, pause = createPause() } = options;
  for (;;) {
    await pause();
    if (signal?.aborted) throw new CancelledError('Cancelled');
    const deadline = Date.now() + SLICE_MS;
    let latest: Progress | undefined;
    let question: ModelQuestion | undefined;
    do {
      const next = task.next();
      if (next.done) return next.value;
      if (isProgress(next.value)) latest = next.value;
      else if (next.value) question = next.value;
    } while (!question && Date.now() < deadline);
    if (latest) onProgress?.(latest);
    if (question && askModel) await answer(question, askModel);
  }
}
