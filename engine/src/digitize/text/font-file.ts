import { InputError } from '../../lib/input-error';

export const MAX_FONT_MEGABYTES = 32;
export const MAX_FONT_BYTES = MAX_FONT_MEGABYTES * 1024 * 1024;

const SIGNATURES = ['\0\x01\0\0', 'true', 'OTTO'];
const OTHER_FORMATS = new Map([
  ['wOFF', 'a WOFF web font'],
  ['wOF2', 'a WOFF2 web font'],
  ['ttcf', 'a font collection (.ttc)'],
]);
const OUTLINE_TABLES = ['glyf', 'CFF ', 'CFF2'];
const HEADER_BYTES = 12;
const TABLE_RECORD_BYTES = 16;

const NOT_A_FONT = 'This is not a TrueType (.ttf) or OpenType (.otf) font.';
const CUT_SHORT = 'This font file is cut short. Download or copy it again.';
export const NO_OUTLINES = 'This font has no letter outlines to sew.';

/** For a picker that knows a file's size before reading it. */
export function checkFontSize(byteCount: number): void {
  if (byteCount > MAX_FONT_BYTES) throw new InputError(`This font is larger than ${MAX_FONT_MEGABYTES} MB.`);
}

function tagAt(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

/** Refuses what can be told from the file's directory alone. */
export function checkFontFile(bytes: Uint8Array): void {
  checkFontSize(bytes.length);
  const other = OTHER_FORMATS.get(tagAt(bytes, 0));
  if (other) throw new InputError(`This is ${other}, which cannot be read. Use the font's .ttf or .otf file.`);
  if (!SIGNATURES.includes(tagAt(bytes, 0))) throw new InputError(NOT_A_FONT);
  if (bytes.length < HEADER_BYTES) throw new InputError(CUT_SHORT);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const directoryEnd = HEADER_BYTES + view.getUint16(4) * TABLE_RECORD_BYTES;
  if (directoryEnd > bytes.length) throw new InputError(CUT_SHORT);
  let hasOutlines = false;
  for (let record = HEADER_BYTES; record < directoryEnd; record += TABLE_RECORD_BYTES) {
    const length = view.getUint32(record + 12);
    if (view.getUint32(record + 8) + length > bytes.length) throw new InputError(CUT_SHORT);
    if (length > 0 && OUTLINE_TABLES.includes(tagAt(bytes, record))) hasOutlines = true;
  }
  if (!hasOutlines) throw new InputError(NO_OUTLINES);
}
