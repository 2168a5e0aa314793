import { inChunks, type Task } from '../../lib/tasks/task';
import { BARE, LISTED_PER_CHUNK, neighbourSteps, type LabelMap } from './label-map';

/** The label of a pixel that waits for a neighbour's. */
export const DISSOLVED = 255;

/** Fills dissolved pixels from their neighbours, a layer at a time. Any that none can reach become bare. */
export function* refill(labels: LabelMap, dissolved: number[], { mayBeBare = false } = {}): Task<void> {
  const { values } = labels;
  const steps = neighbourSteps(labels).slice(0, 4);
  const queue: number[] = [];
  const claim = (at: number): void => {
    const step = steps.find((side) => values[at + side] !== DISSOLVED && (mayBeBare || values[at + side] !== BARE));
    if (step !== undefined) queue.push(at, values[at + step]);
  };
  yield* inChunks(dissolved.length, LISTED_PER_CHUNK, (start, end) => dissolved.slice(start, end).forEach(claim));
  for (let head = 0; head < queue.length;) {
    head = spread(values, steps, queue, head);
    yield;
  }
  for (const at of dissolved) if (values[at] === DISSOLVED) values[at] = BARE;
}

/** The queue holds pairs of a pixel and the label that reached it. */
function spread(values: Uint8Array, steps: number[], queue: number[], head: number): number {
  for (const stop = head + 2 * LISTED_PER_CHUNK; head < queue.length && head < stop; head += 2) {
    const at = queue[head];
    if (values[at] !== DISSOLVED) continue;
    values[at] = queue[head + 1];
    for (let side = 0; side < 4; side++) {
      if (values[at + steps[side]] === DISSOLVED) queue.push(at + steps[side], values[at]);
    }
  }
  return head;
}
