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
  offSheet: [0, -0.5, 0.4],
  bare: [-5.7, 2.3, 3.3],
  glare: [-1.8, -6.8, 8.7],
  thin: [2.9, 2.8, -5.7],
  translucent: [0.6, 0.5, -1.1],
  cool: [-1.1, 2.7, -1.6],
  black: [-0.3, -3.4, 3.7],
  sudden: [5.1, -4, -1.1],
  paperBetween: [-1.2, 2.5, -1.3],
  outlined: [0.5, 4.9, -5.3],
  exactRim: [2.5, -3.9, 1.4],
  plainRim: [1.6, 1, -2.5],
  clear: [-0.8, -1.7, 2.5],
  flat: [5.3, -0.4, -4.9],
  shaded: [-3, 1, 2],
  contrasting: [4.9, 0.7, -5.6],
  lopsided: [-3.4, 0.5, 2.9],
  prior: [-1.1, -4.3, 5.5],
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
