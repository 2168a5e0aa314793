import type { AskModel } from '@embroidery/engine/lib';
import { createTurns } from '@/utils/in-turn';
import { afterForegroundMs } from '../foreground-timer';
import { openHost } from './host';
import type { ModelHost, Reply } from './messages';

/** An old phone needs a good part of this to start the page and run a model. */
export const MODEL_TIMEOUT_MS = 30_000;
/** Long enough to pick a photo or try another crop. Then the models' memory is given back. */
export const IDLE_LIMIT_MS = 60_000;
/** A blank square of this side is enough for the browser to compile the runtime's hot loops. */
const WARMING_SIDE_PX = 96;

const inTurn = createTurns();
let host: ModelHost | undefined;
let waiting: ((reply: Reply<Uint8Array>) => void) | undefined;
let stopTimer: (() => void) | undefined;

function setTimer(ms: number, reason: string): void {
  stopTimer?.();
  stopTimer = afterForegroundMs(ms, () => settle({ kind: 'failed', reason }));
}

/** A host that has failed is not asked again, since WebAssembly does not recover. The next question opens another. */
function settle(reply: Reply<Uint8Array>): void {
  if (reply.kind === 'answer') {
    setTimer(IDLE_LIMIT_MS, 'The cut-out model was not needed.');
  } else {
    stopTimer?.();
    host?.close();
    host = undefined;
  }
  waiting?.(reply);
  waiting = undefined;
}

function liveHost(): ModelHost {
  if (host) return host;
  const opened: ModelHost = openHost((reply) => host === opened && settle(reply));
  return (host = opened);
}

/** One question at a time. It rejects with the reason when the model fails, is killed or stalls in the foreground. */
export const askModel: AskModel = (model, rgba) =>
  inTurn(
    () =>
      new Promise((resolve, reject) => {
        waiting = (reply) => (reply.kind === 'answer' ? resolve(reply.bytes) : reject(new Error(reply.reason)));
        liveHost().send({ model, rgba });
        setTimer(MODEL_TIMEOUT_MS, 'The cut-out model gave no answer.');
      }),
  );

/** Starts the runtime while the user picks a picture. A failure shows when the real question meets it too. */
export function warmModels(): void {
  if (!host) askModel('saliency', new Uint8Array(4 * WARMING_SIDE_PX ** 2)).catch(() => undefined);
}
