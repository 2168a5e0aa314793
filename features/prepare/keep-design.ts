import { poseUnder, type Box, type Element } from '@embroidery/engine/design';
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

async function boxesOf({ id, design }: Project): Promise<Box[]> {
  const boxes: Box[] = [];
  for (const { id: elementId, pose } of design.elements) {
    const sewn = await createStitchMaker(id, elementId).opened();
    if (sewn) boxes.push({ extent: sewn.extent, pose });
  }
  return boxes;
}

/** A picture keeps the size that its hoop gave it. Added text starts under the design. */
async function finishedElement({ project, draft }: Preparation, { choices, artwork, sewn }: Preview): Promise<Element> {
  const { element } = choices;
  const { recipe } = element;
  if (recipe.kind === 'picture')
    return { ...element, recipe: { ...recipe, sizeMm: recipe.sizeMm ?? artwork.finishedSideMm } };
  const others = draft.replaces ? [] : await boxesOf(project);
  return others.length > 0 ? { ...element, pose: poseUnder(others, sewn.extent) } : element;
}

/** Pays for the previewed Element unless the project already holds it, and then makes it part of the design. */
export async function keepDesign(preparation: Preparation, preview: Preview): Promise<Payment> {
  const { project, draft } = preparation;
  const { artwork, cutOut, sewn, contentHash, choices } = preview;
  const payment: Payment = holdsHash(project, contentHash) ? { paid: true } : await payForDesign(contentHash);
  if (!payment.paid) return payment;
  const element = await finishedElement(preparation, preview);
  await updateProject(
    project.id,
    ({ design, holdings }, names) => {
      const elements = [...design.elements];
      const place = elements.findIndex(({ id }) => id === draft.replaces);
      if (place < 0) elements.push(element);
      else elements[place] = { ...element, pose: { ...elements[place].pose, scalePct: element.pose.scalePct } };
      return {
        design: { ...design, ...choices.sewing, elements },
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
