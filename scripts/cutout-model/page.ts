// The script of the phone's hidden page.
import { fromByteArray, toByteArray } from 'base64-js';
import type { PageMessage } from '../../services/cutout-model/messages';
import { openBrowserModels } from './browser-models';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(text: string): void };
    findSubject(rgbaBase64: string): Promise<void>;
  }
}

function tellApp(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

async function embeddedFile(name: string): Promise<Blob> {
  return new Blob([toByteArray(document.getElementById(name)?.textContent ?? '') as Uint8Array<ArrayBuffer>]);
}

window.findSubject = async (rgbaBase64) => {
  try {
    const model = (rgba: Uint8Array) => openBrowserModels(embeddedFile)('saliency', rgba);
    tellApp({ kind: 'answer', saliency: fromByteArray(await model(toByteArray(rgbaBase64))) });
  } catch (error) {
    tellApp({ kind: 'failed', reason: String(error) });
  }
};

tellApp({ kind: 'ready' });
