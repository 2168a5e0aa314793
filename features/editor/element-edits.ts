import { tidyPose, type Box, type Element } from '@embroidery/engine/design';
import type { Edit, Stitched } from './types';

/** A copy lies this far to the right and down, so that both can be seen and tapped. */
const COPY_OFFSET_MM = 5;

/** Gives the members of a group the poses of their boxes. */
export function withBoxes({ elements }: Edit, members: Stitched[], boxes: Box[]): Element[] {
  const poses = new Map(members.map(({ element }, index) => [element.id, boxes[index].pose]));
  return elements.map((element) => ({ ...element, pose: poses.get(element.id) ?? element.pose }));
}

export function withCopy({ elements }: Edit, element: Element, id: string): Element[] {
  const { pose } = element;
  const copy = {
    ...element,
    id,
    pose: tidyPose({ ...pose, xMm: pose.xMm + COPY_OFFSET_MM, yMm: pose.yMm + COPY_OFFSET_MM }),
  };
  return elements.flatMap((other) => (other.id === element.id ? [other, copy] : [other]));
}

/** Sews an Element one place earlier (-1) or later (1). */
export function reordered({ elements }: Edit, element: Element, step: -1 | 1): Element[] {
  const others = elements.filter(({ id }) => id !== element.id);
  others.splice(Math.max(0, elements.findIndex(({ id }) => id === element.id) + step), 0, element);
  return others;
}

export function elementName({ recipe }: Element): string {
  if (recipe.kind === 'text') return `“${recipe.text.replace(/\n/g, ' ')}”`;
  return recipe.kind === 'picture' ? 'Picture' : 'File';
}
