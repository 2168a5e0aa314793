export const PICTURE_STYLES = ['logo', 'drawing', 'photo'] as const;
export type PictureStyle = (typeof PICTURE_STYLES)[number];

/** Other ways to sew a photo. They share its cut-out. */
export const PHOTO_TREATMENTS = ['outline', 'tones'] as const;

export const STYLE_CHOICES = ['auto', ...PICTURE_STYLES, ...PHOTO_TREATMENTS] as const;
export type StyleChoice = (typeof STYLE_CHOICES)[number];

/** The kind of picture that a choice stands for. */
export function kindOfChoice(choice: StyleChoice): PictureStyle | 'auto' {
  return choice === 'auto' ? choice : (PICTURE_STYLES.find((style) => style === choice) ?? 'photo');
}

export const DEFAULT_DETAIL_PCT = 50;

export const TONE_FAMILIES = ['sepia', 'grey'] as const;
export type ToneFamily = (typeof TONE_FAMILIES)[number];
export const DEFAULT_TONE_FAMILY: ToneFamily = 'sepia';

export const CHART_IDS = ['brother', 'janome', 'sulky', 'robison-anton'] as const;
export type ChartId = (typeof CHART_IDS)[number];
export const DEFAULT_CHART_ID: ChartId = 'brother';

export const STITCH_TYPES = ['satin', 'fill', 'outline'] as const;
export type StitchType = (typeof STITCH_TYPES)[number];

export const EDGE_KINDS = ['satin', 'patch', 'knockdown'] as const;
export type EdgeKind = (typeof EDGE_KINDS)[number];

/** How far each edge lies beyond the design's own stitches. It does not scale with them. */
export const EDGE_REACH_MM: Record<EdgeKind, number> = { satin: 3, patch: 6, knockdown: 3 };

export const LEFT_OUT_REASONS = ['ground', 'paper', 'ruling', 'shadow', 'speck', 'too-small'] as const;
export type LeftOutReason = (typeof LEFT_OUT_REASONS)[number];

/** Text has no colour of its own. Its Parts have this one, and the user's thread is an edit like any other. */
export const LETTER_RGB = '#000000';
