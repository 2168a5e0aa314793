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
 * logistic regression over pictures of known kind, each also dimmed, faded, greyed, cropped and saved again.
 */
const WEIGHTS: Record<keyof Evidence | 'prior', [logo: number, drawing: number, photo: number]> = {
  offSheet: [-0.3, -1.1, 1.4],
  bare: [-5.8, 3, 2.8],
  glare: [-2.4, -10, 12.4],
  thin: [2.1, 1.4, -3.5],
  translucent: [0.6, 0.8, -1.4],
  cool: [-1.1, 1.9, -0.8],
  black: [-1.1, -2.1, 3.2],
  sudden: [6.3, -3.3, -3],
  paperBetween: [-1.3, 2.1, -0.8],
  outlined: [1.1, 4.7, -5.8],
  exactRim: [2.7, -3.8, 1],
  plainRim: [1.4, 0.2, -1.6],
  clear: [-1.1, -1.9, 3.1],
  flat: [5.9, 1.6, -7.4],
  shaded: [-3.1, 0.2, 2.9],
  contrasting: [5.1, 0.7, -5.9],
  lopsided: [-3, 1.5, 1.5],
  prior: [-1.8, -4, 5.8],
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
