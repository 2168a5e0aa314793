import type { SkCanvas, SkSize } from '@shopify/react-native-skia';
import { drawCloth, type Cloth } from './cloth';
import { drawStitches, type StitchArt } from './draw-stitches';
import { RESTING_LIGHT } from './light';

const DESIGN_SHARE = 0.92;

/** The scale at which a design fills a frame. With `reachMm`, that far from its centre is in view too. */
export function fittedPointsPerMm({ snapshot }: StitchArt, frame: SkSize, reachMm = { x: 0, y: 0 }): number {
  const widthMm = Math.max(snapshot.widthPx / snapshot.pxPerMm, 2 * reachMm.x);
  const heightMm = Math.max(snapshot.heightPx / snapshot.pxPerMm, 2 * reachMm.y);
  return DESIGN_SHARE * Math.min(frame.width / widthMm, frame.height / heightMm);
}

/** The stitched design on its cloth, in the middle of a frame of points with `density` pixels to each. */
export function drawSample(
  canvas: SkCanvas,
  art: StitchArt,
  cloth: Cloth,
  frame: SkSize & { density: number },
  pointsPerMm = fittedPointsPerMm(art, frame),
): void {
  canvas.translate(frame.width / 2, frame.height / 2);
  canvas.scale(pointsPerMm, pointsPerMm);
  drawCloth(canvas, cloth, RESTING_LIGHT);
  drawStitches(
    canvas,
    art,
    { pxPerMm: pointsPerMm * frame.density, light: RESTING_LIGHT, holesSewn: art.holeCount },
    true,
  );
}
