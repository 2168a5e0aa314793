import { FABRIC_TRAITS } from '../../../design/fabric';
import type { Point } from '../../../lib/geometry/point';
import { inChunks, type Task } from '../../../lib/tasks/task';
import { prepareFill, type Sewer } from '../../../stitches/fill/sew-fill';
import { FILL_UNDERLAY } from '../../../stitches/fill/underlay';
import { crossNetwork } from '../../../stitches/strokes/cross-network';
import { sewNetwork } from '../../../stitches/strokes/sew-network';
import type { StrokeNetwork } from '../../../stitches/strokes/stroke-network';
import { overrunOf } from '../plan/fades';
import { lapFill, lapSatin } from '../plan/laps';
import type { Piece } from '../plan/piece';
import type { StitchPlan } from '../plan/stitch-plan';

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
    isSatin: piece.stitchType === 'satin',
    underlay: FILL_UNDERLAY[plan.fabric],
    lappedRings,
    overrunMm: piece.fadeThreads && overrunOf(piece, plan.pieces, plan.map, plan.ranks),
  });
}
