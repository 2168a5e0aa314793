import { CHART_IDS, FABRICS, patternSchema, pictureRecipeSchema, threadSchema } from '@embroidery/engine/design';
import { z } from 'zod';
import { hoopSchema } from '@/features/machines/types';
import { exportRecordSchema } from '../../types';

const threads = z.array(threadSchema);
const stitchSettings = z.object({ scalePct: z.number(), fabric: z.enum(FABRICS), droppedThreads: z.array(z.int()) });

/** Drops and swaps named the spool that the engine chose, as its brand and number. */
const sewingChoices = {
  fabric: z.enum(FABRICS),
  chartId: z.enum(CHART_IDS),
  droppedSpools: z.array(z.string()),
  swaps: z.record(z.string(), threadSchema),
};

const recipe = z.discriminatedUnion('kind', [
  pictureRecipeSchema.extend(sewingChoices),
  z.object({
    ...sewingChoices,
    kind: z.literal('text'),
    text: z.string(),
    fontId: z.string(),
    capHeightMm: z.number(),
    thread: threadSchema,
  }),
]);
export type OldRecipe = z.infer<typeof recipe>;

export const oldProjectSchema = z.object({
  id: z.string(),
  name: z.string(),
  sourceType: z.enum(['image', 'file', 'text']),
  createdAt: z.string(),
  updatedAt: z.string(),
  recipe: recipe.optional(),
  design: z
    .object({ id: z.string(), contentHash: z.string().optional(), threads, stitchedWith: stitchSettings })
    .optional(),
  placement: stitchSettings.extend({
    machineId: z.string(),
    hoop: hoopSchema,
    xMm: z.number(),
    yMm: z.number(),
    angleDeg: z.number(),
  }),
  clothRgb: z.string().optional(),
  exports: z.array(exportRecordSchema),
  files: z.object({
    source: z.string(),
    artwork: z.string().optional(),
    pattern: z.string().optional(),
    thumbnail: z.string().optional(),
  }),
});
export type OldProject = z.infer<typeof oldProjectSchema>;

/** Fields that kept their meaning pass through, and today's schema checks them. */
export const oldArtworkSchema = z.discriminatedUnion('kind', [
  z.looseObject({
    kind: z.literal('shapes'),
    threads,
    source: z.string(),
    shapes: z.array(z.object({ threadIndex: z.int(), rings: z.unknown() })),
  }),
  z.looseObject({ kind: z.literal('painting'), threads, plannedRgb: z.array(z.string()) }),
  z.object({ kind: z.literal('imported'), threads, stitches: patternSchema.omit({ threads: true }) }),
]);
export type OldArtwork = z.infer<typeof oldArtworkSchema>;
