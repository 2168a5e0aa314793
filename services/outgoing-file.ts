export interface OutgoingFile {
  name: string;
  bytes: Uint8Array;
}

export interface PickedFolder {
  fileNames: string[];
  /** Writes all of the files or, on a failure, none. */
  write: (files: OutgoingFile[]) => void;
}

// With any other type, Android adds an extension of its own to the name.
export const MACHINE_FILE_TYPE = 'application/octet-stream';
