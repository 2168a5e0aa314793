import { centreBounds, centrePattern } from '../design/centre-pattern';
import type { HoopField } from '../design/design';
import { colourBlocks, patternBounds, type Pattern } from '../design/pattern';
import { InputError } from '../lib/input-error';
import type { Task } from '../lib/tasks/task';
import { dstWriter } from './dst/write-dst';
import { expWriter } from './exp/write-exp';
import { printableAscii } from './file-name';
import { fileOffset, type FileOffset } from './file-offset';
import { jefWriter } from './jef/write-jef';
import { exceededLimits } from './limits';
import type { MachineFormat } from './machine-format';
import { pesWriter } from './pes/write-pes';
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
}

/** Throws InputError where the format cannot hold the design; `exceededLimits` tells that beforehand. */
export function* encodePattern(placed: Pattern, { format, name, hoop }: EncodeOptions): Task<EncodedDesign> {
  const bounds = patternBounds(placed);
  const refusal = exceededLimits(placed, format, bounds).find(({ preventsExport }) => preventsExport);
  if (refusal) throw new InputError(refusal.message);
  yield { step: 'Writing the file', fraction: 0 };
  const writer = WRITERS[format];
  const offset = fileOffset(placed, format, hoop, bounds);
  const positioned = offset.keepsOffset ? placed : yield* centrePattern(placed, bounds);
  const pattern = yield* splitLongStitches(positioned, writer.longestStitch);
  const files = yield* writer.write({
    pattern,
    blocks: colourBlocks(pattern),
    bounds: offset.keepsOffset ? bounds : centreBounds(bounds),
    name: printableAscii(name),
    hoop: offset.keepsOffset ? hoop : undefined,
  });
  // A copy, so that a caller can hand on `bytes.buffer` without the writer's spare room.
  return { ...offset, files: files.map(({ extension, bytes }) => ({ extension, bytes: bytes.slice() })) };
}
