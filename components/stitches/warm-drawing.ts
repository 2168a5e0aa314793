import type { Fabric } from '@embroidery/engine/design';
import { runTask } from '@embroidery/engine/lib';
import { ONE_STITCH } from './blank-stitches';
import { weaveTile } from './cloth';
import { makeStitchArt } from './stitch-art';

const BLANK_SIDE_PX = 8;
/** The keyboard or the picker comes first. */
const ARRIVAL_MS = 700;

// Each starts the GPU while the user is busy elsewhere. A failure shows when the real drawing meets it too.

export function warmPreview(fabric: Fabric): void {
  new Promise((resume) => setTimeout(resume, ARRIVAL_MS)).then(() => weaveTile(fabric)).catch(() => undefined);
}

export function warmEditor(): void {
  runTask(makeStitchArt(ONE_STITCH, 'plan', BLANK_SIDE_PX)).catch(() => undefined);
}
