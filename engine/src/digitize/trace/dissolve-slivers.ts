import { paintComponents } from '../../lib/raster/components';
import { inChunks, type Task } from '../../lib/tasks/task';
import type { Detail } from './detail';
import { BARE, type LabelMap } from './label-map';
import { DISSOLVED, refill } from './refill';
import { findRegions, type Regions } from './regions';
import { flagThinPixels, THIN_FLAG } from './thin-pixels';

export interface SliverLimits {
  /** Parts narrower than this can only be sewn as a line. */
  thinMm: number;
  /** The point of a wider shape is kept up to this area. */
  tipMm2: number;
  /** A thin part is a line worth sewing when it is this much darker than what it lies on… */
  darkness: number;
  /** …or has this contrast and this width. */
  contrast: number;
  widthMm: number;
}

export const FRINGE_LIMITS: SliverLimits = { thinMm: 0.5, tipMm2: 0.25, darkness: 16, contrast: 35, widthMm: 0.25 };
/** In a crowd of detail, hairline shading would pile up once each line is widened to a thread's width. */
export const CROWD_LIMITS: SliverLimits = { thinMm: 0.8, tipMm2: 0.4, darkness: 22, contrast: 33, widthMm: 0.5 };

/** With this share of its border on bare cloth, it is a line of its own, not a rim. */
const FREE_STANDING_SHARE = 0.7;
const MOST_DARKNESS = 30;
/** A slanting line's staircase of pixel sides is longer than the line. */
const STAIRCASE = 1.2;

/** Shares out among their neighbours the thin parts that are not lines: fringes, halos, hairline shading. */
export function* dissolveSlivers(labels: LabelMap, detail: Detail, limits: SliverLimits): Task<void> {
  const thin = yield* flagThinPixels(labels, limits.thinMm * detail.pxPerMm);
  if (thin.length === 0) return;
  const regions = yield* findRegions(labels);
  const fates = new Uint8Array(regions.components.length);
  yield* inChunks(fates.length, 512, (start, end) => {
    for (let region = start; region < end; region++) {
      const { value } = regions.components[region];
      fates[region] =
        value < THIN_FLAG || isWorthKeeping(regions, region, detail, limits) ? value % THIN_FLAG : DISSOLVED;
    }
  });
  yield* paintComponents(regions, fates, labels.values);
  yield* refill(
    labels,
    thin.filter((at) => labels.values[at] === DISSOLVED),
  );
}

function isWorthKeeping(
  { components, borders }: Regions,
  region: number,
  detail: Detail,
  limits: SliverLimits,
): boolean {
  const { pxPerMm, labs, contrasts } = detail;
  const { value, areaPx } = components[region];
  const label = value - THIN_FLAG;
  const sides = { own: 0, bare: 0, other: 0, darkness: 0, contrast: 0 };
  borders[region].forEach((length, neighbour) => {
    const beside = components[neighbour].value % THIN_FLAG;
    if (beside === label) sides.own += length;
    else if (beside === BARE) sides.bare += length;
    else {
      sides.other += length;
      sides.darkness += length * Math.max(-limits.darkness, Math.min(MOST_DARKNESS, labs[beside][0] - labs[label][0]));
      sides.contrast += length * contrasts[label][beside];
    }
  });
  const { own, bare, other, darkness, contrast } = sides;
  if (own > 0 && areaPx < limits.tipMm2 * pxPerMm ** 2) return true;
  if (bare >= FREE_STANDING_SHARE * (bare + other) || darkness >= limits.darkness * other) return true;
  const widthMm = (2 * STAIRCASE * areaPx) / (bare + other) / pxPerMm;
  return contrast >= limits.contrast * other && widthMm >= limits.widthMm;
}
