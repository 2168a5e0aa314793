import { Skia, type SkCanvas, type SkImageFilter } from '@shopify/react-native-skia';

const SHADOW_BLUR_MM = 0.4;
const SHADOW_COLOUR = 'rgba(20, 14, 8, 0.5)';

/** Leaves only the shadow of what is drawn in millimetres. */
export function shadowFilter(): SkImageFilter {
  return Skia.ImageFilter.MakeDropShadowOnly(0, 0, SHADOW_BLUR_MM, SHADOW_BLUR_MM, Skia.Color(SHADOW_COLOUR));
}

/** Lays the shadow under what is drawn in millimetres, and shifts it. */
export function castShadowFilter(xMm: number, yMm: number): SkImageFilter {
  return Skia.ImageFilter.MakeDropShadow(xMm, yMm, SHADOW_BLUR_MM, SHADOW_BLUR_MM, Skia.Color(SHADOW_COLOUR));
}

export function throughFilter(canvas: SkCanvas, filter: SkImageFilter, draw: () => void): void {
  const paint = Skia.Paint();
  paint.setImageFilter(filter);
  canvas.saveLayer(paint);
  draw();
  canvas.restore();
  paint.dispose();
}
