import { FABRIC_TRAITS } from '../../../design/fabric';
import type { Point } from '../../../lib/geometry/point';
import { rememberEach } from '../../../lib/tasks/remember';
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

const lastHoles = rememberEach<number[]>();
const lastRuns = rememberEach<number[][]>();

function strokeSewer(plan: StitchPlan, index: number, network: StrokeNetwork): Sewer {
  return {
    cross: (from, to) => crossNetwork(network, from, to),
    *sew(entry: Point = { x: network.spine[0], y: network.spine[1] }, exit?: Point) {
      const holes = [...(yield* lastHoles(network, [entry, exit], () => sewNetwork(network, entry, exit)))];
      yield* inChunks(holes.length, NUMBERS_PER_CHUNK, (start, end) => lapSatin(plan, index, holes, start, end));
      return [holes];
    },
  };
}

/** Changes with any point of a ring. */
function checksum(ring: number[]): number {
  let sum = 0;
  for (let i = 0; i < ring.length; i++) sum += ring[i] * (1 + (i % 7));
  return sum;
}

/** A piece that an edit did not touch, and that is entered and left as before, keeps its stitches. */
export function* sewerOf(plan: StitchPlan, piece: Piece): Task<Sewer> {
  if (piece.network) return strokeSewer(plan, piece.index, piece.network);
  const { rings, lappedRings } = yield* lapFill(plan, piece);
  const settings = {
    angleRad: plan.anglesRad[piece.index],
    pullMm: FABRIC_TRAITS[plan.fabric].pullMm,
    isSatin: piece.stitchType === 'satin',
    underlay: FILL_UNDERLAY[plan.fabric],
  };
  const overrunMm = piece.fadeThreads && overrunOf(piece, plan.pieces, plan.map, plan.ranks);
  const fill = yield* prepareFill(rings, { ...settings, lappedRings, overrunMm });
  // A gradient's rows depend on all that lies around them.
  if (overrunMm) return fill;
  const inputs = [settings, lappedRings.map(checksum)];
  return { ...fill, sew: (entry, exit) => lastRuns(piece.outline, [inputs, entry, exit], () => fill.sew(entry, exit)) };
}
