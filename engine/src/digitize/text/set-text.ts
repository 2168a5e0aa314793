import type { ShapeArtwork } from '../../design/artwork';
import { LETTER_RGB } from '../../design/choices';
import { MAX_CAP_HEIGHT_MM, MAX_TEXT_SIDE_MM, MIN_CAP_HEIGHT_MM } from '../../design/letter-size';
import type { TextRecipe } from '../../design/recipe';
import { longestSide } from '../../lib/geometry/bounds';
import { InputError } from '../../lib/input-error';
import type { Task } from '../../lib/tasks/task';
import { bendLines } from './bend-lines';
import { checkText } from './check-text';
import { measureLetters } from './letter-widths';
import { setMonogram } from './monogram';
import type { Font } from './open-font';
import { readyFont } from './ready-font';
import { boundsOfPieces, setLine, type Line, type Piece } from './set-line';
import { placeStraight, stackLines } from './stack-lines';

/** A flatter arc looks straight, and its radius would outgrow the outlines' precision. */
const LEAST_ARC_DEG = 1;

export interface TextRequest {
  font: Uint8Array;
  recipe: TextRecipe;
}

function* setLines(text: string, font: Font, recipe: TextRecipe): Task<{ lines: Line[]; pieces: Piece[] }> {
  const { capHeightMm, spacingPct = 0, arcDeg = 0 } = recipe;
  const style = { capHeightMm, spacingMm: (spacingPct / 100) * capHeightMm };
  const texts = text.split('\n');
  const lines: Line[] = [];
  for (const [index, line] of texts.entries()) {
    yield { step: 'Setting the letters', fraction: index / texts.length };
    lines.push(yield* setLine(line, font, style));
  }
  const stacked = stackLines(lines, recipe);
  const isBent = Math.abs(arcDeg) >= LEAST_ARC_DEG;
  return { lines, pieces: isBent ? yield* bendLines(stacked, recipe) : placeStraight(stacked, recipe) };
}

/** Sets text as outlines. The result no longer needs the font. */
export function* setText(font: Font, recipe: TextRecipe): Task<ShapeArtwork> {
  const { capHeightMm } = recipe;
  if (!(capHeightMm >= MIN_CAP_HEIGHT_MM && capHeightMm <= MAX_CAP_HEIGHT_MM)) {
    throw new InputError(`Letters can be from ${MIN_CAP_HEIGHT_MM} to ${MAX_CAP_HEIGHT_MM} mm tall.`);
  }
  const text = checkText(recipe.text, font);
  const { lines, pieces } = yield* (recipe.monogram ? setMonogram : setLines)(text, font, recipe);
  if (pieces.length === 0) throw new InputError(`${font.family} draws nothing for this text.`);
  const frameMm = boundsOfPieces(pieces);
  if (longestSide(frameMm) > MAX_TEXT_SIDE_MM) {
    throw new InputError(
      `This text would measure over ${MAX_TEXT_SIDE_MM} mm. Make it smaller or change its line breaks.`,
    );
  }
  const letterWidths = yield* measureLetters(
    lines.flatMap(({ glyphs }) => glyphs),
    capHeightMm,
  );
  const parts = pieces.map((rings) => ({ rgb: LETTER_RGB, rings }));
  return { kind: 'shapes', source: 'lettering', capHeightMm, letterWidths, parts, frameMm, notes: [] };
}

export function* digitizeText({ font, recipe }: TextRequest): Task<ShapeArtwork> {
  return yield* setText(yield* readyFont(font, recipe.fontWeight), recipe);
}
