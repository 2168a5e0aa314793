import type { Face } from '../../design/face';
import { centreOf, longestSide } from '../../lib/geometry/bounds';
import type { Point } from '../../lib/geometry/point';
import { pointBetween } from '../../lib/geometry/vectors';
import { ringOfOval, type Oval } from './ovals';
import { paintRing, type Study } from './study';

/** In hundredths of the usual. Hair, ears, a jaw and a collar tell who it is. */
const HEAD_INTEREST = 140;
/** On a cheek a line reads as age or a scar, so only a beard, spectacles or a bold marking get through. */
const SKIN_INTEREST = 35;
const PET_FACE_INTEREST = 70;
/** Light on the rim, or a little background, would give the silhouette an echo. */
const RIM_INTEREST = 0.3;
const RIM_COVER = 0.98;
/** A head's radius in the face's height or in spans between the eyes, and how much of each is face. */
const PERSON = { head: 0.9, face: 0.93 };
const PET = { head: 2.4, face: 0.9 };

const circle = (centre: Point, radiusPx: number): Point[] =>
  ringOfOval({ centre, way: { x: 1, y: 0 }, halfWidthPx: radiusPx, halfHeightPx: radiusPx });

/** How much a line at each point says about who this is, where 1 is usual. */
export function interestMap(study: Study, people: Face[], pets: Oval[]): (point: Point) => number {
  const { width, height, coarseCover } = study;
  const map = { width, height, values: new Uint8Array(width * height).fill(100) };
  for (const { box } of people) paintRing(map, circle(centreOf(box), PERSON.head * longestSide(box)), HEAD_INTEREST);
  for (const pet of pets) paintRing(map, circle(pet.centre, PET.head * pet.halfWidthPx), HEAD_INTEREST);
  for (const pet of pets) paintRing(map, circle(pet.centre, PET.face * pet.halfWidthPx), PET_FACE_INTEREST);
  for (const { nose, lines } of people) {
    paintRing(
      map,
      lines.oval.map((point) => pointBetween(nose, point, PERSON.face)),
      SKIN_INTEREST,
    );
  }
  return ({ x, y }) => {
    const at = (y | 0) * width + (x | 0);
    return (map.values[at] / 100) * (coarseCover.values[at] < RIM_COVER ? RIM_INTEREST : 1);
  };
}
