import type { Path } from 'fontkit';
import { MAX_CAP_HEIGHT_MM, MAX_TEXT_SIDE_MM, MIN_CAP_HEIGHT_MM } from '../../design/letter-size';
import { joinBounds, type Bounds } from '../../lib/geometry/bounds';
import { InputError } from '../../lib/input-error';
import type { Task } from '../../lib/tasks/task';
import { checkText } from './check-text';
import { readingFont, type Font } from './open-font';
import { textRuns } from './text-runs';

const LINE_PITCH_CAPS = 1.55;
/** Tall scripts push lines further apart, so that tails and accents never meet. */
const LEAST_LINE_GAP_CAPS = 0.15;

export interface PlacedGlyph {
  /** In millimetres with y down. */
  path: Path;
  bounds: Bounds;
}

export interface TextLayout {
  /** Top to bottom, each from left to right. Lines are centred on x = 0. */
  lines: PlacedGlyph[][];
  bounds: Bounds;
}

/** A glyph on its line, in font units with y up. */
interface ShapedGlyph {
  path: Path;
  x: number;
  y: number;
}

function* shapeLine(line: string, { face }: Font): Task<ShapedGlyph[]> {
  const shaped: ShapedGlyph[] = [];
  const knownSpace = (space: string): string => (face.hasGlyphForCodePoint(space.charCodeAt(0)) ? space : ' ');
  let pen = 0;
  for (const { text, direction } of textRuns(line.trim())) {
    yield;
    const { glyphs, positions } = readingFont(() =>
      face.layout(text.replace(/\s/g, knownSpace), [], null, null, direction),
    );
    yield;
    readingFont(() =>
      glyphs.forEach(({ id, path }, i) => {
        const { xOffset, yOffset, xAdvance } = positions[i];
        if (id !== 0 && path.commands.length > 1) shaped.push({ path, x: pen + xOffset, y: yOffset });
        pen += xAdvance;
      }),
    );
  }
  return shaped;
}

function inkBounds({ path: { bbox }, x, y }: ShapedGlyph): Bounds {
  return { minX: bbox.minX + x, minY: bbox.minY + y, maxX: bbox.maxX + x, maxY: bbox.maxY + y };
}

function placeLines(lines: ShapedGlyph[][], capHeight: number, mmPerUnit: number): PlacedGlyph[][] {
  let baseline = 0;
  let inkBottom = -Infinity;
  return lines.map((glyphs) => {
    const ink = joinBounds(glyphs.map(inkBounds));
    baseline = Math.max(baseline + LINE_PITCH_CAPS * capHeight, inkBottom + LEAST_LINE_GAP_CAPS * capHeight + ink.maxY);
    inkBottom = baseline - ink.minY;
    return glyphs.map((glyph) => {
      const xMm = (glyph.x - (ink.minX + ink.maxX) / 2) * mmPerUnit;
      const path = glyph.path.transform(mmPerUnit, 0, 0, -mmPerUnit, xMm, (baseline - glyph.y) * mmPerUnit);
      return { path, bounds: path.bbox };
    });
  });
}

export function* layOutText(text: string, font: Font, capHeightMm: number): Task<TextLayout> {
  if (!(capHeightMm >= MIN_CAP_HEIGHT_MM && capHeightMm <= MAX_CAP_HEIGHT_MM)) {
    throw new InputError(`Letters can be from ${MIN_CAP_HEIGHT_MM} to ${MAX_CAP_HEIGHT_MM} mm tall.`);
  }
  const textLines = checkText(text, font).split('\n');
  const shaped: ShapedGlyph[][] = [];
  for (const line of textLines) shaped.push(yield* shapeLine(line, font));
  yield;
  const lines = placeLines(shaped, font.capHeight, capHeightMm / font.capHeight);
  const bounds = joinBounds(lines.flat().map((glyph) => glyph.bounds));
  if (!(bounds.maxX > bounds.minX)) throw new InputError(`${font.family} draws nothing for this text.`);
  if (Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY) > MAX_TEXT_SIDE_MM) {
    throw new InputError(
      `This text would measure over ${MAX_TEXT_SIDE_MM} mm. Make it smaller or change its line breaks.`,
    );
  }
  return { lines, bounds };
}
