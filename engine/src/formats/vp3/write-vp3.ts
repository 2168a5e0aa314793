import { centreOf } from '../../design/centre-pattern';
import type { Thread } from '../../design/thread';
import { rgbOfHex } from '../../lib/colour/lab';
import type { Point } from '../../lib/geometry/point';
import { ByteWriter } from '../bytes/byte-writer';
import { ESCAPE, LONGEST_BYTE_MOVE } from '../signed-bytes';
import type { FormatWriter, PreparedDesign } from '../writing/format-writer';
import { writeRecords, type RecordWriter } from '../writing/records';
import { threadLabels } from '../writing/thread-labels';
import { Code, HEADER_UNITS, SIGNATURE, STITCHES_PREFIX, Tag } from './vp3-layout';

const PRODUCER = 'Produced by     Software Ltd';
const RAYON_40 = [0x05, 0x28];
const IDENTITY = [4096, 0, 0, 4096];

const bigEndian = (): ByteWriter => new ByteWriter('big-endian');
const inHeaderUnits = (...positions: number[]): number[] => positions.map((units) => units * HEADER_UNITS);
const wideString = (text: string): number[] => [2 * text.length, ...[...text].map((letter) => letter.charCodeAt(0))];

function section(tag: number, body: ByteWriter): Uint8Array {
  return bigEndian().bytes([0, tag, 0]).int32(body.length).bytes(body.written()).written();
}

/** Adds a stitch list to `lists` for each block. There is no jump: travel and its stitch are one long move. */
function vp3Records(lists: ByteWriter[], start: Point): RecordWriter {
  let out: ByteWriter;
  let travel: Point | undefined;
  const colourChange = (): unknown => lists.push((out = bigEndian().bytes(STITCHES_PREFIX)));
  colourChange();
  return {
    longestJump: 32_767,
    start,
    stitch(dx, dy) {
      if (!travel && dx * dx <= LONGEST_BYTE_MOVE ** 2 && dy * dy <= LONGEST_BYTE_MOVE ** 2) return out.pair(dx, dy);
      out
        .bytes([ESCAPE, Code.LongMove])
        .int16(travel?.x ?? dx, travel?.y ?? dy)
        .pair(ESCAPE, Code.LongMoveEnd);
      travel = undefined;
    },
    jump: (x, y) => (travel = { x, y }),
    trim: () => out.pair(ESCAPE, Code.Trim),
    colourChange,
  };
}

/** `from` and `to` are where the needle is before and after the block, measured from the design's centre. */
function colourBlock(thread: Thread, from: Point, to: Point, stitches: ByteWriter): Uint8Array {
  const { code, name, brand } = threadLabels(thread);
  const body = bigEndian()
    .int32(...inHeaderUnits(from.x, -from.y))
    .bytes([1, 0, ...rgbOfHex(thread.rgb), 0, 0, 0, ...RAYON_40]);
  for (const text of [code, name, brand]) body.int16(text.length).ascii(text);
  body.int32(...inHeaderUnits(to.x - from.x, from.y - to.y));
  return section(Tag.ColourBlock, body.bytes(section(Tag.Stitches, stitches)).byte(0));
}

function designSection({ pattern, blocks, bounds }: PreparedDesign, centre: Point, lists: ByteWriter[]): Uint8Array {
  const { minX, minY, maxX, maxY } = bounds;
  const body = bigEndian()
    .int32(...inHeaderUnits(centre.x, -centre.y))
    .bytes([0, 0, 0])
    .int32(...inHeaderUnits(minX - centre.x, maxX - centre.x, centre.y - maxY, centre.y - minY))
    .int32(...inHeaderUnits(maxX - minX, maxY - minY))
    .int16(...wideString(''), 0x6464)
    .int32(...IDENTITY)
    .ascii('xxPP\x01\0')
    .int16(...wideString(PRODUCER), blocks.length);
  let from = { x: 0, y: 0 };
  blocks.forEach(({ thread, end }, index) => {
    const to = { x: pattern.x[end - 1] - centre.x, y: pattern.y[end - 1] - centre.y };
    body.bytes(colourBlock(thread, from, to, lists[index]));
    from = to;
  });
  return section(Tag.Design, body);
}

export const vp3Writer: FormatWriter = {
  *write(design) {
    const { minX, minY, maxX, maxY } = design.bounds;
    const centre = centreOf(design.bounds);
    const lists: ByteWriter[] = [];
    const records = vp3Records(lists, centre);
    yield* writeRecords(design.pattern, records);
    records.trim();
    const body = bigEndian()
      .int16(...wideString(''))
      .int32(...inHeaderUnits(maxX, -minY, minX, -maxY), design.pattern.x.length)
      .int16(lists.length)
      .byte(0x0c)
      .int16(1)
      .bytes(designSection(design, centre, lists));
    const file = bigEndian()
      .ascii(SIGNATURE)
      .int16(...wideString(PRODUCER))
      .bytes(section(Tag.File, body));
    return [{ extension: 'vp3', bytes: file.written() }];
  },
};
