import { THREAD_CHARTS } from '../../spools/charts';

/** Janome's chart is in the order of the JEF palette: entry 0 is index 1. */
export const JEF_PALETTE = THREAD_CHARTS.janome.threads;

export const HEADER_BYTES = 116;
/** The second byte of a record that opens with the escape byte. */
export const Code = { ColourChange: 0x01, Jump: 0x02, End: 0x10 } as const;
