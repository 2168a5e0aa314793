import { startJob, type JobName, type JobRequest, type JobResult } from '@embroidery/engine/jobs';
import { runTask, type Progress } from '@embroidery/engine/lib';
import { askModel } from './models';

const CLEAR_LINE = '\r\x1b[K';

function show(text: string): void {
  if (process.stderr.isTTY) process.stderr.write(`${CLEAR_LINE}${text}`);
}

/** Runs an engine job in this process, showing its steps when stderr is a terminal. */
export async function runJob<Name extends JobName>(name: Name, request: JobRequest<Name>): Promise<JobResult<Name>> {
  const onProgress = ({ step, fraction }: Progress): void => show(`${step} ${Math.round(fraction * 100)}%`);
  try {
    return await runTask(startJob(name, request), { onProgress, askModel, pause: () => Promise.resolve() });
  } finally {
    show('');
  }
}
