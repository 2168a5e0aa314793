import type { Point } from '../../geometry/point';
import { FABRIC_TRAITS } from '../../model/fabric';
import { inChunks, type Task } from '../../tasks/task';
import { prepareFill, type Sewer } from '../fill/sew-fill';
import { FILL_UNDERLAY } from '../fill/underlay';
import { lapFill, lapSatin } from '../plan/laps';
import type { Piece } from '../plan/piece';
import type { StitchPlan } from '../plan/stitch-plan';
import { crossNetwork } from '../strokes/cross-network';
import { sewNetwork } from '../strokes/sew-network';
import type { StrokeNetwork } from '../strokes/stroke-network';

const NUMBERS_PER_CHUNK = 4096;

function strokeSewer(plan: StitchPlan, index: number, network: StrokeNetwork): Sewer {
  return {
    cross: (from, to) => crossNetwork(network, from, to),
    *sew(entry?: Point, exit?: Point) {
      const holes = yield* sewNetwork(network, entry ?? { x: network.spine[0], y: network.spine[1] }, exit);
      yield* inChunks(holes.length, NUMBERS_PER_CHUNK, (start, end) => lapSatin(plan, index, holes, start, end));
      return [holes];
    },
  };
}

export function* sewerOf(plan: StitchPlan, piece: Piece): Task<Sewer> {
  if (piece.network) return strokeSewer(plan, piece.index, piece.network);
  const { rings, lappedRings } = yield* lapFill(plan, piece);
  const { pullMm } = FABRIC_TRAITS[plan.fabric];
  return yield* prepareFill(rings, {
    angleRad: plan.anglesRad[piece.index],
    pullMm,
    underlay: FILL_UNDERLAY[plan.fabric],
    lappedRings,
  });
}
