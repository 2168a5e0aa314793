/**
 * For every canvas that the thread and cloth shaders draw on. Skia takes their output as it is, so on an iPhone's
 * default canvas, which is Display P3, each thread would look more vivid than its spool.
 */
export const SHADER_COLOUR_SPACE = 'srgb';
