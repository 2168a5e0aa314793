import type { Bounds } from '../geometry/bounds';
import { InputError } from '../model/input-error';
import type { Picture } from '../model/picture';
import { pictureWithin, subjectBounds } from '../picture/subject-bounds';
import { resamplePicture } from '../raster/resample';
import type { Task } from '../tasks/task';
import type { CutOut } from './cut-out';
import { applyTouchUps, type TouchUp } from './touch-ups';

/** The user's changes to a cut-out, as plain data. */
export interface SubjectEdits {
  /** From 0 to 1 across and down the whole source picture. */
  crop?: Bounds;
  touchUps?: TouchUp[];
}

/** What gets digitized: a picture whose alpha marks the subject, trimmed to it. */
export interface Subject extends Picture {
  /** Its longest side in the source, before any enlarging. */
  sourceSidePx: number;
}

/** A smaller subject is enlarged, so that its pixels do not become steps in the outline. */
const SMOOTH_SIDE_PX = 240;

function cropped(picture: Picture, crop: Bounds): Picture {
  const { width, height } = picture;
  const edge = (share: number, lengthPx: number): number => Math.round(Math.max(0, Math.min(1, share)) * lengthPx);
  const [minX, minY] = [edge(crop.minX, width), edge(crop.minY, height)];
  const [maxX, maxY] = [Math.max(minX, edge(crop.maxX, width)), Math.max(minY, edge(crop.maxY, height))];
  return pictureWithin(picture, { minX, minY, maxX, maxY });
}

function nothingToStitch({ method }: CutOut, { crop, touchUps }: SubjectEdits): InputError {
  if (crop || touchUps?.length) return new InputError('Nothing to stitch: the crop and touch-ups leave no subject.');
  if (method === 'untouched' || method === 'transparency')
    return new InputError('Nothing to stitch: the picture is empty.');
  return new InputError(
    'Nothing to stitch: the picture is all background. Keep the background, or use another picture.',
  );
}

/** Doubling again and again rounds the corners that one large interpolation would leave. */
function* enlarged(picture: Picture, bounds: Bounds): Task<Picture> {
  let larger = pictureWithin(picture, {
    minX: Math.max(0, bounds.minX - 1),
    minY: Math.max(0, bounds.minY - 1),
    maxX: Math.min(picture.width, bounds.maxX + 1),
    maxY: Math.min(picture.height, bounds.maxY + 1),
  });
  while (Math.max(larger.width, larger.height) < 1.5 * SMOOTH_SIDE_PX) {
    larger = yield* resamplePicture(larger, { width: 2 * larger.width, height: 2 * larger.height });
  }
  return larger;
}

/** Applies the touch-ups and the crop. Throws an InputError when that leaves nothing to stitch. */
export function* makeSubject(source: Picture, cutOut: CutOut, edits: SubjectEdits = {}): Task<Subject> {
  const touchedUp = yield* applyTouchUps(source, cutOut, edits.touchUps ?? []);
  const picture = edits.crop ? cropped(touchedUp, edits.crop) : touchedUp;
  const bounds = yield* subjectBounds(picture);
  if (!bounds) throw nothingToStitch(cutOut, edits);
  const sourceSidePx = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
  const subject = sourceSidePx < SMOOTH_SIDE_PX ? yield* enlarged(picture, bounds) : pictureWithin(picture, bounds);
  return { ...subject, sourceSidePx };
}
