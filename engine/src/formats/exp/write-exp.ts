import type { ColourBlock } from '../../design/pattern';
import { rgbOfHex } from '../../lib/colour/lab';
import { ByteWriter } from '../bytes/byte-writer';
import { ESCAPE, LONGEST_BYTE_MOVE } from '../signed-bytes';
import type { FormatWriter } from '../writing/format-writer';
import { previewBitmap } from '../writing/preview';
import { writeRecords, type RecordWriter } from '../writing/records';
import { threadLabels } from '../writing/thread-labels';
import { Code } from './exp-layout';

const PICTURE_SIZE = { width: 100, height: 100, margin: 2 };
// A thread of such a name switches a Bernina to cutwork.
const CUTWORK_NAME = /^cut\s*\d/i;

function expRecords(out: ByteWriter): RecordWriter {
  return {
    longestJump: LONGEST_BYTE_MOVE,
    mostUncutJumps: 2,
    returnsToOrigin: true,
    stitch: (dx, dy) => out.pair(dx, -dy),
    jump: (dx, dy) => out.bytes([ESCAPE, Code.Jump, dx, -dy]),
    trim: () => out.bytes([ESCAPE, Code.Trim, 0x07, 0]),
    colourChange: () => out.bytes([ESCAPE, Code.ColourChange, 0, 0]),
  };
}

function infFile(blocks: ColourBlock[]): Uint8Array {
  const entries = new ByteWriter('big-endian');
  blocks.forEach(({ thread }, index) => {
    const { brand, name } = threadLabels(CUTWORK_NAME.test(thread.name) ? { ...thread, name: '' } : thread);
    const texts = `${brand || 'RGB'}\0${name}\0`;
    entries
      .int16(9 + texts.length, index + 1)
      .bytes(rgbOfHex(thread.rgb))
      .int16(index + 1)
      .ascii(texts);
  });
  return new ByteWriter('big-endian')
    .int32(1, 8, 8 + entries.length, blocks.length)
    .bytes(entries.written())
    .written();
}

export const expWriter: FormatWriter = {
  *write(design) {
    const records = new ByteWriter();
    yield* writeRecords(design.pattern, expRecords(records));
    return [
      { extension: 'exp', bytes: records.written() },
      { extension: 'inf', bytes: infFile(design.blocks) },
      { extension: 'bmp', bytes: yield* previewBitmap(design, PICTURE_SIZE, 32) },
    ];
  },
};
