import { signedRingArea, transformRing } from '../geometry/rings';
import type { Fabric } from '../model/fabric';
import { traceContours } from '../raster/trace-contours';
import { sewFill } from '../stitch/fill/sew-fill';
import { FILL_UNDERLAY } from '../stitch/fill/underlay';
import type { Task } from '../tasks/task';
import { streakCost } from './blend-table';
import type { Canvas } from './canvas';
import { EDGE_LEVEL, LEVELS_PER_PX } from './outline';

/** Deeper than a flat fill's, because the top stitches meet the edge at every angle. */
const EXTRA_INSET_MM = 0.4;
/** The lanes' hidden travel holds the cloth too, so the rows are this many times further apart than under a flat fill. */
const OPENNESS = 1.25;
/** A part with less area than this needs no holding down. */
const SMALLEST_PART_MM2 = 60;
const SHADE_SAMPLES = 500;

/** The direction that most stitches run in. */
function mainAngleRad({ lanes: { starts, x, y } }: Canvas): number {
  let [cosines, sines] = [0, 0];
  for (let lane = 0; lane < starts.length - 1; lane++) {
    const dx = x[starts[lane + 1] - 1] - x[starts[lane]];
    const dy = y[starts[lane + 1] - 1] - y[starts[lane]];
    cosines += dx * dx - dy * dy;
    sines += 2 * dx * dy;
  }
  return Math.atan2(sines, cosines) / 2;
}

/** Open rows across the grain that pin the cloth to the stabilizer, as runs of holes in the canvas's millimetres. */
export function* sewUnderlay(canvas: Canvas, fabric: Fabric): Task<number[][]> {
  const { outline, pixelMm } = canvas;
  const { turnsRad, rowPitchMm, insetMm } = FILL_UNDERLAY[fabric];
  const level = Math.min(250, EDGE_LEVEL + (LEVELS_PER_PX * (insetMm + EXTRA_INSET_MM)) / pixelMm);
  const angleRad = mainAngleRad(canvas);
  const runs: number[][] = [];
  for (const part of yield* traceContours(outline, level)) {
    const rings = part.map((ring) => transformRing(ring, pixelMm, 0, 0));
    if (Math.abs(signedRingArea(rings[0])) < SMALLEST_PART_MM2) continue;
    for (const turnRad of turnsRad) {
      const layer = yield* sewFill(rings, {
        angleRad: angleRad + turnRad,
        rowPitchMm: OPENNESS * rowPitchMm,
        pullMm: 0,
      });
      runs.push(...layer.filter((holes) => holes.length > 20));
    }
  }
  return runs;
}

/** The layer whose thread would show least between the top stitches, over the whole painting. */
export function quietestLayer({ table, shades }: Canvas): number {
  const stride = Math.ceil(shades.length / SHADE_SAMPLES);
  const costs = Array.from({ length: table.threadCount }, (_, layer) => {
    let cost = 0;
    for (let point = 0; point < shades.length; point += stride) cost += streakCost(table, shades[point], layer);
    return cost;
  });
  return costs.indexOf(Math.min(...costs));
}
