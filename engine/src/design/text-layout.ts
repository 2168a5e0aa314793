export const ALIGNMENTS = ['left', 'centre', 'right'] as const;
export type Alignment = (typeof ALIGNMENTS)[number];

export const MONOGRAM_FRAMES = ['plain', 'ring', 'diamond'] as const;
export type MonogramFrame = (typeof MONOGRAM_FRAMES)[number];
export const MAX_MONOGRAM_LETTERS = 3;

export const MAX_ARC_DEG = 360;
export const MIN_SPACING_PCT = -20;
export const MAX_SPACING_PCT = 200;
export const MIN_LINE_SPACING_PCT = 70;
export const MAX_LINE_SPACING_PCT = 250;
export const DEFAULT_LINE_SPACING_PCT = 100;
