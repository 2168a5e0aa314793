import { orientRings } from '../../lib/geometry/offset-ring';
import { distanceBetween, type Point } from '../../lib/geometry/point';
import { turnPoints } from '../../lib/geometry/polyline';
import type { Ring } from '../../lib/geometry/rings';
import type { Spans } from '../../lib/geometry/scanlines';
import { mapInTurns, type Task } from '../../lib/tasks/task';
import { runHoles } from '../run';
import { placeHoles } from './place-holes';
import { locate, mapRows, rowY, scanRows, type RowMap, type Section } from './row-map';
import { travelLine } from './row-travel';
import { addTatami, type RowStyle } from './tatami';
import { addUnderlay, type Underlay } from './underlay';

/** Half the trade's 0.4 mm spacing, because the return row lies between two that go the same way. */
const ROW_PITCH_MM = 0.2;
/** Compensation leaves this much of a gap between two spans open. */
const OPEN_GAP_MM = 0.4;
const SMALLEST_PART_MM2 = 1;

export interface FillOptions {
  /** The way the rows run, clockwise on screen from the x axis. */
  angleRad: number;
  /** Added to both ends of every row. */
  pullMm: number;
  rowPitchMm?: number;
  /** Each row is one stitch from edge to edge, split only where it would snag. */
  isSatin?: boolean;
  /** How far the row that ends at (x, y), heading along the unit vector (wayX, wayY), runs on past the edge. */
  overrunMm?: (x: number, y: number, wayX: number, wayY: number, row: number) => number;
  underlay?: Underlay;
  /** The outline grown under its neighbours, by `offsetRing`. The top stitching fills it; the underlay does not. */
  lappedRings?: number[][];
}

/** An area that is ready to sew. Holes are x0, y0, x1, y1, … in mm. */
export interface Sewer {
  /** Run holes that the area's own stitching will cover, or nothing if there is no such way. */
  cross(from: Point, to: Point): number[] | undefined;
  /** One run from `entry` to `exit`. Where a neck is too thin to sew through there are more, with a trim between. */
  sew(entry?: Point, exit?: Point): Task<number[][]>;
}

function compensate({ rowCount, rowStart, left, right }: Spans, pullMm: number): void {
  for (let row = 0; row < rowCount; row++) {
    const end = rowStart[row + 1];
    for (let span = rowStart[row], reach = pullMm; span < end; span++) {
      left[span] -= reach;
      const room = span + 1 < end ? (left[span + 1] - right[span] - OPEN_GAP_MM) / 2 : pullMm;
      reach = Math.max(0, Math.min(pullMm, room));
      right[span] += reach;
    }
  }
}

function turnPoint({ x, y }: Point, angleRad: number): Point {
  const turned = turnPoints([x, y], angleRad);
  return { x: turned[0], y: turned[1] };
}

/** Sections that the rows connect. There is more than one set only where the outline has a neck thinner than a row. */
function connectedParts({ sections }: RowMap): Set<Section>[] {
  const seen = new Set<Section>();
  const parts: Set<Section>[] = [];
  for (const first of sections) {
    if (seen.has(first)) continue;
    const part = new Set([first]);
    for (const section of part) {
      seen.add(section);
      for (const next of section.above.concat(section.below)) part.add(next);
    }
    parts.push(part);
  }
  return parts;
}

/** The parts that are worth sewing, each as a map of its own. */
function partMaps(whole: RowMap): RowMap[] {
  const parts = connectedParts(whole);
  if (parts.length < 2) return parts.map(() => whole);
  const areaMm2 = (part: Set<Section>): number =>
    [...part].flatMap(({ spans }) => spans).reduce((sum, span) => sum + whole.right[span] - whole.left[span], 0) *
    whole.pitch;
  return parts
    .filter((part) => areaMm2(part) >= SMALLEST_PART_MM2)
    .map((part) => {
      const isKept = (_: number, span: number): boolean => part.has(whole.sectionOfSpan[span]);
      const keptBefore = [0];
      whole.left.forEach((x, span) => keptBefore.push(keptBefore[span] + Number(isKept(x, span))));
      const rowStart = whole.rowStart.map((span) => keptBefore[span]);
      return mapRows({ ...whole, rowStart, left: whole.left.filter(isKept), right: whole.right.filter(isKept) });
    });
}

function* levelMaps(rings: ArrayLike<number>[], { angleRad, pullMm, rowPitchMm }: FillOptions): Task<RowMap[]> {
  const level = yield* mapInTurns(rings, (ring) => turnPoints(ring, -angleRad));
  const spans = scanRows(level, rowPitchMm ?? ROW_PITCH_MM);
  yield;
  compensate(spans, pullMm);
  const whole = mapRows(spans);
  yield;
  return partMaps(whole);
}

function nearestMap(maps: RowMap[], point: Point): RowMap {
  const gaps = maps.map((map) => {
    const { x, row } = locate(map, point);
    return distanceBetween(point, { x, y: rowY(map, row) });
  });
  return maps[gaps.indexOf(Math.min(...gaps))];
}

function rowStyleOf({ angleRad, isSatin, overrunMm }: FillOptions): RowStyle {
  const [cos, sin] = [Math.cos(angleRad), Math.sin(angleRad)];
  return {
    isSatin,
    overrunMm:
      overrunMm && ((x, y, way, row) => overrunMm(x * cos - y * sin, x * sin + y * cos, way * cos, way * sin, row)),
  };
}

/** Left free, a thread starts in the top row and ends in the bottom one. */
function* sewPart(
  map: RowMap,
  rings: Ring[],
  options: FillOptions,
  ends: { entry?: Point; exit?: Point },
): Task<number[]> {
  const { angleRad, underlay } = options;
  const entry = locate(map, ends.entry ?? { x: map.left[0], y: -Infinity });
  const exit = locate(map, ends.exit ?? { x: map.right[map.right.length - 1], y: Infinity });
  const level = [entry.x, rowY(map, entry.row)];
  if (underlay) {
    const levelRings = yield* mapInTurns(rings, (ring) => new Float32Array(turnPoints(ring, -angleRad)));
    yield* addUnderlay(level, map, levelRings, underlay);
  }
  yield* addTatami(
    level,
    map,
    locate(map, { x: level[level.length - 2], y: level[level.length - 1] }),
    exit,
    rowStyleOf(options),
  );
  return yield* placeHoles(level, angleRad);
}

/** The part at the exit comes last. If the first is not the one at the entry, an empty run asks for a trim before it. */
function* sewParts(
  maps: RowMap[],
  rings: Ring[],
  options: FillOptions,
  ends: { entry?: Point; exit?: Point },
): Task<number[][]> {
  const first = ends.entry && nearestMap(maps, ends.entry);
  const last = ends.exit && nearestMap(maps, ends.exit);
  const order = [...new Set([first, ...maps])].filter((map) => map !== last).concat(last);
  const runs: number[][] = [];
  for (const map of order) {
    if (!map) continue;
    if (runs.length === 0 && first && map !== first) runs.push([]);
    runs.push(yield* sewPart(map, rings, options, ends));
  }
  return runs;
}

/** Tatami over one area (its outer ring, then its holes), with all travel under its own rows. */
export function* prepareFill(outline: Ring[], options: FillOptions): Task<Sewer> {
  const { angleRad, lappedRings } = options;
  const rings = orientRings(outline);
  const maps = yield* levelMaps(lappedRings ?? rings, options);
  const level = (point: Point): Point => turnPoint(point, -angleRad);
  return {
    cross(from, to) {
      const map = nearestMap(maps, level(from));
      if (!map || map !== nearestMap(maps, level(to))) return undefined;
      return turnPoints(runHoles(travelLine(map, locate(map, level(from)), locate(map, level(to)))!), angleRad);
    },
    sew: (entry, exit) => sewParts(maps, rings, options, { entry: entry && level(entry), exit: exit && level(exit) }),
  };
}

/** The runs of a fill that stands alone. */
export function* sewFill(rings: Ring[], options: FillOptions & { entry?: Point; exit?: Point }): Task<number[][]> {
  return yield* (yield* prepareFill(rings, options)).sew(options.entry, options.exit);
}

/** The runs of an underlay with nothing over it. */
export function* sewMesh(outline: Ring[], mesh: Underlay): Task<number[][]> {
  const rings = orientRings(outline);
  const runs: number[][] = [];
  for (const map of yield* levelMaps(rings, { angleRad: 0, pullMm: 0 })) {
    const { x, row } = locate(map, { x: map.left[0], y: -Infinity });
    const holes = [x, rowY(map, row)];
    yield* addUnderlay(holes, map, rings, mesh);
    runs.push(holes);
  }
  return runs;
}
