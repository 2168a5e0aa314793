import { reversePoints } from './polyline';
import { signedRingArea, type Ring } from './rings';

/** Winds the outer ring clockwise on screen and the holes the other way, so that an edge (dx, dy) faces out along (dy, -dx). */
export function orientRings(rings: Ring[]): Ring[] {
  return rings.map((ring, index) =>
    signedRingArea(ring) > 0 === (index === 0) ? ring : new Float32Array(reversePoints(ring)),
  );
}

/** Below this cosine a corner gets a point of its own, or its bevel would pass close to the vertex. */
const SHARP_CORNER_COSINE = 0.7;

/**
 * Moves each edge of an oriented ring outwards by its own distance, or inwards by a negative one.
 * The result crosses itself, and is right only under the `positive` fill rule.
 */
export function offsetRing(ring: Ring, distanceOfEdge: (edge: number) => number): number[] {
  const moved: number[] = [];
  const count = ring.length / 2;
  let lastX = 0;
  let lastY = 0;
  // The first edge is visited twice, to close the corner where it starts.
  for (let step = 0; step <= count; step++) {
    const edge = step % count;
    const x = ring[2 * edge];
    const y = ring[2 * edge + 1];
    const dx = ring[2 * ((edge + 1) % count)] - x;
    const dy = ring[2 * ((edge + 1) % count) + 1] - y;
    const length = Math.sqrt(dx * dx + dy * dy);
    if (length === 0) continue;
    const distance = distanceOfEdge(edge);
    const outX = (dy / length) * distance;
    const outY = (-dx / length) * distance;
    const isFolding = (lastX * outY - lastY * outX) * distance < 0;
    if (isFolding) moved.push(x, y);
    else if (lastX * outX + lastY * outY < SHARP_CORNER_COSINE * distance * distance) {
      const reach = Math.abs(distance) / (Math.hypot(lastX + outX, lastY + outY) || 1);
      moved.push(x + (lastX + outX) * reach, y + (lastY + outY) * reach);
    }
    if (step < count) moved.push(x + outX, y + outY, x + dx + outX, y + dy + outY);
    lastX = outX;
    lastY = outY;
  }
  return moved;
}
