import { MAX_STITCHES } from '../../design/pattern';
import type { Thread } from '../../design/thread';
import type { Task } from '../../lib/tasks/task';
import type { MachineFormat } from '../machine-format';
import type { StitchCollector } from './stitch-collector';
import { tooManyStitches } from './unreadable';

export interface SourceFile {
  bytes: Uint8Array;
  /** What the file's extension claims. It only settles what the bytes leave open. */
  namedFormat?: MachineFormat;
  inf?: Uint8Array;
}

/** A colour as a file gives it: often with no name. */
export type FileColour = Pick<Thread, 'rgb'> & Partial<Thread>;
/** By colour slot, with a gap wherever the file gives none. */
export type FileColours = (FileColour | undefined)[];

/** What a file says of its stitches, apart from the stitches themselves. */
export interface Evidence {
  /** The width and height in its header. */
  sizeUnits?: [number, number];
  /** Whether the records end where and how the file says that they do. Absent where it does not say. */
  isWhole?: boolean;
  /** Many records that can be read, but that the format does not define. */
  hasOddRecords?: boolean;
}

export interface FileContents extends Evidence {
  colours: FileColours;
  /** Doubts for the user, about a file that still opens. */
  notes?: string[];
}

export interface FormatReader {
  format: MachineFormat;
  /** The shortest run of jumps that counts as a trim, in a format whose files rely on that. */
  cuttingJumps?: number;
  recognises(file: SourceFile): boolean;
  read(file: SourceFile, out: StitchCollector): Task<FileContents>;
}

/** What a record reader returns on meeting the end marker. */
export const ENDED = -1;
const BYTES_PER_CHUNK = 16_384;
/** Leaves room for the jumps, trims and long records of a design at the limit. */
const MOST_RECORDS = 1.1 * MAX_STITCHES;

/** Refuses from the size alone what would take seconds to count. */
export function checkRecordCount(byteCount: number, bytesPerRecord = 2): void {
  if (byteCount / bytesPerRecord > MOST_RECORDS) throw tooManyStitches();
}

/**
 * Calls `readChunk` on consecutive stretches of records. It reads those that begin before `limit` and returns where
 * the next begins, or ENDED. The result tells whether the end marker was met.
 */
export function* readRecords(
  start: number,
  end: number,
  readChunk: (at: number, limit: number) => number,
  bytesPerRecord?: number,
): Task<boolean> {
  for (let at = start; at < end; yield) {
    at = readChunk(at, Math.min(end, at + BYTES_PER_CHUNK));
    if (at === ENDED) return true;
    // Only now, so that a large file of another kind is refused as that.
    checkRecordCount(end - start, bytesPerRecord);
  }
  return false;
}

/** Headers are often a few records out, so only a larger gap shows that a file without an end marker was cut short. */
export function fallsShortOf(promisedRecords: number, foundRecords: number): boolean {
  return promisedRecords - foundRecords > 12;
}

export function signedView({ buffer, byteOffset, length }: Uint8Array): Int8Array {
  return new Int8Array(buffer, byteOffset, length);
}
