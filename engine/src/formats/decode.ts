import { centrePattern, measureBounds } from '../design/centre-pattern';
import { UNITS_PER_MM, type Pattern } from '../design/pattern';
import type { Bounds } from '../lib/geometry/bounds';
import type { Task } from '../lib/tasks/task';
import { dstReader } from './dst/read-dst';
import { expReader } from './exp/read-exp';
import { jefReader } from './jef/read-jef';
import { checkFileSize, MAX_DESIGN_MM } from './limits';
import { formatOfFileName } from './machine-format';
import { pesReader } from './pes/read-pes';
import { fileThreads } from './reading/file-threads';
import { StitchCollector } from './reading/stitch-collector';
import { unknownFormat, unreadable } from './reading/unreadable';
import { vp3Reader } from './vp3/read-vp3';
import { xxxReader } from './xxx/read-xxx';
import { zhsReader } from './zhs/read-zhs';

/** Those with a signature first, and last EXP, which almost any bytes resemble. */
const READERS = [pesReader, vp3Reader, zhsReader, dstReader, jefReader, xxxReader, expReader];

export interface DecodeOptions {
  /** Only a hint: a file opens under a wrong or missing extension too. */
  fileName?: string;
  /** The colours that Bernina keeps beside an EXP. */
  inf?: Uint8Array;
}

function checkExtent({ minX, minY, maxX, maxY }: Bounds): void {
  const longestSideMm = Math.max(maxX - minX, maxY - minY) / UNITS_PER_MM;
  if (longestSideMm <= 0) throw unreadable('it holds no stitches');
  if (longestSideMm > MAX_DESIGN_MM) throw unreadable('it is damaged, or is not an embroidery design');
}

/** Reads any of the seven formats into a centred Pattern. Every refusal begins "This file could not be read". */
export function* decodePattern(bytes: Uint8Array, { fileName = '', inf }: DecodeOptions = {}): Task<Pattern> {
  checkFileSize(bytes.length);
  if (bytes.length === 0) throw unreadable('it is empty');
  const file = { bytes, inf, namedFormat: formatOfFileName(fileName) };
  const reader = READERS.find(({ recognises }) => recognises(file));
  if (!reader) throw unknownFormat();
  yield { step: 'Reading the file', fraction: 0 };
  const collector = new StitchCollector(bytes.length, reader.cuttingJumps);
  const colours = yield* reader.read(file, collector);
  const holes = collector.holes();
  const bounds = yield* measureBounds(holes);
  checkExtent(bounds);
  return yield* centrePattern({ ...holes, ...fileThreads(collector.blockSlots.map((slot) => colours[slot])) }, bounds);
}
