import { copyHoles } from './copy-holes';
import type { Position } from './design';
import { Command, type Pattern } from './pattern';
import { placePattern } from './place-pattern';
import { spoolIndices } from './same-spool';

export interface PlacedPattern {
  pattern: Pattern;
  position: Position;
}

/** A Design's Elements as the one Pattern that is drawn and exported, with its origin at the hoop's centre. */
export function composePattern(elements: PlacedPattern[]): Pattern {
  const placed = elements.map(({ pattern, position }) => placePattern(pattern, position));
  if (placed.length === 1) return placed[0];
  const count = placed.reduce((sum, { x }) => sum + x.length, 0);
  const holes = { x: new Int32Array(count), y: new Int32Array(count), commands: new Uint8Array(count) };
  const { threads, indices } = spoolIndices(
    placed.flatMap((pattern) => pattern.blockThreads.map((index) => pattern.threads[index])),
  );
  const blockThreads: number[] = [];
  let at = 0;
  for (const pattern of placed) {
    const own = indices.splice(0, pattern.blockThreads.length);
    copyHoles(pattern, { start: 0, end: pattern.x.length }, holes, at);
    const continues = own[0] === blockThreads[blockThreads.length - 1];
    if (continues) holes.commands[at] = Command.Trim;
    blockThreads.push(...own.slice(continues ? 1 : 0));
    at += pattern.x.length;
  }
  return { ...holes, threads, blockThreads };
}
