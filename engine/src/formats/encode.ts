import { centreBounds, centrePattern, measureBounds } from '../design/centre-pattern';
import type { HoopField } from '../design/design';
import { colourBlocks, UNITS_PER_MM, type Pattern } from '../design/pattern';
import type { Bounds } from '../lib/geometry/bounds';
import { InputError } from '../lib/input-error';
import type { Task } from '../lib/tasks/task';
import { dstWriter } from './dst/write-dst';
import { expWriter } from './exp/write-exp';
import { fileOffset, type FileOffset } from './file-offset';
import { jefWriter } from './jef/write-jef';
import { exceededLimits, grouped } from './limits';
import type { MachineFormat } from './machine-format';
import { paletteNotes } from './palette-notes';
import { pesWriter } from './pes/write-pes';
import { fullestSquare, longestStay, MOST_HOLES_IN_ONE_MM2, MOST_IN_A_ROW_ON_ONE_SPOT } from './piles';
import { printableAscii } from './printable-ascii';
import { vp3Writer } from './vp3/write-vp3';
import type { EncodedFile, FormatWriter } from './writing/format-writer';
import { splitLongStitches } from './writing/split-long-stitches';
import { xxxWriter } from './xxx/write-xxx';
import { zhsWriter } from './zhs/write-zhs';

const WRITERS: Record<MachineFormat, FormatWriter> = {
  PES: pesWriter,
  JEF: jefWriter,
  EXP: expWriter,
  VP3: vp3Writer,
  XXX: xxxWriter,
  ZHS: zhsWriter,
  DST: dstWriter,
};

/** Per axis, in tenths of a millimetre. Only an opened file has longer stitches than every format holds: fringe, mostly. */
const LONGEST_STITCH: Record<MachineFormat, number> = {
  PES: 2047,
  JEF: 127,
  EXP: 127,
  VP3: 32_767,
  XXX: 32_767,
  ZHS: 127,
  DST: 121,
};

const ZHS_UNPROVEN = 'Our ZHS files are unproven on a machine. If yours does not list the design, use DST.';

export interface EncodeOptions {
  format: MachineFormat;
  /** Any text; headers get what they can hold of it. */
  name: string;
  /** The hoop whose centre is the pattern's origin. Without one the design is written centred. */
  hoop?: HoopField;
}

export interface EncodedDesign extends FileOffset {
  /** The design's own file, then any companions that must share its base name and folder. */
  files: EncodedFile[];
  /** In the file, where long stitches may have been split. */
  stitchCount: number;
  /** What some machines may do with it. */
  warnings: string[];
  /** How a machine will show its colours. */
  notes: string[];
}

function* refusePiles(pattern: Pattern, bounds: Bounds): Task<void> {
  const [inARow, inAll] = [yield* longestStay(pattern), yield* fullestSquare(pattern, bounds)];
  if (inARow <= MOST_IN_A_ROW_ON_ONE_SPOT && inAll <= MOST_HOLES_IN_ONE_MM2) return;
  const count = grouped(Math.max(inARow, inAll));
  throw new InputError(`This design sews ${count} stitches in one place, which would break the needle.`);
}

function warningsOf(pattern: Pattern, addedHoles: number, format: MachineFormat, bounds: Bounds): string[] {
  const warnings = exceededLimits(pattern, format, bounds).map(({ message }) => message);
  if (addedHoles > 0) {
    warnings.push(
      `${format} cannot hold stitches over ${LONGEST_STITCH[format] / UNITS_PER_MM} mm, so this design’s longer ones are split. ` +
        'If they are fringe, use PES, VP3 or XXX.',
    );
  }
  if (format === 'ZHS') warnings.push(ZHS_UNPROVEN);
  return warnings;
}

/** Throws InputError where the format cannot hold the design, or no machine should be given it. */
export function* encodePattern(placed: Pattern, { format, name, hoop }: EncodeOptions): Task<EncodedDesign> {
  const bounds = yield* measureBounds(placed);
  const refusal = exceededLimits(placed, format, bounds).find(({ preventsExport }) => preventsExport);
  if (refusal) throw new InputError(refusal.message);
  yield* refusePiles(placed, bounds);
  yield { step: 'Writing the file', fraction: 0 };
  const offset = fileOffset(placed, format, hoop, bounds);
  const positioned = offset.keepsOffset ? placed : yield* centrePattern(placed, bounds);
  const pattern = yield* splitLongStitches(positioned, LONGEST_STITCH[format]);
  const files = yield* WRITERS[format].write({
    pattern,
    blocks: colourBlocks(pattern),
    bounds: offset.keepsOffset ? bounds : centreBounds(bounds),
    name: printableAscii(name),
    hoop: offset.keepsOffset ? hoop : undefined,
  });
  return {
    ...offset,
    // A copy, so that a caller can hand on `bytes.buffer` without the writer's spare room.
    files: files.map(({ extension, bytes }) => ({ extension, bytes: bytes.slice() })),
    stitchCount: pattern.x.length,
    warnings: warningsOf(pattern, pattern.x.length - placed.x.length, format, bounds),
    notes: paletteNotes(pattern, format),
  };
}
