import { pairEyes, petEyes, type FaceMarks } from '../../design/face-marks';
import type { Task } from '../../lib/tasks/task';
import { drawMuzzle, drawPetEyes, hasLightIris } from './draw-pet-face';
import { findPetEyes } from './find-pet-eyes';
import { faceFrame, fitEyes, fitNose } from './fit-pet-face';
import { ringOfOval, type Oval } from './ovals';
import { findRoundSpots, type RoundSpot } from './round-spots';
import type { Sheet } from './sheet';
import { toneAt, type Study } from './study';

/** Only a spot this plain, this dark and this small is filled in without a face round it. */
const LONE_SPOT = { leastContrast: 19, lightestTone: 70, mostRadiusShare: 0.035, most: 2 };

/** The eye of a bird, or of a head in profile. */
function drawDarkSpots(sheet: Sheet, study: Study, spots: RoundSpot[]): void {
  const { leastContrast, lightestTone, mostRadiusShare, most } = LONE_SPOT;
  const mostRadiusPx = mostRadiusShare * Math.max(study.width, study.height);
  let count = 0;
  for (const { oval, contrast, tone } of [...spots].sort((a, b) => b.contrast - a.contrast)) {
    if (contrast < leastContrast || count === most) break;
    if (
      tone <= 0 ||
      oval.halfWidthPx > mostRadiusPx ||
      toneAt(study, oval.centre) > lightestTone ||
      !sheet.hasRoom(oval.centre)
    )
      continue;
    sheet.drawSolid([ringOfOval(oval)]);
    count++;
  }
}

/** Draws the animals' faces whose eyes were marked, or else one that is plain to see. Returns where each whole one is. */
export function* drawPets(sheet: Sheet, study: Study, marks: FaceMarks): Task<Oval[]> {
  const spots = marks.eyes.length > 0 ? [] : yield* findRoundSpots(study);
  const found = [...petEyes(marks), ...(yield* findPetEyes(study, spots))];
  if (found.length === 0) drawDarkSpots(sheet, study, spots);
  const frames: Oval[] = [];
  for (const { eyes, spanPx } of pairEyes(found, study)) {
    if (eyes.length === 1) {
      const frame = { centre: eyes[0], way: { x: 1, y: 0 }, halfWidthPx: spanPx, halfHeightPx: spanPx };
      drawPetEyes(sheet, study, yield* fitEyes(study, eyes, frame));
      continue;
    }
    const fits = yield* fitEyes(study, eyes, faceFrame(eyes));
    const frame = faceFrame(fits.map(({ oval }) => oval.centre));
    const nose = yield* fitNose(study, frame, hasLightIris(study, fits));
    drawMuzzle(sheet, study, nose.oval, spanPx);
    drawPetEyes(sheet, study, fits);
    frames.push(frame);
  }
  return frames;
}
