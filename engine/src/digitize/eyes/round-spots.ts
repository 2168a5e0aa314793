import { distanceBetween } from '../../lib/geometry/point';
import { inChunks, type Task } from '../../lib/tasks/task';
import type { FineStudy } from './fine-study';
import { stepAcrossRim, type Oval, type RimStep } from './ovals';

/** As shares of the subject's length: from a glint or a pupil, through an eye of a whole animal, to one that fills the photo. */
const RADIUS_SHARES = [0.006, 0.01, 0.015, 0.021, 0.029, 0.04, 0.056, 0.078];
const ROUNDNESS = 0.85;
const STRIDE_RADII = 0.45;
const LEAST_CONTRAST = 4.5;
const MOST_OF_A_SIZE = 16;
/** Eyes are seldom low, so a spot at the foot of the subject must be this many times as strong as one at the top. */
const LOW_HANDICAP = 2.5;

export interface RoundSpot extends RimStep {
  oval: Oval;
}

/** A quick test that rules out most places: all four neighbours differ from the middle in the same direction. */
function standsOut(values: Float32Array, at: number, across: number, down: number, inner: number): boolean {
  const left = values[at - across] - inner;
  const right = values[at + across] - inner;
  const above = values[at - down] - inner;
  const below = values[at + down] - inner;
  const least = LEAST_CONTRAST / 2;
  return left > 0
    ? left > least && right > least && above > least && below > least
    : left < -least && right < -least && above < -least && below < -least;
}

function scanRow(study: FineStudy, y: number, radiusPx: number, stride: number, spots: RoundSpot[]): void {
  const { width } = study;
  const [tones, yellows, covers] = [study.fineTone.values, study.fineHues[1].values, study.cover.values];
  const [reach, half] = [Math.round(1.35 * radiusPx), Math.floor(0.6 * radiusPx)];
  for (let x = reach, at = y * width + x; x < width - reach; x += stride, at += stride) {
    if (covers[at] < 0.5) continue;
    // Beside the middle, which may be a pupil or a glint.
    const tone = (tones[at - half] + tones[at + half]) / 2;
    const yellow = (yellows[at - half] + yellows[at + half]) / 2;
    if (!standsOut(tones, at, reach, reach * width, tone) && !standsOut(yellows, at, reach, reach * width, yellow))
      continue;
    const oval = {
      centre: { x: x + 0.5, y: y + 0.5 },
      way: { x: 1, y: 0 },
      halfWidthPx: radiusPx,
      halfHeightPx: ROUNDNESS * radiusPx,
    };
    const step = stepAcrossRim(study, oval);
    if (step.contrast >= LEAST_CONTRAST) spots.push({ ...step, oval });
  }
}

/** The round places that stand out on every side. One place may be listed at two sizes. */
export function* findRoundSpots(study: FineStudy): Task<RoundSpot[]> {
  const kept: RoundSpot[] = [];
  for (const share of RADIUS_SHARES) {
    const radiusPx = share * Math.max(study.width, study.height);
    const stride = Math.max(1, Math.round(STRIDE_RADII * radiusPx));
    const spots: RoundSpot[] = [];
    yield* inChunks(Math.floor(study.height / stride), 4, (start, end) => {
      for (let row = start; row < end; row++) scanRow(study, row * stride, radiusPx, stride, spots);
    });
    const apart: RoundSpot[] = [];
    const rank = ({ contrast, oval }: RoundSpot): number => contrast / LOW_HANDICAP ** (oval.centre.y / study.height);
    for (const spot of spots.sort((a, b) => rank(b) - rank(a))) {
      const isApart = apart.every(({ oval }) => distanceBetween(oval.centre, spot.oval.centre) > 2 * radiusPx);
      if (isApart && apart.push(spot) >= MOST_OF_A_SIZE) break;
    }
    kept.push(...apart);
  }
  return kept;
}
