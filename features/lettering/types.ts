import { z } from 'zod';

const fontLabelSchema = z.object({
  id: z.string(),
  family: z.string(),
  /** "Bold Italic". Fonts added by the first release have none. */
  style: z.string().optional(),
  /** The weight that a variable font starts in. */
  bestWeight: z.string().optional(),
});
type FontLabel = z.infer<typeof fontLabelSchema>;

export interface BuiltInFont extends FontLabel {
  assetId: number;
}

/** Its id is the file's hash, so that adding it twice keeps one. */
export const userFontSchema = fontLabelSchema.extend({ filePath: z.string(), addedAt: z.string() });
export type UserFont = z.infer<typeof userFontSchema>;

/** A project's own copy, which outlives the font that it was made from. */
export interface KeptFont extends FontLabel {
  bytes: Uint8Array;
}

export type ListedFont = BuiltInFont | UserFont;
export type FontChoice = ListedFont | KeptFont;
