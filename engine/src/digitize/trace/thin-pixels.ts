import { inChunks, type Task } from '../../lib/tasks/task';
import { BARE, borderPixels, LISTED_PER_CHUNK, neighbourSteps, type LabelMap } from './label-map';

/** Added to the label of a thin pixel. */
export const THIN_FLAG = 128;

/** Flags and lists the parts narrower than `widthPx`: those that do not grow back after every region is peeled. */
export function* flagThinPixels(labels: LabelMap, widthPx: number): Task<number[]> {
  const layers = Math.max(1, Math.round((widthPx - 0.5) / 2));
  const { values } = labels;
  const peel: Peel = { values, steps: neighbourSteps(labels), depths: new Uint8Array(values.length), peeled: [] };
  const { depths, peeled } = peel;
  const border = yield* borderPixels(labels, 1);
  yield* inChunks(border.length, 4 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) if (values[border[i]] !== BARE) depths[(peeled[peeled.length] = border[i])] = 1;
  });
  for (let depth = 1, from = 0; depth < layers; depth++) {
    const [first, count] = [from, peeled.length - from];
    yield* inChunks(count, LISTED_PER_CHUNK, (start, end) => peelFurther(peel, first + start, first + end));
    from += count;
  }
  const thin: number[] = [];
  yield* inChunks(peeled.length, LISTED_PER_CHUNK, (start, end) => growBack(peel, start, end, thin));
  return thin;
}

interface Peel {
  values: Uint8Array;
  steps: number[];
  /** Zero for a pixel that was not peeled. */
  depths: Uint8Array;
  /** Outermost layer first. */
  peeled: number[];
}

function peelFurther({ values, steps, depths, peeled }: Peel, start: number, end: number): void {
  for (let i = start; i < end; i++) {
    const at = peeled[i];
    for (let side = 0; side < 4; side++) {
      const next = at + steps[side];
      if (depths[next] !== 0 || values[next] !== values[at]) continue;
      depths[next] = depths[at] + 1;
      peeled.push(next);
    }
  }
}

/** Goes through the peeled pixels innermost first. One comes back if a deeper neighbour has. */
function growBack({ values, steps, depths, peeled }: Peel, start: number, end: number, thin: number[]): void {
  for (let i = peeled.length - 1 - start, last = peeled.length - end; i >= last; i--) {
    const at = peeled[i];
    const label = values[at];
    const depth = depths[at];
    let side = 0;
    for (; side < 8; side++) {
      const next = at + steps[side];
      if (values[next] === label && (depths[next] === 0 || depths[next] > depth)) break;
    }
    if (side < 8) continue;
    values[at] = label + THIN_FLAG;
    thin.push(at);
  }
}
