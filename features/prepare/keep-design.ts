import { allFit, movedGroup, poseUnder, type Box, type Element, type Pose } from '@embroidery/engine/design';
import { payForDesign, type Payment } from '@/features/account/pay-for-design';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { updateProject } from '@/features/projects/repository';
import { createStitchMaker, handOver } from '@/features/projects/stitch-maker';
import type { Project } from '@/features/projects/types';
import type { Preparation } from './preparation';
import type { Preview } from './types';

export function holdsHash({ holdings }: Project, contentHash?: string): boolean {
  return contentHash !== undefined && Object.values(holdings).some((holding) => holding.contentHash === contentHash);
}

/** By Element id. */
async function boxesOf({ id, design }: Project): Promise<Record<string, Box>> {
  const boxes: Record<string, Box> = {};
  for (const { id: elementId, pose } of design.elements) {
    const sewn = await createStitchMaker(id, elementId).opened();
    if (sewn) boxes[elementId] = { extent: sewn.extent, pose };
  }
  return boxes;
}

/** Added text starts under the design. Where the hoop holds the two only in its middle, both move there. */
async function posesForText({ project, draft }: Preparation, { choices, sewn }: Preview): Promise<Map<string, Pose>> {
  const { id, recipe } = choices.element;
  const others = recipe.kind === 'text' && !draft.replaces ? await boxesOf(project) : {};
  if (Object.keys(others).length === 0) return new Map();
  const { extent } = sewn;
  const under = [...Object.values(others), { extent, pose: poseUnder(Object.values(others), extent) }];
  const centred = movedGroup(under, { xMm: 0, yMm: 0 });
  const boxes = [under, centred].find((placed) => allFit(placed, project.design.hoop)) ?? under;
  return new Map([...Object.keys(others), id].map((elementId, index) => [elementId, boxes[index].pose]));
}

/** A picture keeps the size that its hoop gave it. */
function finishedElement({ choices: { element }, artwork }: Preview): Element {
  const { recipe } = element;
  if (recipe.kind !== 'picture') return element;
  return { ...element, recipe: { ...recipe, sizeMm: recipe.sizeMm ?? artwork.finishedSideMm } };
}

/** Pays for the previewed Element unless the project already holds it, and then makes it part of the design. */
export async function keepDesign(preparation: Preparation, preview: Preview): Promise<Payment> {
  const { project, draft } = preparation;
  const { artwork, cutOut, sewn, contentHash, choices } = preview;
  const payment: Payment = holdsHash(project, contentHash) ? { paid: true } : await payForDesign(contentHash);
  if (!payment.paid) return payment;
  const element = finishedElement(preview);
  const poses = await posesForText(preparation, preview);
  await updateProject(
    project.id,
    ({ design, holdings }, names) => {
      const elements = [...design.elements];
      const place = elements.findIndex(({ id }) => id === draft.replaces);
      if (place < 0) elements.push(element);
      else elements[place] = { ...element, pose: { ...elements[place].pose, scalePct: element.pose.scalePct } };
      return {
        design: {
          ...design,
          ...choices.sewing,
          elements: elements.map((each) => ({ ...each, pose: poses.get(each.id) ?? each.pose })),
        },
        holdings: { ...holdings, [element.id]: { ...names, source: draft.holding.source, contentHash } },
        draft: undefined,
      };
    },
    { artwork, cutOut, stitches: sewn },
  );
  handOver({ elementId: element.id, artwork, sewn });
  useSewingDefaults.getState().rememberFabric(choices.sewing.fabric);
  return payment;
}
