// The web app's worker. Its two files lie beside it.
import { openModel } from './open-model';

self.onmessage = async ({ data: rgba }: MessageEvent<Uint8Array>) => {
  try {
    const model = await openModel(async (name) => (await fetch(`${name}.bin`)).blob());
    self.postMessage(await model(rgba));
  } catch (error) {
    self.postMessage(new Error(String(error)));
  }
};
