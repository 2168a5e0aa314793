import { designSchema, elementSchema, type Artwork, type CutOut, type SewnElement } from '@embroidery/engine/design';
import { MACHINE_FORMATS } from '@embroidery/engine/formats';
import { z } from 'zod';
import { hoopSchema } from '@/features/machines/types';

const formatSchema = z.enum(MACHINE_FORMATS);

/** The large parts of a project, each a file in its folder. */
export interface Attachments {
  /** The picture as a PNG, the font, or the opened machine file. */
  source: Uint8Array;
  cutOut: CutOut;
  artwork: Artwork;
  stitches: SewnElement;
  /** A PNG. */
  thumbnail: Uint8Array;
}

export type AttachmentNames = Partial<Record<keyof Attachments, string>>;

/** The files that an Element is made from. Only its stitches ever change: made anew in Prepare, it gets another id. */
const holdingSchema = z.object({
  /** What was paid for. An opened file has none, and is never charged. */
  contentHash: z.string().optional(),
  source: z.string(),
  cutOut: z.string().optional(),
  artwork: z.string().optional(),
  stitches: z.string().optional(),
});

/** A picture or text that is in Prepare. It joins the design with "Continue", and its sewing choices with it. */
const draftSchema = z.object({
  element: elementSchema,
  holding: holdingSchema,
  sewing: designSchema.omit({ hoop: true, elements: true, edge: true }),
  /** The Element whose place it takes. */
  replaces: z.string().optional(),
});
export type Draft = z.infer<typeof draftSchema>;

export const exportRecordSchema = z.object({
  id: z.string(),
  designId: z.string(),
  format: formatSchema,
  fileName: z.string(),
  exportedAt: z.string(),
});

export const projectSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** What it began with. */
  sourceType: z.enum(['image', 'file', 'text']),
  /** Of the machine file that it began with. */
  sourceFormat: formatSchema.optional(),
  createdAt: z.string(),
  updatedAt: z.string(),
  machineId: z.string(),
  /** It has no Elements while the first is still a draft. */
  design: designSchema.extend({ hoop: hoopSchema }),
  /** By Element id. It may name Elements that undo could still bring back. */
  holdings: z.record(z.string(), holdingSchema),
  draft: draftSchema.optional(),
  exports: z.array(exportRecordSchema),
  /** What was last chosen in Export, and the format that its machine took then. */
  lastExport: z
    .object({ format: formatSchema, machineFormat: formatSchema, typedName: z.string().optional() })
    .optional(),
  thumbnail: z.string().optional(),
});
export type Project = z.infer<typeof projectSchema>;

/** What Home needs of a project. */
export const projectSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  updatedAt: z.string(),
  status: z.enum(['draft', 'digitized', 'exported', 'damaged']),
  format: formatSchema.optional(),
  sourceFormat: formatSchema.optional(),
  /** Of its last export. */
  fileName: z.string().optional(),
  thumbnailPath: z.string().optional(),
});
export type ProjectSummary = z.infer<typeof projectSummarySchema>;
