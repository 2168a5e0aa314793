import type { CutOut } from '../../design/cut-out';
import type { Grid } from '../../lib/raster/grid';
import { type Picture } from '../../lib/raster/picture';
import { framedLike, pictureWithin } from '../../lib/raster/subject-bounds';
import { inBands, type Task } from '../../lib/tasks/task';
import { askSaliency } from './ask-saliency';
import { cutBySaliency } from './cut-by-saliency';
import { insideBorder } from './photo-border';

const STEP = 'Finding the subject';

function* alphaOf({ width, height, rgba }: Picture): Task<Grid<Uint8Array>> {
  const values = new Uint8Array(width * height);
  yield* inBands(width, height, (top, bottom) => {
    for (let i = top * width, end = bottom * width; i < end; i++) values[i] = rgba[4 * i + 3];
  });
  return { width, height, values };
}

export function* withAlpha({ width, height, rgba: source }: Picture, { values }: Grid<Uint8Array>): Task<Picture> {
  const rgba = new Uint8Array(source);
  yield* inBands(width, height, (top, bottom) => {
    for (let i = top * width, end = bottom * width; i < end; i++) rgba[4 * i + 3] = values[i];
  });
  return { width, height, rgba };
}

/** Finds a photo's subject with the saliency model, or more roughly without it. */
export function* cutWithModel(
  picture: Picture,
  reframe: (part: Picture) => Picture,
): Task<Pick<CutOut, 'method' | 'mask' | 'modelFailure'>> {
  const insidePx = insideBorder(picture);
  const photo = pictureWithin(picture, insidePx);
  const saliency = yield* askSaliency(photo, STEP);
  yield { step: STEP, fraction: 0.85 };
  const subject = yield* cutBySaliency(photo, saliency);
  const mask = yield* alphaOf(reframe(framedLike(picture, subject ?? photo, insidePx)));
  return saliency.failure === undefined
    ? { method: 'model', mask }
    : { method: 'plain', mask, modelFailure: saliency.failure };
}
