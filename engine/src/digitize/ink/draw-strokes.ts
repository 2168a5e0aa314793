import { quantile } from '../../lib/raster/quantile';
import { inChunks, type Task } from '../../lib/tasks/task';
import { BARE, type LabelMap } from '../trace/label-map';
import type { Swatch } from './find-pens';
import { toneGapSquared } from './pen-colour';
import type { PenStroke } from './pen-strokes';

/** In squared tone: what it costs to change pen in the middle of a stroke. */
const PEN_CHANGE_COST = 450;
/** No stretch may cost more than this, so that a line keeps its pen where it crosses another. */
const MOST_STRETCH_COST = 600;
/** Lines that measure less than this become a bean stitch, and are drawn this wide to say so. */
const FINE_PEN_MM = 0.78;
/** A pen with this share of its lines close together is writing, whose loops a satin would close. */
const CROWDED = { share: 0.045, fineMm: 0.92 };
const FINE_LINE_MM = 0.42;
const FINEST_LINE_PX = 2.3;
/** A line within this ratio of its pen's usual width takes the same stitch as the rest. */
const SAME_WEIGHT = 1.45;
/** A fine line that is wide for less than this was only gone over twice. */
const SWELLING_MM = 6;
const BLOT_FACTOR = 1.35;
const THINNEST_SATIN_MM = 0.75;
/** The least dot whose stitches hold. Any smaller is a knot that sinks into the cloth or pulls out. */
const DOT_MM = 1;
const LONGEST_DOT_MM = 2.1;
/** A line that stops this short of another mark faded or was lifted too soon, and is carried on to it. */
const JOINING_MM = { faded: 1.3, lifted: 0.4 };
const STUBBY_WIDTHS = 3.5;
const HEADING_PX = 6;

interface LooseEnd {
  stroke: PenStroke;
  /** 0 for the stroke's first point and 1 for its last. */
  side: number;
  label: number;
  radius: number;
  mayFade: boolean;
}

/** The likeliest pen for each stretch of a stroke, given that a hand seldom changes pen in mid-line. */
function pensAlong({ stretches }: PenStroke, pens: Swatch[]): number[] {
  let costs = pens.map(() => 0);
  const cameFrom = stretches.map(({ tone, certainty }) => {
    const least = Math.min(...costs);
    const best = costs.indexOf(least);
    const from = costs.map((cost, pen) => (cost <= least + PEN_CHANGE_COST ? pen : best));
    const gaps = pens.map((pen) => certainty * toneGapSquared(pen.tone, tone));
    const most = Math.min(...gaps) + MOST_STRETCH_COST;
    costs = costs.map((cost, pen) => Math.min(cost, least + PEN_CHANGE_COST) + Math.min(most, gaps[pen]));
    return from;
  });
  const chosen = [costs.indexOf(Math.min(...costs))];
  for (let i = stretches.length - 1; i > 0; i--) chosen.push(cameFrom[i][chosen[chosen.length - 1]]);
  return chosen.reverse();
}

/** Draws the strokes again over the colouring, smooth and each in one stitch. */
export function* drawStrokes(labels: LabelMap, strokes: PenStroke[], pens: Swatch[], pxPerMm: number): Task<void> {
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
  const colouring = { ...labels, values: labels.values.slice() };
  // Short strokes first, so that the long one runs through a crossing.
  drawn.sort((one, other) => one.stroke.lengthMm - other.stroke.lengthMm);
  let points = 0;
  for (const { stroke, along } of drawn) {
    const { xs, ys, widthsPx, stretches, lengthMm, usualWidthMm, isFree } = stroke;
    const pen = along[along.length >> 1];
    const penMm = usualMm[pen];
    const isUsual = usualWidthMm < SAME_WEIGHT * penMm && penMm < SAME_WEIGHT * usualWidthMm;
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
      const mayFade = isFine && !isWriting && lengthMm > SWELLING_MM;
      const label = along[side * (along.length - 1)] + 1;
      if (isFree[side] && !isDot) looseEnds.push({ stroke, side, label, radius: radiusAt(end), mayFade });
    }
    points += xs.length;
    if (points < 1000) continue;
    points = 0;
    yield;
  }
  yield* inChunks(looseEnds.length, 128, (start, end) => {
    for (const loose of looseEnds.slice(start, end)) {
      // Two eyes side by side are not one broken line.
      const isStubby = loose.stroke.lengthMm < STUBBY_WIDTHS * loose.stroke.usualWidthMm;
      const line = onwards(
        isStubby ? colouring : labels,
        loose,
        JOINING_MM[loose.mayFade ? 'faded' : 'lifted'] * pxPerMm,
      );
      if (line) drawLine(labels, line, loose.radius, loose.label);
    }
  });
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

/** The way from a stroke's end, about straight on, to a mark within reach of its cap. */
function onwards(
  { width, values }: LabelMap,
  { stroke, side, radius }: LooseEnd,
  reachPx: number,
): number[] | undefined {
  const { xs, ys } = stroke;
  const end = side * (xs.length - 1);
  const inner = side ? Math.max(0, end - HEADING_PX) : Math.min(xs.length - 1, HEADING_PX);
  const heading = Math.atan2(ys[end] - ys[inner], xs[end] - xs[inner]);
  for (let reach = radius + 1; reach <= 1.5 * radius + reachPx + 1; reach++) {
    for (let turn = -1; turn <= 1; turn++) {
      const x = xs[end] + reach * Math.cos(heading + 0.3 * turn);
      const y = ys[end] + reach * Math.sin(heading + 0.3 * turn);
      if ((values[(y | 0) * width + (x | 0)] ?? BARE) !== BARE) return [xs[end], ys[end], x, y];
    }
  }
  return undefined;
}

function drawLine(labels: LabelMap, [fromX, fromY, toX, toY]: number[], radius: number, label: number): void {
  const dabs = Math.max(1, Math.ceil(Math.hypot(toX - fromX, toY - fromY) / Math.max(0.75, radius / 3)));
  for (let i = 0; i < dabs; i++)
    dab(labels, fromX + ((toX - fromX) * i) / dabs, fromY + ((toY - fromY) * i) / dabs, radius, label);
}

/** Presses a round nib on the map. Its outermost pixels stay bare. */
export function dab({ width, height, values }: LabelMap, x: number, y: number, radius: number, label: number): void {
  const bottom = Math.min(height - 3, y + radius - 0.5);
  for (let row = Math.max(2, Math.ceil(y - radius - 0.5)); row <= bottom; row++) {
    const rise = row + 0.5 - y;
    const half = Math.sqrt(Math.max(0, radius * radius - rise * rise));
    const end = row * width + Math.min(width - 3, x + half - 0.5);
    for (let at = row * width + Math.max(2, Math.ceil(x - half - 0.5)); at <= end; at++) values[at] = label;
  }
}
