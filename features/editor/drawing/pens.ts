import { PaintStyle, Skia, StrokeCap, type SkColor, type SkPaint } from '@shopify/react-native-skia';

/** Lends a paint that strokes `width` wide, or fills if that is 0, and frees it afterwards. */
export function withPen(colour: SkColor, width: number, draw: (pen: SkPaint) => void): void {
  'worklet';
  const pen = Skia.Paint();
  pen.setAntiAlias(true);
  pen.setColor(colour);
  if (width > 0) {
    pen.setStyle(PaintStyle.Stroke);
    pen.setStrokeWidth(width);
    pen.setStrokeCap(StrokeCap.Round);
  }
  draw(pen);
  pen.dispose();
}
