import { InputError } from '../../model/input-error';
import { Command, type Pattern } from '../../model/pattern';
import { PatternBuilder } from '../../model/pattern-builder';
import { inChunks, type Task } from '../../tasks/task';
import { MAX_STITCHES } from '../limits';
import { HOLES_PER_CHUNK, stepCount } from './records';

function hasLongStitch({ x, y, commands }: Pattern, longest: number): boolean {
  for (let i = 1, count = x.length; i < count; i++) {
    const dx = x[i] - x[i - 1];
    const dy = y[i] - y[i - 1];
    if ((dx > longest || dx < -longest || dy > longest || dy < -longest) && commands[i] === Command.Stitch) return true;
  }
  return false;
}

/** Adds holes along any stitch that one record cannot hold. Bridging it with jumps would make machines cut it. */
export function* splitLongStitches(pattern: Pattern, longest: number): Task<Pattern> {
  if (!hasLongStitch(pattern, longest)) return pattern;
  const { x, y, commands } = pattern;
  const split = new PatternBuilder();
  let block = 0;
  yield* inChunks(x.length, HOLES_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      if (commands[i] === Command.ColourChange) split.startBlock(pattern.blockThreads[block++]);
      else if (commands[i] === Command.Trim) split.trim();
      else if (commands[i] === Command.Jump) split.jump();
      else {
        const dx = x[i] - x[i - 1];
        const dy = y[i] - y[i - 1];
        for (let step = 1, steps = stepCount(dx, dy, longest); step < steps; step++) {
          split.hole(x[i - 1] + Math.round((dx * step) / steps), y[i - 1] + Math.round((dy * step) / steps));
        }
      }
      split.hole(x[i], y[i]);
    }
    if (split.holeCount > MAX_STITCHES) throw new InputError('This design has too many stitches for a machine file.');
  });
  return split.build(pattern.threads);
}
