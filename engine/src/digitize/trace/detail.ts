import { colourDifference } from '../../lib/colour/difference';
import type { Lab } from '../../lib/colour/lab';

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
  /** The least area of a piece that stands alone on the cloth. */
  leastIslandMm2: number;
}

const BARE_CONTRAST = 100;

/** The colours' part of a Detail, for labels from 1 up. */
export function labelColours(colours: Lab[]): Pick<Detail, 'labs' | 'contrasts'> {
  const labs: Lab[] = [[0, 0, 0], ...colours];
  const contrasts = labs.map((one, i) =>
    labs.map((other, j) => (i && j ? colourDifference(one, other) : BARE_CONTRAST)),
  );
  return { labs, contrasts };
}
