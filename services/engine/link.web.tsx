import type { FromEngine, OpenLink } from './messages';

/** `scripts/build-engine-host.ts` puts the worker in the app's own origin. */
const WORKER_PATH = '/engine/worker.js';

export const canOpenLink = (): boolean => true;

export const openLink: OpenLink = (receive) => {
  const address = `${window.location.origin}${WORKER_PATH}`;
  const worker = new Worker(address);
  worker.onmessage = ({ data }: MessageEvent<FromEngine>) => receive(data);
  worker.onerror = (event) => {
    event.preventDefault();
    receive({ kind: 'stopped' });
  };
  return { send: (message) => worker.postMessage(message), close: () => worker.terminate() };
};

/** A browser has workers of its own, so there is nothing to mount. */
export function EngineHost(): null {
  return null;
}
