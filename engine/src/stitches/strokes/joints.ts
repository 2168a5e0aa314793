import type { Point } from '../../lib/geometry/point';
import type { Task } from '../../lib/tasks/task';
import type { Core } from './cores';
import { rungAt, traceBorder, triangleOf, Zone, type Mesh } from './mesh';
import { directionTo, reverseRungs, rungHeading, rungLength } from './rungs';
import type { Vertex } from './sample-outline';
import type { EdgePoint, Rung } from './stroke-network';

const WIDE_LAP_MM = 0.7;
const JOINTS_PER_PAUSE = 256;
/** An arm's heading is judged over this many of its widths. */
const HEADING_WIDTHS = 0.5;
const LEAST_HEADING_MM = 0.8;

/** One end of a core, where it meets a joint. */
export interface Arm {
  /** The core's rungs, heading into the joint. The last is the mouth. */
  rungs: Rung[];
  mouth: Rung;
  heading: Point;
  widthMm: number;
  otherEnd: Arm;
  /** The rungs that carry it on through the joint. */
  extension: Rung[];
  /** The arm on the joint's far side that it flows into. */
  partner?: Arm;
}

/** A side of a joint's outline, which runs from `from` to the next side's. */
export interface Side {
  from: EdgePoint;
  /** The side is this arm's mouth. */
  arm?: Arm;
  /** The side borders other stitches, and is to reach this far under them. */
  lapMm?: number;
  /** The arm whose stroke those stitches are. */
  under?: Arm;
  /** The outline turns sharply where the side starts. */
  corner?: Vertex['corner'];
}

/** What lies between cores: an end, a corner, a junction, or a whole dot. */
export type Joint = Side[];

/** The way that the walls run towards the mouth. A core too short to show that heads square to its mouth. */
function armHeading(rungs: Rung[], stepMm: number): Point {
  const mouth = rungs[rungs.length - 1];
  const judgedMm = Math.max(LEAST_HEADING_MM, HEADING_WIDTHS * rungLength(mouth));
  const behind = rungs[Math.max(0, rungs.length - 1 - Math.ceil((2 * judgedMm) / stepMm))];
  if (behind.left === mouth.left || behind.right === mouth.right) return rungHeading(mouth);
  const left = directionTo(behind.left, mouth.left);
  return directionTo({ x: -left.x, y: -left.y }, directionTo(behind.right, mouth.right));
}

function armOf(rungs: Rung[], stepMm: number): Arm {
  const mouth = rungs[rungs.length - 1];
  const arm: Omit<Arm, 'otherEnd'> = {
    rungs,
    mouth,
    heading: armHeading(rungs, stepMm),
    widthMm: rungLength(mouth),
    extension: [],
  };
  return arm as Arm;
}

/** The arms at a core's last rung and at its first. */
export function armsOf(rungs: Rung[], stepMm: number): [Arm, Arm] {
  const head = armOf(rungs, stepMm);
  const tail = armOf(reverseRungs(rungs), stepMm);
  head.otherEnd = tail;
  tail.otherEnd = head;
  return [head, tail];
}

/** Both arms of every core, by the half-edge that is their mouth. */
export function* findArms(mesh: Mesh, cores: Core[]): Task<Map<number, Arm>> {
  const arms = new Map<number, Arm>();
  for (const [index, core] of cores.entries()) {
    if (index % JOINTS_PER_PAUSE === 0) yield;
    const [head, tail] = armsOf(
      core.map((edge) => rungAt(mesh, edge)),
      mesh.stepMm,
    );
    arms.set(core[core.length - 1], head).set(mesh.twins[core[0]], tail);
  }
  return arms;
}

/** The outlines of the joints in a group of narrow triangles. */
export function* findJoints(mesh: Mesh, group: number[], arms: Map<number, Arm>, traced: Uint8Array): Task<Joint[]> {
  const { vertices, starts, twins, zones } = mesh;
  const meetsFill = (edge: number): boolean => twins[edge] >= 0 && zones[triangleOf(twins[edge])] === Zone.Wide;
  const isBorder = (edge: number): boolean => twins[edge] < 0 || arms.has(edge) || meetsFill(edge);
  const firstEdges =
    arms.size > 0 ? [...arms.keys()] : [group.flatMap((t) => [3 * t, 3 * t + 1, 3 * t + 2]).find(isBorder)!];
  const joints: Joint[] = [];
  for (const first of firstEdges) {
    if (traced[first]) continue;
    if (joints.length % JOINTS_PER_PAUSE === 0) yield;
    joints.push(
      traceBorder(mesh, first, isBorder, traced).map((edge) => ({
        from: vertices[starts[edge]],
        arm: arms.get(edge),
        corner: vertices[starts[edge]].corner,
        lapMm: meetsFill(edge) ? WIDE_LAP_MM : undefined,
      })),
    );
  }
  return joints;
}
