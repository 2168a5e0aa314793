import { FilterMode, MipmapMode, Skia, type SkCanvas, type SkImage, type SkSize } from '@shopify/react-native-skia';
import { drawCloth, type Cloth } from './cloth';
import { drawLiveStitches, SHADOW_REACH_MM, type LiveStitches } from './draw-stitches';
import { RESTING_LIGHT as light } from './light';
import { castShadowFilter, throughFilter } from './shadow';

const DESIGN_SHARE = 0.92;
const FAINT_OPACITY = 0.6;

/** The scale at which a design fills a frame. With `reachMm`, that far from its centre is in view too. */
export function fittedPointsPerMm({ size }: LiveStitches, frame: SkSize, reachMm = { x: 0, y: 0 }): number {
  const widthMm = Math.max(size.widthMm, 2 * reachMm.x);
  const heightMm = Math.max(size.heightMm, 2 * reachMm.y);
  return DESIGN_SHARE * Math.min(frame.width / widthMm, frame.height / heightMm);
}

/**
 * The stitched design on its cloth, in the middle of a frame of points with `density` pixels to each. It stands still,
 * so it needs no snapshot, which the screen would have to wait for.
 */
export function drawSample(
  canvas: SkCanvas,
  stitches: LiveStitches,
  cloth: Cloth,
  frame: SkSize & { density: number },
  pointsPerMm = fittedPointsPerMm(stitches, frame),
): void {
  canvas.save();
  canvas.translate(frame.width / 2, frame.height / 2);
  canvas.scale(pointsPerMm, pointsPerMm);
  drawCloth(canvas, cloth, light);
  throughFilter(canvas, castShadowFilter(-light.x * SHADOW_REACH_MM, -light.y * SHADOW_REACH_MM), () =>
    drawLiveStitches(canvas, stitches, { pxPerMm: pointsPerMm * frame.density, light, holesSewn: stitches.holeCount }),
  );
  canvas.restore();
}

/** A picture where the design will be. */
export function drawFaintly(canvas: SkCanvas, image: SkImage, frame: SkSize): void {
  const scale = DESIGN_SHARE * Math.min(frame.width / image.width(), frame.height / image.height());
  const paint = Skia.Paint();
  paint.setAlphaf(FAINT_OPACITY);
  canvas.save();
  canvas.translate(frame.width / 2, frame.height / 2);
  canvas.scale(scale, scale);
  canvas.drawImageOptions(image, -image.width() / 2, -image.height() / 2, FilterMode.Linear, MipmapMode.None, paint);
  canvas.restore();
  paint.dispose();
}
