const KEYS_PER_MM = 1000;
const KEYS_PER_ROW = 2 ** 24;

/** Names an edge by its middle, which is the same from either side. */
export function edgeKey(fromX: number, fromY: number, toX: number, toY: number): number {
  return Math.round((fromX + toX) * KEYS_PER_MM) + Math.round((fromY + toY) * KEYS_PER_MM) * KEYS_PER_ROW;
}
