import { z } from 'zod';
import { STYLE_CHOICES, TONE_FAMILIES } from './choices';
import { boundsSchema, pointSchema } from './schema-parts';
import { ALIGNMENTS, MONOGRAM_FRAMES } from './text-layout';

/** One correction to a cut-out. Points run from 0 to 1 across and down the whole source picture. */
const touchUpSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('tap'), keep: z.boolean(), point: pointSchema }),
  /** `radius` is a share of the picture's longest side. */
  z.object({ kind: z.literal('brush'), keep: z.boolean(), points: z.array(pointSchema), radius: z.number() }),
]);
export type TouchUp = z.infer<typeof touchUpSchema>;

export const pictureRecipeSchema = z.object({
  kind: z.literal('picture'),
  removeBackground: z.boolean(),
  style: z.enum(STYLE_CHOICES),
  /** From 0 to 1 across and down the whole source picture. */
  crop: boundsSchema.optional(),
  touchUps: z.array(touchUpSchema).optional(),
  /** The eyes that the user marked, from 0 to 1 across and down the source. They overrule the faces that were found. */
  eyes: z.array(pointSchema).optional(),
  /** How much an outline shows, from 0 for the silhouette and face to 100. */
  detailPct: z.number().min(0).max(100).optional(),
  /** The spools of a portrait in tones. */
  toneFamily: z.enum(TONE_FAMILIES).optional(),
  /** Corrects a photo's light, so that a white coat is sewn in whites and a black one keeps its features. Off unless set. */
  flatters: z.boolean().optional(),
  /** The longest side of the stitches, before any edit. Until it is set, the hoop decides. */
  sizeMm: z.number().positive().optional(),
  /** The most threads to use. Without it, the picture decides. */
  threadCount: z.int().positive().optional(),
});
export type PictureRecipe = z.infer<typeof pictureRecipeSchema>;

export const textRecipeSchema = z.object({
  kind: z.literal('text'),
  text: z.string(),
  fontId: z.string(),
  capHeightMm: z.number().positive(),
  /** One of a variable font's named instances. */
  fontWeight: z.string().optional(),
  /** The angle that the longest line spans: positive arches, negative smiles. */
  arcDeg: z.number().optional(),
  /** Sets the letters as a monogram in this frame, and so neither bent nor aligned. */
  monogram: z.enum(MONOGRAM_FRAMES).optional(),
  align: z.enum(ALIGNMENTS).optional(),
  /** Added between letters, as a percentage of a capital's height. */
  spacingPct: z.number().optional(),
  /** 100 is the usual distance between lines. */
  lineSpacingPct: z.number().optional(),
});
export type TextRecipe = z.infer<typeof textRecipeSchema>;

const fileRecipeSchema = z.object({
  kind: z.literal('file'),
  /** Sewn from the design's threads. Without it, a file keeps its own colours. */
  matchesThreads: z.boolean().optional(),
});

/** How a source becomes Parts. */
export const recipeSchema = z.discriminatedUnion('kind', [pictureRecipeSchema, textRecipeSchema, fileRecipeSchema]);
export type Recipe = z.infer<typeof recipeSchema>;
