import { inChunks, type Task } from '../tasks/task';
import type { LabelMap } from './label-map';

const SAMPLED_ROW_STEP = 7;
const ROWS_PER_CHUNK = 32;
/** A shorter stretch of a row is a blend or a hairline between two areas. */
const LEAST_AREA_MM = 0.8;

export interface Contacts {
  /** How often the label changes along the rows. */
  changeCount: number;
  /** The share of one colour's border that it has with another, by their indices: labels less one. */
  borderShare: (one: number, other: number) => number;
}

/** Estimates from a sample of rows which colours meet, and how often. */
export function* surveyContacts(labels: LabelMap, colourCount: number, pxPerMm: number): Task<Contacts> {
  const meetings = Array.from({ length: colourCount + 1 }, () => new Int32Array(colourCount + 1));
  let changes = 0;
  yield* inChunks(Math.floor(labels.height / SAMPLED_ROW_STEP), ROWS_PER_CHUNK, (start, end) => {
    for (let row = start; row < end; row++)
      changes += surveyRow(labels, row * SAMPLED_ROW_STEP, LEAST_AREA_MM * pxPerMm, meetings);
  });
  const totals = meetings.map((row) => row.reduce((sum, count) => sum + count, 0));
  return {
    changeCount: changes * SAMPLED_ROW_STEP,
    // A colour that was never met is all lines, which may lie on anything.
    borderShare: (one, other) => (totals[one + 1] ? meetings[one + 1][other + 1] / totals[one + 1] : 1),
  };
}

function surveyRow({ width, values }: LabelMap, y: number, leastPx: number, meetings: Int32Array[]): number {
  let changes = 0;
  let start = y * width;
  let lastArea = values[start];
  for (let at = start + 1, end = start + width; at < end; at++) {
    const label = values[start];
    if (values[at] === label) continue;
    changes++;
    if (at - start >= leastPx && label !== lastArea) {
      meetings[label][lastArea]++;
      meetings[lastArea][label]++;
      lastArea = label;
    }
    start = at;
  }
  return changes;
}
