import { ByteWriter } from '../bytes/byte-writer';
import type { FormatWriter, PreparedDesign } from '../writing/format-writer';
import { writeRecords, type RecordWriter } from '../writing/records';
import { ALWAYS_SET, END, HEADER_BYTES, Kind, LONGEST_MOVE, X_BITS, Y_UP_BITS, type AxisBits } from './dst-layout';

const NAME_BYTES = 16;
const END_OF_FILE = 0x1a;

/** The record bits of each move from -121 to 121, which is written in balanced base 3. */
function bitsByMove(axis: AxisBits): Int32Array {
  return Int32Array.from({ length: 2 * LONGEST_MOVE + 1 }, (_, value) =>
    axis.reduce((bits, [plus, minus], place) => bits | [1 << minus, 0, 1 << plus][((value / 3 ** place) | 0) % 3], 0),
  );
}

const X_MOVES = bitsByMove(X_BITS);
const Y_UP_MOVES = bitsByMove(Y_UP_BITS);

function dstRecords(out: ByteWriter): RecordWriter {
  const recordOf = (kind: number) => (dx: number, dy: number) => {
    const bits = X_MOVES[LONGEST_MOVE + dx] | Y_UP_MOVES[LONGEST_MOVE - dy];
    out.triple(bits, bits >> 8, (bits >> 16) | kind | ALWAYS_SET);
  };
  const jump = recordOf(Kind.Jump);
  return {
    longestJump: LONGEST_MOVE,
    mostUncutJumps: 2,
    returnsToOrigin: true,
    stitch: recordOf(Kind.Stitch),
    jump,
    trim: () => [2, -4, 2].forEach((step) => jump(step, -step)),
    colourChange: () => recordOf(Kind.ColourChange)(0, 0),
  };
}

function header({ name, blocks, bounds }: PreparedDesign, recordCount: number): ByteWriter {
  const reach = (units: number): string => String(Math.max(0, units)).padStart(5);
  const fields = [
    `LA:${name.slice(0, NAME_BYTES).padEnd(NAME_BYTES)}`,
    `ST:${String(recordCount).padStart(7)}`,
    `CO:${String(blocks.length - 1).padStart(3)}`,
    `+X:${reach(bounds.maxX)}`,
    `-X:${reach(-bounds.minX)}`,
    `+Y:${reach(-bounds.minY)}`,
    `-Y:${reach(bounds.maxY)}`,
    ...['AX', 'AY', 'MX', 'MY'].map((tag) => `${tag}:+${reach(0)}`),
    'PD:******',
  ];
  return new ByteWriter()
    .ascii(`${fields.join('\r')}\r`)
    .byte(END_OF_FILE)
    .spacesTo(HEADER_BYTES);
}

export const dstWriter: FormatWriter = {
  *write(design) {
    const records = new ByteWriter();
    yield* writeRecords(design.pattern, dstRecords(records));
    records.bytes([0, 0, END]);
    const file = header(design, records.length / 3).bytes(records.written());
    return [{ extension: 'dst', bytes: file.byte(END_OF_FILE).written() }];
  },
};
