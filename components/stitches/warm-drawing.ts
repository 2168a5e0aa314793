import type { Fabric } from '@embroidery/engine/design';
import { createPause, runTask } from '@embroidery/engine/lib';
import { ONE_STITCH } from './blank-stitches';
import { weaveTile } from './cloth';
import { makeStitchArt } from './stitch-art';

const BLANK_SIDE_PX = 8;

// Each starts the GPU while the user is busy elsewhere. A failure shows when the real drawing meets it too.

export function warmPreview(fabric: Fabric): void {
  const afterThisFrame = createPause();
  afterThisFrame()
    .then(() => weaveTile(fabric))
    .catch(() => undefined);
}

export function warmEditor(): void {
  runTask(makeStitchArt(ONE_STITCH, 'plan', BLANK_SIDE_PX)).catch(() => undefined);
}
