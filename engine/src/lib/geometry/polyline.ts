/** Turns x0, y0, x1, y1, … clockwise on screen about the origin. */
export function turnPoints(points: ArrayLike<number>, angleRad: number): number[] {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  const turned: number[] = [];
  for (let i = 0, count = points.length; i < count; i += 2) {
    const x = points[i];
    const y = points[i + 1];
    turned[i] = x * cos - y * sin;
    turned[i + 1] = x * sin + y * cos;
  }
  return turned;
}

export function reversePoints(points: ArrayLike<number>): number[] {
  const reversed: number[] = [];
  for (let i = points.length - 2; i >= 0; i -= 2) reversed.push(points[i], points[i + 1]);
  return reversed;
}

/** `push(...points)` would overflow the stack on a long line. */
export function appendPoints(line: number[], points: ArrayLike<number>): void {
  for (let i = 0, count = points.length, at = line.length; i < count; i++) line[at++] = points[i];
}

/** The index of the x of the point nearest (x, y). */
export function nearestPointIndex(points: ArrayLike<number>, x: number, y: number): number {
  let nearest = 0;
  let least = Infinity;
  for (let i = 0, count = points.length; i < count; i += 2) {
    const dx = points[i] - x;
    const dy = points[i + 1] - y;
    if (dx * dx + dy * dy < least) {
      least = dx * dx + dy * dy;
      nearest = i;
    }
  }
  return nearest;
}

/** Adds the points that cut the way from a line's last point to (x, y) into equal parts, but not (x, y) itself. */
export function addPointsTowards(line: number[], x: number, y: number, parts: number): void {
  const fromX = line[line.length - 2];
  const fromY = line[line.length - 1];
  for (let part = 1; part < parts; part++)
    line.push(fromX + ((x - fromX) * part) / parts, fromY + ((y - fromY) * part) / parts);
}

/** Cuts a ring's long edges into equal parts no longer than `longest`. */
export function divideRing(ring: ArrayLike<number>, longest: number): Float32Array {
  const count = ring.length;
  const partCounts = new Int32Array(count / 2);
  let total = 0;
  for (let i = 0; i < count; i += 2) {
    const next = i + 2 < count ? i + 2 : 0;
    const dx = ring[next] - ring[i];
    const dy = ring[next + 1] - ring[i + 1];
    total += partCounts[i >> 1] = Math.ceil(Math.sqrt(dx * dx + dy * dy) / longest);
  }
  const divided = new Float32Array(2 * total);
  for (let i = 0, at = 0; i < count; i += 2) {
    const next = i + 2 < count ? i + 2 : 0;
    const x = ring[i];
    const y = ring[i + 1];
    const dx = ring[next] - x;
    const dy = ring[next + 1] - y;
    for (let part = 0, parts = partCounts[i >> 1]; part < parts; part++) {
      divided[at++] = x + (dx * part) / parts;
      divided[at++] = y + (dy * part) / parts;
    }
  }
  return divided;
}
