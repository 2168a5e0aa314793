import { pairEyes } from '../../design/face-marks';
import type { Point } from '../../lib/geometry/point';
import type { Task } from '../../lib/tasks/task';
import { faceFrame, fitEyes, fitNose } from '../eyes/fit-pet-face';
import type { Oval } from '../eyes/ovals';
import { drawMuzzle, drawPetEyes, drawWhiskers, hasLightIris } from './draw-pet-face';
import type { Sheet } from './sheet';
import type { Study } from './study';

/** Draws the animals' faces that these eyes belong to. Returns where each whole one is. */
export function* drawPets(sheet: Sheet, study: Study, allEyes: Point[]): Task<Oval[]> {
  const frames: Oval[] = [];
  for (const { eyes, spanPx } of pairEyes(allEyes, study)) {
    if (eyes.length === 1) {
      const frame = { centre: eyes[0], way: { x: 1, y: 0 }, halfWidthPx: spanPx, halfHeightPx: spanPx };
      drawPetEyes(sheet, study, yield* fitEyes(study, eyes, frame));
      continue;
    }
    const fits = yield* fitEyes(study, eyes, faceFrame(eyes));
    const frame = faceFrame(fits.map(({ oval }) => oval.centre));
    const isCat = hasLightIris(study, fits);
    const nose = yield* fitNose(study, frame, isCat ? 'cat' : 'dog');
    if (isCat) drawWhiskers(sheet, nose.oval, spanPx);
    drawMuzzle(sheet, study, nose.oval, spanPx);
    drawPetEyes(sheet, study, fits);
    frames.push(frame);
  }
  return frames;
}
