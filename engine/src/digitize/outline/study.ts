import type { Point } from '../../lib/geometry/point';
import { blur } from '../../lib/raster/blur';
import type { Grid } from '../../lib/raster/grid';
import type { Picture } from '../../lib/raster/picture';
import { paintRings } from '../../lib/raster/rasterize';
import type { Task } from '../../lib/tasks/task';
import { blurWithin, studyFinely, type Field, type FineStudy } from '../eyes/fine-study';
import { ringOfPoints } from './curves';

/** Lengths in this folder are in pixels of this side, a little more than a thread is wide. */
const PIXEL_MM = 0.28;
/** A larger design gets larger pixels, and so no more lines than it could sew in a few minutes. */
const LONGEST_SIDE_PX = 420;
/** Single hairs go at the first blur, and stripes and curls at the second. The third is a mark's surroundings. */
const SIGMAS_PX = { fine: 1.2, coarse: 3.2, broad: 11 };

/** A subject, made ready for drawing. */
export interface Study extends FineStudy {
  pixelMm: number;
  coarseCover: Field;
  coarseTone: Field;
  broadTone: Field;
}

export function* studySubject(subject: Picture, sizeMm: number): Task<Study> {
  const sidePx = Math.min(LONGEST_SIDE_PX, Math.round(sizeMm / PIXEL_MM));
  const fine = yield* studyFinely(subject, sidePx, SIGMAS_PX.fine);
  const coarseCover = yield* blur(fine.alpha, SIGMAS_PX.coarse);
  return {
    ...fine,
    pixelMm: sizeMm / sidePx,
    coarseCover,
    coarseTone: yield* blurWithin(fine.weightedTone, coarseCover, SIGMAS_PX.coarse),
    broadTone: yield* blurWithin(fine.weightedTone, yield* blur(fine.alpha, SIGMAS_PX.broad), SIGMAS_PX.broad),
  };
}

export function paintRing(grid: Grid<Uint8Array | Int32Array>, ring: Point[], value: number): void {
  paintRings({ ...grid, originX: 0, originY: 0, pixelSize: 1 }, [ringOfPoints(ring)], value);
}
