import { liftInk } from '../drawing/lift-ink';
import type { Bounds } from '../geometry/bounds';
import type { Picture, PictureStyle } from '../model/picture';
import { detectStyle } from '../picture/detect-style';
import { pictureWithin } from '../picture/subject-bounds';
import { resamplePicture } from '../raster/resample';
import type { Task } from '../tasks/task';
import { cutByColour } from './cut-by-colour';
import { cutBySaliency } from './cut-by-saliency';
import { findBackdrop } from './find-backdrop';
import { subjectShare } from './pixels';
import { plainSaliency } from './plain-saliency';
import { MODEL_SIDE_PX, type SaliencyModel } from './saliency-model';
import { contentBounds } from './screenshot-bars';

export const STYLE_CHOICES = ['auto', 'logo', 'drawing', 'photo'] as const;
export type StyleChoice = (typeof STYLE_CHOICES)[number];

export interface CutOutOptions {
  style: StyleChoice;
  removeBackground: boolean;
  model: SaliencyModel;
  /** Runs each engine task, with the caller's progress and cancelling. */
  run: <Result>(task: Task<Result>) => Promise<Result>;
}

export interface CutOut {
  style: PictureStyle;
  /** `plain` is the stand-in for a model that could not run. */
  method: 'untouched' | 'transparency' | 'colour' | 'ink' | 'model' | 'plain';
  /** Framed like the source. Its alpha marks the subject. */
  picture: Picture;
}

const STEP = 'Removing the background';
/** Fewer clear pixels than this are an accident of some editor, not an outline. */
const LEAST_CLEAR_SHARE = 0.002;

/** A cut-out of the picture's content, or without a method when that takes the model. */
type Attempt = Omit<CutOut, 'method'> & Partial<CutOut>;

function* styleOf(picture: Picture, choice: StyleChoice): Task<PictureStyle> {
  return choice === 'auto' ? yield* detectStyle(picture) : choice;
}

function* cutWithoutModel(picture: Picture, choice: StyleChoice, isTransparent: boolean): Task<Attempt> {
  yield { step: STEP, fraction: 0 };
  const backdrop = isTransparent ? undefined : findBackdrop(picture);
  yield;
  // A checkerboard only imitates transparency, and would mislead the choice of style.
  const seen = backdrop?.squarePx ? yield* cutByColour(picture, backdrop) : picture;
  const style = yield* styleOf(seen, choice);
  yield { step: STEP, fraction: 0.3 };
  if (style === 'drawing') return { style, method: 'ink', picture: yield* liftInk(seen) };
  if (isTransparent) return { style, method: 'transparency', picture };
  if (seen !== picture) return { style, method: 'colour', picture: seen };
  if (backdrop && style === 'logo') {
    return { style, method: 'colour', picture: yield* cutByColour(picture, backdrop) };
  }
  return { style, picture };
}

function* reporting<Result>(fraction: number, task: Task<Result>): Task<Result> {
  yield { step: 'Finding the subject', fraction };
  return yield* task;
}

async function cutWithModel({ style, picture }: Attempt, { model, run }: CutOutOptions): Promise<CutOut> {
  const square = await run(reporting(0.4, resamplePicture(picture, { width: MODEL_SIDE_PX, height: MODEL_SIDE_PX })));
  const answer = await model(square.rgba).catch(() => undefined);
  const saliency = answer ?? (await run(reporting(0.6, plainSaliency(square))));
  const cut = await run(reporting(0.8, cutBySaliency(picture, square, saliency)));
  return { style, method: answer ? 'model' : 'plain', picture: cut };
}

function framedLike(source: Picture, part: Picture, { minX, minY }: Bounds): Picture {
  if (part.width === source.width && part.height === source.height) return part;
  return pictureWithin(part, { minX: -minX, minY: -minY, maxX: source.width - minX, maxY: source.height - minY });
}

/** Settles a picture's style and tells its subject from its background. Crop and touch-ups come after, in `makeSubject`. */
export async function cutOut(source: Picture, options: CutOutOptions): Promise<CutOut> {
  const { style, removeBackground, run } = options;
  if (!removeBackground) return { style: await run(styleOf(source, style)), method: 'untouched', picture: source };
  const isTransparent = subjectShare(source) < 1 - LEAST_CLEAR_SHARE;
  const bounds = isTransparent ? { minX: 0, minY: 0, maxX: source.width, maxY: source.height } : contentBounds(source);
  const attempt = await run(cutWithoutModel(pictureWithin(source, bounds), style, isTransparent));
  const { method } = attempt;
  const cut = method ? { ...attempt, method } : await cutWithModel(attempt, options);
  return { ...cut, picture: framedLike(source, cut.picture, bounds) };
}
