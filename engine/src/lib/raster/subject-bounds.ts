import type { Bounds } from '../geometry/bounds';
import { inBands, type Task } from '../tasks/task';
import type { Picture } from './picture';

/** A pixel belongs to the subject from this alpha up. */
export const SUBJECT_ALPHA = 128;

/** The box around the subject in pixel edges, or nothing when every pixel is clear. */
export function* subjectBounds(picture: Picture): Task<Bounds | undefined> {
  const bounds = { minX: picture.width, minY: picture.height, maxX: 0, maxY: 0 };
  yield* inBands(picture.width, picture.height, (top, bottom) => {
    for (let y = top; y < bottom; y++) includeRow(picture, y, bounds);
  });
  return bounds.maxX > 0 ? bounds : undefined;
}

function includeRow({ width, rgba }: Picture, y: number, bounds: Bounds): void {
  const least = SUBJECT_ALPHA;
  const start = 4 * y * width + 3;
  const end = start + 4 * width;
  let first = start;
  while (first < end && rgba[first] < least) first += 4;
  if (first === end) return;
  let last = end - 4;
  for (const known = start + 4 * bounds.maxX; last >= known && rgba[last] < least;) last -= 4;
  bounds.minX = Math.min(bounds.minX, (first - start) / 4);
  bounds.maxX = Math.max(bounds.maxX, (last - start) / 4 + 1);
  bounds.minY = Math.min(bounds.minY, y);
  bounds.maxY = y + 1;
}

/** The pixels inside `bounds`. Whatever lies beyond the picture comes out clear. */
export function pictureWithin(picture: Picture, { minX, minY, maxX, maxY }: Bounds): Picture {
  const width = maxX - minX;
  const height = maxY - minY;
  const rgba = new Uint8Array(4 * width * height);
  const left = Math.max(0, minX);
  const right = Math.min(picture.width, maxX);
  for (let y = Math.max(0, minY); y < Math.min(picture.height, maxY); y++) {
    const row = picture.rgba.subarray(4 * (y * picture.width + left), 4 * (y * picture.width + right));
    rgba.set(row, 4 * ((y - minY) * width + left - minX));
  }
  return { width, height, rgba };
}

/** Puts `part`, which was taken from `bounds` of `whole`, back in its place, with all around it clear. */
export function framedLike(whole: Picture, part: Picture, { minX, minY }: Bounds): Picture {
  if (part.width === whole.width && part.height === whole.height) return part;
  return pictureWithin(part, { minX: -minX, minY: -minY, maxX: whole.width - minX, maxY: whole.height - minY });
}
