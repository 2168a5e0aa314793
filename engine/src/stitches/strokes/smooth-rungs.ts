import type { Task } from '../../lib/tasks/task';
import { pointBetween } from './rungs';
import type { EdgePoint, Rung } from './stroke-network';

/** A turn of the stitches is spread this many widths each way. */
const SPREAD_WIDTHS = 0.6;
const LEAST_SPREAD_MM = 0.7;

/** How far each rail has moved at each rung, counted square to the rungs, so that a step sideways counts nothing. */
export function railAdvances(rungs: Rung[]): { leftMm: Float64Array; rightMm: Float64Array; widthMm: Float64Array } {
  const leftMm = new Float64Array(rungs.length);
  const rightMm = new Float64Array(rungs.length);
  const widthMm = new Float64Array(rungs.length);
  for (let i = 1, count = rungs.length; i < count; i++) {
    const { left, right } = rungs[i];
    const before = rungs[i - 1];
    const acrossX = right.x - left.x + before.right.x - before.left.x;
    const acrossY = right.y - left.y + before.right.y - before.left.y;
    const length = Math.sqrt(acrossX * acrossX + acrossY * acrossY) || 1;
    const leftStep = ((left.x - before.left.x) * acrossY - (left.y - before.left.y) * acrossX) / length;
    const rightStep = ((right.x - before.right.x) * acrossY - (right.y - before.right.y) * acrossX) / length;
    leftMm[i] = leftMm[i - 1] + (leftStep > 1e-6 ? leftStep : 1e-6);
    rightMm[i] = rightMm[i - 1] + (rightStep > 1e-6 ? rightStep : 1e-6);
    widthMm[i] = length / 2;
  }
  return { leftMm, rightMm, widthMm };
}

/** The mean of a piecewise linear function over a window round each of its points. Windows shrink to nothing at the ends. */
function windowMeans(at: Float64Array, values: Float64Array, reach: Float64Array): Float64Array {
  const last = at.length - 1;
  const sums = new Float64Array(at.length);
  for (let i = 1; i <= last; i++) sums[i] = sums[i - 1] + ((values[i] + values[i - 1]) / 2) * (at[i] - at[i - 1]);
  const means = values.slice();
  for (let i = 1, low = 0, high = 0; i < last; i++) {
    const half = Math.min(reach[i], at[i], at[last] - at[i]);
    if (half < 1e-3) continue;
    const from = at[i] - half;
    const to = at[i] + half;
    while (low > 0 && at[low] > from) low--;
    while (at[low + 1] < from) low++;
    while (high > 0 && at[high] > to) high--;
    while (high < last - 1 && at[high + 1] < to) high++;
    const lowPart = from - at[low];
    const highPart = to - at[high];
    const lowSlope = (values[low + 1] - values[low]) / (at[low + 1] - at[low]);
    const highSlope = (values[high + 1] - values[high]) / (at[high + 1] - at[high]);
    const lowSum = sums[low] + (values[low] + (lowSlope * lowPart) / 2) * lowPart;
    const highSum = sums[high] + (values[high] + (highSlope * highPart) / 2) * highPart;
    means[i] = (highSum - lowSum) / (2 * half);
  }
  return means;
}

/** The points of a rail that lead the middle, or with a side of -1 trail it, and never go back. */
function railPoints(
  rail: EdgePoint[],
  advanceMm: Float64Array,
  middleMm: Float64Array,
  leadMm: Float64Array,
  side: number,
): EdgePoint[] {
  const points = rail.slice();
  for (let i = 0, count = rail.length, from = 0, reachedMm = 0; i < count; i++) {
    const wantedMm = middleMm[i] + side * leadMm[i];
    if (wantedMm > reachedMm) reachedMm = wantedMm;
    while (from < count - 2 && advanceMm[from + 1] < reachedMm) from++;
    const share = (reachedMm - advanceMm[from]) / (advanceMm[from + 1] - advanceMm[from]);
    points[i] = pointBetween(rail[from], rail[from + 1], share < 1 ? share : 1);
  }
  return points;
}

/** Slides the rungs' feet along the rails so that the stitches turn gradually and never cross. */
export function* smoothRungs(rungs: Rung[]): Task<Rung[]> {
  if (rungs.length < 3) return rungs;
  const { leftMm, rightMm, widthMm } = railAdvances(rungs);
  const count = rungs.length;
  const [middleMm, leadMm, spreadMm] = [0, 1, 2].map(() => new Float64Array(count));
  for (let i = 0; i < count; i++) {
    middleMm[i] = (leftMm[i] + rightMm[i]) / 2;
    leadMm[i] = middleMm[i] - rightMm[i];
    spreadMm[i] = Math.max(LEAST_SPREAD_MM, SPREAD_WIDTHS * widthMm[i]);
  }
  const evenSpreadMm = windowMeans(middleMm, spreadMm, spreadMm);
  yield;
  const evenLeadMm = windowMeans(middleMm, windowMeans(middleMm, leadMm, evenSpreadMm), evenSpreadMm);
  yield;
  const lefts = railPoints(
    rungs.map(({ left }) => left),
    leftMm,
    middleMm,
    evenLeadMm,
    1,
  );
  const rights = railPoints(
    rungs.map(({ right }) => right),
    rightMm,
    middleMm,
    evenLeadMm,
    -1,
  );
  return lefts.map((left, i) => ({ left, right: rights[i] }));
}
