import type { ShapeArtwork } from '../../design/artwork';
import { LETTER_RGB } from '../../design/choices';
import type { TextRecipe } from '../../design/recipe';
import { joinBounds } from '../../lib/geometry/bounds';
import { mergeRings } from '../../lib/geometry/merge-rings';
import { ringBounds, signedRingArea, type Ring } from '../../lib/geometry/rings';
import { InputError } from '../../lib/input-error';
import type { Task } from '../../lib/tasks/task';
import { flattenPath } from './flatten-path';
import { layOutText, type PlacedGlyph } from './lay-out-text';
import type { Font } from './open-font';
import { readShapingRules } from './read-shaping-rules';

/** Slivers that overlapping contours leave behind. The smallest dot is far larger. */
const SLIVER_MM2 = 0.01;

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

/** Sets text as outlines. The result no longer needs the font. */
export function* setText(font: Font, { text, capHeightMm }: TextRecipe): Task<ShapeArtwork> {
  yield* readShapingRules(font);
  const { lines } = yield* layOutText(text, font, capHeightMm);
  const pieces: Ring[][] = [];
  for (const [index, glyphs] of lines.entries()) {
    yield { step: 'Setting the letters', fraction: index / lines.length };
    pieces.push(...(yield* linePieces(glyphs)));
  }
  if (pieces.length === 0) throw new InputError(`${font.family} draws nothing for this text.`);
  const parts = pieces.map((rings) => ({ rgb: LETTER_RGB, rings }));
  const frameMm = joinBounds(pieces.map(([outer]) => ringBounds(outer)));
  return { kind: 'shapes', source: 'lettering', capHeightMm, parts, frameMm, notes: [] };
}
