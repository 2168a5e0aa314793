import type { Rgb } from '../../lib/colour/lab';
import { findComponents, paintComponents } from '../../lib/raster/components';
import { quantile } from '../../lib/raster/quantile';
import type { Task } from '../../lib/tasks/task';
import type { Cells } from './cells';

/** A patch of paper colour with less than this share of the largest may be a glint on the table. */
const LEAST_PATCH = 0.06;
/** A sheet's edge is straight to within this many cells, over at least this share of the picture's side. */
const STRAIGHT_CELLS = 1.2;
const LEAST_EDGE_SHARE = 0.12;
/** How much of an edge must be straight: nearly all of it, where what lies beyond could be a crayon sky or lawn. */
const LEAST_STRAIGHT = { table: 0.6, colourful: 0.9 };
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

/** The cells that lie on the sheet. Only a straight edge ends it, so a drawing that runs off the picture stays. */
export function* findSheet(cells: Cells, isBlank: Uint8Array, litRgb: Rgb): Task<Uint8Array> {
  const { width, height } = cells;
  const found = yield* findComponents({ width, height, values: isBlank }, { diagonals: true });
  const areas = found.components.map(({ value, areaPx }) => value * areaPx);
  const leastArea = Math.max(1, LEAST_PATCH * areas.reduce((one, other) => Math.max(one, other)));
  const paper = new Uint8Array(isBlank.length);
  const isLarge = areas.map((area) => Number(area >= leastArea));
  yield* paintComponents(found, isLarge, paper);

  const isOnSheet = new Uint8Array(isBlank.length).fill(1);
  const sides: Side[] = [
    { length: width, depth: height, cellAt: (x, y) => y * width + x },
    { length: width, depth: height, cellAt: (x, y) => (height - 1 - y) * width + x },
    { length: height, depth: width, cellAt: (y, x) => y * width + x },
    { length: height, depth: width, cellAt: (y, x) => y * width + width - 1 - x },
  ];
  for (const side of sides) {
    const best = straightestEdge(paperDepths(side, paper));
    yield;
    if (!best) continue;
    const beyond = cellsBeyond(side, best.edge, -STRAIGHT_CELLS / 2);
    if (best.straightness < LEAST_STRAIGHT[looksLikeTable(cells, beyond, litRgb) ? 'table' : 'colourful']) continue;
    const enclosed = beyond.filter((cell) => isBlank[cell]).length;
    if (4 * enclosed > beyond.length) continue;
    for (const cell of cellsBeyond(side, best.edge, RIM_CELLS)) isOnSheet[cell] = 0;
  }
  return isOnSheet;
}

/** For each place along a side, how far in the paper starts. Infinite where it never does. */
function paperDepths({ length, depth, cellAt }: Side, paper: Uint8Array): number[] {
  return Array.from({ length }, (_, along) => {
    for (let inwards = 0; inwards < depth; inwards++) if (paper[cellAt(along, inwards)]) return inwards;
    return Infinity;
  });
}

/** The line on which most of the paper starts, with next to none outside it. */
function straightestEdge(depths: number[]): { edge: Edge; straightness: number } | undefined {
  const places = [...depths.keys()].filter((along) => depths[along] > 0 && depths[along] < Infinity);
  const count = Math.min(TRIED_POINTS, places.length);
  const tried = Array.from({ length: count }, (_, i) => places[Math.floor(((i + 0.5) * places.length) / count)]);
  let best: { edge: Edge; straightness: number } | undefined;
  let most = Math.max(4, LEAST_EDGE_SHARE * depths.length);
  tried.forEach((from, index) => {
    for (const to of tried.slice(index + 1)) {
      const slope = (depths[to] - depths[from]) / (to - from);
      if (Math.abs(slope) > MOST_SLOPE) continue;
      const start = depths[from] - slope * from;
      const { on, outside, span } = countAlong(depths, start, slope);
      if (on <= most || outside > 0.08 * on) continue;
      most = on;
      best = { edge: (along) => start + slope * along, straightness: on / span };
    }
  });
  return best;
}

function countAlong(depths: number[], start: number, slope: number): { on: number; outside: number; span: number } {
  let on = 0;
  let outside = 0;
  let first = -1;
  let last = 0;
  for (let along = 0; along < depths.length; along++) {
    const miss = depths[along] - start - slope * along;
    if (miss < -STRAIGHT_CELLS) outside++;
    if (depths[along] === 0 || miss < -STRAIGHT_CELLS || miss > STRAIGHT_CELLS) continue;
    on++;
    if (first < 0) first = along;
    last = along;
  }
  return { on, outside, span: last - first + 1 };
}

function cellsBeyond({ length, depth, cellAt }: Side, edge: Edge, marginCells: number): number[] {
  const beyond: number[] = [];
  for (let along = 0; along < length; along++) {
    const end = Math.min(depth, edge(along) + marginCells);
    for (let inwards = 0; inwards < end; inwards++) beyond.push(cellAt(along, inwards));
  }
  return beyond;
}

/** Dark, grey or the colour of wood. */
function looksLikeTable({ rgb }: Cells, beyond: number[], litRgb: Rgb): boolean {
  const [red, green, blue] = litRgb.map((lit, channel) =>
    quantile(
      beyond.map((cell) => rgb[3 * cell + channel] / lit),
      0.5,
    ),
  );
  const most = Math.max(red, green, blue);
  return most < 0.4 || most - Math.min(red, green, blue) < 0.15 || (red >= green && green >= blue);
}
