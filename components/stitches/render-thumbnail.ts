import type { Fabric, Pattern } from '@embroidery/engine/design';
import { runTask } from '@embroidery/engine/lib';
import { makeCloth } from './cloth';
import { defaultClothColour } from './cloth-colours';
import { drawSample } from './draw-sample';
import { drawOffscreen } from './offscreen';
import { makeLiveStitches } from './stitch-art';

const THUMBNAIL_PX = 256;

/** A square PNG of a centred pattern in thread on cloth. */
export async function renderThumbnail(pattern: Pattern, fabric: Fabric, clothRgb?: string): Promise<Uint8Array> {
  const stitches = await runTask(makeLiveStitches(pattern, 'thread'));
  const cloth = makeCloth(fabric, clothRgb ?? defaultClothColour(pattern, fabric));
  const frame = { width: THUMBNAIL_PX, height: THUMBNAIL_PX, density: 1 };
  return drawOffscreen(THUMBNAIL_PX, THUMBNAIL_PX, (canvas) =>
    drawSample(canvas, stitches, cloth, frame),
  ).encodeToBytes();
}
