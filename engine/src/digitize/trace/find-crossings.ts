import type { Task } from '../../lib/tasks/task';

const CELL_PX = 16;
const CELLS_PER_ROW = 4096;
const TESTS_PER_CHUNK = 4096;

/** The lines (x0, y0, x1, y1, …) that cross, touch or run along another line or themselves, other than end to end. */
export function* findCrossings(lines: number[][]): Task<Set<number>> {
  const search: Search = { lines, cells: new Map(), crossing: new Set(), tests: 0 };
  for (let line = 0; line < lines.length; line++) {
    for (let at = 0; at + 2 < lines[line].length; at += 2) addSegment(search, line, at);
    if (search.tests < TESTS_PER_CHUNK) continue;
    search.tests = 0;
    yield;
  }
  return search.crossing;
}

interface Search {
  lines: number[][];
  /** For each cell, pairs of a line and a position in it. */
  cells: Map<number, number[]>;
  crossing: Set<number>;
  tests: number;
}

function addSegment(search: Search, line: number, at: number): void {
  const { lines, cells, crossing } = search;
  const points = lines[line];
  const left = Math.floor(Math.min(points[at], points[at + 2]) / CELL_PX);
  const right = Math.floor(Math.max(points[at], points[at + 2]) / CELL_PX);
  const bottom = Math.floor(Math.max(points[at + 1], points[at + 3]) / CELL_PX);
  for (let row = Math.floor(Math.min(points[at + 1], points[at + 3]) / CELL_PX); row <= bottom; row++) {
    for (let key = row * CELLS_PER_ROW + left, last = key + right - left; key <= last; key++) {
      const held = cells.get(key) ?? [];
      if (held.length === 0) cells.set(key, held);
      for (let i = 0; i < held.length; i += 2) {
        if (segmentsMeet(points, at, lines[held[i]], held[i + 1])) crossing.add(line).add(held[i]);
      }
      search.tests += held.push(line, at) / 2;
    }
  }
}

/** Closer than this, as twice the area of a triangle in square pixels, three points are in line. */
const IN_LINE = 0.02;

function segmentsMeet(one: number[], i: number, other: number[], j: number): boolean {
  const spanX = one[i + 2] - one[i];
  const spanY = one[i + 3] - one[i + 1];
  const startX = other[j] - one[i];
  const startY = other[j + 1] - one[i + 1];
  const endX = other[j + 2] - one[i];
  const endY = other[j + 3] - one[i + 1];
  const startSide = spanX * startY - spanY * startX;
  const endSide = spanX * endY - spanY * endX;
  if (Math.abs(startSide) < IN_LINE && Math.abs(endSide) < IN_LINE) {
    const startAlong = startX * spanX + startY * spanY;
    const endAlong = endX * spanX + endY * spanY;
    return (
      Math.max(startAlong, endAlong) > IN_LINE &&
      Math.min(startAlong, endAlong) < spanX * spanX + spanY * spanY - IN_LINE
    );
  }
  if (startSide * endSide > 0) return false;
  const nearSide = startX * endY - startY * endX;
  const farSide = (startX - spanX) * (endY - spanY) - (startY - spanY) * (endX - spanX);
  const isEndToEnd = startSide * endSide === 0 && nearSide * farSide === 0;
  return nearSide * farSide <= 0 && !isEndToEnd;
}
