import { pack, unpack } from '@/utils/packing';
import { NewerFormatError } from './errors';

/** Raise this with any change to Project, Artwork or Pattern that old files would not meet, and migrate in `unwrap`. */
const FORMAT_VERSION = 1;

export function wrap(content: unknown): Uint8Array {
  return pack({ formatVersion: FORMAT_VERSION, content });
}

export function unwrap<Content>(bytes: Uint8Array): Content {
  const { formatVersion, content } = unpack(bytes) as { formatVersion: number; content: Content };
  if (formatVersion > FORMAT_VERSION) throw new NewerFormatError();
  return content;
}
