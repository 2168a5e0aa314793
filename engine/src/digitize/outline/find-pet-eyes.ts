import type { Point } from '../../lib/geometry/point';
import { sumOf } from '../../lib/sum';
import { mapInTurns, type Task } from '../../lib/tasks/task';
import { faceFrame, fitNose, USUAL_EYE_HALF_WIDTH } from './fit-pet-face';
import { bestOf, pointOfOval, spread, type Oval } from './ovals';
import { findRoundSpots, type RoundSpot } from './round-spots';
import { toneAt, valueAt, type Study } from './study';

// Lengths here are in spans, the distance between the eyes.
const EYE_HALF_WIDTHS = { least: 0.09, most: 0.3, mostRatio: 1.5 };
/** The sine of the most that a head is tilted. */
const MOST_TILT = 0.6;
/** From between the eyes to the silhouette: over the crown, to the nearer cheek, and at the least down past the chin. */
const HEAD = { crown: 1.1, cheek: 1.25, chin: 1.4 };
/** Eyes are seldom lower than this share of the subject's height. */
const LOWEST_SHARE = 0.4;

/** What each sign of a face adds to a pair's score, or takes from it. */
const WEIGHTS = {
  contrast: 2,
  alike: 1,
  pupil: 1.2,
  pale: -1,
  oddSize: -0.5,
  tilt: -4,
  mirror: 2,
  oddHead: -0.35,
  noChin: -4,
  low: -8,
  notFur: -0.15,
  nose: 0.7,
};
type Signs = Partial<typeof WEIGHTS>;
/** A face drawn on a car or a house is worse than none, so this errs towards none. */
const LEAST_SCORE = 13.1;
/** Each round looks more closely at fewer pairs. */
const MOST_PAIRS = { compared: 40, searchedForNose: 3 };

interface Pair {
  eyes: Point[];
  frame: Oval;
  score: number;
}

const weigh = (signs: Signs): number =>
  sumOf(Object.entries(signs).map(([sign, value]) => WEIGHTS[sign as keyof Signs] * value));
/** How many times a measure is `ratio` times the usual, or the usual times it, squared. */
const oddness = (value: number, usual: number, ratio: number): number =>
  (Math.log(value / usual) / Math.log(ratio)) ** 2;
const dot = (a: number[], b: number[]): number => sumOf(a.map((value, i) => value * b[i]));
const likeness = (a: number[], b: number[]): number => dot(a, b) / (Math.sqrt(dot(a, a) * dot(b, b)) + 1);
const stepOf = ({ tone, red, yellow }: RoundSpot): number[] => [tone, red, yellow];

/** How much there is to see within a spot: a pupil, a glint or a yellow iris. A patch of fur is even. */
function pupilSign(study: Study, { oval, yellow }: RoundSpot): number {
  const tones = spread(-0.6, 0.6, 5).flatMap((along) =>
    [-0.5, 0, 0.5].map((down) => toneAt(study, pointOfOval(oval, along, down))),
  );
  return Math.log(Math.min(35, Math.max(...tones) - Math.min(...tones) + Math.max(0, -yellow) / 2 + 1));
}

function pairOf(study: Study, left: RoundSpot, right: RoundSpot): Pair | undefined {
  const [one, other] = [left.oval, right.oval];
  const ratio = one.halfWidthPx / other.halfWidthPx;
  if (other.centre.x <= one.centre.x || Math.max(ratio, 1 / ratio) > EYE_HALF_WIDTHS.mostRatio) return undefined;
  const eyes = [one.centre, other.centre];
  const frame = faceFrame(eyes);
  const size = (one.halfWidthPx + other.halfWidthPx) / 2 / frame.halfWidthPx;
  if (Math.abs(frame.way.y) > MOST_TILT || size < EYE_HALF_WIDTHS.least || size > EYE_HALF_WIDTHS.most)
    return undefined;
  const score = weigh({
    contrast: Math.log(left.contrast * right.contrast) / 2,
    alike: likeness(stepOf(left), stepOf(right)),
    pupil: Math.min(pupilSign(study, left), pupilSign(study, right)),
    pale: Number(left.tone + right.tone < 0 && left.yellow + right.yellow > (left.tone + right.tone) / 2),
    oddSize: oddness(size, USUAL_EYE_HALF_WIDTH, 1.35),
    tilt: frame.way.y ** 2,
    low: Math.max(0, frame.centre.y / study.height - LOWEST_SHARE),
  });
  return { eyes, frame, score };
}

/** Places on one side of a face: out from the middle, and down from the eyes. */
const HALF_FACE = spread(0.1, 0.9, 5).flatMap((out) => spread(-0.5, 1, 7).map((down) => [out, down]));

/** In CIELAB, fur runs from a grey in blue shade to ginger, and is about half as red as it is yellow. */
const FUR = { leastYellow: -12, mostYellow: 50, redPerYellow: 0.45, redTolerance: 12 };

function gapToFur({ fineHues }: Study, { x, y }: Point): number {
  const [red, yellow] = fineHues.map((field) => valueAt(field, x, y) || 0);
  const offRed = Math.abs(red - FUR.redPerYellow * Math.max(0, yellow)) - FUR.redTolerance;
  return Math.max(0, offRed, FUR.leastYellow - yellow, yellow - FUR.mostYellow);
}

function headSigns(study: Study, frame: Oval): Signs {
  const halves = [-1, 1].map((side) => HALF_FACE.map(([out, down]) => pointOfOval(frame, side * out, down)));
  const [left, right] = halves.map((points) => {
    const tones = points.map((point) => toneAt(study, point));
    const mean = sumOf(tones) / tones.length;
    return tones.map((tone) => tone - mean);
  });
  const spansToEdge = (along: number, down: number): number =>
    spread(0.1, 4, 40).find((spans) => {
      const { x, y } = pointOfOval(frame, spans * along, spans * down);
      return !(valueAt(study.cover, x, y) > 0.5);
    }) ?? 4;
  const cheek = Math.min(spansToEdge(-1, 0), spansToEdge(1, 0));
  return {
    mirror: likeness(left, right),
    oddHead: oddness(spansToEdge(0, -1), HEAD.crown, 1.6) + oddness(cheek, HEAD.cheek, 1.5),
    notFur: sumOf(halves.flat().map((point) => gapToFur(study, point))) / (2 * HALF_FACE.length),
    noChin: Math.max(0, HEAD.chin - spansToEdge(0, 1)),
  };
}

const bestFew = (pairs: Pair[], count: number): Pair[] => pairs.sort((a, b) => b.score - a.score).slice(0, count);

/** The eyes of an animal that plainly faces the camera: two like round spots over a nose, in a mirrored head. */
export function* findPetEyes(study: Study): Task<Point[]> {
  const spots = yield* findRoundSpots(study);
  const pairs = yield* mapInTurns(spots, (left) => spots.flatMap((right) => pairOf(study, left, right) ?? []));
  const heads = yield* mapInTurns(bestFew(pairs.flat(), MOST_PAIRS.compared), (pair) => ({
    ...pair,
    score: pair.score + weigh(headSigns(study, pair.frame)),
  }));
  const faces: Pair[] = [];
  for (const head of bestFew(heads, MOST_PAIRS.searchedForNose)) {
    const { contrast } = yield* fitNose(study, head.frame);
    faces.push({ ...head, score: head.score + weigh({ nose: Math.log(3 + Math.max(0, contrast)) }) });
  }
  const best = bestOf(faces, ({ score }) => score);
  return best?.score >= LEAST_SCORE ? best.eyes : [];
}
