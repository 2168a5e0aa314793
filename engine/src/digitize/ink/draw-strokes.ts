import { quantile } from '../../lib/raster/quantile';
import type { Task } from '../../lib/tasks/task';
import type { LabelMap } from '../trace/label-map';
import type { Swatch } from './find-pens';
import type { InkField } from './ink-field';
import { mendEnds, type LooseEnd } from './mend-ends';
import { drawLine } from './nib';
import { crayonColour, toneGapSquared, toneOf } from './pen-colour';
import type { PenStroke } from './pen-strokes';

/** In squared tone: what it costs to change pen in the middle of a stroke. */
const PEN_CHANGE_COST = 450;
/** No stretch may cost more than this, so that a line keeps its pen where it crosses another. */
const MOST_STRETCH_COST = 600;
/** A line over colouring would vanish in a pen that is not this much darker, which costs this. */
const UNSEEN = { lightness: 9, cost: 900 };
/** Lines that measure less than this become a bean stitch, and are drawn this wide to say so. */
const FINE_PEN_MM = 0.72;
/** A pen with this share of its lines close together is writing, whose loops a satin would close. */
const CROWDED = { share: 0.045, fineMm: 0.92 };
const FINE_LINE_MM = 0.42;
const FINEST_LINE_PX = 2.3;
/** A line within this ratio of its pen's usual width takes the same stitch as the rest. */
const SAME_WEIGHT = 1.45;
/** A fine line that is wide for less than this was only gone over twice. */
const SWELLING_MM = 6;
const STUB = { leastPenMm: 1.5, widths: 1 };
const BLOT_FACTOR = 1.35;
const THINNEST_SATIN_MM = 0.75;
/** The least dot whose stitches hold. Any smaller is a knot that sinks into the cloth or pulls out. */
const DOT_MM = 1;
const LONGEST_DOT_MM = 2.1;

/** The likeliest pen for each stretch of a stroke, given that a hand seldom changes pen in mid-line. */
function pensAlong({ stretches }: PenStroke, pens: Swatch[]): number[] {
  let costs = pens.map(() => 0);
  const cameFrom = stretches.map(({ tone, certainty, ground }) => {
    const least = Math.min(...costs);
    const best = costs.indexOf(least);
    const from = costs.map((cost, pen) => (cost <= least + PEN_CHANGE_COST ? pen : best));
    const lightest = ground ? toneOf(crayonColour(ground, ground))[0] - UNSEEN.lightness : Infinity;
    const gaps = pens.map(
      (pen) => certainty * toneGapSquared(pen.tone, tone) + (pen.tone[0] > lightest ? UNSEEN.cost : 0),
    );
    const most = Math.min(...gaps) + MOST_STRETCH_COST;
    costs = costs.map((cost, pen) => Math.min(cost, least + PEN_CHANGE_COST) + Math.min(most, gaps[pen]));
    return from;
  });
  const chosen = [costs.indexOf(Math.min(...costs))];
  for (let i = stretches.length - 1; i > 0; i--) chosen.push(cameFrom[i][chosen[chosen.length - 1]]);
  return chosen.reverse();
}

/** Draws the strokes again over the colouring, smooth and each in one stitch. */
export function* drawStrokes(
  labels: LabelMap,
  colouring: LabelMap,
  strokes: PenStroke[],
  pens: Swatch[],
  field: InkField,
): Task<void> {
  const { pxPerMm } = field;
  const drawn: { stroke: PenStroke; along: number[] }[] = [];
  const widthsByPen: number[][] = pens.map(() => []);
  const crowding = pens.map(() => 0);
  for (const [index, stroke] of strokes.entries()) {
    const along = pensAlong(stroke, pens);
    drawn.push({ stroke, along });
    for (const [stretch, pen] of along.entries()) {
      widthsByPen[pen].push(stroke.usualWidthMm);
      if (!stroke.stretches[stretch].ground) crowding[pen] += stroke.crowdedShare;
    }
    if (index % 32 === 31) yield;
  }
  const usualMm = widthsByPen.map((widths) => quantile(widths, 0.5));
  const looseEnds: LooseEnd[] = [];
  // Short strokes first, so that the long one runs through a crossing.
  drawn.sort((one, other) => one.stroke.lengthMm - other.stroke.lengthMm);
  let points = 0;
  for (const { stroke, along } of drawn) {
    const { xs, ys, widthsPx, stretches, lengthMm, usualWidthMm, isFree } = stroke;
    const pen = along[along.length >> 1];
    const penMm = usualMm[pen];
    const isUsual = usualWidthMm < SAME_WEIGHT * penMm && penMm < SAME_WEIGHT * usualWidthMm;
    // A short stub on a broad pen's line is only its rough edge.
    if (isFree[0] !== isFree[1] && penMm > STUB.leastPenMm && xs.length < STUB.widths * penMm * pxPerMm) continue;
    const isWriting = crowding[pen] > CROWDED.share * widthsByPen[pen].length;
    const fineMm = isWriting ? CROWDED.fineMm : FINE_PEN_MM;
    const isFine = (isUsual ? penMm : usualWidthMm) < fineMm;
    const isDot = isFree[0] && isFree[1] && lengthMm < Math.max(LONGEST_DOT_MM, 1.8 * usualWidthMm);
    const swells = isFine ? swellings(widthsPx, SAME_WEIGHT * fineMm * pxPerMm, SWELLING_MM * pxPerMm) : undefined;
    const radiusAt = (i: number): number => {
      if (isDot) return Math.max(DOT_MM * pxPerMm, widthsPx[i]) / 2;
      if (isFine && !swells?.[i]) return Math.max(FINEST_LINE_PX, FINE_LINE_MM * pxPerMm) / 2;
      return Math.max(FINEST_LINE_PX, THINNEST_SATIN_MM * pxPerMm, widthsPx[i]) / 2;
    };
    stretches.forEach(({ start, end }, index) => {
      for (let i = start; i < end; i++) {
        if (isDot && Math.abs(2 * i - xs.length) > xs.length / 2 + 1) continue;
        const next = Math.min(i + 1, xs.length - 1);
        drawLine(labels, [xs[i], ys[i], xs[next], ys[next]], radiusAt(i), along[index] + 1);
      }
    });
    for (const side of [0, 1]) {
      const end = side * (xs.length - 1);
      const label = along[side * (along.length - 1)] + 1;
      if (isFree[side] && !isDot)
        looseEnds.push({ stroke, side, label, radius: radiusAt(end), isFine, isLetter: isWriting && isFine });
    }
    points += xs.length;
    if (points < 1000) continue;
    points = 0;
    yield;
  }
  yield* mendEnds(labels, colouring, looseEnds, field);
}

/** Marks where the widths are over a limit for `count` in a row, or far over it as in a blot. */
function swellings(values: Float32Array, limit: number, count: number): Uint8Array {
  const marks = new Uint8Array(values.length);
  for (let i = 0, start = 0, isBlot = false; i <= values.length; i++) {
    if (values[i] > BLOT_FACTOR * limit) isBlot = true;
    if (values[i] > limit) continue;
    if (isBlot || i - start >= count) marks.fill(1, start, i);
    start = i + 1;
    isBlot = false;
  }
  return marks;
}
