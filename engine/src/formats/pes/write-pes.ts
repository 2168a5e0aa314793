import type { ColourBlock } from '../../design/pattern';
import type { Bounds } from '../../lib/geometry/bounds';
import { ByteWriter } from '../bytes/byte-writer';
import type { FormatWriter, PreparedDesign } from '../writing/format-writer';
import { paletteIndices } from '../writing/palette-indices';
import { writeRecords, type RecordWriter } from '../writing/records';
import { editorSection } from './editor-section';
import { COLOUR_CHANGE, END, Flag, PEC_PALETTE, PEC_THREADS, PecOffset } from './pes-layout';
import { THUMBNAIL_SIZE, thumbnails } from './thumbnails';

const SIGNATURE = '#PES0001';
const NAME_CHARACTERS = 8;

function pecRecords(out: ByteWriter, { minX, minY }: Bounds): RecordWriter {
  let jumpFlag: number = Flag.Jump;
  const longValue = (value: number, flag: number): void => out.pair(Flag.Long | flag | ((value >> 8) & 0x0f), value);
  const stitchValue = (value: number): unknown =>
    value > -64 && value < 63 ? out.byte(value & 0x7f) : longValue(value, 0);
  return {
    longestJump: 2047,
    start: { x: minX, y: minY },
    stitch(dx, dy) {
      if (dx > -64 && dx < 63 && dy > -64 && dy < 63) return out.pair(dx & 0x7f, dy & 0x7f);
      stitchValue(dx);
      stitchValue(dy);
    },
    jump(dx, dy) {
      longValue(dx, jumpFlag);
      longValue(dy, jumpFlag);
      jumpFlag = Flag.Jump;
    },
    trim: () => (jumpFlag = Flag.Trim),
    colourChange: (blockIndex) => out.bytes(COLOUR_CHANGE).byte(blockIndex % 2 === 1 ? 2 : 1),
  };
}

function pecHeader({ name, bounds }: PreparedDesign, indices: number[], recordBytes: number): Uint8Array {
  const toThumbnails = PecOffset.Records - PecOffset.StitchSection + recordBytes;
  return new ByteWriter()
    .ascii(`LA:${name.slice(0, NAME_CHARACTERS).padEnd(16)}\r`)
    .spacesTo(32)
    .bytes([0xff, 0, THUMBNAIL_SIZE.width / 8, THUMBNAIL_SIZE.height])
    .bytes([0x20, 0x20, 0x20, 0x20, 0x64, 0x20, 0, 0x20, 0, 0x20, 0x20, 0x20])
    .bytes([indices.length - 1, ...indices])
    .spacesTo(PecOffset.StitchSection)
    .bytes([0, 0, toThumbnails, toThumbnails >> 8, toThumbnails >> 16, 0x31, 0xff, 0xf0])
    .int16(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY, 0x01e0, 0x01b0)
    .written();
}

/** An appliqué step has an index of its own, whatever its colour. */
function pecIndices(blocks: ColourBlock[]): number[] {
  return paletteIndices(blocks, PEC_THREADS, true).map((index, block) => {
    const { appliqueStep } = blocks[block].thread;
    return appliqueStep ? PEC_PALETTE.findIndex((entry) => entry.appliqueStep === appliqueStep) + 1 : index;
  });
}

export const pesWriter: FormatWriter = {
  *write(design) {
    const indices = pecIndices(design.blocks);
    const editor = yield* editorSection(design, indices);
    const records = new ByteWriter();
    yield* writeRecords(design.pattern, pecRecords(records, design.bounds));
    records.byte(END);
    const file = new ByteWriter()
      .ascii(SIGNATURE)
      .int32(SIGNATURE.length + 4 + editor.length)
      .bytes(editor)
      .bytes(pecHeader(design, indices, records.length))
      .bytes(records.written())
      .bytes(yield* thumbnails(design));
    return [{ extension: 'pes', bytes: file.written() }];
  },
};
