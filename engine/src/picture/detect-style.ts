import { chroma } from '../colour/difference';
import type { Picture, PictureStyle } from '../model/picture';
import type { Task } from '../tasks/task';
import { colourHistogram, type ColourBin } from '../threads/colour-histogram';

const total = (bins: ColourBin[]): number => bins.reduce((sum, { share }) => sum + share, 0);

/** Tells a logo, a drawing and a photo apart. */
export function* detectStyle(picture: Picture): Task<PictureStyle> {
  const bins = yield* colourHistogram(picture);
  const pale = bins.filter(({ lab }) => lab[0] > 50 && chroma(lab) < 30);
  const isFlat = total(bins.slice(0, 12)) > 0.62;
  return total(pale) > 0.85 ? 'drawing' : isFlat ? 'logo' : 'photo';
}
