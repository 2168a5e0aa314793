import { inChunks, type Task } from '../../lib/tasks/task';
import { BARE, borderPixels, labelledOf, LISTED_PER_CHUNK, MARGIN_PX, type LabelMap } from '../trace/label-map';
import { bridgeCorners } from '../trace/mend-lines';

/** Fills bare stretches of up to `gapPx` between drawn pixels, which joins broken and sketchy lines into one. */
export function* closeGaps(labels: LabelMap, gapPx: number): Task<void> {
  const { width, values } = labels;
  const before = values.slice();
  const edge = yield* labelledOf(labels, yield* borderPixels(labels, 1));
  const reach = Math.min(MARGIN_PX - 1, gapPx);
  const diagonalReach = Math.round(reach * Math.SQRT1_2);
  const sweeps = [
    [1, reach],
    [width, reach],
    [width + 1, diagonalReach],
    [width - 1, diagonalReach],
  ];
  const filled: number[] = [];
  for (const [step, most] of sweeps) {
    yield* inChunks(edge.length, 2 * LISTED_PER_CHUNK, (start, end) => {
      for (let i = start; i < end; i++) {
        const at = edge[i];
        let length = 0;
        while (length <= most && before[at + (length + 1) * step] === BARE) length++;
        if (length > most || length === 0) continue;
        // Broad strokes were put apart on purpose.
        if (before[at - 2 * most * step] === before[at] && before[at + (length + 2 * most) * step] === before[at])
          continue;
        for (; length > 0; length--) values[(filled[filled.length] = at + length * step)] = before[at];
      }
    });
  }
  for (const pixels of [edge, filled]) {
    yield* inChunks(pixels.length, LISTED_PER_CHUNK, (start, end) => {
      for (let i = start; i < end; i++) bridgeCorners(labels, pixels[i]);
    });
  }
}
