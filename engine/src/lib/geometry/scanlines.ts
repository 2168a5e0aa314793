/** `positive` keeps only what clockwise rings enclose, which is how an offset outline sheds its loops. */
export type FillRule = 'evenodd' | 'positive';

/** Level lines at y = firstY + row * pitch. */
export interface Scanlines {
  firstY: number;
  pitch: number;
  rowCount: number;
}

/** Where scanlines lie inside an outline. Row r holds the spans from `rowStart[r]` up to `rowStart[r + 1]`, left to right. */
export interface Spans extends Scanlines {
  rowStart: Int32Array;
  left: number[];
  right: number[];
}

type Outline = readonly ArrayLike<number>[];

/** Each vertex's first row at or below it, so that an edge owns the rows from one end's up to the other's. */
function vertexRows(ring: ArrayLike<number>, { firstY, pitch, rowCount }: Scanlines): Int32Array {
  const rows = new Int32Array(ring.length / 2);
  for (let i = 0, count = rows.length; i < count; i++) {
    const row = Math.ceil((ring[2 * i + 1] - firstY) / pitch);
    rows[i] = row < 0 ? 0 : row > rowCount ? rowCount : row;
  }
  return rows;
}

function crossingStarts(ringRows: Int32Array[], rowCount: number): Int32Array {
  const change = new Int32Array(rowCount + 1);
  for (const rows of ringRows) {
    for (let i = 0, count = rows.length, previous = count - 1; i < count; previous = i++) {
      const from = rows[previous];
      const to = rows[i];
      change[from < to ? from : to]++;
      change[from < to ? to : from]--;
    }
  }
  const starts = new Int32Array(rowCount + 1);
  for (let row = 0, crossings = 0; row < rowCount; row++) {
    crossings += change[row];
    starts[row + 1] = starts[row] + crossings;
  }
  return starts;
}

interface Crossings {
  starts: Int32Array;
  ends: Int32Array;
  x: Float64Array;
  winding: Int8Array;
}

function insertCrossings(ring: ArrayLike<number>, rows: Int32Array, lines: Scanlines, crossings: Crossings): void {
  const { firstY, pitch } = lines;
  const { starts, ends, x: xs, winding } = crossings;
  for (let i = 0, count = rows.length, previous = count - 1; i < count; previous = i++) {
    const from = rows[previous];
    const to = rows[i];
    if (from === to) continue;
    const x0 = ring[2 * i];
    const y0 = ring[2 * i + 1];
    const slope = (ring[2 * previous] - x0) / (ring[2 * previous + 1] - y0);
    const sign = to < from ? 1 : -1;
    for (let row = from < to ? from : to, end = from < to ? to : from; row < end; row++) {
      const x = x0 + (firstY + row * pitch - y0) * slope;
      let at = ends[row]++;
      for (const first = starts[row]; at > first && xs[at - 1] > x; at--) {
        xs[at] = xs[at - 1];
        winding[at] = winding[at - 1];
      }
      xs[at] = x;
      winding[at] = sign;
    }
  }
}

const TOUCHING = 1e-4;

function pairCrossings({ starts, x, winding }: Crossings, lines: Scanlines, rule: FillRule): Spans {
  const rowStart = new Int32Array(lines.rowCount + 1);
  const left: number[] = [];
  const right: number[] = [];
  const needsPositive = rule === 'positive';
  let count = 0;
  for (let row = 0; row < lines.rowCount; row++) {
    let turns = 0;
    let wasInside = false;
    for (let i = starts[row], end = starts[row + 1]; i < end; i++) {
      turns += winding[i];
      const isInside = needsPositive ? turns > 0 : (turns & 1) !== 0;
      if (isInside === wasInside) continue;
      wasInside = isInside;
      if (!isInside) {
        if (x[i] - left[count] >= TOUCHING) right[count++] = x[i];
      } else if (count > rowStart[row] && x[i] - right[count - 1] < TOUCHING) count--;
      else left[count] = x[i];
    }
    rowStart[row + 1] = count;
  }
  left.length = right.length = count;
  return { firstY: lines.firstY, pitch: lines.pitch, rowCount: lines.rowCount, rowStart, left, right };
}

export function scanRings(rings: Outline, lines: Scanlines, rule: FillRule = 'evenodd'): Spans {
  const ringRows = rings.map((ring) => vertexRows(ring, lines));
  const starts = crossingStarts(ringRows, lines.rowCount);
  const total = starts[lines.rowCount];
  const crossings = { starts, ends: starts.slice(), x: new Float64Array(total), winding: new Int8Array(total) };
  rings.forEach((ring, index) => insertCrossings(ring, ringRows[index], lines, crossings));
  return pairCrossings(crossings, lines, rule);
}
