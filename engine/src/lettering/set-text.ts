import { mergeRings } from '../geometry/merge-rings';
import { ringBounds, signedRingArea, type Ring } from '../geometry/rings';
import { InputError } from '../model/input-error';
import type { ShapeArtwork } from '../model/shape-artwork';
import type { Thread } from '../model/thread';
import type { Task } from '../tasks/task';
import { flattenPath } from './flatten-path';
import { layOutText, type PlacedGlyph } from './lay-out-text';
import type { Font } from './open-font';
import { readShapingRules } from './read-shaping-rules';

/** Slivers that overlapping contours leave behind. The smallest dot is far larger. */
const SLIVER_MM2 = 0.01;

export interface TextOptions {
  capHeightMm: number;
  thread: Thread;
}

function withoutSlivers(pieces: Ring[][]): Ring[][] {
  const isSolid = (ring: Ring): boolean => Math.abs(signedRingArea(ring)) > SLIVER_MM2;
  return pieces.filter(([outer]) => isSolid(outer)).map((rings) => rings.filter(isSolid));
}

/** Glyphs that overlap, as in a joined script, become one piece. */
function* linePieces(glyphs: PlacedGlyph[]): Task<Ring[][]> {
  const pieces: Ring[][] = [];
  let touching: Ring[] = [];
  let reachMm = -Infinity;
  for (const { path, bounds } of [...glyphs].sort((a, b) => a.bounds.minX - b.bounds.minX)) {
    if (bounds.minX > reachMm) {
      pieces.push(...mergeRings(touching));
      touching = [];
    }
    // Merging a glyph alone first makes the winding of mirrored glyphs agree with the others.
    touching.push(...mergeRings(flattenPath(path)).flat());
    reachMm = Math.max(reachMm, bounds.maxX);
    yield;
  }
  pieces.push(...mergeRings(touching));
  return withoutSlivers(pieces).sort((a, b) => ringBounds(a[0]).minX - ringBounds(b[0]).minX);
}

/** Sets text as outlines in one thread. The result no longer needs the font. */
export function* setText(text: string, font: Font, { capHeightMm, thread }: TextOptions): Task<ShapeArtwork> {
  yield* readShapingRules(font);
  const { lines } = yield* layOutText(text, font, capHeightMm);
  const pieces: Ring[][] = [];
  for (const [index, glyphs] of lines.entries()) {
    yield { step: 'Setting the letters', fraction: index / lines.length };
    pieces.push(...(yield* linePieces(glyphs)));
  }
  if (pieces.length === 0) throw new InputError(`${font.family} draws nothing for this text.`);
  const shapes = pieces.map((rings) => ({ threadIndex: 0, rings }));
  return { kind: 'shapes', source: 'lettering', capHeightMm, threads: [thread], shapes };
}
