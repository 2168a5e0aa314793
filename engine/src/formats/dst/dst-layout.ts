export const HEADER_BYTES = 512;
export const LONGEST_MOVE = 121;

/** The two top bits of a record's third byte. The fourth value is for sequins, and is read as a jump. */
export const Kind = { Stitch: 0x00, Jump: 0x80, ColourChange: 0xc0 } as const;
/** The two low bits of a record's third byte. */
export const ALWAYS_SET = 0x03;
export const END = 0xf3;

/** For the weights 1, 3, 9, 27 and 81: the bit that adds it and the bit that subtracts it, in a little-endian record. */
export type AxisBits = [plus: number, minus: number][];
export const X_BITS: AxisBits = [
  [0, 1],
  [8, 9],
  [2, 3],
  [10, 11],
  [18, 19],
];
export const Y_UP_BITS: AxisBits = [
  [7, 6],
  [15, 14],
  [5, 4],
  [13, 12],
  [21, 20],
];
