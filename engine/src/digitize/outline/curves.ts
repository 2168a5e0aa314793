import { distanceBetween, type Point } from '../../lib/geometry/point';
import type { Ring } from '../../lib/geometry/rings';
import { heading, pointBetween } from '../../lib/geometry/vectors';

export function pointsOfRing(ring: Ring): Point[] {
  return Array.from({ length: ring.length / 2 }, (_, i) => ({ x: ring[2 * i], y: ring[2 * i + 1] }));
}

export function ringOfPoints(points: Point[]): Ring {
  const ring = new Float32Array(2 * points.length);
  points.forEach(({ x, y }, i) => ring.set([x, y], 2 * i));
  return ring;
}

/** The same line with a point every `spacing` or a little less. Both ends are kept. */
export function evenlySpaced(line: Point[], spacing: number): Point[] {
  const steps = line.slice(1).map((point, i) => distanceBetween(line[i], point));
  const length = steps.reduce((sum, step) => sum + step, 0);
  const count = Math.max(1, Math.ceil(length / spacing));
  const points = [line[0]];
  for (let i = 0, passed = 0; i < steps.length; passed += steps[i++]) {
    while (points.length < count && (points.length * length) / count < passed + steps[i]) {
      points.push(pointBetween(line[i], line[i + 1], ((points.length * length) / count - passed) / steps[i]));
    }
  }
  return [...points, line[line.length - 1]];
}

/** Averages each point with up to `reach` on either side, the nearer ones counting more. An open line's ends stay. */
export function smoothed(line: Point[], reach: number, isClosed = false): Point[] {
  const count = line.length;
  return line.map((_, i) => {
    const span = Math.min(reach, isClosed ? count >> 3 : Math.min(i, count - 1 - i));
    let [x, y] = [0, 0];
    for (let offset = -span; offset <= span; offset++) {
      const point = line[(i + offset + count) % count];
      const weight = (span + 1 - Math.abs(offset)) / ((span + 1) * (span + 1));
      x += weight * point.x;
      y += weight * point.y;
    }
    return { x, y };
  });
}

/** A line through a few points, with its corners eased over `reach`. */
export const flowing = (line: Point[], reach = 3): Point[] => smoothed(evenlySpaced(line, 1), reach);

export const closed = (ring: Point[]): Point[] => [...ring, ring[0]];

/** Where the points of half a round cap lie, as shares of a half turn. */
const CAP_SHARES = [0.25, 0.5, 0.75];

/** The area that a round pen covers along a line, by the non-zero rule. It runs clockwise on screen. */
export function bandAlong(line: Point[], width: number): Point[] {
  const side = (points: Point[]): Point[] => {
    const last = points.length - 1;
    const offset = (i: number, turnShare: number): Point => {
      const way = heading(points[Math.max(0, i - 1)], points[Math.min(last, i + 1)]);
      const [out, ahead] = [Math.cos(Math.PI * turnShare), Math.sin(Math.PI * turnShare)].map((v) => (v * width) / 2);
      return { x: points[i].x + out * way.y + ahead * way.x, y: points[i].y - out * way.x + ahead * way.y };
    };
    return [...points.map((_, i) => offset(i, 0)), ...CAP_SHARES.map((share) => offset(last, share))];
  };
  return [...side(line), ...side([...line].reverse())];
}
