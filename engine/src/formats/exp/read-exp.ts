import { ByteReader, readOptional } from '../bytes/byte-reader';
import {
  readRecords,
  signedView,
  type FileColours,
  type FormatReader,
  type SourceFile,
} from '../reading/format-reader';
import { MAX_BLOCKS, type StitchCollector } from '../reading/stitch-collector';
import { cutShort, unknownFormat } from '../reading/unreadable';
import { ESCAPE, SIGNED_ESCAPE } from '../signed-bytes';
import { Code } from './exp-layout';

const SAMPLE_BYTES = 4096;
const MOST_DRIFT_SHARE = 0.1;
const INF_ENTRY_FIXED_BYTES = 9;

/** Sewing goes back and forth, while text read as moves runs off in one direction. */
function goesBackAndForth(moves: Int8Array): boolean {
  const net = moves.reduce((sum, move) => sum + move, 0);
  return Math.abs(net) < MOST_DRIFT_SHARE * moves.reduce((sum, move) => sum + Math.abs(move), 0);
}

/** Any bytes are EXP records, so this only rules out what cannot be a design. Nearly every design opens with a jump. */
function recognises({ bytes, namedFormat }: SourceFile): boolean {
  const sample = bytes.subarray(0, SAMPLE_BYTES);
  if (sample.some((byte, at) => byte === ESCAPE && at % 2 === 0)) return true;
  return (namedFormat === 'EXP' || bytes.length > SAMPLE_BYTES) && goesBackAndForth(signedView(sample));
}

function readChunk(moves: Int8Array, from: number, limit: number, out: StitchCollector): number {
  let at = from;
  for (; at < limit; at += 2) {
    if (moves[at] !== SIGNED_ESCAPE) {
      out.stitch(moves[at], -moves[at + 1]);
      continue;
    }
    const code = moves[at + 1] & 0xff;
    if (code === Code.ColourChange) out.colourChange();
    else if (code !== Code.Jump && code !== Code.OtherJump && code !== Code.Trim) throw unknownFormat();
    at += 2;
    if (at + 2 > moves.length) throw cutShort();
    if (code === Code.Trim) out.trim();
    else out.jump(moves[at], -moves[at + 1]);
  }
  return at;
}

function infColours(inf: Uint8Array): FileColours {
  const reader = new ByteReader(inf, 'big-endian');
  if (reader.uint32() !== 1) return [];
  const entryCount = Math.min(MAX_BLOCKS, reader.skip(8).uint32());
  return Array.from({ length: entryCount }, () => {
    const textBytes = Math.max(0, reader.uint16() - INF_ENTRY_FIXED_BYTES);
    const rgb = reader.skip(2).rgb();
    const [chart, name] = reader.skip(2).text(textBytes).split('\0');
    return { rgb, name, brand: chart === 'RGB' ? '' : chart };
  });
}

export const expReader: FormatReader = {
  cuttingJumps: 3,
  recognises,
  *read({ bytes, inf }, out) {
    const moves = signedView(bytes);
    yield* readRecords(0, bytes.length - 1, (at, limit) => readChunk(moves, at, limit, out));
    return (inf && readOptional(() => infColours(inf))) ?? [];
  },
};
