import { ByteReader, startsWithText } from '../bytes/byte-reader';
import { ENDED, readRecords, type FormatReader } from '../reading/format-reader';
import type { StitchCollector } from '../reading/stitch-collector';
import { cutShort, damaged } from '../reading/unreadable';
import { pesColours } from './pes-colours';
import { COLOUR_CHANGE, END, Flag, PEC_PALETTE, PecOffset } from './pes-layout';

const SIGNATURE_BYTES = 8;
const EMPTY_DESIGN = 0xff;
const END_SLACK_BYTES = 2;
/** A flag with no meaning. One writer sets it on its opening move, and junk on every other long value. */
const ODD_FLAG = 0x40;
const MOST_ODD_RECORDS = 3;

interface Stream {
  /** Just past the end marker, or the end of the file without one. */
  end: number;
  oddRecords: number;
}

/** An old open-source writer opens with a move whose first byte is the end marker's, so `FF` alone is not enough. */
function isEnd(bytes: Uint8Array, at: number): boolean {
  return bytes[at] === END && (at > PecOffset.Records || !bytes[at + 1]);
}

function readChunk(bytes: Uint8Array, from: number, limit: number, stream: Stream, out: StitchCollector): number {
  let at = from;
  while (at < limit) {
    let dx = bytes[at];
    let dy = bytes[at + 1];
    if ((dx | dy) < Flag.Long) {
      out.stitch((dx << 25) >> 25, (dy << 25) >> 25);
      at += 2;
      continue;
    }
    if (isEnd(bytes, at)) {
      stream.end = at + 1;
      return ENDED;
    }
    if (dx === COLOUR_CHANGE[0] && dy === COLOUR_CHANGE[1]) {
      out.colourChange();
      at += 3;
      continue;
    }
    let flags = dx & Flag.Long ? dx : 0;
    dx = dx & Flag.Long ? (((dx << 8) | bytes[++at]) << 20) >> 20 : (dx << 25) >> 25;
    dy = bytes[++at];
    flags |= dy & Flag.Long ? dy : 0;
    dy = dy & Flag.Long ? (((dy << 8) | bytes[++at]) << 20) >> 20 : (dy << 25) >> 25;
    at++;
    if (flags & ODD_FLAG) stream.oddRecords++;
    flags &= Flag.Trim | Flag.Jump;
    if (flags === Flag.Trim) out.trim();
    if (flags) out.jump(dx, dy);
    else out.stitch(dx, dy);
  }
  return at;
}

/**
 * Whether the records end just before the thumbnails, as the header says. Some headers are wrong about that, but then no
 * end marker lies where they point, and the blank top row of a thumbnail or nothing at all follows the true one.
 */
function endsAsPromised(data: Uint8Array, end: number, thumbnailsAt: number): boolean {
  if (Math.abs(end - thumbnailsAt) <= END_SLACK_BYTES) return true;
  if (end >= data.length && thumbnailsAt > data.length) throw cutShort();
  if (data[end] || (end < thumbnailsAt && data[thumbnailsAt - 1] === END)) throw damaged();
  return false;
}

export const pesReader: FormatReader = {
  format: 'PES',
  recognises: ({ bytes }) => startsWithText(bytes, '#PES') || startsWithText(bytes, '#PEC'),
  *read({ bytes }, out) {
    const file = new ByteReader(bytes);
    if (file.text(SIGNATURE_BYTES).startsWith('#PES')) file.seek(file.uint32());
    const data = file.bytes(file.remaining);
    const pec = new ByteReader(data);
    const lastBlock = pec.seek(PecOffset.BlockCount).uint8();
    if (lastBlock === EMPTY_DESIGN) return { colours: [] };
    const indices = pec.bytes(lastBlock + 1);
    if (!startsWithText(data, 'LA:') && indices.some((index) => !PEC_PALETTE[index - 1])) throw damaged();
    const thumbnailsAt = PecOffset.StitchSection + (pec.seek(PecOffset.StitchSection + 2).uint32() & 0xffffff);
    const sizeUnits: [number, number] = [pec.seek(PecOffset.Size).uint16(), pec.uint16()];

    const stream = { end: data.length, oddRecords: 0 };
    yield* readRecords(PecOffset.Records, data.length, (at, limit) => readChunk(data, at, limit, stream, out));
    return {
      colours: pesColours(bytes, pec, thumbnailsAt, indices),
      sizeUnits,
      isWhole: endsAsPromised(data, stream.end, thumbnailsAt),
      hasOddRecords: stream.oddRecords > MOST_ODD_RECORDS,
    };
  },
};
