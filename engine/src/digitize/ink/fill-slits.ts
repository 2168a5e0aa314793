import { paintComponents } from '../../lib/raster/components';
import { inChunks, type Task } from '../../lib/tasks/task';
import { BARE, type LabelMap } from '../trace/label-map';
import { findRegions, type Regions } from '../trace/regions';

/** Holes to fill, with lengths as shares of the drawing's. The eye of a letter or a face is rounder than a slit. */
const IN_LINES = { widestShare: 0.008, leastSlenderness: 5, pinholeShare: 0.005 };
const IN_CRAYON = { widestShare: 0.028, leastSlenderness: 2.8, pinholeShare: 0.018 };
const LEAST_CRAYON_RIM = 0.4;

/** Fills pinholes, the slits in a line that was drawn twice, and the streaks that a scribbling crayon missed. */
export function* fillSlits(labels: LabelMap, crayons: Set<number>, drawingSidePx: number): Task<void> {
  const regions = yield* findRegions(labels);
  const fills = Uint8Array.from(regions.components, ({ value }) => value);
  yield* inChunks(fills.length, 512, (start, end) => {
    for (let region = Math.max(1, start); region < end; region++) {
      if (fills[region] === BARE) fills[region] = fillingFor(regions, region, crayons, drawingSidePx);
    }
  });
  yield* paintComponents(regions, fills, labels.values);
}

function fillingFor({ components, borders }: Regions, hole: number, crayons: Set<number>, sidePx: number): number {
  const rims = new Map<number, number>();
  let rimPx = 0;
  borders[hole].forEach((length, neighbour) => {
    const pen = components[neighbour].value;
    rims.set(pen, (rims.get(pen) ?? 0) + length);
    rimPx += length;
  });
  const longestFirst = [...rims].sort((one, other) => other[1] - one[1]);
  const crayon = longestFirst.find(([pen, length]) => crayons.has(pen) && length >= LEAST_CRAYON_RIM * rimPx);
  const { widestShare, leastSlenderness, pinholeShare } = crayon ? IN_CRAYON : IN_LINES;
  const { areaPx, bounds } = components[hole];
  const lengthPx = Math.hypot(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
  const widthPx = areaPx / lengthPx;
  const isSlit = widthPx < widestShare * sidePx && lengthPx > leastSlenderness * widthPx;
  return isSlit || areaPx < (pinholeShare * sidePx) ** 2 ? (crayon ?? longestFirst[0])[0] : BARE;
}
