import type { CutOut } from '../../design/cut-out';
import type { Grid } from '../../lib/raster/grid';
import type { Picture } from '../../lib/raster/picture';
import { resamplePicture } from '../../lib/raster/resample';
import { askModel } from '../../lib/tasks/ask-model';
import { inBands, type Task } from '../../lib/tasks/task';
import { cutBySaliency } from './cut-by-saliency';
import { plainSaliency } from './plain-saliency';

const STEP = 'Finding the subject';
const MODEL_SIDE_PX = 256;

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
  photo: Picture,
  reframe: (part: Picture) => Picture,
): Task<Pick<CutOut, 'method' | 'mask' | 'modelFailure'>> {
  yield { step: STEP, fraction: 0.4 };
  const square = yield* resamplePicture(photo, { width: MODEL_SIDE_PX, height: MODEL_SIDE_PX });
  const reply = yield* askModel('saliency', square.rgba);
  yield { step: STEP, fraction: 0.8 };
  const saliency = 'answer' in reply ? reply.answer : yield* plainSaliency(square);
  const mask = yield* alphaOf(reframe(yield* cutBySaliency(photo, square, saliency)));
  return 'answer' in reply ? { method: 'model', mask } : { method: 'plain', mask, modelFailure: reply.failure };
}
