import type { Picture } from '@embroidery/engine/lib';
import { AlphaType, BlendMode, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import { isDisplayP3 } from './display-p3';

const PIXEL_LAYOUT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

/** In linear light, as a colour filter's rows. */
const P3_TO_SRGB = [
  [1.22494, -0.22494, 0, 0, 0],
  [-0.04206, 1.04206, 0, 0, 0],
  [-0.01964, -0.07864, 1.09828, 0, 0],
  [0, 0, 0, 1, 0],
].flat();

function takePixels(image?: SkImage | null): Picture {
  const size = { width: image?.width() ?? 0, height: image?.height() ?? 0 };
  const pixels = image?.readPixels(0, 0, { ...size, ...PIXEL_LAYOUT });
  image?.dispose();
  if (!pixels) throw new Error('The picture could not be read.');
  return { ...size, rgba: new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.byteLength) };
}

/** The pixels that a content hash is made from. A phone's Skia gives them without regard to the colour profile. */
export function decodeAsStored(png: Uint8Array): Picture {
  return takePixels(Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(png)));
}

function convertFromP3(picture: Picture): Picture {
  const { ColorFilter } = Skia;
  const inLinearLight = ColorFilter.MakeCompose(
    ColorFilter.MakeMatrix(P3_TO_SRGB),
    ColorFilter.MakeSRGBToLinearGamma(),
  );
  const paint = Skia.Paint();
  paint.setColorFilter(ColorFilter.MakeCompose(ColorFilter.MakeLinearToSRGBGamma(), inLinearLight));
  paint.setBlendMode(BlendMode.Src);
  const image = pictureImage(picture);
  const surface = Skia.Surface.Make(picture.width, picture.height);
  try {
    surface?.getCanvas().drawImage(image, 0, 0, paint);
    return takePixels(surface?.makeImageSnapshot());
  } finally {
    surface?.dispose();
    image.dispose();
  }
}

/** The sRGB pixels of a working copy from `pickPicture`. A browser's copies are always in sRGB. */
export function decodePicture(png: Uint8Array, stored = decodeAsStored(png)): Picture {
  return isDisplayP3(png) ? convertFromP3(stored) : stored;
}

/** A picture as an image that a Skia canvas can draw. */
export function pictureImage({ width, height, rgba }: Picture): SkImage {
  const image = Skia.Image.MakeImage({ width, height, ...PIXEL_LAYOUT }, Skia.Data.fromBytes(rgba), 4 * width);
  if (!image) throw new Error('The picture could not be drawn.');
  return image;
}
