import { centrePattern } from '../formats/centre-pattern';
import { MAX_STITCHES } from '../formats/limits';
import type { Point } from '../geometry/point';
import type { ImportedArtwork, StitchSettings } from '../model/artwork';
import { InputError } from '../model/input-error';
import { Command, patternBounds, UNITS_PER_MM, type Pattern } from '../model/pattern';
import { PatternBuilder } from '../model/pattern-builder';
import { inChunks, type Task } from '../tasks/task';
import { dropThreads } from './drop-threads';
import { Ground, type Hole } from './ground';
import { withLongSatinSewn } from './long-satin';
import { resizeThread } from './resize-thread';

const HOLES_PER_CHUNK = 8192;

function threadEnd(commands: Uint8Array, start: number): number {
  let end = start + 1;
  while (commands[end] === Command.Stitch) end++;
  return end;
}

function* holesInMm({ x, y }: Pattern, start: number, end: number, centre: Point): Task<Hole[]> {
  const holes: Hole[] = [];
  yield* inChunks(end - start, HOLES_PER_CHUNK, (from, to) => {
    for (let i = start + from; i < start + to; i++) {
      holes.push({ x: (x[i] - centre.x) / UNITS_PER_MM, y: (y[i] - centre.y) / UNITS_PER_MM, order: i });
    }
  });
  return holes;
}

/** Puts holes on the file's grid, inside the box that reaches so many units from the origin. */
function addHoles(out: PatternBuilder, holes: Point[], reach: Point): void {
  if (out.holeCount > MAX_STITCHES) throw new InputError('At this size the design has more than 2 million stitches.');
  const { round } = Math;
  for (let i = 0; i < holes.length; i++) {
    const x = round(holes[i].x * UNITS_PER_MM);
    const y = round(holes[i].y * UNITS_PER_MM);
    out.hole(x > reach.x ? reach.x : x < -reach.x ? -reach.x : x, y > reach.y ? reach.y : y < -reach.y ? -reach.y : y);
  }
}

/**
 * An opened file at a new size, centred. Satin and fill are stitched again at their own spacing, and every jump, trim
 * and stop stays as it was. At 100% no stitch changes.
 */
export function* resizeImport(artwork: ImportedArtwork, { scalePct, droppedThreads }: StitchSettings): Task<Pattern> {
  const kept = dropThreads(artwork, droppedThreads);
  if (scalePct === 100) return centrePattern(kept);
  const source = { ...kept, commands: withLongSatinSewn(kept) };
  const scale = scalePct / 100;
  const ground = new Ground(source);
  yield* ground.survey();
  const { centre } = ground;
  const { maxX, maxY } = patternBounds(source);
  const reach = { x: Math.floor((maxX - centre.x) * scale), y: Math.floor((maxY - centre.y) * scale) };
  const { commands } = source;
  const out = new PatternBuilder();
  for (let start = 0, block = 0, end; start < commands.length; start = end) {
    yield { step: 'Resizing', fraction: start / commands.length };
    end = threadEnd(commands, start);
    if (commands[start] === Command.ColourChange) out.startBlock(source.blockThreads[block++]);
    else if (commands[start] === Command.Trim) out.trim();
    else out.jump();
    yield* resizeThread(yield* holesInMm(source, start, end, centre), { scale, ground }, (holes) =>
      addHoles(out, holes, reach),
    );
  }
  return out.build(source.threads);
}
