export * from './characters';
export type { FontFacts } from './describe-font';
export { checkFontSize, MAX_FONT_BYTES, MAX_FONT_MEGABYTES } from './font-file';
export { openFont, type Font } from './open-font';
export * from './quick-preview';
