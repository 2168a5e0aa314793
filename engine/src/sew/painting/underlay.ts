import type { Fabric } from '../../design/fabric';
import { depthMmAt, levelOfDepth } from '../../design/painting-outline';
import { signedRingArea, transformRing } from '../../lib/geometry/rings';
import { traceContours } from '../../lib/raster/trace-contours';
import { inChunks, type Task } from '../../lib/tasks/task';
import { streakCost } from '../../spools/blends/blend-table';
import { sewFill } from '../../stitches/fill/sew-fill';
import { FILL_UNDERLAY } from '../../stitches/fill/underlay';
import type { Canvas } from './canvas';

/** Deeper than a flat fill's, because the top stitches meet the edge at every angle. */
const EXTRA_INSET_MM = 0.5;
/** The lanes' hidden travel holds the cloth too, so rows lie this many times further apart than under a flat fill. */
const OPENNESS = 1.25;
/** A part with less area than this needs no holding down, and a run of fewer holes is not worth its trim. */
const SMALLEST_PART_MM2 = 60;
const FEWEST_HOLES = 16;
/** Open rows turn wide, so each stitch is checked to stay this far inside the silhouette. */
const LEAST_DEPTH_MM = 0.3;
const CHECK_STEP_MM = 0.5;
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

function staysCovered(canvas: Canvas, run: number[], x: number, y: number): boolean {
  const dx = run[run.length - 2] - x;
  const dy = run[run.length - 1] - y;
  const checks = Math.hypot(dx, dy) / CHECK_STEP_MM;
  for (let check = 1; check < checks; check++) {
    if (depthMmAt(canvas, x + (dx * check) / checks, y + (dy * check) / checks) < LEAST_DEPTH_MM) return false;
  }
  return true;
}

/** Carries the last of `runs` on through `holes`, cutting the thread wherever it would show past the silhouette. */
function addCovered(runs: number[][], holes: number[], canvas: Canvas): Task<void> {
  return inChunks(holes.length, 1024, (start, end) => {
    for (let i = start; i < end; i += 2) {
      if (depthMmAt(canvas, holes[i], holes[i + 1]) < LEAST_DEPTH_MM) continue;
      if (runs.length === 0 || !staysCovered(canvas, runs[runs.length - 1], holes[i], holes[i + 1])) runs.push([]);
      runs[runs.length - 1].push(holes[i], holes[i + 1]);
    }
  });
}

/** Open rows across the grain that pin the cloth to the stabilizer, as runs of holes in the canvas's millimetres. */
export function* sewUnderlay(canvas: Canvas, fabric: Fabric): Task<number[][]> {
  const { outline, pixelMm } = canvas;
  const { turnsRad, rowPitchMm, insetMm } = FILL_UNDERLAY[fabric];
  const angleRad = mainAngleRad(canvas);
  const runs: number[][] = [];
  for (const part of yield* traceContours(outline, levelOfDepth((insetMm + EXTRA_INSET_MM) / pixelMm))) {
    const rings = part.map((ring) => transformRing(ring, pixelMm, 0, 0));
    if (Math.abs(signedRingArea(rings[0])) < SMALLEST_PART_MM2) continue;
    for (const turnRad of turnsRad) {
      const [x, y] = runs.length > 0 ? runs[runs.length - 1].slice(-2) : rings[0];
      const rows = { angleRad: angleRad + turnRad, rowPitchMm: OPENNESS * rowPitchMm, pullMm: 0, entry: { x, y } };
      for (const holes of yield* sewFill(rings, rows)) yield* addCovered(runs, holes, canvas);
    }
  }
  return runs.filter((holes) => holes.length >= 2 * FEWEST_HOLES);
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
