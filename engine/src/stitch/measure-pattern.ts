import { joinBounds, type Bounds } from '../geometry/bounds';
import { patternBounds, type Pattern } from '../model/pattern';
import { inChunks, type Task } from '../tasks/task';

const HOLES_PER_CHUNK = 16_384;

/** As `patternBounds`, with pauses. */
export function* measurePattern(pattern: Pattern): Task<Bounds> {
  const boxes: Bounds[] = [];
  yield* inChunks(pattern.x.length, HOLES_PER_CHUNK, (start, end) => boxes.push(patternBounds(pattern, start, end)));
  return joinBounds(boxes);
}
