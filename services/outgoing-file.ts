export interface OutgoingFile {
  name: string;
  bytes: Uint8Array;
}

/**
 * All that is known of a file that left the app.
 * - `saved`: written, and read back the same. A stick must still be ejected.
 * - `sent`, `cancelled`: what an iPhone says when its share sheet closes.
 * - `shared`: Android's share sheet has closed. It does not say whether the user sent the file or backed out.
 * - `downloaded`: the browser has taken it.
 */
export type Delivery = 'saved' | 'sent' | 'cancelled' | 'shared' | 'downloaded';

export interface PickedFolder {
  fileNames: string[];
  /** Writes all of the files and reads them back or, on a failure, leaves none and throws. */
  write: (files: OutgoingFile[]) => Delivery;
}

// With any other type, Android adds an extension of its own to the name.
export const MACHINE_FILE_TYPE = 'application/octet-stream';
