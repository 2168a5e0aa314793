import type { Thread } from '../../design/thread';
import { ByteReader } from '../bytes/byte-reader';

const DESCRIPTION_AT = 16;
const DESCRIPTION_STRINGS = 5;
const MOST_THREADS = 255;

/** By major version: the bytes of page settings before the picture's path, and of other settings after it. */
const SETTINGS_BYTES: Record<number, [before: number, after: number] | undefined> = {
  5: [24, 24],
  6: [36, 24],
  7: [36, 24],
  8: [38, 26],
  9: [30, 34],
  10: [38, 34],
  11: [46, 34],
};

const narrowString = (reader: ByteReader): string => reader.text(reader.uint8());
const wideString = (reader: ByteReader): string =>
  Array.from({ length: reader.skip(3).uint8() }, () => String.fromCharCode(reader.uint16())).join('');

/** The spools named in PE-Design's half of a file of version 5 or later, in no particular order. */
export function editorThreads(bytes: Uint8Array, version: number): Thread[] {
  const major = Math.floor(version / 10);
  const settings = SETTINGS_BYTES[major];
  if (!settings) return [];
  const reader = new ByteReader(bytes).seek(DESCRIPTION_AT);
  for (let i = 0; i < DESCRIPTION_STRINGS; i++) narrowString(reader);
  if (major >= 9) narrowString(reader.skip(14));
  narrowString(reader.skip(settings[0]));
  // Fill, motif and feather patterns are of unknown length.
  if (reader.skip(settings[1]).uint16() || reader.uint16() || reader.uint16()) return [];
  const string = major >= 11 ? wideString : narrowString;
  return Array.from({ length: Math.min(MOST_THREADS, reader.uint16()) }, () => {
    const thread = { code: string(reader), rgb: reader.rgb(), name: string(reader.skip(5)), brand: string(reader) };
    string(reader);
    return thread;
  });
}
