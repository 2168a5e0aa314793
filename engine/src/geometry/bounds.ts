export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function joinBounds(boxes: Bounds[]): Bounds {
  const joined = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const box of boxes) {
    joined.minX = Math.min(joined.minX, box.minX);
    joined.minY = Math.min(joined.minY, box.minY);
    joined.maxX = Math.max(joined.maxX, box.maxX);
    joined.maxY = Math.max(joined.maxY, box.maxY);
  }
  return joined;
}

export function longestSide({ minX, minY, maxX, maxY }: Bounds): number {
  return Math.max(maxX - minX, maxY - minY);
}
