import { checkPictureFile, undecodablePictureError, type PictureFile } from '@embroidery/engine/formats';
import { svg } from '@embroidery/engine/jobs';
import { finish, resamplePicture, sizeWithin, WORKING_SIDE_PX, type Picture } from '@embroidery/engine/lib';
import { readInput } from './read-input';
import { loadSkia, pictureInfo } from './skia';

/** A large picture is taken from Skia in strips of this many pixels, so that it is held only once. */
const STRIP_PIXELS = 2e6;

/** CanvasKit is built without Skia's SVG renderer, which this package has. */
async function drawSvg(bytes: Uint8Array, file: PictureFile): Promise<Picture> {
  const { markup, width, height } = finish(svg({ bytes }));
  const { createCanvas, loadImage } = await import('@napi-rs/canvas');
  const image = await loadImage(Buffer.from(markup)).catch(() => Promise.reject(undecodablePictureError(file)));
  const context = createCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  return { width, height, rgba: new Uint8Array(context.getImageData(0, 0, width, height).data) };
}

/** The upright picture at the working size. */
export async function readPicture(path: string): Promise<Picture> {
  const bytes = await readInput(path);
  const file = checkPictureFile(bytes);
  if (file.format === 'SVG') return drawSvg(bytes, file);
  const skia = await loadSkia();
  const image = skia.MakeImageFromEncoded(bytes);
  if (!image) throw undecodablePictureError(file);
  try {
    const [width, height] = [image.width(), image.height()];
    const working = sizeWithin({ width, height }, WORKING_SIDE_PX);
    const narrowed = { width: working.width, height, rgba: new Uint8Array(4 * working.width * height) };
    for (let top = 0, rows = Math.ceil(STRIP_PIXELS / width); top < height; top += rows) {
      const strip = { width, height: Math.min(rows, height - top) };
      const rgba = image.readPixels(0, top, pictureInfo(skia, strip));
      if (!(rgba instanceof Uint8Array)) throw undecodablePictureError(file);
      const narrow = finish(resamplePicture({ ...strip, rgba }, { ...strip, width: working.width }));
      narrowed.rgba.set(narrow.rgba, 4 * working.width * top);
    }
    return finish(resamplePicture(narrowed, working));
  } finally {
    image.delete();
  }
}
