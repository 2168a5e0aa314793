import { z } from 'zod';
import { CHART_IDS } from './choices';
import { rgbSchema } from './schema-parts';

/** A spool of thread, or the colour that an imported file asks for. */
export const threadSchema = z.object({
  rgb: rgbSchema,
  name: z.string(),
  /** The number on the spool; empty where unknown. */
  code: z.string(),
  /** The maker; empty where unknown. */
  brand: z.string(),
  /** The file held no colour, so this one only tells the blocks apart. */
  isStandIn: z.boolean().optional(),
  /** Not a colour but a step of an appliqué, as Brother's machines know them. It is never matched to a spool. */
  appliqueStep: z.enum(['material', 'position', 'finish']).optional(),
});
export type Thread = z.infer<typeof threadSchema>;

/** What the user sews from. */
export const threadSetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('chart'), chartId: z.enum(CHART_IDS) }),
  /** The engine picks free colours. */
  z.object({ kind: z.literal('true') }),
  /** A copy of the user's list, so that a design keeps its spools when the list changes. */
  z.object({ kind: z.literal('own'), spools: z.array(threadSchema).min(1) }),
]);
export type ThreadSet = z.infer<typeof threadSetSchema>;
