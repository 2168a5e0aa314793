import { labOfRgb, rgbOfHex, rgbOfLab, type Rgb } from '../../lib/colour/lab';
import type { PictureColour } from '../../lib/colour/picture-colour';
import { transformBounds, type Bounds } from '../../lib/geometry/bounds';
import type { Picture } from '../../lib/raster/picture';
import { sizeWithLongestSide } from '../../lib/raster/resample';
import type { Task } from '../../lib/tasks/task';
import type { DigitizeOptions } from '../picture/digitize-options';
import { rgbGap, subjectShare } from '../picture/pixels';
import { labelColours } from '../trace/detail';
import { MARGIN_PX, type LabelMap } from '../trace/label-map';
import { findPatches, type Patch, type Patchwork } from '../trace/patchwork';
import { workingPicture } from '../trace/working-picture';
import { chooseColours, type LogoColour } from './choose-colours';
import { doublePicture } from './double-picture';
import { dropSpecks, type Speck } from './drop-specks';
import { findInks } from './find-inks';
import { joinFaded } from './join-faded';
import { labelInks } from './label-inks';
import { findRows, unifyRows } from './lettering';
import { mergeShades } from './merge-shades';
import { onGround } from './on-ground';
import { settleGround } from './settle-ground';
import { findSlopes, type Slopes } from './slopes';

/** Finer pixels than this add only work. A picture with twice as many is reduced to it. */
const AMPLE_PX_PER_MM = 12;
const LEAST_REDUCED_PX = 420;
const MOST_SIDE_PX = 1100;
/** A picture under both of these is doubled first, so that small letters are judged between its pixels. */
const COARSE_SIDE_PX = 330;
const COARSE_PX_PER_MM = 5;
/** With more crests than this a picture is texture or noise, and is traced at half size. */
const MOST_CRESTS = 70_000;
/** In RGB. An ink this near is the ground's own colour, used as paint. */
const SAME_AS_GROUND = 22;

export interface TracedPatches {
  /** As first labelled, before the patches were merged. */
  labels: LabelMap;
  slopes: Slopes;
  patchwork: Patchwork;
  /** By label, less one. */
  colours: LogoColour[];
  rows: Patch[][];
  specks: Speck[];
  /** Where the subject lies in the label map, and its longest side there. */
  subjectPx: Bounds;
  sidePx: number;
  /** How many of the label map's pixels one of the subject's spans. */
  sourcePixelPx: number;
}

function workingSidePx({ width, height }: Picture, sizeMm: number): number {
  const sidePx = Math.max(width, height);
  const amplePx = Math.max(LEAST_REDUCED_PX, Math.round(AMPLE_PX_PER_MM * sizeMm));
  return Math.min(MOST_SIDE_PX, sidePx > 2 * amplePx ? amplePx : sidePx);
}

/** The label of the ground's colour, which is added to the inks if they lack it. */
function labelOfGround(inks: PictureColour[], ground: Rgb): number {
  const gaps = inks.map(({ lab }) => rgbGap(rgbOfLab(lab), ground));
  if (Math.min(...gaps) < SAME_AS_GROUND) return 1 + gaps.indexOf(Math.min(...gaps));
  return inks.push({ lab: labOfRgb(...ground), share: 0, evenShare: 0, exactShare: 0, levelShare: 0, isFlat: true });
}

/** Divides a subject into the patches that will be sewn, each in one of a few colours. */
export function* tracePatches(
  subject: Picture,
  options: DigitizeOptions,
  sidePx = workingSidePx(subject, options.sizeMm),
): Task<TracedPatches> {
  const { sizeMm, threadCount } = options;
  const ground = options.groundRgb ? rgbOfHex(options.groundRgb) : undefined;
  yield { step: 'Finding colours', fraction: 0 };
  let picture = yield* onGround(yield* workingPicture(subject, sidePx), ground);
  let slopes = yield* findSlopes(picture);
  if (slopes.crestPixels.length > MOST_CRESTS) return yield* tracePatches(subject, options, sidePx >> 1);
  const subjectMm2 = subjectShare(picture) * picture.width * picture.height * (sizeMm / sidePx) ** 2;
  const inks = yield* findInks(picture, slopes, subjectMm2);
  const groundLabel = ground && labelOfGround(inks, ground);
  const labs = inks.map(({ lab }) => lab);
  const rgbs = [picture.ground, ...labs.map(rgbOfLab)];

  yield { step: 'Finding shapes', fraction: 0.3 };
  const sourcePixelPx = sidePx < COARSE_SIDE_PX && sidePx < COARSE_PX_PER_MM * sizeMm ? 2 : 1;
  if (sourcePixelPx > 1) {
    picture = yield* doublePicture(picture);
    slopes = yield* findSlopes(picture);
  }
  const labels = yield* labelInks(picture, slopes, labs);
  const patchwork = yield* findPatches(labels, (sourcePixelPx * sidePx) / sizeMm, {
    words: picture.words,
    near: slopes.near,
  });

  yield { step: 'Simplifying', fraction: 0.55 };
  yield* mergeShades(patchwork, rgbs);
  yield* joinFaded(patchwork, rgbs, sourcePixelPx);
  if (groundLabel) settleGround(patchwork, groundLabel, inks, ground);
  const words = yield* findRows(patchwork, rgbs);
  unifyRows(patchwork, words);
  const specks = yield* dropSpecks(patchwork, { ...labelColours(labs), rgbs }, new Set(words.flat()));
  const colours = yield* chooseColours(patchwork, inks, rgbs, threadCount);
  const rows = yield* findRows(patchwork, [picture.ground, ...colours.map(({ rgb }) => rgb)]);
  const { width, height } = sizeWithLongestSide(subject, sidePx);
  const subjectPx = transformBounds(
    { minX: 0, minY: 0, maxX: width, maxY: height },
    { x: -MARGIN_PX, y: -MARGIN_PX },
    sourcePixelPx,
  );
  return { labels, slopes, patchwork, colours, rows, specks, subjectPx, sidePx: sidePx * sourcePixelPx, sourcePixelPx };
}
