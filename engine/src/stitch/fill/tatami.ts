import { appendPoints } from '../../geometry/polyline';
import { inChunks, type Task } from '../../tasks/task';
import { leavesFirst } from '../leaves-first';
import { runHoles } from '../run';
import { rowY, splitSection, type RowMap, type RowPlace, type Section } from './row-map';
import { travelLine } from './row-travel';

const TATAMI_STITCH_MM = 4;
/** Each row's holes move on by one part in this many of a stitch, so that they form no groove. */
const STAGGER_ROWS = 4;
/** No hole goes nearer than this to the turn at a row's end. */
const TURN_CLEARANCE_MM = 0.9;
/** Ends closer than this share a turning hole midway between their rows. */
const EVEN_ENDS_MM = 0.6;
/** A section of fewer rows draws in too little to open a seam. */
const LEAST_LAPPED_ROWS = 4;
const ROWS_PER_CHUNK = 48;

interface Row {
  row: number;
  span: number;
  left: number;
  right: number;
}

/** The far side comes last, because the section's own rows begin there. */
function neighboursOf({ above, below }: Section, parent?: Section): Section[] {
  return parent && below.includes(parent) ? below.concat(above) : above.concat(below);
}

/** The part of a neighbour's nearest row that lies beside `end`. Sewing it twice keeps the seam shut. */
function lapRow({ left, right }: RowMap, end: Row, neighbour: Section): Row {
  const row = neighbour.firstRow > end.row ? end.row + 1 : end.row - 1;
  const span = neighbour.spans[row - neighbour.firstRow];
  return { row, span, left: Math.max(end.left, left[span]), right: Math.min(end.right, right[span]) };
}

function rowsOf(map: RowMap, section: Section, parent: Section | undefined, sewn: Set<Section>): Row[] {
  const { left, right } = map;
  const rows = section.spans.map((span, i) => ({
    row: section.firstRow + i,
    span,
    left: left[span],
    right: right[span],
  }));
  const goesDown = parent !== undefined && section.below.includes(parent);
  if (!goesDown) rows.reverse();
  if (rows.length < LEAST_LAPPED_ROWS) return rows;
  const behind = (goesDown ? section.above : section.below).find((other) => !sewn.has(other));
  if (parent) rows.push(lapRow(map, rows[rows.length - 1], parent));
  if (behind) rows.unshift(lapRow(map, rows[0], behind));
  return rows;
}

/** Adds the staggered holes strictly between two x, in that direction. Past its own ends a row follows the one it turns with. */
function addRowHoles(holes: number[], map: RowMap, row: Row, toX: number, turnY: number): void {
  const fromX = holes[holes.length - 2];
  const fromY = holes[holes.length - 1];
  const y = rowY(map, row.row);
  const way = toX > fromX ? 1 : -1;
  const shift = ((Math.floor(y / map.pitch) % STAGGER_ROWS) / STAGGER_ROWS) * TATAMI_STITCH_MM * way;
  const first = Math.ceil((fromX * way + TURN_CLEARANCE_MM - shift) / TATAMI_STITCH_MM) * TATAMI_STITCH_MM + shift;
  const ownStart = way > 0 ? row.left : -row.right;
  const ownEnd = way > 0 ? row.right : -row.left;
  for (let along = first, end = toX * way - TURN_CLEARANCE_MM; along <= end; along += TATAMI_STITCH_MM) {
    holes.push(along * way, along < ownStart ? fromY : along > ownEnd ? turnY : y);
  }
}

/** Sews a row and the one hole where it turns into the next: at whichever of the two reaches farther. */
function addRow(holes: number[], map: RowMap, row: Row, next: Row, goesRight: boolean): void {
  const beyond = goesRight ? next.right - row.right : row.left - next.left;
  const outer = beyond > 0 ? next : row;
  const isEven = Math.abs(beyond) < EVEN_ENDS_MM;
  const turnX = (goesRight ? outer.right : outer.left) - (isEven ? (Math.abs(beyond) / 2) * (goesRight ? 1 : -1) : 0);
  const turnY = rowY(map, isEven ? (row.row + next.row) / 2 : outer.row);
  addRowHoles(holes, map, row, turnX, turnY);
  holes.push(turnX, turnY);
}

function endOf({ row, span, left, right }: Row, isRight: boolean): RowPlace {
  return { row, span, x: isRight ? right : left };
}

function isNearerRight({ left, right }: Row, x: number): boolean {
  return x > (left + right) / 2;
}

/** Adds the top stitching of the sections that are connected to `exit`, as one thread from `start` to there. */
export function* addTatami(holes: number[], map: RowMap, start: RowPlace, exit: RowPlace): Task<void> {
  const root = splitSection(map, map.sectionOfSpan[exit.span], exit.row);
  const sewn = new Set<Section>();
  let here = start;
  for (const { node: section, parent } of leavesFirst(root, map.sectionOfSpan[start.span], neighboursOf)) {
    const rows = rowsOf(map, section, parent?.node, sewn);
    const last = rows.length - 1;
    const keepsWay = last % 2 === 0;
    const startsRight = parent ? isNearerRight(rows[0], here.x) : isNearerRight(rows[last], exit.x) !== keepsWay;
    appendPoints(holes, runHoles(travelLine(map, here, endOf(rows[0], startsRight), sewn)!));
    yield* inChunks(rows.length, ROWS_PER_CHUNK, (from, to) => {
      for (let i = from; i < to; i++)
        addRow(holes, map, rows[i], rows[Math.min(last, i + 1)], (i % 2 === 1) === startsRight);
    });
    sewn.add(section);
    here = endOf(rows[last], startsRight !== keepsWay);
  }
  const y = rowY(map, exit.row);
  appendPoints(holes, runHoles([here.x, y, exit.x, y], { stitchMm: TATAMI_STITCH_MM }));
}
