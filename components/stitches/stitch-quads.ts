import { Command, UNITS_PER_MM, type Pattern } from '@embroidery/engine/design';

export interface Point {
  x: number;
  y: number;
}

/** Four corners a stitch, as Skia takes them. */
export interface Quads {
  positions: Point[];
  textures: Point[];
  indices: number[];
}

/** Well within 16-bit indices, and few enough for a hole's number to share a float with a place on its stitch. */
export const HOLES_PER_BATCH = 2048;
/** How far a quad reaches past its stitch on every side: half a thread, and its shadow. */
export const QUAD_MARGIN_MM = 0.5;
export const DIRECTION_STEPS = 64;
export const LENGTH_STEPS = 63;
export const LONGEST_STITCH_MM = 12.7;

const makePoints = (): Point[] => Array.from({ length: 4 * HOLES_PER_BATCH }, () => ({ x: 0.5, y: 0.5 }));
const QUAD_TRIANGLES = [0, 1, 2, 2, 1, 3];

// Skia takes only arrays of points, and copies them. One pool spares Hermes millions of short-lived objects.
let pool: Quads | undefined;

function sharedPool(): Quads {
  pool ??= {
    positions: makePoints(),
    textures: makePoints(),
    indices: Array.from({ length: 6 * HOLES_PER_BATCH }, (_, i) => 4 * Math.floor(i / 6) + QUAD_TRIANGLES[i % 6]),
  };
  return pool;
}

/**
 * A quad for each stitch that ends at the holes `start` to `end`, in millimetres; valid until the next call.
 * Texture coordinates point into a grid of 2 × 2 cells: the column is the hole's number in the batch, the row packs
 * the stitch's length and direction, and the middle of the cell spans the quad. The shaders unpack them.
 */
export function stitchQuads({ x, y, commands }: Pattern, start: number, end: number): Quads {
  const { positions, textures, indices } = sharedPool();
  const { sqrt, atan2, PI } = Math;
  const stitch = Command.Stitch;
  let count = 0;
  for (let hole = start; hole < end; hole++) {
    if (commands[hole] !== stitch) continue;
    // A thread looks the same from either end, so every stitch is made to point downwards.
    const from = y[hole] < y[hole - 1] ? hole : hole - 1;
    const to = 2 * hole - 1 - from;
    const fromX = x[from] / UNITS_PER_MM;
    const fromY = y[from] / UNITS_PER_MM;
    const dx = x[to] / UNITS_PER_MM - fromX;
    const dy = y[to] / UNITS_PER_MM - fromY;
    const lengthMm = sqrt(dx * dx + dy * dy);
    if (lengthMm === 0) continue;

    const alongX = (dx * QUAD_MARGIN_MM) / lengthMm;
    const alongY = (dy * QUAD_MARGIN_MM) / lengthMm;
    const lengthStep =
      lengthMm < LONGEST_STITCH_MM ? (sqrt(lengthMm / LONGEST_STITCH_MM) * LENGTH_STEPS + 0.5) | 0 : LENGTH_STEPS;
    const directionStep = ((atan2(dy, dx) / PI) * (DIRECTION_STEPS - 1) + 0.5) | 0;
    const cellX = 2 * (hole - start) + 0.5;
    const cellY = 2 * (lengthStep * DIRECTION_STEPS + directionStep) + 0.5;
    for (let corner = 0; corner < 4; corner++) {
      const atEnd = corner >> 1;
      const side = corner & 1 ? 1 : -1;
      const position = positions[count];
      position.x = (atEnd ? fromX + dx + alongX : fromX - alongX) - side * alongY;
      position.y = (atEnd ? fromY + dy + alongY : fromY - alongY) + side * alongX;
      const texture = textures[count++];
      texture.x = cellX + atEnd;
      texture.y = cellY + (corner & 1);
    }
  }
  return {
    positions: positions.slice(0, count),
    textures: textures.slice(0, count),
    indices: indices.slice(0, 1.5 * count),
  };
}
