import { appendPoints } from '../../lib/geometry/polyline';
import { inChunks, type Task } from '../../lib/tasks/task';
import { leavesFirst } from '../leaves-first';
import { runHoles } from '../run';
import { addLongStitch } from '../satin/split-stitch';
import { rowY, splitSection, type RowMap, type RowPlace, type Section } from './row-map';
import { travelLine } from './row-travel';
import { firstHoleMm, STAGGER_ROWS, TURN_CLEARANCE_MM } from './stagger';

const TATAMI_STITCH_MM = 4.4;
/** A row's first stitch slants across from the row before. A long one would leave a wedge of cloth, so it gets a hole part way. */
const LONGEST_LEAD_MM = 1.4;
const LEAD_PARTS = 5;
const STEP_MM = 1;
/** A section of fewer rows draws in too little to open a seam. */
const LEAST_LAPPED_ROWS = 4;
const ROWS_PER_CHUNK = 48;

export interface RowStyle {
  isSatin?: boolean;
  /** How far the row that ends at (x, y), going right (1) or left (-1), runs on past the edge. */
  overrunMm?: (x: number, y: number, way: number, row: number) => number;
}

interface Row {
  row: number;
  span: number;
  left: number;
  right: number;
}

/**
 * For each section, those that are sewn towards it. A section joins one that advances the same way wherever it can,
 * because rows laid in opposite orders catch the light differently, and push the cloth into a ridge where they meet.
 */
function feeders(root: Section): Map<Section, Section[]> {
  const fedBy = new Map<Section, Section[]>([[root, []]]);
  type Join = [section: Section, parent: Section, goesDown: boolean];
  const joinsAt = (parent: Section, fromAbove: boolean): Join[] =>
    (fromAbove ? parent.above : parent.below).map((section) => [section, parent, fromAbove]);
  const sameWay = [...joinsAt(root, true), ...joinsAt(root, false)];
  const otherWay: Join[] = [];
  for (let join; (join = sameWay.pop() ?? otherWay.pop());) {
    const [section, parent, goesDown] = join;
    if (fedBy.has(section)) continue;
    fedBy.set(section, []);
    // Those on the far side are found first and sewn last, since the parent's own rows begin there.
    fedBy.get(parent)!.unshift(section);
    sameWay.push(...joinsAt(section, goesDown));
    otherWay.push(...joinsAt(section, !goesDown));
  }
  return fedBy;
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

/** Where the next row starts much farther out, this one goes on to meet it. */
function rowEnd(row: Row, next: Row, goesRight: boolean): number {
  if (goesRight) return next.right - row.right > STEP_MM ? next.right : row.right;
  return row.left - next.left > STEP_MM ? next.left : row.left;
}

/** Sews a row from the last hole, where the row before it ended: the turn takes one hole, right on the edge. */
function addTatamiRow(holes: number[], map: RowMap, y: number, endX: number, way: number): void {
  const start = holes[holes.length - 2] * way + TURN_CLEARANCE_MM;
  const end = endX * way - TURN_CLEARANCE_MM;
  const shift = ((Math.floor(y / map.pitch) % STAGGER_ROWS) / STAGGER_ROWS) * TATAMI_STITCH_MM * way;
  const first = firstHoleMm(start, shift, TATAMI_STITCH_MM);
  const lead = Math.min(first, end + TURN_CLEARANCE_MM) - start;
  if (lead > LONGEST_LEAD_MM) holes.push((start + lead / LEAD_PARTS) * way, y);
  for (let along = first; along <= end; along += TATAMI_STITCH_MM) holes.push(along * way, y);
  holes.push(endX, y);
}

function addRow(holes: number[], map: RowMap, row: Row, next: Row, goesRight: boolean, style: RowStyle): void {
  const y = rowY(map, row.row);
  const way = goesRight ? 1 : -1;
  const edgeX = rowEnd(row, next, goesRight);
  const endX = style.overrunMm && next !== row ? edgeX + way * style.overrunMm(edgeX, y, way, row.row) : edgeX;
  if (style.isSatin) addLongStitch(holes, endX, y, row.row);
  else addTatamiRow(holes, map, y, endX, way);
}

function endOf({ row, span, left, right }: Row, isRight: boolean): RowPlace {
  return { row, span, x: isRight ? right : left };
}

function isNearerRight({ left, right }: Row, x: number): boolean {
  return x > (left + right) / 2;
}

/** Adds the top stitching of the sections that are connected to `exit`, as one thread from `start` to there. */
export function* addTatami(
  holes: number[],
  map: RowMap,
  start: RowPlace,
  exit: RowPlace,
  style: RowStyle = {},
): Task<void> {
  const root = splitSection(map, map.sectionOfSpan[exit.span], exit.row);
  const fedBy = feeders(root);
  const sewn = new Set<Section>();
  let here = start;
  for (const { node: section, parent } of leavesFirst(root, map.sectionOfSpan[start.span], (section) =>
    fedBy.get(section)!,
  )) {
    const rows = rowsOf(map, section, parent?.node, sewn);
    const last = rows.length - 1;
    const keepsWay = last % 2 === 0;
    const startsRight = parent ? isNearerRight(rows[0], here.x) : isNearerRight(rows[last], exit.x) !== keepsWay;
    appendPoints(holes, runHoles(travelLine(map, here, endOf(rows[0], startsRight), sewn)!));
    yield* inChunks(rows.length, ROWS_PER_CHUNK, (from, to) => {
      for (let i = from; i < to; i++)
        addRow(holes, map, rows[i], rows[Math.min(last, i + 1)], (i % 2 === 1) === startsRight, style);
    });
    sewn.add(section);
    here = endOf(rows[last], startsRight !== keepsWay);
  }
  const y = rowY(map, exit.row);
  appendPoints(holes, runHoles([here.x, y, exit.x, y], { stitchMm: TATAMI_STITCH_MM }));
}
