import { quantile } from '../../lib/raster/quantile';
import type { Task } from '../../lib/tasks/task';
import { Mark } from './mark-codes';
import type { Ink } from './measure-ink';
import { depthOf, findStraightLines, SIDE_PX, slopeOf, type StraightLine, type View } from './straight-lines';

const LEAST_DEPTH = 7;
/** Ruling is at least this many long parallel lines that reach the sheet's edge, over this share of its breadth. */
const LEAST_LINES = 4;
const LEAST_SPREAD = 0.35;
const LEAST_LENGTH_SHARE = 0.2;
const EDGE_SHARE = 0.06;
/** Perspective fans the lines out by this much slope. */
const SLOPE_SPREAD = 0.09;
/** A line this many times darker than the ruling was drawn. */
const DRAWN_DEPTH = 1.7;
/** Ruling darker than this could be a pen, so only lines that reach the edge are taken for it. */
const PEN_DEPTH = 90;
const MARGIN_LENGTH_SHARE = 0.6;

interface Ruling {
  slope: number;
  depth: number;
}

/**
 * Clears printed lines from the density and marks them as ruling. One straight line is never ruling, so a child's
 * ground and ceiling stay. Returns the ruling's density, or zero.
 */
export function* eraseRuling(ink: Ink): Task<number> {
  const { width, height, values } = ink.density;
  const views: View[] = [
    { values, length: width, breadth: height, along: 1, across: width },
    { values, length: height, breadth: width, along: width, across: 1 },
  ];
  const found: { view: View; lines: StraightLine[]; ruling?: Ruling }[] = [];
  for (const view of views) {
    const lines = yield* findStraightLines(view, Math.max(LEAST_DEPTH, 2 * ink.grain));
    const long = lines.filter((line) => lengthShare(line, view) >= LEAST_LENGTH_SHARE && edgesReached(line, view, ink));
    const ruling = rulingAmong(long, view);
    // A grid that was made on a computer, in full ink, is the design.
    found.push({ view, lines, ruling: ruling && (ink.grain > 0 || ruling.depth < PEN_DEPTH) ? ruling : undefined });
  }
  if (found.every(({ ruling }) => !ruling)) return 0;
  for (const { view, lines, ruling } of found) {
    for (const line of lines) {
      const edges = edgesReached(line, view, ink);
      const isMargin = edges === 2 && lengthShare(line, view) >= MARGIN_LENGTH_SHARE;
      const isRuled = ruling && isLike(line, ruling) && (edges > 0 || ruling.depth < PEN_DEPTH);
      // A pen may have followed the line for most of its length, so a margin is judged by its faintest stretch.
      if (isRuled || isMargin) eraseLine(line, isRuled ? depthOf(line) : 1.3 * quantile(line.depths, 0.08), view, ink);
      yield;
    }
  }
  return Math.max(...found.map(({ ruling }) => ruling?.depth ?? 0));
}

function lengthShare({ alongs }: StraightLine, { length }: View): number {
  return (alongs[alongs.length - 1] - alongs[0]) / length;
}

function edgesReached({ alongs, acrosses }: StraightLine, view: View, { onWhite }: Ink): number {
  const isBeyond = (end: number, outwards: number): boolean => {
    const along = Math.round(alongs[end] + outwards * EDGE_SHARE * view.length);
    const alpha = onWhite.rgba[4 * (along * view.along + acrosses[end] * view.across) + 3];
    return along < 0 || along >= view.length || alpha === Mark.Nothing;
  };
  return Number(isBeyond(0, -1)) + Number(isBeyond(alongs.length - 1, 1));
}

function isLike(line: StraightLine, { slope, depth }: Ruling): boolean {
  return Math.abs(slopeOf(line) - slope) <= SLOPE_SPREAD && depthOf(line) <= DRAWN_DEPTH * depth;
}

function rulingAmong(long: StraightLine[], view: View): Ruling | undefined {
  const slopes = long.map((line) => slopeOf(line));
  const ruling = { slope: quantile(slopes, 0.5), depth: quantile(long.map(depthOf), 0.5) };
  const places = long
    .filter((line) => isLike(line, ruling))
    .map(({ alongs, acrosses }) => acrosses[0] - ruling.slope * alongs[0])
    .sort((one, other) => one - other)
    .filter((place, i, all) => i === 0 || place - all[i - 1] > 3 * SIDE_PX);
  const isSpread = places[places.length - 1] - places[0] >= LEAST_SPREAD * view.breadth;
  return places.length >= LEAST_LINES && isSpread ? ruling : undefined;
}

function isCrossedAslant({ values, along, across }: View, middle: number, leastDensity: number): boolean {
  for (let shift = -2 * SIDE_PX; shift <= 2 * SIDE_PX; shift += 2) {
    const step = (SIDE_PX + 1) * across + shift * along;
    if (values[middle - step] > leastDensity && values[middle + step] > leastDensity) return true;
  }
  return false;
}

/** Leaves the line wherever a stroke crosses it or is darker than it. */
function eraseLine(line: StraightLine, depth: number, view: View, { onWhite, faintest }: Ink): void {
  const { alongs, acrosses } = line;
  const { values, across: step } = view;
  const mostDensity = Math.min(DRAWN_DEPTH * depth, depth + PEN_DEPTH / 2) + faintest / 2;
  const overshootPx = Math.ceil(view.length * EDGE_SHARE * 0.5);
  const end = Math.min(view.length - 1, alongs[alongs.length - 1] + overshootPx);
  const slope = slopeOf(line);
  for (let along = Math.max(0, alongs[0] - overshootPx), i = 0; along <= end; along++) {
    while (i + 1 < alongs.length && alongs[i + 1] <= along) i++;
    const isBetween = along >= alongs[0] && i + 1 < alongs.length;
    const heading = isBetween ? (acrosses[i + 1] - acrosses[i]) / (alongs[i + 1] - alongs[i]) : slope;
    const across = Math.round(acrosses[i] + heading * (along - alongs[i]));
    if (across <= SIDE_PX || across >= view.breadth - SIDE_PX - 1) continue;
    const middle = along * view.along + across * step;
    const before = values[middle - (SIDE_PX + 1) * step];
    const after = values[middle + (SIDE_PX + 1) * step];
    const under = Math.min(before, after);
    if (under >= faintest && values[middle] <= under + mostDensity) {
      // Under colouring, the line takes the colour beside it.
      for (let offset = 1 - SIDE_PX; offset < SIDE_PX; offset++) {
        const [at, side] = [middle + offset * step, middle + (offset < 0 ? -1 : 1) * (SIDE_PX + 1) * step];
        if (values[at] > values[side]) onWhite.rgba.copyWithin(4 * at, 4 * side, 4 * side + 3);
      }
      continue;
    }
    if (isCrossedAslant(view, middle, mostDensity / 2)) continue;
    for (let offset = -SIDE_PX; offset <= SIDE_PX; offset++) {
      const at = middle + offset * step;
      const beside = Math.abs(offset) < SIDE_PX - 1 ? under : offset < 0 ? before : after;
      if (values[at] > mostDensity + under || beside >= faintest) continue;
      if (values[at] >= faintest) onWhite.rgba[4 * at + 3] = Mark.Ruling;
      values[at] = Math.min(values[at], beside);
    }
  }
}
