import type { Point } from '../../lib/geometry/point';
import { along, heading } from '../../lib/geometry/vectors';
import type { Task } from '../../lib/tasks/task';
import type { Arm, Joint } from './joints';
import { resolveJoint, type Resolution } from './resolve-joint';
import { reverseRungs } from './rungs';
import { smoothRungs } from './smooth-rungs';
import { splitOffLobe } from './split-joint';
import { placeStations } from './stations';
import { chooseKinds } from './stitch-kinds';
import type { Rung, Station, Stroke, StrokeStyle } from './stroke-network';

/** A stroke that closes on itself sews this many rungs twice, to hide the seam. */
const SEAM_RUNGS = 2;
/** A place this few stations from a stroke's end counts as the end. */
const END_STATIONS = 5;
const WIDEST_STEP_MM = 0.45;
const ROUGH_STEP_STATIONS = 32;
/** A line's lap under another is this many stations long. */
const LAP_STATIONS = 2;
/** Half the way between two stations. */
const MOST_SLIDE_MM = 0.12;

export function nearestStation(stations: Station[], { x, y }: Point): number {
  let nearest = 0;
  // A rough first answer lets the search below take long steps from the start.
  let nearestMm = Infinity;
  for (let i = 0; i < stations.length; i += ROUGH_STEP_STATIONS) {
    const distanceMm = Math.hypot(stations[i].x - x, stations[i].y - y);
    if (distanceMm < nearestMm) nearest = i;
    nearestMm = Math.min(nearestMm, distanceMm);
  }
  for (let i = 0; i < stations.length; i++) {
    const dx = stations[i].x - x;
    const dy = stations[i].y - y;
    const distanceMm = Math.sqrt(dx * dx + dy * dy);
    if (distanceMm < nearestMm) {
      nearest = i;
      nearestMm = distanceMm;
    } else {
      // The next few stations are too close to this one to be nearer.
      i += ((distanceMm - nearestMm) / WIDEST_STEP_MM) | 0;
    }
  }
  const last = stations.length - 1;
  if (Math.min(nearest, last - nearest) > END_STATIONS || stations[nearest].kind !== 'satin') return nearest;
  return nearest < last - nearest ? 0 : last;
}

/** The arms that a stroke heads into, from one end of it to the other. */
function armsInLine(arm: Arm): Arm[] {
  let first = arm;
  while (first.otherEnd.partner && first.otherEnd.partner !== arm) first = first.otherEnd.partner;
  const line = [first];
  for (let next = first.partner?.otherEnd; next && next !== first; next = next.partner?.otherEnd) line.push(next);
  return line;
}

function rungsAlong(line: Arm[]): Rung[] {
  const rungs = line.flatMap((arm) => [...reverseRungs(arm.otherEnd.extension), ...arm.rungs, ...arm.extension]);
  return line[line.length - 1].partner ? [...rungs, ...rungs.slice(0, 1 + SEAM_RUNGS)] : rungs;
}

function* strokeOver(rungs: Rung[]): Task<Stroke> {
  const smooth = yield* smoothRungs(rungs);
  yield;
  return { stations: placeStations(smooth), links: [] };
}

/** Two lines meet in one hole, since there is no satin's width to hide a gap or a step between them. */
function joinLineEnd({ stations: line, links }: Stroke, at: number, { stations }: Stroke, nearEnd: number): void {
  const end = stations[nearEnd];
  if (end.kind === 'satin' || line[at].kind === 'satin' || (nearEnd > 0 && nearEnd < stations.length - 1)) return;
  if (at > 0 && at < line.length - 1 && !links.some(({ station }) => station === at)) {
    const way = heading(line[at - 1], line[at + 1]);
    const slideMm = Math.max(-MOST_SLIDE_MM, Math.min(MOST_SLIDE_MM, along(way, line[at], end)));
    line[at].x += way.x * slideMm;
    line[at].y += way.y * slideMm;
  }
  end.x = line[at].x;
  end.y = line[at].y;
}

function link(over: Stroke, under: Stroke, at: Point): void {
  const nearest = nearestStation(under.stations, at);
  const last = under.stations.length - 1;
  const underStation = Math.min(nearest, last - nearest) > LAP_STATIONS ? nearest : nearest < last - nearest ? 0 : last;
  const overStation = nearestStation(over.stations, at);
  joinLineEnd(over, overStation, under, underStation);
  over.links.push({ station: overStation, other: under, otherStation: underStation, liesOverOther: true });
  under.links.push({ station: underStation, other: over, otherStation: overStation, liesOverOther: false });
}

function* resolveJoints(joints: Joint[]): Task<Resolution> {
  const resolution: Resolution = { arms: [], meetings: [] };
  const open: Joint[] = [];
  for (let rest of joints) {
    for (let halves = splitOffLobe(rest); halves; halves = splitOffLobe(rest)) {
      open.push(halves[0]);
      rest = halves[1];
      yield;
    }
    open.push(rest);
    yield;
  }
  for (let joint = open.pop(); joint; joint = open.pop()) {
    open.push(...resolveJoint(joint, resolution));
    yield;
  }
  return resolution;
}

/** Joins the arms of a connected area into strokes, and links the strokes where they meet. */
export function* findStrokes(joints: Joint[], style: StrokeStyle): Task<Stroke[]> {
  const { arms, meetings } = yield* resolveJoints(joints);

  const strokeOf = new Map<Arm, Stroke>();
  for (const arm of arms) {
    if (strokeOf.has(arm)) continue;
    const line = armsInLine(arm);
    const stroke = yield* strokeOver(rungsAlong(line));
    for (const member of line) strokeOf.set(member, stroke).set(member.otherEnd, stroke);
    yield;
  }
  const strokes = [...new Set(strokeOf.values())];
  yield* chooseKinds(strokes, style);
  for (const { over, under, at } of meetings) {
    if (strokeOf.get(over) !== strokeOf.get(under)) link(strokeOf.get(over)!, strokeOf.get(under)!, at);
    yield;
  }
  return strokes;
}
