import { chainPatterns } from '../../design/chain-patterns';
import { EDGE_REACH_MM } from '../../design/choices';
import { designSizeMm, type SizeMm } from '../../design/design-box';
import type { EdgeSettings } from '../../design/edge';
import type { Note } from '../../design/note';
import type { Pattern } from '../../design/pattern';
import type { SewnElement } from '../../design/sewn-element';
import type { Thread } from '../../design/thread';
import { rememberEach } from '../../lib/tasks/remember';
import type { Task } from '../../lib/tasks/task';
import { Needle } from '../../stitches/needle';
import { edgeSpool } from './edge-spool';
import { edgeStitches, type EdgeStitches, type Runs } from './edge-stitches';

const PATCH_NOTE: Note = {
  message:
    'The machine stops after the first line: lay the patch fabric over it. It stops again after the second: cut the fabric close to that line.',
};

const lastEdge = rememberEach<EdgeStitches>();

function* patternOf(runs: Runs, spool: Thread, size: SizeMm): Task<Pattern> {
  const needle = new Needle(size);
  needle.useThread(0);
  for (const run of runs) {
    yield* needle.sewInChunks(run);
    needle.trim();
  }
  return needle.finish([spool]);
}

/** Puts an edge round stitches that are already made, and leaves those as they are. */
export function* addEdge(sewn: SewnElement, edge: EdgeSettings, isLettering: boolean): Task<SewnElement> {
  const { kind, fabric } = edge;
  const { pattern } = sewn;
  yield { step: 'Finishing the edge', fraction: 0 };
  const style = { kind, fabric, isLettering };
  const { before, after } = yield* lastEdge(pattern, style, () => edgeStitches(pattern, style));
  const spool = edgeSpool(pattern, edge);
  const extent = { ...sewn.extent, marginMm: sewn.extent.marginMm + EDGE_REACH_MM[kind] };
  const size = designSizeMm(extent, sewn.settings.scalePct);
  const chain = [];
  for (const runs of before) chain.push({ pattern: yield* patternOf(runs, spool, size), stopsAfter: kind === 'patch' });
  chain.push({ pattern });
  if (after) chain.push({ pattern: yield* patternOf(after, spool, size) });
  return {
    ...sewn,
    pattern: chainPatterns(chain),
    extent,
    rows: [...sewn.rows, { thread: spool, isSewn: true, targets: [], isEdge: true }],
    notes: kind === 'patch' ? [...sewn.notes, PATCH_NOTE] : sewn.notes,
  };
}
