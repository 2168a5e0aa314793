import type { JobName, JobRequest, JobResult } from '@embroidery/engine/jobs';
import { CancelledError, runTask, type RunOptions } from '@embroidery/engine/lib';
import { createAppPause } from '../app-pause';
import { askModel } from '../cutout-model';
import { keepingAwake } from '../keep-awake';
import { EngineClient, EngineLostError } from './engine-client';
import { canOpenLink, openLink } from './link';

/** A phone that has lost the worker this often in a row has no room for it. */
const MOST_LOSSES = 3;

let client: EngineClient | undefined;
let losses = 0;

function liveClient(): EngineClient | undefined {
  if (client?.isLost) [client, losses] = [undefined, losses + 1];
  if (losses < MOST_LOSSES && canOpenLink()) client ??= new EngineClient(openLink, askModel);
  return client;
}

/** Starts the worker ahead of its first job. */
export function warmEngine(): void {
  liveClient();
}

function runHere<Name extends JobName>(
  name: Name,
  request: JobRequest<Name>,
  options: RunOptions,
): Promise<JobResult<Name>> {
  // Expo evaluates every import before the first frame, and most runs of the app never need the engine on this thread.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { startJob } = require('@embroidery/engine/jobs') as typeof import('@embroidery/engine/jobs');
  return runTask(startJob(name, request), { ...options, askModel, pause: createAppPause() });
}

/** Runs an engine job in the worker, or in slices on the screen's own thread if the worker fails or is killed. */
export function runJob<Name extends JobName>(
  name: Name,
  request: JobRequest<Name>,
  options: RunOptions = {},
): Promise<JobResult<Name>> {
  return keepingAwake(async () => {
    if (options.signal?.aborted) throw new CancelledError('Cancelled');
    const worker = liveClient();
    if (!worker) return runHere(name, request, options);
    try {
      const result = await worker.run(name, request, options);
      losses = 0;
      return result as JobResult<Name>;
    } catch (error) {
      if (error instanceof EngineLostError) return runHere(name, request, options);
      throw error;
    }
  });
}
