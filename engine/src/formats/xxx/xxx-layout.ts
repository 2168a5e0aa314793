export const HEADER_BYTES = 256;
export const RECORD_COUNT_AT = 0x17;
export const SIZE_AT = 0x2d;
export const LONG_MOVE_BYTES = 5;
export const USUAL_COLOUR_SLOTS = 21;

/** First bytes that are not a move. */
export const Lead = { LongStitch: 0x7d, LongJump: 0x7e, Control: 0x7f } as const;
/** The second byte of a control record. The codes from FirstSlot to LastSlot change to a numbered colour. */
export const Code = {
  Jump: 0x01,
  Trim: 0x03,
  NextSlot: 0x08,
  FirstSlot: 0x09,
  LastSlot: 0x17,
  EndOfStitches: 0x18,
  End: 0x7f,
} as const;

/** A stitch takes two bytes and any other short record four. */
export function countRecords(recordBytes: number, stitchCount: number): number {
  return stitchCount + (recordBytes - 2 * stitchCount) / 4;
}
