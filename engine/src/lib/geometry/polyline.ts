/** Turns x0, y0, x1, y1, … clockwise on screen about the origin. */
export function turnPoints(points: ArrayLike<number>, angleRad: number): number[] {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  const turned: number[] = [];
  for (let i = 0; i < points.length; i += 2) {
    const x = points[i];
    const y = points[i + 1];
    turned.push(x * cos - y * sin, x * sin + y * cos);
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
  for (let i = 0; i < points.length; i += 2) line.push(points[i], points[i + 1]);
}

/** The index of the x of the point nearest (x, y). */
export function nearestPointIndex(points: ArrayLike<number>, x: number, y: number): number {
  let nearest = 0;
  let least = Infinity;
  for (let i = 0; i < points.length; i += 2) {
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
  const divided: number[] = [];
  for (let i = 0; i < ring.length; i += 2) {
    const nextX = ring[(i + 2) % ring.length];
    const nextY = ring[(i + 3) % ring.length];
    const dx = nextX - ring[i];
    const dy = nextY - ring[i + 1];
    if (dx === 0 && dy === 0) continue;
    divided.push(ring[i], ring[i + 1]);
    addPointsTowards(divided, nextX, nextY, Math.ceil(Math.sqrt(dx * dx + dy * dy) / longest));
  }
  return new Float32Array(divided);
}
