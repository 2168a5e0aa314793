import { ByteReader } from '../bytes/byte-reader';
import {
  ENDED,
  fallsShortOf,
  readRecords,
  signedView,
  type FileColours,
  type FormatReader,
} from '../reading/format-reader';
import { MAX_BLOCKS, type StitchCollector } from '../reading/stitch-collector';
import { cutShort } from '../reading/unreadable';
import { Code, countRecords, HEADER_BYTES, Lead, LONG_MOVE_BYTES, RECORD_COUNT_AT, SIZE_AT } from './xxx-layout';

const CONTROL_BYTES = 4;

/** Returns false at the end of the stitches. */
function applyControl(code: number, dx: number, dy: number, out: StitchCollector): boolean {
  if (code === Code.End || code === Code.EndOfStitches) return false;
  if (code === Code.NextSlot) out.colourChange();
  else if (code >= Code.FirstSlot && code <= Code.LastSlot) out.colourChange(code - Code.FirstSlot);
  else {
    if (code === Code.Trim) out.trim();
    out.jump(dx, dy);
  }
  return true;
}

/** Leaves `file` at the end marker, once it meets that. */
function readChunk(file: ByteReader, from: number, limit: number, out: StitchCollector): number {
  const moves = signedView(file.data);
  let at = from;
  while (at < limit) {
    const lead = moves[at];
    if (lead < Lead.LongStitch) {
      out.stitch(lead, -moves[at + 1]);
      at += 2;
    } else if (lead === Lead.Control) {
      file.seek(at);
      if (!applyControl(moves[at + 1], moves[at + 2] ?? 0, -(moves[at + 3] ?? 0), out)) return ENDED;
      at += CONTROL_BYTES;
    } else {
      out[lead === Lead.LongStitch ? 'stitch' : 'jump'](file.seek(at + 1).int16(), -file.int16());
      at += LONG_MOVE_BYTES;
    }
  }
  return at;
}

function readColours(file: ByteReader): FileColours {
  const { data, position } = file;
  const marker = data[position + 1] === Code.EndOfStitches ? position + CONTROL_BYTES : position;
  if (data[marker] !== Lead.Control || data[marker + 1] !== Code.End) return [];
  const table = new ByteReader(data.subarray(marker + CONTROL_BYTES + 2));
  return Array.from({ length: Math.min(MAX_BLOCKS, table.remaining >> 2) }, () => ({ rgb: table.skip(1).rgb() }));
}

export const xxxReader: FormatReader = {
  format: 'XXX',
  recognises: ({ bytes }) =>
    bytes.length > HEADER_BYTES && bytes.subarray(0, RECORD_COUNT_AT).every((byte) => byte === 0),
  *read({ bytes }, out) {
    const file = new ByteReader(bytes);
    const hasEnd = yield* readRecords(HEADER_BYTES, bytes.length - 1, (at, limit) => readChunk(file, at, limit, out));
    const colours = hasEnd ? readColours(file) : [];
    const promised = file.seek(RECORD_COUNT_AT).uint32();
    if (!hasEnd && fallsShortOf(promised, countRecords(bytes.length - HEADER_BYTES, out.holeCount))) throw cutShort();
    return { colours, sizeUnits: [file.seek(SIZE_AT).uint16(), file.uint16()], isWhole: hasEnd };
  },
};
