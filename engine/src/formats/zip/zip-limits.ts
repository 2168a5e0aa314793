import { startsWithText } from '../bytes/byte-reader';
import { unreadable } from '../reading/unreadable';

/** For the ZIP itself, and again for the ZIPs inside it once unpacked. */
export const MAX_ZIP_BYTES = 64 * 2 ** 20;
/** An alphabet in ten sizes and ten formats has some 8,000. */
export const MAX_ZIP_ENTRIES = 20_000;

export function isZip(bytes: Uint8Array): boolean {
  return startsWithText(bytes, 'PK\x03\x04') || startsWithText(bytes, 'PK\x05\x06');
}

/** Lets a caller refuse an oversized design or ZIP before loading it. */
export function checkDownloadSize(byteCount: number): void {
  if (byteCount > MAX_ZIP_BYTES) throw unreadable(`it is larger than ${MAX_ZIP_BYTES / 2 ** 20} MB`);
}
