import { ByteReader, readOptional, startsWithText } from '../bytes/byte-reader';
import { ENDED, readRecords, type FileColours, type FormatReader } from '../reading/format-reader';
import type { StitchCollector } from '../reading/stitch-collector';
import { cutShort } from '../reading/unreadable';
import { editorThreads } from './editor-threads';
import { COLOUR_CHANGE, END, Flag, PEC_PALETTE, PEC_THREADS, PecOffset } from './pes-layout';

const SIGNATURE_BYTES = 8;
const EMPTY_DESIGN = 0xff;
const FIRST_VERSION_WITH_RGB = 50;
const TRAILER_INDEX_BYTES = 128;
const TRAILER_PICTURE_BYTES = 144;

/** An old open-source writer opens with a move whose first byte is the end marker's, so `FF` alone is not enough. */
function isEnd(bytes: Uint8Array, at: number, start: number): boolean {
  return bytes[at] === END && (at > start || !bytes[at + 1]);
}

function readChunk(bytes: Uint8Array, from: number, limit: number, start: number, out: StitchCollector): number {
  let at = from;
  while (at < limit) {
    let dx = bytes[at];
    let dy = bytes[at + 1];
    if ((dx | dy) < Flag.Long) {
      out.stitch((dx << 25) >> 25, (dy << 25) >> 25);
      at += 2;
      continue;
    }
    if (isEnd(bytes, at, start)) return ENDED;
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
    flags &= Flag.Trim | Flag.Jump;
    if (flags === Flag.Trim) out.trim();
    if (flags) out.jump(dx, dy);
    else out.stitch(dx, dy);
  }
  return at;
}

/** The exact colours that versions from 5 on keep after the thumbnails, behind a second copy of the indices. */
function trailerColours(pec: ByteReader, thumbnailsAt: number, indices: Uint8Array): string[] | undefined {
  const thumbnailBytes = pec.seek(PecOffset.ThumbnailSize).uint8() * pec.uint8();
  const copy = pec.seek(thumbnailsAt + thumbnailBytes * (indices.length + 1)).bytes(TRAILER_INDEX_BYTES);
  if (copy[0] !== indices.length - 1 || indices.some((index, block) => index !== copy[block + 1])) return undefined;
  pec.skip(TRAILER_PICTURE_BYTES * indices.length);
  return Array.from(indices, () => pec.rgb());
}

function exactColours(bytes: Uint8Array, version: number, rgbs: string[]): FileColours {
  const listed = readOptional(() => editorThreads(bytes, version)) ?? [];
  return rgbs.map((rgb) => [...PEC_THREADS, ...listed].find((thread) => thread.rgb === rgb) ?? { rgb });
}

export const pesReader: FormatReader = {
  recognises: ({ bytes }) => startsWithText(bytes, '#PES') || startsWithText(bytes, '#PEC'),
  *read({ bytes }, out) {
    const file = new ByteReader(bytes);
    const signature = file.text(SIGNATURE_BYTES);
    if (signature.startsWith('#PES')) file.seek(file.uint32());
    const pec = new ByteReader(file.bytes(file.remaining));
    const lastBlock = pec.seek(PecOffset.BlockCount).uint8();
    if (lastBlock === EMPTY_DESIGN) return [];
    const indices = pec.bytes(lastBlock + 1);
    const thumbnailsAt = PecOffset.StitchSection + (pec.seek(PecOffset.StitchSection + 2).uint32() & 0xffffff);

    const { data } = pec;
    const start = PecOffset.Records;
    const isLengthSound = thumbnailsAt > start && thumbnailsAt <= data.length;
    const end = isLengthSound ? thumbnailsAt : data.length;
    const hasEnd = yield* readRecords(start, end, (at, limit) => readChunk(data, at, limit, start, out));
    if (!hasEnd && thumbnailsAt > data.length + 1) throw cutShort();

    const version = Number(signature.slice(4));
    const rgbs = version >= FIRST_VERSION_WITH_RGB && readOptional(() => trailerColours(pec, thumbnailsAt, indices));
    return rgbs ? exactColours(bytes, version, rgbs) : Array.from(indices, (index) => PEC_PALETTE[index - 1]);
  },
};
