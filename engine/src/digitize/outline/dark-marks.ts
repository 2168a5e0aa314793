import { longestSide } from '../../lib/geometry/bounds';
import type { Point } from '../../lib/geometry/point';
import { distanceToRings } from '../../lib/geometry/ring-queries';
import { ringBounds, signedRingArea, transformRing, type Ring } from '../../lib/geometry/rings';
import { traceContours } from '../../lib/raster/trace-contours';
import { inBands, type Task } from '../../lib/tasks/task';
import { pointsOfRing, smoothed } from './curves';
import type { Sheet } from './sheet';
import { MARGIN_PX, type Field, type Study } from './study';

/** In tone: how much darker than its surroundings a mark is. Marks far fainter than the plainest are coat. */
const LEAST_DEPTH = 11;
const LEAST_SHARE_OF_PLAINEST = 0.55;
/** A mark ends at one of these shares of the way up to its surroundings: the highest at which it stands alone. */
const RIM_SHARES = [0.6, 0.45, 0.3, 0.18];
/** No eye or nose is longer than this share of the design, nor this many times as long as it is wide. */
const LONGEST_SHARE = 0.15;
const MOST_SLENDERNESS = 4;
/** Smaller marks and glints cannot be sewn. */
const LEAST_AREA_PX = 16;
const LEAST_GLINT_PX = 6;
const MOST_TRIED = 24;
const MOST_MARKS = 7;

function isDarkest({ width, values }: Field, at: number): boolean {
  const tone = values[at];
  return tone <= values[at - 1] && tone < values[at + 1] && tone <= values[at - width] && tone < values[at + width];
}

/** How far below zero tone lies round a point, so that dark is inside. */
function windowAround({ fineTone, cover }: Study, { x, y }: Point, reachPx: number): Field & Point {
  const [left, top] = [Math.max(0, Math.floor(x) - reachPx), Math.max(0, Math.floor(y) - reachPx)];
  const [width, height] = [Math.min(fineTone.width - left, 2 * reachPx), Math.min(fineTone.height - top, 2 * reachPx)];
  const values = new Float32Array(width * height);
  for (let row = 0, to = 0; row < height; row++) {
    for (let at = (top + row) * fineTone.width + left, end = at + width; at < end; at++) {
      values[to++] = cover.values[at] > 0.5 ? -fineTone.values[at] : -200;
    }
  }
  return { x: left, y: top, width, height, values };
}

/** The compact dark shape round a pixel, as an outer ring and its glints. */
function* markAt(study: Study, at: number): Task<Ring[] | undefined> {
  const { width, height, fineTone, broadTone } = study;
  const seed = { x: (at % width) + 0.5, y: Math.floor(at / width) + 0.5 };
  const longestPx = LONGEST_SHARE * Math.max(width, height);
  const window = windowAround(study, seed, Math.ceil(longestPx) + 1);
  const inWindow = { x: seed.x - window.x, y: seed.y - window.y };
  for (const share of RIM_SHARES) {
    const rim = fineTone.values[at] + share * (broadTone.values[at] - fineTone.values[at]);
    const rings = (yield* traceContours(window, -rim)).find((piece) => distanceToRings(piece, inWindow) === 0);
    if (!rings) break;
    const [areaPx, lengthPx] = [Math.abs(signedRingArea(rings[0])), longestSide(ringBounds(rings[0]))];
    if (areaPx < LEAST_AREA_PX) break;
    if (lengthPx > longestPx || lengthPx * lengthPx > MOST_SLENDERNESS * areaPx) continue;
    const kept = rings.filter((ring) => Math.abs(signedRingArea(ring)) >= LEAST_GLINT_PX);
    return kept.map((ring) => transformRing(ring, 1, window.x, window.y));
  }
  return undefined;
}

/** Fills in the few small dark shapes that make a face: eyes, pupils, a nose. */
export function* drawDarkMarks(sheet: Sheet, study: Study, interestAt: (point: Point) => number): Task<void> {
  const { width, height, fineTone, broadTone } = study;
  const seeds: { at: number; point: Point; depth: number }[] = [];
  yield* inBands(width, height - 2 * MARGIN_PX, (top, bottom) => {
    for (let at = (top + MARGIN_PX) * width, end = (bottom + MARGIN_PX) * width; at < end; at++) {
      const depth = broadTone.values[at] - fineTone.values[at];
      if (depth < LEAST_DEPTH / 2 || !isDarkest(fineTone, at)) continue;
      const point = { x: at % width, y: Math.floor(at / width) };
      if (sheet.hasRoom(point)) seeds.push({ at, point, depth: depth * interestAt(point) });
    }
  });
  let [leastDepth, left] = [LEAST_DEPTH, MOST_MARKS];
  for (const { at, point, depth } of seeds.sort((a, b) => b.depth - a.depth).slice(0, MOST_TRIED)) {
    if (depth < leastDepth || left === 0) break;
    const rings = sheet.hasRoom(point) && (yield* markAt(study, at));
    if (!rings) continue;
    sheet.drawSolid(rings.map((ring) => smoothed(pointsOfRing(ring), 2, true)));
    leastDepth = Math.max(leastDepth, LEAST_SHARE_OF_PLAINEST * depth);
    left--;
  }
}
