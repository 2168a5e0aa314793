import { FABRIC_TRAITS, type Fabric } from '../../../design/fabric';
import { offsetRing } from '../../../lib/geometry/offset-ring';
import { signedRingArea, type Ring } from '../../../lib/geometry/rings';
import type { Task } from '../../../lib/tasks/task';
import { LONGEST_STITCH_MM } from '../../../stitches/needle';
import type { Edge } from './borders';
import type { Piece } from './piece';
import { NO_PIECE, pieceAt } from './piece-map';
import type { StitchPlan } from './stitch-plan';

/** How far a fill reaches under a later piece where its rows end at the border, and where they run along it. */
const END_LAP_MM = 0.5;
const SIDE_LAP_MM = 0.8;
const STROKE_LAP_MM = 0.35;
const LAP_SCALE: Record<Fabric, number> = { woven: 1, denim: 1, knit: 1.5, towel: 1.5 };
/** A fill sews straight under a detail that is narrower or smaller than this. */
const NARROW_DETAIL_MM = 2;
const SMALL_DETAIL_MM2 = 15;
/** Two fills that meet under a line each go this far past its middle. */
const PAST_MIDDLE_MM = 0.1;
const SHORTEST_SATIN_MM = 0.8;

/** A look straight out from an edge: how far later pieces reach, and what lies beyond them. */
interface Sounding {
  roomMm: number;
  beyond: number;
}

function isLater({ ranks }: StitchPlan, other: number, own: number): boolean {
  return other !== NO_PIECE && ranks[other] > ranks[own];
}

function sound(plan: StitchPlan, own: number, { x, y, outX, outY, neighbour }: Edge, reachMm: number): Sounding {
  const { map } = plan;
  const step = map.pixelSize;
  let beyond = neighbour;
  let roomMm = step / 2;
  for (let last = neighbour; roomMm < reachMm && (beyond === last || isLater(plan, beyond, own));) {
    last = beyond;
    roomMm += step;
    beyond = pieceAt(map, x + outX * (roomMm + step / 2), y + outY * (roomMm + step / 2));
  }
  return { roomMm, beyond };
}

function lapDepths(plan: StitchPlan, own: number, edges: Edge[]): number[] {
  const rowX = Math.cos(plan.anglesRad[own]);
  const rowY = Math.sin(plan.anglesRad[own]);
  const scale = LAP_SCALE[plan.fabric];
  const { pullMm } = FABRIC_TRAITS[plan.fabric];
  return edges.map((edge) => {
    if (!isLater(plan, edge.neighbour, own)) return 0;
    const endOn = Math.abs(edge.outX * rowX + edge.outY * rowY);
    const wantedMm = scale * (SIDE_LAP_MM + (END_LAP_MM - SIDE_LAP_MM) * endOn);
    const { roomMm, beyond } = sound(plan, own, edge, Math.max(NARROW_DETAIL_MM, 2 * wantedMm));
    if (beyond === own) return roomMm / 2 + 2 * PAST_MIDDLE_MM;
    if (beyond === NO_PIECE)
      return Math.max(0, Math.min(wantedMm, roomMm / 2, roomMm - pullMm * endOn - PAST_MIDDLE_MM));
    return Math.min(wantedMm, roomMm / 2 + PAST_MIDDLE_MM);
  });
}

/** A small hole that one later piece fills. With a second piece inside it, sewing under would stack three layers. */
function isSewnUnder(plan: StitchPlan, own: number, hole: Ring, edges: Edge[]): boolean {
  const areaMm2 = -signedRingArea(hole);
  if (areaMm2 <= 0 || areaMm2 > SMALL_DETAIL_MM2) return false;
  const detail = edges.find(({ neighbour }) => neighbour !== own)?.neighbour ?? NO_PIECE;
  return isLater(plan, detail, own) && plan.pieces[detail].areaMm2 > 0.95 * areaMm2;
}

/** A fill's rings without the holes that it sews under, and those rings grown under the later pieces beside them. */
export function* lapFill(plan: StitchPlan, piece: Piece): Task<{ rings: Ring[]; lappedRings: number[][] }> {
  const rings: Ring[] = [];
  const lappedRings: number[][] = [];
  for (const [index, ring] of piece.rings.entries()) {
    const edges = plan.borders[piece.index].edges[index];
    if (isSewnUnder(plan, piece.index, ring, edges)) continue;
    const depths = lapDepths(plan, piece.index, edges);
    const count = depths.length;
    yield;
    rings.push(ring);
    // Only an edge's middle was sounded, so it goes no deeper than the edges on either side.
    lappedRings.push(
      offsetRing(ring, (i) => Math.min(depths[(i + count - 1) % count], depths[i], depths[(i + 1) % count])),
    );
  }
  return { rings, lappedRings };
}

/** Lengthens, in place, the satin stitches from `start` up to `end` of `holes` that end against a later piece. */
export function lapSatin(plan: StitchPlan, own: number, holes: number[], start: number, end: number): void {
  const { map } = plan;
  const lapMm = STROKE_LAP_MM * LAP_SCALE[plan.fabric];
  for (let i = Math.max(2, start); i < Math.min(end, holes.length - 2); i += 2) {
    const x = holes[i];
    const y = holes[i + 1];
    if (!isLater(plan, pieceAt(map, x, y), own)) continue;
    const inX = x - holes[i - 2];
    const inY = y - holes[i - 1];
    const backX = x - holes[i + 2];
    const backY = y - holes[i + 3];
    const inMm = Math.sqrt(inX * inX + inY * inY);
    const backMm = Math.sqrt(backX * backX + backY * backY);
    const turnsBack = inX * backX + inY * backY > 0.7 * inMm * backMm;
    if (!turnsBack || Math.min(inMm, backMm) < SHORTEST_SATIN_MM) continue;
    // The other end may be lengthened too, and the needle would split a stitch that grew too long.
    const growMm = Math.min(lapMm, (LONGEST_STITCH_MM - 0.2 - Math.max(inMm, backMm)) / 2);
    const outX = (inX / inMm + backX / backMm) / 2;
    const outY = (inY / inMm + backY / backMm) / 2;
    if (growMm <= 0 || !isLater(plan, pieceAt(map, x + outX * 2 * lapMm, y + outY * 2 * lapMm), own)) continue;
    holes[i] += outX * growMm;
    holes[i + 1] += outY * growMm;
  }
}
