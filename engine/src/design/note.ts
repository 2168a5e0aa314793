import { z } from 'zod';
import { boundsSchema } from './schema-parts';

/** Something that the user should know before sewing. */
export const noteSchema = z.object({
  message: z.string(),
  /** Where, from 0 to 1 across and down the source. */
  around: boundsSchema.optional(),
});
export type Note = z.infer<typeof noteSchema>;
