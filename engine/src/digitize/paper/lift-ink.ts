import type { Picture } from '../../lib/raster/picture';
import type { Task } from '../../lib/tasks/task';
import { eraseRuling } from './erase-ruling';
import { findPaper } from './find-paper';
import { measureInk } from './measure-ink';
import { withTrueSurface } from './paper-surface';
import { sortMarks } from './sort-marks';

const CELLS_PER_SIDE = 100;

/** Takes a drawing off its paper, whatever size it will be sewn at. The result is coded as mark-codes.ts describes. */
export function* liftInk(picture: Picture): Task<Picture> {
  yield { step: 'Removing the paper', fraction: 0 };
  const paper = yield* findPaper(picture, CELLS_PER_SIDE);
  const ink = yield* measureInk(picture, yield* withTrueSurface(paper));
  yield { step: 'Removing the paper', fraction: 0.6 };
  yield* sortMarks(ink, yield* eraseRuling(ink));
  return ink.onWhite;
}
