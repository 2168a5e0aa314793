import { appendPoints } from '../../lib/geometry/polyline';
import { runHoles } from '../run';
import { addLongStitch } from '../satin/split-stitch';
import type { Station, StrokeStyle } from './stroke-network';
import type { Span } from './top-stitches';

/** Each width passed adds a layer to the centre run: edge runs, then a double zigzag. */
const EDGE_RUN_FROM_MM = 2.5;
const ZIGZAG_FROM_MM = 4;
/** Stretchy and deep fabrics need each layer on a thinner stroke. */
const HEAVINESS: Record<StrokeStyle['fabric'], number> = { woven: 1, denim: 1, knit: 1.5, towel: 1.8 };
/** Smaller letters have room for the centre run alone. */
const LEAST_EDGED_LETTER_MM = 10;
const INSET_MM = 0.55;
/** Underlay stops this many stations, about 0.6 mm, before an end of the satin. */
export const END_INSET_STATIONS = 3;
/** A zigzag crosses every 2 mm. */
const ZIGZAG_STATIONS = 10;
const EDGE_RUN = { stitchMm: 2.5, toleranceMm: 0.2 };

/** How far from the centre an underlay may go: the narrowest of the stations round it, less the inset. */
function safeReachMm(stations: Station[], index: number): number {
  const before = stations[index > END_INSET_STATIONS ? index - END_INSET_STATIONS : 0];
  const after = stations[Math.min(stations.length - 1, index + END_INSET_STATIONS)];
  const { x, y, acrossX, acrossY, widthMm } = stations[index];
  const beforeMm = before.widthMm / 2 - Math.abs((before.x - x) * acrossX + (before.y - y) * acrossY);
  const afterMm = after.widthMm / 2 - Math.abs((after.x - x) * acrossX + (after.y - y) * acrossY);
  return Math.max(0, Math.min(widthMm / 2, beforeMm + INSET_MM / 2, afterMm + INSET_MM / 2) - INSET_MM);
}

function addEdgeRun(holes: number[], stations: Station[], { from, to }: Span, side: number): void {
  const line: number[] = [];
  const count = Math.ceil(Math.abs(to - from) / 2);
  for (let n = 0; n <= count; n++) {
    const index = Math.round(from + ((to - from) * n) / count);
    const { x, y, acrossX, acrossY } = stations[index];
    const reach = side * safeReachMm(stations, index);
    line.push(x + acrossX * reach, y + acrossY * reach);
  }
  appendPoints(holes, runHoles(line, EDGE_RUN));
}

function addZigzag(holes: number[], stations: Station[], { from, to }: Span): void {
  const count = Math.ceil(Math.abs(to - from) / ZIGZAG_STATIONS);
  for (let n = 0; n <= count; n++) {
    const index = Math.round(from + ((to - from) * n) / count);
    const { x, y, acrossX, acrossY } = stations[index];
    // The way back takes the other side at each place.
    const isRight = (from < to ? n : count - n + 1) % 2 === 0;
    const reach = (isRight ? 1 : -1) * safeReachMm(stations, index);
    addLongStitch(holes, x + acrossX * reach, y + acrossY * reach, n);
  }
}

function meanWidthMm(stations: Station[], { from, to }: Span): number {
  let sum = 0;
  for (let i = Math.min(from, to); i <= Math.max(from, to); i++) sum += stations[i].widthMm;
  return sum / (Math.abs(to - from) + 1);
}

/** Adds the layers that a span needs over its centre run. They start and end at `span.from`. */
export function addUnderlay(holes: number[], stations: Station[], span: Span, style: StrokeStyle): void {
  const { fabric, letterHeightMm = Infinity } = style;
  if (Math.abs(span.to - span.from) <= 2 * END_INSET_STATIONS) return;
  if (letterHeightMm * HEAVINESS[fabric] < LEAST_EDGED_LETTER_MM) return;
  const widthMm = meanWidthMm(stations, span) * HEAVINESS[fabric];
  const back = { from: span.to, to: span.from };
  if (widthMm > EDGE_RUN_FROM_MM) {
    addEdgeRun(holes, stations, span, 1);
    addEdgeRun(holes, stations, back, -1);
  }
  if (widthMm > ZIGZAG_FROM_MM) {
    addZigzag(holes, stations, span);
    addZigzag(holes, stations, back);
  }
}
