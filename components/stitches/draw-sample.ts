import type { SkCanvas, SkSize } from '@shopify/react-native-skia';
import { drawCloth, type Cloth } from './cloth';
import { drawStitches, type StitchArt } from './draw-stitches';
import { RESTING_LIGHT } from './light';

const DESIGN_SHARE = 0.92;

/** The stitched design on its cloth, fitted to a frame of `size` points with `density` pixels to each. */
export function drawSample(canvas: SkCanvas, art: StitchArt, cloth: Cloth, frame: SkSize & { density: number }): void {
  const { widthPx, heightPx, pxPerMm } = art.snapshot;
  const pointsPerMm = DESIGN_SHARE * pxPerMm * Math.min(frame.width / widthPx, frame.height / heightPx);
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
