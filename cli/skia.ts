import type { SizePx } from '@embroidery/engine/lib';
import type { CanvasKit, ImageInfo } from 'canvaskit-wasm';

let loading: Promise<CanvasKit> | undefined;

/** The same Skia as the app's, loaded only by the commands that read pictures. */
export function loadSkia(): Promise<CanvasKit> {
  loading ??= import('canvaskit-wasm/full').then(({ default: start }) => start());
  return loading;
}

/** The engine's pixel layout. */
export function pictureInfo(skia: CanvasKit, { width, height }: SizePx): ImageInfo {
  const { ColorType, AlphaType, ColorSpace } = skia;
  return { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul, colorSpace: ColorSpace.SRGB };
}
