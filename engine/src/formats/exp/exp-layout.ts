/** The second byte of a record that opens with the escape byte. */
export const Code = { ColourChange: 0x01, OtherJump: 0x02, Jump: 0x04, Trim: 0x80 } as const;
