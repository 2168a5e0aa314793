import { z } from 'zod';
import { edgeSettingsSchema } from './edge';
import { FABRICS } from './fabric';
import { noteSchema } from './note';
import { editTargetSchema, partEditSchema, penMarkSchema } from './part-edit';
import { patternSchema } from './pattern-schema';
import { boundsSchema } from './schema-parts';
import { threadSchema, threadSetSchema } from './thread';

/** Everything besides its Artwork that an Element's stitches depend on. `sewSettings` gathers it. */
export const sewSettingsSchema = z.object({
  scalePct: z.number(),
  edits: z.array(partEditSchema),
  marks: z.array(penMarkSchema).optional(),
  isMirrored: z.boolean().optional(),
  /** An opened file has no fabric, and no set unless the user matched it: it keeps its own stitches and colours. */
  fabric: z.enum(FABRICS).optional(),
  threadSet: threadSetSchema.optional(),
  threadCount: z.int().optional(),
  edge: edgeSettingsSchema.optional(),
});
export type SewSettings = z.infer<typeof sewSettingsSchema>;

/** A line of the thread list. Rows keep their order through drops and swaps. */
const threadRowSchema = z.object({
  thread: threadSchema,
  isSewn: z.boolean(),
  /** What an edit of this row is aimed at. */
  targets: z.array(editTargetSchema),
  /** The edge's row has no targets: `withRowChoice` changes the edge itself. */
  isEdge: z.boolean().optional(),
  /** A painting's thread. Where it is dropped the others take its place, so no cloth is left bare. */
  isBlended: z.boolean().optional(),
});
export type ThreadRow = z.infer<typeof threadRowSchema>;

/** A design's size at 100% without compensation or edge, and what those add on each side, which does not scale. */
const extentSchema = z.object({ widthMm: z.number(), heightMm: z.number(), marginMm: z.number() });
export type DesignExtent = z.infer<typeof extentSchema>;

/** An Element's stitches, centred and upright, so that moving and turning never stitch again. */
export const sewnElementSchema = z.object({
  settings: sewSettingsSchema,
  pattern: patternSchema,
  extent: extentSchema,
  /** Where the whole source lies, in millimetres from the pattern's origin. Mirrored, its `minX` is on the right. */
  frameMm: boundsSchema,
  rows: z.array(threadRowSchema),
  /** The edits that find nothing to apply to. */
  unapplied: z.array(partEditSchema),
  notes: z.array(noteSchema),
});
export type SewnElement = z.infer<typeof sewnElementSchema>;
