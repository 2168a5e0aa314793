import { signedRingArea, type Ring } from '../../geometry/rings';
import { edgeLength, flood, traceBorder, Zone, type Mesh } from './mesh';
import type { StrokeStyle } from './stroke-network';

const WIDEST_SATIN_MM = 7.5;
/** A long even band stays split satin up to this width, and a letter up to the next: its junctions are wider than its stems. */
const WIDEST_BAND_MM = 11;
const WIDEST_LETTER_MM = 17;
/** How many widths long a shape must be to count as a band. */
const BAND_LENGTH_WIDTHS = 3.5;
/** A fill runs on into its arms until they are this thin, so that one area is not a patchwork. */
const THINNEST_FILL_MM = 3.2;
/** An arm is worth its own satin when its area is this many squares of its mouth, or it is long. */
const ARM_AREA_MOUTHS = 1.6;
const LEAST_ARM_MM = 2.5;
const LONG_ARM_MM = 9;

function triangleArea({ vertices, starts }: Mesh, triangle: number): number {
  const a = vertices[starts[3 * triangle]];
  const b = vertices[starts[3 * triangle + 1]];
  const c = vertices[starts[3 * triangle + 2]];
  return Math.abs((b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x)) / 2;
}

export function areaOf(mesh: Mesh, triangles: number[]): number {
  return triangles.reduce((sum, triangle) => sum + triangleArea(mesh, triangle), 0);
}

/** The connected groups of a zone's triangles. */
export function groupsIn(mesh: Mesh, zone: number): number[][] {
  const { zones } = mesh;
  const seen = new Uint8Array(zones.length);
  const enter = (triangle: number): boolean => zones[triangle] === zone && !seen[triangle] && (seen[triangle] = 1) > 0;
  const groups: number[][] = [];
  for (let triangle = 0; triangle < zones.length; triangle++) {
    if (zones[triangle] === zone && enter(triangle)) groups.push(flood(mesh, [triangle], enter));
  }
  return groups;
}

/** The rings round a group of triangles, the outer one first. */
export function ringsAround(mesh: Mesh, group: number[], traced: Uint8Array): Ring[] {
  const { vertices, starts, twins, zones } = mesh;
  const zone = zones[group[0]];
  const isBorder = (edge: number): boolean => twins[edge] < 0 || zones[(twins[edge] / 3) | 0] !== zone;
  const rings: Ring[] = [];
  for (const triangle of group) {
    for (let edge = 3 * triangle; edge < 3 * triangle + 3; edge++) {
      if (traced[edge] || !isBorder(edge)) continue;
      const border = traceBorder(mesh, edge, isBorder, traced);
      const ring = new Float32Array(2 * border.length);
      border.forEach((side, i) => {
        ring[2 * i] = vertices[starts[side]].x;
        ring[2 * i + 1] = vertices[starts[side]].y;
      });
      if (signedRingArea(ring) < 0) rings.unshift(ring);
      else rings.push(ring);
    }
  }
  return rings;
}

function isWorthSatin(mesh: Mesh, arm: number[]): boolean {
  const { twins, zones } = mesh;
  let mouthMm = 0;
  let wallsMm = 0;
  for (const triangle of arm) {
    for (let edge = 3 * triangle; edge < 3 * triangle + 3; edge++) {
      if (twins[edge] < 0) wallsMm += edgeLength(mesh, edge);
      else if (zones[(twins[edge] / 3) | 0] === Zone.Wide) mouthMm = Math.max(mouthMm, edgeLength(mesh, edge));
    }
  }
  const lengthMm = wallsMm / 2;
  return lengthMm > LONG_ARM_MM || (lengthMm > LEAST_ARM_MM && areaOf(mesh, arm) > ARM_AREA_MOUTHS * mouthMm ** 2);
}

export function widestStrokeMm({ source }: StrokeStyle): number {
  return source === 'lettering' ? WIDEST_LETTER_MM : WIDEST_BAND_MM;
}

/** Moves what is too wide for satin into the wide zone. */
export function markWideParts(mesh: Mesh, style: StrokeStyle): void {
  const { zones, radiusMm } = mesh;
  const inside: number[] = [];
  let widestMm = 0;
  for (let triangle = 0; triangle < zones.length; triangle++) {
    if (zones[triangle] === Zone.Outside) continue;
    inside.push(triangle);
    widestMm = Math.max(widestMm, 2 * radiusMm[triangle]);
  }
  if (widestMm <= WIDEST_SATIN_MM) return;
  const seeds = inside.filter((triangle) => 2 * radiusMm[triangle] > WIDEST_SATIN_MM);
  const isBand = style.source === 'lettering' || areaOf(mesh, seeds) > BAND_LENGTH_WIDTHS * widestMm ** 2;
  if (isBand && widestMm <= widestStrokeMm(style)) return;
  for (const seed of seeds) zones[seed] = Zone.Wide;
  flood(mesh, seeds, (triangle, edge) => {
    const joins = zones[triangle] === Zone.Narrow && edgeLength(mesh, edge) > THINNEST_FILL_MM;
    if (joins) zones[triangle] = Zone.Wide;
    return joins;
  });
  for (const arm of groupsIn(mesh, Zone.Narrow)) {
    if (!isWorthSatin(mesh, arm)) for (const triangle of arm) zones[triangle] = Zone.Wide;
  }
}
