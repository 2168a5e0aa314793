import { z } from 'zod';
import { bytes, typedArray } from './schema-parts';
import { threadSchema } from './thread';

const units = typedArray<Int32Array>(Int32Array);

/**
 * What the machine sews: one entry per needle hole, in tenths of a millimetre with y down.
 * Each colour block opens with `ColourChange`, the first one too, so no block is empty.
 */
export const patternSchema = z.object({
  x: units,
  y: units,
  commands: bytes,
  /** It may hold threads that no block uses. */
  threads: z.array(threadSchema),
  /** For each colour block in sewing order, its index into `threads`. */
  blockThreads: z.array(z.int()),
});
export type Pattern = z.infer<typeof patternSchema>;
