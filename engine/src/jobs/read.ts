import type { ImportedArtwork } from '../design/artwork';
import { measureBounds } from '../design/centre-pattern';
import { importedArtwork } from '../design/parts';
import { decodeFile, type DecodeOptions } from '../formats/decode';
import type { MachineFormat } from '../formats/machine-format';
import type { Task } from '../lib/tasks/task';

export function* read({
  bytes,
  ...options
}: DecodeOptions & { bytes: Uint8Array }): Task<{ artwork: ImportedArtwork; format: MachineFormat }> {
  const { pattern, format, notes } = yield* decodeFile(bytes, options);
  return { artwork: { ...importedArtwork(pattern, yield* measureBounds(pattern)), notes }, format };
}
