import { labOfRgb, rgbOfLab, type Lab, type Rgb } from '../../lib/colour/lab';
import { SUBJECT_ALPHA } from '../../lib/raster/subject-bounds';
import { inChunks, type Task } from '../../lib/tasks/task';
import { BARE, LISTED_PER_CHUNK, type LabelMap } from '../trace/label-map';
import { COLOUR_BIN_COUNT } from './count-shades';
import { nearestIndex } from './find-inks';
import { rgbOfWord, type GroundedPicture } from './on-ground';
import { Lie, type Slopes } from './slopes';
import { inkOfCrest, mixingSpace } from './unmix';

const PIXELS_PER_STRETCH = 32_768;
const NEW_BIN_COST_PIXELS = 100;
/** Where a transparent picture is more opaque than this, no gap hides in it. */
const MOST_GAP_ALPHA = 200;

/** A fainter crest is noise or texture. */
const LINE = { leastCover: 0.25, mostMiss: 30 };

interface Labelling {
  /** Little-endian, so alpha is the top byte and a subject pixel is negative. */
  pixels: Int32Array;
  labelOfBin: Uint8Array;
  inks: Lab[];
  values: Uint8Array;
}

function binOfWord(word: number): number {
  return ((word << 7) & 0x7c00) | ((word >> 6) & 0x3e0) | ((word >> 19) & 0x1f);
}

/** Labels pixels from `start` for a few milliseconds, and returns where it stopped. */
function labelStretch({ pixels, labelOfBin, inks, values }: Labelling, start: number): number {
  let end = Math.min(pixels.length, start + PIXELS_PER_STRETCH);
  let at = start;
  // The top bit of alpha, and the top five of each colour.
  const sameBinBits = 0x80f8f8f8 | 0;
  while (at < end) {
    const pixel = pixels[at];
    if (pixel >= 0) {
      at++;
      continue;
    }
    const bin = binOfWord(pixel);
    let label = labelOfBin[bin];
    if (label === 0) {
      label = labelOfBin[bin] = 1 + nearestIndex(labOfRgb(...rgbOfWord(pixel)), inks);
      end -= NEW_BIN_COST_PIXELS;
    }
    do values[at++] = label;
    while (((pixels[at] ^ pixel) & sameBinBits) === 0);
  }
  return at;
}

function* unmixCrests(values: Uint8Array, picture: GroundedPicture, slopes: Slopes, labs: Lab[]): Task<void> {
  const { words, rgba, ground, isKeyed } = picture;
  const { crestPixels, crestSides } = slopes;
  const inks: (Rgb | undefined)[] = [undefined, ...labs.map((lab) => mixingSpace(rgbOfLab(lab)))];
  const bare = mixingSpace(ground);
  // Along a line, crests and their sides keep coming in the same few colours.
  const known = new Map<number, number>();
  yield* inChunks(crestPixels.length, 256, (start, end) => {
    for (let i = start; i < end; i++) {
      const at = crestPixels[i];
      const mayBeBare = rgba[4 * at + 3] < (isKeyed ? MOST_GAP_ALPHA : SUBJECT_ALPHA);
      const key = (mayBeBare ? -1 : 1) * (1 + binOfWord(words[at]) * COLOUR_BIN_COUNT + binOfWord(crestSides[i]));
      let label = known.get(key);
      if (label === undefined) {
        inks[BARE] = mayBeBare ? bare : undefined;
        label = inkOfCrest(mixingSpace(rgbOfWord(words[at])), mixingSpace(rgbOfWord(crestSides[i])), inks, LINE);
        known.set(key, label);
      }
      if (label >= 0) values[at] = label;
    }
  });
}

/** A line one pixel wide may hang together by corners only. The pixel beside the corner that has more of it joins it. */
function joinAtCorners({ width, values }: LabelMap, { lies, farShare, near, far }: Slopes, at: number): void {
  const label = values[at];
  for (let corner = 0; corner < 4; corner++) {
    const across = at + 2 * (corner & 1) - 1;
    const down = at + ((corner & 2) - 1) * width;
    const opposite = across + down - at;
    const isSameLine = values[opposite] === label || lies[opposite] === lies[at];
    if (
      !isSameLine ||
      values[across] !== values[down] ||
      values[across] === label ||
      values[across] === values[opposite]
    )
      continue;
    const link = farShare[across] > farShare[down] ? across : down;
    if (lies[link] > Lie.OnEdge) continue;
    values[link] = label;
    far[link] = near[link];
    near[link] = at - link;
    farShare[link] = 110;
  }
}

/** Gives each pixel the number of its ink, from 1 up: a crest its full ink, and a slope that of its nearer end. */
export function* labelInks(picture: GroundedPicture, slopes: Slopes, inks: Lab[]): Task<LabelMap> {
  const { width, height, rgba } = picture;
  const { edgePixels, crestPixels, near } = slopes;
  const values = new Uint8Array(width * height);
  const labelling = { pixels: new Int32Array(rgba.buffer), labelOfBin: new Uint8Array(COLOUR_BIN_COUNT), inks, values };
  for (let at = 0; at < values.length; yield) at = labelStretch(labelling, at);
  yield* unmixCrests(values, picture, slopes, inks);
  const ends = values.slice();
  yield* inChunks(edgePixels.length, 4 * LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const at = edgePixels[i];
      values[at] = ends[at + near[at]];
    }
  });
  const labels = { width, height, values };
  yield* inChunks(crestPixels.length, LISTED_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) joinAtCorners(labels, slopes, crestPixels[i]);
  });
  return labels;
}
