import { distanceBetween } from '../../lib/geometry/point';
import type { Task } from '../../lib/tasks/task';
import { ByteReader, startsWithText } from '../bytes/byte-reader';
import {
  checkRecordCount,
  readRecords,
  signedView,
  type FileColour,
  type FileColours,
  type FormatReader,
} from '../reading/format-reader';
import { MAX_BLOCKS, type StitchCollector } from '../reading/stitch-collector';
import { damaged } from '../reading/unreadable';
import { LONGEST_BYTE_MOVE, SIGNED_ESCAPE } from '../signed-bytes';
import { Code, HEADER_UNITS, SIGNATURE, STITCHES_PREFIX, Tag } from './vp3-layout';

/** Some writers round each position by itself. */
const END_SLACK_UNITS = 3;

const string = (reader: ByteReader): string => reader.text(reader.uint16());

/** Checks the tag and returns the section's length. */
function openSection(reader: ByteReader, tag: number): number {
  if (reader.uint8() !== 0 || reader.uint8() !== tag) throw damaged();
  return reader.skip(1).uint32();
}

/** Each long move ends with the needle down, but one that a short record could not hold is travel. */
function readLongMoves(moves: Int8Array, from: number, out: StitchCollector): number {
  let at = from;
  for (
    ;
    at + 4 <= moves.length && !(at > from && moves[at] === SIGNED_ESCAPE && moves[at + 1] === Code.LongMoveEnd);
    at += 4
  ) {
    const dx = (moves[at] << 8) | (moves[at + 1] & 0xff);
    const dy = (moves[at + 2] << 8) | (moves[at + 3] & 0xff);
    if (Math.max(Math.abs(dx), Math.abs(dy)) > LONGEST_BYTE_MOVE) {
      out.jump(dx, dy);
      out.stitch(0, 0);
    } else out.stitch(dx, dy);
  }
  return at + 2;
}

function readChunk(moves: Int8Array, from: number, limit: number, out: StitchCollector): number {
  let at = from;
  while (at < limit) {
    const first = moves[at++];
    const second = moves[at++];
    if (first !== SIGNED_ESCAPE) out.stitch(first, second);
    else if (second === Code.LongMove) at = readLongMoves(moves, at, out);
    else if (second === Code.Trim) out.trim();
  }
  return at;
}

function readThread(reader: ByteReader): FileColour {
  const colourCount = reader.uint8();
  if (colourCount === 0) throw damaged();
  const rgb = reader.skip(1).rgb();
  reader.skip(6 * colourCount - 3 + 2);
  return { rgb, code: string(reader), name: string(reader), brand: string(reader) };
}

/** Returns whether each block ends where its header says. */
function* readDesign(reader: ByteReader, colours: FileColours, out: StitchCollector): Task<boolean> {
  openSection(reader, Tag.Design);
  const centreX = reader.int32();
  const centreY = reader.int32();
  // The extents and notes; then a transform that never varies, and the producer.
  string(reader.skip(27));
  string(reader.skip(24));
  let isWhole = true;
  for (let blocksLeft = reader.uint16(); blocksLeft > 0; blocksLeft--) {
    if (colours.length === MAX_BLOCKS) throw damaged();
    // Some writers get this section's length wrong, so the stitch list's own length leads to the next block.
    openSection(reader, Tag.ColourBlock);
    out.colourChange(colours.length);
    out.moveTo(
      Math.round((centreX + reader.int32()) / HEADER_UNITS),
      Math.round(-(centreY + reader.int32()) / HEADER_UNITS),
    );
    colours.push(readThread(reader));
    const end = { x: out.x + reader.int32() / HEADER_UNITS, y: out.y - reader.int32() / HEADER_UNITS };
    const moves = signedView(reader.bytes(openSection(reader, Tag.Stitches)));
    yield* readRecords(STITCHES_PREFIX.length, moves.length - 1, (at, limit) => readChunk(moves, at, limit, out));
    isWhole &&= distanceBetween(out, end) <= END_SLACK_UNITS;
    reader.skip(Math.min(1, reader.remaining));
  }
  return isWhole;
}

export const vp3Reader: FormatReader = {
  format: 'VP3',
  recognises: ({ bytes }) => startsWithText(bytes, SIGNATURE),
  *read({ bytes }, out) {
    checkRecordCount(bytes.length);
    const reader = new ByteReader(bytes, 'big-endian').seek(SIGNATURE.length);
    string(reader);
    openSection(reader, Tag.File);
    string(reader);
    const [right, top, left, bottom] = [0, 0, 0, 0].map(() => reader.int32() / HEADER_UNITS);
    // Past the counts, which the stitches give more truly.
    const designCount = reader.skip(7).uint16();
    const colours: FileColours = [];
    let isWhole = true;
    for (let design = 0; design < designCount; design++) isWhole = (yield* readDesign(reader, colours, out)) && isWhole;
    return { colours, sizeUnits: [Math.abs(right - left), Math.abs(top - bottom)], isWhole };
  },
};
