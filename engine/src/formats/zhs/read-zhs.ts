import { ByteReader, startsWithText } from '../bytes/byte-reader';
import { ENDED, fallsShortOf, readRecords, type FileColours, type FormatReader } from '../reading/format-reader';
import type { StitchCollector } from '../reading/stitch-collector';
import { cutShort, damaged } from '../reading/unreadable';
import { BLOCK_ROW_BYTES, Kind, mixBits, Offset } from './zhs-layout';

/** Sums the bytes since the last checksum record. */
interface Checksum {
  sum: number;
  isEnforced: boolean;
}

function readChunk(bytes: Uint8Array, from: number, limit: number, checksum: Checksum, out: StitchCollector): number {
  let at = from;
  for (; at < limit; at += 3) {
    const kind = bytes[at];
    const first = bytes[at + 1];
    const second = bytes[at + 2];
    const dx = (mixBits(first, second) << 24) >> 24;
    const dy = -((mixBits(second, first) << 24) >> 24);
    if (kind === Kind.Stitch) out.stitch(dx, dy);
    else if (kind === Kind.Checksum) {
      if (checksum.isEnforced && checksum.sum !== (first | (second << 8))) throw damaged();
      checksum.sum = 0;
      continue;
    } else if (kind === Kind.End) return ENDED;
    else if (kind === Kind.ColourChange) out.colourChange();
    else if (kind === Kind.Jump || kind === Kind.Unexplained) out.jump(dx, dy);
    else throw damaged();
    checksum.sum += kind + first + second;
  }
  return at;
}

function readColours(file: ByteReader): FileColours {
  file.seek(file.seek(Offset.PalettePointer).uint32());
  const palette = Array.from({ length: file.uint8() }, () => ({ rgb: file.rgb() }));
  const blockCount = file.seek(Offset.BlockCount).uint8();
  return Array.from(
    { length: blockCount },
    (_, block) => palette[file.seek(Offset.BlockTable + BLOCK_ROW_BYTES * block).uint8()],
  );
}

export const zhsReader: FormatReader = {
  format: 'ZHS',
  // The format has no trim, so long travel is the only sign of where the design wants one.
  cuttingJumps: 3,
  recognises: ({ bytes }) => startsWithText(bytes, 'HSING1'),
  *read({ bytes }, out) {
    const file = new ByteReader(bytes);
    const colours = readColours(file);
    const start = file.seek(Offset.RecordsPointer).uint32();
    // Only this variant's checksums have been seen in real files.
    const checksum = { sum: 0, isEnforced: startsWithText(bytes, 'HSING11') };
    const hasEnd = yield* readRecords(
      start,
      bytes.length - 2,
      (at, limit) => readChunk(bytes, at, limit, checksum, out),
      3,
    );
    const fallsShort = fallsShortOf(file.seek(Offset.StitchCount).uint32(), out.holeCount);
    if (fallsShort && !hasEnd) throw cutShort();
    if (fallsShort && checksum.isEnforced) throw damaged();
    return { colours, isWhole: hasEnd && checksum.isEnforced };
  },
};
