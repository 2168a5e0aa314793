import { outlineBounds, TOO_THIN } from '../../design/painting-outline';
import { reframed } from '../../design/source-place';
import { longestSide, type Bounds } from '../../lib/geometry/bounds';
import { InputError } from '../../lib/input-error';
import type { Grid } from '../../lib/raster/grid';
import { boundsOfPicture, type Picture } from '../../lib/raster/picture';
import { resamplePicture, sizeWithLongestSide } from '../../lib/raster/resample';
import { pictureWithin, subjectBounds } from '../../lib/raster/subject-bounds';
import type { Task } from '../../lib/tasks/task';
import { findOutline } from './find-outline';

/** About one thread's width. */
const PIXEL_MM = 0.25;
const LEAST_SIDE_PX = 200;
const MOST_SIDE_PX = 900;
/** Clear pixels around the subject, so that loops over it may look at neighbours unchecked. */
const BORDER_PX = 4;
const SPECK_MM2 = 2;
/** If the subject without its specks fills less of the frame than this, it is framed again. */
const LEAST_FILL = 0.85;

export interface FramedSubject {
  picture: Picture;
  outline: Grid<Uint8Array>;
  /** The box around the silhouette, in pixels. */
  bounds: Bounds;
  /** Where the whole of the picture that was framed lies, in pixels. */
  subjectPx: Bounds;
  pixelMm: number;
}

function* frameBox(subject: Picture, box: Bounds, sidePx: number, sizeMm: number): Task<FramedSubject> {
  const cropped = pictureWithin(subject, box);
  const scaled = yield* resamplePicture(cropped, sizeWithLongestSide(cropped, sidePx));
  const [maxX, maxY] = [scaled.width + BORDER_PX, scaled.height + BORDER_PX];
  const picture = pictureWithin(scaled, { minX: -BORDER_PX, minY: -BORDER_PX, maxX, maxY });
  const outline = yield* findOutline(picture, SPECK_MM2 * (sidePx / sizeMm) ** 2);
  const bounds = yield* outlineBounds(outline);
  if (longestSide(bounds) <= 0) throw new InputError(TOO_THIN);
  const subjectPx = reframed(boundsOfPicture(subject), box, { minX: BORDER_PX, minY: BORDER_PX, maxX, maxY });
  return { picture, outline, bounds, subjectPx, pixelMm: sizeMm / longestSide(bounds) };
}

/** Crops a picture to its subject, at about a pixel a thread when its longest side is `sizeMm`. */
export function* frameSubject(subject: Picture, sizeMm: number): Task<FramedSubject> {
  const box = yield* subjectBounds(subject);
  if (!box) throw new InputError(TOO_THIN);
  const sidePx = Math.round(Math.min(MOST_SIDE_PX, Math.max(LEAST_SIDE_PX, sizeMm / PIXEL_MM)));
  const sourcePerPx = longestSide(box) / sidePx;
  const framed = yield* frameBox(subject, box, sidePx, sizeMm);
  if (longestSide(framed.bounds) >= LEAST_FILL * sidePx) return framed;
  const { minX, minY, maxX, maxY } = framed.bounds;
  const tighter = {
    minX: box.minX + Math.floor((minX - BORDER_PX) * sourcePerPx),
    minY: box.minY + Math.floor((minY - BORDER_PX) * sourcePerPx),
    maxX: box.minX + Math.ceil((maxX - BORDER_PX) * sourcePerPx),
    maxY: box.minY + Math.ceil((maxY - BORDER_PX) * sourcePerPx),
  };
  return yield* frameBox(subject, tighter, sidePx, sizeMm);
}
