export interface Point {
  x: number;
  y: number;
}

export function distanceBetween(a: Point, b: Point): number {
  // Math.hypot is several times slower on Hermes.
  const dx = a.x - b.x;
  const dy = a.y - b.y;
  return Math.sqrt(dx * dx + dy * dy);
}
