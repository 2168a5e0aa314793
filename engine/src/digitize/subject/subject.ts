import { kindOfChoice } from '../../design/choices';
import type { CutOut } from '../../design/cut-out';
import type { PictureRecipe } from '../../design/recipe';
import type { Bounds } from '../../lib/geometry/bounds';
import { InputError } from '../../lib/input-error';
import { boundsOfPicture, type Picture } from '../../lib/raster/picture';
import { framedLike, pictureWithin, subjectBounds } from '../../lib/raster/subject-bounds';
import { rememberEach } from '../../lib/tasks/remember';
import type { Task } from '../../lib/tasks/task';
import { decideCutOut, liftSubject } from './cut-out';
import { withFaces } from './subject-faces';
import { applyTouchUps } from './touch-ups';

export interface SubjectRequest {
  picture: Picture;
  recipe: PictureRecipe;
  cutOut?: CutOut;
}

export interface FoundSubject {
  cutOut: CutOut;
  /** Framed like the source, touch-ups applied. Its alpha marks the subject. */
  picture: Picture;
}

function cropPx(picture: Picture, crop?: Bounds): Bounds {
  if (!crop) return boundsOfPicture(picture);
  const { width, height } = picture;
  const edge = (share: number, lengthPx: number): number => Math.round(Math.max(0, Math.min(1, share)) * lengthPx);
  const [minX, minY] = [edge(crop.minX, width), edge(crop.minY, height)];
  const box = { minX, minY, maxX: edge(crop.maxX, width), maxY: edge(crop.maxY, height) };
  if (box.maxX <= minX || box.maxY <= minY) throw nothingLeft();
  return box;
}

function nothingLeft(): InputError {
  return new InputError('Nothing to stitch: the crop and touch-ups leave no subject.');
}

function nothingToStitch({ method }: CutOut, { crop, touchUps }: PictureRecipe): InputError {
  if (crop || touchUps?.length) return nothingLeft();
  if (method === 'untouched' || method === 'transparency')
    return new InputError('Nothing to stitch: the picture is empty.');
  return new InputError(
    'Nothing to stitch: the picture is all background. Keep the background, or use another picture.',
  );
}

const lastLifted = rememberEach<Picture>();

/** Crops first, so that the kind of picture and its subject are judged on what the user kept. */
export function* findSubject({ picture: source, recipe, cutOut: last }: SubjectRequest): Task<FoundSubject> {
  const { style, removeBackground, touchUps = [] } = recipe;
  const box = cropPx(source, recipe.crop);
  const cropped = pictureWithin(source, box);
  const keyOf = (choice: string): string =>
    JSON.stringify([choice, removeBackground, box.minX, box.minY, box.maxX, box.maxY]);
  const kind = kindOfChoice(style);
  const madeFor = keyOf(kind);
  const isStillRight = last?.madeFor === madeFor || (last?.madeFor === keyOf('auto') && last.style === kind);
  const cutOut = isStillRight
    ? last
    : yield* withFaces({ ...(yield* decideCutOut(cropped, recipe)), madeFor }, source, box);
  const lifted = yield* lastLifted(cutOut, [], () => liftSubject(cropped, cutOut));
  const touchedUp = yield* applyTouchUps(source, { ...cutOut, picture: framedLike(source, lifted, box) }, touchUps);
  return { cutOut, picture: touchUps.length > 0 ? framedLike(source, pictureWithin(touchedUp, box), box) : touchedUp };
}

/** The subject alone, and where it lay in the source. Throws an InputError when there is none. */
export function* trimSubject(
  { picture, cutOut }: FoundSubject,
  recipe: PictureRecipe,
): Task<{ subject: Picture; boundsPx: Bounds }> {
  const boundsPx = yield* subjectBounds(picture);
  if (!boundsPx) throw nothingToStitch(cutOut, recipe);
  return { subject: pictureWithin(picture, boundsPx), boundsPx };
}
