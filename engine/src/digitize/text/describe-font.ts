import { inChunks, type Task } from '../../lib/tasks/task';
import { firstName, openFont, readingFont, weightsOf, type Font } from './open-font';
import { readShapingRules } from './read-shaping-rules';
import { readyFont } from './ready-font';
import { checkGlyph } from './sound-glyph';

/** Every alphabet comes before these run out. Trying all of a Chinese font would take a phone a minute. */
const MOST_CHARACTERS_CHECKED = 2000;
const CHARACTERS_PER_CHUNK = 8;
/** Satin needs some width: a variable font's own default is often a hairline. */
const BEST_SEWN_WEIGHT = 600;

export interface FontFacts {
  family: string;
  /** "Bold Italic", or "Variable". */
  style: string;
  /** A variable font's named weights, and the one that sews best. */
  weights: string[];
  bestWeight?: string;
}

function factsOf(font: Font): FontFacts {
  const { family, face } = font;
  const named = weightsOf(font);
  const weights = Object.keys(named);
  const missOf = (name: string): number => Math.abs((named[name]?.wght ?? 0) - BEST_SEWN_WEIGHT);
  const [bestWeight] = weights.filter((name) => named[name]?.wght).sort((a, b) => missOf(a) - missOf(b));
  const own = readingFont(() => firstName(face.getName('preferredSubfamily'), face.subfamilyName)) ?? 'Regular';
  const style = weights.length === 0 ? own : /italic/i.test(own) ? 'Variable Italic' : 'Variable';
  return { family, style, weights, bestWeight };
}

export function* describeFont({ font }: { font: Uint8Array }): Task<FontFacts> {
  return factsOf(yield* readyFont(font));
}

/** As `describeFont`, for a font that is being added: it tries the outlines, the widths and the shaping rules first. */
export function* checkFont({ font: bytes }: { font: Uint8Array }): Task<FontFacts> {
  const font = openFont(bytes);
  const { face } = font;
  yield;
  const codePoints = readingFont(() => face.characterSet.slice(0, MOST_CHARACTERS_CHECKED));
  yield* inChunks(codePoints.length, CHARACTERS_PER_CHUNK, (start, end) =>
    readingFont(() => codePoints.slice(start, end).forEach((at) => checkGlyph(font, face.glyphForCodePoint(at), at))),
  );
  yield* readShapingRules(font);
  return factsOf(font);
}
