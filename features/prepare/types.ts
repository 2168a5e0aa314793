import type { Artwork, CutOut, Element, PictureRecipe, Sewing, SewnElement } from '@embroidery/engine/design';

/** All that Prepare lets the user choose. */
export interface Choices {
  element: Element;
  sewing: Sewing;
}

export interface Digitized {
  artwork: Artwork;
  cutOut?: CutOut;
}

/** The real result, shown before any charge. */
export interface Preview extends Digitized {
  /** What it was made for. */
  choices: Choices;
  sewn: SewnElement;
  contentHash: string;
}

/** What Touch up changes. */
export type Framing = Pick<PictureRecipe, 'crop' | 'touchUps' | 'eyes'>;
