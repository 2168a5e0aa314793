import { inChunks, type Task } from '../../lib/tasks/task';
import { BARE, type LabelMap } from '../trace/label-map';
import { followFaded, grainDepth, type Bearing } from './follow-faded';
import type { InkField } from './ink-field';
import { drawLine } from './nib';
import type { PenStroke } from './pen-strokes';

export interface LooseEnd {
  stroke: PenStroke;
  /** 0 for the stroke's first point and 1 for its last. */
  side: number;
  label: number;
  radius: number;
  isFine: boolean;
  /** A letter is joined to the next only where there is ink between them. */
  isLetter: boolean;
}

/** A line that stops this short of another mark faded or was lifted too soon, and is carried on to it. */
const JOINING_MM = { faded: 1.3, lifted: 0.4 };
/** A stroke this long has a heading to follow, and one this long is surely a line. */
const LEAST_MM = { followed: 2.5, sure: 6 };
const WIDEST_FADING_MM = 1.1;
const LEAST_GAP_INK_SHARE = 0.35;
const STUBBY_WIDTHS = 3.5;
const HEADING_PX = 6;

/** Carries each line on as far as it can still be seen, and across a small gap to the next mark. */
export function* mendEnds(labels: LabelMap, colouring: LabelMap, looseEnds: LooseEnd[], field: InkField): Task<void> {
  const leastDepth = grainDepth(field);
  yield* inChunks(looseEnds.length, 24, (start, end) => {
    for (const loose of looseEnds.slice(start, end)) {
      const { stroke, radius, label, isFine, isLetter } = loose;
      const mayFade = stroke.usualWidthMm < WIDEST_FADING_MM && stroke.lengthMm > LEAST_MM.followed;
      const isLong = stroke.lengthMm > LEAST_MM.sure;
      const tip = bearingOf(loose);
      const under = colouring.values[(tip.y | 0) * labels.width + (tip.x | 0)];
      // Two eyes side by side are not one broken line.
      const { values } = stroke.lengthMm < STUBBY_WIDTHS * stroke.usualWidthMm ? colouring : labels;
      const isMark = (at: number): boolean =>
        values[at] > BARE && values[at] !== under && (under === BARE || values[at] !== colouring.values[at]);
      const markAhead = (from: Bearing, reachMm: number): Bearing | undefined =>
        onwards(from, radius, reachMm * field.pxPerMm, (x, y) => isMark((y | 0) * labels.width + (x | 0)));
      const way = mayFade
        ? followFaded(field, tip, leastDepth, (place) => !!markAhead(place, JOINING_MM.lifted))
        : [tip];
      const last = way[way.length - 1];
      const ahead = markAhead(last, JOINING_MM[isFine && isLong && !isLetter ? 'faded' : 'lifted']);
      const mark = ahead && (!isLetter || way.length > 1 || isInkBetween(field, last, ahead)) && ahead;
      if (mark) way.push(mark);
      // A scrap that leads nowhere is more often the paper's grain or ruling than a line.
      else if (!isLong) continue;
      for (let i = 1; i < way.length; i++)
        drawLine(labels, [way[i - 1].x, way[i - 1].y, way[i].x, way[i].y], radius, label);
    }
  });
}

function isInkBetween({ width, density }: InkField, from: Bearing, to: Bearing): boolean {
  const densityAt = (share: number): number =>
    density[((from.y + share * (to.y - from.y)) | 0) * width + ((from.x + share * (to.x - from.x)) | 0)];
  return [0.4, 0.6, 0.8].every((share) => densityAt(share) > LEAST_GAP_INK_SHARE * densityAt(0));
}

function bearingOf({ stroke: { xs, ys }, side }: LooseEnd): Bearing {
  const end = side * (xs.length - 1);
  const inner = side ? Math.max(0, end - HEADING_PX) : Math.min(xs.length - 1, HEADING_PX);
  return { x: xs[end], y: ys[end], heading: Math.atan2(ys[end] - ys[inner], xs[end] - xs[inner]) };
}

/** The nearest mark about straight on from a stroke's end, within reach of its cap. */
function onwards(
  end: Bearing,
  radius: number,
  reachPx: number,
  isMark: (x: number, y: number) => boolean,
): Bearing | undefined {
  for (let reach = radius + 1; reach <= 1.5 * radius + reachPx + 1; reach++) {
    for (let turn = -1; turn <= 1; turn++) {
      const heading = end.heading + 0.3 * turn;
      const x = end.x + reach * Math.cos(heading);
      const y = end.y + reach * Math.sin(heading);
      if (isMark(x, y)) return { x, y, heading };
    }
  }
  return undefined;
}
