import { FABRIC_TRAITS } from '../../design/fabric';
import { THINNEST_SATIN_MM } from '../../design/letter-size';
import type { Point } from '../../lib/geometry/point';
import { appendPoints } from '../../lib/geometry/polyline';
import { tripled } from '../run';
import { NARROWEST_SHORTENED_MM, shortenedShare } from '../satin/shortening';
import { addLongStitch } from '../satin/split-stitch';
import { centreRun } from './centre-run';
import type { Station, Stroke, StrokeStyle } from './stroke-network';

/** A hairline sews better a little wider, but a small letter has no room for that. */
const THINNEST_LETTER_MM = 1.15;
const SMALL_LETTER_MM = 10;
/** Towel loops swallow anything thinner. */
const THINNEST_ON_TOWEL_MM = 1.5;
/** The narrowest that a satin can be and still have two holes. */
const TAPERED_SATIN_MM = 0.65;

function thinnestSatinMm({ leftPullMm, rightPullMm }: Station, style: StrokeStyle): number {
  const { fabric, source, letterHeightMm = 0, isLogo } = style;
  // A logo's weight is part of its design.
  const usualMm = letterHeightMm >= SMALL_LETTER_MM && !isLogo ? THINNEST_LETTER_MM : THINNEST_SATIN_MM;
  const wantedMm = fabric === 'towel' ? THINNEST_ON_TOWEL_MM : usualMm;
  if (source !== 'lettering') return wantedMm;
  // Beside a narrow counter a letter gives up its extra width along with its compensation.
  const roomShare = Math.min(leftPullMm, rightPullMm) / FABRIC_TRAITS[fabric].pullMm;
  return THINNEST_SATIN_MM + (wantedMm - THINNEST_SATIN_MM) * roomShare;
}

/** The signed distance from the centre to the hole on one side: 1 is right and -1 is left. */
function reachMm(station: Station, side: number, style: StrokeStyle): number {
  const { widthMm, leftPullMm, rightPullMm, fullness } = station;
  const widening =
    widthMm < THINNEST_ON_TOWEL_MM
      ? Math.max(0, thinnestSatinMm(station, style) - widthMm - leftPullMm - rightPullMm)
      : 0;
  const pullMm = side > 0 ? rightPullMm : leftPullMm;
  // The side with less pull faces a narrow gap, so the widening goes mostly the other way.
  const share = (pullMm * pullMm) / (leftPullMm * leftPullMm + rightPullMm * rightPullMm);
  // A logo's hairline stays where it was drawn.
  const isCentred = style.isLogo && widening > 0;
  const fullMm = isCentred ? thinnestSatinMm(station, style) / 2 : widthMm / 2 + pullMm + widening * share;
  return side * (fullMm - (1 - fullness) * Math.max(0, fullMm - Math.max(widthMm, TAPERED_SATIN_MM) / 2));
}

/** The share of the width by which a hole on one side stays in from the edge. */
function shortening(stations: Station[], index: number, side: number): number {
  const { acrossX, acrossY, widthMm } = stations[index];
  if (widthMm < NARROWEST_SHORTENED_MM || index === 0 || index === stations.length - 1) return 0;
  const before = stations[index - 1];
  const after = stations[index + 1];
  const middleMm = (after.x - before.x) * acrossY - (after.y - before.y) * acrossX;
  const turnRad = (after.acrossX - before.acrossX) * acrossY - (after.acrossY - before.acrossY) * acrossX;
  const squeezeMm = -side * turnRad * widthMm;
  return shortenedShare(index >> 1, middleMm - squeezeMm / 2, squeezeMm);
}

function addSatin(holes: number[], stations: Station[], { from, to }: Span, style: StrokeStyle): void {
  const step = to < from ? -1 : 1;
  const count = Math.abs(to - from);
  // An extra stitch straight across squares off each end.
  for (let n = -1; n <= count + 1; n++) {
    const index = from + step * (n < 0 ? 0 : n > count ? count : n);
    const station = stations[index];
    const side = (from + n) % 2 === 0 ? 1 : -1;
    const share = n < 0 || n > count ? 0 : shortening(stations, index, side);
    const reach = reachMm(station, side, style) * (1 - 2 * share);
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
  if (kind === 'satin') return addSatin(holes, stroke.stations, span, style);
  const run = centreRun(stroke, span.from, span.to);
  appendPoints(holes, kind === 'bean' ? tripled(run) : run);
}

/** Ends a satin on the edge that faces `onwards`, so that the next stitch does not slant across it. */
export function finishTowards(holes: number[], station: Station, onwards: Point, style: StrokeStyle): void {
  if (station.kind !== 'satin') return;
  const { x, y, acrossX, acrossY } = station;
  const wantedMm = (onwards.x - x) * acrossX + (onwards.y - y) * acrossY;
  const reachedMm = (holes[holes.length - 2] - x) * acrossX + (holes[holes.length - 1] - y) * acrossY;
  if (wantedMm * reachedMm > 0 || Math.abs(wantedMm) < station.widthMm / 4) return;
  const reach = reachMm(station, Math.sign(wantedMm), style);
  addLongStitch(holes, x + acrossX * reach, y + acrossY * reach, 0);
}
