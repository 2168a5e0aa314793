import type { StitchType } from '../../design/choices';
import type { Rgb } from '../../lib/colour/lab';
import { centreOf, longestSide } from '../../lib/geometry/bounds';
import { distanceBetween } from '../../lib/geometry/point';
import { rootOf } from '../../lib/raster/components';
import { quantile } from '../../lib/raster/quantile';
import { inChunks, type Task } from '../../lib/tasks/task';
import { medianColour, rgbGap, shareOf } from '../picture/pixels';
import { BARE } from '../trace/label-map';
import {
  bestNeighbour,
  borderPx,
  meanColour,
  meanWidthPx,
  relabel,
  standing,
  type Patch,
  type Patchwork,
} from '../trace/patchwork';

const SMALLEST_LETTER_MM = 0.9;
const LARGEST_LETTER_MM = 16;
/** A letter is made of strokes, at most this share of its size wide, and has this share of its border on one ground. */
const WIDEST_STROKE_SHARE = 0.36;
const LEAST_GROUND_SHARE = 0.88;
/** A narrower ground is a web of outlines, and what lies in it are its cells, such as feathers. */
const LEAST_GROUND_STROKES = 0.8;
/** Neighbours in a row differ at most this many times in size, and lie at most this many sizes apart. */
const MOST_SIZE_RATIO = 2.2;
const MOST_PITCH_SIZES = 2.3;
/** Their colours differ by at most this share of their contrast with the ground. */
const MOST_COLOUR_SHARE = 0.3;
const LEAST_LETTERS = 3;
/** A broader letter, or one further in RGB from all the others, has a colour of its own. */
const WIDEST_TIPPED_MM = 2;
const MOST_TIPPED_GAP = 55;
/** So has a word: its letters mostly lie next to each other, and differ this much in RGB from the rest. */
const OWN_WORD = { leastShare: 0.75, leastGap: 30 };
const MOST_LETTERS = 600;
/** Satin is a millimetre wide at least, which would close the counters of anything smaller and thinner than these. */
const SATIN_FROM = [
  { heightMm: 3.8, strokeMm: 0.42 },
  { heightMm: 3.2, strokeMm: 0.6 },
  { heightMm: 0, strokeMm: 0.8 },
];
const SURELY_SATIN_MM = 1.5;
/** One line would not cover a broader mark, such as the bold name above a tagline. */
const WIDEST_LINE_LETTER_MM = 0.95;
/** A mark whose border is no longer than this many times its box's has no counter or bay to keep open. */
const PLAIN_BORDER_BOXES = 1.05;

interface Letter {
  patch: Patch;
  ground: Patch;
  sizePx: number;
}

function letterOf(patch: Patch, pxPerMm: number): Letter[] {
  const sizePx = longestSide(patch.bounds);
  if (patch.label === BARE || sizePx < SMALLEST_LETTER_MM * pxPerMm || sizePx > LARGEST_LETTER_MM * pxPerMm) return [];
  const ground = bestNeighbour(patch, (seam) => seam.lengthPx);
  const { lengthPx } = patch.seams.get(ground)!;
  const countersPx = [...patch.seams].reduce(
    (sum, [{ bounds }, seam]) => sum + (longestSide(bounds) < sizePx ? seam.lengthPx : 0),
    0,
  );
  const isOnGround =
    lengthPx + countersPx >= LEAST_GROUND_SHARE * borderPx(patch) && longestSide(ground.bounds) > 3 * sizePx;
  if (!isOnGround) return [];
  const strokePx = meanWidthPx(patch);
  const isCell = ground.label !== BARE && meanWidthPx(ground) < LEAST_GROUND_STROKES * strokePx;
  return !isCell && strokePx <= Math.max(2, WIDEST_STROKE_SHARE * sizePx) ? [{ patch, ground, sizePx }] : [];
}

function followEachOther(one: Letter, other: Letter, inks: Rgb[]): boolean {
  const [smallPx, largePx] = [Math.min(one.sizePx, other.sizePx), Math.max(one.sizePx, other.sizePx)];
  if (one.ground !== other.ground || largePx > MOST_SIZE_RATIO * smallPx) return false;
  if (distanceBetween(centreOf(one.patch.bounds), centreOf(other.patch.bounds)) > MOST_PITCH_SIZES * largePx)
    return false;
  if (one.patch.label === other.patch.label) return true;
  const colour = meanColour(one.patch);
  return rgbGap(colour, meanColour(other.patch)) < MOST_COLOUR_SHARE * rgbGap(colour, inks[one.ground.label]);
}

/** Small marks that follow each other on one ground, in one size and about one colour. `inks` are by label. */
export function* findRows(patchwork: Patchwork, inks: Rgb[]): Task<Patch[][]> {
  const letters = standing(patchwork)
    .flatMap((patch) => letterOf(patch, patchwork.pxPerMm))
    .slice(-MOST_LETTERS);
  const parents = [...letters.keys()];
  yield* inChunks(letters.length, 8, (start, end) => {
    for (let i = start; i < end; i++) {
      for (let j = 0; j < i; j++)
        if (followEachOther(letters[i], letters[j], inks)) parents[rootOf(parents, i)] = rootOf(parents, j);
    }
  });
  const rows = letters.map((): Patch[] => []);
  letters.forEach(({ patch }, index) => rows[rootOf(parents, index)].push(patch));
  return rows.filter((row) => row.length >= LEAST_LETTERS);
}

function isOwnWord(row: Patch[], label: number, mainColours: Rgb[]): boolean {
  const letters = row.filter((patch) => patch.label === label);
  if (letters.length < LEAST_LETTERS) return false;
  if (rgbGap(medianColour(letters.map(meanColour)), medianColour(mainColours)) < OWN_WORD.leastGap) return false;
  const followsItsLike = (letter: Patch): boolean => {
    const gapsPx = row.map((other) =>
      other === letter ? Infinity : distanceBetween(centreOf(letter.bounds), centreOf(other.bounds)),
    );
    return row[gapsPx.indexOf(Math.min(...gapsPx))].label === label;
  };
  return shareOf(letters, followsItsLike) >= OWN_WORD.leastShare;
}

/** Blur and compression tip a word's letters to different inks. All take the one that most of the word has. */
export function unifyRows(patchwork: Patchwork, rows: Patch[][]): void {
  for (const row of rows) {
    const areaOf = ({ label }: Patch): number =>
      row.reduce((sum, other) => sum + (other.label === label ? other.areaPx : 0), 0);
    const { label } = row.reduce((one, other) => (areaOf(other) > areaOf(one) ? other : one));
    const colours = row.filter((patch) => patch.label === label).map(meanColour);
    const words = [...new Set(row.map((patch) => patch.label))].filter((other) => isOwnWord(row, other, colours));
    for (const patch of row) {
      if (words.includes(patch.label)) continue;
      if (patch.host || patch.label === label || meanWidthPx(patch) > WIDEST_TIPPED_MM * patchwork.pxPerMm) continue;
      if (colours.some((colour) => rgbGap(colour, meanColour(patch)) < MOST_TIPPED_GAP))
        relabel(patchwork, patch, label);
    }
  }
}

function borderBoxes(patch: Patch): number {
  const { minX, minY, maxX, maxY } = patch.bounds;
  return borderPx(patch) / (2 * (maxX - minX + maxY - minY));
}

/** One stitch for all of a row, so that no letter is bolder than the next: a line along their middles, or satin. */
function stitchOfRow(row: Patch[], pxPerMm: number): StitchType | undefined {
  const strokeMm = quantile(row.map(meanWidthPx), 0.5) / pxPerMm;
  const heightMm =
    quantile(
      row.map(({ bounds }) => longestSide(bounds)),
      0.85,
    ) / pxPerMm;
  if (strokeMm >= SURELY_SATIN_MM || quantile(row.map(borderBoxes), 0.75) < PLAIN_BORDER_BOXES) return undefined;
  return SATIN_FROM.some((least) => heightMm >= least.heightMm && strokeMm >= least.strokeMm) ? 'satin' : 'outline';
}

/** The letters of a row that are given a stitch. */
export function stitchedLetters(row: Patch[], pxPerMm: number): { letter: Patch; stitchType: StitchType }[] {
  const stitchType = stitchOfRow(row, pxPerMm);
  if (!stitchType) return [];
  return row
    .filter((letter) => stitchType === 'satin' || meanWidthPx(letter) <= WIDEST_LINE_LETTER_MM * pxPerMm)
    .map((letter) => ({ letter, stitchType }));
}
