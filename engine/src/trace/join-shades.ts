import { colourDifference } from '../colour/difference';
import { labOfHex } from '../colour/lab';
import { longestSide } from '../geometry/bounds';
import type { Thread } from '../model/thread';
import { paintComponents } from '../raster/components';
import { inChunks, type Task } from '../tasks/task';
import type { Detail } from './detail';
import { BARE, type LabelMap } from './label-map';
import { findRegions, type Regions } from './regions';

const LINE = { leastLengthMm: 6, leastWidthMm: 0.4, mostWidthMm: 2.5, leastSlenderness: 7 };
/** A band of a gradient has another shade on each side. A line has this much of its border on one. */
const LEAST_GROUND_SHARE = 0.75;
/** A line with a longer border than this for its length is a ragged streak of noise. */
const MOST_BORDER_PER_LENGTH = 3.6;
/** A spool further than this from a line's colour would make it another thing. */
const MOST_STAND_IN_DIFFERENCE = 22;

/**
 * Gives the colours that share a spool one label, the first of them. A line that would vanish into its ground, such
 * as a vein on a wing, takes the design's next darker or lighter spool instead.
 */
export function* joinShades(labels: LabelMap, spools: Thread[], detail: Detail): Task<void> {
  const joined = [BARE, ...spools.map((spool) => spools.indexOf(spool) + 1)];
  if (joined.every((label, own) => label === own)) return;
  const regions = yield* findRegions(labels);
  const fates = new Uint8Array(regions.components.length);
  yield* inChunks(fates.length, 1024, (start, end) => {
    for (let region = start; region < end; region++) {
      const { value } = regions.components[region];
      const ground = value === BARE ? undefined : groundOfLine(regions, region, detail.pxPerMm);
      const vanishes = ground !== undefined && joined[ground] === joined[value];
      fates[region] = joined[vanishes ? standInFor(value, ground, spools, detail) : value];
    }
  });
  yield* paintComponents(regions, fates, labels.values);
}

/** The label that a region lies on, if it is a line. */
function groundOfLine({ components, borders }: Regions, region: number, pxPerMm: number): number | undefined {
  const { areaPx, bounds } = components[region];
  if (longestSide(bounds) < LINE.leastLengthMm * pxPerMm) return undefined;
  const lengthPx = Math.hypot(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
  const widthPx = areaPx / lengthPx;
  const mostWidthPx = Math.min(LINE.mostWidthMm * pxPerMm, lengthPx / LINE.leastSlenderness);
  if (widthPx < LINE.leastWidthMm * pxPerMm || widthPx > mostWidthPx) return undefined;
  const sides = new Map<number, number>();
  let borderPx = 0;
  borders[region].forEach((length, neighbour) => {
    const { value } = components[neighbour];
    sides.set(value, (sides.get(value) ?? 0) + length);
    borderPx += length;
  });
  if (borderPx > MOST_BORDER_PER_LENGTH * lengthPx) return undefined;
  return [...sides].find(([, length]) => length >= LEAST_GROUND_SHARE * borderPx)?.[0];
}

/** The label whose spool is nearest to a line's colour and differs from its ground's the way that the line does. */
function standInFor(line: number, ground: number, spools: Thread[], { labs }: Detail): number {
  const lighter = labs[line][0] - labs[ground][0];
  const [groundLightness] = labOfHex(spools[ground - 1].rgb);
  const differences = spools.map(({ rgb }) => {
    const lab = labOfHex(rgb);
    return lighter * (lab[0] - groundLightness) > 0 ? colourDifference(labs[line], lab) : Infinity;
  });
  const least = Math.min(...differences);
  return least <= MOST_STAND_IN_DIFFERENCE ? differences.indexOf(least) + 1 : line;
}
