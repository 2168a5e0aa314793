import type { Rgb } from '../../lib/colour/lab';
import { quantile } from '../../lib/raster/quantile';
import { inChunks, type Task } from '../../lib/tasks/task';
import type { LabelMap } from '../trace/label-map';
import { cellOf, type Areas } from './area-cells';
import { centreLines } from './centre-lines';
import { swatchOf, type Swatch } from './find-pens';
import { followLines, type Path } from './follow-lines';
import type { InkField } from './ink-field';
import { colourOnPaper, colourOver, FINE_MM, graininessAlong, SHOW_THROUGH } from './line-colour';
import { listed } from './pixel-list';
import { brightness, LINE, type Layers } from './split-layers';

/** A few millimetres of a stroke, over which its colour is judged. */
export interface Stretch extends Swatch {
  /** Its points, up to but not including `end`. */
  start: number;
  end: number;
  /** Its colour as the camera saw it. */
  seen: Rgb;
  /** From 0 to 1. Compression drains the colour from a faint, fine line, so its tone counts for less. */
  certainty: number;
  /** The colouring that it lies on, unless it is on paper. */
  ground?: Rgb;
  /** Some of it lies outside every coloured area. */
  touchesPaper: boolean;
}

/** One movement of a pen, in pixels, with a point about every pixel. */
export interface PenStroke extends Path {
  xs: Float32Array;
  ys: Float32Array;
  widthsPx: Float32Array;
  usualWidthMm: number;
  lengthMm: number;
  /** The share of it that has another line so close beside it that two satins would meet. */
  crowdedShare: number;
  /** The share of it that has bare paper just beyond one side. */
  edgeShare: number;
  stretches: Stretch[];
}

const EIGHT_WAYS = [0, 1, 2, 3, 4, 5, 6, 7].map((way) => ({
  x: Math.cos((way * Math.PI) / 4),
  y: Math.sin((way * Math.PI) / 4),
}));
const WIDEST_MM = 4;
/** A dead end that is shorter than this, from the middle of its line, is the line's roughness. */
const SPUR = { halfWidths: 1.7, mm: 0.6, overColourMm: 1.2 };
/** Colouring has hundreds of marks this short and this little darker than it, and none is worth measuring. */
const FLECK = { longestMm: 1.5, leastLightShare: 0.76 };
const BLOB_WIDTHS = 1.5;
const HANGING_BLOB_WIDTHS = 2;
/** It reaches this share of its width in every direction, which a crossing of two lines does not. */
const ROUND_SHARE = 0.28;
const NECK_SHARE = 0.6;
const HEADING_MM = 1.5;
const SMOOTHING_MM = 0.35;
/** Widths are evened over this length, so that a crossing makes no bulge and a swelling is still followed. */
const EVENING_MM = 1.4;
/** A broad nib cannot turn or swell within less than about its own width. */
const BROAD_NIB = { smoothingWidths: 0.5, eveningWidths: 1.3 };
const STRETCH_MM = 2.5;
const BESIDE_MM = 1;
const CROWDED_GAP_MM = 0.75;
const GRAIN_MM = 0.6;

export function* findPenStrokes(field: InkField, areas: Areas, layers: Layers): Task<PenStroke[]> {
  const { width, height, pxPerMm } = field;
  const skeleton = yield* centreLines(listed(layers.lines), width, height);
  const isSpur = (fork: number, lengthPx: number): boolean => {
    const reaches = reachesAround(layers.map, (fork % width) + 0.5, Math.floor(fork / width) + 0.5, lengthPx);
    const leastMm = areas.isArea[cellOf(areas, fork, width)] ? SPUR.overColourMm : SPUR.mm;
    return lengthPx < Math.max(SPUR.halfWidths * quantile(reaches, 0.4) + 1, leastMm * pxPerMm);
  };
  const paths = yield* followLines(skeleton, isSpur, Math.round(HEADING_MM * pxPerMm));
  const isFleck = ({ pixels }: Path): boolean => {
    const ground = layers.groundCells[cellOf(areas, pixels[0], width)];
    if (ground < 0 || pixels.length > FLECK.longestMm * pxPerMm) return false;
    return (
      brightness(field.rgba, 4 * pixels[pixels.length >> 1]) > FLECK.leastLightShare * brightness(areas.rgb, 3 * ground)
    );
  };
  const strokes: PenStroke[] = [];
  for (let next = 0; next < paths.length; yield) {
    for (let points = 0; next < paths.length && points < 600; next++) {
      if (isFleck(paths[next])) continue;
      const stroke = shapeOf(paths[next], layers.map, pxPerMm);
      points += stroke.xs.length + 10;
      strokes.push(stroke);
    }
  }
  yield* inChunks(strokes.length, 16, (start, end) => {
    for (const stroke of strokes.slice(start, end)) stroke.stretches = stretchesOf(stroke, field, areas, layers);
  });
  return strokes;
}

/** How far the line goes on from a point, along a unit vector. */
function reachPx({ width, values }: LabelMap, x: number, y: number, wayX: number, wayY: number, most: number): number {
  let reach = 0.5;
  while (reach < most && values[((y + reach * wayY) | 0) * width + ((x + reach * wayX) | 0)] === LINE) reach += 0.5;
  return reach - 0.25;
}

function reachesAround(map: LabelMap, x: number, y: number, most: number): number[] {
  return EIGHT_WAYS.map((way) => reachPx(map, x, y, way.x, way.y, most));
}

/** A running mean that narrows towards the ends, so that they stay where they are. */
function smooth(values: Float32Array, radius: number): void {
  const sums = new Float64Array(values.length + 1);
  for (let i = 0; i < values.length; i++) sums[i + 1] = sums[i] + values[i];
  for (let i = 0; i < values.length; i++) {
    const room = 2 * i < values.length ? i : values.length - 1 - i;
    const reach = room < radius ? room : radius;
    values[i] = (sums[i + reach + 1] - sums[i - reach]) / (2 * reach + 1);
  }
}

function shapeOf(path: Path, map: LabelMap, pxPerMm: number): PenStroke {
  const { pixels } = path;
  const radius = Math.max(1, Math.round(SMOOTHING_MM * pxPerMm));
  const xs = new Float32Array(pixels.length);
  const ys = new Float32Array(pixels.length);
  for (let i = 0; i < pixels.length; i++) {
    xs[i] = (pixels[i] % map.width) + 0.5;
    ys[i] = ((pixels[i] / map.width) | 0) + 0.5;
  }
  smooth(xs, radius);
  smooth(ys, radius);
  const last = pixels.length - 1;
  const measured = new Float32Array(pixels.length);
  const most = (WIDEST_MM / 2) * pxPerMm;
  let lengthPx = 0;
  let crowded = 0;
  let atEdge = 0;
  for (let i = 0; i <= last; i++) {
    const before = i < 2 ? 0 : i - 2;
    const after = i + 2 > last ? last : i + 2;
    const alongX = xs[after] - xs[before];
    const alongY = ys[after] - ys[before];
    const apart = Math.sqrt(alongX * alongX + alongY * alongY);
    const acrossX = apart ? alongY / apart : 1;
    const acrossY = apart ? -alongX / apart : 0;
    const left = reachPx(map, xs[i], ys[i], acrossX, acrossY, most);
    const right = reachPx(map, xs[i], ys[i], -acrossX, -acrossY, Math.min(most, left + 2));
    measured[i] = Math.min(left + right, 2 * right + 1.5);
    // A short path may lie across a thick line, not along it.
    if (last < 2 * most) {
      const ahead = reachPx(map, xs[i], ys[i], acrossY, -acrossX, measured[i]);
      measured[i] = Math.min(measured[i], ahead + reachPx(map, xs[i], ys[i], -acrossY, acrossX, measured[i] - ahead));
    }
    const beyond = (i & 1 ? left + 1 : -right - 1) + (i & 1 ? 1 : -1) * ((i % 3) / 3 + 0.33) * CROWDED_GAP_MM * pxPerMm;
    if (map.values[((ys[i] + beyond * acrossY) | 0) * map.width + ((xs[i] + beyond * acrossX) | 0)] === LINE) crowded++;
    const outside = i & 1 ? left + BESIDE_MM * pxPerMm : -right - BESIDE_MM * pxPerMm;
    if (!map.values[((ys[i] + outside * acrossY) | 0) * map.width + ((xs[i] + outside * acrossX) | 0)]) atEdge += 2;
    lengthPx += after > before ? apart / (after - before) : 0;
  }
  // A blob such as an eye is as wide as its middle, where a line is as wide as most of it.
  const [from, to] = [path.isFree[0] ? 0 : last >> 1, path.isFree[1] ? last : last >> 1];
  const widestPx = quantile(measured.subarray(from, to + 1), 0.9);
  // One that touches a line, as a pupil may, hangs from it by a neck.
  const hasNeck = quantile(from > 0 ? measured.subarray(0, from) : measured.subarray(to), 0.3) < NECK_SHARE * widestPx;
  const isRound = (): boolean => {
    const middle = measured.indexOf(widestPx, from);
    return Math.min(...reachesAround(map, xs[middle], ys[middle], most)) > ROUND_SHARE * widestPx;
  };
  const isBlob =
    path.isFree[0] && path.isFree[1]
      ? lengthPx < BLOB_WIDTHS * widestPx
      : to > from && hasNeck && widestPx > pxPerMm && lengthPx < HANGING_BLOB_WIDTHS * widestPx && isRound();
  const usualPx = isBlob ? widestPx : quantile(measured, 0.5);
  const usualWidthMm = usualPx / pxPerMm;
  const widthsPx = evened(measured, Math.round(Math.max(EVENING_MM * pxPerMm, BROAD_NIB.eveningWidths * usualPx)));
  if (BROAD_NIB.smoothingWidths * usualPx > radius)
    for (const values of [xs, ys]) smooth(values, Math.round(BROAD_NIB.smoothingWidths * usualPx));
  if (isBlob) widthsPx.set(to - from === last ? measured.fill(widestPx) : measured.map((px) => Math.min(px, widestPx)));
  for (const values of [xs, ys]) straightenEnds(values, path.isFree, Math.round(0.8 * usualPx));
  const lengthMm = lengthPx / pxPerMm + usualWidthMm;
  return {
    ...path,
    xs,
    ys,
    widthsPx,
    usualWidthMm,
    lengthMm,
    crowdedShare: crowded / pixels.length,
    edgeShare: Math.min(1, atEdge / pixels.length),
    stretches: [],
  };
}

/** A centre line hooks into one corner of a blunt end. Its last `count` points go straight on instead, and stop short. */
function straightenEnds(values: Float32Array, isFree: boolean[], count: number): void {
  const last = values.length - 1;
  for (const side of [0, 1]) {
    if (!isFree[side] || count < 3) continue;
    const at = (depth: number): number => (side ? last - depth : depth);
    const hook = Math.min(count, last >> 1);
    const step = (values[at(hook)] - values[at(2 * hook)]) / hook;
    for (let depth = 0; depth < hook; depth++) values[at(depth)] = values[at(hook)] + 0.7 * step * (hook - depth);
  }
}

/** The median over each `reach` to either side, joined up by straight slopes. */
function evened(widths: Float32Array, reach: number): Float32Array {
  const count = Math.max(1, Math.round((widths.length - 1) / reach));
  const step = (widths.length - 1) / count || 1;
  const knots = Array.from({ length: count + 1 }, (_, knot) =>
    quantile(widths.subarray(Math.max(0, knot * step - reach), knot * step + reach + 1), 0.45),
  );
  return widths.map((_, i) => {
    const knot = Math.min(count - 1, Math.floor(i / step));
    return knots[knot] + (knots[knot + 1] - knots[knot]) * (i / step - knot);
  });
}

function stretchesOf(stroke: PenStroke, field: InkField, areas: Areas, { groundCells }: Layers): Stretch[] {
  const { pixels, widthsPx, lengthMm } = stroke;
  const { rgba, density, pxPerMm } = field;
  const beside = [0, -3, 3, -3 * areas.width, 3 * areas.width];
  const count = Math.min(pixels.length, Math.max(1, Math.round(lengthMm / STRETCH_MM)));
  const graininess = graininessAlong(pixels, density, Math.round(GRAIN_MM * pxPerMm));
  return Array.from({ length: count }, (_, index) => {
    const start = Math.round((index * pixels.length) / count);
    const end = Math.round(((index + 1) * pixels.length) / count);
    const sum = [0, 0, 0];
    const under = [0, 0, 0];
    let overColour = 0;
    let total = 0;
    for (let i = start; i < end; i++) {
      const weight = density[pixels[i]] + 1;
      const cell = groundCells[cellOf(areas, pixels[i], field.width)];
      if (cell >= 0) overColour++;
      total += weight;
      for (let channel = 0; channel < 3; channel++) {
        sum[channel] += weight * rgba[4 * pixels[i] + channel];
        if (cell >= 0) under[channel] += areas.rgb[3 * cell + channel];
      }
    }
    const seen = sum.map((value) => Math.round(value / total)) as Rgb;
    const ground =
      2 * overColour > end - start ? (under.map((value) => Math.round(value / overColour)) as Rgb) : undefined;
    const widthMm = widthsPx[(start + end) >> 1] / pxPerMm;
    const rgb = ground ? colourOver(seen, ground) : colourOnPaper(seen, widthMm, graininess);
    const firstCell = cellOf(areas, pixels[start], field.width);
    const isDarkBesideColour =
      Math.max(...rgb) < SHOW_THROUGH.mostLevel && beside.some((step) => areas.isArea[firstCell + step]);
    const doubt = isDarkBesideColour ? 2 : widthMm < FINE_MM || ground ? 1 : 0.5;
    const areaMm2 = (lengthMm / count) * Math.max(widthMm, FINE_MM) * (ground ? 0.5 : 1);
    return {
      ...swatchOf(rgb, areaMm2, doubt),
      start,
      end,
      seen,
      ground,
      touchesPaper: overColour < end - start,
      certainty: 1,
    };
  });
}
