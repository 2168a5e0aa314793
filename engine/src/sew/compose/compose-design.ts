import { centreOf, centrePattern, measureBounds } from '../../design/centre-pattern';
import { EDGE_REACH_MM } from '../../design/choices';
import type { Position } from '../../design/design';
import type { SharedEdge } from '../../design/edge';
import { UNITS_PER_MM, type Pattern } from '../../design/pattern';
import { placePattern, type PlacedPattern } from '../../design/place-pattern';
import type { Task } from '../../lib/tasks/task';
import { sewEdge, withinEdge, type SewnEdge } from '../edge/sew-edge';
import { composePattern } from './compose-pattern';

export interface ComposedDesign {
  /** The whole as it is exported, with its origin at the hoop's centre. */
  pattern: Pattern;
  /** The shared edge by itself, placed as if it belonged to the first Element, so that it can be drawn moving with it. */
  edge?: SewnEdge;
}

function placeEdge({ spool, under, over }: SewnEdge, position: Position): SewnEdge {
  const place = (step: Pattern): Pattern => placePattern(step, position);
  return { spool, under: under.map(place), over: over.map(place) };
}

/** The edge is found with the first Element upright, so that a turned design gets a turned patch. */
function* edgeAround(whole: Pattern, { xMm, yMm, angleDeg }: Position, edge: SharedEdge): Task<SewnEdge> {
  const shifted = placePattern(whole, { xMm: -xMm, yMm: -yMm, angleDeg: 0 });
  yield;
  const upright = placePattern(shifted, { xMm: 0, yMm: 0, angleDeg: -angleDeg });
  const bounds = yield* measureBounds(upright);
  const sideMm = (units: number): number => units / UNITS_PER_MM + 2 * EDGE_REACH_MM[edge.kind];
  const size = { widthMm: sideMm(bounds.maxX - bounds.minX), heightMm: sideMm(bounds.maxY - bounds.minY) };
  const { x, y } = centreOf(bounds);
  const centred = yield* sewEdge(yield* centrePattern(upright, bounds), edge, size);
  return placeEdge(centred, { xMm: x / UNITS_PER_MM, yMm: y / UNITS_PER_MM, angleDeg: 0 });
}

export function* composeDesign({
  elements,
  edge,
}: {
  elements: PlacedPattern[];
  edge?: SharedEdge;
}): Task<ComposedDesign> {
  const pattern = yield* composePattern(elements);
  if (!edge) return { pattern };
  const { position } = elements[0];
  const around = yield* edgeAround(pattern, position, edge);
  return { pattern: withinEdge(pattern, placeEdge(around, position), edge.kind), edge: around };
}
