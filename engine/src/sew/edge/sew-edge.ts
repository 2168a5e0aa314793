import { chainPatterns } from '../../design/chain-patterns';
import type { EdgeKind } from '../../design/choices';
import type { SizeMm } from '../../design/design-box';
import type { SharedEdge } from '../../design/edge';
import type { Pattern } from '../../design/pattern';
import type { Thread } from '../../design/thread';
import { rememberEach } from '../../lib/tasks/remember';
import type { Task } from '../../lib/tasks/task';
import { Needle } from '../../stitches/needle';
import { edgeSpool } from './edge-spool';
import { edgeStitches, type EdgeStitches, type Runs } from './edge-stitches';

/** The steps of an edge that are sewn before the design, and after it. */
export interface SewnEdge {
  spool: Thread;
  under: Pattern[];
  over: Pattern[];
}

const lastEdge = rememberEach<EdgeStitches>();

function* patternsOf(steps: Runs[], spool: Thread, size: SizeMm): Task<Pattern[]> {
  const patterns: Pattern[] = [];
  for (const runs of steps) {
    const needle = new Needle(size);
    needle.useThread(0);
    for (const run of runs) {
      yield* needle.sewInChunks(run);
      needle.trim();
    }
    patterns.push(needle.finish([spool]));
  }
  return patterns;
}

/** The edge round a centred, upright pattern. It stays within `size`. */
export function* sewEdge(pattern: Pattern, edge: SharedEdge, size: SizeMm): Task<SewnEdge> {
  yield { step: 'Finishing the edge', fraction: 0 };
  const style = { kind: edge.kind, fabric: edge.fabric, isLettering: edge.isLettering };
  const { before, after } = yield* lastEdge(pattern, style, () => edgeStitches(pattern, style));
  const spool = edgeSpool(pattern, edge);
  return {
    spool,
    under: yield* patternsOf(before, spool, size),
    over: yield* patternsOf(after ? [after] : [], spool, size),
  };
}

export function withinEdge(pattern: Pattern, { under, over }: SewnEdge, kind: EdgeKind): Pattern {
  return chainPatterns([
    ...under.map((step) => ({ pattern: step, stopsAfter: kind === 'patch' })),
    ...[pattern, ...over].map((step) => ({ pattern: step })),
  ]);
}
