import { designSizeMm, fitsHoop, tidyPose, withEdgeBox } from '@embroidery/engine/design';
import type { SkCanvas } from '@shopify/react-native-skia';
import { drawCloth } from '@/components/stitches/cloth';
import { drawStitches, MOST_LIVE_HOLES } from '@/components/stitches/draw-stitches';
import { lightOnTurned, RESTING_LIGHT, type Light } from '@/components/stitches/light';
import type { Tilt } from '../types';
import { drawCorrections } from './draw-corrections';
import { drawFrameShadow, drawHoopPlan, drawSolidFrame } from './draw-hoop';
import { inElement, withDashes, withPen } from './pens';
import { lightOnTilted, projection } from './projection';
import type { Frame, Scene, Travel } from './scene';

const NO_TILT: Tilt = { x: 0, y: 0 };

function drawTravel(canvas: SkCanvas, { hoop }: Scene, travel: Travel, pointMm: number): void {
  'worklet';
  const { cloth, mark } = hoop.colours;
  withPen(cloth, 2.5 * pointMm, (pen) => canvas.drawPath(travel.jumps, pen));
  withDashes(mark, 1.25 * pointMm, pointMm, (pen) => canvas.drawPath(travel.jumps, pen));
  withPen(cloth, 8 * pointMm, (pen) => canvas.drawPath(travel.cuts, pen));
  withPen(mark, 5 * pointMm, (pen) => canvas.drawPath(travel.cuts, pen));
}

function drawLayers(canvas: SkCanvas, scene: Scene, { poses, camera, sewnShare }: Frame, light: Light): void {
  'worklet';
  const holeCount = scene.layers.reduce((sum, { art }) => sum + art.holeCount, 0);
  // In 3D the sheen follows the tilt. With more stitches, only the cloth and shadows do.
  const mayUseSnapshots = !scene.cloth || holeCount > MOST_LIVE_HOLES;
  let holesLeft = Math.round(sewnShare * holeCount);
  for (const { elementId, art, scalePct, travel } of scene.layers) {
    const holesSewn = Math.max(0, holesLeft);
    holesLeft -= art.holeCount;
    inElement(canvas, poses[elementId], scalePct, (stretch) => {
      const pointsPerMm = camera.pointsPerMm * stretch;
      const view = {
        pxPerMm: pointsPerMm * scene.density,
        light: lightOnTurned(light, poses[elementId].angleDeg),
        holesSewn,
      };
      drawStitches(canvas, art, view, mayUseSnapshots);
      if (travel && sewnShare === 1) drawTravel(canvas, scene, travel, 1 / pointsPerMm);
    });
  }
}

/** The stitchable area and the Elements' boxes: quiet while they fit, red as soon as one does not. */
function drawOutlines(canvas: SkCanvas, { hoop, boxes, edge, field, cloth }: Scene, { poses, camera }: Frame): void {
  'worklet';
  const { mark, danger } = hoop.colours;
  const pointMm = 1 / camera.pointsPerMm;
  const isOneOfMany = boxes.some(({ isSelected }) => !isSelected);
  let allFit = true;
  const posed = boxes.filter(({ elementId }) => poses[elementId]);
  const placed = posed.map(({ elementId, extent }) => ({ extent, pose: poses[elementId] }));
  const all = withEdgeBox(placed, placed.length > 0 ? edge : undefined);
  for (let index = 0; index < all.length; index++) {
    const { extent, pose } = all[index];
    const isSelected = posed[index]?.isSelected;
    const fits = fitsHoop(extent, tidyPose(pose), field);
    allFit = allFit && fits;
    if (fits && (cloth || !isSelected)) continue;
    const { widthMm, heightMm } = designSizeMm(extent, pose.scalePct);
    const isQuiet = fits && !isOneOfMany;
    inElement(canvas, pose, pose.scalePct, () => {
      withPen(fits ? mark : danger, (isQuiet ? 0.75 : 1.5) * pointMm, (pen) => {
        if (isQuiet) pen.setAlphaf(0.4);
        canvas.drawRect({ x: -widthMm / 2, y: -heightMm / 2, width: widthMm, height: heightMm }, pen);
      });
      withPen(fits ? mark : danger, 0, (pen) => {
        for (const x of [-widthMm / 2, widthMm / 2]) {
          for (const y of [-heightMm / 2, heightMm / 2]) canvas.drawCircle(x, y, 2.5 * pointMm, pen);
        }
      });
    });
  }
  if (!allFit || !cloth)
    withPen(allFit ? mark : danger, (allFit ? 1 : 2.5) * pointMm, (pen) => canvas.drawRRect(hoop.field, pen));
}

/** One frame of the editor. It runs on the UI thread and never visits a stitch. */
export function drawScene(canvas: SkCanvas, scene: Scene, frame: Frame): void {
  'worklet';
  const { cloth, hoop, eyePoints } = scene;
  const planeAt = (heightMm: number): number[] =>
    projection(frame.camera, cloth ? frame.tilt : NO_TILT, eyePoints, heightMm);
  const light = cloth ? lightOnTilted(frame.tilt) : RESTING_LIGHT;
  canvas.save();
  canvas.concat(planeAt(0));
  if (cloth) drawCloth(canvas, cloth, light);
  else drawHoopPlan(canvas, hoop, 1 / frame.camera.pointsPerMm);
  drawLayers(canvas, scene, frame, light);
  if (cloth) drawFrameShadow(canvas, hoop, light);
  drawOutlines(canvas, scene, frame);
  if (!cloth) drawCorrections(canvas, scene, frame);
  canvas.restore();
  if (cloth) drawSolidFrame(canvas, hoop, light, planeAt);
}
