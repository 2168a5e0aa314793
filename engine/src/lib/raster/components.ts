import type { Bounds } from '../geometry/bounds';
import { inChunks, type Task } from '../tasks/task';
import type { Grid } from './grid';

export interface Component {
  /** The grid value that all its pixels hold. */
  value: number;
  areaPx: number;
  /** In pixel edges, so `maxX` and `maxY` lie just past the last pixel. */
  bounds: Bounds;
}

/** Stretches of equal pixels, row by row. Run `i` covers the pixel indices from `starts[i]` up to `starts[i + 1]`. */
export interface Runs {
  starts: number[];
  /** For each row its first run, and then the number of runs. */
  firstOfRow: number[];
  /** For each run, its index into the components. */
  owners: Int32Array;
}

export interface Components {
  width: number;
  height: number;
  /** In the order in which a scan of the rows meets them. Areas of zero are listed too. */
  components: Component[];
  runs: Runs;
}

const PIXELS_PER_CHUNK = 32_768;
const RUNS_PER_CHUNK = 8192;

/** Finds the connected areas of equal value. Pixels that touch only at a corner join when `diagonals` is set. */
export function* findComponents(grid: Grid<Uint8Array>, { diagonals = false } = {}): Task<Components> {
  const { width, height } = grid;
  const { buffer, byteOffset, length } = grid.values;
  const words = byteOffset % 4 === 0 ? new Int32Array(buffer, byteOffset, length >> 2) : undefined;
  const scan: Scan = { grid, words, starts: [], firstOfRow: [], parents: [], reach: diagonals ? 1 : 0 };
  yield* inChunks(height, Math.ceil(PIXELS_PER_CHUNK / width), (top, bottom) => {
    for (let y = top; y < bottom; y++) {
      addRow(scan, y);
      if (y > 0) joinToRowAbove(scan, y);
    }
  });
  const runCount = scan.parents.length;
  const runs = { starts: scan.starts, firstOfRow: scan.firstOfRow, owners: new Int32Array(runCount) };
  runs.starts.push(width * height);
  runs.firstOfRow.push(runCount);
  const found: Components = { width, height, components: [], runs };
  yield* inChunks(runCount, RUNS_PER_CHUNK, (start, end) => gather(scan, found, start, end));
  return found;
}

/** Fills `out` so that each pixel holds `valueOf[its component]`. */
export function* paintComponents(
  { runs: { starts, owners } }: Components,
  valueOf: ArrayLike<number>,
  out: Uint8Array | Int32Array,
): Task<void> {
  yield* inChunks(owners.length, RUNS_PER_CHUNK, (start, end) => {
    for (let run = start; run < end; run++) out.fill(valueOf[owners[run]], starts[run], starts[run + 1]);
  });
}

/** For each pixel, its index into the components. */
export function* componentIds(found: Components): Task<Int32Array> {
  const ids = new Int32Array(found.width * found.height);
  const indices = found.components.map((_, index) => index);
  yield* paintComponents(found, indices, ids);
  return ids;
}

/** The representative of `item` in a union-find forest, halving the path on the way. */
export function rootOf(parents: number[] | Int32Array, item: number): number {
  while (parents[item] !== item) item = parents[item] = parents[parents[item]];
  return item;
}

interface Scan {
  grid: Grid<Uint8Array>;
  /** The grid's values, four to a word, where they are aligned for that. */
  words?: Int32Array;
  starts: number[];
  firstOfRow: number[];
  parents: number[];
  reach: number;
}

function addRow({ grid: { width, values }, words, starts, firstOfRow, parents }: Scan, y: number): void {
  firstOfRow.push(starts.length);
  const end = (y + 1) * width;
  for (let at = y * width, run = starts.length; at < end;) {
    // On Hermes, `push` takes three times as long.
    parents[run] = run;
    starts[run++] = at;
    const value = values[at++];
    while (values[at] === value && at < end) {
      // Long runs are most of any mask, and pass four pixels at a time.
      if ((++at & 3) !== 0 || !words) continue;
      for (const four = Math.imul(value, 0x01010101); at + 4 <= end && words[at >> 2] === four;) at += 4;
    }
  }
}

function joinToRowAbove({ grid: { width, values }, starts, firstOfRow, parents, reach }: Scan, y: number): void {
  const first = firstOfRow[y];
  const count = starts.length;
  let above = firstOfRow[y - 1];
  for (let run = first; run < count; run++) {
    const from = starts[run] - width - reach;
    const to = (run + 1 < count ? starts[run + 1] : (y + 1) * width) - width + reach;
    const value = values[starts[run]];
    while (starts[above + 1] <= from) above++;
    for (let other = above, mine = run; other < first && starts[other] < to; other++) {
      if (values[starts[other]] !== value) continue;
      const theirs = parents[other] === parents[parents[other]] ? parents[other] : rootOf(parents, other);
      if (mine < theirs) parents[theirs] = mine;
      else mine = parents[mine] = theirs;
    }
  }
}

function gather({ grid, parents }: Scan, { width, components, runs }: Components, start: number, end: number): void {
  const { starts, owners } = runs;
  for (let run = start; run < end; run++) {
    // A parent comes before its run, so it has its owner already.
    const parent = parents[run];
    const at = starts[run];
    const length = starts[run + 1] - at;
    const y = (at / width) | 0;
    const x = at - y * width;
    if (parent === run) {
      owners[run] = components.length;
      const bounds = { minX: x, minY: y, maxX: x + length, maxY: y + 1 };
      components.push({ value: grid.values[at], areaPx: length, bounds });
      continue;
    }
    const component = components[(owners[run] = owners[parent])];
    const { bounds } = component;
    component.areaPx += length;
    bounds.maxY = y + 1;
    if (x < bounds.minX) bounds.minX = x;
    if (x + length > bounds.maxX) bounds.maxX = x + length;
  }
}

/** The area of a mask's largest piece, or zero if it is empty. */
export function largestPiecePx(components: Component[]): number {
  return components.reduce((most, { value, areaPx }) => Math.max(most, value * areaPx), 0);
}
