import { quantile } from '../../lib/raster/quantile';
import type { Task } from '../../lib/tasks/task';
import { BARE, MARGIN_PX, type LabelMap } from '../trace/label-map';
import type { Paper } from './find-paper';

/** The map as seen along one axis, so that the same code serves level and upright lines. */
interface View {
  values: Uint8Array;
  length: number;
  breadth: number;
  along: number;
  across: number;
  isOnSheet: (along: number, across: number) => boolean;
}

type Line = (along: number) => number;

/** Where along the picture to look for lines that cross all of it. */
const PROBES = [
  [0.12, 0.88],
  [0.24, 0.76],
  [0.05, 0.95],
  [0.09, 0.55],
  [0.45, 0.91],
];
const MOST_SLOPE = 0.25;
const MOST_WIDTH_PX = 7;
const MOST_CROSSINGS = 80;
/** Paper is never quite flat. */
const BEND_PX = 3;
const CHECKS = 50;
const MOST_MISSES = 14;
const END_CHECKS = 3;

/** Erases straight lines that run right across the sheet: margins, and ruling too dark to pass for grain. */
export function* eraseRuling({ width, height, values }: LabelMap, paper: Paper): Task<void> {
  const isOnSheet = (x: number, y: number): boolean =>
    paper.isOnSheet[
      Math.floor((y - MARGIN_PX) / paper.sidePx) * paper.width + Math.floor((x - MARGIN_PX) / paper.sidePx)
    ] === 1;
  const views: View[] = [
    { values, length: width, breadth: height, along: 1, across: width, isOnSheet },
    { values, length: height, breadth: width, along: width, across: 1, isOnSheet: (y, x) => isOnSheet(x, y) },
  ];
  for (const view of views) {
    for (const probes of PROBES) {
      const [near, far] = probes.map((share) => Math.round(share * view.length));
      const ends = crossings(view, far);
      for (const start of crossings(view, near)) {
        const lines = ends
          .filter((end) => Math.abs(end - start) <= MOST_SLOPE * (far - near))
          .map(
            (end): Line =>
              (along) =>
                Math.round(start + ((end - start) * (along - near)) / (far - near)),
          );
        const ruled = lines.find((line) => runsRightAcross(view, line));
        if (ruled) eraseLine(view, ruled);
        yield;
      }
    }
  }
}

/** The middles of the thin strokes that a cut across the view meets. */
function crossings(view: View, along: number): number[] {
  const found: number[] = [];
  for (let across = MARGIN_PX; across < view.breadth - MARGIN_PX; across++) {
    if (!isInked(view, along, across)) continue;
    const { from, to } = strokeAt(view, along, across);
    if (to - from <= MOST_WIDTH_PX) found.push((from + to - 1) / 2);
    across = to;
  }
  return found.slice(0, MOST_CROSSINGS);
}

function isInked(view: View, along: number, across: number): boolean {
  return across >= 0 && across < view.breadth && view.values[along * view.along + across * view.across] !== BARE;
}

function strokeAt(view: View, along: number, across: number): { from: number; to: number } {
  let [from, to] = [across, across];
  while (isInked(view, along, from - 1)) from--;
  while (isInked(view, along, to)) to++;
  return { from, to };
}

function nearestInk(view: View, along: number, across: number): number | undefined {
  for (let offset = 0; offset <= BEND_PX; offset++) {
    if (isInked(view, along, across + offset)) return across + offset;
    if (isInked(view, along, across - offset)) return across - offset;
  }
  return undefined;
}

function checkedPlaces(view: View): number[] {
  return Array.from(
    { length: CHECKS },
    (_, i) => MARGIN_PX + Math.floor(((i + 0.5) * (view.length - 2 * MARGIN_PX - 4)) / CHECKS),
  );
}

/** It reaches an edge of the sheet, mostly by itself, and may be lost for a while in a shadow. */
function runsRightAcross(view: View, line: Line): boolean {
  const hits: boolean[] = [];
  let [misses, alone] = [0, 0];
  for (const along of checkedPlaces(view)) {
    const across = line(along);
    if (!view.isOnSheet(along, across)) continue;
    const isHit = nearestInk(view, along, across) !== undefined;
    hits.push(isHit);
    if (!isHit && ++misses > MOST_MISSES) return false;
    if (isHit && !isInked(view, along, across - MOST_WIDTH_PX) && !isInked(view, along, across + MOST_WIDTH_PX))
      alone++;
  }
  const reachesEdge = [hits.slice(0, END_CHECKS), hits.slice(-END_CHECKS)].some((end) => end.every(Boolean));
  return reachesEdge && hits.length - misses > 0.6 * CHECKS && alone > 0.3 * hits.length;
}

/** Leaves the line wherever a stroke that crosses or follows it makes it wider. */
function eraseLine(view: View, line: Line): void {
  const strokeOn = (along: number) => {
    const across = nearestInk(view, along, line(along));
    return across === undefined ? { from: 0, to: 0 } : strokeAt(view, along, across);
  };
  const widths = checkedPlaces(view)
    .map(strokeOn)
    .map(({ from, to }) => to - from);
  const widestPx = Math.min(MOST_WIDTH_PX, quantile(widths, 0.4) + 1);
  for (let along = 0; along < view.length; along++) {
    const { from, to } = strokeOn(along);
    if (to - from > widestPx) continue;
    for (let across = from; across < to; across++) view.values[along * view.along + across * view.across] = BARE;
  }
}
