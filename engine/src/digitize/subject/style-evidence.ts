import type { Rgb } from '../../lib/colour/lab';
import type { Picture } from '../../lib/raster/picture';
import { SUBJECT_ALPHA } from '../../lib/raster/subject-bounds';
import { inChunks, type Task } from '../../lib/tasks/task';
import { findPaper, type Paper } from '../ink/find-paper';
import { findBackdrop } from './find-backdrop';

/** Shares, from 0 to 1, measured on a lattice of samples. */
export interface StyleEvidence {
  paperRgb: Rgb;
  /** The background is one colour, more even than any camera sees. */
  hasEvenBackdrop: boolean;
  /** Of the whole picture: clear, and calm paper. */
  clear: number;
  blank: number;
  /** Of the foreground: free of noise from pixel to pixel, and mildly textured over a longer reach. */
  noiseless: number;
  textured: number;
  /** Of the foreground: in its few commonest colours. */
  concentrated: number;
  /** Of the marks on the paper: with paper close on both sides, on any side, and as light as paper in some channel. */
  thin: number;
  nearPaper: number;
  translucent: number;
}

const PAPER_CELLS_PER_SIDE = 32;
const SAMPLES_PER_SIDE = 90;
/** Reaches, as shares of the picture's longest side. */
const TEXTURE_REACH = 1 / 160;
const LINE_REACH = 1 / 70;
const BACKDROP_TOLERANCE = 12;
const MARK_LOSS = 0.22;
const TRANSLUCENT_LOSS = 0.18;
/** Ink cannot add light, so a mark this much brighter than the paper is a thing lying on it. */
const MOST_INK_GAIN = 1.2;
const TEXTURE_BEND = { least: 7, most: 50 };
const CALM_PAPER_BEND = 20;
const MOST_EVEN_NOISE = 2;
const COMMONEST_COLOURS = 6;

interface Survey {
  picture: Picture;
  paper: Paper;
  backdrop?: Rgb;
  hasEvenBackdrop: boolean;
  textureReachPx: number;
  lineReachPx: number;
  colours: Uint16Array;
  counts: Record<Counted, number>;
}

const COUNTED = [
  'all',
  'clear',
  'blank',
  'foreground',
  'noiseless',
  'textured',
  'marks',
  'thin',
  'nearPaper',
  'translucent',
] as const;
type Counted = (typeof COUNTED)[number];

export function* styleEvidence(picture: Picture): Task<StyleEvidence> {
  const { width, height, rgba } = picture;
  const sidePx = Math.max(width, height);
  const backdrop = rgba[3] < SUBJECT_ALPHA ? undefined : findBackdrop(picture);
  const hasEvenBackdrop =
    backdrop !== undefined && (backdrop.noise <= MOST_EVEN_NOISE || backdrop.squarePx !== undefined);
  const survey: Survey = {
    picture,
    paper: yield* findPaper(picture, PAPER_CELLS_PER_SIDE),
    backdrop: backdrop?.light,
    hasEvenBackdrop,
    textureReachPx: Math.max(1, Math.round(TEXTURE_REACH * sidePx)),
    lineReachPx: Math.max(1, Math.round(LINE_REACH * sidePx)),
    colours: new Uint16Array(1 << 12),
    counts: Object.fromEntries(COUNTED.map((name) => [name, 0])) as Survey['counts'],
  };
  yield* inChunks(SAMPLES_PER_SIDE ** 2, 500, (start, end) => {
    for (let i = start; i < end; i++) {
      // Steps of the golden ratio spread evenly and line up with no ruling.
      takeSample(
        survey,
        Math.floor(((i * 0.6180339887) % 1) * width),
        Math.floor((i / SAMPLES_PER_SIDE ** 2) * height),
      );
    }
  });
  const { counts, colours, paper } = survey;
  const share = (part: Counted, whole: Counted): number => counts[part] / Math.max(1, counts[whole]);
  const commonest = colours
    .filter(Boolean)
    .sort()
    .slice(-COMMONEST_COLOURS)
    .reduce((sum, count) => sum + count, 0);
  return {
    paperRgb: paper.litRgb,
    hasEvenBackdrop,
    clear: share('clear', 'all'),
    blank: share('blank', 'all'),
    noiseless: share('noiseless', 'foreground'),

    textured: share('textured', 'foreground'),
    concentrated: counts.foreground ? commonest / counts.foreground : 1,
    thin: share('thin', 'marks'),
    nearPaper: share('nearPaper', 'marks'),
    translucent: share('translucent', 'marks'),
  };
}

function takeSample(survey: Survey, x: number, y: number): void {
  const { picture, paper, backdrop, counts } = survey;
  const { rgba } = picture;
  const at = 4 * (y * picture.width + x);
  counts.all++;
  if (rgba[at + 3] < SUBJECT_ALPHA) {
    counts.clear++;
    return;
  }
  const cell = Math.floor(y / paper.sidePx) * paper.width + Math.floor(x / paper.sidePx);
  if (paper.isOnSheet[cell] && isMark(survey, at, cell)) {
    sampleMark(survey, at, cell);
  } else if (paper.isBlank[cell] && bendAt(picture, at, survey.textureReachPx) <= CALM_PAPER_BEND) {
    counts.blank++;
    // Paper is background too, unless it is the white of a design on another background.
    if (!survey.hasEvenBackdrop && rgba[3] >= SUBJECT_ALPHA && !paper.isPerfect) return;
  }
  const isBackdrop = backdrop?.every((value, channel) => Math.abs(rgba[at + channel] - value) <= BACKDROP_TOLERANCE);
  if (!isBackdrop) sampleForeground(survey, at);
}

function isMark({ picture: { rgba }, paper: { rgb } }: Survey, at: number, cell: number): boolean {
  const least = 1 - MARK_LOSS;
  return (
    rgba[at + 3] >= SUBJECT_ALPHA &&
    (rgba[at] < least * rgb[3 * cell] ||
      rgba[at + 1] < least * rgb[3 * cell + 1] ||
      rgba[at + 2] < least * rgb[3 * cell + 2])
  );
}

function sampleMark(survey: Survey, at: number, cell: number): void {
  const { picture, paper, lineReachPx, counts } = survey;
  const across = 4 * lineReachPx;
  const down = across * picture.width;
  const [left, right, above, below] = [-across, across, -down, down].map((step) => !isMark(survey, at + step, cell));
  counts.marks++;
  if ((left && right) || (above && below)) counts.thin++;
  if (left || right || above || below) counts.nearPaper++;
  const passed = (channel: number): number => picture.rgba[at + channel] / paper.rgb[3 * cell + channel];
  const mostPassed = Math.max(passed(0), passed(1), passed(2));
  if (mostPassed > 1 - TRANSLUCENT_LOSS && mostPassed < MOST_INK_GAIN) counts.translucent++;
}

function sampleForeground({ picture, textureReachPx, colours, counts }: Survey, at: number): void {
  const { rgba } = picture;
  counts.foreground++;
  colours[((rgba[at] >> 4) << 8) | (rgba[at + 1] & 0xf0) | (rgba[at + 2] >> 4)]++;
  if (bendAt(picture, at, 1) <= 1) counts.noiseless++;
  const bend = bendAt(picture, at, textureReachPx);
  if (bend >= TEXTURE_BEND.least && bend <= TEXTURE_BEND.most) counts.textured++;
}

/** How far green departs from a straight slope across or down. Gradients bend as little as flat colour does. */
function bendAt({ width, rgba }: Picture, at: number, reachPx: number): number {
  let bend = 0;
  for (let step = 4 * reachPx, axis = 0; axis < 2; axis++, step *= width) {
    if (!(rgba[at - step + 3] >= SUBJECT_ALPHA && rgba[at + step + 3] >= SUBJECT_ALPHA)) continue;
    bend = Math.max(bend, Math.abs(rgba[at - step + 1] + rgba[at + step + 1] - 2 * rgba[at + 1]));
  }
  return bend;
}
