import type { Point } from './point';
import { ringBounds, signedRingArea, type Ring } from './rings';
import { scanRings } from './scanlines';

const PROBE_ROWS = 9;

/** Of an outer ring less its holes. */
export function areaOfRings([outer, ...holes]: Ring[]): number {
  return holes.reduce((rest, hole) => rest - Math.abs(signedRingArea(hole)), Math.abs(signedRingArea(outer)));
}

export function ringLength(ring: Ring): number {
  let length = 0;
  for (let i = 0, previous = ring.length - 2; i < ring.length; previous = i, i += 2) {
    length += Math.hypot(ring[i] - ring[previous], ring[i + 1] - ring[previous + 1]);
  }
  return length;
}

/** The width of a long strip that has this area and this much outline. */
export function meanWidthMm(rings: Ring[]): number {
  return (2 * areaOfRings(rings)) / rings.reduce((sum, ring) => sum + ringLength(ring), 0);
}

/** The middle of the widest stretch that a few level lines have inside the rings. */
export function innerPoint(rings: Ring[]): Point {
  const { minY, maxY } = ringBounds(rings[0]);
  const pitch = (maxY - minY) / PROBE_ROWS;
  const { rowStart, left, right, firstY } = scanRings(rings, { firstY: minY + pitch / 2, pitch, rowCount: PROBE_ROWS });
  let best = { x: rings[0][0], y: rings[0][1], width: 0 };
  for (let row = 0; row < PROBE_ROWS; row++) {
    // Rows near the top and bottom run along the edge, so the middle ones count for more.
    const weight = Math.min(row + 1, PROBE_ROWS - row);
    for (let span = rowStart[row]; span < rowStart[row + 1]; span++) {
      const width = weight * (right[span] - left[span]);
      if (width > best.width) best = { x: (left[span] + right[span]) / 2, y: firstY + row * pitch, width };
    }
  }
  return { x: best.x, y: best.y };
}

/** Zero inside, by the even-odd rule. */
export function distanceToRings(rings: Ring[], { x, y }: Point): number {
  let isInside = false;
  let leastSquared = Infinity;
  for (const ring of rings) {
    for (let i = 0, previous = ring.length - 2; i < ring.length; previous = i, i += 2) {
      const fromX = ring[previous] - x;
      const fromY = ring[previous + 1] - y;
      const dx = ring[i] - ring[previous];
      const dy = ring[i + 1] - ring[previous + 1];
      if (ring[previous + 1] > y !== ring[i + 1] > y && fromX - (fromY * dx) / dy > 0) isInside = !isInside;
      const along = Math.max(0, Math.min(1, -(fromX * dx + fromY * dy) / (dx * dx + dy * dy || 1)));
      leastSquared = Math.min(leastSquared, (fromX + along * dx) ** 2 + (fromY + along * dy) ** 2);
    }
  }
  return isInside ? 0 : Math.sqrt(leastSquared);
}
