import { InputError } from '../../lib/input-error';
import { sumOf } from '../../lib/sum';
import type { Task } from '../../lib/tasks/task';
import { checkFileSize } from '../limits';
import { formatOfFileName, type MachineFormat } from '../machine-format';
import { refuseForeignName } from '../reading/foreign-formats';
import { unreadable } from '../reading/unreadable';
import { unpack, zipEntries, type ZipEntry } from './zip-entries';
import { checkDownloadSize, MAX_ZIP_BYTES } from './zip-limits';

export interface ZipRequest {
  bytes: Uint8Array;
  fileName?: string;
  /** The path of the design to unpack. Not needed where the ZIP holds only one. */
  path?: string;
  /** Listed first. */
  preferredFormat?: MachineFormat;
}

export interface ZippedDesign {
  path: string;
  format: MachineFormat;
}

/** A design ready for reading, or the designs to choose from. */
export type OpenedZip = { fileName: string; bytes: Uint8Array; inf?: Uint8Array } | { choices: ZippedDesign[] };

/** What macOS and others leave beside the real files, under the same extensions. */
const LITTER = /(^|\/)(__MACOSX\/|\.[^/]+$)/;

const withoutLitter = (entries: ZipEntry[]): ZipEntry[] => entries.filter(({ path }) => !LITTER.test(path));

/** Shops often pack a ZIP for each size or format inside the one that is downloaded. Deeper ones are left shut. */
function* allEntries(zip: Uint8Array): Task<ZipEntry[]> {
  const outer = yield* zipEntries(zip);
  const inner = withoutLitter(outer).filter(({ path }) => /\.zip$/i.test(path));
  if (sumOf(inner.map(({ unpackedBytes }) => unpackedBytes)) > MAX_ZIP_BYTES) {
    throw unreadable(`the ZIPs inside it come to more than ${MAX_ZIP_BYTES / 2 ** 20} MB`);
  }
  const entries = [...outer];
  for (const holder of inner) {
    for (const entry of yield* zipEntries(yield* unpack(holder), entries.length)) {
      entries.push({ ...entry, path: `${holder.path}/${entry.path}` });
    }
  }
  return withoutLitter(entries);
}

/** By format, then by path with "size 9" before "size 10". */
function inListOrder(designs: ZippedDesign[], preferredFormat?: MachineFormat): ZippedDesign[] {
  const keyOf = ({ path, format }: ZippedDesign): string =>
    `${format === preferredFormat ? '' : format} ${path.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(8, '0'))}`;
  return designs
    .map((design) => ({ design, key: keyOf(design) }))
    .sort((one, other) => (one.key < other.key ? -1 : Number(one.key > other.key)))
    .map(({ design }) => design);
}

function* unpackFile(entry: ZipEntry): Task<Uint8Array> {
  checkFileSize(entry.unpackedBytes);
  return yield* unpack(entry);
}

/** Finds the designs in a download, and unpacks only the one that is wanted. */
export function* openZip({ bytes, fileName = '', path, preferredFormat }: ZipRequest): Task<OpenedZip> {
  checkDownloadSize(bytes.length);
  // Some editors' own files are ZIPs.
  refuseForeignName(fileName);
  yield { step: 'Opening the ZIP', fraction: 0 };
  const entries = yield* allEntries(bytes);
  const designs = entries.flatMap((entry) => {
    const format = formatOfFileName(entry.path);
    return format ? [{ path: entry.path, format }] : [];
  });
  if (designs.length === 0) {
    for (const entry of entries) refuseForeignName(entry.path);
    throw unreadable('the ZIP holds no PES, JEF, EXP, VP3, XXX, ZHS or DST design');
  }
  if (path === undefined && designs.length > 1) return { choices: inListOrder(designs, preferredFormat) };
  const wanted = path ?? designs[0].path;
  const chosen = entries.find((entry) => entry.path === wanted);
  if (!chosen) throw new InputError(`The ZIP holds no file named ${wanted}.`);
  const infPath = /\.exp$/i.test(wanted) && wanted.toLowerCase().replace(/exp$/, 'inf');
  const inf = entries.find((entry) => entry.path.toLowerCase() === infPath);
  return {
    fileName: wanted.slice(wanted.lastIndexOf('/') + 1),
    bytes: yield* unpackFile(chosen),
    inf: inf && (yield* unpackFile(inf)),
  };
}
