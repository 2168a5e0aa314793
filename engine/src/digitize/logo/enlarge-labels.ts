import { inBands, type Task } from '../../lib/tasks/task';
import type { LabelMap } from '../trace/label-map';
import { Lie, type Slopes } from './slopes';

/** A crest wins a tie, so that a thin line holds together. */
const CREST_WEIGHT = 270;

function repeatRow({ width, values }: LabelMap, large: Uint8Array, factor: number, y: number): void {
  const top = y * factor * width * factor;
  for (let x = 0, at = y * width; x < width;) {
    const [from, label] = [x, values[at + x]];
    while (x < width && values[at + x] === label) x++;
    large.fill(label, top + from * factor, top + x * factor);
  }
  for (let row = 1; row < factor; row++) large.copyWithin(top + row * width * factor, top, top + width * factor);
}

function weightOf(label: number, values: Uint8Array, { far, farShare, lies }: Slopes, at: number): number {
  const isFar = values[at + far[at]] === label;
  if (values[at] !== label) return isFar ? farShare[at] : 0;
  return lies[at] > Lie.OnEdge ? CREST_WEIGHT : isFar ? 255 : 255 - farShare[at];
}

/** Between the centres of four pixels, each place goes to the label that most of its colour comes from. */
function shareOutCell(
  { width, values }: LabelMap,
  slopes: Slopes,
  large: Uint8Array,
  best: Float32Array,
  factor: number,
  at: number,
): void {
  const half = factor >> 1;
  const x = at % width;
  const corner = (((at - x) / width) * factor + half) * width * factor + x * factor + half;
  const firstShare = (half + 0.5) / factor - 0.5;
  best.fill(-1);
  for (let tried = 0, seen = 0; tried < 4; tried++) {
    const label = values[at + (tried & 1) + (tried >> 1) * width];
    if (seen & (1 << label)) continue;
    seen |= 1 << label;
    const topLeft = weightOf(label, values, slopes, at);
    const topRight = weightOf(label, values, slopes, at + 1);
    const bottomLeft = weightOf(label, values, slopes, at + width);
    const bottomRight = weightOf(label, values, slopes, at + width + 1);
    for (let row = 0, place = 0; row < factor; row++) {
      const down = firstShare + row / factor;
      const left = topLeft + (bottomLeft - topLeft) * down;
      const rise = (topRight + (bottomRight - topRight) * down - left) / factor;
      for (
        let column = 0, weight = left + rise * firstShare * factor;
        column < factor;
        column++, place++, weight += rise
      ) {
        if (weight <= best[place]) continue;
        best[place] = weight;
        large[corner + row * width * factor + column] = label;
      }
    }
  }
}

function shareOutRow(labels: LabelMap, slopes: Slopes, large: Uint8Array, factor: number, y: number): void {
  const { width, values } = labels;
  const best = new Float32Array(factor * factor);
  for (let at = y * width, end = at + width - 1; at < end; at++) {
    const label = values[at];
    if (label !== values[at + 1] || label !== values[at + width] || label !== values[at + width + 1])
      shareOutCell(labels, slopes, large, best, factor, at);
  }
}

/** Enlarges by a whole factor, and places each edge between the pixels by how they blend. Labels must be under 32. */
export function* enlargeLabels(labels: LabelMap, slopes: Slopes, factor: number): Task<LabelMap> {
  if (factor === 1) return labels;
  const { width, height } = labels;
  const values = new Uint8Array(width * height * factor * factor);
  yield* inBands(width, height, (top, bottom) => {
    for (let y = top; y < bottom; y++) repeatRow(labels, values, factor, y);
  });
  yield* inBands(2 * width * factor, height - 1, (top, bottom) => {
    for (let y = top; y < bottom; y++) shareOutRow(labels, slopes, values, factor, y);
  });
  return { width: width * factor, height: height * factor, values };
}
