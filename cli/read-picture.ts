import { WORKING_SIDE_PX, type Picture } from '@embroidery/engine/model/picture';
import { checkPictureFile, undecodablePictureError } from '@embroidery/engine/picture/check-picture-file';
import { resamplePicture, sizeWithin } from '@embroidery/engine/raster/resample';
import { finish } from '@embroidery/engine/tasks/task';

import { readInput } from './read-input';
import { loadSkia, pictureInfo } from './skia';

/** The upright picture at the working size. */
export async function readPicture(path: string): Promise<Picture> {
  const bytes = await readInput(path);
  const file = checkPictureFile(bytes);
  const skia = await loadSkia();
  const image = skia.MakeImageFromEncoded(bytes);
  if (!image) throw undecodablePictureError(file);
  const size = { width: image.width(), height: image.height() };
  const rgba = image.readPixels(0, 0, pictureInfo(skia, size));
  image.delete();
  if (!(rgba instanceof Uint8Array)) throw undecodablePictureError(file);
  return finish(resamplePicture({ ...size, rgba }, sizeWithin(size, WORKING_SIDE_PX)));
}
