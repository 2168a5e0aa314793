import type { Path } from 'fontkit';
import type { Ring } from '../../lib/geometry/rings';

const TOLERANCE_MM = 0.015;
/** Keeps a tight curve from being taken for a corner. */
const STEP_TURN_RAD = 0.35;

function turnRad(ax: number, ay: number, bx: number, by: number): number {
  return Math.abs(Math.atan2(ax * by - ay * bx, ax * bx + ay * by));
}

function addCubic(points: number[], [x1, y1, x2, y2, x3, y3]: number[]): void {
  const x0 = points[points.length - 2];
  const y0 = points[points.length - 1];
  const bend = Math.max(Math.hypot(x0 - 2 * x1 + x2, y0 - 2 * y1 + y2), Math.hypot(x1 - 2 * x2 + x3, y1 - 2 * y2 + y3));
  const stepsToFit = Math.sqrt((0.75 * bend) / TOLERANCE_MM);
  const stepsToTurn = turnRad(x1 - x0, y1 - y0, x3 - x2, y3 - y2) / STEP_TURN_RAD;
  const steps = Math.max(1, Math.ceil(Math.max(stepsToFit, Math.min(stepsToTurn, 2 * stepsToFit))));
  for (let step = 1; step <= steps; step++) {
    const t = step / steps;
    const u = 1 - t;
    points.push(
      u * u * (u * x0 + 3 * t * x1) + t * t * (3 * u * x2 + t * x3),
      u * u * (u * y0 + 3 * t * y1) + t * t * (3 * u * y2 + t * y3),
    );
  }
}

function addQuadratic(points: number[], [controlX, controlY, x, y]: number[]): void {
  const towardsControl = (value: number, control: number): number => (value + 2 * control) / 3;
  const firstX = towardsControl(points[points.length - 2], controlX);
  const firstY = towardsControl(points[points.length - 1], controlY);
  addCubic(points, [firstX, firstY, towardsControl(x, controlX), towardsControl(y, controlY), x, y]);
}

/** A glyph's contours as polygons. They keep their winding and may overlap. */
export function flattenPath({ commands }: Path): Ring[] {
  const contours: number[][] = [];
  for (const { command, args } of commands) {
    if (command === 'moveTo' || contours.length === 0) contours.push([]);
    const points = contours[contours.length - 1];
    if (command === 'bezierCurveTo') addCubic(points, args);
    else if (command === 'quadraticCurveTo') addQuadratic(points, args);
    else points.push(...args);
  }
  return contours.filter((points) => points.length >= 6).map((points) => Float32Array.from(points));
}
