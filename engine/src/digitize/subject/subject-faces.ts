import type { CutOut } from '../../design/cut-out';
import { faceMarks, mapFace, mapMarks, type FaceMarks } from '../../design/face-marks';
import type { Note } from '../../design/note';
import type { PictureRecipe } from '../../design/recipe';
import { placeOfPoint, pointOfPlace, reframed, WHOLE_SOURCE } from '../../design/source-place';
import { longestSide, type Bounds } from '../../lib/geometry/bounds';
import type { Point } from '../../lib/geometry/point';
import { boundsOfPicture, type Picture } from '../../lib/raster/picture';
import { pictureWithin, SUBJECT_ALPHA } from '../../lib/raster/subject-bounds';
import type { Task } from '../../lib/tasks/task';
import { findFaces } from './find-faces';

/** Under this, from forehead to chin, an eye is a stitch or two and the likeness is gone. */
const LEAST_FACE_MM = 25;

/** Adds the faces of a photo's people, looking only within the crop. */
export function* withFaces(cutOut: CutOut, source: Picture, cropPx: Bounds): Task<CutOut> {
  // A model that has just stalled would keep the user waiting a second time.
  if (cutOut.style !== 'photo' || cutOut.modelFailure) return cutOut;
  const toPlace = ({ x, y }: Point): Point =>
    placeOfPoint({ x: x + cropPx.minX, y: y + cropPx.minY }, boundsOfPicture(source));
  const faces = yield* findFaces(pictureWithin(source, cropPx));
  return { ...cutOut, faces: faces.map((face) => mapFace(face, toPlace)) };
}

/** The faces and eyes that lie on the subject, in its pixels. `sourcePx` is where the whole source lies in those. */
export function subjectFaces(subject: Picture, sourcePx: Bounds, cutOut: CutOut, recipe: PictureRecipe): FaceMarks {
  const { width, height, rgba } = subject;
  const isOnSubject = ({ x, y }: Point): boolean =>
    x >= 0 &&
    y >= 0 &&
    x < width &&
    y < height &&
    rgba[4 * (Math.floor(y) * width + Math.floor(x)) + 3] >= SUBJECT_ALPHA;
  const { faces, eyes } = mapMarks(faceMarks(cutOut.faces, recipe.eyes), (place) => pointOfPlace(place, sourcePx));
  return { faces: faces.filter(({ nose }) => isOnSubject(nose)), eyes: eyes.filter(isOnSubject) };
}

/** Warns of the smallest face, when it is too small to be known. */
export function smallFaceNotes({ faces }: FaceMarks, sourcePx: Bounds, pixelMm: number): Note[] {
  const [smallest] = faces.map(({ box }) => box).sort((a, b) => longestSide(a) - longestSide(b));
  const faceMm = smallest ? longestSide(smallest) * pixelMm : Infinity;
  if (faceMm >= LEAST_FACE_MM) return [];
  const measure = `${faces.length > 1 ? 'A' : 'The'} face is only ${Math.floor(faceMm)} mm tall`;
  const message = `${measure}, and under ${LEAST_FACE_MM} mm it loses its likeness. Crop to the head, or make the design larger.`;
  return [{ message, around: reframed(smallest, sourcePx, WHOLE_SOURCE) }];
}
