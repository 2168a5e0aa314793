import { Command, MAX_STITCHES, UNITS_PER_MM, type Pattern } from '../../design/pattern';
import { PatternBuilder } from '../../design/pattern-builder';
import type { Point } from '../../lib/geometry/point';
import { InputError } from '../../lib/input-error';
import { inChunks, type Task } from '../../lib/tasks/task';
import type { Hole } from './ground';

const HOLES_PER_CHUNK = 8192;

function threadEnd(commands: Uint8Array, start: number): number {
  let end = start + 1;
  while (commands[end] === Command.Stitch) end++;
  return end;
}

export function* holesInMm({ x, y }: Pattern, start: number, end: number, centre = { x: 0, y: 0 }): Task<Hole[]> {
  const holes: Hole[] = [];
  yield* inChunks(end - start, HOLES_PER_CHUNK, (from, to) => {
    for (let i = start + from; i < start + to; i++) {
      holes.push({ x: (x[i] - centre.x) / UNITS_PER_MM, y: (y[i] - centre.y) / UNITS_PER_MM, order: i });
    }
  });
  return holes;
}

/** New holes for a pattern whose jumps, trims and stops stay, inside the box that reaches so many units from the origin. */
export class Rewrite {
  private readonly out = new PatternBuilder();
  private readonly runs: [start: number, end: number][] = [];

  constructor(
    private readonly source: Pattern,
    readonly reach: Point,
  ) {}

  /** `sewThread` is given each unbroken thread of the source in turn, and calls `sew` with its new holes. */
  *eachThread(sewThread: (start: number, end: number) => Task<void>): Task<void> {
    const { commands, blockThreads } = this.source;
    for (let start = 0, block = 0, end; start < commands.length; start = end) {
      yield { step: 'Resizing', fraction: start / commands.length };
      end = threadEnd(commands, start);
      if (commands[start] === Command.ColourChange) this.out.startBlock(blockThreads[block++]);
      else if (commands[start] === Command.Trim) this.out.trim();
      else this.out.jump();
      yield* sewThread(start, end);
    }
  }

  readonly sew = (holes: Point[], isRun = false): void => {
    const { out, reach } = this;
    if (out.holeCount > MAX_STITCHES) throw new InputError('At this size the design has more than 2 million stitches.');
    if (isRun && holes.length > 0) this.runs.push([out.holeCount, out.holeCount + holes.length]);
    const { round } = Math;
    for (let i = 0; i < holes.length; i++) {
      const x = round(holes[i].x * UNITS_PER_MM);
      const y = round(holes[i].y * UNITS_PER_MM);
      out.hole(
        x > reach.x ? reach.x : x < -reach.x ? -reach.x : x,
        y > reach.y ? reach.y : y < -reach.y ? -reach.y : y,
      );
    }
  };

  /** 1 for each new hole that was sewn as a run. */
  runFlags(): Uint8Array {
    const flags = new Uint8Array(this.out.holeCount);
    for (const [start, end] of this.runs) flags.fill(1, start, end);
    return flags;
  }

  build(): Pattern {
    return this.out.build(this.source.threads);
  }
}
