import type { Picture } from '../../lib/raster/picture';
import { resamplePicture, sizeWithLongestSide } from '../../lib/raster/resample';
import { pictureWithin } from '../../lib/raster/subject-bounds';
import type { Task } from '../../lib/tasks/task';
import { MARGIN_PX, paddedSize } from './label-map';

/** The picture at this longest side, framed as a label map is. */
export function* workingPicture(subject: Picture, sidePx: number): Task<Picture> {
  const scaled = yield* resamplePicture(subject, sizeWithLongestSide(subject, sidePx));
  const { width, height } = paddedSize(scaled);
  return pictureWithin(scaled, {
    minX: -MARGIN_PX,
    minY: -MARGIN_PX,
    maxX: width - MARGIN_PX,
    maxY: height - MARGIN_PX,
  });
}
