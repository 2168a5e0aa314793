import { spoolKey, type Element, type PartEdit, type ThreadRow } from '@embroidery/engine/design';

/** The Element with a row's colours back in the engine's or the file's own thread. Undefined if they were not swapped. */
export function withoutSwap(element: Element, { thread, targets }: ThreadRow): Element | undefined {
  const isSwap = ({ target, choice: { spool } }: PartEdit): boolean =>
    !!spool && spoolKey(spool) === spoolKey(thread) && targets.some(({ rgb }) => rgb === target.rgb);
  return element.edits.some(isSwap) ? { ...element, edits: element.edits.filter((edit) => !isSwap(edit)) } : undefined;
}
