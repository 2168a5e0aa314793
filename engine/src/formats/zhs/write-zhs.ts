import { UNITS_PER_MM } from '../../design/pattern';
import { rgbOfHex } from '../../lib/colour/lab';
import { ByteWriter } from '../bytes/byte-writer';
import type { FormatWriter, PreparedDesign } from '../writing/format-writer';
import { previewBitmap } from '../writing/preview';
import { writeRecords } from '../writing/records';
import { BLOCK_ROW_BYTES, Offset } from './zhs-layout';
import { ZhsRecords } from './zhs-records';

const PICTURE_SIZE = { width: 75, height: 55, margin: 1 };
const CLOSING_FIELDS_BYTES = 11;
const EMPTY_PALETTE_ENTRY = '&$&#&#&%';

interface ZhsHoop {
  name: string;
  width: number;
  height: number;
}

const NAMED_HOOPS: ZhsHoop[] = [
  { name: 'HS20', width: 1000, height: 1000 },
  { name: 'HR30', width: 1100, height: 1700 },
  { name: 'HR40', width: 1600, height: 2500 },
  { name: 'HR50', width: 1600, height: 3050 },
];

/** The first named hoop that holds the design, unless that is larger than the user's own, which has no known name. */
function hoopFor({ bounds, hoop }: PreparedDesign): ZhsHoop {
  const width = 2 * Math.max(-bounds.minX, bounds.maxX);
  const height = 2 * Math.max(-bounds.minY, bounds.maxY);
  const named = NAMED_HOOPS.find((each) => width <= each.width && height <= each.height);
  if (!hoop) return named ?? { name: '0000', width, height };
  const own = { name: '0000', width: hoop.stitchWMm * UNITS_PER_MM, height: hoop.stitchHMm * UNITS_PER_MM };
  return named && named.width <= own.width && named.height <= own.height ? named : own;
}

function paletteSection(colours: string[]): Uint8Array {
  const text = EMPTY_PALETTE_ENTRY.repeat(colours.length);
  return new ByteWriter()
    .byte(colours.length)
    .bytes(colours.flatMap(rgbOfHex))
    .int16(text.length)
    .ascii(text)
    .written();
}

export const zhsWriter: FormatWriter = {
  *write(design) {
    const { pattern, blocks, bounds } = design;
    const colours = [...new Set(blocks.map(({ thread }) => thread.rgb))];
    const indices = blocks.map(({ thread }) => colours.indexOf(thread.rgb));
    const records = new ZhsRecords(indices);
    yield* writeRecords(pattern, records);
    records.end();
    const palette = paletteSection(colours);
    const bitmap = yield* previewBitmap(design, PICTURE_SIZE, 24);
    const picture = new ByteWriter().byte(0).int32(bitmap.length).bytes(bitmap).written();

    const paletteAt = Offset.BlockTable + BLOCK_ROW_BYTES * blocks.length + CLOSING_FIELDS_BYTES;
    const pictureAt = paletteAt + palette.length;
    const paletteTextAt = pictureAt - EMPTY_PALETTE_ENTRY.length * colours.length;
    const hoop = hoopFor(design);
    const file = new ByteWriter()
      .ascii('HSING11')
      .int32(records.countWithoutChecksums, pattern.x.length, pictureAt + picture.length, paletteAt, pictureAt)
      .byte(0)
      .int16(bounds.maxX, bounds.minX, 0, -bounds.minY, -bounds.maxY, 0)
      .ascii(hoop.name)
      .int16(hoop.height, hoop.width)
      .zerosTo(Offset.BlockCount)
      .int16(blocks.length);
    blocks.forEach(({ start, end }, block) => {
      file
        .byte(indices[block])
        .int32(end - start)
        .int16(pattern.x[start], -pattern.y[start])
        .int32(records.firstStitches[block], paletteTextAt + EMPTY_PALETTE_ENTRY.length * indices[block])
        .bytes([0, 0, 0]);
    });
    file.int16(0, 0).int32(records.out.length / 3 - 2);
    file.int16(file.written().reduce((sum, byte) => sum + byte, 0)).byte(0);
    return [{ extension: 'zhs', bytes: file.bytes(palette).bytes(picture).bytes(records.out.written()).written() }];
  },
};
