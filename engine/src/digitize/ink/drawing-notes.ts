import type { ShapePart } from '../../design/artwork';
import { MAX_SIZE_MM } from '../../design/digitize-limits';
import type { Note } from '../../design/note';
import type { Bounds } from '../../lib/geometry/bounds';
import { ringBounds } from '../../lib/geometry/rings';
import { findComponents } from '../../lib/raster/components';
import type { Picture } from '../../lib/raster/picture';
import { quantile } from '../../lib/raster/quantile';
import { sizeWithin } from '../../lib/raster/resample';
import { SUBJECT_ALPHA } from '../../lib/raster/subject-bounds';
import type { Task } from '../../lib/tasks/task';
import { BARE, type LabelMap } from '../trace/label-map';
import { letteringNotes } from '../trace/lettering-notes';

/** Thread closes a space between lines that is smaller than this. */
const CLOSED_MM2 = 1.5;
const OPEN_MM2 = 3;
const MOST_CLOSED = { count: 100, share: 0.4 };

/** Lower than this, a mark is a dot or a dash. */
const LEAST_LETTER_MM = 1.4;
const MOST_LETTERS = 400;
const LEAST_ROW_MARKS = 4;
const BOLD_INK = { sidePx: 200, level: 150 };

/** Marks of about one height that follow each other closely. */
function rowsOf(boxes: Bounds[]): Bounds[][] {
  const rows: Bounds[][] = [];
  for (const box of boxes.sort((one, other) => one.minX - other.minX)) {
    const height = box.maxY - box.minY;
    const row = rows.find((marks) => {
      const { maxX, minY, maxY } = marks[marks.length - 1];
      const sharedMm = Math.min(maxY, box.maxY) - Math.max(minY, box.minY);
      return Math.abs(box.minX - maxX) < height && sharedMm > 0.5 * Math.max(height, maxY - minY);
    });
    if (row) row.push(box);
    else rows.push([box]);
  }
  return rows.filter((row) => row.length >= LEAST_ROW_MARKS);
}

/** A joined-up word as the square letters that fit along it. */
function lettersOf({ minX, minY, maxX, maxY }: Bounds): Bounds[] {
  const count = Math.ceil((maxX - minX) / (maxY - minY));
  const edge = (letter: number): number => minX + (letter * (maxX - minX)) / count;
  return Array.from({ length: count }, (_, letter) => ({ minX: edge(letter), minY, maxX: edge(letter + 1), maxY }));
}

/** Rings writing that is too small to read in thread. */
export function smallWritingNotes(parts: ShapePart[], scale: Parameters<typeof letteringNotes>[1]): Note[] {
  const boxes = parts
    .map(({ rings }) => ringBounds(rings[0]))
    .filter(({ minY, maxY }) => maxY - minY >= LEAST_LETTER_MM);
  const words = rowsOf(boxes.slice(-MOST_LETTERS)).map((row) => row.flatMap(lettersOf));
  return letteringNotes(words, scale);
}

/** A small copy of a lifted drawing without its faint halos and smudges, which no one would miss in the stitches. */
export function boldInk({ width, height, rgba }: Picture): Picture {
  const size = sizeWithin({ width, height }, BOLD_INK.sidePx);
  const bold = new Uint8Array(4 * size.width * size.height);
  for (let y = 0, to = 3; y < size.height; y++) {
    const row = Math.floor(((y + 0.5) * height) / size.height) * width;
    for (let x = 0; x < size.width; x++, to += 4) {
      const at = 4 * (row + Math.floor(((x + 0.5) * width) / size.width));
      if (rgba[at + 3] >= SUBJECT_ALPHA && Math.min(rgba[at], rgba[at + 1], rgba[at + 2]) < BOLD_INK.level)
        bold[to] = 255;
    }
  }
  return { ...size, rgba: bold };
}

/** Says so when most of the spaces between a drawing's lines are too small to stay open. */
export function* fineDetailNotes(labels: LabelMap, pxPerMm: number, sizeMm: number): Task<Note[]> {
  const spacesMm2 = (yield* findComponents(labels)).components
    .filter(({ value, areaPx }) => value === BARE && areaPx > 2)
    .map(({ areaPx }) => areaPx / pxPerMm ** 2);
  const closed = spacesMm2.filter((areaMm2) => areaMm2 < CLOSED_MM2);
  if (closed.length < Math.max(MOST_CLOSED.count, MOST_CLOSED.share * spacesMm2.length)) return [];
  const neededMm = 10 * Math.ceil((sizeMm * Math.sqrt(OPEN_MM2 / quantile(closed, 0.7))) / 10);
  const larger = neededMm <= MAX_SIZE_MM ? `Make it about ${neededMm} mm, or crop it.` : 'Crop it to a part.';
  return [{ message: `The lines are too fine for this size, and will run together. ${larger}` }];
}
