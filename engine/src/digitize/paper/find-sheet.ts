import type { Rgb } from '../../lib/colour/lab';
import { findComponents, paintComponents } from '../../lib/raster/components';
import type { Mask } from '../../lib/raster/grid';
import { quantile } from '../../lib/raster/quantile';
import type { Task } from '../../lib/tasks/task';
import type { Cells } from './cells';
import { tintGap } from './paper-tint';

/** A patch of paper colour with less than this share of the largest may be a glint on the table. */
const LEAST_PATCH = 0.06;
/** A sheet's edge is straight to within this many cells. */
const STRAIGHT_CELLS = 1.2;
/**
 * The share of the picture's side that an edge must span, and the share of it that must be straight. Both are high
 * where what lies beyond could be a crayon sky or lawn.
 */
const LEAST = { table: { length: 0.08, straight: 0.6 }, anything: { length: 0.45, straight: 0.88 } };
const DARK_TABLE = 0.25;
/** This share of a table is within this gap of one tint, or dark. */
const PLAIN_TABLE = { share: 0.7, tintGap: 0.25 };
const FRAME_CELLS = 2;
const PURE_WHITE = 252;
const MOST_SLOPE = 1;
const TRIED_POINTS = 16;
/** The edge itself, and the thin shadow under it, are no part of the sheet. */
const RIM_CELLS = 0.8;

/** The cells as seen from one side of the picture. */
interface Side {
  length: number;
  depth: number;
  cellAt: (along: number, inwards: number) => number;
}

/** How many cells in from its side the edge lies, at each place along it. */
type Edge = (along: number) => number;

/** An edge, the number of places at which the paper starts on it, and how many lie from the first to the last. */
interface FoundEdge {
  edge: Edge;
  on: number;
  span: number;
}

/** The cells that lie on the sheet. Only a straight edge ends it, so a drawing that runs off the picture stays. */
export function* findSheet(
  cells: Cells,
  { isBlank, mayBePaper }: { isBlank: Uint8Array; mayBePaper: Uint8Array },
  litRgb: Rgb,
): Task<Uint8Array> {
  const { width, height } = cells;
  const paper = yield* largePatches({ width, height, values: isBlank });
  const paperOrShadow = yield* largePatches({ width, height, values: mayBePaper });
  // Where the drawing or a shadow hides the paper's edge, a dark table still shows it.
  const notDark = isBlank.map((_, cell) => Number(cells.rgb[3 * cell + 1] > DARK_TABLE * litRgb[1]));

  const isOnSheet = new Uint8Array(isBlank.length).fill(1);
  const sides: Side[] = [
    { length: width, depth: height, cellAt: (x, y) => y * width + x },
    { length: width, depth: height, cellAt: (x, y) => (height - 1 - y) * width + x },
    { length: height, depth: width, cellAt: (y, x) => y * width + x },
    { length: height, depth: width, cellAt: (y, x) => y * width + width - 1 - x },
  ];
  for (const side of sides) {
    for (const inside of [paper, paperOrShadow, notDark]) {
      const best = straightestEdge(paperDepths(side, inside));
      yield;
      if (!best) continue;
      const beyond = cellsBeyond(side, best.edge, -STRAIGHT_CELLS / 2);
      // The cells on the edge itself show the paper, which is their lighter part.
      const wellBeyond = cellsBeyond(side, best.edge, -STRAIGHT_CELLS - 0.3);
      const least = LEAST[inside !== notDark && looksLikeTable(cells, wellBeyond, litRgb) ? 'table' : 'anything'];
      if (best.on < least.length * side.length || best.on < least.straight * best.span) continue;
      if (4 * beyond.filter((cell) => isBlank[cell]).length > beyond.length) continue;
      // A thin frame round a picture on pure white is part of it.
      if (beyond.length < FRAME_CELLS * side.length && litRgb.every((level) => level > PURE_WHITE)) continue;
      for (const cell of cellsBeyond(side, best.edge, RIM_CELLS)) isOnSheet[cell] = 0;
      break;
    }
  }
  return isOnSheet;
}

function* largePatches(mask: Mask): Task<Uint8Array> {
  const found = yield* findComponents(mask, { diagonals: true });
  const areas = found.components.map(({ value, areaPx }) => value * areaPx);
  const leastArea = Math.max(1, LEAST_PATCH * areas.reduce((one, other) => Math.max(one, other)));
  const large = new Uint8Array(mask.values.length);
  const isLarge = areas.map((area) => Number(area >= leastArea));
  yield* paintComponents(found, isLarge, large);
  return large;
}

/** For each place along a side, how far in the paper starts. Infinite where it never does. */
function paperDepths({ length, depth, cellAt }: Side, paper: Uint8Array): number[] {
  return Array.from({ length }, (_, along) => {
    for (let inwards = 0; inwards < depth; inwards++) if (paper[cellAt(along, inwards)]) return inwards;
    return Infinity;
  });
}

/** The line on which most of the paper starts, with next to none outside it. */
function straightestEdge(depths: number[]): FoundEdge | undefined {
  const places = [...depths.keys()].filter((along) => depths[along] > 0 && depths[along] < Infinity);
  const count = Math.min(TRIED_POINTS, places.length);
  const tried = Array.from({ length: count }, (_, i) => places[Math.floor(((i + 0.5) * places.length) / count)]);
  let best: FoundEdge | undefined;
  let most = Math.max(4, LEAST.table.length * depths.length);
  tried.forEach((from, index) => {
    for (const to of tried.slice(index + 1)) {
      const slope = (depths[to] - depths[from]) / (to - from);
      if (Math.abs(slope) > MOST_SLOPE) continue;
      const start = depths[from] - slope * from;
      const { on, outside, span } = countAlong(depths, start, slope);
      if (on <= most || outside > 0.08 * on) continue;
      most = on;
      best = { edge: (along) => start + slope * along, on, span };
    }
  });
  return best;
}

function countAlong(depths: number[], start: number, slope: number): { on: number; outside: number; span: number } {
  let on = 0;
  let outside = 0;
  let seen = 0;
  let span = 0;
  for (let along = 0; along < depths.length; along++) {
    const miss = depths[along] - start - slope * along;
    if (miss < -STRAIGHT_CELLS) outside++;
    // A place with no paper at all, as on a ruled line, says nothing.
    if (on > 0 && depths[along] < Infinity) seen++;
    if (depths[along] === 0 || miss < -STRAIGHT_CELLS || miss > STRAIGHT_CELLS) continue;
    on++;
    span = seen + 1;
  }
  return { on, outside, span };
}

function cellsBeyond({ length, depth, cellAt }: Side, edge: Edge, marginCells: number): number[] {
  const beyond: number[] = [];
  for (let along = 0; along < length; along++) {
    const end = Math.min(depth, edge(along) + marginCells);
    for (let inwards = 0; inwards < end; inwards++) beyond.push(cellAt(along, inwards));
  }
  return beyond;
}

/** Of one colour, and that dark, grey or wooden. */
function looksLikeTable({ rgb }: Cells, beyond: number[], litRgb: Rgb): boolean {
  const [red, green, blue] = litRgb.map((lit, channel) =>
    quantile(
      beyond.map((cell) => rgb[3 * cell + channel] / lit),
      0.5,
    ),
  );
  const usual = [red * litRgb[0], green * litRgb[1], blue * litRgb[2]];
  const isUsual = (cell: number): boolean =>
    rgb[3 * cell + 1] < DARK_TABLE * litRgb[1] || tintGap(rgb, 3 * cell, usual, 0) < PLAIN_TABLE.tintGap;
  if (beyond.filter(isUsual).length < PLAIN_TABLE.share * beyond.length) return false;
  const most = Math.max(red, green, blue);
  const isGrey = most < 0.85 && most - Math.min(red, green, blue) < 0.15;
  return most < 0.4 || isGrey || (red >= green && green >= blue);
}
