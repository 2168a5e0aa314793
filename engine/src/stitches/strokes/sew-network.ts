import type { Point } from '../../lib/geometry/point';
import { appendPoints } from '../../lib/geometry/polyline';
import type { Task } from '../../lib/tasks/task';
import { centreRun } from './centre-run';
import type { Link, Station, Stroke, StrokeNetwork, StrokeStyle } from './stroke-network';
import { growTree, linksTo, nearestPlace, type Place, type StrokeTree } from './stroke-tree';
import { addTopStitches, finishTowards, spansByKind } from './top-stitches';
import { addUnderlay, END_INSET_STATIONS } from './underlay';

/** A lap can lose this many stations if it is deep enough and meets the other stroke within 20° of square. */
const LAP_STATIONS = 2;
const LEAST_LAP_MM = 0.3;
const SQUARE_COSINE = 0.35;

interface Walk {
  holes: number[];
  style: StrokeStyle;
  tree: StrokeTree;
  /** The links on the way to the exit. Each is taken once its stroke is finished, and never comes back. */
  wayOut: Set<Link>;
  finished: Set<Stroke>;
}

/** One stroke, entered and left at two of its stations. */
interface Visit {
  stroke: Stroke;
  entry: number;
  exit: number;
  /** Where the thread goes next. */
  onwards: Point;
}

/** Yields the visits that must be made from here before this one goes on. */
type Detours = Generator<Visit, void, void>;

/** The nearest station that is far enough from the satin's ends for a run to stay hidden. */
function hiddenStation({ stations }: Stroke, station: number): number {
  const last = stations.length - 1;
  const inset = stations[station].kind === 'satin' ? Math.min(END_INSET_STATIONS, last >> 1) : 0;
  return Math.max(inset, Math.min(last - inset, station));
}

function endsSquarelyOn(end: Station, { other, otherStation }: Link): boolean {
  const { x, y, acrossX, acrossY, widthMm } = other.stations[otherStation];
  const isWithin = Math.abs((end.x - x) * acrossX + (end.y - y) * acrossY) < widthMm / 2 - LEAST_LAP_MM;
  return isWithin && Math.abs(end.acrossX * acrossX + end.acrossY * acrossY) < SQUARE_COSINE;
}

/** Where the satin stops, given where the stroke does. A lap would show on a stroke that is already sewn, so it is cut short. */
function satinEnd({ finished }: Walk, { stations, links }: Stroke, station: number): number {
  const last = stations.length - 1;
  if ((station > 0 && station < last) || last < 3 * LAP_STATIONS || stations[station].kind !== 'satin') return station;
  const lapShows = links.some(
    (link) =>
      link.station === station &&
      !link.liesOverOther &&
      finished.has(link.other) &&
      endsSquarelyOn(stations[station], link),
  );
  if (!lapShows) return station;
  return station === 0 ? LAP_STATIONS : last - LAP_STATIONS;
}

function travel({ holes }: Walk, stroke: Stroke, from: number, to: number): void {
  appendPoints(holes, centreRun(stroke, hiddenStation(stroke, from), hiddenStation(stroke, to)));
}

/** Runs out from `near` to one end, sewing the side strokes on the way, and covers that part coming back. */
function* sewOutAndBack(walk: Walk, stroke: Stroke, span: { near: number; end: number }, branches: Link[]): Detours {
  const { holes, style } = walk;
  const { stations } = stroke;
  const { near, end } = span;
  let at = near;
  for (const link of branches.sort((a, b) => Math.abs(a.station - near) - Math.abs(b.station - near))) {
    travel(walk, stroke, at, link.station);
    at = link.station;
    yield { stroke: link.other, entry: link.otherStation, exit: link.otherStation, onwards: stations[link.station] };
  }
  travel(walk, stroke, at, end);
  for (const part of spansByKind(stations, { from: satinEnd(walk, stroke, end), to: satinEnd(walk, stroke, near) })) {
    if (stations[part.from].kind === 'satin') {
      addUnderlay(
        holes,
        stations,
        { from: hiddenStation(stroke, part.from), to: hiddenStation(stroke, part.to) },
        style,
      );
    }
    addTopStitches(holes, stroke, part, style);
  }
}

function* sewStroke(walk: Walk, { stroke, entry, exit, onwards }: Visit): Detours {
  const last = stroke.stations.length - 1;
  const branches = stroke.links.filter((link) => walk.tree.get(link.other)?.link === link && !walk.wayOut.has(link));
  const ends = [0, last].filter((end) => end !== exit);
  const endBeyond = ({ station }: Link): number => ends[station <= exit ? 0 : ends.length - 1];
  travel(walk, stroke, entry, exit);
  for (const end of ends) {
    yield* sewOutAndBack(
      walk,
      stroke,
      { near: exit, end },
      branches.filter((link) => endBeyond(link) === end),
    );
  }
  finishTowards(walk.holes, stroke.stations[satinEnd(walk, stroke, exit)], onwards, walk.style);
  walk.finished.add(stroke);
}

/** Keeps its own stack, since a drawing's strokes can nest thousands deep. */
function* sewWithBranches(walk: Walk, visit: Visit): Task<void> {
  const stack = [sewStroke(walk, visit)];
  while (stack.length > 0) {
    const detour = stack[stack.length - 1].next();
    if (detour.done) stack.pop();
    else stack.push(sewStroke(walk, detour.value));
    yield;
  }
}

/** A place on the stroke that lies on top of those round the entry, so that it can be sewn last. */
function topmostPlace(entry: Place): Place {
  const passed = new Set([entry.stroke]);
  let place = entry;
  for (;;) {
    const link = place.stroke.links.find(({ liesOverOther, other }) => !liesOverOther && !passed.has(other));
    if (!link || place.stroke.stations[link.station].kind !== 'satin') return place;
    passed.add(link.other);
    place = { stroke: link.other, station: link.otherStation };
  }
}

/**
 * Sews a network with one unbroken thread, underlay going out and satin coming back, from its place nearest `entry`
 * to its place nearest `exit`. With no exit it ends wherever lets the strokes lap best.
 * Returns the holes as x0, y0, x1, y1, … in millimetres, for a Needle to round and lock.
 */
export function* sewNetwork(network: StrokeNetwork, entry: Point, exit?: Point): Task<number[]> {
  let { stroke, station } = nearestPlace(network, entry);
  const end = exit ? nearestPlace(network, exit) : topmostPlace({ stroke, station });
  const tree = growTree(stroke);
  const wayOut = linksTo(tree, end.stroke);
  const walk: Walk = { holes: [], style: network.style, tree, wayOut: new Set(wayOut), finished: new Set() };
  for (const link of wayOut) {
    yield* sewWithBranches(walk, {
      stroke,
      entry: station,
      exit: link.station,
      onwards: link.other.stations[link.otherStation],
    });
    stroke = link.other;
    station = link.otherStation;
  }
  yield* sewWithBranches(walk, {
    stroke,
    entry: station,
    exit: end.station,
    onwards: exit ?? end.stroke.stations[end.station],
  });
  return walk.holes;
}
