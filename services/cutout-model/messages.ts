import type { ModelName } from '@embroidery/engine/lib';

/** Bytes cross to a browser's worker as they are, and over a phone's bridge in base64. */
export interface Question<Bytes> {
  model: ModelName;
  rgba: Bytes;
}

export type Reply<Bytes> = { kind: 'answer'; bytes: Bytes } | { kind: 'failed'; reason: string };

/** What the hidden page tells the app, as JSON. */
export type PageMessage = { kind: 'ready' } | Reply<string>;

/** The script that hands the page a question. JSON is a literal in it, so nothing in it can run. */
export function questionScript(question: Question<string>): string {
  return `window.askModel(${JSON.stringify(question)}); true;`;
}

/** A web view or a worker that holds the models until `close`. It is asked one question at a time. */
export interface ModelHost {
  send: (question: Question<Uint8Array>) => void;
  close: () => void;
}

/** A host that stops, asked or not, replies with a failure. */
export type OpenHost = (receive: (reply: Reply<Uint8Array>) => void) => ModelHost;
