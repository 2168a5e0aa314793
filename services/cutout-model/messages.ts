import { fromByteArray, toByteArray } from 'base64-js';

/** One run of the model, in a web view or a worker that lives until `close`. */
export interface ModelRun {
  answer: Promise<Uint8Array>;
  close: () => void;
}

/** What the hidden page tells the app, as JSON. `saliency` is in base64. */
export type PageMessage = { kind: 'ready' } | { kind: 'answer'; saliency: string } | { kind: 'failed'; reason: string };

/** The script that hands the page a picture. Base64 holds nothing that could end the string. */
export function requestScript(rgba: Uint8Array): string {
  return `window.findSubject("${fromByteArray(rgba)}"); true;`;
}

/** The model's answer, or 'ready' when the page asks for its picture. Throws for a failure or a garbled message. */
export function readPageMessage(text: string): Uint8Array | 'ready' {
  const message = JSON.parse(text) as PageMessage;
  if (message.kind === 'ready') return 'ready';
  if (message.kind === 'failed') throw new Error(message.reason);
  const saliency = toByteArray(message.saliency);
  if (saliency.length !== 256 ** 2) throw new Error('The cut-out model gave a garbled answer.');
  return saliency;
}
