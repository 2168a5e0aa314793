import { centrePattern, patternBounds, type Pattern, type Sewing } from '@embroidery/engine/design';
import { runTask } from '@embroidery/engine/lib';
import { renderThumbnail } from '@/components/stitches/render-thumbnail';
import { updateProject } from './repository';

/** Drawing one takes the GPU from the screen, so it waits for a pause in the user's work. */
const PAUSE_MS = 1200;

const waiting = new Map<string, ReturnType<typeof setTimeout>>();

async function keepThumbnail(projectId: string, pattern: Pattern, { fabric, clothRgb }: Sewing): Promise<void> {
  const centred = await runTask(centrePattern(pattern, patternBounds(pattern)));
  const thumbnail = await renderThumbnail(centred, fabric, clothRgb);
  await updateProject(projectId, (_, names) => ({ thumbnail: names.thumbnail }), { thumbnail });
}

/** Has the project's picture on Home drawn anew. A failure leaves the old one. */
export function refreshThumbnail(projectId: string, pattern: Pattern, sewing: Sewing): void {
  clearTimeout(waiting.get(projectId));
  const draw = (): void => {
    waiting.delete(projectId);
    keepThumbnail(projectId, pattern, sewing).catch(() => undefined);
  };
  waiting.set(projectId, setTimeout(draw, PAUSE_MS));
}
