import type { FaceMarks } from '../../design/face-marks';
import { centreOf, distanceToBounds, longestSide } from '../../lib/geometry/bounds';
import { distanceBetween, type Point } from '../../lib/geometry/point';

/** Round an animal's eyes an edge counts up to this many times as much, over this many of their distances. */
const PET_FACE_INTEREST = 2.2;
const PET_FACE_SPANS = 1.2;
/** One eye says nothing of a head's size, so it is taken to be this share of the design from the other. */
const LONE_EYE_SPAN_SHARE = 0.12;
/** On a person's cheeks and brow a line reads as age or a scar, so only a beard or spectacles get through. */
const SKIN_INTEREST = 0.45;
/** Hair, ears and a collar tell who it is. In heights of the face. */
const HEAD_INTEREST = 1.4;
const HEAD_REACH = 0.9;
const SKIN_REACH = 0.36;

/** How much a line or a mark at each point says about who this is, where 1 is usual. */
export function interestMap({ faces, eyes }: FaceMarks, sidePx: number): (point: Point) => number {
  const petEyes = eyes.filter((eye) => faces.every(({ box }) => distanceToBounds(box, eye) > 0));
  const pets = petEyes.map((eye) => {
    const spans = petEyes.filter((other) => other !== eye).map((other) => distanceBetween(eye, other));
    const spanPx = spans.length > 0 ? Math.min(...spans) : LONE_EYE_SPAN_SHARE * sidePx;
    return { centre: { x: eye.x, y: eye.y + spanPx / 3 }, reachPx: PET_FACE_SPANS * spanPx };
  });
  const people = faces.map(({ box }) => ({ centre: centreOf(box), heightPx: longestSide(box) }));
  return (point) => {
    let interest = 1;
    for (const { centre, heightPx } of people) {
      const reach = distanceBetween(centre, point) / heightPx;
      if (reach < SKIN_REACH) return SKIN_INTEREST;
      if (reach < HEAD_REACH) interest = HEAD_INTEREST;
    }
    for (const { centre, reachPx } of pets) {
      const share = distanceBetween(centre, point) / reachPx;
      interest = Math.max(interest, 1 + (PET_FACE_INTEREST - 1) / (1 + share ** 4));
    }
    return interest;
  };
}
