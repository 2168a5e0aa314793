import { smallLetterWarning, type Artwork } from '@embroidery/engine/design';
import { stitchArtwork } from '@embroidery/engine/jobs';
import { runTask, type RunOptions } from '@embroidery/engine/lib';
import { openFont, setText } from '@embroidery/engine/text';
import { openProject } from '@/features/projects/repository';
import type { Project, Recipe, TextRecipe } from '@/features/projects/types';
import { decodePicture } from '@/services/pictures';
import { formatDecimal } from '@/utils/format';
import { rememberLast } from '@/utils/remember-last';
import { pictureHash, textHash } from './content-hash';
import { inPortion } from './in-portion';
import { pictureSteps, type PictureSteps } from './picture-steps';
import { droppedIndices, threadChoicesOf } from './thread-choices';
import type { Digitized, Preview } from './types';

const DIGITIZING_SHARE = 0.7;

/** A project opened in Prepare. */
export interface Preparation {
  project: Project;
  /** The saved recipe, with whatever the editor has changed since. */
  recipe: Recipe;
  picture?: PictureSteps;
  preview: (recipe: Recipe, options: RunOptions) => Promise<Preview>;
}

function artworkInputs({ droppedSpools, swaps, ...inputs }: Recipe): string {
  return JSON.stringify(inputs);
}

function sizeOf(recipe: Recipe): number | undefined {
  return recipe.kind === 'text' ? recipe.capHeightMm : recipe.sizeMm;
}

function currentRecipe(saved: Recipe, { design, placement }: Project, artwork?: Artwork): Recipe {
  if (!design || !artwork) return saved;
  return {
    ...saved,
    fabric: placement.fabric,
    ...threadChoicesOf(artwork.threads, design.threads, placement.droppedThreads),
  };
}

async function digitizeText(recipe: TextRecipe, fontBytes: Uint8Array, options: RunOptions): Promise<Digitized> {
  return { artwork: await runTask(setText(recipe.text, openFont(fontBytes), recipe), options), notes: [] };
}

function sizeNotes(recipe: Recipe, scalePct: number): string[] {
  return [
    scalePct !== 100 && `The hoop editor scales this to ${formatDecimal(scalePct)}%. A new size here resets that.`,
    recipe.kind === 'text' && smallLetterWarning((recipe.capHeightMm * scalePct) / 100, recipe.fabric),
  ].filter((note) => typeof note === 'string');
}

/** Undefined for a draft, and for a damaged file, which Prepare then makes again. */
async function savedArtwork({ id, design }: Project): Promise<Artwork | undefined> {
  return design && (await openProject(id, 'artwork').catch(() => undefined))?.artwork;
}

export async function openPreparation(projectId: string): Promise<Preparation> {
  const { project, source } = await openProject(projectId, 'source');
  if (!project.recipe) throw new Error('An opened embroidery file needs no preparing.');
  const artwork = await savedArtwork(project);
  const opened = currentRecipe(project.recipe, project, artwork);
  const picture = opened.kind === 'picture' ? pictureSteps(decodePicture(source), project.placement.hoop) : undefined;
  const lastDigitized = rememberLast<Digitized>();
  const lastHash = rememberLast<string>();

  function contentHashOf(recipe: Recipe): Promise<string> {
    return recipe.kind === 'text'
      ? lastHash(recipe.text, () => textHash(recipe.text, source))
      : lastHash(recipe.removeBackground, () => pictureHash(picture!.source, recipe.removeBackground));
  }

  async function digitize(recipe: Recipe, options: RunOptions): Promise<Digitized> {
    if (artwork && artworkInputs(recipe) === artworkInputs(opened)) return { artwork, notes: [] };
    return recipe.kind === 'text' ? digitizeText(recipe, source, options) : picture!.digitize(recipe, options);
  }

  async function preview(recipe: Recipe, options: RunOptions): Promise<Preview> {
    const digitized = await lastDigitized(artworkInputs(recipe), () =>
      digitize(recipe, inPortion(0, DIGITIZING_SHARE, options)),
    );
    const settings = {
      scalePct: sizeOf(recipe) === sizeOf(opened) ? project.placement.scalePct : 100,
      fabric: recipe.fabric,
      droppedThreads: droppedIndices(digitized.artwork.threads, recipe),
    };
    const pattern = await runTask(stitchArtwork(digitized.artwork, settings), inPortion(DIGITIZING_SHARE, 1, options));
    const contentHash = await contentHashOf(recipe);
    const notes = [...digitized.notes, ...sizeNotes(recipe, settings.scalePct)];
    return { ...digitized, notes, pattern, settings, contentHash };
  }

  return { project, recipe: opened, picture, preview };
}
