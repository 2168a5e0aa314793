export const SIGNATURE = '%vsm%\0';
/** Headers count in thousandths of a millimetre, with y up. */
export const HEADER_UNITS = 100;

/** The middle byte of the three that open a section. */
export const Tag = { Stitches: 0x01, File: 0x02, Design: 0x03, ColourBlock: 0x05 } as const;
/** The second byte of a record that opens with the escape byte. */
export const Code = { LongMove: 0x01, LongMoveEnd: 0x02, Trim: 0x03 } as const;
export const STITCHES_PREFIX = [0x0a, 0xf6, 0x00];
