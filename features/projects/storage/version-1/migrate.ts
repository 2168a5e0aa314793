import {
  boundsOfParts,
  FABRIC_TRAITS,
  LETTER_RGB,
  patternSchema,
  recipeSchema,
  sewSettings,
  spoolKey,
  withChoice,
  type EditTarget,
  type Element,
  type PartEdit,
  type Pattern,
  type Sewing,
  type SewnElement,
  type Thread,
} from '@embroidery/engine/design';
import { centreOf, transformBounds } from '@embroidery/engine/lib';
import { THREAD_CHARTS } from '@embroidery/engine/spools';
import { startingSewing } from '../../starting-choices';
import type { AttachmentNames, Attachments, Project } from '../../types';
import { parseSaved } from '../saved-format';
import { migrateArtwork, type MigratedArtwork } from './migrate-artwork';
import { oldArtworkSchema, oldProjectSchema, type OldProject, type OldRecipe } from './schemas';

type OldDesign = NonNullable<OldProject['design']>;
type Finished = MigratedArtwork & { chosen: Thread[] };

function anywhere(rgb: string): EditTarget[] {
  return [{ place: { x: -1, y: -1 }, rgb, reach: 'colour' }];
}

/** Without an Artwork, a choice can only be aimed at the colour of the spool that it named. */
function editsOfRecipe(recipe?: OldRecipe): PartEdit[] {
  if (!recipe) return [];
  const { chartId, droppedSpools, swaps } = recipe;
  if (recipe.kind === 'text') {
    const { thread } = recipe;
    return withChoice([], anywhere(LETTER_RGB), { spool: swaps[`${thread.brand} ${thread.code}`] ?? thread });
  }
  return THREAD_CHARTS[chartId].threads.reduce<PartEdit[]>((edits, { brand, code, rgb }) => {
    const [spool, isDropped] = [swaps[`${brand} ${code}`], droppedSpools.includes(`${brand} ${code}`)];
    const swapped = spool && spool.rgb !== rgb ? withChoice(edits, anywhere(rgb), { spool }) : edits;
    return isDropped ? withChoice(swapped, anywhere(rgb), { isSewn: false }) : swapped;
  }, []);
}

function editsOfDesign({ threads }: OldDesign, dropped: number[], finished: Finished, isText: boolean): PartEdit[] {
  return finished.targetsOfThreads.reduce<PartEdit[]>((edits, targets, index) => {
    const isSwapped = isText || spoolKey(threads[index]) !== spoolKey(finished.chosen[index]);
    const swapped = isSwapped ? withChoice(edits, targets, { spool: threads[index] }) : edits;
    return dropped.includes(index) ? withChoice(swapped, targets, { isSewn: false }) : swapped;
  }, []);
}

/** The very stitches that were saved, with what they were made for. */
function sewnAsSaved(
  pattern: Pattern,
  design: OldDesign,
  finished: Finished,
  element: Element,
  sewing: Sewing,
): SewnElement {
  const { artwork, partsOfThreads, targetsOfThreads } = finished;
  const {
    threads,
    stitchedWith: { scalePct, fabric, droppedThreads },
  } = design;
  const kept = boundsOfParts(partsOfThreads.filter((_, index) => !droppedThreads.includes(index)).flat());
  const edits = editsOfDesign(design, droppedThreads, finished, element.recipe.kind === 'text');
  const marginMm = artwork.kind === 'imported' ? 0 : FABRIC_TRAITS[fabric].pullMm;
  return {
    settings: sewSettings({ ...sewing, fabric }, { ...element, edits, pose: { ...element.pose, scalePct } }),
    pattern: { ...pattern, threads },
    extent: { widthMm: kept.maxX - kept.minX, heightMm: kept.maxY - kept.minY, marginMm },
    frameMm: transformBounds(artwork.frameMm, centreOf(kept), scalePct / 100),
    rows: threads
      .map((thread, index) => ({ thread, isSewn: !droppedThreads.includes(index), targets: targetsOfThreads[index] }))
      .filter(({ targets }) => targets.length > 0),
    unapplied: [],
    notes: [],
  };
}

/** A file that is damaged is left out, and is made again as any damaged one is. */
async function readIfWhole<Content>(
  name: string | undefined,
  read: (name: string) => Promise<Content>,
): Promise<Content | undefined> {
  return name === undefined ? undefined : read(name).catch(() => undefined);
}

/** A version 1 project held one source, which becomes its one Element or its draft. */
export async function migrateVersion1(
  record: unknown,
  readContent: (name: string) => Promise<unknown>,
  attach: (attachments: Partial<Attachments>) => Promise<AttachmentNames>,
): Promise<Project> {
  const { recipe, design, placement, clothRgb, files, ...unchanged } = parseSaved(oldProjectSchema, record);
  const { machineId, hoop, fabric, droppedThreads, ...pose } = placement;
  const threadSet = recipe ? { kind: 'chart' as const, chartId: recipe.chartId } : startingSewing().threadSet;
  const sewing = { fabric: design || !recipe ? fabric : recipe.fabric, clothRgb, threadSet };
  const project = {
    ...unchanged,
    machineId,
    design: { ...sewing, hoop, elements: [] },
    holdings: {},
    thumbnail: files.thumbnail,
  };
  const finished = await readIfWhole(files.artwork, async (name): Promise<Finished> => {
    const old = parseSaved(oldArtworkSchema, await readContent(name));
    return { ...migrateArtwork(old), chosen: old.threads };
  });
  const element: Element = {
    id: design?.id ?? unchanged.id,
    recipe: parseSaved(recipeSchema, recipe ?? { kind: 'file' }),
    edits:
      design && finished
        ? editsOfDesign(design, droppedThreads, finished, recipe?.kind === 'text')
        : editsOfRecipe(recipe),
    pose,
  };
  if (!design) return { ...project, draft: { element, holding: { source: files.source }, sewing } };

  const pattern = await readIfWhole(files.pattern, async (name) => parseSaved(patternSchema, await readContent(name)));
  const stitches = finished && pattern && sewnAsSaved(pattern, design, finished, element, sewing);
  const names = await attach({ artwork: finished?.artwork, stitches });
  const holding = { ...names, source: files.source, contentHash: design.contentHash };
  return { ...project, design: { ...project.design, elements: [element] }, holdings: { [element.id]: holding } };
}
