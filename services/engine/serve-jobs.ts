import { startJob, type JobRequest } from '@embroidery/engine/jobs';
import { InputError, runTask, type AskModel, type Progress } from '@embroidery/engine/lib';
import { HeldValues } from './held-values';
import type { FromEngine, ToEngine } from './messages';

const REPORT_EVERY_MS = 100;

interface Running {
  signal: { aborted: boolean };
  question?: { resolve: (answer: Uint8Array) => void; reject: (error: Error) => void };
}

/** The worker's side. `giveWay` lets waiting messages in. Returns what to call with each of them. */
export function serveJobs(
  tell: (message: FromEngine) => void,
  giveWay: () => Promise<void>,
): (message: ToEngine) => void {
  const held = new HeldValues(-1);
  const running = new Map<number, Running>();

  async function run({ id, name, data }: Extract<ToEngine, { kind: 'start' }>): Promise<void> {
    const job: Running = { signal: { aborted: false } };
    running.set(id, job);
    let progress: Progress | undefined;
    let toldAt = Date.now();
    const report = (): void => {
      toldAt = Date.now();
      tell({ kind: 'working', id, progress });
    };
    const pause = (): Promise<void> => {
      if (Date.now() - toldAt >= REPORT_EVERY_MS) report();
      return giveWay();
    };
    const askModel: AskModel = (model, input) =>
      new Promise((resolve, reject) => {
        job.question = { resolve, reject };
        report();
        tell({ kind: 'ask-model', id, model, data: input });
      });
    try {
      const task = startJob(name, held.unwrap(data) as JobRequest<typeof name>);
      const result = await runTask(task, {
        signal: job.signal,
        onProgress: (now) => (progress = now),
        pause,
        askModel,
      });
      tell({ kind: 'done', id, data: held.wrap(result) });
    } catch (error) {
      tell({ kind: 'failed', id, isInputError: error instanceof InputError, reason: (error as Error).message });
    }
    running.delete(id);
  }

  tell({ kind: 'ready' });
  return (message) => {
    if (message.kind === 'start') return void run(message);
    if (message.kind === 'forget') return held.forget(message.heldIds);
    const job = running.get(message.id);
    if (!job) return;
    if (message.kind === 'cancel') job.signal.aborted = true;
    else if (message.kind === 'model-answered') job.question?.resolve(message.data);
    else job.question?.reject(new Error(message.reason));
  };
}
