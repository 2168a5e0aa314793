import { Zone } from './zones';

/** Thread blurs fine detail, so a pixel gains this share of its contrast, and in a black feature this much more. */
const SHARPENING = 0.1;
const DARK_FEATURE_SHARPENING = 0.4;
/** In lightness. More would swell a glint. */
const MOST_ADDED = 5;
/** On skin, contrast well under this is pores and fine lines, and loses this share: a thread would make scars of them. */
const BLEMISH_CONTRAST = 7;
const SMOOTHING = 0.35;
/** A digitizer draws pupils and lids boldly, so in a pale eye what is dark darkens by this share of its contrast again. */
const EYE_LINES = { share: 0.45, mostLightness: 12, paleFrom: 55 };

/**
 * The lightness to sew for a pixel that is `contrast` lighter than its surroundings. `eyeBoldness` is 1 for eyes of a
 * good size, and less for small ones, whose lines are too bold in thread as they are.
 */
export function retouch(
  lightness: number,
  contrast: number,
  zone: number,
  isSkin: boolean,
  eyeBoldness: number,
): number {
  const around = lightness - contrast;
  let sharpening = SHARPENING;
  if (isSkin && zone < Zone.Detail)
    sharpening = -SMOOTHING / (1 + (contrast / BLEMISH_CONTRAST) * (contrast / BLEMISH_CONTRAST));
  else if (zone >= Zone.Feature && around < 50) sharpening += DARK_FEATURE_SHARPENING * (1 - around / 50);
  const added = sharpening * contrast;
  let retouched = lightness + (added > MOST_ADDED ? MOST_ADDED : added < -MOST_ADDED ? -MOST_ADDED : added);
  if (zone === Zone.Eye && contrast < 0) {
    const share = EYE_LINES.share * eyeBoldness * Math.min(1, around / EYE_LINES.paleFrom);
    retouched -= Math.min(EYE_LINES.mostLightness, -share * contrast);
  }
  return retouched < 0 ? 0 : retouched > 100 ? 100 : retouched;
}
