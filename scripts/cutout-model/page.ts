// The script of the phone's hidden page. It holds the runtime and the models as text, and hands them to a worker.
import { MODEL_NAMES } from '@embroidery/engine/lib';
import { fromByteArray, toByteArray } from 'base64-js';
import type { PageMessage, Question, Reply } from '../../services/cutout-model/messages';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(text: string): void };
    askModel(question: Question<string>): void;
  }
}

function tellApp(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

function embedded(name: string): Blob {
  const bytes = toByteArray(document.getElementById(name)!.textContent!) as Uint8Array<ArrayBuffer>;
  return new Blob([bytes], { type: 'text/javascript' });
}

window.onerror = (reason) => tellApp({ kind: 'failed', reason: String(reason) });

// A classic worker, because a page from a file may not start a module worker.
const worker = new Worker(URL.createObjectURL(embedded('worker')));
worker.onmessage = ({ data }: MessageEvent<Reply<Uint8Array>>) =>
  tellApp(data.kind === 'answer' ? { ...data, bytes: fromByteArray(data.bytes) } : data);
worker.postMessage(Object.fromEntries(['runtime', ...MODEL_NAMES].map((name) => [name, embedded(name)])));

window.askModel = ({ model, rgba }) => worker.postMessage({ model, rgba: toByteArray(rgba) });
tellApp({ kind: 'ready' });
