import type { ModelRun } from './messages';

/** `scripts/build-cutout-model.ts` puts the worker and its files in the app's own origin. */
const WORKER_PATH = '/cutout-model/worker.js';

export function askModel(rgba: Uint8Array): ModelRun {
  const address = `${window.location.origin}${WORKER_PATH}`;
  const worker = new Worker(address, { type: 'module' });
  const answer = new Promise<Uint8Array>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<Uint8Array | Error>) =>
      data instanceof Uint8Array ? resolve(data) : reject(data);
    worker.onerror = (event) => {
      event.preventDefault();
      reject(new Error('The cut-out worker stopped.'));
    };
  });
  worker.postMessage(rgba);
  return { answer, close: () => worker.terminate() };
}

/** A browser runs the model in a worker, so there is nothing to mount. */
export function CutoutModelHost(): null {
  return null;
}
