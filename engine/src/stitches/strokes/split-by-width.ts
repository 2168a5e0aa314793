import { mergeRings } from '../../lib/geometry/merge-rings';
import { meanWidthMm } from '../../lib/geometry/ring-queries';
import { signedRingArea, type Ring } from '../../lib/geometry/rings';
import type { Task } from '../../lib/tasks/task';
import { CoreFinder } from './cores';
import { findStrokes } from './find-strokes';
import { findArms, findJoints } from './joints';
import { Zone, type Mesh } from './mesh';
import { assignPull } from './pull';
import type { Stroke, StrokeNetwork, StrokeStyle } from './stroke-network';
import { triangulate } from './triangulate';
import { groupsIn, markPatchwork, markWideParts, ringsAround, type StrokeGroup } from './wide-parts';

/** The outline is sampled this many times per mean width, within limits. */
const STEPS_PER_WIDTH = 5;
const STEPS_MM = { finest: 0.35, finestInLetters: 0.22, coarsest: 0.9 };
/** A logo's outlines have been smoothed, so fewer points do. */
const LOGO_STEPS_MM = { finest: 0.45, finestInLetters: 0.27, coarsest: 1.3 };
const PINHOLE_MM2 = 1;
const PINHOLE_MEAN_WIDTH_MM = 0.17;
const STATIONS_PER_SPINE_POINT = 5;

export interface WidthSplit {
  /** Areas for tatami, each with its outer ring first. */
  wide: Ring[][];
  networks: StrokeNetwork[];
}

/** Thread closes such a hole anyway, and turning stitches round it would pile them up. */
function isPinhole(ring: Ring): boolean {
  return Math.abs(signedRingArea(ring)) < PINHOLE_MM2 && meanWidthMm([ring]) < PINHOLE_MEAN_WIDTH_MM;
}

function* meshOf(rings: Ring[], { source, isLogo }: StrokeStyle): Task<Mesh | undefined> {
  const { finest, finestInLetters, coarsest } = isLogo ? LOGO_STEPS_MM : STEPS_MM;
  const finestMm = source === 'lettering' ? finestInLetters : finest;
  const stepMm = Math.max(finestMm, Math.min(coarsest, meanWidthMm(rings) / STEPS_PER_WIDTH || 0));
  const kept = rings.filter((ring, i) => i === 0 || !isPinhole(ring));
  return (yield* triangulate(kept, { stepMm })) ?? (yield* triangulate(kept, { stepMm, keepsPoints: true }));
}

function spineOf(strokes: Stroke[]): Float32Array {
  const spine: number[] = [];
  for (const { stations } of strokes) {
    const last = stations.length - 1;
    for (let i = 0; i < last; i += STATIONS_PER_SPINE_POINT) spine.push(stations[i].x, stations[i].y);
    spine.push(stations[last].x, stations[last].y);
  }
  return Float32Array.from(spine);
}

/** The strokes of each connected group of narrow triangles. */
function* strokesByGroup(mesh: Mesh, style: StrokeStyle): Task<StrokeGroup[]> {
  const narrowGroups = groupsIn(mesh, Zone.Narrow);
  if (narrowGroups.length === 0) return [];
  yield;
  yield* assignPull(mesh, style);
  const coreFinder = new CoreFinder(mesh);
  const traced = new Uint8Array(mesh.twins.length);
  const groups: StrokeGroup[] = [];
  for (const triangles of narrowGroups) {
    yield;
    const cores = yield* coreFinder.find(triangles);
    const arms = yield* findArms(mesh, cores);
    const joints = yield* findJoints(mesh, triangles, arms, traced);
    groups.push({ triangles, strokes: yield* findStrokes(joints, style) });
  }
  return groups;
}

function* splitMesh(mesh: Mesh, rings: Ring[], style: StrokeStyle): Task<WidthSplit> {
  markWideParts(mesh, style);
  yield;
  let groups = yield* strokesByGroup(mesh, style);
  if (style.source !== 'lettering' && markPatchwork(mesh, groups)) groups = yield* strokesByGroup(mesh, style);
  if (groups.length === 0) return { wide: [rings], networks: [] };
  yield;
  const traced = new Uint8Array(mesh.twins.length);
  const wide = groupsIn(mesh, Zone.Wide).map((triangles) => ringsAround(mesh, triangles, traced));
  const networks: StrokeNetwork[] = [];
  for (const { triangles, strokes } of groups.filter((group) => group.strokes.length > 0)) {
    yield;
    const area = wide.length === 0 ? rings : ringsAround(mesh, triangles, traced);
    networks.push({ rings: area, spine: spineOf(strokes), widthMm: meanWidthMm(area), strokes, style });
  }
  return { wide, networks };
}

/** The pieces of a shape whose rings cross or touch. */
function untangled(rings: Ring[]): Ring[][] {
  const reversed = (ring: Ring): Ring => ring.map((_, i) => ring[ring.length - 2 - i + 2 * (i % 2)]);
  return mergeRings(rings.map((ring, i) => (signedRingArea(ring) > 0 === (i === 0) ? ring : reversed(ring))));
}

/** Splits one shape, in finished millimetres with its outer ring first, into strokes and parts too wide for them. */
export function* splitByWidth(rings: Ring[], style: StrokeStyle): Task<WidthSplit> {
  const mesh = yield* meshOf(rings, style);
  if (mesh) return yield* splitMesh(mesh, rings, style);
  const split: WidthSplit = { wide: [], networks: [] };
  for (const piece of untangled(rings)) {
    const pieceMesh = yield* meshOf(piece, style);
    const { wide, networks } = pieceMesh ? yield* splitMesh(pieceMesh, piece, style) : { wide: [piece], networks: [] };
    split.wide.push(...wide);
    split.networks.push(...networks);
  }
  return split;
}
