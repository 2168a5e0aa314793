import { labOfRgb, type Rgb } from '../../lib/colour/lab';
import { joinBounds, type Bounds } from '../../lib/geometry/bounds';
import { paintComponents } from '../../lib/raster/components';
import { sumOf } from '../../lib/sum';
import { inChunks, type Task } from '../../lib/tasks/task';
import { BARE, LISTED_PER_CHUNK, MARGIN_PX, type LabelMap } from '../trace/label-map';
import { findRegions, type Regions } from '../trace/regions';
import type { InkField } from './ink-field';

/** Darker pens write and outline, so the white among their lines was meant. */
const LEAST_CRAYON_LIGHTNESS = 42;
/** An area this large, and this wide on average, was coloured in, where a tangle of lines was not. */
const LEAST_AREA = { mm2: 12, widthMm: 1.4 };
/** A streak is no wider than this on average, and has this share of its border on one area of this size. */
const STREAK = { widestMm: 1.1, leastBorderShare: 0.6, leastHostMm2: 60, leastHostWidthMm: 3 };
/** The square of the border over the area. A round eye has about 20, and a streak that the crayon missed far more. */
const LEAST_RAGGEDNESS = 30;
const PINHOLE_MM2 = 3;
/**
 * A gap was coloured too lightly if it shows this share and these levels of the crayon beside it, has this share of its
 * border on that crayon, and is no more than this many times as large. Beside a stronger pen, such a tint is only blur.
 */
const LIGHT_TOUCH = { share: 0.2, levels: 7, borderShare: 0.3, mostAreaRatio: 1.5, mostStrength: 240 };
/** Colouring that went over its outline by less than this, between the line and bare paper, is trimmed off. */
const OVERSHOOT = { widestMm: 0.7, leastBareShare: 0.3 };
/** A background takes less light than this, comes this near to this many sides of the drawing, and is patchy and not outlined. */
const BACKGROUND = { mostLoss: 85, widestMm: 6, leastSides: 3, edgeMm: 4, mostOutlinedShare: 0.55 };

/**
 * Makes colouring whole: fills the streaks that a crayon missed, and the places where it hardly touched. A pale
 * scribble behind the whole drawing cannot be made whole, so it takes the label after the last pen's.
 */
export function* fillGaps(labels: LabelMap, colouring: LabelMap, colours: Rgb[], field: InkField): Task<void> {
  const { pxPerMm } = field;
  const regions = yield* findRegions(labels);
  const { components, borders } = regions;
  const losses = yield* gapLosses(regions, field);
  const borderPx = borders.map((sides) => sumOf([...sides.values()]));
  const areaMm2 = (region: number): number => components[region].areaPx / pxPerMm ** 2;
  const widthMm = (region: number): number => (2 * components[region].areaPx) / borderPx[region] / pxPerMm;
  const isCrayon = colours.map((rgb) => labOfRgb(...rgb)[0] >= LEAST_CRAYON_LIGHTNESS);
  const isColouring = (region: number): boolean =>
    isCrayon[components[region].value - 1] &&
    areaMm2(region) >= LEAST_AREA.mm2 &&
    widthMm(region) >= LEAST_AREA.widthMm;
  const isStreak = (gap: number, host: number, borderShare: number): boolean =>
    widthMm(gap) <= STREAK.widestMm &&
    borderShare >= STREAK.leastBorderShare &&
    areaMm2(host) >= STREAK.leastHostMm2 &&
    widthMm(host) >= STREAK.leastHostWidthMm &&
    (areaMm2(gap) <= PINHOLE_MM2 || borderPx[gap] ** 2 >= LEAST_RAGGEDNESS * components[gap].areaPx);
  const isLightTouch = (gap: number, host: number, borderShare: number): boolean => {
    const pen = colours[components[host].value - 1].map((level) => 255 - level);
    const strength = Math.hypot(...pen);
    const shown = sumOf(pen.map((loss, channel) => loss * losses[4 * gap + channel])) / strength / losses[4 * gap + 3];
    return (
      strength < LIGHT_TOUCH.mostStrength &&
      shown >= Math.max(LIGHT_TOUCH.levels, LIGHT_TOUCH.share * strength) &&
      borderShare >= LIGHT_TOUCH.borderShare &&
      areaMm2(gap) <= LIGHT_TOUCH.mostAreaRatio * areaMm2(host)
    );
  };
  const hasStroke = new Uint8Array(components.length);
  const { starts, owners } = regions.runs;
  for (let run = 0; run < owners.length; run++)
    if (colouring.values[starts[run]] !== labels.values[starts[run]]) hasStroke[owners[run]] = 1;
  const isOvershoot = (region: number): boolean => {
    if (hasStroke[region] || widthMm(region) > OVERSHOOT.widestMm) return false;
    const barePx = sumOf([...borders[region]].map(([other, lengthPx]) => (components[other].value ? 0 : lengthPx)));
    return (
      barePx > OVERSHOOT.leastBareShare * borderPx[region] && barePx < (1 - OVERSHOOT.leastBareShare) * borderPx[region]
    );
  };
  yield;
  const filled = components.map(({ value }, gap) => {
    if (value !== BARE || gap === 0) return gap > 0 && isOvershoot(gap) ? BARE : value;
    const hosts = [...borders[gap]].filter(([region]) => isColouring(region));
    if (hosts.length === 0) return value;
    const [host, sharedPx] = hosts.reduce((one, other) => (other[1] > one[1] ? other : one));
    const share = sharedPx / borderPx[gap];
    return isStreak(gap, host, share) || isLightTouch(gap, host, share) ? components[host].value : value;
  });
  yield;
  const outlinedShare = (region: number): number =>
    sumOf([...borders[region]].map(([other, lengthPx]) => (components[other].value === BARE ? 0 : lengthPx))) /
    borderPx[region];
  const sidesReached = ({ minX, minY, maxX, maxY }: Bounds): number =>
    [minX, minY, labels.width - maxX, labels.height - maxY].filter((px) => px < MARGIN_PX + BACKGROUND.edgeMm * pxPerMm)
      .length;
  const mostLosses = colours.map((rgb) => 255 - Math.min(...rgb));
  mostLosses.forEach((loss, pen) => {
    if (loss > Math.min(BACKGROUND.mostLoss, Math.max(...mostLosses) / 2)) return;
    const loose = [...components.keys()].filter(
      (region) =>
        filled[region] === pen + 1 &&
        (outlinedShare(region) < BACKGROUND.mostOutlinedShare || sidesReached(components[region].bounds) > 0),
    );
    const large = loose.filter((region) => areaMm2(region) > STREAK.leastHostMm2);
    if (large.some((region) => widthMm(region) > BACKGROUND.widestMm)) return;
    if (sidesReached(joinBounds(large.map((region) => components[region].bounds))) < BACKGROUND.leastSides) return;
    for (const region of loose) {
      for (const one of [region, ...borders[region].keys()])
        if (filled[one] === pen + 1) filled[one] = colours.length + 1;
    }
  });
  yield* paintComponents(regions, filled, labels.values);
}

/** For each enclosed bare region: the light lost in each channel at the middles of its rows, weighted, and the weight. */
function* gapLosses({ components, runs: { starts, owners } }: Regions, { rgba }: InkField): Task<Float32Array> {
  const sums = new Float32Array(4 * components.length);
  yield* inChunks(owners.length, LISTED_PER_CHUNK, (start, end) => {
    for (let run = start; run < end; run++) {
      const gap = owners[run];
      if (gap === 0 || components[gap].value !== BARE) continue;
      const at = 4 * ((starts[run] + starts[run + 1]) >> 1);
      const lengthPx = starts[run + 1] - starts[run];
      for (let channel = 0; channel < 3 && rgba[at + 3]; channel++)
        sums[4 * gap + channel] += lengthPx * (255 - rgba[at + channel]);
      sums[4 * gap + 3] += lengthPx;
    }
  });
  return sums;
}
