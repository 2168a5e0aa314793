import { Command, type Pattern } from '../../design/pattern';
import { inChunks, type Task } from '../../lib/tasks/task';

export const HOLES_PER_CHUNK = 8192;

/** One format's records. Moves are relative, with y down. */
export interface RecordWriter {
  /** Per axis, in tenths of a millimetre. */
  longestJump: number;
  /** The longest run of jumps that machines do not take for a trim, where the format has such a rule. */
  mostUncutJumps?: number;
  /** Where the needle is before the first record, if not at the origin. */
  start?: { x: number; y: number };
  returnsToOrigin?: boolean;
  stitch(dx: number, dy: number): void;
  jump(dx: number, dy: number): void;
  /** At least one jump follows. */
  trim(): void;
  /** Before each block but the first. At least one jump follows. */
  colourChange(blockIndex: number): void;
}

/** The fewest records that cover a move; one for no move at all. */
export function stepCount(dx: number, dy: number, longest: number): number {
  return Math.max(1, Math.ceil(Math.max(Math.abs(dx), Math.abs(dy)) / longest));
}

/** Writes the first `jumps` of `steps` even steps, and returns what is left of the move. */
function jumpEvenly(out: RecordWriter, [dx, dy]: number[], steps: number, jumps = steps): number[] {
  let doneX = 0;
  let doneY = 0;
  for (let step = 1; step <= jumps; step++) {
    const toX = Math.round((dx * step) / steps);
    const toY = Math.round((dy * step) / steps);
    out.jump(toX - doneX, toY - doneY);
    doneX = toX;
    doneY = toY;
  }
  return [dx - doneX, dy - doneY];
}

function travel(out: RecordWriter, dx: number, dy: number, isUncut: boolean): void {
  const steps = stepCount(dx, dy, out.longestJump);
  let jumps = steps;
  // Some formats read a jump on the spot, or one jump too many, as a trim. The stitch then takes the last step.
  if (isUncut && ((dx === 0 && dy === 0) || steps - 1 === out.mostUncutJumps)) jumps--;
  const [leftX, leftY] = jumpEvenly(out, [dx, dy], steps, jumps);
  out.stitch(leftX, leftY);
}

/** Writes the stitches from hole `start` on, and returns the first hole that no stitch leads to, or `end`. */
function writeStitches({ x, y, commands }: Pattern, start: number, end: number, out: RecordWriter): number {
  const sewn = Command.Stitch;
  let i = start;
  for (let fromX = x[i - 1], fromY = y[i - 1]; i < end && commands[i] === sewn; i++) {
    const toX = x[i];
    const toY = y[i];
    out.stitch(toX - fromX, toY - fromY);
    fromX = toX;
    fromY = toY;
  }
  return i;
}

/** Turns holes into relative records. Travel ends in a stitch on the spot, which is the next run's first hole. */
export function* writeRecords(pattern: Pattern, out: RecordWriter): Task<void> {
  const { x, y, commands } = pattern;
  let blockIndex = 0;
  travel(out, x[0] - (out.start?.x ?? 0), y[0] - (out.start?.y ?? 0), false);
  yield* inChunks(x.length - 1, HOLES_PER_CHUNK, (last, end) => {
    for (let i = last; (i = writeStitches(pattern, i + 1, end + 1, out)) <= end;) {
      if (commands[i] === Command.ColourChange) out.colourChange(++blockIndex);
      if (commands[i] === Command.Trim) out.trim();
      travel(out, x[i] - x[i - 1], y[i] - y[i - 1], commands[i] === Command.Jump);
    }
  });
  const home = [-x[x.length - 1], -y[y.length - 1]];
  if (out.returnsToOrigin && (home[0] || home[1])) jumpEvenly(out, home, stepCount(home[0], home[1], out.longestJump));
}
