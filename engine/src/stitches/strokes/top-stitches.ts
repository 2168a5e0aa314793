import type { Point } from '../../lib/geometry/point';
import { LONGEST_STITCH_MM } from '../needle';
import { tripled } from '../run';
import { append, centreRun } from './centre-run';
import type { Station, Stroke, StrokeStyle } from './stroke-network';

const THINNEST_SATIN_MM = 1;
/** A hairline sews better a little wider, but a small letter has no room for that. */
const THINNEST_LETTER_MM = 1.15;
const SMALL_LETTER_MM = 10;
/** Towel loops swallow anything thinner. */
const THINNEST_ON_TOWEL_MM = 1.5;
/** Leaves room for rounding. */
const LONGEST_SATIN_MM = LONGEST_STITCH_MM - 0.15;
/** Inside a bend, stitches stop where they come this close to their neighbours. Their ends vary, or they would draw a line. */
const CROWDED_MM = 0.22;
const SHORTENING_JITTER = [0.03, 0.12, 0, 0.08, 0.15];
const LEAST_SHORTENING = 0.12;
const MOST_SHORTENING = 0.6;
const LEAST_SHORTENED_MM = 1.4;
/** Even round a sharp corner, one stitch in this many reaches the edge. */
const FULL_STITCH_EVERY = 8;
/** Where a long stitch is split, from -1 to 1 of the room that it has. Neighbours differ, or they would draw a groove. */
const STAGGER = [0, 0.9, -0.6, 0.35, -1, 0.65, -0.3];
const STAGGER_SHARE = 0.45;

function thinnestSatinMm({ fabric, letterHeightMm = 0 }: StrokeStyle): number {
  if (fabric === 'towel') return THINNEST_ON_TOWEL_MM;
  return letterHeightMm >= SMALL_LETTER_MM ? THINNEST_LETTER_MM : THINNEST_SATIN_MM;
}

/** Stitches to a hole, in staggered parts if it is too far for one. */
export function addLongStitch(holes: number[], x: number, y: number, row: number): void {
  const fromX = holes[holes.length - 2];
  const fromY = holes[holes.length - 1];
  const lengthMm = Math.sqrt((x - fromX) * (x - fromX) + (y - fromY) * (y - fromY));
  if (lengthMm > LONGEST_SATIN_MM) {
    const parts = Math.ceil(lengthMm / (LONGEST_SATIN_MM - 0.7));
    const partMm = lengthMm / parts;
    const staggerMm = STAGGER[row % STAGGER.length] * Math.min(LONGEST_SATIN_MM - partMm, STAGGER_SHARE * partMm);
    for (let part = 1; part < parts; part++) {
      const share = (part * partMm + (row % 2 === 0 ? staggerMm : -staggerMm)) / lengthMm;
      holes.push(fromX + (x - fromX) * share, fromY + (y - fromY) * share);
    }
  }
  holes.push(x, y);
}

/** The signed distance from the centre to the hole on one side: 1 is right and -1 is left. */
function reachMm({ widthMm, leftPullMm, rightPullMm }: Station, side: number, thinnestMm: number): number {
  const widening = Math.max(0, thinnestMm - widthMm - leftPullMm - rightPullMm);
  const pullMm = side > 0 ? rightPullMm : leftPullMm;
  // The side with less pull faces a narrow gap, so the widening goes mostly the other way.
  const share = (pullMm * pullMm) / (leftPullMm * leftPullMm + rightPullMm * rightPullMm);
  return side * (widthMm / 2 + pullMm + widening * share);
}

/**
 * The share of the width by which a hole on one side stays in from the edge. As on a ruler's scale, every second
 * stitch is shortened first, then every fourth, so that thread lies about evenly in a fan of any tightness.
 */
function shortening(stations: Station[], index: number, side: number): number {
  const { acrossX, acrossY, widthMm } = stations[index];
  if (widthMm < LEAST_SHORTENED_MM || index === 0 || index === stations.length - 1) return 0;
  const before = stations[index - 1];
  const after = stations[index + 1];
  const middleMm = (after.x - before.x) * acrossY - (after.y - before.y) * acrossX;
  const turnRad = (after.acrossX - before.acrossX) * acrossY - (after.acrossY - before.acrossY) * acrossX;
  const squeezeMm = -side * turnRad * widthMm;
  const edgeMm = middleMm - squeezeMm / 2;
  if (edgeMm >= CROWDED_MM || squeezeMm <= 0) return 0;
  const row = index >> 1;
  if (row % FULL_STITCH_EVERY === 0) return 0;
  const share = (CROWDED_MM / (row & -row) - edgeMm) / squeezeMm;
  if (share <= 0) return 0;
  return Math.min(
    MOST_SHORTENING,
    Math.max(LEAST_SHORTENING, share) + SHORTENING_JITTER[row % SHORTENING_JITTER.length],
  );
}

function addSatin(holes: number[], stations: Station[], { from, to }: Span, thinnestMm: number): void {
  const step = to < from ? -1 : 1;
  const count = Math.abs(to - from);
  // An extra stitch straight across squares off each end.
  for (let n = -1; n <= count + 1; n++) {
    const index = from + step * (n < 0 ? 0 : n > count ? count : n);
    const station = stations[index];
    const side = (from + n) % 2 === 0 ? 1 : -1;
    const share = n < 0 || n > count ? 0 : shortening(stations, index, side);
    const reach = reachMm(station, side, thinnestMm) * (1 - 2 * share);
    addLongStitch(holes, station.x + station.acrossX * reach, station.y + station.acrossY * reach, n + 1);
  }
}

/** A stretch of a stroke's stations, both ends included, either way round. */
export interface Span {
  from: number;
  to: number;
}

/** Splits a span where the kind of stitch changes. */
export function spansByKind(stations: Station[], { from, to }: Span): Span[] {
  const step = to < from ? -1 : 1;
  const spans = [{ from, to }];
  for (let i = from; i !== to; i += step) {
    if (stations[i + step].kind === stations[i].kind) continue;
    spans[spans.length - 1].to = i;
    spans.push({ from: i + step, to });
  }
  return spans;
}

/** Adds the stitches that show on a span of one kind: satin, or a run or bean where the stroke is a thin line. */
export function addTopStitches(holes: number[], stroke: Stroke, span: Span, style: StrokeStyle): void {
  const { kind } = stroke.stations[span.from];
  if (kind === 'satin') return addSatin(holes, stroke.stations, span, thinnestSatinMm(style));
  const run = centreRun(stroke, span.from, span.to);
  append(holes, kind === 'bean' ? tripled(run) : run);
}

/** Ends a satin on the edge that faces `onwards`, so that the next stitch does not slant across it. */
export function finishTowards(holes: number[], station: Station, onwards: Point, style: StrokeStyle): void {
  if (station.kind !== 'satin') return;
  const { x, y, acrossX, acrossY } = station;
  const wantedMm = (onwards.x - x) * acrossX + (onwards.y - y) * acrossY;
  const reachedMm = (holes[holes.length - 2] - x) * acrossX + (holes[holes.length - 1] - y) * acrossY;
  if (wantedMm * reachedMm > 0 || Math.abs(wantedMm) < station.widthMm / 4) return;
  const reach = reachMm(station, Math.sign(wantedMm), thinnestSatinMm(style));
  addLongStitch(holes, x + acrossX * reach, y + acrossY * reach, 0);
}
