// The web app's worker. Its two files lie beside it.
import { openBrowserModels } from './browser-models';

self.onmessage = async ({ data: rgba }: MessageEvent<Uint8Array>) => {
  try {
    const model = (rgba: Uint8Array) =>
      openBrowserModels(async (name) => (await fetch(`${name}.bin`)).blob())('saliency', rgba);
    self.postMessage(await model(rgba));
  } catch (error) {
    self.postMessage(new Error(String(error)));
  }
};
