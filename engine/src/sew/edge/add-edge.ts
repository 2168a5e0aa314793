import { EDGE_REACH_MM } from '../../design/choices';
import { designSizeMm } from '../../design/design-box';
import type { EdgeSettings } from '../../design/edge';
import type { Note } from '../../design/note';
import type { SewnElement } from '../../design/sewn-element';
import type { Task } from '../../lib/tasks/task';
import { sewEdge, withinEdge } from './sew-edge';

const PATCH_NOTE: Note = {
  message:
    'The machine stops after the first line: lay the patch fabric over it. It stops again after the second: cut the fabric close to that line.',
};

/** Puts an edge round stitches that are already made, and leaves those as they are. */
export function* addEdge(sewn: SewnElement, edge: EdgeSettings, isLettering: boolean): Task<SewnElement> {
  const { kind } = edge;
  const extent = { ...sewn.extent, marginMm: sewn.extent.marginMm + EDGE_REACH_MM[kind] };
  const made = yield* sewEdge(sewn.pattern, { ...edge, isLettering }, designSizeMm(extent, sewn.settings.scalePct));
  return {
    ...sewn,
    pattern: withinEdge(sewn.pattern, made, kind),
    extent,
    rows: [...sewn.rows, { thread: made.spool, isSewn: true, targets: [], isEdge: true }],
    notes: kind === 'patch' ? [...sewn.notes, PATCH_NOTE] : sewn.notes,
  };
}
