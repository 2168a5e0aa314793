import type { OpenHost, Reply } from './messages';

/** `scripts/build-cutout-model.ts` puts the worker and its files in the app's own origin. */
const WORKER_PATH = '/cutout-model/worker.js';

export const openHost: OpenHost = (receive) => {
  const address = `${window.location.origin}${WORKER_PATH}`;
  const worker = new Worker(address, { type: 'module' });
  worker.onmessage = ({ data }: MessageEvent<Reply<Uint8Array>>) => receive(data);
  worker.onerror = (event) => {
    event.preventDefault();
    receive({ kind: 'failed', reason: 'The cut-out worker stopped.' });
  };
  return { send: (question) => worker.postMessage(question), close: () => worker.terminate() };
};

/** A browser runs the models in a worker, so there is nothing to mount. */
export function CutoutModelHost(): null {
  return null;
}
