import type { Grid } from '../../lib/raster/grid';
import type { SizePx } from '../../lib/raster/resample';
import { inChunks, type Task } from '../../lib/tasks/task';

/**
 * For each pixel, its colour's number from 1 up, or BARE. A bare margin spares every loop its edge checks,
 * and the width is a multiple of four, so that four labels can be compared at once.
 */
export type LabelMap = Grid<Uint8Array>;

export const BARE = 0;
export const MARGIN_PX = 8;

/** The size of the label map for a picture of this size. */
export function paddedSize({ width, height }: SizePx): SizePx {
  return { width: 4 * Math.ceil(width / 4) + 2 * MARGIN_PX, height: height + 2 * MARGIN_PX };
}

const WORDS_PER_CHUNK = 16_384;
/** How many pixels of a list to visit between pauses. */
export const LISTED_PER_CHUNK = 4096;

/** The pixels that have another label `reachPx` (1 to 4) away in their row or column. */
export function* borderPixels(labels: LabelMap, reachPx: number): Task<number[]> {
  const found: number[] = [];
  const skipped = (reachPx * labels.width) / 4;
  yield* inChunks(labels.values.length / 4 - 2 * skipped, WORDS_PER_CHUNK, (start, end) =>
    addBorderPixels(labels, reachPx, [start + skipped, end + skipped], found),
  );
  return found;
}

function addBorderPixels({ width, values }: LabelMap, reach: number, [start, end]: number[], found: number[]): void {
  const words = new Int32Array(values.buffer);
  const down = reach * width;
  const wordsDown = down / 4;
  for (let word = start; word < end; word++) {
    const four = words[word];
    const isEven =
      four === words[word + 1] &&
      four === words[word - 1] &&
      four === words[word + wordsDown] &&
      four === words[word - wordsDown] &&
      four === ((four << 8) | (four >>> 24));
    if (isEven) continue;
    for (let at = 4 * word, last = at + 4; at < last; at++) {
      const label = values[at];
      if (
        label !== values[at + reach] ||
        label !== values[at - reach] ||
        label !== values[at + down] ||
        label !== values[at - down]
      ) {
        found.push(at);
      }
    }
  }
}

/** Index steps to the four side neighbours and then the four corner ones. */
export function neighbourSteps({ width }: LabelMap): number[] {
  return [1, -1, width, -width, width + 1, width - 1, 1 - width, -1 - width];
}
