import { designSizeMm, fitsHoop, type DesignExtent, type HoopField, type Pose } from '@embroidery/engine/design';
import { Skia, type SkCanvas, type SkPath } from '@shopify/react-native-skia';
import { drawCloth, type Cloth } from '@/components/stitches/cloth';
import { drawStitches, type StitchArt } from '@/components/stitches/draw-stitches';
import { lightOnTurned, RESTING_LIGHT, type Light } from '@/components/stitches/light';
import { tidyPose } from '../gestures/move-design';
import type { Camera, Tilt } from '../types';
import { drawFrameShadow, drawHoopPlan, drawSolidFrame } from './draw-hoop';
import type { HoopArt } from './hoop-art';
import { withPen } from './pens';
import { lightOnTilted, projection } from './projection';

/** Up to this many, the GPU lights every thread anew as the hoop tilts. Beyond it, only the cloth and shadows follow. */
const MOST_RELIT_HOLES = 60_000;
const NO_TILT: Tilt = { x: 0, y: 0 };

/** What stays the same for the length of a gesture. */
export interface Scene {
  field: HoopField;
  hoop: HoopArt;
  extent: DesignExtent;
  design?: { art: StitchArt; scalePct: number; travel?: { jumps: SkPath; cuts: SkPath } };
  /** Present in 3D. */
  cloth?: Cloth;
  /** Device pixels to a point. */
  density: number;
  eyePoints: number;
}

/** What a gesture or an animation changes. */
export interface Frame {
  pose: Pose;
  camera: Camera;
  tilt: Tilt;
  /** From 0 to 1. */
  sewnShare: number;
}

function moveToDesign(canvas: SkCanvas, pose: Pose): void {
  'worklet';
  canvas.translate(pose.xMm, pose.yMm);
  canvas.rotate(pose.angleDeg, 0, 0);
}

function drawTravel(canvas: SkCanvas, { hoop }: Scene, travel: { jumps: SkPath; cuts: SkPath }, pointMm: number): void {
  'worklet';
  const { cloth, mark } = hoop.colours;
  withPen(cloth, 2.5 * pointMm, (pen) => canvas.drawPath(travel.jumps, pen));
  withPen(mark, 1.25 * pointMm, (pen) => {
    const dashes = Skia.PathEffect.MakeDash([3 * pointMm, 3 * pointMm], 0);
    pen.setPathEffect(dashes);
    canvas.drawPath(travel.jumps, pen);
    dashes.dispose();
  });
  withPen(cloth, 8 * pointMm, (pen) => canvas.drawPath(travel.cuts, pen));
  withPen(mark, 5 * pointMm, (pen) => canvas.drawPath(travel.cuts, pen));
}

function drawDesign(canvas: SkCanvas, scene: Scene, { pose, camera, sewnShare }: Frame, light: Light): void {
  'worklet';
  if (!scene.design) return;
  const { art, scalePct, travel } = scene.design;
  const stretch = pose.scalePct / scalePct;
  const pointsPerMm = camera.pointsPerMm * stretch;
  canvas.save();
  moveToDesign(canvas, pose);
  canvas.scale(stretch, stretch);
  const view = {
    pxPerMm: pointsPerMm * scene.density,
    light: lightOnTurned(light, pose.angleDeg),
    holesSewn: Math.round(sewnShare * art.holeCount),
  };
  drawStitches(canvas, art, view, !scene.cloth || art.holeCount > MOST_RELIT_HOLES);
  if (travel && sewnShare === 1) drawTravel(canvas, scene, travel, 1 / pointsPerMm);
  canvas.restore();
}

/** The stitchable area and the design's box: quiet while it fits, red as soon as it does not. */
function drawOutlines(canvas: SkCanvas, { hoop, extent, field, cloth }: Scene, { pose, camera }: Frame): void {
  'worklet';
  const fits = fitsHoop(extent, tidyPose(pose), field);
  if (fits && cloth) return;
  const pointMm = 1 / camera.pointsPerMm;
  const colour = fits ? hoop.colours.mark : hoop.colours.danger;
  withPen(colour, (fits ? 1 : 2.5) * pointMm, (pen) => canvas.drawRRect(hoop.field, pen));

  const { widthMm, heightMm } = designSizeMm(extent, pose.scalePct);
  canvas.save();
  moveToDesign(canvas, pose);
  withPen(colour, (fits ? 0.75 : 1.5) * pointMm, (pen) => {
    if (fits) pen.setAlphaf(0.4);
    canvas.drawRect({ x: -widthMm / 2, y: -heightMm / 2, width: widthMm, height: heightMm }, pen);
  });
  withPen(colour, 0, (pen) => {
    for (const x of [-widthMm / 2, widthMm / 2]) {
      for (const y of [-heightMm / 2, heightMm / 2]) canvas.drawCircle(x, y, 2.5 * pointMm, pen);
    }
  });
  canvas.restore();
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
  drawDesign(canvas, scene, frame, light);
  if (cloth) drawFrameShadow(canvas, hoop, light);
  drawOutlines(canvas, scene, frame);
  canvas.restore();
  if (cloth) drawSolidFrame(canvas, hoop, light, planeAt);
}
