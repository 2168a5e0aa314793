import type { Bounds } from '../../lib/geometry/bounds';
import type { Mask } from '../../lib/raster/grid';
import { quantile } from '../../lib/raster/quantile';
import { inChunks, type Task } from '../../lib/tasks/task';
import { PAPER } from './ink-reading';
import type { Thumbnail } from './thumbnail';

/** How well a picture reads as flat colours on a plain ground. Each runs from 0 to 1. */
export interface FlatEvidence {
  /** Of the picture's rim: exactly one colour, and roughly one. */
  exactRim: number;
  plainRim: number;
  /** 1 once a twentieth of the picture is transparent. */
  clear: number;
  /** Of the figure: beside its very own colour, softly shaded, and beside a far different colour. */
  flat: number;
  shaded: number;
  contrasting: number;
  /** How unlike its mirror image the figure is, against how unlike a shifted copy. */
  lopsided: number;
}

const REACH_PX = 3;
/** In levels of 255. */
const EXACT_GAP = 1;
const PLAIN_GAP = 10;
const FLAT_GAP = 2;
const SHADED_GAP = 40;
const CONTRASTING_SHARE = 0.45;

function gapBetween(one: ArrayLike<number>, i: number, other: ArrayLike<number>, j: number): number {
  return Math.max(
    Math.abs(one[i] - other[j]),
    Math.abs(one[i + 1] - other[j + 1]),
    Math.abs(one[i + 2] - other[j + 2]),
  );
}

export function* readAsFlatArt(thumbnail: Thumbnail, kinds: Mask): Task<FlatEvidence> {
  const { width, height, rgba, clearShare } = thumbnail;
  const rim: number[] = [];
  for (let x = 0; x < width; x += 2) rim.push(4 * x, 4 * ((height - 1) * width + x));
  for (let y = 0; y < height; y += 2) rim.push(4 * y * width, 4 * (y * width + width - 1));
  const rimLevel = (channel: number): number =>
    quantile(
      rim.map((at) => rgba[at + channel]),
      0.5,
    );
  const ground = [0, 1, 2].map(rimLevel);
  const rimWithin = (gap: number): number =>
    rim.filter((at) => gapBetween(rgba, at, ground, 0) <= gap).length / rim.length;

  const box = { minX: width, minY: height, maxX: 0, maxY: 0 };
  const counts = { figure: 0, flat: 0, shaded: 0, contrasting: 0 };
  const white = Math.max(120, ...rim.map((at) => rgba[at + 1]));
  const countRow = (y: number): void => {
    for (let x = REACH_PX + (y & 1); x < width - REACH_PX; x += 2) {
      const at = 4 * (y * width + x);
      if (gapBetween(rgba, at, ground, 0) <= PLAIN_GAP) continue;
      if (x < box.minX) box.minX = x;
      if (x > box.maxX) box.maxX = x;
      if (y < box.minY) box.minY = y;
      box.maxY = y;
      if (kinds.values[at / 4] === PAPER) continue;
      const left = gapBetween(rgba, at, rgba, at - 4 * REACH_PX);
      const right = gapBetween(rgba, at, rgba, at + 4 * REACH_PX);
      const above = gapBetween(rgba, at, rgba, at - 4 * REACH_PX * width);
      const below = gapBetween(rgba, at, rgba, at + 4 * REACH_PX * width);
      const most = Math.max(left, right, above, below);
      // A camera's shadows differ by few levels, however much is in them.
      const slack = (FLAT_GAP * (Math.max(rgba[at], rgba[at + 1], rgba[at + 2]) + 100)) / 355;
      counts.figure++;
      if (Math.min(left, right, above, below) <= slack) counts.flat++;
      if (most > CONTRASTING_SHARE * white) counts.contrasting++;
      else if (most > 1.5 * slack && most < SHADED_GAP) counts.shaded++;
    }
  };
  yield* inChunks(height - 2 * REACH_PX, 24, (top, bottom) => {
    for (let y = top; y < bottom; y++) countRow(y + REACH_PX);
  });
  const figure = Math.max(1, counts.figure);
  return {
    exactRim: rimWithin(EXACT_GAP),
    plainRim: rimWithin(PLAIN_GAP),
    clear: Math.min(1, 20 * clearShare),
    flat: counts.figure ? counts.flat / figure : 1,
    shaded: counts.shaded / figure,
    contrasting: counts.contrasting / figure,
    lopsided: lopsidedness(thumbnail, box),
  };
}

function lopsidedness({ width, rgba }: Thumbnail, { minX, minY, maxX, maxY }: Bounds): number {
  const [across, down] = [maxX - minX + 1, maxY - minY + 1];
  let mirrored = 0;
  let shifted = 1;
  for (let y = 0; y < down; y += 3) {
    const row = (minY + y) * width + minX;
    const otherRow = (minY + ((y + (down >> 1)) % down)) * width + minX;
    for (let x = 0; x < across; x += 2) {
      mirrored += gapBetween(rgba, 4 * (row + x), rgba, 4 * (row + across - 1 - x));
      shifted += gapBetween(rgba, 4 * (row + x), rgba, 4 * (otherRow + (((x + across / 3) | 0) % across)));
    }
  }
  return Math.min(1, mirrored / shifted);
}
