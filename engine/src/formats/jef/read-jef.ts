import { ByteReader } from '../bytes/byte-reader';
import {
  ENDED,
  fallsShortOf,
  readRecords,
  signedView,
  type FileColours,
  type FormatReader,
  type SourceFile,
} from '../reading/format-reader';
import { MAX_BLOCKS, type StitchCollector } from '../reading/stitch-collector';
import { cutShort, damaged } from '../reading/unreadable';
import { SIGNED_ESCAPE } from '../signed-bytes';
import { Code, HEADER_BYTES, JEF_PALETTE } from './jef-layout';

const SAME_THREAD = 0;
const REACH_AT = 36;

function readHeader(bytes: Uint8Array): { recordsAt: number; date: string; blockCount: number; wordCount: number } {
  const header = new ByteReader(bytes);
  return {
    recordsAt: header.uint32(),
    date: header.skip(4).text(14),
    blockCount: header.skip(2).uint32(),
    wordCount: header.uint32(),
  };
}

/** There is no signature, but the records start right after two tables of known length. In JEF+ they start later. */
function recognises({ bytes, namedFormat }: SourceFile): boolean {
  if (bytes.length < HEADER_BYTES) return false;
  const { recordsAt, date, blockCount } = readHeader(bytes);
  const tablesEnd = HEADER_BYTES + 8 * blockCount;
  if (blockCount < 1 || blockCount > MAX_BLOCKS || recordsAt < tablesEnd) return false;
  return recordsAt === tablesEnd || /^\d+$/.test(date) || (namedFormat === 'JEF' && recordsAt < bytes.length);
}

function readChunk(moves: Int8Array, from: number, limit: number, out: StitchCollector): number {
  let at = from;
  for (; at < limit; at += 2) {
    if (moves[at] !== SIGNED_ESCAPE) {
      out.stitch(moves[at], -moves[at + 1]);
      continue;
    }
    const code = moves[at + 1];
    if (code === Code.End) return ENDED;
    if (code === Code.ColourChange) out.colourChange();
    else if (code !== Code.Jump) throw damaged();
    at += 2;
    if (at + 2 > moves.length) throw cutShort();
    if (moves[at] === 0 && moves[at + 1] === 0) out.trim();
    out.jump(moves[at], -moves[at + 1]);
  }
  return at;
}

function readColours(table: ByteReader, blockCount: number): FileColours {
  const colours: FileColours = [];
  for (let block = 0; block < blockCount; block++) {
    const index = table.int32();
    colours.push(index === SAME_THREAD ? colours[block - 1] : JEF_PALETTE[index - 1]);
  }
  return colours;
}

export const jefReader: FormatReader = {
  format: 'JEF',
  cuttingJumps: 3,
  recognises,
  *read({ bytes }, out) {
    const { recordsAt, blockCount, wordCount } = readHeader(bytes);
    const colours = readColours(new ByteReader(bytes).seek(HEADER_BYTES), blockCount);
    const moves = signedView(bytes);
    const hasEnd = yield* readRecords(recordsAt, bytes.length - 1, (at, limit) => readChunk(moves, at, limit, out));
    if (!hasEnd && fallsShortOf(wordCount, (bytes.length - recordsAt) / 2)) throw cutShort();
    const reach = new ByteReader(bytes).seek(REACH_AT);
    const [left, top, right, bottom] = [reach.int32(), reach.int32(), reach.int32(), reach.int32()];
    return { colours, sizeUnits: [left + right, top + bottom], isWhole: hasEnd };
  },
};
