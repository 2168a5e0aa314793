import { z } from 'zod';
import { edgeSchema } from './edge';
import { FABRICS } from './fabric';
import { partEditSchema, penMarkSchema } from './part-edit';
import { recipeSchema } from './recipe';
import { rgbSchema } from './schema-parts';
import { threadSetSchema } from './thread';

/** A hoop's stitchable area. `stitchWMm` runs along the file's x axis. */
export const hoopFieldSchema = z.object({
  shape: z.enum(['rect', 'oval', 'round']),
  stitchWMm: z.number().positive(),
  stitchHMm: z.number().positive(),
  /** The hoop's number in a JEF header, where one is known. */
  jefHoopCode: z.int().optional(),
});
export type HoopField = z.infer<typeof hoopFieldSchema>;

/** Where an Element's centre lies from the hoop's centre (y down), its clockwise turn about that point, and its size. */
export const poseSchema = z.object({
  xMm: z.number(),
  yMm: z.number(),
  angleDeg: z.number(),
  scalePct: z.number().positive(),
});
export type Pose = z.infer<typeof poseSchema>;
export type Position = Omit<Pose, 'scalePct'>;

/** One source in a Design. Its Parts are large, so they lie beside it as an Artwork, under its id. */
export const elementSchema = z.object({
  id: z.string(),
  recipe: recipeSchema,
  edits: z.array(partEditSchema),
  marks: z.array(penMarkSchema).optional(),
  isMirrored: z.boolean().optional(),
  pose: poseSchema,
  edge: edgeSchema.optional(),
});
export type Element = z.infer<typeof elementSchema>;

/** What goes in one hooping. */
export const designSchema = z.object({
  hoop: hoopFieldSchema,
  fabric: z.enum(FABRICS),
  /** The cloth's colour, once the user has picked one. */
  clothRgb: rgbSchema.optional(),
  threadSet: threadSetSchema,
  /** In sewing order. */
  elements: z.array(elementSchema),
  /** Round all the Elements together. */
  edge: edgeSchema.optional(),
});
export type Design = z.infer<typeof designSchema>;

/** The choices that hold for every Element. */
export type Sewing = Omit<Design, 'hoop' | 'elements' | 'edge'>;
