import { renderThumbnail } from '@/components/stitches/render-thumbnail';
import { payForDesign, type Payment } from '@/features/account/pay-for-design';
import { newId } from '@/services/crypto';
import { updateProject } from '@/features/projects/repository';
import type { Project, Recipe } from '@/features/projects/types';
import { swappedThreads } from './thread-choices';
import type { Preview } from './types';

/** Pays for the previewed design unless the project already holds it, and then keeps it. */
export async function keepDesign(project: Project, recipe: Recipe, preview: Preview): Promise<Payment> {
  const { artwork, pattern, settings, contentHash, sizeMm } = preview;
  const payment: Payment =
    project.design?.contentHash === contentHash ? { paid: true } : await payForDesign(contentHash);
  if (!payment.paid) return payment;
  const threads = swappedThreads(artwork.threads, recipe);
  const thumbnail = await renderThumbnail({ ...pattern, threads }, settings.fabric, project.clothRgb).catch(
    () => undefined,
  );
  await updateProject(
    project.id,
    ({ placement, design }) => ({
      recipe: recipe.kind === 'picture' ? { ...recipe, sizeMm: recipe.sizeMm ?? sizeMm } : recipe,
      design: { id: design?.id ?? newId(), contentHash, threads, stitchedWith: settings },
      placement: { ...placement, ...settings },
    }),
    { artwork, pattern, thumbnail },
  );
  return payment;
}
