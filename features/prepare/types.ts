import type { Artwork, Pattern, StitchSettings } from '@embroidery/engine/design';
import type { PictureStyle } from '@embroidery/engine/lib';

export interface Digitized {
  artwork: Artwork;
  /** What the user should know before paying. */
  notes: string[];
  /** For a picture: the size and style that were used, chosen or not. */
  sizeMm?: number;
  style?: PictureStyle;
}

/** The real result, shown before any charge. Its threads are the engine's, before swaps. */
export interface Preview extends Digitized {
  pattern: Pattern;
  settings: StitchSettings;
  contentHash: string;
}
