const PNG_END = [0x49, 0x45, 0x4e, 0x44];
const JPEG_END = [0xff, 0xd9];
const JPEG_SCAN = 0xda;

function holds(bytes: Uint8Array, marker: number[], from: number): boolean {
  // From the back, where a whole file has it.
  for (let at = bytes.lastIndexOf(marker[0]); at > from; at = bytes.lastIndexOf(marker[0], at - 1)) {
    if (marker.every((byte, i) => bytes[at + i] === byte)) return true;
  }
  return false;
}

/** Skips the headers, whose thumbnail has an end marker of its own. */
function jpegScanStart(bytes: Uint8Array): number {
  let at = 2;
  while (bytes[at] === 0xff && bytes[at + 1] !== JPEG_SCAN) {
    at += bytes[at + 1] === 0xff ? 1 : 2 + (bytes[at + 2] << 8) + bytes[at + 3];
  }
  return at;
}

/** Decoders show what there is of a broken-off download, and half a picture would be stitched without a word. */
export function isCutShort(bytes: Uint8Array, format: string): boolean {
  if (format === 'PNG') return !holds(bytes, PNG_END, 0);
  return format === 'JPEG' && !holds(bytes, JPEG_END, jpegScanStart(bytes));
}
