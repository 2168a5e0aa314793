import './widen-text-decoder';
import { create, type Font as Face } from 'fontkit';
import { InputError } from '../../lib/input-error';

export const MAX_FONT_MEGABYTES = 32;
export const MAX_FONT_BYTES = MAX_FONT_MEGABYTES * 1024 * 1024;

const SIGNATURES = ['\0\x01\0\0', 'true', 'OTTO'];
const OUTLINE_TABLES = ['glyf', 'CFF ', 'CFF2'];
const HEADER_BYTES = 12;
const TABLE_RECORD_BYTES = 16;
const GLYPHS_TRIED_FOR_AN_OUTLINE = 200;
/** For a font with no capital to measure. */
const USUAL_CAP_HEIGHT_EM = 0.7;

const NOT_A_FONT = 'This is not a TrueType (.ttf) or OpenType (.otf) font.';
const CUT_SHORT = 'This font file is cut short. Download or copy it again.';
const NO_OUTLINES = 'This font has no letter outlines to sew.';
const DAMAGED = 'This font file is damaged.';

export interface Font {
  family: string;
  face: Face;
  /** In the face's own units. */
  capHeight: number;
}

/** For a picker that knows a file's size before reading it. */
export function checkFontSize(byteCount: number): void {
  if (byteCount > MAX_FONT_BYTES) throw new InputError(`This font is larger than ${MAX_FONT_MEGABYTES} MB.`);
}

/** fontkit parses lazily, so a damaged table or glyph can throw on any later use. */
export function readingFont<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw error instanceof InputError ? error : new InputError(DAMAGED);
  }
}

function tagAt(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

function checkTables(bytes: Uint8Array): void {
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

function drawsAnything(face: Face): boolean {
  const count = Math.min(face.numGlyphs, GLYPHS_TRIED_FOR_AN_OUTLINE);
  for (let id = 1; id < count; id++) if (face.getGlyph(id).path.commands.length > 0) return true;
  return false;
}

/** The H itself is measured, because the height that a font declares is often wrong or missing. */
function measureCapHeight(face: Face): number {
  const capitalH = face.glyphForCodePoint(0x48);
  const measured = capitalH.id === 0 ? 0 : capitalH.path.bbox.maxY;
  if (measured > 0) return measured;
  return face.capHeight > 0 ? face.capHeight : face.unitsPerEm * USUAL_CAP_HEIGHT_EM;
}

function familyName(face: Face): string {
  const names: unknown[] = [face.getName('preferredFamily'), face.familyName];
  return names.find((name): name is string => typeof name === 'string' && name.trim() !== '') ?? 'Unnamed font';
}

export function openFont(bytes: Uint8Array): Font {
  checkFontSize(bytes.length);
  checkTables(bytes);
  return readingFont(() => {
    const face = create(bytes) as Face;
    if (!drawsAnything(face)) throw new InputError(NO_OUTLINES);
    return { family: familyName(face), face, capHeight: measureCapHeight(face) };
  });
}
