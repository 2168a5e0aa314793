import { Command, type Pattern } from '../../design/pattern';
import { InputError } from '../../lib/input-error';
import type { Task } from '../../lib/tasks/task';
import { ByteWriter } from '../bytes/byte-writer';
import type { PreparedDesign } from '../writing/format-writer';
import { HOLES_PER_CHUNK } from '../writing/records';

const SegmentKind = { Sewn: 0, Jump: 1 } as const;
const MOST_POINTS = 32_767;
const MOST_SEGMENTS = 65_535;
const SMALL_HOOP = 1000;
const PAGE_CENTRE = 1000;

function runEnd(commands: Uint8Array, start: number): number {
  const limit = Math.min(commands.length, start + MOST_POINTS);
  let end = start + 1;
  for (const sewn = Command.Stitch; end < limit && commands[end] === sewn;) end++;
  return end;
}

function writePoints(out: ByteWriter, { x, y }: Pattern, start: number, end: number): void {
  // Every platform that runs the engine is little-endian, as the file is.
  const points = new Int16Array(2 * (end - start));
  for (let i = start, at = 0; i < end; i++) {
    points[at++] = x[i];
    points[at++] = y[i];
  }
  out.bytes(new Uint8Array(points.buffer));
}

/** Every run with the jump that leads to it, then each block's first segment. */
function* segments({ pattern, blocks }: PreparedDesign, indices: number[]): Task<{ count: number; bytes: Uint8Array }> {
  const { x, y, commands } = pattern;
  const out = new ByteWriter();
  const colourEntries: number[] = [];
  let count = 0;
  let holesSincePause = 0;
  for (const [blockIndex, block] of blocks.entries()) {
    const open = (kind: number, pointCount: number): ByteWriter =>
      out.bytes(count++ > 0 ? [0x03, 0x80] : []).int16(kind, indices[blockIndex], pointCount);
    colourEntries.push(count, indices[blockIndex]);
    for (let start = block.start, end; start < block.end; start = end) {
      end = runEnd(commands, start);
      if (commands[start] !== Command.Stitch) {
        open(SegmentKind.Jump, 2).int16(x[start - 1] ?? 0, y[start - 1] ?? 0, x[start], y[start]);
      }
      writePoints(open(SegmentKind.Sewn, end - start), pattern, start, end);
      if (count > MOST_SEGMENTS) throw new InputError('This design has more jumps than PES can hold.');
      holesSincePause += 20 + end - start;
      if (holesSincePause > HOLES_PER_CHUNK) yield void (holesSincePause = 0);
    }
  }
  return { count, bytes: out.int16(blocks.length, ...colourEntries).written() };
}

/** The half of a version 1 file that PE-Design reads and machines skip. The design must be centred. */
export function* editorSection(design: PreparedDesign, indices: number[]): Task<Uint8Array> {
  const { minX, minY, maxX, maxY } = design.bounds;
  const onPage = [minX, minY, maxX, maxY].map((position) => position + PAGE_CENTRE);
  const { count, bytes } = yield* segments(design, indices);
  return new ByteWriter()
    .int16(Math.max(maxX - minX, maxY - minY) <= SMALL_HOOP ? 0 : 1, 1, 1)
    .int16(0xffff, 0, 7)
    .ascii('CEmbOne')
    .int16(...onPage, ...onPage)
    .float32(1, 0, 0, 1, PAGE_CENTRE, PAGE_CENTRE)
    .int16(1, minX, maxY, maxX - minX, maxY - minY, 0, 0, 0, 0, count)
    .int16(0xffff, 0, 7)
    .ascii('CSewSeg')
    .bytes(bytes)
    .int32(0)
    .written();
}
