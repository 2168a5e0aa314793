import { rootOf } from '../../lib/raster/components';
import { inChunks, type Task } from '../../lib/tasks/task';
import { edgeLength, nextEdge, triangleOf, Zone, type Mesh } from './mesh';

/** Walls count as parallel up to about 40° apart, and where a rung is this share of its circle's diameter. */
const PARALLEL_COSINE = 0.76;
const PARALLEL_SHARE = 0.93;
/** The outline's sampling shortens rungs by about this share of a step. */
const SAMPLING_SLACK_STEPS = 0.25;
/** Anything shorter, in widths, is part of a junction or an end. */
const SHORTEST_CORE_WIDTHS = 0.3;
/** How far from its end, in widths, a core looks for its squarest rung. */
const MOUTH_SEARCH_WIDTHS = 0.35;
/** A rung further in must be this much shorter per millimetre to be taken as the mouth. */
const MOUTH_BIAS = 0.04;
const TRIANGLES_PER_CHUNK = 4000;

/** A stretch of a stroke with plain, nearly parallel walls: the half-edges across it, each heading to the next. */
export type Core = number[];

/** For each triangle with one side on the outline and parallel walls, that side. Otherwise -1. */
function findPlainTriangles(mesh: Mesh, group: number[], wallOf: Int32Array): void {
  const { vertices, starts, twins, zones, radiusMm, stepMm } = mesh;
  for (const triangle of group) {
    const first = 3 * triangle;
    const wall = twins[first] < 0 ? first : twins[first + 1] < 0 ? first + 1 : first + 2;
    const second = nextEdge(wall);
    const third = nextEdge(second);
    if (twins[wall] >= 0 || twins[second] < 0 || twins[third] < 0) continue;
    if (zones[(twins[second] / 3) | 0] !== Zone.Narrow || zones[(twins[third] / 3) | 0] !== Zone.Narrow) continue;
    const apex = vertices[starts[third]];
    const foot = vertices[starts[wall]];
    if (apex.corner || apex.tangentX * foot.tangentX + apex.tangentY * foot.tangentY > -PARALLEL_COSINE) continue;
    const rungMm = Math.max(edgeLength(mesh, second), edgeLength(mesh, third));
    if (rungMm + SAMPLING_SLACK_STEPS * stepMm >= 2 * radiusMm[triangle] * PARALLEL_SHARE) wallOf[triangle] = wall;
  }
}

/** Follows plain triangles from the edge that enters the first, clearing them from `wallOf`. */
function followCore({ twins }: Mesh, entry: number, wallOf: Int32Array): Core {
  const core = [entry];
  for (let edge = entry; wallOf[triangleOf(edge)] >= 0; core.push(edge)) {
    const wall = wallOf[triangleOf(edge)];
    wallOf[triangleOf(edge)] = -1;
    edge = twins[nextEdge(edge) === wall ? nextEdge(wall) : nextEdge(edge)];
  }
  return core;
}

function centreStepMm({ centreX, centreY }: Mesh, from: number, to: number): number {
  return Math.hypot(centreX[to] - centreX[from], centreY[to] - centreY[from]);
}

function isLongEnough(mesh: Mesh, core: Core): boolean {
  const leastMm = SHORTEST_CORE_WIDTHS * edgeLength(mesh, core[core.length >> 1]);
  let lengthMm = mesh.stepMm / 2;
  for (let i = 2; i < core.length && lengthMm < leastMm; i++) {
    lengthMm += centreStepMm(mesh, triangleOf(core[i - 2]), triangleOf(core[i - 1]));
  }
  return lengthMm >= leastMm;
}

/** Of the rungs near one end, the one that crosses the stroke most squarely. */
function squarestRung(mesh: Mesh, core: Core, end: number, step: 1 | -1): number {
  const rungPitchMm = mesh.stepMm / 2;
  const reach = Math.min((core.length - 1) >> 1, 1 + (MOUTH_SEARCH_WIDTHS * edgeLength(mesh, core[end])) / rungPitchMm);
  let best = end;
  let bestMm = Infinity;
  for (let depth = 0; depth <= reach; depth++) {
    const lengthMm = edgeLength(mesh, core[end + depth * step]) + MOUTH_BIAS * depth * rungPitchMm;
    if (lengthMm < bestMm) {
      best = end + depth * step;
      bestMm = lengthMm;
    }
  }
  return best;
}

function plainCores(mesh: Mesh, group: number[], wallOf: Int32Array): Core[] {
  const cores: Core[] = [];
  for (const triangle of group) {
    if (wallOf[triangle] < 0) continue;
    const forward = nextEdge(wallOf[triangle]);
    const ahead = followCore(mesh, forward, wallOf);
    const behind = followCore(mesh, mesh.twins[forward], wallOf).slice(1);
    const core = [...behind.reverse().map((edge) => mesh.twins[edge]), ...ahead];
    // A plain ring has no ends, so one triangle is left out to join it up.
    if (core[0] === core[core.length - 1]) core.pop();
    if (!isLongEnough(mesh, core)) continue;
    cores.push(core.slice(squarestRung(mesh, core, 0, 1), squarestRung(mesh, core, core.length - 1, -1) + 1));
  }
  return cores;
}

/** A core of one rung at the narrowest place of each loop that has none, so that no joint has a hole. */
function* loopCores(mesh: Mesh, group: number[], isCoreEdge: Uint8Array, parents: Int32Array): Task<Core[]> {
  const { twins, zones } = mesh;
  const inner: { edge: number; lengthMm: number }[] = [];
  yield* inChunks(group.length, TRIANGLES_PER_CHUNK, (start, end) => {
    for (const triangle of group.slice(start, end)) {
      parents[triangle] = triangle;
      for (let edge = 3 * triangle; edge < 3 * triangle + 3; edge++) {
        if (isCoreEdge[edge] || twins[edge] < edge || zones[triangleOf(twins[edge])] !== Zone.Narrow) continue;
        inner.push({ edge, lengthMm: edgeLength(mesh, edge) });
      }
    }
  });
  inner.sort((a, b) => b.lengthMm - a.lengthMm);
  yield;
  const cores: Core[] = [];
  for (const { edge } of inner) {
    const root = rootOf(parents, triangleOf(edge));
    const otherRoot = rootOf(parents, triangleOf(twins[edge]));
    if (root === otherRoot) cores.push([edge]);
    parents[root] = otherRoot;
  }
  return cores;
}

/** Finds the cores of the groups of one mesh, and remembers which edges they hold. */
export class CoreFinder {
  readonly isCoreEdge: Uint8Array;
  private readonly wallOf: Int32Array;
  private readonly parents: Int32Array;

  constructor(private readonly mesh: Mesh) {
    this.isCoreEdge = new Uint8Array(mesh.twins.length);
    this.wallOf = new Int32Array(mesh.zones.length).fill(-1);
    this.parents = new Int32Array(mesh.zones.length);
  }

  *find(group: number[]): Task<Core[]> {
    const { mesh, wallOf } = this;
    yield* inChunks(group.length, TRIANGLES_PER_CHUNK, (start, end) =>
      findPlainTriangles(mesh, group.slice(start, end), wallOf),
    );
    const plain: Core[] = [];
    yield* inChunks(group.length, TRIANGLES_PER_CHUNK, (start, end) => {
      for (const core of this.claim(plainCores(mesh, group.slice(start, end), wallOf))) plain.push(core);
    });
    return [...plain, ...this.claim(yield* loopCores(mesh, group, this.isCoreEdge, this.parents))];
  }

  private claim(cores: Core[]): Core[] {
    for (const core of cores) {
      for (const edge of core) this.isCoreEdge[edge] = this.isCoreEdge[this.mesh.twins[edge]] = 1;
    }
    return cores;
  }
}
