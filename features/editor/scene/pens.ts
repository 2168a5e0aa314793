import type { Pose } from '@embroidery/engine/design';
import { PaintStyle, Skia, StrokeCap, type SkCanvas, type SkColor, type SkPaint } from '@shopify/react-native-skia';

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

export function withDashes(colour: SkColor, width: number, pointMm: number, draw: (pen: SkPaint) => void): void {
  'worklet';
  withPen(colour, width, (pen) => {
    const dashes = Skia.PathEffect.MakeDash([3 * pointMm, 3 * pointMm], 0);
    pen.setPathEffect(dashes);
    draw(pen);
    dashes.dispose();
  });
}

/** Draws in the millimetres of an Element that was stitched at `scalePct`. One that has just been deleted has no pose. */
export function inElement(
  canvas: SkCanvas,
  pose: Pose | undefined,
  scalePct: number,
  draw: (stretch: number) => void,
): void {
  'worklet';
  if (!pose) return;
  const stretch = pose.scalePct / scalePct;
  canvas.save();
  canvas.translate(pose.xMm, pose.yMm);
  canvas.rotate(pose.angleDeg, 0, 0);
  canvas.scale(stretch, stretch);
  draw(stretch);
  canvas.restore();
}
