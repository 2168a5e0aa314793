import { z } from 'zod';
import { LEFT_OUT_REASONS, STITCH_TYPES, TONE_FAMILIES } from './choices';
import { noteSchema } from './note';
import { patternSchema } from './pattern-schema';
import { boundsSchema, bytes, floats, gridOf, rgbSchema, typedArray } from './schema-parts';

const common = {
  /** Where the whole source lies, in the Artwork's millimetres. Edits are placed by it. */
  frameMm: boundsSchema,
  /** For a picture, the longest side that its stitches keep on every fabric. */
  finishedSideMm: z.number().optional(),
  notes: z.array(noteSchema),
};

/** One connected area of one colour, as it should look when finished. A line is a thin area. */
const shapePartSchema = z.object({
  /** The source's own colour. */
  rgb: rgbSchema,
  /** The outer ring first, then its holes. Parts that are sewn share their borders exactly and never overlap. */
  rings: z.array(floats).min(1),
  /** A band of a gradient or texture, as against a flat colour. */
  isShading: z.boolean().optional(),
  /** The colours of the Parts that it meets in a gradient. Their threads are blended there. */
  fadesInto: z.array(rgbSchema).optional(),
  /** Why the engine does not sew it. An edit brings it back. */
  leftOut: z.enum(LEFT_OUT_REASONS).optional(),
  /** How the source asks to be sewn. Without these the stitcher decides. */
  stitchType: z.enum(STITCH_TYPES).optional(),
  directionDeg: z.number().optional(),
});
export type ShapePart = z.infer<typeof shapePartSchema>;

/** The usual stroke of some lettering and its narrow counters, as shares of a capital's height. */
const letterWidthsSchema = z.object({ strokeCaps: z.number().positive(), counterCaps: z.number().positive() });
export type LetterWidths = z.infer<typeof letterWidthsSchema>;

/** A logo, drawing or lettering, in millimetres. */
const shapeArtworkSchema = z.object({
  ...common,
  kind: z.literal('shapes'),
  /** Decides how thin parts are sewn: letters widen to satin, pen lines stay runs, and writing's marks stay apart. */
  source: z.enum(['logo', 'drawing', 'writing', 'lettering']),
  /** For lettering, the height of a capital. */
  capHeightMm: z.number().optional(),
  letterWidths: letterWidthsSchema.optional(),
  /** Back to front for pictures, reading order for lettering. */
  parts: z.array(shapePartSchema),
});
export type ShapeArtwork = z.infer<typeof shapeArtworkSchema>;

const shadeListSchema = z.object({
  /** Distinct colours, four numbers each: CIELAB, and how many times an error counts there. */
  shadeTable: floats,
  /** One for each shade of a person's skin, which takes only threads of its own ladder; else zero. */
  skinShades: bytes.optional(),
});
export type ShadeList = z.infer<typeof shadeListSchema>;

/** The few colours that stand for a photo when its threads are chosen. */
const keyColoursSchema = z.object({
  ...shadeListSchema.shape,
  /** They add up to 1. */
  weights: floats,
});
export type KeyColours = z.infer<typeof keyColoursSchema>;

/** A photo as the thread painter needs it. Its Parts are its layers, one for each spool that the key colours call for. */
const paintingArtworkSchema = z.object({
  ...common,
  kind: z.literal('painting'),
  keyColours: keyColoursSchema,
  widthMm: z.number(),
  heightMm: z.number(),
  /** The side of a pixel of `outline` and `shades`. */
  pixelMm: z.number(),
  /** Each pixel's distance from the silhouette, packed as painting-outline.ts describes. */
  outline: gridOf(bytes),
  /** For each pixel, its index into `shadeTable`. */
  shades: gridOf(typedArray<Uint16Array>(Uint16Array)),
  ...shadeListSchema.shape,
  /** The way the fur runs, on a coarser grid, packed as painting-outline.ts describes. */
  grain: gridOf(typedArray<Int8Array>(Int8Array)),
  /** Set for a portrait in tones: it is sewn from a few spools of this family, by lightness alone. */
  toneFamily: z.enum(TONE_FAMILIES).optional(),
});
export type PaintingArtwork = z.infer<typeof paintingArtworkSchema>;

/** An opened machine file. Its Parts are the separate pieces of its colour blocks. */
const importedArtworkSchema = z.object({ ...common, kind: z.literal('imported'), stitches: patternSchema });
export type ImportedArtwork = z.infer<typeof importedArtworkSchema>;

/** An Element's Parts at the digitized size, in the source's own colours: before scale, fabric, spools and edits. */
export const artworkSchema = z.discriminatedUnion('kind', [
  shapeArtworkSchema,
  paintingArtworkSchema,
  importedArtworkSchema,
]);
export type Artwork = z.infer<typeof artworkSchema>;
