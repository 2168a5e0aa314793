import { distanceBetween, type Point } from '../../lib/geometry/point';
import { heading, pointBetween } from '../../lib/geometry/vectors';
import { mapInTurns, type Task } from '../../lib/tasks/task';
import type { FineStudy } from './fine-study';
import { bestOf, pointOfOval, spread, stepAcrossRim, type Oval } from './ovals';

// Lengths here are in spans, the distance between the eyes.
const EYE_HALF_WIDTHS = [0.12, 0.14, 0.16, 0.19, 0.22];
export const USUAL_EYE_HALF_WIDTH = 0.16;
const EYE_ROUNDNESSES = [0.7, 0.9];
/** A finger or a glint is this far off an eye's middle. */
const EYE_SHIFTS = spread(-0.09, 0.09, 7);
const NOSE_SEARCHES = {
  dog: { halfWidths: [0.13, 0.17, 0.22, 0.27, 0.32], steps: 17 },
  cat: { halfWidths: [0.12, 0.15], steps: 17 },
  rough: { halfWidths: [0.15, 0.26], steps: 9 },
};
const NOSE_ROUNDNESS = 0.8;
const NOSE_ACROSS = 0.56;
const NOSE_DOWN = { least: 0.25, most: 1.3 };
const USUAL_NOSE_DOWN = 0.68;
/** Added to every contrast, so that where the photo shows nothing the usual size and place win. */
const FAINT_CONTRAST = 3;

export interface Fit {
  oval: Oval;
  contrast: number;
}

const falloff = (offset: number, reach: number): number => 1 / (1 + (offset / reach) ** 2);

/** An oval in whose units a face is measured: a span each way from the middle of the eyes. */
export function faceFrame([left, right]: Point[]): Oval {
  const spanPx = distanceBetween(left, right);
  return {
    centre: pointBetween(left, right, 0.5),
    way: heading(left, right),
    halfWidthPx: spanPx,
    halfHeightPx: spanPx,
  };
}

/** The outlines that best fit the eyes near some points. All have one size and shape. */
export function* fitEyes(study: FineStudy, points: Point[], frame: Oval): Task<Fit[]> {
  const spanPx = frame.halfWidthPx;
  const shapes = EYE_HALF_WIDTHS.flatMap((half) => EYE_ROUNDNESSES.map((roundness) => ({ half, roundness })));
  const tries = yield* mapInTurns(shapes, ({ half, roundness }) => {
    const fits = points.map((centre) => {
      const near = EYE_SHIFTS.flatMap((along) =>
        EYE_SHIFTS.map((down) => {
          const size = { halfWidthPx: half * spanPx, halfHeightPx: roundness * half * spanPx };
          const oval = { ...size, way: frame.way, centre: pointOfOval({ ...frame, centre }, along, down) };
          const { contrast } = stepAcrossRim(study, oval);
          return { oval, contrast, score: (contrast + FAINT_CONTRAST) * falloff(Math.hypot(along, down), 0.15) };
        }),
      );
      return bestOf(near, ({ score }) => score);
    });
    return { fits, score: fits.reduce((sum, fit) => sum + fit.score, 0) * falloff(half - USUAL_EYE_HALF_WIDTH, 0.09) };
  });
  return bestOf(tries, ({ score }) => score).fits;
}

/** The spot under a pair of eyes that is most plainly darker or pinker than the muzzle round it. */
export function* fitNose(study: FineStudy, frame: Oval, search: keyof typeof NOSE_SEARCHES): Task<Fit> {
  const { halfWidths, steps } = NOSE_SEARCHES[search];
  const rows = yield* mapInTurns(spread(NOSE_DOWN.least, NOSE_DOWN.most, steps - 1), (down) => {
    const tries = spread(-NOSE_ACROSS, NOSE_ACROSS, steps).flatMap((along) =>
      halfWidths.map((half) => {
        const halfWidthPx = half * frame.halfWidthPx;
        const centre = pointOfOval(frame, along, down);
        const oval = { centre, way: frame.way, halfWidthPx, halfHeightPx: NOSE_ROUNDNESS * halfWidthPx };
        const step = stepAcrossRim(study, oval);
        const contrast = step.tone - step.red > 0 ? step.contrast : 0;
        const likelihood = falloff(along, 0.3) * falloff(down - USUAL_NOSE_DOWN, 0.45) * Math.sqrt(half);
        return { oval, contrast, score: (contrast + FAINT_CONTRAST) * likelihood };
      }),
    );
    return bestOf(tries, ({ score }) => score);
  });
  return bestOf(rows, ({ score }) => score);
}
