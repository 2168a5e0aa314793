import {
  booleanOpWithPolyTree,
  ClipType,
  EndType,
  FillRule,
  inflatePaths,
  JoinType,
  PolyTree64,
  type Path64,
  type PolyPath64,
} from 'clipper2-ts';
import type { Ring } from './rings';

const UNITS_PER_MM = 1000;
/** How far a rounded corner may stray from its arc. */
const ARC_TOLERANCE_MM = 0.02;

/** Turned a quarter, so that Clipper's sweep runs along a line of text and meets few edges at a time. */
function toPath(ring: Ring): Path64 {
  const path: Path64 = [];
  for (let i = 0; i < ring.length; i += 2) {
    path.push({ x: Math.round(-ring[i + 1] * UNITS_PER_MM), y: Math.round(ring[i] * UNITS_PER_MM) });
  }
  return path;
}

function toRing({ polygon }: PolyPath64): Ring {
  const ring = new Float32Array(polygon!.length * 2);
  polygon!.forEach(({ x, y }, i) => {
    ring[2 * i] = y / UNITS_PER_MM;
    ring[2 * i + 1] = -x / UNITS_PER_MM;
  });
  return ring;
}

function childrenOf(node: PolyPath64): PolyPath64[] {
  return Array.from({ length: node.count }, (_, i) => node.child(i));
}

function piecesWithin(node: PolyPath64): Ring[][] {
  return childrenOf(node).flatMap((outer) => {
    const holes = childrenOf(outer);
    return [[outer, ...holes].map(toRing), ...holes.flatMap(piecesWithin)];
  });
}

function clip(type: ClipType, subject: Path64[], other: Path64[] | null): Ring[][] {
  const tree = new PolyTree64();
  booleanOpWithPolyTree(type, subject, other, tree, FillRule.NonZero);
  return piecesWithin(tree);
}

/**
 * The connected pieces that rings cover by the non-zero rule, each as its outer ring and then its holes.
 * Outer rings come back with a positive area and holes with a negative one, so pieces can be merged again.
 */
export function mergeRings(ringsMm: Ring[]): Ring[][] {
  return clip(ClipType.Union, ringsMm.map(toPath), null);
}

/** The pieces that are left of oriented rings once `takenMm` is cut away. */
export function subtractRings(ringsMm: Ring[], takenMm: Ring[]): Ring[][] {
  return clip(ClipType.Difference, ringsMm.map(toPath), takenMm.map(toPath));
}

function inflate(linesMm: Ring[], byMm: number, ends: EndType): Ring[][] {
  const arcTolerance = ARC_TOLERANCE_MM * UNITS_PER_MM;
  const paths = inflatePaths(linesMm.map(toPath), byMm * UNITS_PER_MM, JoinType.Round, ends, 2, arcTolerance);
  return clip(ClipType.Union, paths, null);
}

/** The pieces of oriented rings grown by a distance, with round corners, or shrunk by a negative one. */
export function growRings(ringsMm: Ring[], byMm: number): Ring[][] {
  return inflate(ringsMm, byMm, EndType.Polygon);
}

/** What a round pen covers along x0, y0, x1, y1, …, or at a single point. */
export function widenLine(lineMm: Float32Array, widthMm: number): Ring[][] {
  return inflate([lineMm], widthMm / 2, EndType.Round);
}
