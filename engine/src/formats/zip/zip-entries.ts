import CRC32 from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';
import { inChunks, type Task } from '../../lib/tasks/task';
import { ByteReader } from '../bytes/byte-reader';
import { cutShort, damaged, unreadable } from '../reading/unreadable';
import { MAX_ZIP_ENTRIES } from './zip-limits';

// fflate's own unzip cannot pause, checks no checksum and believes the sizes that a ZIP states. So only its inflater is used.

export interface ZipEntry {
  path: string;
  unpackedBytes: number;
  /** The ZIP that holds it. */
  zip: Uint8Array;
  headerAt: number;
  packedBytes: number;
  method: number;
  checksum: number;
  isLocked: boolean;
}

const Signature = { Local: 0x04034b50, Entry: 0x02014b50, End: 0x06054b50, End64Locator: 0x07064b50 } as const;
const Method = { Stored: 0, Deflated: 8 } as const;
const END_BYTES = 22;
const LOCATOR_BYTES = 20;
const LONGEST_COMMENT = 0xffff;
/** In place of a number that is given in 64 bits elsewhere. */
const WIDE = 0xffffffff;
const WIDE_FIELDS_TAG = 1;
const ENTRIES_PER_CHUNK = 256;
const PACKED_BYTES_PER_CHUNK = 8192;

const uint64 = (reader: ByteReader): number => reader.uint32() + reader.uint32() * 2 ** 32;

/** Leaves the reader at the first entry of the directory, and returns how many there are. */
function openDirectory(reader: ByteReader): number {
  const last = reader.data.length - END_BYTES;
  let end = last;
  while (reader.seek(end).uint32() !== Signature.End) if (--end < last - LONGEST_COMMENT) throw cutShort();
  if (end >= LOCATOR_BYTES && reader.seek(end - LOCATOR_BYTES).uint32() === Signature.End64Locator) {
    const count = uint64(reader.seek(uint64(reader.skip(4)) + 32));
    reader.seek(uint64(reader.skip(8)));
    return count;
  }
  const count = reader.seek(end + 10).uint16();
  reader.seek(reader.skip(4).uint32());
  return count;
}

/** The sizes and the offset, in the order in which the extra field gives those that need it. */
function widened(values: number[], extra: ByteReader): number[] {
  if (!values.includes(WIDE)) return values;
  while (extra.uint16() !== WIDE_FIELDS_TAG) extra.skip(extra.uint16());
  extra.skip(2);
  return values.map((value) => (value === WIDE ? uint64(extra) : value));
}

/** Many programs write UTF-8 without saying so. */
function pathOf(name: Uint8Array): string {
  const text = strFromU8(name);
  return (text.includes('\ufffd') ? strFromU8(name, true) : text)
    .replace(/\\/g, '/')
    .replace(/[^ -~\u00a0-\uffff]/g, '');
}

function readEntry(reader: ByteReader): ZipEntry {
  if (reader.uint32() !== Signature.Entry) throw damaged();
  const isLocked = (reader.skip(4).uint16() & 1) === 1;
  const method = reader.uint16();
  const checksum = reader.skip(4).int32();
  const [packed, unpacked] = [reader.uint32(), reader.uint32()];
  const [nameBytes, extraBytes, commentBytes] = [reader.uint16(), reader.uint16(), reader.uint16()];
  const offset = reader.skip(8).uint32();
  const path = pathOf(reader.bytes(nameBytes));
  const [unpackedBytes, packedBytes, headerAt] = widened(
    [unpacked, packed, offset],
    new ByteReader(reader.bytes(extraBytes)),
  );
  reader.skip(commentBytes);
  return { path, unpackedBytes, zip: reader.data, headerAt, packedBytes, method, checksum, isLocked };
}

/** Lists a ZIP without unpacking anything. `countSoFar` is of the entries in the ZIPs around and before it. */
export function* zipEntries(zip: Uint8Array, countSoFar = 0): Task<ZipEntry[]> {
  const reader = new ByteReader(zip);
  const count = openDirectory(reader);
  if (countSoFar + count > MAX_ZIP_ENTRIES)
    throw unreadable(`the ZIP holds more than ${MAX_ZIP_ENTRIES / 1000},000 files`);
  const entries: ZipEntry[] = [];
  yield* inChunks(count, ENTRIES_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) entries.push(readEntry(reader));
  });
  return entries;
}

/** Stops at the first byte past the stated size, which the caller must have found acceptable. */
export function* unpack({
  zip,
  headerAt,
  packedBytes,
  unpackedBytes,
  method,
  checksum,
  isLocked,
}: ZipEntry): Task<Uint8Array> {
  if (isLocked) throw unreadable('the ZIP needs a password, so unpack it first');
  if (method !== Method.Stored && method !== Method.Deflated)
    throw unreadable('the ZIP is packed in an unusual way, so unpack it first');
  const reader = new ByteReader(zip);
  if (reader.seek(headerAt).uint32() !== Signature.Local) throw damaged();
  const packed = reader.skip(reader.skip(22).uint16() + reader.uint16()).bytes(packedBytes);
  const bytes = new Uint8Array(unpackedBytes);
  let length = 0;
  let sum = 0;
  const take = (chunk: Uint8Array): void => {
    bytes.set(chunk, length);
    length += chunk.length;
    sum = CRC32.buf(chunk, sum);
  };
  const sink = method === Method.Deflated ? new Inflate(take) : { push: take };
  try {
    yield* inChunks(packed.length, PACKED_BYTES_PER_CHUNK, (start, end) =>
      sink.push(packed.subarray(start, end), end === packed.length),
    );
  } catch {
    // The stream is invalid, or overran the stated size.
    throw damaged();
  }
  if (length !== unpackedBytes || sum !== checksum) throw damaged();
  return bytes;
}
