import { mergeRings } from '../../geometry/merge-rings';
import { signedRingArea, type Ring } from '../../geometry/rings';
import { FABRIC_TRAITS } from '../../model/fabric';
import type { Task } from '../../tasks/task';
import { CoreFinder } from './cores';
import { findStrokes } from './find-strokes';
import { findArms, findJoints } from './joints';
import { triangulate, Zone, type Mesh } from './mesh';
import { assignPull } from './pull';
import { sampleOutline, type Vertex } from './sample-outline';
import type { Stroke, StrokeNetwork, StrokeStyle } from './stroke-network';
import { groupsIn, markPatchwork, markWideParts, ringsAround } from './wide-parts';

/** The outline is sampled this many times per mean width, within limits. */
const STEPS_PER_WIDTH = 5;
const FINEST_STEP_MM = 0.35;
const COARSEST_STEP_MM = 0.9;
const STATIONS_PER_SPINE_POINT = 5;

export interface WidthSplit {
  /** Areas for tatami, each with its outer ring first. */
  wide: Ring[][];
  networks: StrokeNetwork[];
}

function ringLength(ring: Ring): number {
  let length = 0;
  for (let i = 0, previous = ring.length - 2; i < ring.length; previous = i, i += 2) {
    length += Math.hypot(ring[i] - ring[previous], ring[i + 1] - ring[previous + 1]);
  }
  return length;
}

function meanWidthMm(rings: Ring[]): number {
  const area = rings.reduce((sum, ring, i) => sum + (i === 0 ? 1 : -1) * Math.abs(signedRingArea(ring)), 0);
  return (2 * area) / rings.reduce((sum, ring) => sum + ringLength(ring), 0);
}

function* meshOf(rings: Ring[], finerBy = 1): Task<Mesh | undefined> {
  const stepMm = Math.max(FINEST_STEP_MM, Math.min(COARSEST_STEP_MM, meanWidthMm(rings) / STEPS_PER_WIDTH)) / finerBy;
  const vertices: Vertex[] = [];
  for (const [i, ring] of rings.entries()) {
    sampleOutline(ring, { isHole: i > 0, stepMm }, vertices);
    yield;
  }
  return vertices.length < 3 ? undefined : yield* triangulate(vertices, stepMm);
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

function* splitByZone(mesh: Mesh, rings: Ring[], style: StrokeStyle): Task<WidthSplit> {
  const narrowGroups = groupsIn(mesh, Zone.Narrow);
  if (narrowGroups.length === 0) return { wide: [rings], networks: [] };
  const tracedRings = new Uint8Array(mesh.twins.length);
  const tracedJoints = new Uint8Array(mesh.twins.length);
  const wide = groupsIn(mesh, Zone.Wide).map((group) => ringsAround(mesh, group, tracedRings));
  yield;
  assignPull(mesh, FABRIC_TRAITS[style.fabric].pullMm);
  const coreFinder = new CoreFinder(mesh);
  const networks: StrokeNetwork[] = [];
  for (const group of narrowGroups) {
    yield;
    const cores = yield* coreFinder.find(group);
    const arms = findArms(mesh, cores);
    yield;
    const strokes = yield* findStrokes(findJoints(mesh, group, arms, tracedJoints), style);
    if (strokes.length === 0) continue;
    const area = wide.length === 0 ? rings : ringsAround(mesh, group, tracedRings);
    networks.push({ rings: area, spine: spineOf(strokes), widthMm: meanWidthMm(area), strokes, style });
  }
  return { wide, networks };
}

function* splitMesh(mesh: Mesh, rings: Ring[], style: StrokeStyle): Task<WidthSplit> {
  markWideParts(mesh, style);
  yield;
  const split = yield* splitByZone(mesh, rings, style);
  if (style.source === 'lettering' || split.wide.length > 0 || split.networks.length === 0) return split;
  return markPatchwork(mesh, split.networks[0].strokes.length) ? yield* splitByZone(mesh, rings, style) : split;
}

/** The pieces of a shape whose rings cross or touch. */
function untangled(rings: Ring[]): Ring[][] {
  const reversed = (ring: Ring): Ring => ring.map((_, i) => ring[ring.length - 2 - i + 2 * (i % 2)]);
  return mergeRings(rings.map((ring, i) => (signedRingArea(ring) > 0 === (i === 0) ? ring : reversed(ring))));
}

/** Splits one shape, in finished millimetres with its outer ring first, into strokes and parts too wide for them. */
export function* splitByWidth(rings: Ring[], style: StrokeStyle): Task<WidthSplit> {
  const mesh = yield* meshOf(rings);
  if (mesh) return yield* splitMesh(mesh, rings, style);
  const split: WidthSplit = { wide: [], networks: [] };
  for (const piece of untangled(rings)) {
    const pieceMesh = yield* meshOf(piece, 2);
    const { wide, networks } = pieceMesh ? yield* splitMesh(pieceMesh, piece, style) : { wide: [piece], networks: [] };
    split.wide.push(...wide);
    split.networks.push(...networks);
  }
  return split;
}
