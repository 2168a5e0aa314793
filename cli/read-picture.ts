import { checkPictureFile, undecodablePictureError } from '@embroidery/engine/formats';
import { finish, resamplePicture, sizeWithin, WORKING_SIDE_PX, type Picture } from '@embroidery/engine/lib';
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
