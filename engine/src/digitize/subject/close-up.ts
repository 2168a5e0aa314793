import { findComponents, largestPiecePx, type Component } from '../../lib/raster/components';
import { resamplePicture } from '../../lib/raster/resample';
import { maskAbove } from '../../lib/raster/threshold';
import { askModel } from '../../lib/tasks/ask-model';
import { inBands, type Task } from '../../lib/tasks/task';
import { enlarged, SIDE_PX, SQUARE, survey, type Saliency, type Survey } from './saliency-map';

// In a head that fills the frame the model finds no outside. It then wavers over the fur, or takes just the eyes.

/** The model is lost if it doubts this share of a subject that may fill this share of the photo. */
const LOST = { doubtShare: 0.3, leastMaybeShare: 0.25 };
/** An eye, unlike a small animal, fills most of its box. A speck is under this share of the largest piece. */
const EYE = { mostShare: 0.04, leastFill: 0.7, speckShare: 0.3, level: 127 };
const MARGIN_PX = 32;
const INNER_PX = SIDE_PX - 2 * MARGIN_PX;

/** How many pieces the model took, if they may be eyes and nothing else. Otherwise zero. */
function* countEyes({ map }: Saliency): Task<number> {
  const { components } = yield* findComponents(yield* maskAbove(map, EYE.level));
  const largestPx = largestPiecePx(components);
  const pieces = components.filter(({ value, areaPx }) => value && areaPx >= EYE.speckShare * largestPx);
  const isRound = ({ areaPx, bounds }: Component): boolean =>
    areaPx >= EYE.leastFill * (bounds.maxX - bounds.minX) * (bounds.maxY - bounds.minY);
  return largestPx <= EYE.mostShare * SIDE_PX ** 2 && pieces.some(isRound) ? pieces.length : 0;
}

/** The model's answer for the photo from further off, with its rim drawn out into a margin. */
function* askFromFurtherOff({ square }: Saliency): Task<Uint8Array | undefined> {
  const { rgba } = yield* resamplePicture(square, { width: INNER_PX, height: INNER_PX });
  const [inner, framed] = [new Uint32Array(rgba.buffer), new Uint32Array(SIDE_PX * SIDE_PX)];
  for (let y = 0; y < SIDE_PX; y++) {
    const from = INNER_PX * Math.max(0, Math.min(INNER_PX - 1, y - MARGIN_PX));
    const row = framed.subarray(y * SIDE_PX, (y + 1) * SIDE_PX);
    row.fill(inner[from], 0, MARGIN_PX).fill(inner[from + INNER_PX - 1], MARGIN_PX + INNER_PX);
    row.set(inner.subarray(from, from + INNER_PX), MARGIN_PX);
  }
  const reply = yield* askModel('saliency', new Uint8Array(framed.buffer));
  if ('failure' in reply) return undefined;
  const far = MARGIN_PX + INNER_PX;
  return Uint8Array.from(yield* enlarged(reply.answer, { minX: MARGIN_PX, minY: MARGIN_PX, maxX: far, maxY: far }));
}

/** A better answer than the first, if the photo proves to be a close-up. */
export function* closeUpSaliency(first: Saliency, { doubtShare, maybeShare }: Survey): Task<Saliency | undefined> {
  const eyeCount = yield* countEyes(first);
  if (eyeCount === 0 && (doubtShare <= LOST.doubtShare || maybeShare < LOST.leastMaybeShare)) return undefined;
  const values = yield* askFromFurtherOff(first);
  if (!values) return undefined;
  const closeUp = { ...first, map: { ...SQUARE, values } };
  const second = yield* survey(values);
  const isLarge = second.maybeShare >= LOST.leastMaybeShare;
  const isSure = second.doubtShare <= (eyeCount > 0 ? LOST.doubtShare : doubtShare / 2);
  if (!isLarge || !isSure) {
    // The whole photo is a better design than its eyes. But one round spot with nothing large round it is a small subject.
    const isOnlyEyes = eyeCount > 1 || (eyeCount === 1 && isLarge);
    if (!isOnlyEyes) return undefined;
    values.fill(255);
    return closeUp;
  }
  const before = first.map.values;
  yield* inBands(SIDE_PX, SIDE_PX, (top, bottom) => {
    for (let at = top * SIDE_PX; at < bottom * SIDE_PX; at++) if (before[at] > values[at]) values[at] = before[at];
  });
  return closeUp;
}
