import type { Face } from '../../design/face';
import { centreOf, longestSide } from '../../lib/geometry/bounds';
import type { Point } from '../../lib/geometry/point';
import { pointBetween } from '../../lib/geometry/vectors';
import { sumOf } from '../../lib/sum';
import { inBands, type Task } from '../../lib/tasks/task';
import { valueAt } from '../eyes/fine-study';
import { ringOfOval, type Oval } from '../eyes/ovals';
import { cheeksOf } from './draw-beard';
import { paintRing, type Study } from './study';

/** In hundredths of the usual. Hair, ears, a jaw and a collar tell who it is. */
const HEAD_INTEREST = 140;
/** On a cheek a line reads as age or a scar, so only a beard, spectacles or a bold marking get through. */
const FACE_INTEREST = 24;
const SKIN_INTEREST = 45;
/** How far from the cheeks' colour skin may be. */
const SKIN_GAP = { tone: 22, hue: 14 };
const PET_FACE_INTEREST = 70;
/** Light on the rim, or a little background, would give the silhouette an echo. */
const RIM_SHARE = 0.35;
const RIM_COVER = 0.98;
/** A head's radius in the face's height or in spans between the eyes, and how much of each is face. */
const PERSON = { head: 0.9, face: 0.93 };
const PET = { head: 2.4, face: 0.9 };

const circle = (centre: Point, radiusPx: number): Point[] =>
  ringOfOval({ centre, way: { x: 1, y: 0 }, halfWidthPx: radiusPx, halfHeightPx: radiusPx });

/** A bald crown, a neck and ears are skin by their colour. Fair hair may be taken for it, so it is not shut out. */
function markSkin(study: Study, face: Face, values: Uint8Array): Task<void> {
  const { width, height, coarseTone, fineHues } = study;
  const cheeks = cheeksOf(face);
  const [tone, red, yellow] = [coarseTone, ...fineHues].map(
    (field) => sumOf(cheeks.map(({ x, y }) => valueAt(field, x, y))) / 2,
  );
  const [tones, reds, yellows] = [coarseTone, ...fineHues].map((field) => field.values);
  return inBands(width, height, (top, bottom) => {
    for (let i = top * width, end = bottom * width; i < end; i++) {
      if (values[i] !== HEAD_INTEREST || Math.abs(tones[i] - tone) > SKIN_GAP.tone) continue;
      if (Math.abs(reds[i] - red) + Math.abs(yellows[i] - yellow) < SKIN_GAP.hue) values[i] = SKIN_INTEREST;
    }
  });
}

/** How much a line at each pixel says about who this is, in hundredths of the usual. */
export function* mapInterest(study: Study, people: Face[], pets: Oval[]): Task<Uint8Array> {
  const { width, height, coarseCover } = study;
  const values = new Uint8Array(width * height).fill(100);
  const paint = (ring: Point[], interest: number): void => paintRing({ width, height, values }, ring, interest);
  for (const face of people) {
    paint(circle(centreOf(face.box), PERSON.head * longestSide(face.box)), HEAD_INTEREST);
    yield* markSkin(study, face, values);
  }
  for (const pet of pets) paint(circle(pet.centre, PET.head * pet.halfWidthPx), HEAD_INTEREST);
  for (const pet of pets) paint(circle(pet.centre, PET.face * pet.halfWidthPx), PET_FACE_INTEREST);
  for (const { nose, lines } of people)
    paint(
      lines.oval.map((point) => pointBetween(nose, point, PERSON.face)),
      FACE_INTEREST,
    );
  const covers = coarseCover.values;
  yield* inBands(width, height, (top, bottom) => {
    for (let i = top * width, end = bottom * width; i < end; i++) if (covers[i] < RIM_COVER) values[i] *= RIM_SHARE;
  });
  return values;
}
