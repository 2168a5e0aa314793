import type { Fabric } from '../../design/fabric';
import { offsetRing } from '../../lib/geometry/offset-ring';
import { appendPoints, divideRing, nearestPointIndex, turnPoints } from '../../lib/geometry/polyline';
import type { Ring } from '../../lib/geometry/rings';
import { mapInTurns, type Task } from '../../lib/tasks/task';
import { runHoles } from '../run';
import { containsPoint, lastRow, locate, mapRows, rowY, scanRows, type RowMap, type Section } from './row-map';
import { travelLine } from './row-travel';

export interface Underlay {
  /** One layer of open rows at each of these angles to the top stitching. */
  turnsRad: number[];
  rowPitchMm: number;
  insetMm: number;
}

const ACROSS = [Math.PI / 2];
const LATTICE = [Math.PI / 4, -Math.PI / 4];

export const FILL_UNDERLAY: Record<Fabric, Underlay> = {
  woven: { turnsRad: ACROSS, rowPitchMm: 2, insetMm: 0.5 },
  denim: { turnsRad: ACROSS, rowPitchMm: 2.5, insetMm: 0.5 },
  knit: { turnsRad: LATTICE, rowPitchMm: 2, insetMm: 0.6 },
  towel: { turnsRad: LATTICE, rowPitchMm: 1.5, insetMm: 0.6 },
};

const EDGE_RUN = { stitchMm: 3, toleranceMm: 0.15 };
/** The edge run lies this much further out than the open rows, where it hides the cloth between the top rows' turns. */
const EDGE_RUN_OUTSET_MM = 0.2;
const OPEN_ROWS = { stitchMm: 4, toleranceMm: 0.3 };
const EDGE_STEP_MM = 1;
/** A ring with fewer usable steps than this is too small to need holding down. */
const LEAST_EDGE_STEPS = 12;
const INSIDE_CHECK_MM = 0.4;
const SHORTEST_ROW_MM = 1;

function staysInside(map: RowMap, fromX: number, fromY: number, x: number, y: number): boolean {
  const checks = Math.ceil(Math.hypot(x - fromX, y - fromY) / INSIDE_CHECK_MM);
  for (let check = 1; check <= checks; check++) {
    const share = check / checks;
    if (!containsPoint(map, fromX + (x - fromX) * share, fromY + (y - fromY) * share)) return false;
  }
  return true;
}

/** Extends a line to a point, going round whatever lies outside the fill. Says whether there was a way. */
function lineTo(line: number[], map: RowMap, x: number, y: number): boolean {
  const from = { x: line[line.length - 2], y: line[line.length - 1] };
  const way = staysInside(map, from.x, from.y, x, y)
    ? [x, y]
    : travelLine(map, locate(map, from), locate(map, { x, y }));
  if (way) appendPoints(line, way);
  return way !== undefined;
}

function hasRoom(map: RowMap, x: number, y: number, roomMm: number): boolean {
  return (
    containsPoint(map, x - roomMm, y) &&
    containsPoint(map, x + roomMm, y) &&
    containsPoint(map, x, y - roomMm) &&
    containsPoint(map, x, y + roomMm)
  );
}

/** Points about a step apart just inside a ring, leaving out those where the fill is too narrow. */
function edgePoints(map: RowMap, outline: Ring, insetMm: number): number[] {
  const ring = divideRing(outline, EDGE_STEP_MM / 2);
  const points: number[] = [];
  for (let i = 2, from = 0; i < ring.length; i += 2) {
    const dx = ring[i] - ring[from];
    const dy = ring[i + 1] - ring[from + 1];
    const length = Math.sqrt(dx * dx + dy * dy);
    if (length < 0.9 * EDGE_STEP_MM) continue;
    const x = ring[from] + dx / 2 - (dy / length) * insetMm;
    const y = ring[from + 1] + dy / 2 + (dx / length) * insetMm;
    if (hasRoom(map, x, y, 0.7 * insetMm)) points.push(x, y);
    from = i;
  }
  return points;
}

/** Removes and returns the path that starts nearest the end of `holes`. */
function takeNearest(paths: number[][], holes: number[]): number[] {
  const starts = paths.flatMap((path) => [path[0], path[1]]);
  return paths.splice(nearestPointIndex(starts, holes[holes.length - 2], holes[holes.length - 1]) / 2, 1)[0];
}

function* addEdgeRuns(holes: number[], map: RowMap, rings: Ring[], insetMm: number): Task<void> {
  const outlines = yield* mapInTurns(rings, (ring) => edgePoints(map, ring, insetMm));
  const loops = outlines.filter((points) => points.length >= 2 * LEAST_EDGE_STEPS);
  while (loops.length > 0) {
    const loop = takeNearest(loops, holes);
    const line = holes.slice(-2);
    const first = nearestPointIndex(loop, line[0], line[1]);
    for (let i = first; i <= first + loop.length; i += 2)
      lineTo(line, map, loop[i % loop.length], loop[(i + 1) % loop.length]);
    appendPoints(holes, runHoles(line, EDGE_RUN));
    yield;
  }
}

/** The ends of a section's rows in sewing order, from whichever corner is nearest `from`. */
function rowEnds(layer: RowMap, section: Section, [fromX, fromY]: number[]): number[] {
  const { left, right } = layer;
  const { firstRow, spans } = section;
  const goesUp = fromY > rowY(layer, (firstRow + lastRow(section)) / 2);
  const firstSpan = spans[goesUp ? spans.length - 1 : 0];
  let startsRight = fromX > (left[firstSpan] + right[firstSpan]) / 2;
  const ends: number[] = [];
  for (let step = 0; step < spans.length; step++) {
    const index = goesUp ? spans.length - 1 - step : step;
    const span = spans[index];
    if (right[span] - left[span] < SHORTEST_ROW_MM) continue;
    const y = rowY(layer, firstRow + index);
    ends.push(startsRight ? right[span] : left[span], y, startsRight ? left[span] : right[span], y);
    startsRight = !startsRight;
  }
  return ends;
}

function sectionTips(layer: RowMap, section: Section): number[] {
  const middle = (span: number): number => (layer.left[span] + layer.right[span]) / 2;
  const { firstRow, spans } = section;
  return [middle(spans[0]), rowY(layer, firstRow), middle(spans[spans.length - 1]), rowY(layer, lastRow(section))];
}

/** Adds open rows over `area`, whose rings follow the `positive` rule, at `turnRad` to the map's rows. */
function* addOpenRows(holes: number[], map: RowMap, area: number[][], turnRad: number, pitchMm: number): Task<void> {
  const spans = scanRows(yield* mapInTurns(area, (ring) => turnPoints(ring, -turnRad)), pitchMm);
  yield;
  const layer = mapRows(spans);
  const sections = layer.sections.slice();
  const tips = sections.flatMap((section) => sectionTips(layer, section));
  while (sections.length > 0) {
    const from = turnPoints(holes.slice(-2), -turnRad);
    const nearest = nearestPointIndex(tips, from[0], from[1]) >> 2;
    tips.splice(4 * nearest, 4);
    const ends = turnPoints(rowEnds(layer, sections.splice(nearest, 1)[0], from), turnRad);
    for (let i = 0; i < ends.length; i += 4) {
      const line = holes.slice(-2);
      if (lineTo(line, map, ends[i], ends[i + 1])) line.push(ends[i + 2], ends[i + 3]);
      appendPoints(holes, runHoles(line, OPEN_ROWS).slice(2));
      yield;
    }
  }
}

/** Adds a run just inside each ring, then the open rows, going on from the last of `holes`. The rings are oriented. */
export function* addUnderlay(holes: number[], map: RowMap, rings: Ring[], underlay: Underlay): Task<void> {
  const { turnsRad, rowPitchMm, insetMm } = underlay;
  yield* addEdgeRuns(holes, map, rings, insetMm - EDGE_RUN_OUTSET_MM);
  const inset = yield* mapInTurns(rings, (ring) => offsetRing(ring, () => -insetMm));
  for (const turnRad of turnsRad) yield* addOpenRows(holes, map, inset, turnRad, rowPitchMm);
}
