export interface BuiltInFont {
  id: string;
  family: string;
  assetId: number;
}

export interface UserFont {
  /** The file's hash, so that adding it twice keeps one. */
  id: string;
  family: string;
  filePath: string;
  addedAt: string;
}

export type FontChoice = BuiltInFont | UserFont;
