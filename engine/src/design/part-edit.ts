import { z } from 'zod';
import { STITCH_TYPES } from './choices';
import { pointSchema, rgbSchema } from './schema-parts';
import { threadSchema } from './thread';

/** Names Parts by what the source shows, so that it holds when they are made anew. */
export const editTargetSchema = z.object({
  /** From 0 to 1 across and down the source. */
  place: pointSchema,
  /** The source's colour there. */
  rgb: rgbSchema,
  /** The Part at the place, or every Part of its colour. A file's block may lie in separate pieces. */
  reach: z.enum(['piece', 'part', 'colour']),
});
export type EditTarget = z.infer<typeof editTargetSchema>;

const partChoiceSchema = z.object({
  spool: threadSchema.optional(),
  isSewn: z.boolean().optional(),
  /** A painting's layer that is not sewn leaves the cloth bare. Without this, the other layers take its place. */
  isCloth: z.boolean().optional(),
  stitchType: z.enum(STITCH_TYPES).optional(),
  directionDeg: z.number().optional(),
});
export type PartChoice = z.infer<typeof partChoiceSchema>;

/** One choice of the user's. Later ones win. */
export const partEditSchema = z.object({ target: editTargetSchema, choice: partChoiceSchema });
export type PartEdit = z.infer<typeof partEditSchema>;

/** A dot or a line that the user drew on an Element. */
export const penMarkSchema = z.object({
  /** From 0 to 1 across and down the source. */
  places: z.array(pointSchema).min(1),
  widthMm: z.number().positive(),
  spool: threadSchema,
});
export type PenMark = z.infer<typeof penMarkSchema>;
