import '../../lib/widen-text-decoder';
import { create, type Font as Face } from 'fontkit';
import { InputError } from '../../lib/input-error';
import { checkFontFile, NO_OUTLINES } from './font-file';

const GLYPHS_TRIED_FOR_AN_OUTLINE = 200;
/** For a font with no capital to measure. */
const USUAL_CAP_HEIGHT_EM = 0.7;

const DAMAGED = 'This font file is damaged.';

export interface Font {
  family: string;
  face: Face;
  /** In the face's own units. */
  capHeight: number;
}

/** fontkit parses lazily, so a damaged table or glyph can throw on any later use. */
export function readingFont<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw error instanceof InputError ? error : new InputError(DAMAGED);
  }
}

function drawsAnything(face: Face): boolean {
  const count = Math.min(face.numGlyphs, GLYPHS_TRIED_FOR_AN_OUTLINE);
  for (let id = 1; id < count; id++) if (face.getGlyph(id).path.commands.length > 0) return true;
  return false;
}

/** The H itself is measured, because the height that a font declares is often wrong or missing. */
function measureCapHeight(face: Face): number {
  const capitalH = face.glyphForCodePoint(0x48);
  const measured = capitalH.id === 0 ? 0 : capitalH.path.bbox.maxY;
  if (measured > 0) return measured;
  return face.capHeight > 0 ? face.capHeight : face.unitsPerEm * USUAL_CAP_HEIGHT_EM;
}

export function firstName(...names: unknown[]): string | undefined {
  return names.find((name): name is string => typeof name === 'string' && name.trim() !== '');
}

export function openFont(bytes: Uint8Array): Font {
  checkFontFile(bytes);
  return readingFont(() => {
    const face = create(bytes) as Face;
    if (!drawsAnything(face)) throw new InputError(NO_OUTLINES);
    const family = firstName(face.getName('preferredFamily'), face.familyName) ?? 'Unnamed font';
    return { family, face, capHeight: measureCapHeight(face) };
  });
}

/** A variable font's named instances. One whose names or deltas cannot be read is still good at its default. */
export function weightsOf({ face }: Font): Face['namedVariations'] {
  try {
    const weights = face.namedVariations;
    face.getVariation({});
    return weights;
  } catch {
    return {};
  }
}

export function inWeight(font: Font, weight: string): Font {
  const names = Object.keys(weightsOf(font));
  const name = names.find((known) => known.toLowerCase() === weight.toLowerCase());
  if (!name) {
    const offer = names.length > 0 ? `It has ${names.join(', ')}.` : 'It is not a variable font.';
    throw new InputError(`${font.family} has no weight “${weight}”. ${offer}`);
  }
  return readingFont(() => {
    const face = font.face.getVariation(name);
    return { ...font, face, capHeight: measureCapHeight(face) };
  });
}
