import { joinBounds, longestSide, type Bounds } from '../lib/geometry/bounds';
import type { Point } from '../lib/geometry/point';
import { pointBetween } from '../lib/geometry/vectors';
import { boundsOfPicture } from '../lib/raster/picture';
import type { SizePx } from '../lib/raster/resample';
import type { Face } from './face';
import { mapMarks, pairEyes, petEyes, type FaceMarks } from './face-marks';
import { pointOfPlace, reframed, WHOLE_SOURCE } from './source-place';

/** Round a person's face, in face heights: room for hair, and for the neck and a collar. */
const PERSON_MARGINS = { side: 0.42, above: 0.5, below: 0.45 };
/** From the middle of a pair of eyes, in their distance: room for a pet's ears and muzzle. */
const PET_MARGINS = { side: 2.1, above: 2.3, below: 2.3 };

function widened({ minX, minY, maxX, maxY }: Bounds, unit: number, margins: typeof PET_MARGINS): Bounds {
  const { side, above, below } = margins;
  return { minX: minX - side * unit, minY: minY - above * unit, maxX: maxX + side * unit, maxY: maxY + below * unit };
}

function headOfFace({ box }: Face): Bounds {
  return widened(box, longestSide(box), PERSON_MARGINS);
}

function headOfPet({ eyes: [left, right = left], spanPx }: { eyes: Point[]; spanPx: number }): Bounds {
  const { x, y } = pointBetween(left, right, 0.5);
  return widened({ minX: x, minY: y, maxX: x, maxY: y }, spanPx, PET_MARGINS);
}

/** The "Head only" crop, round every head, in places of the source. Nothing when no face or eye is known. */
export function headCrop(marks: FaceMarks, source: SizePx): Bounds | undefined {
  const frame = boundsOfPicture(source);
  const marksPx = mapMarks(marks, (place) => pointOfPlace(place, frame));
  const heads = [...marksPx.faces.map(headOfFace), ...pairEyes(petEyes(marksPx), source).map(headOfPet)];
  if (heads.length === 0) return undefined;
  const { minX, minY, maxX, maxY } = reframed(joinBounds(heads), frame, WHOLE_SOURCE);
  return { minX: Math.max(0, minX), minY: Math.max(0, minY), maxX: Math.min(1, maxX), maxY: Math.min(1, maxY) };
}
