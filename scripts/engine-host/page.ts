// The script of the phone's hidden page. Android runs that script on the app's main thread, so the engine gets a worker.
import { fromByteArray, toByteArray } from 'base64-js';
import { messageOfText, messageText } from '../../services/engine/bridge-text';
import type { FromEngine, ToEngine } from '../../services/engine/messages';
import { createTurns } from '../../utils/in-turn';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(text: string): void };
    toEngine(text: string): void;
  }
}

const [outgoing, incoming] = [createTurns(), createTurns()];

function tellApp(message: FromEngine): void {
  void outgoing(async () => window.ReactNativeWebView.postMessage(await messageText(message, fromByteArray)));
}

const stop = (): void => tellApp({ kind: 'stopped' });
window.onerror = stop;

// A classic worker, because a page from a file may not start a module worker.
const script = new Blob([toByteArray(document.getElementById('worker')!.textContent!) as Uint8Array<ArrayBuffer>], {
  type: 'text/javascript',
});
const worker = new Worker(URL.createObjectURL(script));
worker.onmessage = ({ data }: MessageEvent<FromEngine>) => tellApp(data);
worker.onerror = stop;

window.toEngine = (text) => {
  incoming(async () => worker.postMessage(await messageOfText<ToEngine>(text, toByteArray))).catch(stop);
};
