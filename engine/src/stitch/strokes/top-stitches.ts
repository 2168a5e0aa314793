import type { Point } from '../../geometry/point';
import { LONGEST_STITCH_MM } from '../needle';
import { beanHoles, runHoles } from '../run';
import type { Station, StrokeStyle } from './stroke-network';

const THINNEST_SATIN_MM = 1;
const THINNEST_LETTER_MM = 1.15;
/** Towel loops swallow anything thinner. */
const THINNEST_ON_TOWEL_MM = 1.5;
/** Leaves room for rounding. */
const LONGEST_SATIN_MM = LONGEST_STITCH_MM - 0.15;
/** Holes nearer than this inside a bend are moved in from the edge, by these shares of the width in turn. */
const CROWDED_MM = 0.21;
const SHORTENINGS = [0.3, 0.16, 0.42, 0.22];
const LEAST_SHORTENED_MM = 1.5;
/** Where a long stitch is split, from -1 to 1 of the room that it has. Neighbours differ, or they would draw a groove. */
const STAGGER = [0, 0.9, -0.6, 0.35, -1, 0.65, -0.3];
const STAGGER_SHARE = 0.45;

function thinnestSatinMm({ fabric, source }: StrokeStyle): number {
  if (fabric === 'towel') return THINNEST_ON_TOWEL_MM;
  return source === 'lettering' ? THINNEST_LETTER_MM : THINNEST_SATIN_MM;
}

/** Adds the centre line's points from one station to another, either way round. */
export function centreLine(stations: Station[], from: number, to: number): number[] {
  const line: number[] = [];
  const step = to < from ? -1 : 1;
  for (let i = from; i !== to + step; i += step) line.push(stations[i].x, stations[i].y);
  return line;
}

export function append(holes: number[], more: number[]): void {
  for (let i = 0; i < more.length; i++) holes.push(more[i]);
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
  return side * ((widthMm + widening) / 2 + (side > 0 ? rightPullMm : leftPullMm));
}

function addSatin(holes: number[], stations: Station[], { from, to }: Span, thinnestMm: number): void {
  const step = to < from ? -1 : 1;
  const edgeX = [Infinity, Infinity];
  const edgeY = [0, 0];
  const shortened = [0, 0];
  // An extra stitch straight across squares off each end.
  for (let n = -1, count = Math.abs(to - from); n <= count + 1; n++) {
    const station = stations[from + step * (n < 0 ? 0 : n > count ? count : n)];
    const parity = (from + n + 2) % 2;
    let reach = reachMm(station, 2 * parity - 1, thinnestMm);
    const x = station.x + station.acrossX * reach;
    const y = station.y + station.acrossY * reach;
    const isCrowded =
      (x - edgeX[parity]) * (x - edgeX[parity]) + (y - edgeY[parity]) * (y - edgeY[parity]) < CROWDED_MM * CROWDED_MM;
    if (isCrowded && n > 1 && n < count && station.widthMm > LEAST_SHORTENED_MM) {
      reach *= 1 - 2 * SHORTENINGS[shortened[parity]++ % SHORTENINGS.length];
    } else {
      edgeX[parity] = x;
      edgeY[parity] = y;
      shortened[parity] = 0;
    }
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

/** Adds the stitches that show: satin, or a run or bean where the stroke is a thin line. */
export function addTopStitches(holes: number[], stations: Station[], whole: Span, style: StrokeStyle): void {
  for (const span of spansByKind(stations, whole)) {
    const { kind } = stations[span.from];
    if (kind === 'satin') addSatin(holes, stations, span, thinnestSatinMm(style));
    else append(holes, (kind === 'bean' ? beanHoles : runHoles)(centreLine(stations, span.from, span.to)));
  }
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
