import type { Picture } from '../../lib/raster/picture';
import type { Task } from '../../lib/tasks/task';
import { readAsFlatArt, type FlatEvidence } from './flat-reading';
import { readAsInk, type InkEvidence } from './ink-reading';
import { isLineArt } from './line-art';
import { thumbnailOf } from './thumbnail';

const KINDS = ['logo', 'drawing', 'photo'] as const;
type Evidence = InkEvidence & FlatEvidence;

/**
 * How much each piece of evidence speaks for a logo, a drawing and a photo, in log odds. They are a regularized
 * logistic regression over pictures of known kind, each also dimmed, brightened, cropped and saved again.
 */
const WEIGHTS: Record<keyof Evidence | 'prior', [logo: number, drawing: number, photo: number]> = {
  offSheet: [-0.2, -0.1, 0.4],
  bare: [-5.4, 2.1, 3.3],
  glare: [-2.3, -6.2, 8.5],
  thin: [3.1, 2.7, -5.8],
  translucent: [0.8, 0.2, -1],
  cool: [-0.9, 2.4, -1.5],
  black: [0, -3.9, 3.9],
  sudden: [5.8, -4.6, -1.2],
  paperBetween: [-1.1, 2.3, -1.3],
  outlined: [0.7, 4.7, -5.4],
  exactRim: [2, -3.5, 1.6],
  plainRim: [1.9, 0.9, -2.7],
  clear: [-0.9, -1.6, 2.5],
  flat: [6.1, -0.9, -5.2],
  shaded: [-2.8, 0.9, 1.9],
  contrasting: [4.7, 1.1, -5.8],
  lopsided: [-3.3, 0.4, 2.9],
  prior: [-2.2, -3.4, 5.6],
};

/** Fewer pixels across than this show no photograph. */
const LEAST_PHOTO_PX = 24;
/** Line art made on a computer has a rim of one colour, except where its lines reach it. */
const LEAST_CLEAN_RIM = 0.5;

/** Tells a logo, a drawing and a photo apart by reading a thumbnail as ink on paper and as flat art. */
export function* detectStyle(picture: Picture): Task<(typeof KINDS)[number]> {
  if (Math.min(picture.width, picture.height) < LEAST_PHOTO_PX) return 'logo';
  const thumbnail = yield* thumbnailOf(picture);
  const ink = yield* readAsInk(thumbnail);
  const evidence = { ...ink.evidence, ...(yield* readAsFlatArt(thumbnail, ink.kinds)), prior: 1 };
  const names = Object.keys(WEIGHTS) as (keyof typeof WEIGHTS)[];
  const scores = KINDS.map((_, kind) => names.reduce((sum, name) => sum + WEIGHTS[name][kind] * evidence[name], 0));
  const kind = KINDS[scores.indexOf(Math.max(...scores))];
  return kind !== 'drawing' && evidence.plainRim >= LEAST_CLEAN_RIM && (yield* isLineArt(picture)) ? 'drawing' : kind;
}
