const PNG_END = [0x49, 0x45, 0x4e, 0x44];
const JPEG_END = [0xff, 0xd9];
const JPEG_SCAN = 0xda;
const SVG_END = [...'</svg'].map((letter) => letter.charCodeAt(0));
const [GIF_EXTENSION, GIF_IMAGE] = [0x21, 0x2c];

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

/** Only the first frame is stitched. */
function gifFrameEnd(bytes: Uint8Array): number {
  const paletteBytes = (flags: number): number => (flags & 0x80 ? 6 << (flags & 7) : 0);
  const afterBlocks = (at: number): number => {
    while (bytes[at] > 0) at += 1 + bytes[at];
    return at + 1;
  };
  let at = 13 + paletteBytes(bytes[10]);
  while (bytes[at] === GIF_EXTENSION) at = afterBlocks(at + 2);
  return bytes[at] === GIF_IMAGE ? afterBlocks(at + 11 + paletteBytes(bytes[at + 9])) : at + 1;
}

/** Some writers leave the file's own length wrong, so that of plain pixels is worked out. */
function bmpEnd(view: DataView): number {
  const HEADERS_END = 38;
  if (view.byteLength < HEADERS_END || view.getUint32(14, true) < 40) return view.getUint32(2, true);
  const rowBytes = 4 * Math.ceil((view.getInt32(18, true) * view.getUint16(28, true)) / 32);
  const isPlain = [0, 3].includes(view.getUint32(30, true));
  return view.getUint32(10, true) + (isPlain ? rowBytes * Math.abs(view.getInt32(22, true)) : view.getUint32(34, true));
}

/** HEIC and AVIF are boxes that each give their length: 0 for all the rest, and 1 where a longer number follows. */
function lastBoxEnd(view: DataView): number {
  let at = 0;
  while (at + 16 <= view.byteLength) {
    const length = view.getUint32(at) === 1 ? view.getUint32(at + 12) : view.getUint32(at);
    const isNamed = [4, 5, 6, 7].every(
      (offset) => view.getUint8(at + offset) >= 0x20 && view.getUint8(at + offset) < 0x7f,
    );
    if (length < 8 || !isNamed) break;
    at += length;
  }
  return at;
}

/** Decoders show what there is of a broken-off download, and half a picture would be stitched without a word. */
export function isCutShort(bytes: Uint8Array, format: string): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  switch (format) {
    case 'PNG':
      return !holds(bytes, PNG_END, 0);
    case 'JPEG':
      return !holds(bytes, JPEG_END, jpegScanStart(bytes));
    case 'SVG':
      return !holds(bytes, SVG_END, 0);
    case 'WebP':
      return 8 + view.getUint32(4, true) > bytes.length;
    case 'GIF':
      return gifFrameEnd(bytes) > bytes.length;
    case 'BMP':
      return bmpEnd(view) > bytes.length;
    default:
      return format !== 'TIFF' && lastBoxEnd(view) > bytes.length;
  }
}
