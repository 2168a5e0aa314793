import { startingSizeMm, type HoopField } from '@embroidery/engine/design';
import {
  applyTouchUps,
  cutOut,
  digitizePicture,
  makeSubject,
  subjectNotes,
  type CutOut,
} from '@embroidery/engine/jobs';
import { runTask, type Picture, type RunOptions } from '@embroidery/engine/lib';
import { THREAD_CHARTS } from '@embroidery/engine/spools';
import type { PictureRecipe } from '@/features/projects/types';
import { cutoutModel } from '@/services/cutout-model';
import { rememberLast } from '@/utils/remember-last';
import { inPortion } from './in-portion';
import type { Digitized } from './types';

const ROUGH_CUT_NOTE =
  'The background could only be removed roughly on this device. Check it, and touch it up if needed.';
const CUT_OUT_SHARE = 0.3;

export type CutChoices = Pick<PictureRecipe, 'style' | 'removeBackground' | 'touchUps'>;

export interface PictureSteps {
  source: Picture;
  /** The subject after touch-ups, framed like the source. */
  cut: (choices: CutChoices, options: RunOptions) => Promise<CutOut>;
  digitize: (recipe: PictureRecipe, options: RunOptions) => Promise<Digitized>;
}

/** The way from one picture to its Artwork. The cut-out is kept, since most changes leave it as it is. */
export function pictureSteps(source: Picture, hoop: HoopField): PictureSteps {
  const lastAutomatic = rememberLast<CutOut>();
  const lastTouchedUp = rememberLast<CutOut>();

  function cut({ style, removeBackground, touchUps = [] }: CutChoices, options: RunOptions): Promise<CutOut> {
    return lastTouchedUp([style, removeBackground, touchUps], async () => {
      const automatic = await lastAutomatic([style, removeBackground], () =>
        cutOut(source, { style, removeBackground, model: cutoutModel, run: (task) => runTask(task, options) }),
      );
      return { ...automatic, picture: await runTask(applyTouchUps(source, automatic, touchUps), options) };
    });
  }

  async function digitize(recipe: PictureRecipe, options: RunOptions): Promise<Digitized> {
    const { crop, fabric, threadCount, chartId } = recipe;
    const touchedUp = await cut(recipe, inPortion(0, CUT_OUT_SHARE, options));
    const subject = await runTask(makeSubject(source, touchedUp, { crop }), options);
    const { style, method } = touchedUp;
    const sizeMm = recipe.sizeMm ?? startingSizeMm(subject.width / subject.height, hoop);
    const task = digitizePicture(subject, { style, sizeMm, fabric, threadCount, chart: THREAD_CHARTS[chartId] });
    const artwork = await runTask(task, inPortion(CUT_OUT_SHARE, 1, options));
    const notes = [...(method === 'plain' ? [ROUGH_CUT_NOTE] : []), ...subjectNotes(subject, sizeMm)];
    return { artwork, notes, sizeMm, style };
  }

  return { source, cut, digitize };
}
