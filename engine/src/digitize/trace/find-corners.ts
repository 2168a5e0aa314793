const LEAST_TURN_RAD = 0.6;
/** A curve turns twice as much over twice the reach; a corner hardly more. */
const LEAST_CONCENTRATION = 0.72;

/** The positions on a staircase of pixel steps where it turns sharply. A loop repeats its first point at the end. */
export function findCorners(xs: Float32Array, ys: Float32Array, reach: number, isLoop: boolean): number[] {
  const count = xs.length - 1;
  if (count < (isLoop ? 6 : 2) * reach) return [];
  const turnAt = (at: number, span: number): number => {
    const before = at >= span ? at - span : isLoop ? at - span + count : 0;
    const after = at + span <= count ? at + span : isLoop ? at + span - count : count;
    const inX = xs[at] - xs[before];
    const inY = ys[at] - ys[before];
    const outX = xs[after] - xs[at];
    const outY = ys[after] - ys[at];
    return Math.atan2(inX * outY - inY * outX, inX * outX + inY * outY);
  };

  const candidates: { at: number; turn: number }[] = [];
  for (let at = isLoop ? 0 : reach, end = isLoop ? count : count - reach; at < end; at++) {
    const near = turnAt(at, reach);
    if (near < LEAST_TURN_RAD && near > -LEAST_TURN_RAD) continue;
    const far = turnAt(at, 2 * reach) * Math.sign(near);
    if (far > LEAST_TURN_RAD * 0.8) candidates.push({ at, turn: Math.abs(near) + far / 4 });
  }

  const taken = new Uint8Array(count);
  const corners: number[] = [];
  for (const { at } of candidates.sort((one, other) => other.turn - one.turn)) {
    if (taken[at]) continue;
    for (let offset = -reach; offset <= reach; offset++) taken[(at + offset + count) % count] = 1;
    if (Math.abs(turnAt(at, reach)) >= LEAST_CONCENTRATION * Math.abs(turnAt(at, 2 * reach))) corners.push(at);
  }
  return corners.sort((one, other) => one - other);
}
