import { labOfRgb, type Rgb } from '../../lib/colour/lab';
import { paintComponents } from '../../lib/raster/components';
import type { Task } from '../../lib/tasks/task';
import { BARE, type LabelMap } from '../trace/label-map';
import { findRegions } from '../trace/regions';

/** Darker pens write and outline, so the white among their lines was meant. */
const LEAST_CRAYON_LIGHTNESS = 42;
const LEAST_CRAYON_AREA_MM2 = 60;
/** A gap is no wider than this on average, and has this share of its border on one coloured area. */
const WIDEST_GAP_MM = 1.7;
const LEAST_BORDER_SHARE = 0.6;
/** The square of the border over the area. A round eye has about 20, and a streak that the crayon missed far more. */
const LEAST_RAGGEDNESS = 30;
const PINHOLE_MM2 = 3;
/** An area that is this wide on average was coloured in, where a tangle of lines was not. */
const LEAST_AREA_WIDTH_MM = 3;

/** Colours the streaks of paper that a crayon missed inside an area. */
export function* fillGaps(labels: LabelMap, colours: Rgb[], pxPerMm: number): Task<void> {
  const regions = yield* findRegions(labels);
  const { components, borders } = regions;
  const borderPx = borders.map((sides) => [...sides.values()].reduce((sum, lengthPx) => sum + lengthPx, 0));
  const widthMm = (region: number): number => (2 * components[region].areaPx) / borderPx[region] / pxPerMm;
  const isCrayon = colours.map((rgb) => labOfRgb(...rgb)[0] >= LEAST_CRAYON_LIGHTNESS);
  const isColouring = (region: number): boolean =>
    isCrayon[components[region].value - 1] &&
    components[region].areaPx >= LEAST_CRAYON_AREA_MM2 * pxPerMm ** 2 &&
    widthMm(region) >= LEAST_AREA_WIDTH_MM;
  yield;
  const filled = components.map(({ value, areaPx }, region) => {
    if (value !== BARE || region === 0 || widthMm(region) > WIDEST_GAP_MM) return value;
    if (areaPx > PINHOLE_MM2 * pxPerMm ** 2 && borderPx[region] ** 2 < LEAST_RAGGEDNESS * areaPx) return value;
    const [host, sharedPx] = [...borders[region]].reduce((one, other) => (other[1] > one[1] ? other : one));
    return isColouring(host) && sharedPx >= LEAST_BORDER_SHARE * borderPx[region] ? components[host].value : value;
  });
  yield* paintComponents(regions, filled, labels.values);
}
