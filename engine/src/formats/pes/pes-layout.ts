import type { Thread } from '../../design/thread';
import palette from './pec-palette.json';

/** Entry 0 is palette index 1. */
export const PEC_PALETTE: Thread[] = palette.map((entry) => ({ ...entry, brand: 'Brother' }));
/** The last three indices are appliqué instructions to the machine. */
export const PEC_THREADS = PEC_PALETTE.slice(0, 61);

/** Offsets from the start of the PEC section. */
export const PecOffset = { ThumbnailSize: 34, BlockCount: 48, StitchSection: 512, Records: 528 } as const;

/** Flags in the first byte of a value in its long form. */
export const Flag = { Long: 0x80, Trim: 0x20, Jump: 0x10 } as const;
export const COLOUR_CHANGE = [0xfe, 0xb0];
export const END = 0xff;
