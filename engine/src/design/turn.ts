/** The cosine and sine of a clockwise turn. They are exact at right angles, where a turn must move no hole off its grid. */
export function turnOf(angleDeg: number): { cos: number; sin: number } {
  'worklet';
  const radians = (angleDeg * Math.PI) / 180;
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  return angleDeg % 90 === 0 ? { cos: Math.round(cos), sin: Math.round(sin) } : { cos, sin };
}

/** The same direction, from above -180 up to 180. */
export function normalAngleDeg(angleDeg: number): number {
  'worklet';
  return angleDeg - 360 * Math.ceil((angleDeg - 180) / 360);
}
