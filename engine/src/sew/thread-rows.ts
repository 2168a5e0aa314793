import type { EditTarget } from '../design/part-edit';
import type { Part } from '../design/parts';
import type { Pattern } from '../design/pattern';
import type { ResolvedEdits } from '../design/resolve-edits';
import { spoolKey } from '../design/same-spool';
import type { ThreadRow } from '../design/sewn-element';
import { placeOfPoint } from '../design/source-place';
import type { Bounds } from '../lib/geometry/bounds';
import type { MatchedParts } from './match-parts';

/**
 * One row for each spool that the engine chose, and one more where the user gave some of its Parts another. A row
 * names whole colours where it holds all of them, so that its edits reach Parts that appear at another size.
 */
export function threadRows(
  { parts, spools }: MatchedParts,
  choices: ResolvedEdits['choices'],
  frameMm: Bounds,
): ThreadRow[] {
  const rows = new Map<string, Omit<ThreadRow, 'targets'> & { parts: Part[] }>();
  const rowKeysOfColour = new Map<string, string>();
  parts.forEach((part, index) => {
    const { spool: thread = spools[index], isSewn } = choices[index];
    if (part.leftOut && !isSewn) return;
    const key = spoolKey(spools[index]) + spoolKey(thread);
    const row = rows.get(key) ?? { thread, isSewn, parts: [] };
    rows.set(key, row);
    row.parts.push(part);
    row.isSewn ||= isSewn;
    rowKeysOfColour.set(part.rgb, (rowKeysOfColour.get(part.rgb) ?? key) === key ? key : '');
  });
  return [...rows].map(([key, row]) => {
    const holdsAll = ({ rgb }: Part): boolean => rowKeysOfColour.get(rgb) === key;
    const named = row.parts.filter((part) => !holdsAll(part) || row.parts.find(({ rgb }) => rgb === part.rgb) === part);
    const targets = named.map((part): EditTarget => ({
      place: placeOfPoint(part.heartMm(), frameMm),
      rgb: part.rgb,
      reach: holdsAll(part) ? 'colour' : part.block === undefined ? 'part' : 'piece',
    }));
    return { thread: row.thread, isSewn: row.isSewn, targets, ...(!row.parts[0].distanceMm && { isBlended: true }) };
  });
}

/** A painting may find no place for a thread that was chosen for it, and then the list must not ask for that spool. */
export function withoutIdleRows(rows: ThreadRow[], { threads, blockThreads }: Pattern): ThreadRow[] {
  const used = new Set(blockThreads.map((index) => spoolKey(threads[index])));
  return rows.filter(({ thread, isSewn, isBlended }) => !isBlended || !isSewn || used.has(spoolKey(thread)));
}
