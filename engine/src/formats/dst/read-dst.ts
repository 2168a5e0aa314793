import { ByteReader, startsWithText } from '../bytes/byte-reader';
import { ENDED, fallsShortOf, readRecords, type FileColours, type FormatReader } from '../reading/format-reader';
import type { StitchCollector } from '../reading/stitch-collector';
import { cutShort, damaged } from '../reading/unreadable';
import { ALWAYS_SET, END, HEADER_BYTES, Kind, X_BITS, Y_UP_BITS, type AxisBits } from './dst-layout';

/** What each value of each of a record's three bytes adds to the move, at `256 * byte + value`. */
function movesByByte(axis: AxisBits, sign: number): Int8Array {
  return new Int8Array(3 * 256).map((_, index) => {
    const bits = (index & 0xff) << (8 * (index >> 8));
    return (
      sign *
      axis.reduce((sum, [plus, minus], place) => sum + 3 ** place * (((bits >> plus) & 1) - ((bits >> minus) & 1)), 0)
    );
  });
}

const X_MOVES = movesByByte(X_BITS, 1);
const Y_MOVES = movesByByte(Y_UP_BITS, -1);

const headerOf = (bytes: Uint8Array): string => new ByteReader(bytes).text(HEADER_BYTES);
const promisedRecords = (bytes: Uint8Array): number => Number(/ST: *(\d+)/.exec(headerOf(bytes))?.[1] ?? 0);

/** Junk can look like an end record too. The true one has no move, or comes where the header says. */
function endAt(bytes: Uint8Array, at: number): number {
  if ((bytes[at] || bytes[at + 1]) && fallsShortOf(promisedRecords(bytes), (at - HEADER_BYTES) / 3)) throw damaged();
  return ENDED;
}

function readChunk(bytes: Uint8Array, from: number, limit: number, out: StitchCollector): number {
  const [xMoves, yMoves] = [X_MOVES, Y_MOVES];
  let at = from;
  for (; at < limit; at += 3) {
    const first = bytes[at];
    const second = 256 + bytes[at + 1];
    const third = bytes[at + 2];
    const dx = xMoves[first] + xMoves[second] + xMoves[512 + third];
    const dy = yMoves[first] + yMoves[second] + yMoves[512 + third];
    if ((third & (Kind.ColourChange | ALWAYS_SET)) === ALWAYS_SET) out.stitch(dx, dy);
    else if ((third & END) === END) return endAt(bytes, at);
    else if ((third & ALWAYS_SET) !== ALWAYS_SET) throw damaged();
    else {
      if ((third & Kind.ColourChange) === Kind.ColourChange) out.colourChange();
      out.jump(dx, dy);
    }
  }
  return at;
}

/** A few programs list the threads after the standard fields. */
function headerColours(header: string): FileColours {
  return (header.match(/TC:#[0-9a-f]{6}[^\r\n\x1a]*/gi) ?? []).map((line) => {
    const [rgb, name, code] = line.slice('TC:'.length).split(',');
    return { rgb: rgb.slice(0, 7).toLowerCase(), name, code };
  });
}

function opensWithRecords(bytes: Uint8Array): boolean {
  const opening = bytes.subarray(HEADER_BYTES, HEADER_BYTES + 3 * 16);
  return opening.length === 3 * 16 && opening.every((byte, at) => at % 3 < 2 || (byte & ALWAYS_SET) === ALWAYS_SET);
}

export const dstReader: FormatReader = {
  format: 'DST',
  cuttingJumps: 3,
  recognises: ({ bytes, namedFormat }) =>
    startsWithText(bytes, 'LA:') || (namedFormat === 'DST' && opensWithRecords(bytes)),
  *read({ bytes }, out) {
    const header = headerOf(bytes);
    const hasEnd = yield* readRecords(
      HEADER_BYTES,
      bytes.length - 2,
      (at, limit) => readChunk(bytes, at, limit, out),
      3,
    );
    if (!hasEnd && fallsShortOf(promisedRecords(bytes), (bytes.length - HEADER_BYTES) / 3)) throw cutShort();
    // Damage seldom leaves every record's fixed bits set.
    return { colours: headerColours(header), isWhole: true };
  },
};
