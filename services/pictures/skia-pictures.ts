import type { Picture } from '@embroidery/engine/lib';
import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';

const PIXEL_LAYOUT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

/** The pixels of a working copy from `pickPicture`. */
export function decodePicture(png: Uint8Array): Picture {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(png));
  const size = { width: image?.width() ?? 0, height: image?.height() ?? 0 };
  const pixels = image?.readPixels(0, 0, { ...size, ...PIXEL_LAYOUT });
  image?.dispose();
  if (!pixels) throw new Error('The picture could not be read.');
  return { ...size, rgba: new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.byteLength) };
}

/** A picture as an image that a Skia canvas can draw. */
export function pictureImage({ width, height, rgba }: Picture): SkImage {
  const image = Skia.Image.MakeImage({ width, height, ...PIXEL_LAYOUT }, Skia.Data.fromBytes(rgba), 4 * width);
  if (!image) throw new Error('The picture could not be drawn.');
  return image;
}
