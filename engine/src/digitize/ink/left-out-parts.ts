import simplify from 'simplify-js';
import type { ShapePart } from '../../design/artwork';
import { hexOfRgb } from '../../lib/colour/lab';
import type { Bounds } from '../../lib/geometry/bounds';
import { signedRingArea, transformRing, type Ring } from '../../lib/geometry/rings';
import type { Picture } from '../../lib/raster/picture';
import { traceContours } from '../../lib/raster/trace-contours';
import { inBands, type Task } from '../../lib/tasks/task';
import { Mark, REASON_OF_MARK } from '../paper/mark-codes';

const CELL_MM = 0.7;
const MOST_CELLS_PER_SIDE = 180;
/** For each code, the least that is worth showing, and how many of the largest. */
const SHOWN = new Map<number, { leastMm2: number; count: number }>([
  [Mark.Paper, { leastMm2: 12, count: 40 }],
  [Mark.Shadow, { leastMm2: 20, count: 20 }],
  [Mark.Ruling, { leastMm2: 2, count: 60 }],
  [Mark.Speck, { leastMm2: 0.4, count: 40 }],
  [Mark.Surroundings, { leastMm2: 2, count: 20 }],
]);

/** What was left out of a lifted drawing, in its pixels. Paper and shadow are given only within the drawing's box. */
export function* leftOutParts(lifted: Picture, boxPx: Bounds, pxPerMm: number): Task<ShapePart[]> {
  const sidePx = Math.max(lifted.width, lifted.height);
  const cellPx = Math.max(2, Math.round(CELL_MM * pxPerMm), Math.ceil(sidePx / MOST_CELLS_PER_SIDE));
  const [width, height] = [Math.floor(lifted.width / cellPx), Math.floor(lifted.height / cellPx)];
  // For each cell, the pixel in it whose code is highest: a mark comes before the paper around it.
  const picks = new Int32Array(width * height);
  const masks = new Map([...SHOWN.keys()].map((code) => [code, new Uint8Array(width * height)]));
  const seen = new Set<number>();
  yield* inBands(3 * width, height, (top, bottom) => {
    for (let y = top, cell = top * width; y < bottom; y++) {
      const isRowInBox = y * cellPx >= boxPx.minY && (y + 1) * cellPx <= boxPx.maxY;
      for (let x = 0; x < width; x++, cell++) {
        picks[cell] = highestIn(lifted, 4 * cellPx * (y * lifted.width + x), cellPx);
        const code = lifted.rgba[picks[cell] + 3];
        if (code <= Mark.Shadow && !(isRowInBox && x * cellPx >= boxPx.minX && (x + 1) * cellPx <= boxPx.maxX))
          continue;
        const mask = masks.get(code);
        if (!mask) continue;
        mask[cell] = 1;
        seen.add(code);
      }
    }
  });
  const parts: ShapePart[] = [];
  for (const code of seen) {
    const { leastMm2, count } = SHOWN.get(code)!;
    const leastCells = (leastMm2 * pxPerMm ** 2) / cellPx ** 2;
    const pieces = (yield* traceContours({ width, height, values: masks.get(code)! }, 0.4))
      .map((rings) => ({ rings, cells: Math.abs(signedRingArea(rings[0])) }))
      .filter(({ cells }) => cells >= leastCells)
      .sort((one, other) => other.cells - one.cells);
    for (const { rings } of pieces.slice(0, count)) {
      // A ring starts at the left edge of its first cell.
      const at = picks[Math.floor(rings[0][1]) * width + Math.floor(rings[0][0] + 0.5)];
      const [red, green, blue] = lifted.rgba.subarray(at, at + 3);
      parts.push({
        rgb: code === Mark.Paper ? '#ffffff' : code === Mark.Shadow ? '#b4b4b4' : hexOfRgb(red, green, blue),
        rings: rings.map((ring) => transformRing(simplified(ring), cellPx, 0, 0)),
        leftOut: REASON_OF_MARK.get(code),
      });
      yield;
    }
  }
  return parts;
}

/** Looks along a cell's middle row and column, which a line through the cell crosses. */
function highestIn({ width, rgba }: Picture, corner: number, cellPx: number): number {
  const middle = cellPx >> 1;
  let best = corner;
  for (let i = 0; i < cellPx; i++) {
    const inRow = corner + 4 * (middle * width + i);
    const inColumn = corner + 4 * (i * width + middle);
    if (rgba[inRow + 3] > rgba[best + 3]) best = inRow;
    if (rgba[inColumn + 3] > rgba[best + 3]) best = inColumn;
  }
  return best;
}

function simplified(ring: Ring): Ring {
  const points = Array.from({ length: ring.length / 2 }, (_, i) => ({ x: ring[2 * i], y: ring[2 * i + 1] }));
  const kept = simplify(points, 0.45, true);
  return kept.length < 4 ? ring : Float32Array.from(kept.flatMap(({ x, y }) => [x, y]));
}
