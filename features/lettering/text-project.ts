import {
  DEFAULT_CAP_HEIGHT_MM,
  LETTER_RGB,
  withChoice,
  type Fabric,
  type Thread,
  type ThreadSet,
} from '@embroidery/engine/design';
import { threadFor } from '@embroidery/engine/spools';
import { normalizeText } from '@embroidery/engine/text';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import type { Hoop } from '@/features/machines/types';
import { sewingOf, startDraft, updateDraft } from '@/features/projects/drafts';
import { tidyProjectName } from '@/features/projects/project-name';
import { openProject } from '@/features/projects/repository';
import { startingSewing } from '@/features/projects/starting-choices';
import type { Project } from '@/features/projects/types';
import { BUILT_IN_FONTS } from './built-in-fonts';
import { readFontBytes } from './font-library';
import { useUserFonts } from './stores/user-fonts';
import type { FontChoice } from './types';

export interface TextFields {
  text: string;
  font: FontChoice;
  capHeightMm: number;
  fabric: Fabric;
  thread: Thread;
}

/** Where the text goes: into the draft of `projectId`, as a new draft of `addTo`, or with neither into a new project. */
export interface TextPlace {
  projectId?: string;
  addTo?: string;
}

export interface TextEntry {
  initial: TextFields;
  place: TextPlace;
  hoop: Hoop;
  threadSet: ThreadSet;
}

const ALL_LETTERS = { place: { x: 0.5, y: 0.5 }, rgb: LETTER_RGB, reach: 'colour' } as const;

export async function openTextEntry(place: TextPlace = {}): Promise<TextEntry> {
  const id = place.projectId ?? place.addTo;
  const project = id ? await openProject(id) : undefined;
  const draft = place.projectId ? project?.draft : undefined;
  const { fabric, threadSet } = draft?.sewing ?? (project ? sewingOf(project) : startingSewing());
  const around = { place, threadSet, hoop: project?.design.hoop ?? useSewingDefaults.getState().machine.hoop };
  const black = threadFor(LETTER_RGB, threadSet);
  if (draft?.element.recipe.kind !== 'text') {
    return {
      ...around,
      initial: { text: '', font: BUILT_IN_FONTS[0], capHeightMm: DEFAULT_CAP_HEIGHT_MM, fabric, thread: black },
    };
  }
  const { text, fontId, capHeightMm } = draft.element.recipe;
  // The store is loaded with this screen, and may not have read its fonts yet.
  if (!useUserFonts.persist.hasHydrated()) await useUserFonts.persist.rehydrate();
  const font =
    [...BUILT_IN_FONTS, ...useUserFonts.getState().fonts].find(({ id }) => id === fontId) ?? BUILT_IN_FONTS[0];
  const chosen = draft.element.edits.filter(({ target, choice }) => target.reach === 'colour' && choice.spool).pop();
  return { ...around, initial: { text, font, capHeightMm, fabric, thread: chosen?.choice.spool ?? black } };
}

/** Saves the text as a draft with its own copy of the font. */
export async function saveTextDraft(
  { font, fabric, thread, ...fields }: TextFields,
  { projectId, addTo }: TextPlace,
): Promise<Project> {
  const text = normalizeText(fields.text);
  const recipe = { ...fields, kind: 'text' as const, text, fontId: font.id };
  const edits = withChoice([], [ALL_LETTERS], { spool: thread });
  const source = await readFontBytes(font);
  if (!projectId) {
    return startDraft(addTo ? { projectId: addTo } : { name: tidyProjectName(text) }, {
      recipe,
      edits,
      source,
      sewing: { fabric },
    });
  }
  return updateDraft(
    projectId,
    ({ element, holding, sewing }, names) => ({
      element: { ...element, recipe, edits },
      holding: { ...holding, ...names },
      sewing: { ...sewing, fabric },
    }),
    { source },
  );
}
