import { runTask, type AskModel, type Progress, type Task } from '@embroidery/engine/lib';

const CLEAR_LINE = '\r\x1b[K';

function show(text: string): void {
  if (process.stderr.isTTY) process.stderr.write(`${CLEAR_LINE}${text}`);
}

/** Runs an engine job in this process, showing its steps when stderr is a terminal. */
export async function runJob<Result>(job: Task<Result>, askModel?: AskModel): Promise<Result> {
  const onProgress = ({ step, fraction }: Progress): void => show(`${step} ${Math.round(fraction * 100)}%`);
  try {
    return await runTask(job, { onProgress, askModel, pause: () => Promise.resolve() });
  } finally {
    show('');
  }
}
