import type { Lab } from '../colour/lab';

/** What the steps that simplify a label map need to know. */
export interface Detail {
  pxPerMm: number;
  /** How many working pixels one pixel of the user's picture spans. */
  sourcePixelPx: number;
  /** By label; the entry for bare cloth is not used. */
  labs: Lab[];
  /** By label and label: the CIEDE2000 difference, with bare cloth far from everything. */
  contrasts: number[][];
  isDrawing: boolean;
}
