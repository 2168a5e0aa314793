import { componentIds, findComponents, type Components } from '../../lib/raster/components';
import type { Task } from '../../lib/tasks/task';
import { BARE, type LabelMap } from './label-map';

/** The line between two regions, from one junction to the next, or all the way round. */
export interface Border {
  /** Pixel corners as indices into the label map, a step apart. A loop ends with its first corner. */
  corners: Int32Array;
  /** It meets no junction, so its ends are nothing special. */
  isLoop: boolean;
  labels: [number, number];
}

export interface BorderUse {
  border: number;
  isReversed: boolean;
}

export interface Outline {
  label: number;
  /** The outer ring first, then the holes. */
  rings: BorderUse[][];
}

export interface Partition {
  borders: Border[];
  outlines: Outline[];
}

interface Walk extends Partition {
  labels: LabelMap;
  ids: Int32Array;
  /** Pixels whose left side has been walked. */
  walked: Uint8Array;
  /** Borders by their last two corners, which are the first two for the region on the other side. */
  byEnd: Map<number, number>;
  outlineOf: Outline[];
  /** Room for the corners of one ring. */
  trail: Int32Array;
}

const STEPS_PER_CHUNK = 8192;

/** Outlines every region that is not bare. Neighbours share one Border, so they can never part. */
export function* followBorders(labels: LabelMap): Task<Partition> {
  const found = yield* findComponents(labels);
  const ids = yield* componentIds(found);
  const walked = new Uint8Array(ids.length);
  const trail = new Int32Array(ids.length);
  const walk: Walk = { labels, ids, walked, trail, byEnd: new Map(), borders: [], outlines: [], outlineOf: [] };
  for (let run = 0; run < found.runs.owners.length;) {
    run = walkFromRuns(walk, found, run);
    yield;
  }
  return { borders: walk.borders, outlines: walk.outlines };
}

function walkFromRuns(walk: Walk, { runs: { starts, owners } }: Components, firstRun: number): number {
  let run = firstRun;
  for (let steps = 0; run < owners.length && steps < STEPS_PER_CHUNK; run++, steps++) {
    const label = walk.labels.values[starts[run]];
    if (label === BARE || walk.walked[starts[run]]) continue;
    if (!walk.outlineOf[owners[run]]) walk.outlines.push((walk.outlineOf[owners[run]] = { label, rings: [] }));
    const ring = walkRing(walk, starts[run]);
    walk.outlineOf[owners[run]].rings.push(splitRing(walk, ring, label));
    steps += ring.corners.length;
  }
  return run;
}

interface WalkedRing {
  corners: Int32Array;
  /** Positions in `corners` where three or more regions meet. */
  junctions: number[];
  /** The label on the far side of the border that leaves each junction, or of the whole ring if it has none. */
  beyond: number[];
}

/** Starts up the left side of `pixel` and keeps its region on the right. Headings are up, right, down, left. */
function walkRing({ labels: { width, values }, ids, walked, trail }: Walk, pixel: number): WalkedRing {
  const steps = [-width, 1, width, -1];
  // From a corner, the pixel ahead and to the right. Ahead and to the left is the entry before.
  const aheadRight = [-width, 0, -1, -width - 1];
  const id = ids[pixel];
  const junctions: number[] = [];
  const beyond: number[] = [];
  let count = 0;
  let corner = pixel + width;
  let heading = 0;
  let outside = ids[pixel - 1];
  do {
    if (heading === 0) walked[corner - width] = 1;
    corner += steps[heading];
    const left = ids[corner + aheadRight[(heading + 3) & 3]];
    const right = ids[corner + aheadRight[heading]];
    // Turning left first parts a hole from an edge that it touches, so each ring stays simple.
    if (left === id) heading = (heading + 3) & 3;
    else if (right !== id) heading = (heading + 1) & 3;
    if (left === id ? right !== id : left !== outside || (right !== id && right !== left)) {
      const far = corner + aheadRight[(heading + 3) & 3];
      outside = ids[far];
      junctions.push(count);
      beyond.push(values[far]);
    }
    trail[count++] = corner;
  } while (corner !== pixel + width || heading !== 0);
  return { corners: trail.subarray(0, count), junctions, beyond: beyond.length > 0 ? beyond : [values[pixel - 1]] };
}

function indexOfLeast(values: Int32Array): number {
  let least = 0;
  for (let i = 1, count = values.length; i < count; i++) if (values[i] < values[least]) least = i;
  return least;
}

function splitRing(walk: Walk, { corners, junctions, beyond }: WalkedRing, label: number): BorderUse[] {
  const isLoop = junctions.length === 0;
  const cuts = isLoop ? [indexOfLeast(corners)] : junctions;
  const keyOf = (corner: number, next: number): number => corner * walk.ids.length + next;
  return cuts.map((from, index) => {
    const known = walk.byEnd.get(keyOf(corners[from], corners[(from + 1) % corners.length]));
    if (known !== undefined) return { border: known, isReversed: true };
    const to = index + 1 < cuts.length ? cuts[index + 1] : cuts[0] + corners.length;
    const path = new Int32Array(to - from + 1);
    path.set(corners.subarray(from, to + 1));
    if (to >= corners.length) path.set(corners.subarray(0, cuts[0] + 1), corners.length - from);
    walk.byEnd.set(keyOf(path[to - from], path[to - from - 1]), walk.borders.length);
    return {
      border: walk.borders.push({ corners: path, isLoop, labels: [label, beyond[index]] }) - 1,
      isReversed: false,
    };
  });
}
