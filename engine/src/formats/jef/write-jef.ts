import { ByteWriter } from '../bytes/byte-writer';
import { ESCAPE, LONGEST_BYTE_MOVE } from '../signed-bytes';
import type { FormatWriter } from '../writing/format-writer';
import { paletteIndices } from '../writing/palette-indices';
import { writeRecords, type RecordWriter } from '../writing/records';
import { Code, HEADER_BYTES, JEF_PALETTE } from './jef-layout';

const JANOME_SOFTWARE_FLAG = 20;
const THREAD_TYPE = 13;
// A fixed date, so that one design always gives the same bytes.
const SAVED_AT = '20200101000000';
const UNKNOWN_HOOP = -1;

type Field = [width: number, height: number];

/** Smallest first. The free-arm hoop is named only when the user has chosen it. */
const HOOPS: { code: number; field: Field }[] = [
  { code: 0, field: [1100, 1100] },
  { code: 3, field: [1260, 1100] },
  { code: 2, field: [1400, 2000] },
  { code: 4, field: [2000, 2000] },
];

const MARGIN_FIELDS: Field[] = [
  [1100, 1100],
  [500, 500],
  [1400, 2000],
  [1400, 2000],
];

/** Both are left, top, right, bottom. There are no margins where the design leaves the field. */
function marginsIn(field: Field, reach: number[]): number[] | undefined {
  const margins = reach.map((units, side) => field[side % 2] / 2 - units);
  return margins.every((margin) => margin >= 0) ? margins : undefined;
}

function jefRecords(out: ByteWriter): RecordWriter {
  const jump = (dx: number, dy: number): unknown => out.bytes([ESCAPE, Code.Jump, dx, -dy]);
  return {
    longestJump: LONGEST_BYTE_MOVE,
    mostUncutJumps: 2,
    stitch: (dx, dy) => out.pair(dx, -dy),
    jump,
    trim: () => [0, 0, 0].forEach((step) => jump(step, step)),
    colourChange: () => out.bytes([ESCAPE, Code.ColourChange, 0, 0]),
  };
}

export const jefWriter: FormatWriter = {
  *write({ pattern, blocks, bounds, hoop }) {
    const records = new ByteWriter();
    yield* writeRecords(pattern, jefRecords(records));
    records.pair(ESCAPE, Code.End);
    // The needle starts at the origin, so a design that lies wholly to one side still reaches back to it.
    const reach = [-bounds.minX, -bounds.minY, bounds.maxX, bounds.maxY].map((units) => Math.max(0, units));
    const hoopCode = hoop?.jefHoopCode ?? HOOPS.find(({ field }) => marginsIn(field, reach))?.code ?? UNKNOWN_HOOP;
    const file = new ByteWriter()
      .int32(HEADER_BYTES + 8 * blocks.length, JANOME_SOFTWARE_FLAG)
      .ascii(SAVED_AT)
      .int16(0)
      .int32(blocks.length, records.length / 2, hoopCode, ...reach)
      .int32(...MARGIN_FIELDS.flatMap((field) => marginsIn(field, reach) ?? [-1, -1, -1, -1]));
    for (const index of paletteIndices(blocks, JEF_PALETTE, false)) file.int32(index);
    blocks.forEach(() => file.int32(THREAD_TYPE));
    return [{ extension: 'jef', bytes: file.bytes(records.written()).written() }];
  },
};
