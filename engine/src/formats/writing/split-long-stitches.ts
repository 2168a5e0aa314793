import { copyHoles } from '../../design/copy-holes';
import { Command, MAX_STITCHES, type Pattern } from '../../design/pattern';
import { addPointsTowards } from '../../lib/geometry/polyline';
import { InputError } from '../../lib/input-error';
import { inChunks, type Task } from '../../lib/tasks/task';
import { HOLES_PER_CHUNK, stepCount } from './records';

/** Adds to `found` the holes from `start` up to `end` that end a stitch too long for one record. */
function findLongStitches({ x, y, commands }: Pattern, longest: number, [start, end]: number[], found: number[]): void {
  const squared = longest * longest;
  for (let i = start, fromX = x[start - 1], fromY = y[start - 1]; i < end; i++) {
    const dx = x[i] - fromX;
    const dy = y[i] - fromY;
    if ((dx * dx > squared || dy * dy > squared) && commands[i] === Command.Stitch) found.push(i);
    fromX += dx;
    fromY += dy;
  }
}

/** Adds holes along any stitch that one record cannot hold. Bridging it with jumps would make machines cut it. */
export function* splitLongStitches(pattern: Pattern, longest: number): Task<Pattern> {
  const { x, y } = pattern;
  const long: number[] = [];
  yield* inChunks(x.length - 1, 4 * HOLES_PER_CHUNK, (start, end) =>
    findLongStitches(pattern, longest, [start + 1, end + 1], long),
  );
  if (long.length === 0) return pattern;
  const steps = long.map((i) => stepCount(x[i] - x[i - 1], y[i] - y[i - 1], longest));
  const count = steps.reduce((sum, parts) => sum + parts - 1, x.length);
  if (count > MAX_STITCHES) throw new InputError('This design has too many stitches for a machine file.');
  const split = { ...pattern, x: new Int32Array(count), y: new Int32Array(count), commands: new Uint8Array(count) };
  let read = 0;
  let written = 0;
  const copyUpTo = (end: number): void => {
    copyHoles(pattern, { start: read, end }, split, written);
    written += end - read;
    read = end;
  };
  yield* inChunks(long.length, HOLES_PER_CHUNK / 8, (start, end) => {
    for (let k = start; k < end; k++) {
      const i = long[k];
      copyUpTo(i);
      const line = [x[i - 1], y[i - 1]];
      addPointsTowards(line, x[i], y[i], steps[k]);
      for (let at = 2; at < line.length; at += 2, written++) {
        split.x[written] = Math.round(line[at]);
        split.y[written] = Math.round(line[at + 1]);
      }
    }
  });
  copyUpTo(x.length);
  return split;
}
