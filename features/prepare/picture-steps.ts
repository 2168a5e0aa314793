import {
  kindOfChoice,
  sewSettings,
  type CutOut,
  type HoopField,
  type Pattern,
  type PictureRecipe,
  type StyleChoice,
} from '@embroidery/engine/design';
import type { Picture, RunOptions } from '@embroidery/engine/lib';
import { runJob } from '@/services/engine';
import { dataKey } from '@/utils/same-data';
import type { Choices, Digitized } from './types';

/** Large enough to tell the styles apart in a small picture, at a quarter of the work. */
const SAMPLE_SIZE_MM = 50;

export interface PictureSteps {
  source: Picture;
  /** The subject after the crop and the touch-ups, framed like the source. */
  subject: (recipe: PictureRecipe, options: RunOptions) => Promise<{ picture: Picture; cutOut: CutOut }>;
  digitize: (recipe: PictureRecipe, options: RunOptions) => Promise<Digitized>;
  /** A small design in another style, without the user's edits. */
  sample: (choices: Choices, style: StyleChoice, options: RunOptions) => Promise<Pattern>;
  forgetCutOuts: () => void;
}

/** The engine's jobs on one picture. Its cut-outs are kept, so that the model is asked once and the outline stays. */
export function pictureSteps(
  picture: Picture,
  hoop: HoopField,
  saved?: { recipe: PictureRecipe; cutOut: CutOut },
): PictureSteps {
  const cutOuts = new Map<string, CutOut>();
  const samples = new Map<string, Pattern>();
  const keyOf = ({ crop, removeBackground }: PictureRecipe, style: StyleChoice): string =>
    dataKey([crop, removeBackground, kindOfChoice(style)]);
  const request = (recipe: PictureRecipe) => ({
    picture,
    recipe,
    hoop,
    cutOut: cutOuts.get(keyOf(recipe, recipe.style)),
  });

  function keeping<Result extends { cutOut?: CutOut }>(recipe: PictureRecipe, result: Result): Result {
    const { cutOut } = result;
    if (cutOut) cutOuts.set(keyOf(recipe, recipe.style), cutOut).set(keyOf(recipe, cutOut.style), cutOut);
    return result;
  }

  if (saved) keeping(saved.recipe, saved);
  const steps: PictureSteps = {
    source: picture,
    subject: async (recipe, options) => keeping(recipe, await runJob('subject', request(recipe), options)),
    digitize: async (recipe, options) => keeping(recipe, await runJob('digitize', request(recipe), options)),
    async sample({ element, sewing }, style, options) {
      const recipe = { ...(element.recipe as PictureRecipe), style, sizeMm: SAMPLE_SIZE_MM, threadCount: undefined };
      const settings = sewSettings(sewing, { recipe, edits: [], pose: { ...element.pose, scalePct: 100 } });
      const key = dataKey([recipe, settings.threadSet]);
      if (!samples.has(key)) {
        const { artwork } = await steps.digitize(recipe, options);
        samples.set(key, (await runJob('sew', { artwork, settings }, options)).pattern);
      }
      return samples.get(key)!;
    },
    forgetCutOuts() {
      cutOuts.clear();
      samples.clear();
    },
  };
  return steps;
}
