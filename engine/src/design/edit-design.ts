import type { EdgeKind } from './choices';
import type { Design, Element, Sewing } from './design';
import type { Edge, EdgeSettings, SharedEdge } from './edge';
import type { EditTarget, PartChoice, PartEdit } from './part-edit';
import type { SewnElement, SewSettings, ThreadRow } from './sewn-element';

export function withElement<Whole extends Pick<Design, 'elements'>>(design: Whole, element: Element): Whole {
  const { elements } = design;
  const isKnown = elements.some(({ id }) => id === element.id);
  return {
    ...design,
    elements: isKnown ? elements.map((other) => (other.id === element.id ? element : other)) : [...elements, element],
  };
}

function aimOf({ place, rgb, reach }: EditTarget): string {
  return [place.x, place.y, rgb, reach].join();
}

function subjectOf({ target, choice }: PartEdit): string {
  return [aimOf(target), ...Object.keys(choice).sort()].join();
}

/** Adds a choice for each target, in place of the earlier ones that it overrules. */
export function withChoice(edits: PartEdit[], targets: EditTarget[], choice: PartChoice): PartEdit[] {
  const added = targets.map((target) => ({ target, choice }));
  const subjects = new Set(added.map(subjectOf));
  return [...edits.filter((edit) => !subjects.has(subjectOf(edit))), ...added];
}

/** Takes back the stitch types and directions that were aimed at a Part or at its colour. */
export function withoutStitchChoices(edits: PartEdit[], aim: EditTarget): PartEdit[] {
  const isAimed = (target: EditTarget): boolean =>
    target.reach === 'colour' ? target.rgb === aim.rgb : aimOf(target) === aimOf({ ...aim, reach: target.reach });
  return edits.filter(
    ({ target, choice }) => !isAimed(target) || !(choice.stitchType || choice.directionDeg !== undefined),
  );
}

/** A swap or a drop of one row of the thread list. Dropping the edge's thread takes the edge off. */
export function withRowChoice<Edited extends Pick<Element, 'edits' | 'edge'>>(
  element: Edited,
  row: ThreadRow,
  choice: PartChoice,
): Edited {
  if (!row.isEdge) return { ...element, edits: withChoice(element.edits, row.targets, choice) };
  const edge = element.edge && { ...element.edge, spool: choice.spool ?? element.edge.spool };
  return { ...element, edge: choice.isSewn === false ? undefined : edge };
}

function edgeSettings({ fabric, threadSet, clothRgb }: Sewing, edge: Edge): EdgeSettings {
  return { ...edge, fabric, threadSet, ...(edge.kind === 'knockdown' && clothRgb && { clothRgb }) };
}

/** The edge round a whole Design, as `compose` takes it. */
export function sharedEdge(design: Omit<Design, 'hoop'>): SharedEdge | undefined {
  const isLettering = design.elements.every(({ recipe }) => recipe.kind === 'text');
  return design.edge && { ...edgeSettings(design, design.edge), isLettering };
}

/** Gives the whole Design an edge, in place of any of that kind on its Elements. */
export function withSharedEdge(elements: Element[], kind?: EdgeKind): Pick<Design, 'elements' | 'edge'> {
  return {
    edge: kind && { kind },
    elements: elements.map((element) =>
      kind && element.edge?.kind === kind ? { ...element, edge: undefined } : element,
    ),
  };
}

export function sewSettings(design: Sewing, element: Omit<Element, 'id'>): SewSettings {
  const { recipe, edits, marks, isMirrored, pose, edge } = element;
  const own = { scalePct: pose.scalePct, edits, marks, isMirrored, ...(edge && { edge: edgeSettings(design, edge) }) };
  if (recipe.kind === 'file') return recipe.matchesThreads ? { ...own, threadSet: design.threadSet } : own;
  const threadCount = recipe.kind === 'picture' ? recipe.threadCount : undefined;
  return { ...own, fabric: design.fabric, threadSet: design.threadSet, threadCount };
}

/** The thread list with the edits that its stitches have yet to catch up with, so that a tap shows at once. */
export function rowsAhead({ rows, settings }: SewnElement, edits: PartEdit[]): ThreadRow[] {
  const sewn = new Set(settings.edits.map((edit) => JSON.stringify(edit)));
  const pending = edits.filter((edit) => !sewn.has(JSON.stringify(edit)));
  return rows.map((row) => {
    const [aim] = row.targets.map(aimOf);
    const choice = pending.reduce<PartChoice>(
      (all, edit) => (aimOf(edit.target) === aim ? { ...all, ...edit.choice } : all),
      {},
    );
    return { ...row, thread: choice.spool ?? row.thread, isSewn: choice.isSewn ?? row.isSewn };
  });
}
