import { kindOfChoice } from '../../design/choices';
import type { CutOut } from '../../design/cut-out';
import type { PictureRecipe } from '../../design/recipe';
import { hexOfRgb } from '../../lib/colour/lab';
import { boundsOfPicture, type Picture } from '../../lib/raster/picture';
import { framedLike, pictureWithin } from '../../lib/raster/subject-bounds';
import { rememberEach } from '../../lib/tasks/remember';
import type { Task } from '../../lib/tasks/task';
import { detectStyle } from '../kind/detect-style';
import { liftInk } from '../paper/lift-ink';
import { subjectShare } from '../picture/pixels';
import { cutByColour } from './cut-by-colour';
import { cutWithModel, withAlpha } from './cut-with-model';
import { findBackdrop, type Backdrop } from './find-backdrop';
import { contentBounds } from './screenshot-bars';

const STEP = 'Removing the background';
/** Fewer clear pixels than this are an accident of some editor, not an outline. */
const LEAST_CLEAR_SHARE = 0.002;

interface Content {
  /** The picture without a screenshot's bars, and without a checkerboard that only imitates transparency. */
  seen: Picture;
  isTransparent: boolean;
  backdrop?: Backdrop;
  /** Frames a picture of `seen`'s size like the whole one. */
  reframe: (part: Picture) => Picture;
}

const lastContent = rememberEach<Content>();

function contentOf(picture: Picture): Task<Content> {
  return lastContent(picture, [], () => findContent(picture));
}

function* findContent(picture: Picture): Task<Content> {
  const isTransparent = subjectShare(picture) < 1 - LEAST_CLEAR_SHARE;
  const bounds = isTransparent ? boundsOfPicture(picture) : contentBounds(picture);
  const inside = pictureWithin(picture, bounds);
  const backdrop = isTransparent ? undefined : findBackdrop(inside);
  yield;
  const seen = backdrop?.squarePx ? yield* cutByColour(inside, backdrop) : inside;
  return { seen, isTransparent, backdrop, reframe: (part) => framedLike(picture, part, bounds) };
}

/** Settles a picture's style, and how its subject is told from its background. */
export function* decideCutOut(picture: Picture, recipe: PictureRecipe): Task<Omit<CutOut, 'madeFor'>> {
  yield { step: STEP, fraction: 0 };
  const content = recipe.removeBackground ? yield* contentOf(picture) : undefined;
  const kind = kindOfChoice(recipe.style);
  const style = kind === 'auto' ? yield* detectStyle(content?.seen ?? picture) : kind;
  if (!content) return { style, method: 'untouched' };
  const { seen, isTransparent, backdrop } = content;
  yield { step: STEP, fraction: 0.3 };
  if (style === 'drawing') return { style, method: 'ink' };
  if (isTransparent) return { style, method: 'transparency' };
  // The model looks for one salient thing, so it would drop lettering and bands from flat art.
  if (backdrop?.squarePx) return { style, method: 'colour' };
  if (style === 'logo') return { style, method: 'colour', groundRgb: backdrop && hexOfRgb(...backdrop.light) };
  return { style, ...(yield* cutWithModel(seen, content.reframe)) };
}

/** The picture with its background cleared, as a cut-out says. */
export function* liftSubject(picture: Picture, { method, mask }: CutOut): Task<Picture> {
  if (mask) return yield* withAlpha(picture, mask);
  if (method !== 'ink' && method !== 'colour') return picture;
  const { seen, backdrop, reframe } = yield* contentOf(picture);
  if (method === 'ink') return reframe(yield* liftInk(seen));
  return reframe(backdrop && !backdrop.squarePx ? yield* cutByColour(seen, backdrop) : seen);
}
