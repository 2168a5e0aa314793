import { sumOf } from '../../../lib/sum';
import type { Cluster } from './clusters';
import { spareBlocks } from './spare-blocks';

/** The mean width up to which a ground is sewn straight under a line, and under a mark of a letter's size. */
const WIDEST_LINE_MM = 1.1;
const WIDEST_LETTER_STROKE_MM = 1.7;
const LARGEST_LETTER_MM = 16;
/** An overlay has this share of its border on its ground, which is this many times its area. */
const LEAST_GROUND_SHARE = 0.85;
const LEAST_GROUND_AREAS = 1.5;
/** Anything narrower is an outline, and belongs on top itself. */
const NARROWEST_GROUND_MM = 3.2;
/** So is a web of lines, though its cells are thin too. Between its marks, a ground is this wide, and this many times theirs. */
const NARROWEST_WEB_MM = 1;
const LEAST_GROUND_WIDTHS = 1.5;
/** Overlays decide the order of two threads, which less border than this does not justify. */
const LEAST_BORDER_MM = 36;
const LEAST_REPEAT_BORDER_MM = 70;

function mainNeighbour({ sharedMm }: Cluster): Cluster | undefined {
  return [...sharedMm].sort((one, other) => other[1] - one[1])[0]?.[0];
}

function meanWidthMm({ areaMm2, borderMm }: Cluster): number {
  return (2 * areaMm2) / borderMm;
}

/** Its mean width with the thin marks in it filled in. */
function fieldWidthMm(ground: Cluster, scale: number): number {
  let { areaMm2, borderMm } = ground;
  ground.sharedMm.forEach((lengthMm, mark) => {
    if (scale * meanWidthMm(mark) > WIDEST_LETTER_STROKE_MM || mark.sideMm >= ground.sideMm) return;
    areaMm2 += (mark.areaMm2 * lengthMm) / mark.borderMm;
    borderMm -= lengthMm;
  });
  return (2 * scale * areaMm2) / borderMm;
}

function groundOf(cluster: Cluster, scale: number): Cluster | undefined {
  const { areaMm2, borderMm, sideMm, sharedMm, stitching } = cluster;
  const isLetterSized = (some: Cluster): boolean => some.sideMm * scale <= LARGEST_LETTER_MM;
  if (scale * meanWidthMm(cluster) > (isLetterSized(cluster) ? WIDEST_LETTER_STROKE_MM : WIDEST_LINE_MM))
    return undefined;
  const main = mainNeighbour(cluster);
  if (!main || main.stitching.stitchType === 'outline' || main.stitching.threadIndex === stitching.threadIndex)
    return undefined;
  const sides = [...sharedMm.keys()].filter(({ key }) => key === main.key);
  if (sumOf(sides.map((side) => sharedMm.get(side)!)) < LEAST_GROUND_SHARE * borderMm) return undefined;
  const ground = sides.reduce((one, other) => (other.areaMm2 > one.areaMm2 ? other : one));
  const isCounter = mainNeighbour(ground)?.key === cluster.key && ground.sideMm < 8 * sideMm && isLetterSized(ground);
  const leastWidthMm = Math.max(LEAST_GROUND_WIDTHS * scale * meanWidthMm(cluster), NARROWEST_WEB_MM);
  const isField = fieldWidthMm(ground, scale) >= NARROWEST_GROUND_MM && scale * meanWidthMm(ground) >= leastWidthMm;
  return isField && !isCounter && sumOf(sides.map((side) => side.areaMm2)) >= LEAST_GROUND_AREAS * areaMm2
    ? ground
    : undefined;
}

/** The overlays of one thread on another. */
interface Pair {
  over: number;
  under: number;
  overlays: Cluster[];
  borderMm: number;
}

function mustFollow(over: number, under: number, pairs: Pair[]): boolean {
  const below = new Set([over]);
  for (const thread of below) for (const pair of pairs) if (pair.over === thread) below.add(pair.under);
  return below.has(under);
}

/** The longest first. One that goes against the order so far means sewing a thread twice. */
function worthwhilePairs(grounds: Map<Cluster, Cluster>, scale: number, threadCount: number): Pair[] {
  const pairs: Pair[] = [];
  for (const [overlay, ground] of grounds) {
    const [over, under] = [overlay, ground].map(({ stitching }) => stitching.threadIndex);
    const pair =
      pairs.find((each) => each.over === over && each.under === under) ??
      pairs[pairs.push({ over, under, overlays: [], borderMm: 0 }) - 1];
    pair.overlays.push(overlay);
    pair.borderMm += scale * overlay.borderMm;
  }
  const ordered: Pair[] = [];
  const repeated: Pair[] = [];
  for (const pair of pairs
    .filter(({ borderMm }) => borderMm >= LEAST_BORDER_MM)
    .sort((one, other) => other.borderMm - one.borderMm)) {
    if (!mustFollow(pair.under, pair.over, ordered)) ordered.push(pair);
    else if (pair.borderMm >= LEAST_REPEAT_BORDER_MM) repeated.push(pair);
  }
  return [...ordered, ...repeated.slice(0, spareBlocks(threadCount))];
}

/**
 * Finds the small lettering and thin lines that lie on one ground, and gives the ground of each. It is sewn whole and
 * they go on top, which keeps their counters open and the ground even.
 */
export function findOverlays(clusters: Cluster[], scale: number): Map<Cluster, Cluster> {
  const grounds = new Map<Cluster, Cluster>();
  const bearing = new Set<Cluster>();
  for (const cluster of [...clusters].sort((one, other) => other.sideMm - one.sideMm)) {
    const ground = bearing.has(cluster) ? undefined : groundOf(cluster, scale);
    const sides = [...cluster.sharedMm.keys()].filter(({ key }) => key === ground?.key);
    if (!ground || sides.some((side) => grounds.has(side))) continue;
    grounds.set(cluster, ground);
    for (const side of sides) bearing.add(side);
  }
  const pairs = worthwhilePairs(grounds, scale, new Set(clusters.map(({ stitching }) => stitching.threadIndex)).size);
  return new Map(pairs.flatMap(({ overlays }) => overlays.map((overlay) => [overlay, grounds.get(overlay)!])));
}
