import type { Bounds } from '../geometry/bounds';
import { InputError } from '../model/input-error';
import type { Picture } from '../model/picture';
import { pictureWithin, subjectBounds } from '../picture/subject-bounds';
import type { Task } from '../tasks/task';
import type { CutOut } from './cut-out';
import { applyTouchUps, type TouchUp } from './touch-ups';

/** The user's changes to a cut-out, as plain data. */
export interface SubjectEdits {
  /** From 0 to 1 across and down the whole source picture. */
  crop?: Bounds;
  touchUps?: TouchUp[];
}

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

/** Applies the touch-ups and the crop, and trims to what is left. Throws an InputError when that is nothing. */
export function* makeSubject(source: Picture, cutOut: CutOut, edits: SubjectEdits = {}): Task<Picture> {
  const touchedUp = yield* applyTouchUps(source, cutOut, edits.touchUps ?? []);
  const picture = edits.crop ? cropped(touchedUp, edits.crop) : touchedUp;
  const bounds = yield* subjectBounds(picture);
  if (!bounds) throw nothingToStitch(cutOut, edits);
  return pictureWithin(picture, bounds);
}
