import { signedRingArea, transformRing } from '../../lib/geometry/rings';
import { traceContours } from '../../lib/raster/trace-contours';
import type { Task } from '../../lib/tasks/task';
import { sewMesh } from '../../stitches/fill/sew-fill';
import type { Needle } from '../../stitches/needle';
import type { StitchPlan } from './plan/stitch-plan';
import type { CoverGrid } from './route/cover-grid';

const MESH = { turnsRad: [0, Math.PI / 2], rowPitchMm: 3, insetMm: 1.2 };
/** Cells above this have stitching on every side. */
const SURROUNDED_LEVEL = 1.5;
const SMALLEST_MESH_MM2 = 200;

/**
 * Pins a towel's pile, and the film over it, under the whole design before any colour pushes them about.
 * The towel's colour is unknown, so the mesh stays under the design, in its lightest thread.
 */
export function* sewKnockDown(needle: Needle, { blocks, threadLightness }: StitchPlan, cover: CoverGrid): Task<void> {
  const lightness = blocks.map(([{ threadIndex }]) => threadLightness[threadIndex]);
  const [{ threadIndex }] = blocks[lightness.indexOf(Math.max(...lightness))];
  for (const outline of yield* traceContours(cover, SURROUNDED_LEVEL)) {
    const rings = outline.map((ring) => transformRing(ring, cover.pixelSize, cover.originX, cover.originY));
    const [outerMm2, ...holesMm2] = rings.map((ring) => Math.abs(signedRingArea(ring)));
    if (holesMm2.reduce((rest, holeMm2) => rest - holeMm2, outerMm2) < SMALLEST_MESH_MM2) continue;
    needle.useThread(threadIndex);
    for (const run of yield* sewMesh(rings, MESH)) {
      yield* needle.sewInChunks(run);
      needle.trim();
    }
  }
}
