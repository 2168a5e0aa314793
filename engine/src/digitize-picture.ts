import type { Artwork } from './model/artwork';
import type { DigitizeOptions } from './model/digitize-options';
import { InputError } from './model/input-error';
import type { Picture } from './model/picture';
import { paintPhoto } from './painting/paint-photo';
import { pictureWithin, subjectBounds } from './picture/subject-bounds';
import type { Task } from './tasks/task';
import { traceShapes } from './trace/trace-shapes';

/** Turns a picture whose alpha marks the subject into what to sew. */
export function* digitizePicture(subject: Picture, options: DigitizeOptions): Task<Artwork> {
  const bounds = yield* subjectBounds(subject);
  if (!bounds) throw new InputError('Nothing to stitch: the picture has no subject.');
  const cropped = pictureWithin(subject, bounds);
  return yield* options.style === 'photo' ? paintPhoto(cropped, options) : traceShapes(cropped, options);
}
