import { joinBounds } from '../../lib/geometry/bounds';
import type { Point } from '../../lib/geometry/point';
import { ringBounds } from '../../lib/geometry/rings';
import { scanRings, type Spans } from '../../lib/geometry/scanlines';

/** Spans of consecutive rows that meet one to one, so they can be sewn to and fro without a break. */
export interface Section {
  firstRow: number;
  spans: number[];
  above: Section[];
  below: Section[];
}

/** An area, turned so that its rows are level, as a graph of sections. */
export interface RowMap extends Spans {
  sections: Section[];
  sectionOfSpan: Section[];
}

export interface RowPlace {
  row: number;
  span: number;
  x: number;
}

export function rowY({ firstY, pitch }: Spans, row: number): number {
  return firstY + row * pitch;
}

export function lastRow({ firstRow, spans }: Section): number {
  return firstRow + spans.length - 1;
}

/** Rows lie on one grid for the whole design, so that fills at the same angle match. */
export function scanRows(orientedRings: ArrayLike<number>[], pitch: number): Spans {
  const { minY, maxY } = joinBounds(orientedRings.map(ringBounds));
  const firstY = (Math.floor(minY / pitch) + 0.5) * pitch;
  return scanRings(orientedRings, { firstY, pitch, rowCount: Math.ceil((maxY - firstY) / pitch) + 1 }, 'positive');
}

/** Pairs of spans, upper then lower, that touch between `row - 1` and `row`. */
function touchingSpans({ rowStart, left, right }: Spans, row: number): number[] {
  const pairs: number[] = [];
  if (row === 0) return pairs;
  for (let upper = rowStart[row - 1], lower = rowStart[row]; upper < rowStart[row] && lower < rowStart[row + 1];) {
    if (left[upper] < right[lower] && left[lower] < right[upper]) pairs.push(upper, lower);
    if (right[upper] < right[lower]) upper++;
    else lower++;
  }
  return pairs;
}

function isOneToOne(pairs: number[], at: number): boolean {
  const isShared = (i: number): boolean => pairs[i] === pairs[i - 2] || pairs[i] === pairs[i + 2];
  return pairs.length === 2 || !(isShared(at) || isShared(at + 1));
}

export function mapRows(spans: Spans): RowMap {
  const sections: Section[] = [];
  const sectionOfSpan: Section[] = [];
  for (let row = 0; row < spans.rowCount; row++) {
    const pairs = touchingSpans(spans, row);
    for (let span = spans.rowStart[row], at = 0; span < spans.rowStart[row + 1]; span++) {
      const continues = at < pairs.length && pairs[at + 1] === span && isOneToOne(pairs, at);
      const section: Section = continues
        ? sectionOfSpan[pairs[at]]
        : { firstRow: row, spans: [], above: [], below: [] };
      if (!continues) sections.push(section);
      section.spans.push(span);
      sectionOfSpan.push(section);
      for (; at < pairs.length && pairs[at + 1] === span; at += 2) {
        if (continues) continue;
        section.above.push(sectionOfSpan[pairs[at]]);
        sectionOfSpan[pairs[at]].below.push(section);
      }
    }
  }
  return { ...spans, sections, sectionOfSpan };
}

/** Makes `row` the first of a section, and returns that section. */
export function splitSection(map: RowMap, section: Section, row: number): Section {
  if (row === section.firstRow) return section;
  const spans = section.spans.splice(row - section.firstRow);
  const lower: Section = { firstRow: row, spans, above: [section], below: section.below };
  for (const next of lower.below) next.above[next.above.indexOf(section)] = lower;
  for (const span of spans) map.sectionOfSpan[span] = lower;
  section.below = [lower];
  map.sections.push(lower);
  return lower;
}

export function containsPoint(
  { firstY, pitch, rowCount, rowStart, left, right }: Spans,
  x: number,
  y: number,
): boolean {
  const row = Math.round((y - firstY) / pitch);
  if (row < 0 || row >= rowCount) return false;
  for (let span = rowStart[row], end = rowStart[row + 1]; span < end; span++) {
    if (x <= right[span]) return x >= left[span];
  }
  return false;
}

/** The place on a span that lies nearest a point. The map must have a span. */
export function locate(map: Spans, { x, y }: Point): RowPlace {
  const { rowStart, left, right, rowCount, pitch } = map;
  const nearRow = Math.min(rowCount - 1, Math.max(0, Math.round((y - map.firstY) / pitch)));
  let place = { row: 0, span: 0, x };
  let least = Infinity;
  for (let step = 0; step < 2 * rowCount && ((step >> 1) * pitch) ** 2 < least; step++) {
    const row = step & 1 ? nearRow - (step >> 1) - 1 : nearRow + (step >> 1);
    if (row < 0 || row >= rowCount) continue;
    for (let span = rowStart[row]; span < rowStart[row + 1]; span++) {
      const onSpan = Math.min(right[span], Math.max(left[span], x));
      const squared = (onSpan - x) ** 2 + ((row - nearRow) * pitch) ** 2;
      if (squared >= least) continue;
      least = squared;
      place = { row, span, x: onSpan };
    }
  }
  return place;
}
