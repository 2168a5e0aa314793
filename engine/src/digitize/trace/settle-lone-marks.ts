import { joinBounds, longestSide } from '../../lib/geometry/bounds';
import { ringBounds, signedRingArea } from '../../lib/geometry/rings';
import type { Task } from '../../lib/tasks/task';
import { groupMarks, type MarkGroup } from './mark-groups';
import type { OutlinedRegion } from './outline-regions';

/** A mark under this area is a fleck, which adds nothing beside a line. A lone one under the next is a dash. */
const FLECK_MM2 = 0.4;
const DASH_MM2 = 1.8;
/** Up to this many lone dashes are details, and up to this many lone flecks are eyes and nostrils. More are shading. */
const MOST_LONE_DASHES = 20;
const MOST_LONE_FLECKS = 6;
/** A drawing with this share of its marks in dashes is made of them. */
const STIPPLE_SHARE = 0.8;
/** The least dot whose stitches hold. Any smaller is a knot that sinks into the cloth or pulls out. */
const DOT_MM = 1.3;
const DOT_CORNERS = 12;
/** A slight mark that reaches this far past all others sets the drawing's size, unless it is far enough to be dirt. */
const LEAST_REACH_MM = 0.3;
const MOST_REACH_MM = 4;

/**
 * Each lone mark of a drawing costs a trim and two locks. Shading and stray specks are left out, and a dot that
 * matters is made large enough to hold.
 */
export function* settleLoneMarks(regions: OutlinedRegion[], pxPerMm: number): Task<OutlinedRegion[]> {
  if (regions.length < 2) return regions;
  const groups = yield* groupMarks(regions, pxPerMm);
  const wanted = new Set(wantedMarks(groups, pxPerMm));
  yield;
  for (const region of outermostMarks(regions, wanted, pxPerMm)) wanted.add(region);
  const hasFewDots = groups.filter(({ areaMm2 }) => areaMm2 < DASH_MM2).length <= MOST_LONE_FLECKS;
  return groups.flatMap((group) => {
    const kept = group.regions.filter((region) => wanted.has(region));
    return hasFewDots && kept.length > 0 && isDot(group, pxPerMm) ? [dotFor(group, pxPerMm)] : kept;
  });
}

function isDot({ bounds, isEnclosed }: MarkGroup, pxPerMm: number): boolean {
  return longestSide(bounds) < DOT_MM * pxPerMm && isEnclosed();
}

function wantedMarks(groups: MarkGroup[], pxPerMm: number): OutlinedRegion[] {
  const isFleck = ({ areaPx }: OutlinedRegion): boolean => areaPx < FLECK_MM2 * pxPerMm ** 2;
  const marks = groups.filter(({ regions }) => !regions.every(isFleck));
  if (marks.length === 0) return groups.flatMap(({ regions }) => regions);
  const dashCount = marks.filter(({ areaMm2 }) => areaMm2 < DASH_MM2).length;
  const isStipple = dashCount >= STIPPLE_SHARE * marks.length;
  const isShaded = !isStipple && dashCount > MOST_LONE_DASHES;
  const hasFewFlecks = !isShaded && groups.length - marks.length <= MOST_LONE_FLECKS;
  return groups.flatMap((group) => {
    const { regions, areaMm2 } = group;
    if (regions.every(isFleck)) return hasFewFlecks && group.isEnclosed() ? regions : [];
    return isShaded && areaMm2 < DASH_MM2 ? [] : regions.filter((region) => !isFleck(region));
  });
}

/** For each side, the left-out mark without which the drawing would lose its size and proportions. */
function outermostMarks(regions: OutlinedRegion[], wanted: Set<OutlinedRegion>, pxPerMm: number): OutlinedRegion[] {
  const boxes = regions.map(({ rings }) => ringBounds(rings[0]));
  const body = joinBounds(boxes.filter((_, index) => wanted.has(regions[index])));
  return (['minX', 'minY', 'maxX', 'maxY'] as const).flatMap((side) => {
    const outwards = side.startsWith('min') ? -1 : 1;
    const reachesMm = boxes.map((box) => (outwards * (box[side] - body[side])) / pxPerMm);
    const mostMm = reachesMm.reduce((most, mm) => (mm > most && mm <= MOST_REACH_MM ? mm : most), 0);
    return mostMm >= LEAST_REACH_MM ? [regions[reachesMm.indexOf(mostMm)]] : [];
  });
}

function dotFor({ regions, bounds }: MarkGroup, pxPerMm: number): OutlinedRegion {
  const radiusPx = (DOT_MM * pxPerMm) / 2;
  const [x, y] = [(bounds.minX + bounds.maxX) / 2, (bounds.minY + bounds.maxY) / 2];
  const ring = new Float32Array(2 * DOT_CORNERS);
  for (let corner = 0; corner < DOT_CORNERS; corner++) {
    const angle = (2 * Math.PI * corner) / DOT_CORNERS;
    ring.set([x + radiusPx * Math.cos(angle), y + radiusPx * Math.sin(angle)], 2 * corner);
  }
  return { label: regions[0].label, rings: [ring], areaPx: signedRingArea(ring) };
}
