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
  offSheet: [0.2, -0.3, 0.1],
  bare: [-5.6, 2.4, 3.2],
  glare: [-1.8, -7.2, 9],
  thin: [2.8, 3.1, -5.9],
  translucent: [0.5, 0.7, -1.2],
  cool: [-1.1, 2.9, -1.7],
  black: [-0.5, -3, 3.5],
  sudden: [4.8, -3.6, -1.2],
  paperBetween: [-1.4, 2.5, -1.1],
  outlined: [0.4, 4.9, -5.3],
  exactRim: [2.7, -4, 1.3],
  plainRim: [1.3, 1.1, -2.4],
  clear: [-0.8, -1.8, 2.6],
  flat: [5, 0.2, -5.2],
  shaded: [-3, 1.3, 1.7],
  contrasting: [5.1, 0.5, -5.6],
  lopsided: [-3.4, 0.7, 2.6],
  prior: [-0.8, -5.1, 5.9],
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
