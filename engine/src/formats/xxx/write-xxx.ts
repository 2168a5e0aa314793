import type { ColourBlock } from '../../design/pattern';
import { rgbOfHex } from '../../lib/colour/lab';
import { ByteWriter } from '../bytes/byte-writer';
import type { FormatWriter, PreparedDesign } from '../writing/format-writer';
import { writeRecords, type RecordWriter } from '../writing/records';
import {
  Code,
  countRecords,
  HEADER_BYTES,
  Lead,
  LONG_MOVE_BYTES,
  RECORD_COUNT_AT,
  SIZE_AT,
  USUAL_COLOUR_SLOTS,
} from './xxx-layout';

const LONGEST_MOVE = 120;

function xxxRecords(out: ByteWriter): RecordWriter & { longStitches: number } {
  return {
    longStitches: 0,
    longestJump: LONGEST_MOVE,
    stitch(dx, dy) {
      if (dx * dx <= LONGEST_MOVE ** 2 && dy * dy <= LONGEST_MOVE ** 2) return out.pair(dx, -dy);
      out.byte(Lead.LongStitch).int16(dx, -dy);
      this.longStitches++;
    },
    jump: (dx, dy) => out.bytes([Lead.Control, Code.Jump, dx, -dy]),
    trim: () => out.bytes([Lead.Control, Code.Trim, 0, 0]),
    colourChange: () => out.bytes([Lead.Control, Code.NextSlot, 0, 0]),
  };
}

function header({ pattern, blocks, bounds }: PreparedDesign, recordBytes: number, longStitches: number): ByteWriter {
  const { x, y } = pattern;
  return new ByteWriter()
    .zerosTo(RECORD_COUNT_AT)
    .int32(countRecords(recordBytes - longStitches * (LONG_MOVE_BYTES - 2), x.length))
    .zerosTo(0x27)
    .int32(blocks.length)
    .zerosTo(SIZE_AT)
    .int16(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY)
    .int16(x[x.length - 1], -y[y.length - 1], -bounds.minX, bounds.maxY)
    .zerosTo(0xf2)
    .byte(0x20)
    .zerosTo(0xfc)
    .int32(HEADER_BYTES + recordBytes);
}

function colourTable(blocks: ColourBlock[]): Uint8Array {
  const table = new ByteWriter().int16(0);
  for (const { thread } of blocks) table.byte(0).bytes(rgbOfHex(thread.rgb));
  table.zerosTo(2 + 4 * Math.max(USUAL_COLOUR_SLOTS, blocks.length));
  return table.bytes([0, 0xff, 0xff, 0xff, 0, 0x01]).written();
}

export const xxxWriter: FormatWriter = {
  *write(design) {
    const records = new ByteWriter();
    const writer = xxxRecords(records);
    yield* writeRecords(design.pattern, writer);
    const file = header(design, records.length, writer.longStitches)
      .bytes(records.written())
      .bytes([Lead.Control, Code.End, 0x02, 0x14])
      .bytes(colourTable(design.blocks));
    return [{ extension: 'xxx', bytes: file.written() }];
  },
};
