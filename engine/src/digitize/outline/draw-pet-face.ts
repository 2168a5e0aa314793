import type { Point } from '../../lib/geometry/point';
import { quantile } from '../../lib/raster/quantile';
import { toneAt, valueAt } from '../eyes/fine-study';
import type { Fit } from '../eyes/fit-pet-face';
import { bestOf, pointOfOval, ringOfOval, spread, type Oval } from '../eyes/ovals';
import { bandAlong, closed, flowing } from './curves';
import type { Sheet } from './sheet';
import type { Study } from './study';

/** Half widths. A smaller eye is enlarged, and has no room for a glint or, below the last, for an open iris. */
const EYE_MM = { least: 1.1, glint: 1.7, iris: 1.9 };
const GLINT_RADIUS_MM = { least: 0.65, share: 0.27 };
/** Beside and under the pupil, where no lid shades it. */
const IRIS_PLACES = [
  [-0.55, 0],
  [-0.45, 0.35],
  [0, 0.55],
  [0.45, 0.35],
  [0.55, 0],
];
/** Tone and CIELAB's b together: an amber, and more than the fur round a dog's small eye. */
const LIGHT_IRIS_LEVEL = 95;
/** In half widths of the eye or nose: how far other lines keep off. */
const HALO_SHARE = 0.9;

/** Half a nose, from the top of its middle to its point, in half widths and half heights. */
const NOSE_SIDE = [
  [0, -0.75],
  [0.5, -0.75],
  [0.92, -0.45],
  [0.85, 0.15],
  [0.4, 0.65],
  [0, 0.95],
];
/** Half an upper lip, from under the nose, in half widths of the mouth. */
const LIP_SIDE = [
  [0, 0],
  [0.15, 0.17],
  [0.45, 0.28],
  [0.75, 0.22],
  [1, 0.02],
];
/** From the middle of the nose, in spans between the eyes. */
const WHISKERS = [
  [
    [0.45, 0.13],
    [0.8, 0.05],
    [1.15, 0.06],
  ],
  [
    [0.45, 0.13],
    [0.8, 0.2],
    [1.1, 0.36],
  ],
];
/** In spans between the eyes: from the nose to the lip, and the mouth's half width. */
const LIP_DROPS = spread(0.07, 0.22, 6);
const MOUTH_HALF_WIDTH = { spans: 0.16, noses: 1.2 };

function scaled(oval: Oval, along: number, down = along): Oval {
  return { ...oval, halfWidthPx: along * oval.halfWidthPx, halfHeightPx: down * oval.halfHeightPx };
}

/** Lays half a shape on an oval's left, at -1, or right. */
function sideOf(oval: Oval, shape: number[][], side: number): Point[] {
  return shape.map(([along, down]) => pointOfOval(oval, side * along, down));
}

function keepClear(sheet: Sheet, oval: Oval): void {
  sheet.reserve(ringOfOval(scaled(oval, 1 + HALO_SHARE)));
}

/** Two arcs that meet in corners. The upper lid is the fuller. */
function lidsOf(eye: Oval): [upper: Point[], lower: Point[]] {
  const lid = (fullness: number): Point[] =>
    spread(-1, 1, 13).map((along) => pointOfOval(eye, 1.15 * along, fullness * (1 - along * along) ** 0.7 + 0.1));
  return [lid(-1.1), lid(0.85)];
}

/** Whether eyes are a cat's, light or yellow round the pupil, where a dog's are dark but for a glint. */
export function hasLightIris(study: Study, fits: Fit[]): boolean {
  const iris = fits.flatMap(({ oval }) => IRIS_PLACES.map(([along, down]) => pointOfOval(oval, along, down)));
  const [tones, yellows] = [study.fineTone, study.fineHues[1]].map((field) =>
    iris.map(({ x, y }) => valueAt(field, x, y)),
  );
  return quantile(tones, 0.4) + quantile(yellows, 0.4) >= LIGHT_IRIS_LEVEL;
}

/** Eyes as a digitizer draws them: a cat's as lids round a pupil, a dog's dark with one glint. */
export function drawPetEyes(sheet: Sheet, study: Study, fits: Fit[]): void {
  const { pixelMm } = study;
  const halfMm = fits[0].oval.halfWidthPx * pixelMm;
  const isOpen = fits.length > 1 && halfMm >= EYE_MM.iris && hasLightIris(study, fits);
  for (const { oval } of fits) {
    const eye = scaled(oval, Math.max(1, EYE_MM.least / halfMm));
    const [upper, lower] = lidsOf(eye);
    if (isOpen) {
      sheet.drawBoldLine(upper);
      sheet.drawLine(lower);
      sheet.drawSolid([ringOfOval(scaled(eye, 0.38, 0.85))]);
    } else {
      const glintPx = Math.max(GLINT_RADIUS_MM.least, GLINT_RADIUS_MM.share * halfMm) / pixelMm;
      const glint = { ...eye, centre: pointOfOval(eye, -0.22, -0.22), halfWidthPx: glintPx, halfHeightPx: glintPx };
      const rim = [...upper, ...lower.slice(1, -1).reverse()];
      sheet.drawSolid(halfMm >= EYE_MM.glint ? [rim, ringOfOval(glint)] : [rim]);
    }
    keepClear(sheet, eye);
  }
}

/** The nose, and under it the upper lip at the height where the photo is darkest. */
export function drawMuzzle(sheet: Sheet, study: Study, nose: Oval, spanPx: number): void {
  const mouthPx = MOUTH_HALF_WIDTH.spans * spanPx + MOUTH_HALF_WIDTH.noses * nose.halfWidthPx;
  const mouths = LIP_DROPS.map((drop) => {
    const centre = pointOfOval(nose, 0, 1 + (drop * spanPx) / nose.halfHeightPx);
    return [-1, 1].map((side) =>
      sideOf({ ...nose, centre, halfWidthPx: mouthPx, halfHeightPx: mouthPx }, LIP_SIDE, side),
    );
  });
  const lips = bestOf(mouths, (sides) => -sides.flat().reduce((sum, point) => sum + toneAt(study, point), 0));
  const lines = [[pointOfOval(nose, 0, 0.5), lips[0][0]], ...lips].flatMap((line) =>
    sheet.stretchesWithRoom(flowing(line, 4)),
  );
  sheet.drawSolid([
    flowing(closed([...sideOf(nose, NOSE_SIDE, 1), ...sideOf(nose, NOSE_SIDE, -1).slice(1, -1).reverse()]), 2).slice(1),
  ]);
  keepClear(sheet, nose);
  for (const line of lines) {
    sheet.drawLine(line);
    sheet.reserve(bandAlong(line, HALO_SHARE * nose.halfWidthPx));
  }
}

/** Two on each side, from one root so that they cost one trim. They are too fine for a photo to show for sure. */
export function drawWhiskers(sheet: Sheet, nose: Oval, spanPx: number): void {
  const muzzle = { ...nose, halfWidthPx: spanPx, halfHeightPx: spanPx };
  const whiskers = [-1, 1].flatMap((side) => WHISKERS.map((shape) => flowing(sideOf(muzzle, shape, side), 12)));
  const drawn = whiskers.flatMap((line) =>
    sheet.stretchesWithRoom(line).filter(({ length }) => length > line.length / 2),
  );
  for (const line of drawn) sheet.drawLine(line);
}
