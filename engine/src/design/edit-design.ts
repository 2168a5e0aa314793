import type { Design, Element } from './design';
import type { Edge, EdgeSettings } from './edge';
import type { EditTarget, PartChoice, PartEdit } from './part-edit';
import type { SewSettings, ThreadRow } from './sewn-element';

export function withElement<Whole extends Pick<Design, 'elements'>>(design: Whole, element: Element): Whole {
  const { elements } = design;
  const isKnown = elements.some(({ id }) => id === element.id);
  return {
    ...design,
    elements: isKnown ? elements.map((other) => (other.id === element.id ? element : other)) : [...elements, element],
  };
}

function subjectOf({ target: { place, rgb, reach }, choice }: PartEdit): string {
  return [place.x, place.y, rgb, reach, ...Object.keys(choice).sort()].join();
}

/** Adds a choice for each target, in place of the earlier ones that it overrules. */
export function withChoice(edits: PartEdit[], targets: EditTarget[], choice: PartChoice): PartEdit[] {
  const added = targets.map((target) => ({ target, choice }));
  const subjects = new Set(added.map(subjectOf));
  return [...edits.filter((edit) => !subjects.has(subjectOf(edit))), ...added];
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

function edgeSettings({ fabric, threadSet, clothRgb }: Omit<Design, 'hoop' | 'elements'>, edge: Edge): EdgeSettings {
  return { ...edge, fabric, threadSet, ...(edge.kind === 'knockdown' && clothRgb && { clothRgb }) };
}

export function sewSettings(design: Omit<Design, 'hoop' | 'elements'>, element: Omit<Element, 'id'>): SewSettings {
  const { recipe, edits, pose, edge } = element;
  const own = { scalePct: pose.scalePct, edits, ...(edge && { edge: edgeSettings(design, edge) }) };
  if (recipe.kind === 'file') return recipe.matchesThreads ? { ...own, threadSet: design.threadSet } : own;
  const threadCount = recipe.kind === 'picture' ? recipe.threadCount : undefined;
  return { ...own, fabric: design.fabric, threadSet: design.threadSet, threadCount };
}
