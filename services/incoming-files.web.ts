import type { PickedDocument } from './picked-document';

/** No other app can hand a browser's page a file. */
export function watchIncomingFiles(): () => void {
  return () => undefined;
}

export function incomingDocument(): PickedDocument {
  throw new Error('Choose the file with "Embroidery file".');
}
