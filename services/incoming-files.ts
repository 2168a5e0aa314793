import { InputError } from '@embroidery/engine/lib';
import { File } from 'expo-file-system';
import { Linking } from 'react-native';
import type { PickedDocument } from './picked-document';

/** iOS hands over a copy in the app's own inbox, and Android leave to read the sender's file. */
const INCOMING = /^(content:|file:.*\/Inbox\/)/;
const UNNAMED = 'Opened design';
const WITHDRAWN =
  'This file could not be read: the app that sent it no longer shares it. Save it, and open it from there.';

let isLaunchSeen = false;

/** Calls `onFile` for each file that another app opens with this one, the one that launched it included. */
export function watchIncomingFiles(onFile: (url: string) => void): () => void {
  const consider = (url: string | null): void => void (url && INCOMING.test(url) && onFile(url));
  if (!isLaunchSeen) Linking.getInitialURL().then(consider, () => undefined);
  isLaunchSeen = true;
  const subscription = Linking.addEventListener('url', ({ url }) => consider(url));
  return () => subscription.remove();
}

/** Mail and browsers on Android often give only a number. */
function nameIn(url: string): string {
  const path = url.replace(/[?#].*/, '').replace(/(%[0-9a-f]{2})+/gi, (escaped) => {
    try {
      return decodeURIComponent(escaped);
    } catch {
      return escaped;
    }
  });
  return /[^/:]+\.[a-z]\w+$/i.exec(path)?.[0] ?? UNNAMED;
}

export function incomingDocument(url: string): PickedDocument {
  const file = new File(url);
  async function read(): Promise<Uint8Array> {
    const bytes = await file.bytes().catch(() => Promise.reject(new InputError(WITHDRAWN)));
    if (url.startsWith('file:')) file.delete();
    return bytes;
  }
  return { name: nameIn(url), sizeBytes: file.size ?? 0, read };
}
