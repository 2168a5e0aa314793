import type { Rgb } from '../../lib/colour/lab';
import { centreOf, type Bounds } from '../../lib/geometry/bounds';
import { inChunks, type Task } from '../../lib/tasks/task';
import { rgbGap } from '../picture/pixels';
import { componentAt } from '../subject/nesting';
import type { Detail } from '../trace/detail';
import { BARE } from '../trace/label-map';
import {
  bestNeighbour,
  borderPx,
  hostOf,
  meanWidthPx,
  relabel,
  standing,
  type Patch,
  type Patchwork,
} from '../trace/patchwork';

/** The least area to sew, for a dot that stands out fully and for a patch that barely does. */
const LEAST_BOLD_MM2 = 0.17;
const LEAST_FAINT_MM2 = 10;
const BOLD_CONTRAST = 38;
const FULL_COVER = 0.8;
/** A mark with nothing like it nearby costs a trim, and is likely dirt: on the cloth, and within the design. */
const LEAST_LONE_ISLAND_MM2 = 1.2;
const LEAST_LONE_INLAY_MM2 = 0.6;
const LEAST_LONE_PIXELS = 3;
/** How far from a dot or comma its letter lies. */
const COMPANY_MM = [0.5, 0.8, 1.1, 1.5, 2, 2.6];
/** A lossy file gives a dot another tint than its letter. */
const COMPANY_CONTRAST = 22;
const COMPASS = Array.from({ length: 16 }, (_, i) => [Math.sin((i * Math.PI) / 8), Math.cos((i * Math.PI) / 8)]);
/** Thread is wider than this, so a thinner strip along the edge between two colours is sewn only if it stands out from both. */
const FRINGE_MM = 0.42;
/** A pale rim that is thinner than either of these is what a poor cut-out left of the background. */
const WIDEST_HALO_MM = 0.25;
const WIDEST_HALO_PX = 1.7;
const OUTLINE_DARKNESS = 14;
const LEAST_OUTLINE_MM = 5;
/** A line has this share of its border on one colour, and this contrast. */
const LINE_GROUND_SHARE = 0.72;
const LEAST_LINE_CONTRAST = 12;
/**
 * A crowd of small patches is texture, which would sew as lumps and trims, so the least visible go. Within the design
 * and apart from lettering there is less room for them than for dots on the cloth.
 */
const CROWDS = [
  { isInlaid: true, areaMm2: 6, mostCount: 32 },
  { isInlaid: false, areaMm2: 2, mostCount: 110 },
];
/** This many small patches of one shade on a like one are the grain of a surface, which is sewn plain. */
const GRAIN = { areaMm2: 15, contrast: 26, leastCount: 120 };
const ROUNDS = [0.3, 1, 1];

/** A mark that is plain to see, and was left out for its size. */
export interface Speck {
  rgb: Rgb;
  bounds: Bounds;
  areaPx: number;
  isLone: boolean;
}

/** All by label. */
type Colours = Pick<Detail, 'labs' | 'contrasts'> & { rgbs: Rgb[] };

/** The neighbour that is most alike, with the longest and softest seam. Likeness leads, so a stroke keeps its shaded tip. */
function likeliestHost(patch: Patch, { contrasts }: Colours): Patch {
  const own = contrasts[patch.label];
  return bestNeighbour(
    patch,
    ({ lengthPx, steps }, { label }) => lengthPx / (own[label] + 5) ** 2.5 / (steps / lengthPx + 15),
  );
}

function hasCompany(
  { patches, found, pxPerMm }: Patchwork,
  patch: Patch,
  { contrasts }: Colours,
  among?: Set<Patch>,
): boolean {
  const isAlike = (other: Patch): boolean =>
    other.label === patch.label || (contrasts[patch.label][other.label] < COMPANY_CONTRAST && !patch.seams.has(other));
  const { x, y } = centreOf(patch.bounds);
  return COMPANY_MM.some((reachMm) =>
    COMPASS.some(([across, down]) => {
      const [column, row] = [x + across * reachMm * pxPerMm, y + down * reachMm * pxPerMm].map(Math.floor);
      if (column < 0 || row < 0 || column >= found.width || row >= found.height) return false;
      const other = hostOf(patches[componentAt(found, row * found.width + column)]);
      return other !== patch && isAlike(other) && other.areaPx >= patch.areaPx && (among?.has(other) ?? true);
    }),
  );
}

function isFringe(patch: Patch, { pxPerMm }: Patchwork, { labs, contrasts }: Colours): boolean {
  const widthPx = meanWidthPx(patch);
  if (widthPx >= FRINGE_MM * pxPerMm) return false;
  const border = borderPx(patch);
  const lengths = labs.map(() => 0);
  patch.seams.forEach(({ lengthPx }, { label }) => (lengths[label] += lengthPx));
  const ground = lengths.indexOf(Math.max(...lengths));
  if (lengths[ground] >= LINE_GROUND_SHARE * border) return contrasts[patch.label][ground] < LEAST_LINE_CONTRAST;
  if (patch.label === BARE) return false;
  const standsOut = (sign: number): boolean => {
    const isBehind = (label: number): boolean =>
      label === BARE
        ? sign > 0 || widthPx >= Math.max(WIDEST_HALO_PX, WIDEST_HALO_MM * pxPerMm)
        : sign * (labs[label][0] - labs[patch.label][0]) >= OUTLINE_DARKNESS * (sign > 0 ? 1 : 2);
    return (
      lengths.reduce((sum, length, label) => sum + (isBehind(label) ? length : 0), 0) >= LINE_GROUND_SHARE * border
    );
  };
  return border < 2 * LEAST_OUTLINE_MM * pxPerMm || !(standsOut(1) || standsOut(-1));
}

/** How many times over a patch is large enough to be seen against its likeliest host. */
function visibility(patch: Patch, host: Patch, { pxPerMm }: Patchwork, { contrasts, rgbs }: Colours): number {
  const { steps, lengthPx } = patch.seams.get(host)!;
  // A faded line counts for what the picture shows of it, and not for its full ink.
  const cover = Math.min(1, steps / lengthPx / (FULL_COVER * rgbGap(rgbs[patch.label], rgbs[host.label]) || 1));
  const faintness = Math.max(1, BOLD_CONTRAST / (cover * contrasts[patch.label][host.label] || 1));
  return patch.areaPx / pxPerMm ** 2 / Math.min(LEAST_FAINT_MM2, LEAST_BOLD_MM2 * faintness ** 3);
}

/** Gives to a neighbour each patch that thread cannot show or that is not part of the design. Returns the bold ones. */
export function* dropSpecks(patchwork: Patchwork, colours: Colours, letters: Set<Patch>): Task<Speck[]> {
  const { pxPerMm } = patchwork;
  const specks: Speck[] = [];
  const largestPx = standing(patchwork).reduce((most, { label, areaPx }) => (label === BARE ? most : areaPx), 0);
  const dropIfSpeck = (patch: Patch, strictness: number): void => {
    const { label, bounds, areaPx } = patch;
    // Where everything is tiny, nothing is a speck.
    if (patch.host || (label !== BARE && areaPx > largestPx / 2)) return;
    const host = likeliestHost(patch, colours);
    const isVisible = visibility(patch, host, patchwork, colours) >= strictness;
    const leastLoneMm2 = host.label === BARE ? LEAST_LONE_ISLAND_MM2 : LEAST_LONE_INLAY_MM2;
    const isSlight = strictness >= 1 && areaPx < Math.max(LEAST_LONE_PIXELS, leastLoneMm2 * pxPerMm ** 2);
    const isLone = isVisible && isSlight && !letters.has(patch) && !hasCompany(patchwork, patch, colours);
    if (isVisible && !isLone && !(strictness >= 1 && isFringe(patch, patchwork, colours))) return;
    const isBold = colours.contrasts[label][host.label] >= BOLD_CONTRAST && patch.seams.size === 1;
    if (isBold && label !== BARE) specks.push({ rgb: colours.rgbs[label], bounds, areaPx, isLone });
    relabel(patchwork, patch, host.label);
  };
  const dropAll = (patches: Patch[], strictness: number): Task<void> =>
    inChunks(patches.length, 32, (start, end) =>
      patches.slice(start, end).forEach((patch) => dropIfSpeck(patch, strictness)),
    );
  for (const strictness of ROUNDS) yield* dropAll(standing(patchwork), strictness);

  const grains = new Map<string, Patch[]>();
  for (const patch of standing(patchwork).filter(({ areaPx }) => areaPx < GRAIN.areaMm2 * pxPerMm ** 2)) {
    const [own, host] = [patch.label, likeliestHost(patch, colours).label];
    if (colours.contrasts[own][host] < GRAIN.contrast)
      grains.set(`${own} ${host}`, [...(grains.get(`${own} ${host}`) ?? []), patch]);
  }
  for (const grain of grains.values()) if (grain.length > GRAIN.leastCount) yield* dropAll(grain, Infinity);
  for (const { isInlaid, areaMm2, mostCount } of CROWDS) {
    const small = standing(patchwork).filter((patch) => {
      if (patch.label === BARE || patch.areaPx >= areaMm2 * pxPerMm ** 2 || letters.has(patch)) return false;
      const host = likeliestHost(patch, colours);
      return !letters.has(host) && (host.label !== BARE) === isInlaid;
    });
    yield;
    if (small.length <= mostCount) continue;
    const visibilities = small.map((patch) => visibility(patch, likeliestHost(patch, colours), patchwork, colours));
    const isDot = (patch: Patch): boolean => hasCompany(patchwork, patch, colours, letters);
    yield* dropAll(
      small.filter((patch) => !isInlaid || !isDot(patch)),
      visibilities.sort((one, other) => other - one)[mostCount],
    );
  }
  return specks;
}
