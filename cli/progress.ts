import { finish, type Task } from '@embroidery/engine/tasks/task';
import { runTask } from '@embroidery/engine/tasks/run-task';

const CLEAR_LINE = '\r\x1b[K';

/** Runs an engine task, showing its steps when stderr is a terminal. */
export async function runWithProgress<Result>(task: Task<Result>): Promise<Result> {
  if (!process.stderr.isTTY) return finish(task);
  try {
    return await runTask(task, {
      onProgress: ({ step, fraction }) => process.stderr.write(`${CLEAR_LINE}${step} ${Math.round(fraction * 100)}%`),
    });
  } finally {
    process.stderr.write(CLEAR_LINE);
  }
}
