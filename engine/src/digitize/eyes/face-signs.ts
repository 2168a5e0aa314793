import type { Point } from '../../lib/geometry/point';
import type { FineStudy } from './fine-study';
import { USUAL_EYE_HALF_WIDTH } from './fit-pet-face';
import { spread, type Oval } from './ovals';
import type { RoundSpot } from './round-spots';

// Lengths here are in spans, the distance between the eyes.

/** What each sign of a face adds to a pair's score, or takes from it. Fitted to pets and things, and then rounded. */
const WEIGHTS = {
  contrast: 3.5,
  alike: 1.3,
  oddSize: -1.5,
  tilt: -6.5,
  low: -14,
  oddSpan: -0.2,
  mirror: 7,
  notFur: -0.4,
  paleEye: -0.03,
  oddHead: -0.8,
  noChin: -4,
  nose: 1,
};
export type Signs = Partial<typeof WEIGHTS>;

/** A spot smaller than this is not an eye but its glint or its pupil. */
const CORE_HALF_WIDTH = 0.09;
/** Eyes are seldom lower than this share of the subject's height, and are about this share of its length apart. */
const LOWEST_SHARE = 0.35;
const USUAL_SPAN_SHARE = 0.15;
/** From between the eyes to the silhouette: over the crown, to the nearer cheek, and at the least down past the chin. */
const HEAD = { crown: 1.1, cheek: 1.25, chin: 1.4 };
/** In CIELAB, fur runs from a grey in blue shade to ginger, and is about half as red as it is yellow. */
const FUR = { leastYellow: -12, mostYellow: 50, redPerYellow: 0.45, redTolerance: 12 };

/** Places on one side of a face: out from the middle, and down from the eyes. */
const HALF_FACE = spread(0.1, 0.9, 5).flatMap((out) => spread(-0.5, 1, 7).map((down) => [out, down]));
const EYE_PLACES = spread(-0.12, 0.12, 5).flatMap((along) => spread(-0.09, 0.09, 5).map((down) => [along, down]));

export function weigh(signs: Signs): number {
  let score = 0;
  for (const sign in signs) score += WEIGHTS[sign as keyof Signs] * signs[sign as keyof Signs]!;
  return score;
}

/** How many times a measure is `ratio` times the usual, or the usual times it, squared. */
function oddness(value: number, usual: number, ratio: number): number {
  return (Math.log(value / usual) / Math.log(ratio)) ** 2;
}

function agreement(one: RoundSpot, other: RoundSpot): number {
  return one.tone * other.tone + one.red * other.red + one.yellow * other.yellow;
}

/** The signs that two spots give by themselves. */
export function spotSigns({ width, height }: FineStudy, left: RoundSpot, right: RoundSpot, frame: Oval): Signs {
  const size = (left.oval.halfWidthPx + right.oval.halfWidthPx) / 2 / frame.halfWidthPx;
  return {
    contrast: Math.log(left.contrast * right.contrast) / 2,
    alike: agreement(left, right) / (Math.sqrt(agreement(left, left) * agreement(right, right)) + 1),
    oddSize: size < CORE_HALF_WIDTH ? 0 : oddness(size, USUAL_EYE_HALF_WIDTH, 1.35),
    tilt: frame.way.y ** 2,
    low: Math.max(0, frame.centre.y / height - LOWEST_SHARE),
    oddSpan: oddness(frame.halfWidthPx / Math.max(width, height), USUAL_SPAN_SHARE, 2),
  };
}

/** The pixel at a place in a face, or -1 off the subject. */
function pixelAt({ width, height, cover }: FineStudy, frame: Oval, along: number, down: number): number {
  const { centre, way, halfWidthPx } = frame;
  const x = centre.x + halfWidthPx * (along * way.x - down * way.y);
  const y = centre.y + halfWidthPx * (along * way.y + down * way.x);
  const pixel = (y | 0) * width + (x | 0);
  return x >= 0 && x < width && y >= 0 && y < height && cover.values[pixel] > 0.5 ? pixel : -1;
}

/** An eye holds a pupil, where a brow's spot or a patch of fur does not. */
function darkestInEye(study: FineStudy, frame: Oval, side: number): number {
  let darkest = 100;
  for (let i = 0; i < EYE_PLACES.length; i++) {
    const tone = study.fineTone.values[pixelAt(study, frame, side / 2 + EYE_PLACES[i][0], EYE_PLACES[i][1])];
    if (tone < darkest) darkest = tone;
  }
  return darkest;
}

function gapToFur({ fineHues }: FineStudy, pixel: number): number {
  const [red, yellow] = [fineHues[0].values[pixel], fineHues[1].values[pixel]];
  const offRed = Math.abs(red - FUR.redPerYellow * Math.max(0, yellow)) - FUR.redTolerance;
  return Math.max(0, offRed, FUR.leastYellow - yellow, yellow - FUR.mostYellow);
}

function sideSigns(study: FineStudy, frame: Oval): Signs {
  const tones = study.fineTone.values;
  let [count, left, right, lefts, rights, both, notFur] = [1e-6, 0, 0, 0, 0, 0, 0];
  for (let i = 0; i < HALF_FACE.length; i++) {
    const here = pixelAt(study, frame, -HALF_FACE[i][0], HALF_FACE[i][1]);
    const there = pixelAt(study, frame, HALF_FACE[i][0], HALF_FACE[i][1]);
    if (here < 0 || there < 0) continue;
    count++;
    left += tones[here];
    right += tones[there];
    lefts += tones[here] * tones[here];
    rights += tones[there] * tones[there];
    both += tones[here] * tones[there];
    notFur += gapToFur(study, i & 1 ? here : there);
  }
  const spreads = Math.sqrt(Math.abs((lefts - (left * left) / count) * (rights - (right * right) / count)));
  return {
    mirror: ((count / HALF_FACE.length) * (both - (left * right) / count)) / (spreads + count),
    notFur: notFur / count,
    paleEye: Math.max(darkestInEye(study, frame, -1), darkestInEye(study, frame, 1)) - (left + right) / 2 / count,
  };
}

/** The signs of the head round a pair of spots. */
export function headSigns(study: FineStudy, frame: Oval): Signs {
  const spansToEdge = ({ x, y }: Point): number => {
    let spans = 0.1;
    while (spans < 4 && pixelAt(study, frame, spans * x, spans * y) >= 0) spans += 0.1;
    return spans;
  };
  const cheek = Math.min(spansToEdge({ x: -1, y: 0 }), spansToEdge({ x: 1, y: 0 }));
  return {
    ...sideSigns(study, frame),
    oddHead: oddness(spansToEdge({ x: 0, y: -1 }), HEAD.crown, 1.6) + oddness(cheek, HEAD.cheek, 1.5),
    noChin: Math.max(0, HEAD.chin - spansToEdge({ x: 0, y: 1 })),
  };
}
