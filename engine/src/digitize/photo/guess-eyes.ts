import { EDGE_LEVEL, LEVELS_PER_PX } from '../../design/painting-outline';
import { distanceBetween, type Point } from '../../lib/geometry/point';
import { blur } from '../../lib/raster/blur';
import type { Grid } from '../../lib/raster/grid';
import { resampleGrid, sizeWithin } from '../../lib/raster/resample';
import { inChunks, type Task } from '../../lib/tasks/task';
import { findSpots, type Spot } from './spots';

const SEARCH_SIDE_PX = 200;
/** A step in lightness tells more on a dark coat, so lightness is searched as the root of itself plus this. */
const DARK_COAT_LIGHTNESS = 8;
/** Between a pair of eyes, in search pixels, and the sine of the most that a head is tilted. */
const SPAN_PX = { least: 7, most: 85 };
const MOST_TILT = 0.55;
const USUAL_SPAN_PX = 25;
/** What each sign adds to a pair's score, or takes from it. */
const WEIGHTS = { strength: 1.6, mirror: 3, tilt: 4, low: 4, offSubject: 3, oddSpan: 0.4 };
/** Under this score a pair is not taken for a face. */
const LEAST_SCORE = 4.5;
/** So many other spots are noted, since a profile has no pair and the best pair is not always the eyes. */
const OTHER_SPOTS = 10;

/** Places on one side of a face, in spans: out from the middle, and down from the eyes. */
const FACE = [0.1, 0.3, 0.5, 0.7].flatMap((out) => [-0.5, -0.25, 0, 0.25, 0.5, 0.75, 1].map((down) => [out, down]));

export interface Guess {
  eyes: Point[];
  /** Other places that may be an eye or a nose. */
  spots: Point[];
}

interface Pair {
  left: Spot;
  right: Spot;
  score: number;
}

/** How alike the two sides of the face round a pair are, from -1 to 1, and the share of it that is off the subject. */
function compareSides(
  { width, height, values }: Grid<Float32Array>,
  depthsPx: Float32Array,
  { left, right }: Omit<Pair, 'score'>,
): { likeness: number; outside: number } {
  const [dx, dy] = [right.x - left.x, right.y - left.y];
  const pixelAt = (out: number, down: number): number => {
    const x = left.x + (0.5 + out) * dx - down * dy;
    const y = left.y + (0.5 + out) * dy + down * dx;
    return x < 0 || y < 0 || x >= width || y >= height ? 0 : (y | 0) * width + (x | 0);
  };
  let [count, one, other, ones, others, both] = [1e-6, 0, 0, 0, 0, 0];
  for (let i = 0; i < FACE.length; i++) {
    const here = pixelAt(-FACE[i][0], FACE[i][1]);
    const there = pixelAt(FACE[i][0], FACE[i][1]);
    if (depthsPx[here] <= 0 || depthsPx[there] <= 0) continue;
    count++;
    one += values[here];
    other += values[there];
    ones += values[here] * values[here];
    others += values[there] * values[there];
    both += values[here] * values[there];
  }
  const [oneSpread, otherSpread] = [ones - (one * one) / count, others - (other * other) / count].map((sum) =>
    Math.sqrt(Math.max(0, sum) / count + 1),
  );
  return {
    likeness: (both - (one * other) / count) / count / (oneSpread * otherSpread),
    outside: 1 - count / FACE.length,
  };
}

function scorePair(lightness: Grid<Float32Array>, depthsPx: Float32Array, left: Spot, right: Spot): number {
  const spanPx = distanceBetween(left, right);
  const tilt = Math.abs(right.y - left.y) / spanPx;
  if (spanPx < SPAN_PX.least || spanPx > SPAN_PX.most || tilt > MOST_TILT) return -Infinity;
  const { likeness, outside } = compareSides(lightness, depthsPx, { left, right });
  return (
    WEIGHTS.strength * Math.log(Math.sqrt(left.strength * right.strength)) +
    WEIGHTS.mirror * likeness -
    WEIGHTS.tilt * tilt * tilt -
    (WEIGHTS.low * left.y) / lightness.height -
    WEIGHTS.offSubject * outside -
    WEIGHTS.oddSpan * Math.abs(Math.log(spanPx / USUAL_SPAN_PX))
  );
}

/**
 * Where an animal's eyes seem to be, in the picture's pixels: pairs of spots with a mirrored face around them. A wrong
 * guess costs little, since it only draws threads and finishing stitches to a place that has some detail.
 */
export function* guessEyes(lightness: Grid<Float32Array>, outline: Grid<Uint8Array>): Task<Guess> {
  const size = sizeWithin(lightness, SEARCH_SIDE_PX);
  const scale = lightness.width / size.width;
  const small = yield* resampleGrid(lightness, size);
  const depthsPx = (yield* resampleGrid(outline, size)).values;
  yield* inChunks(depthsPx.length, 16_384, (start, end) => {
    for (let i = start; i < end; i++) {
      small.values[i] = 15 * Math.sqrt(small.values[i] + DARK_COAT_LIGHTNESS);
      depthsPx[i] = (depthsPx[i] - EDGE_LEVEL) / LEVELS_PER_PX / scale;
    }
  });
  const spots = yield* findSpots(small, depthsPx);
  const smooth = yield* blur(small, 0.8);
  const pairs: Pair[] = [];
  for (const left of spots) {
    for (const right of spots)
      if (right.x > left.x) pairs.push({ left, right, score: scorePair(smooth, depthsPx, left, right) });
    yield;
  }
  pairs.sort((one, other) => other.score - one.score || 0);
  const eyes = pairs[0]?.score >= LEAST_SCORE ? [pairs[0].left, pairs[0].right] : [];
  // A spot counts by its own strength and height, and by the best pair that it is in.
  const others = spots
    .filter((spot) => !eyes.includes(spot))
    .map((spot) => {
      const alone = WEIGHTS.strength * Math.log(spot.strength) - (WEIGHTS.low * spot.y) / size.height;
      const paired = pairs.find(({ left, right }) => left === spot || right === spot)?.score ?? alone;
      return { spot, score: alone + Math.max(alone, paired) };
    })
    .sort((one, other) => other.score - one.score)
    .slice(0, OTHER_SPOTS);
  const inPicture = ({ x, y }: Point): Point => ({ x: x * scale, y: y * scale });
  return { eyes: eyes.map(inPicture), spots: others.map(({ spot }) => inPicture(spot)) };
}
