import type { Task } from '../../../lib/tasks/task';
import type { Edge } from '../plan/borders';
import { NO_PIECE, pieceAt } from '../plan/piece-map';
import type { StitchPlan } from '../plan/stitch-plan';
import { hidingLevel, type CoverGrid } from './cover-grid';
import type { LinkForest } from './link-forest';

/** Beyond this, going there and back takes longer than a trim. */
const LONGEST_LINK_MM = 90;
const LINK_STITCH_MM = 3;
const ALONG_ROWS_SINE = 0.2;
const SIDESTEP_MM = 0.8;
const CELLS_PER_CHUNK = 4096;

/** A flood that spreads from every piece of a block at once, through the cells that later blocks cover. */
interface Flood {
  plan: StitchPlan;
  cover: CoverGrid;
  level: number;
  /** For each cell reached, the piece that it was reached from, plus one. */
  source: Int32Array;
  /** For each cell reached, the cell before it; for a first cell, -1. */
  previous: Int32Array;
  queue: Int32Array;
  queued: number;
  edgeOfFirstCell: Map<number, Edge>;
  forest: LinkForest;
}

function cellAt({ width, originX, originY, pixelSize }: CoverGrid, x: number, y: number): number {
  return (((y - originY) / pixelSize) | 0) * width + (((x - originX) / pixelSize) | 0);
}

function seed(flood: Flood, piece: number): void {
  const { ranks, borders } = flood.plan;
  const { cover, level, source, previous, queue, forest } = flood;
  const { values, pixelSize } = cover;
  for (const ring of borders[piece].edges) {
    for (const edge of ring) {
      if (edge.neighbour === NO_PIECE || ranks[edge.neighbour] <= ranks[piece]) continue;
      const cell = cellAt(cover, edge.x + edge.outX * 0.75 * pixelSize, edge.y + edge.outY * 0.75 * pixelSize);
      if (values[cell] < level) continue;
      if (source[cell] === 0) {
        source[cell] = piece + 1;
        previous[cell] = -1;
        queue[flood.queued++] = cell;
        flood.edgeOfFirstCell.set(cell, edge);
      } else if (!forest.areJoined(source[cell] - 1, piece)) {
        const other = flood.edgeOfFirstCell.get(cell)!;
        forest.join(source[cell] - 1, piece, [other.x, other.y, edge.x, edge.y]);
      }
    }
  }
}

function isClearBetween({ cover, level }: Flood, from: number, to: number): boolean {
  const { width, values } = cover;
  const x = from % width;
  const y = (from - x) / width;
  const dx = (to % width) - x;
  const dy = Math.floor(to / width) - y;
  if (Math.hypot(dx, dy) * cover.pixelSize > LINK_STITCH_MM) return false;
  for (let step = 1, steps = Math.max(Math.abs(dx), Math.abs(dy)); step < steps; step++) {
    if (values[Math.round(y + (dy * step) / steps) * width + Math.round(x + (dx * step) / steps)] < level) return false;
  }
  return true;
}

function cellsBack({ previous }: Flood, from: number): number[] {
  const cells: number[] = [];
  for (let cell = from; cell >= 0; cell = previous[cell]) cells.push(cell);
  return cells;
}

/** A stitch that lies along the rows of the fill over it would show between them, so it takes a step aside. */
function stitchAcrossRows({ plan, cover, level }: Flood, holes: number[], x: number, y: number): void {
  const dx = x - holes[holes.length - 2];
  const dy = y - holes[holes.length - 1];
  const over = pieceAt(plan.map, x - dx / 2, y - dy / 2);
  const lengthMm = Math.hypot(dx, dy);
  const isUnderFill = over !== NO_PIECE && !plan.pieces[over].network && lengthMm > 2 * SIDESTEP_MM;
  if (isUnderFill && Math.abs(Math.sin(Math.atan2(dy, dx) - plan.anglesRad[over])) < ALONG_ROWS_SINE) {
    const aside = [SIDESTEP_MM / lengthMm, -SIDESTEP_MM / lengthMm]
      .map((share) => [x - dx / 2 - dy * share, y - dy / 2 + dx * share])
      .find(([asideX, asideY]) => cover.values[cellAt(cover, asideX, asideY)] >= level);
    holes.push(...(aside ?? []));
  }
  holes.push(x, y);
}

/** Links the two pieces whose floods meet at these cells, with stitches as long as the bends allow. */
function linkAt(flood: Flood, near: number, far: number): void {
  const { width, originX, originY, pixelSize } = flood.cover;
  const cells = cellsBack(flood, near).reverse().concat(cellsBack(flood, far));
  const first = flood.edgeOfFirstCell.get(cells[0])!;
  const last = flood.edgeOfFirstCell.get(cells[cells.length - 1])!;
  const holes = [first.x, first.y];
  for (let at = 0; at < cells.length;) {
    const cell = cells[at++];
    const x = originX + ((cell % width) + 0.5) * pixelSize;
    stitchAcrossRows(flood, holes, x, originY + (Math.floor(cell / width) + 0.5) * pixelSize);
    while (at + 1 < cells.length && isClearBetween(flood, cell, cells[at + 1])) at++;
  }
  flood.forest.join(flood.source[near] - 1, flood.source[far] - 1, [...holes, last.x, last.y]);
}

function spread(flood: Flood, steps: number[], from: number, to: number): void {
  const { level, source, previous, queue, forest } = flood;
  const { values } = flood.cover;
  let { queued } = flood;
  let lastMet = 0;
  let lastOwn = 0;
  for (let head = from; head < to; head++) {
    const cell = queue[head];
    const own = source[cell];
    for (let way = 0, ways = steps.length; way < ways; way++) {
      const next = cell + steps[way];
      const met = source[next];
      if (met === own) continue;
      if (met === 0) {
        if (values[next] < level) continue;
        source[next] = own;
        previous[next] = cell;
        queue[queued++] = next;
      } else if (met !== lastMet || own !== lastOwn) {
        lastMet = met;
        lastOwn = own;
        if (!forest.areJoined(own - 1, met - 1)) linkAt(flood, cell, next);
      }
    }
  }
  flood.queued = queued;
}

/** Adds the shortest links under later stitching between the pieces of a block, until the forest has `wantedSize`. */
export function* addHiddenLinks(
  forest: LinkForest,
  plan: StitchPlan,
  cover: CoverGrid,
  { rank, wantedSize }: { rank: number; wantedSize: number },
): Task<void> {
  const { width, values, pixelSize } = cover;
  const flood: Flood = {
    plan,
    cover,
    level: hidingLevel(rank),
    source: new Int32Array(values.length),
    previous: new Int32Array(values.length),
    queue: new Int32Array(values.length),
    queued: 0,
    edgeOfFirstCell: new Map(),
    forest,
  };
  for (const { index } of plan.blocks[rank]) {
    seed(flood, index);
    yield;
  }
  const steps = [1, -1, width, -width, width + 1, width - 1, 1 - width, -1 - width];
  for (let head = 0, reachMm = 0; head < flood.queued && reachMm < LONGEST_LINK_MM / 2; reachMm += pixelSize) {
    for (const front = flood.queued; head < front; yield) {
      if (forest.size === wantedSize) return;
      const end = Math.min(front, head + CELLS_PER_CHUNK);
      spread(flood, steps, head, end);
      head = end;
    }
  }
}
