import { boxBlur } from '../../lib/raster/blur';
import type { Mask } from '../../lib/raster/grid';
import type { Picture } from '../../lib/raster/picture';
import { inBands, type Task } from '../../lib/tasks/task';

/** How far the model may overshoot a soft edge, such as fur against the sky. */
const HALO_PX = 8;
const CORE = 0.99;
/** A colour is the background's when it is this many times commoner just outside than in the subject's core. */
const BACKGROUND_ODDS = 25;
const RAREST_SHARE = 0.0005;
/** A spindly subject has too little core to tell its colours by. */
const LEAST_CORE_SHARE = 0.4;

function colourBin(rgba: Uint8Array, pixel: number): number {
  return ((rgba[4 * pixel] >> 5) << 6) | ((rgba[4 * pixel + 1] >> 5) << 3) | (rgba[4 * pixel + 2] >> 5);
}

const sum = (counts: Float32Array): number => counts.reduce((total, count) => total + count);

/** Takes off the mask's rim whatever has a colour that is common around the subject and unknown within it. */
export function* trimHalo({ rgba, width, height }: Picture, mask: Mask): Task<void> {
  const inside = mask.values;
  const depth = (yield* boxBlur(mask, HALO_PX)).values;
  const [outer, rim, core] = [0, 1, 2].map(() => new Float32Array(512));
  yield* inBands(width, height, (top, bottom) => {
    for (let i = top * width; i < bottom * width; i++) {
      if (depth[i] > 1 - CORE) (depth[i] > CORE ? core : inside[i] ? rim : outer)[colourBin(rgba, i)]++;
    }
  });
  const [outerPx, corePx] = [sum(outer), sum(core)];
  if (corePx < LEAST_CORE_SHARE * (corePx + sum(rim))) return;
  const isHalo = outer.map((count, bin) =>
    Number(count / outerPx > BACKGROUND_ODDS * (core[bin] / corePx + RAREST_SHARE)),
  );
  yield* inBands(width, height, (top, bottom) => {
    for (let i = top * width; i < bottom * width; i++) {
      if (inside[i] && depth[i] <= CORE && isHalo[colourBin(rgba, i)]) inside[i] = 0;
    }
  });
}
