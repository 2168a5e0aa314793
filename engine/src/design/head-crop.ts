import { distanceToBounds, joinBounds, longestSide, type Bounds } from '../lib/geometry/bounds';
import { distanceBetween, type Point } from '../lib/geometry/point';
import { boundsOfPicture } from '../lib/raster/picture';
import type { SizePx } from '../lib/raster/resample';
import type { Face } from './face';
import { mapMarks, type FaceMarks } from './face-marks';
import { pointOfPlace, reframed, WHOLE_SOURCE } from './source-place';

/** Round a person's face, in face heights: room for hair, and for the neck and a collar. */
const PERSON_MARGINS = { side: 0.42, above: 0.5, below: 0.45 };
/** From the middle of a pair of eyes, in their distance: room for a pet's ears and muzzle. */
const PET_MARGINS = { side: 2.1, above: 2.3, below: 2.3 };
/** One eye says nothing of a head's size, so a head in profile is taken to have eyes this far apart. */
const LONE_EYE_SPAN_SHARE = 0.11;

function widened({ minX, minY, maxX, maxY }: Bounds, unit: number, margins: typeof PET_MARGINS): Bounds {
  const { side, above, below } = margins;
  return { minX: minX - side * unit, minY: minY - above * unit, maxX: maxX + side * unit, maxY: maxY + below * unit };
}

function headOfFace({ box }: Face): Bounds {
  return widened(box, longestSide(box), PERSON_MARGINS);
}

/** Pairs the nearest eyes first. */
function headsOfEyes(eyes: Point[], loneSpanPx: number): Bounds[] {
  const pairs = eyes.flatMap((a, index) => eyes.slice(index + 1).map((b) => [a, b]));
  const [a, b = a] = pairs.sort((p, q) => distanceBetween(p[0], p[1]) - distanceBetween(q[0], q[1]))[0] ?? eyes;
  if (!a) return [];
  const [x, y] = [(a.x + b.x) / 2, (a.y + b.y) / 2];
  const head = widened({ minX: x, minY: y, maxX: x, maxY: y }, distanceBetween(a, b) || loneSpanPx, PET_MARGINS);
  const others = eyes.filter((eye) => eye !== a && eye !== b);
  return [head, ...headsOfEyes(others, loneSpanPx)];
}

/** The "Head only" crop, round every head, in places of the source. Nothing when no face or eye is known. */
export function headCrop(marks: FaceMarks, source: SizePx): Bounds | undefined {
  const frame = boundsOfPicture(source);
  const { faces, eyes } = mapMarks(marks, (place) => pointOfPlace(place, frame));
  const petEyes = eyes.filter((eye) => faces.every(({ box }) => distanceToBounds(box, eye) > 0));
  const heads = [...faces.map(headOfFace), ...headsOfEyes(petEyes, LONE_EYE_SPAN_SHARE * longestSide(frame))];
  if (heads.length === 0) return undefined;
  const { minX, minY, maxX, maxY } = reframed(joinBounds(heads), frame, WHOLE_SOURCE);
  return { minX: Math.max(0, minX), minY: Math.max(0, minY), maxX: Math.min(1, maxX), maxY: Math.min(1, maxY) };
}
