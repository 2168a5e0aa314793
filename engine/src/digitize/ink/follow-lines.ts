import { rootOf } from '../../lib/raster/components';
import { inChunks, type Task } from '../../lib/tasks/task';
import type { Skeleton } from './centre-lines';

/** The way that the pen went, through any lines that it crossed. */
export interface Path {
  pixels: number[];
  /** For its first and last pixel: it stops there without meeting another line. */
  isFree: [boolean, boolean];
  /** Paths that touch, however indirectly, have the same number. */
  group: number;
}

/** A stretch between two forks or ends. */
interface Branch {
  pixels: number[];
  /** The forks at its two ends, or FREE. */
  forks: [number, number];
  /** At each end, the branch that carries on from it. */
  onward: (End | undefined)[];
  isUsed?: boolean;
  index: number;
}

interface End {
  branch: Branch;
  side: number;
}

const FREE = -1;
/** A pen is taken to go straight on through a fork where it turns by less than about 55°. */
const LEAST_STRAIGHTNESS = 0.57;

/**
 * Joins a skeleton's branches into paths. `isSpur` is asked about each dead end, given the fork that it leaves from,
 * and `headingPx` is the length over which a branch's direction is judged.
 */
export function* followLines(
  skeleton: Skeleton,
  isSpur: (fork: number, lengthPx: number) => boolean,
  headingPx: number,
): Task<Path[]> {
  const found = yield* findBranches(skeleton);
  const ends = new Map<number, End[]>();
  for (const branch of found) {
    branch.forks.forEach((fork, side) => {
      if (fork !== FREE) ends.set(fork, [...(ends.get(fork) ?? []), { branch, side }]);
    });
  }
  yield;
  const freed = new Set<number>();
  const groups = found.map(({ index }) => index);
  const forks = [...ends];
  yield* inChunks(forks.length, 256, (start, end) => {
    for (const [fork, all] of forks.slice(start, end)) {
      for (const { branch } of all) groups[rootOf(groups, branch.index)] = rootOf(groups, all[0].branch.index);
      const longestFirst = all.sort((one, other) => other.branch.pixels.length - one.branch.pixels.length);
      const kept = longestFirst.filter(({ branch, side }, rank) => {
        branch.isUsed ||= rank > 0 && branch.forks[1 - side] === FREE && isSpur(fork, branch.pixels.length);
        return !branch.isUsed;
      });
      if (kept.length === 1) freed.add(fork);
      pairUp(kept, skeleton.width, headingPx);
    }
  });
  const paths: Path[] = [];
  yield* inChunks(found.length, 256, (start, end) => {
    for (const branch of found.slice(start, end))
      if (!branch.isUsed) paths.push({ ...pathThrough(branch, freed), group: rootOf(groups, branch.index) });
  });
  return paths;
}

function* findBranches({ values, around, pixels }: Skeleton): Task<Branch[]> {
  const neighbours = (at: number): number[] => {
    const found: number[] = [];
    for (let side = 0; side < 8; side++) if (values[at + around[side]]) found.push(at + around[side]);
    return found;
  };
  // Pixels of one fork share the index of the first.
  const forkOf = new Map<number, number>();
  const tips: number[] = [];
  yield* inChunks(pixels.length, 2048, (start, end) => {
    for (let i = start; i < end; i++) {
      const at = pixels[i];
      let count = 0;
      for (let side = 0; side < 8; side++) count += values[at + around[side]];
      if (count < 2) tips.push(at);
      if (count < 3 || forkOf.has(at)) continue;
      const queue = [at];
      for (const pixel of queue) {
        if (forkOf.has(pixel) || neighbours(pixel).length < 3) continue;
        forkOf.set(pixel, at);
        queue.push(...neighbours(pixel));
      }
    }
  });
  const WALKED = 2;
  const branches: Branch[] = [];
  const walk = (line: number[]): void => {
    for (let at = line[line.length - 1]; !forkOf.has(at);) {
      values[at] = WALKED;
      const before = line[line.length - 2];
      let side = 0;
      while (side < 8 && (!values[at + around[side]] || at + around[side] === before)) side++;
      if (side === 8) break;
      const next = at + around[side];
      line.push((at = next));
      if (values[next] === WALKED) break;
    }
    const forkAt = (at: number): number =>
      forkOf.get(at) ?? (line.length > 2 && line[0] === line[line.length - 1] ? at : FREE);
    branches.push({
      pixels: line,
      forks: [forkAt(line[0]), forkAt(line[line.length - 1])],
      onward: [],
      index: branches.length,
    });
  };
  const isOpen = (at: number): boolean => values[at] === 1 && !forkOf.has(at);
  for (const fork of forkOf.keys()) {
    for (const next of neighbours(fork)) if (isOpen(next)) walk([fork, next]);
    if (branches.length % 64 === 0) yield;
  }
  for (const starts of [tips, pixels]) {
    yield* inChunks(starts.length, 2048, (start, end) => {
      for (let i = start; i < end; i++) if (isOpen(starts[i])) walk([starts[i]]);
    });
  }
  return branches;
}

function pairUp(ends: End[], width: number, headingPx: number): void {
  const headings = ends.map(({ branch: { pixels }, side }) => {
    const reach = Math.min(pixels.length - 1, headingPx);
    const [from, to] = side
      ? [pixels[pixels.length - 1], pixels[pixels.length - 1 - reach]]
      : [pixels[0], pixels[reach]];
    return Math.atan2(Math.floor(to / width) - Math.floor(from / width), (to % width) - (from % width));
  });
  const pairs = ends.flatMap((one, i) =>
    ends.slice(0, i).map((other, j) => ({ one, other, straightness: -Math.cos(headings[i] - headings[j]) })),
  );
  for (const { one, other, straightness } of pairs.sort((a, b) => b.straightness - a.straightness)) {
    if (one.branch.onward[one.side] || other.branch.onward[other.side]) continue;
    if (ends.length > 2 && straightness < LEAST_STRAIGHTNESS) return;
    one.branch.onward[one.side] = other;
    other.branch.onward[other.side] = one;
  }
}

function pathThrough(branch: Branch, freed: Set<number>): Omit<Path, 'group'> {
  let first: End = { branch, side: 0 };
  for (let back = branch.onward[0]; back && back.branch !== branch; back = first.branch.onward[first.side])
    first = { branch: back.branch, side: 1 - back.side };
  const pixels: number[] = [];
  let last = first;
  for (let entry: End | undefined = first; entry && !entry.branch.isUsed; entry = entry.branch.onward[1 - entry.side]) {
    entry.branch.isUsed = true;
    for (const at of entry.side ? [...entry.branch.pixels].reverse() : entry.branch.pixels)
      if (at !== pixels[pixels.length - 1]) pixels.push(at);
    last = entry;
  }
  const isFree = (fork: number): boolean => fork === FREE || freed.has(fork);
  return { pixels, isFree: [isFree(first.branch.forks[first.side]), isFree(last.branch.forks[1 - last.side])] };
}
