import { centrePattern, measureBounds } from '../design/centre-pattern';
import type { Note } from '../design/note';
import type { Pattern } from '../design/pattern';
import type { Task } from '../lib/tasks/task';
import { dstReader } from './dst/read-dst';
import { expReader } from './exp/read-exp';
import { jefReader } from './jef/read-jef';
import { checkFileSize } from './limits';
import { formatOfFileName, type MachineFormat } from './machine-format';
import { pesReader } from './pes/read-pes';
import { checkStitches } from './reading/check-stitches';
import { fileThreads } from './reading/file-threads';
import { refuseForeign } from './reading/foreign-formats';
import type { FormatReader, SourceFile } from './reading/format-reader';
import { StitchCollector } from './reading/stitch-collector';
import { unknownFormat, unreadable } from './reading/unreadable';
import { vp3Reader } from './vp3/read-vp3';
import { xxxReader } from './xxx/read-xxx';
import { zhsReader } from './zhs/read-zhs';

/** Those with a signature first. */
const READERS_WITH_HEADERS = [pesReader, vp3Reader, zhsReader, dstReader, jefReader, xxxReader];

export interface DecodeOptions {
  /** Only a hint: a file opens under a wrong or missing extension too. */
  fileName?: string;
  /** The colours that Bernina keeps beside an EXP. */
  inf?: Uint8Array;
}

export interface DecodedFile {
  /** Centred. */
  pattern: Pattern;
  format: MachineFormat;
  notes: Note[];
}

function readerOf(file: SourceFile, fileName: string): FormatReader {
  const reader = READERS_WITH_HEADERS.find(({ recognises }) => recognises(file));
  if (reader) return reader;
  // Almost any bytes resemble an EXP, so what is known to be something else is ruled out first.
  refuseForeign(file.bytes, fileName);
  if (!expReader.recognises(file)) throw unknownFormat();
  return expReader;
}

/** Reads any of the seven formats. Every refusal begins "This file could not be read". */
export function* decodeFile(bytes: Uint8Array, { fileName = '', inf }: DecodeOptions = {}): Task<DecodedFile> {
  checkFileSize(bytes.length);
  if (bytes.length === 0) throw unreadable('it is empty');
  const file = { bytes, inf, namedFormat: formatOfFileName(fileName) };
  const reader = readerOf(file, fileName);
  yield { step: 'Reading the file', fraction: 0 };
  const collector = new StitchCollector(bytes.length, reader.cuttingJumps);
  const { colours, notes = [], ...evidence } = yield* reader.read(file, collector);
  const holes = collector.holes();
  const bounds = yield* measureBounds(holes);
  yield* checkStitches(holes, bounds, evidence);
  const pattern = {
    x: holes.x.slice(),
    y: holes.y.slice(),
    commands: holes.commands.slice(),
    ...fileThreads(collector.blockSlots.map((slot) => colours[slot])),
  };
  return {
    pattern: yield* centrePattern(pattern, bounds),
    format: reader.format,
    notes: notes.map((message) => ({ message })),
  };
}
