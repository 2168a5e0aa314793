import type { ShapeArtwork } from '../../design/artwork';
import type { Note } from '../../design/note';
import { rgbOfHex, type Rgb } from '../../lib/colour/lab';
import { longestSide } from '../../lib/geometry/bounds';
import { divideRing } from '../../lib/geometry/polyline';
import type { Ring } from '../../lib/geometry/rings';
import { findComponents } from '../../lib/raster/components';
import type { Picture } from '../../lib/raster/picture';
import { frameAround, paintInTurns, type FramedGrid } from '../../lib/raster/rasterize';
import { SUBJECT_ALPHA } from '../../lib/raster/subject-bounds';
import { inBands, mapInTurns, type Task } from '../../lib/tasks/task';
import { rgbAt } from '../picture/pixels';

const CELL_MM = 0.7;
const MOST_CELLS_PER_SIDE = 200;
/** In levels of 255. A logo's colour is missing where nothing nearby is sewn nearer to it than this. */
const OTHER_COLOUR_GAP = 85;
/** Missing cells are counted in blocks, and a block with fewer is only a rough edge. */
const CELLS_PER_BLOCK = 5;
const LEAST_CELLS_PER_BLOCK = 2;
const SIZEABLE_MM2 = 10;
const MOST_NOTES = 3;

/** For each cell, a bit for each colour that lies in it. */
type Cells = FramedGrid<Int32Array>;

const GROUND_BIT = 1;

function markOutline({ values, width, originX, originY, pixelSize }: Cells, ring: Ring, bit: number): void {
  const points = divideRing(ring, pixelSize);
  for (let i = 0; i < points.length; i += 2)
    values[Math.floor((points[i + 1] - originY) / pixelSize) * width + Math.floor((points[i] - originX) / pixelSize)] |=
      bit;
}

function* mapColours({ parts, frameMm }: ShapeArtwork, colours: string[], cellMm: number): Task<Cells> {
  const frame = frameAround(frameMm, cellMm, 1);
  const cells = { ...frame, values: new Int32Array(frame.width * frame.height).fill(GROUND_BIT) };
  const sewn = parts.filter(({ leftOut }) => !leftOut);
  const bitOf = (rgb: string): number => 2 << (colours.indexOf(rgb) % 31);
  for (const { rings, rgb } of sewn) yield* paintInTurns(cells, rings, bitOf(rgb));
  // A thin line may pass between the cells' centres.
  for (const { rings, rgb } of sewn) yield* mapInTurns(rings, (ring) => markOutline(cells, ring, bitOf(rgb)));
  return cells;
}

/** Whether a colour could be a blend of these. */
function liesAmong(colour: Rgb, others: Rgb[]): boolean {
  return colour.every(
    (value, channel) =>
      others.some((other) => other[channel] < value + OTHER_COLOUR_GAP) &&
      others.some((other) => other[channel] > value - OTHER_COLOUR_GAP),
  );
}

/**
 * Compares what will be sewn with `wanted`, which lies in the Artwork's frame and whose alpha marks what should be.
 * Rings each sizeable thing that is missing.
 */
export function* missingNotes(wanted: Picture, artwork: ShapeArtwork): Task<Note[]> {
  const sideMm = longestSide(artwork.frameMm);
  const cellMm = Math.max(CELL_MM, sideMm / MOST_CELLS_PER_SIDE);
  const cellPx = (cellMm / sideMm) * Math.max(wanted.width, wanted.height);
  const hexes = [...new Set(artwork.parts.filter(({ leftOut }) => !leftOut).map(({ rgb }) => rgb))];
  const { width, height, values } = yield* mapColours(artwork, hexes, cellMm);
  const ground = artwork.parts.find(({ leftOut }) => leftOut === 'ground')?.rgb;
  const verdicts = new Map<number, boolean>();
  const shows = (bits: number, pixel: number): boolean => {
    // A pen is sewn in its full colour, however faint the line.
    if (bits === GROUND_BIT || artwork.source !== 'logo') return bits !== GROUND_BIT;
    const colour = rgbAt(wanted, pixel);
    const key = bits * 4096 + (colour[0] >> 4) * 256 + (colour[1] >> 4) * 16 + (colour[2] >> 4);
    if (!verdicts.has(key)) {
      const near = [ground, ...hexes].flatMap((rgb, index) => (rgb && bits & (1 << index) ? [rgbOfHex(rgb)] : []));
      verdicts.set(key, liesAmong(colour, near));
    }
    return verdicts.get(key)!;
  };
  const inColumn = (cell: number): number => values[cell - width] | values[cell] | values[cell + width];
  const blocks = { width: Math.ceil(width / CELLS_PER_BLOCK), height: Math.ceil(height / CELLS_PER_BLOCK) };
  const counts = new Uint8Array(blocks.width * blocks.height);
  const checkRow = (y: number): void => {
    const row = Math.floor((y - 0.5) * cellPx);
    for (let x = 1; x < width - 1 && (x - 0.5) * cellPx < wanted.width; x++) {
      const pixel = row * wanted.width + Math.floor((x - 0.5) * cellPx);
      if (!(wanted.rgba[4 * pixel + 3] >= SUBJECT_ALPHA)) continue;
      const cell = y * width + x;
      if (shows(inColumn(cell - 1) | inColumn(cell) | inColumn(cell + 1), pixel)) continue;
      counts[Math.floor(y / CELLS_PER_BLOCK) * blocks.width + Math.floor(x / CELLS_PER_BLOCK)]++;
    }
  };
  yield* inBands(10 * width, height - 2, (top, bottom) => {
    for (let y = top; y < bottom; y++) checkRow(y + 1);
  });

  const marked = counts.map((count) => Number(count >= LEAST_CELLS_PER_BLOCK));
  const { components, runs } = yield* findComponents({ ...blocks, values: marked }, { diagonals: true });
  const areasMm2 = components.map(() => 0);
  runs.owners.forEach((id, run) => {
    for (let at = runs.starts[run]; at < runs.starts[run + 1]; at++)
      areasMm2[id] += marked[at] * counts[at] * cellMm ** 2;
  });
  const shareOf = (block: number, lengthPx: number): number =>
    Math.max(0, Math.min(1, ((block * CELLS_PER_BLOCK - 1) * cellPx) / lengthPx));
  return [...components.keys()]
    .filter((id) => areasMm2[id] >= SIZEABLE_MM2)
    .sort((one, other) => areasMm2[other] - areasMm2[one])
    .slice(0, MOST_NOTES)
    .map((id) => {
      const { minX, minY, maxX, maxY } = components[id].bounds;
      return {
        message:
          'Part of the picture is missing from the stitches here. A larger size or more threads may bring it out.',
        around: {
          minX: shareOf(minX, wanted.width),
          minY: shareOf(minY, wanted.height),
          maxX: shareOf(maxX, wanted.width),
          maxY: shareOf(maxY, wanted.height),
        },
      };
    });
}
