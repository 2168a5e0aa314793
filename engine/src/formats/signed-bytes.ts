/** In JEF, EXP and VP3 a stitch is two signed bytes, and the one value left over opens every other record. */
export const ESCAPE = 0x80;
export const LONGEST_BYTE_MOVE = 127;
export const SIGNED_ESCAPE = -128;
