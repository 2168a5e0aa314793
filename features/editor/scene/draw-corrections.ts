import type { SkCanvas } from '@shopify/react-native-skia';
import { knobsOf } from '../gestures/handle';
import type { Handle, Point } from '../types';
import { inElement, withDashes, withPen } from './pens';
import type { Frame, Overlay, Scene } from './scene';

function drawOverlay(canvas: SkCanvas, { hoop }: Scene, { unsewn, picked }: Overlay, pointMm: number): void {
  'worklet';
  const { cloth, mark } = hoop.colours;
  for (const { path, colour } of unsewn) {
    withPen(colour, 0, (pen) => {
      pen.setAlphaf(0.25);
      canvas.drawPath(path, pen);
    });
    withDashes(mark, 0.75 * pointMm, pointMm, (pen) => canvas.drawPath(path, pen));
  }
  if (!picked) return;
  const { path, heartMm } = picked;
  [cloth, mark].forEach((colour, index) =>
    withPen(colour, (index === 0 ? 5 : 2.5) * pointMm, (pen) =>
      path ? canvas.drawPath(path, pen) : canvas.drawCircle(heartMm.x, heartMm.y, 14 * pointMm, pen),
    ),
  );
}

function drawHandle(canvas: SkCanvas, { hoop }: Scene, handle: Handle, pointMm: number): void {
  'worklet';
  const knobs = knobsOf(handle, 1 / pointMm);
  [hoop.colours.cloth, hoop.colours.ink].forEach((colour, index) => {
    const rimMm = index === 0 ? 2 * pointMm : 0;
    withPen(colour, 2 * pointMm + 2 * rimMm, (pen) =>
      canvas.drawLine(knobs[0].x, knobs[0].y, knobs[1].x, knobs[1].y, pen),
    );
    withPen(colour, 0, (pen) => knobs.forEach(({ x, y }) => canvas.drawCircle(x, y, 8 * pointMm + rimMm, pen)));
  });
}

function drawStroke(canvas: SkCanvas, { colour, widthMm }: NonNullable<Scene['pen']>, line: Point[]): void {
  'worklet';
  withPen(colour, widthMm, (pen) => {
    for (let i = 1; i < line.length; i++) canvas.drawLine(line[i - 1].x, line[i - 1].y, line[i].x, line[i].y, pen);
  });
}

/** What is not sewn, the Part that was tapped with its handle, and the line under the pen. */
export function drawCorrections(canvas: SkCanvas, scene: Scene, { poses, camera, handle, stroke }: Frame): void {
  'worklet';
  const pointMm = 1 / camera.pointsPerMm;
  for (const overlay of scene.overlays) {
    inElement(canvas, poses[overlay.elementId], overlay.scalePct, (stretch) =>
      drawOverlay(canvas, scene, overlay, pointMm / stretch),
    );
  }
  if (handle) drawHandle(canvas, scene, handle, pointMm);
  if (scene.pen) drawStroke(canvas, scene.pen, stroke);
}
