import { ringBounds, type Ring } from '../../src/lib/geometry/rings';
import { frameAround, paintRings, rasterize } from '../../src/lib/raster/rasterize';
import { finish } from '../../src/lib/tasks/task';
import { sewNetwork } from '../../src/stitches/strokes/sew-network';
import { splitByWidth } from '../../src/stitches/strokes/split-by-width';
import type { StrokeStyle } from '../../src/stitches/strokes/stroke-network';

const PIXEL_MM = 0.2;
const MARGIN_PX = 20;
const PIXELS_PER_CELL = 5;
const SHORTEST_MM = 0.5;

/** Every offset within the margin, nearest first. */
const OFFSETS = Array.from({ length: 19 * 19 }, (_, i) => ({ x: (i % 19) - 9, y: Math.floor(i / 19) - 9 }))
  .map(({ x, y }) => ({ x, y, mm: Math.hypot(x, y) * PIXEL_MM }))
  .sort((a, b) => a.mm - b.mm);

/** How far the worst pixel of `from` lies from any pixel of `to`. */
function farthestMm(from: Uint8Array, to: Uint8Array, width: number) {
  let worst = 0;
  for (let pixel = 0; pixel < from.length; pixel++) {
    if (!from[pixel] || to[pixel]) continue;
    worst = Math.max(worst, OFFSETS.find(({ x, y }) => to[pixel + y * width + x])?.mm ?? Infinity);
  }
  return worst;
}

/** The most that any 2 mm patch of 1 mm cells holds, for each square millimetre. */
function peak(cells: Float32Array, width: number) {
  let most = 0;
  for (let i = 0; i + width + 1 < cells.length; i++) {
    most = Math.max(most, (cells[i] + cells[i + 1] + cells[i + width] + cells[i + width + 1]) / 4);
  }
  return most;
}

/** Sews one shape's strokes from corner to corner and measures them. Its wide parts count as covered. */
export function measureStrokes(rings: Ring[], style: StrokeStyle) {
  const bounds = ringBounds(rings[0]);
  const { wide, networks } = finish(splitByWidth(rings, style));
  const frame = frameAround(bounds, PIXEL_MM, MARGIN_PX);
  const { width, height, originX, originY } = frame;
  const sewn = { ...frame, values: new Uint8Array(width * height) };
  const cellsAcross = Math.ceil(width / PIXELS_PER_CELL);
  const threadCells = new Float32Array(cellsAcross * Math.ceil(height / PIXELS_PER_CELL));
  const holeCells = threadCells.slice();
  const cellAt = (x: number, y: number) => Math.floor(y - originY) * cellsAcross + Math.floor(x - originX);
  for (const network of networks) {
    const holes = finish(sewNetwork(network, { x: bounds.minX, y: bounds.maxY }, { x: bounds.maxX, y: bounds.minY }));
    if (!holes.every(Number.isFinite)) throw new Error('A hole is not a number');
    for (let i = 2, x = holes[0], y = holes[1]; i < holes.length; i += 2) {
      const lengthMm = Math.hypot(holes[i] - x, holes[i + 1] - y);
      if (lengthMm < SHORTEST_MM) continue;
      const steps = Math.ceil((1.5 * lengthMm) / PIXEL_MM);
      for (let step = 0.5; step < steps; step++) {
        const atX = x + ((holes[i] - x) * step) / steps;
        const atY = y + ((holes[i + 1] - y) * step) / steps;
        sewn.values[Math.floor((atY - originY) / PIXEL_MM) * width + Math.floor((atX - originX) / PIXEL_MM)] = 1;
        threadCells[cellAt(atX, atY)] += lengthMm / steps;
      }
      x = holes[i];
      y = holes[i + 1];
      holeCells[cellAt(x, y)]++;
    }
  }
  const wanted = rasterize(rings, frame).values;
  // A hairline can fall between pixel centres, so its outline counts too.
  const near = wanted.slice();
  for (const ring of rings) {
    ring.forEach((_, i) => {
      if (i % 2) return;
      const [dx, dy] = [ring[(i + 2) % ring.length] - ring[i], ring[(i + 3) % ring.length] - ring[i + 1]];
      for (let share = 0; share < 1; share += PIXEL_MM / Math.hypot(dx, dy)) {
        const row = Math.floor((ring[i + 1] + dy * share - originY) / PIXEL_MM);
        near[row * width + Math.floor((ring[i] + dx * share - originX) / PIXEL_MM)] = 1;
      }
    });
  }
  for (const area of wide) paintRings(sewn, area, 1);
  return {
    wide,
    networks,
    /** How far the barest point of the shape is from a stitch. */
    gapMm: farthestMm(wanted, sewn.values, width),
    /** How far any stitch lies outside the shape. */
    strayMm: farthestMm(sewn.values, near, width),
    peakThreadPerMm2: peak(threadCells, cellsAcross),
    peakHolesPerMm2: peak(holeCells, cellsAcross),
  };
}
