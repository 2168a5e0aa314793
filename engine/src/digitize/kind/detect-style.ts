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
  offSheet: [-1.8, -0.8, 2.6],
  bare: [-5, 2.6, 2.4],
  glare: [-1.1, -6.4, 7.5],
  thin: [3.8, 2.6, -6.4],
  translucent: [1.1, 0.5, -1.5],
  cool: [-0.9, 2.4, -1.5],
  black: [0, -3, 3],
  sudden: [4.7, -3.7, -0.9],
  paperBetween: [-1.1, 2.2, -1.2],
  exactRim: [1.8, -3.2, 1.4],
  plainRim: [2, 0.5, -2.5],
  clear: [-0.9, -1.6, 2.5],
  flat: [6, 0.9, -6.9],
  shaded: [-3, 1.1, 1.9],
  contrasting: [4.2, 0.8, -5],
  lopsided: [-3.5, 0.4, 3.2],
  prior: [-1.4, -1.3, 2.7],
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
