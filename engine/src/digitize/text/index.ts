// What the screens need of text without a job. Nothing here loads the font reader.
export * from './characters';
export type { FontFacts } from './describe-font';
export { checkFontSize, MAX_FONT_BYTES, MAX_FONT_MEGABYTES } from './font-file';
export type { TextPreview } from './preview-text';
