import { pack, unpack } from '../../utils/packing';
import type { FromEngine, ToEngine } from './messages';

// A phone's bridge carries only text: a message is JSON, with its `data` as MessagePack in base64.

export async function messageText(
  message: ToEngine | FromEngine,
  toBase64: (bytes: Uint8Array) => string | Promise<string>,
): Promise<string> {
  return JSON.stringify('data' in message ? { ...message, data: await toBase64(pack(message.data)) } : message);
}

export async function messageOfText<Message extends ToEngine | FromEngine>(
  text: string,
  fromBase64: (text: string) => Uint8Array | Promise<Uint8Array>,
): Promise<Message> {
  const message = JSON.parse(text) as Message;
  return 'data' in message ? { ...message, data: unpack(await fromBase64(message.data as string)) } : message;
}

/** The script that hands the page a message. The text is a string literal in it, so nothing in it can run. */
export function deliveryScript(text: string): string {
  return `window.toEngine(${JSON.stringify(text)}); true;`;
}
