import type { AskModel } from '@embroidery/engine/lib';
import { createTurns } from '@/utils/in-turn';
import { askModel as startModel } from './host';

/** An old phone needs a good part of this to start the page and run the model. */
export const MODEL_TIMEOUT_MS = 30_000;

const inTurn = createTurns();

/** U2-Netp, one picture at a time. It rejects when the model fails or stalls, which frees the model's memory too. */
export const cutoutModel = (rgba: Uint8Array): Promise<Uint8Array> =>
  inTurn(async () => {
    const { answer, close } = startModel(rgba);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stalled = new Promise<never>((_, reject) => {
      timer = setTimeout(() => reject(new Error('The cut-out model gave no answer.')), MODEL_TIMEOUT_MS);
    });
    try {
      return await Promise.race([answer, stalled]);
    } finally {
      clearTimeout(timer);
      close();
    }
  });

export const askModel: AskModel = (_, rgba) => cutoutModel(rgba);
