import type { Note } from '../../design/note';
import { reframed, WHOLE_SOURCE } from '../../design/source-place';
import { joinBounds, longestSide, type Bounds } from '../../lib/geometry/bounds';
import { quantile } from '../../lib/raster/quantile';

/** Under this even a single line of thread does not form a letter. From the next one it reads well. */
const LEAST_LETTER_MM = 2.7;
const READABLE_LETTER_MM = 4;
/** A letter of fewer pixels has no shape to trace. */
const LEAST_LETTER_PIXELS = 8;
const LEAST_LETTERS = 4;
const MOST_PITCH_SIZES = 1.2;
/** Words this many letter sizes apart are ringed together. */
const WORD_GAP_SIZES = 2.5;
const MOST_NOTES = 3;
const SIZE_STEP_MM = 10;

interface Scale {
  sizeMm: number;
  /** The side of a pixel of the user's picture. */
  pixelMm: number;
  /** Where the whole source lies. */
  sourceMm: Bounds;
}

/** The size of the taller letters, which is about a capital's height. */
function letterMm(letters: Bounds[]): number {
  return quantile(letters.map(longestSide), 0.7);
}

function gapBetween(one: Bounds, other: Bounds): number {
  return Math.max(one.minX - other.maxX, other.minX - one.maxX, one.minY - other.maxY, other.minY - one.maxY);
}

function gatherWords(words: Bounds[][]): Bounds[][] {
  let lines: Bounds[][] = [];
  for (const word of words) {
    const near = lines.filter(
      (line) => gapBetween(joinBounds(line), joinBounds(word)) < WORD_GAP_SIZES * letterMm(word),
    );
    lines = [...lines.filter((line) => !near.includes(line)), word.concat(...near)];
  }
  return lines;
}

/** Letters follow each other closely, where the flecks of a texture are scattered. */
function isLine(letters: Bounds[]): boolean {
  const pitchMm = longestSide(joinBounds(letters)) / letters.length;
  return letters.length >= LEAST_LETTERS && pitchMm < MOST_PITCH_SIZES * letterMm(letters);
}

function adviceFor(heightMm: number, { sizeMm }: Scale): string {
  if (heightMm >= LEAST_LETTER_MM)
    return 'The lettering here has too few pixels to trace cleanly. A larger copy of the picture would stitch better.';
  const readableMm = SIZE_STEP_MM * Math.ceil((sizeMm * READABLE_LETTER_MM) / heightMm / SIZE_STEP_MM);
  return `The lettering or fine detail here is ${heightMm.toFixed(1)} mm tall, too small for thread to show clearly. It would read at a size of ${readableMm} mm.`;
}

/** Rings the lettering that will not read. Each word is the boxes of its letters, in millimetres. */
export function letteringNotes(words: Bounds[][], scale: Scale): Note[] {
  const leastMm = Math.max(LEAST_LETTER_MM, LEAST_LETTER_PIXELS * scale.pixelMm);
  return gatherWords(words.filter((word) => letterMm(word) < leastMm))
    .filter(isLine)
    .sort((one, other) => other.length - one.length)
    .slice(0, MOST_NOTES)
    .map((line) => ({
      message: adviceFor(letterMm(line), scale),
      around: reframed(joinBounds(line), scale.sourceMm, WHOLE_SOURCE),
    }));
}
