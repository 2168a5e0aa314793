import { appendPoints } from '../../geometry/polyline';
import { inChunks, type Task } from '../../tasks/task';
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

/** A section, and the neighbour that it is sewn towards. */
interface Branch {
  section: Section;
  parent?: Section;
  children: Branch[];
}

/** Children come before their parent, so what is unsewn stays connected and all travel can run through it. */
function leavesFirst(root: Section, start: Section): Branch[] {
  const branches = new Map<Section, Branch>([[root, { section: root, children: [] }]]);
  for (const branch of branches.values()) {
    // The far side comes last, because the section's own rows begin there.
    const { section, parent } = branch;
    const endsBelow = parent !== undefined && section.below.includes(parent);
    for (const next of endsBelow ? section.below.concat(section.above) : section.above.concat(section.below)) {
      if (branches.has(next)) continue;
      const child = { section: next, parent: section, children: [] };
      branches.set(next, child);
      branch.children.push(child);
    }
  }
  for (let branch = branches.get(start); branch?.parent; branch = branches.get(branch.parent)) {
    const { children } = branches.get(branch.parent)!;
    children.unshift(...children.splice(children.indexOf(branch), 1));
  }
  const reversed: Branch[] = [];
  for (const stack = [branches.get(root)!]; stack.length > 0;) {
    const branch = stack.pop()!;
    reversed.push(branch);
    stack.push(...branch.children);
  }
  return reversed.reverse();
}

/** The part of a neighbour's nearest row that lies beside `end`. Sewing it twice keeps the seam shut. */
function lapRow({ left, right }: RowMap, end: Row, neighbour: Section): Row {
  const row = neighbour.firstRow > end.row ? end.row + 1 : end.row - 1;
  const span = neighbour.spans[row - neighbour.firstRow];
  return { row, span, left: Math.max(end.left, left[span]), right: Math.min(end.right, right[span]) };
}

function rowsOf(map: RowMap, { section, parent }: Branch, sewn: Set<Section>): Row[] {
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
  for (const branch of leavesFirst(root, map.sectionOfSpan[start.span])) {
    const rows = rowsOf(map, branch, sewn);
    const last = rows.length - 1;
    const keepsWay = last % 2 === 0;
    const startsRight = branch.parent ? isNearerRight(rows[0], here.x) : isNearerRight(rows[last], exit.x) !== keepsWay;
    appendPoints(holes, runHoles(travelLine(map, here, endOf(rows[0], startsRight), sewn)!));
    yield* inChunks(rows.length, ROWS_PER_CHUNK, (from, to) => {
      for (let i = from; i < to; i++)
        addRow(holes, map, rows[i], rows[Math.min(last, i + 1)], (i % 2 === 1) === startsRight);
    });
    sewn.add(branch.section);
    here = endOf(rows[last], startsRight !== keepsWay);
  }
  const y = rowY(map, exit.row);
  appendPoints(holes, runHoles([here.x, y, exit.x, y], { stitchMm: TATAMI_STITCH_MM }));
}
