import { orientRings } from '../../geometry/offset-ring';
import type { Point } from '../../geometry/point';
import { turnPoints } from '../../geometry/polyline';
import type { Ring } from '../../geometry/rings';
import type { Spans } from '../../raster/scanlines';
import { inChunks, type Task } from '../../tasks/task';
import { runHoles } from '../run';
import { locate, mapRows, rowY, scanRows, type RowMap, type RowPlace, type Section } from './row-map';
import { travelLine } from './row-travel';
import { addTatami } from './tatami';
import { addUnderlay, type Underlay } from './underlay';

/** Half the trade's 0.4 mm spacing, because the return row lies between two that go the same way. */
export const ROW_PITCH_MM = 0.2;
/** Compensation leaves this much of a gap between two spans open. */
const OPEN_GAP_MM = 0.4;
const SMALLEST_PART_MM2 = 1;
const HOLES_PER_CHUNK = 4096;

export interface FillOptions {
  /** The way the rows run, clockwise on screen from the x axis. */
  angleRad: number;
  /** Added to both ends of every row. */
  pullMm: number;
  rowPitchMm?: number;
  underlay?: Underlay;
  /** The outline grown under its neighbours, by `offsetRing`. The top stitching fills it; the underlay does not. */
  lappedRings?: number[][];
  entry?: Point;
  exit?: Point;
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
  const level = rings.map((ring) => turnPoints(ring, -angleRad));
  yield;
  const spans = scanRows(level, rowPitchMm ?? ROW_PITCH_MM);
  yield;
  compensate(spans, pullMm);
  return partMaps(mapRows(spans));
}

/** Where a thread enters and leaves a map. Left free, it starts at the top and ends at the bottom. */
function endsOf(map: RowMap, { angleRad, entry, exit }: FillOptions): [RowPlace, RowPlace] {
  const placeOf = (point: Point | undefined, freeY: number): RowPlace =>
    locate(map, point ? turnPoint(point, -angleRad) : { x: map.left[freeY < 0 ? 0 : map.left.length - 1], y: freeY });
  return [placeOf(entry, -Infinity), placeOf(exit, Infinity)];
}

/**
 * Tatami over one area (its outer ring, then its holes), with all travel under its own rows.
 * Returns runs of holes as x0, y0, x1, y1, … in mm: one run, unless a neck is too thin to sew through.
 */
export function* sewFill(rings: Ring[], options: FillOptions): Task<number[][]> {
  const { angleRad, underlay, lappedRings } = options;
  const oriented = orientRings(rings);
  const runs: number[][] = [];
  for (const map of yield* levelMaps(lappedRings ?? oriented, options)) {
    const [entry, exit] = endsOf(map, options);
    const level = [entry.x, rowY(map, entry.row)];
    if (underlay) {
      const levelRings = oriented.map((ring) => new Float32Array(turnPoints(ring, -angleRad)));
      yield* addUnderlay(level, map, levelRings, underlay);
    }
    yield* addTatami(level, map, locate(map, { x: level[level.length - 2], y: level[level.length - 1] }), exit);
    const holes: number[] = [];
    yield* inChunks(level.length, 2 * HOLES_PER_CHUNK, (from, to) =>
      holes.push(...turnPoints(level.slice(from, to), angleRad)),
    );
    runs.push(holes);
  }
  return runs;
}

/** Run holes through an area that is not yet sewn, from near one point to near another. None if they are not connected. */
export function* fillCrossing(rings: Ring[], options: FillOptions): Task<(from: Point, to: Point) => number[]> {
  const [map] = yield* levelMaps(options.lappedRings ?? orientRings(rings), options);
  return (entry, exit) => {
    const line = map && travelLine(map, ...endsOf(map, { ...options, entry, exit }));
    return line ? turnPoints(runHoles(line), options.angleRad) : [];
  };
}
