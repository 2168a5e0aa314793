import { paintComponents, rootOf } from '../../lib/raster/components';
import { inChunks, type Task } from '../../lib/tasks/task';
import type { Detail } from './detail';
import { BARE, type LabelMap } from './label-map';
import { addBorder, findRegions } from './regions';

/** The least area to sew, for a pupil that stands out fully and for a patch that barely does. */
const LEAST_BOLD_MM2 = 0.7;
const LEAST_FAINT_MM2 = 12;
const BOLD_CONTRAST = 50;
const LEAST_ISLAND_SOURCE_PIXELS = 3;
const LEAST_HOLE_MM2 = 0.5;

/** The tiniest go first, so that the flecks of one patch can join up before it is judged. */
const ROUNDS = [0.3, 0.6, 1];

interface Patchwork {
  detail: Detail;
  labelOf: number[];
  areasPx: number[];
  borders: Map<number, number>[];
  parents: number[];
  leastIslandPx: number;
}

/**
 * Gives each region that is too small for its contrast to a neighbour, smallest first. `strictness` multiplies the
 * limits for patches within the design. Returns how many small patches are left.
 */
export function* removeSpecks(labels: LabelMap, detail: Detail, strictness = 1): Task<number> {
  const regions = yield* findRegions(labels);
  const labelOf = regions.components.map(({ value }) => value);
  const areasPx = regions.components.map(({ areaPx }) => areaPx);
  const parents = labelOf.map((_, region) => region);
  const leastIslandPx = leastIslandAreaPx(labelOf, areasPx, detail);
  const patchwork = { detail, labelOf, areasPx, borders: regions.borders, parents, leastIslandPx };
  const largestSpeckPx = Math.max(leastIslandPx, LEAST_FAINT_MM2 * detail.pxPerMm ** 2);
  const small = parents.filter((region) => region > 0 && areasPx[region] < largestSpeckPx);
  yield;
  small.sort((one, other) => areasPx[one] - areasPx[other]);
  for (const round of ROUNDS) {
    yield* inChunks(small.length, 256, (start, end) => {
      for (let i = start; i < end; i++) absorbIfSpeck(patchwork, small[i], round * strictness);
    });
  }
  const finalLabels = parents.map((_, region) => labelOf[rootOf(parents, region)]);
  yield* paintComponents(regions, finalLabels, labels.values);
  return small.filter((region) => parents[region] === region && labelOf[region] !== BARE).length;
}

/** Where everything is tiny, nothing is a speck. */
function leastIslandAreaPx(labelOf: number[], areasPx: number[], detail: Detail): number {
  const largestPx = areasPx.reduce((most, areaPx, region) => (labelOf[region] ? Math.max(most, areaPx) : most), 0);
  const leastPx = detail.leastIslandMm2 * detail.pxPerMm ** 2;
  return Math.min(largestPx / 2, Math.max(leastPx, LEAST_ISLAND_SOURCE_PIXELS * detail.sourcePixelPx ** 2));
}

function absorbIfSpeck(patchwork: Patchwork, region: number, strictness: number): void {
  if (patchwork.parents[region] !== region) return;
  const { host, contrast } = likeliestHost(patchwork, region);
  const isInlaid = patchwork.labelOf[region] !== BARE && patchwork.labelOf[host] !== BARE;
  if (patchwork.areasPx[region] >= (isInlaid ? strictness : 1) * leastAreaPx(patchwork, region, host, contrast)) return;
  const neighbours = [...patchwork.borders[region].keys()];
  absorb(patchwork, region, host);
  const joined = neighbours.filter((other) => patchwork.labelOf[other] === patchwork.labelOf[host]);
  joined.reduce((one, other) => (one === other ? one : unite(patchwork, one, other)), host);
}

function leastAreaPx({ detail, labelOf, leastIslandPx }: Patchwork, region: number, host: number, contrast: number) {
  if (labelOf[host] === BARE) return leastIslandPx;
  const visibleMm2 = Math.min(LEAST_FAINT_MM2, LEAST_BOLD_MM2 * Math.max(1, BOLD_CONTRAST / contrast) ** 1.5);
  return (labelOf[region] === BARE ? LEAST_HOLE_MM2 : visibleMm2) * detail.pxPerMm ** 2;
}

/** The neighbour that is most alike and shares most border, bare cloth only as a last resort. */
function likeliestHost({ detail, labelOf, borders }: Patchwork, region: number) {
  const contrasts = detail.contrasts[labelOf[region]];
  let host = 0;
  let best = -1;
  borders[region].forEach((length, other) => {
    const affinity = labelOf[other] === BARE ? 0 : length / (contrasts[labelOf[other]] + 1) ** 2;
    if (affinity <= best) return;
    best = affinity;
    host = other;
  });
  return { host, contrast: contrasts[labelOf[host]] };
}

/** Joins two regions of one label under the one with more neighbours, which it returns. The margin stays first. */
function unite(patchwork: Patchwork, one: number, other: number): number {
  const isOneHost = one === 0 || (other !== 0 && patchwork.borders[one].size >= patchwork.borders[other].size);
  absorb(patchwork, isOneHost ? other : one, isOneHost ? one : other);
  return isOneHost ? one : other;
}

function absorb({ areasPx, borders, parents }: Patchwork, region: number, host: number): void {
  parents[region] = host;
  areasPx[host] += areasPx[region];
  borders[region].forEach((length, other) => {
    borders[other].delete(region);
    if (other !== host) addBorder(borders, host, other, length);
  });
  borders[region].clear();
}
