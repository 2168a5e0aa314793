import { distanceBetween, type Point } from '../../lib/geometry/point';
import type { Picture } from '../../lib/raster/picture';
import { mapInTurns, type Task } from '../../lib/tasks/task';
import { headSigns, spotSigns, weigh } from './face-signs';
import { MARGIN_PX, studyFinely, type FineStudy } from './fine-study';
import { faceFrame, fitNose } from './fit-pet-face';
import type { Oval } from './ovals';
import { findRoundSpots, type RoundSpot } from './round-spots';

/** An eye of a whole animal is then about five pixels across, and single hairs are gone. */
const SEARCH = { sidePx: 230, sigmaPx: 0.8 };
/** In spans, the distance between the eyes. */
const HALF_WIDTHS = { least: 0.025, most: 0.3, mostRatio: 2.2 };
const LEAST_SPAN_PX = 8;
/** The sine of the most that a head is tilted. */
const MOST_TILT = 0.6;
/** Each round looks more closely at fewer pairs. */
const MOST_PAIRS = { compared: 120, searchedForNose: 6 };
/** A wrong guess costs a painting little: it only draws threads and finishing to a place that has some detail. */
const LIKELY_SCORE = 13.5;
/**
 * A face drawn on a car or a butterfly is worse than none. So to be sure, strong and like spots count this much again,
 * and the head's colours may be only this far from fur's, however well the rest fits.
 */
const SURE = { score: 29, plainWeight: 3, mostNotFur: 2 };
/** Places nearer than this share of a span are one. */
const SAME_PLACE = 0.2;

/** In the subject's pixels. */
export interface PetEyes {
  /** Both or none. */
  eyes: Point[];
  isSure: boolean;
  /** The next likeliest places, since a profile has no pair and the best pair is not always the eyes. */
  spots: Point[];
}

interface Pair {
  eyes: Point[];
  frame: Oval;
  score: number;
  /** How strong and how alike its two spots are. */
  plainness: number;
  isFur?: boolean;
}

function pairsFrom(study: FineStudy, left: RoundSpot, spots: RoundSpot[]): Pair[] {
  const pairs: Pair[] = [];
  const one = left.oval;
  for (let i = 0; i < spots.length; i++) {
    const other = spots[i].oval;
    const ratio = one.halfWidthPx / other.halfWidthPx;
    if (other.centre.x <= one.centre.x || ratio > HALF_WIDTHS.mostRatio || ratio * HALF_WIDTHS.mostRatio < 1) continue;
    const spanPx = distanceBetween(one.centre, other.centre);
    const size = (one.halfWidthPx + other.halfWidthPx) / 2 / spanPx;
    if (spanPx < LEAST_SPAN_PX || size < HALF_WIDTHS.least || size > HALF_WIDTHS.most) continue;
    if (Math.abs(other.centre.y - one.centre.y) > MOST_TILT * spanPx) continue;
    const eyes = [one.centre, other.centre];
    const frame = faceFrame(eyes);
    const signs = spotSigns(study, left, spots[i], frame);
    pairs.push({ eyes, frame, score: weigh(signs), plainness: signs.contrast! + signs.alike! });
  }
  return pairs;
}

function isAt({ eyes, frame }: Pair, place: Point): boolean {
  const reachPx = SAME_PLACE * frame.halfWidthPx;
  return distanceBetween(eyes[0], place) < reachPx || distanceBetween(eyes[1], place) < reachPx;
}

const bestFirst = (pairs: Pair[]): Pair[] => pairs.sort((a, b) => b.score - a.score);

function bestApart(pairs: Pair[], count: number): Pair[] {
  const kept: Pair[] = [];
  for (const pair of bestFirst(pairs)) {
    const isNew = !kept.some((other) => isAt(other, pair.eyes[0]) && isAt(other, pair.eyes[1]));
    if (isNew && kept.push(pair) === count) break;
  }
  return kept;
}

/** Looks for an animal that faces the camera: two like round spots, or their glints, over a nose in a mirrored head. */
export function* findPetEyes(subject: Picture): Task<PetEyes> {
  const study = yield* studyFinely(subject, SEARCH.sidePx, SEARCH.sigmaPx);
  const spots = yield* findRoundSpots(study);
  const pairs = yield* mapInTurns(spots, (left) => pairsFrom(study, left, spots));
  const heads = yield* mapInTurns(bestFirst(pairs.flat()).slice(0, MOST_PAIRS.compared), (pair) => {
    const signs = headSigns(study, pair.frame);
    return { ...pair, score: pair.score + weigh(signs), isFur: signs.notFur! <= SURE.mostNotFur };
  });
  const faces: Pair[] = [];
  for (const head of bestApart(heads, MOST_PAIRS.searchedForNose)) {
    const { contrast } = yield* fitNose(study, head.frame, 'rough');
    faces.push({ ...head, score: head.score + weigh({ nose: Math.log(3 + Math.max(0, contrast)) }) });
  }
  const [best] = bestFirst(faces);
  const inSubject = ({ x, y }: Point): Point => ({
    x: (x - MARGIN_PX) / study.scale,
    y: (y - MARGIN_PX) / study.scale,
  });
  return {
    eyes: best?.score >= LIKELY_SCORE ? best.eyes.map(inSubject) : [],
    isSure: !!best?.isFur && best.score + SURE.plainWeight * best.plainness >= SURE.score,
    spots: faces.flatMap(({ eyes }) => eyes.map(inSubject)),
  };
}
