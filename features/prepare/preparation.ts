import { sewSettings, type CutOut, type Recipe } from '@embroidery/engine/design';
import type { RunOptions } from '@embroidery/engine/lib';
import { updateDraft } from '@/features/projects/drafts';
import { openAttachment, openProject } from '@/features/projects/repository';
import type { Attachments, Draft, Project } from '@/features/projects/types';
import { runJob } from '@/services/engine';
import { decodeAsStored, decodePicture } from '@/services/pictures';
import { rememberLast } from '@/utils/remember-last';
import { isSameData } from '@/utils/same-data';
import { pictureHash, textHash } from './content-hash';
import { inPortion } from './in-portion';
import { pictureSteps, type PictureSteps } from './picture-steps';
import type { Choices, Digitized, Preview } from './types';

const DIGITIZING_SHARE = 0.7;

/** A project's draft, opened in Prepare. */
export interface Preparation {
  project: Project;
  draft: Draft;
  picture?: PictureSteps;
  preview: (choices: Choices, options: RunOptions) => Promise<Preview>;
  /** Has the next preview cut the picture out anew. */
  forgetCutOut: () => void;
}

export async function openPreparation(projectId: string): Promise<Preparation> {
  const project = await openProject(projectId);
  const { draft } = project;
  if (!draft) throw new Error('There is nothing to prepare in this project.');
  const read = <Kind extends keyof Attachments>(kind: Kind) => openAttachment(projectId, kind, () => draft.holding);
  // One that is missing or damaged is made again.
  const readIfWhole = async <Kind extends 'cutOut' | 'artwork' | 'stitches'>(kind: Kind) =>
    draft.holding[kind] ? read(kind).catch(() => undefined) : undefined;
  const source = await read('source');
  const [cutOut, artwork, stitches] = [
    await readIfWhole('cutOut'),
    await readIfWhole('artwork'),
    await readIfWhole('stitches'),
  ];
  const opened = draft.element.recipe;
  const stored = opened.kind === 'picture' ? decodeAsStored(source) : undefined;
  const picture =
    opened.kind === 'picture'
      ? pictureSteps(decodePicture(source, stored), project.design.hoop, cutOut && { recipe: opened, cutOut })
      : undefined;
  let finishedRecipe = project.design.elements.find(({ id }) => id === draft.replaces)?.recipe;
  let savedCutOut = cutOut;
  let lastDigitized = rememberLast<Digitized>();
  const lastHash = rememberLast<string>();

  function contentHashOf(recipe: Recipe): Promise<string> {
    if (recipe.kind === 'text') return lastHash(recipe.text, () => textHash(recipe.text, source));
    const removeBackground = recipe.kind === 'picture' && recipe.removeBackground;
    return lastHash(removeBackground, () => pictureHash(stored!, removeBackground));
  }

  async function digitize(recipe: Recipe, options: RunOptions): Promise<Digitized> {
    if (artwork && isSameData(recipe, finishedRecipe)) return { artwork, cutOut };
    if (recipe.kind === 'file') throw new Error('An opened embroidery file needs no preparing.');
    return recipe.kind === 'text'
      ? { artwork: await runJob('digitizeText', { font: source, recipe }, options) }
      : picture!.digitize(recipe, options);
  }

  /** A full disk is no reason to hold up the preview, and "Continue" saves it again. */
  function saveCutOut(made?: CutOut): void {
    if (!made || made === savedCutOut) return;
    savedCutOut = made;
    updateDraft(projectId, ({ holding }, names) => ({ holding: { ...holding, ...names } }), { cutOut: made }).catch(
      () => undefined,
    );
  }

  async function preview(choices: Choices, options: RunOptions): Promise<Preview> {
    const { element, sewing } = choices;
    const made = await lastDigitized(element.recipe, () =>
      digitize(element.recipe, inPortion(0, DIGITIZING_SHARE, options)),
    );
    const settings = sewSettings(sewing, element);
    const [sewn, contentHash] = await Promise.all([
      stitches && made.artwork === artwork && isSameData(settings, stitches.settings)
        ? stitches
        : runJob('sew', { artwork: made.artwork, settings }, inPortion(DIGITIZING_SHARE, 1, options)),
      contentHashOf(element.recipe),
      saveCutOut(made.cutOut),
    ]);
    return { ...made, choices, sewn, contentHash };
  }

  function forgetCutOut(): void {
    picture?.forgetCutOuts();
    finishedRecipe = undefined;
    lastDigitized = rememberLast();
  }

  return { project, draft, picture, preview, forgetCutOut };
}
