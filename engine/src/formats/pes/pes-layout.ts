import type { Thread } from '../../design/thread';
import palette from './pec-palette.json';

const FIRST_STEP_INDEX = 62;
/** The last three indices are instructions to the machine, in this order. */
const APPLIQUE_STEPS = [
  { appliqueStep: 'material', name: 'Appliqué: cutting line' },
  { appliqueStep: 'position', name: 'Appliqué: position' },
  { appliqueStep: 'finish', name: 'Appliqué: sew down' },
] as const;

/** Entry 0 is palette index 1. */
export const PEC_PALETTE: Thread[] = palette.map((entry, at) => ({
  ...entry,
  brand: 'Brother',
  ...APPLIQUE_STEPS[at + 1 - FIRST_STEP_INDEX],
}));
export const PEC_THREADS = PEC_PALETTE.slice(0, FIRST_STEP_INDEX - 1);

/** Offsets from the start of the PEC section. */
export const PecOffset = { ThumbnailSize: 34, BlockCount: 48, StitchSection: 512, Size: 520, Records: 528 } as const;

/** Flags in the first byte of a value in its long form. */
export const Flag = { Long: 0x80, Trim: 0x20, Jump: 0x10 } as const;
export const COLOUR_CHANGE = [0xfe, 0xb0];
export const END = 0xff;
