import type { Components } from '../../lib/raster/components';
import type { Picture } from '../../lib/raster/picture';
import { inChunks, type Task } from '../../lib/tasks/task';

/** How deep scaling and compression mix the background into an edge. */
const RIM_DEPTH_PX = 4;
/** A pixel with this share of the subject's colour ends the rim. */
const PURE_SHARE = 0.92;
const PIXELS_PER_CHUNK = 1024;

/** The subject's pixels that lie beside, above or below a clear one. */
function* outermostPixels({ width, runs }: Components, isSubject: boolean[], unseen: Uint8Array): Task<number[]> {
  const { starts, owners } = runs;
  const rim: number[] = [];
  const takeAll = (from: number, to: number): void => {
    const stretch = unseen.subarray(Math.max(0, from), Math.max(0, to));
    for (let at = stretch.indexOf(1); at >= 0; at = stretch.indexOf(1, at + 1)) {
      stretch[at] = 0;
      rim.push(Math.max(0, from) + at);
    }
  };
  yield* inChunks(owners.length, 256, (first, last) => {
    for (let run = first; run < last; run++) {
      if (isSubject[owners[run]]) continue;
      const [from, to] = [starts[run], starts[run + 1]];
      takeAll(from - width, to - width);
      takeAll(from + width, to + width);
      if (from % width !== 0) takeAll(from - 1, from);
      if (to % width !== 0) takeAll(to, to + 1);
    }
  });
  return rim;
}

/** Walks inwards, to where the colour stops moving away from the backdrop's. */
function purePixelNear(pixel: number, gaps: Uint8Array, width: number): number {
  for (let step = 0; step < RIM_DEPTH_PX; step++) {
    const x = pixel % width;
    let next = pixel;
    if (x > 0 && gaps[pixel - 1] > gaps[next]) next = pixel - 1;
    if (x < width - 1 && gaps[pixel + 1] > gaps[next]) next = pixel + 1;
    if (gaps[pixel - width] > gaps[next]) next = pixel - width;
    if (gaps[pixel + width] > gaps[next]) next = pixel + width;
    if (gaps[pixel] >= PURE_SHARE * gaps[next]) break;
    pixel = next;
  }
  return pixel;
}

export interface RimWork {
  source: Picture;
  /** Each pixel's distance from the backdrop's colour. */
  gaps: Uint8Array;
  /** One for the subject's pixels. It is used up. */
  unseen: Uint8Array;
  /** The cut-out's pixels, changed in place. */
  rgba: Uint8Array;
  /** The rim takes the subject's colour. A tracer that knows the ground reads more from the mix. */
  recolours: boolean;
}

function unmixPixels({ source, gaps, unseen, rgba, recolours }: RimWork, pixels: number[], deeper: number[]): void {
  const { width, rgba: colours } = source;
  for (let i = 0; i < pixels.length; i++) {
    const pixel = pixels[i];
    const pure = purePixelNear(pixel, gaps, width);
    if (pure === pixel) continue;
    if (recolours)
      for (let channel = 0; channel < 3; channel++) rgba[4 * pixel + channel] = colours[4 * pure + channel];
    rgba[4 * pixel + 3] = 1 + (254 * gaps[pixel]) / gaps[pure];
    for (let side = 0; side < 4; side++) {
      const next = pixel + (side < 2 ? 2 * side - 1 : (2 * side - 5) * width);
      if (unseen[next] !== 1) continue;
      unseen[next] = 0;
      deeper.push(next);
    }
  }
}

/** Gives the edge pixels that mix subject and backdrop their share of the subject as alpha. */
export function* cleanRim(work: RimWork, found: Components, isSubject: boolean[]): Task<void> {
  let layer = yield* outermostPixels(found, isSubject, work.unseen);
  for (let depth = 0; depth < RIM_DEPTH_PX; depth++) {
    const [pixels, deeper]: number[][] = [layer, []];
    yield* inChunks(pixels.length, PIXELS_PER_CHUNK, (from, to) => unmixPixels(work, pixels.slice(from, to), deeper));
    layer = deeper;
  }
}
