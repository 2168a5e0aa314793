import simplify from 'simplify-js';
import type { Task } from '../../lib/tasks/task';
import { findCorners } from './find-corners';
import type { Border } from './follow-borders';

export interface Fit {
  /** Wiggles shorter than about four times this are smoothed away. Zero keeps every pixel step. */
  smoothingPx: number;
  /** The length over which a turn counts as a corner.  */
  cornerReachPx: number;
  tolerancePx: number;
}

/** A border as a smooth line of few points, x0, y0, x1, y1, …, with its ends and its corners left in place. */
export function* fitBorder(border: Border, width: number, fit: Fit): Task<number[]> {
  const { isLoop } = border;
  const { xs, ys } = placesOf(border, width);
  if (fit.smoothingPx === 0) return simplified(xs, ys, 1, 0.01);
  const pins = findCorners(xs, ys, fit.cornerReachPx, isLoop);
  yield;
  if (isLoop && pins.length === 0) return fitSpan(xs, ys, fit, true);
  const last = xs.length - 1;
  const stops = isLoop ? [...pins, pins[0] + last] : [0, ...pins, last];
  const line: number[] = [];
  for (let i = 1; i < stops.length; i++) {
    const span = fitSpan(stretch(xs, stops[i - 1], stops[i]), stretch(ys, stops[i - 1], stops[i]), fit, false);
    for (let at = i > 1 ? 2 : 0; at < span.length; at++) line.push(span[at]);
    yield;
  }
  return line;
}

function placesOf({ corners }: Border, width: number): { xs: Float32Array; ys: Float32Array } {
  const xs = new Float32Array(corners.length);
  const ys = new Float32Array(corners.length);
  for (let i = 0, count = corners.length; i < count; i++) {
    const y = (corners[i] / width) | 0;
    xs[i] = corners[i] - y * width;
    ys[i] = y;
  }
  return { xs, ys };
}

/** The values from `from` to `to` inclusive, going on past a loop's end. */
function stretch(values: Float32Array, from: number, to: number): Float32Array {
  if (to < values.length) return values.subarray(from, to + 1);
  const joined = new Float32Array(to - from + 1);
  joined.set(values.subarray(from));
  joined.set(values.subarray(1, to - values.length + 2), values.length - from);
  return joined;
}

function fitSpan(xs: Float32Array, ys: Float32Array, fit: Fit, isLoop: boolean): number[] {
  // A small loop must not be smoothed down to a point.
  const radius = Math.max(1, Math.round(Math.min(fit.smoothingPx, (xs.length - 1) / (isLoop ? 12 : 5))));
  const stride = Math.min(radius, 4);
  return simplified(smoothed(xs, radius, isLoop), smoothed(ys, radius, isLoop), stride, fit.tolerancePx);
}

/** Blurs, then adds back the blur of what was lost, so that curves do not shrink. Open ends stay where they are. */
function smoothed(values: Float32Array, radius: number, isLoop: boolean): Float32Array {
  const blurred = boxed(boxed(values, radius, isLoop), radius, isLoop);
  const last = values.length - 1;
  const lost = new Float32Array(last + 1);
  for (let i = 0; i <= last; i++) lost[i] = values[i] - blurred[i];
  const regained = boxed(boxed(lost, radius, isLoop), radius, isLoop);
  for (let i = 0; i <= last; i++) blurred[i] += regained[i];
  if (!isLoop) blurred[0] = values[0];
  blurred[last] = isLoop ? blurred[0] : values[last];
  return blurred;
}

/** A running mean. An open line is continued by its reflection through each end, which keeps a straight one straight. */
function boxed(values: Float32Array, radius: number, isLoop: boolean): Float32Array {
  const last = values.length - 1;
  const padded = new Float32Array(last + 2 * radius + 2);
  padded.set(values, radius);
  for (let i = 1; i <= radius; i++) {
    padded[radius - i] = isLoop ? values[last - i] : 2 * values[0] - values[i];
    padded[radius + last + i] = isLoop ? values[i] : 2 * values[last] - values[last - i];
  }
  const means = new Float32Array(last + 1);
  const span = 2 * radius + 1;
  let sum = 0;
  for (let i = 0; i < span; i++) sum += padded[i];
  for (let i = 0; i <= last; i++) {
    means[i] = sum / span;
    sum += padded[i + span] - padded[i];
  }
  return means;
}

function simplified(xs: Float32Array, ys: Float32Array, stride: number, tolerancePx: number): number[] {
  const last = xs.length - 1;
  const points = new Array<{ x: number; y: number }>(Math.ceil(last / stride) + 1);
  for (let i = 0, count = 0; i < last; i += stride) points[count++] = { x: xs[i], y: ys[i] };
  points[points.length - 1] = { x: xs[last], y: ys[last] };
  const line: number[] = [];
  for (const { x, y } of simplify(points, tolerancePx, true)) line.push(x, y);
  return line;
}
