import { reversePoints } from '../../lib/geometry/polyline';
import { runHoles } from '../../stitches/run';

/** A glint is three short stitches side by side, as x, y pairs in mm about its centre. */
const GLINT_HOLES_MM = [-0.5, -0.2, 0.5, -0.1, -0.5, 0.1, 0.5, 0.2];

/** One run for each catchlight. */
export function catchlightRuns(catchlights: Float32Array, pixelMm: number): number[][] {
  return Array.from({ length: catchlights.length / 2 }, (_, glint) =>
    GLINT_HOLES_MM.map((offsetMm, i) => catchlights[2 * glint + (i & 1)] * pixelMm + offsetMm),
  );
}

/** Out to the tip and back through the same holes, so that both locks lie at the root. */
export function whiskerRun(linePx: Float32Array, pixelMm: number): number[] {
  const out = runHoles(linePx.map((px) => px * pixelMm));
  return [...out, ...reversePoints(out).slice(2)];
}
