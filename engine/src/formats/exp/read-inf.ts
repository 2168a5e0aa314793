import { ByteReader, readOptional } from '../bytes/byte-reader';
import type { FileColours } from '../reading/format-reader';
import { MAX_BLOCKS, type StitchCollector } from '../reading/stitch-collector';

const ENTRY_FIXED_BYTES = 9;

function readEntries(inf: Uint8Array): FileColours {
  const reader = new ByteReader(inf, 'big-endian');
  if (reader.uint32() !== 1) return [];
  const entryCount = Math.min(MAX_BLOCKS, reader.skip(8).uint32());
  return Array.from({ length: entryCount }, () => {
    const textBytes = Math.max(0, reader.uint16() - ENTRY_FIXED_BYTES);
    const rgb = reader.skip(2).rgb();
    const [chart, name] = reader.skip(2).text(textBytes).split('\0');
    return { rgb, name, brand: chart === 'RGB' ? '' : chart };
  });
}

/** The colours of an EXP's blocks, unless its INF is damaged or counts other blocks. Programs differ over empty ones. */
export function infColours(inf: Uint8Array, { slot, blockSlots }: StitchCollector): FileColours | undefined {
  const entries = readOptional(() => readEntries(inf)) ?? [];
  if (entries.length !== blockSlots.length) return entries.length === slot + 1 ? entries : undefined;
  const colours: FileColours = [];
  blockSlots.forEach((blockSlot, block) => (colours[blockSlot] = entries[block]));
  return colours;
}
