import type { Task } from '../../../lib/tasks/task';
import type { Border, Edge } from './borders';
import { findGradients } from './fades';
import type { Piece } from './piece';
import { NO_PIECE, pieceAt, type PieceMap } from './piece-map';

/** Angles are tried 15° apart, and counted in those steps here. */
const STEPS = 12;
const STEP_RAD = Math.PI / STEPS;
/**
 * Slanted rows cross both grains of the cloth; level and upright ones sink between its threads.
 * At exactly 45° the file's grid allows no even pitch.
 */
const STEP_COSTS = [0.35, 0.12, 0, 0.2, 0.02, 0.14, 0.35, 0.15, 0.03, 0.22, 0.01, 0.13];
/** By steps apart, for all of an outline. Rows that run along an edge leave it ragged and pull away from it. */
const ALONG_EDGE_COSTS = [1, 0.6, 0.15, 0, 0, 0, 0];
/** By steps apart, for all of an outline. Fills at one angle part at their seam, and read as one surface. */
const LIKE_NEIGHBOUR_COSTS = [2, 1.5, 0.6, 0.25, 0.1, 0, 0];
/** Added for any neighbour under 30° away, however short the seam. */
const OPEN_SEAM_COST = 1;
/** Each section means a seam and some travel. */
const SECTION_COST = 0.04;
/** Fills this close, across an outline, still count as neighbours. */
const ACROSS_OUTLINE_MM = 2.5;

function stepsApart(a: number, b: number): number {
  const gap = Math.abs(a - b);
  return Math.min(gap, STEPS - gap);
}

/** For each step, the length of outline that runs that way, and how often the outline turns through it at a notch. */
function outlineProfile(edges: Edge[][]): { lengthsMm: number[]; notches: number[] } {
  const lengthsMm = new Array<number>(STEPS).fill(0);
  const notches = new Array<number>(STEPS).fill(0);
  const headingOf = ({ outX, outY }: Edge): number => Math.atan2(outX, -outY) / STEP_RAD + 2 * STEPS;
  for (const ring of edges) {
    let previous = headingOf(ring[ring.length - 1]);
    for (const edge of ring) {
      const heading = headingOf(edge);
      lengthsMm[Math.round(heading) % STEPS] += edge.lengthMm;
      const inwardTurn = ((previous - heading + 3 * STEPS) % (2 * STEPS)) - STEPS;
      for (let step = Math.ceil(heading); step < heading + inwardTurn; step++) notches[step % STEPS]++;
      previous = heading;
    }
  }
  return { lengthsMm, notches };
}

/** The border shared with each piece, looking past the strokes that outline it. */
function facingLengths({ edges }: Border, pieces: Piece[], map: PieceMap): Map<number, number> {
  const facingMm = new Map<number, number>();
  for (const ring of edges) {
    for (const { x, y, outX, outY, lengthMm, neighbour } of ring) {
      if (neighbour === NO_PIECE) continue;
      const isOutline = pieces[neighbour].network !== undefined;
      const faced = isOutline ? pieceAt(map, x + outX * ACROSS_OUTLINE_MM, y + outY * ACROSS_OUTLINE_MM) : neighbour;
      facingMm.set(faced, (facingMm.get(faced) ?? 0) + lengthMm);
    }
  }
  return facingMm;
}

function bestStep(border: Border, facingMm: Map<number, number>, chosen: Map<number, number>): number {
  const { lengthsMm, notches } = outlineProfile(border.edges);
  const perimeterMm = lengthsMm.reduce((sum, lengthMm) => sum + lengthMm);
  const mostNotches = Math.max(1 / SECTION_COST / 2, ...notches);
  const costs = STEP_COSTS.map((stepCost, step) => {
    let cost = stepCost + notches[step] / mostNotches / 2;
    lengthsMm.forEach((lengthMm, way) => (cost += (ALONG_EDGE_COSTS[stepsApart(step, way)] * lengthMm) / perimeterMm));
    for (const [neighbour, lengthMm] of facingMm) {
      if (!chosen.has(neighbour)) continue;
      const apart = stepsApart(step, chosen.get(neighbour)!);
      cost += (LIKE_NEIGHBOUR_COSTS[apart] * lengthMm) / perimeterMm;
      if (apart < 2 && border.sharedMm.has(neighbour)) cost += OPEN_SEAM_COST;
    }
    return cost;
  });
  return costs.indexOf(Math.min(...costs));
}

/**
 * For each fill, the angle that was asked for or else, largest first, the one that suits its outline and differs from
 * its neighbours'. Zero for strokes.
 */
export function* chooseAngles(pieces: Piece[], borders: Border[], map: PieceMap): Task<number[]> {
  const fills = pieces.filter(({ network }) => !network).sort((a, b) => b.areaMm2 - a.areaMm2);
  const anglesRad = pieces.map(() => 0);
  const chosen = new Map<number, number>();
  for (const { fills: bands, angleRad } of findGradients(pieces, borders)) {
    const across = Math.round(angleRad / STEP_RAD) + STEPS;
    const [step] = [across, across + 1, across - 1]
      .map((each) => each % STEPS)
      .sort((a, b) => STEP_COSTS[a] - STEP_COSTS[b]);
    for (const index of bands) {
      chosen.set(index, step);
      anglesRad[index] = step * STEP_RAD;
    }
  }
  for (const { index, directionDeg } of fills) {
    if (directionDeg === undefined) continue;
    anglesRad[index] = ((((directionDeg % 180) + 180) % 180) * Math.PI) / 180;
    chosen.set(index, Math.round(anglesRad[index] / STEP_RAD) % STEPS);
  }
  for (const { index } of fills.filter((fill) => !chosen.has(fill.index))) {
    const facingMm = facingLengths(borders[index], pieces, map);
    yield;
    chosen.set(index, bestStep(borders[index], facingMm, chosen));
    anglesRad[index] = chosen.get(index)! * STEP_RAD;
  }
  return anglesRad;
}
