import { z } from 'zod';
import { PICTURE_STYLES } from './choices';
import { faceSchema } from './face';
import { bytes, gridOf, rgbSchema } from './schema-parts';

/** What was decided about a cropped picture. It is saved, so that every later change gives the same outline. */
export const cutOutSchema = z.object({
  /** The choices that it answers. Under others the picture is cut out anew. */
  madeFor: z.string(),
  style: z.enum(PICTURE_STYLES),
  /** `plain` is the stand-in for a model that could not run. */
  method: z.enum(['untouched', 'transparency', 'colour', 'ink', 'model', 'plain']),
  /** For `colour`, the colour of the ground that was cleared, if there was one. */
  groundRgb: rgbSchema.optional(),
  /** Why the model could not run. */
  modelFailure: z.string().optional(),
  /** The subject's alpha, for `model` and `plain`. The other methods follow from the picture alone. */
  mask: gridOf(bytes).optional(),
  /** The people in a photo, largest first. */
  faces: z.array(faceSchema).optional(),
});
export type CutOut = z.infer<typeof cutOutSchema>;
