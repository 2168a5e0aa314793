import { signedRingArea, type Ring } from '../../lib/geometry/rings';
import { edgeLength, flood, traceBorder, Zone, type Mesh } from './mesh';
import type { Stroke, StrokeStyle } from './stroke-network';

const WIDEST_SATIN_MM = 7.5;
/** A shape several widths long stays split satin up to this width. */
const WIDEST_BAND_MM = 10.5;
const BAND_LENGTH_WIDTHS = 3.5;
/** A letter stays split satin while most of it is under the first width. Its junctions may reach the second. */
const WIDEST_STEM_MM = 13;
const WIDEST_LETTER_MM = 22;
/**
 * A fill runs on into its arms, so that one area is not a patchwork. An arm thinner than `widthMm` is left as satin if
 * it is `lengthWidths` times as long as its mean width.
 */
const ARM_TIERS = [
  { widthMm: 6, lengthWidths: 10 },
  { widthMm: 3.2, lengthWidths: 5.5 },
  { widthMm: 1.4, lengthWidths: 3.5 },
];
const LEAST_ARM_MM = 2.5;
/** A shape is a patchwork when its strokes average less than this many squares of its greatest width. */
const PATCH_AREA_WIDTHS = 0.65;
const LEAST_PATCHES = 3;
const WIDEST_PATCH_MM = 4.5;
/** An arm counts as at least this share of its mouth wide, so that a shape's plain points stay in the fill. */
const MOUTH_WEIGHT = 0.85;

function triangleArea({ vertices, starts }: Mesh, triangle: number): number {
  const a = vertices[starts[3 * triangle]];
  const b = vertices[starts[3 * triangle + 1]];
  const c = vertices[starts[3 * triangle + 2]];
  return Math.abs((b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x)) / 2;
}

function areaOf(mesh: Mesh, triangles: number[]): number {
  return triangles.reduce((sum, triangle) => sum + triangleArea(mesh, triangle), 0);
}

/** The connected groups of a zone's triangles. */
export function groupsIn(mesh: Mesh, zone: number): number[][] {
  const { zones } = mesh;
  const seen = new Uint8Array(zones.length);
  const enter = (triangle: number): boolean => zones[triangle] === zone && !seen[triangle] && (seen[triangle] = 1) > 0;
  const groups: number[][] = [];
  for (let triangle = 0, count = zones.length; triangle < count; triangle++) {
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

function isLongArm(mesh: Mesh, arm: number[], lengthWidths: number): boolean {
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

  return (
    lengthMm >
    Math.max(LEAST_ARM_MM, MOUTH_WEIGHT * lengthWidths * mouthMm, (lengthWidths * areaOf(mesh, arm)) / lengthMm)
  );
}

/** Makes what is wider than `seedMm` a fill, and spreads that through the arms that are too stubby for satin. */
function fillFrom(mesh: Mesh, inside: number[], seedMm: number): void {
  const { zones, radiusMm } = mesh;
  const isKept = new Uint8Array(zones.length);
  let wide = inside.filter((triangle) => 2 * radiusMm[triangle] > seedMm);
  for (const seed of wide) zones[seed] = Zone.Wide;
  let stubby: number[][] = [];
  for (const { widthMm, lengthWidths } of ARM_TIERS) {
    wide = flood(mesh, wide, (triangle, edge) => {
      const joins = zones[triangle] === Zone.Narrow && !isKept[triangle] && edgeLength(mesh, edge) > widthMm;
      if (joins) zones[triangle] = Zone.Wide;
      return joins;
    });
    stubby = [];
    for (const arm of groupsIn(mesh, Zone.Narrow)) {
      if (isKept[arm[0]]) continue;
      if (!isLongArm(mesh, arm, lengthWidths)) stubby.push(arm);
      else for (const triangle of arm) isKept[triangle] = 1;
    }
  }
  for (const arm of stubby) for (const triangle of arm) zones[triangle] = Zone.Wide;
}

function staysSatin(mesh: Mesh, inside: number[], widestMm: number, { source }: StrokeStyle): boolean {
  const areaMm2 = areaOf(mesh, inside);
  if (source !== 'lettering') return widestMm <= WIDEST_BAND_MM && areaMm2 > BAND_LENGTH_WIDTHS * widestMm ** 2;
  const tooWide = inside.filter((triangle) => 2 * mesh.radiusMm[triangle] > WIDEST_STEM_MM);
  return widestMm <= WIDEST_LETTER_MM && areaOf(mesh, tooWide) < 0.75 * areaMm2;
}

function widestOf({ radiusMm }: Mesh, triangles: number[]): number {
  let radius = 0;
  for (let i = 0; i < triangles.length; i++) if (radiusMm[triangles[i]] > radius) radius = radiusMm[triangles[i]];
  return 2 * radius;
}

/** Moves what is too wide for satin into the wide zone. */
export function markWideParts(mesh: Mesh, style: StrokeStyle): void {
  const { zones } = mesh;
  const inside: number[] = [];
  for (let triangle = 0, count = zones.length, found = 0; triangle < count; triangle++)
    if (zones[triangle] !== Zone.Outside) inside[found++] = triangle;
  const widestMm = widestOf(mesh, inside);
  if (widestMm > WIDEST_SATIN_MM && !staysSatin(mesh, inside, widestMm, style)) fillFrom(mesh, inside, WIDEST_SATIN_MM);
}

export interface StrokeGroup {
  triangles: number[];
  strokes: Stroke[];
}

/** A ragged blob falls into many broad, stubby strokes. Moves the body of any such group into the wide zone, and says so. */
export function markPatchwork(mesh: Mesh, groups: StrokeGroup[]): boolean {
  const patchwork = groups.flatMap(({ triangles, strokes }) => {
    const widestMm = widestOf(mesh, triangles);
    if (strokes.length < LEAST_PATCHES || widestMm <= WIDEST_PATCH_MM) return [];
    return areaOf(mesh, triangles) / strokes.length < PATCH_AREA_WIDTHS * widestMm ** 2 ? triangles : [];
  });
  if (patchwork.length > 0) fillFrom(mesh, patchwork, WIDEST_PATCH_MM);
  return patchwork.length > 0;
}
