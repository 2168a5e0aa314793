import type { Face } from '../../design/face';
import type { Point } from '../../lib/geometry/point';
import { pointBetween } from '../../lib/geometry/vectors';
import { sumOf } from '../../lib/sum';
import { valueAt } from '../eyes/fine-study';
import { spread } from '../eyes/ovals';
import { evenlySpaced } from './curves';
import type { Sheet } from './sheet';
import type { Study } from './study';

/** Hair has far less colour than skin for its tone, which a shadow on skin has not. In shares of the cheeks'. */
const MOST_COLOUR_SHARE = 0.72;
/** So has a sheen on skin, but that is lighter than the cheeks. */
const LIGHTEST_SHARE = 1.03;
/** A black-and-white photo cannot say. In CIELAB. */
const LEAST_CHEEK_CHROMA = 14;
/** A beard on someone who has none is the worse mistake, so this much of the chin must be hair. */
const LEAST_CHIN_SHARE = 0.5;
/** And rough, in tone, which a chin in cool light is not. */
const LEAST_ROUGHNESS = 1.5;
const STROKE_SPACING_PX = 7;
const SHORTEST_PX = 8;
/** A stroke crosses this much of the jaw's own clearance, or of bare skin, before it gives up. */
const LONGEST_GAP_PX = 7;

/** A point on each cheek, which is skin on any face. */
export function cheeksOf({ eyes, nose }: Face): Point[] {
  return eyes.map((eye) => pointBetween(eye, { x: eye.x, y: nose.y }, 0.8));
}

/** Hatches a beard with strokes that rise from the jaw, and so need no trim. */
export function drawBeard(sheet: Sheet, { fineHues, fineTone, coarseTone }: Study, face: Face, jaw: Point[]): void {
  const chromaAt = ({ x, y }: Point): number => Math.hypot(...fineHues.map((field) => valueAt(field, x, y)));
  const toneOf = ({ x, y }: Point): number => valueAt(fineTone, x, y);
  const colourAt = (point: Point): number => chromaAt(point) / toneOf(point);
  const ofCheeks = (measure: (point: Point) => number): number => sumOf(cheeksOf(face).map(measure)) / 2;
  const [mostColour, lightestTone] = [MOST_COLOUR_SHARE * ofCheeks(colourAt), LIGHTEST_SHARE * ofCheeks(toneOf)];
  const isHair = (point: Point): boolean => colourAt(point) < mostColour && toneOf(point) < lightestTone;
  const chin = spread(0.44, 0.56, 5).flatMap((along) =>
    spread(0.08, 0.32, 4).map((up) => pointBetween(jaw[Math.floor(along * jaw.length)], face.mouth, up)),
  );
  const roughness = chin.map(({ x, y }) => Math.abs(valueAt(fineTone, x, y) - valueAt(coarseTone, x, y)));
  if (sumOf(roughness) < LEAST_ROUGHNESS * chin.length) return;
  if (!(ofCheeks(chromaAt) >= LEAST_CHEEK_CHROMA) || chin.filter(isHair).length < LEAST_CHIN_SHARE * chin.length)
    return;

  const brow = pointBetween(...face.eyes, 0.5);
  const strokes = evenlySpaced(jaw, STROKE_SPACING_PX).map((root, index) => {
    // They lean towards the middle, and every other one is shorter, as a hand would draw them.
    const towards = pointBetween({ x: root.x + brow.x - face.mouth.x, y: root.y + brow.y - face.mouth.y }, brow, 0.35);
    const path = evenlySpaced([root, towards], 1);
    let count = 0;
    for (let i = 0; i < path.length && i - count <= LONGEST_GAP_PX; i++)
      if (isHair(path[i]) && sheet.hasRoom(path[i])) count = i;
    return path.slice(0, index % 2 ? count : Math.ceil(0.65 * count));
  });
  for (const stroke of strokes) if (stroke.length >= SHORTEST_PX) sheet.drawLine(stroke);
}
