import { patternBounds, type Pattern } from '../design/pattern';
import { joinBounds, type Bounds } from '../lib/geometry/bounds';
import { inChunks, type Task } from '../lib/tasks/task';

const HOLES_PER_CHUNK = 16_384;

/** As `patternBounds`, with pauses. */
export function* measurePattern(pattern: Pattern): Task<Bounds> {
  const boxes: Bounds[] = [];
  yield* inChunks(pattern.x.length, HOLES_PER_CHUNK, (start, end) => boxes.push(patternBounds(pattern, start, end)));
  return joinBounds(boxes);
}
