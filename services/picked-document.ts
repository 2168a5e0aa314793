export interface PickedDocument {
  name: string;
  /** Known before reading, so that a file past a limit is refused at once. */
  sizeBytes: number;
  read: () => Promise<Uint8Array>;
}

// Phones filter by MIME type, which embroidery files and many fonts lack, so the bytes decide.
export const ANY_TYPE = '*/*';
