export const Offset = {
  StitchCount: 0x0b,
  RecordsPointer: 0x0f,
  PalettePointer: 0x13,
  BlockCount: 0x65,
  BlockTable: 0x67,
} as const;
export const BLOCK_ROW_BYTES = 20;

/** A record's first byte. */
export const Kind = {
  Jump: 0x01,
  Stitch: 0x02,
  ColourChange: 0x04,
  Checksum: 0x10,
  Unexplained: 0x41,
  End: 0x80,
} as const;

/** A move's two bytes exchange their odd bits. Mixing them a second time gives the move back. */
export function mixBits(even: number, odd: number): number {
  return (even & 0x55) | (odd & 0xaa);
}
