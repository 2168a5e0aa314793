import type { Artwork } from '../design/artwork';
import type { CutOut } from '../design/cut-out';
import type { HoopField } from '../design/design';
import { DEFAULT_SIZE_MM } from '../design/digitize-limits';
import { startingSizeMm } from '../design/fit';
import type { PictureRecipe } from '../design/recipe';
import { reframed } from '../design/source-place';
import { longestSide, transformBounds } from '../lib/geometry/bounds';
import { boundsOfPicture, type Picture } from '../lib/raster/picture';
import { portion, type Task } from '../lib/tasks/task';
import { boldInk } from './ink/drawing-notes';
import { traceDrawing } from './ink/trace-drawing';
import { traceLogo } from './logo/trace-logo';
import { drawOutline } from './outline/draw-outline';
import { paintPhoto } from './photo/paint-photo';
import { findSubject, trimSubject } from './subject/subject';
import { smallFaceNotes, subjectFaces } from './subject/subject-faces';
import { subjectNotes } from './subject/subject-notes';
import { missingNotes } from './trace/missing-notes';

const SUBJECT_SHARE = 0.4;

export interface PictureRequest {
  picture: Picture;
  recipe: PictureRecipe;
  /** The last one. It is used again if it was made for the same choices. */
  cutOut?: CutOut;
  /** Sizes a picture whose recipe has no size. */
  hoop?: HoopField;
}

/** Crops a picture, finds its subject and turns that into Parts. */
export function* digitizePicture(request: PictureRequest): Task<{ artwork: Artwork; cutOut: CutOut }> {
  const { picture, recipe, hoop } = request;
  const found = yield* portion(0, SUBJECT_SHARE, findSubject(request));
  const { cutOut } = found;
  const { subject, boundsPx } = yield* trimSubject(found, recipe);
  const sizeMm = recipe.sizeMm ?? (hoop ? startingSizeMm(subject.width / subject.height, hoop) : DEFAULT_SIZE_MM);
  const sourcePx = transformBounds(boundsOfPicture(picture), { x: boundsPx.minX, y: boundsPx.minY }, 1);
  const marks = subjectFaces(subject, sourcePx, cutOut, recipe);
  const options = { style: cutOut.style, sizeMm, threadCount: recipe.threadCount, groundRgb: cutOut.groundRgb, marks };
  const digitize = (): Task<Artwork> => {
    if (recipe.style === 'outline') return drawOutline(subject, options, recipe);
    if (cutOut.style === 'photo') return paintPhoto(subject, options, recipe);
    // A drawing that keeps its paper is flat art like any other.
    if (cutOut.method === 'ink') return traceDrawing(found.picture, boundsPx, options);
    return traceLogo(subject, { ...options, sourcePx });
  };
  const made = yield* portion(SUBJECT_SHARE, 1, digitize());
  const artwork = {
    ...made,
    frameMm: reframed(boundsOfPicture(picture), boundsPx, made.frameMm),
    finishedSideMm: sizeMm,
    notes: [
      ...subjectNotes(subject, cutOut, sizeMm),
      ...smallFaceNotes(marks, sourcePx, sizeMm / longestSide(boundsPx)),
      ...made.notes,
    ],
  };
  if (artwork.kind === 'shapes' && recipe.style !== 'outline')
    artwork.notes.push(
      ...(yield* missingNotes(cutOut.method === 'ink' ? boldInk(found.picture) : found.picture, artwork)),
    );
  return { artwork, cutOut };
}
