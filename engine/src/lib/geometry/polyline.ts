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

/** Cuts a ring's long edges into equal parts no longer than `longest`. */
export function divideRing(ring: ArrayLike<number>, longest: number): Float32Array {
  const divided: number[] = [];
  for (let i = 0; i < ring.length; i += 2) {
    const x = ring[i];
    const y = ring[i + 1];
    const dx = ring[(i + 2) % ring.length] - x;
    const dy = ring[(i + 3) % ring.length] - y;
    const parts = Math.ceil(Math.sqrt(dx * dx + dy * dy) / longest);
    for (let part = 0; part < parts; part++) divided.push(x + (dx * part) / parts, y + (dy * part) / parts);
  }
  return new Float32Array(divided);
}
