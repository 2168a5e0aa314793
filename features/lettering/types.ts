import { z } from 'zod';

export interface BuiltInFont {
  id: string;
  family: string;
  assetId: number;
}

export const userFontSchema = z.object({
  /** The file's hash, so that adding it twice keeps one. */
  id: z.string(),
  family: z.string(),
  filePath: z.string(),
  addedAt: z.string(),
});

export type UserFont = z.infer<typeof userFontSchema>;

export type FontChoice = BuiltInFont | UserFont;
